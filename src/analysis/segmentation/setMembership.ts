import type { Exercise } from '@/exercises/exercise';
import { getItem } from '@/math/arrays';
import { computeMedian } from '@/math/statistics';
import { measureForward } from '../sampling/facing';
import { computeDistance, getMidpoint } from '../sampling/geometry';
import type { Sample } from '../sampling/poseSampler';
import { getDurationMs, getProgress, hasOutboundHalf, hasReturned, type Cycle } from './cycle';
import { computeMedianStance, getStance, isSameStance } from './stance';

/** Each end of the set is compared with this many cycles, so that a drifting camera drops none. */
const NEIGHBOR_COUNT = 5;

/** How far a cycle's amplitude and duration may be from the reps' for it to be in their rhythm. */
const MAX_AMPLITUDE_RATIO = 1.6;
const MAX_DURATION_RATIO = 1.7;

/** Of the others' amplitude. A cycle that goes this much further is a reach, not a deep rep. */
const MAX_OVERREACH_FRACTION = 0.5;

/** In trunk lengths: how far the hands of a lift that never returned may end from the others'. */
const MAX_HAND_SHIFT = 0.45;

/** In trunk lengths per sample. No hip, shoulder or foot moves this fast, so the tracker jumped. */
const MIN_JUMP_DISTANCE = 0.4;

/** In trunk lengths. From the front, the measure of facing stays below this. */
const MIN_CLEAR_FACING = 0.15;

/** Drops cycles that are unlike the rest, such as a crouch at the phone. */
export function removeSetupCycles(exercise: Exercise, cycles: readonly Cycle[]): Cycle[] {
  const remainingCycles = [...cycles];
  while (
    remainingCycles[0] &&
    !isLikeNeighbors(exercise, remainingCycles[0], remainingCycles.slice(0, NEIGHBOR_COUNT))
  ) {
    remainingCycles.shift();
  }
  while (
    remainingCycles.length > 0 &&
    !isLikeNeighbors(
      exercise,
      getItem(remainingCycles, remainingCycles.length - 1),
      remainingCycles.slice(-NEIGHBOR_COUNT),
    )
  ) {
    remainingCycles.pop();
  }
  // Between reps, a cycle at another stance is the tracker following someone else.
  return remainingCycles.filter((cycle, index) => {
    const neighbors = [remainingCycles[index - 1], remainingCycles[index + 1]];
    const stance = getStance(cycle.turnaround);
    return neighbors.some(
      (neighbor) => !neighbor || isSameStance(stance, getStance(neighbor.turnaround)),
    );
  });
}

/** Keeps the side with more reps when the lifter turned round to work the other. */
export function keepOneSide(exercise: Exercise, reps: readonly Cycle[]): readonly Cycle[] {
  if (!exercise.workingLimb) return reps;
  const facings = reps.map(
    ({ turnaround }) => measureForward(exercise, turnaround) / turnaround.scale,
  );
  const firstSign = Math.sign(facings[0] ?? 0);
  const turnIndex = facings.findIndex((facing) => facing * firstSign < 0);
  const isTurn =
    turnIndex > 0 &&
    facings.every(
      (facing, index) => facing * (index < turnIndex ? firstSign : -firstSign) >= MIN_CLEAR_FACING,
    );
  if (!isTurn) return reps;
  return turnIndex >= reps.length / 2 ? reps.slice(0, turnIndex) : reps.slice(turnIndex);
}

/** `neighbors` includes `cycle`. Of two cycles, only one that is incomplete can be the odd one. */
function isLikeNeighbors(exercise: Exercise, cycle: Cycle, neighbors: readonly Cycle[]): boolean {
  const others = neighbors.filter((neighbor) => neighbor !== cycle);
  const isComplete = hasOutboundHalf(cycle) && hasReturned(cycle);
  const models = neighbors.length >= 3 ? neighbors : isComplete ? [] : others.filter(hasReturned);
  if (models.length === 0) return true;

  const turnarounds = models.map((model) => model.turnaround);
  const getShift = (read: (sample: Sample) => number): number =>
    read(cycle.turnaround) - computeMedian(turnarounds.map(read));
  const amplitude = computeMedian(models.map((model) => model.amplitude));
  const overreach = Math.min(
    getShift((sample) => sample.signal),
    cycle.amplitude - amplitude,
  );
  const [handShiftX = 0, handShiftY = 0] = (['x', 'y'] as const).map((axis) =>
    getShift(
      (sample) => getMidpoint(sample, 'wrist')[axis] - getMidpoint(sample, 'shoulder')[axis],
    ),
  );
  // Letting go of a bar or a handle also raises the signal, but leaves the hands elsewhere.
  const isRelease =
    exercise.signal.bodyPart === 'wrist' &&
    !hasReturned(cycle) &&
    Math.hypot(handShiftX, handShiftY) > cycle.turnaround.scale * MAX_HAND_SHIFT;
  return (
    isSameStance(getStance(cycle.turnaround), computeMedianStance(turnarounds)) &&
    overreach <= amplitude * MAX_OVERREACH_FRACTION &&
    !isRelease
  );
}

function hasTrackingJump({ samples }: Cycle): boolean {
  return samples.slice(1).some((sample, index) => {
    const previous = getItem(samples, index);
    return (['left', 'right'] as const).some((side) =>
      (['hip', 'shoulder', 'ankle'] as const).some(
        (bodyPart) =>
          computeDistance(previous.unfiltered[side][bodyPart], sample.unfiltered[side][bodyPart]) >
          sample.scale * MIN_JUMP_DISTANCE,
      ),
    );
  });
}

function isWithinRatio(value: number, typical: number, maxRatio: number): boolean {
  return value <= typical * maxRatio && typical <= value * maxRatio;
}

/**
 * Adds the rejected candidates that continue the rhythm of the accepted ones. A tracking glitch can
 * make a rep look like a walk; such a rep is counted, and marked so that it is not measured.
 */
export function addMistrackedReps(
  candidates: readonly Cycle[],
  accepted: readonly Cycle[],
): Cycle[] {
  const complete = accepted.filter(hasReturned);
  if (complete.length < 2) return [...accepted];
  const amplitude = computeMedian(complete.map((cycle) => cycle.amplitude));
  const durationMs = computeMedian(complete.map(getDurationMs));
  const members = new Set(accepted);

  for (const order of [candidates, [...candidates].reverse()]) {
    order.forEach((cycle, index) => {
      const neighbor = order[index - 1];
      if (!neighbor || !members.has(neighbor) || members.has(cycle)) return;
      const restMs =
        Math.max(cycle.start.timeMs, neighbor.start.timeMs) -
        Math.min(cycle.end.timeMs, neighbor.end.timeMs);
      const isInRhythm =
        restMs <= durationMs / 2 &&
        Math.abs(getProgress(cycle, cycle.end)) <= 1 - 1 / MAX_AMPLITUDE_RATIO &&
        isWithinRatio(cycle.amplitude, amplitude, MAX_AMPLITUDE_RATIO) &&
        isWithinRatio(getDurationMs(cycle), durationMs, MAX_DURATION_RATIO);
      const isInterior =
        accepted.some((rep) => rep.start.timeMs < cycle.start.timeMs) &&
        accepted.some((rep) => rep.start.timeMs > cycle.start.timeMs);
      if (isInRhythm && (isInterior || hasTrackingJump(cycle))) members.add(cycle);
    });
  }
  const trusted = new Set(accepted);
  return candidates
    .filter((cycle) => members.has(cycle))
    .map((cycle) => (trusted.has(cycle) ? cycle : { ...cycle, isMistracked: true }));
}
