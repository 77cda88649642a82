import type { SetFields, SetValues } from '@/domain/log/setValues';
import type { Workout as StoredWorkout } from '@/domain/log/workout';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import { convertWeightExactly } from '@/domain/weight';
import type { Exercise, ExerciseId } from '@/exercises/library/exercise';
import { getSetIdPrefix } from './importIds';
import type { DefaultUnits, Workout } from './resolveLog';
import type { SourceExercise } from './sourceLog';
import { toSetFields } from './toSetFields';

/** Covers the rounding of an export in the other unit. */
const WEIGHT_TOLERANCE_KG = 0.15;
const START_TOLERANCE_MS = 60_000;

interface FileSet {
  source: SourceExercise;
  exerciseId: ExerciseId;
  fields: SetFields;
  /** Is null for a set that the log lacks. */
  storedSet: WorkoutSet | null;
}

/** Relates one workout of the file to the log. */
export interface WorkoutPlan {
  workout: Workout;
  sessionId: string;
  /** Is null for a workout that the log lacks. */
  stored: StoredWorkout | null;
  sets: FileSet[];
}

export interface PlanContext {
  defaultUnits: DefaultUnits;
  getExercise(source: SourceExercise): Exercise;
}

/** The same number in the other unit is equal too, since a file without a unit may be misstated. */
function hasSameValues(first: SetValues, second: SetValues): boolean {
  if (first.repCount !== second.repCount || first.durationSec !== second.durationSec) return false;
  if (!first.weight?.value || !second.weight?.value)
    return !first.weight?.value && !second.weight?.value;
  return (
    first.weight.value === second.weight.value ||
    Math.abs(
      convertWeightExactly(first.weight, 'kg') - convertWeightExactly(second.weight, 'kg'),
    ) <= WEIGHT_TOLERANCE_KG
  );
}

/** Pairs each unpaired item with the first candidate that isMatch accepts, and uses that up. */
function pairItems<Item, Candidate>(
  pairs: Map<Item, Candidate>,
  items: Item[],
  candidates: Set<Candidate>,
  isMatch: (item: Item, candidate: Candidate) => boolean,
): void {
  for (const item of items) {
    if (pairs.has(item)) continue;
    for (const candidate of candidates) {
      if (!isMatch(item, candidate)) continue;
      pairs.set(item, candidate);
      candidates.delete(candidate);
      break;
    }
  }
}

/** A set whose values or exercise were edited, in either app, is still the same set. */
function pairSets(sets: FileSet[], stored: StoredWorkout): Map<FileSet, WorkoutSet> {
  const prefixes = new Map(sets.map((set) => [set, getSetIdPrefix(stored.session.id, set.source)]));
  const isSameExercise = (set: FileSet, storedSet: WorkoutSet): boolean =>
    set.exerciseId === storedSet.exerciseId || storedSet.id.startsWith(prefixes.get(set)!);
  const isSameResult = (set: FileSet, storedSet: WorkoutSet): boolean =>
    hasSameValues(set.fields, storedSet);
  const pairs = new Map<FileSet, WorkoutSet>();
  const candidates = new Set(stored.sets);
  pairItems(pairs, sets, candidates, (set, storedSet) => {
    return isSameResult(set, storedSet) && isSameExercise(set, storedSet);
  });
  pairItems(pairs, sets, candidates, isSameExercise);
  pairItems(pairs, sets, candidates, isSameResult);
  return pairs;
}

/** Recognizes a workout that was logged in two apps, or whose start time was edited. */
function hasMostlySameSets({ sets }: WorkoutPlan, stored: StoredWorkout): boolean {
  const pairs = new Map<FileSet, WorkoutSet>();
  pairItems(pairs, sets, new Set(stored.sets), (set, storedSet) => {
    return set.exerciseId === storedSet.exerciseId && hasSameValues(set.fields, storedSet);
  });
  return pairs.size * 2 > Math.max(sets.length, stored.sets.length);
}

/**
 * Finds each workout and set in the log. workouts must hold all of the file's workouts of their
 * dates, and storedWorkouts those of the same dates and those with the same ids.
 */
export function planWorkouts(
  workouts: { workout: Workout; sessionId: string }[],
  storedWorkouts: StoredWorkout[],
  { defaultUnits, getExercise }: PlanContext,
): WorkoutPlan[] {
  const plans = workouts.map(({ workout, sessionId }): WorkoutPlan => {
    const sets = workout.entries.flatMap(({ exercise: source, sets: sourceSets }) => {
      const { id: exerciseId, loggingMode } = getExercise(source);
      return sourceSets.map((set) => ({
        source,
        exerciseId,
        fields: toSetFields(set, loggingMode, defaultUnits),
        storedSet: null,
      }));
    });
    return { workout, sessionId, stored: null, sets };
  });

  const pairs = new Map<WorkoutPlan, StoredWorkout>();
  const candidates = new Set(storedWorkouts);
  pairItems(pairs, plans, candidates, ({ sessionId }, { session }) => sessionId === session.id);
  pairItems(pairs, plans, candidates, ({ workout }, { session }) => {
    const gapMs = Math.abs(workout.startedAtMs - session.startedAtMs);
    return workout.hasTime && gapMs < START_TOLERANCE_MS;
  });
  pairItems(pairs, plans, candidates, (plan, stored) => {
    return plan.workout.localDate === stored.session.localDate && hasMostlySameSets(plan, stored);
  });

  return plans.map((plan) => {
    const stored = pairs.get(plan);
    if (!stored) return plan;
    const storedSets = pairSets(plan.sets, stored);
    const sets = plan.sets.map((set) => ({ ...set, storedSet: storedSets.get(set) ?? null }));
    return { ...plan, sessionId: stored.session.id, stored, sets };
  });
}

/** A session in progress is left to the lifter. */
export function countNewSets({ sets, stored }: WorkoutPlan): number {
  if (stored?.session.endedAtMs === null) return 0;
  return sets.filter(({ storedSet }) => !storedSet).length;
}
