import type { SetFields } from '@/domain/log/setValues';
import type { CameraAngle } from '@/exercises/identifiers';
import type { ExerciseId } from '@/exercises/library/exercise';
import type { Deviation } from '@/figure/deviation';

export const SAMPLE_WEEK_COUNT = 12;

export interface SampleFilming {
  /** Counts the working sets, from 0. */
  setIndex: number;
  cameraAngle: CameraAngle;
  /** Lists one rep's deviation in each of the latest sessions of the exercise, oldest first. */
  deviations: Deviation[];
  /** Sets the final status of the most recent of these sets. */
  lastStatus?: 'pending' | 'failed';
}

export interface SampleExercise {
  exerciseId: ExerciseId;
  /** Holds the first week's reps or, for a timed exercise, seconds. */
  counts: number[];
  /** Without a load, the counts increase instead. */
  load?: [startKg: number, stepKg: number, weeksPerStep: number];
  isTimed?: boolean;
  warmUps?: [weightKg: number, repCount: number][];
  lastSetFields?: Partial<SetFields>;
  restDurationSec?: number;
  note?: string;
  supersetId?: string;
  filmings?: SampleFilming[];
}

export interface SampleWorkout {
  name: string;
  exercises: SampleExercise[];
}

// Depth is flagged early and resolves. Lean is flagged at the heaviest weights, and is the focus.
const SQUAT_FILMINGS: SampleFilming[] = [
  { setIndex: 0, cameraAngle: 'side', deviations: [{ trunk: 3 }] },
  {
    setIndex: 1,
    cameraAngle: 'side',
    deviations: [
      { trunk: 2, depth: 18 },
      { trunk: 1, depth: 15 },
      { trunk: 3, depth: 16 },
      { trunk: 2, depth: 7 },
      { trunk: 4, depth: 5 },
      { trunk: 3, depth: 6 },
      { trunk: 5, depth: 3 },
      { trunk: 4, depth: 4 },
      { trunk: 6, depth: 2 },
      { trunk: 12, depth: 3 },
      { trunk: 14, depth: 2 },
    ],
  },
  { setIndex: 2, cameraAngle: 'side', deviations: [{ trunk: 5 }], lastStatus: 'pending' },
];

const BENCH_FILMINGS: SampleFilming[] = [
  {
    setIndex: 1,
    cameraAngle: 'foot',
    deviations: [14, 12, 4, 3, 2].map((symmetry) => ({ symmetry })),
  },
];

const PULL_UP_FILMINGS: SampleFilming[] = [
  { setIndex: 0, cameraAngle: 'front', deviations: [-50, -12, -8, -5].map((tempo) => ({ tempo })) },
  { setIndex: 2, cameraAngle: 'front', deviations: [{}], lastStatus: 'failed' },
];

const LEGS: SampleExercise[] = [
  {
    exerciseId: 'back-squat',
    counts: [5, 5, 5],
    load: [72.5, 2.5, 1],
    warmUps: [
      [40, 8],
      [60, 3],
    ],
    lastSetFields: { rpe: 9 },
    restDurationSec: 180,
    note: 'Safeties on 7',
    filmings: SQUAT_FILMINGS,
  },
  { exerciseId: 'romanian-deadlift', counts: [8, 8, 8], load: [70, 2.5, 3], restDurationSec: 120 },
  {
    exerciseId: 'leg-extension',
    counts: [12, 12, 12],
    load: [40, 5, 5],
    supersetId: 'leg-extension',
  },
  {
    exerciseId: 'lying-leg-curl',
    counts: [12, 12, 10],
    load: [35, 5, 7],
    supersetId: 'leg-extension',
  },
  {
    exerciseId: 'standing-calf-raise',
    counts: [15, 15, 15],
    load: [50, 5, 5],
    restDurationSec: 60,
  },
];

const PUSH: SampleExercise[] = [
  {
    exerciseId: 'barbell-bench-press',
    counts: [6, 6, 5],
    load: [60, 2.5, 3],
    warmUps: [[40, 8]],
    lastSetFields: { type: 'failure' },
    restDurationSec: 150,
    filmings: BENCH_FILMINGS,
  },
  { exerciseId: 'seated-dumbbell-shoulder-press', counts: [10, 9, 8], load: [14, 2, 5] },
  { exerciseId: 'dips', counts: [8, 7, 6] },
  { exerciseId: 'lateral-raise', counts: [14, 12, 12], load: [6, 1, 4], restDurationSec: 60 },
  { exerciseId: 'triceps-pushdown', counts: [12, 12], load: [22.5, 2.5, 5], restDurationSec: 60 },
];

const PULL: SampleExercise[] = [
  { exerciseId: 'pull-up', counts: [5, 4, 3], restDurationSec: 150, filmings: PULL_UP_FILMINGS },
  { exerciseId: 'assisted-pull-up', counts: [8, 8], load: [30, -2.5, 3] },
  { exerciseId: 'seated-cable-row', counts: [10, 10, 10], load: [45, 2.5, 2] },
  { exerciseId: 'barbell-curl', counts: [10, 10, 8], load: [25, 2.5, 5], restDurationSec: 60 },
  { exerciseId: 'plank', counts: [45, 40], isTimed: true, restDurationSec: 60 },
];

/** The key is the number of days since Monday. */
export const SAMPLE_WORKOUTS: Partial<Record<number, SampleWorkout>> = {
  0: { name: 'Legs', exercises: LEGS },
  2: { name: 'Push', exercises: PUSH },
  5: { name: 'Pull', exercises: PULL },
};
