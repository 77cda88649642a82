import type { Metric } from '@/exercises/identifiers';
import type { AnalysisProfile, FaultDirection } from '@/exercises/profiles/profile';
import { findMaximum } from '@/math/arrays';
import { roundValue } from './comparison/roundValue';
import type { MetricResult, SetReport } from './setReport';

export interface RepValue {
  repIndex: number;
  value: number;
}

export interface Spread {
  lowest: RepValue;
  highest: RepValue;
  /** In the unit of the values. */
  size: number;
  exceedsTolerance: boolean;
}

export function listRepValues(values: readonly (number | null)[]): RepValue[] {
  return values.flatMap((value, repIndex) => (value === null ? [] : { repIndex, value }));
}

export function listUnmeasuredRepIndices(values: readonly (number | null)[]): number[] {
  return values.flatMap((value, repIndex) => (value === null ? repIndex : []));
}

/** Every result of the report, so a metric can have several. */
export function listResults({ metrics, furtherResults }: SetReport): MetricResult[] {
  return [...metrics, ...furtherResults];
}

/** The metric's entry in report.metrics, and then its further results. */
export function listMetricResults(report: SetReport, metric: Metric): MetricResult[] {
  return listResults(report).filter((result) => result.metric === metric);
}

/** The reps that any result of `metric` flags, in ascending order. */
export function listFlaggedRepIndices(report: SetReport, metric: Metric): number[] {
  const repIndices = listMetricResults(report, metric).flatMap(
    (result) => result.flaggedRepIndices,
  );
  return [...new Set(repIndices)].sort((first, second) => first - second);
}

export function isCompared({ state }: MetricResult): boolean {
  return state === 'ok' || state === 'flagged';
}

export function listComparedPoseResults({ metrics }: SetReport): MetricResult[] {
  return metrics.filter((result) => isCompared(result) && isPoseMetric(result.metric));
}

export function isPoseMetric(metric: Metric): boolean {
  return metric !== 'tempo' && metric !== 'consistency';
}

/** A set needs one of these to be called alike: steady feet or a steady head say too little. */
export function isEssentialMetric(metric: Metric): boolean {
  return isPoseMetric(metric) && metric !== 'footing' && metric !== 'headNeck';
}

export function getFaultDirection(profile: AnalysisProfile, metric: Metric): FaultDirection {
  if (metric === 'tempo' || metric === 'consistency') return 'either';
  return profile.metrics[metric]?.faultDirection ?? 'either';
}

/** Returns the two least alike reps; null with fewer than two measured reps. */
export function getSpread({ repValues, unit, tolerance }: MetricResult): Spread | null {
  const measured = listRepValues(repValues);
  const lowest = findMaximum(measured, ({ value }) => -value);
  const others = measured.filter((repValue) => repValue !== lowest).reverse();
  const highest = findMaximum(others, ({ value }) => value);
  if (!lowest || !highest) return null;
  const size = roundValue(highest.value - lowest.value, unit);
  const comparedSize = unit === 'second' ? Math.round((100 * size) / lowest.value) : size;
  return { lowest, highest, size, exceedsTolerance: comparedSize > Math.round(tolerance) };
}
