import type { CameraAngle } from '@/exercises/identifiers';
import type { BodyPart } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { cosDeg, sinDeg } from '@/math/angles';
import { clamp } from '@/math/clamp';
import { computeMedian, computePercentile, computeSum } from '@/math/statistics';
import { computeDistance } from '@/math/vector';
import {
  mapBodyParts,
  MIN_CONFIDENCE,
  type BodyPoints,
  type BodyPose,
  type Point,
  type SidedPose,
} from '../sampling/bodyPose';
import { isRightLegInFront, measureForward, measureInward } from '../sampling/facing';
import { computeLeanDeg, getMidpoint, interpolatePoint } from '../sampling/geometry';
import { shiftToLiftingArm } from '../sampling/liftingArm';
import { computeMedianYawDeg, type Sample } from '../sampling/poseSampler';

/** How frame pixels become the poses that measurements read. Decided once per set. */
export interface BodyView {
  /** The camera's roll that is undone first; positive when upright leans toward the frame's right. */
  rollDeg: number;
  /** Multiplies x, so that forward is positive and, from 45°, has its true length. */
  xScale: number;
  /** Multiplies a scaled distance between left and right, which 45° shortens by another factor. */
  lateralScale: number;
  /** Weight of the right side in each center point: 0.5 for both sides, else 0 or 1. */
  rightWeights: Record<BodyPart, number>;
  /** In a split stance the front leg is found in each pose, since the model exchanges the legs. */
  isSplitStance: boolean;
  alternatingLimb: AnalysisProfile['alternatingLimb'];
  isSideView: boolean;
}

/** Projected lengths in pixels. */
export interface SegmentLengths {
  trunk: number;
  thigh: number;
  shin: number;
  upperArm: number;
  arm: number;
  /** The usual horizontal distance between the ankles. */
  stanceWidth: number;
}

/**
 * Range of the actual yaw of an oblique view. Assuming 45° gives a lean error of 10° at either end.
 */
const OBLIQUE_YAW_RANGE_DEG = { from: 30, to: 60 };

/** A yaw this far from 45° says that the keypoints have no usable depth. */
const MAX_OBLIQUE_YAW_ERROR_DEG = 30;

/**
 * Seen from the side, standing posture alone leans this much. A roll is undone gradually from here,
 * and fully from twice this.
 */
const POSTURE_LEAN_DEG = 6;

/** A side is judged by its weaker samples, since a limb is often lost at just one end of the reps. */
const SIDE_PERCENTILE = 0.2;

/** Percentile used as a segment length: above foreshortened values and below tracking glitches. */
const LENGTH_PERCENTILE = 0.95;

const TRUNK_PARTS: readonly BodyPart[] = ['shoulder', 'hip'];
const ARM_PARTS: readonly BodyPart[] = ['elbow', 'wrist'];

/** `poses` contains only the samples of the reps, so that a walk-in does not affect the view. */
export function createBodyView(
  profile: AnalysisProfile,
  cameraAngle: CameraAngle,
  poses: readonly Sample[],
): BodyView {
  const getRightWeight = (bodyPart: BodyPart): number => {
    const isArm = ARM_PARTS.includes(bodyPart);
    if (isArm && profile.workingLimb === 'arm') return isRightArmWorking(poses) ? 1 : 0;
    // Except from the side, one hip, shoulder or leg is far from the midline. From 45° the near
    // knee can hide the far one, and then its thigh is read alone.
    const isObliqueKnee = cameraAngle === 'oblique' && bodyPart === 'knee';
    if (cameraAngle !== 'side' && !isArm && bodyPart !== 'ear' && !isObliqueKnee) return 0.5;
    const [left = 0, right = 0] = (['left', 'right'] as const).map((side) =>
      computePercentile(
        poses.map((pose) => pose[side][bodyPart].confidence),
        SIDE_PERCENTILE,
      ),
    );
    if (isObliqueKnee)
      return (left + right) / 2 < MIN_CONFIDENCE ? Number(isRightKneeClearer(poses)) : 0.5;
    return Math.min(left, right) >= MIN_CONFIDENCE || left === right ? 0.5 : Number(right > left);
  };
  // From the front, a split stance takes the inward direction for forward.
  const isSagittalView = cameraAngle === 'side' || cameraAngle === 'oblique';
  const measureFacing = isSagittalView ? measureForward : measureInward;
  const facingSign = Math.sign(computeSum(poses.map((pose) => measureFacing(profile, pose)))) || 1;
  const obliqueYawDeg = getObliqueYawDeg(computeMedianYawDeg(poses));
  const isOblique = cameraAngle === 'oblique';
  return {
    rollDeg: estimateRollDeg(profile, poses, isSagittalView),
    xScale: isOblique ? facingSign / sinDeg(obliqueYawDeg) : facingSign,
    lateralScale: isOblique ? sinDeg(obliqueYawDeg) / cosDeg(obliqueYawDeg) : 1,
    rightWeights: mapBodyParts(getRightWeight),
    isSplitStance: profile.workingLimb === 'leg',
    alternatingLimb: profile.alternatingLimb,
    isSideView: cameraAngle === 'side',
  };
}

function estimateRollDeg(
  { workingLimb }: AnalysisProfile,
  poses: readonly Sample[],
  isSagittalView: boolean,
): number {
  // A split stance never stands straight, but from the front its trunk is upright.
  if (workingLimb === 'leg' && !isSagittalView) {
    return computeMedian(
      poses.map((pose) => computeLeanDeg(getMidpoint(pose, 'hip'), getMidpoint(pose, 'shoulder'))),
    );
  }
  const rollDeg = poses[poses.length - 1]?.rollDeg ?? 0;
  return isSagittalView ? rollDeg * clamp(Math.abs(rollDeg) / POSTURE_LEAN_DEG - 1, 0, 1) : rollDeg;
}

function getObliqueYawDeg(measuredYawDeg: number): number {
  const isUsable = Math.abs(measuredYawDeg - 45) <= MAX_OBLIQUE_YAW_ERROR_DEG;
  return isUsable
    ? clamp(measuredYawDeg, OBLIQUE_YAW_RANGE_DEG.from, OBLIQUE_YAW_RANGE_DEG.to)
    : 45;
}

/** A plate can hide both knees for part of a rep, so their weakest samples do not rank them. */
function isRightKneeClearer(poses: readonly SidedPose[]): boolean {
  return (
    computeSum(poses.map(({ left, right }) => right.knee.confidence - left.knee.confidence)) > 0
  );
}

/** The working elbow rises above the supporting one. */
function isRightArmWorking(poses: readonly SidedPose[]): boolean {
  const getPeakHeight = (side: 'left' | 'right'): number =>
    computePercentile(
      poses.map((pose) => pose[side].elbow.y - pose[side].shoulder.y),
      0.9,
    );
  return getPeakHeight('right') > getPeakHeight('left');
}

export function resolvePose(pose: SidedPose, view: BodyView): BodyPose {
  const left = toViewPoints(pose.left, view);
  const right = toViewPoints(pose.right, view);
  const weights =
    view.alternatingLimb === 'arm' ? selectLiftingArm(pose, view.rightWeights) : view.rightWeights;
  const frontLegWeight = view.isSplitStance ? Number(isRightLegInFront(pose)) : null;

  const interpolateSides = (bodyPart: BodyPart, weight: number): Point => {
    const point = interpolatePoint(left[bodyPart], right[bodyPart], weight);
    if (weight !== 0.5) return point;
    const [leftConfidence, rightConfidence] = [
      left[bodyPart].confidence,
      right[bodyPart].confidence,
    ];
    if (view.isSideView || TRUNK_PARTS.includes(bodyPart)) {
      // The body hides a far shoulder or hip, and from the side every far keypoint.
      point.confidence = Math.max(leftConfidence, rightConfidence);
    } else if (ARM_PARTS.includes(bodyPart)) {
      // The model misplaces a lost arm by far.
      point.confidence = Math.min(leftConfidence, rightConfidence);
    }
    return point;
  };
  // A limb is attached by its own direction, which stays true when one side has all the weight.
  const attachLimbPoint = (parent: Point, from: BodyPart, to: BodyPart, weight: number): Point => {
    const point = interpolateSides(to, weight);
    point.x += parent.x - left[from].x - (right[from].x - left[from].x) * weight;
    point.y += parent.y - left[from].y - (right[from].y - left[from].y) * weight;
    return point;
  };
  const shoulder = interpolateSides('shoulder', weights.shoulder);
  const hip = interpolateSides('hip', weights.hip);
  const elbow = attachLimbPoint(shoulder, 'shoulder', 'elbow', weights.elbow);
  const knee = attachLimbPoint(hip, 'hip', 'knee', frontLegWeight ?? weights.knee);
  const ankle = attachLimbPoint(knee, 'knee', 'ankle', frontLegWeight ?? weights.ankle);
  const center = {
    nose: left.nose,
    ear: interpolateSides('ear', weights.ear),
    shoulder,
    elbow,
    wrist: attachLimbPoint(elbow, 'elbow', 'wrist', weights.wrist),
    hip,
    knee,
    ankle,
    toe: attachLimbPoint(ankle, 'ankle', 'toe', frontLegWeight ?? weights.toe),
  };
  const frontHip = (frontLegWeight ? right : left).hip;
  const inwardSign = view.alternatingLimb === 'leg' && hip.x < frontHip.x ? -1 : 1;
  const { lateralScale, isSideView } = view;
  return { timeMs: pose.timeMs, left, right, center, lateralScale, isSideView, inwardSign };
}

function selectLiftingArm(
  pose: SidedPose,
  weights: BodyView['rightWeights'],
): BodyView['rightWeights'] {
  return {
    ...weights,
    elbow: shiftToLiftingArm(pose, weights.elbow),
    wrist: shiftToLiftingArm(pose, weights.wrist),
  };
}

function toViewPoints(points: BodyPoints, { rollDeg, xScale }: BodyView): BodyPoints {
  if (rollDeg === 0 && xScale === 1) return points;
  const [sine, cosine] = [sinDeg(rollDeg), cosDeg(rollDeg)];
  return mapBodyParts((bodyPart) => {
    const { x, y, confidence } = points[bodyPart];
    return { x: (x * cosine - y * sine) * xScale, y: x * sine + y * cosine, confidence };
  });
}

/** The inverse of what resolvePose does to a point. */
export function toFramePixels(
  { x, y }: Point,
  { rollDeg, xScale }: BodyView,
): { x: number; y: number } {
  const [sine, cosine] = [sinDeg(rollDeg), cosDeg(rollDeg)];
  return { x: (x / xScale) * cosine + y * sine, y: y * cosine - (x / xScale) * sine };
}

/** `poses` are in frame pixels: the 45° correction would stretch a limb that points at neither axis. */
export function computeSegmentLengths(poses: readonly SidedPose[], view: BodyView): SegmentLengths {
  const getLength = (from: BodyPart, to: BodyPart): number => {
    const weight = view.rightWeights[to];
    return computePercentile(
      poses.map(
        ({ left, right }) =>
          computeDistance(left[from], left[to]) * (1 - weight) +
          computeDistance(right[from], right[to]) * weight,
      ),
      LENGTH_PERCENTILE,
    );
  };
  const upperArm = getLength('shoulder', 'elbow');
  const [sine, cosine] = [sinDeg(view.rollDeg), cosDeg(view.rollDeg)];
  const ankleGaps = poses.map(({ left: { ankle: left }, right: { ankle: right } }) =>
    Math.abs((left.x - right.x) * cosine - (left.y - right.y) * sine),
  );
  return {
    trunk: getLength('hip', 'shoulder'),
    thigh: getLength('hip', 'knee'),
    shin: getLength('knee', 'ankle'),
    upperArm,
    arm: upperArm + getLength('elbow', 'wrist'),
    stanceWidth: computeMedian(ankleGaps) * Math.abs(view.xScale) * view.lateralScale,
  };
}
