import type { AnalysisProfile, Phase } from '@/exercises/profiles/profile';
import { sliceSpan, type TimeSpan } from '@/math/arrays';
import type { Sample } from '../sampling/poseSampler';

/** One movement from the start position to the turnaround and back, as far as it was filmed. */
export interface Cycle {
  start: Sample;
  turnaround: Sample;
  end: Sample;
  /** The samples from start to end, inclusive. */
  samples: Sample[];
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

/** A rep returns at least this fraction of its travel. */
export const MIN_RETURN_FRACTION = 0.5;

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

/** The samples in which a metric with this phase is read; none where the phase was not seen. */
export function getPhaseSamples(profile: AnalysisProfile, cycle: Cycle, phase: Phase): Sample[] {
  return listPhaseSamples(profile, cycle, phase).filter((sample) => !sample.isBesideGap);
}

function listPhaseSamples(profile: AnalysisProfile, cycle: Cycle, phase: Phase): Sample[] {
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
      return listPhaseSamples(profile, cycle, 'concentric').filter(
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
