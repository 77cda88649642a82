export interface Product {
  productId: string;
  localizedPrice: string;
}

export interface StoreEntitlement {
  isActive: boolean;
  /** Epoch milliseconds; null when the store gives no expiry date, as Google Play does. */
  expiresAtMs: number | null;
}

export type PurchaseResult =
  | { outcome: 'purchased' | 'alreadyOwned'; entitlement: StoreEntitlement }
  | { outcome: 'cancelled' | 'refused' | 'deferred' | 'unreachable' };

export type RestoreResult =
  | { outcome: 'restored'; entitlement: StoreEntitlement }
  | { outcome: 'nothingToRestore' | 'cancelled' | 'unreachable' };

export interface BillingService {
  /** Rejects when the store is unreachable or does not list the product. */
  getProduct(): Promise<Product>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** Reads the store's record without a prompt. Offline, it rejects or returns a cached value. */
  getEntitlement(): Promise<StoreEntitlement>;
}
