'worklet';

import {
  computeCrossProduct,
  normalizeVector,
  subtractVectors,
  type Vector2,
  type Vector3,
} from '@/math/vector';
import type { Shape } from './shape';

interface LoftVertex {
  position: Vector3;
  normal: Vector3;
}

/** Maps a ring's local coordinates to view space. */
export interface Basis {
  origin: Vector3;
  xAxis: Vector3;
  yAxis: Vector3;
  zAxis: Vector3;
}

interface PositionedRing {
  vertices: LoftVertex[];
  basis: Basis;
  color: Float32Array;
}

/** Adds finite-difference normals to closed rings of equal length. */
export function addLoftNormals(rings: Vector3[][]): LoftVertex[][] {
  return rings.map((ring, ringIndex) => {
    const previousRing = rings[ringIndex - 1] ?? ring;
    const nextRing = rings[ringIndex + 1] ?? ring;
    return ring.map((position, index) => {
      const around = subtractVectors(
        ring[(index + 1) % ring.length]!,
        ring[(index + ring.length - 1) % ring.length]!,
      );
      const along = subtractVectors(nextRing[index]!, previousRing[index]!);
      return { position, normal: normalizeVector(computeCrossProduct(around, along)) };
    });
  });
}

function appendFrontFace(shape: Shape, first: number, second: number, third: number): void {
  const a = shape.positions[first]!;
  const b = shape.positions[second]!;
  const c = shape.positions[third]!;
  if ((b.x - a.x) * (c.y - a.y) > (b.y - a.y) * (c.x - a.x)) {
    shape.indices.push(first, second, third);
  }
}

function transformToPoint(basis: Basis, { x, y, z }: Vector3): Vector2 {
  const { xAxis, yAxis, zAxis } = basis;
  return {
    x: xAxis.x * x + yAxis.x * y + zAxis.x * z,
    y: xAxis.y * x + yAxis.y * y + zAxis.y * z,
  };
}

/** The front faces between consecutive rings, far bands first. axis points from the first ring to the last. */
export function buildLoft(rings: PositionedRing[], axis: Vector3): Shape {
  const shape: Shape = { positions: [], normals: [], colors: [], indices: [] };
  rings.forEach(({ vertices, basis, color }) => {
    for (let index = 0; index < vertices.length; index++) {
      const vertex = vertices[index]!;
      const position = transformToPoint(basis, vertex.position);
      position.x += basis.origin.x;
      position.y += basis.origin.y;
      shape.positions.push(position);
      shape.normals.push(transformToPoint(basis, vertex.normal));
      shape.colors.push(color);
    }
  });
  const sideCount = shape.positions.length / rings.length;
  const bandCount = rings.length - 1;
  for (let step = 0; step < bandCount; step++) {
    const firstIndex = (axis.z < 0 ? bandCount - 1 - step : step) * sideCount;
    for (let side = 0; side < sideCount; side++) {
      const a = firstIndex + side;
      const b = firstIndex + ((side + 1) % sideCount);
      // Mirrored diagonals keep the shading of the two halves symmetric.
      const isFirstHalf = side < sideCount / 2;
      appendFrontFace(shape, a, b, (isFirstHalf ? b : a) + sideCount);
      appendFrontFace(shape, isFirstHalf ? a : b, b + sideCount, a + sideCount);
    }
  }
  return shape;
}
