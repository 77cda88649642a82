import type { StoreEntitlement } from '@/domain/entitlement';

export interface Product {
  productId: string;
  localizedPrice: string;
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
  /** Calls listener when the store reports a purchase or a renewal. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
  /** Opens the store's page on which the subscription is changed or cancelled. */
  openSubscriptionManagement(): Promise<void>;
}
