import { FILMING_TIMEOUT_MS, filmSet, startRecording, waitForSetEntry } from './support/filming';
import { getButton, getField, getHeading, getTab } from './support/locators';
import { expect, test } from './support/preview';
import { createDateControls, swipeLeft } from './support/workoutLog';

test('a new lifter logs a first session without the camera', async ({ page, preview }) => {
  await preview.open({ controls: createDateControls() });
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await preview.capture('training-empty');

  await getTab(page, 'History').click();
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await preview.capture('history-empty');
  await getTab(page, 'Progress').click();
  await expect(page.getByText('Your chart starts with one analysed set')).toBeVisible();
  await preview.capture('progress-empty');

  await getTab(page, 'Training').click();
  await getButton(page, 'Start session').click();
  await getButton(page, 'Close').click();
  await expect(page.getByText('Ready when you are')).toBeVisible();
  await preview.capture('session-empty');

  await getButton(page, 'Add exercise').click();
  await getButton(page, 'Dumbbell bench press').click();
  await getButton(page, 'Log without camera').click();
  await preview.capture('set-entry-first');
  await getField(page, 'Weight').fill('1200');
  await getField(page, 'Reps').fill('0');
  await expect(getButton(page, 'Save set')).toBeDisabled();
  await preview.capture('set-entry-invalid');

  // What a 320 × 568 phone shows above its number pad.
  await page.setViewportSize({ width: 320, height: 352 });
  await expect(page.getByText('Enter a whole number')).toBeInViewport({ ratio: 1 });
  await expect(getField(page, 'Reps')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save set')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 390, height: 844 });

  await getField(page, 'Weight').fill('22,5');
  await getField(page, 'Reps').fill('8');
  await page.evaluate(() => window.formlinePreview.navigateBack());
  await expect(page.getByText('Discard this set?')).toBeVisible();
  await preview.capture('set-entry-discard');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save set').click();
  await expect(getButton(page, 'Set 1, 22.5 kg × 8, Logged')).toBeVisible();

  await getButton(page, 'Minimise').click();
  await expect(getButton(page, 'Resume session')).toBeVisible();
  await preview.capture('training-active-session');
  await getTab(page, 'Progress').click();
  await expect(page.getByRole('slider', { name: /^Top weight chart of 1 day/ })).toBeVisible();
  await preview.capture('progress-one-point');
});

test('a regular lifter trains two exercises and finishes', async ({ page, preview }) => {
  await preview.open({ controls: createDateControls(), hasSampleHistory: true });
  await expect(page.getByText('Focus for today')).toBeVisible();
  await preview.capture('training', { isScrolled: true });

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
  await preview.capture('set-entry');
  await swipeLeft(page.getByTestId('ruler').last(), 80);
  await expect(getField(page, 'Reps')).not.toHaveValue('5');
  await getButton(page, 'Save set').click();
  await getButton(page, /^Repeat 102.5/).click();
  await expect(getButton(page, 'Film set 3')).toBeVisible();
  await preview.capture('session');

  await getButton(page, 'More for Back squat').click();
  await preview.capture('session-exercise-menu');
  await getButton(page, 'Dismiss').click({ position: { x: 20, y: 20 } });
  await getButton(page, 'Skip rest').click();
  await getButton(page, /^Set 2, 102.5/).click();
  await preview.capture('set-entry-edit');
  await getButton(page, 'Close').click();
  await swipeLeft(getButton(page, /^Set 2, 102.5/), 120);
  await getButton(page, 'Delete set').click();
  await expect(getButton(page, 'Film set 2')).toBeVisible();

  await getButton(page, 'Finish').click();
  await expect(page.getByText('Session complete')).toBeVisible();
  await preview.capture('session-finished');
  await getButton(page, 'Done').click();
  await expect(page.getByText(/^Today · 3 sets/)).toBeVisible();

  await preview.navigate('/session');
  await expect(page.getByText('No session is open')).toBeVisible();
  await preview.capture('session-ended');
});

test('filmed sets use up the allowance and are then saved for later', async ({ page, preview }) => {
  await preview.open({
    controls: { ...createDateControls(), cameraPermission: 'granted', figureScenario: 'twoReps' },
    hasSampleHistory: true,
    path: '/camera?exerciseId=back-squat&cameraAngle=side',
  });
  await filmSet(page);
  await expect(getField(page, 'Reps')).toHaveValue('2');
  await preview.capture('set-entry-filmed');
  await getButton(page, 'Retake').click();
  await preview.capture('set-entry-discard-recording');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save and analyse').click();
  await getHeading(page, 'Breakdown').waitFor();
  await page.evaluate(() => window.formlinePreview.navigateBack());

  await preview.setControls({ figureScenario: 'oneRep' });
  await getButton(page, 'Film set 2').click();
  await filmSet(page);
  await expect(page.getByText('Uses your last free analysis this month')).toBeVisible();
  await getButton(page, 'Save and analyse').click();
  await getHeading(page, 'Breakdown').waitFor();
  await page.evaluate(() => window.formlinePreview.navigateBack());

  await preview.setControls({ figureScenario: 'interrupted' });
  await getButton(page, 'Film set 3').click();
  await startRecording(page);
  await waitForSetEntry(page);
  await expect(page.getByText('Recording cut short')).toBeVisible();
  await expect(getButton(page, 'See Pro')).toBeVisible();
  await preview.capture('set-entry-limit-reached');
  await getButton(page, 'Save for later').click();
  await expect(getButton(page, /^Set 3,.*Pending$/)).toBeVisible();
  await preview.capture('session-filmed');
});

test('a recording whose video a crash destroyed can still be saved', async ({ page, preview }) => {
  await preview.open({
    controls: { cameraPermission: 'granted', figureScenario: 'thirtyReps' },
    path: '/camera?exerciseId=back-squat&cameraAngle=side',
  });
  await startRecording(page);
  await page.getByText('0:02').waitFor({ timeout: FILMING_TIMEOUT_MS });
  await page.goto('/');
  await getButton(page, 'Review').click();
  await expect(page.getByText(/^The video was lost/)).toBeVisible();
  await preview.capture('set-entry-video-lost');
  await getButton(page, /^Save (set|for later)$/).click();
  await expect(getButton(page, /^Set 1,/)).toBeVisible();
});
