import type { ExerciseTable } from './definition';

export const SHOULDERS_EXERCISES: ExerciseTable = {
  'lateral-raise': { name: 'Lateral raise', equipment: 'dumbbell' },
  'seated-dumbbell-shoulder-press': {
    name: 'Seated dumbbell shoulder press',
    equipment: 'dumbbell',
  },
  'overhead-press': { name: 'Overhead press', equipment: 'barbell' },
};
