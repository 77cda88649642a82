import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getButton, getHeading, getTab } from '../e2e/support/locators';
import { expect, test } from './support/tour';

async function downloadText(page: Page, buttonName: string | RegExp) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path(), 'utf8');
}

async function chooseFile(page: Page, buttonName: string | RegExp, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const file = { name: 'backup.jsonl', mimeType: 'text/plain', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

/** Makes the browser's file reads wait or fail, as a slow or offline file provider does. */
function setFileReads(page: Page, mode: 'waiting' | 'failing' | 'normal') {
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

test('backup and restore', async ({ page, preview, capture }) => {
  await preview.open({ hasSampleHistory: true, path: '/backup' });
  await expect(page.getByText('Videos are not included')).toBeVisible();
  await capture('backup');
  const backup = await downloadText(page, 'Back up now');

  await chooseFile(page, /^Restore a backup/, backup);
  await expect(getHeading(page, 'Nothing to add')).toBeVisible();
  await capture('backup-nothing-to-add');
  await getButton(page, 'Done').click();

  await preview.navigate('/settings');
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await getButton(page, 'Continue').click();
  await getTab(page, 'Training').waitFor();
  await preview.navigate('/backup');
  await expect(getHeading(page, 'Moving phones?')).toBeVisible();
  await capture('backup-empty');

  await preview.setControls({ freeBytes: 12e6 });
  await chooseFile(page, /^Restore a backup/, backup);
  await expect(getHeading(page, 'Not enough space')).toBeVisible();
  await capture('backup-no-space');
  await getButton(page, 'Not now').click();
  await preview.setControls({ freeBytes: 20e9 });

  await chooseFile(page, /^Restore a backup/, backup);
  await expect(getHeading(page, 'Ready to restore')).toBeVisible();
  await capture('backup-review');
  await setFileReads(page, 'waiting');
  await getButton(page, /^Restore \d+ sets/).click();
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await capture('backup-restoring');
  await setFileReads(page, 'normal');
  await expect(page.getByText('sets are back in your log')).toBeVisible();
  await capture('backup-restored');
});

test('unusable backup files', async ({ page, preview, capture }) => {
  const header = '{"format":"formline-backup","version":1}\n';
  const cases = [
    ['foreign', 'Date,Exercise,Weight,Reps,Notes\r\n', 'Not a Formline backup'],
    ['newer', header.replace('1', '2'), 'Update Formline first'],
    ['damaged', header, 'This backup is damaged'],
    ['record-too-large', header + 'x'.repeat(10_000_001), 'A record is too large'],
    ['unreadable', header, 'The file did not open'],
  ];
  await preview.open({ path: '/backup' });
  for (const [name, text, title] of cases) {
    if (name === 'unreadable') await setFileReads(page, 'failing');
    await chooseFile(page, name === 'foreign' ? /^Restore a backup/ : 'Choose another file', text);
    await expect(getHeading(page, title)).toBeVisible();
    await capture(`backup-${name}`);
  }
});
