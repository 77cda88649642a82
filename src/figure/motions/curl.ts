'worklet';

import { cosDeg, toDegrees } from '@/math/angles';
import { clamp } from '@/math/clamp';
import { lerp } from '@/math/interpolation';
import { computeCrossProduct, getDirection, normalizeVector, X_AXIS } from '@/math/vector';
import type { Deviation } from '../deviation';
import { createDumbbell } from '../equipment';
import { assembleSkeleton, getGrip, type Arm } from '../kinematics';
import {
  ARM_LENGTH,
  BONE_LENGTHS,
  SIDES,
  type FigurePose,
  type Pair,
  type Side,
  type Skeleton,
} from '../skeleton';
import {
  createDumbbells,
  createRelaxedArm,
  createStandingLegs,
  createSwingingTorso,
  createTrailingArms,
} from './limbs';
import type { RepMoment } from './motion';

const ELBOW_BEND_DEG = { bottom: 10, top: 135 };
/** The upper arm's forward swing at the top. */
const TOP_FLEXION_DEG = 10;

/** The elbow's bend at which the wrist is heightChange percent of the arm's length from its top. */
function solveTopBendDeg(heightChange: number): number {
  const cosine =
    cosDeg(ELBOW_BEND_DEG.top + TOP_FLEXION_DEG) -
    ((heightChange / 100) * ARM_LENGTH) / BONE_LENGTHS.forearm;
  return toDegrees(Math.acos(clamp(cosine, -1, 1))) - TOP_FLEXION_DEG;
}

function solveCurl(
  { progress }: RepMoment,
  deviation: Required<Deviation>,
): { joints: Skeleton; arms: Pair<Arm> } {
  const torso = createSwingingTorso(progress, deviation.trunk, {
    neckDeg: deviation.headNeck * progress,
  });
  const topBendDeg = solveTopBendDeg(deviation.depth);
  const getArm = (side: Side, armProgress: number): Arm => {
    const bendDeg = lerp(ELBOW_BEND_DEG.bottom, topBendDeg, armProgress);
    return createRelaxedArm(torso, side, TOP_FLEXION_DEG * armProgress, bendDeg);
  };
  const arms = createTrailingArms(getArm, progress, 0, deviation.symmetry * progress ** 2);
  return { joints: assembleSkeleton(torso, createStandingLegs(torso), arms), arms };
}

export function getBicepsCurlPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  const { joints, arms } = solveCurl(moment, deviation);
  return { joints, equipment: createDumbbells(arms, X_AXIS) };
}

export function getHammerCurlPose(moment: RepMoment, deviation: Required<Deviation>): FigurePose {
  const { joints, arms } = solveCurl(moment, deviation);
  const equipment = SIDES.map((side) => {
    const forearm = getDirection(arms[side].elbow, arms[side].wrist);
    return createDumbbell(
      getGrip(arms[side]),
      normalizeVector(computeCrossProduct(forearm, X_AXIS)),
    );
  });
  return { joints, equipment };
}
