import type { Sample } from './poseSampler';
import { computeMean, computeMedian, computeSum } from './statistics';
import { getItem } from './lists';

/** Each this much noise, in trunk lengths, adds a sample to both sides of the smoothing window. */
const NOISE_PER_RADIUS = 0.002;

/** A median over 0.3 s to 0.6 s. A narrower one adds nothing, and a wider one flattens reps. */
const RADIUS_RANGE = { from: 2, to: 4 };

/**
 * Mean travel per sample, in pixels, that is undone within the next few samples. A lifter reverses
 * twice per rep, and slowly; a hidden keypoint reverses all the time.
 */
export function measureSignalNoise(samples: readonly Sample[]): number {
  const reversals = samples.slice(3).map((last, index) => {
    const first = getItem(samples, index).signal;
    const second = getItem(samples, index + 1).signal;
    const third = getItem(samples, index + 2).signal;
    const path = computeSum([second - first, third - second, last.signal - third].map(Math.abs));
    return (path - Math.abs(last.signal - first)) / 3;
  });
  return computeMean(reversals) || 0;
}

/** Returns `samples` unless the signal is so unsteady that its jitter would pass for reps. */
export function smoothNoisySignal(samples: readonly Sample[], scale: number): readonly Sample[] {
  const noiseRadius = Math.floor(measureSignalNoise(samples) / (scale * NOISE_PER_RADIUS));
  if (!(noiseRadius >= RADIUS_RANGE.from)) return samples;
  const radius = Math.min(noiseRadius, RADIUS_RANGE.to);
  const signals = samples.map((sample) => sample.signal);
  const medians = filterValues(signals, radius, computeMedian);
  const smoothed = filterValues(medians, radius >> 1, computeMean);
  return samples.map((sample, index) => ({ ...sample, signal: getItem(smoothed, index) }));
}

function filterValues(
  values: readonly number[],
  radius: number,
  reduce: (window: number[]) => number,
): number[] {
  return values.map((_, index) =>
    reduce(values.slice(Math.max(0, index - radius), index + radius + 1)),
  );
}
