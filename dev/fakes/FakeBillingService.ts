import { addMonths } from 'date-fns';

import type { StoreEntitlement } from '@/domain/entitlement';
import type { BillingService, Product, PurchaseResult, RestoreResult } from '@/services/billing';
import type { Clock } from '@/services/system';

/** A store whose responses are configured through its fields. */
export class FakeBillingService implements BillingService {
  isReachable = true;
  localizedPrice = '$4.99';
  purchaseOutcome: PurchaseResult['outcome'] = 'purchased';
  /** When null, the result is derived from entitlement. */
  restoreOutcome: RestoreResult['outcome'] | null = null;
  /** The entitlement that the store reports. It does not renew automatically. */
  entitlement: StoreEntitlement = { isActive: false, expiresAtMs: null };
  managementOpenCount = 0;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly clock: Clock) {}

  async getProduct(): Promise<Product> {
    this.assertReachable();
    return { productId: 'pro_monthly', localizedPrice: this.localizedPrice };
  }

  async purchase(): Promise<PurchaseResult> {
    const outcome = this.isReachable ? this.purchaseOutcome : 'unreachable';
    if (outcome !== 'purchased' && outcome !== 'alreadyOwned') return { outcome };
    return { outcome, entitlement: this.ensureSubscription() };
  }

  async restore(): Promise<RestoreResult> {
    const recordedOutcome = this.isSubscribed() ? 'restored' : 'nothingToRestore';
    const outcome = this.isReachable ? (this.restoreOutcome ?? recordedOutcome) : 'unreachable';
    return outcome === 'restored'
      ? { outcome, entitlement: this.ensureSubscription() }
      : { outcome };
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    this.assertReachable();
    return { ...this.entitlement, isActive: this.isSubscribed() };
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async openSubscriptionManagement(): Promise<void> {
    this.managementOpenCount += 1;
  }

  /** Completes a deferred purchase while the app is open. */
  approvePurchase(): void {
    this.ensureSubscription();
    this.listeners.forEach((listener) => listener());
  }

  private isSubscribed(): boolean {
    const { isActive, expiresAtMs } = this.entitlement;
    return isActive && (expiresAtMs === null || this.clock.getNowMs() <= expiresAtMs);
  }

  private ensureSubscription(): StoreEntitlement {
    if (!this.isSubscribed()) {
      const expiresAtMs = addMonths(this.clock.getNowMs(), 1).getTime();
      this.entitlement = { isActive: true, expiresAtMs };
    }
    return this.entitlement;
  }

  private assertReachable(): void {
    if (!this.isReachable) throw new Error('The store is unreachable: isReachable is false.');
  }
}
