import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { computeMedian } from '@/math/statistics';
import type { Sample } from '../sampling/poseSampler';
import { createCycle, MIN_RETURN_FRACTION, type Cycle } from '../segmentation/cycle';
import { isExerciseCycle } from '../segmentation/cycleChecks';
import { getMinimumTravel, isRepSized, MIN_REP_PERIOD_MS } from '../segmentation/detectReps';
import { getStance, isSameStance } from '../segmentation/stance';
import {
  createTurningState,
  updateTurningState,
  type TurningState,
} from '../segmentation/turningPoints';

/** The movement in progress. Until it has turned, its amplitude is the expected one. */
export interface LiveAttempt {
  cycle: Cycle;
  hasTurned: boolean;
}

export interface LiveRepTracker {
  /** Returns the rep that this sample completes. */
  addSample(sample: Sample): Cycle | null;
  /** expectedAmplitude is used as the typical amplitude until the first rep is complete. */
  getAttempt(expectedAmplitude: number): LiveAttempt | null;
  getRepCount(): number;
  /** The last few reps, oldest first. */
  getRecentReps(): readonly Cycle[];
}

/** No rep lasts this long, and a bounded buffer keeps the cost per frame flat. */
const BUFFER_DURATION_MS = 20_000;
const RECENT_REP_COUNT = 5;

/** A single movement this long before the next is more likely the setup than a first rep. */
const MAX_FIRST_PAUSE_MS = 8000;

// The next three thresholds are fractions of the amplitude.
const DEPARTURE_FRACTION = 0.3;
const TURN_FRACTION = 0.08;
const COMPLETION_FRACTION = 0.9;

export function createLiveRepTracker(profile: AnalysisProfile): LiveRepTracker {
  const samples: Sample[] = [];
  let recentReps: Cycle[] = [];
  let repCount = 0;
  let typicalAmplitude = 0;
  let state: TurningState | null = null;
  /** The valley before the movement in progress; null between movements. */
  let valley: Sample | null = null;

  function addSample(sample: Sample): Cycle | null {
    samples.push(sample);
    state ??= createTurningState(sample);
    trimBuffer(state, sample.timeMs);

    const { highest: peak, lowest } = state;
    const minimumTravel = getMinimumTravel(sample.scale, typicalAmplitude);
    const point = updateTurningState(state, sample, minimumTravel);
    const valleyBefore = valley;
    if (point?.kind === 'valley') valley = point.sample;
    if (!valleyBefore) return null;

    // A rep is complete when it is back at the start, or when the next one begins short of that.
    const valleyAfter = point?.kind === 'valley' ? lowest : sample;
    // The valley before a first rep can lie in the walk-in, far beyond the start position.
    const rise = peak.signal - valleyBefore.signal;
    const requiredFall =
      point?.kind === 'valley'
        ? Math.min(rise, typicalAmplitude) * MIN_RETURN_FRACTION
        : Math.min(rise, typicalAmplitude || rise) * COMPLETION_FRACTION;
    if (peak.signal - valleyAfter.signal < requiredFall) {
      valley = valleyBefore;
      return null;
    }
    if (point?.kind !== 'valley') valley = null;
    const cycle = createCycle(samples, { valleyBefore, peak, valleyAfter }, typicalAmplitude);
    return isRepSized(cycle, minimumTravel) && isExerciseCycle(profile, cycle)
      ? addRep(cycle)
      : null;
  }

  /** A turning point that leaves the buffer, after a long rest, moves to its oldest sample. */
  function trimBuffer(turningState: TurningState, timeMs: number): void {
    while ((samples[0]?.timeMs ?? timeMs) < timeMs - BUFFER_DURATION_MS) {
      const removed = samples.shift();
      const [oldest = turningState.lowest] = samples;
      if (turningState.lowest === removed) turningState.lowest = oldest;
      if (turningState.highest === removed) turningState.highest = oldest;
      if (valley === removed) valley = oldest;
    }
  }

  function addRep(cycle: Cycle): Cycle | null {
    const previous = recentReps[recentReps.length - 1];
    if (previous) {
      if (cycle.turnaround.timeMs - previous.turnaround.timeMs < MIN_REP_PERIOD_MS) return null;
      const isSameMovement =
        isSameStance(getStance(cycle.turnaround), getStance(previous.turnaround)) &&
        typicalAmplitude >= getMinimumTravel(0, cycle.amplitude) &&
        (repCount > 1 || cycle.start.timeMs - previous.end.timeMs <= MAX_FIRST_PAUSE_MS);
      if (!isSameMovement && repCount > 2) return null;
      // What came before was the setup, such as an unrack or picking up the dumbbells.
      if (!isSameMovement) [recentReps, repCount] = [[], 0];
    }
    repCount++;
    recentReps = [...recentReps, cycle].slice(-RECENT_REP_COUNT);
    typicalAmplitude = computeMedian(recentReps.map((rep) => rep.amplitude));
    return cycle;
  }

  function getAttempt(expectedAmplitude: number): LiveAttempt | null {
    const sample = samples[samples.length - 1];
    const amplitude = typicalAmplitude || expectedAmplitude;
    if (!state || !sample || amplitude === 0) return null;

    const isDeparting =
      state.direction !== 'rising' &&
      sample.signal - state.lowest.signal >= amplitude * DEPARTURE_FRACTION;
    const valleyBefore = isDeparting ? state.lowest : valley;
    const peak = isDeparting ? sample : state.highest;
    if (!valleyBefore) return null;

    const cycle = createCycle(
      samples,
      { valleyBefore, peak, valleyAfter: sample, isAfterRep: repCount > 0 },
      amplitude,
    );
    const hasTurned = peak.signal - sample.signal >= amplitude * TURN_FRACTION;
    if (cycle.amplitude < amplitude * DEPARTURE_FRACTION) return null;
    if (!hasTurned) cycle.amplitude = Math.max(cycle.amplitude, amplitude);
    return { cycle, hasTurned };
  }

  return { addSample, getAttempt, getRepCount: () => repCount, getRecentReps: () => recentReps };
}
