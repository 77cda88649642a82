import { MIN_CONFIDENCE } from '@/analysis/sampling/bodyPose';
import { findTimeIndex } from '@/math/arrays';
import { lerp } from '@/math/interpolation';
import type { Size } from '@/math/size';
import { MAX_REUSE_DURATION_MS } from '@/pose/poseReuse';
import {
  isPoseReused,
  type Joints,
  type KeypointName,
  type PoseSequence,
} from '@/pose/poseSequence';

/** Maximum time from an inferred frame at which the skeleton is drawn. It spans a run of reuse. */
const MAX_FRAME_DISTANCE_MS = 300;

const BONES: readonly (readonly [KeypointName, KeypointName])[] = [
  ['leftShoulder', 'rightShoulder'],
  ['leftHip', 'rightHip'],
  ...(['left', 'right'] as const).flatMap(
    (side) =>
      [
        [`${side}Ear`, `${side}Shoulder`],
        [`${side}Shoulder`, `${side}Elbow`],
        [`${side}Elbow`, `${side}Wrist`],
        [`${side}Shoulder`, `${side}Hip`],
        [`${side}Hip`, `${side}Knee`],
        [`${side}Knee`, `${side}Ankle`],
        [`${side}Ankle`, `${side}Toe`],
      ] as const,
  ),
];

export interface SkeletonPaths {
  bones: string;
  /** Zero-length lines, which a round cap draws as dots. */
  joints: string;
}

/**
 * Returns the largest size with picture's aspect ratio inside box, as contentFit "contain" does.
 */
export function computeContainedSize(picture: Size, box: Size): Size {
  const scale = Math.min(box.width / picture.width, box.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

/** A reused frame holds an older pose, which would trail the video. A longer run is an exact rest. */
function listInferredFrames({ frames }: PoseSequence): { timeMs: number; joints: Joints }[] {
  let inferredMs = -Infinity;
  return frames.flatMap((frame, index) => {
    const { t: timeMs, joints } = frame;
    if (!isPoseReused(frames[index - 1], frame)) inferredMs = timeMs;
    else if (timeMs - inferredMs <= MAX_REUSE_DURATION_MS) return [];
    return joints ? { timeMs, joints } : [];
  });
}

/** Returns a function from a time to SVG path data, for a picture that is shown at `size`. */
export function createSkeletonPathBuilder(
  sequence: PoseSequence,
  size: Size,
): (timeMs: number) => SkeletonPaths {
  const frames = listInferredFrames(sequence);
  return (timeMs) => {
    const index = findTimeIndex(frames, timeMs);
    const [first, second = first] = frames
      .slice(Math.max(0, index - 1), index + 1)
      .filter((frame) => Math.abs(frame.timeMs - timeMs) <= MAX_FRAME_DISTANCE_MS);
    if (!first || !second) return { bones: '', joints: '' };

    const fraction =
      first === second ? 0 : (timeMs - first.timeMs) / (second.timeMs - first.timeMs);
    const interpolateField = (name: keyof Joints, field: 'x' | 'y' | 'confidence'): number =>
      lerp(first.joints[name][field], second.joints[name][field], fraction);
    const formatPoint = (name: KeypointName): string =>
      `${(interpolateField(name, 'x') * size.width).toFixed(1)} ${(interpolateField(name, 'y') * size.height).toFixed(1)}`;
    const bones = BONES.filter((bone) =>
      bone.every((name) => interpolateField(name, 'confidence') >= MIN_CONFIDENCE),
    );
    return {
      bones: bones.map(([from, to]) => `M${formatPoint(from)}L${formatPoint(to)}`).join(''),
      joints: [...new Set(bones.flat())].map((name) => `M${formatPoint(name)}h0.01`).join(''),
    };
  };
}
