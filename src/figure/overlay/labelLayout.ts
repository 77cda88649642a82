import { getItem, listIntegers } from '@/math/arrays';
import type { Size } from '@/math/size';
import {
  addScaledVector,
  addVectors,
  computeDotProduct,
  createVector,
  getMidpoint,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '@/math/vector';
import type { BoundingVolume } from '../fitCamera';
import { getUnitVector, type AnnotationLabel } from './annotation';

export type LabelSizeGetter = (role: AnnotationLabel['role']) => Size;

export interface LabelBox extends Size {
  role: AnnotationLabel['role'];
  /** Position in view-space meters, the unit of width and height. */
  center: Vector3;
}

/** Distance in points from a label to its mark, and between two labels. */
const LABEL_GAP = 3;
/** Offsets in meters that are tried, shortest first, for labels that would cover an obstacle. */
const CANDIDATE_OFFSETS = listIntegers(0, 30).flatMap((step) =>
  listIntegers(0, step === 0 ? 0 : 15).map((sector) =>
    scaleVector(getUnitVector(22.5 * sector), 0.03 * step),
  ),
);

function getExtent({ width, height }: Size, direction: Vector3): number {
  return (Math.abs(direction.x) * width + Math.abs(direction.y) * height) / 2;
}

function areOverlapping(first: LabelBox, second: LabelBox, gap: number): boolean {
  return (
    Math.abs(first.center.x - second.center.x) < (first.width + second.width) / 2 + gap &&
    Math.abs(first.center.y - second.center.y) < (first.height + second.height) / 2 + gap
  );
}

function isCovering(box: LabelBox, { center, radius }: BoundingVolume): boolean {
  const dx = Math.max(0, Math.abs(center.x - box.center.x) - box.width / 2);
  const dy = Math.max(0, Math.abs(center.y - box.center.y) - box.height / 2);
  return dx * dx + dy * dy < radius * radius;
}

/** Slides two boxes apart, across the direction of their labels, until they do not overlap. */
function separateBoxes(
  labels: readonly AnnotationLabel[],
  boxes: readonly LabelBox[],
  pointsPerMeter: number,
): LabelBox[] {
  if (boxes.length < 2) return [...boxes];
  const [firstLabel, secondLabel] = [getItem(labels, 0), getItem(labels, 1)];
  const [first, second] = [{ ...getItem(boxes, 0) }, { ...getItem(boxes, 1) }];
  const outward = getMidpoint(firstLabel.direction, secondLabel.direction);
  const tangent = createVector(outward.y, -outward.x, 0);
  const isSecondAhead =
    computeDotProduct(subtractVectors(secondLabel.position, firstLabel.position), tangent) >= 0;
  const step = scaleVector(tangent, (isSecondAhead ? 1 : -1) / pointsPerMeter);
  while (areOverlapping(first, second, LABEL_GAP / pointsPerMeter)) {
    first.center = addScaledVector(first.center, step, -1);
    second.center = addScaledVector(second.center, step, 1);
  }
  return [first, second];
}

/** Translates boxes together, so that they keep their order, to the nearest free position. */
function avoidObstacles(boxes: LabelBox[], obstacles: readonly BoundingVolume[]): LabelBox[] {
  const translateBoxes = (offset: Vector3): LabelBox[] =>
    boxes.map((box) => ({ ...box, center: addVectors(box.center, offset) }));
  const freeOffset = CANDIDATE_OFFSETS.find((offset) =>
    translateBoxes(offset).every((box) => !obstacles.some((volume) => isCovering(box, volume))),
  );
  return freeOffset ? translateBoxes(freeOffset) : boxes;
}

/**
 * Positions each label beyond its mark. The values overlap neither each other nor obstacles, and
 * the zero's label is omitted where it would.
 */
export function layOutLabels(
  labels: readonly AnnotationLabel[],
  obstacles: readonly BoundingVolume[],
  getLabelSize: LabelSizeGetter,
  pointsPerMeter: number,
): LabelBox[] {
  function createBox({ role, position, direction }: AnnotationLabel): LabelBox {
    const { width, height } = getLabelSize(role);
    const size = { width: width / pointsPerMeter, height: height / pointsPerMeter };
    const distance = getExtent(size, direction) + LABEL_GAP / pointsPerMeter;
    return { ...size, role, center: addScaledVector(position, direction, distance) };
  }

  const valueLabels = labels.filter(({ role }) => role !== 'zero');
  const separatedBoxes = separateBoxes(valueLabels, valueLabels.map(createBox), pointsPerMeter);
  const valueBoxes = avoidObstacles(separatedBoxes, obstacles);
  const zeroBoxes = labels
    .filter(({ role }) => role === 'zero')
    .map(createBox)
    .filter(
      (box) =>
        !obstacles.some((volume) => isCovering(box, volume)) &&
        !valueBoxes.some((valueBox) => areOverlapping(box, valueBox, 0)),
    );
  return [...zeroBoxes, ...valueBoxes];
}
