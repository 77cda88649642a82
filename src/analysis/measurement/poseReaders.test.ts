import { createDemonstrationSet } from '@/dev/figure/demonstrationSet';
import { projectSet } from '@/dev/figure/projectSet';
import { extendBone } from '@/figure/kinematics';
import { BONE_LENGTHS, SIDES } from '@/figure/skeleton';
import { createExerciseSequence } from '@/test/fixtures/demonstrationSequences';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import { analyzeSequence } from '../analyzeSequence';

const SET_OPTIONS = { repCount: 3, framesPerSecond: 15 };

function measureFault(profileId, cameraAngle, metric, change) {
  const setup = { profileId, cameraAngle };
  const faults = [{ repIndex: 2, deviation: { [metric]: change } }];
  const sequence = createExerciseSequence({ ...setup, ...SET_OPTIONS, faults });
  return getMetricResult(analyzeSequence(sequence, setup), metric);
}

/** The range of side-view curls whose last rep ends at these angles, forward from hanging. */
function measureLastCurl(upperArmDeg, forearmDeg) {
  const setup = { profileId: 'biceps-curl', cameraAngle: 'side' };
  const set = createDemonstrationSet({ ...setup, ...SET_OPTIONS });
  const { startMs, turnaroundMs, endMs } = set.reps[2];
  function getPose(timeMs) {
    const pose = set.getPose(timeMs);
    if (timeMs < startMs) return pose;
    const outerMs = timeMs < turnaroundMs ? startMs : endMs;
    const progress = Math.min(
      1,
      Math.max(0, (1.2 * (timeMs - outerMs)) / (turnaroundMs - outerMs)),
    );
    const extendArm = (root, length, angleDeg) =>
      extendBone(root, length, root.x, 180 - angleDeg * progress);
    const joints = { ...pose.joints };
    for (const side of SIDES) {
      const elbow = extendArm(joints[`${side}Shoulder`], BONE_LENGTHS.upperArm, upperArmDeg);
      joints[`${side}Elbow`] = elbow;
      joints[`${side}Wrist`] = extendArm(elbow, BONE_LENGTHS.forearm, forearmDeg);
    }
    return { ...pose, joints };
  }
  return getMetricResult(analyzeSequence(projectSet({ ...set, getPose }), setup), 'depth');
}

test.each(['side', 'oblique', 'front'])('a short curl is read in degrees (%s)', (cameraAngle) => {
  const { bestValue, worstValue } = measureFault('biceps-curl', cameraAngle, 'depth', 45);

  expect(Math.abs(worstValue - bestValue - 45)).toBeLessThanOrEqual(3);
});

test('a curl that reaches its height by swinging the elbow forward is flagged', () => {
  expect(measureLastCurl(70, 145).flaggedRepIndices).toEqual([2]);
});

test('a curl that closes the elbow by drawing it back is flagged', () => {
  expect(measureLastCurl(-35, 100).flaggedRepIndices).toEqual([2]);
});

test.each([25, 45, 70])(
  'a dip of %i° before the bar leaves the shoulders is flagged',
  (bendDeg) => {
    expect(measureFault('overhead-press', 'side', 'kneePath', bendDeg).flaggedRepIndices).toEqual([
      2,
    ]);
  },
);

test("a deadlift's lockout is read within 1° of the figure's 181°", () => {
  const { bestValue } = measureFault('deadlift', 'side', 'depth', -20);

  expect(Math.abs(bestValue - 181)).toBeLessThanOrEqual(1);
});

test.each([15, 20, 25])('hips that rise first in a deadlift by %i° are flagged', (leanDeg) => {
  expect(measureFault('deadlift', 'side', 'trunk', leanDeg).flaggedRepIndices).toEqual([2]);
});
