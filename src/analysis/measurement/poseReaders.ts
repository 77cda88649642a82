import type { BodyPart, PoseMeasurementId } from '@/exercises/measurements';
import { cosDeg, toDegrees } from '@/math/angles';
import { clamp } from '@/math/clamp';
import { computeDistance } from '@/math/vector';
import { MIN_CONFIDENCE, type BodyPose, type Side } from '../sampling/bodyPose';
import {
  computeBendDeg,
  computeElevationDeg,
  computeLeanDeg,
  getMidpoint,
  wrapAngleDeg,
} from '../sampling/geometry';
import type { SegmentLengths } from './bodyView';

/**
 * The pose that a value is a change from: the set's typical start, the typical rep at the same
 * point of the movement (in either direction), or the pose with the rep's lowest value.
 */
type Origin = 'setStart' | 'typicalRep' | 'minimum';

export interface PoseReader {
  /** `start` is the pose at the start of the same rep. Without `side`, both are read. */
  read(pose: BodyPose, lengths: SegmentLengths, start: BodyPose, side?: Side | null): number;
  origin?: Origin;
  /** Whether each side must be tracked by itself, and not only their mean. */
  isTwoSided?: boolean;
}

function computeArcsineDeg(opposite: number, hypotenuse: number): number {
  return toDegrees(Math.asin(clamp(opposite / hypotenuse, -1, 1)));
}

function readTrunkLean({ center }: BodyPose): number {
  return computeLeanDeg(center.hip, center.shoulder);
}

function readHandHeight({ center }: BodyPose, lengths: SegmentLengths): number {
  return (100 * (center.wrist.y - center.shoulder.y)) / lengths.arm;
}

/** An upper arm further forward than this makes a raise, which is no fault of a curl's range. */
const MAX_CURL_SWING_DEG = 45;

/**
 * The lean from which a curl's angle counts: the upper arm's, from elbow to shoulder. An elbow that
 * is drawn back closes without lifting the weight, so it counts as being under the shoulder.
 */
export function getCurlZeroDeg(upperArmLeanDeg: number): number {
  return clamp(upperArmLeanDeg, -MAX_CURL_SWING_DEG, 0);
}

/** Uses the forearm's reach along 0°, which any view shows. Only a side view shows the upper arm's lean. */
function readCurlAngle({ center, isSideView }: BodyPose, lengths: SegmentLengths): number {
  const { shoulder, elbow, wrist } = center;
  const zeroDeg = isSideView ? getCurlZeroDeg(computeLeanDeg(elbow, shoulder)) : 0;
  const reach = computeDistance(elbow, wrist) * cosDeg(computeLeanDeg(elbow, wrist) - zeroDeg);
  return 90 - computeArcsineDeg(reach, lengths.arm - lengths.upperArm);
}

function createTiltReader(bodyPart: BodyPart): PoseReader {
  return {
    read: ({ left, right }) => {
      // By position, so that an exchange of the model's left and right does not flip the sign.
      const tiltDeg = computeElevationDeg(left[bodyPart], right[bodyPart]);
      return left[bodyPart].x <= right[bodyPart].x ? tiltDeg : -tiltDeg;
    },
    origin: 'typicalRep',
    isTwoSided: true,
  };
}

function computeGap({ left, right, lateralScale }: BodyPose, bodyPart: BodyPart): number {
  return Math.abs(left[bodyPart].x - right[bodyPart].x) * lateralScale;
}

/** How far the knees are inside the ankles, in pixels. `side` selects one; null is their mean. */
function computeKneeInset(
  pose: BodyPose,
  { stanceWidth }: SegmentLengths,
  side?: Side | null,
): number {
  // The ratio of knee gap to ankle gap holds when the stance changes, and the distance does not.
  const meanInset = ((1 - computeGap(pose, 'knee') / computeGap(pose, 'ankle')) * stanceWidth) / 2;
  if (!side) return meanInset;
  // A lifter who faces the camera has the left side at +x.
  const leftwardShift = getMidpoint(pose, 'knee').x - getMidpoint(pose, 'ankle').x;
  return meanInset + (side === 'left' ? -leftwardShift : leftwardShift);
}

/** An ankle has moved when it is tracked, and has shifted both in the frame and against the hips. */
function computeAnkleTravel(start: BodyPose, pose: BodyPose, side: Side): number {
  const from = start[side].ankle;
  const to = pose[side].ankle;
  if (Math.min(from.confidence, to.confidence) < MIN_CONFIDENCE) return 0;
  const hipShiftX = pose.center.hip.x - start.center.hip.x;
  const hipShiftY = pose.center.hip.y - start.center.hip.y;
  const relativeTravel = Math.hypot(to.x - from.x - hipShiftX, to.y - from.y - hipShiftY);
  return Math.min(computeDistance(from, to), relativeTravel);
}

export const POSE_READERS: Record<PoseMeasurementId, PoseReader> = {
  thighAngle: { read: ({ center }) => computeElevationDeg(center.knee, center.hip) },
  hipAngle: {
    read: ({ center }) => 180 - computeBendDeg(center.knee, center.hip, center.shoulder),
  },
  armElevation: {
    read: ({ center }, lengths) =>
      computeArcsineDeg(center.elbow.y - center.shoulder.y, lengths.upperArm),
  },
  shoulderExtension: {
    read: ({ center }) =>
      wrapAngleDeg(
        computeLeanDeg(center.elbow, center.shoulder) - computeLeanDeg(center.hip, center.shoulder),
      ),
  },
  pullDistance: { read: readHandHeight },
  pressHeight: { read: readHandHeight },
  curlAngle: { read: readCurlAngle },
  kneeBend: { read: ({ center }) => -computeBendDeg(center.ankle, center.knee, center.hip) },
  trunkLean: { read: readTrunkLean },
  trunkRange: { read: readTrunkLean, origin: 'minimum' },
  bodyLineAngle: {
    read: ({ center }) => -computeBendDeg(center.ankle, center.hip, center.shoulder),
  },
  hipElevation: { read: ({ center }) => computeElevationDeg(center.shoulder, center.hip) },
  kneeNarrowing: {
    read: (pose, lengths, _, side) => (100 * computeKneeInset(pose, lengths, side)) / lengths.thigh,
    isTwoSided: true,
  },
  kneeOffset: {
    read: ({ center, inwardSign }, lengths) =>
      (100 * inwardSign * (center.knee.x - center.ankle.x)) / lengths.thigh,
  },
  heelLift: {
    read: ({ center }) => computeElevationDeg(center.toe, center.ankle),
    origin: 'setStart',
  },
  footDisplacement: {
    read: (pose, lengths, start) =>
      (100 *
        Math.max(
          computeAnkleTravel(start, pose, 'left'),
          computeAnkleTravel(start, pose, 'right'),
        )) /
      lengths.shin,
  },
  neckAngle: { read: ({ center }) => computeBendDeg(center.hip, center.shoulder, center.ear) },
  earClearance: {
    read: ({ center }, lengths) => (100 * (center.ear.y - center.shoulder.y)) / lengths.trunk,
  },
  shoulderTilt: createTiltReader('shoulder'),
  wristTilt: createTiltReader('wrist'),
  // Against the trunk's full length, since a forward lean shortens it in the picture.
  sidewaysLean: {
    read: ({ center, inwardSign }, lengths) =>
      inwardSign * computeArcsineDeg(center.shoulder.x - center.hip.x, lengths.trunk),
    origin: 'typicalRep',
  },
  hipShift: {
    read: ({ center }, lengths) => (100 * (center.hip.x - center.ankle.x)) / lengths.thigh,
    origin: 'typicalRep',
  },
};
