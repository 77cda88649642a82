import type { FileChooser, Page } from '@playwright/test';

import { FILMING_TIMEOUT_MS, renderFigureVideo } from './support/filming';
import { expect, test } from './support/preview';

async function pickVideo(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) video/ }).click();
  await (await fileChooser).setFiles(file);
}

test('a video from the library becomes a report', async ({ page, preview }) => {
  await preview.open({ path: '/import' });
  const getHeading = (name: string | RegExp) => page.getByRole('heading', { name });
  const click = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const video = await renderFigureVideo(page, {
    exerciseId: 'back-squat',
    cameraAngle: 'side',
    scenario: 'twoReps',
  });
  await expect(getHeading('Already filmed it?')).toBeVisible();
  await preview.capture('import');

  await test.step('a file that is no video is refused', async () => {
    await pickVideo(page, { ...video, buffer: Buffer.from('not a video') });
    await expect(getHeading('That file will not open')).toBeVisible();
    await preview.capture('import-unreadable');
  });

  await test.step('a video that does not fit is refused', async () => {
    await preview.setControls({ freeBytes: 84e6 });
    await pickVideo(page, video);
    await expect(getHeading('Not enough space')).toBeVisible();
    await preview.capture('import-no-space');
    await preview.setControls({ freeBytes: 32e9 });
  });

  await test.step('the lifter names the exercise and confirms the angle', async () => {
    await pickVideo(page, video);
    await expect(getHeading('Which exercise is it?')).toBeVisible();
    await preview.capture('import-exercise');
    await click('Back squat');
    await expect(getHeading('Filmed from the side?')).toBeVisible({ timeout: FILMING_TIMEOUT_MS });
    await preview.capture('import-angle');
    await click('Continue');
  });

  await click('Save and analyse');
  await expect(getHeading(/trunk lean was/)).toBeVisible();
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

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('heading', { name: 'Already filmed it?' })).toBeVisible();
});
