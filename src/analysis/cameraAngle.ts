import { getExercise } from '@/exercises/catalog';
import type { CameraAngle, ExerciseId, FilmingSetup } from '@/exercises/identifiers';
import type { PoseSequence } from '@/pose/poseSequence';
import { computeMedianYawDeg, sampleSequence } from './sampling/poseSampler';
import { detectReps } from './segmentation/detectReps';

interface ViewEstimate {
  /** 0° from the front or the back, and 90° from the side. */
  yawDeg: number;
  cameraAngle: CameraAngle;
}

/** Yaw below the first is read as front, and above the second as side. */
const OBLIQUE_YAW_RANGE_DEG = { from: 20, to: 70 };

/**
 * Yaw ranges accepted for each selected angle. They overlap, so that only a clear mismatch is
 * reported.
 */
const ACCEPTED_YAW_RANGES_DEG: Record<CameraAngle, { from: number; to: number }> = {
  front: { from: 0, to: 35 },
  foot: { from: 0, to: 45 },
  oblique: { from: 10, to: 78 },
  side: { from: 50, to: 90 },
};

/** The angle that the set was most likely filmed from; null when nobody is in it. */
export function detectCameraAngle(
  sequence: PoseSequence,
  exerciseId: ExerciseId,
): CameraAngle | null {
  return estimateView(sequence, exerciseId)?.cameraAngle ?? null;
}

/** The detected angle when the body is clearly not at setup.cameraAngle; otherwise null. */
export function findAngleMismatch(sequence: PoseSequence, setup: FilmingSetup): CameraAngle | null {
  const estimate = estimateView(sequence, setup.exerciseId);
  const { from, to } = ACCEPTED_YAW_RANGES_DEG[setup.cameraAngle];
  return estimate && (estimate.yawDeg < from || estimate.yawDeg > to) ? estimate.cameraAngle : null;
}

function estimateView(sequence: PoseSequence, exerciseId: ExerciseId): ViewEstimate | null {
  const exercise = getExercise(exerciseId);
  const samples = sampleSequence(sequence, exercise);
  if (samples.length === 0) return null;
  const { reps } = detectReps(samples, exercise);
  const yawDeg = computeMedianYawDeg(
    reps.length > 0 ? reps.flatMap((rep) => rep.samples) : samples,
  );
  if (yawDeg > OBLIQUE_YAW_RANGE_DEG.to) return { yawDeg, cameraAngle: 'side' };
  if (yawDeg > OBLIQUE_YAW_RANGE_DEG.from) return { yawDeg, cameraAngle: 'oblique' };
  return { yawDeg, cameraAngle: exercise.isLying ? 'foot' : 'front' };
}
