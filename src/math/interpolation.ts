'worklet';

import { clamp } from './clamp';

export function lerp(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function smoothstep(lowerEdge: number, upperEdge: number, value: number): number {
  const fraction = clamp((value - lowerEdge) / (upperEdge - lowerEdge), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}
