import {
  FILMING_WAIT_OPTIONS,
  filmSet,
  SQUAT_CAMERA_PATH,
  startRecording,
  waitForSetEntry,
} from './support/filming';
import { getButton, getField } from './support/locators';
import { expect, test } from './support/preview';

test('a first run with the default stand-in ends in a report that flags rep 4', async ({
  page,
  preview,
}) => {
  await preview.open({ isFirstRun: true });
  for (const name of ['Continue', 'Start session', /^Bodyweight squat, /, 'Film a set']) {
    await getButton(page, name).click();
  }
  await getButton(page, 'Open camera').click();
  await filmSet(page);

  await getButton(page, 'Save and analyse').click();

  await expect(page.getByRole('img', { name: /Rep 4, \d+°, flagged/ })).toBeVisible();
});

test('live tracking shows a cue during a set with a fault', async ({ page, preview }) => {
  await preview.open({ path: SQUAT_CAMERA_PATH, controls: { figureScenario: 'twoReps' } });

  await startRecording(page);

  await expect(page.getByText(/changed on this rep/)).toBeVisible(FILMING_WAIT_OPTIONS);
});

test('a hands-free recording stops automatically with both reps', async ({ page, preview }) => {
  await preview.open({ path: SQUAT_CAMERA_PATH, controls: { figureScenario: 'twoReps' } });
  await page.getByRole('radio', { name: 'Hands-free' }).click();

  await startRecording(page);

  await waitForSetEntry(page);
  await expect(getField(page, 'Reps')).toHaveValue('2');
});

test('a landscape recording yields both reps', async ({ page, preview }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  const path = '/camera?exerciseId=push-up&cameraAngle=side';
  await preview.open({ path, controls: { figureScenario: 'twoReps' } });
  await startRecording(page);

  await getButton(page, 'Stop').click();

  await waitForSetEntry(page);
  await expect(getField(page, 'Reps')).toHaveValue('2');
});

test('a reload during a recording recovers the autosaved reps', async ({ page, preview }) => {
  await preview.open({ path: SQUAT_CAMERA_PATH, controls: { figureScenario: 'twoReps' } });
  await startRecording(page);
  // The autosave at 9 s contains both reps.
  await page.getByText(/^0:(1[2-9]|[2-5]\d)$/).waitFor(FILMING_WAIT_OPTIONS);

  await page.goto('/');

  await getButton(page, 'Review').click();
  await expect(getField(page, 'Reps')).toHaveValue('2');
});

test('the model detects feet outside the frame', async ({ page, preview }) => {
  await preview.open({ path: SQUAT_CAMERA_PATH, controls: { figureScenario: 'feetOutOfFrame' } });

  await expect(page.getByText('Your feet are out of frame')).toBeVisible();
});

test('the outline returns when the model loses the lifter', async ({ page, preview }) => {
  await preview.open({ path: SQUAT_CAMERA_PATH });
  await page.getByText('Body fully in frame').waitFor();

  await preview.setControls({ cameraSource: 'empty' });

  await expect(page.getByText('Line up with the outline')).toBeVisible();
});
