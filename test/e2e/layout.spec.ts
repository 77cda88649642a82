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

test.describe('the session on a 320 × 568 phone', () => {
  test.beforeEach(async ({ page, preview }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await preview.open({ path: '/set-entry?exerciseId=back-squat' });
    await enterSet(page, { weight: '999.75', reps: '100' });
    await getButton(page, 'Save set').click();
  });

  test('shows 100 reps in full', async ({ page }) => {
    const repCount = getButton(page, /^Reps of Back squat, set 1/).getByText('100');

    await expect(repCount).toBeInViewport({ ratio: 1 });
    expect(await repCount.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  });

  test('keeps the edited row above the number pad', async ({ page }) => {
    for (const setNumber of [2, 3, 4]) {
      await getButton(page, 'Add set to Back squat').click();
      await getButton(page, new RegExp(`^Set ${setNumber},`)).waitFor();
    }
    const cell = getButton(page, /^Weight of Back squat, set 4/);

    await cell.click();

    await expect(getButton(page, 'Next')).toBeInViewport({ ratio: 1 });
    await expect(cell).toBeInViewport({ ratio: 1 });
  });
});

test('a report shows its finding under Reduce Motion', async ({ page, preview }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await preview.open();

  await openFigureSet(page, { scenario: 'twoReps' });

  await expect(getHeading(page, /^Chest dropped on rep/)).toBeInViewport();
});
