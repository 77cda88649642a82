'worklet';

import { createVector, type Vector3 } from '@/math/vector';
import { createGroundedFoot, extendBone, mapSides, type Leg } from '../kinematics';
import { BONE_LENGTHS, HALF_WIDTHS, type Pair } from '../skeleton';

/** x values are those of the left leg. */
export interface Stance {
  ankleX: number;
  ankleZ: number;
  kneeX: number;
  toeOutDeg: number;
}

/** Leans are from vertical; positive is forward. */
export interface LegAngles {
  shinLeanDeg: number;
  thighLeanDeg: number;
  heelLiftDeg: number;
}

export const NARROW_STANCE: Stance = { ankleX: 0.13, ankleZ: -0.04, kneeX: 0.12, toeOutDeg: 10 };

/** Builds both legs upward from the floor. */
export function solveStance(
  stance: Stance,
  angles: LegAngles,
): { legs: Pair<Leg>; pelvis: Vector3 } {
  const legs = mapSides((_, sign) => {
    const foot = createGroundedFoot(
      sign * stance.ankleX,
      stance.ankleZ,
      stance.toeOutDeg,
      angles.heelLiftDeg,
    );
    const knee = extendBone(foot.ankle, BONE_LENGTHS.shin, sign * stance.kneeX, angles.shinLeanDeg);
    return { knee, ...foot };
  });
  const hip = extendBone(legs.left.knee, BONE_LENGTHS.thigh, HALF_WIDTHS.hip, angles.thighLeanDeg);
  return { legs, pelvis: createVector(0, hip.y, hip.z) };
}
