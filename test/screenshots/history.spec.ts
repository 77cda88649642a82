import { getButton, getHeading } from '../e2e/support/locators';
import { createDateControls, swipeLeft } from '../e2e/support/workoutLog';
import { expect, test } from './support/tour';

test('history of past days', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls(), hasSampleHistory: true });
  await getButton(page, /^Legs.* Monday/).click();
  await expect(getHeading(page, 'Monday 25 January')).toBeVisible();
  await expect(getButton(page, 'Analyse')).toBeVisible();
  await capture('history', { isScrolled: true });

  await swipeLeft(getButton(page, /^Back squat, set 2/), 120);
  await expect(page.getByText('Delete this set?')).toBeVisible();
  await capture('history-delete');
  await getButton(page, 'Delete set').click();
  await expect(page.getByText(/^9 sets/)).toBeVisible();

  await getButton(page, 'Saturday 23 January, trained').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('history-failed-set', { subject: getButton(page, 'Retry') });

  await getButton(page, 'Previous month').click();
  await getButton(page, 'Tuesday 15 December 2026').click();
  await expect(page.getByText('Rest day')).toBeVisible();
  await capture('history-rest-day');
});

test('empty history', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls(), path: '/history' });
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await capture('history-empty');
});
