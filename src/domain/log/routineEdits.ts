import type { ExerciseId } from '@/exercises/library/exercise';
import type { RoutineExercise, RoutineSet } from './routine';
import { isWarmUp, omitWarmUps } from './setValues';
import { normalizeSupersets } from './supersets';

const DEFAULT_SET_COUNT = 3;

/** A set with no target takes its values from last time. */
const OPEN_SET: RoutineSet = {
  type: 'working',
  repCount: null,
  durationSec: null,
  distanceM: null,
};

export type TargetField = Exclude<keyof RoutineSet, 'type'>;

export interface TargetRange {
  min: number;
  max: number;
}

export function appendExercises(
  plans: readonly RoutineExercise[],
  exerciseIds: readonly ExerciseId[],
  isSuperset: boolean,
): RoutineExercise[] {
  const addedPlans = exerciseIds.map((exerciseId) => ({
    exerciseId,
    note: '',
    restDurationSec: null,
    supersetId: isSuperset ? (exerciseIds[0] ?? null) : null,
    sets: Array.from({ length: DEFAULT_SET_COUNT }, () => OPEN_SET),
  }));
  return normalizeSupersets([...plans, ...addedPlans]);
}

/** An exercise that leaves its superset is unlinked. One that lands inside another joins it. */
export function moveExercise(
  plans: readonly RoutineExercise[],
  fromIndex: number,
  toIndex: number,
): RoutineExercise[] {
  const plan = plans[fromIndex];
  if (!plan) return [...plans];
  const movedPlans = plans.filter((other) => other !== plan);
  const previousId = movedPlans[toIndex - 1]?.supersetId ?? null;
  const isInsideSuperset = previousId !== null && previousId === movedPlans[toIndex]?.supersetId;
  movedPlans.splice(toIndex, 0, isInsideSuperset ? { ...plan, supersetId: previousId } : plan);
  return normalizeSupersets(movedPlans);
}

/** Removes sets from the end, or adds ones with the targets of the last. */
function resizeSets(sets: RoutineSet[], count: number, type: RoutineSet['type']): RoutineSet[] {
  const addedSet = { ...(sets.at(-1) ?? OPEN_SET), type };
  return Array.from({ length: count }, (_, index) => sets[index] ?? addedSet);
}

export function setWorkingSetCount(sets: readonly RoutineSet[], count: number): RoutineSet[] {
  return [...sets.filter(isWarmUp), ...resizeSets(omitWarmUps(sets), count, 'working')];
}

export function setWarmUpCount(sets: readonly RoutineSet[], count: number): RoutineSet[] {
  return [...resizeSets(sets.filter(isWarmUp), count, 'warmUp'), ...omitWarmUps(sets)];
}

/** Returns null when no working set has a target. */
export function getTargetRange(
  sets: readonly RoutineSet[],
  field: TargetField,
): TargetRange | null {
  const targets = omitWarmUps(sets).flatMap((set) => set[field] ?? []);
  return targets.length === 0 ? null : { min: Math.min(...targets), max: Math.max(...targets) };
}

/**
 * Moves the working sets' targets together until the lowest is minTarget, so that 8, 7, 6 keeps
 * its shape. Null removes the targets.
 */
export function shiftTargets(
  sets: readonly RoutineSet[],
  field: TargetField,
  minTarget: number | null,
): RoutineSet[] {
  const currentMin = getTargetRange(sets, field)?.min ?? 0;
  return sets.map((set) => {
    if (isWarmUp(set)) return set;
    const target = minTarget === null ? null : minTarget + (set[field] ?? currentMin) - currentMin;
    return { ...set, [field]: target };
  });
}

/** Keeps the number and the types of the sets. */
export function clearTargets(sets: readonly RoutineSet[]): RoutineSet[] {
  return sets.map(({ type }) => ({ ...OPEN_SET, type }));
}
