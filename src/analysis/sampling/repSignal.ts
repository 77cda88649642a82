import type { BodyPart } from '@/exercises/measurements';
import type { AnalysisProfile, Signal } from '@/exercises/profiles/profile';
import { cosDeg, sinDeg } from '@/math/angles';
import { clamp } from '@/math/clamp';
import { lerp } from '@/math/interpolation';
import { computeDistance } from '@/math/vector';
import type { Point, Side, SidedPose } from './bodyPose';
import { getMidpoint, interpolatePoint } from './geometry';
import { shiftToLiftingArm } from './liftingArm';

/** Trunk length over the distance between the shoulder keypoints, in a typical adult. */
const TRUNK_PER_SHOULDER_WIDTH = 1.35;

/** The origin follows its keypoint fully from the upper confidence, and barely below the lower. */
const ORIGIN_CONFIDENCE_RANGE = { from: 0.4, to: 0.8 };
const MIN_ORIGIN_GAIN = 0.05;

/** rollDeg is the camera's roll, as far as it is known at this pose. */
type SignalReader = (pose: SidedPose, rollDeg?: number) => number;

/**
 * Reads the exercise's signal, in pixels, from consecutive poses. It needs neither the camera angle
 * nor the facing of the set.
 */
export function createSignalReader(profile: AnalysisProfile): SignalReader {
  const { signal } = profile;
  return signal.origin ? createRelativeReader(profile, signal.origin) : createHeightReader(signal);
}

/** Reads along the true vertical: a rolled camera turns hips that move back into hips that sink. */
function createHeightReader({ bodyPart, direction }: Signal): SignalReader {
  let previousSine = 0;
  let previousCosine = 1;
  let offset = 0;
  return (pose, rollDeg = 0) => {
    const { x, y } = getMidpoint(pose, bodyPart);
    const sine = sinDeg(rollDeg);
    const cosine = cosDeg(rollDeg);
    // A new estimate of the roll is no movement.
    offset += x * (previousSine - sine) + y * (previousCosine - cosine);
    previousSine = sine;
    previousCosine = cosine;
    const height = x * sine + y * cosine + offset;
    return direction === 'up' ? height : -height;
  };
}

function createRelativeReader(
  { signal, workingLimb, alternatingLimb }: AnalysisProfile,
  originPart: BodyPart,
): SignalReader {
  const origins: Partial<Record<Side, Point>> = {};

  // The origin hardly moves during a rep, so it is held while a bar or a bench hides it.
  function readSide(pose: SidedPose, side: Side): number {
    const point = pose[side][originPart];
    const { from, to } = ORIGIN_CONFIDENCE_RANGE;
    const gain = clamp((point.confidence - from) / (to - from), MIN_ORIGIN_GAIN, 1);
    const previousOrigin = origins[side];
    const isImproved =
      !previousOrigin || point.confidence > previousOrigin.confidence + (to - from) / 2;
    const origin = isImproved ? point : interpolatePoint(previousOrigin, point, gain);
    origins[side] = origin;
    return computeTravel(signal, pose, pose[side][signal.bodyPart], origin);
  }

  return (pose) => {
    const leftValue = readSide(pose, 'left');
    const rightValue = readSide(pose, 'right');
    // The resting arm adds a constant, so the working one need not be known, and may alternate.
    if (workingLimb === 'arm') return leftValue + rightValue;

    // The model extrapolates a hidden arm, so each side is weighted by its confidence.
    const leftWeight = pose.left[signal.bodyPart].confidence ** 2 + 0.01;
    const rightWeight = pose.right[signal.bodyPart].confidence ** 2 + 0.01;
    const rightShare = rightWeight / (leftWeight + rightWeight);
    // The mean of two arms stays level while one rises as the other falls.
    return lerp(
      leftValue,
      rightValue,
      alternatingLimb === 'arm' ? shiftToLiftingArm(pose, rightShare) : rightShare,
    );
  };
}

function computeTravel(
  { direction }: Signal,
  pose: SidedPose,
  point: Point,
  origin: Point,
): number {
  if (direction !== 'backward') return direction === 'up' ? point.y - origin.y : origin.y - point.y;
  // The thighs of a seated lifter point forward, whatever the facing and the camera's roll.
  const [hip, knee] = [getMidpoint(pose, 'hip'), getMidpoint(pose, 'knee')];
  const reach = (point.x - origin.x) * (knee.x - hip.x) + (point.y - origin.y) * (knee.y - hip.y);
  return -reach / computeDistance(hip, knee) || 0;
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
