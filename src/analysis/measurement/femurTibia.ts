import type { CameraAngle } from '@/exercises/identifiers';
import type { MeasurementId } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { clamp } from '@/math/clamp';
import { computeMean, computeMedian } from '@/math/statistics';
import { computeDistance } from '@/math/vector';
import { MIN_CONFIDENCE, type BodyPoints } from '../sampling/bodyPose';
import type { Cycle } from '../segmentation/cycle';

export const MIN_FEMUR_SAMPLE_COUNT = 3;

const ALLOWANCE_DEG_PER_RATIO = 20;
const MAX_ALLOWANCE_DEG = 8;

/** A ratio outside this is a misplaced keypoint. */
const HUMAN_RATIO_RANGE = { from: 0.7, to: 1.6 };

/** The mean of the sets' samples, or null until there are enough of them. */
export function getUsableFemurTibiaRatio(samples: readonly number[]): number | null {
  return samples.length >= MIN_FEMUR_SAMPLE_COUNT ? computeMean(samples) : null;
}

/** A longer femur needs more lean to keep the weight over the feet. */
export function computeFemurAllowanceDeg(ratio: number | null): number {
  return Math.round(clamp(((ratio ?? 1) - 1) * ALLOWANCE_DEG_PER_RATIO, 0, MAX_ALLOWANCE_DEG));
}

export function getMetricAllowanceDeg(
  profile: AnalysisProfile,
  measurementId: MeasurementId,
  ratio: number | null,
): number {
  const isSquatLean = profile.pattern === 'squat' && measurementId === 'trunkLean';
  return isSquatLean ? computeFemurAllowanceDeg(ratio) : 0;
}

/** Read while standing, when neither segment is foreshortened. */
export function measureFemurTibiaSample(
  profile: AnalysisProfile,
  cameraAngle: CameraAngle,
  reps: readonly Cycle[],
): number | null {
  if (profile.pattern !== 'squat' || profile.workingLimb || cameraAngle !== 'side') return null;
  const ratios = reps
    .flatMap(({ start, end }) => [start.left, start.right, end.left, end.right])
    .filter(isLegTracked)
    .map(({ hip, knee, ankle }) => computeDistance(hip, knee) / computeDistance(knee, ankle))
    .filter((ratio) => ratio >= HUMAN_RATIO_RANGE.from && ratio <= HUMAN_RATIO_RANGE.to);
  return ratios.length > 0 ? Math.round(computeMedian(ratios) * 1000) / 1000 : null;
}

function isLegTracked({ hip, knee, ankle }: BodyPoints): boolean {
  return Math.min(hip.confidence, knee.confidence, ankle.confidence) >= MIN_CONFIDENCE;
}
