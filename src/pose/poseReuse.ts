import type { PixelFrame } from './pixelFrame';
import { measurePatchShift, type PixelPatch, samplePatch } from './pixelPatch';
import {
  computeBodySize,
  type InferredPose,
  isMovementSteady,
  MONITORED_KEYPOINT_NAMES,
} from './poseSteadiness';

/** Three frames at 15 fps, with a margin for jitter. It also bounds the delay of a live cue. */
export const MAX_REUSE_DURATION_MS = 220;
/**
 * One frame at 15 fps, with a margin for jitter. A pose of this age is reused whatever the pixels
 * show: even at an acceleration of 1 g, a joint is within 2 cm of its interpolated position.
 */
const MAX_MOVING_REUSE_DURATION_MS = 90;
/** Distance between a patch's samples, in body sizes. A patch then spans a limb and its outline. */
const PATCH_SPACING = 0.022;
/**
 * The model runs once the shift of any joint's patch, in sample spacings, times the age of the pose
 * reaches this: 0.4 spacings, about 2 cm, after two frames. A long run costs the analysis more
 * readings than a short one, so it needs a stiller lifter.
 */
const MAX_SHIFT_TIMES_AGE_MS = 53;

/** The last inferred pose, with the pixels around its joints on the frame that it came from. */
export interface ReusablePose extends InferredPose {
  patches: PixelPatch[];
}

/**
 * recentPoses are the last three inferences, of which the last ran on frame. Returns null unless
 * they show a steady movement.
 */
export function createReusablePose(
  recentPoses: readonly InferredPose[],
  frame: PixelFrame,
): ReusablePose | null {
  'worklet';
  const [first, middle, last] = recentPoses;
  if (!first || !middle || !last || !isMovementSteady(first, middle, last, frame)) return null;
  const spacing = PATCH_SPACING * computeBodySize(last.estimate, frame);
  const patches = MONITORED_KEYPOINT_NAMES.map((name) => last.estimate.joints[name])
    .filter(({ confidence }) => confidence > 0)
    .map(({ x, y }) =>
      samplePatch(frame, { centerX: x * frame.width, centerY: y * frame.height, spacing }),
    );
  return { ...last, patches };
}

function isPoseRecent(pose: ReusablePose, timestampMs: number): boolean {
  'worklet';
  return timestampMs - pose.timestampMs <= MAX_REUSE_DURATION_MS;
}

/**
 * Returns whether frame needs no inference. Its pixels are compared with the inferred frame, not the
 * previous one, so that a slow movement accumulates until it is seen.
 */
export function canReusePose(pose: ReusablePose, frame: PixelFrame): boolean {
  'worklet';
  const ageMs = frame.timestampMs - pose.timestampMs;
  if (ageMs <= MAX_MOVING_REUSE_DURATION_MS) return true;
  const maxShift = MAX_SHIFT_TIMES_AGE_MS / ageMs;
  return (
    isPoseRecent(pose, frame.timestampMs) &&
    pose.patches.every((patch) => measurePatchShift(patch, frame) < maxShift)
  );
}
