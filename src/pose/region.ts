const MAX_ALIGNED_OFFSET = 0.12;
const MAX_ALIGNED_SIZE_RATIO = 1.4;
const MAX_ALIGNED_ROTATION = Math.PI / 8;

/** A rotated square of a frame, which is the model's field of view. */
export interface Region {
  /** In frame pixels, as are centerY and size. */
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

/** Returns the shortest signed rotation, in radians, that turns first to second. */
function computeRotationDelta(first: Region, second: Region): number {
  'worklet';
  const delta = second.rotation - first.rotation;
  return Math.atan2(Math.sin(delta), Math.cos(delta));
}

/** Returns start at weight 0 and end at weight 1. */
export function interpolateRegion(start: Region, end: Region, weight: number): Region {
  'worklet';
  const rotation = end.rotation - (1 - weight) * computeRotationDelta(start, end);
  return {
    centerX: start.centerX + weight * (end.centerX - start.centerX),
    centerY: start.centerY + weight * (end.centerY - start.centerY),
    size: start.size + weight * (end.size - start.size),
    rotation: Math.atan2(Math.sin(rotation), Math.cos(rotation)),
  };
}

/** Returns whether two regions are close enough to show the same body in the same orientation. */
export function areRegionsAligned(first: Region, second: Region): boolean {
  'worklet';
  return (
    computeRegionOffset(first, second) <= MAX_ALIGNED_OFFSET &&
    Math.max(first.size / second.size, second.size / first.size) <= MAX_ALIGNED_SIZE_RATIO &&
    Math.abs(computeRotationDelta(first, second)) <= MAX_ALIGNED_ROTATION
  );
}
