import type { ProfileId } from '../identifiers';
import { PROFILE_IDS } from '../profiles/catalog';
import { ARMS_EXERCISES } from './builtIn/arms';
import { BACK_EXERCISES } from './builtIn/back';
import { CALVES_EXERCISES } from './builtIn/calves';
import { CHEST_EXERCISES } from './builtIn/chest';
import { CORE_EXERCISES } from './builtIn/core';
import type { ExerciseDefinition, ExerciseTable } from './builtIn/definition';
import { FULL_BODY_EXERCISES } from './builtIn/fullBody';
import { GLUTES_EXERCISES } from './builtIn/glutes';
import { HAMSTRINGS_EXERCISES } from './builtIn/hamstrings';
import { QUADS_EXERCISES } from './builtIn/quads';
import { SHOULDERS_EXERCISES } from './builtIn/shoulders';
import { BODY_AREAS, type BodyArea, type Exercise, type ExerciseId } from './exercise';

const TABLES: Record<BodyArea, ExerciseTable> = {
  chest: CHEST_EXERCISES,
  back: BACK_EXERCISES,
  shoulders: SHOULDERS_EXERCISES,
  arms: ARMS_EXERCISES,
  core: CORE_EXERCISES,
  quads: QUADS_EXERCISES,
  hamstrings: HAMSTRINGS_EXERCISES,
  glutes: GLUTES_EXERCISES,
  calves: CALVES_EXERCISES,
  fullBody: FULL_BODY_EXERCISES,
};

function createExercise(id: ExerciseId, area: BodyArea, definition: ExerciseDefinition): Exercise {
  const { name, equipment } = definition;
  return {
    id,
    name,
    area,
    equipment,
    loggingMode:
      definition.loggingMode ?? (equipment === 'bodyweight' ? 'bodyweight' : 'weightReps'),
    profileId: PROFILE_IDS.find((profileId) => profileId === id) ?? definition.profileId ?? null,
    isArchived: false,
  };
}

export const BUILT_IN_EXERCISES: readonly Exercise[] = BODY_AREAS.flatMap((area) =>
  Object.entries(TABLES[area]).map(([id, definition]) => createExercise(id, area, definition)),
);

const EXERCISES_BY_ID = new Map(BUILT_IN_EXERCISES.map((exercise) => [exercise.id, exercise]));

/** Null for the id of a custom exercise, and for an unknown id. */
export function findBuiltInExercise(exerciseId: ExerciseId): Exercise | null {
  return EXERCISES_BY_ID.get(exerciseId) ?? null;
}

/** The built-in exercise that a profile was written for. It supplies the profile's name. */
export function getProfileExercise(profileId: ProfileId): Exercise {
  const exercise = findBuiltInExercise(profileId);
  if (!exercise) throw new Error(`No built-in exercise has the id of profile "${profileId}".`);
  return exercise;
}

/** Empty for a custom exercise. */
export function getAliases(exerciseId: ExerciseId): readonly string[] {
  const exercise = findBuiltInExercise(exerciseId);
  return (exercise && TABLES[exercise.area][exerciseId]?.aliases) ?? [];
}
