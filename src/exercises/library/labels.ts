import type { BodyArea, BodyRegion, Equipment, Exercise, LoggingMode } from './exercise';

export const BODY_AREA_LABELS: Record<BodyArea | BodyRegion, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  arms: 'Arms',
  core: 'Core',
  legs: 'Legs',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  glutes: 'Glutes',
  calves: 'Calves',
  fullBody: 'Full body',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  machine: 'Machine',
  cable: 'Cable',
  bodyweight: 'Bodyweight',
  kettlebell: 'Kettlebell',
  band: 'Band',
  other: 'Other',
};

export const LOGGING_MODE_LABELS: Record<LoggingMode, string> = {
  weightReps: 'Weight and reps',
  bodyweight: 'Bodyweight',
  assisted: 'Assisted',
  time: 'Time',
  distance: 'Distance',
};

/** What a logged weight means; null where it is the total load. */
export function getWeightQualifier({ equipment, loggingMode }: Exercise): string | null {
  if (loggingMode === 'bodyweight') return 'added weight';
  if (loggingMode === 'assisted') return 'assistance';
  return loggingMode === 'weightReps' && equipment === 'dumbbell' ? 'per dumbbell' : null;
}
