import type { ExerciseTable } from './definition';

export const CHEST_EXERCISES: ExerciseTable = {
  'barbell-bench-press': {
    name: 'Barbell bench press',
    equipment: 'barbell',
    aliases: ['Bench press', 'Flat bench press', 'Bench', 'Flat bench', 'BP'],
  },
  'dumbbell-bench-press': {
    name: 'Dumbbell bench press',
    equipment: 'dumbbell',
    aliases: [
      'Flat dumbbell bench press',
      'Dumbbell chest press',
      'Flat dumbbell press',
      'Dumbbell bench',
    ],
  },
  'incline-barbell-bench-press': {
    name: 'Incline barbell bench press',
    equipment: 'barbell',
    aliases: ['Incline bench press', 'Incline barbell press', 'Incline bench'],
  },
  'incline-dumbbell-press': {
    name: 'Incline dumbbell press',
    equipment: 'dumbbell',
    aliases: ['Incline dumbbell bench press', 'Incline dumbbell chest press'],
  },
  'decline-barbell-bench-press': {
    name: 'Decline barbell bench press',
    equipment: 'barbell',
    aliases: ['Decline bench press'],
  },
  'decline-dumbbell-press': {
    name: 'Decline dumbbell press',
    equipment: 'dumbbell',
    aliases: ['Decline dumbbell bench press'],
  },
  'paused-bench-press': {
    name: 'Paused bench press',
    equipment: 'barbell',
    aliases: ['Pause bench press', 'Pause bench'],
  },
  'wide-grip-bench-press': { name: 'Wide-grip bench press', equipment: 'barbell' },
  'floor-press': { name: 'Floor press', equipment: 'barbell' },
  'dumbbell-floor-press': { name: 'Dumbbell floor press', equipment: 'dumbbell' },
  'smith-bench-press': {
    name: 'Smith machine bench press',
    equipment: 'machine',
    aliases: ['Flat Smith bench press', 'Flat barbell Smith bench press'],
  },
  'smith-incline-press': {
    name: 'Smith machine incline press',
    equipment: 'machine',
    aliases: ['Incline Smith bench press'],
  },
  'smith-decline-press': {
    name: 'Smith machine decline press',
    equipment: 'machine',
    aliases: ['Decline Smith bench press'],
  },
  'machine-chest-press': {
    name: 'Machine chest press',
    equipment: 'machine',
    aliases: ['Chest press', 'Seated chest press'],
  },
  'incline-machine-press': {
    name: 'Incline machine press',
    equipment: 'machine',
    aliases: ['Incline chest press', 'Incline Hammer Strength chest press'],
  },
  'decline-machine-press': {
    name: 'Decline machine press',
    equipment: 'machine',
    aliases: [
      'Decline machine bench press',
      'Decline chest press',
      'Decline Hammer Strength chest press',
    ],
  },
  'iso-lateral-chest-press': { name: 'Iso-lateral chest press', equipment: 'machine' },
  'cable-chest-press': {
    name: 'Cable chest press',
    equipment: 'cable',
    aliases: ['Cable bench press'],
  },
  'dumbbell-fly': {
    name: 'Dumbbell fly',
    equipment: 'dumbbell',
    aliases: ['Dumbbell chest fly', 'Flat dumbbell fly'],
  },
  'incline-dumbbell-fly': {
    name: 'Incline dumbbell fly',
    equipment: 'dumbbell',
    aliases: ['Incline chest fly'],
  },
  'machine-chest-fly': {
    name: 'Machine chest fly',
    equipment: 'machine',
    aliases: ['Chest fly', 'Machine fly', 'Seated machine fly'],
  },
  'pec-deck': {
    name: 'Pec deck',
    equipment: 'machine',
    aliases: ['Butterfly', 'Butterfly pec deck'],
  },
  'cable-crossover': {
    name: 'Cable crossover',
    equipment: 'cable',
    aliases: ['Cable fly', 'Cable chest fly', 'Cable fly crossover', 'High-to-low cable fly'],
  },
  'low-cable-fly': {
    name: 'Low cable fly',
    equipment: 'cable',
    aliases: ['Low cable fly crossover', 'Low cable crossover', 'Low-to-high cable fly'],
  },
  'seated-cable-fly': {
    name: 'Seated cable fly',
    equipment: 'cable',
    aliases: ['Seated cable chest fly'],
  },
  'band-chest-fly': { name: 'Band chest fly', equipment: 'band' },
  'dumbbell-pullover': { name: 'Dumbbell pullover', equipment: 'dumbbell', aliases: ['Pullover'] },
  'push-up': { name: 'Push-up', equipment: 'bodyweight', aliases: ['Press-up'] },
  'incline-push-up': { name: 'Incline push-up', equipment: 'bodyweight' },
  'decline-push-up': { name: 'Decline push-up', equipment: 'bodyweight' },
  'knee-push-up': { name: 'Knee push-up', equipment: 'bodyweight', aliases: ['Kneeling push-up'] },
  dips: {
    name: 'Dips',
    equipment: 'bodyweight',
    aliases: ['Chest dip', 'Triceps dip', 'Parallel bar dip', 'Parallel bar triceps dip'],
  },
  'assisted-dip': {
    name: 'Assisted dip',
    equipment: 'machine',
    loggingMode: 'assisted',
    aliases: ['Assisted chest dip', 'Assisted triceps dip'],
  },
  'ring-dip': { name: 'Ring dip', equipment: 'bodyweight' },
};
