'worklet';

import { clamp } from '@/math/clamp';
import { smoothstep } from '@/math/interpolation';
import {
  addScaledVector,
  computeCrossProduct,
  computeDotProduct,
  getDirection,
  orthonormalizeVector,
  scaleVector,
  type Vector3,
} from '@/math/vector';
import {
  BONE_LENGTHS,
  SIDE_SIGNS,
  TOE_OFFSET,
  type BodySegment,
  type Side,
  type Skeleton,
} from '../skeleton';
import { buildLimb } from './limb';
import { LIMB_PROFILES, type LimbProfile } from './limbProfiles';
import { buildLoft, type Basis } from './loft';
import { SHOE_RINGS } from './loftProfiles';
import type { Part } from './part';
import { buildSphere, copyWithAlpha, type Materials } from './shape';
import type { ColorGetter, Trunk } from './trunkParts';

interface BodyContext {
  /** Joint positions in view space. */
  joints: Skeleton;
  trunk: Trunk;
  materials: Materials;
  getColor: ColorGetter;
}

interface BoneEnd {
  id: string;
  position: Vector3;
}

/** Depth offsets that sort a thigh in front of the pelvis, and a hand in front of a bar. */
const THIGH_DEPTH_BIAS = 0.075;
const HAND_DEPTH_BIAS = 0.03;

function buildBonePart(
  { trunk, materials, getColor }: BodyContext,
  segment: BodySegment,
  profile: LimbProfile,
  from: BoneEnd,
  to: BoneEnd,
): Part {
  const limb = buildLimb(profile, from.position, to.position, trunk.hipAxis, (isClothed, depth) =>
    getColor(segment, isClothed ? materials.shorts : materials.body, depth),
  );
  return {
    depth: (from.position.z + to.position.z) / 2,
    shapes: [limb.shape],
    joints: [
      { id: from.id, end: limb.start },
      { id: to.id, end: limb.end },
    ],
    anchors: [from.position, to.position],
  };
}

/** The shoe's axes, given that the toe joint lies TOE_OFFSET.down below the line of the ankle. */
function getShoeBasis(ankle: Vector3, toe: Vector3, lateralAxis: Vector3): Basis {
  const toeDirection = getDirection(ankle, toe);
  const sagittal = orthonormalizeVector(toeDirection, lateralAxis);
  const sin = clamp(
    TOE_OFFSET.down / BONE_LENGTHS.foot / computeDotProduct(toeDirection, sagittal),
    0,
    1,
  );
  const up = addScaledVector(
    scaleVector(computeCrossProduct(sagittal, lateralAxis), Math.sqrt(1 - sin * sin)),
    sagittal,
    -sin,
  );
  const forward = orthonormalizeVector(toeDirection, up);
  return { origin: ankle, xAxis: computeCrossProduct(up, forward), yAxis: up, zAxis: forward };
}

export function buildLegParts(context: BodyContext, side: Side): Part[] {
  const { joints, trunk, materials, getColor } = context;
  const getEnd = (name: keyof Skeleton): BoneEnd => ({ id: name, position: joints[name] });
  const knee = getEnd(`${side}Knee`);
  const ankle = getEnd(`${side}Ankle`);
  const thigh = buildBonePart(
    context,
    `${side}Thigh`,
    LIMB_PROFILES.thigh,
    getEnd(`${side}Hip`),
    knee,
  );
  thigh.depth += THIGH_DEPTH_BIAS;
  const shin = buildBonePart(context, `${side}Shin`, LIMB_PROFILES.shin, knee, ankle);
  const basis = getShoeBasis(ankle.position, joints[`${side}Toe`], trunk.hipAxis);
  const color = getColor(`${side}Foot`, materials.shoe, ankle.position.z);
  // The shin enters the shoe from above, so the shoe covers it only when the sole faces the viewer.
  const isSoleVisible = basis.yAxis.z < -0.3;
  const shoe: Part = {
    depth: shin.depth + (isSoleVisible ? 0.001 : -0.001),
    shapes: [
      buildLoft(
        SHOE_RINGS.map((vertices) => ({ vertices, basis, color })),
        basis.zAxis,
      ),
    ],
    joints: [],
    anchors: [ankle.position],
  };
  // The shoe covers the ankle, so that joint needs no sphere.
  shin.joints.pop();
  return [thigh, shin, shoe];
}

/** palm is the view-space point that the hand extends toward. */
export function buildArmParts(context: BodyContext, side: Side, palm: Vector3 | undefined): Part[] {
  const { joints, trunk } = context;
  const shoulderJoint = joints[`${side}Shoulder`];
  const shoulder = {
    id: `${side}Shoulder`,
    position: addScaledVector(
      addScaledVector(shoulderJoint, trunk.up, -0.02),
      trunk.shoulderAxis,
      -0.004 * SIDE_SIGNS[side],
    ),
  };
  const elbow = { id: `${side}Elbow`, position: joints[`${side}Elbow`] };
  const wrist = { id: `${side}Wrist`, position: joints[`${side}Wrist`] };
  const handDirection = palm
    ? getDirection(wrist.position, palm)
    : getDirection(elbow.position, wrist.position);
  const knuckle = {
    id: `${side}Knuckle`,
    position: addScaledVector(wrist.position, handDirection, BONE_LENGTHS.hand),
  };
  const upperArm = buildBonePart(
    context,
    `${side}UpperArm`,
    LIMB_PROFILES.upperArm,
    shoulder,
    elbow,
  );
  // The near shoulder is painted again over the chest, which would otherwise hide its sphere.
  const deltoidAlpha = smoothstep(0.03, 0.15, shoulderJoint.z - trunk.chest.z);
  const deltoid = upperArm.joints[0]?.end?.sphere;
  if (deltoid && deltoidAlpha > 0) {
    upperArm.shapes.unshift(
      buildSphere({ ...deltoid, color: copyWithAlpha(deltoid.color, deltoidAlpha) }),
    );
    upperArm.depth = Math.max(upperArm.depth, trunk.chestDepth + 0.003);
  }
  const forearm = buildBonePart(context, `${side}Forearm`, LIMB_PROFILES.forearm, elbow, wrist);
  const hand = buildBonePart(context, `${side}Forearm`, LIMB_PROFILES.hand, wrist, knuckle);
  hand.depth += HAND_DEPTH_BIAS;
  return [upperArm, forearm, hand];
}
