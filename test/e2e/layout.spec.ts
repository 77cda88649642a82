import { getButton, getField, getHeading } from './support/locators';
import { expect, test } from './support/preview';
import { openFigureSet } from './support/report';
import { enterSet } from './support/workoutLog';

test('an invalid field, its error and Save fit above the keyboard', async ({ page, preview }) => {
  await preview.open({ path: '/set-entry?exerciseId=dumbbell-bench-press' });
  await enterSet(page, { weight: '1200', reps: '0' });

  // A 320 × 568 phone has this area above its number pad.
  await page.setViewportSize({ width: 320, height: 352 });

  await expect(page.getByText('Enter a whole number')).toBeInViewport({ ratio: 1 });
  await expect(getField(page, 'Reps')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save set')).toBeInViewport({ ratio: 1 });
});

test('a report shows its finding under Reduce Motion', async ({ page, preview }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await preview.open();

  await openFigureSet(page, { scenario: 'twoReps' });

  await expect(getHeading(page, /^Chest dropped on rep/)).toBeInViewport();
});
