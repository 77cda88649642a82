import Constants from 'expo-constants';
import {
  currentEntitlementIOS,
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Renewal, StoreEntitlement } from '@/domain/entitlement';
import { getErrorProperty } from '@/domain/errorCategory';
import type { BillingService, PurchaseResult, RestoreResult } from '@/services/billing';
import { createErrorHandler } from '@/services/logger';
import { deviceLogger } from './deviceLogger';

/** The subscription's id in App Store Connect and in Play Console. */
const PRO_PRODUCT_ID = 'pro_monthly';

type FailureOutcome = 'cancelled' | 'refused' | 'deferred' | 'unreachable' | 'alreadyOwned';

/** Every other code maps to 'refused'. */
const OUTCOMES_BY_ERROR_CODE = new Map<unknown, FailureOutcome>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'deferred'],
  [ErrorCode.Pending, 'deferred'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [ErrorCode.DuplicatePurchase, 'alreadyOwned'],
  [ErrorCode.ConnectionClosed, 'unreachable'],
  [ErrorCode.InitConnection, 'unreachable'],
  [ErrorCode.NetworkError, 'unreachable'],
  [ErrorCode.NotPrepared, 'unreachable'],
  [ErrorCode.QueryProduct, 'unreachable'],
  [ErrorCode.RemoteError, 'unreachable'],
  [ErrorCode.ServiceDisconnected, 'unreachable'],
  [ErrorCode.ServiceError, 'unreachable'],
  [ErrorCode.ServiceTimeout, 'unreachable'],
]);

interface Offer {
  localizedPrice: string;
  /** Null on iOS. */
  offerToken: string | null;
}

function getFailureOutcome(error: unknown): FailureOutcome {
  return OUTCOMES_BY_ERROR_CODE.get(getErrorProperty(error, 'code')) ?? 'refused';
}

/** Returns quickly when connected, and reconnects after the Play Store's service has terminated. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false.');
}

async function fetchOffer(): Promise<Offer> {
  await connectToStore();
  const product = (await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'subs' }))?.[0];
  if (product?.platform === 'ios') {
    return { localizedPrice: product.displayPrice, offerToken: null };
  }
  // The base plan has one pricing phase; displayPrice may be that of a trial before it.
  const basePlan = product?.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) {
    throw new Error(`The store has no offer for productId=${PRO_PRODUCT_ID}.`);
  }
  return { localizedPrice: basePlan.displayPrice, offerToken: basePlan.offerTokenAndroid };
}

function isPaidPro(purchase: Purchase): boolean {
  return purchase.productId === PRO_PRODUCT_ID && purchase.purchaseState === 'purchased';
}

function toEntitlement(purchase: Purchase): StoreEntitlement {
  const getRenewal = (willRenew: boolean): Renewal => (willRenew ? 'automatic' : 'cancelled');
  if (!('expirationDateIOS' in purchase) || !purchase.expirationDateIOS) {
    return { isActive: true, expiresAtMs: null, renewal: getRenewal(purchase.isAutoRenewing) };
  }
  const { expirationDateIOS: expiresAtMs, renewalInfoIOS: renewalInfo } = purchase;
  const graceEndMs = renewalInfo?.gracePeriodExpirationDate ?? 0;
  if (graceEndMs > expiresAtMs)
    return { isActive: true, expiresAtMs: graceEndMs, renewal: 'paymentFailed' };
  return { isActive: true, expiresAtMs, renewal: getRenewal(renewalInfo?.willAutoRenew ?? true) };
}

/** The stores deliver an unfinished purchase again, so a failure here is retried and loses nothing. */
function finishPurchase(purchase: Purchase): void {
  if (!isPaidPro(purchase)) return;
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  finishTransaction({ purchase, isConsumable: false }).catch(
    createErrorHandler(deviceLogger, 'finishTransaction'),
  );
}

/**
 * getAvailablePurchases drops a transaction past its expiry date, although Apple's billing grace
 * period still entitles it. currentEntitlementIOS keeps it, but needs a connection, so it is asked
 * only for a lifter who has subscribed before.
 */
async function getOverdueEntitlementIos(): Promise<StoreEntitlement> {
  const history = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
  const purchase = history.some(isPaidPro) ? await currentEntitlementIOS(PRO_PRODUCT_ID) : null;
  if (!purchase) return { isActive: false, expiresAtMs: null };
  const entitlement = toEntitlement(purchase);
  // Without renewalInfoIOS the end of the grace period is unknown, but it has not come yet.
  return { ...entitlement, expiresAtMs: Math.max(entitlement.expiresAtMs ?? 0, Date.now()) };
}

async function getEntitlement(): Promise<StoreEntitlement> {
  await connectToStore();
  const purchases = await getAvailablePurchases();
  const purchase = purchases.find(isPaidPro);
  if (!purchase) {
    if (Platform.OS === 'ios') return getOverdueEntitlementIos();
    const isPending = purchases.some(
      ({ productId, purchaseState }) => productId === PRO_PRODUCT_ID && purchaseState === 'pending',
    );
    return { isActive: false, expiresAtMs: null, isPending };
  }
  // Play sends no event for a payment that cleared while the app was closed, and refunds it after
  // three days without an acknowledgement. StoreKit replays its unfinished transactions as events.
  if (purchase.store !== 'apple') finishPurchase(purchase);
  return toEntitlement(purchase);
}

/** The result arrives as an event, as the settled request, or as both; the first one is used. */
function showPurchaseSheet({ offerToken }: Offer): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    function acceptPurchase(purchase: Purchase | null): void {
      if (purchase?.productId === PRO_PRODUCT_ID) resolve(purchase);
    }
    subscriptions.push(purchaseUpdatedListener(acceptPurchase), purchaseErrorListener(reject));
    requestPurchase({
      type: 'subs',
      request: {
        apple: { sku: PRO_PRODUCT_ID },
        google: {
          skus: [PRO_PRODUCT_ID],
          subscriptionOffers: offerToken ? [{ sku: PRO_PRODUCT_ID, offerToken }] : null,
        },
      },
    }).then((result) => [result].flat().forEach(acceptPurchase), reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

async function purchasePro(): Promise<PurchaseResult> {
  // StoreKit reports a second purchase of an active subscription as a success.
  const currentEntitlement = await getEntitlement();
  if (currentEntitlement.isActive) {
    return { outcome: 'alreadyOwned', entitlement: currentEntitlement };
  }
  const offer = await fetchOffer();
  try {
    const purchase = await showPurchaseSheet(offer);
    if (isPaidPro(purchase)) return { outcome: 'purchased', entitlement: toEntitlement(purchase) };
    return { outcome: purchase.purchaseState === 'pending' ? 'deferred' : 'refused' };
  } catch (error) {
    const outcome = getFailureOutcome(error);
    if (outcome === 'refused' || outcome === 'unreachable') {
      deviceLogger.logError('requestPurchase', error);
    }
    if (outcome !== 'alreadyOwned') return { outcome };
    // Play also reports AlreadyOwned while the payment is pending.
    const entitlement = await getEntitlement();
    return entitlement.isActive ? { outcome, entitlement } : { outcome: 'deferred' };
  }
}

async function restorePro(): Promise<RestoreResult> {
  let entitlement = await getEntitlement();
  if (!entitlement.isActive) {
    // On iOS this asks for the Apple Account's password, so it comes second.
    await restorePurchases();
    entitlement = await getEntitlement();
  }
  return entitlement.isActive
    ? { outcome: 'restored', entitlement }
    : { outcome: 'nothingToRestore' };
}

export function createBillingService(): BillingService {
  // Renewals and approved deferred purchases arrive at any time, so this listener is never removed.
  purchaseUpdatedListener(finishPurchase);
  return {
    async getProduct() {
      const { localizedPrice } = await fetchOffer();
      return { productId: PRO_PRODUCT_ID, localizedPrice };
    },
    purchase: () =>
      purchasePro().catch((error: unknown) => {
        deviceLogger.logError('purchasePro', error);
        return { outcome: 'unreachable' };
      }),
    restore: () =>
      restorePro().catch((error: unknown) => {
        if (getFailureOutcome(error) === 'cancelled') return { outcome: 'cancelled' };
        deviceLogger.logError('restorePro', error);
        return { outcome: 'unreachable' };
      }),
    getEntitlement,
    subscribe(listener) {
      const subscription = purchaseUpdatedListener(() => listener());
      return () => subscription.remove();
    },
    async openSubscriptionManagement() {
      const packageNameAndroid = Constants.expoConfig?.android?.package;
      await deepLinkToSubscriptions({ skuAndroid: PRO_PRODUCT_ID, packageNameAndroid });
    },
  };
}
