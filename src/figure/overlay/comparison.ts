import { getSpread } from '@/analysis/repValues';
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
  /** The rep drawn solid. By default it is the worst rep of a flagged metric. */
  subject: ComparedRep;
  /** Drawn behind subject: the best rep of a flagged metric, or else the rep least like subject. */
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

function getComparedRep(report: SetReport, result: MetricResult, repIndex: number): ComparedRep {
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

/** Without a flag no rep is the worst, so the two least alike reps are compared. */
function selectRepIndices(
  report: SetReport,
  result: MetricResult,
  repIndex?: number,
): [number, number] {
  const spread = result.state === 'flagged' ? null : getSpread(result);
  if (!spread) {
    const bestIndex = result.bestRepIndex ?? report.bestRepIndex ?? 0;
    return [repIndex ?? result.worstRepIndex ?? bestIndex, bestIndex];
  }
  const { lowest, highest } = spread;
  const subjectIndex = repIndex ?? highest.repIndex;
  const value = result.repValues[subjectIndex] ?? highest.value;
  const isNearerLowest =
    subjectIndex === lowest.repIndex || 2 * value < lowest.value + highest.value;
  return [subjectIndex, (isNearerLowest ? highest : lowest).repIndex];
}

export function createRepComparison(
  report: SetReport,
  result: MeasuredResult,
  repIndex?: number,
): RepComparison {
  const [subjectIndex, referenceIndex] = selectRepIndices(report, result, repIndex);
  return {
    result,
    subject: getComparedRep(report, result, subjectIndex),
    reference:
      subjectIndex === referenceIndex ? null : getComparedRep(report, result, referenceIndex),
    isFlagged: result.flaggedRepIndices.includes(subjectIndex),
  };
}
