import { getButton } from '../e2e/support/locators';
import { expect, test } from './support/tour';

test('settings', async ({ page, preview, capture }) => {
  await preview.open({ path: '/settings' });
  await expect(page.getByText('6 of 6 analyses left')).toBeVisible();
  await capture('settings', { isScrolled: true });

  await getButton(page, 'Error log').click();
  await expect(page.getByText('No errors recorded')).toBeVisible();
  await capture('error-log-empty');
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete all data').click();
  await capture('delete-all-data');
});
