import { lerp } from './interpolation';

// The mean and the percentiles of an empty list are NaN.

export function computeSum(values: readonly number[]): number {
  'worklet';
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  'worklet';
  return computeSum(values) / values.length;
}

/** Interpolates between ranks. fraction is 0 to 1. */
export function computePercentile(values: readonly number[], fraction: number): number {
  const sorted = Float64Array.from(values).sort();
  const rank = (sorted.length - 1) * fraction;
  const lower = sorted[Math.floor(rank)] ?? NaN;
  const upper = sorted[Math.ceil(rank)] ?? NaN;
  return lerp(lower, upper, rank % 1);
}

export function computeMedian(values: readonly number[]): number {
  return computePercentile(values, 0.5);
}

export function computeSampleStandardDeviation(values: readonly number[]): number {
  const mean = computeMean(values);
  return Math.sqrt(computeSum(values.map((value) => (value - mean) ** 2)) / (values.length - 1));
}

export function computeMedianOfThree(first: number, second: number, third: number): number {
  if (first < second) return second < third ? second : first < third ? third : first;
  return first < third ? first : second < third ? third : second;
}

export function computeWeightedMean<Point extends { weight: number }>(
  points: readonly Point[],
  getTerm: (point: Point) => number,
): number {
  const totalWeight = computeSum(points.map((point) => point.weight));
  return points.reduce((sum, point) => sum + point.weight * getTerm(point), 0) / totalWeight;
}
