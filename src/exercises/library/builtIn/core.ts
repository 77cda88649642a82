import type { ExerciseTable } from './definition';

export const CORE_EXERCISES: ExerciseTable = {
  plank: { name: 'Plank', equipment: 'bodyweight', loggingMode: 'time' },
};
