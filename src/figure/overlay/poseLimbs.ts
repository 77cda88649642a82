import { getCurlZeroDeg } from '@/analysis/measurement/poseReaders';
import { cosDeg, sinDeg } from '@/math/angles';
import {
  addVectors,
  addScaledVector,
  createVector,
  getLength,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from '@/math/vector';
import { ARM_LENGTH, BONE_LENGTHS, SIDE_SIGNS, SIDES, type Side, type Skeleton } from '../skeleton';
import type { ChannelValues } from './channels';
import {
  setBoneLean,
  ARM,
  getJoint,
  getJointName,
  getLeanDeg,
  LEG,
  listJoints,
  translateJoints,
  setJointPosition,
  solveLimb,
  rotateJoints,
} from './rig';

/** Sets the x of a joint and translates its children. Bone lengths are not preserved. */
function setJointX(rig: Skeleton, side: Side, part: 'knee' | 'ankle', x: number): void {
  const childJoints = part === 'ankle' ? listJoints([side], ['toe']) : [];
  setJointPosition(rig, getJointName(side, part), { ...getJoint(rig, part, side), x }, childJoints);
}

export function poseLeg(rig: Skeleton, side: Side, channelValues: ChannelValues): void {
  const { legLean, thighLean = legLean, shinLean = legLean, heelLift } = channelValues;
  const [knee, ankle, toe] = [`${side}Knee`, `${side}Ankle`, `${side}Toe`] as const;
  // The leans point up the leg, and the bones down.
  if (thighLean !== undefined) {
    setBoneLean(rig, getJoint(rig, 'hip', side), knee, thighLean + 180, [ankle, toe]);
  }
  if (shinLean !== undefined) setBoneLean(rig, rig[knee], ankle, shinLean + 180, [toe]);
  if (heelLift !== undefined) rotateJoints(rig, [toe], rig[ankle], heelLift);

  const { halfStance } = channelValues;
  const kneeInset = channelValues.kneeNarrowing ?? channelValues.kneeOffset;
  const outwardPercent = (SIDE_SIGNS[side] * BONE_LENGTHS.thigh) / 100;
  if (halfStance !== undefined) {
    setJointX(rig, side, 'ankle', halfStance * outwardPercent);
  }
  if (kneeInset !== undefined) {
    const shift = ((channelValues.kneeShift ?? 0) * BONE_LENGTHS.thigh) / 100;
    setJointX(rig, side, 'knee', rig[ankle].x - kneeInset * outwardPercent + shift);
  }
}

export function shiftFoot(rig: Skeleton, side: Side, channelValues: ChannelValues): void {
  const { footShiftX: x, footShiftY: y } = channelValues;
  if (x === undefined || y === undefined) return;
  const ankle = getJoint(rig, 'ankle', side);
  solveLimb(rig, LEG, side, addScaledVector(ankle, createVector(x, y, 0), BONE_LENGTHS.shin / 100));
}

/** `heading` is the horizontal direction that the upper arm points in. */
export function poseArm(
  rig: Skeleton,
  side: Side,
  channelValues: ChannelValues,
  heading: Vector3,
): void {
  const { upperArmLean, armElevation, pullDistance, forearmLean, frontalForearmLean } =
    channelValues;
  const shoulder = getJoint(rig, 'shoulder', side);
  const [elbow, wrist] = [`${side}Elbow`, `${side}Wrist`] as const;
  if (upperArmLean !== undefined) setBoneLean(rig, shoulder, elbow, upperArmLean + 180, [wrist]);
  if (armElevation !== undefined) {
    const rise = createVector(0, sinDeg(armElevation), 0);
    const direction = addScaledVector(rise, normalizeVector(heading), cosDeg(armElevation));
    setJointPosition(rig, elbow, addScaledVector(shoulder, direction, BONE_LENGTHS.upperArm), [
      wrist,
    ]);
  }
  if (forearmLean !== undefined) setBoneLean(rig, rig[elbow], wrist, forearmLean, []);
  if (channelValues.curlAngle !== undefined) {
    const zeroDeg = getCurlZeroDeg(getLeanDeg(rig[elbow], shoulder));
    setBoneLean(rig, shoulder, elbow, zeroDeg + 180, [wrist]);
    setBoneLean(rig, rig[elbow], wrist, zeroDeg + channelValues.curlAngle, []);
  }
  if (frontalForearmLean !== undefined) {
    setBoneLean(rig, rig[elbow], wrist, frontalForearmLean * SIDE_SIGNS[side], []);
  }
  if (pullDistance !== undefined) {
    const { gripOffset } = channelValues;
    solveLimb(rig, ARM, side, {
      ...rig[wrist],
      ...(gripOffset && { x: shoulder.x + (SIDE_SIGNS[side] * gripOffset * ARM_LENGTH) / 100 }),
      y: shoulder.y + (pullDistance * ARM_LENGTH) / 100,
    });
  }
}

/** The left arm with the hands clasped, as directions of its bones in a front view. */
const CLASPED_ARM = {
  upperArm: createVector(0.2, -0.85, 0.5),
  forearm: createVector(-0.72, 0.55, 0.42),
};

/** Joins the hands before the chest. From the front, arms that reach forward look like stumps. */
export function claspHands(rig: Skeleton): void {
  for (const side of SIDES) {
    const extendArm = (root: Vector3, bone: keyof typeof CLASPED_ARM): Vector3 => {
      const direction = { ...CLASPED_ARM[bone], x: SIDE_SIGNS[side] * CLASPED_ARM[bone].x };
      return addScaledVector(root, normalizeVector(direction), BONE_LENGTHS[bone]);
    };
    rig[`${side}Elbow`] = extendArm(rig[`${side}Shoulder`], 'upperArm');
    rig[`${side}Wrist`] = extendArm(rig[`${side}Elbow`], 'forearm');
  }
}

const SPAN_STEP = 0.01;

/** Lowers one hand until the line between the wrists has tiltDeg, which is positive with the left up. */
export function tiltWrists(rig: Skeleton, tiltDeg: number): void {
  const lowSide = tiltDeg > 0 ? 'right' : 'left';
  const high = tiltDeg > 0 ? rig.leftWrist : rig.rightWrist;
  const shoulder = getJoint(rig, 'shoulder', lowSide);
  const slope = Math.abs(sinDeg(tiltDeg) / cosDeg(tiltDeg));
  const getTarget = (span: number): Vector3 =>
    addVectors(high, createVector(SIDE_SIGNS[lowSide] * span, -slope * span, 0));
  // span decreases until the target is within ARM_LENGTH of the shoulder.
  let span = Math.abs(getJoint(rig, 'wrist', lowSide).x - high.x);
  while (span > 0 && getLength(subtractVectors(getTarget(span), shoulder)) > ARM_LENGTH)
    span -= SPAN_STEP;
  solveLimb(rig, ARM, lowSide, getTarget(span));
}

/** Raises the shoulders and arms toward a head that stays where it is. */
export function shrugShoulders(rig: Skeleton, earClearance: number): void {
  const earRise = getJoint(rig, 'ear').y - getJoint(rig, 'shoulder').y;
  const lift = earRise - (earClearance * BONE_LENGTHS.trunk) / 100;
  translateJoints(rig, listJoints(SIDES, ARM), createVector(0, lift, 0));
}
