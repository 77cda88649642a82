import { FREE_ANALYSES_PER_MONTH, type Allowance } from '@/domain/allowance';
import { formatDayAndMonth } from '@/ui/format/formatDate';

export function describePlan(allowance: Allowance): string {
  const { isPro, isInGracePeriod, remainingCount, resetsOn } = allowance;
  if (isInGracePeriod) {
    return 'The store has not confirmed your renewal. Go online and tap Restore to keep Pro.';
  }
  if (isPro) return 'Manage or cancel it under Subscriptions in your store account.';
  const resetDate = formatDayAndMonth(resetsOn);
  return remainingCount === 0
    ? `You have used this month’s ${FREE_ANALYSES_PER_MONTH} free analyses. They come back on ${resetDate}.`
    : `You have ${remainingCount} of ${FREE_ANALYSES_PER_MONTH} free analyses left until ${resetDate}. Pro removes the limit.`;
}
