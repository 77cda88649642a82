import { type } from 'arktype';

import {
  BODY_AREAS,
  EQUIPMENT_TYPES,
  LOGGING_MODES,
  type Exercise,
  type LoggingMode,
} from '@/exercises/library/exercise';
import { normalizeName } from '@/exercises/library/nameWords';
import { PROFILE_IDS } from '@/exercises/profiles/catalog';
import { nameSchema } from './log/setValues';

/** What the lifter chooses for a custom exercise. */
export type ExerciseFields = Omit<Exercise, 'id' | 'isArchived'>;

const exerciseFieldsSchema = type({
  name: nameSchema.atLeastLength(1),
  area: type.enumerated(...BODY_AREAS),
  equipment: type.enumerated(...EQUIPMENT_TYPES),
  loggingMode: type.enumerated(...LOGGING_MODES),
  profileId: type.enumerated(...PROFILE_IDS, null),
});

/** The analysis counts reps, so only an exercise that is logged in reps can have a profile. */
export function isLoggedInReps(loggingMode: LoggingMode): boolean {
  return loggingMode !== 'time' && loggingMode !== 'distance';
}

export function pickExerciseFields(exercise: ExerciseFields): ExerciseFields {
  const { name, area, equipment, loggingMode, profileId } = exercise;
  return { name, area, equipment, loggingMode, profileId };
}

/** Returns fields as they are stored. Throws when one is out of range. */
export function parseExerciseFields(fields: ExerciseFields): ExerciseFields {
  return exerciseFieldsSchema.assert({
    ...pickExerciseFields(fields),
    name: fields.name.trim().replace(/\s+/g, ' '),
    profileId: isLoggedInReps(fields.loggingMode) ? fields.profileId : null,
  });
}

/**
 * The exercise that already has `name`, ignoring case, accents and punctuation. `edited` may keep
 * its name, which an import can have given to two exercises.
 */
export function findNameConflict(
  exercises: readonly Exercise[],
  name: string,
  edited: Exercise | null,
): Exercise | null {
  const key = normalizeName(name);
  if (key === '' || (edited && normalizeName(edited.name) === key)) return null;
  return exercises.find((exercise) => normalizeName(exercise.name) === key) ?? null;
}

/**
 * Whether the sets of `source` can become sets of `target`. A plain weight can become added weight
 * or assistance, since an import cannot tell them apart. Any other change of mode would misread it.
 */
export function canMerge(source: Exercise, target: Exercise): boolean {
  if (source.id === target.id) return false;
  if (source.loggingMode === 'weightReps') return isLoggedInReps(target.loggingMode);
  return source.loggingMode === target.loggingMode;
}
