import { getButton, getField, getHeading } from '../e2e/support/locators';
import { createDateControls, swipeLeft } from '../e2e/support/workoutLog';
import { expect, test } from './support/tour';

test('history of past days', async ({ page, preview, capture }) => {
  const path = '/history?date=2027-01-25';
  await preview.open({ controls: createDateControls(), hasSampleHistory: true, path });
  await expect(getButton(page, 'Analyse')).toBeVisible();
  await capture('history', { isScrolled: true });

  await getButton(page, /^Back squat \d/).click();
  await capture('history-sets', {
    subject: getButton(page, /^Back squat, set 1/),
    isScrolled: true,
  });

  await swipeLeft(getButton(page, /^Back squat, set 2/), 120);
  await expect(page.getByText('Delete this set?')).toBeVisible();
  await capture('history-delete');
  await getButton(page, 'Delete set').click();
  await expect(page.getByText(/14 sets/)).toBeVisible();

  await getButton(page, 'Saturday 23 January, trained').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('history-failed-set', { subject: getButton(page, /^Plank/) });

  await getButton(page, 'Previous month').click();
  await getButton(page, 'Tuesday 15 December 2026').click();
  await expect(page.getByText('Rest day')).toBeVisible();
  await capture('history-rest-day', { subject: getButton(page, 'Add workout') });
});

test('editing a past workout', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls(), hasSampleHistory: true, path: '/history' });
  await getButton(page, 'More for Push').click();
  await capture('history-menu');

  await getButton(page, /^Edit workout/).click();
  await getField(page, 'Start hour').fill('25');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('history-edit', { subject: page.getByRole('alert') });

  await getField(page, 'Start hour').fill('7');
  await getField(page, 'Name').fill('Push with a long name, at the hotel gym');
  await getField(page, 'Note').fill('Slept badly. Left shoulder fine.');
  await getButton(page, /Change the day/).click();
  await capture('history-edit-date');
  await page.getByRole('dialog').getByRole('button', { name: 'Tuesday 26 January' }).click();
  await getButton(page, 'Save changes').click();
  await expect(getButton(page, 'Tuesday 26 January, trained')).toBeVisible();
  await capture('history-long-name', { subject: getHeading(page, /^Push with/) });

  await getButton(page, /^More for/).click();
  await getButton(page, 'Delete this workout').click();
  await capture('history-delete-workout');
});

test('empty history', async ({ page, preview, capture }) => {
  await preview.open({ controls: createDateControls(), path: '/history' });
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await capture('history-empty');
});
