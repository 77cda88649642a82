import type { ExerciseId } from '@/exercises/library/exercise';
import { isSameWeight } from '../weight';
import type { PlannedSet } from './session';
import { isWarmUp, pickSetFields, type SetFields, type SetValues } from './setValues';
import {
  findSetEntry,
  isLogged,
  listSetEntries,
  updateExercise,
  type SetEntry,
  type Workout,
} from './workout';
import type { WorkoutSet } from './workoutSet';

const COUNT_FIELDS = ['repCount', 'durationSec', 'distanceM'] as const;

function updatePlannedSets(
  workout: Workout,
  exerciseId: ExerciseId,
  getPlannedSets: (plannedSets: PlannedSet[]) => PlannedSet[],
): Workout {
  return updateExercise(workout, exerciseId, ({ plannedSets }) => ({
    plannedSets: getPlannedSets(plannedSets),
  }));
}

/** Returns a position between those of entries[index - 1] and entries[index]. */
function getInsertionPosition(entries: SetEntry[], index: number): number {
  const previous = entries[index - 1]?.position;
  const next = entries[index]?.position;
  if (previous === undefined) return next === undefined ? 0 : next - 1;
  return next === undefined ? previous + 1 : (previous + next) / 2;
}

/** A warm-up goes after the opening warm-ups, and any other set goes last. */
export function insertPlannedSet(
  workout: Workout,
  exerciseId: ExerciseId,
  set: SetFields & { id: string },
): Workout {
  const entries = listSetEntries(workout, exerciseId);
  const firstWorkingIndex = entries.findIndex((entry) => !isWarmUp(entry));
  const index = isWarmUp(set) && firstWorkingIndex >= 0 ? firstWorkingIndex : entries.length;
  const plannedSet = { ...set, position: getInsertionPosition(entries, index) };
  return updatePlannedSets(workout, exerciseId, (plannedSets) => [...plannedSets, plannedSet]);
}

/** Returns the position that follows the exercise's sets that were performed up to performedAtMs. */
export function getPositionByTime(
  workout: Workout,
  { exerciseId, performedAtMs }: Pick<WorkoutSet, 'exerciseId' | 'performedAtMs'>,
): number {
  const entries = listSetEntries(workout, exerciseId);
  const previousIndex = entries.findLastIndex(
    (entry) => isLogged(entry) && entry.performedAtMs <= performedAtMs,
  );
  return getInsertionPosition(entries, previousIndex + 1);
}

/**
 * Returns the offset that moves the positions of fromId's sets before or after those of toId, so
 * that in one table the exercise that was performed first comes first.
 */
export function getMergePositionOffset(
  workout: Workout,
  { fromId, toId }: { fromId: ExerciseId; toId: ExerciseId },
): number {
  const source = listSetEntries(workout, fromId).map(({ position }) => position);
  const target = listSetEntries(workout, toId).map(({ position }) => position);
  if (source.length === 0 || target.length === 0) return 0;
  const firstSet = workout.sets.find(({ exerciseId }) => [fromId, toId].includes(exerciseId));
  return firstSet?.exerciseId === fromId
    ? Math.min(...target) - Math.max(...source) - 1
    : Math.max(...target) - Math.min(...source) + 1;
}

/** Adds set in place of plannedSet or, without one, after the sets that were performed before it. */
export function insertLoggedSet(
  workout: Workout,
  set: WorkoutSet,
  plannedSet: PlannedSet | null,
): Workout {
  const position = plannedSet?.position ?? getPositionByTime(workout, set);
  const { session } = updatePlannedSets(workout, set.exerciseId, (plannedSets) =>
    plannedSets.filter(({ id }) => id !== plannedSet?.id),
  );
  return { session, sets: [...workout.sets, { ...set, position }] };
}

/** The exercise stays in the workout. Does nothing when setId is not in it. */
export function removeSetEntry(workout: Workout, setId: string): Workout {
  const exerciseId = findSetEntry(workout, setId)?.exerciseId;
  if (exerciseId === undefined) return workout;
  const { session } = updatePlannedSets(workout, exerciseId, (plannedSets) =>
    plannedSets.filter(({ id }) => id !== setId),
  );
  return { session, sets: workout.sets.filter(({ id }) => id !== setId) };
}

/** Turns a logged set back into a planned one with the same id, fields and position. */
export function revertToPlannedSet(workout: Workout, set: WorkoutSet): Workout {
  const plannedSet = { ...pickSetFields(set), id: set.id, position: set.position };
  return updatePlannedSets(removeSetEntry(workout, set.id), set.exerciseId, (plannedSets) => [
    ...plannedSets,
    plannedSet,
  ]);
}

function carryValues(set: PlannedSet, before: SetValues, after: SetValues): PlannedSet {
  const carriedSet = { ...set };
  if (isSameWeight(set.weight, before.weight)) carriedSet.weight = after.weight;
  for (const field of COUNT_FIELDS) {
    if (set[field] === before[field]) carriedSet[field] = after[field];
  }
  return carriedSet;
}

/**
 * Gives entry new fields. Each changed value carries to the later planned sets that had the same
 * value, from a warm-up only to warm-ups and from any other set only to other sets.
 */
export function editSetEntry(
  workout: Workout,
  { exerciseId, entry }: { exerciseId: ExerciseId; entry: SetEntry },
  fields: SetFields,
): Workout {
  const { session } = updatePlannedSets(workout, exerciseId, (plannedSets) =>
    plannedSets.map((set) => {
      if (set.id === entry.id) return { ...set, ...fields };
      const isCarried = set.position > entry.position && isWarmUp(set) === isWarmUp(fields);
      return isCarried ? carryValues(set, entry, fields) : set;
    }),
  );
  const sets = workout.sets.map((set) => (set.id === entry.id ? { ...set, ...fields } : set));
  return { session, sets };
}
