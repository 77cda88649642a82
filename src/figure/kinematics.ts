'worklet';

import { cosDeg, sinDeg } from '@/math/angles';
import { clamp } from '@/math/clamp';
import {
  addVectors,
  addScaledVector,
  createVector,
  getDirection,
  getLength,
  orthonormalizeVector,
  scaleVector,
  subtractVectors,
  X_AXIS,
  type Vector3,
} from '@/math/vector';
import {
  ANKLE_HEIGHT,
  BONE_LENGTHS,
  GRIP_DISTANCE,
  HALF_WIDTHS,
  NOSE_DISTANCE,
  SIDE_SIGNS,
  TOE_OFFSET,
  type Pair,
  type Side,
  type Skeleton,
} from './skeleton';

export interface TorsoOptions {
  pelvis: Vector3;
  /** Trunk angle from vertical; positive is forward. */
  leanDeg: number;
  /** The head's angle to the trunk, from neutral; positive is toward the chest. */
  neckDeg: number;
  /** The face's turn beyond what neckDeg gives; negative lifts the chin. */
  nodDeg?: number;
  /** Angle of the shoulder line; positive raises the left shoulder. */
  tiltDeg?: number;
  /** Positive leans toward the figure's left. */
  sidewaysLeanDeg?: number;
  /**
   * Reduction of the shoulder-to-ear distance in meters, split between the shoulders and the head.
   */
  shrug?: number;
}

export interface Torso {
  chest: Vector3;
  up: Vector3;
  forward: Vector3;
  shoulderAxis: Vector3;
  hips: Pair<Vector3>;
  shoulders: Pair<Vector3>;
  head: Vector3;
  face: Vector3;
}

export interface Foot {
  ankle: Vector3;
  toe: Vector3;
}

export interface Leg extends Foot {
  knee: Vector3;
}

export interface Arm {
  elbow: Vector3;
  wrist: Vector3;
}

const NEUTRAL_NECK_DEG = 4;
/** The skull also nods on the neck, so the face turns further than the neck does. */
const FACE_TO_NECK_RATIO = 1.3;

export function mapSides<Value>(getValue: (side: Side, sign: number) => Value): Pair<Value> {
  return { left: getValue('left', SIDE_SIGNS.left), right: getValue('right', SIDE_SIGNS.right) };
}

/** The unit vector in the sagittal plane that is leanDeg forward of vertical. */
export function getLeanDirection(leanDeg: number): Vector3 {
  return createVector(0, cosDeg(leanDeg), sinDeg(leanDeg));
}

/** The remaining component of a bone of boneLength that already spans knownSpan. */
export function getRemainingSpan(boneLength: number, knownSpan: number): number {
  return Math.sqrt(Math.max(0, boneLength * boneLength - knownSpan * knownSpan));
}

/** The end of a bone that reaches endX and leans by leanDeg as seen from the side. */
export function extendBone(start: Vector3, length: number, endX: number, leanDeg: number): Vector3 {
  const span = getRemainingSpan(length, endX - start.x);
  return createVector(endX, start.y + span * cosDeg(leanDeg), start.z + span * sinDeg(leanDeg));
}

/** Two-bone inverse kinematics. The middle joint bends toward pole; end stops short of a target out of reach. */
export function solveTwoBone(
  root: Vector3,
  target: Vector3,
  upperLength: number,
  lowerLength: number,
  pole: Vector3,
): { middle: Vector3; end: Vector3 } {
  const axis = getDirection(root, target);
  const distance = clamp(
    getLength(subtractVectors(target, root)),
    Math.abs(upperLength - lowerLength) + 1e-6,
    upperLength + lowerLength,
  );
  const along = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  return {
    middle: addScaledVector(
      addScaledVector(root, axis, along),
      orthonormalizeVector(pole, axis),
      getRemainingSpan(upperLength, along),
    ),
    end: addScaledVector(root, axis, distance),
  };
}

export function createTorso({
  pelvis,
  leanDeg,
  neckDeg,
  nodDeg,
  tiltDeg,
  sidewaysLeanDeg,
  shrug,
}: TorsoOptions): Torso {
  const up = addScaledVector(
    scaleVector(getLeanDirection(leanDeg), cosDeg(sidewaysLeanDeg ?? 0)),
    X_AXIS,
    sinDeg(sidewaysLeanDeg ?? 0),
  );
  const halfShrug = (shrug ?? 0) / 2;
  const chest = addScaledVector(pelvis, up, BONE_LENGTHS.trunk + halfShrug);
  const neckBase = addScaledVector(pelvis, up, BONE_LENGTHS.trunk - halfShrug);

  const shoulderAxis = createVector(cosDeg(tiltDeg ?? 0), sinDeg(tiltDeg ?? 0), 0);
  const neck = getLeanDirection(leanDeg + NEUTRAL_NECK_DEG + neckDeg);
  return {
    chest,
    up,
    forward: getLeanDirection(leanDeg + 90),
    shoulderAxis,
    hips: mapSides((_, sign) => addScaledVector(pelvis, X_AXIS, sign * HALF_WIDTHS.hip)),
    shoulders: mapSides((_, sign) =>
      addScaledVector(chest, shoulderAxis, sign * HALF_WIDTHS.shoulder),
    ),
    head: addScaledVector(neckBase, neck, BONE_LENGTHS.neck),
    face: getLeanDirection(leanDeg + 90 + FACE_TO_NECK_RATIO * neckDeg + (nodDeg ?? 0)),
  };
}

/** Rotates the torso about the chest's z axis. A positive rollDeg raises the left shoulder. */
export function rollTorso(torso: Torso, rollDeg: number): Torso {
  const cos = cosDeg(rollDeg);
  const sin = sinDeg(rollDeg);
  const rotateVector = ({ x, y, z }: Vector3): Vector3 =>
    createVector(x * cos - y * sin, x * sin + y * cos, z);
  const rotatePoint = (point: Vector3): Vector3 =>
    addVectors(torso.chest, rotateVector(subtractVectors(point, torso.chest)));
  return {
    chest: torso.chest,
    up: rotateVector(torso.up),
    forward: rotateVector(torso.forward),
    shoulderAxis: rotateVector(torso.shoulderAxis),
    hips: mapSides((side) => rotatePoint(torso.hips[side])),
    shoulders: mapSides((side) => rotatePoint(torso.shoulders[side])),
    head: rotatePoint(torso.head),
    face: rotateVector(torso.face),
  };
}

/** The pelvis of a trunk whose shoulders' midpoint is chest. */
export function getPelvisBelow(chest: Vector3, leanDeg: number): Vector3 {
  return addScaledVector(chest, getLeanDirection(leanDeg), -BONE_LENGTHS.trunk);
}

/** Returns the ankle-to-toe vector of a foot rotated toward +x by yawDeg, then down by pitchDeg. */
function getToeOffset(yawDeg: number, pitchDeg: number): Vector3 {
  const forward = TOE_OFFSET.forward * cosDeg(yawDeg);
  return createVector(
    TOE_OFFSET.forward * sinDeg(yawDeg),
    -TOE_OFFSET.down * cosDeg(pitchDeg) - forward * sinDeg(pitchDeg),
    forward * cosDeg(pitchDeg) - TOE_OFFSET.down * sinDeg(pitchDeg),
  );
}

/** A foot on the floor whose flat ankle is above (x, z). The heel lifts about the toe. */
export function createGroundedFoot(
  x: number,
  z: number,
  toeOutDeg: number,
  heelLiftDeg: number,
): Foot {
  const yawDeg = Math.sign(x) * toeOutDeg;
  const toe = addVectors(createVector(x, ANKLE_HEIGHT, z), getToeOffset(yawDeg, 0));
  return { toe, ankle: subtractVectors(toe, getToeOffset(yawDeg, heelLiftDeg)) };
}

/** A foot that is off the floor. pitchDeg 90 points the toes down. */
export function createFoot(ankle: Vector3, pitchDeg: number): Foot {
  return { ankle, toe: addVectors(ankle, getToeOffset(0, pitchDeg)) };
}

export function solveLeg(hip: Vector3, foot: Foot, kneePole: Vector3): Leg {
  const { thigh, shin } = BONE_LENGTHS;
  const { middle, end } = solveTwoBone(hip, foot.ankle, thigh, shin, kneePole);
  return { knee: middle, ankle: end, toe: addVectors(end, subtractVectors(foot.toe, foot.ankle)) };
}

export function solveArm(shoulder: Vector3, wrist: Vector3, elbowPole: Vector3): Arm {
  const { upperArm, forearm } = BONE_LENGTHS;
  const { middle, end } = solveTwoBone(shoulder, wrist, upperArm, forearm, elbowPole);
  return { elbow: middle, wrist: end };
}

/** Returns the position of a handle in a hand that is collinear with the forearm. */
export function getGrip({ elbow, wrist }: Arm): Vector3 {
  return addScaledVector(wrist, getDirection(elbow, wrist), GRIP_DISTANCE);
}

export function assembleSkeleton(torso: Torso, legs: Pair<Leg>, arms: Pair<Arm>): Skeleton {
  return {
    nose: addScaledVector(torso.head, torso.face, NOSE_DISTANCE),
    leftEar: addScaledVector(torso.head, X_AXIS, HALF_WIDTHS.head),
    rightEar: addScaledVector(torso.head, X_AXIS, -HALF_WIDTHS.head),
    leftShoulder: torso.shoulders.left,
    rightShoulder: torso.shoulders.right,
    leftElbow: arms.left.elbow,
    rightElbow: arms.right.elbow,
    leftWrist: arms.left.wrist,
    rightWrist: arms.right.wrist,
    leftHip: torso.hips.left,
    rightHip: torso.hips.right,
    leftKnee: legs.left.knee,
    rightKnee: legs.right.knee,
    leftAnkle: legs.left.ankle,
    rightAnkle: legs.right.ankle,
    leftToe: legs.left.toe,
    rightToe: legs.right.toe,
  };
}
