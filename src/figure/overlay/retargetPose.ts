import type { Exercise } from '@/exercises/exercise';
import { toDegrees } from '@/math/angles';
import { clamp } from '@/math/clamp';
import { subtractVectors, type Vector3 } from '@/math/vector';
import { KEYPOINT_NAMES } from '@/pose/poseSequence';
import { SIDES, type Side, type Skeleton } from '../skeleton';
import { poseArm, poseLeg, shiftFoot, shrugShoulders, tiltWrists } from './poseLimbs';
import type { Posture } from './posture';
import {
  ARM,
  getJoint,
  getLeanDeg,
  LEG,
  listJoints,
  moveJoints,
  reachTarget,
  turnJoints,
  type PairedPart,
} from './rig';

/** The demonstrations work this side, which faces the viewer in a side view. */
export const WORKING_SIDE: Side = 'right';
const RESTING_SIDE: Side = 'left';

const HEAD_JOINTS = ['nose', 'leftEar', 'rightEar'] as const;
const UPPER_BODY_JOINTS = [...HEAD_JOINTS, ...listJoints(SIDES, ['shoulder'])];
const LOWER_BODY_JOINTS = listJoints(SIDES, [...LEG, 'toe']);

function isBarOnBack({ pattern, loadKind }: Exercise): boolean {
  return pattern === 'squat' && loadKind === 'barbell';
}

/** Turns the head and shoulders. The arms turn too under a bar, and otherwise keep their direction. */
function turnUpperBody(rig: Skeleton, exercise: Exercise, pivot: Vector3, turnDeg: number): void {
  const previous = { ...rig };
  turnJoints(rig, UPPER_BODY_JOINTS, pivot, turnDeg);
  for (const side of SIDES) {
    const arm = listJoints([side], ['elbow', 'wrist']);
    const travel = subtractVectors(
      getJoint(rig, 'shoulder', side),
      getJoint(previous, 'shoulder', side),
    );
    if (isBarOnBack(exercise)) turnJoints(rig, arm, pivot, turnDeg);
    else moveJoints(rig, arm, travel);
  }
}

function poseSpine(rig: Skeleton, exercise: Exercise, posture: Posture): void {
  const { trunkLean, neckLean, earClearance } = posture;
  if (trunkLean !== undefined) {
    const hip = getJoint(rig, 'hip');
    const turnDeg = trunkLean - getLeanDeg(hip, getJoint(rig, 'shoulder'));
    turnUpperBody(rig, exercise, hip, turnDeg);
    if (exercise.posture === 'hanging') turnJoints(rig, LOWER_BODY_JOINTS, hip, turnDeg);
  }
  if (neckLean !== undefined) {
    const shoulder = getJoint(rig, 'shoulder');
    turnJoints(rig, HEAD_JOINTS, shoulder, neckLean - getLeanDeg(shoulder, getJoint(rig, 'ear')));
  }
  if (earClearance !== undefined) shrugShoulders(rig, earClearance);
}

/** The joint that rests on the floor, the bench or the bar, even in a faulty rep. */
export function getFixedPart({ anchor, posture }: Exercise): PairedPart {
  // A lifted hip leaves the bench, and a lifted heel the floor.
  if (posture === 'supine') return 'shoulder';
  return anchor === 'ankle' || anchor === 'nose' ? 'toe' : anchor;
}

function anchorRig(rig: Skeleton, template: Skeleton, exercise: Exercise): void {
  const part = getFixedPart(exercise);
  const side = exercise.workingLimb === 'leg' ? WORKING_SIDE : undefined;
  const offset = subtractVectors(getJoint(template, part, side), getJoint(rig, part, side));
  moveJoints(rig, KEYPOINT_NAMES, offset);
}

/** Swings a prone body about its shoulders until the feet are down. No measured angle changes. */
function lowerFeetToFloor(rig: Skeleton, template: Skeleton): void {
  const shoulder = getJoint(rig, 'shoulder');
  const toe = subtractVectors(getJoint(rig, 'toe'), shoulder);
  const length = Math.hypot(toe.x, toe.y);
  const getElevationDeg = (y: number): number => toDegrees(Math.asin(clamp(y / length, -1, 1)));
  const turnDeg =
    getElevationDeg(getJoint(template, 'toe').y - shoulder.y) - getElevationDeg(toe.y);
  turnJoints(rig, [...HEAD_JOINTS, ...LOWER_BODY_JOINTS], shoulder, turnDeg);
}

/** Returns the limbs that only support the body to their supports. */
function restoreContacts(rig: Skeleton, template: Skeleton, exercise: Exercise): void {
  const { workingLimb, posture } = exercise;
  if (workingLimb === 'arm') {
    reachTarget(rig, ARM, RESTING_SIDE, getJoint(template, 'wrist', RESTING_SIDE));
  }
  const supportingLegs = posture === 'supine' ? SIDES : workingLimb === 'leg' ? [RESTING_SIDE] : [];
  for (const side of supportingLegs) reachTarget(rig, LEG, side, getJoint(template, 'ankle', side));
}

/**
 * Sets the measured angles of `posture` on the figure's bones. `template`, the demonstration at the
 * same point of the movement, supplies the depth that one camera cannot see, and unmeasured limbs.
 */
export function retargetPose(
  template: Skeleton,
  posture: Posture,
  exercise: Exercise,
  getArmHeading: (side: Side) => Vector3,
): Skeleton {
  const rig = { ...template };
  poseSpine(rig, exercise, posture);
  for (const side of exercise.workingLimb ? [WORKING_SIDE] : SIDES) {
    poseLeg(rig, side, posture);
    poseArm(rig, side, posture, getArmHeading(side));
  }

  const { shoulderTilt, wristTilt } = posture;
  const girdleTilt = isBarOnBack(exercise) ? wristTilt : shoulderTilt;
  if (girdleTilt !== undefined) {
    turnUpperBody(rig, exercise, getJoint(rig, 'shoulder'), -girdleTilt);
  } else if (wristTilt !== undefined) {
    tiltWrists(rig, wristTilt);
  }

  anchorRig(rig, template, exercise);
  if (shoulderTilt !== undefined && exercise.anchor === 'wrist') {
    for (const side of SIDES) reachTarget(rig, ARM, side, getJoint(template, 'wrist', side));
  }
  if (exercise.posture === 'prone' && posture.trunkLean !== undefined) {
    lowerFeetToFloor(rig, template);
  }
  restoreContacts(rig, template, exercise);
  shiftFoot(rig, WORKING_SIDE, posture);
  return rig;
}
