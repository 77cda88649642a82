import { toDegrees, wrapRadians } from '@/math/angles';
import { lerp } from '@/math/interpolation';
import type { Size } from '@/math/size';
import type { PoseEstimate } from './decodePose';
import { KEYPOINT_NAMES, type KeypointName } from './poseSequence';

/**
 * Upper bound of the body size, as a fraction of the frame's longer side. In a close-up the region
 * is larger than the frame, and a threshold in proportion to it would hide an arm's movement.
 */
const MAX_BODY_SIZE = 0.7;
/**
 * How far a visible joint may lie from the line between its neighbors in time, in body sizes: about
 * 5 cm. An outlier exceeds it, as do unsteady tracking and a sharp turnaround.
 */
const MAX_INTERPOLATION_ERROR = 0.022;
export const MIN_VISIBLE_CONFIDENCE = 0.5;
/**
 * A visible joint's confidence may fall to this fraction of its last value. The analysis bridges one
 * frame with less, but reads a run of them as a gap.
 */
const MIN_CONFIDENCE_RATIO = 0.6;
/**
 * The model's output follows its input rotation, so one inference corrects only part of the region's
 * error. With fewer inferences, the region lags behind a trunk that turns faster than this.
 */
const MAX_ROTATION_DEG_PER_SEC = 20;

/** The ears move with the nose. */
export const MONITORED_KEYPOINT_NAMES = KEYPOINT_NAMES.filter((name) => !name.endsWith('Ear'));

export interface InferredPose {
  estimate: PoseEstimate;
  timestampMs: number;
}

/** Returns the length, in pixels, that thresholds on a body's movement are relative to. */
export function computeBodySize({ region }: PoseEstimate, { width, height }: Size): number {
  'worklet';
  return Math.min(region.size, MAX_BODY_SIZE * Math.max(width, height));
}

/** Returns how far a joint of the middle pose lies from its interpolated position, in pixels. */
export function computeLineDistance(
  [first, middle, last]: [InferredPose, InferredPose, InferredPose],
  name: KeypointName,
  { width, height }: Size,
): number {
  'worklet';
  const fraction =
    (middle.timestampMs - first.timestampMs) / (last.timestampMs - first.timestampMs);
  const start = first.estimate.joints[name];
  const end = last.estimate.joints[name];
  const { x, y } = middle.estimate.joints[name];
  return Math.hypot(
    (lerp(start.x, end.x, fraction) - x) * width,
    (lerp(start.y, end.y, fraction) - y) * height,
  );
}

/**
 * Returns whether three consecutive inferences agree on one smooth movement, or on a rest, so that
 * interpolation can replace an inference beside them.
 */
export function isMovementSteady(
  first: InferredPose,
  middle: InferredPose,
  last: InferredPose,
  frameSize: Size,
): boolean {
  'worklet';
  const durationMs = last.timestampMs - first.timestampMs;
  const rotation = wrapRadians(last.estimate.region.rotation - first.estimate.region.rotation);
  if (Math.abs(toDegrees(rotation)) >= (MAX_ROTATION_DEG_PER_SEC * durationMs) / 1000) return false;

  const maxError = MAX_INTERPOLATION_ERROR * computeBodySize(last.estimate, frameSize);
  return MONITORED_KEYPOINT_NAMES.every((name) => {
    const { confidence } = middle.estimate.joints[name];
    const end = last.estimate.joints[name];
    if (end.confidence < MIN_VISIBLE_CONFIDENCE) {
      const wasVisible = confidence >= MIN_VISIBLE_CONFIDENCE;
      return !wasVisible || end.confidence >= confidence * MIN_CONFIDENCE_RATIO;
    }
    return computeLineDistance([first, middle, last], name, frameSize) <= maxError;
  });
}
