import type { ExerciseTable } from './definition';

export const CALVES_EXERCISES: ExerciseTable = {
  'standing-calf-raise': {
    name: 'Standing calf raise',
    equipment: 'machine',
    aliases: ['Calf raise'],
  },
  'seated-calf-raise': { name: 'Seated calf raise', equipment: 'machine' },
  'barbell-calf-raise': {
    name: 'Barbell calf raise',
    equipment: 'barbell',
    aliases: ['Standing barbell calf raise'],
  },
  'dumbbell-calf-raise': {
    name: 'Dumbbell calf raise',
    equipment: 'dumbbell',
    aliases: ['Standing dumbbell calf raise'],
  },
  'smith-calf-raise': {
    name: 'Smith machine calf raise',
    equipment: 'machine',
    aliases: ['Standing Smith calf raise'],
  },
  'bodyweight-calf-raise': {
    name: 'Bodyweight calf raise',
    equipment: 'bodyweight',
    aliases: ['Standing bodyweight calf raise'],
  },
  'single-leg-calf-raise': {
    name: 'Single-leg calf raise',
    equipment: 'bodyweight',
    aliases: ['Single-leg standing calf raise', 'Single-leg standing machine calf raise'],
  },
  'calf-press': {
    name: 'Calf press',
    equipment: 'machine',
    aliases: ['Calf press on leg press', 'Calf press on seated leg press', 'Leg press calf raise'],
  },
  'calf-extension': { name: 'Calf extension', equipment: 'machine' },
};
