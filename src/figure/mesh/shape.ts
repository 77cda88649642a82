'worklet';

import type { Vector2, Vector3 } from '@/math/vector';

/** Each channel is in 0..1. */
export interface Rgb {
  red: number;
  green: number;
  blue: number;
}

/** Triangles in painting order, in the layout that Skia's MakeVertices reads. */
export interface Shape {
  /** Vertex positions in view space, in meters. */
  positions: Vector2[];
  /** x and y of the view-space normals, which are also the matcap's texture coordinates. */
  normals: Vector2[];
  /** RGBA vertex colors. Vertices of one color share one array. */
  colors: Float32Array[];
  indices: number[];
}

export interface Materials {
  body: Rgb;
  /** The trunk above the shorts. */
  shirt: Rgb;
  shorts: Rgb;
  shoe: Rgb;
  highlight: Rgb;
  plate: Rgb;
  frame: Rgb;
  steel: Rgb;
  /** The fraction by which body parts behind the trunk are darkened. */
  depthDarkening: number;
}

export interface Sphere {
  center: Vector3;
  radius: number;
  color: Float32Array;
}

/** The unit circle as a triangle fan around vertex 0. */
interface Disc {
  points: Vector2[];
  indices: number[];
}

export const WHITE: Rgb = { red: 1, green: 1, blue: 1 };

export function createColor(color: Rgb, brightness: number, alpha: number): Float32Array {
  // Skia on a phone paints a color black when any channel exceeds 1.
  const channels = new Float32Array(4);
  channels[0] = Math.min(1, color.red * brightness);
  channels[1] = Math.min(1, color.green * brightness);
  channels[2] = Math.min(1, color.blue * brightness);
  channels[3] = alpha;
  return channels;
}

export function copyWithAlpha(color: Float32Array, alpha: number): Float32Array {
  const copy = color.slice();
  copy[3] = alpha;
  return copy;
}

export function createUnitCircle(segmentCount: number): Vector2[] {
  return Array.from({ length: segmentCount }, (_, index) => ({
    x: Math.cos((2 * Math.PI * index) / segmentCount),
    y: Math.sin((2 * Math.PI * index) / segmentCount),
  }));
}

function createDisc(segmentCount: number): Disc {
  const circle = createUnitCircle(segmentCount);
  return {
    points: [{ x: 0, y: 0 }, ...circle],
    indices: circle.flatMap((_, index) => [0, index + 1, ((index + 1) % segmentCount) + 1]),
  };
}

const SMALL_DISC = createDisc(14);
const MEDIUM_DISC = createDisc(20);
const LARGE_DISC = createDisc(32);

/** A sphere's normals are linear across its projected disc, so a flat fan shades it exactly. */
export function buildSphere({ center, radius, color }: Sphere): Shape {
  const disc = radius < 0.035 ? SMALL_DISC : radius < 0.07 ? MEDIUM_DISC : LARGE_DISC;
  return {
    positions: disc.points.map(({ x, y }) => ({
      x: center.x + x * radius,
      y: center.y + y * radius,
    })),
    normals: disc.points,
    colors: disc.points.map(() => color),
    indices: disc.indices,
  };
}
