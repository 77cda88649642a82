import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { toDegrees } from '@/math/angles';
import { clamp } from '@/math/clamp';
import { createVector, subtractVectors, type Vector3 } from '@/math/vector';
import { KEYPOINT_NAMES } from '@/pose/poseSequence';
import { BONE_LENGTHS, SIDES, type Side, type Skeleton } from '../skeleton';
import type { ChannelValues } from './channels';
import { poseArm, poseLeg, shiftFoot, shrugShoulders, tiltWrists } from './poseLimbs';
import {
  ARM,
  getJoint,
  getLeanDeg,
  LEG,
  listJoints,
  translateJoints,
  solveLimb,
  rotateJoints,
  type PairedPart,
} from './rig';

/** The demonstrations work this side, which faces the viewer in a side view. */
export const WORKING_SIDE: Side = 'right';
const SUPPORTING_SIDE: Side = 'left';

/** In meters. */
const MAX_FOOT_SLIDE = 0.4;
const FOOT_SLIDE_STEP = 0.01;
const MIN_KNEE_HEIGHT = 0.03;

const HEAD_JOINTS = ['nose', 'leftEar', 'rightEar'] as const;
const UPPER_BODY_JOINTS = [...HEAD_JOINTS, ...listJoints(SIDES, ['shoulder'])];
const LOWER_BODY_JOINTS = listJoints(SIDES, [...LEG, 'toe']);

function isBarOnBack({ pattern, loadKind }: AnalysisProfile): boolean {
  return pattern === 'squat' && loadKind === 'barbell';
}

/** Turns the head and shoulders. The arms turn too under a bar, and otherwise keep their direction. */
function rotateUpperBody(
  rig: Skeleton,
  profile: AnalysisProfile,
  pivot: Vector3,
  rotationDeg: number,
): void {
  const previous = { ...rig };
  rotateJoints(rig, UPPER_BODY_JOINTS, pivot, rotationDeg);
  for (const side of SIDES) {
    const arm = listJoints([side], ['elbow', 'wrist']);
    const travel = subtractVectors(
      getJoint(rig, 'shoulder', side),
      getJoint(previous, 'shoulder', side),
    );
    if (isBarOnBack(profile)) rotateJoints(rig, arm, pivot, rotationDeg);
    else translateJoints(rig, arm, travel);
  }
}

function poseSpine(rig: Skeleton, profile: AnalysisProfile, channelValues: ChannelValues): void {
  const { trunkLean, neckLean, earClearance } = channelValues;
  if (trunkLean !== undefined) {
    const hip = getJoint(rig, 'hip');
    const rotationDeg = trunkLean - getLeanDeg(hip, getJoint(rig, 'shoulder'));
    rotateUpperBody(rig, profile, hip, rotationDeg);
    if (profile.posture === 'hanging') rotateJoints(rig, LOWER_BODY_JOINTS, hip, rotationDeg);
  }
  if (neckLean !== undefined) {
    const shoulder = getJoint(rig, 'shoulder');
    rotateJoints(rig, HEAD_JOINTS, shoulder, neckLean - getLeanDeg(shoulder, getJoint(rig, 'ear')));
  }
  if (earClearance !== undefined) shrugShoulders(rig, earClearance);
}

/** The joint that rests on the floor, the bench or the bar, even in a faulty rep. */
export function getFixedPart({ anchor, posture }: AnalysisProfile): PairedPart {
  // A lifted hip leaves the bench, and a lifted heel the floor.
  if (posture === 'supine') return 'shoulder';
  return anchor === 'ankle' || anchor === 'nose' ? 'toe' : anchor;
}

function anchorRig(rig: Skeleton, template: Skeleton, profile: AnalysisProfile): void {
  const part = getFixedPart(profile);
  const side = profile.workingLimb === 'leg' ? WORKING_SIDE : undefined;
  const offset = subtractVectors(getJoint(template, part, side), getJoint(rig, part, side));
  translateJoints(rig, KEYPOINT_NAMES, offset);
}

/**
 * Rotates a prone body about its shoulders until the toes are on the floor. No measured angle
 * changes.
 */
function lowerFeetToFloor(rig: Skeleton, template: Skeleton): void {
  const shoulder = getJoint(rig, 'shoulder');
  const toe = subtractVectors(getJoint(rig, 'toe'), shoulder);
  const length = Math.hypot(toe.x, toe.y);
  const getElevationDeg = (y: number): number => toDegrees(Math.asin(clamp(y / length, -1, 1)));
  const rotationDeg =
    getElevationDeg(getJoint(template, 'toe').y - shoulder.y) - getElevationDeg(toe.y);
  rotateJoints(rig, [...HEAD_JOINTS, ...LOWER_BODY_JOINTS], shoulder, rotationDeg);
}

/** Moves each supporting limb back to its contact point in template. */
function restoreContacts(rig: Skeleton, template: Skeleton, profile: AnalysisProfile): void {
  const { workingLimb, posture } = profile;
  if (workingLimb === 'arm') {
    solveLimb(rig, ARM, SUPPORTING_SIDE, getJoint(template, 'wrist', SUPPORTING_SIDE));
  }
  const supportingLegs =
    posture === 'supine' ? SIDES : workingLimb === 'leg' ? [SUPPORTING_SIDE] : [];
  for (const side of supportingLegs) solveLimb(rig, LEG, side, getJoint(template, 'ankle', side));
}

/** A lunge's stride is not measured, so the rear foot moves back until its leg has room. */
function slideRearFoot(rig: Skeleton, template: Skeleton): void {
  const ankle = getJoint(template, 'ankle', SUPPORTING_SIDE);
  const floorY = getJoint(template, 'toe', SUPPORTING_SIDE).y;
  const hipShift = Math.min(0, getJoint(rig, 'hip').x - getJoint(template, 'hip').x);
  for (let slide = 0; slide <= MAX_FOOT_SLIDE; slide += FOOT_SLIDE_STEP) {
    solveLimb(rig, LEG, SUPPORTING_SIDE, { ...ankle, x: ankle.x + hipShift - slide });
    if (getJoint(rig, 'knee', SUPPORTING_SIDE).y >= floorY + MIN_KNEE_HEIGHT) return;
  }
}

/**
 * Sets the measured angles of `channelValues` on the figure's bones. `template`, the demonstration at the
 * same point of the movement, supplies the depth that one camera cannot see, and unmeasured limbs.
 */
export function retargetPose(
  template: Skeleton,
  channelValues: ChannelValues,
  profile: AnalysisProfile,
  getArmHeading: (side: Side) => Vector3,
): Skeleton {
  const rig = { ...template };
  poseSpine(rig, profile, channelValues);
  for (const side of profile.workingLimb ? [WORKING_SIDE] : SIDES) {
    poseLeg(rig, side, channelValues);
    poseArm(rig, side, channelValues, getArmHeading(side));
  }

  const { shoulderTilt, wristTilt, sidewaysLean, hipShift } = channelValues;
  if (sidewaysLean !== undefined) rotateUpperBody(rig, profile, getJoint(rig, 'hip'), sidewaysLean);
  if (hipShift !== undefined) {
    const shift = createVector((hipShift * BONE_LENGTHS.thigh) / 100, 0, 0);
    translateJoints(
      rig,
      [...UPPER_BODY_JOINTS, ...listJoints(SIDES, ['elbow', 'wrist', 'hip'])],
      shift,
    );
  }
  const girdleTilt = shoulderTilt ?? (isBarOnBack(profile) ? wristTilt : undefined);
  if (girdleTilt !== undefined) {
    rotateUpperBody(rig, profile, getJoint(rig, 'shoulder'), -girdleTilt);
  } else if (wristTilt !== undefined) {
    tiltWrists(rig, wristTilt);
  }

  anchorRig(rig, template, profile);
  if (shoulderTilt !== undefined && profile.anchor === 'wrist') {
    for (const side of SIDES) solveLimb(rig, ARM, side, getJoint(template, 'wrist', side));
  }
  if (profile.posture === 'prone' && channelValues.trunkLean !== undefined) {
    lowerFeetToFloor(rig, template);
  }
  restoreContacts(rig, template, profile);
  if (profile.alternatingLimb === 'leg' && channelValues.thighLean !== undefined) {
    slideRearFoot(rig, template);
  }
  shiftFoot(rig, WORKING_SIDE, channelValues);
  return rig;
}
