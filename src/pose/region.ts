import { wrapRadians } from '@/math/angles';
import { lerp } from '@/math/interpolation';

/** A rotated square of a frame, which is the model's field of view. */
export interface Region {
  /** Horizontal center. centerX, centerY and size are in frame pixels. */
  centerX: number;
  centerY: number;
  size: number;
  /** Clockwise radians; at 0 the head points to the top of the frame. */
  rotation: number;
}

/** Returns the distance between two regions' centers, as a fraction of their mean size. */
export function computeRegionOffset(first: Region, second: Region): number {
  'worklet';
  const distance = Math.hypot(first.centerX - second.centerX, first.centerY - second.centerY);
  return (2 * distance) / (first.size + second.size);
}

/** Returns start at weight 0 and end at weight 1. */
export function interpolateRegion(start: Region, end: Region, weight: number): Region {
  'worklet';
  return {
    centerX: lerp(start.centerX, end.centerX, weight),
    centerY: lerp(start.centerY, end.centerY, weight),
    size: lerp(start.size, end.size, weight),
    rotation: wrapRadians(start.rotation + weight * wrapRadians(end.rotation - start.rotation)),
  };
}
