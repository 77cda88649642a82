import { formatRadialTick } from '@/math/polarPoint';

/**
 * The logo: a gauge on a square grid of gridSize units. Radii are measured from pivot, and angles
 * clockwise from straight up. The Logo component and the generated app icons both draw it.
 */
export const LOGO_GEOMETRY = {
  gridSize: 28,
  /** Center of the logo's bounding box. */
  center: { x: 13.4, y: 14.6 },
  pivot: { x: 3, y: 25 },
  ticks: { anglesDeg: [0, 18, 36, 72, 90], innerRadius: 16, outerRadius: 22, strokeWidth: 2.4 },
  needle: { angleDeg: 54, length: 25, strokeWidth: 3 },
  /** The circle at the needle's base, offset from pivot along the needle. */
  hub: { offset: 0.64, radius: 3.2 },
};

const { pivot, ticks, needle, hub } = LOGO_GEOMETRY;

/** SVG path data, to be stroked with round caps. The hub is a dot: a stroke as wide as its diameter. */
export const LOGO_PATHS = {
  ticks: ticks.anglesDeg
    .map((angleDeg) => formatRadialTick(pivot, ticks.innerRadius, ticks.outerRadius, angleDeg))
    .join(''),
  needle: formatRadialTick(pivot, 0, needle.length, needle.angleDeg),
  hub: formatRadialTick(pivot, hub.offset, hub.offset + 0.02, needle.angleDeg),
};
