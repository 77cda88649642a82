'worklet';

import { lerp } from '@/math/interpolation';
import { computeCrossProduct, getDirection, normalizeVector, X_AXIS } from '@/math/vector';
import type { Deviation } from '../deviation';
import { createDumbbell } from '../equipment';
import { assembleSkeleton, getGrip, type Arm } from '../kinematics';
import { SIDES, type FigurePose, type Pair, type Side, type Skeleton } from '../skeleton';
import {
  createDumbbells,
  createRelaxedArm,
  createStandingLegs,
  createSwingingTorso,
  createTrailingArms,
} from './limbs';
import type { RepMoment } from './motion';

const ELBOW_BEND_DEG = { bottom: 14, top: 135 };
/** The upper arm's forward swing. At the bottom it keeps the dumbbells in front of the thighs. */
const FLEXION_DEG = { bottom: 6, top: 10 };

function solveCurl(
  { progress }: RepMoment,
  deviation: Required<Deviation>,
): { joints: Skeleton; arms: Pair<Arm> } {
  const torso = createSwingingTorso(progress, deviation.trunk, {
    neckDeg: deviation.headNeck * progress,
  });
  const topBendDeg = ELBOW_BEND_DEG.top - deviation.depth;
  const getArm = (side: Side, armProgress: number): Arm => {
    const bendDeg = lerp(ELBOW_BEND_DEG.bottom, topBendDeg, armProgress);
    const flexionDeg = lerp(FLEXION_DEG.bottom, FLEXION_DEG.top, armProgress);
    return createRelaxedArm(torso, side, flexionDeg, bendDeg);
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
