import type { ExerciseTable } from './definition';

export const HAMSTRINGS_EXERCISES: ExerciseTable = {
  'romanian-deadlift': { name: 'Romanian deadlift', equipment: 'barbell', aliases: ['RDL'] },
  'dumbbell-romanian-deadlift': {
    name: 'Dumbbell Romanian deadlift',
    equipment: 'dumbbell',
    aliases: ['Dumbbell RDL'],
  },
  'single-leg-romanian-deadlift': {
    name: 'Single-leg Romanian deadlift',
    equipment: 'dumbbell',
    aliases: ['Single-leg RDL'],
  },
  'stiff-leg-deadlift': {
    name: 'Stiff-leg deadlift',
    equipment: 'barbell',
    aliases: ['SLDL', 'Straight-leg deadlift', 'Stiff-legged deadlift'],
  },
  'good-morning': { name: 'Good morning', equipment: 'barbell' },
  'lying-leg-curl': {
    name: 'Lying leg curl',
    equipment: 'machine',
    aliases: ['Prone leg curl', 'Lying hamstring curl'],
  },
  'seated-leg-curl': {
    name: 'Seated leg curl',
    equipment: 'machine',
    aliases: ['Seated hamstring curl'],
  },
  'standing-leg-curl': { name: 'Standing leg curl', equipment: 'machine' },
  'nordic-curl': {
    name: 'Nordic curl',
    equipment: 'bodyweight',
    aliases: ['Nordic hamstring curl'],
  },
  'glute-ham-raise': { name: 'Glute-ham raise', equipment: 'bodyweight', aliases: ['GHR'] },
};
