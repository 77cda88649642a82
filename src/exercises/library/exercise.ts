import type { ProfileId } from '../identifiers';

/** In display order. */
export const BODY_AREAS = [
  'chest',
  'back',
  'shoulders',
  'arms',
  'core',
  'quads',
  'hamstrings',
  'glutes',
  'calves',
  'fullBody',
] as const;

/** In display order. */
export const EQUIPMENT_TYPES = [
  'barbell',
  'dumbbell',
  'machine',
  'cable',
  'bodyweight',
  'kettlebell',
  'band',
  'other',
] as const;

/**
 * The values that a set holds. `bodyweight` is reps with an optional added weight, `assisted` is
 * reps with the weight of the assistance, and `distance` is a distance with an optional duration.
 */
export const LOGGING_MODES = ['weightReps', 'bodyweight', 'assisted', 'time', 'distance'] as const;

export type BodyArea = (typeof BODY_AREAS)[number];
export type Equipment = (typeof EQUIPMENT_TYPES)[number];
export type LoggingMode = (typeof LOGGING_MODES)[number];

/** A built-in exercise's id, or the generated id of a custom exercise. */
export type ExerciseId = string;

/** What can be logged: a built-in exercise or a custom one. */
export interface Exercise {
  id: ExerciseId;
  name: string;
  area: BodyArea;
  equipment: Equipment;
  loggingMode: LoggingMode;
  /** The analysis profile that its filmed sets use; null when it cannot be filmed. */
  profileId: ProfileId | null;
  /** An archived exercise keeps its history and is not offered. Always false when built in. */
  isArchived: boolean;
}

export type FilmableExercise = Exercise & { profileId: ProfileId };

export function isFilmable(exercise: Exercise): exercise is FilmableExercise {
  return exercise.profileId !== null;
}

/** A group of areas, as a workout's title and the list of filmable exercises name it. */
export type BodyRegion = Exclude<BodyArea, 'quads' | 'hamstrings' | 'glutes' | 'calves'> | 'legs';

export function getBodyRegion(area: BodyArea): BodyRegion {
  switch (area) {
    case 'quads':
    case 'hamstrings':
    case 'glutes':
    case 'calves':
      return 'legs';
    default:
      return area;
  }
}
