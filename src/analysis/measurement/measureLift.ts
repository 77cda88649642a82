import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { getItem, sliceSpan } from '@/math/arrays';
import { lerp } from '@/math/interpolation';
import { getHalfSpan, type Cycle } from '../segmentation/cycle';

/** Fraction excluded at each end of a lift, where the low speed makes the timing imprecise. */
const UNTIMED_MARGIN = 0.1;

export interface Lift {
  durationMs: number;
  /** In pixels per millisecond, so only ratios within one set have a meaning. */
  speed: number;
}

/** Measures the middle 80% of the lifting phase; null unless all of it was filmed. */
export function measureLift(profile: AnalysisProfile, cycle: Cycle): Lift | null {
  const isStartNeeded = profile.firstPhase === 'concentric';
  if (cycle.isTurnaroundMissing) return null;
  if (isStartNeeded && cycle.isStartMissing) return null;
  const samples = sliceSpan(cycle.samples, getHalfSpan(profile, cycle, 'concentric'));
  const firstSignal = getItem(samples, 0).signal;
  const travel = getItem(samples, samples.length - 1).signal - firstSignal;
  if (travel === 0) return null;

  const fractions = samples.map((sample) => (sample.signal - firstSignal) / travel);
  const getCrossingMs = (fraction: number): number => {
    const index = fractions.findIndex((candidate) => candidate >= fraction);
    const before = getItem(fractions, index - 1);
    return lerp(
      getItem(samples, index - 1).timeMs,
      getItem(samples, index).timeMs,
      (fraction - before) / (getItem(fractions, index) - before),
    );
  };
  const durationMs = getCrossingMs(1 - UNTIMED_MARGIN) - getCrossingMs(UNTIMED_MARGIN);
  return { durationMs, speed: (Math.abs(travel) * (1 - 2 * UNTIMED_MARGIN)) / durationMs };
}
