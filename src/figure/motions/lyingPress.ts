'worklet';

import { cosDeg } from '@/math/angles';
import { lerp } from '@/math/interpolation';
import {
  addScaledVector,
  createVector,
  getDirection,
  getMidpoint,
  X_AXIS,
  Y_AXIS,
  type Vector3,
} from '@/math/vector';
import type { Deviation } from '../deviation';
import {
  BENCH_HEIGHT,
  createBarbell,
  createBench,
  createPad,
  createPost,
  type Pad,
} from '../equipment';
import {
  assembleSkeleton,
  createTorso,
  getLeanDirection,
  getPelvisBelow,
  mapSides,
  type Arm,
} from '../kinematics';
import {
  BONE_LENGTHS,
  GRIP_DISTANCE,
  type FigurePose,
  type Pair,
  type Side,
  type Skeleton,
} from '../skeleton';
import { createDumbbells, createPressingArm, createSeatedLegs, createTrailingArms } from './limbs';
import { getLiftWeight, type RepMoment } from './motion';

interface PressStyle {
  leanDeg: number;
  /** The upper arm's elevation at the top and at the bottom. */
  elevationDeg: [number, number];
  /** The wrist's x with the upper arm vertical and with it level. */
  wristX: [number, number];
  /** The upper arm's angle from straight out toward the hips, at the bottom. */
  tuckDeg: number;
}

/** Distance from the spine to the surface of the back, in meters. */
const BACK_DEPTH = 0.115;
const PELVIS = createVector(0, BENCH_HEIGHT + BACK_DEPTH, 0.14);
const ANKLE_Z = 0.52;

const DUMBBELL_STYLE: PressStyle = {
  leanDeg: -90,
  elevationDeg: [82, -16],
  wristX: [0.17, 0.42],
  tuckDeg: 34,
};
const INCLINE_STYLE: PressStyle = { ...DUMBBELL_STYLE, leanDeg: -55, elevationDeg: [82, -24] };
const BARBELL_STYLE: PressStyle = {
  ...DUMBBELL_STYLE,
  elevationDeg: [68, -30],
  wristX: [0.38, 0.38],
};
const INCLINE_BARBELL_STYLE: PressStyle = {
  ...BARBELL_STYLE,
  leanDeg: INCLINE_STYLE.leanDeg,
  elevationDeg: [68, -38],
};
const CLOSE_GRIP_STYLE: PressStyle = {
  ...BARBELL_STYLE,
  elevationDeg: [84, -26],
  wristX: [0.22, 0.22],
  tuckDeg: 66,
};

function createInclineBench(): Pad[] {
  const { leanDeg } = INCLINE_STYLE;
  const hinge = addScaledVector(PELVIS, getLeanDirection(leanDeg + 90), -BACK_DEPTH);
  const getBackrestPoint = (distance: number): Vector3 =>
    addScaledVector(hinge, getLeanDirection(leanDeg), distance);
  const post = createPost(addScaledVector(getBackrestPoint(0.55), Y_AXIS, -0.06));
  return [
    createPad(getBackrestPoint(0.88), getBackrestPoint(0), post),
    createBench(hinge.z, 0.38, 0),
  ];
}

const FLAT_BENCH = createBench(-0.76, 0.3, 0);
const INCLINE_BENCH = createInclineBench();

function solveLyingPress(
  style: PressStyle,
  moment: RepMoment,
  deviation: Required<Deviation>,
): { joints: Skeleton; arms: Pair<Arm> } {
  const { progress } = moment;
  const liftWeight = getLiftWeight(moment);
  // The hips rise about the shoulders, and the head stays on the bench.
  const hipLiftDeg = deviation.trunk * liftWeight;
  const leanDeg = style.leanDeg - hipLiftDeg;
  const chest = addScaledVector(PELVIS, getLeanDirection(style.leanDeg), BONE_LENGTHS.trunk);
  const torso = createTorso({
    pelvis: getPelvisBelow(chest, leanDeg),
    leanDeg,
    neckDeg: -10 + hipLiftDeg + deviation.headNeck * progress,
    nodDeg: 13,
  });
  const getArm = (side: Side, armProgress: number): Arm => {
    const [topDeg, bottomDeg] = style.elevationDeg;
    const elevationDeg = lerp(topDeg, bottomDeg + deviation.depth, armProgress);
    return createPressingArm(torso.shoulders[side], side, {
      elevationDeg,
      tuckDeg: lerp(8, style.tuckDeg, armProgress),
      wristX: lerp(style.wristX[0], style.wristX[1], cosDeg(elevationDeg)),
    });
  };
  const arms = createTrailingArms(getArm, progress, 1, deviation.symmetry * liftWeight);
  const legs = createSeatedLegs(torso, ANKLE_Z, deviation.footing * progress);
  return { joints: assembleSkeleton(torso, legs, arms), arms };
}

export function getDumbbellBenchPressPose(
  moment: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  const { joints, arms } = solveLyingPress(DUMBBELL_STYLE, moment, deviation);
  return { joints, equipment: [FLAT_BENCH, ...createDumbbells(arms, X_AXIS)] };
}

export function getInclinePressPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  const { joints, arms } = solveLyingPress(INCLINE_STYLE, moment, deviation);
  return { joints, equipment: [...INCLINE_BENCH, ...createDumbbells(arms, X_AXIS)] };
}

function solveBarbellPress(
  style: PressStyle,
  bench: Pad[],
  moment: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  const { joints, arms } = solveLyingPress(style, moment, deviation);
  const palms = mapSides((side) => addScaledVector(arms[side].wrist, Y_AXIS, GRIP_DISTANCE));
  const barbell = createBarbell(
    getMidpoint(palms.left, palms.right),
    getDirection(palms.right, palms.left),
  );
  return { joints, equipment: [...bench, barbell], palms };
}

export function getBarbellBenchPressPose(
  moment: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  return solveBarbellPress(BARBELL_STYLE, [FLAT_BENCH], moment, deviation);
}

export function getInclineBenchPressPose(
  moment: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  return solveBarbellPress(INCLINE_BARBELL_STYLE, INCLINE_BENCH, moment, deviation);
}

export function getCloseGripBenchPressPose(
  moment: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  return solveBarbellPress(CLOSE_GRIP_STYLE, [FLAT_BENCH], moment, deviation);
}
