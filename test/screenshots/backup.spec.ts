import { chooseFile, downloadFile, setFileReads } from '../e2e/support/files';
import { getButton, getHeading, getTab } from '../e2e/support/locators';
import { createStrongCsv } from '../fixtures/logExports';
import { expect, test } from './support/tour';

test('backup and restore', async ({ page, preview, capture }) => {
  await preview.open({ hasSampleHistory: true });
  await expect(page.getByText('only on this phone')).toBeAttached();
  await capture('backup-reminder', { subject: page.getByText('only on this phone') });
  await page.evaluate(() => window.formlinePreview.attachPlaceholderVideos());
  await preview.navigate('/backup');
  await page.getByRole('switch', { name: 'Include videos' }).click();
  await capture('backup', { isScrolled: true });
  await page.getByRole('switch', { name: 'Include videos' }).click();
  const backup = await downloadFile(page, 'Back up now');
  await expect(getHeading(page, 'Backup made')).toBeVisible();
  await capture('backup-made');
  await getButton(page, 'I didn’t save it').click();
  await expect(getHeading(page, 'Backup cancelled')).toBeVisible();
  await capture('backup-cancelled');
  await getButton(page, 'Done').click();

  await chooseFile(page, /^Restore a backup/, backup);
  await expect(getHeading(page, 'Nothing to add')).toBeVisible();
  await capture('backup-nothing-to-add');
  await getButton(page, 'Done').click();

  await preview.navigate('/settings');
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();
  await page.getByRole('radio', { name: 'lb' }).click();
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
  await capture('backup-review', { isScrolled: true });
  await setFileReads(page, 'waiting');
  await getButton(page, /^Restore \d+ sets/).click();
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await capture('backup-restoring');
  await setFileReads(page, 'normal');
  await expect(getHeading(page, 'Backup restored')).toBeVisible();
  await capture('backup-restored');
});

test('unusable files', async ({ page, preview, capture }) => {
  const header = '{"format":"formline-backup","version":1}\n';
  const cases = [
    ['foreign', 'Name,Amount\r\n', 'Not an export or a backup'],
    ['not-text', Buffer.from([0x50, 0x4b, 0xff, 0xfe]), 'This file is not CSV text'],
    ['missing-column', 'Date,Workout Name,Exercise Name,Set Order,Reps\n', 'A column is missing'],
    ['no-sets', createStrongCsv({ Reps: 0 }), 'No sets in this file'],
    [
      'mixed-dates',
      createStrongCsv({ Date: '13/01/2026' }, { Date: '01/14/2026' }),
      'The dates disagree',
    ],
    ['too-large', Buffer.alloc(51e6), 'This file is too large'],
    ['newer', header.replace('1', '99'), 'Update Formline first'],
    ['damaged', header, 'This backup is damaged'],
    ['unreadable', header, 'The file did not open'],
  ];
  await preview.open({ path: '/backup' });
  for (const [name, content, title] of cases) {
    if (name === 'unreadable') await setFileReads(page, 'failing');
    await chooseFile(
      page,
      name === 'foreign' ? /^Restore a backup/ : 'Choose another file',
      content,
    );
    await expect(getHeading(page, title)).toBeVisible();
    await capture(`file-${name}`);
  }

  await preview.navigate('/error-log');
  await expect(getHeading(page, /errors recorded/)).toBeVisible();
  await capture('error-log');
});
