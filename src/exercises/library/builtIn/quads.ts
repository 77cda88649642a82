import type { ExerciseTable } from './definition';

export const QUADS_EXERCISES: ExerciseTable = {
  'bodyweight-squat': { name: 'Bodyweight squat', equipment: 'bodyweight' },
  'bulgarian-split-squat': { name: 'Bulgarian split squat', equipment: 'dumbbell' },
  'back-squat': { name: 'Back squat', equipment: 'barbell' },
  'front-squat': { name: 'Front squat', equipment: 'barbell' },
  'goblet-squat': { name: 'Goblet squat', equipment: 'kettlebell' },
  'paused-squat': { name: 'Paused squat', equipment: 'barbell' },
  'box-squat': { name: 'Box squat', equipment: 'barbell' },
  lunge: { name: 'Lunge', equipment: 'dumbbell' },
  'reverse-lunge': { name: 'Reverse lunge', equipment: 'dumbbell' },
  'leg-press': { name: 'Leg press', equipment: 'machine' },
};
