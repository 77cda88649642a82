import { toDegrees } from '@/math/angles';
import { lerp } from '@/math/interpolation';
import type { Size } from '@/math/size';

import type { Joints, Keypoint } from '@/pose/poseSequence';
import type { Point, SidedPose } from './bodyPose';
import { interpolatePoints } from './geometry';

export interface FramePose extends SidedPose {
  /** 0° when the lifter faces the camera or away from it, and 90° from the side. */
  yawDeg: number;
}

/**
 * A keypoint further outside the frame than this fraction is extrapolated and gets confidence 0.
 */
const OUTSIDE_MARGIN = 0.04;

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

export function interpolateFramePose(start: FramePose, end: FramePose, timeMs: number): FramePose {
  const fraction = (timeMs - start.timeMs) / (end.timeMs - start.timeMs);
  return {
    timeMs,
    yawDeg: lerp(start.yawDeg, end.yawDeg, fraction),
    left: interpolatePoints(start.left, end.left, fraction),
    right: interpolatePoints(start.right, end.right, fraction),
  };
}

/** The angle between the picture plane and the line across the shoulders and hips. */
export function computeYawDeg({ leftShoulder, rightShoulder, leftHip, rightHip }: Joints): number {
  const width = leftShoulder.x - rightShoulder.x + leftHip.x - rightHip.x;
  const depth = leftShoulder.z - rightShoulder.z + leftHip.z - rightHip.z;
  return toDegrees(Math.atan2(Math.abs(depth), Math.abs(width)));
}

function isOutside(fraction: number): boolean {
  return fraction < -OUTSIDE_MARGIN || fraction > 1 + OUTSIDE_MARGIN;
}
