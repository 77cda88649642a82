import type { CameraAngle, ProfileId } from '@/exercises/identifiers';
import type { Deviation } from '@/figure/deviation';

export const SAMPLE_WEEK_COUNT = 12;

export interface PlannedFilming {
  setIndex: number;
  cameraAngle: CameraAngle;
  /** Lists one rep's deviation in each of the latest sessions of the exercise, oldest first. */
  deviations: Deviation[];
  /** Sets the final status of the most recent of these sets. */
  lastStatus?: 'pending' | 'failed';
}

export interface PlannedExercise {
  exerciseId: ProfileId;
  repCounts: number[];
  /** Null is bodyweight, which gains reps instead. */
  load: { startKg: number; stepKg: number; weeksPerStep: number } | null;
  filmings?: PlannedFilming[];
}

function planExercise(
  exerciseId: ProfileId,
  repCounts: number[],
  load: [startKg: number, stepKg: number, weeksPerStep: number] | null,
  filmings?: PlannedFilming[],
): PlannedExercise {
  return {
    exerciseId,
    repCounts,
    load: load && { startKg: load[0], stepKg: load[1], weeksPerStep: load[2] },
    filmings,
  };
}

// Trunk lean decreases over the weeks, then increases in the last set, which becomes the focus.
const SQUAT_FILMINGS: PlannedFilming[] = [
  { setIndex: 0, cameraAngle: 'side', deviations: [{ trunk: 3 }] },
  {
    setIndex: 1,
    cameraAngle: 'side',
    deviations: [
      { trunk: 21, depth: 18 },
      { trunk: 18, depth: 15 },
      { trunk: 19, depth: 16 },
      { trunk: 16, depth: 7 },
      { trunk: 13, depth: 5 },
      { trunk: 14, depth: 6 },
      { trunk: 7, depth: 3 },
      { trunk: 12, depth: 4 },
      { trunk: 6, depth: 2 },
      { trunk: 12, depth: 3 },
      { trunk: 14, depth: 2 },
    ],
  },
  { setIndex: 2, cameraAngle: 'side', deviations: [{ trunk: 5 }], lastStatus: 'pending' },
];

const BENCH_FILMINGS: PlannedFilming[] = [
  {
    setIndex: 1,
    cameraAngle: 'foot',
    deviations: [14, 12, 4, 3, 2].map((symmetry) => ({ symmetry })),
  },
];

const PULL_UP_FILMINGS: PlannedFilming[] = [
  { setIndex: 0, cameraAngle: 'front', deviations: [-50, -12, -8, -5].map((tempo) => ({ tempo })) },
  { setIndex: 2, cameraAngle: 'front', deviations: [{}], lastStatus: 'failed' },
];

/** The key is the number of days since Monday. */
export const SAMPLE_SESSIONS: Partial<Record<number, PlannedExercise[]>> = {
  0: [
    planExercise('back-squat', [5, 5, 5, 4], [67.5, 2.5, 2], SQUAT_FILMINGS),
    planExercise('bulgarian-split-squat', [10, 10, 9], [10, 2, 3]),
    planExercise('half-deadlift', [6, 6, 5], [80, 5, 3]),
  ],
  2: [
    planExercise('barbell-bench-press', [6, 6, 5, 5], [52.5, 2.5, 3], BENCH_FILMINGS),
    planExercise('seated-dumbbell-shoulder-press', [10, 9, 8], [14, 2, 5]),
    planExercise('lateral-raise', [14, 12, 12], [6, 1, 4]),
    planExercise('dips', [8, 7], null),
  ],
  5: [
    planExercise('pull-up', [5, 4, 3], null, PULL_UP_FILMINGS),
    planExercise('seated-cable-row', [10, 10, 10], [45, 2.5, 2]),
    planExercise('single-arm-row', [10, 10, 8], [22, 2, 4]),
  ],
};
