'worklet';

import { cosDeg, sinDeg } from '@/math/angles';
import { lerp } from '@/math/interpolation';
import {
  addVectors,
  addScaledVector,
  createVector,
  subtractVectors,
  X_AXIS,
  Y_AXIS,
  type Vector3,
} from '@/math/vector';
import type { Deviation } from '../deviation';
import {
  BENCH_HEIGHT,
  createBar,
  createBench,
  createCable,
  createFrameRod,
  type Equipment,
} from '../equipment';
import { assembleSkeleton, createTorso, getPelvisBelow } from '../kinematics';
import { ARM_LENGTH, GRIP_DISTANCE, SIDE_SIGNS, SIDES, type FigurePose } from '../skeleton';
import { createHangingLegs, createSeatedLegs, solveBarGrip } from './limbs';
import { getSwingWeight, type RepMoment } from './motion';

interface Grip {
  x: number;
  elbowPole: Vector3;
}

const WIDE_GRIP: Grip = { x: 0.37, elbowPole: createVector(0.7, -1, 0.3) };
const UNDERHAND_GRIP: Grip = { x: 0.2, elbowPole: createVector(0.15, -1, 0.6) };
/** The wrists' height above the shoulders with the arms straight and at the end of the pull. */
const WRIST_RISE = { start: 0.522, end: 0.02 };

const SEAT = createBench(-0.3, 0.1, 0);
const PULLEY = createVector(0, 1.72, -0.07);

const PULL_UP_BAR = createVector(0, 2.12, 0.08);
const PULL_UP_BAR_HALF_LENGTH = 0.6;
const PULL_UP_RIG: Equipment[] = [
  createBar(PULL_UP_BAR, X_AXIS, PULL_UP_BAR_HALF_LENGTH),
  ...SIDES.map((side) => {
    const end = addScaledVector(PULL_UP_BAR, X_AXIS, SIDE_SIGNS[side] * PULL_UP_BAR_HALF_LENGTH);
    return createFrameRod(addScaledVector(end, Y_AXIS, -0.04), addScaledVector(end, Y_AXIS, 0.16));
  }),
];

/**
 * Returns the vector from the shoulders' midpoint to the bar's center; its path clears the face.
 */
function getBarOffset(progress: number, depthDeviationPercent: number): Vector3 {
  const end = WRIST_RISE.end + (depthDeviationPercent / 100) * ARM_LENGTH;
  const rise = lerp(WRIST_RISE.start, end, progress);
  const travel = (WRIST_RISE.start - rise) / (WRIST_RISE.start - WRIST_RISE.end);
  return createVector(0, rise + GRIP_DISTANCE, lerp(0.04, 0.17, sinDeg(90 * travel)));
}

export function getLatPulldownPose(
  { progress }: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  const torso = createTorso({
    pelvis: createVector(0, BENCH_HEIGHT + 0.09, -0.1),
    leanDeg: lerp(-4, -14 + deviation.trunk, progress),
    neckDeg: (-2 + deviation.headNeck) * progress,
  });
  const tiltDeg = deviation.symmetry * progress;
  const axis = createVector(cosDeg(tiltDeg), sinDeg(tiltDeg), 0);
  const center = addVectors(torso.chest, getBarOffset(progress, deviation.depth));
  const { arms, palms } = solveBarGrip(torso, { center, axis }, WIDE_GRIP.x, WIDE_GRIP.elbowPole);
  const pulley = createFrameRod(
    addScaledVector(PULLEY, X_AXIS, -0.05),
    addScaledVector(PULLEY, X_AXIS, 0.05),
  );
  return {
    joints: assembleSkeleton(torso, createSeatedLegs(torso, 0.31, 0), arms),
    equipment: [SEAT, pulley, createCable(center, PULLEY), createBar(center, axis, 0.56)],
    palms,
  };
}

function solvePullUp(
  grip: Grip,
  { progress }: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  const leanDeg = -8 + deviation.trunk * getSwingWeight(progress);
  const chest = subtractVectors(PULL_UP_BAR, getBarOffset(progress, deviation.depth));
  const torso = createTorso({
    pelvis: getPelvisBelow(chest, leanDeg),
    leanDeg,
    neckDeg: (-6 + deviation.headNeck) * progress,
    tiltDeg: deviation.symmetry * progress,
  });
  const { arms, palms } = solveBarGrip(
    torso,
    { center: PULL_UP_BAR, axis: X_AXIS },
    grip.x,
    grip.elbowPole,
  );
  const legs = createHangingLegs(torso, -1 - 1.2 * leanDeg, 42);
  return { joints: assembleSkeleton(torso, legs, arms), equipment: PULL_UP_RIG, palms };
}

export function getPullUpPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  return solvePullUp(WIDE_GRIP, moment, deviation);
}

export function getChinUpPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  return solvePullUp(UNDERHAND_GRIP, moment, deviation);
}
