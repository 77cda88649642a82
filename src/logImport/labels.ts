import {
  MAX_IMPORTED_DISTANCE_M,
  MAX_IMPORTED_DURATION_SEC,
  MAX_IMPORTED_REP_COUNT,
  MAX_IMPORTED_WEIGHT_KG,
} from './limits';
import type { LogSource, SkipReason } from './sourceLog';

export const SOURCE_LABELS: Record<LogSource, string> = {
  strong: 'Strong',
  hevy: 'Hevy',
  fitnotes: 'FitNotes',
  formline: 'Formline',
};

const formatLimit = (limit: number): string => limit.toLocaleString('en-GB');

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  noRepsTimeOrDistance: 'No reps, time or distance',
  notStarted: 'Planned, never started',
  noExerciseName: 'No exercise name',
  unreadableDate: 'Date can’t be read',
  unreadableNumber: 'Number or unit can’t be read',
  ambiguousNumber: 'Number could be decimal or thousands',
  wrongColumnCount: 'Too few or too many columns',
  repsOutOfRange: `Reps outside 0 to ${formatLimit(MAX_IMPORTED_REP_COUNT)}`,
  weightOutOfRange: `Weight over ${formatLimit(MAX_IMPORTED_WEIGHT_KG)} kg`,
  timeOutOfRange: `Time outside 0 to ${MAX_IMPORTED_DURATION_SEC / 3600} hours`,
  distanceOutOfRange: `Distance outside 0 to ${formatLimit(MAX_IMPORTED_DISTANCE_M / 1000)} km`,
};
