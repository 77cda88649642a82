import type { ExerciseTable } from './definition';

export const SHOULDERS_EXERCISES: ExerciseTable = {
  'overhead-press': {
    name: 'Overhead press',
    equipment: 'barbell',
    aliases: [
      'OHP',
      'Military press',
      'Strict military press',
      'Standing military press',
      'Standing overhead press',
      'Barbell shoulder press',
      'Strict press',
    ],
  },
  'seated-barbell-press': {
    name: 'Seated barbell press',
    equipment: 'barbell',
    aliases: ['Seated barbell overhead press'],
  },
  'push-press': { name: 'Push press', equipment: 'barbell' },
  'landmine-press': {
    name: 'Landmine press',
    equipment: 'barbell',
    aliases: ['Single-arm landmine press'],
  },
  'seated-dumbbell-shoulder-press': {
    name: 'Seated dumbbell shoulder press',
    equipment: 'dumbbell',
    aliases: ['Dumbbell shoulder press', 'Seated dumbbell press', 'Seated dumbbell overhead press'],
  },
  'dumbbell-overhead-press': {
    name: 'Dumbbell overhead press',
    equipment: 'dumbbell',
    aliases: ['Standing dumbbell press', 'Standing dumbbell shoulder press'],
  },
  'arnold-press': { name: 'Arnold press', equipment: 'dumbbell' },
  'machine-shoulder-press': {
    name: 'Machine shoulder press',
    equipment: 'machine',
    aliases: [
      'Seated machine shoulder press',
      'Machine overhead press',
      'Shoulder press, machine plates',
      'Hammer Strength shoulder press',
    ],
  },
  'smith-shoulder-press': {
    name: 'Smith machine shoulder press',
    equipment: 'machine',
    aliases: ['Smith overhead press'],
  },
  'lateral-raise': {
    name: 'Lateral raise',
    equipment: 'dumbbell',
    aliases: ['Side raise', 'Side lateral raise', 'Lat raise'],
  },
  'seated-lateral-raise': { name: 'Seated lateral raise', equipment: 'dumbbell' },
  'cable-lateral-raise': {
    name: 'Cable lateral raise',
    equipment: 'cable',
    aliases: ['Single-arm cable lateral raise'],
  },
  'machine-lateral-raise': { name: 'Machine lateral raise', equipment: 'machine' },
  'front-raise': { name: 'Front raise', equipment: 'dumbbell' },
  'barbell-front-raise': { name: 'Barbell front raise', equipment: 'barbell' },
  'cable-front-raise': { name: 'Cable front raise', equipment: 'cable' },
  'plate-front-raise': { name: 'Plate front raise', equipment: 'other' },
  'reverse-fly': {
    name: 'Reverse fly',
    equipment: 'dumbbell',
    aliases: [
      'Dumbbell rear delt fly',
      'Dumbbell rear delt reverse fly',
      'Rear delt raise',
      'Bent-over lateral raise',
      'Seated bent-over lateral raise',
    ],
  },
  'chest-supported-reverse-fly': { name: 'Chest-supported reverse fly', equipment: 'dumbbell' },
  'cable-reverse-fly': {
    name: 'Cable reverse fly',
    equipment: 'cable',
    aliases: ['Cable rear delt fly', 'Cable rear delt reverse fly', 'Single-arm cable reverse fly'],
  },
  'machine-reverse-fly': {
    name: 'Machine reverse fly',
    equipment: 'machine',
    aliases: ['Machine rear delt fly', 'Machine rear delt reverse fly', 'Reverse pec deck'],
  },
  'face-pull': { name: 'Face pull', equipment: 'cable' },
  'band-pull-apart': { name: 'Band pull-apart', equipment: 'band', loggingMode: 'bodyweight' },
  'upright-row': { name: 'Upright row', equipment: 'barbell' },
  'dumbbell-upright-row': { name: 'Dumbbell upright row', equipment: 'dumbbell' },
  'cable-upright-row': { name: 'Cable upright row', equipment: 'cable' },
  'pike-push-up': { name: 'Pike push-up', equipment: 'bodyweight' },
  'handstand-push-up': { name: 'Handstand push-up', equipment: 'bodyweight', aliases: ['HSPU'] },
};
