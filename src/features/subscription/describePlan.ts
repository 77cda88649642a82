import { FREE_ANALYSES_PER_MONTH, type Allowance } from '@/domain/allowance';
import { formatDayAndMonth } from '@/ui/format/formatDate';

export function describePlan(allowance: Allowance): string {
  const { isPro, remainingCount, resetsOn } = allowance;
  if (isPro) return 'Analyse as many sets as you like.';
  const resetDate = formatDayAndMonth(resetsOn).replace(' ', '\u00A0');
  return remainingCount === 0
    ? `You have used this month’s ${FREE_ANALYSES_PER_MONTH} free analyses. They come back on ${resetDate}.`
    : `You have ${remainingCount} of ${FREE_ANALYSES_PER_MONTH} free analyses left until ${resetDate}. Pro removes the limit.`;
}
