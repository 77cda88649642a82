import type { ExerciseTable } from './definition';

export const GLUTES_EXERCISES: ExerciseTable = {
  'sumo-deadlift': { name: 'Sumo deadlift', equipment: 'barbell' },
};
