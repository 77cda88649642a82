'worklet';

import { createVector, type Vector3 } from '@/math/vector';

export interface Rod {
  type: 'rod';
  from: Vector3;
  to: Vector3;
  radius: number;
  material: 'frame' | 'steel' | 'plate';
}

/** A box that spans x. Its top face runs along the line from `from` to `to`, in order of z. */
export interface Pad {
  type: 'pad';
  from: Vector3;
  to: Vector3;
  width: number;
  thickness: number;
  supports: Rod[];
}

export interface Dumbbell {
  type: 'dumbbell';
  center: Vector3;
  axis: Vector3;
}

export interface Bar {
  type: 'bar';
  center: Vector3;
  axis: Vector3;
  halfLength: number;
  hasPlates: boolean;
}

export type Equipment = Rod | Pad | Dumbbell | Bar;

export const BENCH_HEIGHT = 0.42;
/** inner and outer are distances from the center, along the axis. */
export const PLATE = { radius: 0.2, inner: 0.62, outer: 0.675 };
export const DUMBBELL_HEAD = { radius: 0.066, inner: 0.07, outer: 0.14 };

const BARBELL_HALF_LENGTH = 0.8;
const FRAME_RADIUS = 0.022;
const CABLE_RADIUS = 0.005;

export function createFrameRod(from: Vector3, to: Vector3): Rod {
  return { type: 'rod', from, to, radius: FRAME_RADIUS, material: 'frame' };
}

export function createCable(from: Vector3, to: Vector3): Rod {
  return { type: 'rod', from, to, radius: CABLE_RADIUS, material: 'steel' };
}

/** A vertical rod from the floor to top, on a crosswise foot. */
export function createPost(top: Vector3): Rod[] {
  const { x, z } = top;
  return [
    createFrameRod(
      createVector(x - 0.17, FRAME_RADIUS, z),
      createVector(x + 0.17, FRAME_RADIUS, z),
    ),
    createFrameRod(createVector(x, FRAME_RADIUS, z), top),
  ];
}

export function createPad(from: Vector3, to: Vector3, supports: Rod[]): Pad {
  return { type: 'pad', from, to, width: 0.28, thickness: 0.06, supports };
}

export function createBench(backZ: number, frontZ: number, centerX: number, topY?: number): Pad {
  // A worklet's default parameter cannot read a captured value.
  const height = topY ?? BENCH_HEIGHT;
  return createPad(
    createVector(centerX, height, backZ),
    createVector(centerX, height, frontZ),
    [backZ + 0.09, frontZ - 0.09].flatMap((z) =>
      createPost(createVector(centerX, height - 0.05, z)),
    ),
  );
}

export function createDumbbell(center: Vector3, axis: Vector3): Dumbbell {
  return { type: 'dumbbell', center, axis };
}

export function createBar(center: Vector3, axis: Vector3, halfLength: number): Bar {
  return { type: 'bar', center, axis, halfLength, hasPlates: false };
}

export function createBarbell(center: Vector3, axis: Vector3): Bar {
  return { type: 'bar', center, axis, halfLength: BARBELL_HALF_LENGTH, hasPlates: true };
}
