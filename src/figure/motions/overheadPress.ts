'worklet';

import { cosDeg, sinDeg } from '@/math/angles';
import { lerp, smoothstep } from '@/math/interpolation';
import { addVectors, createVector } from '@/math/vector';
import type { Deviation } from '../deviation';
import { createBarbell } from '../equipment';
import { assembleSkeleton, createTorso } from '../kinematics';
import { ARM_LENGTH, GRIP_DISTANCE, type FigurePose } from '../skeleton';
import { solveBarGrip } from './limbs';
import { getLiftWeight, type RepMoment } from './motion';
import { NARROW_STANCE, solveStance } from './stance';

const GRIP_X = 0.28;
/** The wrists' height above the shoulders, in meters. */
const WRIST_RISE = { start: 0.02, lockout: 0.551 };
/** Distance of the bar in front of the shoulders until it has passed the face, in meters. */
const FACE_CLEARANCE = 0.14;
/** The progress at which a dip is deepest. The bar stays on the shoulders until then. */
const DIP_PROGRESS = 0.2;

export function getOverheadPressPose(
  moment: RepMoment,
  deviation: Required<Deviation>,
): FigurePose {
  const hasDip = moment.isLifting && deviation.kneePath !== 0;
  const dipWeight = hasDip
    ? smoothstep(0, DIP_PROGRESS, moment.progress) * (1 - smoothstep(0.25, 0.6, moment.progress))
    : 0;
  const progress = hasDip ? smoothstep(DIP_PROGRESS, 1, moment.progress) : moment.progress;
  const halfBendDeg = (deviation.kneePath * dipWeight) / 2;
  const extraLeanDeg = deviation.trunk * smoothstep(0, 0.6, progress);
  // The hips move forward under a trunk that leans back.
  const legLeanDeg = 1 - 0.3 * extraLeanDeg;
  const { legs, pelvis } = solveStance(NARROW_STANCE, {
    shinLeanDeg: legLeanDeg + 1 + halfBendDeg,
    thighLeanDeg: legLeanDeg - 1 - halfBendDeg,
    heelLiftDeg: 0,
  });
  const torso = createTorso({ pelvis, leanDeg: -2 + extraLeanDeg, neckDeg: -8 * (1 - progress) });

  const topRise = WRIST_RISE.lockout + (deviation.depth / 100) * ARM_LENGTH;
  const rise = lerp(WRIST_RISE.start, topRise, progress);
  const forward = FACE_CLEARANCE * (1 - smoothstep(0.25, WRIST_RISE.lockout, rise));
  const center = addVectors(torso.chest, createVector(0, rise + GRIP_DISTANCE, forward));
  const tiltDeg = deviation.symmetry * getLiftWeight(moment);
  const axis = createVector(cosDeg(tiltDeg), sinDeg(tiltDeg), 0);
  const elbowPole = createVector(lerp(0.45, 1.2, progress), -1, 0.5);
  const { arms, palms } = solveBarGrip(torso, { center, axis }, GRIP_X, elbowPole);
  return {
    joints: assembleSkeleton(torso, legs, arms),
    equipment: [createBarbell(center, axis)],
    palms,
  };
}
