import {
  getSpread,
  isEssentialMetric,
  isPoseMetric,
  listComparedPoseResults,
  listFlaggedRepIndices,
  listMetricResults,
} from '@/analysis/repValues';
import type { MetricResult, SetReport } from '@/analysis/setReport';
import type { Metric } from '@/exercises/identifiers';
import { getMetricTitle } from '@/exercises/labels';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { findMaximum } from '@/math/arrays';
import { getRepChange } from './changeSentence';
import { formatRepList } from './formatList';
import { summarizeLiftSpeed, type LiftSpeedSummary } from './liftSpeed';
import { capitalizeText, composeText, emphasize, type RichText } from './richText';
import type { SetFinding } from './setFinding';
import { getChangeWording, type Change } from './wording';

/** A rep under 70% of the fastest speed was ground out, which a report without a flag must say. */
const MIN_NOTABLE_SLOWDOWN_PERCENT = 30;

/** Returns the speeds when a whole rep after the fastest one was much slower. */
export function findNotableSlowdown(report: SetReport): LiftSpeedSummary | null {
  const summary = summarizeLiftSpeed(report);
  if (!summary || summary.slowestRepIndex === null) return null;
  const isNotable =
    summary.slowdownPercent > MIN_NOTABLE_SLOWDOWN_PERCENT &&
    summary.slowestRepIndex > summary.fastestRepIndex;
  return isNotable ? summary : null;
}

/** Returns the pose metric without a flag whose reps are further apart than its tolerance. */
export function findWideSpreadResult({ metrics }: SetReport): MetricResult | undefined {
  return metrics.find(
    (result) =>
      result.state === 'ok' && isPoseMetric(result.metric) && getSpread(result)?.exceedsTolerance,
  );
}

/**
 * Uses the words of the smallest change, which hold for all. Opposite changes, and those of different
 * measurements, get a neutral verb.
 */
function formatFlaggedRepsHeadline(
  profile: AnalysisProfile,
  report: SetReport,
  metric: Metric,
): RichText {
  const changes = listMetricResults(report, metric).flatMap((result) =>
    result.flaggedRepIndices.flatMap(
      (repIndex) => getRepChange(result, result.bestRepIndex, repIndex) ?? [],
    ),
  );
  const isShared = (getKey: (change: Change) => unknown): boolean =>
    new Set(changes.map(getKey)).size === 1;
  const smallestChange = findMaximum(
    changes,
    ({ fromValue, toValue }) => -Math.abs(toValue - fromValue),
  );
  const side = isShared((change) => change.side) ? smallestChange?.side : null;
  const start =
    smallestChange &&
    isShared(({ measurementId }) => measurementId) &&
    isShared(({ fromValue, toValue }) => Math.sign(toValue - fromValue))
      ? getChangeWording(profile, { ...smallestChange, side }).headline
      : `${getMetricTitle(profile, metric)} changed`;
  const reps = emphasize(formatRepList(listFlaggedRepIndices(report, metric)), 'flagged');
  return composeText`${capitalizeText(start)} on ${reps}`;
}

/** True when every compared pose metric measured every rep, within its tolerance and with no flag. */
export function haveAllRepsMatched(report: SetReport): boolean {
  const results = listComparedPoseResults(report);
  return (
    results.some(({ metric }) => isEssentialMetric(metric)) &&
    results.every(({ state, repValues }) => state === 'ok' && !repValues.includes(null)) &&
    !report.reps.some((rep) => rep.isPartial) &&
    !findWideSpreadResult(report)
  );
}

function formatUnflaggedHeadline(report: SetReport): RichText {
  const { reps } = report;
  if (reps.length === 1) return composeText`One rep, nothing to compare yet`;
  const partialIndices = reps.filter((rep) => rep.isPartial).map((rep) => rep.index);
  if (partialIndices.length > 0) return composeText`Cut short on ${formatRepList(partialIndices)}`;

  const results = listComparedPoseResults(report);
  const measuredCount = reps.filter(({ index }) =>
    results.some(({ metric, repValues }) => isEssentialMetric(metric) && repValues[index] !== null),
  ).length;
  if (measuredCount < 2 || report.failureReason) return composeText`Too little was seen to compare`;

  const slowestRepIndex = findNotableSlowdown(report)?.slowestRepIndex ?? null;
  const slowdown = slowestRepIndex === null ? null : `Rep ${slowestRepIndex + 1} slowed`;
  const isEveryRepMeasured = measuredCount === reps.length;
  // "Matched" needs every spread within its tolerance.
  if (findWideSpreadResult(report)) {
    if (!isEveryRepMeasured) return composeText`No flags in the ${measuredCount} measured reps`;
    return slowdown
      ? composeText`${slowdown}, with no flags`
      : composeText`No flags in ${reps.length} reps`;
  }
  const matched = emphasize('matched', 'accent');
  if (!isEveryRepMeasured) return composeText`The ${measuredCount} measured reps ${matched}`;
  if (!haveAllRepsMatched(report)) {
    return slowdown
      ? composeText`${slowdown}, with no flags`
      : composeText`Reps ${matched} where measured`;
  }
  if (slowdown) return composeText`${slowdown}, positions ${matched}`;
  return composeText`${reps.length === 2 ? 'Both' : `All ${reps.length}`} reps ${matched}`;
}

/** Returns the answer that a report leads with, such as "Chest dropped on reps 4 and 5". */
export function formatHeadline(
  profile: AnalysisProfile,
  report: SetReport,
  finding: SetFinding | null,
): RichText {
  if (finding?.scope === 'set' && finding.change) {
    const start = capitalizeText(getChangeWording(profile, finding.change).headline);
    return composeText`${start} ${emphasize('vs your best set', 'flagged')}`;
  }
  return finding
    ? formatFlaggedRepsHeadline(profile, report, finding.metric)
    : formatUnflaggedHeadline(report);
}
