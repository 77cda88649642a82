import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { findMaximum, getItem } from '@/math/arrays';
import { computeMedian, computeSum } from '@/math/statistics';
import type { Sample } from '../sampling/poseSampler';
import type { CycleSize } from './createCycle';
import {
  hasOutboundHalf,
  hasReturned,
  MIN_FULL_FRACTION,
  MIN_TRAVEL_FRACTION,
  type Cycle,
} from './cycle';
import { findCycles } from './findCycles';
import { isSameMovement } from './movementSimilarity';
import type { SetContext } from './setContext';
import { isElsewhere, isSetUpMovement, isTurnedRound } from './setUpRules';
import { isSameSize } from './stance';
import { removeUnloadedMovements } from './unloadedMovements';

/** The size, position and rhythm of a set, taken from its clearest reps. */
export interface SetPattern extends CycleSize {
  typicalRep: Cycle;
  fullReps: readonly Cycle[];
  /** The usual time from one rep to the next. */
  periodMs: number;
}

/**
 * The reversals, in trunk lengths, at which the set is searched for. A typical rep travels at least
 * the first; the larger ones keep a noisy rep in one piece.
 */
const SEARCH_TRAVELS = [0.15, 0.3, 0.6];

/**
 * Fewer reps have no rhythm to tell them from a shift of weight or a tracking error, so one must
 * travel this many trunk lengths and take this long to its turnaround.
 */
const MIN_PERIODIC_REP_COUNT = 3;
const MIN_CLEAR_TRAVEL = 0.25;
const MIN_CLEAR_DURATION_MS = 400;

/** Jitter alone reverses the signal by up to this many times its median signalNoise. */
const TRAVEL_PER_NOISE = 12;

/** The size at which cycles are found before a set has a pattern. `scale` is the trunk length. */
export function getCycleSize(scale: number): CycleSize {
  return { minimumTravel: scale * Math.min(...SEARCH_TRAVELS), typicalAmplitude: 0 };
}

/** Null when no movement looks like the exercise. */
export function findSetPattern(
  samples: readonly Sample[],
  profile: AnalysisProfile,
): SetPattern | null {
  const noises = samples.flatMap((sample) => (sample.isReused ? [] : sample.signalNoise));
  const noiseTravel = (computeMedian(noises) || 0) * TRAVEL_PER_NOISE;
  const scale = computeMedian(samples.map((sample) => sample.scale));
  const patterns = SEARCH_TRAVELS.flatMap(
    (travel) => findPatternAbove(samples, profile, Math.max(scale * travel, noiseTravel)) ?? [],
  );
  // Squares favor whole reps over their fragments, and one large movement alone scores nothing.
  const pattern = findMaximum(
    patterns,
    ({ fullReps, typicalAmplitude }) => (fullReps.length - 1) * typicalAmplitude ** 2,
  );
  return pattern
    ? { ...pattern, minimumTravel: Math.max(pattern.minimumTravel, noiseTravel) }
    : null;
}

function findPatternAbove(
  samples: readonly Sample[],
  profile: AnalysisProfile,
  minimumTravel: number,
): SetPattern | null {
  const cycles = findCycles(samples, profile, { minimumTravel, typicalAmplitude: 0 }).filter(
    (cycle) => hasOutboundHalf(cycle) && !isSetUpMovement(cycle, profile, null),
  );
  const group = findMaximum(
    groupByPosition(removeUnloadedMovements(cycles, samples, profile), profile),
    sumTravel,
  );
  if (!group) return null;

  // A last lift that stays up may be the lifter standing up without the weight.
  const isLastOpen = group.length > 1 && !hasReturned(getItem(group, group.length - 1));
  const typicalRep = findMedianCycle(isLastOpen ? group.slice(0, -1) : group);
  const typicalAmplitude = typicalRep.amplitude;
  const fullReps = group.filter(
    ({ amplitude }) => amplitude >= typicalAmplitude * MIN_FULL_FRACTION,
  );
  if (fullReps.length < MIN_PERIODIC_REP_COUNT && !fullReps.some(isClearRep)) return null;
  const periodsMs = fullReps
    .slice(1)
    .map((rep, index) => rep.turnaround.timeMs - getItem(fullReps, index).turnaround.timeMs);
  return {
    typicalRep,
    fullReps,
    typicalAmplitude,
    minimumTravel: typicalAmplitude * MIN_TRAVEL_FRACTION,
    periodMs: computeMedian(periodsMs) || typicalRep.end.timeMs - typicalRep.start.timeMs,
  };
}

/** `members` are the reps accepted so far, with the nearest to `cycle` last. */
export function createSetContext(
  cycle: Cycle,
  { typicalRep, typicalAmplitude, fullReps, periodMs }: SetPattern,
  members: readonly Cycle[],
): SetContext {
  const nearestFullRep = members.findLast((member) => !member.isPartial && hasReturned(member));
  const offsetsMs = [...members.slice(-1), ...fullReps]
    .map(({ turnaround: { timeMs } }) => timeMs)
    .filter((timeMs) => timeMs < cycle.start.timeMs || timeMs > cycle.end.timeMs)
    .map((timeMs) => timeMs - cycle.turnaround.timeMs);
  const isBetweenReps =
    offsetsMs.some((offsetMs) => offsetMs < 0) && offsetsMs.some((offsetMs) => offsetMs > 0);
  const [nearestMs = Infinity, nextMs = 0] = [...new Set(offsetsMs.map(Math.abs))].sort(
    (first, second) => first - second,
  );
  // The pauses can be longer at an end of the set, as the lifter settles in or tires.
  const localPeriodMs = isBetweenReps ? periodMs : Math.max(periodMs, nextMs - nearestMs);
  return {
    references: [typicalRep, nearestFullRep ?? typicalRep],
    typicalAmplitude,
    nearestRep: members[members.length - 1] ?? typicalRep,
    isBetweenReps,
    isPeriodic: fullReps.length >= MIN_PERIODIC_REP_COUNT,
    periodsToNearestRep: nearestMs / localPeriodMs,
  };
}

/** Each cycle joins the first group whose last cycle it could follow as a rep. */
function groupByPosition(cycles: readonly Cycle[], profile: AnalysisProfile): Cycle[][] {
  const groups: Cycle[][] = [];
  for (const cycle of cycles) {
    const group = groups.find(
      (members) =>
        !isElsewhere(cycle, profile, members.slice(-1)) &&
        !isTurnedRound(cycle, profile, members.slice(-1)),
    );
    if (group) group.push(cycle);
    else groups.push([cycle]);
  }
  return groups;
}

/** Unlike most handling of the equipment, a rep goes back the way that it came. */
function isClearRep(cycle: Cycle): boolean {
  const { start, turnaround, end } = cycle;
  return (
    getTravel(cycle) >= MIN_CLEAR_TRAVEL &&
    turnaround.timeMs - start.timeMs >= MIN_CLEAR_DURATION_MS &&
    !turnaround.isBesideGap &&
    isSameSize(start, turnaround) &&
    (!hasReturned(cycle) || isSameMovement([start, turnaround], [end, turnaround]))
  );
}

/** In trunk lengths. */
function getTravel({ amplitude, turnaround }: Cycle): number {
  return amplitude / turnaround.scale;
}

function sumTravel(cycles: readonly Cycle[]): number {
  return computeSum(cycles.map(getTravel));
}

/** The median is weighted by travel, so that neither wobbles nor partial reps dominate it. */
function findMedianCycle(cycles: readonly Cycle[]): Cycle {
  const sorted = [...cycles].sort((first, second) => first.amplitude - second.amplitude);
  let remainingTravel = sumTravel(cycles) / 2;
  return sorted.find((cycle) => (remainingTravel -= getTravel(cycle)) <= 0) ?? getItem(sorted, 0);
}
