import { getButton, getHeading } from '../e2e/support/locators';
import { expect, test } from './support/tour';

test('video storage', async ({ page, preview, capture }) => {
  await preview.open({ hasSampleHistory: true, controls: { freeBytes: 320e6 } });
  await page.evaluate(() => window.formlinePreview.attachPlaceholderVideos());
  await preview.navigate('/storage');
  await expect(page.getByText('23 videos', { exact: true })).toBeVisible();
  await capture('storage');

  await getButton(page, /^Delete video:/)
    .first()
    .click();
  await expect(page.getByText('Delete this video?')).toBeVisible();
  await capture('storage-delete-one');
  await getButton(page, 'Delete video').click();
  await expect(page.getByText('22 videos', { exact: true })).toBeVisible();

  await getButton(page, /^Delete \d+ videos/).click();
  await capture('storage-delete-older');
  await getButton(page, 'Delete videos').click();
  await expect(page.getByText('No video is older than 1 month')).toBeVisible();
  await capture('storage-none-older');

  await page.getByRole('radio', { name: 'Any age' }).click();
  await getButton(page, /^Delete \d+ videos/).click();
  await getButton(page, 'Delete videos').click();
  await expect(getHeading(page, 'No videos to delete')).toBeVisible();
  await capture('storage-empty');
});
