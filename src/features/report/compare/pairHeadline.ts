import { roundValue } from '@/analysis/comparison/roundValue';
import type { SetMetricComparison } from '@/analysis/setReport';
import { getProfile } from '@/exercises/profiles/catalog';
import { findLexicographicMaximum, findMaximum } from '@/math/arrays';
import { formatValue } from '@/reportText/formatValue';
import { capitalizeText, composeText, emphasize, type RichText } from '@/reportText/richText';
import { toChange } from '@/reportText/setFinding';
import { getChangeWording } from '@/reportText/wording';
import type { SetPair } from '@/useCases/filming/getSetPair';
import { listTimingDifferences, TIMING_TITLES, type TimingDifference } from './differenceRows';

/** A difference under this fraction of its tolerance is about the uncertainty of one reading. */
const MIN_NOTABLE_FRACTION = 0.5;
const MIN_NOTABLE_DURATION = { seconds: 0.3, fraction: 0.25 };

export interface PairHeadline {
  text: RichText;
  /** The id of the DifferenceRow that the headline is about; null without rows. */
  rowId: string | null;
}

function getToleranceFraction({ value, referenceValue, tolerance }: SetMetricComparison): number {
  return Math.abs(value - referenceValue) / tolerance;
}

function getDurationChange({ value, referenceValue }: TimingDifference): number {
  return roundValue(Math.abs(value - referenceValue), 'second');
}

/** Returns "Leaned about 9° further forward". A percentage needs its basis, so the table has it. */
function formatPoseChange(pair: SetPair, comparison: SetMetricComparison): RichText {
  const { value, referenceValue, unit, state } = comparison;
  const profile = getProfile(pair.current.setup.profileId);
  const { subject, verb, comparative } = getChangeWording(profile, toChange(comparison));
  const hasAmount = unit === 'degree';
  const isLinkingVerb = verb === 'was' || verb === 'were';
  const words = [
    subject?.replace(/^your /, ''),
    !isLinkingVerb && verb,
    hasAmount && pair.isApproximate && 'about',
  ].filter(Boolean);
  const amount = hasAmount ? `${formatValue(Math.abs(value - referenceValue), unit)} ` : '';
  const start = words.length > 0 ? `${capitalizeText(words.join(' '))} ` : '';
  const change = `${amount}${comparative}`;
  return composeText`${start}${state === 'flagged' ? emphasize(change, 'flagged') : change}`;
}

/** Leads with a flag, then the largest change of position, then a change of timing. */
export function formatPairHeadline(pair: SetPair, qualifier: string): PairHeadline {
  const largest = findLexicographicMaximum(
    pair.differences.map(({ comparison }) => comparison),
    (comparison) => [Number(comparison.state === 'flagged'), getToleranceFraction(comparison)],
  );
  if (largest && getToleranceFraction(largest) > MIN_NOTABLE_FRACTION) {
    return {
      text: composeText`${formatPoseChange(pair, largest)} ${qualifier}`,
      rowId: largest.metric,
    };
  }

  const timings = listTimingDifferences(pair);
  const { seconds, fraction } = MIN_NOTABLE_DURATION;
  const notableTimings = timings.filter(
    (timing) => getDurationChange(timing) >= Math.max(seconds, fraction * timing.referenceValue),
  );
  const notable = findMaximum(notableTimings, getDurationChange);
  if (notable) {
    const amount = formatValue(getDurationChange(notable), 'second');
    const direction = notable.value > notable.referenceValue ? 'longer' : 'shorter';
    return {
      text: composeText`${TIMING_TITLES[notable.timing]} ${amount} ${direction} ${qualifier}`,
      rowId: notable.timing,
    };
  }
  if (largest) {
    const rowId = pair.differences.some(({ probe }) => probe.metric === 'trunk')
      ? 'trunk'
      : largest.metric;
    return { text: composeText`Similar positions in both sets`, rowId };
  }
  const [timing] = timings;
  return timing
    ? { text: composeText`Only timing can be compared`, rowId: timing.timing }
    : { text: composeText`No check was seen in both sets`, rowId: null };
}
