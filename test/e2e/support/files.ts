import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getButton } from './locators';

export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path());
}

export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  content: string | Buffer,
) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const file = { name: 'file', mimeType: 'text/plain', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

/** Makes the browser's file reads wait or fail, as a slow or offline file provider does. */
export function setFileReads(page: Page, mode: 'waiting' | 'failing' | 'normal') {
  return page.evaluate((readMode) => {
    window.readBlob ??= Blob.prototype.arrayBuffer;
    window.resumeRead?.();
    let readCount = 0;
    Blob.prototype.arrayBuffer = async function () {
      if (readMode === 'failing') throw new Error('The file provider is offline.');
      if (readMode === 'waiting' && ++readCount === 3) {
        await new Promise((resolve) => (window.resumeRead = resolve));
      }
      return window.readBlob.call(this);
    };
  }, mode);
}
