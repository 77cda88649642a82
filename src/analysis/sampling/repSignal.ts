import type { AnalysisProfile, Signal } from '@/exercises/profiles/profile';
import { clamp } from '@/math/clamp';
import { computeDistance } from '@/math/vector';
import type { Point, Side, SidedPose } from './bodyPose';
import { getMidpoint, interpolatePoint } from './geometry';

/** Trunk length over the distance between the shoulder keypoints, in a typical adult. */
const TRUNK_PER_SHOULDER_WIDTH = 1.35;

/** The origin follows its keypoint fully from the upper confidence, and barely below the lower. */
const ORIGIN_CONFIDENCE_RANGE = { from: 0.4, to: 0.8 };
const MIN_ORIGIN_GAIN = 0.05;

/**
 * Reads the exercise's signal, in pixels, from consecutive poses. It needs neither the camera angle
 * nor the facing of the set.
 */
export function createSignalReader({
  signal,
  workingLimb,
}: AnalysisProfile): (pose: SidedPose) => number {
  const origins: Partial<Record<Side, Point>> = {};

  // The origin hardly moves during a rep, so it is held while a bar or a bench hides it.
  function readSide(pose: SidedPose, side: Side): number {
    if (!signal.origin) return computeTravel(signal, pose, side, null);
    const point = pose[side][signal.origin];
    const { from, to } = ORIGIN_CONFIDENCE_RANGE;
    const gain = clamp((point.confidence - from) / (to - from), MIN_ORIGIN_GAIN, 1);
    const previousOrigin = origins[side];
    const isImproved =
      !previousOrigin || point.confidence > previousOrigin.confidence + (to - from) / 2;
    const origin = isImproved ? point : interpolatePoint(previousOrigin, point, gain);
    origins[side] = origin;
    return computeTravel(signal, pose, side, origin);
  }

  return (pose) => {
    const leftValue = readSide(pose, 'left');
    const rightValue = readSide(pose, 'right');
    // The supporting arm adds a constant, so the working one need not be known.
    if (workingLimb === 'arm') return leftValue + rightValue;
    if (!signal.origin) return (leftValue + rightValue) / 2;

    // The model extrapolates a hidden arm, so each side is weighted by its confidence.
    const leftWeight = pose.left[signal.bodyPart].confidence ** 2 + 0.01;
    const rightWeight = pose.right[signal.bodyPart].confidence ** 2 + 0.01;
    return (leftValue * leftWeight + rightValue * rightWeight) / (leftWeight + rightWeight);
  };
}

function computeTravel(
  { bodyPart, direction }: Signal,
  pose: SidedPose,
  side: Side,
  origin: Point | null,
): number {
  const point = pose[side][bodyPart];
  if (direction === 'backward') {
    // The thighs of a seated lifter point forward, whatever the facing and the camera's roll.
    const [hip, knee] = [getMidpoint(pose, 'hip'), getMidpoint(pose, 'knee')];
    const { x, y } = origin ?? hip;
    const reach = (point.x - x) * (knee.x - hip.x) + (point.y - y) * (knee.y - hip.y);
    return -reach / computeDistance(hip, knee) || 0;
  }
  const height = point.y - (origin?.y ?? 0);
  return direction === 'up' ? height : -height;
}

/** Confidence of the signal's moving keypoint, on the side that is tracked better. */
export function getSignalConfidence({ signal }: AnalysisProfile, pose: SidedPose): number {
  return Math.max(pose.left[signal.bodyPart].confidence, pose.right[signal.bodyPart].confidence);
}

/** Trunk length in pixels, from shoulder width when the trunk points at the camera. */
export function computeBodyScale(pose: SidedPose): number {
  return Math.max(
    computeDistance(getMidpoint(pose, 'hip'), getMidpoint(pose, 'shoulder')),
    computeDistance(pose.left.shoulder, pose.right.shoulder) * TRUNK_PER_SHOULDER_WIDTH,
  );
}
