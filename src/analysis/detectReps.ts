import { getExercise } from '../exercises/catalog';
import type { Exercise } from '../exercises/exercise';
import type { FilmingSetup } from '../exercises/identifiers';
import type { PoseSequence } from '../pose/poseSequence';
import {
  createCycle,
  hasOutboundHalf,
  hasReturned,
  MIN_RETURN_FRACTION,
  type Cycle,
  type CycleBounds,
} from './cycle';
import { isExerciseCycle } from './cycleChecks';
import { getItem, sliceSpan } from './lists';
import { sampleSequence, type Sample } from './poseSampler';
import { addMistrackedReps, removeOtherStances } from './setMembership';
import { measureSignalNoise, smoothNoisySignal } from './signalNoise';
import { computeMedian, computeSum } from './statistics';
import { findTurningPoints } from './turningPoints';

export interface RepDetection {
  reps: Cycle[];
  /** A last attempt that reached the turnaround and never returned. */
  unfinishedAttempt: Cycle | null;
  /** The signal's noise during each rep, as a percentage of the rep's amplitude. */
  noisePercents: number[];
}

/** A rep travels at least this fraction of the trunk length, and of the set's typical amplitude. */
const MIN_SCALE_FRACTION = 0.15;
const MIN_AMPLITUDE_FRACTION = 0.4;

/** The fastest push-ups take longer, so anything shorter is a tracking glitch. */
export const MIN_REP_PERIOD_MS = 600;
const MIN_REP_DURATION_MS = 400;

/** A half cycle at an end of the recording counts only when it is about as long as the others. */
const MIN_HALF_CYCLE_FRACTION = 0.7;

/** Of the lift's top speed. Faster than this, the turnaround was still to come. */
const MAX_FINAL_SPEED_FRACTION = 0.5;

export function getMinimumTravel(scale: number, typicalAmplitude: number): number {
  return Math.max(scale * MIN_SCALE_FRACTION, typicalAmplitude * MIN_AMPLITUDE_FRACTION);
}

export function countReps(sequence: PoseSequence, setup: FilmingSetup): number {
  const exercise = getExercise(setup.exerciseId);
  return detectReps(sampleSequence(sequence, exercise), exercise).reps.length;
}

/** A first pass finds the typical amplitude, which sets the threshold of the second. */
export function detectReps(rawSamples: readonly Sample[], exercise: Exercise): RepDetection {
  const scale = computeMedian(rawSamples.map((sample) => sample.scale));
  const samples = smoothNoisySignal(rawSamples, scale);
  const keepExerciseCycles = (cycles: readonly Cycle[]): Cycle[] =>
    removeOtherStances(cycles.filter((cycle) => isExerciseCycle(exercise, cycle)));
  const typicalAmplitude = computeTypicalAmplitude(
    keepExerciseCycles(findCycles(samples, scale, 0).filter(hasOutboundHalf)),
  );
  const candidates = findCycles(samples, scale, typicalAmplitude);
  const cycles = addMistrackedReps(candidates, keepExerciseCycles(candidates)).map(
    ({ bounds, isMistracked }, index, kept) => {
      const isAfterRep = kept[index - 1]?.bounds.valleyAfter === bounds.valleyBefore;
      const isBeforeRep = kept[index + 1]?.bounds.valleyBefore === bounds.valleyAfter;
      const cycle = createCycle(samples, { ...bounds, isAfterRep, isBeforeRep }, typicalAmplitude);
      return { ...cycle, isMistracked };
    },
  );
  const { reps, unfinishedAttempt } = selectReps(cycles, exercise, typicalAmplitude);
  const noisePercents = reps.map(({ start, end, amplitude }) => {
    const repSamples = sliceSpan(rawSamples, { fromMs: start.timeMs, toMs: end.timeMs });
    return (100 * measureSignalNoise(repSamples)) / amplitude;
  });
  return { reps, unfinishedAttempt, noisePercents };
}

/** The median weighted by amplitude, so that many small jitters do not outvote the reps. */
function computeTypicalAmplitude(cycles: readonly Cycle[]): number {
  const amplitudes = cycles.map((cycle) => cycle.amplitude).sort((first, second) => first - second);
  let remainingWeight = computeSum(amplitudes) / 2;
  return amplitudes.find((amplitude) => (remainingWeight -= amplitude) <= 0) ?? 0;
}

function findCycles(samples: readonly Sample[], scale: number, typicalAmplitude: number): Cycle[] {
  const minimumTravel = getMinimumTravel(scale, typicalAmplitude);
  const points = findTurningPoints(samples, minimumTravel);
  const boundsList = points.flatMap(({ kind, sample }, index) =>
    kind === 'peak'
      ? {
          valleyBefore: points[index - 1]?.sample ?? null,
          peak: sample,
          valleyAfter: points[index + 1]?.sample ?? null,
        }
      : [],
  );
  return mergeDoublePeaks(boundsList, typicalAmplitude)
    .map((bounds) => createCycle(samples, bounds, typicalAmplitude))
    .filter((cycle) => isRepSized(cycle, minimumTravel));
}

export function isRepSized(cycle: Cycle, minimumTravel: number): boolean {
  return (
    cycle.amplitude >= minimumTravel && cycle.end.timeMs - cycle.start.timeMs >= MIN_REP_DURATION_MS
  );
}

/** Joins two peaks when the signal does not return halfway between them, or returns only briefly. */
function mergeDoublePeaks(
  boundsList: readonly CycleBounds[],
  typicalAmplitude: number,
): CycleBounds[] {
  const merged: CycleBounds[] = [];
  for (const bounds of boundsList) {
    const previous = merged[merged.length - 1];
    if (!previous?.valleyAfter) {
      merged.push({ ...bounds });
      continue;
    }
    const { peak, valleyBefore, valleyAfter } = previous;
    const rise = Math.min(peak.signal - (valleyBefore ?? peak).signal, typicalAmplitude);
    const isReturned = peak.signal - valleyAfter.signal >= rise * MIN_RETURN_FRACTION;
    if (isReturned && bounds.peak.timeMs - peak.timeMs >= MIN_REP_PERIOD_MS) {
      merged.push({ ...bounds });
      continue;
    }
    previous.valleyAfter = bounds.valleyAfter;
    if (bounds.peak.signal > peak.signal) previous.peak = bounds.peak;
  }
  return merged;
}

/** False when the recording ended in the middle of the lift. */
function hasSlowedDown({ samples, turnaround, end }: Cycle): boolean {
  const steps = samples
    .slice(2)
    .map((sample, index) => sample.signal - getItem(samples, index).signal);
  const lastStep = steps[steps.length - 1] ?? 0;
  return end !== turnaround || lastStep <= Math.max(...steps) * MAX_FINAL_SPEED_FRACTION;
}

/** A rep is counted by its concentric phase, at whichever end of the movement the set started. */
function selectReps(
  cycles: Cycle[],
  exercise: Exercise,
  typicalAmplitude: number,
): Omit<RepDetection, 'noisePercents'> {
  const isFullLength = (cycle: Cycle): boolean =>
    cycle.amplitude >= typicalAmplitude * MIN_HALF_CYCLE_FRACTION;
  const attempts = cycles.filter(hasOutboundHalf);

  if (exercise.firstPhase === 'concentric') {
    const reps = attempts.filter(
      (cycle) => hasReturned(cycle) || (isFullLength(cycle) && hasSlowedDown(cycle)),
    );
    return { reps, unfinishedAttempt: null };
  }

  const reps = attempts.filter(hasReturned);
  const [firstCycle] = cycles;
  const lastAttempt = attempts[attempts.length - 1];
  if (!firstCycle || !lastAttempt || hasReturned(lastAttempt) || !isFullLength(lastAttempt)) {
    return { reps, unfinishedAttempt: null };
  }
  const isStartedAtTurnaround = !hasOutboundHalf(firstCycle) && isFullLength(firstCycle);
  return isStartedAtTurnaround
    ? { reps: [firstCycle, ...reps], unfinishedAttempt: null }
    : { reps, unfinishedAttempt: lastAttempt };
}
