import { FILMING_TIMEOUT_MS, pickVideo, renderFigureVideo } from '../e2e/support/filming';
import { getButton, getHeading } from '../e2e/support/locators';
import { expect, test } from './support/tour';

/** Makes an MP4 file play a hundred times as long, by dividing the timescale of its track. */
function stretchVideoDuration(original: Buffer) {
  const buffer = Buffer.from(original);
  const timescaleOffset = buffer.indexOf('mdhd') + 16;
  buffer.writeUInt32BE(Math.ceil(buffer.readUInt32BE(timescaleOffset) / 100), timescaleOffset);
  return buffer;
}

test('video import', async ({ page, preview, capture }) => {
  await preview.open({ path: '/import' });
  const video = await renderFigureVideo(page, {
    profileId: 'back-squat',
    cameraAngle: 'side',
    scenario: 'twoReps',
  });
  await expect(getHeading(page, 'Already filmed it?')).toBeVisible();
  await capture('import');

  await pickVideo(page, { ...video, buffer: Buffer.from('not a video') });
  await expect(getHeading(page, 'That file will not open')).toBeVisible();
  await capture('import-unreadable');

  await pickVideo(page, { ...video, buffer: stretchVideoDuration(video.buffer) });
  await expect(getHeading(page, 'That video is too long')).toBeVisible();
  await capture('import-too-long');

  await preview.setControls({ freeBytes: 84e6 });
  await pickVideo(page, video);
  await expect(getHeading(page, 'Not enough space')).toBeVisible();
  await capture('import-no-space');
  await preview.setControls({ freeBytes: 32e9 });

  await pickVideo(page, video);
  await expect(getHeading(page, 'Which exercise is it?')).toBeVisible();
  await capture('import-exercise');
  await getButton(page, 'Lat pulldown').click();
  await expect(getHeading(page, 'No reps found')).toBeVisible({ timeout: FILMING_TIMEOUT_MS });
  await capture('import-no-reps');
  await getButton(page, 'Change exercise').click();
  await getButton(page, 'Back squat').click();
  await expect(getHeading(page, 'Filmed from the side?')).toBeVisible({
    timeout: FILMING_TIMEOUT_MS,
  });
  await capture('import-angle');
  await getButton(page, /Tap to change/).click();
  await capture('import-date');
  await page.keyboard.press('Escape');
  await getButton(page, 'Continue').click();

  await expect(page.getByText('Video imported')).toBeVisible();
  await capture('set-entry-imported');
});

test('import progress', async ({ page, preview, capture }) => {
  await preview.open({
    path: '/import?exerciseId=back-squat',
    controls: { isDecodingPaused: true },
  });
  const setup = { profileId: 'back-squat', cameraAngle: 'side' } as const;
  await pickVideo(page, await renderFigureVideo(page, { ...setup, scenario: 'oneRep' }));
  const progress = page.getByRole('progressbar', { name: 'Analysing on this phone' });
  await expect(progress).toHaveAttribute('aria-valuenow', /^[4-9]\d$/, {
    timeout: FILMING_TIMEOUT_MS,
  });
  await capture('import-progress');
});
