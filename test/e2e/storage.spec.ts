import { getButton, getHeading } from './support/locators';
import { expect, test } from './support/preview';

test('a lifter deletes one video, then old ones, and keeps the reports', async ({
  page,
  preview,
}) => {
  await preview.open({ hasSampleHistory: true, controls: { freeBytes: 320e6 } });
  await page.evaluate(() => window.formlinePreview.attachPlaceholderVideos());
  await preview.navigate('/storage');
  await expect(page.getByText('23 videos', { exact: true })).toBeVisible();
  await preview.capture('storage');

  await getButton(page, /^Delete video:/)
    .first()
    .click();
  await expect(page.getByText('Delete this video?')).toBeVisible();
  await preview.capture('storage-delete-one');
  await getButton(page, 'Delete video').click();
  await expect(page.getByText('22 videos', { exact: true })).toBeVisible();

  await getButton(page, /^Delete \d+ videos/).click();
  await preview.capture('storage-delete-older');
  await getButton(page, 'Delete videos').click();
  await expect(page.getByText('No video is older than 1 month')).toBeVisible();
  await preview.capture('storage-none-older');

  await page.getByRole('radio', { name: 'Any age' }).click();
  await getButton(page, /^Delete \d+ videos/).click();
  await getButton(page, 'Delete videos').click();
  await expect(getHeading(page, 'No videos to delete')).toBeVisible();
  await preview.capture('storage-empty');

  await getButton(page, 'Done').click();
  await expect(page.getByText('Focus for today')).toBeVisible();
});
