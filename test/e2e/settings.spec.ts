import { getButton, getHeading, getTab } from './support/locators';
import { expect, test } from './support/preview';

const UNSUCCESSFUL_OUTCOMES = [
  ['cancelled', 'Cancelled'],
  ['refused', 'The store declined the purchase'],
  ['deferred', 'Waiting for approval'],
  ['unreachable', 'The store did not answer'],
] as const;

test('a lifter meets each store outcome, gets Pro and deletes all data', async ({
  page,
  preview,
}) => {
  const clickButton = (name: string | RegExp) => getButton(page, name).click();

  async function dismissOutcome(title: string, screenshotName: string) {
    await expect(getHeading(page, title)).toBeVisible();
    await preview.capture(screenshotName);
    await clickButton('OK');
  }

  await preview.open({ path: '/settings', controls: { storeOutcome: 'unreachable' } });
  await expect(page.getByText('6 of 6 analyses left')).toBeVisible();
  await preview.capture('settings', { isScrolled: true });

  await clickButton('Get Pro');
  await expect(page.getByText('No price from the store')).toBeVisible();
  await preview.capture('paywall-offline');
  await preview.setControls({ storeOutcome: 'purchased' });
  await expect(page.getByText('Subscribe for $4.99 a month')).toBeVisible();
  await preview.capture('paywall');

  await clickButton('Terms');
  await expect(page.getByText('No warranty')).toBeAttached();
  await preview.capture('terms');
  await clickButton('Back');

  await clickButton('Restore');
  await dismissOutcome('Nothing to restore', 'restore-nothing');
  for (const [storeOutcome, title] of UNSUCCESSFUL_OUTCOMES) {
    await preview.setControls({ storeOutcome });
    await clickButton(/^Subscribe/);
    await dismissOutcome(title, `purchase-${storeOutcome}`);
  }

  await preview.setControls({ storeOutcome: 'purchased' });
  await clickButton(/^Subscribe/);
  await dismissOutcome('Welcome to Pro', 'purchase-purchased');
  await preview.capture('paywall-pro');
  await clickButton('Done');
  await clickButton('Restore purchases');
  await dismissOutcome('Pro restored', 'restore-restored');
  await preview.capture('settings-pro');

  await getTab(page, 'Training').click();
  await expect(getButton(page, 'Pro')).toBeVisible();
  await preview.capture('training-pro');
  await getTab(page, 'Settings').click();

  await clickButton('Delete all data');
  await preview.capture('delete-all-data');
  await clickButton('Delete everything');
  await expect(page.getByText('A training aid, not medical advice')).toBeVisible();
});

test('a store account that is already subscribed gets Pro', async ({ page, preview }) => {
  await preview.open({ path: '/paywall', controls: { storeOutcome: 'alreadyOwned' } });
  await getButton(page, /^Subscribe/).click();
  await expect(getHeading(page, 'You already have Pro')).toBeVisible();
  await preview.capture('purchase-already-owned');
});

test('a database that does not open shows an error until it opens', async ({ page, preview }) => {
  await preview.open({ isFirstRun: true, controls: { isDatabaseBroken: true } });
  await expect(page.getByText('Your log will not open')).toBeVisible();
  await preview.capture('database-error');

  await preview.setControls({ isDatabaseBroken: false });

  await expect(page.getByText('A training aid, not medical advice')).toBeVisible();
});
