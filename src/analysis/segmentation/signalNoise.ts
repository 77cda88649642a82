import { getItem } from '@/math/arrays';
import { computeMean, computeSum } from '@/math/statistics';
import type { Sample } from '../sampling/poseSampler';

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
