'worklet';

import { sinDeg } from '@/math/angles';
import { lerp, smoothstep } from '@/math/interpolation';
import {
  addVectors,
  createVector,
  getMidpoint,
  lerpVector,
  subtractVectors,
  Z_AXIS,
  type Vector3,
} from '@/math/vector';
import type { Deviation } from '../deviation';
import {
  assembleSkeleton,
  createGroundedFoot,
  createTorso,
  extendBone,
  mapSides,
  solveLeg,
  type Foot,
} from '../kinematics';
import { BONE_LENGTHS, HALF_WIDTHS, type FigurePose } from '../skeleton';
import { createDumbbells, createRelaxedArm } from './limbs';
import type { RepMoment } from './motion';

const ANKLE_X = 0.11;
/** With a shorter one, the pose model cannot decide from the side which leg is in front, and loses both. */
const STRIDE = 1.03;
const STEP_HEIGHT = 0.09;
const STANDING_PELVIS_Y = 0.944;
const BOTTOM = { thighAngleDeg: 3, shinLeanDeg: 10, trunkLeanDeg: 8, rearHeelLiftDeg: 50 };
/** In a shallow lunge the front knee does not travel forward. */
const SHIN_LEAN_PER_DEPTH = 0.5;
/** The progress at which the stepping foot lands. */
const LANDING_PROGRESS = 0.7;

function translateFoot({ ankle, toe }: Foot, offset: Vector3): Foot {
  return { ankle: addVectors(ankle, offset), toe: addVectors(toe, offset) };
}

/** Half of the step is linear, which lowers the foot's top speed. */
function getStepFraction(progress: number): number {
  return (Math.min(1, progress / LANDING_PROGRESS) + smoothstep(0, LANDING_PROGRESS, progress)) / 2;
}

/** The right leg is the front one. Both lunges are one movement, seen from the foot that stays. */
function solveLunge(
  steppingLeg: 'front' | 'rear',
  moment: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  const { progress } = moment;
  const stepFraction = moment.isStanceFixed ? 1 : getStepFraction(progress);
  const isFrontStepping = steppingLeg === 'front';
  const frontZ = STRIDE / 2 - (isFrontStepping ? STRIDE * (1 - stepFraction) : 0);
  const rearZ = frontZ - STRIDE * stepFraction;
  const stepLift = STEP_HEIGHT * sinDeg(180 * stepFraction);
  const frontFoot = translateFoot(
    createGroundedFoot(-ANKLE_X, frontZ, 4, 0),
    createVector(0, isFrontStepping ? stepLift : 0, 0),
  );
  const rearFoot = translateFoot(
    createGroundedFoot(ANKLE_X, rearZ, 0, BOTTOM.rearHeelLiftDeg * smoothstep(0.1, 0.8, progress)),
    createVector(0, isFrontStepping ? 0 : stepLift, 0),
  );

  // The front leg at the bottom, relative to a front ankle at z = 0.
  const bottomAnkle = createGroundedFoot(-ANKLE_X, 0, 4, deviation.footing).ankle;
  const bottomKneeX = -ANKLE_X + (deviation.kneePath / 100) * BONE_LENGTHS.thigh;
  const shinLeanDeg = BOTTOM.shinLeanDeg - SHIN_LEAN_PER_DEPTH * deviation.depth;
  const bottomKnee = extendBone(bottomAnkle, BONE_LENGTHS.shin, bottomKneeX, shinLeanDeg);
  const thighLeanDeg = BOTTOM.thighAngleDeg + deviation.depth - 90;
  const bottomHip = extendBone(bottomKnee, BONE_LENGTHS.thigh, -HALF_WIDTHS.hip, thighLeanDeg);
  const bottomPole = subtractVectors(bottomKnee, getMidpoint(bottomHip, bottomAnkle));

  const pelvisZ = lerp(rearZ + 0.02, rearZ + STRIDE + bottomHip.z, stepFraction);
  // The hips sink with the square of the stride, so that both feet stay within reach.
  const descent = 0.35 * stepFraction ** 2 + 0.65 * progress ** 2.5;
  const sidewaysLeanDeg = deviation.symmetry * smoothstep(0.1, 1, progress);
  const torso = createTorso({
    pelvis: createVector(0, lerp(STANDING_PELVIS_Y, bottomHip.y, descent), pelvisZ),
    leanDeg: BOTTOM.trunkLeanDeg * progress + deviation.trunk * smoothstep(0.1, 1, progress),
    neckDeg: -4 * progress,
    sidewaysLeanDeg,
    tiltDeg: -sidewaysLeanDeg,
  });
  const frontPole = lerpVector(createVector(0, 0, 0.05), bottomPole, progress);
  const legs = {
    left: solveLeg(torso.hips.left, rearFoot, createVector(0, -progress, 1)),
    right: solveLeg(torso.hips.right, frontFoot, frontPole),
  };
  const arms = mapSides((side) => createRelaxedArm(torso, side, -3, 5));
  return { joints: assembleSkeleton(torso, legs, arms), equipment: createDumbbells(arms, Z_AXIS) };
}

export function getLungePose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  return solveLunge('front', moment, deviation);
}

export function getReverseLungePose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  return solveLunge('rear', moment, deviation);
}
