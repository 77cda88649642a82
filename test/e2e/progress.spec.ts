import { getButton, getHeading } from './support/locators';
import { expect, test } from './support/preview';
import { createDateControls, swipeLeft } from './support/workoutLog';

test('Progress charts form and load for each exercise', async ({ page, preview }) => {
  await preview.open({ controls: createDateControls(), hasSampleHistory: true, path: '/progress' });
  await getButton(page, /^Exercise:/).click();
  await preview.capture('progress-exercises');
  await getButton(page, /^Back squat Form/).click();
  const chart = page.getByRole('slider');
  await expect(chart).toHaveAccessibleName(/^Trunk angle chart/);
  await preview.capture('progress', { isScrolled: true });

  const latestValueText = await chart.getAttribute('aria-valuetext');
  await swipeLeft(chart, 60);
  await expect(chart).not.toHaveAttribute('aria-valuetext', latestValueText!);
  await preview.capture('progress-selected-point');

  await page.getByRole('radio', { name: 'Top weight' }).click();
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(chart).toHaveAccessibleName(/^Top weight chart of 13 days/);
  await preview.capture('progress-top-weight');

  await getButton(page, /^Rows resolved/).click();
  await expect(getHeading(page, 'Still open')).toBeVisible();
  await preview.capture('progress-flagged-rows');
});
