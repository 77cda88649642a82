import { KEYPOINT_NAMES } from '../../pose/poseSequence';
import { SIDES, type Side, type Skeleton } from '../skeleton';
import {
  addScaled,
  createVector,
  dot,
  scale,
  subtract,
  X_AXIS,
  Y_AXIS,
  type Vector3,
} from '../vector';
import {
  createTick,
  EMPTY_ANNOTATION,
  listIntegers,
  type Annotation,
  type AnnotationInput,
  type AnnotationLabel,
  type Line,
} from './annotation';
import { WORKING_SIDE } from './retargetPose';
import { getJoint, type PairedPart } from './rig';

const TICK_SPACING = 0.025;
const MAJOR_TICK_INTERVAL = 4;
const TICK_MARGIN_COUNT = 4;
/** From the outermost joint to the ruler. */
const BODY_CLEARANCE = 0.2;
const LINE_OVERSHOOT = 0.05;
const BAND_DEPTH = 0.3;

/** A straight scale along `axis`, which reads where a joint is in each rep. */
interface Ruler {
  part: PairedPart;
  /** One mark per side; [undefined] marks the middle of the pair. */
  sides: readonly (Side | undefined)[];
  axis: 'x' | 'y';
}

function selectRuler({ measurementId, exercise, subject, originRig }: AnnotationInput): Ruler {
  const middle = [exercise.workingLimb ? WORKING_SIDE : undefined];
  switch (measurementId) {
    case 'kneeNarrowing':
      return { part: 'knee', sides: SIDES, axis: 'x' };
    case 'kneeOffset':
      return { part: 'knee', sides: [WORKING_SIDE], axis: 'x' };
    case 'earClearance':
      return { part: 'shoulder', sides: middle, axis: 'y' };
    case 'footDisplacement': {
      const getAnkle = (rig: Skeleton): Vector3 => getJoint(rig, 'ankle', WORKING_SIDE);
      const { x, y } = subtract(getAnkle(subject.rig), getAnkle(originRig));
      return { part: 'ankle', sides: [WORKING_SIDE], axis: Math.abs(x) > Math.abs(y) ? 'x' : 'y' };
    }
    default: {
      // The range of the movement, at the joint that travels.
      const { bodyPart, direction } = exercise.signal;
      const part = bodyPart === 'nose' ? 'ear' : bodyPart;
      return { part, sides: middle, axis: direction === 'backward' ? 'x' : 'y' };
    }
  }
}

/** A ruler beside or under the body, with a line to it from the same joint of each rep. */
export function createRulerAnnotation(input: AnnotationInput): Annotation {
  const { subject, reference } = input;
  const { part, sides, axis } = selectRuler(input);
  const along = axis === 'x' ? X_AXIS : Y_AXIS;
  const outward = axis === 'x' ? scale(Y_AXIS, -1) : X_AXIS;
  const bodyEdge = Math.max(...KEYPOINT_NAMES.map((name) => dot(subject.rig[name], outward)));
  const rulerOffset = bodyEdge + BODY_CLEARANCE * (axis === 'x' ? 0.4 : 1);
  const getPoint = (position: number, distance = 0): Vector3 =>
    addScaled(scale(along, position), outward, rulerOffset + distance);

  const getJoints = (rig: Skeleton): Vector3[] => sides.map((side) => getJoint(rig, part, side));
  const subjectJoints = getJoints(subject.rig);
  const referenceJoints = reference ? getJoints(reference.rig) : [];
  const createLine = (joint: Vector3): Line => [joint, getPoint(joint[axis], LINE_OVERSHOOT)];
  const createLabel = (role: AnnotationLabel['role'], joint?: Vector3): AnnotationLabel[] =>
    joint ? [{ role, position: createLine(joint)[1], direction: outward }] : [];

  const tickPositions = [...subjectJoints, ...referenceJoints].map((joint) =>
    Math.round(joint[axis] / TICK_SPACING),
  );
  const tickIndices = listIntegers(
    Math.min(...tickPositions) - TICK_MARGIN_COUNT,
    Math.max(...tickPositions) + TICK_MARGIN_COUNT,
  );
  return {
    ...EMPTY_ANNOTATION,
    ticks: tickIndices.map((index) =>
      createTick(getPoint(index * TICK_SPACING), outward, index % MAJOR_TICK_INTERVAL === 0),
    ),
    referenceLines: referenceJoints.map(createLine),
    subjectLines: subjectJoints.map(createLine),
    bands: referenceJoints.map((joint, index) => {
      const ends = [joint[axis], (subjectJoints[index] ?? joint)[axis]];
      return {
        inner: ends.map((position) => getPoint(position, -BAND_DEPTH)),
        outer: ends.map((position) => getPoint(position)),
      };
    }),
    labels: [
      ...createLabel('reference', referenceJoints.at(-1)),
      ...createLabel('subject', subjectJoints[0]),
    ],
  };
}

const TIMELINE_LENGTH = 0.8;
const TIMELINE_TICKS_PER_SECOND = 10;
const MAX_TIMELINE_TICK_COUNT = 40;

/** A scale of seconds that runs down beside the body, as the lowering does, with a mark per rep. */
export function createTimelineAnnotation({ subject, reference }: AnnotationInput): Annotation {
  const joints = KEYPOINT_NAMES.map((name) => subject.rig[name]);
  const x = Math.max(...joints.map((joint) => joint.x)) + 2 * BODY_CLEARANCE;
  const top = Math.max(TIMELINE_LENGTH, ...joints.map((joint) => joint.y));
  const totalSeconds = Math.ceil(Math.max(subject.value, reference?.value ?? 0) * 1.1) || 1;
  const getPoint = (seconds: number, distance = 0): Vector3 =>
    createVector(x + distance, top - (TIMELINE_LENGTH * seconds) / totalSeconds, 0);
  const createMark = (seconds: number): Line => [
    getPoint(seconds, -BODY_CLEARANCE),
    getPoint(seconds, LINE_OVERSHOOT),
  ];
  const createLabel = (role: AnnotationLabel['role'], seconds: number): AnnotationLabel => ({
    role,
    position: getPoint(seconds, LINE_OVERSHOOT),
    direction: X_AXIS,
  });

  const isFine = totalSeconds * TIMELINE_TICKS_PER_SECOND <= MAX_TIMELINE_TICK_COUNT;
  const ticksPerSecond = isFine ? TIMELINE_TICKS_PER_SECOND : 2;
  const ends = reference ? [reference.value, subject.value] : [];
  const band = {
    inner: ends.map((seconds) => getPoint(seconds, -BODY_CLEARANCE)),
    outer: ends.map((seconds) => getPoint(seconds)),
  };
  const hasZeroLabel = Math.min(subject.value, ...ends) > totalSeconds / 5;
  return {
    ...EMPTY_ANNOTATION,
    ticks: listIntegers(0, totalSeconds * ticksPerSecond).map((index) =>
      createTick(getPoint(index / ticksPerSecond), X_AXIS, index % ticksPerSecond === 0),
    ),
    zeroLines: [createMark(0)],
    referenceLines: reference ? [createMark(reference.value)] : [],
    subjectLines: [createMark(subject.value)],
    bands: reference ? [band] : [],
    labels: [
      ...(hasZeroLabel ? [createLabel('zero', 0)] : []),
      ...(reference ? [createLabel('reference', reference.value)] : []),
      createLabel('subject', subject.value),
    ],
  };
}
