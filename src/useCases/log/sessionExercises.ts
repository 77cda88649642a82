import { prefillTargets } from '@/domain/log/prefill';
import { exercisePlanSchema } from '@/domain/log/routine';
import { createExercisePlan, pickExercisePlan, type SessionExercise } from '@/domain/log/session';
import { BLANK_SET_VALUES } from '@/domain/log/setValues';
import * as supersets from '@/domain/log/supersets';
import {
  isLogged,
  listSessionExercises,
  listSetEntries,
  setExercises,
  updateExercise,
  type Workout,
} from '@/domain/log/workout';
import type { ExerciseId } from '@/exercises/library/exercise';
import type { Services } from '@/services/services';
import { appendExercises, planExercise } from './planExercises';
import { openWorkout } from './sessions';
import { changeWorkout, listLastSets, saveWorkout } from './workoutStore';

interface ExerciseReference {
  sessionId: string;
  exerciseId: ExerciseId;
}

function hasExercise(workout: Workout, exerciseId: ExerciseId): boolean {
  return listSessionExercises(workout).some((exercise) => exercise.exerciseId === exerciseId);
}

/**
 * Adds exercises, prefilled from last time, to the active session or to a new one. An exercise
 * that the session already has gains one set.
 */
export function addExercises(
  services: Services,
  { exerciseIds, isSuperset = false }: { exerciseIds: ExerciseId[]; isSuperset?: boolean },
): Promise<void> {
  const { clock, database } = services;
  return database.write(async (repositories) => {
    const { storedWorkout, workout } = await openWorkout(services, repositories);
    const context = { sessionId: workout.session.id, nowMs: clock.getNowMs() };
    const supersetId = isSuperset ? database.createId() : null;
    const exercises = await Promise.all(
      [...new Set(exerciseIds)].map(async (exerciseId) => {
        const exercise = await planExercise(repositories, exerciseId, context);
        const sets = hasExercise(workout, exerciseId) ? exercise.sets.slice(-1) : exercise.sets;
        return { ...exercise, supersetId, sets };
      }),
    );
    const changed = appendExercises(workout, exercises, database.createId);
    saveWorkout(repositories, storedWorkout, changed, context.nowMs);
  });
}

function changeExercises(
  services: Services,
  sessionId: string,
  getExercises: (exercises: SessionExercise[]) => SessionExercise[],
): Promise<void> {
  return changeWorkout(services, sessionId, (workout) =>
    setExercises(workout, getExercises(listSessionExercises(workout))),
  );
}

/** Removes an exercise with its planned and logged sets. */
export function removeExercise(
  services: Services,
  { sessionId, exerciseId }: ExerciseReference,
): Promise<void> {
  const isKept = (item: { exerciseId: ExerciseId }): boolean => item.exerciseId !== exerciseId;
  return changeWorkout(services, sessionId, (workout) => ({
    ...setExercises(workout, listSessionExercises(workout).filter(isKept)),
    sets: workout.sets.filter(isKept),
  }));
}

/**
 * Gives the exercise's planned sets, rest and superset to newExerciseId, prefilled from that
 * exercise's last time. Logged sets stay with the exercise that they were performed on.
 */
export function replaceExercise(
  services: Services,
  { sessionId, exerciseId, newExerciseId }: ExerciseReference & { newExerciseId: ExerciseId },
): Promise<void> {
  return changeWorkout(services, sessionId, async (workout, repositories) => {
    if (newExerciseId === exerciseId) return workout;
    const context = { sessionId, nowMs: services.clock.getNowMs() };
    const entries = listSetEntries(workout, exerciseId);
    const targets = entries
      .filter((entry) => !isLogged(entry))
      .map(({ type }) => ({ ...BLANK_SET_VALUES, type }));
    const lastSets = await listLastSets(repositories, newExerciseId, context);
    const sets =
      targets.length > 0
        ? prefillTargets(targets, lastSets, { isTargetPreferred: false })
        : (await planExercise(repositories, newExerciseId, context)).sets;
    const exercises = listSessionExercises(workout).flatMap((exercise) => {
      if (exercise.exerciseId !== exerciseId) return [exercise];
      const emptied = { ...exercise, plannedSets: [] };
      return [
        ...(entries.some(isLogged) ? [emptied] : []),
        ...(hasExercise(workout, newExerciseId)
          ? []
          : [{ ...emptied, exerciseId: newExerciseId, note: '' }]),
      ];
    });
    const newExercise = { ...createExercisePlan(newExerciseId), sets };
    return appendExercises(
      setExercises(workout, exercises),
      [newExercise],
      services.database.createId,
    );
  });
}

/** A restDurationSec of null means the setting. */
export function updateSessionExercise(
  services: Services,
  input: ExerciseReference & { note?: string; restDurationSec?: number | null },
): Promise<void> {
  return changeWorkout(services, input.sessionId, (workout) =>
    updateExercise(workout, input.exerciseId, (exercise) => {
      const { note = exercise.note, restDurationSec = exercise.restDurationSec } = input;
      const plan = { ...pickExercisePlan(exercise), note: note.trim(), restDurationSec };
      return exercisePlanSchema.assert(plan);
    }),
  );
}

/** An exercise that exerciseIds omits goes last. */
export function reorderExercises(
  services: Services,
  { sessionId, exerciseIds }: { sessionId: string; exerciseIds: ExerciseId[] },
): Promise<void> {
  return changeExercises(services, sessionId, (exercises) => [
    ...[...new Set(exerciseIds)].flatMap((id) =>
      exercises.filter(({ exerciseId }) => exerciseId === id),
    ),
    ...exercises.filter(({ exerciseId }) => !exerciseIds.includes(exerciseId)),
  ]);
}

/** Joins the exercise to the next one. */
export function linkSuperset(
  services: Services,
  { sessionId, exerciseId }: ExerciseReference,
): Promise<void> {
  return changeExercises(services, sessionId, (exercises) =>
    supersets.linkWithNext(exercises, exerciseId),
  );
}

export function unlinkSuperset(
  services: Services,
  { sessionId, exerciseId }: ExerciseReference,
): Promise<void> {
  return changeExercises(services, sessionId, (exercises) =>
    supersets.unlinkSuperset(exercises, exerciseId),
  );
}
