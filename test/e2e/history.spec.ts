import { getButton, getHeading } from './support/locators';
import { expect, test } from './support/preview';
import { createDateControls, swipeLeft } from './support/workoutLog';

test('History shows, adds and deletes the sets of past days', async ({ page, preview }) => {
  await preview.open({ controls: createDateControls(), hasSampleHistory: true });
  await getButton(page, /^Legs.* Monday/).click();
  await expect(getHeading(page, 'Monday 25 January')).toBeVisible();
  await expect(getButton(page, 'Analyse')).toBeVisible();
  await preview.capture('history', { isScrolled: true });

  await swipeLeft(getButton(page, /^Back squat, set 2/), 120);
  await expect(page.getByText('Delete this set?')).toBeVisible();
  await preview.capture('history-delete');
  await getButton(page, 'Delete set').click();
  await expect(page.getByText(/^9 sets/)).toBeVisible();

  await getButton(page, 'Saturday 23 January, trained').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await preview.capture('history-failed-set', { subject: getButton(page, 'Retry') });

  await getButton(page, 'Previous month').click();
  await getButton(page, 'Tuesday 15 December 2026').click();
  await expect(page.getByText('Rest day')).toBeVisible();
  await preview.capture('history-rest-day');
  await getButton(page, 'Add a set').click();
  await getButton(page, 'Push-up').click();
  await getButton(page, 'Save set').click();
  await expect(getButton(page, 'Tuesday 15 December 2026, trained')).toBeVisible();
  await expect(getButton(page, 'Push-up, set 1, 10 reps, Logged')).toBeVisible();
});
