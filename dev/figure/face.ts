import { addLoftNormals, buildLoft } from '@/figure/mesh/loft';
import {
  buildSphere,
  createColor,
  createUnitCircle,
  type Rgb,
  type Shape,
} from '@/figure/mesh/shape';
import { buildCylinder } from '@/figure/mesh/solids';
import { createViewTransform, type FigureView } from '@/figure/projection';
import type { Skeleton } from '@/figure/skeleton';
import { cosDeg, sinDeg } from '@/math/angles';
import {
  addScaledVector,
  createVector,
  computeCrossProduct,
  getDirection,
  getMidpoint,
  type Vector3,
} from '@/math/vector';
import { parseColor } from '@/ui/figure/figurePalette';

const HAIR_COLOR = parseColor('#3A2A20');
const LIP_COLOR = parseColor('#B4645A');
const HAIR_RADIUS = 0.09;

/** A cap on the skull that reaches further down at the back than at the brow. */
const HAIR_RINGS = addLoftNormals(
  [1, 0.8, 0.6, 0.4, 0.2, 0.01].map((fraction) =>
    createUnitCircle(20).map(({ x: cos, y: sin }) => {
      const polarDeg = fraction * (90 - 32 * cos);
      const radius = HAIR_RADIUS * sinDeg(polarDeg);
      return createVector(
        radius * sin,
        0.018 + HAIR_RADIUS * cosDeg(polarDeg),
        radius * cos - 0.002,
      );
    }),
  ),
);

/** Hair and features for the filmed figure. Without them the pose model cannot tell its front from its back. */
export function buildFace(joints: Skeleton, view: FigureView, skinColor: Rgb): Shape[] {
  const toView = createViewTransform(view);
  const origin = toView(getMidpoint(joints.leftEar, joints.rightEar));
  const xAxis = toView(getDirection(joints.rightEar, joints.leftEar));
  const zAxis = getDirection(origin, toView(joints.nose));
  const yAxis = computeCrossProduct(zAxis, xAxis);
  const getPoint = (x: number, y: number, z: number): Vector3 =>
    addScaledVector(addScaledVector(addScaledVector(origin, xAxis, x), yAxis, y), zAxis, z);
  const isFacingCamera = (point: Vector3): boolean => point.z > origin.z - 0.01;
  const buildFeatureSphere = (center: Vector3, radius: number, color: Rgb): Shape[] =>
    isFacingCamera(center)
      ? [buildSphere({ center, radius, color: createColor(color, 1, 1) })]
      : [];
  const buildFeatureCylinder = (from: Vector3, to: Vector3, radius: number, color: Rgb): Shape[] =>
    isFacingCamera(to) ? [buildCylinder({ from, to, radius, color, alpha: 1, faceBands: [] })] : [];

  const basis = { origin, xAxis, yAxis, zAxis };
  const hairColor = createColor(HAIR_COLOR, 1, 1);
  return [
    buildLoft(
      HAIR_RINGS.map((vertices) => ({ vertices, basis, color: hairColor })),
      yAxis,
    ),
    ...[-1, 1].flatMap((sign) => [
      ...buildFeatureSphere(getPoint(sign * 0.079, -0.004, 0), 0.018, skinColor),
      ...buildFeatureSphere(getPoint(sign * 0.032, 0.004, 0.072), 0.0095, HAIR_COLOR),
      ...buildFeatureCylinder(
        getPoint(sign * 0.014, 0.025, 0.081),
        getPoint(sign * 0.052, 0.024, 0.064),
        0.004,
        HAIR_COLOR,
      ),
      ...buildFeatureCylinder(
        getPoint(0, -0.062, 0.087),
        getPoint(sign * 0.024, -0.06, 0.078),
        0.0055,
        LIP_COLOR,
      ),
    ]),
    ...buildFeatureSphere(getPoint(0, -0.024, 0.087), 0.015, skinColor),
  ];
}
