import type { FaultDirection } from '@/exercises/profiles/profile';
import { findMaximum } from '@/math/arrays';
import { computeMedian, computeSum } from '@/math/statistics';

/** One metric's values over a set; null where a rep could not be measured. */
export interface RankedMetric {
  values: readonly (number | null)[];
  faultDirection: FaultDirection;
  tolerance: number;
}

export interface Ranking {
  scores: number[];
  bestRepIndex: number;
  worstRepIndex: number | null;
}

export interface MetricComparison {
  bestRepIndex: number;
  worstRepIndex: number;
  bestValue: number;
  worstValue: number;
  reference: number;
}

/** How far `value` is beyond `base` in the fault direction; negative when it is more favorable. */
export function computeExcess(value: number, base: number, faultDirection: FaultDirection): number {
  if (faultDirection === 'either') return Math.abs(value - base);
  return faultDirection === 'higher' ? value - base : base - value;
}

/** The median, unless the two opening reps were both better: then the set drifted away from them. */
export function computeReference({
  values,
  faultDirection,
}: Omit<RankedMetric, 'tolerance'>): number {
  const measured = values.filter((value) => value !== null);
  const [first = NaN, second] = measured;
  if (second === undefined) return first;
  const isFirstWorse = computeExcess(first, second, faultDirection) > 0;
  if (measured.length === 2) return faultDirection !== 'either' && isFirstWorse ? second : first;

  const median = computeMedian(measured);
  const worseInitialValue = isFirstWorse ? first : second;
  return computeExcess(worseInitialValue, median, faultDirection) < 0 ? worseInitialValue : median;
}

/**
 * Score of an unmeasured value, in tolerances, so that missing data does not make a rep the best.
 */
const UNMEASURED_SCORE = 1;

export function rankReps(metrics: readonly RankedMetric[], repCount: number): Ranking {
  const references = metrics.map(computeReference);
  const sumExcesses = (repIndex: number, isFaultOnly: boolean): number =>
    computeSum(
      metrics.map((metric, metricIndex) => {
        const value = metric.values[repIndex] ?? null;
        if (value === null) return isFaultOnly ? 0 : UNMEASURED_SCORE;
        const direction = isFaultOnly ? metric.faultDirection : 'either';
        const excess = computeExcess(value, references[metricIndex] ?? value, direction);
        return Math.max(0, excess) / metric.tolerance;
      }),
    );

  const repIndices = Array.from({ length: repCount }, (_, repIndex) => repIndex);
  const scores = repIndices.map((repIndex) => roundScore(sumExcesses(repIndex, false)));
  const bestRepIndex = scores.indexOf(Math.min(...scores));
  const latestFirst = repIndices.filter((repIndex) => repIndex !== bestRepIndex).reverse();
  const worstRepIndex = findMaximum(latestFirst, (repIndex) =>
    roundScore(sumExcesses(repIndex, true)),
  );
  return { scores, bestRepIndex, worstRepIndex: worstRepIndex ?? null };
}

/** Rounding makes equal sums tie whatever the order of their terms. */
function roundScore(score: number): number {
  return Math.round(score * 1000) / 1000;
}

/** The set's best rep and the metric's own worst. Null with fewer than two measured reps. */
export function compareMetric(
  metric: RankedMetric,
  scores: readonly number[],
): MetricComparison | null {
  const measured = metric.values.flatMap((value, index) =>
    value === null ? [] : { value, index },
  );
  const best = findMaximum(measured, ({ index }) => -(scores[index] ?? Infinity));
  const reference = computeReference(metric);
  const latestFirst = measured.filter((rep) => rep !== best).reverse();
  const worst = findMaximum(latestFirst, ({ value }) =>
    computeExcess(value, reference, metric.faultDirection),
  );
  if (!best || !worst) return null;
  return {
    bestRepIndex: best.index,
    worstRepIndex: worst.index,
    bestValue: best.value,
    worstValue: worst.value,
    reference,
  };
}
