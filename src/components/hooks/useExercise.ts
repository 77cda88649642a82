import type { UseQueryResult } from '@tanstack/react-query';

import { findBuiltInExercise } from '@/exercises/library/builtInExercises';
import type { Exercise, ExerciseId } from '@/exercises/library/exercise';
import { listExercises } from '@/useCases/exercises/exercises';
import { findExercise } from '@/useCases/log/getSetEntryDefaults';
import { useAppQuery } from './useAppQuery';

const BLANK_EXERCISE: Exercise = {
  id: '',
  name: '',
  area: 'fullBody',
  equipment: 'other',
  loggingMode: 'weightReps',
  profileId: null,
  isArchived: false,
};

/** Returns undefined while a custom exercise loads, and null when exerciseId names none. */
export function useExerciseLookup(exerciseId: ExerciseId | null): Exercise | null | undefined {
  const builtInExercise = exerciseId === null ? null : findBuiltInExercise(exerciseId);
  const isCustom = exerciseId !== null && builtInExercise === null;
  const query = useAppQuery(
    ['customExercise', exerciseId],
    (services) => findExercise(services, { exerciseId: exerciseId ?? '' }),
    { isEnabled: isCustom },
  );
  if (!isCustom) return builtInExercise;
  return query.isError ? null : query.data;
}

/** Returns the exercise of a stored set or draft. A custom one has no name until it has loaded. */
export function useExercise(exerciseId: ExerciseId): Exercise {
  return useExerciseLookup(exerciseId) ?? BLANK_EXERCISE;
}

/** Reads the built-in and the custom exercises, archived ones included. */
export function useExercises(): UseQueryResult<Exercise[]> {
  return useAppQuery(['exercises'], listExercises);
}
