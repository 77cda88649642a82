import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { findTimeIndex, getItem } from '@/math/arrays';
import { hasGap, type Sample } from '../sampling/poseSampler';
import { END_FRACTION, MIN_FULL_FRACTION, MIN_RETURN_FRACTION, type Cycle } from './cycle';

/** In pixels. */
export interface CycleSize {
  /** The smallest reversal of the signal that begins a cycle. */
  minimumTravel: number;
  /** 0 while it is unknown. */
  typicalAmplitude: number;
}

/** The turning points around a peak. A valley is null where the recording has none. */
export interface CycleBounds {
  valleyBefore: Sample | null;
  peak: Sample;
  valleyAfter: Sample | null;
}

/** The search for a cycle's end starts this fraction of the travel short of it. */
const SLOPE_FRACTION = 0.2;

/** The lifter is at rest once the signal stops falling by this fraction of the travel. */
const REST_FRACTION = 0.02;

/** Maximum speed at an end of the movement, as a fraction of the peak speed. */
const MAX_END_SPEED = 0.2;

/** A push press is at the bottom of its dip less than this long before the bar leaves the shoulders. */
export const LEAD_IN_MS = 500;

/** Finds where the movement around a peak starts and ends, and what of it was not filmed. */
export function createCycle(
  samples: readonly Sample[],
  profile: AnalysisProfile,
  { valleyBefore, peak, valleyAfter }: CycleBounds,
  { minimumTravel, typicalAmplitude }: CycleSize,
): Cycle {
  const peakIndex = findTimeIndex(samples, peak.timeMs);
  const findEndIndex = (
    valley: Sample | null,
    otherValley: Sample | null,
    isBounded: boolean,
  ): number => {
    if (!valley) return peakIndex;
    const travel = peak.signal - valley.signal;
    const isOtherHalfWhole = otherValley && !isAtRecordingEnd(samples, otherValley);
    const otherTravel = isOtherHalfWhole
      ? peak.signal - otherValley.signal
      : typicalAmplitude || travel;
    // The other half bounds this one, whose valley can lie in the walk-in or the walk-out.
    return findRestIndex(samples, peakIndex, findTimeIndex(samples, valley.timeMs), {
      from: Math.min(travel, otherTravel, typicalAmplitude || 2 * minimumTravel),
      to: isBounded ? Math.max(otherTravel, typicalAmplitude || travel) : travel,
    });
  };
  const getTravel = (index: number): number => peak.signal - getItem(samples, index).signal;
  const isLiftFirst = profile.firstPhase === 'concentric';
  // A trunk is lifted from however far it was bent, which is lower in a rep that leans more.
  const isStartBounded = !isLiftFirst || profile.signal.origin !== null;
  const restIndex = findEndIndex(valleyBefore, valleyAfter, isStartBounded);
  const endIndex = findEndIndex(valleyAfter, valleyBefore, true);
  // Positions tell that the recording began in the movement, since slow motion changes speeds.
  const filmedFraction = getTravel(restIndex) / (getTravel(endIndex) || typicalAmplitude || NaN);
  const isFilmedLate =
    valleyBefore !== null &&
    restIndex <= 1 + (endIndex - restIndex) * END_FRACTION &&
    filmedFraction < 1 - END_FRACTION;
  // A recording that misses most of a lift begins at its turnaround.
  const isLiftMissed = isFilmedLate && isLiftFirst && filmedFraction < MIN_RETURN_FRACTION;
  const startIndex = isLiftMissed ? peakIndex : restIndex;
  const start = getItem(samples, startIndex);
  const amplitude = getTravel(startIndex === peakIndex ? endIndex : startIndex);
  // An extreme next to the sample beside a gap can be a clipped value of that sample.
  const isInGap = (index: number): boolean =>
    hasGap(samples.slice(Math.max(0, index - 1), index + 2));
  const isStartMissing = isInGap(startIndex) || (isFilmedLate && !isLiftMissed);
  const isTurnaroundMissing =
    isInGap(peakIndex) ||
    (isAtRecordingEnd(samples, peak) &&
      getFinalSpeed(samples.slice(startIndex, peakIndex + 1)) > MAX_END_SPEED);
  return {
    start,
    turnaround: peak,
    end: getItem(samples, endIndex),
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

/** How fast the signal rises at the end of `samples`, as a fraction of its top speed. */
function getFinalSpeed(samples: readonly Sample[]): number {
  const span = Math.max(2, Math.round(samples.length * END_FRACTION));
  const speeds = samples.slice(span).map((sample, index) => {
    const earlier = getItem(samples, index);
    return (sample.signal - earlier.signal) / (sample.timeMs - earlier.timeMs);
  });
  return (speeds[speeds.length - 1] ?? 0) / Math.max(...speeds) || 0;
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
