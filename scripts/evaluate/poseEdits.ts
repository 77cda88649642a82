import type { MeasuringContext } from '@/analysis/measurement/measuringContext';
import type { PoseMeasurementId } from '@/exercises/measurements';
import { cosDeg, sinDeg, toDegrees } from '@/math/angles';
import { clamp } from '@/math/clamp';
import { KEYPOINT_NAMES, type Joints, type Keypoint } from '@/pose/poseSequence';

/** Changes `points`, which are in pixels with y up and +x forward, by `amount` of a measurement. */
type PoseEdit = (points: Joints, amount: number, context: MeasuringContext) => void;

interface Position {
  x: number;
  y: number;
}

const SIDES = ['left', 'right'] as const;

function selectPoints(points: Joints, pattern: RegExp): Keypoint[] {
  return KEYPOINT_NAMES.filter((name) => pattern.test(name)).map((name) => points[name]);
}

const UPPER_BODY = /nose|Ear|Shoulder|Elbow|Wrist/;

function getCenter(first: Position, second: Position): Position {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Positive angleDeg turns a point above the pivot forward. */
function rotatePoints(targetPoints: readonly Position[], pivot: Position, angleDeg: number): void {
  const sine = sinDeg(angleDeg);
  const cosine = cosDeg(angleDeg);
  for (const point of targetPoints) {
    const dx = point.x - pivot.x;
    const dy = point.y - pivot.y;
    point.x = pivot.x + dx * cosine + dy * sine;
    point.y = pivot.y - dx * sine + dy * cosine;
  }
}

function shiftPoints(targetPoints: readonly Position[], dx: number, dy: number): void {
  for (const point of targetPoints) {
    point.x += dx;
    point.y += dy;
  }
}

const leanTrunk: PoseEdit = (points, angleDeg) =>
  rotatePoints(
    selectPoints(points, UPPER_BODY),
    getCenter(points.leftHip, points.rightHip),
    angleDeg,
  );

const raiseHands: PoseEdit = (points, percent, { lengths: { arm } }) =>
  shiftPoints(selectPoints(points, /Elbow|Wrist/), 0, (arm * percent) / 100);

/** The hands of a hanging lifter stay on the bar, so the rest of the body is lowered instead. */
const shortenPull: PoseEdit = (points, percent, context) => {
  raiseHands(points, percent, context);
  if (context.profile.posture !== 'hanging') return;
  shiftPoints(Object.values(points), 0, (-context.lengths.arm * percent) / 100);
};

function createTiltEdit(bodyPart: 'Shoulder' | 'Wrist'): PoseEdit {
  return (points, angleDeg) => {
    const pair = [points[`left${bodyPart}`], points[`right${bodyPart}`]] as const;
    rotatePoints(pair, getCenter(...pair), angleDeg);
  };
}

/** The lean, depth, knee path and symmetry faults that can be added to real keypoints. */
export const POSE_EDITS: Partial<Record<PoseMeasurementId, PoseEdit>> = {
  trunkLean: leanTrunk,
  hipAngle: (points, angleDeg, context) => leanTrunk(points, -angleDeg, context),
  thighAngle: (points, angleDeg, { view: { isSplitStance } }) => {
    const hip = getCenter(points.leftHip, points.rightHip);
    const raisedHip = { ...hip };
    // In a split stance the thigh that is measured is that of the front leg.
    const { leftKnee, rightKnee } = points;
    const frontKnee = leftKnee.y > rightKnee.y ? leftKnee : rightKnee;
    rotatePoints([raisedHip], isSplitStance ? frontKnee : getCenter(leftKnee, rightKnee), angleDeg);
    const targetPoints = [...selectPoints(points, UPPER_BODY), points.leftHip, points.rightHip];
    shiftPoints(targetPoints, raisedHip.x - hip.x, raisedHip.y - hip.y);
  },
  armElevation: (points, angleDeg, { lengths: { upperArm } }) => {
    for (const side of SIDES) {
      const elbow = points[`${side}Elbow`];
      const sine = clamp((elbow.y - points[`${side}Shoulder`].y) / upperArm, -1, 1);
      const dy = (sinDeg(toDegrees(Math.asin(sine)) + angleDeg) - sine) * upperArm;
      shiftPoints([elbow, points[`${side}Wrist`]], 0, dy);
    }
  },
  shoulderExtension: (points, angleDeg) => {
    for (const side of SIDES) {
      const arm = [points[`${side}Elbow`], points[`${side}Wrist`]];
      rotatePoints(arm, points[`${side}Shoulder`], angleDeg);
    }
  },
  pullDistance: shortenPull,
  pressHeight: raiseHands,
  curlAngle: (points, angleDeg) => {
    for (const side of SIDES) {
      rotatePoints([points[`${side}Wrist`]], points[`${side}Elbow`], angleDeg);
    }
  },
  kneeBend: (points, angleDeg) => {
    for (const side of SIDES) {
      rotatePoints([points[`${side}Ankle`], points[`${side}Toe`]], points[`${side}Knee`], angleDeg);
    }
  },
  kneeNarrowing: ({ leftKnee, rightKnee }, percent, { lengths, view }) => {
    const travel = (lengths.thigh * percent) / 100 / view.lateralScale;
    const dx = Math.sign(rightKnee.x - leftKnee.x) * travel;
    shiftPoints([leftKnee], dx, 0);
    shiftPoints([rightKnee], -dx, 0);
  },
  shoulderTilt: createTiltEdit('Shoulder'),
  wristTilt: createTiltEdit('Wrist'),
};
