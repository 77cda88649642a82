import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

export const EXPIRES_AT_MS = Date.UTC(2027, 1, 10);

const isIos = Platform.OS === 'ios';
const events = new EventEmitter();
let purchaseCount = 0;

const createAndroidOffer = (offerTokenAndroid, prices) => ({
  offerTokenAndroid,
  displayPrice: prices[0],
  pricingPhasesAndroid: { pricingPhaseList: prices.map((formattedPrice) => ({ formattedPrice })) },
});

const PRODUCT = isIos
  ? { id: 'pro_monthly', platform: 'ios', displayPrice: '£4.99' }
  : {
      id: 'pro_monthly',
      platform: 'android',
      displayPrice: 'Free',
      subscriptionOffers: [
        createAndroidOffer('trial-token', ['Free', '£4.99']),
        createAndroidOffer('base-token', ['£4.99']),
      ],
    };

export function createPurchase(overrides = {}) {
  const id = `purchase-${(purchaseCount += 1)}`;
  return {
    id,
    transactionId: id,
    purchaseToken: id,
    productId: 'pro_monthly',
    purchaseState: 'purchased',
    transactionDate: 0,
    quantity: 1,
    isAutoRenewing: true,
    ...(isIos
      ? { store: 'apple', expirationDateIOS: EXPIRES_AT_MS }
      : { store: 'google', isAcknowledgedAndroid: false }),
    ...overrides,
  };
}

export const createStoreError = (code) => Object.assign(new Error(code), { code });

/** Follows ExpoIapModule.swift and ExpoIapModule.kt, beneath expo-iap's real JavaScript. */
export const nativeStore = {
  addListener(eventName, listener) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailableItems: jest.fn(),
  requestPurchase: jest.fn(),
  syncIOS: jest.fn(),
  currentEntitlementIOS: jest.fn(),
  deepLinkToSubscriptionsAndroid: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
};

export function resetNativeStore() {
  jest.clearAllMocks();
  events.removeAllListeners();
  nativeStore.initConnection.mockResolvedValue(true);
  nativeStore.syncIOS.mockResolvedValue(true);
  nativeStore.fetchProducts.mockResolvedValue([PRODUCT]);
  nativeStore.getAvailableItems.mockResolvedValue([]);
}

/**
 * Follows OpenIapModule.swift: a transaction past its expiry date is listed only in the whole history,
 * and currentEntitlementIOS returns it while StoreKit still entitles it.
 */
export function setExpiredTransaction(purchase, { isEntitled }) {
  nativeStore.getAvailableItems.mockImplementation(async (_, isActiveOnly) =>
    isActiveOnly ? [] : [purchase],
  );
  nativeStore.currentEntitlementIOS.mockResolvedValue(isEntitled ? purchase : null);
}

export const emitPurchase = (purchase) => events.emit('purchase-updated', purchase);

export function completeNextPurchase(purchase) {
  nativeStore.requestPurchase.mockImplementationOnce(async () => {
    emitPurchase(purchase);
    return isIos ? purchase : [purchase];
  });
}

/** iOS rejects the request; Android may resolve it empty and send the error afterwards. */
export function failNextPurchase(code) {
  nativeStore.requestPurchase.mockImplementationOnce(async () => {
    if (isIos) throw createStoreError(code);
    setTimeout(() => events.emit('purchase-error', { code, message: code }));
    return [];
  });
}

export function getFinishedPurchaseIds() {
  return [
    ...nativeStore.finishTransaction.mock.calls.map(([purchase]) => purchase.id),
    ...nativeStore.acknowledgePurchaseAndroid.mock.calls.map(([token]) => token),
  ];
}
