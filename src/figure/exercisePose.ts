import type { ProfileId } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { createVector } from '@/math/vector';
import type { Deviation } from './deviation';
import { assembleSkeleton, createTorso, mapSides } from './kinematics';
import { createRelaxedArm, createStandingLegs } from './motions/limbs';
import { getMotionPose, type RepMoment } from './motions/motion';
import type { FigurePose } from './skeleton';

/** A worklet calls getMotionPose instead, so that it captures one motion and no profile. */
export function getExercisePose(
  profileId: ProfileId,
  moment: RepMoment,
  deviation?: Deviation,
): FigurePose {
  return getMotionPose(getProfile(profileId).motion, moment, deviation);
}

export function getStandingPose(): FigurePose {
  const torso = createTorso({ pelvis: createVector(0, 0.946, 0.02), leanDeg: 0, neckDeg: 0 });
  const arms = mapSides((side) => createRelaxedArm(torso, side, -3, 14));
  return { joints: assembleSkeleton(torso, createStandingLegs(torso), arms), equipment: [] };
}

/** Poses that together span a rep with deviation, for fitting a camera to all of it. */
export function sampleRepPoses(profileId: ProfileId, deviation?: Deviation): FigurePose[] {
  return [0, 0.3, 0.6, 1].map((progress) =>
    getExercisePose(profileId, { progress, isLifting: true }, deviation),
  );
}
