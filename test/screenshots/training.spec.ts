import { getButton } from '../e2e/support/locators';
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
});
