import { createDemonstrationSet } from '@/dev/figure/demonstrationSet';
import { projectSet } from '@/dev/figure/projectSet';
import { measureSkeleton } from '@/dev/figure/trueMeasurements';
import { mirrorSequence, rollSequence } from '@/scripts/evaluate/sequenceTransforms';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import { addJitter, editKeypoints } from '@/test/fixtures/sequenceEdits';
import { analyzeSequence } from './analyzeSequence';
import { createBodyTrack, getPoseAt, toFramePosition } from './bodyTrack';
import { computeLeanDeg } from './sampling/geometry';

test.each(['side', 'oblique'])(
  'the pose at repTimesMs has the reported lean from %s',
  (cameraAngle) => {
    const setup = { profileId: 'bodyweight-squat', cameraAngle };
    const faults = [{ repIndex: 3, trunkLeanDeg: 20 }];
    const sequence = addJitter(createSquatSequence({ ...setup, faults }), 1.5);
    const report = analyzeSequence(sequence, setup);
    const track = createBodyTrack(sequence, setup, report.reps);
    const { repTimesMs, repValues } = getMetricResult(report, 'trunk');

    const drawnValues = repTimesMs.map((timeMs) => {
      const { hip, shoulder } = getPoseAt(track, timeMs).center;
      return Math.round(computeLeanDeg(hip, shoulder));
    });
    expect(drawnValues).toEqual(repValues);
  },
);

test.each([32, 45, 58])('a 45° view from %d° gives the true lean within 2°', (yawDeg) => {
  const setup = { profileId: 'bodyweight-squat', cameraAngle: 'oblique' };
  const set = createDemonstrationSet(setup);
  const sequence = projectSet({ ...set, camera: { ...set.camera, yawDeg } });
  const { repValues, repTimesMs } = getMetricResult(analyzeSequence(sequence, setup), 'trunk');
  const { trunkLean } = measureSkeleton(set.getPose(repTimesMs[0]).joints);
  expect(Math.abs(repValues[0] - trunkLean)).toBeLessThanOrEqual(2);
});

test.each([
  ['no depth', 45, 0],
  ['a yaw of 20°', 30, Math.tan(Math.PI / 9)],
])('keypoints with %s are corrected as from %d°', (_, expectedYawDeg, depthPerWidth) => {
  const setup = { profileId: 'bodyweight-squat', cameraAngle: 'oblique' };
  const sequence = editKeypoints(createSquatSequence(setup), /./, ({ x }) => ({
    z: x * depthPerWidth,
  }));
  const { view } = createBodyTrack(sequence, setup, []);
  expect(Math.abs(view.xScale)).toBeCloseTo(1 / Math.sin((expectedYawDeg * Math.PI) / 180));
});

test('a knee that is misplaced for 200 ms does not change the thigh’s length', () => {
  const setup = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
  const squats = createSquatSequence();
  const misplaced = editKeypoints(squats, /Knee/, ({ y }) => ({ y: y + 0.1 }), {
    fromMs: 500,
    toMs: 700,
  });
  const [expected, actual] = [squats, misplaced].map(
    (sequence) => createBodyTrack(sequence, setup, []).lengths.thigh,
  );
  expect(actual).toBeCloseTo(expected, 0);
});

test('toFramePosition undoes the facing, the roll and the 45° correction', () => {
  const setup = { profileId: 'bodyweight-squat', cameraAngle: 'oblique' };
  const sequence = rollSequence(mirrorSequence(createSquatSequence(setup)), 15);
  const track = createBodyTrack(sequence, setup, analyzeSequence(sequence, setup).reps);
  const { x, y } = sequence.frames[0].joints.leftKnee;
  expect(toFramePosition(track, getPoseAt(track, 0).left.knee)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});
