'worklet';

import { cosDeg, sinDeg, toDegrees } from '@/math/angles';
import { lerp } from '@/math/interpolation';
import { addScaledVector, createVector, Y_AXIS, Z_AXIS, type Vector3 } from '@/math/vector';
import type { Deviation } from '../deviation';
import { createFrameRod, type Rod } from '../equipment';
import {
  assembleSkeleton,
  createTorso,
  getLeanDirection,
  getPelvisBelow,
  getRemainingSpan,
  mapSides,
  createGroundedFoot,
  rollTorso,
  solveArm,
  solveLeg,
  type Arm,
  type Torso,
} from '../kinematics';
import {
  BONE_LENGTHS,
  GRIP_DISTANCE,
  HALF_WIDTHS,
  SIDE_SIGNS,
  SIDES,
  type FigurePose,
  type Pair,
} from '../skeleton';
import { createHangingLegs } from './limbs';
import { getLiftWeight, solveMonotonic, type RepMoment } from './motion';

interface FixedHands {
  wrists: Pair<Vector3>;
  /** Pole vector of the left elbow; it is mirrored for the right. */
  elbowPole: Vector3;
}

const PUSH_UP_FEET = mapSides((_, sign) => createGroundedFoot(sign * 0.088, -0.96, 0, 72));
const PUSH_UP_HANDS: FixedHands = {
  wrists: mapSides((_, sign) => createVector(sign * 0.27, 0.036, 0.46)),
  elbowPole: createVector(0.75, 0.25, -1),
};
const PUSH_UP_CHEST_HEIGHTS = { top: 0.579, bottom: 0.25 };
const STRAIGHT_LEG_LENGTH = BONE_LENGTHS.thigh + BONE_LENGTHS.shin - 0.0005;

const DIP_BAR = { x: 0.28, y: 0.98, backZ: -0.36, frontZ: 0.36 };
const DIP_HANDS: FixedHands = {
  wrists: mapSides((_, sign) => createVector(sign * DIP_BAR.x, DIP_BAR.y + GRIP_DISTANCE, 0.02)),
  elbowPole: createVector(0.15, 0, -1),
};
const DIP_STATION: Rod[] = SIDES.flatMap((side) => {
  const x = SIDE_SIGNS[side] * DIP_BAR.x;
  const corner = createVector(x, DIP_BAR.y, DIP_BAR.frontZ);
  return [
    createFrameRod(createVector(x, 0.022, DIP_BAR.backZ), createVector(x, 0.022, corner.z + 0.1)),
    createFrameRod(createVector(x, 0.022, corner.z), corner),
    createFrameRod(createVector(x, DIP_BAR.y, DIP_BAR.backZ), corner),
  ];
});
/** Fraction of the shoulder tilt by which the whole torso rolls in a dip. */
const HANGING_ROLL_FRACTION = 0.7;
/** Maximum travel, as a multiple of a clean rep's range. */
const MAX_TRAVEL = 1.3;

function solveFixedArms(torso: Torso, { wrists, elbowPole }: FixedHands): Pair<Arm> {
  return mapSides((side, sign) =>
    solveArm(torso.shoulders[side], wrists[side], { ...elbowPole, x: sign * elbowPole.x }),
  );
}

/** The fraction of the clean range at which the upper arm's elevation differs by changeDeg from the bottom's. */
function solveTravel(
  getChest: (travel: number) => Vector3,
  hands: FixedHands,
  changeDeg: number,
): number {
  if (changeDeg === 0) return 1;
  const getElevationDeg = (travel: number): number => {
    const shoulder = { ...getChest(travel), x: HALF_WIDTHS.shoulder };
    const { elbow } = solveArm(shoulder, hands.wrists.left, hands.elbowPole);
    return toDegrees(Math.asin((elbow.y - shoulder.y) / BONE_LENGTHS.upperArm));
  };
  return solveMonotonic(getElevationDeg, getElevationDeg(1) + changeDeg, 0.1, MAX_TRAVEL);
}

/** The trunk of a plank that pivots on its ankles and bends at the hip by hipBendDeg. */
function solvePlank(travel: number, hipBendDeg: number): { chest: Vector3; leanDeg: number } {
  const { ankle } = PUSH_UP_FEET.left;
  const along = STRAIGHT_LEG_LENGTH * cosDeg(hipBendDeg) + BONE_LENGTHS.trunk;
  const across = STRAIGHT_LEG_LENGTH * sinDeg(hipBendDeg);
  const length = Math.hypot(along, across);
  const rise = lerp(PUSH_UP_CHEST_HEIGHTS.top, PUSH_UP_CHEST_HEIGHTS.bottom, travel) - ankle.y;
  const lineDeg = toDegrees(Math.atan2(getRemainingSpan(length, rise), rise));
  return {
    chest: addScaledVector({ ...ankle, x: 0 }, getLeanDirection(lineDeg), length),
    leanDeg: lineDeg - toDegrees(Math.atan2(across, along)),
  };
}

/** Lowers the chest so that a tilt drops one shoulder and leaves the other where it was. */
function lowerChestForTilt(chest: Vector3, tiltDeg: number): Vector3 {
  return addScaledVector(chest, Y_AXIS, -HALF_WIDTHS.shoulder * Math.abs(sinDeg(tiltDeg)));
}

export function getPushUpPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  const { progress } = moment;
  const bottom = solveTravel(
    (travel) => solvePlank(travel, 0).chest,
    PUSH_UP_HANDS,
    deviation.depth,
  );
  const { chest, leanDeg } = solvePlank(progress * bottom, deviation.trunk * progress);
  const torso = createTorso({
    pelvis: getPelvisBelow(chest, leanDeg),
    leanDeg,
    neckDeg: -6 + deviation.headNeck * progress,
    tiltDeg: deviation.symmetry * getLiftWeight(moment),
  });
  const legs = mapSides((side) =>
    solveLeg(torso.hips[side], PUSH_UP_FEET[side], createVector(0, -1, 0)),
  );
  return {
    joints: assembleSkeleton(torso, legs, solveFixedArms(torso, PUSH_UP_HANDS)),
    equipment: [],
    palms: mapSides((side) => addScaledVector(PUSH_UP_HANDS.wrists[side], Z_AXIS, GRIP_DISTANCE)),
  };
}

function getDipChest(travel: number): Vector3 {
  const wrist = DIP_HANDS.wrists.left;
  return createVector(0, wrist.y + lerp(0.548, 0.26, travel), wrist.z + lerp(0.04, 0.19, travel));
}

export function getDipsPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  const { progress } = moment;
  const travel = progress * solveTravel(getDipChest, DIP_HANDS, deviation.depth);
  const leanDeg = lerp(14, 26 + deviation.trunk, progress);
  const tiltDeg = deviation.symmetry * getLiftWeight(moment);
  const uprightTorso = createTorso({
    pelvis: getPelvisBelow(lowerChestForTilt(getDipChest(travel), tiltDeg), leanDeg),
    leanDeg,
    neckDeg: -6 + deviation.headNeck * progress,
    tiltDeg: tiltDeg * (1 - HANGING_ROLL_FRACTION),
  });
  const torso = rollTorso(uprightTorso, tiltDeg * HANGING_ROLL_FRACTION);
  const legs = createHangingLegs(torso, 22 - 0.6 * leanDeg, 72);
  return {
    joints: assembleSkeleton(torso, legs, solveFixedArms(torso, DIP_HANDS)),
    equipment: DIP_STATION,
    palms: mapSides((side) => addScaledVector(DIP_HANDS.wrists[side], Y_AXIS, -GRIP_DISTANCE)),
  };
}
