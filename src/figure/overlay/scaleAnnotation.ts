import { listIntegers } from '@/math/arrays';
import {
  addScaledVector,
  createVector,
  scaleVector,
  X_AXIS,
  Y_AXIS,
  type Vector3,
} from '@/math/vector';
import { KEYPOINT_NAMES } from '@/pose/poseSequence';
import {
  createTick,
  EMPTY_ANNOTATION,
  LINE_OVERSHOOT,
  type Annotation,
  type AnnotationInput,
  type AnnotationLabel,
  type Line,
} from './annotation';

/**
 * Tick spacing: a major tick every `major` units of the value, divided into tickCount intervals.
 */
export interface Graduation {
  major: number;
  tickCount: number;
}

const BODY_CLEARANCE = 0.22;
const MARK_LENGTH = 0.16;
const UPRIGHT_LENGTH = 0.9;
const MAX_TICK_COUNT = 40;
const SCALE_MARGIN_FACTOR = 1.1;

interface ScaleLayout {
  start: Vector3;
  /** The vector from start to the end of the scale. */
  span: Vector3;
  outward: Vector3;
}

/** Positions the scale under a body that is wider than it is tall, and otherwise beside it. */
function layOutScale({ subject, barbellEdgeX }: AnnotationInput): ScaleLayout {
  const xs = KEYPOINT_NAMES.map((name) => subject.rig[name].x);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const top = Math.max(...KEYPOINT_NAMES.map((name) => subject.rig[name].y));
  if (right - left > top) {
    const start = createVector(left, -BODY_CLEARANCE - MARK_LENGTH / 2, 0);
    return { start, span: scaleVector(X_AXIS, right - left), outward: scaleVector(Y_AXIS, -1) };
  }
  const start = createVector(
    Math.max(right + BODY_CLEARANCE, barbellEdgeX ?? -Infinity) + MARK_LENGTH,
    Math.max(top, UPRIGHT_LENGTH),
    0,
  );
  return { start, span: scaleVector(Y_AXIS, -UPRIGHT_LENGTH), outward: X_AXIS };
}

/** A free-standing scale from zero, for a value that no single pose shows: a time or a range. */
export function createScaleAnnotation(input: AnnotationInput, graduation: Graduation): Annotation {
  const { subject, reference } = input;
  const { start, span, outward } = layOutScale(input);
  const values = reference ? [reference.value, subject.value] : [subject.value];
  const majorCount = Math.ceil((Math.max(...values) * SCALE_MARGIN_FACTOR) / graduation.major) || 1;
  const total = majorCount * graduation.major;
  const tickCount = majorCount * graduation.tickCount > MAX_TICK_COUNT ? 2 : graduation.tickCount;

  const getPoint = (value: number, distance = 0): Vector3 =>
    addScaledVector(addScaledVector(start, span, value / total), outward, distance);
  const createMark = (value: number): Line => [
    getPoint(value, -MARK_LENGTH),
    getPoint(value, LINE_OVERSHOOT),
  ];
  const createLabel = (role: AnnotationLabel['role'], value: number): AnnotationLabel => ({
    role,
    position: getPoint(value, LINE_OVERSHOOT),
    direction: outward,
  });
  const band = {
    inner: values.map((value) => getPoint(value, -MARK_LENGTH)),
    outer: values.map((value) => getPoint(value)),
  };
  return {
    ...EMPTY_ANNOTATION,
    ticks: listIntegers(0, majorCount * tickCount).map((index) =>
      createTick(
        getPoint((index * graduation.major) / tickCount),
        outward,
        index % tickCount === 0,
      ),
    ),
    zeroLines: [createMark(0)],
    referenceLines: reference ? [createMark(reference.value)] : [],
    subjectLines: [createMark(subject.value)],
    bands: reference ? [band] : [],
    labels: [
      createLabel('zero', 0),
      ...(reference ? [createLabel('reference', reference.value)] : []),
      createLabel('subject', subject.value),
    ],
  };
}
