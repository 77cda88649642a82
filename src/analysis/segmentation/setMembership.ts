import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { getItem } from '@/math/arrays';
import { computeMedian } from '@/math/statistics';
import { computeDistance } from '@/math/vector';
import { measureForward } from '../sampling/facing';
import { getMidpoint } from '../sampling/geometry';
import type { Sample } from '../sampling/poseSampler';
import { getDurationMs, getProgress, hasOutboundHalf, hasReturned, type Cycle } from './cycle';
import { computeMedianStance, getStance, isSameStance } from './stance';

/** Each end of the set is compared with this many cycles, so that a drifting camera drops none. */
const NEIGHBOR_COUNT = 5;

/** Maximum ratios of amplitude and duration between a mistracked rep and the median rep. */
const MAX_AMPLITUDE_RATIO = 1.6;
const MAX_DURATION_RATIO = 1.7;

/** Maximum amplitudeExcess of a first or last cycle, as a fraction of the reference amplitude. */
const MAX_AMPLITUDE_EXCESS_FRACTION = 0.5;

/**
 * Maximum hand offset from the reference cycles for a lift that never returned, in trunk lengths.
 */
const MAX_HAND_SHIFT = 0.45;

/** Minimum keypoint travel between two samples that counts as a tracking jump, in trunk lengths. */
const MIN_JUMP_DISTANCE = 0.4;

/**
 * Minimum magnitude of measureForward that determines facing, in trunk lengths. A front view stays
 * below it.
 */
const MIN_CLEAR_FACING = 0.15;

/** Drops cycles that are unlike the rest, such as a crouch at the phone. */
export function removeSetupCycles(profile: AnalysisProfile, cycles: readonly Cycle[]): Cycle[] {
  const remainingCycles = [...cycles];
  while (
    remainingCycles[0] &&
    !matchesNeighbors(profile, remainingCycles[0], remainingCycles.slice(0, NEIGHBOR_COUNT))
  ) {
    remainingCycles.shift();
  }
  while (
    remainingCycles.length > 0 &&
    !matchesNeighbors(
      profile,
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
export function selectMajoritySide(
  profile: AnalysisProfile,
  reps: readonly Cycle[],
): readonly Cycle[] {
  if (!profile.workingLimb) return reps;
  const facings = reps.map(
    ({ turnaround }) => measureForward(profile, turnaround) / turnaround.scale,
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

/**
 * `neighbors` includes `cycle`. With fewer than three neighbors, only an incomplete cycle can be
 * rejected.
 */
function matchesNeighbors(
  profile: AnalysisProfile,
  cycle: Cycle,
  neighbors: readonly Cycle[],
): boolean {
  const others = neighbors.filter((neighbor) => neighbor !== cycle);
  const isComplete = hasOutboundHalf(cycle) && hasReturned(cycle);
  const referenceCycles =
    neighbors.length >= 3 ? neighbors : isComplete ? [] : others.filter(hasReturned);
  if (referenceCycles.length === 0) return true;

  const turnarounds = referenceCycles.map((referenceCycle) => referenceCycle.turnaround);
  const getShift = (read: (sample: Sample) => number): number =>
    read(cycle.turnaround) - computeMedian(turnarounds.map(read));
  const amplitude = computeMedian(
    referenceCycles.map((referenceCycle) => referenceCycle.amplitude),
  );
  const amplitudeExcess = Math.min(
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
    profile.signal.bodyPart === 'wrist' &&
    !hasReturned(cycle) &&
    Math.hypot(handShiftX, handShiftY) > cycle.turnaround.scale * MAX_HAND_SHIFT;
  return (
    isSameStance(getStance(cycle.turnaround), computeMedianStance(turnarounds)) &&
    amplitudeExcess <= amplitude * MAX_AMPLITUDE_EXCESS_FRACTION &&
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
 * Adds the rejected candidates that match the period of the accepted reps. A tracking glitch can
 * cause a rep to be rejected as walking; such a rep is counted with isMistracked set.
 */
export function addMistrackedReps(
  candidates: readonly Cycle[],
  accepted: readonly Cycle[],
): Cycle[] {
  const completeCycles = accepted.filter(hasReturned);
  if (completeCycles.length < 2) return [...accepted];
  const amplitude = computeMedian(completeCycles.map((cycle) => cycle.amplitude));
  const durationMs = computeMedian(completeCycles.map(getDurationMs));
  const members = new Set(accepted);

  for (const order of [candidates, [...candidates].reverse()]) {
    order.forEach((cycle, index) => {
      const neighbor = order[index - 1];
      if (!neighbor || !members.has(neighbor) || members.has(cycle)) return;
      const restMs =
        Math.max(cycle.start.timeMs, neighbor.start.timeMs) -
        Math.min(cycle.end.timeMs, neighbor.end.timeMs);
      const matchesRepPeriod =
        restMs <= durationMs / 2 &&
        Math.abs(getProgress(cycle, cycle.end)) <= 1 - 1 / MAX_AMPLITUDE_RATIO &&
        isWithinRatio(cycle.amplitude, amplitude, MAX_AMPLITUDE_RATIO) &&
        isWithinRatio(getDurationMs(cycle), durationMs, MAX_DURATION_RATIO);
      const isInterior =
        accepted.some((rep) => rep.start.timeMs < cycle.start.timeMs) &&
        accepted.some((rep) => rep.start.timeMs > cycle.start.timeMs);
      if (matchesRepPeriod && (isInterior || hasTrackingJump(cycle))) members.add(cycle);
    });
  }
  const acceptedCycles = new Set(accepted);
  return candidates
    .filter((cycle) => members.has(cycle))
    .map((cycle) => (acceptedCycles.has(cycle) ? cycle : { ...cycle, isMistracked: true }));
}
