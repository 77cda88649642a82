import type { ExerciseTable } from './definition';

export const FULL_BODY_EXERCISES: ExerciseTable = {
  running: { name: 'Running', equipment: 'other', loggingMode: 'distance' },
};
