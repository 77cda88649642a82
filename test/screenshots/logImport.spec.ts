import { createStrongExport } from '@/scripts/benchmark/createStrongExport';
import { chooseFile } from '../e2e/support/files';
import { getButton, getHeading, getTab } from '../e2e/support/locators';
import { createStrongCsv } from '../fixtures/logExports';
import { expect, test } from './support/tour';

/** Three workouts a week, with a break every few months. */
const getDayOffset = (age: number) => Math.floor((age * 7) / 3) + 13 * Math.floor(age / 47);

const THREE_YEARS = [
  createStrongExport({ setCount: 10_475, lastDate: new Date(), getDayOffset }),
  '2026-03-02 18:05:00,"Push",1h,"Bench Press (Barbell)",1,185.0,0,0,0,,,',
  '2026-03-02 18:05:00,"Push",1h,"Bench Press (Barbell)",2,185.0,877777,0,0,,,',
  '2026-02-30 18:05:00,"Push",1h,"Bench Press (Barbell)",1,185.0,5,0,0,,,',
].join('\n');

test('an import on the first run', async ({ page, preview, capture }) => {
  await preview.open({ isFirstRun: true });
  await capture('welcome', { isScrolled: true });
  await chooseFile(page, /^Bring your history/, THREE_YEARS);
  await expect(getButton(page, 'Choose kg or lb')).toBeVisible();
  await capture('history-import-question');
  await page.getByRole('radio', { name: /^185 lb/ }).click();
  await expect(getButton(page, 'Import 419 workouts')).toBeEnabled();
  await capture('history-import-review', { isScrolled: true });

  await getButton(page, /matched/).click();
  await getButton(page, /^Overhead Press/).click();
  await capture('history-import-matched');
  await getButton(page, 'Done').click();
  await getButton(page, /new exercises/).click();
  await getButton(page, /^Belt Squat March/).click();
  await capture('history-import-new');
  await getButton(page, 'Choose exercise').click();
  await capture('history-import-choose');
  await getButton(page, /^Belt squat/).click();
  await getButton(page, 'Done').click();
  await getButton(page, /lines skipped/).click();
  await capture('history-import-skipped');
  await getButton(page, 'Done').click();

  await getButton(page, 'Import 419 workouts').click();
  await getButton(page, 'Cancel').click();
  await expect(getHeading(page, 'Import cancelled')).toBeVisible();
  await capture('history-import-cancelled');
  await getButton(page, 'Back to the review').click();
  await getButton(page, 'Import 419 workouts').click();
  await expect(page.getByText('3 routines found')).toBeVisible({ timeout: 180_000 });
  await capture('history-imported', { isScrolled: true });
  await getButton(page, 'Done').click();
  await getTab(page, 'Training').waitFor();

  await preview.navigate('/import-history');
  await capture('history-import-settings', { isScrolled: true });
  await chooseFile(page, 'Choose a file', THREE_YEARS);
  await expect(getHeading(page, 'Nothing new')).toBeVisible({ timeout: 180_000 });
  await capture('history-import-nothing-new');
  await getButton(page, 'Done').click();
  await getButton(page, /^Undo import/).click();
  await capture('history-import-undo');
});

test('an export that leaves three questions', async ({ page, preview, capture }) => {
  const run = { 'Exercise Name': 'Running', Weight: 0, Reps: 0, Distance: 5.2, Seconds: 1800 };
  const text = createStrongCsv(
    { Date: '01/02/2026 18:00', Weight: 102.5 },
    { ...run, Date: '03/02/2026 18:00' },
  );
  await preview.open({ path: '/import-history' });
  await chooseFile(page, 'Choose a file', text);
  await page.getByRole('radio', { name: /^102.5 kg/ }).click();
  await page.getByRole('radio', { name: /day first/ }).click();
  await capture('history-import-questions', { isScrolled: true });
  await page.getByRole('radio', { name: /^5.2 km/ }).click();
  await getButton(page, 'Import 2 workouts').click();
  await expect(page.getByText('1 routine found')).toBeVisible();
  await capture('history-imported-short');
});
