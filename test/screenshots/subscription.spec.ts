import { getButton, getHeading, getTab } from '../e2e/support/locators';
import { expect, test } from './support/tour';

const DAY_MS = 86_400_000;
const UNSUCCESSFUL_OUTCOMES = [
  ['cancelled', 'Cancelled'],
  ['refused', 'The store declined the purchase'],
  ['deferred', 'Waiting for approval'],
  ['unreachable', 'The store did not answer'],
] as const;

test('paywall and store outcomes', async ({ page, preview, capture }) => {
  const clickButton = (name: string | RegExp) => getButton(page, name).click();

  async function dismissOutcome(title: string, screenshotName: string) {
    await expect(getHeading(page, title)).toBeVisible();
    await capture(screenshotName);
    await clickButton('OK');
  }

  await preview.open({ path: '/settings', controls: { storeOutcome: 'unreachable' } });
  await expect(page.getByText('6 of 6 analyses left')).toBeVisible();

  await clickButton('Get Pro');
  await expect(page.getByText('No price from the store')).toBeVisible();
  await capture('paywall-offline');
  await preview.setControls({ storeOutcome: 'purchased' });
  await expect(page.getByText('Subscribe for $4.99 a month')).toBeVisible();
  await capture('paywall');

  await clickButton('Terms');
  await expect(page.getByText('No warranty')).toBeAttached();
  await capture('terms');
  await clickButton('Back');

  await clickButton('Restore');
  await dismissOutcome('Nothing to restore', 'restore-nothing');
  for (const [storeOutcome, title] of UNSUCCESSFUL_OUTCOMES) {
    await preview.setControls({ storeOutcome });
    await clickButton(/^Subscribe/);
    await dismissOutcome(title, `purchase-${storeOutcome}`);
  }

  await capture('paywall-pending');

  await preview.setControls({ storeOutcome: 'purchased' });
  await clickButton(/^Subscribe/);
  await dismissOutcome('Welcome to Pro', 'purchase-purchased');
  await capture('paywall-pro');
  await clickButton('Done');
  await clickButton('Restore purchases');
  await dismissOutcome('Pro restored', 'restore-restored');
  await capture('settings-pro');

  await getTab(page, 'Training').click();
  await expect(getButton(page, 'Pro')).toBeVisible();
  await capture('training-pro');
});

test('end of a subscription', async ({ page, preview, capture }) => {
  async function captureWithText(text: RegExp, screenshotName: string) {
    await expect(page.getByText(text).last()).toBeVisible();
    await capture(screenshotName);
  }

  await preview.open({ path: '/paywall' });
  await getButton(page, /^Subscribe/).click();
  await getButton(page, 'OK').click();
  await getButton(page, 'Manage subscription').click();
  await captureWithText(/^Ends on/, 'paywall-cancelled');
  await preview.setControls({ storeRenewal: 'paymentFailed' });
  await captureWithText(/^Payment needed/, 'paywall-payment-failed');

  await preview.setControls({ storeOutcome: 'unreachable', dateOffsetMs: 31.1 * DAY_MS });
  await page.reload();
  await captureWithText(/^Pro (lasts until|stopped on)/, 'paywall-unconfirmed');
  await preview.setControls({ storeOutcome: 'purchased' });
  await page.reload();
  await captureWithText(/^Pro ended on/, 'paywall-ended');
  await page.goto('/settings');
  await captureWithText(/^Pro ended on/, 'settings-pro-ended');
});

test('existing subscription', async ({ page, preview, capture }) => {
  await preview.open({ path: '/paywall', controls: { storeOutcome: 'alreadyOwned' } });
  await getButton(page, /^Subscribe/).click();
  await expect(getHeading(page, 'You already have Pro')).toBeVisible();
  await capture('purchase-already-owned');
});

test('paywall with the latest report', async ({ page, preview, capture }) => {
  await preview.open({ hasSampleHistory: true, path: '/paywall' });
  await expect(page.getByText(/^Your latest report/)).toBeVisible();
  await capture('paywall-latest-report');
});
