import { MIN_FLAG_LIMIT_SET_COUNT, type FlagLimit } from '@/domain/progress/progressSeries';
import type { WeightUnit } from '@/domain/weight';
import type { LoggingMode } from '@/exercises/library/exercise';
import { formatCount, selectPlural } from '@/ui/format/formatCount';
import { formatLoad } from '@/ui/format/formatSet';

export interface FlagLimitText {
  /** The headline is lead followed by emphasis. */
  lead: string;
  emphasis: string;
  detail: string;
}

/** isByWeight is false when the sets have no load to order them by. */
export function describeFlagLimit(
  { setCount, flaggedCount, weightValue, lightestFlagValue, heavierCount }: FlagLimit,
  context: { loggingMode: LoggingMode; unit: WeightUnit; isByWeight: boolean },
): FlagLimitText {
  const { loggingMode, unit, isByWeight } = context;
  const formatValue = (value: number): string =>
    formatLoad({ value, unit }, loggingMode, unit)?.replace(' ', '\u00A0') ?? 'bodyweight';
  const setText = formatCount(setCount, 'set');
  if (setCount < MIN_FLAG_LIMIT_SET_COUNT) {
    return {
      lead: `Film ${formatCount(MIN_FLAG_LIMIT_SET_COUNT - setCount, 'more set')}`,
      emphasis: '',
      detail: `A pattern needs ${MIN_FLAG_LIMIT_SET_COUNT} filmed sets.`,
    };
  }
  const unflaggedText = `None of your ${setText} was flagged.`;
  if (isByWeight && weightValue !== null) {
    const heavierText =
      heavierCount === 1
        ? 'Your one heavier set was flagged.'
        : `Above that, ${flaggedCount} of ${heavierCount} sets ${selectPlural(flaggedCount, 'was', 'were')} flagged.`;
    return {
      lead: weightValue === 0 ? 'No flags at ' : 'No flags up to ',
      emphasis: formatValue(weightValue),
      detail: flaggedCount === 0 ? unflaggedText : heavierText,
    };
  }
  if (lightestFlagValue === null)
    return { lead: 'No flags in ', emphasis: setText, detail: unflaggedText };
  return {
    lead: `Flagged in ${flaggedCount} of ${setText}`,
    emphasis: '',
    detail: isByWeight
      ? `That includes your lightest weight, ${formatValue(lightestFlagValue)}.`
      : 'Select a flagged set to see why.',
  };
}
