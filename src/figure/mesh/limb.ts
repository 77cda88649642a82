'worklet';

import { clamp } from '@/math/clamp';
import { smoothstep } from '@/math/interpolation';
import {
  computeCrossProduct,
  getLength,
  normalizeVector,
  orthonormalizeVector,
  scaleVector,
  subtractVectors,
  Z_AXIS,
  type Vector3,
} from '@/math/vector';
import type { LimbProfile } from './limbProfiles';
import { copyWithAlpha, type Shape, type Sphere } from './shape';

export interface LimbEnd {
  sphere: Sphere;
  /** The sphere at the next station, which fills in under a fully faded end. */
  innerSphere: Sphere;
  /** Unit vector from this end into the limb. */
  direction: Vector3;
  shape: Shape;
  firstVertexIndex: number;
  vertexCount: number;
}

export interface Limb {
  shape: Shape;
  start: LimbEnd;
  end: LimbEnd;
}

const MAX_SLOPE = 0.9;

/** Appends the camera-facing arc of a cross-section. Its first and last vertex lie on the silhouette. */
function appendArc(
  shape: Shape,
  { center, radius, color }: Sphere,
  tangent: Vector3,
  slope: number,
  sampleCount: number,
): void {
  const radial = Math.sqrt(1 - slope * slope);
  const facing = orthonormalizeVector(Z_AXIS, tangent);
  const across = computeCrossProduct(tangent, facing);
  const halfAngle = Math.acos(clamp((-slope * tangent.z) / (radial * facing.z + 1e-6), -1, 1));
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const angle = halfAngle * ((2 * sampleIndex) / (sampleCount - 1) - 1);
    const facingWeight = radial * Math.cos(angle);
    const acrossWeight = radial * Math.sin(angle);
    const x = tangent.x * slope + facing.x * facingWeight + across.x * acrossWeight;
    const y = tangent.y * slope + facing.y * facingWeight + across.y * acrossWeight;
    shape.normals.push({ x, y });
    shape.positions.push({ x: center.x + x * radius, y: center.y + y * radius });
    shape.colors.push(color);
  }
}

/** The visible surface of the spheres that profile sweeps along a bone. All vectors are in view space. */
export function buildLimb(
  profile: LimbProfile,
  from: Vector3,
  to: Vector3,
  lateralAxis: Vector3,
  getColor: (isClothed: boolean, depth: number) => Float32Array,
): Limb {
  const { stations, sampleCount } = profile;
  const bone = subtractVectors(to, from);
  const direction = normalizeVector(bone);
  const forward = normalizeVector(computeCrossProduct(direction, lateralAxis));
  const spheres = stations.map(({ position, forwardOffset, radius, isClothed }) => {
    const center = {
      x: from.x + bone.x * position + forward.x * forwardOffset,
      y: from.y + bone.y * position + forward.y * forwardOffset,
      z: from.z + bone.z * position + forward.z * forwardOffset,
    };
    return { center, radius, color: getColor(isClothed, center.z) };
  });
  const shape: Shape = {
    positions: [],
    normals: [],
    colors: [],
    indices: bone.z < 0 ? profile.reversedIndices : profile.indices,
  };
  const lastIndex = stations.length - 1;
  stations.forEach(({ previousIndex, nextIndex }, index) => {
    const sphere = spheres[index]!;
    if (!profile.hasSlopedEnds && (index === 0 || index === lastIndex)) {
      appendArc(shape, sphere, direction, 0, sampleCount);
      return;
    }
    const previous = spheres[previousIndex]!;
    const next = spheres[nextIndex]!;
    const span = subtractVectors(next.center, previous.center);
    const spanLength = getLength(span) || 1;
    const slope = clamp((previous.radius - next.radius) / spanLength, -MAX_SLOPE, MAX_SLOPE);
    appendArc(shape, sphere, scaleVector(span, 1 / spanLength), slope, sampleCount);
  });
  const getEnd = (index: number, sign: number): LimbEnd => ({
    sphere: spheres[index]!,
    innerSphere: spheres[index + sign]!,
    direction: scaleVector(direction, sign),
    shape,
    firstVertexIndex: index * sampleCount,
    vertexCount: sampleCount,
  });
  return { shape, start: getEnd(0, 1), end: getEnd(lastIndex, -1) };
}

/**
 * Fades the vertices of end that lie inside a part painted earlier, which hides the seam.
 * otherDirection points from the joint into that part; without it the whole end is inside.
 */
export function fadeLimbEnd(end: LimbEnd, otherDirection: Vector3 | undefined): void {
  const { shape, firstVertexIndex, vertexCount, sphere } = end;
  if (!otherDirection) {
    shape.colors.fill(
      copyWithAlpha(sphere.color, 0),
      firstVertexIndex,
      firstVertexIndex + vertexCount,
    );
    return;
  }
  for (let index = firstVertexIndex; index < firstVertexIndex + vertexCount; index++) {
    const { x, y } = shape.normals[index]!;
    const z = Math.sqrt(Math.max(0, 1 - x * x - y * y));
    const overlap = x * otherDirection.x + y * otherDirection.y + z * otherDirection.z;
    if (overlap > 0)
      shape.colors[index] = copyWithAlpha(sphere.color, 1 - smoothstep(0, 0.45, overlap));
  }
}
