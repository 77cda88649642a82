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

/** Returns the larger size divided by the smaller. */
export function computeSizeRatio(first: Region, second: Region): number {
  'worklet';
  return Math.max(first.size / second.size, second.size / first.size);
}
