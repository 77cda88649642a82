import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { findTimeIndex } from '@/math/arrays';
import type { Sample } from '../sampling/poseSampler';
import type { CycleSize } from '../segmentation/createCycle';
import {
  END_FRACTION,
  getProgress,
  hasOutboundHalf,
  hasReturned,
  type Cycle,
} from '../segmentation/cycle';
import { detectReps } from '../segmentation/detectReps';
import { findCycles } from '../segmentation/findCycles';
import { createSetContext, getCycleSize, type SetPattern } from '../segmentation/setPattern';
import { isSetUpMovement } from '../segmentation/setUpRules';

/** The movement in progress. Until it has turned, its amplitude is the expected one. */
export interface LiveAttempt {
  cycle: Cycle;
  hasTurned: boolean;
}

export interface LiveRepTracker {
  /** Returns the rep that this sample completes. */
  addSample(sample: Sample): Cycle | null;
  /**
   * Null at rest and during a set-up movement. expectedAmplitude is used as the typical amplitude
   * until the first rep is complete.
   */
  getAttempt(expectedAmplitude: number): LiveAttempt | null;
  getRepCount(): number;
  /** The last few reps, oldest first. */
  getRecentReps(): readonly Cycle[];
}

/** The detector sees this many of the last reps, which keeps the cost per frame flat. */
const RECENT_REP_COUNT = 5;

/** No rep lasts this long, so the older samples of a rest or a set-up are dropped. */
const MAX_PENDING_MS = 20_000;

/** An attempt has turned once it is back by this fraction of the amplitude. */
const TURN_FRACTION = 0.08;

/** Runs the report's detector on the last few reps, each time that a cycle of the signal ends. */
export function createLiveRepTracker(profile: AnalysisProfile): LiveRepTracker {
  let samples: Sample[] = [];
  let recentReps: Cycle[] = [];
  let pattern: SetPattern | null = null;
  /** The number of reps whose samples were dropped. */
  let earlierRepCount = 0;
  /** The turnaround of the last cycle that the detector has judged. */
  let judgedMs = -Infinity;
  let pendingCycle: Cycle | undefined;

  function addSample(sample: Sample): Cycle | null {
    samples.push(sample);
    const pendingMs = Math.max(judgedMs, sample.timeMs - MAX_PENDING_MS);
    const size: CycleSize = pattern ?? getCycleSize(sample.scale);
    const cycles = findCycles(samples.slice(findTimeIndex(samples, pendingMs)), profile, size);
    const [cycle, nextCycle] = cycles.filter(hasOutboundHalf);
    pendingCycle = nextCycle ?? cycle;
    dropOldSamples(pendingMs);
    // A cycle is complete when it is back at the start, or when the next one begins short of that.
    if (!cycle || !(nextCycle || isBackAtStart(cycle, size))) return null;
    judgedMs = cycle.turnaround.timeMs;
    pendingCycle = nextCycle;
    return updateReps(nextCycle?.start.timeMs ?? sample.timeMs);
  }

  /** Keeps the recent reps, and what may be part of the next one. */
  function dropOldSamples(pendingMs: number): void {
    const oldestRetainedMs = pendingMs - MAX_PENDING_MS;
    const repsEndMs = recentReps[recentReps.length - 1]?.end.timeMs ?? -Infinity;
    const fromIndex = findTimeIndex(samples, repsEndMs + 1);
    samples.splice(fromIndex, Math.max(0, findTimeIndex(samples, oldestRetainedMs) - fromIndex));
  }

  function updateReps(completedMs: number): Cycle | null {
    const lastTurnaroundMs = recentReps[recentReps.length - 1]?.turnaround.timeMs ?? -Infinity;
    const detection = detectReps(samples, profile);
    const reps = detection.reps.filter((rep) => rep.turnaround.timeMs < completedMs);
    pattern = detection.pattern;
    recentReps = reps.slice(-RECENT_REP_COUNT);
    const [oldestRep] = recentReps;
    if (oldestRep && reps.length > recentReps.length) {
      earlierRepCount += reps.length - recentReps.length;
      samples = samples.slice(findTimeIndex(samples, oldestRep.start.timeMs));
    }
    const lastRep = reps[reps.length - 1];
    return lastRep && lastRep.start.timeMs > lastTurnaroundMs ? lastRep : null;
  }

  function getAttempt(expectedAmplitude: number): LiveAttempt | null {
    const sample = samples[samples.length - 1];
    const amplitude = pattern?.typicalAmplitude ?? expectedAmplitude;
    if (!pendingCycle || !sample || amplitude === 0) return null;

    const { start, turnaround } = pendingCycle;
    const hasTurned = turnaround.signal - sample.signal >= amplitude * TURN_FRACTION;
    const cycle = {
      ...pendingCycle,
      end: sample,
      samples: samples.slice(findTimeIndex(samples, start.timeMs)),
      isTurnaroundMissing: hasTurned ? turnaround.isBesideGap : pendingCycle.isTurnaroundMissing,
      isPartial: hasTurned && pendingCycle.isPartial,
    };
    const set = pattern && {
      ...createSetContext(cycle, pattern, recentReps),
      isInProgress: true,
    };
    if (isSetUpMovement(cycle, profile, set)) return null;
    if (!hasTurned) {
      // The set's amplitude stands in for the turnaround, so that a lift is judged on its way up.
      cycle.amplitude = Math.max(cycle.amplitude, amplitude);
      cycle.isTurnaroundMissing = turnaround.isBesideGap;
    }
    return { cycle, hasTurned };
  }

  return {
    addSample,
    getAttempt,
    getRepCount: () => earlierRepCount + recentReps.length,
    getRecentReps: () => recentReps,
  };
}

/** The start of a first cycle can lie in the walk-in, far beyond the start position. */
function isBackAtStart(cycle: Cycle, { typicalAmplitude }: CycleSize): boolean {
  const returnTravel = (1 - getProgress(cycle, cycle.end)) * cycle.amplitude;
  const travel = Math.min(cycle.amplitude, typicalAmplitude || cycle.amplitude);
  return hasReturned(cycle) && returnTravel >= travel * (1 - END_FRACTION);
}
