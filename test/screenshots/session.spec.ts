import type { Page } from '@playwright/test';

import { getButton, getField, getHeading } from '../e2e/support/locators';
import type { Preview } from '../e2e/support/preview';
import { createDateControls, logNextSet, swipeLeft, typeOnPad } from '../e2e/support/workoutLog';
import { expect, test } from './support/tour';

async function startRoutine(page: Page, preview: Preview, name: string) {
  await preview.open({ controls: createDateControls(), hasSampleHistory: true });
  await getButton(page, 'Change workout').click();
  await page.getByRole('radio', { name }).first().click();
  await getButton(page, `Start ${name}`).click();
  await getButton(page, /^Log /).waitFor();
}

test('first session', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls() });
  await getButton(page, /^Start /).click();
  await getButton(page, 'Close').click();
  await expect(page.getByText('Ready when you are')).toBeVisible();
  await capture('session-empty');

  await getButton(page, 'Add exercise').click();
  for (const name of ['Incline dumbbell press', 'Plank', 'Running']) {
    await getField(page, 'Search exercises').fill(name);
    await getButton(page, `Add ${name}`).click();
  }
  await getButton(page, 'Add 3').click();
  await capture('session-first', { isScrolled: true });
  await getButton(page, 'Enter set 1').click();
  await typeOnPad(page, '22.5');
  await getButton(page, 'Next').click();
  await typeOnPad(page, '101');
  await capture('session-pad-refused');
  await getButton(page, /^Time of Plank, set 1/).click();
  await typeOnPad(page, '130');
  await capture('session-pad-time');
  await getButton(page, 'Finish').click();
  await expect(page.getByText('Discard this workout?')).toBeVisible();
  await capture('session-discard');
});

test('session from a routine', async ({ page, preview, capture }) => {
  await startRoutine(page, preview, 'Legs');
  await logNextSet(page);
  await logNextSet(page);
  await getButton(page, /^Weight of Back squat, set 1/).click();
  await getButton(page, 'Plus 2.5').click();
  await page.getByRole('radio', { name: 'RPE 8', exact: true }).click();
  await capture('session-pad');
  await getButton(page, /per side/).click();
  await capture('session-plates');
  await getButton(page, 'Done').click();
  await getButton(page, 'Next').click();
  await logNextSet(page, 'Log');
  const setId = await page.evaluate(() =>
    window.formlinePreview.addFigureSet({
      profileId: 'back-squat',
      cameraAngle: 'side',
      scenario: 'oneFault',
      video: 'none',
      weightKg: 105,
    }),
  );
  await preview.navigate(`/report/${setId}?analyze=1`);
  await getHeading(page, 'Checks').waitFor();
  await page.evaluate(() => window.formlinePreview.navigateBack());
  await getButton(page, /, from set 2$/).waitFor();
  await capture('session', { isScrolled: true });

  await getButton(page, 'Finish').click();
  await capture('session-unticked');
  await getButton(page, 'Finish anyway').click();
  await expect(page.getByText('Legs complete')).toBeVisible();
  await capture('session-finished', { isScrolled: true });
  await getButton(page, 'Save as routine').click();
  await capture('session-update-routine');
  await getButton(page, 'Make another').click();
  await getField(page, 'Routine name').fill('Legs B');
  await capture('session-new-routine');
  await getButton(page, 'Save routine').click();
  await getButton(page, 'Done').click();

  await preview.navigate('/session');
  await expect(page.getByText('No session is open')).toBeVisible();
  await capture('session-ended');
});

test('exercise options', async ({ page, preview, capture }) => {
  await startRoutine(page, preview, 'Legs');
  await logNextSet(page);
  await getButton(page, /of rest left$/).click();
  await page.getByRole('switch', { name: 'Notify when rest ends' }).click();
  await capture('session-rest');
  await getButton(page, 'Done').click();

  await getButton(page, 'More for Back squat').click();
  await capture('session-exercise-menu');
  await getButton(page, 'Reorder exercises').click();
  await capture('session-reorder');
  await getButton(page, 'Done').click();
  await getButton(page, 'More for Back squat').click();
  await getButton(page, 'Edit note').click();
  await capture('session-note');
  await getButton(page, 'Save note').click();
  await swipeLeft(getButton(page, /^Reps of Back squat, warm-up 1/), 120);
  await getButton(page, 'Delete set').waitFor();
  await capture('session-delete-set');
});
