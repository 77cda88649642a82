import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { TimeSpan } from '@/math/arrays';
import type { Sample } from '../sampling/poseSampler';

/** One movement from the start position to the turnaround and back, as far as it was filmed. */
export interface Cycle {
  start: Sample;
  turnaround: Sample;
  end: Sample;
  /** The samples from start to end, inclusive. */
  samples: Sample[];
  /** The samples of the LEAD_IN_MS before start. */
  leadInSamples: Sample[];
  /**
   * Travel of the signal between the start position and the turnaround, in pixels. It is an
   * estimate when either is missing.
   */
  amplitude: number;
  /** Whether the start lies in a gap, or before the recording. */
  isStartMissing: boolean;
  /** Whether the turnaround lies in a gap, or after the recording. */
  isTurnaroundMissing: boolean;
  /** Whether the end lies in a gap. */
  isEndMissing: boolean;
  /** Whether the start and the turnaround were seen, less than MIN_FULL_FRACTION apart. */
  isPartial: boolean;
}

/** A full rep travels at least this fraction of the set's typical amplitude. */
export const MIN_FULL_FRACTION = 0.6;

/** The smallest reversal that begins a cycle, as a fraction of the typical amplitude. */
export const MIN_TRAVEL_FRACTION = 0.15;

/** A rep returns at least this fraction of its travel. */
export const MIN_RETURN_FRACTION = 0.5;

/** Within this fraction of a cycle's travel or duration, the lifter is at one of its ends. */
export const END_FRACTION = 0.1;

/** Samples within this fraction of the amplitude of the turnaround count as being at it. */
const PLATEAU_FRACTION = 0.04;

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

export function isAtTurnaround(cycle: Cycle, sample: Sample): boolean {
  return getProgress(cycle, sample) >= 1 - PLATEAU_FRACTION;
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
