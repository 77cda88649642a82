import { createDemonstrationSet } from '@/dev/figure/demonstrationSet';
import { projectSet } from '@/dev/figure/projectSet';
import { getFlaggedMetrics } from '@/scripts/evaluate/clip';
import { listGapSets } from '@/scripts/evaluate/degradedSets';
import {
  createJoints,
  hideLifter,
  mapJoints,
  rollSequence,
  slowSequence,
} from '@/scripts/evaluate/sequenceTransforms';
import {
  createExerciseSequence,
  createSquatSequence,
} from '@/test/fixtures/demonstrationSequences';
import { blendSequences, findRepSpans } from '@/test/fixtures/repEdits';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import { editKeypoints, slowLifts, zoomJoints } from '@/test/fixtures/sequenceEdits';
import { analyzeSequence } from './analyzeSequence';
import { replayLiveCue } from './live/liveAnalyzer';

const SIDE_SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
const FRONT_SQUAT = { ...SIDE_SQUAT, cameraAngle: 'front' };
const sideSquats = createSquatSequence({ framesPerSecond: 15 });
const frontSquats = createSquatSequence({ ...FRONT_SQUAT, framesPerSecond: 15 });

function expectNoFlagOrCue(sequence, setup) {
  expect(getFlaggedMetrics(analyzeSequence(sequence, setup))).toEqual([]);
  expect(replayLiveCue(sequence, setup)).toBeNull();
}

describe.each([SIDE_SQUAT, { profileId: 'lat-pulldown', cameraAngle: 'oblique' }])(
  'nothing is flagged or cued in a $profileId',
  (setup) => {
    const sequence = createExerciseSequence({ ...setup, framesPerSecond: 15 });
    const gapSets = listGapSets({ name: '', sequence, report: analyzeSequence(sequence, setup) });

    test.each(gapSets)('$name', (gapSet) => expectNoFlagOrCue(gapSet.sequence, setup));
  },
);

test('a gap that hides the middle one of three ever quicker lowerings adds no tempo flag', () => {
  const faults = [28, 0, -28].map((loweringTimePercent, repIndex) => ({
    repIndex,
    loweringTimePercent,
  }));
  const squats = createSquatSequence({ repCount: 3, faults });
  const hidden = hideLifter(squats, findRepSpans(squats, SIDE_SQUAT, 1).outbound);
  expect(getFlaggedMetrics(analyzeSequence(hidden, SIDE_SQUAT))).toEqual([]);
});

test('knees that move in but stay wide have not caved', () => {
  const faults = [-20, -20, -10, -20, -20].map((kneeNarrowingPercent, repIndex) => ({
    repIndex,
    kneeNarrowingPercent,
  }));
  const sequence = createSquatSequence({ ...FRONT_SQUAT, faults });
  expect(getMetricResult(analyzeSequence(sequence, FRONT_SQUAT), 'kneePath')).toMatchObject({
    state: 'ok',
    exemption: 'kneesOutsideFeet',
  });
  expect(replayLiveCue(sequence, FRONT_SQUAT)).toBeNull();
});

test.each([0.4, 1.5])('knees that follow a stance %d times as wide read the same', (factor) => {
  const faults = [0, 1, 2, 3, 4].map((repIndex) => ({ repIndex, kneeNarrowingPercent: -12 }));
  const squats = createSquatSequence({ ...FRONT_SQUAT, faults });
  const { whole } = findRepSpans(squats, FRONT_SQUAT, 2);
  const edit = ({ x }) => ({ x: 0.5 + (x - 0.5) * factor });
  const report = analyzeSequence(editKeypoints(squats, /Knee|Ankle|Toe/, edit, whole), FRONT_SQUAT);
  const { repValues } = getMetricResult(report, 'kneePath');
  expect(Math.abs(repValues[2] - repValues[1])).toBeLessThanOrEqual(1);
});

describe.each([-15, 15])('with the camera rolled by %d°', (angleDeg) => {
  function measureChange(sequence, setup, metric) {
    const [level, rolled] = [sequence, rollSequence(sequence, angleDeg)].map(
      (candidate) => getMetricResult(analyzeSequence(candidate, setup), metric).repValues[2],
    );
    return Math.abs(rolled - level);
  }

  test('each knee reads the same', () => {
    expect(measureChange(frontSquats, FRONT_SQUAT, 'kneePath')).toBeLessThanOrEqual(1);
  });

  test('depth reads within 3°', () => {
    expect(measureChange(sideSquats, SIDE_SQUAT, 'depth')).toBeLessThanOrEqual(3);
  });
});

test('from the side, a lean of 4° while standing is posture and not a rolled camera', () => {
  const [level, leaning] = [0, 4].map(
    (angleDeg) =>
      getMetricResult(analyzeSequence(rollSequence(sideSquats, angleDeg), SIDE_SQUAT), 'trunk')
        .repValues[2],
  );
  expect(Math.abs(leaning - level)).toBe(4);
});

test.each([2, 4])('slow motion by a factor of %d adds no tempo flag', (factor) => {
  const faults = [{ repIndex: 2, loweringTimePercent: 35 }];
  const sequence = createSquatSequence({ repDurationMs: 2000, faults });
  expect(getFlaggedMetrics(analyzeSequence(slowSequence(sequence, factor), SIDE_SQUAT))).toEqual(
    [],
  );
});

test.each([2, 4, 8])(
  'slow motion by a factor of %d adds no tempo flag to a set with one quick lift',
  (factor) => {
    const faults = [{ repIndex: 2, loweringTimePercent: 35 }];
    const squats = createSquatSequence({ repDurationMs: 2600, faults });
    const sequence = slowLifts(squats, SIDE_SQUAT, [0.45, 1, 1, 1, 1]);
    expect(getFlaggedMetrics(analyzeSequence(slowSequence(sequence, factor), SIDE_SQUAT))).toEqual(
      [],
    );
  },
);

test('half speed adds no tempo flag to a lowering that was under 0.3 s longer', () => {
  const faults = [{ repIndex: 2, loweringTimePercent: 45 }];
  const sequence = createSquatSequence({ repDurationMs: 2200, faults });
  expect(getFlaggedMetrics(analyzeSequence(slowSequence(sequence, 2), SIDE_SQUAT))).toEqual([]);
});

describe.each([
  {
    name: 'a phone that slips by 12° after rep 3',
    setup: SIDE_SQUAT,
    createMoved: () => rollSequence(sideSquats, 12),
  },
  {
    name: 'a handheld camera that moves round a seated lifter after rep 3',
    setup: { profileId: 'incline-dumbbell-press', cameraAngle: 'foot' },
    metric: 'depth',
    createMoved: (setup) => {
      const set = createDemonstrationSet({ ...setup, framesPerSecond: 15 });
      const moved = projectSet({
        ...set,
        camera: { ...set.camera, pitchDeg: set.camera.pitchDeg - 20 },
      });
      return mapJoints(moved, (joints) => zoomJoints(joints, 0.75));
    },
  },
])('$name', ({ setup, metric = 'trunk', createMoved }) => {
  const still = createExerciseSequence({ ...setup, framesPerSecond: 15 });
  const { fromMs } = findRepSpans(still, setup, 3).whole;
  const sequence = blendSequences(still, createMoved(setup), {
    fromMs: fromMs - 3000,
    toMs: fromMs,
  });

  test('makes the metric that it changes not visible, with that reason', () => {
    expect(getMetricResult(analyzeSequence(sequence, setup), metric)).toMatchObject({
      state: 'notVisible',
      reasonCode: 'cameraMovement',
    });
  });

  test('causes no flag', () => {
    expect(getFlaggedMetrics(analyzeSequence(sequence, setup))).toEqual([]);
  });

  test('causes no cue on that metric', () => {
    const withoutFeet = editKeypoints(sequence, /Toe|Ankle/, () => ({ confidence: 0.3 }));
    expect(replayLiveCue(metric === 'depth' ? withoutFeet : sequence, setup)).toBeNull();
  });
});

test('a camera that follows the lifter down in one rep makes consistency not visible', () => {
  const squats = createSquatSequence({ repCount: 3, framesPerSecond: 15 });
  const { whole } = findRepSpans(squats, SIDE_SQUAT, 2);
  const standingY = squats.frames[0].joints.leftHip.y;
  const followed = mapJoints(squats, (joints, timeMs) => {
    const shift = timeMs < whole.fromMs ? 0 : (joints.leftHip.y - standingY) * 0.35;
    return createJoints((name) => ({ ...joints[name], y: joints[name].y - shift }));
  });
  expect(getMetricResult(analyzeSequence(followed, SIDE_SQUAT), 'consistency')).toMatchObject({
    state: 'notVisible',
    reasonCode: 'cameraMovement',
  });
});

test('a tilt is neither cued nor called level when the hands are seen only at the top', () => {
  const setup = { profileId: 'dumbbell-bench-press', cameraAngle: 'foot' };
  const presses = createExerciseSequence({ ...setup, faults: [{ repIndex: 2, faultIndex: 1 }] });
  const hidden = analyzeSequence(presses, setup).reps.reduce(
    (sequence, { startMs, bottomMs, endMs }) =>
      editKeypoints(sequence, /leftWrist/, () => ({ confidence: 0.2 }), {
        fromMs: startMs,
        toMs: bottomMs + (endMs - bottomMs) * 0.7,
      }),
    presses,
  );
  expect(getMetricResult(analyzeSequence(hidden, setup), 'symmetry').state).toBe('notVisible');
  expect(replayLiveCue(hidden, setup)).toBeNull();
});
