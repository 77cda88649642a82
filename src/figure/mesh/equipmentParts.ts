'worklet';

import { smoothstep } from '@/math/interpolation';
import {
  addScaledVector,
  computeCrossProduct,
  computeDotProduct,
  getLength,
  getMidpoint,
  normalizeVector,
  scaleVector,
  subtractVectors,
  X_AXIS,
  type Vector3,
} from '@/math/vector';
import {
  DUMBBELL_HEAD,
  PLATE,
  type Bar,
  type Dumbbell,
  type Equipment,
  type Pad,
  type Rod,
} from '../equipment';
import type { ViewTransform } from '../projection';
import type { Part } from './part';
import type { Materials, Rgb, Shape } from './shape';
import { buildBox, buildCylinder, type FaceBand } from './solids';
import type { Trunk } from './trunkParts';

interface EquipmentContext {
  toView: ViewTransform;
  materials: Materials;
  trunk: Trunk;
  headDepth: number;
  bodyParts: readonly Part[];
}

const BAR_RADIUS = 0.014;
const SLEEVE_RADIUS = 0.023;
const UNIFORM_FACE: FaceBand[] = [{ innerFraction: 0, brightness: 0.95 }];
const DUMBBELL_FACE: FaceBand[] = [
  { innerFraction: 0.8, brightness: 1.15 },
  { innerFraction: 0, brightness: 0.8 },
];
/** The rim stays opaque enough to outline a translucent plate. */
const PLATE_FACE: FaceBand[] = [
  { innerFraction: 0.975, brightness: 1.8, alpha: 0.8 },
  { innerFraction: 0.8, brightness: 1.05 },
  { innerFraction: 0.28, brightness: 0.8 },
  { innerFraction: 0, brightness: 1.35 },
];

function createPart(depth: number, shapes: Shape[]): Part {
  return { depth, shapes, joints: [], anchors: [] };
}

function buildCylinderPart(
  from: Vector3,
  to: Vector3,
  radius: number,
  color: Rgb,
  options?: { alpha?: number; faceBands?: FaceBand[]; depth?: number },
): Part {
  const alpha = options?.alpha ?? 1;
  const faceBands = options?.faceBands ?? UNIFORM_FACE;
  return createPart(options?.depth ?? (from.z + to.z) / 2, [
    buildCylinder({ from, to, radius, color, alpha, faceBands }),
  ]);
}

function buildRodPart(rod: Rod, { toView, materials }: EquipmentContext): Part {
  return buildCylinderPart(toView(rod.from), toView(rod.to), rod.radius, materials[rod.material]);
}

function buildPadPart(pad: Pad, context: EquipmentContext): Part {
  const from = context.toView(pad.from);
  const to = context.toView(pad.to);
  const top = getMidpoint(from, to);
  const halfSpan = subtractVectors(to, top);
  const along = normalizeVector(halfSpan);
  const lateral = context.toView(X_AXIS);
  const normal = computeCrossProduct(along, lateral);
  const isOverPad = (point: Vector3): boolean => {
    const offset = subtractVectors(point, top);
    return (
      computeDotProduct(offset, normal) > 0 &&
      computeDotProduct(offset, normal) < 0.3 &&
      Math.abs(computeDotProduct(offset, lateral)) < pad.width / 2 &&
      Math.abs(computeDotProduct(offset, along)) < getLength(halfSpan) + 0.1
    );
  };
  // The top face separates the pad from the parts that rest on it, whatever their own depths.
  const supportedPartDepths = context.bodyParts
    .filter((part) => part.anchors.some(isOverPad))
    .map((part) => part.depth);
  const isTopVisible = normal.z > 0;
  const depth = isTopVisible
    ? Math.min(top.z, ...supportedPartDepths) - 0.01
    : Math.max(top.z, ...supportedPartDepths) + 0.01;
  const box = buildBox(
    {
      origin: addScaledVector(top, normal, -pad.thickness / 2),
      xAxis: scaleVector(lateral, pad.width / 2),
      yAxis: scaleVector(normal, pad.thickness / 2),
      zAxis: halfSpan,
    },
    context.materials.frame,
  );
  const supports = pad.supports.flatMap((rod) => buildRodPart(rod, context).shapes);
  return createPart(depth, isTopVisible ? [...supports, box] : [box, ...supports]);
}

function buildDumbbellParts(dumbbell: Dumbbell, { toView, materials }: EquipmentContext): Part[] {
  const center = toView(dumbbell.center);
  const axis = toView(dumbbell.axis);
  const getPoint = (offset: number): Vector3 => addScaledVector(center, axis, offset);
  const { inner, outer, radius } = DUMBBELL_HEAD;
  return [
    buildCylinderPart(getPoint(-inner), getPoint(inner), BAR_RADIUS, materials.steel, {
      faceBands: [],
    }),
    ...[-1, 1].map((sign) =>
      buildCylinderPart(getPoint(sign * inner), getPoint(sign * outer), radius, materials.plate, {
        faceBands: DUMBBELL_FACE,
      }),
    ),
  ];
}

function buildBarParts(bar: Bar, context: EquipmentContext): Part[] {
  const { toView, materials, trunk } = context;
  const center = toView(bar.center);
  const axis = toView(bar.axis);
  const getPoint = (offset: number): Vector3 => addScaledVector(center, axis, offset);
  const buildShaft = (from: number, to: number, depth: number): Part =>
    buildCylinderPart(getPoint(from), getPoint(to), BAR_RADIUS, materials.steel, { depth });
  const isBehindTrunk =
    computeDotProduct(subtractVectors(center, trunk.chest), trunk.forward) * trunk.forward.z < 0;
  const middleDepth = isBehindTrunk
    ? Math.min(center.z, trunk.chestDepth - 0.005)
    : Math.max(center.z, trunk.chestDepth + 0.001, context.headDepth + 0.001);
  const shaftEnd = bar.hasPlates ? PLATE.inner : bar.halfLength;
  // The shaft is cut at the trunk's edge and at the hands, so that each piece is ordered by itself.
  const sides = [-1, 1].flatMap((sign) => {
    const cut = Math.min(0.4, shaftEnd - 0.03);
    const shafts = [
      buildShaft(sign * 0.168, sign * cut, getPoint((sign * (0.168 + cut)) / 2).z),
      buildShaft(sign * (cut - 0.002), sign * shaftEnd, getPoint(sign * (cut + 0.06)).z - 0.02),
    ];
    if (!bar.hasPlates) return shafts;
    // The near plate fades as it turns to face the viewer, so that it never hides the lifter.
    const alpha = 1 - 0.8 * smoothstep(0.82, 0.95, sign * axis.z);
    const plateFace = getPoint(sign * PLATE.outer);
    return [
      ...shafts,
      buildCylinderPart(getPoint(sign * PLATE.inner), plateFace, PLATE.radius, materials.plate, {
        alpha,
        faceBands: PLATE_FACE,
      }),
      buildCylinderPart(plateFace, getPoint(sign * bar.halfLength), SLEEVE_RADIUS, materials.steel),
    ];
  });
  return [buildShaft(-0.17, 0.17, middleDepth), ...sides];
}

export function buildEquipmentParts(item: Equipment, context: EquipmentContext): Part[] {
  switch (item.type) {
    case 'rod':
      return [buildRodPart(item, context)];
    case 'pad':
      return [buildPadPart(item, context)];
    case 'dumbbell':
      return buildDumbbellParts(item, context);
    case 'bar':
      return buildBarParts(item, context);
  }
}
