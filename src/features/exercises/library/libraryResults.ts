import type { BodyArea, Equipment, Exercise, ExerciseId } from '@/exercises/library/exercise';
import { normalizeName } from '@/exercises/library/nameWords';

export interface LibraryFilters {
  area: BodyArea | null;
  equipment: Equipment | null;
  isFilmableOnly: boolean;
}

export const NO_FILTERS: LibraryFilters = { area: null, equipment: null, isFilmableOnly: false };

const MAX_RECENT_COUNT = 12;

export function hasFilter({ area, equipment, isFilmableOnly }: LibraryFilters): boolean {
  return area !== null || equipment !== null || isFilmableOnly;
}

/** Keeps the order of `exercises`, except that archived ones come last. */
export function applyFilters(exercises: readonly Exercise[], filters: LibraryFilters): Exercise[] {
  const matches = exercises.filter(
    ({ area, equipment, profileId }) =>
      (filters.area === null || area === filters.area) &&
      (filters.equipment === null || equipment === filters.equipment) &&
      (!filters.isFilmableOnly || profileId !== null),
  );
  return [
    ...matches.filter(({ isArchived }) => !isArchived),
    ...matches.filter(({ isArchived }) => isArchived),
  ];
}

/** Compares normalized names, because localeCompare crosses into Java for each call on Android. */
export function sortByName(exercises: readonly Exercise[]): Exercise[] {
  return exercises
    .map((exercise) => ({ exercise, key: normalizeName(exercise.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ exercise }) => exercise);
}

export function listRecentExercises(
  exercises: readonly Exercise[],
  recentIds: readonly ExerciseId[],
): Exercise[] {
  return recentIds
    .flatMap(
      (recentId) => exercises.find(({ id, isArchived }) => id === recentId && !isArchived) ?? [],
    )
    .slice(0, MAX_RECENT_COUNT);
}
