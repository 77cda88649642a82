import { getHeading, getTab } from '../e2e/support/locators';
import { expect, test } from './support/tour';

test('loading and failed reads', async ({ page, preview, capture }) => {
  await preview.open();
  await preview.setControls({ databaseReadMode: 'waiting' });
  await getTab(page, 'History').click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('loading');

  await preview.setControls({ databaseReadMode: 'failing' });
  await expect(getHeading(page, 'This did not load')).toBeVisible();
  await capture('load-failed');
});

test('error boundary', async ({ page, preview, capture }) => {
  await preview.open();
  // The Exercise Picker formats a count as it renders.
  await page.evaluate(() => void Object.assign(Number.prototype, { toLocaleString: null }));
  await preview.navigate('/exercises');
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();
  await capture('error-boundary');
  preview.takeProblems();
});

test('database error', async ({ page, preview, capture }) => {
  await preview.open({ isFirstRun: true, controls: { isDatabaseBroken: true } });
  await expect(page.getByText('Your log will not open')).toBeVisible();
  await capture('database-error');
});

test('unknown route', async ({ page, preview, capture }) => {
  await preview.open({ path: '/nowhere' });
  await expect(page.getByText('Nothing here')).toBeVisible();
  await capture('unknown-route');
});
