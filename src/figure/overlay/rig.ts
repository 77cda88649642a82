import type { BodyPart } from '@/exercises/measurements';
import { cosDeg, sinDeg, toDegrees } from '@/math/angles';
import {
  addVectors,
  createVector,
  getLength,
  getMidpoint,
  subtractVectors,
  type Vector3,
} from '@/math/vector';
import type { KeypointName } from '@/pose/poseSequence';
import { solveTwoBone } from '../kinematics';
import type { Side, Skeleton } from '../skeleton';

// A rig is a skeleton in view space (x right, y up, z toward the viewer). The functions here edit
// it in place, and turn it only about the line of sight, so a drawn angle is the angle that was set.

export type PairedPart = Exclude<BodyPart, 'nose'>;
export type Limb = readonly [root: PairedPart, middle: PairedPart, end: PairedPart];

export const ARM: Limb = ['shoulder', 'elbow', 'wrist'];
export const LEG: Limb = ['hip', 'knee', 'ankle'];

const JOINT_SUFFIXES = {
  ear: 'Ear',
  shoulder: 'Shoulder',
  elbow: 'Elbow',
  wrist: 'Wrist',
  hip: 'Hip',
  knee: 'Knee',
  ankle: 'Ankle',
  toe: 'Toe',
} as const;

export function getJointName(side: Side, part: PairedPart): KeypointName {
  return `${side}${JOINT_SUFFIXES[part]}`;
}

export function listJoints(sides: readonly Side[], parts: readonly PairedPart[]): KeypointName[] {
  return sides.flatMap((side) => parts.map((part) => getJointName(side, part)));
}

/** The joint on `side`, or the middle of the pair without one. */
export function getJoint(rig: Skeleton, part: PairedPart, side?: Side): Vector3 {
  if (side) return rig[getJointName(side, part)];
  return getMidpoint(getJoint(rig, part, 'left'), getJoint(rig, part, 'right'));
}

/** Returns the direction from `from` to `to`, in degrees clockwise from straight up. */
export function getLeanDeg(from: Vector3, to: Vector3): number {
  return toDegrees(Math.atan2(to.x - from.x, to.y - from.y));
}

export function translateJoints(
  rig: Skeleton,
  names: readonly KeypointName[],
  offset: Vector3,
): void {
  for (const name of names) rig[name] = addVectors(rig[name], offset);
}

export function rotateJoints(
  rig: Skeleton,
  names: readonly KeypointName[],
  pivot: Vector3,
  clockwiseDeg: number,
): void {
  const cos = cosDeg(clockwiseDeg);
  const sin = sinDeg(clockwiseDeg);
  for (const name of names) {
    const { x, y, z } = subtractVectors(rig[name], pivot);
    rig[name] = addVectors(pivot, createVector(x * cos + y * sin, y * cos - x * sin, z));
  }
}

/** Sets a joint's position, and translates childJoints by the same offset. */
export function setJointPosition(
  rig: Skeleton,
  name: KeypointName,
  position: Vector3,
  childJoints: readonly KeypointName[],
): void {
  translateJoints(rig, [name, ...childJoints], subtractVectors(position, rig[name]));
}

/** Rotates the bone from `root` to `name` to leanDeg, and translates childJoints with its end. */
export function setBoneLean(
  rig: Skeleton,
  root: Vector3,
  name: KeypointName,
  leanDeg: number,
  childJoints: readonly KeypointName[],
): void {
  const { x, y, z } = subtractVectors(rig[name], root);
  const length = Math.hypot(x, y);
  const bone = createVector(length * sinDeg(leanDeg), length * cosDeg(leanDeg), z);
  setJointPosition(rig, name, addVectors(root, bone), childJoints);
}

/** Solves a limb so that it ends as near to target as possible, keeping its bend direction. */
export function solveLimb(rig: Skeleton, limb: Limb, side: Side, target: Vector3): void {
  const [rootPart, middlePart, endPart] = limb;
  const root = getJoint(rig, rootPart, side);
  const middle = getJoint(rig, middlePart, side);
  const end = getJoint(rig, endPart, side);
  const solution = solveTwoBone(
    root,
    target,
    getLength(subtractVectors(middle, root)),
    getLength(subtractVectors(end, middle)),
    subtractVectors(middle, getMidpoint(root, end)),
  );
  rig[getJointName(side, middlePart)] = solution.middle;
  const childJoints = limb === LEG ? listJoints([side], ['toe']) : [];
  setJointPosition(rig, getJointName(side, endPart), solution.end, childJoints);
}
