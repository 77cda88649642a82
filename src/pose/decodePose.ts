import type { Size } from '@/math/size';
import { computeMean } from '@/math/statistics';
import type { PoseModelOutputs } from './poseModel';
import { type Joints, KEYPOINT_NAMES, type KeypointName } from './poseSequence';
import { type Landmark, readLandmark } from './readLandmark';
import type { Region } from './region';

const LANDMARK_INDICES: Record<KeypointName, number> = {
  nose: 0,
  leftEar: 7,
  rightEar: 8,
  leftShoulder: 11,
  rightShoulder: 12,
  leftElbow: 13,
  rightElbow: 14,
  leftWrist: 15,
  rightWrist: 16,
  leftHip: 23,
  rightHip: 24,
  leftKnee: 25,
  rightKnee: 26,
  leftAnkle: 27,
  rightAnkle: 28,
  leftToe: 31,
  rightToe: 32,
};
const HIP_CENTER_INDEX = 33;
/** A point above the head, on the circle that encloses the body. */
const SCALE_POINT_INDEX = 34;
/** The model was trained on regions 1.25 times the diameter of that circle. */
const REGION_SIZE_PER_RADIUS = 2.5;

const MIN_POSE_FLAG = 0.5;
/** The pose flag drops when the head is hidden; a score this high shows a body without it. */
const MIN_UNFLAGGED_SCORE = 0.5;
/** Landmark indices of the shoulders, elbows, wrists, hips, knees and ankles. */
const LIMB_INDICES = [11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28];
/** With fewer limb joints than this in the frame, the missing ones count as 0 in the score. */
const MIN_SCORED_JOINT_COUNT = 6;

export interface PoseEstimate {
  joints: Joints;
  /** The region that is centered, scaled and rotated on this body. */
  region: Region;
  /** Mean heatmap peak of the limb joints in the frame. */
  score: number;
}

interface IndexedLandmark extends Landmark {
  index: number;
}

function isInFrame({ x, y }: Landmark, { width, height }: Size): boolean {
  'worklet';
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

function computeBodyRegion(outputs: PoseModelOutputs, sampledRegion: Region): Region {
  'worklet';
  const center = readLandmark(outputs, sampledRegion, HIP_CENTER_INDEX);
  const scalePoint = readLandmark(outputs, sampledRegion, SCALE_POINT_INDEX);
  const deltaX = scalePoint.x - center.x;
  const deltaY = scalePoint.y - center.y;
  return {
    centerX: center.x,
    centerY: center.y,
    size: REGION_SIZE_PER_RADIUS * Math.hypot(deltaX, deltaY),
    rotation: Math.atan2(deltaX, -deltaY),
  };
}

/** Compares the spread of the limb joints about their mean in the picture and in the world. */
function computePixelsPerMeter(limbs: IndexedLandmark[], worldLandmarks: Float32Array): number {
  'worklet';
  const computeSquaredDeviation = (values: number[]): number => {
    const mean = computeMean(values);
    return values.reduce((sum, value) => sum + (value - mean) * (value - mean), 0);
  };
  const pixelSpread =
    computeSquaredDeviation(limbs.map(({ x }) => x)) +
    computeSquaredDeviation(limbs.map(({ y }) => y));
  const worldSpread =
    computeSquaredDeviation(limbs.map(({ index }) => worldLandmarks[index * 3]!)) +
    computeSquaredDeviation(limbs.map(({ index }) => worldLandmarks[index * 3 + 1]!));
  return worldSpread > 0 ? Math.sqrt(pixelSpread / worldSpread) : 0;
}

function computeScore(limbs: Landmark[], frameSize: Size): number {
  'worklet';
  const limbsInFrame = limbs.filter((limb) => isInFrame(limb, frameSize));
  const peakSum = limbsInFrame.reduce((sum, { peak }) => sum + peak, 0);
  return peakSum / Math.max(limbsInFrame.length, MIN_SCORED_JOINT_COUNT);
}

/** Decodes the outputs of an inference on sampledRegion. Returns null when it holds no body. */
export function decodePose(
  outputs: PoseModelOutputs,
  sampledRegion: Region,
  frameSize: Size,
): PoseEstimate | null {
  'worklet';
  const landmarks = KEYPOINT_NAMES.map((name) => {
    const index = LANDMARK_INDICES[name];
    return { name, index, ...readLandmark(outputs, sampledRegion, index) };
  });
  const limbs = landmarks.filter(({ index }) => LIMB_INDICES.includes(index));
  const score = computeScore(limbs, frameSize);
  const hasBody = outputs.poseFlag[0]! >= MIN_POSE_FLAG || score >= MIN_UNFLAGGED_SCORE;
  if (!hasBody) return null;

  // The z of the image landmarks is too noisy to use, so depth comes from the world landmarks.
  const pixelsPerMeter = computePixelsPerMeter(limbs, outputs.worldLandmarks);

  const joints = {} as Joints;
  landmarks.forEach((landmark) => {
    joints[landmark.name] = {
      x: landmark.x / frameSize.width,
      y: landmark.y / frameSize.height,
      z: (outputs.worldLandmarks[landmark.index * 3 + 2]! * pixelsPerMeter) / frameSize.width,
      // Visibility alone stays near 1 for a joint behind a plate or just beyond the frame's edge.
      confidence: isInFrame(landmark, frameSize) ? Math.min(landmark.visibility, landmark.peak) : 0,
    };
  });
  return {
    joints,
    region: computeBodyRegion(outputs, sampledRegion),
    score,
  };
}
