import type { CameraAngle, ProfileId, AnalysisSetup } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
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

export function isYawAccepted(yawDeg: number, cameraAngle: CameraAngle): boolean {
  const { from, to } = ACCEPTED_YAW_RANGES_DEG[cameraAngle];
  return yawDeg >= from && yawDeg <= to;
}

/** The angle that the set was most likely filmed from; null when nobody is in it. */
export function detectCameraAngle(
  sequence: PoseSequence,
  profileId: ProfileId,
): CameraAngle | null {
  return estimateView(sequence, profileId)?.cameraAngle ?? null;
}

/** The detected angle when the body is clearly not at setup.cameraAngle; otherwise null. */
export function findAngleMismatch(
  sequence: PoseSequence,
  setup: AnalysisSetup,
): CameraAngle | null {
  const estimate = estimateView(sequence, setup.profileId);
  return estimate && !isYawAccepted(estimate.yawDeg, setup.cameraAngle)
    ? estimate.cameraAngle
    : null;
}

function estimateView(sequence: PoseSequence, profileId: ProfileId): ViewEstimate | null {
  const profile = getProfile(profileId);
  const samples = sampleSequence(sequence, profile);
  if (samples.length === 0) return null;
  const { reps } = detectReps(samples, profile);
  const yawDeg = computeMedianYawDeg(
    reps.length > 0 ? reps.flatMap((rep) => rep.samples) : samples,
  );
  if (yawDeg > OBLIQUE_YAW_RANGE_DEG.to) return { yawDeg, cameraAngle: 'side' };
  if (yawDeg > OBLIQUE_YAW_RANGE_DEG.from) return { yawDeg, cameraAngle: 'oblique' };
  return { yawDeg, cameraAngle: profile.isLying ? 'foot' : 'front' };
}
