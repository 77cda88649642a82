'worklet';

import {
  Y_AXIS,
  Z_AXIS,
  addScaledVector,
  addVectors,
  computeCrossProduct,
  getDirection,
  getLength,
  normalizeVector,
  scaleVector,
  type Vector2,
  type Vector3,
} from '@/math/vector';
import type { Basis } from './loft';
import { createColor, createUnitCircle, type Rgb, type Shape } from './shape';

/** A flat band of a cylinder's near face, from the previous band's edge in to innerFraction of the radius. */
export interface FaceBand {
  innerFraction: number;
  brightness: number;
  /** Overrides the cylinder's alpha. */
  alpha?: number;
}

interface Cylinder {
  from: Vector3;
  to: Vector3;
  radius: number;
  color: Rgb;
  alpha: number;
  faceBands: readonly FaceBand[];
}

/**
 * Skia's CPU backend skips a triangle whose texture coordinates are collinear, so the normals of a
 * flat or straight surface are bent by this much.
 */
const NORMAL_BEND = 0.1;
const THIN_CIRCLE = createUnitCircle(8);
const MEDIUM_CIRCLE = createUnitCircle(20);
const WIDE_CIRCLE = createUnitCircle(36);

/** Appends two rings of vertices and the triangles between them. */
function appendStrip(
  shape: Shape,
  directions: Vector2[],
  color: Float32Array,
  rings: { center: Vector2; radius: number; baseNormal: Vector2; normalScale: number }[],
): void {
  const firstIndex = shape.positions.length;
  const count = directions.length;
  rings.forEach(({ center, radius, baseNormal, normalScale }) => {
    for (let index = 0; index < count; index++) {
      const { x, y } = directions[index]!;
      shape.positions.push({ x: center.x + x * radius, y: center.y + y * radius });
      shape.normals.push({ x: baseNormal.x + x * normalScale, y: baseNormal.y + y * normalScale });
      shape.colors.push(color);
    }
  });
  for (let index = firstIndex; index < firstIndex + count - 1; index++) {
    shape.indices.push(
      index,
      index + 1,
      index + count,
      index + 1,
      index + count + 1,
      index + count,
    );
  }
}

/** The camera-facing half of the side, then the near face. No two triangles overlap, so it can be translucent. */
export function buildCylinder({ from, to, radius, color, alpha, faceBands }: Cylinder): Shape {
  const far = from.z < to.z ? from : to;
  const near = from.z < to.z ? to : from;
  const axis = getDirection(far, near);
  const edge = computeCrossProduct(Z_AXIS, axis);
  const across = getLength(edge) > 1e-6 ? normalizeVector(edge) : Y_AXIS;
  const facing = computeCrossProduct(axis, across);
  const circle = radius < 0.03 ? THIN_CIRCLE : radius < 0.1 ? MEDIUM_CIRCLE : WIDE_CIRCLE;
  const directions = circle.map(({ x, y }) => ({
    x: across.x * x + facing.x * y,
    y: across.y * x + facing.y * y,
  }));
  const shape: Shape = { positions: [], normals: [], colors: [], indices: [] };
  appendStrip(shape, directions.slice(0, circle.length / 2 + 1), createColor(color, 1, alpha), [
    { center: far, radius, baseNormal: scaleVector(axis, -NORMAL_BEND / 2), normalScale: 1 },
    { center: near, radius, baseNormal: scaleVector(axis, NORMAL_BEND / 2), normalScale: 1 },
  ]);
  directions.push(directions[0]!);
  faceBands.forEach((band, index) => {
    const fractions = [faceBands[index - 1]?.innerFraction ?? 1, band.innerFraction];
    appendStrip(
      shape,
      directions,
      createColor(color, band.brightness, band.alpha ?? alpha),
      fractions.map((fraction) => ({
        center: near,
        radius: radius * fraction,
        baseNormal: scaleVector(axis, 1 - 2 * NORMAL_BEND),
        normalScale: 2 * NORMAL_BEND * fraction,
      })),
    );
  });
  return shape;
}

const BOX_CORNER_SIGNS = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

/** The visible faces of the box centered on basis.origin, whose axes are half of its edges. */
export function buildBox(basis: Basis, color: Rgb): Shape {
  const shape: Shape = { positions: [], normals: [], colors: [], indices: [] };
  const vertexColor = createColor(color, 1, 1);
  const axes = [basis.xAxis, basis.yAxis, basis.zAxis];
  axes.forEach((axis, axisIndex) => {
    const outward = axis.z < 0 ? scaleVector(axis, -1) : axis;
    const first = axes[(axisIndex + 1) % 3]!;
    const second = axes[(axisIndex + 2) % 3]!;
    const index = shape.positions.length;
    BOX_CORNER_SIGNS.forEach(({ x, y }) => {
      const bend = addScaledVector(
        scaleVector(normalizeVector(first), x),
        normalizeVector(second),
        y,
      );
      shape.positions.push(
        addScaledVector(addScaledVector(addVectors(basis.origin, outward), first, x), second, y),
      );
      shape.normals.push(
        addScaledVector(scaleVector(normalizeVector(outward), 0.8), bend, NORMAL_BEND),
      );
      shape.colors.push(vertexColor);
    });
    shape.indices.push(index, index + 1, index + 2, index, index + 2, index + 3);
  });
  return shape;
}
