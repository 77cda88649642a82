import { type } from 'arktype';

import { MAX_REST_DURATION_SEC } from '../settings';
import { pickExercisePlan, type ExercisePlan, type Session } from './session';
import { nameSchema, noteSchema, setFieldsSchema, type SetFields } from './setValues';
import { dropPlannedSets, listSetEntries } from './workout';
import type { WorkoutSet } from './workoutSet';

/** A routine's set has no weight, because the weight comes from last time. */
export type RoutineSet = Pick<SetFields, 'type' | 'repCount' | 'durationSec' | 'distanceM'>;

export interface RoutineExercise extends ExercisePlan {
  sets: RoutineSet[];
}

export interface Routine {
  id: string;
  name: string;
  exercises: RoutineExercise[];
  modifiedAtMs: number;
  importId: string | null;
}

export const exercisePlanSchema = type({
  exerciseId: 'string',
  note: noteSchema,
  restDurationSec: type('number.integer').atLeast(0).atMost(MAX_REST_DURATION_SEC).or('null'),
  supersetId: 'string | null',
});

export const routineContentSchema = type({
  name: nameSchema.atLeastLength(1),
  exercises: exercisePlanSchema
    .merge({ sets: setFieldsSchema.pick('type', 'repCount', 'durationSec', 'distanceM').array() })
    .array(),
});

export function pickRoutineSet(set: RoutineSet): RoutineSet {
  const { repCount, durationSec, distanceM } = set;
  return { type: set.type, repCount, durationSec, distanceM };
}

/** Returns the structure of a session's logged sets. */
export function toRoutineExercises(session: Session, sets: WorkoutSet[]): RoutineExercise[] {
  const workout = dropPlannedSets({ session, sets });
  return workout.session.exercises.map((exercise) => ({
    ...pickExercisePlan(exercise),
    sets: listSetEntries(workout, exercise.exerciseId).map(pickRoutineSet),
  }));
}
