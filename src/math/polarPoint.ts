export interface ScreenPoint {
  x: number;
  y: number;
}

/** angleDeg is clockwise from straight up. */
export function getPolarPoint(center: ScreenPoint, radius: number, angleDeg: number): ScreenPoint {
  'worklet';
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(angleRad), y: center.y - radius * Math.cos(angleRad) };
}

/** Returns SVG path data for a tick between two radii. */
export function formatRadialTick(
  center: ScreenPoint,
  innerRadius: number,
  outerRadius: number,
  angleDeg: number,
): string {
  const start = getPolarPoint(center, innerRadius, angleDeg);
  const end = getPolarPoint(center, outerRadius, angleDeg);
  return `M${start.x.toFixed(2)} ${start.y.toFixed(2)}L${end.x.toFixed(2)} ${end.y.toFixed(2)}`;
}
