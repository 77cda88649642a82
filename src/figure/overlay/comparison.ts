import type { MetricResult, Rep, SetReport } from '@/analysis/setReport';
import type { Metric } from '@/exercises/identifiers';
import type { MeasurementId } from '@/exercises/measurements';
import { getItem } from '@/math/arrays';

export interface ComparedRep {
  rep: Rep;
  /** Null when the metric could not be measured in this rep. */
  value: number | null;
  /** The time at which value was measured. */
  keyTimeMs: number;
  /** The time of the first pose, when value is a change between two poses. */
  originTimeMs: number;
}

export interface MeasuredResult extends MetricResult {
  measurementId: MeasurementId;
}

/** One metric of a report, and the reps that are shown for it. */
export interface RepComparison {
  result: MeasuredResult;
  /** The rep drawn solid. It is the metric's worst unless the lifter picks another. */
  subject: ComparedRep;
  /** The best rep, drawn behind subject; null when subject is the best rep itself. */
  reference: ComparedRep | null;
  /** True when the metric is flagged for subject. */
  isFlagged: boolean;
}

export function isMeasured(result: MetricResult): result is MeasuredResult {
  return result.repValues.some((value) => value !== null);
}

/** Returns the result of `metric` if it was measured, and otherwise that of headlineMetric. */
export function selectResult(report: SetReport, metric?: Metric): MeasuredResult {
  const results = report.metrics.filter(isMeasured);
  const preferredResults = [
    results.filter((result) => result.metric === metric),
    results.filter((result) => result.metric === report.headlineMetric),
    // The fallback is trunkLean, the most legible angle on a figure.
    results.filter((result) => result.measurementId === 'trunkLean'),
  ].flat();
  return getItem([...preferredResults, ...results], 0);
}

export function getComparedRep(
  report: SetReport,
  result: MetricResult,
  repIndex: number,
): ComparedRep {
  const rep = getItem(report.reps, repIndex);
  // A lowering time spans the movement, so its reps are shown at the turnaround.
  const readTimeMs = result.unit === 'second' ? null : result.repTimesMs[repIndex];
  return {
    rep,
    value: result.repValues[repIndex] ?? null,
    keyTimeMs: readTimeMs ?? rep.bottomMs,
    originTimeMs: result.repOriginTimesMs[repIndex] ?? rep.startMs,
  };
}

export function createRepComparison(
  report: SetReport,
  result: MeasuredResult,
  repIndex?: number,
): RepComparison {
  const bestIndex = result.bestRepIndex ?? report.bestRepIndex ?? 0;
  const subjectIndex = repIndex ?? result.worstRepIndex ?? report.worstRepIndex ?? bestIndex;
  const subject = getComparedRep(report, result, subjectIndex);
  return {
    result,
    subject,
    reference: subjectIndex === bestIndex ? null : getComparedRep(report, result, bestIndex),
    isFlagged: result.state === 'flagged' && subjectIndex === result.worstRepIndex,
  };
}
