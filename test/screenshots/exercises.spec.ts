import { getButton } from '../e2e/support/locators';
import { expect, test } from './support/tour';

test('first run, exercises and framing', async ({ page, preview, capture }) => {
  await preview.open({ isFirstRun: true });
  await expect(page.getByText('A training aid, not medical advice')).toBeVisible();
  await capture('first-run');
  await getButton(page, 'Continue').click();

  await getButton(page, 'Start session').click();
  await expect(getButton(page, 'Pull-up')).toBeAttached();
  await capture('exercise-picker', { isScrolled: true });

  await getButton(page, 'Back squat').click();
  await getButton(page, 'Pause demonstration').click();
  await page.getByRole('radio', { name: 'Chest dropping' }).click();
  await capture('exercise-detail');

  await getButton(page, 'Film a set').click();
  await page.getByRole('radio', { name: 'Side' }).click();
  await expect(page.getByRole('group', { name: 'It cannot see' })).toContainText('Knee path');
  await capture('framing-guide', { isScrolled: true });

  await preview.navigate('/framing?exerciseId=incline-dumbbell-press');
  await expect(page.getByRole('radio', { name: 'Foot end' })).toBeChecked();
  await capture('framing-guide-foot-end');
});
