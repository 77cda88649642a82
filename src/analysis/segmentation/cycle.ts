import type { AnalysisProfile, Phase } from '@/exercises/profiles/profile';
import { findTimeIndex, getItem, sliceSpan, type TimeSpan } from '@/math/arrays';
import type { Sample } from '../sampling/poseSampler';

/** One movement from the start position to the turnaround and back, as far as it was filmed. */
export interface Cycle {
  start: Sample;
  turnaround: Sample;
  end: Sample;
  /** The samples from start to end, inclusive. */
  samples: Sample[];
  /** Travel of the signal between the start position and the turnaround, in pixels. */
  amplitude: number;
  bounds: CycleBounds;
  /** Whether the recording, or the tracking, began after the lifter had left the start position. */
  isStartMissing: boolean;
  /** Whether it ended before the lifter had reached the turnaround. */
  isTurnaroundMissing: boolean;
  /** True for a rep that was counted only because it matches the rep period; its poses are not measured. */
  isMistracked?: boolean;
}

/** The turning points around a peak. A valley is null where the recording has none. */
export interface CycleBounds {
  valleyBefore: Sample | null;
  peak: Sample;
  valleyAfter: Sample | null;
  /** True when that valley is shared with another rep, so that no walk-in or walk-out is in it. */
  isAfterRep?: boolean;
  isBeforeRep?: boolean;
}

/** A rep returns at least this fraction of its travel. */
export const MIN_RETURN_FRACTION = 0.5;

/** The search for a cycle's ends starts where the signal is this fraction above its base. */
const SLOPE_FRACTION = 0.2;

/** The lifter is at rest when the signal falls by less than REST_FRACTION in REST_WINDOW_MS. */
const REST_FRACTION = 0.02;
const REST_WINDOW_MS = 300;

/** A walk-in or a kick-up can start far beyond the start position; this much of it is kept. */
const MAX_OVERSHOOT_FRACTION = 0.05;

/** Samples within this fraction of the amplitude of an end count as being at that end. */
const PLATEAU_FRACTION = 0.04;

/** Maximum gap between samples. A longer gap can contain an end of the movement. */
const MAX_GAP_MS = 450;

/** Maximum speed at an end of the movement, as a fraction of the peak speed. */
const MAX_END_SPEED = 0.2;

export function createCycle(
  samples: readonly Sample[],
  bounds: CycleBounds,
  typicalAmplitude: number,
): Cycle {
  const { valleyBefore, peak, valleyAfter } = bounds;
  const rise = peak.signal - (valleyBefore ?? peak).signal;
  const fall = peak.signal - (valleyAfter ?? peak).signal;
  const peakIndex = findTimeIndex(samples, peak.timeMs);
  const startIndex = findRestIndex(
    samples,
    peakIndex,
    valleyBefore ?? peak,
    bounds.isAfterRep ? rise : Math.min(rise, Math.max(fall, typicalAmplitude) || rise),
  );
  const endIndex = findRestIndex(
    samples,
    peakIndex,
    valleyAfter ?? peak,
    bounds.isBeforeRep ? fall : Math.min(fall, Math.max(rise, typicalAmplitude) || fall),
  );
  const start = getItem(samples, startIndex);
  const end = getItem(samples, endIndex);
  const cycleSamples = samples.slice(startIndex, endIndex + 1);
  // The last sample before a gap is not filtered, so an extreme beside it counts as well.
  const isAtGap = (index: number, step: number): boolean =>
    Math.abs((samples[index + 2 * step]?.timeMs ?? Infinity) - getItem(samples, index).timeMs) >
    MAX_GAP_MS;
  return {
    start,
    turnaround: peak,
    end,
    samples: cycleSamples,
    amplitude: peak.signal - (valleyBefore ? start : end).signal,
    bounds,
    isStartMissing:
      isAtGap(startIndex, -1) && getRelativeSpeed(cycleSamples, 'first') > MAX_END_SPEED,
    isTurnaroundMissing:
      isAtGap(peakIndex, 1) &&
      getRelativeSpeed(samples.slice(startIndex, peakIndex + 1), 'last') > MAX_END_SPEED,
  };
}

/** How fast the signal rises at one end of `samples`, as a fraction of its top speed. */
export function getRelativeSpeed(samples: readonly Sample[], end: 'first' | 'last'): number {
  const speeds = samples.slice(2).map((sample, index) => {
    const earlier = getItem(samples, index);
    return (sample.signal - earlier.signal) / (sample.timeMs - earlier.timeMs);
  });
  return (speeds[end === 'first' ? 0 : speeds.length - 1] ?? 0) / Math.max(...speeds) || 0;
}

/** Follows the signal from the peak toward `valley`, and stops where it levels off. */
function findRestIndex(
  samples: readonly Sample[],
  peakIndex: number,
  valley: Sample,
  travel: number,
): number {
  const valleyIndex = findTimeIndex(samples, valley.timeMs);
  const step = Math.sign(valleyIndex - peakIndex);
  const baseSignal = getItem(samples, peakIndex).signal - travel;

  let restIndex = peakIndex;
  const slopeSignal = baseSignal + travel * SLOPE_FRACTION;
  while (restIndex !== valleyIndex && getItem(samples, restIndex).signal > slopeSignal) {
    restIndex += step;
  }
  for (let index = restIndex; index !== valleyIndex;) {
    index += step;
    const rest = getItem(samples, restIndex);
    const candidate = getItem(samples, index);
    if (candidate.signal < baseSignal - travel * MAX_OVERSHOOT_FRACTION) break;
    if (candidate.signal < rest.signal - travel * REST_FRACTION) restIndex = index;
    else if (Math.abs(candidate.timeMs - rest.timeMs) > REST_WINDOW_MS) break;
  }
  return restIndex;
}

export function getDurationMs({ start, end }: Cycle): number {
  return end.timeMs - start.timeMs;
}

/** False when the recording, or the set, began at the turnaround. */
export function hasOutboundHalf(cycle: Cycle): boolean {
  return cycle.start !== cycle.turnaround;
}

export function hasReturned(cycle: Cycle): boolean {
  return getProgress(cycle, cycle.end) <= 1 - MIN_RETURN_FRACTION;
}

/** The end of the cycle that is at the start position. */
export function getBaseSample(cycle: Cycle): Sample {
  return hasOutboundHalf(cycle) ? cycle.start : cycle.end;
}

/** 0 at the start position and 1 at the turnaround. */
export function getProgress(cycle: Cycle, sample: Sample): number {
  return (sample.signal - getBaseSample(cycle).signal) / cycle.amplitude;
}

/** The samples in which a metric with this phase is read; none where the phase was not filmed. */
export function getPhaseSamples(profile: AnalysisProfile, cycle: Cycle, phase: Phase): Sample[] {
  switch (phase) {
    case 'rep':
      return cycle.samples;
    case 'start':
      return hasOutboundHalf(cycle) && !cycle.isStartMissing ? [cycle.start] : [];
    case 'turnaround':
      if (cycle.isTurnaroundMissing) return [];
      return cycle.samples.filter((sample) => getProgress(cycle, sample) >= 1 - PLATEAU_FRACTION);
    case 'concentric':
      return sliceSpan(cycle.samples, getHalfSpan(profile, cycle, 'concentric'));
    case 'earlyConcentric':
      return getPhaseSamples(profile, cycle, 'concentric').filter(
        (sample) => getLiftedFraction(profile, cycle, sample) <= 0.5,
      );
  }
}

/** 0 where the concentric phase begins and 1 where it ends. */
export function getLiftedFraction(profile: AnalysisProfile, cycle: Cycle, sample: Sample): number {
  const progress = getProgress(cycle, sample);
  return profile.firstPhase === 'concentric' ? progress : 1 - progress;
}

export function getHalfSpan(
  profile: AnalysisProfile,
  { start, turnaround, end }: Cycle,
  half: AnalysisProfile['firstPhase'],
): TimeSpan {
  return half === profile.firstPhase
    ? { fromMs: start.timeMs, toMs: turnaround.timeMs }
    : { fromMs: turnaround.timeMs, toMs: end.timeMs };
}
