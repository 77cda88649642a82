import type { Exercise } from './exercise';
import { EXERCISE_IDS, type ExerciseId } from './identifiers';
import { DIPS, PUSH_UP } from './profiles/bodyweightPresses';
import { HALF_DEADLIFT } from './profiles/hinges';
import {
  BARBELL_BENCH_PRESS,
  DUMBBELL_BENCH_PRESS,
  INCLINE_DUMBBELL_PRESS,
} from './profiles/lyingPresses';
import { SEATED_CABLE_ROW, SINGLE_ARM_ROW } from './profiles/rows';
import { LATERAL_RAISE, SEATED_DUMBBELL_SHOULDER_PRESS } from './profiles/shoulderLifts';
import { BACK_SQUAT, BODYWEIGHT_SQUAT, BULGARIAN_SPLIT_SQUAT } from './profiles/squats';
import { LAT_PULLDOWN, PULL_UP } from './profiles/verticalPulls';

const EXERCISES_BY_ID: Record<ExerciseId, Exercise> = {
  'bodyweight-squat': BODYWEIGHT_SQUAT,
  'bulgarian-split-squat': BULGARIAN_SPLIT_SQUAT,
  'back-squat': BACK_SQUAT,
  'push-up': PUSH_UP,
  dips: DIPS,
  'dumbbell-bench-press': DUMBBELL_BENCH_PRESS,
  'incline-dumbbell-press': INCLINE_DUMBBELL_PRESS,
  'barbell-bench-press': BARBELL_BENCH_PRESS,
  'lateral-raise': LATERAL_RAISE,
  'seated-dumbbell-shoulder-press': SEATED_DUMBBELL_SHOULDER_PRESS,
  'half-deadlift': HALF_DEADLIFT,
  'single-arm-row': SINGLE_ARM_ROW,
  'seated-cable-row': SEATED_CABLE_ROW,
  'lat-pulldown': LAT_PULLDOWN,
  'pull-up': PULL_UP,
};

export function getExercise(exerciseId: ExerciseId): Exercise {
  return EXERCISES_BY_ID[exerciseId];
}

/** Every exercise, in display order. */
export const EXERCISES: readonly Exercise[] = EXERCISE_IDS.map(getExercise);
