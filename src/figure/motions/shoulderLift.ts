'worklet';

import { cosDeg, sinDeg } from '@/math/angles';
import { lerp, smoothstep } from '@/math/interpolation';
import { addScaledVector, createVector, X_AXIS, Z_AXIS, type Vector3 } from '@/math/vector';
import type { Deviation } from '../deviation';
import { BENCH_HEIGHT, createBench } from '../equipment';
import { assembleSkeleton, createTorso, type Arm } from '../kinematics';
import { BONE_LENGTHS, SIDE_SIGNS, type FigurePose, type Side } from '../skeleton';
import {
  createDumbbells,
  createPressingArm,
  createSeatedLegs,
  createStandingLegs,
  createSwingingTorso,
  createTrailingArms,
} from './limbs';
import { getLiftWeight, type RepMoment } from './motion';

const RAISE_ELEVATION_DEG = { bottom: -78, top: -2 };
const PRESS_ELEVATION_DEG = { bottom: -24, top: 76 };
/** Extra progress of the higher arm in an uneven raise, per degree of tilt. */
const OVERSHOOT_PER_TILT_DEG = 0.01;
const SEAT = createBench(-0.34, 0.06, 0);

/** A unit vector elevationDeg above level, in the vertical plane forwardDeg ahead of straight out. */
function getRaiseDirection(side: Side, elevationDeg: number, forwardDeg: number): Vector3 {
  const horizontalLength = cosDeg(elevationDeg) * cosDeg(forwardDeg);
  return createVector(
    SIDE_SIGNS[side] * horizontalLength,
    sinDeg(elevationDeg),
    cosDeg(elevationDeg) * sinDeg(forwardDeg),
  );
}

export function getLateralRaisePose(
  { progress }: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  const torso = createSwingingTorso(progress, deviation.trunk, {
    neckDeg: -2,
    shrug: (-deviation.headNeck / 100) * BONE_LENGTHS.trunk * smoothstep(0.2, 1, progress),
  });
  const getArm = (side: Side, armProgress: number): Arm => {
    const { bottom, top } = RAISE_ELEVATION_DEG;
    const elevationDeg = lerp(bottom, top + deviation.depth, armProgress);
    const upperArm = getRaiseDirection(side, elevationDeg, 12);
    const forearm = getRaiseDirection(
      side,
      elevationDeg + lerp(6, -5, armProgress),
      lerp(55, 30, armProgress),
    );
    const elbow = addScaledVector(torso.shoulders[side], upperArm, BONE_LENGTHS.upperArm);
    return { elbow, wrist: addScaledVector(elbow, forearm, BONE_LENGTHS.forearm) };
  };
  const tiltDeg = deviation.symmetry * progress ** 2;
  const arms = createTrailingArms(getArm, progress + OVERSHOOT_PER_TILT_DEG * tiltDeg, 0, tiltDeg);
  return {
    joints: assembleSkeleton(torso, createStandingLegs(torso), arms),
    equipment: createDumbbells(arms, Z_AXIS),
  };
}

export function getShoulderPressPose(
  moment: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  const { progress } = moment;
  const torso = createTorso({
    pelvis: createVector(0, BENCH_HEIGHT + 0.09, -0.16),
    leanDeg: -1 + deviation.trunk * smoothstep(0, 0.8, progress),
    neckDeg: deviation.headNeck * (1 - progress),
  });
  const getArm = (side: Side, armProgress: number): Arm => {
    const { bottom, top } = PRESS_ELEVATION_DEG;
    const elevationDeg = lerp(bottom + deviation.depth, top, armProgress);
    return createPressingArm(torso.shoulders[side], side, {
      elevationDeg,
      tuckDeg: 26,
      wristX: lerp(0.17, 0.44, cosDeg(elevationDeg)),
    });
  };
  const arms = createTrailingArms(getArm, progress, 0, deviation.symmetry * getLiftWeight(moment));
  const legs = createSeatedLegs(torso, 0.27, deviation.footing * progress);
  return {
    joints: assembleSkeleton(torso, legs, arms),
    equipment: [SEAT, ...createDumbbells(arms, X_AXIS)],
  };
}
