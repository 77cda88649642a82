import { getButton, getHeading } from '../e2e/support/locators';
import { createDateControls, swipeLeft } from '../e2e/support/workoutLog';
import { expect, test } from './support/tour';

async function selectExercise(page, name: string) {
  await getButton(page, /^Exercise:/).click();
  await getButton(page, name).click();
  await expect(getButton(page, `Exercise: ${name}`)).toBeVisible();
}

const selectOption = (page, name: string) => page.getByRole('radio', { name }).click();

test('progress of a filmed exercise', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls(), hasSampleHistory: true, path: '/progress' });
  await selectExercise(page, 'Back squat');
  const chart = page.getByRole('slider');
  await expect(chart).toHaveAccessibleName(/^Estimated 1RM chart/);
  await capture('progress', { isScrolled: true });
  await capture('progress-form', { subject: getButton(page, /Across all checks/) });

  await selectOption(page, 'Trunk angle');
  await expect(chart).toHaveAccessibleName(/^Trunk angle chart/);
  await capture('progress-by-weight', { isScrolled: true });

  await selectOption(page, 'By date');
  await swipeLeft(chart, 60);
  await capture('progress-by-date', { subject: getButton(page, /· set \d/) });

  await selectOption(page, 'Depth');
  await selectOption(page, 'Difference');
  await capture('progress-difference');

  await getButton(page, /^Checks resolved/).click();
  await expect(getHeading(page, 'Still open')).toBeVisible();
  await capture('progress-flagged-checks');
});

test('progress of the other logging modes', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls(), hasSampleHistory: true, path: '/progress' });
  await getButton(page, /^Exercise:/).click();
  await capture('progress-exercises');
  await getButton(page, 'Plank').click();
  await capture('progress-time');

  await selectExercise(page, 'Assisted pull-up');
  await capture('progress-assisted');

  await selectExercise(page, 'Pull-up');
  await capture('progress-bodyweight');
  await selectOption(page, 'Tempo');
  await capture('progress-tempo');

  await selectExercise(page, 'Seated dumbbell shoulder press');
  await capture('progress-dumbbell');
});

test('progress with little data', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls(), path: '/progress' });
  await expect(page.getByText('Log a set to start your chart')).toBeVisible();
  await capture('progress-empty');

  await page.evaluate(async () => {
    const setup = { profileId: 'back-squat', cameraAngle: 'side' } as const;
    await window.formlinePreview.addFigureSet({ ...setup, scenario: 'clean', video: 'none' });
  });
  await expect(page.getByRole('slider', { name: /^Estimated 1RM chart of 1 day/ })).toBeVisible();
  await capture('progress-one-point');
});
