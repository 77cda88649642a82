import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { findTimeIndex, getItem, sliceSpan } from '@/math/arrays';
import { MIN_CONFIDENCE } from '../sampling/bodyPose';
import { hasGap, type Sample } from '../sampling/poseSampler';
import { getSignalConfidence } from '../sampling/repSignal';
import { MIN_FULL_FRACTION, MIN_RETURN_FRACTION, type Cycle } from './cycle';
import { findTurningPoints } from './turningPoints';

/** In pixels. */
export interface CycleSize {
  /** The smallest reversal of the signal that begins a cycle. */
  minimumTravel: number;
  /** 0 while it is unknown. */
  typicalAmplitude: number;
}

/** The turning points around a peak. A valley is null where the recording has none. */
interface CycleBounds {
  valleyBefore: Sample | null;
  peak: Sample;
  valleyAfter: Sample | null;
}

/** A lift that follows a lowering of this fraction of the typical amplitude is a rep of its own. */
const MIN_LOWERING_FRACTION = 0.3;

/** The model lets a hidden keypoint wander, so a return that it did not see must be nearly whole. */
const MIN_UNTRACKED_RETURN_FRACTION = 0.7;

/** The search for a cycle's end starts this fraction of the travel short of it. */
const SLOPE_FRACTION = 0.2;

/** The lifter is at rest once the signal stops falling by this fraction of the travel. */
const REST_FRACTION = 0.02;

/** Maximum speed at an end of the movement, as a fraction of the peak speed. */
const MAX_END_SPEED = 0.2;

/** A push press is at the bottom of its dip less than this long before the bar leaves the shoulders. */
const LEAD_IN_MS = 500;

/** Every cycle of the signal, whether it is a rep or a set-up movement. */
export function findCycles(
  samples: readonly Sample[],
  profile: AnalysisProfile,
  size: CycleSize,
): Cycle[] {
  const { minimumTravel, typicalAmplitude } = size;
  const points = findTurningPoints(samples, minimumTravel);
  const boundsList: CycleBounds[] = [];
  points.forEach(({ kind, sample: peak }, index) => {
    if (kind !== 'peak') return;
    const valleyBefore = points[index - 1]?.sample ?? null;
    let bounds = { valleyBefore, peak, valleyAfter: points[index + 1]?.sample ?? null };
    const previous = boundsList[boundsList.length - 1];
    if (previous && isOneMovement(samples, profile, previous, bounds, typicalAmplitude)) {
      boundsList.pop();
      const higherPeak = peak.signal > previous.peak.signal ? peak : previous.peak;
      bounds = { ...bounds, valleyBefore: previous.valleyBefore, peak: higherPeak };
    }
    boundsList.push(bounds);
  });
  return boundsList.map((bounds) => createCycle(samples, bounds, size));
}

/** True for a stall or a wobble: the signal does not return halfway between the two peaks. */
function isOneMovement(
  samples: readonly Sample[],
  profile: AnalysisProfile,
  first: CycleBounds,
  second: CycleBounds,
  typicalAmplitude: number,
): boolean {
  const valley = second.valleyBefore ?? second.peak;
  const lowerPeak = Math.min(first.peak.signal, second.peak.signal);
  const higherPeak = Math.max(first.peak.signal, second.peak.signal);
  const drop = lowerPeak - valley.signal;
  // An outer valley can lie in the walk-in, far beyond the start position.
  const base = Math.max(
    Math.min((first.valleyBefore ?? valley).signal, (second.valleyAfter ?? valley).signal),
    higherPeak - typicalAmplitude,
  );
  const isTracked = sliceSpan(samples, {
    fromMs: first.peak.timeMs,
    toMs: second.peak.timeMs,
  }).every((sample) => getSignalConfidence(profile, sample) >= MIN_CONFIDENCE);
  const trackedFraction =
    profile.firstPhase === 'concentric' ? MIN_LOWERING_FRACTION : MIN_RETURN_FRACTION;
  return drop < (lowerPeak - base) * (isTracked ? trackedFraction : MIN_UNTRACKED_RETURN_FRACTION);
}

function createCycle(
  samples: readonly Sample[],
  { valleyBefore, peak, valleyAfter }: CycleBounds,
  { minimumTravel, typicalAmplitude }: CycleSize,
): Cycle {
  const peakIndex = findTimeIndex(samples, peak.timeMs);
  const findEndIndex = (valley: Sample | null, otherValley: Sample | null): number => {
    if (!valley) return peakIndex;
    const travel = peak.signal - valley.signal;
    const isOtherHalfWhole = otherValley && !isAtRecordingEnd(samples, otherValley);
    const otherTravel = isOtherHalfWhole
      ? peak.signal - otherValley.signal
      : typicalAmplitude || travel;
    // The other half bounds this one, whose valley can lie in the walk-in or the walk-out.
    return findRestIndex(samples, peakIndex, findTimeIndex(samples, valley.timeMs), {
      from: Math.min(travel, otherTravel, typicalAmplitude || 2 * minimumTravel),
      to: Math.max(otherTravel, typicalAmplitude || travel),
    });
  };
  const startIndex = findEndIndex(valleyBefore, valleyAfter);
  const endIndex = findEndIndex(valleyAfter, valleyBefore);
  const start = getItem(samples, startIndex);
  const end = getItem(samples, endIndex);
  const outbound = samples.slice(startIndex, peakIndex + 1);
  const amplitude = peak.signal - (valleyBefore ? start : end).signal;
  // An extreme next to the sample beside a gap can be a clipped value of that sample.
  const isInGap = (index: number): boolean =>
    hasGap(samples.slice(Math.max(0, index - 1), index + 2));
  const isStartMissing =
    isInGap(startIndex) || (startIndex <= 1 && getRelativeSpeed(outbound, 'first') > MAX_END_SPEED);

  const isTurnaroundMissing =
    isInGap(peakIndex) ||
    (isAtRecordingEnd(samples, peak) && getRelativeSpeed(outbound, 'last') > MAX_END_SPEED);
  return {
    start,
    turnaround: peak,
    end,
    samples: samples.slice(startIndex, endIndex + 1),
    leadInSamples: samples.slice(findTimeIndex(samples, start.timeMs - LEAD_IN_MS), startIndex),
    amplitude,
    isStartMissing,
    isTurnaroundMissing,
    isEndMissing: isInGap(endIndex),
    isPartial:
      !isStartMissing && !isTurnaroundMissing && amplitude < typicalAmplitude * MIN_FULL_FRACTION,
  };
}

/** The last sample is unfiltered, and a reused pose does not show that the lifter has stopped. */
function isAtRecordingEnd(samples: readonly Sample[], { timeMs }: Sample): boolean {
  return findTimeIndex(samples, timeMs) + 1 >= samples.findLastIndex((sample) => !sample.isReused);
}

/** How fast the signal rises at one end of `samples`, as a fraction of its top speed. */
function getRelativeSpeed(samples: readonly Sample[], end: 'first' | 'last'): number {
  const speeds = samples.slice(2).map((sample, index) => {
    const earlier = getItem(samples, index);
    return (sample.signal - earlier.signal) / (sample.timeMs - earlier.timeMs);
  });
  return (speeds[end === 'first' ? 0 : speeds.length - 1] ?? 0) / Math.max(...speeds) || 0;
}

/**
 * Follows the signal from the peak toward valleyIndex, and stops where it levels off, which is
 * expected after a travel within travelRange.
 */
function findRestIndex(
  samples: readonly Sample[],
  peakIndex: number,
  valleyIndex: number,
  travelRange: { from: number; to: number },
): number {
  const step = Math.sign(valleyIndex - peakIndex);
  const getTravel = (index: number): number =>
    getItem(samples, peakIndex).signal - getItem(samples, index).signal;
  const findTravelIndex = (fraction: number): number => {
    let index = peakIndex;
    while (index !== valleyIndex && getTravel(index) < travelRange.from * fraction) index += step;
    return index;
  };

  let restIndex = findTravelIndex(1 - SLOPE_FRACTION);
  // The window follows the movement's own speed, so that slow motion gives the same ends.
  const windowLength = Math.abs(restIndex - findTravelIndex(SLOPE_FRACTION)) / 2 + 1;
  for (let index = restIndex; index !== valleyIndex && getTravel(index) < travelRange.to;) {
    index += step;
    if (getTravel(index) > getTravel(restIndex) + travelRange.from * REST_FRACTION)
      restIndex = index;
    else if (Math.abs(index - restIndex) > windowLength) break;
  }
  return restIndex;
}
