import { getButton, getField, getHeading } from '../e2e/support/locators';
import { createDateControls } from '../e2e/support/workoutLog';
import { expect, test } from './support/tour';

test('first run, exercises and framing', async ({ page, preview, capture }) => {
  await preview.open({ isFirstRun: true });
  await expect(page.getByText('A training aid, not medical advice.')).toBeVisible();
  await getButton(page, 'Continue').click();

  await getButton(page, 'Start session').click();
  await expect(getButton(page, 'Pull-up')).toBeAttached();
  await capture('library-first-use');

  await getButton(page, 'Back squat').click();
  await getButton(page, 'Pause demonstration').click();
  await page.getByRole('radio', { name: 'Chest dropping' }).click();
  await capture('exercise-technique');

  await getButton(page, 'Film a set').click();
  await page.getByRole('radio', { name: 'Side' }).click();
  await expect(page.getByRole('group', { name: 'It cannot see' })).toContainText('Knee path');
  await capture('framing-guide', { isScrolled: true });

  await preview.navigate('/framing?exerciseId=incline-dumbbell-press');
  await expect(page.getByRole('radio', { name: 'Foot end' })).toBeChecked();
  await capture('framing-guide-foot-end');
});

test('barbell, alternating and stepping exercises', async ({ page, preview, capture }) => {
  await preview.open();
  const cases = [
    ['deadlift', 'Hips rising first'],
    ['overhead-press', 'Dipping the knees'],
    ['biceps-curl', 'Stopping short'],
    ['lunge', 'Front knee drifting in'],
  ];

  for (const [exerciseId, faultLabel] of cases) {
    await preview.navigate(`/exercises/${exerciseId}`);
    await getButton(page, 'Pause demonstration').click();
    await page.getByRole('radio', { name: faultLabel }).click();
    await capture(`exercise-technique-${exerciseId}`);

    await getButton(page, 'Film a set').click();
    await expect(page.getByRole('group', { name: 'This angle can see' })).toBeVisible();
    await capture(`framing-guide-${exerciseId}`, { isScrolled: true });
  }
});

test('a custom exercise that borrows a profile', async ({ page, preview, capture }) => {
  await preview.open({ path: '/exercises' });
  await getField(page, 'Search exercises').fill('Jefferson deadlift');
  await getButton(page, 'Create “Jefferson deadlift”').click();
  await page.getByRole('radio', { name: 'Back', exact: true }).click();
  const profileSwitch = page.getByRole('switch', { name: /^Analyse as/ });
  await profileSwitch.click();
  await capture('exercise-editor-analyse-as', { subject: profileSwitch });

  await getButton(page, 'Choose another exercise').click();
  await expect(getHeading(page, 'Analyse as')).toBeVisible();
  await capture('exercise-editor-profiles');
  await getButton(page, 'Deadlift').click();
  await getButton(page, 'Create and add').click();
  await expect(getButton(page, 'Finish')).toBeVisible();

  await preview.navigate('/exercises');
  await getField(page, 'Search exercises').fill('jefferson');
  await getButton(page, /^Jefferson deadlift, Back/).click();
  await getButton(page, 'Pause demonstration').click();
  await capture('exercise-borrowed-profile');
});

test('library and exercise page with a history', async ({ page, preview, capture }) => {
  await preview.open({
    controls: createDateControls(),
    hasSampleHistory: true,
    path: '/exercises',
  });
  await getButton(page, /^Recent: Add/)
    .nth(1)
    .click();
  await getButton(page, 'Add Bulgarian split squat').first().click();
  await getButton(page, 'Area: any').scrollIntoViewIfNeeded();
  await capture('library');

  await getField(page, 'Search exercises').fill('sqaut');
  await getButton(page, 'Add Front squat').click();
  await capture('library-search');

  await getButton(page, 'Area: any').click();
  await capture('library-area-filter');
  await getButton(page, 'Any area').click();

  await getButton(page, /^Back squat, /).click();
  await getButton(page, 'Pause demonstration').click();
  await page.getByRole('radio', { name: 'Records' }).click();
  await capture('exercise-records', { isScrolled: true });
  await page.getByRole('radio', { name: 'History' }).click();
  await capture('exercise-history');

  for (const exerciseId of ['assisted-pull-up', 'plank']) {
    await preview.navigate(`/exercises/${exerciseId}`);
    await page.getByRole('radio', { name: 'Records' }).click();
    await capture(`exercise-records-${exerciseId}`, { isScrolled: true });
  }
});

test('a custom exercise', async ({ page, preview, capture }) => {
  await preview.open({ path: '/exercises' });
  await getField(page, 'Search exercises').fill('Safety bar squat');
  await capture('library-no-match');

  await getButton(page, 'Create “Safety bar squat”').click();
  await page.getByRole('radio', { name: 'Quads' }).click();
  await page.getByRole('radio', { name: 'Barbell' }).click();
  await capture('exercise-editor', { isScrolled: true });
  await getButton(page, 'Create and add').click();
  await expect(getButton(page, 'Finish')).toBeVisible();

  await preview.navigate('/exercises');
  await getField(page, 'Search exercises').fill('safety');
  await getButton(page, /^Safety bar squat, Quads/).click();
  await expect(page.getByText('No sets yet')).toBeVisible();
  await capture('exercise-log-only');

  await getButton(page, 'Exercise options').click();
  await capture('exercise-menu');
  await getButton(page, /^Merge into/).click();
  await getButton(page, 'Back squat').click();
  await expect(getHeading(page, 'Merge into Back squat?')).toBeVisible();
  await capture('exercise-merge');

  await getButton(page, 'Keep both').click();
  await getButton(page, 'Exercise options').click();
  await getButton(page, /^Archive/).click();
  await expect(getButton(page, 'Restore')).toBeVisible();
  await capture('exercise-archived');
});
