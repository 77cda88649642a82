import type { Page } from '@playwright/test';

import {
  FILMING_WAIT_OPTIONS,
  SQUAT_CAMERA_PATH,
  startRecording,
  waitForSetEntry,
} from '../e2e/support/filming';
import { getButton, getField } from '../e2e/support/locators';
import { expect, test } from './support/tour';

/** Fixes Date.now during action, which pauses both the stand-in and the recording time. */
async function runWithFrozenClock(page: Page, action: () => Promise<void>) {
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

test('ready camera and cue', async ({ page, preview, capture }) => {
  await preview.open({ path: '/camera?exerciseId=bodyweight-squat&cameraAngle=side' });
  await expect(page.getByText('Body fully in frame')).toBeVisible();
  await capture('camera-ready');

  await preview.setControls({ isPhoneShaking: true });
  await expect(page.getByText('Unsteady')).toBeVisible();
  await capture('camera-unsteady');
  await preview.setControls({ isPhoneShaking: false });

  await startRecording(page);
  await page.getByLabel('1 rep', { exact: true }).waitFor(FILMING_WAIT_OPTIONS);
  await runWithFrozenClock(page, () => capture('camera-recording'));
  await page.getByText(/changed on this rep/).waitFor(FILMING_WAIT_OPTIONS);
  await runWithFrozenClock(page, () => capture('camera-cue'));
});

test('hands-free recording', async ({ page, preview, capture }) => {
  await preview.open({ path: SQUAT_CAMERA_PATH, controls: { figureScenario: 'twoReps' } });
  await page.getByRole('radio', { name: 'Hands-free' }).click();
  await expect(page.getByText('Press Record and walk in')).toBeVisible();
  await capture('camera-hands-free');

  await startRecording(page);
  await page.getByRole('timer', { name: /Starting in [1-3]/ }).waitFor(FILMING_WAIT_OPTIONS);
  await runWithFrozenClock(page, () => capture('camera-countdown'));
  await page.getByText('Recording stops when you finish').waitFor(FILMING_WAIT_OPTIONS);
  await runWithFrozenClock(page, () => capture('camera-go'));
});

test('framing feedback', async ({ page, preview, capture }) => {
  await preview.open({ path: SQUAT_CAMERA_PATH, controls: { figureScenario: 'feetOutOfFrame' } });
  await expect(page.getByText('Your feet are out of frame')).toBeVisible();
  await capture('camera-out-of-frame');

  await preview.setControls({ cameraSource: 'empty' });
  await expect(page.getByText('Line up with the outline')).toBeVisible();
  await capture('camera-no-person');

  // The text reappears after 4 s, so repeated clicks keep it hidden during the capture.
  const tapTimer = await getButton(page, 'Hide text').evaluate((area: HTMLElement) =>
    setInterval(() => area.click(), 500),
  );
  await expect(page.getByRole('radiogroup', { name: 'Recording mode' })).toBeHidden();
  await capture('camera-text-hidden');
  await page.evaluate((timer) => clearInterval(timer), tapTimer);

  await preview.setControls({ cameraSource: 'figure', figureScenario: 'oneRep' });
  await preview.navigate('/camera?exerciseId=dumbbell-bench-press&cameraAngle=foot');
  await expect(page.getByText('Dumbbell bench press · Foot end')).toBeVisible();
  await capture('camera-foot-end');
});

test('landscape recording', async ({ page, preview, capture }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  const path = '/camera?exerciseId=push-up&cameraAngle=side';
  await preview.open({ path, controls: { figureScenario: 'twoReps' } });
  await expect(page.getByText('Body fully in frame')).toBeVisible();
  await capture('camera-landscape', { isLandscape: true });

  await startRecording(page);
  await page.getByText(/^0:0[2-9]$/).waitFor(FILMING_WAIT_OPTIONS);
  await runWithFrozenClock(page, async () => {
    await capture('camera-landscape-recording', { isLandscape: true });
    await page.evaluate(() => window.formlinePreview.navigateBack());
    await capture('camera-landscape-leave-guard', { isLandscape: true });
  });
});

test('camera problems', async ({ page, preview, capture }) => {
  await preview.open({ path: SQUAT_CAMERA_PATH, controls: { cameraPermission: 'denied' } });
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await capture('camera-permission-denied');

  await preview.setControls({ cameraPermission: 'granted', cameraFailure: 'noCamera' });
  await expect(page.getByText('No camera found')).toBeVisible();
  await capture('camera-missing');

  await preview.setControls({ cameraFailure: 'cameraUnavailable' });
  await expect(page.getByText('The camera is busy')).toBeVisible();
  await capture('camera-busy');

  await preview.setControls({ cameraFailure: 'modelUnavailable' });
  await expect(page.getByText('Video only')).toBeVisible();
  await capture('camera-model-failed');

  await preview.setControls({ cameraFailure: null, freeBytes: 420e6 });
  await expect(page.getByText('Space is running low')).toBeVisible();
  await capture('camera-storage-low');

  await preview.setControls({ freeBytes: 84e6 });
  await expect(page.getByText('Not enough space to film')).toBeVisible();
  await capture('camera-storage-full');
});

test('interrupted recording', async ({ page, preview, capture }) => {
  await preview.open({ path: SQUAT_CAMERA_PATH, controls: { figureScenario: 'interrupted' } });
  await startRecording(page);
  await waitForSetEntry(page);
  await expect(page.getByText('Recording cut short')).toBeVisible();
  await expect(getField(page, 'Reps')).toHaveValue('2');
  await capture('camera-interrupted');
});

test('leave guard and crash recovery', async ({ page, preview, capture }) => {
  await preview.open({ path: SQUAT_CAMERA_PATH, controls: { figureScenario: 'twoReps' } });
  await startRecording(page);
  await page.getByText('Preview: the set is over').waitFor(FILMING_WAIT_OPTIONS);
  await page.evaluate(() => window.formlinePreview.navigateBack());
  await expect(page.getByText('Still recording')).toBeVisible();
  await runWithFrozenClock(page, () => capture('camera-leave-guard'));

  // The autosave at 9 s contains both reps.
  await page.getByText(/^0:(1[2-9]|[2-5]\d)$/).waitFor();
  await page.goto('/');
  await expect(page.getByText('Interrupted recording')).toBeVisible();
  await capture('training-interrupted-recording');
});

test('wrong angle before Record', async ({ page, preview, capture }) => {
  await preview.open({
    path: '/camera?exerciseId=bodyweight-squat&cameraAngle=side',
    controls: { figureScenario: 'wrongAngle' },
  });
  await page.getByText('Turn 90°').waitFor(FILMING_WAIT_OPTIONS);
  await capture('camera-wrong-angle');
});
