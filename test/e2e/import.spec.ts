import type { FileChooser, Page } from '@playwright/test';

import { FILMING_TIMEOUT_MS, renderFigureVideo } from './support/filming';
import { getButton, getHeading } from './support/locators';
import { expect, test } from './support/preview';

async function pickVideo(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a|another) video/).click();
  await (await fileChooser).setFiles(file);
}

/** Makes an MP4 file play a hundred times as long, by dividing the timescale of its track. */
function slowDownVideo(original: Buffer) {
  const buffer = Buffer.from(original);
  const timescaleOffset = buffer.indexOf('mdhd') + 16;
  buffer.writeUInt32BE(Math.ceil(buffer.readUInt32BE(timescaleOffset) / 100), timescaleOffset);
  return buffer;
}

test('a video from the library becomes a report', async ({ page, preview }) => {
  await preview.open({ path: '/import' });
  const video = await renderFigureVideo(page, {
    exerciseId: 'back-squat',
    cameraAngle: 'side',
    scenario: 'twoReps',
  });
  await expect(getHeading(page, 'Already filmed it?')).toBeVisible();
  await preview.capture('import');

  await test.step('a file that is no video is refused', async () => {
    await pickVideo(page, { ...video, buffer: Buffer.from('not a video') });
    await expect(getHeading(page, 'That file will not open')).toBeVisible();
    await preview.capture('import-unreadable');
  });

  await test.step('a video of more than 5 minutes is refused', async () => {
    await pickVideo(page, { ...video, buffer: slowDownVideo(video.buffer) });
    await expect(getHeading(page, 'That video is too long')).toBeVisible();
    await preview.capture('import-too-long');
  });

  await test.step('a video that does not fit is refused', async () => {
    await preview.setControls({ freeBytes: 84e6 });
    await pickVideo(page, video);
    await expect(getHeading(page, 'Not enough space')).toBeVisible();
    await preview.capture('import-no-space');
    await preview.setControls({ freeBytes: 32e9 });
  });

  await test.step('the lifter names the exercise and confirms the angle', async () => {
    await pickVideo(page, video);
    await expect(getHeading(page, 'Which exercise is it?')).toBeVisible();
    await preview.capture('import-exercise');
    await getButton(page, 'Back squat').click();
    await expect(getHeading(page, 'Filmed from the side?')).toBeVisible({
      timeout: FILMING_TIMEOUT_MS,
    });
    await preview.capture('import-angle');
    await getButton(page, 'Continue').click();
  });

  await expect(page.getByText('Video imported')).toBeVisible();
  await preview.capture('set-entry-imported');
  await getButton(page, 'Save and analyse').click();
  await expect(getHeading(page, /trunk lean was/)).toBeVisible();
});

test('Cancel stops reading a video', async ({ page, preview }) => {
  await preview.open({
    path: '/import?exerciseId=back-squat',
    controls: { isDecodingPaused: true },
  });
  const setup = { exerciseId: 'back-squat', cameraAngle: 'side' } as const;
  await pickVideo(page, await renderFigureVideo(page, { ...setup, scenario: 'oneRep' }));
  const progress = page.getByRole('progressbar', { name: 'Analysing on this phone' });
  await expect(progress).toHaveAttribute('aria-valuenow', /^[45]\d$/, {
    timeout: FILMING_TIMEOUT_MS,
  });
  await preview.capture('import-progress');

  await getButton(page, 'Cancel').click();

  await expect(getHeading(page, 'Already filmed it?')).toBeVisible();
});
