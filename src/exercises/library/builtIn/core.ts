import type { ExerciseTable } from './definition';

export const CORE_EXERCISES: ExerciseTable = {
  plank: { name: 'Plank', equipment: 'bodyweight', loggingMode: 'time', aliases: ['Front plank'] },
  'side-plank': { name: 'Side plank', equipment: 'bodyweight', loggingMode: 'time' },
  'hollow-hold': {
    name: 'Hollow hold',
    equipment: 'bodyweight',
    loggingMode: 'time',
    aliases: ['Hollow body hold'],
  },
  'l-sit': { name: 'L-sit', equipment: 'bodyweight', loggingMode: 'time', aliases: ['L-sit hold'] },
  crunch: { name: 'Crunch', equipment: 'bodyweight' },
  'decline-crunch': { name: 'Decline crunch', equipment: 'bodyweight' },
  'reverse-crunch': { name: 'Reverse crunch', equipment: 'bodyweight' },
  'bicycle-crunch': { name: 'Bicycle crunch', equipment: 'bodyweight' },
  'cable-crunch': { name: 'Cable crunch', equipment: 'cable', aliases: ['Kneeling cable crunch'] },
  'machine-crunch': {
    name: 'Machine crunch',
    equipment: 'machine',
    aliases: ['Machine ab crunch'],
  },
  'sit-up': { name: 'Sit-up', equipment: 'bodyweight' },
  'v-up': { name: 'V-up', equipment: 'bodyweight', aliases: ['Jackknife sit-up'] },
  'hanging-leg-raise': { name: 'Hanging leg raise', equipment: 'bodyweight' },
  'hanging-knee-raise': { name: 'Hanging knee raise', equipment: 'bodyweight' },
  'captains-chair-leg-raise': {
    name: 'Captain’s chair leg raise',
    equipment: 'bodyweight',
    aliases: ['Parallel bar leg raise'],
  },
  'captains-chair-knee-raise': {
    name: 'Captain’s chair knee raise',
    equipment: 'bodyweight',
    aliases: ['Parallel bar knee raise'],
  },
  'lying-leg-raise': {
    name: 'Lying leg raise',
    equipment: 'bodyweight',
    aliases: ['Flat leg raise', 'Leg raise'],
  },
  'toes-to-bar': { name: 'Toes to bar', equipment: 'bodyweight' },
  'ab-wheel': {
    name: 'Ab wheel',
    equipment: 'bodyweight',
    aliases: ['Ab roller', 'Ab wheel rollout'],
  },
  'dead-bug': { name: 'Dead bug', equipment: 'bodyweight' },
  'russian-twist': { name: 'Russian twist', equipment: 'bodyweight' },
  'mountain-climber': { name: 'Mountain climber', equipment: 'bodyweight' },
  'side-bend': { name: 'Side bend', equipment: 'dumbbell' },
  'cable-woodchop': {
    name: 'Cable woodchop',
    equipment: 'cable',
    aliases: ['Woodchopper', 'Cable twist', 'Cable twist, up to down'],
  },
  'pallof-press': {
    name: 'Pallof press',
    equipment: 'cable',
    aliases: ['Core Pallof press', 'Core Palloff press'],
  },
  'torso-rotation': { name: 'Torso rotation', equipment: 'machine' },
};
