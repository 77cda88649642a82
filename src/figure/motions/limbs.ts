'worklet';

import { cosDeg, sinDeg, toDegrees } from '@/math/angles';
import { addVectors, addScaledVector, createVector, Y_AXIS, type Vector3 } from '@/math/vector';
import { createDumbbell, type Bar, type Dumbbell } from '../equipment';
import {
  createFoot,
  extendBone,
  getGrip,
  getRemainingSpan,
  mapSides,
  createGroundedFoot,
  createTorso,
  solveArm,
  solveLeg,
  type Arm,
  type Leg,
  type Torso,
  type TorsoOptions,
} from '../kinematics';
import { BONE_LENGTHS, GRIP_DISTANCE, SIDE_SIGNS, SIDES, type Pair, type Side } from '../skeleton';
import { getSwingWeight, solveMonotonic } from './motion';

/** A foot displacement whose side and front projections both have length 1. */
const FOOT_STEP = createVector(-0.6, 0.8, 0.6);

/** A standing torso whose lean swings through swingDeg as the weight rises. */
export function createSwingingTorso(
  progress: number,
  swingDeg: number,
  head: Pick<TorsoOptions, 'neckDeg' | 'shrug'>,
): Torso {
  const leanDeg = 3 + swingDeg * getSwingWeight(progress);
  // The hips counter the swing to keep the weight over the feet.
  return createTorso({ ...head, pelvis: createVector(0, 0.941, 0.02 - 0.005 * leanDeg), leanDeg });
}

export function createStandingLegs(torso: Torso): Pair<Leg> {
  return mapSides((side, sign) =>
    solveLeg(
      torso.hips[side],
      createGroundedFoot(sign * 0.13, 0, 10, 0),
      createVector(sign * 0.15, 0, 1),
    ),
  );
}

/** Legs of a lifter on a bench. The right foot leaves the floor by stepPercent of a shin. */
export function createSeatedLegs(torso: Torso, ankleZ: number, stepPercent: number): Pair<Leg> {
  return mapSides((side, sign) => {
    const step = side === 'right' ? (stepPercent / 100) * BONE_LENGTHS.shin : 0;
    const { ankle, toe } = createGroundedFoot(sign * 0.25, ankleZ, 14, 0);
    const foot = {
      ankle: addScaledVector(ankle, FOOT_STEP, step),
      toe: addScaledVector(toe, FOOT_STEP, step),
    };
    return solveLeg(torso.hips[side], foot, createVector(sign * 0.35, 1, 0.8));
  });
}

/** Legs off the floor. thighDeg is the hip's flexion from vertical, and kneeDeg the knee's bend. */
export function createHangingLegs(torso: Torso, thighDeg: number, kneeDeg: number): Pair<Leg> {
  return mapSides((side, sign) => {
    const knee = extendBone(
      torso.hips[side],
      BONE_LENGTHS.thigh,
      torso.hips[side].x + sign * 0.007,
      180 - thighDeg,
    );
    const ankle = extendBone(
      knee,
      BONE_LENGTHS.shin,
      knee.x - sign * 0.02,
      180 - thighDeg + kneeDeg,
    );
    return { knee, ...createFoot(ankle, kneeDeg - thighDeg + 28) };
  });
}

/** An arm beside the trunk, swung forward from vertical by flexionDeg. */
export function createRelaxedArm(
  torso: Torso,
  side: Side,
  flexionDeg: number,
  bendDeg: number,
): Arm {
  const sign = SIDE_SIGNS[side];
  const shoulder = torso.shoulders[side];
  const outward = sign * (0.075 * cosDeg(flexionDeg) - 0.005);
  const elbow = extendBone(shoulder, BONE_LENGTHS.upperArm, shoulder.x + outward, 180 - flexionDeg);
  const wristX = elbow.x + outward / 2 - sign * 0.015;
  return {
    elbow,
    wrist: extendBone(elbow, BONE_LENGTHS.forearm, wristX, 180 - flexionDeg - bendDeg),
  };
}

/** An arm under a weight: the elbow is elevationDeg above level and tuckDeg from straight out toward +z. */
export function createPressingArm(
  shoulder: Vector3,
  side: Side,
  { elevationDeg, tuckDeg, wristX }: { elevationDeg: number; tuckDeg: number; wristX: number },
): Arm {
  const sign = SIDE_SIGNS[side];
  const horizontalLength = BONE_LENGTHS.upperArm * cosDeg(elevationDeg);
  const elbow = addVectors(
    shoulder,
    createVector(
      sign * horizontalLength * cosDeg(tuckDeg),
      BONE_LENGTHS.upperArm * sinDeg(elevationDeg),
      horizontalLength * sinDeg(tuckDeg),
    ),
  );
  const rise = getRemainingSpan(BONE_LENGTHS.forearm, sign * wristX - elbow.x);
  return { elbow, wrist: createVector(sign * wristX, elbow.y + rise, elbow.z) };
}

/**
 * Both arms at progress along one path, except that the right one trails toward trailingLimit
 * until the line between the wrists is tilted by tiltDeg.
 */
export function createTrailingArms(
  getArm: (side: Side, progress: number) => Arm,
  progress: number,
  trailingLimit: number,
  tiltDeg: number,
): Pair<Arm> {
  const left = getArm('left', progress);
  const getTiltDeg = (rightProgress: number): number => {
    const { wrist } = getArm('right', rightProgress);
    return toDegrees(Math.atan2(Math.abs(left.wrist.y - wrist.y), left.wrist.x - wrist.x));
  };
  const rightProgress =
    tiltDeg === 0 ? progress : solveMonotonic(getTiltDeg, tiltDeg, progress, trailingLimit);
  return { left, right: getArm('right', rightProgress) };
}

/** Both arms under a bar. elbowPole is the direction in which the left elbow bends. */
export function solveBarGrip(
  torso: Torso,
  { center, axis }: Pick<Bar, 'center' | 'axis'>,
  gripX: number,
  elbowPole: Vector3,
): { arms: Pair<Arm>; palms: Pair<Vector3> } {
  const palms = mapSides((_, sign) => addScaledVector(center, axis, sign * gripX));
  const arms = mapSides((side, sign) =>
    solveArm(torso.shoulders[side], addScaledVector(palms[side], Y_AXIS, -GRIP_DISTANCE), {
      ...elbowPole,
      x: sign * elbowPole.x,
    }),
  );
  return { arms, palms };
}

export function createDumbbells(arms: Pair<Arm>, axis: Vector3): Dumbbell[] {
  return SIDES.map((side) => createDumbbell(getGrip(arms[side]), axis));
}
