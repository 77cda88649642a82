import type { ExerciseTable } from './definition';

export const HAMSTRINGS_EXERCISES: ExerciseTable = {
  'romanian-deadlift': { name: 'Romanian deadlift', equipment: 'barbell' },
};
