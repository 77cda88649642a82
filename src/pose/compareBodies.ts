import { toDegrees } from '@/math/angles';
import type { Size } from '@/math/size';
import type { PoseEstimate } from './decodePose';
import type { KeypointName } from './poseSequence';
import type { TrackingPlan } from './trackingPlan';

/**
 * Score at which the rank saturates. A higher one would favor a bystander over an occluded lifter.
 */
const SATURATION_SCORE = 0.65;
/** A body whose region is at least this fraction of the frame's longer side is in the foreground. */
const FOREGROUND_SIZE = 0.65;
/** Fraction by which the rank is reduced at the frame's left or right edge. */
const EDGE_PENALTY = 0.8;
/** Fraction by which the rank is reduced when the posture does not occur in the exercise. */
const POSTURE_PENALTY = 0.6;
/** Maximum distance of a supine lifter's wrists below the shoulders, in region sizes. */
const MAX_SUPINE_HAND_DROP = 0.05;

/** Maximum shoulder and hip distance between two estimates of one body, in region sizes. */
const MAX_SAME_BODY_DISTANCE = 0.06;

function isInPosture(
  { region, joints }: PoseEstimate,
  plan: TrackingPlan,
  height: number,
): boolean {
  'worklet';
  const tiltDeg = toDegrees(Math.abs(region.rotation));
  if (tiltDeg < plan.minTiltDeg || tiltDeg > plan.maxTiltDeg) return false;
  // From the foot end a spotter has the lifter's tilt, but holds their hands low.
  const wristY = Math.min(joints.leftWrist.y, joints.rightWrist.y);
  const shoulderY = Math.max(joints.leftShoulder.y, joints.rightShoulder.y);
  return !plan.isSupine || (wristY - shoulderY) * height <= MAX_SUPINE_HAND_DROP * region.size;
}

/**
 * Returns how likely a body is to be the lifter, in 0..1. A lifter frames their own set, so they are
 * large, central and in the exercise's posture; a bystander or a spotter is seldom all three.
 */
export function rankBody(
  estimate: PoseEstimate,
  plan: TrackingPlan,
  { width, height }: Size,
): number {
  'worklet';
  const { region, score } = estimate;
  const relativeSize = Math.min(1, region.size / (FOREGROUND_SIZE * Math.max(width, height)));
  const edgeProximity = Math.min(1, Math.abs((2 * region.centerX) / width - 1));
  return (
    Math.min(1, score / SATURATION_SCORE) *
    relativeSize ** 2 *
    (1 - EDGE_PENALTY * edgeProximity ** 2) *
    (isInPosture(estimate, plan, height) ? 1 : 1 - POSTURE_PENALTY)
  );
}

export function isSameBody(first: PoseEstimate, second: PoseEstimate, size: Size): boolean {
  'worklet';
  // Midpoints are compared, because the model may swap left and right.
  const isMidpointShared = (left: KeypointName, right: KeypointName): boolean => {
    const getDelta = (axis: 'x' | 'y'): number =>
      (first.joints[left][axis] + first.joints[right][axis]) / 2 -
      (second.joints[left][axis] + second.joints[right][axis]) / 2;
    const distance = Math.hypot(getDelta('x') * size.width, getDelta('y') * size.height);
    return distance <= MAX_SAME_BODY_DISTANCE * first.region.size;
  };
  return (
    isMidpointShared('leftShoulder', 'rightShoulder') && isMidpointShared('leftHip', 'rightHip')
  );
}
