import type { MeasurementId } from '@/exercises/measurements';
import { sinDeg, toDegrees } from '@/math/angles';
import { listIntegers } from '@/math/arrays';
import { lerp } from '@/math/interpolation';
import { addScaledVector, type Vector3 } from '@/math/vector';
import { PLATE } from '../equipment';
import type { Skeleton } from '../skeleton';
import {
  createTick,
  getUnitVector,
  LINE_OVERSHOOT,
  type Annotation,
  type AnnotationInput,
  type AnnotationLabel,
  type Line,
} from './annotation';
import { WORKING_SIDE } from './retargetPose';
import { getJoint, getLeanDeg, type PairedPart } from './rig';

/** A protractor that reads the direction from `pivot` to `tip`. */
interface Dial {
  pivot: PairedPart;
  /** The far end of the line. When it equals pivot, the line joins that part's left and right. */
  tip: PairedPart;
  /** The direction of 0°. 'origin' is the direction of the same line in originRig. */
  zero: 'up' | 'level' | 'origin' | readonly [from: PairedPart, to: PairedPart];
  /** Direction of increase, where zero does not determine it: -1 is counterclockwise. */
  sign?: 1 | -1;
  /** Radius of the arc, in meters. */
  radius: number;
}

const TRUNK = { pivot: 'hip', tip: 'shoulder', radius: 0.95 } as const;

const DIALS: Partial<Record<MeasurementId, Dial>> = {
  trunkLean: { ...TRUNK, zero: 'up' },
  trunkRange: { ...TRUNK, zero: 'origin' },
  sidewaysLean: { ...TRUNK, zero: 'origin' },
  hipAngle: { ...TRUNK, zero: ['hip', 'knee'], sign: -1 },
  bodyLineAngle: { ...TRUNK, zero: ['ankle', 'hip'], sign: -1 },
  hipElevation: { pivot: 'shoulder', tip: 'hip', zero: 'level', radius: 1.12 },
  thighAngle: { pivot: 'knee', tip: 'hip', zero: 'level', radius: 0.72 },
  armElevation: { pivot: 'shoulder', tip: 'elbow', zero: 'level', radius: 0.5 },
  shoulderExtension: { pivot: 'shoulder', tip: 'elbow', zero: ['shoulder', 'hip'], radius: 0.55 },
  curlAngle: { pivot: 'elbow', tip: 'wrist', zero: ['elbow', 'shoulder'], radius: 0.55 },
  kneeBend: { pivot: 'knee', tip: 'hip', zero: ['ankle', 'knee'], sign: -1, radius: 0.72 },
  neckAngle: { pivot: 'shoulder', tip: 'ear', zero: ['hip', 'shoulder'], radius: 0.48 },
  heelLift: { pivot: 'toe', tip: 'ankle', zero: 'origin', sign: 1, radius: 0.4 },
  shoulderTilt: { pivot: 'shoulder', tip: 'shoulder', zero: 'origin', radius: 0.6 },
  wristTilt: { pivot: 'wrist', tip: 'wrist', zero: 'origin', radius: 0.66 },
};

const MAJOR_TICK_DEG = 15;
/** Minimum arc length by which the scale extends past the values, in meters. */
const SCALE_MARGIN = 0.18;

/** Minimum distance from the wrist to the arc, in meters. */
const HAND_CLEARANCE = 0.22;
const ARC_STEP_COUNT = 12;

/** The line that a dial reads on a rig, from its pivot. */
function getMeasuredLine(rig: Skeleton, { pivot, tip }: Dial, input: AnnotationInput): Line {
  if (pivot === tip) return [getJoint(rig, pivot), getJoint(rig, tip, 'left')];
  const isOnLeg = pivot === 'knee' || pivot === 'toe';
  const isOneSided =
    tip === 'elbow' || pivot === 'elbow' || (isOnLeg && input.profile.workingLimb === 'leg');
  // From the front, the figure's left is away from the legend.
  const visibleSide = input.isSideView ? WORKING_SIDE : 'left';
  const side = isOneSided ? visibleSide : undefined;
  return [getJoint(rig, pivot, side), getJoint(rig, tip, side)];
}

/** The lean of 0°, and the direction in which values rise from it. */
function getOrientation(dial: Dial, input: AnnotationInput): { zeroDeg: number; sign: number } {
  const { zero, sign } = dial;
  const leanDeg = getLeanDeg(...getMeasuredLine(input.subject.rig, dial, input));
  if (zero === 'up') return { zeroDeg: 0, sign: 1 };
  if (zero === 'level') return leanDeg < 0 ? { zeroDeg: -90, sign: 1 } : { zeroDeg: 90, sign: -1 };
  if (zero === 'origin') {
    const zeroDeg = getLeanDeg(...getMeasuredLine(input.originRig, dial, input));
    return { zeroDeg, sign: sign ?? (sinDeg(leanDeg - zeroDeg) < 0 ? -1 : 1) };
  }
  const { rig } = input.subject;
  return { zeroDeg: getLeanDeg(getJoint(rig, zero[0]), getJoint(rig, zero[1])), sign: sign ?? 1 };
}

/** The radius at which the arc passes outside the hands, or 0 where they are not in its way. */
function getHandClearingRadius(input: AnnotationInput, dial: Dial, pivot: Vector3): number {
  const { subject, profile, isSideView } = input;
  const { leftWrist, leftEar } = subject.rig;
  if (!isSideView) {
    return profile.pattern === 'squat' ? 0 : Math.abs(leftWrist.x - pivot.x) + HAND_CLEARANCE;
  }
  const isOverhead =
    profile.posture === 'upright' && dial.pivot === 'hip' && leftWrist.y > leftEar.y;
  return isOverhead ? leftWrist.y - pivot.y + HAND_CLEARANCE + PLATE.radius / 2 : 0;
}

/** An arc with ticks, and a ray at each reported angle. Null unless the measurement is an angle. */
export function createDialAnnotation(input: AnnotationInput): Annotation | null {
  const { subject, reference, measurementId } = input;
  const dial = DIALS[measurementId];
  if (!dial) return null;

  const [pivot] = getMeasuredLine(subject.rig, dial, input);
  const { zeroDeg, sign } = getOrientation(dial, input);
  const radius = Math.max(dial.radius, getHandClearingRadius(input, dial, pivot));
  const getDirection = (value: number): Vector3 => getUnitVector(zeroDeg + sign * value);
  const getPoint = (value: number, distance = radius): Vector3 =>
    addScaledVector(pivot, getDirection(value), distance);
  // A tilt is a line through both sides of the body.
  const rayStart = dial.pivot === dial.tip ? -radius * 0.8 : 0;
  const createRay = (value: number): Line => [
    getPoint(value, rayStart),
    getPoint(value, radius + LINE_OVERSHOOT),
  ];
  const createLabel = (role: AnnotationLabel['role'], value: number): AnnotationLabel => ({
    role,
    position: getPoint(value, radius + LINE_OVERSHOOT),
    direction: getDirection(value),
  });

  const values = reference ? [reference.value, subject.value] : [subject.value];
  const marginDeg = toDegrees(SCALE_MARGIN / radius);
  const scaleEnds = values.flatMap((value) => [value - marginDeg, value + marginDeg]);
  if (dial.zero === 'up') scaleEnds.push(0);
  const firstDeg = Math.floor(Math.min(...scaleEnds) / MAJOR_TICK_DEG) * MAJOR_TICK_DEG;
  const lastDeg = Math.ceil(Math.max(...scaleEnds) / MAJOR_TICK_DEG) * MAJOR_TICK_DEG;
  const tickDeg = radius > 0.7 ? 2.5 : 5;
  const hasZeroLabel = firstDeg <= 0 && lastDeg >= 0;

  const arcValues = listIntegers(0, ARC_STEP_COUNT).map((step) =>
    lerp(reference?.value ?? subject.value, subject.value, step / ARC_STEP_COUNT),
  );
  const band = {
    inner: arcValues.map((value) => getPoint(value, radius / 2)),
    outer: arcValues.map((value) => getPoint(value)),
  };
  return {
    ticks: listIntegers(firstDeg / tickDeg, lastDeg / tickDeg).map((index) => {
      const value = index * tickDeg;
      return createTick(getPoint(value), getDirection(value), value % MAJOR_TICK_DEG === 0);
    }),
    zeroLines: [[pivot, getPoint(0)]],
    referenceLines: reference ? [createRay(reference.value)] : [],
    subjectLines: [createRay(subject.value)],
    bands: reference ? [band] : [],
    pivot,
    labels: [
      ...(hasZeroLabel ? [createLabel('zero', 0)] : []),
      ...(reference ? [createLabel('reference', reference.value)] : []),
      createLabel('subject', subject.value),
    ],
    isInFront: dial.tip === 'elbow' || dial.pivot === 'elbow' || dial.pivot === dial.tip,
  };
}
