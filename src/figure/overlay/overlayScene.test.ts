import { analyzeSequence } from '@/analysis/analyzeSequence';
import { getMeasurement } from '@/exercises/measurements';
import { BASE_PROFILES } from '@/exercises/profiles/catalog';
import { getVisibleMetrics } from '@/exercises/visibility';
import { getLength, subtractVectors } from '@/math/vector';
import { createExerciseSequence } from '@/test/fixtures/demonstrationSequences';
import { createViewTransform } from '../projection';
import { BONE_LENGTHS } from '../skeleton';
import { createRepComparison, selectResult } from './comparison';
import { layOutOverlay } from './overlayLayout';
import { createOverlayScene } from './overlayScene';
import { createOverlaySource } from './overlaySource';
import { transformSkeleton } from './repPoser';
import { getJoint, getLeanDeg } from './rig';

/** Reported values are rounded to a degree. */
const MAX_ERROR_DEG = 0.75;

/** Widens the sequence, so that its proportions differ from the figure's. */
function distortProportions(sequence) {
  return { ...sequence, width: sequence.width * 1.15 };
}

function createScene(profileId, cameraAngle, metric, deviation, repIndex?) {
  const setup = { profileId, cameraAngle };
  const faults = [{ repIndex: 2, deviation }];
  const sequence = distortProportions(
    createExerciseSequence({ ...setup, repCount: 3, framesPerSecond: 15, faults }),
  );
  const report = analyzeSequence(sequence, setup);
  const comparison = createRepComparison(report, selectResult(report, metric), repIndex);
  const scene = createOverlayScene(createOverlaySource(sequence, setup, report), comparison);
  const toRig = (pose) => transformSkeleton(pose.joints, createViewTransform(scene.view));
  return { scene, comparison, rig: toRig(scene.subjectPoses[scene.keyIndex]), toRig };
}

const createLeaningSquat = (cameraAngle = 'side', repIndex?) =>
  createScene('back-squat', cameraAngle, 'trunk', { trunk: 20 }, repIndex);

const getAngleBetween = (firstDeg, secondDeg) =>
  Math.abs(((((firstDeg - secondDeg) % 360) + 540) % 360) - 180);

/** The joints that the ray of each angular measurement has to pass through. */
const DRAWN_SEGMENTS = {
  thighAngle: ['knee', 'hip', 'right'],
  hipAngle: ['hip', 'shoulder'],
  armElevation: ['shoulder', 'elbow', 'visible'],
  shoulderExtension: ['shoulder', 'elbow', 'right'],
  curlAngle: ['elbow', 'wrist', 'right'],
  kneeBend: ['knee', 'hip'],
  sidewaysLean: ['hip', 'shoulder'],
  trunkLean: ['hip', 'shoulder'],
  trunkRange: ['hip', 'shoulder'],
  bodyLineAngle: ['hip', 'shoulder'],
  hipElevation: ['shoulder', 'hip'],
  heelLift: ['toe', 'ankle', 'working'],
  neckAngle: ['shoulder', 'ear'],
  shoulderTilt: ['shoulder'],
  wristTilt: ['wrist'],
};

function getSegmentLeanDeg(rig, measurementId, view, isOneLegged = false) {
  const [from, to, side] = DRAWN_SEGMENTS[measurementId];
  if (!to) return getLeanDeg(getJoint(rig, from, 'right'), getJoint(rig, from, 'left'));
  const visibleSide = view.yawDeg === 0 ? 'left' : 'right';
  const jointSide = {
    right: 'right',
    visible: visibleSide,
    working: isOneLegged ? 'right' : undefined,
  }[side];
  return getLeanDeg(getJoint(rig, from, jointSide), getJoint(rig, to, jointSide));
}

const METRIC_CASES = BASE_PROFILES.flatMap((profile) =>
  profile.supportedAngles.flatMap((cameraAngle) =>
    getVisibleMetrics(profile, cameraAngle).map((definition) => ({
      ...definition,
      profileId: profile.id,
      isOneLegged: profile.workingLimb === 'leg',
      cameraAngle,
      change:
        getMeasurement(definition.measurementId).tolerance *
        (definition.faultDirection === 'lower' ? -2 : 2),
    })),
  ),
);
const ANGULAR_CASES = METRIC_CASES.filter(
  ({ measurementId }) => getMeasurement(measurementId).unit === 'degree',
);

test.each(ANGULAR_CASES)(
  'the figure shows the reported $measurementId of $profileId from $cameraAngle',
  ({ profileId, cameraAngle, metric, measurementId, change, isOneLegged }) => {
    const { scene, comparison, rig } = createScene(profileId, cameraAngle, metric, {
      [metric]: change,
    });

    const zeroDeg = getLeanDeg(...scene.annotation.zeroLines[0]);
    const rayDeg = getLeanDeg(...scene.annotation.subjectLines[0]);
    const segmentDeg = getSegmentLeanDeg(rig, measurementId, scene.view, isOneLegged);

    expect(comparison.result.measurementId).toBe(measurementId);
    expect(getAngleBetween(rayDeg, zeroDeg)).toBeCloseTo(
      getAngleBetween(comparison.subject.value, 0),
    );
    expect(getAngleBetween(segmentDeg, rayDeg)).toBeLessThan(MAX_ERROR_DEG);
  },
);

test('the best rep is drawn at its own reported angle', () => {
  const { scene, comparison, toRig } = createLeaningSquat();

  const rig = toRig(scene.referencePoses[scene.keyIndex]);

  const drawnDeg = getSegmentLeanDeg(rig, 'trunkLean', scene.view);
  expect(Math.abs(drawnDeg - comparison.reference.value)).toBeLessThan(MAX_ERROR_DEG);
});

test('a sagittal metric filmed from 45° is drawn from the side', () => {
  expect(createLeaningSquat('oblique').scene.view.yawDeg).toBe(90);
});

test('a flagged metric colors the segments that it measures', () => {
  expect(createLeaningSquat().scene.highlightedParts).toEqual(['trunk']);
});

test('a metric without a flag colors nothing', () => {
  expect(createScene('back-squat', 'side', 'depth', { trunk: 20 }).scene.highlightedParts).toEqual(
    [],
  );
});

test('a selected rep that is not the flagged one is not colored', () => {
  expect(createLeaningSquat('side', 1).scene.highlightedParts).toEqual([]);
});

test('bones keep the lengths of the figure through the rep', () => {
  for (const { joints } of createLeaningSquat().scene.subjectPoses) {
    expect(getLength(subtractVectors(joints.leftHip, joints.leftKnee))).toBeCloseTo(
      BONE_LENGTHS.thigh,
    );
    expect(getLength(subtractVectors(joints.leftKnee, joints.leftAnkle))).toBeCloseTo(
      BONE_LENGTHS.shin,
    );
  }
});

test('the knee marks are apart by the reported difference', () => {
  const { scene, comparison } = createScene('back-squat', 'front', 'kneePath', { kneePath: 15 });

  const { subjectLines, referenceLines } = scene.annotation;

  const drawnPercent = (100 * (referenceLines[0][0].x - subjectLines[0][0].x)) / BONE_LENGTHS.thigh;
  const reportedPercent = comparison.subject.value - comparison.reference.value;
  expect(Math.abs(drawnPercent - reportedPercent)).toBeLessThanOrEqual(1);
});

describe.each(
  BASE_PROFILES.flatMap(({ id, faults, metrics, recommendedAngles }) =>
    faults.map((fault) => ({
      ...fault,
      id,
      cameraAngle: metrics[fault.metric]?.visibleAngles[0] ?? recommendedAngles[0],
    })),
  ),
)('the labels of $id with $label', ({ id, cameraAngle, metric, change }) => {
  const frame = {
    width: 320,
    height: 250,
    legendSize: { width: 80, height: 124 },
    getLabelSize: (role) =>
      role === 'zero' ? { width: 16, height: 14 } : { width: 48, height: 24 },
  };

  test('fit a small phone without touching each other or the legend', () => {
    const { scene } = createScene(id, cameraAngle, metric, { [metric]: change });

    const boxes = [{ left: 0, top: 0, ...frame.legendSize }, ...layOutOverlay(scene, frame).labels];

    expect(boxes.length).toBeGreaterThanOrEqual(3);
    boxes.forEach((box, index) => {
      expect(Math.min(box.left, box.top)).toBeGreaterThanOrEqual(0);
      expect(box.left + box.width).toBeLessThanOrEqual(frame.width);
      expect(box.top + box.height).toBeLessThanOrEqual(frame.height);
      for (const other of boxes.slice(index + 1)) {
        const overlapX =
          Math.min(box.left + box.width, other.left + other.width) - Math.max(box.left, other.left);
        const overlapY =
          Math.min(box.top + box.height, other.top + other.height) - Math.max(box.top, other.top);
        expect(Math.min(overlapX, overlapY)).toBeLessThan(1);
      }
    });
  });
});

test('the rear knee of a lunge below parallel stays above the floor', () => {
  const { scene } = createScene('lunge', 'side', 'depth', { depth: -15 }, 2);

  expect(scene.subjectPoses[scene.keyIndex].joints.leftKnee.y).toBeGreaterThan(0);
});

test('the bar of a hinge with bent knees stays in front of the shins', () => {
  const { scene } = createScene('romanian-deadlift', 'side', 'kneePath', { kneePath: 40 });

  const { joints, equipment } = scene.subjectPoses[scene.keyIndex];
  expect(equipment[0].center.z).toBeGreaterThan(joints.leftKnee.z);
});
