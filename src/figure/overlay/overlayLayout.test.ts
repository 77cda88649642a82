import { analyzeSequence } from '@/analysis/analyzeSequence';
import { lerpVector } from '@/math/vector';
import { mirrorSequence } from '@/scripts/evaluate/sequenceTransforms';
import { createExerciseSequence } from '@/test/fixtures/demonstrationSequences';
import { projectToScreen } from '../projection';
import { createRepComparison, selectResult } from './comparison';
import { layOutOverlay } from './overlayLayout';
import { createOverlayScene } from './overlayScene';
import { createOverlaySource } from './overlaySource';

const FRAME = { width: 350, height: 300, getLabelSize: () => ({ width: 56, height: 34 }) };

function layOutFault(profileId, cameraAngle, deviation, editSequence = (sequence) => sequence) {
  const setup = { profileId, cameraAngle };
  const faults = [{ repIndex: 2, deviation }];
  const sequence = editSequence(
    createExerciseSequence({ ...setup, repCount: 3, framesPerSecond: 15, faults }),
  );
  const report = analyzeSequence(sequence, setup);
  const comparison = createRepComparison(report, selectResult(report, Object.keys(deviation)[0]));
  const scene = createOverlayScene(createOverlaySource(sequence, setup, report), comparison, true);
  const { closeCamera, labels } = layOutOverlay(scene, FRAME);
  const getLabel = (role) => labels.find((label) => label.role === role);
  const toScreen = (point) => projectToScreen(closeCamera, point);
  return { scene, pose: scene.subjectPoses[0], labels, getLabel, toScreen };
}

test.each(['back-squat', 'half-deadlift', 'barbell-bench-press'])(
  'the overlay of %s has a loaded barbell',
  (profileId) => {
    const { pose } = layOutFault(profileId, 'side', { trunk: 15 });

    expect(pose.equipment).toContainEqual(expect.objectContaining({ hasPlates: true }));
  },
);

test('the overlay of a lifter who faces left is mirrored', () => {
  const { scene } = layOutFault('back-squat', 'side', { trunk: 20 }, mirrorSequence);

  expect(scene.isMirrored).toBe(true);
});

test('the labels of a mirrored overlay are mirrored', () => {
  const { left, width } = layOutFault('back-squat', 'side', { trunk: 20 }).getLabel('subject');

  const mirrored = layOutFault('back-squat', 'side', { trunk: 20 }, mirrorSequence);

  expect(mirrored.getLabel('subject').left).toBeCloseTo(FRAME.width - left - width, 0);
});

test('the two values of a knee path are in one column', () => {
  const { getLabel } = layOutFault('back-squat', 'front', { kneePath: 15 });

  expect(getLabel('subject').left).toBeCloseTo(getLabel('reference').left);
});

test('a bodyweight squat from the front shows most of the length of its forearms', () => {
  const { leftElbow, leftWrist } = layOutFault('bodyweight-squat', 'front', { kneePath: 15 }).pose
    .joints;

  expect(Math.hypot(leftWrist.x - leftElbow.x, leftWrist.y - leftElbow.y)).toBeGreaterThan(0.2);
});

test.each(['dumbbell-bench-press', 'incline-dumbbell-press', 'barbell-bench-press'])(
  'no label of %s covers the thigh',
  (profileId) => {
    const { pose, labels, toScreen } = layOutFault(profileId, 'side', { depth: 25 });

    const thighPoints = [0, 0.25, 0.5, 0.75, 1].map((fraction) =>
      toScreen(lerpVector(pose.joints.rightHip, pose.joints.rightKnee, fraction)),
    );

    const coveringLabels = labels.filter(({ left, top, width, height }) =>
      thighPoints.some(({ x, y }) => x > left && x < left + width && y > top && y < top + height),
    );
    expect(coveringLabels).toEqual([]);
  },
);

describe('the overlay of a flag that only the left knee has', () => {
  /** The left knee of the third rep moves inward, and the right one outward by a little less. */
  function shiftKnees(sequence) {
    const frames = sequence.frames.map(({ t, joints }) => {
      const offset = t > 7000 ? 0.35 * (joints.leftHip.y - sequence.frames[0].joints.leftHip.y) : 0;
      const { leftKnee, rightKnee } = joints;
      const knees = {
        leftKnee: { ...leftKnee, x: leftKnee.x - offset },
        rightKnee: { ...rightKnee, x: rightKnee.x - 0.9 * offset },
      };
      return { t, joints: { ...joints, ...knees } };
    });
    return { ...sequence, frames };
  }
  const layOutLeftKnee = () =>
    layOutFault('bodyweight-squat', 'front', { kneePath: 0 }, shiftKnees);

  test('highlights the left leg alone', () => {
    expect(layOutLeftKnee().scene.highlightedParts).toEqual(['leftThigh', 'leftShin']);
  });

  test('draws that knee inside its ankle', () => {
    const { leftKnee, leftAnkle } = layOutLeftKnee().pose.joints;

    expect(leftAnkle.x - leftKnee.x).toBeGreaterThan(0.03);
  });
});
