'worklet';

import { createVector, type Vector3 } from '@/math/vector';
import { ANKLE_HEIGHT } from '../skeleton';
import { addLoftNormals } from './loft';
import { createUnitCircle } from './shape';

/** A cross-section of the trunk, in millimeters. The midline is indented by indentPercent. */
type TrunkSection = [
  height: number,
  halfWidth: number,
  frontDepth: number,
  backDepth: number,
  indentPercent: number,
];

const TRUNK_SECTIONS: TrunkSection[] = [
  [-94, 0.1, 0.1, 0.1, 0],
  [-88, 60, 40, 45, 0],
  [-68, 118, 60, 88, 4],
  [-28, 148, 78, 114, 5],
  [18, 158, 87, 121, 5],
  [68, 155, 90, 111, 4],
  [120, 143, 91, 92, 0],
  [121, 142, 90, 91, 0],
  [200, 133, 94, 82, 4],
  [280, 149, 102, 94, 6],
  [350, 170, 111, 110, 5],
  [392, 179, 126, 117, 9],
  [455, 188, 125, 120, 9],
  [515, 196, 92, 110, 5],
  [558, 166, 50, 86, 0],
  [612, 46, 14, 60, 0],
];
const LAST_SHORTS_SECTION_INDEX = 6;
const WAIST_SECTION_INDEX = 8;
const TRUNK_CIRCLE = createUnitCircle(16);

function toSuperellipse(value: number): number {
  return Math.sign(value) * Math.abs(value) ** 0.85;
}

function createTrunkRing([height, halfWidth, front, back, indentPercent]: TrunkSection): Vector3[] {
  return TRUNK_CIRCLE.map(({ x: cos, y: sin }) => {
    const indent = Math.abs(sin) < 1e-6 ? indentPercent / 100 : 0;
    const depth = (cos > 0 ? front : back) * (1 - indent);
    return createVector(
      (halfWidth * toSuperellipse(sin)) / 1000,
      height / 1000,
      (depth * toSuperellipse(cos)) / 1000,
    );
  });
}

const TRUNK_RINGS = addLoftNormals(TRUNK_SECTIONS.map(createTrunkRing)).map((vertices, index) => ({
  vertices,
  height: TRUNK_SECTIONS[index]![0] / 1000,
  isClothed: index <= LAST_SHORTS_SECTION_INDEX,
}));

/** The trunk is two parts, so that a limb can be painted between them. */
export const LOWER_TRUNK_RINGS = TRUNK_RINGS.slice(0, WAIST_SECTION_INDEX + 1);
export const UPPER_TRUNK_RINGS = TRUNK_RINGS.slice(WAIST_SECTION_INDEX);

/** A cross-section of the shoe, in millimeters. height is measured from the sole. */
type ShoeSection = [forwardOffset: number, halfWidth: number, height: number];

const SHOE_SECTIONS: ShoeSection[] = [
  [-64, 0.01, 30],
  [-54, 29, 66],
  [-26, 40, 92],
  [36, 44, 82],
  [95, 48, 56],
  [150, 48, 41],
  [188, 33, 31],
  [203, 0.01, 14],
];
// prettier-ignore
const SHOE_OUTLINE: [x: number, y: number][] = [
  [0.9, 0], [1, 0.2], [0.86, 0.66], [0.4, 1], [-0.4, 1], [-0.86, 0.66], [-1, 0.2], [-0.9, 0],
];

/** Rings of the shoe, relative to the ankle. */
export const SHOE_RINGS = addLoftNormals(
  SHOE_SECTIONS.map(([forwardOffset, halfWidth, height]) =>
    SHOE_OUTLINE.map(([x, y]) =>
      createVector(
        (x * halfWidth) / 1000,
        (y * height) / 1000 - ANKLE_HEIGHT,
        forwardOffset / 1000,
      ),
    ),
  ),
);
