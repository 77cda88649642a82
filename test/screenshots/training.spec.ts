import { getButton, getField } from '../e2e/support/locators';
import { createDateControls, enterSet } from '../e2e/support/workoutLog';
import { expect, test } from './support/tour';

test('training of a new lifter', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls() });
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await capture('training-empty');

  await preview.navigate('/set-entry?exerciseId=dumbbell-bench-press');
  await enterSet(page, { weight: '22.5', reps: '8' });
  await getButton(page, 'Save set').click();
  await getButton(page, 'Minimise').click();
  await expect(getButton(page, 'Resume session')).toBeVisible();
  await capture('training-active-session');
});

test('training with a history', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls(), hasSampleHistory: true });
  await expect(page.getByText('Focus for today')).toBeVisible();
  await capture('training', { isScrolled: true });

  await getButton(page, 'Change workout').click();
  await capture('training-change');

  await getButton(page, 'Edit Pull').click();
  await getButton(page, /^Plank/).click();
  await getButton(page, 'Increase sets').click();
  await capture('routine-stored', { isScrolled: true });
  await getButton(page, 'Close').click();
  await capture('routine-discard');
});

test('a routine', async ({ page, preview, capture }) => {
  async function addExercises(names: string[], buttonName: string) {
    await getButton(page, 'Add exercise').click();
    for (const name of names) {
      await getField(page, 'Search exercises').fill(name);
      await getButton(page, `Add ${name}`).click();
    }
    await getButton(page, buttonName).click();
  }

  await preview.open({ controls: createDateControls() });
  await getButton(page, 'Plan a routine').click();
  await capture('routine-new');

  await getField(page, 'Routine name').fill('Legs');
  await addExercises(['Back squat', 'Romanian deadlift'], 'Add 2');
  await getButton(page, 'Increase reps').click();
  await getButton(page, 'Increase warm-ups').click();
  await addExercises(['Leg extension', 'Lying leg curl'], 'Superset');
  await addExercises(['Standing calf raise', 'Plank'], 'Add 2');
  await getButton(page, /^Back squat/).click();
  await capture('routine', { isScrolled: true });

  await getButton(page, 'Options for Back squat').click();
  await getField(page, 'Note').fill('Safeties on 7');
  await capture('routine-exercise-menu');
  await getButton(page, 'Done').click();

  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Start Legs')).toBeVisible();
  await capture('training-routine');
});
