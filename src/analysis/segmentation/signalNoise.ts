import { getItem, sliceSpan } from '@/math/arrays';
import { computeMean, computeMedian, computeSum } from '@/math/statistics';
import type { Sample } from '../sampling/poseSampler';

/** Noise, in trunk lengths, per sample of smoothing radius. */
const NOISE_PER_RADIUS = 0.002;

/**
 * Radius in samples, for a window of 0.3 s to 0.6 s. A narrower median has no effect, and a wider
 * one attenuates reps.
 */
const RADIUS_RANGE = { from: 2, to: 4 };

/**
 * Slightly more than the sample interval. The window is defined in time, so that dropped frames do
 * not lengthen it.
 */
const MS_PER_RADIUS = 75;

/** Steps on either side of a reversal that are searched for a second one. */
const STEP_MARGIN = 2;

/**
 * Mean travel per sample, in pixels, that is undone within the next few samples. A hidden keypoint
 * reverses again and again; a single reversal is the lifter's turnaround, however fast.
 */
export function measureSignalNoise(samples: readonly Sample[]): number {
  const steps = samples
    .slice(1)
    .map((sample, index) => sample.signal - getItem(samples, index).signal);
  const undoneTravels = steps.slice(2).map((_, index) => {
    const nearbySteps = steps.slice(Math.max(0, index - STEP_MARGIN), index + 3 + STEP_MARGIN);
    if (countReversals(nearbySteps) < 2) return 0;
    const window = steps.slice(index, index + 3);
    return (computeSum(window.map(Math.abs)) - Math.abs(computeSum(window))) / 3;
  });
  return computeMean(undoneTravels) || 0;
}

function countReversals(steps: readonly number[]): number {
  const signs = steps.map(Math.sign).filter((sign) => sign !== 0);
  return signs.slice(1).filter((sign, index) => sign !== signs[index]).length;
}

/** Returns `samples` unchanged unless the noise is high enough to be segmented as reps. */
export function smoothNoisySignal(samples: readonly Sample[], scale: number): readonly Sample[] {
  const noiseRadius = Math.floor(measureSignalNoise(samples) / (scale * NOISE_PER_RADIUS));
  if (!(noiseRadius >= RADIUS_RANGE.from)) return samples;
  const radius = Math.min(noiseRadius, RADIUS_RANGE.to);
  return filterSignal(filterSignal(samples, radius, computeMedian), radius >> 1, computeMean);
}

function filterSignal(
  samples: readonly Sample[],
  radius: number,
  reduce: (signals: number[]) => number,
): Sample[] {
  const radiusMs = radius * MS_PER_RADIUS;
  return samples.map((sample) => {
    const span = { fromMs: sample.timeMs - radiusMs, toMs: sample.timeMs + radiusMs };
    return { ...sample, signal: reduce(sliceSpan(samples, span).map(({ signal }) => signal)) };
  });
}
