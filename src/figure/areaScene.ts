import type { BodyArea } from '@/exercises/library/exercise';
import { addVectors, createVector, lerpVector, type Vector3 } from '@/math/vector';
import { getStandingPose } from './exercisePose';
import {
  assembleSkeleton,
  createGroundedFoot,
  createTorso,
  mapSides,
  solveLeg,
} from './kinematics';
import { createRelaxedArm } from './motions/limbs';
import type { FigureView } from './projection';
import { SIDE_SIGNS, SIDES, type BodySegment, type FigurePose } from './skeleton';

type Joint = 'Shoulder' | 'Elbow' | 'Hip' | 'Knee' | 'Ankle';
type Limb = 'UpperArm' | 'Forearm' | 'Thigh' | 'Shin';

/** A capsule along part of the line between two joints, on each side of the body. */
interface Patch {
  joints: [Joint, Joint];
  /** Its ends, as fractions of the distance between the joints. */
  range: [number, number];
  /** In meters, like the offsets. */
  radius: number;
  inwardOffset?: number;
  forwardOffset?: number;
}

interface AreaDefinition {
  yawDeg: number;
  /** The heights above the floor, in meters, at the bottom and the top of the picture. */
  crop: [number, number];
  /** The patches color only these, so that an arm beside the chest stays gray. */
  parts: readonly BodySegment[];
  patches: readonly Patch[];
}

export interface AreaScene extends Pick<AreaDefinition, 'crop' | 'parts'> {
  pose: FigurePose;
  view: FigureView;
  /** A picture of the legs has no arms, and is cut at its top instead of its bottom. */
  isLowerBody: boolean;
  capsules: { start: Vector3; end: Vector3; radius: number }[];
}

const UPPER_BODY_CROP: [number, number] = [0.96, 1.86];
const LOWER_BODY_CROP: [number, number] = [-0.04, 1.2];
const TRUNK: Patch['joints'] = ['Shoulder', 'Hip'];
const UPPER_ARM: Patch['joints'] = ['Shoulder', 'Elbow'];
const THIGH: Patch['joints'] = ['Hip', 'Knee'];

function listLimbs(...limbs: Limb[]): BodySegment[] {
  return SIDES.flatMap((side) => limbs.map((limb) => `${side}${limb}` as const));
}

const AREAS: Record<BodyArea, AreaDefinition> = {
  chest: {
    yawDeg: 0,
    crop: UPPER_BODY_CROP,
    parts: ['trunk'],
    patches: [{ joints: TRUNK, range: [0.17, 0.2], radius: 0.092, inwardOffset: 0.088 }],
  },
  back: {
    yawDeg: 180,
    crop: UPPER_BODY_CROP,
    parts: ['trunk'],
    patches: [{ joints: TRUNK, range: [0.14, 0.55], radius: 0.085, inwardOffset: 0.07 }],
  },
  shoulders: {
    yawDeg: 0,
    crop: UPPER_BODY_CROP,
    parts: ['trunk', ...listLimbs('UpperArm')],
    patches: [{ joints: UPPER_ARM, range: [0, 0.12], radius: 0.085, inwardOffset: -0.015 }],
  },
  arms: {
    yawDeg: 0,
    crop: UPPER_BODY_CROP,
    parts: listLimbs('UpperArm', 'Forearm'),
    patches: [{ joints: UPPER_ARM, range: [0.55, 1.3], radius: 0.085 }],
  },
  core: {
    yawDeg: 0,
    crop: [0.82, 1.86],
    parts: ['trunk'],
    patches: [{ joints: TRUNK, range: [0.55, 0.8], radius: 0.085, inwardOffset: 0.08 }],
  },
  quads: {
    yawDeg: 48,
    crop: LOWER_BODY_CROP,
    parts: listLimbs('Thigh'),
    patches: [{ joints: THIGH, range: [0.25, 0.8], radius: 0.09, forwardOffset: 0.04 }],
  },
  hamstrings: {
    yawDeg: 125,
    crop: LOWER_BODY_CROP,
    parts: listLimbs('Thigh'),
    patches: [{ joints: THIGH, range: [0.35, 0.8], radius: 0.08, forwardOffset: -0.045 }],
  },
  glutes: {
    yawDeg: 125,
    crop: LOWER_BODY_CROP,
    parts: ['pelvis', ...listLimbs('Thigh')],
    patches: [{ joints: THIGH, range: [-0.04, 0.08], radius: 0.11, forwardOffset: -0.06 }],
  },
  calves: {
    yawDeg: 105,
    crop: [-0.04, 0.86],
    parts: listLimbs('Shin'),
    patches: [
      { joints: ['Knee', 'Ankle'], range: [0.25, 0.5], radius: 0.08, forwardOffset: -0.03 },
    ],
  },
  fullBody: {
    yawDeg: 0,
    crop: [-0.1, 1.92],
    parts: ['trunk', ...listLimbs('UpperArm', 'Forearm', 'Thigh', 'Shin')],
    patches: [{ joints: ['Shoulder', 'Ankle'], range: [0.05, 0.85], radius: 0.2 }],
  },
};

const LOWER_BODY_AREAS: readonly BodyArea[] = ['quads', 'hamstrings', 'glutes', 'calves'];

/** One foot ahead of the other, so that both legs show from yawDeg. */
function getStaggeredPose(yawDeg: number): FigurePose {
  const leftFootZ = yawDeg < 90 ? 0.24 : -0.24;
  const torso = createTorso({ pelvis: createVector(0, 0.895, 0.04), leanDeg: 2, neckDeg: 0 });
  const legs = mapSides((side, sign) =>
    solveLeg(
      torso.hips[side],
      createGroundedFoot(sign * 0.11, sign * leftFootZ, 6, 0),
      createVector(0, 0, 1),
    ),
  );
  const arms = mapSides((side) => createRelaxedArm(torso, side, 0, 0));
  return { joints: assembleSkeleton(torso, legs, arms), equipment: [] };
}

/** The pose, view and colored patches that stand for every exercise of `area`. */
export function createAreaScene(area: BodyArea): AreaScene {
  const { yawDeg, crop, parts, patches } = AREAS[area];
  const isLowerBody = LOWER_BODY_AREAS.includes(area);
  const pose = isLowerBody ? getStaggeredPose(yawDeg) : getStandingPose();
  const capsules = patches.flatMap(({ joints, range, radius, ...offsets }) =>
    SIDES.map((side) => {
      const { inwardOffset = 0, forwardOffset = 0 } = offsets;
      const offset = createVector(-SIDE_SIGNS[side] * inwardOffset, 0, forwardOffset);
      const from = addVectors(pose.joints[`${side}${joints[0]}`], offset);
      const to = addVectors(pose.joints[`${side}${joints[1]}`], offset);
      return { start: lerpVector(from, to, range[0]), end: lerpVector(from, to, range[1]), radius };
    }),
  );
  return { pose, view: { yawDeg, pitchDeg: 0 }, crop, parts, isLowerBody, capsules };
}
