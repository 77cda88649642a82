import type { ExerciseTable } from './definition';

export const CHEST_EXERCISES: ExerciseTable = {
  'push-up': { name: 'Push-up', equipment: 'bodyweight' },
  dips: { name: 'Dips', equipment: 'bodyweight' },
  'dumbbell-bench-press': { name: 'Dumbbell bench press', equipment: 'dumbbell' },
  'incline-dumbbell-press': { name: 'Incline dumbbell press', equipment: 'dumbbell' },
  'barbell-bench-press': { name: 'Barbell bench press', equipment: 'barbell' },
  'incline-barbell-bench-press': { name: 'Incline barbell bench press', equipment: 'barbell' },
};
