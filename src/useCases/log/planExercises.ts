import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { prefillFromLastTime, prefillTargets, toPlannedFields } from '@/domain/log/prefill';
import type { Routine } from '@/domain/log/routine';
import { createExercisePlan, pickExercisePlan, type ExercisePlan } from '@/domain/log/session';
import { insertPlannedSet } from '@/domain/log/setEdits';
import type { SetFields } from '@/domain/log/setValues';
import {
  dropPlannedSets,
  listSessionExercises,
  listSetEntries,
  setExercises,
  type Workout,
} from '@/domain/log/workout';
import type { ExerciseId } from '@/exercises/library/exercise';
import { listLastSets } from './workoutStore';

export interface PrefilledExercise extends ExercisePlan {
  sets: SetFields[];
}

interface PlanContext {
  /** Is the session that is being planned, whose own sets are not last time's. */
  sessionId: string;
  nowMs: number;
}

/** Plans an exercise with last time's sets and rest. */
export async function planExercise(
  repositories: ReadRepositories,
  exerciseId: ExerciseId,
  context: PlanContext,
): Promise<PrefilledExercise> {
  const lastSets = await listLastSets(repositories, exerciseId, context);
  const lastSession = lastSets[0] && (await repositories.sessions.find(lastSets[0].sessionId));
  const lastPlan = lastSession?.exercises.find((plan) => plan.exerciseId === exerciseId);
  return {
    ...createExercisePlan(exerciseId),
    restDurationSec: lastPlan?.restDurationSec ?? null,
    sets: prefillFromLastTime(lastSets, (await repositories.exercises.get(exerciseId)).loggingMode),
  };
}

/** The routine's reps apply when last time was another routine's, or came before an edit of it. */
export function planRoutine(
  repositories: ReadRepositories,
  routine: Routine,
  context: PlanContext,
): Promise<PrefilledExercise[]> {
  return Promise.all(
    routine.exercises.map(async (exercise) => {
      const lastSets = await listLastSets(repositories, exercise.exerciseId, context);
      const [lastSet] = lastSets;
      const lastSession = lastSet && (await repositories.sessions.find(lastSet.sessionId));
      const isSameRoutine = (lastSession?.routineId ?? routine.id) === routine.id;
      const isTargetPreferred =
        !isSameRoutine || (lastSet?.performedAtMs ?? -Infinity) < routine.modifiedAtMs;
      const sets = prefillTargets(exercise.sets, lastSets, { isTargetPreferred });
      return { ...pickExercisePlan(exercise), sets };
    }),
  );
}

/** Plans the exercises and sets of pastWorkout with the values of last time. */
export function planRepeat(
  repositories: ReadRepositories,
  pastWorkout: Workout,
  context: PlanContext,
): Promise<PrefilledExercise[]> {
  const workout = dropPlannedSets(pastWorkout);
  return Promise.all(
    workout.session.exercises.map(async (exercise) => {
      const targets = listSetEntries(workout, exercise.exerciseId).map(toPlannedFields);
      const lastSets = await listLastSets(repositories, exercise.exerciseId, context);
      const sets = prefillTargets(targets, lastSets, { isTargetPreferred: false });
      return { ...pickExercisePlan(exercise), sets };
    }),
  );
}

/** Appends exercises to workout. One that the workout already has only gains the sets. */
export function appendExercises(
  workout: Workout,
  exercises: PrefilledExercise[],
  createId: () => string,
): Workout {
  const listedExercises = listSessionExercises(workout);
  const isListed = ({ exerciseId }: ExercisePlan): boolean =>
    listedExercises.some((listed) => listed.exerciseId === exerciseId);
  const newExercises = exercises
    .filter((exercise) => !isListed(exercise))
    .map((exercise) => ({
      ...pickExercisePlan(exercise),
      plannedSets: exercise.sets.map((set, position) => ({ ...set, id: createId(), position })),
    }));
  let changed = setExercises(workout, [...listedExercises, ...newExercises]);
  for (const { exerciseId, sets } of exercises.filter(isListed)) {
    for (const set of sets) {
      changed = insertPlannedSet(changed, exerciseId, { ...set, id: createId() });
    }
  }
  return changed;
}
