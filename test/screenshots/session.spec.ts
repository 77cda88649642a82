import {
  FILMING_TIMEOUT_MS,
  filmSet,
  startRecording,
  waitForSetEntry,
} from '../e2e/support/filming';
import { getButton, getField, getHeading } from '../e2e/support/locators';
import { createDateControls, enterSet, swipeLeft } from '../e2e/support/workoutLog';
import { expect, test } from './support/tour';

test('first session', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls() });
  await getButton(page, 'Start session').click();
  await getButton(page, 'Close').click();
  await expect(page.getByText('Ready when you are')).toBeVisible();
  await capture('session-empty');

  await getButton(page, 'Add exercise').click();
  await getButton(page, 'Dumbbell bench press').click();
  await getButton(page, 'Log without camera').click();
  await capture('set-entry-first');
  await enterSet(page, { weight: '1200', reps: '0' });
  await expect(getButton(page, 'Save set')).toBeDisabled();
  await capture('set-entry-invalid');

  await enterSet(page, { weight: '22,5', reps: '8' });
  await page.evaluate(() => window.formlinePreview.navigateBack());
  await expect(page.getByText('Discard this set?')).toBeVisible();
  await capture('set-entry-discard');
});

test('session of two exercises', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls(), hasSampleHistory: true });
  await getButton(page, 'Log a set').click();
  await getButton(page, 'Bulgarian split squat').click();
  await getButton(page, 'Save set').click();
  await getButton(page, /^Repeat/).click();
  await expect(getButton(page, /^Set 2,/)).toBeVisible();

  await expect(page.getByText('Also last time')).toBeVisible();
  await getButton(page, 'Back squat').click();
  await getField(page, 'Weight').fill('100');
  await getButton(page, 'Increase weight').click();
  await expect(getField(page, 'Weight')).toHaveValue('102.5');
  await capture('set-entry');
  await swipeLeft(page.getByTestId('ruler').last(), 80);
  await expect(getField(page, 'Reps')).not.toHaveValue('5');
  await getButton(page, 'Save set').click();
  await getButton(page, /^Repeat 102.5/).click();
  await expect(getButton(page, 'Film set 3')).toBeVisible();
  await capture('session');

  await getButton(page, 'More for Back squat').click();
  await capture('session-exercise-menu');
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 20 } });
  await getButton(page, 'Skip rest').click();
  await getButton(page, /^Set 2, 102.5/).click();
  await capture('set-entry-edit');
  await getButton(page, 'Close').click();
  await swipeLeft(getButton(page, /^Set 2, 102.5/), 120);
  await getButton(page, 'Delete set').click();
  await expect(getButton(page, 'Film set 2')).toBeVisible();

  await getButton(page, 'Finish').click();
  await expect(page.getByText('Session complete')).toBeVisible();
  await capture('session-finished');
  await getButton(page, 'Done').click();
  await expect(page.getByText(/^Today · 3 sets/)).toBeVisible();

  await preview.navigate('/session');
  await expect(page.getByText('No session is open')).toBeVisible();
  await capture('session-ended');
});

test('filmed sets up to the allowance', async ({ page, preview, capture }) => {
  await preview.open({
    controls: { ...createDateControls(), cameraPermission: 'granted', figureScenario: 'twoReps' },
    hasSampleHistory: true,
    path: '/camera?exerciseId=back-squat&cameraAngle=side',
  });
  await filmSet(page);
  await expect(getField(page, 'Reps')).toHaveValue('2');
  await capture('set-entry-filmed');
  await getButton(page, 'Retake').click();
  await capture('set-entry-discard-recording');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save and analyse').click();
  await getHeading(page, 'Checks').waitFor();
  await page.evaluate(() => window.formlinePreview.navigateBack());

  await preview.setControls({ figureScenario: 'oneRep' });
  await getButton(page, 'Film set 2').click();
  await filmSet(page);
  await expect(page.getByText('Uses your last free analysis this month')).toBeVisible();
  await getButton(page, 'Save and analyse').click();
  await getHeading(page, 'Checks').waitFor();
  await page.evaluate(() => window.formlinePreview.navigateBack());

  await preview.setControls({ figureScenario: 'interrupted' });
  await getButton(page, 'Film set 3').click();
  await startRecording(page);
  await waitForSetEntry(page);
  await expect(page.getByText('Recording cut short')).toBeVisible();
  await expect(getButton(page, 'See Pro')).toBeVisible();
  await capture('set-entry-limit-reached');
  await getButton(page, 'Save for later').click();
  await expect(getButton(page, /^Set 3,.*Pending$/)).toBeVisible();
  await capture('session-filmed');
});

test('recording without its video', async ({ page, preview, capture }) => {
  await preview.open({
    controls: { cameraPermission: 'granted', figureScenario: 'thirtyReps' },
    path: '/camera?exerciseId=back-squat&cameraAngle=side',
  });
  await startRecording(page);
  await page.getByText('0:02').waitFor({ timeout: FILMING_TIMEOUT_MS });
  await page.goto('/');
  await getButton(page, 'Review').click();
  await expect(page.getByText(/^The video was lost/)).toBeVisible();
  await capture('set-entry-video-lost');
});
