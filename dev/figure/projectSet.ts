import { projectToScreen } from '@/figure/projection';
import { lerp, smoothstep } from '@/math/interpolation';
import { getMidpoint } from '@/math/vector';
import {
  KEYPOINT_NAMES,
  type Joints,
  type KeypointName,
  type PoseFrame,
  type PoseSequence,
} from '@/pose/poseSequence';
import type { DemonstrationSet } from './demonstrationSet';

/** Confidence values that are typical of the tracker on real footage. */
const CONFIDENCES = { inView: 0.9, occluded: 0.4, outOfFrame: 0.05 };
/** A keypoint this near to its opposite on screen, in meters, and behind it, is occluded. */
const OCCLUSION_DISTANCE = { full: 0.04, none: 0.12 };

/** Excludes hips, shoulders and ears, which the model locates accurately when occluded. */
function getOppositeLimbKeypoint(name: KeypointName): KeypointName | undefined {
  const [, side, bodyPart] = /^(left|right)(Elbow|Wrist|Knee|Ankle|Toe)$/.exec(name) ?? [];
  const oppositeName = `${side === 'left' ? 'right' : 'left'}${bodyPart}`;
  return KEYPOINT_NAMES.find((candidate) => candidate === oppositeName);
}

const OPPOSITE_KEYPOINTS = new Map(
  KEYPOINT_NAMES.map((name) => [name, getOppositeLimbKeypoint(name)]),
);

/** The keypoints that a perfect tracker would report at timestampMs. */
export function projectFrame(set: DemonstrationSet, timestampMs: number): PoseFrame {
  const { camera, width, height } = set;
  const { joints } = set.getPose(timestampMs);
  const hipDepth = projectToScreen(camera, getMidpoint(joints.leftHip, joints.rightHip)).depth;
  const entries = KEYPOINT_NAMES.map((name) => {
    const point = projectToScreen(camera, joints[name]);
    const oppositeName = OPPOSITE_KEYPOINTS.get(name);
    const opposite = oppositeName ? projectToScreen(camera, joints[oppositeName]) : point;
    const separation =
      Math.hypot(opposite.x - point.x, opposite.y - point.y) / camera.pointsPerMeter;
    const visibleFraction =
      opposite.depth > point.depth
        ? smoothstep(OCCLUSION_DISTANCE.full, OCCLUSION_DISTANCE.none, separation)
        : 1;
    const isInFrame = point.x >= 0 && point.x <= width && point.y >= 0 && point.y <= height;
    const keypoint = {
      x: point.x / width,
      y: point.y / height,
      z: ((hipDepth - point.depth) * camera.pointsPerMeter) / width,
      confidence: isInFrame
        ? lerp(CONFIDENCES.occluded, CONFIDENCES.inView, visibleFraction)
        : CONFIDENCES.outOfFrame,
    };
    return [name, keypoint];
  });
  return { t: timestampMs, joints: Object.fromEntries(entries) as Joints };
}

export function projectSet(set: DemonstrationSet): PoseSequence {
  return {
    width: set.width,
    height: set.height,
    frames: set.timestampsMs.map((timestampMs) => projectFrame(set, timestampMs)),
  };
}
