import { getButton, getHeading, getTab } from '../e2e/support/locators';
import { createDateControls, enterSet, swipeLeft } from '../e2e/support/workoutLog';
import { expect, test } from './support/tour';

test('progress charts', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls(), hasSampleHistory: true, path: '/progress' });
  await getButton(page, /^Exercise:/).click();
  await capture('progress-exercises');
  await getButton(page, /^Back squat Form/).click();
  const chart = page.getByRole('slider');
  await expect(chart).toHaveAccessibleName(/^Trunk angle chart/);
  await capture('progress', { isScrolled: true });

  const latestValueText = await chart.getAttribute('aria-valuetext');
  await swipeLeft(chart, 60);
  await expect(chart).not.toHaveAttribute('aria-valuetext', latestValueText!);
  await capture('progress-selected-point');

  await page.getByRole('radio', { name: 'Top weight' }).click();
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(chart).toHaveAccessibleName(/^Top weight chart of 13 days/);
  await capture('progress-top-weight');

  await getButton(page, /^Rows resolved/).click();
  await expect(getHeading(page, 'Still open')).toBeVisible();
  await capture('progress-flagged-rows');
});

test('progress with little data', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls(), path: '/progress' });
  await expect(page.getByText('Your chart starts with one analysed set')).toBeVisible();
  await capture('progress-empty');

  await preview.navigate('/set-entry?exerciseId=dumbbell-bench-press');
  await enterSet(page, { weight: '22.5', reps: '8' });
  await getButton(page, 'Save set').click();
  await getButton(page, 'Minimise').click();
  await getTab(page, 'Progress').click();
  await expect(page.getByRole('slider', { name: /^Top weight chart of 1 day/ })).toBeVisible();
  await capture('progress-one-point');
});
