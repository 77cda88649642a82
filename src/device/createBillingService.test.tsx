import { Platform } from 'react-native';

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
} from '@/test/device/nativeStore';
import { silenceWarnings, testOn } from '@/test/device/platformTests';
import { createBillingService } from './createBillingService';

jest.mock('expo-iap/build/ExpoIapModule', () => {
  const mock = jest.requireActual('@/test/device/nativeStore');
  return { __esModule: true, default: mock.nativeStore, getNativeModule: () => mock.nativeStore };
});

const ACTIVE = { isActive: true, expiresAtMs: Platform.OS === 'ios' ? EXPIRES_AT_MS : null };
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
  test('is inactive while the payment is pending', async () => {
    nativeStore.getAvailableItems.mockResolvedValue([createPurchase({ purchaseState: 'pending' })]);
    expect(await billing.getEntitlement()).toEqual(INACTIVE);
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

  testOn('ios', "lasts through Apple's billing grace period", async () => {
    const gracePeriodExpirationDate = EXPIRES_AT_MS + 1000;
    nativeStore.getAvailableItems.mockResolvedValue([
      createPurchase({ renewalInfoIOS: { gracePeriodExpirationDate } }),
    ]);
    expect((await billing.getEntitlement()).expiresAtMs).toBe(gracePeriodExpirationDate);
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
