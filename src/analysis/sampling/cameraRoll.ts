import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { computeDistance } from '@/math/vector';
import { MIN_CONFIDENCE, type SidedPose } from './bodyPose';
import { computeLeanDeg, getMidpoint } from './geometry';

/** A body is straight when ankles to shoulders is this fraction of the sum of its segments. */
const MIN_STRAIGHTNESS = 0.97;

/** A straight body that is further than this from the frame's vertical is not standing. */
const MAX_ROLL_DEG = 30;

/**
 * Returns a function over consecutive poses that estimates the camera's roll: the mean lean of the
 * lifter while standing straight, positive toward +x. It is null until the lifter has stood.
 */
export function createRollEstimator({
  posture,
  workingLimb,
}: AnalysisProfile): (pose: SidedPose) => number | null {
  // A seated lifter, or one with a foot on a bench, is straight without being vertical.
  if (posture !== 'upright' || workingLimb === 'leg') return () => null;
  let sumDeg = 0;
  let count = 0;
  return (pose) => {
    const leanDeg = measureStandingLeanDeg(pose);
    if (leanDeg !== null && Math.abs(leanDeg) <= MAX_ROLL_DEG) {
      sumDeg += leanDeg;
      count++;
    }
    return count > 0 ? sumDeg / count : null;
  };
}

function measureStandingLeanDeg(pose: SidedPose): number | null {
  const ankle = getMidpoint(pose, 'ankle');
  if (ankle.confidence < MIN_CONFIDENCE) return null;
  const knee = getMidpoint(pose, 'knee');
  const hip = getMidpoint(pose, 'hip');
  const shoulder = getMidpoint(pose, 'shoulder');
  const length =
    computeDistance(ankle, knee) + computeDistance(knee, hip) + computeDistance(hip, shoulder);
  if (computeDistance(ankle, shoulder) <= length * MIN_STRAIGHTNESS) return null;
  return computeLeanDeg(ankle, shoulder);
}
