import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { getItem, sliceSpan, type TimeSpan } from '@/math/arrays';
import { lerp } from '@/math/interpolation';
import { computeSum } from '@/math/statistics';
import type { Sample } from '../sampling/poseSampler';
import { getHalfSpan, type Cycle } from '../segmentation/cycle';

/** Fraction excluded at each end of a lowering, where the low speed makes the timing imprecise. */
const UNTIMED_MARGIN = 0.1;

/** A smooth lowering takes 1.6 to 1.8 times as long as its middle half. More is settling into it. */
const MAX_MIDDLE_HALF_RATIO = 1.9;

/** A lowering that covers less of the rep's amplitude than this is incomplete. */
const MIN_LOWERED_FRACTION = 0.75;

/** A lowering that goes back up by this much was interrupted, or mistracked. */
const MAX_REVERSAL_FRACTION = 0.3;

/** When the rep covered the middle 80% of its lowering; null unless that was one whole movement. */
export function measureLowering(profile: AnalysisProfile, cycle: Cycle): TimeSpan | null {
  const isStartNeeded = profile.firstPhase === 'eccentric';
  if (cycle.isTurnaroundMissing || (isStartNeeded && cycle.isStartMissing)) return null;
  const samples = sliceSpan(cycle.samples, getHalfSpan(profile, cycle, 'eccentric'));
  const firstSignal = getItem(samples, 0).signal;
  const travel = getItem(samples, samples.length - 1).signal - firstSignal;
  if (Math.abs(travel) < cycle.amplitude * MIN_LOWERED_FRACTION) return null;

  const steps = samples
    .slice(1)
    .map((sample, index) => sample.signal - getItem(samples, index).signal);
  const reversal = (computeSum(steps.map(Math.abs)) - Math.abs(travel)) / 2;
  if (reversal > Math.abs(travel) * MAX_REVERSAL_FRACTION) return null;

  const getFraction = (sample: Sample): number => (sample.signal - firstSignal) / travel;
  const getCrossingMs = (index: number, fraction: number): number => {
    const before = getItem(samples, index - 1);
    const after = getItem(samples, index);
    const interpolationFraction =
      (fraction - getFraction(before)) / (getFraction(after) - getFraction(before));
    return lerp(before.timeMs, after.timeMs, interpolationFraction);
  };

  // Spans from the last crossing of `margin` to the first crossing of 1 - `margin`, so that a pause
  // at either end is not timed.
  const findCrossingSpan = (margin: number): TimeSpan => {
    const toIndex = samples.findIndex((sample) => getFraction(sample) >= 1 - margin);
    let fromIndex = toIndex;
    while (getFraction(getItem(samples, fromIndex - 1)) > margin) fromIndex--;
    return { fromMs: getCrossingMs(fromIndex, margin), toMs: getCrossingMs(toIndex, 1 - margin) };
  };
  const { fromMs, toMs } = findCrossingSpan(UNTIMED_MARGIN);
  const middleHalf = findCrossingSpan(0.25);
  const maxDurationMs = (middleHalf.toMs - middleHalf.fromMs) * MAX_MIDDLE_HALF_RATIO;
  return { fromMs: Math.max(fromMs, toMs - maxDurationMs), toMs };
}
