import { getButton } from './support/locators';
import { expect, test } from './support/preview';

test('a new lifter passes the notice and explores an exercise', async ({ page, preview }) => {
  await preview.open({ isFirstRun: true });
  await expect(page.getByText('A training aid, not medical advice')).toBeVisible();
  await preview.capture('first-run');
  await getButton(page, 'Continue').click();

  await getButton(page, 'Start session').click();
  await expect(getButton(page, 'Pull-up')).toBeAttached();
  await preview.capture('exercise-picker', { isScrolled: true });

  await getButton(page, 'Back squat').click();
  await getButton(page, 'Pause demonstration').click();
  await page.getByRole('radio', { name: 'Chest dropping' }).click();
  await preview.capture('exercise-detail');

  const demonstration = page.locator('canvas').last();
  const pictureBeforeDrag = await demonstration.screenshot();
  await page.mouse.move(100, 250);
  await page.mouse.down();
  await page.mouse.move(250, 250, { steps: 10 });
  await page.mouse.up();
  await expect.poll(() => demonstration.screenshot()).not.toEqual(pictureBeforeDrag);

  await getButton(page, 'Film a set').click();
  await page.getByRole('radio', { name: 'Side' }).click();
  await expect(page.getByRole('group', { name: 'It cannot see' })).toContainText('Knee path');
  await preview.capture('framing-guide', { isScrolled: true });

  await preview.navigate('/framing?exerciseId=incline-dumbbell-press');
  await expect(page.getByRole('radio', { name: 'Foot end' })).toBeChecked();
  await preview.capture('framing-guide-foot-end');

  await preview.navigate('/nowhere');
  await expect(page.getByText('Nothing here')).toBeVisible();
  await preview.capture('unknown-route');
});
