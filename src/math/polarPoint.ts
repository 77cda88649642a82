import { cosDeg, sinDeg } from './angles';
import type { Vector2 } from './vector';

/** angleDeg is clockwise from straight up. */
export function getPolarPoint(center: Vector2, radius: number, angleDeg: number): Vector2 {
  'worklet';
  return { x: center.x + radius * sinDeg(angleDeg), y: center.y - radius * cosDeg(angleDeg) };
}

/** Returns SVG path data for a tick between two radii. */
export function formatRadialTick(
  center: Vector2,
  innerRadius: number,
  outerRadius: number,
  angleDeg: number,
): string {
  const start = getPolarPoint(center, innerRadius, angleDeg);
  const end = getPolarPoint(center, outerRadius, angleDeg);
  return `M${start.x.toFixed(2)} ${start.y.toFixed(2)}L${end.x.toFixed(2)} ${end.y.toFixed(2)}`;
}
