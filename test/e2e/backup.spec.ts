import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getButton, getHeading, getTab } from './support/locators';
import { expect, test } from './support/preview';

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

test('a lifter backs up, exports and restores onto an empty phone', async ({ page, preview }) => {
  await preview.open({ hasSampleHistory: true, path: '/backup' });
  await expect(page.getByText('Videos are not included')).toBeVisible();
  await preview.capture('backup');
  const backup = await downloadText(page, 'Back up now');
  const setCount = (await downloadText(page, /^Export as CSV/)).trim().split('\r\n').length - 1;

  await chooseFile(page, /^Restore a backup/, backup);
  await expect(getHeading(page, 'Nothing to add')).toBeVisible();
  await preview.capture('backup-nothing-to-add');
  await getButton(page, 'Done').click();

  await preview.navigate('/settings');
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await getButton(page, 'Continue').click();
  await getTab(page, 'Training').waitFor();
  await preview.navigate('/backup');
  await expect(getHeading(page, 'Moving phones?')).toBeVisible();
  await preview.capture('backup-empty');

  await preview.setControls({ freeBytes: 12e6 });
  await chooseFile(page, /^Restore a backup/, backup);
  await expect(getHeading(page, 'Not enough space')).toBeVisible();
  await preview.capture('backup-no-space');
  await getButton(page, 'Not now').click();
  await preview.setControls({ freeBytes: 20e9 });

  await chooseFile(page, /^Restore a backup/, backup);
  await expect(getHeading(page, 'Ready to restore')).toBeVisible();
  await preview.capture('backup-review');
  await setFileReads(page, 'waiting');
  await getButton(page, `Restore ${setCount} sets`).click();
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await preview.capture('backup-restoring');
  await setFileReads(page, 'normal');
  await expect(page.getByText(`${setCount} sets are back in your log`)).toBeVisible();
  await preview.capture('backup-restored');

  await getButton(page, 'See your history').click();
  await getTab(page, 'Training').click();
  await expect(page.getByText('Focus for today')).toBeVisible();
});

test('each unusable backup gets a message that names the cause', async ({ page, preview }) => {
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
    await preview.capture(`backup-${name}`);
  }
  await page.evaluate(() => window.formlinePreview.navigateBack());
  await expect(getHeading(page, 'Moving phones?')).toBeVisible();
});
