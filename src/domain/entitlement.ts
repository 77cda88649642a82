import { addMonths } from 'date-fns';

const DAY_MS = 24 * 60 * 60 * 1000;
export const GRACE_PERIOD_MS = 3 * DAY_MS;
/** Apple drops a request to buy after a day, and tells the app nothing when it is declined. */
export const PENDING_DURATION_MS = DAY_MS;
/** How long the lifter is told that Pro ended. */
export const ENDED_NOTICE_DURATION_MS = 30 * DAY_MS;

/** With paymentFailed the store keeps the subscription active while it retries the payment. */
export type Renewal = 'automatic' | 'cancelled' | 'paymentFailed';

/** The store's record of the Pro subscription. */
export interface StoreEntitlement {
  isActive: boolean;
  /** Epoch milliseconds; null when the store gives no expiry date, as Google Play does. */
  expiresAtMs: number | null;
  /** Defaults to automatic. */
  renewal?: Renewal;
  /** Whether a payment awaits approval; undefined when the store does not say, as the App Store. */
  isPending?: boolean;
}

/** Holds the store's latest response. Version 1.0 stored none of the optional fields. */
export interface Entitlement extends Omit<StoreEntitlement, 'isPending'> {
  lastCheckedAtMs: number;
  /** True when the store gave no date, so that expiresAtMs must not be shown as one. */
  isExpiryEstimated?: boolean;
  /** When a subscription that is no longer active ended. */
  endedAtMs?: number;
  pendingUntilMs?: number;
}

/** dateMs is null where the store gave no date. */
export type PlanStatus =
  | { kind: 'free' | 'pending' }
  /** Pro applies; dateMs ends the paid period, or the store's own grace period. */
  | { kind: Renewal; dateMs: number | null }
  /** Pro applies until dateMs, although the store has not confirmed the renewal. */
  | { kind: 'unconfirmed'; dateMs: number }
  /** Pro stopped at dateMs: ended with the store's confirmation, and lapsed without it. */
  | { kind: 'ended' | 'lapsed'; dateMs: number | null };

export function confirmEntitlement(
  { isActive, expiresAtMs, renewal, isPending }: StoreEntitlement,
  nowMs: number,
  previous: Entitlement | null = null,
): Entitlement {
  if (isActive) {
    return {
      isActive,
      // Google Play gives no expiry date, so a confirmation is valid for one billing period.
      expiresAtMs: expiresAtMs ?? addMonths(nowMs, 1).getTime(),
      isExpiryEstimated: expiresAtMs === null,
      renewal,
      lastCheckedAtMs: nowMs,
    };
  }
  const pendingUntilMs = isPending ? nowMs + PENDING_DURATION_MS : undefined;
  return {
    isActive,
    expiresAtMs: null,
    isExpiryEstimated: previous?.isExpiryEstimated,
    endedAtMs: previous?.isActive
      ? Math.min(previous.expiresAtMs ?? nowMs, nowMs)
      : previous?.endedAtMs,
    pendingUntilMs: isPending === undefined ? previous?.pendingUntilMs : pendingUntilMs,
    lastCheckedAtMs: nowMs,
  };
}

export function getPlanStatus(entitlement: Entitlement | null, nowMs: number): PlanStatus {
  if (!entitlement) return { kind: 'free' };
  const { isActive, expiresAtMs, endedAtMs, isExpiryEstimated, renewal } = entitlement;
  const isRecent = (timeMs: number): boolean => nowMs <= timeMs + ENDED_NOTICE_DURATION_MS;

  if (isActive && expiresAtMs !== null) {
    if (nowMs <= expiresAtMs) {
      return { kind: renewal ?? 'automatic', dateMs: isExpiryEstimated ? null : expiresAtMs };
    }
    const graceEndMs = expiresAtMs + GRACE_PERIOD_MS;
    if (nowMs <= graceEndMs) return { kind: 'unconfirmed', dateMs: graceEndMs };
    return isRecent(graceEndMs) ? { kind: 'lapsed', dateMs: graceEndMs } : { kind: 'free' };
  }
  if (nowMs < (entitlement.pendingUntilMs ?? 0)) return { kind: 'pending' };
  if (endedAtMs === undefined || !isRecent(endedAtMs)) return { kind: 'free' };
  return { kind: 'ended', dateMs: isExpiryEstimated ? null : endedAtMs };
}

export function isProStatus({ kind }: PlanStatus): boolean {
  return ['automatic', 'cancelled', 'paymentFailed', 'unconfirmed'].includes(kind);
}
