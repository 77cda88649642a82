'worklet';

import { cosDeg, sinDeg } from '@/math/angles';
import type { Vector3 } from '@/math/vector';

/** An orthographic view. Yaw 0 faces the figure's front and 90 its right side; pitch looks down. */
export interface FigureView {
  yawDeg: number;
  pitchDeg: number;
}

export interface FigureCamera extends FigureView {
  /** Screen position of the world's origin. */
  originX: number;
  originY: number;
  pointsPerMeter: number;
}

export interface ProjectedPoint {
  x: number;
  y: number;
  /** Distance toward the viewer, in meters. */
  depth: number;
}

/** Rotates world coordinates into view space: meters, x right, y up, z toward the viewer. */
export type ViewTransform = (point: Vector3) => Vector3;

export function createViewTransform(view: FigureView): ViewTransform {
  const cosYaw = cosDeg(view.yawDeg);
  const sinYaw = sinDeg(view.yawDeg);
  const cosPitch = cosDeg(view.pitchDeg);
  const sinPitch = sinDeg(view.pitchDeg);
  return ({ x, y, z }) => {
    const depth = z * cosYaw - x * sinYaw;
    return {
      x: x * cosYaw + z * sinYaw,
      y: y * cosPitch - depth * sinPitch,
      z: y * sinPitch + depth * cosPitch,
    };
  };
}

export function projectToScreen(camera: FigureCamera, point: Vector3): ProjectedPoint {
  const { x, y, z } = createViewTransform(camera)(point);
  return {
    x: camera.originX + x * camera.pointsPerMeter,
    y: camera.originY - y * camera.pointsPerMeter,
    depth: z,
  };
}
