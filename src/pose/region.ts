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

function wrapAngle(radians: number): number {
  'worklet';
  return Math.atan2(Math.sin(radians), Math.cos(radians));
}

/** Returns start at weight 0 and end at weight 1. */
export function interpolateRegion(start: Region, end: Region, weight: number): Region {
  'worklet';
  return {
    centerX: start.centerX + weight * (end.centerX - start.centerX),
    centerY: start.centerY + weight * (end.centerY - start.centerY),
    size: start.size + weight * (end.size - start.size),
    rotation: wrapAngle(start.rotation + weight * wrapAngle(end.rotation - start.rotation)),
  };
}
