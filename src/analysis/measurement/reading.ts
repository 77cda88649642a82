import { computeWeightedMean } from '@/math/statistics';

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
  return computeRootMeanSquare(listSteps(listResiduals(points, slope))) / Math.SQRT2 || 0;
}

/**
 * For points that are far apart in time, between which a curved movement leaves the line too. Second
 * differences remove that, and half of their size is no less than estimateNoise of noise alone.
 */
export function estimateSparseNoise(points: readonly WeightedValue[], slope: number): number {
  const noise = estimateNoise(points, slope);
  // It is NaN without three points of some weight.
  const bound = computeRootMeanSquare(listSteps(listSteps(listResiduals(points, slope)))) / 2;
  return bound < noise ? bound : noise;
}

/** For values that rise and fall quickly, whose speed successive differences would take for noise. */
export function estimatePeakNoise(values: readonly number[]): number {
  const peakIndex = values.indexOf(Math.max(...values));
  const flanks = [values.slice(0, peakIndex + 1), values.slice(peakIndex).reverse()];
  return Math.max(...flanks.map(computeLargestReversal)) / 2;
}

type WeightedTerm = Pick<WeightedValue, 'value' | 'weight'>;

function listResiduals(points: readonly WeightedValue[], slope: number): WeightedTerm[] {
  return points.map(({ value, offset, weight }) => ({ value: value - slope * offset, weight }));
}

function listSteps(terms: readonly WeightedTerm[]): WeightedTerm[] {
  return terms.slice(1).map((term, index) => {
    const previous = terms[index] ?? term;
    return { value: term.value - previous.value, weight: Math.min(term.weight, previous.weight) };
  });
}

function computeRootMeanSquare(terms: readonly WeightedTerm[]): number {
  return Math.sqrt(computeWeightedMean(terms, ({ value }) => value ** 2));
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
