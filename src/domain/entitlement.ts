import { addMonths } from 'date-fns';

export const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

/** Holds the store's latest response for the Pro subscription. */
export interface Entitlement {
  isActive: boolean;
  expiresAtMs: number | null;
  lastCheckedAtMs: number;
}

export function confirmEntitlement(
  { isActive, expiresAtMs }: Omit<Entitlement, 'lastCheckedAtMs'>,
  nowMs: number,
): Entitlement {
  // Google Play gives no expiry date, so a confirmation is valid for one billing period.
  const validUntilMs = expiresAtMs ?? addMonths(nowMs, 1).getTime();
  return { isActive, expiresAtMs: isActive ? validUntilMs : null, lastCheckedAtMs: nowMs };
}

/** Returns the end of the paid period while Pro applies, and otherwise null. */
export function getProExpiryMs(entitlement: Entitlement | null, nowMs: number): number | null {
  if (!entitlement?.isActive || entitlement.expiresAtMs === null) return null;
  return nowMs <= entitlement.expiresAtMs + GRACE_PERIOD_MS ? entitlement.expiresAtMs : null;
}
