'worklet';

import { cosDeg, sinDeg, toDegrees } from '@/math/angles';
import { clamp } from '@/math/clamp';
import { lerp } from '@/math/interpolation';
import { addScaledVector, createVector, getMidpoint, X_AXIS, Z_AXIS } from '@/math/vector';
import type { Deviation } from '../deviation';
import {
  BENCH_HEIGHT,
  createBar,
  createBench,
  createCable,
  createDumbbell,
  createFrameRod,
  createPad,
  createPost,
  type Equipment,
} from '../equipment';
import {
  assembleSkeleton,
  createFoot,
  createTorso,
  extendBone,
  getGrip,
  getLeanDirection,
  mapSides,
  createGroundedFoot,
  solveArm,
  solveLeg,
} from '../kinematics';
import {
  ANKLE_HEIGHT,
  BONE_LENGTHS,
  GRIP_DISTANCE,
  HALF_WIDTHS,
  type FigurePose,
} from '../skeleton';
import { getSwingWeight, type RepMoment } from './motion';

const ROW_BENCH = createBench(-0.6, 0.56, 0.14);
const BENT_OVER_PELVIS = createVector(0, BENCH_HEIGHT + 0.49, -0.2);
const BENT_OVER_LEAN_DEG = 81;
const SUPPORT_WRIST = createVector(0.19, BENCH_HEIGHT + 0.034, 0.34);
/** The highest that the supporting shoulder can be with its hand on the bench. */
const MAX_SUPPORT_SHOULDER_Y = SUPPORT_WRIST.y + 0.553;

const SEATED_PELVIS = createVector(0, BENCH_HEIGHT + 0.09, -0.44);
const FOOTREST_ANKLE = createVector(0, 0.26, 0.35);
const FOOTREST_PITCH_DEG = -58;
const PULLEY = createVector(0, 0.7, 0.72);

function createRowMachine(): Equipment[] {
  const sole = addScaledVector(FOOTREST_ANKLE, getLeanDirection(FOOTREST_PITCH_DEG), -ANKLE_HEIGHT);
  const toeDirection = getLeanDirection(90 + FOOTREST_PITCH_DEG);
  const brace = createFrameRod(addScaledVector(sole, Z_AXIS, 0.08), { ...PULLEY, y: sole.y });
  const footrest = createPad(
    addScaledVector(sole, toeDirection, -0.09),
    addScaledVector(sole, toeDirection, 0.23),
    [...createPost({ ...PULLEY, y: PULLEY.y + 0.14 }), brace],
  );
  return [createBench(-0.72, -0.18, 0), { ...footrest, width: 0.42, thickness: 0.025 }];
}

const ROW_MACHINE = createRowMachine();

export function getSingleArmRowPose(
  { progress }: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  const leanDeg = BENT_OVER_LEAN_DEG + deviation.trunk * getSwingWeight(progress);
  // A chest that rises beyond the supporting arm's reach twists away from it.
  const chestY = BENT_OVER_PELVIS.y + BONE_LENGTHS.trunk * cosDeg(leanDeg);
  const twist = clamp((chestY - MAX_SUPPORT_SHOULDER_Y) / HALF_WIDTHS.shoulder, 0, 0.8);
  const torso = createTorso({
    pelvis: BENT_OVER_PELVIS,
    leanDeg,
    neckDeg: -10 + deviation.headNeck * progress,
    tiltDeg: -toDegrees(Math.asin(twist)),
  });
  const knee = extendBone(torso.hips.left, BONE_LENGTHS.thigh, 0.115, 180);
  const kneelingFoot = createFoot(extendBone(knee, BONE_LENGTHS.shin, 0.115, -87), 125);
  const legs = {
    left: { knee, ...kneelingFoot },
    right: solveLeg(
      torso.hips.right,
      createGroundedFoot(-0.27, -0.26, 14, 0),
      createVector(-0.2, 0, 1),
    ),
  };
  // The upper arm's lean from the elbow to the shoulder: 0 hangs straight down.
  const armLeanDeg = lerp(0, leanDeg + 24 + deviation.depth, progress);
  const elbow = extendBone(torso.shoulders.right, BONE_LENGTHS.upperArm, -0.235, 180 + armLeanDeg);
  const wrist = extendBone(elbow, BONE_LENGTHS.forearm, -0.25, 180 - 16 * sinDeg(armLeanDeg));
  const arms = {
    left: solveArm(torso.shoulders.left, SUPPORT_WRIST, createVector(0.3, 0, -1)),
    right: { elbow, wrist },
  };
  const grip = getGrip(arms.right);
  return {
    joints: assembleSkeleton(torso, legs, arms),
    equipment: [ROW_BENCH, createDumbbell(grip, Z_AXIS)],
    palms: { left: addScaledVector(SUPPORT_WRIST, Z_AXIS, GRIP_DISTANCE), right: grip },
  };
}

export function getCableRowPose(
  { progress }: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  const leanDeg = lerp(7, -3 - deviation.trunk, progress);
  const torso = createTorso({
    pelvis: SEATED_PELVIS,
    leanDeg,
    neckDeg: deviation.headNeck * progress,
    // nodDeg cancels most of the lean and the neck angle, so that the face stays level.
    nodDeg: -0.6 * leanDeg - 1.3 * deviation.headNeck * progress,
  });
  const legs = mapSides((side, sign) =>
    solveLeg(
      torso.hips[side],
      createFoot({ ...FOOTREST_ANKLE, x: sign * 0.12 }, FOOTREST_PITCH_DEG),
      createVector(sign * 0.15, 1, 0),
    ),
  );
  const extensionDeg = lerp(-74, 24 + deviation.depth, progress);
  const arms = mapSides((side, sign) => {
    const shoulder = torso.shoulders[side];
    const elbowX = sign * lerp(0.185, 0.25, progress);
    const elbow = extendBone(shoulder, BONE_LENGTHS.upperArm, elbowX, 180 + leanDeg + extensionDeg);
    // The handle travels nearly level, toward the lower ribs.
    const rise = (shoulder.y - lerp(0.215, 0.27, progress) - elbow.y) / BONE_LENGTHS.forearm;
    const forearmLeanDeg = toDegrees(Math.acos(clamp(rise, -1, 1)));
    return { elbow, wrist: extendBone(elbow, BONE_LENGTHS.forearm, sign * 0.18, forearmLeanDeg) };
  });
  const palms = mapSides((side) => addScaledVector(arms[side].wrist, Z_AXIS, GRIP_DISTANCE));
  const handle = getMidpoint(palms.left, palms.right);
  return {
    joints: assembleSkeleton(torso, legs, arms),
    equipment: [...ROW_MACHINE, createCable(handle, PULLEY), createBar(handle, X_AXIS, 0.25)],
    palms,
  };
}
