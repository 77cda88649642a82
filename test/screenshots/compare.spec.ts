import type { Page } from '@playwright/test';

import { getButton, getHeading } from '../e2e/support/locators';
import { openFigureSet } from '../e2e/support/report';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { expect, test } from './support/tour';

function createSquats(leanDegs: number[]) {
  const faults = leanDegs.map((trunkLeanDeg, repIndex) => ({ repIndex, trunkLeanDeg }));
  return createSquatSequence({
    profileId: 'back-squat',
    repCount: leanDegs.length,
    faults,
    framesPerSecond: 15,
  });
}

async function openReport(page: Page, request) {
  await openFigureSet(page, { scenario: 'clean', ...request });
  await expect(getButton(page, 'Compare')).toBeVisible();
}

async function addSet(page: Page, request) {
  await openReport(page, request);
  await getButton(page, 'Close').click();
}

test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

test('compare with sets of today and other days', async ({ page, preview, capture }) => {
  async function openPair(name: RegExp) {
    await getButton(page, name).first().click();
    await expect(page.getByTestId('differences')).toBeVisible();
  }
  const chooseAnotherSet = () => getButton(page, 'Choose another set').click();
  await preview.open({ hasSampleHistory: true });
  await addSet(page, { sequence: createSquats([1, 0, 1, 2, 2]), weightKg: 101, video: 'damaged' });
  await openReport(page, { sequence: createSquats([13, 14, 13, 14, 15]), weightKg: 110 });
  await capture('compare-report-actions');

  await getButton(page, 'Compare').click();
  await expect(getHeading(page, 'Other days')).toBeVisible();
  await capture('compare-list', { isScrolled: true });

  await openPair(/^101 kg/);
  await capture('compare-flagged', { isScrolled: true });
  await page.getByRole('radio', { name: /^Lifting time/ }).click();
  await expect(getHeading(page, /^Leaned/)).toBeInViewport({ ratio: 1 });
  await capture('compare-lifting-time');
  await getButton(page, 'Show both reps on video').click();
  await expect(page.getByText(/could not be read/)).toBeVisible();
  await capture('compare-video-unavailable');
  await chooseAnotherSet();

  await openPair(/\d \w+ · Set \d · Side/);
  await capture('compare-approximate');
});

test('compare a first set, two videos and two angles', async ({ page, preview, capture }) => {
  await preview.open();
  await openReport(page, { video: 'playable', weightKg: 100 });
  await getButton(page, 'Compare').click();
  await expect(getButton(page, 'Film a set')).toBeVisible();
  await capture('compare-empty');
  await getButton(page, 'Close').click();
  await getButton(page, 'Close').click();

  await openReport(page, { video: 'playable', weightKg: 110 });
  await getButton(page, 'See both sets together').click();
  await getButton(page, 'Show both reps on video').last().click();
  await expect(page.getByRole('img', { name: /^On video/ })).toHaveCount(2);
  await expect(page.getByText(/^Reading frames/)).toHaveCount(0, { timeout: 60_000 });
  await capture('compare-video');
  await getButton(page, 'Choose another set').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Close').click();

  await openReport(page, { cameraAngle: 'front', weightKg: 105 });
  await getButton(page, 'Compare').click();
  await capture('compare-list-other-angle');
  await getButton(page, /^100 kg/).click();
  await expect(getHeading(page, 'Only timing can be compared')).toBeVisible();
  await expect(page.getByText(/^Reading frames/)).toHaveCount(0, { timeout: 60_000 });
  await capture('compare-timing-only');
});
