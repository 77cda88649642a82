'worklet';

import type { ProfileId } from '@/exercises/identifiers';
import { createVector } from '@/math/vector';
import type { Deviation } from './deviation';
import { assembleSkeleton, createTorso, mapSides } from './kinematics';
import { getDipsPose, getPushUpPose } from './motions/bodyweightPress';
import { getHalfDeadliftPose } from './motions/hinge';
import { createRelaxedArm, createStandingLegs } from './motions/limbs';
import {
  getBarbellBenchPressPose,
  getDumbbellBenchPressPose,
  getInclinePressPose,
} from './motions/lyingPress';
import type { Motion, RepMoment } from './motions/motion';
import { getCableRowPose, getSingleArmRowPose } from './motions/row';
import { getLateralRaisePose, getShoulderPressPose } from './motions/shoulderLift';
import { getBackSquatPose, getBodyweightSquatPose, getSplitSquatPose } from './motions/squat';
import { getLatPulldownPose, getPullUpPose } from './motions/verticalPull';
import type { FigurePose } from './skeleton';

const MOTIONS: Record<ProfileId, Motion> = {
  'bodyweight-squat': getBodyweightSquatPose,
  'bulgarian-split-squat': getSplitSquatPose,
  'back-squat': getBackSquatPose,
  'push-up': getPushUpPose,
  dips: getDipsPose,
  'dumbbell-bench-press': getDumbbellBenchPressPose,
  'incline-dumbbell-press': getInclinePressPose,
  'barbell-bench-press': getBarbellBenchPressPose,
  'lateral-raise': getLateralRaisePose,
  'seated-dumbbell-shoulder-press': getShoulderPressPose,
  'half-deadlift': getHalfDeadliftPose,
  'single-arm-row': getSingleArmRowPose,
  'seated-cable-row': getCableRowPose,
  'lat-pulldown': getLatPulldownPose,
  'pull-up': getPullUpPose,
};

export function getExercisePose(
  profileId: ProfileId,
  moment: RepMoment,
  deviation?: Deviation,
): FigurePose {
  return MOTIONS[profileId](moment, {
    depth: deviation?.depth ?? 0,
    trunk: deviation?.trunk ?? 0,
    kneePath: deviation?.kneePath ?? 0,
    footing: deviation?.footing ?? 0,
    headNeck: deviation?.headNeck ?? 0,
    symmetry: deviation?.symmetry ?? 0,
    tempo: deviation?.tempo ?? 0,
  });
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
