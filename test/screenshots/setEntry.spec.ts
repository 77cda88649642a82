import type { Page } from '@playwright/test';

import {
  FILMING_TIMEOUT_MS,
  filmSet,
  startRecording,
  waitForSetEntry,
} from '../e2e/support/filming';
import { getButton, getField, getHeading } from '../e2e/support/locators';
import { createDateControls, enterSet } from '../e2e/support/workoutLog';
import { expect, test } from './support/tour';

const CAMERA_PATH = '/camera?exerciseId=back-squat&cameraAngle=side';

async function analyzeAndReturn(page: Page) {
  await getButton(page, 'Save and analyse').click();
  await getHeading(page, 'Checks').waitFor();
  await page.evaluate(() => window.formlinePreview.navigateBack());
}

test('typed sets', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls(), path: '/set-entry?exerciseId=back-squat' });
  await capture('set-entry-first', { isScrolled: true });
  await enterSet(page, { weight: '1200', reps: '0' });
  await expect(getButton(page, 'Save set')).toBeDisabled();
  await capture('set-entry-invalid');
  await page.evaluate(() => window.formlinePreview.navigateBack());
  await expect(page.getByText('Discard this set?')).toBeVisible();
  await capture('set-entry-discard');
  await getButton(page, 'Discard').click();

  await preview.navigate('/set-entry?exerciseId=running');
  await getField(page, 'Distance').fill('5.2');
  await getField(page, 'Time').fill('2630');
  await capture('set-entry-distance');
});

test('filmed sets up to the allowance', async ({ page, preview, capture }) => {
  await preview.open({
    controls: { ...createDateControls(), cameraPermission: 'granted', figureScenario: 'twoReps' },
    hasSampleHistory: true,
    path: CAMERA_PATH,
  });
  await filmSet(page);
  await expect(getField(page, 'Reps')).toHaveValue('2');
  await capture('set-entry-filmed');
  await getButton(page, 'Retake').click();
  await capture('set-entry-discard-recording');
  await getButton(page, 'Keep editing').click();
  await analyzeAndReturn(page);

  await preview.setControls({ figureScenario: 'oneRep' });
  await getButton(page, 'Film Back squat').click();
  await filmSet(page);
  await expect(page.getByText('Uses your last free analysis this month')).toBeVisible();
  await analyzeAndReturn(page);

  await preview.setControls({ figureScenario: 'interrupted' });
  await getButton(page, 'Film Back squat').click();
  await startRecording(page);
  await waitForSetEntry(page);
  await expect(page.getByText('Recording cut short')).toBeVisible();
  await expect(getButton(page, 'See Pro')).toBeVisible();
  await capture('set-entry-limit-reached');
});

test('recording without a rep', async ({ page, preview, capture }) => {
  await preview.open({
    controls: { cameraPermission: 'granted', figureScenario: 'noReps' },
    path: CAMERA_PATH,
  });
  await filmSet(page);
  await expect(page.getByText('No reps were seen')).toBeVisible();
  await capture('set-entry-not-seen');
});

test('recording without its video', async ({ page, preview, capture }) => {
  await preview.open({
    controls: { cameraPermission: 'granted', figureScenario: 'thirtyReps' },
    path: CAMERA_PATH,
  });
  await startRecording(page);
  await page.getByText('0:02').waitFor({ timeout: FILMING_TIMEOUT_MS });
  await page.goto('/');
  await getButton(page, 'Review').click();
  await expect(page.getByText(/^The video was lost/)).toBeVisible();
  await capture('set-entry-video-lost');
});
