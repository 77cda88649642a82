import { BASE_PROFILES } from '@/exercises/profiles/catalog';
import { getExercisePose } from './exercisePose';
import { createViewTransform } from './projection';
import { getCameraView, getRevealingYawDeg } from './views';

const TURNAROUND = { progress: 1, isLifting: true };

test('the front leg of the split squat is nearest a side camera', () => {
  const { joints } = getExercisePose('bulgarian-split-squat', TURNAROUND);
  const [rear, front] = [joints.leftAnkle, joints.rightAnkle].sort((a, b) => a.z - b.z);
  const toView = createViewTransform(getCameraView('bulgarian-split-squat', 'side'));

  expect(toView(front).z).toBeGreaterThan(toView(rear).z);
});

test('the dumbbell of the single-arm row is on the side nearest a side camera', () => {
  const { joints, equipment } = getExercisePose('single-arm-row', TURNAROUND);
  const dumbbell = equipment.find(({ type }) => type === 'dumbbell');
  const toView = createViewTransform(getCameraView('single-arm-row', 'side'));

  expect(toView(dumbbell.center).z).toBeGreaterThan(toView(joints.nose).z);
});

test.each(BASE_PROFILES.filter(({ isLying }) => isLying))(
  'the foot end has the feet nearer than the head: $id',
  ({ id }) => {
    const { joints } = getExercisePose(id, TURNAROUND);
    const toView = createViewTransform(getCameraView(id, 'foot'));

    expect(toView(joints.leftToe).z).toBeGreaterThan(toView(joints.nose).z);
  },
);

test.each([
  ['kneePath', 68, 20],
  ['kneePath', -120, -160],
  ['kneePath', 370, 370],
  ['trunk', 0, 55],
  ['trunk', 170, 125],
  ['trunk', 90, 90],
  ['tempo', 30, 30],
])("a lunge's %s fault turns a yaw of %i° to %i°", (metric, yawDeg, expectedDeg) => {
  expect(getRevealingYawDeg('lunge', metric, yawDeg)).toBe(expectedDeg);
});
