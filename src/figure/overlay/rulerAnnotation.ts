import { listIntegers } from '@/math/arrays';
import {
  addScaledVector,
  computeDotProduct,
  createVector,
  scaleVector,
  subtractVectors,
  X_AXIS,
  Y_AXIS,
  type Vector3,
} from '@/math/vector';
import { KEYPOINT_NAMES } from '@/pose/poseSequence';
import { SIDES, type Side, type Skeleton } from '../skeleton';
import {
  createTick,
  EMPTY_ANNOTATION,
  LINE_OVERSHOOT,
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
/** Distance from the outermost joint to the ruler, in meters. */
const BODY_CLEARANCE = 0.2;

const BAND_DEPTH = 0.3;

/** A straight scale along `axis`, which reads where a joint is in each rep. */
interface Ruler {
  part: PairedPart;
  /** One mark per side; [undefined] marks the middle of the pair. */
  sides: readonly (Side | undefined)[];
  axis: 'x' | 'y';
}

function selectRuler({ measurementId, side, profile, subject, originRig }: AnnotationInput): Ruler {
  const middle = [undefined];
  switch (measurementId) {
    case 'kneeNarrowing':
      return { part: 'knee', sides: side ? [side] : SIDES, axis: 'x' };
    case 'kneeOffset':
      return { part: 'knee', sides: [WORKING_SIDE], axis: 'x' };
    case 'hipShift':
      return { part: 'hip', sides: middle, axis: 'x' };
    case 'earClearance':
      return { part: 'shoulder', sides: middle, axis: 'y' };
    case 'footDisplacement': {
      const getAnkle = (rig: Skeleton): Vector3 => getJoint(rig, 'ankle', WORKING_SIDE);
      const { x, y } = subtractVectors(getAnkle(subject.rig), getAnkle(originRig));
      return { part: 'ankle', sides: [WORKING_SIDE], axis: Math.abs(x) > Math.abs(y) ? 'x' : 'y' };
    }
    default:
      // In a pull, the shoulders move when the wrists are fixed; otherwise the wrists move.
      return { part: profile.anchor === 'wrist' ? 'shoulder' : 'wrist', sides: middle, axis: 'y' };
  }
}

/** A ruler beside or under the body, with a line to it from the same joint of each rep. */
export function createRulerAnnotation(input: AnnotationInput): Annotation {
  const { subject, reference } = input;
  const { part, sides, axis } = selectRuler(input);
  const along = axis === 'x' ? X_AXIS : Y_AXIS;
  const outward = axis === 'x' ? scaleVector(Y_AXIS, -1) : X_AXIS;
  const bodyEdge = Math.max(
    ...KEYPOINT_NAMES.map((name) => computeDotProduct(subject.rig[name], outward)),
  );
  const rulerOffset =
    axis === 'x'
      ? bodyEdge + BODY_CLEARANCE * 0.4
      : Math.max(bodyEdge + BODY_CLEARANCE, input.barbellEdgeX ?? -Infinity);
  const getPoint = (position: number, distance = 0): Vector3 =>
    addScaledVector(scaleVector(along, position), outward, rulerOffset + distance);

  const getJoints = (rig: Skeleton): Vector3[] => sides.map((side) => getJoint(rig, part, side));
  const subjectJoints = getJoints(subject.rig);
  const referenceJoints = reference ? getJoints(reference.rig) : [];
  const createLine = (joint: Vector3): Line => [joint, getPoint(joint[axis], LINE_OVERSHOOT)];
  // Values under a ruler that spans both legs would read as left and right, so they are stacked
  // beside the joint instead, the reference's above.
  const isBesideJoint = part === 'knee';
  const outerX = Math.max(
    ...[...subjectJoints, ...referenceJoints].map(({ x }) => x),
    subject.rig.leftKnee.x,
  );
  function createLabel(role: AnnotationLabel['role'], joint?: Vector3): AnnotationLabel[] {
    if (!joint) return [];
    if (!isBesideJoint) return [{ role, position: createLine(joint)[1], direction: outward }];
    const position = createVector(outerX + BODY_CLEARANCE, getJoint(subject.rig, part).y, 0);
    return [{ role, position, direction: X_AXIS }];
  }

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
      ...createLabel('reference', referenceJoints[0]),
      ...createLabel('subject', subjectJoints[0]),
    ],
  };
}
