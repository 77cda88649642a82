import type { Exercise, Signal } from '../exercises/exercise';
import type { BodyPoints, SidedPose } from './bodyPose';
import { computeDistance, getMidpoint } from './geometry';

/** Trunk length over the distance between the shoulder keypoints, in a typical adult. */
const TRUNK_PER_SHOULDER_WIDTH = 1.35;

/** The exercise's signal in pixels. It needs neither the camera angle nor the facing of the set. */
export function computeSignal(exercise: Exercise, pose: SidedPose): number {
  const { signal } = exercise;
  const leftValue = readSide(signal, pose.left);
  const rightValue = readSide(signal, pose.right);
  if (exercise.workingLimb === 'arm') return Math.max(leftValue, rightValue);
  if (!signal.origin) return (leftValue + rightValue) / 2;

  // The model guesses a hidden arm, so each side counts by its confidence.
  const leftWeight = computeWeight(signal, pose.left);
  const rightWeight = computeWeight(signal, pose.right);
  return (leftValue * leftWeight + rightValue * rightWeight) / (leftWeight + rightWeight);
}

function readSide({ bodyPart, origin, direction }: Signal, points: BodyPoints): number {
  const point = points[bodyPart];
  if (direction === 'backward') {
    const forwardSign = Math.sign(points.knee.x - points.hip.x);
    return ((origin ? points[origin].x : 0) - point.x) * forwardSign;
  }
  const height = point.y - (origin ? points[origin].y : 0);
  return direction === 'up' ? height : -height;
}

function computeWeight({ bodyPart, origin }: Signal, points: BodyPoints): number {
  const confidence = Math.min(points[bodyPart].confidence, points[origin ?? bodyPart].confidence);
  return confidence * confidence + 0.01;
}

/** Trunk length in pixels, from shoulder width when the trunk points at the camera. */
export function computeBodyScale(pose: SidedPose): number {
  return Math.max(
    computeDistance(getMidpoint(pose, 'hip'), getMidpoint(pose, 'shoulder')),
    computeDistance(pose.left.shoulder, pose.right.shoulder) * TRUNK_PER_SHOULDER_WIDTH,
  );
}
