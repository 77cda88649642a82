import { FILMING_WAIT_OPTIONS, pickVideo, renderFigureVideo } from './support/filming';
import { getButton, getHeading } from './support/locators';
import { expect, test } from './support/preview';
import { getVideoTime, openFigureSet } from './support/report';

const PLAYABLE_SET = { scenario: 'twoReps', video: 'playable' } as const;

test('an imported video yields a report of its fault', async ({ page, preview }) => {
  await preview.open({ path: '/import?exerciseId=back-squat' });
  const setup = { profileId: 'back-squat', cameraAngle: 'side' } as const;
  await pickVideo(page, await renderFigureVideo(page, { ...setup, scenario: 'twoReps' }));
  await getHeading(page, 'Filmed from the side?').waitFor(FILMING_WAIT_OPTIONS);

  await getButton(page, 'Continue').click();
  await getButton(page, 'Increase weight').click();
  await getButton(page, 'Save and analyse').click();

  await expect(getHeading(page, /^Chest dropped on rep/)).toBeVisible();
});

test('Retry tracks the stored video of a set without keypoints', async ({ page, preview }) => {
  await preview.open();
  await openFigureSet(page, { ...PLAYABLE_SET, isTracked: false });

  await getButton(page, 'Retry analysis').click();
  await getButton(page, 'Analyse again').click();

  await expect(getHeading(page, /^Chest dropped on rep/)).toBeVisible(FILMING_WAIT_OPTIONS);
});

test('the full-screen player opens at the seeked time', async ({ page, preview }) => {
  await preview.open();
  await openFigureSet(page, PLAYABLE_SET);
  await expect.poll(() => getVideoTime(page)).toBeGreaterThan(0.5);
  const firstRepTimeSec = await getVideoTime(page);
  await getButton(page, 'Next rep').click();

  await getButton(page, 'Full screen').click();

  await getButton(page, 'Exit full screen').waitFor();
  await expect.poll(() => getVideoTime(page)).toBeGreaterThan(firstRepTimeSec + 1);
});

test('the progress bar shows the part of a video that is tracked', async ({ page, preview }) => {
  const controls = { isDecodingPaused: true };
  await preview.open({ path: '/import?exerciseId=back-squat', controls });
  const setup = { profileId: 'back-squat', cameraAngle: 'side' } as const;

  await pickVideo(page, await renderFigureVideo(page, { ...setup, scenario: 'oneRep' }));

  const progressBar = page.getByRole('progressbar', { name: 'Analysing on this phone' });
  await expect(progressBar).toHaveAttribute('aria-valuenow', /^[4-9]\d$/, FILMING_WAIT_OPTIONS);
});
