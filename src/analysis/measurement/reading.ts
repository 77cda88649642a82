import { computeSum } from '@/math/statistics';

/** One rep's value of one measurement. */
export interface Reading {
  value: number;
  /** How far tracking alone typically moves such a value, in the same unit. */
  uncertainty: number;
  /** A time at which the pose has this value, so that a drawing of that pose equals it. */
  timeMs: number;
  /** For a value that is a change or a duration, the time from which it counts. */
  originTimeMs: number | null;
}

export interface WeightedValue {
  /** Signed distance from the point at which the line is evaluated. */
  offset: number;
  value: number;
  weight: number;
}

export function computeWeightedMean<Point extends { weight: number }>(
  points: readonly Point[],
  getTerm: (point: Point) => number,
): number {
  const totalWeight = computeSum(points.map((point) => point.weight));
  return points.reduce((sum, point) => sum + point.weight * getTerm(point), 0) / totalWeight;
}

/** Weighted least squares. Returns the line's slope and its value at offset 0. */
export function fitLine(points: readonly WeightedValue[]): { value: number; slope: number } {
  const meanOffset = computeWeightedMean(points, ({ offset }) => offset);
  const meanValue = computeWeightedMean(points, ({ value }) => value);
  const covariance = computeWeightedMean(
    points,
    ({ offset, value }) => (offset - meanOffset) * value,
  );
  const variance = computeWeightedMean(points, ({ offset }) => (offset - meanOffset) ** 2);
  const slope = variance > Number.EPSILON ? covariance / variance : 0;
  return { value: meanValue - slope * meanOffset, slope };
}

/**
 * The noise of consecutive points about a line, from their successive differences (von Neumann's
 * estimator). Unlike their distance from the line, it does not grow with a curved or larger movement.
 */
export function estimateNoise(points: readonly WeightedValue[], slope: number): number {
  const steps = points.slice(1).map((point, index) => {
    const previous = points[index] ?? point;
    return {
      residual: point.value - previous.value - slope * (point.offset - previous.offset),
      weight: Math.min(point.weight, previous.weight),
    };
  });
  return Math.sqrt(computeWeightedMean(steps, ({ residual }) => residual ** 2) / 2) || 0;
}

/** The largest fall in `values`, which are expected to rise throughout. */
export function computeLargestReversal(values: readonly number[]): number {
  let [highest, reversal] = [-Infinity, 0];
  for (const value of values) {
    highest = Math.max(highest, value);
    reversal = Math.max(reversal, highest - value);
  }
  return reversal;
}
