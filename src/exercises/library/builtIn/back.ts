import type { ExerciseTable } from './definition';

export const BACK_EXERCISES: ExerciseTable = {
  'half-deadlift': { name: 'Half deadlift', equipment: 'barbell' },
  'single-arm-row': { name: 'Single-arm row', equipment: 'dumbbell' },
  'seated-cable-row': { name: 'Seated cable row', equipment: 'cable' },
  'lat-pulldown': { name: 'Lat pulldown', equipment: 'cable' },
  'pull-up': { name: 'Pull-up', equipment: 'bodyweight' },
  'chin-up': { name: 'Chin-up', equipment: 'bodyweight' },
  'assisted-pull-up': { name: 'Assisted pull-up', equipment: 'machine', loggingMode: 'assisted' },
  deadlift: { name: 'Deadlift', equipment: 'barbell' },
  'barbell-row': { name: 'Barbell row', equipment: 'barbell' },
};
