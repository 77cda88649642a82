import type { BodyPart } from '@/exercises/measurements';
import { toDegrees } from '@/math/angles';
import type { Size } from '@/math/size';
import { computeDistance } from '@/math/vector';
import type { Joints, Keypoint } from '@/pose/poseSequence';
import type { BodyPoints, Point, SidedPose } from './bodyPose';

export interface FramePose extends SidedPose {
  /** 0° when the lifter faces the camera or away from it, and 90° from the side. */
  yawDeg: number;
}

/**
 * A keypoint further outside the frame than this fraction is extrapolated and gets confidence 0.
 */
const OUTSIDE_MARGIN = 0.04;

/** Sides are exchanged only when that at least halves the limbs' travel since the last frame. */
const SWAP_TRAVEL_RATIO = 0.5;

const LIMBS: readonly (readonly BodyPart[])[] = [
  ['shoulder', 'elbow', 'wrist'],
  ['hip', 'knee', 'ankle', 'toe'],
];

/** Converts to pixels with y up, since angles in normalized coordinates depend on the aspect ratio. */
export function createFramePose(timeMs: number, joints: Joints, size: Size): FramePose {
  const toPoint = ({ x, y, confidence }: Keypoint): Point => ({
    x: x * size.width,
    y: (1 - y) * size.height,
    confidence: isOutside(x) || isOutside(y) ? 0 : confidence,
  });
  const nose = toPoint(joints.nose);
  return {
    timeMs,
    yawDeg: computeYawDeg(joints),
    left: {
      nose,
      ear: toPoint(joints.leftEar),
      shoulder: toPoint(joints.leftShoulder),
      elbow: toPoint(joints.leftElbow),
      wrist: toPoint(joints.leftWrist),
      hip: toPoint(joints.leftHip),
      knee: toPoint(joints.leftKnee),
      ankle: toPoint(joints.leftAnkle),
      toe: toPoint(joints.leftToe),
    },
    right: {
      nose,
      ear: toPoint(joints.rightEar),
      shoulder: toPoint(joints.rightShoulder),
      elbow: toPoint(joints.rightElbow),
      wrist: toPoint(joints.rightWrist),
      hip: toPoint(joints.rightHip),
      knee: toPoint(joints.rightKnee),
      ankle: toPoint(joints.rightAnkle),
      toe: toPoint(joints.rightToe),
    },
  };
}

/** The angle between the picture plane and the line across the shoulders and hips. */
function computeYawDeg({ leftShoulder, rightShoulder, leftHip, rightHip }: Joints): number {
  const width = leftShoulder.x - rightShoulder.x + leftHip.x - rightHip.x;
  const depth = leftShoulder.z - rightShoulder.z + leftHip.z - rightHip.z;
  return toDegrees(Math.atan2(Math.abs(depth), Math.abs(width)));
}

function isOutside(fraction: number): boolean {
  return fraction < -OUTSIDE_MARGIN || fraction > 1 + OUTSIDE_MARGIN;
}

/** Undoes, in `pose`, the model's exchanges of left and right limbs between frames. */
export function alignSides(pose: SidedPose, previous: SidedPose): void {
  const { left, right } = pose;
  for (const limb of LIMBS) {
    const unswappedTravel =
      sumTravel(limb, previous.left, left) + sumTravel(limb, previous.right, right);
    const swappedTravel =
      sumTravel(limb, previous.left, right) + sumTravel(limb, previous.right, left);
    if (swappedTravel >= unswappedTravel * SWAP_TRAVEL_RATIO) continue;
    for (const bodyPart of limb) {
      [left[bodyPart], right[bodyPart]] = [right[bodyPart], left[bodyPart]];
    }
  }
}

function sumTravel(limb: readonly BodyPart[], from: BodyPoints, to: BodyPoints): number {
  return limb.reduce((sum, bodyPart) => sum + computeDistance(from[bodyPart], to[bodyPart]), 0);
}
