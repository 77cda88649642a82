import { roundValue } from '@/analysis/comparison/roundValue';
import { getFaultDirection, listRepValues, type Spread } from '@/analysis/repValues';
import type { Exemption, MetricResult } from '@/analysis/setReport';
import type { MeasurementId } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { formatTolerance, formatValue } from './formatValue';
import { capitalizeText, composeText, emphasize, joinSentences, type RichText } from './richText';
import { getBasisSuffix, formatSidedName } from './wording';

const EXEMPTION_SENTENCES: Record<Exemption, string> = {
  nearReference:
    'Not flagged: no rep was outside the tolerance of both your best and your typical rep.',
  smallDifference: 'Not flagged: the difference is too small to matter.',
  kneesOutsideFeet: 'Not flagged: your knees stayed outside your feet.',
};

export function formatExemption(exemption: Exemption | null): string {
  return EXEMPTION_SENTENCES[exemption ?? 'nearReference'];
}

/** Gives the typical value when that alone explains the missing flag, since it can be checked. */
function explainSpread(profile: AnalysisProfile, result: MetricResult): string {
  const { referenceValue, unit, tolerance } = result;
  if (referenceValue === null) return formatExemption(result.exemption);
  const direction = getFaultDirection(profile, result.metric);
  const maxExcess = unit === 'second' ? (referenceValue * tolerance) / 100 : tolerance;
  const isNearReference = listRepValues(result.repValues).every(({ value }) => {
    const difference = value - referenceValue;
    const excess = { higher: difference, lower: -difference, either: Math.abs(difference) };
    return excess[direction] <= maxExcess;
  });
  const maxDifference = roundValue(
    Math.max(
      ...listRepValues(result.repValues).map(({ value }) => Math.abs(value - referenceValue)),
    ),
    unit,
  );
  const isSmall = !isNearReference && result.exemption === 'smallDifference';
  if (isSmall || maxDifference <= (result.minDifference ?? -1)) {
    return `Not flagged: no rep was more than ${formatValue(maxDifference, unit)} from your typical ${formatValue(referenceValue, unit)}.`;
  }
  if (!isNearReference) return formatExemption(result.exemption);
  const relation = direction === 'either' ? 'from' : 'worse than';
  return `Not flagged: no rep was more than ${formatTolerance(tolerance, unit)} ${relation} your typical ${formatValue(referenceValue, unit)}.`;
}

/** Describes a metric without a flag. "Stayed within" needs a spread within the tolerance. */
export function formatSpreadSentence(
  profile: AnalysisProfile,
  result: MetricResult & { measurementId: MeasurementId },
  { lowest, highest, size, exceedsTolerance }: Spread,
): RichText {
  const { measurementId, unit, repValues } = result;
  const name = capitalizeText(formatSidedName(measurementId, result.side));
  const basis = getBasisSuffix(measurementId);
  const measuredCount = listRepValues(repValues).length;
  const scope = measuredCount < repValues.length ? ` on the ${measuredCount} measured reps` : '';
  const range = `${formatValue(lowest.value, unit)} to ${formatValue(highest.value, unit)}`;
  if (exceedsTolerance) {
    const sentence = composeText`${name} ranged from ${emphasize(range)}${basis}${scope}.`;
    return joinSentences(sentence, explainSpread(profile, result));
  }
  if (size === 0) {
    const value = emphasize(formatValue(lowest.value, unit));
    return composeText`${name} was ${value}${basis}${scope || ' on every rep'}.`;
  }
  const amount = emphasize(formatValue(size, unit));
  return composeText`${name} stayed within ${amount}${basis} ${emphasize(`(${range})`)}${scope}.`;
}
