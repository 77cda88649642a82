import type { ExerciseTable } from './definition';

export const ARMS_EXERCISES: ExerciseTable = {
  'biceps-curl': { name: 'Biceps curl', equipment: 'dumbbell' },
  'hammer-curl': { name: 'Hammer curl', equipment: 'dumbbell' },
  'close-grip-bench-press': { name: 'Close-grip bench press', equipment: 'barbell' },
  'triceps-pushdown': { name: 'Triceps pushdown', equipment: 'cable' },
};
