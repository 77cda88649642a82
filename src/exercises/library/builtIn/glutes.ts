import type { ExerciseTable } from './definition';

export const GLUTES_EXERCISES: ExerciseTable = {
  'hip-thrust': { name: 'Hip thrust', equipment: 'barbell' },
  'machine-hip-thrust': { name: 'Machine hip thrust', equipment: 'machine' },
  'smith-hip-thrust': { name: 'Smith machine hip thrust', equipment: 'machine' },
  'glute-bridge': { name: 'Glute bridge', equipment: 'bodyweight' },
  'barbell-glute-bridge': { name: 'Barbell glute bridge', equipment: 'barbell' },
  'single-leg-glute-bridge': { name: 'Single-leg glute bridge', equipment: 'bodyweight' },
  'sumo-deadlift': { name: 'Sumo deadlift', equipment: 'barbell' },
  'sumo-squat': { name: 'Sumo squat', equipment: 'dumbbell' },
  'hip-abduction': {
    name: 'Hip abduction',
    equipment: 'machine',
    aliases: ['Hip abductor', 'Abductor'],
  },
  'cable-hip-abduction': { name: 'Cable hip abduction', equipment: 'cable' },
  'glute-kickback': { name: 'Glute kickback', equipment: 'machine', aliases: ['Rear kick'] },
  'cable-glute-kickback': {
    name: 'Cable glute kickback',
    equipment: 'cable',
    aliases: ['Standing cable glute kickback'],
  },
  'cable-pull-through': { name: 'Cable pull-through', equipment: 'cable' },
  'reverse-hyperextension': {
    name: 'Reverse hyperextension',
    equipment: 'bodyweight',
    aliases: ['Reverse hyper'],
  },
  'kettlebell-swing': { name: 'Kettlebell swing', equipment: 'kettlebell' },
};
