import { Linking, Platform } from 'react-native';

import {
  completeNextPurchase,
  createPurchase,
  createStoreError,
  emitPurchase,
  EXPIRES_AT_MS,
  failNextPurchase,
  getFinishedPurchaseIds,
  nativeStore,
  resetNativeStore,
  setExpiredTransaction,
} from '@/test/device/nativeStore';
import { silenceWarnings, testOn } from '@/test/device/platformTests';
import { createBillingService } from './createBillingService';

jest.mock('expo-iap/build/ExpoIapModule', () => {
  const mock = jest.requireActual('@/test/device/nativeStore');
  return { __esModule: true, default: mock.nativeStore, getNativeModule: () => mock.nativeStore };
});

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { android: { package: 'app.formline' } } },
}));

const ACTIVE = {
  isActive: true,
  renewal: 'automatic',
  expiresAtMs: Platform.OS === 'ios' ? EXPIRES_AT_MS : null,
};
const INACTIVE = { isActive: false, expiresAtMs: null };

let billing;

beforeEach(() => {
  resetNativeStore();
  billing = createBillingService();
});

const disconnectStore = () =>
  nativeStore.initConnection.mockRejectedValue(createStoreError('init-connection'));

describe('getProduct', () => {
  test('returns the recurring price', async () => {
    expect(await billing.getProduct()).toEqual({
      productId: 'pro_monthly',
      localizedPrice: '£4.99',
    });
  });

  test('rejects when the store does not list the product', async () => {
    nativeStore.fetchProducts.mockResolvedValue([]);
    await expect(billing.getProduct()).rejects.toThrow('productId=pro_monthly');
  });

  test('connects again after a failed connection', async () => {
    nativeStore.initConnection.mockResolvedValueOnce(false);
    await expect(billing.getProduct()).rejects.toThrow('initConnection');
    await expect(billing.getProduct()).resolves.toBeDefined();
  });
});

describe('purchase', () => {
  test('returns the entitlement', async () => {
    completeNextPurchase(createPurchase());
    expect(await billing.purchase()).toEqual({ outcome: 'purchased', entitlement: ACTIVE });
  });

  test('finishes the transaction once', async () => {
    const purchase = createPurchase();
    completeNextPurchase(purchase);
    await billing.purchase();
    expect(getFinishedPurchaseIds()).toEqual([purchase.id]);
  });

  test('succeeds when finishing the transaction fails', async () => {
    silenceWarnings();
    nativeStore.finishTransaction.mockRejectedValueOnce(createStoreError('service-error'));
    nativeStore.acknowledgePurchaseAndroid.mockRejectedValueOnce(createStoreError('service-error'));
    completeNextPurchase(createPurchase());
    expect((await billing.purchase()).outcome).toBe('purchased');
  });

  testOn('android', "requests the base plan's offer", async () => {
    completeNextPurchase(createPurchase());
    await billing.purchase();
    expect(nativeStore.requestPurchase.mock.calls[0][0].subscriptionOffers).toEqual([
      { sku: 'pro_monthly', offerToken: 'base-token' },
    ]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'deferred'],
    ['network-error', 'unreachable'],
    ['service-disconnected', 'unreachable'],
    ['billing-unavailable', 'refused'],
    ['purchase-error', 'refused'],
  ])('maps the error code %s to %s', async (code, outcome) => {
    failNextPurchase(code);
    expect(await billing.purchase()).toEqual({ outcome });
  });

  test('defers a pending payment without finishing it', async () => {
    completeNextPurchase(createPurchase({ purchaseState: 'pending' }));
    expect(await billing.purchase()).toEqual({ outcome: 'deferred' });
    expect(getFinishedPurchaseIds()).toEqual([]);
  });

  test('shows no sheet to a subscriber', async () => {
    nativeStore.getAvailableItems.mockResolvedValue([createPurchase()]);
    expect(await billing.purchase()).toEqual({ outcome: 'alreadyOwned', entitlement: ACTIVE });
    expect(nativeStore.requestPurchase).not.toHaveBeenCalled();
  });

  test('reads the entitlement when the sheet reports it as already owned', async () => {
    nativeStore.getAvailableItems.mockResolvedValueOnce([]).mockResolvedValue([createPurchase()]);
    failNextPurchase('already-owned');
    expect(await billing.purchase()).toEqual({ outcome: 'alreadyOwned', entitlement: ACTIVE });
  });

  test('is unreachable without a connection', async () => {
    disconnectStore();
    expect(await billing.purchase()).toEqual({ outcome: 'unreachable' });
  });
});

test('a purchase that arrives outside the purchase sheet is finished', () => {
  const purchase = createPurchase();
  emitPurchase(purchase);
  expect(getFinishedPurchaseIds()).toEqual([purchase.id]);
});

describe('getEntitlement', () => {
  testOn('android', 'is inactive and pending while the payment is pending', async () => {
    nativeStore.getAvailableItems.mockResolvedValue([createPurchase({ purchaseState: 'pending' })]);
    expect(await billing.getEntitlement()).toEqual({ ...INACTIVE, isPending: true });
  });

  test('rejects without a connection', async () => {
    disconnectStore();
    await expect(billing.getEntitlement()).rejects.toThrow('init-connection');
  });

  testOn('android', 'acknowledges a payment that cleared while the app was closed', async () => {
    const purchase = createPurchase();
    nativeStore.getAvailableItems.mockResolvedValue([purchase]);
    await billing.getEntitlement();
    expect(getFinishedPurchaseIds()).toEqual([purchase.id]);
  });

  test('reports a subscription that will not renew', async () => {
    nativeStore.getAvailableItems.mockResolvedValue([
      createPurchase({ isAutoRenewing: false, renewalInfoIOS: { willAutoRenew: false } }),
    ]);
    expect(await billing.getEntitlement()).toEqual({ ...ACTIVE, renewal: 'cancelled' });
  });

  testOn('ios', "lasts through Apple's billing grace period", async () => {
    const gracePeriodExpirationDate = Date.now() + 60_000;
    const purchase = createPurchase({
      expirationDateIOS: 1,
      renewalInfoIOS: { gracePeriodExpirationDate },
    });
    setExpiredTransaction(purchase, { isEntitled: true });
    expect(await billing.getEntitlement()).toEqual({
      isActive: true,
      expiresAtMs: gracePeriodExpirationDate,
      renewal: 'paymentFailed',
    });
  });

  testOn('ios', 'lasts until now in a grace period of unknown length', async () => {
    const startMs = Date.now();
    setExpiredTransaction(createPurchase({ expirationDateIOS: 1 }), { isEntitled: true });
    expect((await billing.getEntitlement()).expiresAtMs).toBeGreaterThanOrEqual(startMs);
  });

  testOn('ios', 'is inactive after the grace period', async () => {
    setExpiredTransaction(createPurchase({ expirationDateIOS: 1 }), { isEntitled: false });
    expect(await billing.getEntitlement()).toEqual(INACTIVE);
  });

  testOn('ios', 'needs no connection for a lifter who never subscribed', async () => {
    expect(await billing.getEntitlement()).toEqual(INACTIVE);
    expect(nativeStore.currentEntitlementIOS).not.toHaveBeenCalled();
  });
});

test('a subscriber hears of a purchase that is approved later', () => {
  const listener = jest.fn();
  billing.subscribe(listener);
  emitPurchase(createPurchase());
  expect(listener).toHaveBeenCalledTimes(1);
});

describe('openSubscriptionManagement', () => {
  testOn('ios', 'opens the subscriptions of the Apple Account', async () => {
    await billing.openSubscriptionManagement();
    expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });

  testOn('android', 'opens this subscription in the Play Store', async () => {
    await billing.openSubscriptionManagement();
    expect(nativeStore.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
      skuAndroid: 'pro_monthly',
      packageNameAndroid: 'app.formline',
    });
  });
});

describe('restore', () => {
  test('finds a subscription that appears after the store has synchronized', async () => {
    nativeStore.getAvailableItems.mockResolvedValueOnce([]).mockResolvedValue([createPurchase()]);
    expect(await billing.restore()).toEqual({ outcome: 'restored', entitlement: ACTIVE });
  });

  test('has nothing to restore for an account without a subscription', async () => {
    expect(await billing.restore()).toEqual({ outcome: 'nothingToRestore' });
  });

  test('is unreachable without a connection', async () => {
    disconnectStore();
    expect(await billing.restore()).toEqual({ outcome: 'unreachable' });
  });

  testOn('ios', 'is cancelled with the sign-in prompt', async () => {
    nativeStore.syncIOS.mockRejectedValue(createStoreError('user-cancelled'));
    expect(await billing.restore()).toEqual({ outcome: 'cancelled' });
  });
});
