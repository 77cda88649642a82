import type { SetMetricComparison, SetReport } from '@/analysis/setReport';
import type { Metric } from '@/exercises/identifiers';
import { getRepChange } from './changeSentence';
import type { Change } from './wording';

/** The flag that a report leads with. */
export interface SetFinding {
  metric: Metric;
  /** 'reps' is a flag within the set, and 'set' one against the session's best set. */
  scope: 'reps' | 'set';
  /** Null for a flagged rep that has no value, such as a partial one. */
  change: Change | null;
}

export function toChange(comparison: SetMetricComparison): Change {
  const { measurementId, phase, unit, side, referenceValue, value } = comparison;
  return { measurementId, phase, unit, side, fromValue: referenceValue, toValue: value };
}

/** Returns the flags against the session's best set, the largest in tolerances first. */
export function listSetFlags({ setComparison }: SetReport): SetMetricComparison[] {
  const getSize = ({ value, referenceValue, tolerance, unit }: SetMetricComparison): number =>
    (Math.abs(value - referenceValue) * (unit === 'second' ? 100 / referenceValue : 1)) / tolerance;
  return (setComparison?.metrics ?? [])
    .filter(({ state }) => state === 'flagged')
    .sort((first, second) => getSize(second) - getSize(first));
}

/** Returns the flag of `metric`, or by default the leading one. A flag within the set comes first. */
export function findSetFinding(report: SetReport, metric?: Metric): SetFinding | null {
  const result = report.metrics.find(
    (candidate) =>
      candidate.state === 'flagged' && candidate.metric === (metric ?? report.headlineMetric),
  );
  if (result) {
    const change = getRepChange(result, result.bestRepIndex, result.worstRepIndex);
    return { metric: result.metric, scope: 'reps', change };
  }
  const setFlag = listSetFlags(report).find((flag) => !metric || flag.metric === metric);
  return setFlag ? { metric: setFlag.metric, scope: 'set', change: toChange(setFlag) } : null;
}

/** A flag against the session's best set confirms a cue too, since the cue may have come from it. */
export function findUnconfirmedCue(report: SetReport): SetReport['unconfirmedCue'] {
  const { unconfirmedCue: cue } = report;
  return listSetFlags(report).some(({ metric }) => metric === cue?.metric) ? null : cue;
}
