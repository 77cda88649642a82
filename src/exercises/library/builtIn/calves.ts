import type { ExerciseTable } from './definition';

export const CALVES_EXERCISES: ExerciseTable = {
  'standing-calf-raise': { name: 'Standing calf raise', equipment: 'machine' },
};
