'worklet';

import { lerp, smoothstep } from '@/math/interpolation';
import { addScaledVector, createVector, X_AXIS, Y_AXIS, type Vector3 } from '@/math/vector';
import type { Deviation } from '../deviation';
import { createBarbell, createPad, createPost, PLATE, type Pad } from '../equipment';
import {
  assembleSkeleton,
  createTorso,
  extendBone,
  getRemainingSpan,
  mapSides,
  createGroundedFoot,
  solveArm,
  type Leg,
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
import { getLiftWeight, type RepMoment } from './motion';

interface HingeAngles {
  shinLeanDeg: number;
  thighLeanDeg: number;
  leanDeg: number;
  neckDeg: number;
  heelLiftDeg: number;
}

const START: HingeAngles = {
  shinLeanDeg: 4,
  thighLeanDeg: -47,
  leanDeg: 42,
  neckDeg: -8,
  heelLiftDeg: 0,
};
const LOCKOUT = { shinLeanDeg: 2, thighLeanDeg: 0, leanDeg: -1 };
/** Fraction of a depth deviation that is applied to the trunk; the thighs get the remainder. */
const TRUNK_FLEXION_FRACTION = 0.75;
const ANKLE_Z = -0.04;
const BAR_Z = ANKLE_Z + 0.125;
const GRIP_X = 0.25;
const ARM_REACH = BONE_LENGTHS.upperArm + BONE_LENGTHS.forearm - 0.001;

function solveHinge(angles: HingeAngles): { torso: Torso; legs: Pair<Leg>; barCenter: Vector3 } {
  const legs = mapSides((_, sign) => {
    const foot = createGroundedFoot(sign * 0.13, ANKLE_Z, 10, angles.heelLiftDeg);
    const knee = extendBone(foot.ankle, BONE_LENGTHS.shin, sign * 0.12, angles.shinLeanDeg);
    return { knee, ...foot };
  });
  const hip = extendBone(legs.left.knee, BONE_LENGTHS.thigh, HALF_WIDTHS.hip, angles.thighLeanDeg);
  const torso = createTorso({ ...angles, pelvis: createVector(0, hip.y, hip.z) });
  // The bar moves forward when the shoulders are in front of BAR_Z.
  const barZ = BAR_Z + 0.3 * Math.max(0, torso.chest.z - BAR_Z);
  const horizontalSpan = Math.hypot(GRIP_X - HALF_WIDTHS.shoulder, barZ - torso.chest.z);
  const barY = torso.chest.y - getRemainingSpan(ARM_REACH, horizontalSpan) - GRIP_DISTANCE;
  return { torso, legs, barCenter: createVector(0, barY, barZ) };
}

/** Returns narrow stands for the plates; solid blocks would occlude the shins in a side view. */
function createStands(): Pad[] {
  const { y, z } = solveHinge(START).barCenter;
  const height = y - PLATE.radius;
  return SIDES.map((side) => {
    const x = (SIDE_SIGNS[side] * (PLATE.inner + PLATE.outer)) / 2;
    const post = createPost(createVector(x, height - 0.03, z));
    const pad = createPad(
      createVector(x, height, z - 0.12),
      createVector(x, height, z + 0.12),
      post,
    );
    return { ...pad, width: 0.14, thickness: 0.04 };
  });
}

const STANDS = createStands();

export function getHalfDeadliftPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  const { progress, isLifting } = moment;
  const topLeanDeg = LOCKOUT.leanDeg - TRUNK_FLEXION_FRACTION * deviation.depth;
  const topThighDeg = LOCKOUT.thighLeanDeg + (1 - TRUNK_FLEXION_FRACTION) * deviation.depth;

  // The knees straighten first, which tips the trunk past its starting lean.
  const hipRise =
    isLifting && deviation.trunk !== 0
      ? smoothstep(0, 0.3, progress) * (1 - smoothstep(0.35, 1, progress))
      : 0;
  const { torso, legs, barCenter } = solveHinge({
    shinLeanDeg: lerp(lerp(START.shinLeanDeg, LOCKOUT.shinLeanDeg, progress), -8, hipRise),
    thighLeanDeg: lerp(lerp(START.thighLeanDeg, topThighDeg, progress), -7, hipRise),
    leanDeg: lerp(
      lerp(START.leanDeg, topLeanDeg, progress),
      START.leanDeg + deviation.trunk,
      hipRise,
    ),
    neckDeg:
      lerp(START.neckDeg, 0, progress) + deviation.headNeck * (1 - smoothstep(0.1, 1, progress)),
    heelLiftDeg: deviation.footing * getLiftWeight(moment),
  });
  const palms = mapSides((_, sign) => addScaledVector(barCenter, X_AXIS, sign * GRIP_X));
  const arms = mapSides((side, sign) =>
    solveArm(
      torso.shoulders[side],
      addScaledVector(palms[side], Y_AXIS, GRIP_DISTANCE),
      createVector(sign * 0.5, 0, -1),
    ),
  );
  return {
    joints: assembleSkeleton(torso, legs, arms),
    equipment: [...STANDS, createBarbell(barCenter, X_AXIS)],
    palms,
  };
}
