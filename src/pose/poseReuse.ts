import type { Size } from '@/math/size';
import type { PoseEstimate } from './decodePose';
import type { PixelFrame } from './pixelFrame';
import { measurePatchShift, type PixelPatch, samplePatch } from './pixelPatch';
import { KEYPOINT_NAMES } from './poseSequence';

/** Three frames at 15 fps, with a margin for jitter. It also bounds the delay of a live cue. */
export const MAX_REUSE_DURATION_MS = 220;
/** Distance between a patch's samples, in body sizes. A patch then spans a limb and its outline. */
const PATCH_SPACING = 0.022;
/**
 * The model runs once the shift of any joint's patch, in sample spacings, times the age of the pose
 * reaches this: 0.8 spacings, about 4 cm, after one frame, and a third of that after three. A long
 * run costs the analysis more readings than a short one, so it needs a stiller lifter.
 */
const MAX_SHIFT_TIMES_AGE_MS = 53;
/** One frame at 15 fps. A faster stream gets no larger shift, since the measure saturates near 1. */
const MIN_AGE_MS = 1000 / 15;
/**
 * Upper bound of the body size, as a fraction of the frame's longer side. In a close-up the region
 * is larger than the frame, and a threshold in proportion to it would hide an arm's movement.
 */
const MAX_BODY_SIZE = 0.7;
/**
 * A pose is not reused when a visible joint lies further than this, in body sizes, from the
 * inference before it. Repeating an outlier would carry it through the analysis's median filter.
 */
const MAX_JOINT_STEP = 0.07;
const MIN_VISIBLE_CONFIDENCE = 0.5;
/** The ears lie inside the nose's patch. */
const PATCH_KEYPOINT_NAMES = KEYPOINT_NAMES.filter((name) => !name.endsWith('Ear'));

/** The last inferred pose, with the pixels around its joints on the frame that it came from. */
export interface ReusablePose {
  estimate: PoseEstimate;
  timestampMs: number;
  patches: PixelPatch[];
}

function computeBodySize({ region }: PoseEstimate, { width, height }: Size): number {
  'worklet';
  return Math.min(region.size, MAX_BODY_SIZE * Math.max(width, height));
}

function isConfirmed(estimate: PoseEstimate, previous: PoseEstimate, size: Size): boolean {
  'worklet';
  const maxStep = MAX_JOINT_STEP * computeBodySize(estimate, size);
  return PATCH_KEYPOINT_NAMES.every((name) => {
    const { x, y, confidence } = estimate.joints[name];
    const origin = previous.joints[name];
    const step = Math.hypot((x - origin.x) * size.width, (y - origin.y) * size.height);
    return confidence < MIN_VISIBLE_CONFIDENCE || step <= maxStep;
  });
}

/** estimate was inferred on frame. Returns null unless the previous frame's estimate confirms it. */
export function createReusablePose(
  estimate: PoseEstimate | null,
  previous: PoseEstimate | null,
  frame: PixelFrame,
): ReusablePose | null {
  'worklet';
  if (!estimate || !previous || !isConfirmed(estimate, previous, frame)) return null;
  const spacing = PATCH_SPACING * computeBodySize(estimate, frame);
  const patches = PATCH_KEYPOINT_NAMES.map((name) => estimate.joints[name])
    .filter(({ confidence }) => confidence > 0)
    .map(({ x, y }) =>
      samplePatch(frame, { centerX: x * frame.width, centerY: y * frame.height, spacing }),
    );
  return { estimate, timestampMs: frame.timestampMs, patches };
}

export function isPoseRecent(pose: ReusablePose, timestampMs: number): boolean {
  'worklet';
  return timestampMs - pose.timestampMs <= MAX_REUSE_DURATION_MS;
}

/**
 * Returns whether pose still holds on frame. The comparison is with the inferred frame, not the
 * previous one, so that a slow movement accumulates until it is seen.
 */
export function canReusePose(pose: ReusablePose, frame: PixelFrame): boolean {
  'worklet';
  const ageMs = Math.max(MIN_AGE_MS, frame.timestampMs - pose.timestampMs);
  const maxShift = MAX_SHIFT_TIMES_AGE_MS / ageMs;
  return (
    isPoseRecent(pose, frame.timestampMs) &&
    pose.patches.every((patch) => measurePatchShift(patch, frame) < maxShift)
  );
}
