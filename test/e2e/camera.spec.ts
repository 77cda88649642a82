import type { Page } from '@playwright/test';

import {
  FILMING_TIMEOUT_MS,
  finishRecording,
  startRecording,
  waitForSetEntry,
} from './support/filming';
import { getButton, getField } from './support/locators';
import { expect, test } from './support/preview';

const SQUAT_PATH = '/camera?exerciseId=back-squat&cameraAngle=side';
const WHILE_FILMING = { timeout: FILMING_TIMEOUT_MS };

/** The stand-in and the recording time both follow Date.now, so a fixed date holds a passing state. */
async function holdRecording(page: Page, action: () => Promise<void>) {
  const getNow = await page.evaluateHandle(() => {
    const original = Date.now;
    const nowMs = original();
    Date.now = () => nowMs;
    return original;
  });
  await action();
  await getNow.evaluate((original) => {
    const offsetMs = original() - Date.now();
    Date.now = () => original() - offsetMs;
  });
}

test('first run leads to a report of the default stand-in', async ({ page, preview }) => {
  await preview.open({ isFirstRun: true });
  await getButton(page, 'Continue').click();
  await getButton(page, 'Start session').click();
  await getButton(page, /^Bodyweight squat/).click();
  await getButton(page, 'Film a set').click();
  await getButton(page, 'Open camera').click();
  await expect(page.getByText('Body fully in frame')).toBeVisible();
  await preview.capture('camera-ready');

  await startRecording(page);
  await page.getByText(/changed on this rep/).waitFor(WHILE_FILMING);
  await holdRecording(page, () => preview.capture('camera-cue'));
  await finishRecording(page);
  await expect(getField(page, 'Reps')).toHaveValue('5');

  await getButton(page, 'Save and analyse').click();
  await expect(page).toHaveURL(/report/);
  await expect(page.getByText(/\d+° → \d+°/).first()).toBeVisible();
  await expect(page.getByText(/rep 4/i).first()).toBeVisible();
});

test('a hands-free set counts in and stops by itself', async ({ page, preview }) => {
  await preview.open({ path: SQUAT_PATH, controls: { figureScenario: 'twoReps' } });
  await page.getByRole('radio', { name: 'Hands-free' }).click();
  await expect(page.getByText('Press Record and walk in')).toBeVisible();
  await preview.capture('camera-hands-free');

  await startRecording(page);
  await page.getByRole('timer', { name: /Starting in [1-3]/ }).waitFor(WHILE_FILMING);
  await holdRecording(page, () => preview.capture('camera-countdown'));
  await page.getByText('Recording stops when you finish').waitFor(WHILE_FILMING);
  await holdRecording(page, () => preview.capture('camera-go'));
  await waitForSetEntry(page);
  await expect(getField(page, 'Reps')).toHaveValue('2');
});

test('the banner and the guide follow what the camera sees', async ({ page, preview }) => {
  await preview.open({ path: SQUAT_PATH, controls: { figureScenario: 'feetOutOfFrame' } });
  await expect(page.getByText('Your feet are out of frame')).toBeVisible();
  await preview.capture('camera-out-of-frame');

  await preview.setControls({ cameraSource: 'empty' });
  await expect(page.getByText('Line up with the outline')).toBeVisible();
  await preview.capture('camera-no-person');

  // The text returns after 4 s, which is less than the captures take.
  const tapTimer = await getButton(page, 'Hide text').evaluate((area: HTMLElement) =>
    setInterval(() => area.click(), 500),
  );
  await expect(page.getByRole('radiogroup', { name: 'Recording mode' })).toBeHidden();
  await preview.capture('camera-text-hidden');
  await page.evaluate((timer) => clearInterval(timer), tapTimer);

  await preview.setControls({ cameraSource: 'figure', figureScenario: 'oneRep' });
  await preview.navigate('/camera?exerciseId=dumbbell-bench-press&cameraAngle=foot');
  await expect(page.getByText('Dumbbell bench press · Foot end')).toBeVisible();
  await preview.capture('camera-foot-end');
});

test('a set is filmed in landscape, and an early Stop completes it', async ({ page, preview }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  const path = '/camera?exerciseId=push-up&cameraAngle=side';
  await preview.open({ path, controls: { figureScenario: 'twoReps' } });
  await expect(page.getByText('Body fully in frame')).toBeVisible();
  await preview.capture('camera-landscape', { isLandscape: true });

  await startRecording(page);
  await page.getByText(/^0:0[2-9]$/).waitFor(WHILE_FILMING);
  await holdRecording(page, async () => {
    await preview.capture('camera-landscape-recording', { isLandscape: true });
    await page.evaluate(() => window.formlinePreview.navigateBack());
    await preview.capture('camera-landscape-leave-guard', { isLandscape: true });
    await getButton(page, 'Stop and save').click();
  });
  await waitForSetEntry(page);
  await expect(getField(page, 'Reps')).toHaveValue('2');
});

test('each camera problem is explained', async ({ page, preview }) => {
  await preview.open({ path: SQUAT_PATH, controls: { cameraPermission: 'denied' } });
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await preview.capture('camera-permission-denied');

  await preview.setControls({ cameraPermission: 'granted', cameraFailure: 'noCamera' });
  await expect(page.getByText('No camera found')).toBeVisible();
  await preview.capture('camera-missing');

  await preview.setControls({ cameraFailure: 'cameraUnavailable' });
  await expect(page.getByText('The camera is busy')).toBeVisible();
  await preview.capture('camera-busy');

  await preview.setControls({ cameraFailure: 'modelUnavailable' });
  await expect(page.getByText('Video only')).toBeVisible();
  await preview.capture('camera-model-failed');

  await preview.setControls({ cameraFailure: null, freeBytes: 420e6 });
  await expect(page.getByText('Space is running low')).toBeVisible();
  await preview.capture('camera-storage-low');

  await preview.setControls({ freeBytes: 84e6 });
  await expect(page.getByText('Not enough space to film')).toBeVisible();
  await preview.capture('camera-storage-full');
});

test('a recording that the lifter did not stop is offered', async ({ page, preview }) => {
  await preview.open({ path: SQUAT_PATH, controls: { figureScenario: 'interrupted' } });
  await startRecording(page);
  await waitForSetEntry(page);
  await expect(page.getByText('Recording cut short')).toBeVisible();
  await expect(getField(page, 'Reps')).toHaveValue('2');
  await preview.capture('camera-interrupted');

  await preview.setControls({ figureScenario: 'oneRep' });
  await getButton(page, 'Retake').click();
  await getButton(page, 'Discard').click();
  await startRecording(page);
  await preview.setControls({ freeBytes: 84e6 });
  await expect(page.getByText(/phone is nearly full/)).toBeVisible(WHILE_FILMING);
});

test('Back is guarded, and a recording survives a crash', async ({ page, preview }) => {
  await preview.open({ path: SQUAT_PATH, controls: { figureScenario: 'twoReps' } });
  await startRecording(page);
  await page.getByText('Preview: the set is over').waitFor(WHILE_FILMING);
  await page.evaluate(() => window.formlinePreview.navigateBack());
  await expect(page.getByText('Still recording')).toBeVisible();
  await holdRecording(page, () => preview.capture('camera-leave-guard'));

  // The autosave at 9 s holds both reps.
  await page.getByText(/^0:(1[2-9]|[2-5]\d)$/).waitFor();
  await page.goto('/');
  await expect(page.getByText('Interrupted recording')).toBeVisible();
  await preview.capture('training-interrupted-recording');
  await getButton(page, 'Review').click();
  await expect(getField(page, 'Reps')).toHaveValue('2');
});
