import type { Size } from '@/math/size';

export const KEYPOINT_NAMES = [
  'nose',
  'leftEar',
  'rightEar',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
  'leftToe',
  'rightToe',
] as const;

export type KeypointName = (typeof KEYPOINT_NAMES)[number];

export interface Keypoint {
  /** Fraction of the upright, unmirrored frame's width. */
  x: number;
  /** Fraction of the frame's height, increasing downward. */
  y: number;
  /** Depth from the hip center in frame widths, negative toward the camera. */
  z: number;
  confidence: number;
}

export type Joints = Record<KeypointName, Keypoint>;

export interface PoseFrame {
  /** Milliseconds from the start of the video. */
  t: number;
  /** Null when no person is tracked. */
  joints: Joints | null;
}

export interface PoseSequence extends Size {
  frames: PoseFrame[];
}

/**
 * Returns whether the tracker repeated the joints of `previous` in `frame` instead of running the
 * model. The analysis interpolates such a frame, and takes no tracking noise from it.
 */
export function isPoseReused(previous: PoseFrame | undefined, { joints }: PoseFrame): boolean {
  const previousJoints = previous?.joints;
  if (!joints || !previousJoints) return false;
  return KEYPOINT_NAMES.every(
    (name) =>
      joints[name].x === previousJoints[name].x && joints[name].y === previousJoints[name].y,
  );
}
