import type { ExerciseFields } from '@/domain/exerciseFields';
import { appendExercises } from '@/domain/log/routineEdits';
import { createExercise } from '@/useCases/exercises/exercises';
import { saveRoutine } from '@/useCases/routines/routines';
import type { TestServices } from './createTestServices';

export const CUSTOM_EXERCISE_FIELDS: ExerciseFields = {
  name: 'Safety bar squat',
  area: 'quads',
  equipment: 'barbell',
  loggingMode: 'weightReps',
  profileId: null,
};

export function addCustomExercise(services: TestServices, fields: Partial<ExerciseFields> = {}) {
  return createExercise(services, { fields: { ...CUSTOM_EXERCISE_FIELDS, ...fields } });
}

/** Each exercise has three sets with no target. */
export function addRoutine(services: TestServices, name: string, exerciseIds: string[]) {
  return saveRoutine(services, { name, exercises: appendExercises([], exerciseIds, false) });
}
