import { type Entitlement, getPlanStatus, isProStatus, type PlanStatus } from './entitlement';
import { addLocalMonths, getFirstDay, getMonth, toLocalDate, type LocalDate } from './localDate';

export const FREE_ANALYSES_PER_MONTH = 6;

export interface Allowance {
  isPro: boolean;
  /** Counts the free analyses used in the current local month. */
  usedCount: number;
  /** Counts the free analyses that remain in the current local month. */
  remainingCount: number;
  canAnalyze: boolean;
  resetsOn: LocalDate;
  planStatus: PlanStatus;
}

export function computeAllowance(
  usedCount: number,
  entitlement: Entitlement | null,
  nowMs: number,
): Allowance {
  const planStatus = getPlanStatus(entitlement, nowMs);
  const isPro = isProStatus(planStatus);
  const remainingCount = Math.max(0, FREE_ANALYSES_PER_MONTH - usedCount);
  return {
    isPro,
    usedCount,
    remainingCount,
    canAnalyze: isPro || remainingCount > 0,
    resetsOn: getFirstDay(addLocalMonths(getMonth(toLocalDate(nowMs)), 1)),
    planStatus,
  };
}
