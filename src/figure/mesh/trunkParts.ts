'worklet';

import { clamp } from '@/math/clamp';
import { lerp, smoothstep } from '@/math/interpolation';
import {
  addScaledVector,
  computeCrossProduct,
  getDirection,
  getLength,
  getMidpoint,
  lerpVector,
  normalizeVector,
  orthonormalizeVector,
  subtractVectors,
  type Vector3,
} from '@/math/vector';
import { BONE_LENGTHS, type BodySegment, type Skeleton } from '../skeleton';
import { buildLimb, fadeLimbEnd } from './limb';
import { LIMB_PROFILES } from './limbProfiles';
import { buildLoft } from './loft';
import { LOWER_TRUNK_RINGS, UPPER_TRUNK_RINGS } from './loftProfiles';
import type { Part } from './part';
import { createColor, type Materials, type Rgb, type Shape } from './shape';

/** The trunk's position and axes in view space, and the paint depths that other parts are ordered against. */
export interface Trunk {
  pelvis: Vector3;
  chest: Vector3;
  up: Vector3;
  forward: Vector3;
  hipAxis: Vector3;
  shoulderAxis: Vector3;
  chestDepth: number;
}

export type ColorGetter = (part: BodySegment, material: Rgb, depth: number) => Float32Array;

/** Brightness factor of highlighted shorts, which keeps their edge visible. */
const CLOTHED_HIGHLIGHT_BRIGHTNESS = 0.8;
/** Height of the collar above the hips, in meters. */
const COLLAR_HEIGHT = 0.5;
/** The face's view-space z below which the head is painted behind the trunk. */
const FACING_AWAY_Z = -0.65;
/** The face's view-space z above which the chin is never behind the chest. */
const FACING_VIEWER_Z = 0.42;

export function getTrunk(joints: Skeleton): Trunk {
  const pelvis = getMidpoint(joints.leftHip, joints.rightHip);
  const chest = getMidpoint(joints.leftShoulder, joints.rightShoulder);
  const up = getDirection(pelvis, chest);
  const hipAxis = getDirection(joints.rightHip, joints.leftHip);
  return {
    pelvis,
    chest,
    up,
    forward: normalizeVector(computeCrossProduct(hipAxis, up)),
    hipAxis,
    shoulderAxis: getDirection(joints.rightShoulder, joints.leftShoulder),
    chestDepth: lerp(pelvis.z, chest.z, 0.8),
  };
}

export function createColorGetter(
  trunk: Trunk,
  materials: Materials,
  highlightedParts: readonly BodySegment[],
): ColorGetter {
  const centerDepth = (trunk.pelvis.z + trunk.chest.z) / 2;
  return (part, material, depth) => {
    const brightness = 1 - materials.depthDarkening * smoothstep(0, 0.3, centerDepth - depth);
    if (!highlightedParts.includes(part)) return createColor(material, brightness, 1);
    const shade = material === materials.shorts ? CLOTHED_HIGHLIGHT_BRIGHTNESS : 1;
    return createColor(materials.highlight, brightness * shade, 1);
  };
}

export function buildTrunkParts(
  trunk: Trunk,
  materials: Materials,
  getColor: ColorGetter,
  highlightedParts: readonly BodySegment[],
): Part[] {
  // The collar shows a highlighted neck from the sides where the trunk hides it.
  const collarPart = highlightedParts.includes('neck') ? 'neck' : 'trunk';
  const { pelvis, chest, up } = trunk;
  const extension = getLength(subtractVectors(chest, pelvis)) - BONE_LENGTHS.trunk;
  const buildRings = (rings: typeof LOWER_TRUNK_RINGS): Shape =>
    buildLoft(
      rings.map(({ vertices, height, isClothed }) => {
        const fraction = clamp(height / BONE_LENGTHS.trunk, 0, 1);
        const xAxis = normalizeVector(lerpVector(trunk.hipAxis, trunk.shoulderAxis, fraction));
        const origin = addScaledVector(pelvis, up, extension * fraction);
        const depth = origin.z + up.z * height;
        return {
          vertices,
          basis: {
            origin,
            xAxis,
            yAxis: up,
            zAxis: normalizeVector(computeCrossProduct(xAxis, up)),
          },
          color: isClothed
            ? getColor('pelvis', materials.shorts, depth)
            : getColor(height > COLLAR_HEIGHT ? collarPart : 'trunk', materials.shirt, depth),
        };
      }),
      up,
    );
  return [
    {
      depth: lerp(pelvis.z, chest.z, 0.2),
      shapes: [buildRings(LOWER_TRUNK_RINGS)],
      joints: [{ id: 'leftHip' }, { id: 'rightHip' }],
      anchors: [pelvis],
    },
    {
      depth: trunk.chestDepth,
      shapes: [buildRings(UPPER_TRUNK_RINGS)],
      joints: [{ id: 'leftShoulder' }, { id: 'rightShoulder' }, { id: 'neckBase' }],
      anchors: [chest],
    },
  ];
}

export function buildHeadParts(
  joints: Skeleton,
  trunk: Trunk,
  materials: Materials,
  getColor: ColorGetter,
): [neck: Part, head: Part] {
  const center = getMidpoint(joints.leftEar, joints.rightEar);
  const face = getDirection(center, joints.nose);
  const lateralAxis = orthonormalizeVector(trunk.shoulderAxis, face);
  const headUp = computeCrossProduct(face, lateralAxis);
  const getHeadPoint = (up: number, forward: number): Vector3 =>
    addScaledVector(addScaledVector(center, headUp, up), face, forward);
  const neck = buildLimb(
    LIMB_PROFILES.neck,
    addScaledVector(addScaledVector(trunk.chest, trunk.up, 0.025), trunk.forward, -0.018),
    getHeadPoint(-0.035, -0.018),
    lateralAxis,
    () => getColor('neck', materials.body, trunk.chestDepth),
  );
  const head = buildLimb(
    LIMB_PROFILES.head,
    getHeadPoint(0.018, -0.002),
    getHeadPoint(-0.072, 0.044),
    lateralAxis,
    () => getColor('head', materials.body, trunk.chestDepth),
  );
  // Seen from the feet, a lying figure's chest hides its chin although its face is not turned away.
  const isBehindChest =
    face.z < FACING_AWAY_Z || (trunk.up.z < FACING_AWAY_Z && face.z < FACING_VIEWER_Z);
  const neckDepth = trunk.chestDepth + (isBehindChest ? -0.002 : 0.001);
  const isBehindNeck = face.z < FACING_AWAY_Z && trunk.up.z < -FACING_AWAY_Z;
  const frontDepth = isBehindChest ? neckDepth + 0.001 : Math.max(center.z, neckDepth + 0.001);
  // In a rear view the neck's end is faded, because its sphere would protrude from the head.
  if (isBehindNeck) fadeLimbEnd(neck.end, undefined);
  return [
    {
      depth: neckDepth,
      shapes: [neck.shape],
      joints: [
        { id: 'neckBase', end: neck.start },
        ...(isBehindNeck ? [] : [{ id: 'neckTop', end: neck.end }]),
      ],
      anchors: [],
    },
    {
      depth: isBehindNeck ? neckDepth - 0.001 : frontDepth,
      shapes: [head.shape],
      joints: [
        { id: 'cranium', end: head.start },
        { id: 'chin', end: head.end },
      ],
      anchors: [center],
    },
  ];
}
