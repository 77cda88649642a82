import { getButton, getHeading, getTab } from './support/locators';
import { expect, test } from './support/preview';

test('a screen waits for a slow read and explains a failed one', async ({ page, preview }) => {
  await preview.open();
  await preview.setControls({ databaseReadMode: 'waiting' });
  await getTab(page, 'History').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await preview.capture('loading');

  await preview.setControls({ databaseReadMode: 'failing' });
  await expect(getHeading(page, 'This did not load')).toBeVisible();
  await preview.capture('load-failed');

  await preview.setControls({ databaseReadMode: 'normal' });
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
});

test('the error boundary catches a screen that throws, and recovers', async ({ page, preview }) => {
  await preview.open();
  // The Exercise Picker formats a count as it renders.
  const originalMethod = await page.evaluateHandle(() => {
    const { toLocaleString } = Number.prototype;
    Object.assign(Number.prototype, { toLocaleString: null });
    return toLocaleString;
  });
  await preview.navigate('/exercises');
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();
  await preview.capture('error-boundary');
  expect(preview.takeProblems().filter((problem) => !/toLocaleString/.test(problem))).toEqual([]);

  await originalMethod.evaluate((toLocaleString) => {
    Object.assign(Number.prototype, { toLocaleString });
  });
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Start session')).toBeVisible();
});
