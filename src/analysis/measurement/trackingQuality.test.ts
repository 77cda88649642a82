import { getFlaggedMetrics } from '@/scripts/evaluate/clip';
import { FAULT_CASES, FAULT_REP_INDEX } from '@/scripts/evaluate/demonstrationCases';
import { createJoints, getOppositeName, mapJoints } from '@/scripts/evaluate/sequenceTransforms';
import {
  createExerciseSequence,
  createSquatSequence,
} from '@/test/fixtures/demonstrationSequences';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import { addJitter, editKeypoints } from '@/test/fixtures/sequenceEdits';
import { analyzeSequence } from '../analyzeSequence';

const SIDE_SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
const FAST_BENCH_PRESS = FAULT_CASES.find(
  ({ options, faultMetric }) =>
    options.profileId === 'barbell-bench-press' && faultMetric === 'tempo',
);
const squats = createSquatSequence();
const cleanReport = analyzeSequence(squats, SIDE_SQUAT);

function getRepSpan(repIndex) {
  const { startMs, endMs } = cleanReport.reps[repIndex];
  return { fromMs: startMs, toMs: endMs };
}

function getBottomSpan(repIndex, durationMs) {
  const { bottomMs } = cleanReport.reps[repIndex];
  return { fromMs: bottomMs - durationMs / 2, toMs: bottomMs + durationMs / 2 };
}

describe('shoulders behind a plate', () => {
  const setup = { profileId: 'back-squat', cameraAngle: 'side' };
  const hidden = editKeypoints(createSquatSequence(setup), /Shoulder|Ear/, () => ({
    confidence: 0.4,
  }));
  const report = analyzeSequence(hidden, setup);

  test('make trunk notVisible and suggest 45°', () => {
    expect(getMetricResult(report, 'trunk')).toMatchObject({
      state: 'notVisible',
      hiddenBodyPart: 'shoulder',
      suggestedAngle: 'oblique',
    });
  });

  test('leave depth measured', () => {
    expect(getMetricResult(report, 'depth').state).toBe('ok');
  });
});

test('feet that are hidden only at the bottom make footing notVisible', () => {
  const hidden = cleanReport.reps.reduce(
    (sequence, { index }) =>
      editKeypoints(sequence, /Toe/, () => ({ confidence: 0.2 }), getBottomSpan(index, 1000)),
    squats,
  );
  expect(getMetricResult(analyzeSequence(hidden, SIDE_SQUAT), 'footing').state).toBe('notVisible');
});

test('a rep whose keypoints are hidden is excluded and named in the note', () => {
  const hidden = editKeypoints(squats, /Toe/, () => ({ confidence: 0.2 }), getRepSpan(2));
  expect(getMetricResult(analyzeSequence(hidden, SIDE_SQUAT), 'footing')).toMatchObject({
    state: 'ok',
    repValues: expect.arrayContaining([null]),
  });
});

test('a metric with three of five reps excluded is notVisible', () => {
  const span = { fromMs: getRepSpan(1).fromMs, toMs: getRepSpan(3).toMs };
  const hidden = editKeypoints(squats, /Toe/, () => ({ confidence: 0.3 }), span);
  expect(getMetricResult(analyzeSequence(hidden, SIDE_SQUAT), 'footing').state).toBe('notVisible');
});

describe('toe jitter', () => {
  function measureFooting({ jitterPx, heelLiftDeg = 0 }) {
    const sequence = createSquatSequence({ faults: [{ repIndex: 2, heelLiftDeg }] });
    const report = analyzeSequence(addJitter(sequence, jitterPx, /Toe/), SIDE_SQUAT);
    return getMetricResult(report, 'footing');
  }

  test('of 1 px leaves the footing tolerance at its default of 10°', () => {
    expect(measureFooting({ jitterPx: 1 })).toMatchObject({ state: 'ok', tolerance: 10 });
  });

  test('of 8 px widens the footing tolerance to 13°', () => {
    expect(measureFooting({ jitterPx: 8 })).toMatchObject({ state: 'ok', tolerance: 13 });
  });

  test('of 16 px makes footing notVisible', () => {
    expect(measureFooting({ jitterPx: 16 })).toMatchObject({
      state: 'notVisible',
      reasonCode: 'unsteadyTracking',
    });
  });

  test.each([
    { jitterPx: 1, heelLiftDeg: 12, state: 'flagged' },
    { jitterPx: 8, heelLiftDeg: 12, state: 'ok' },
    { jitterPx: 8, heelLiftDeg: 20, state: 'flagged' },
  ])('of $jitterPx px makes a heel lift of $heelLiftDeg° $state', ({ state, ...input }) => {
    expect(measureFooting(input).state).toBe(state);
  });
});

describe('no metric is flagged for', () => {
  const expectNoFlag = (sequence, setup = SIDE_SQUAT) => {
    const report = analyzeSequence(sequence, setup);
    expect(report.reps).toHaveLength(5);
    expect(getFlaggedMetrics(report)).toEqual([]);
  };

  test('jitter of 2 px on every keypoint', () => {
    expectNoFlag(addJitter(squats, 2));
  });

  test('a foot that jumps for two samples during a bench press', () => {
    const setup = { profileId: 'barbell-bench-press', cameraAngle: 'side' };
    const presses = createExerciseSequence(setup);
    const fromMs = analyzeSequence(presses, setup).reps[2].bottomMs;
    const edit = ({ x }) => ({ x: x + 0.03 });
    expectNoFlag(editKeypoints(presses, /Ankle/, edit, { fromMs, toMs: fromMs + 100 }), setup);
  });

  test('a shoulder that jumps for one sample', () => {
    expectNoFlag(
      editKeypoints(squats, /Shoulder/, ({ x }) => ({ x: x + 0.2 }), getBottomSpan(2, 60)),
    );
  });

  test('legs that the model loses for three samples', () => {
    const edit = ({ y }) => ({ y: y + 0.3, confidence: 0 });
    expectNoFlag(editKeypoints(squats, /Knee|Ankle|Toe/, edit, getBottomSpan(2, 190)));
  });

  test('a confident shoulder that is placed at twice the trunk’s length', () => {
    const edit = ({ x }) => ({ x: x + 0.3 });
    expectNoFlag(editKeypoints(squats, /Shoulder|Ear/, edit, getBottomSpan(2, 1600)));
  });

  test('one of two arms that the model loses for a rep', () => {
    const setup = { profileId: 'lateral-raise', cameraAngle: 'front' };
    const sequence = createExerciseSequence(setup);
    const { startMs, endMs } = analyzeSequence(sequence, setup).reps[2];
    const edit = ({ y }) => ({ y: y + 0.06, confidence: 0.2 });
    expectNoFlag(
      editKeypoints(sequence, /leftElbow/, edit, { fromMs: startMs, toMs: endMs }),
      setup,
    );
  });

  test('a range that varies by a few centimeters in shallow squats', () => {
    const faults = [55, 49, 55, 47, 55].map((thighAngleDeg, repIndex) => ({
      repIndex,
      thighAngleDeg,
    }));
    const report = analyzeSequence(createSquatSequence({ faults }), SIDE_SQUAT);
    expect(getMetricResult(report, 'consistency').worstValue).toBeGreaterThan(15);
    expect(getMetricResult(report, 'consistency').state).toBe('ok');
  });

  test('left and right that are exchanged every half second', () => {
    const setup = { ...SIDE_SQUAT, cameraAngle: 'front' };
    const swapped = mapJoints(createSquatSequence(setup), (joints, timeMs) =>
      timeMs % 1000 < 500 ? joints : createJoints((name) => joints[getOppositeName(name)]),
    );
    expectNoFlag(swapped, setup);
  });

  test('a camera that drifts during a bench press', () => {
    const setup = { profileId: 'barbell-bench-press', cameraAngle: 'side' };
    const drift = ({ x }, timeMs) => ({ x: x + 0.04 * Math.sin(timeMs / 1500) });
    expectNoFlag(editKeypoints(createExerciseSequence(setup), /./, drift), setup);
  });
});

test.each([
  { confidence: 0.9, state: 'flagged' },
  { confidence: 0.45, state: 'notVisible' },
])('a fast lowering with hands at confidence $confidence is $state', ({ confidence, state }) => {
  const { options } = FAST_BENCH_PRESS;
  const sequence = editKeypoints(createExerciseSequence(options), /Wrist/, () => ({ confidence }));
  expect(getMetricResult(analyzeSequence(sequence, options), 'tempo').state).toBe(state);
});

test('a hip that jumps for one sample after two dropped frames does not change depth', () => {
  const sequence = createSquatSequence({ framesPerSecond: 15 });
  const { bottomMs } = analyzeSequence(sequence, SIDE_SQUAT).reps[2];
  const span = { fromMs: bottomMs, toMs: bottomMs };
  const jumped = editKeypoints(sequence, /Hip/, ({ y }) => ({ y: y + 0.04 }), span);
  const frames = jumped.frames.filter(({ t }) => t < bottomMs - 150 || t >= bottomMs);
  const { repValues } = getMetricResult(
    analyzeSequence({ ...jumped, frames }, SIDE_SQUAT),
    'depth',
  );
  expect(Math.abs(repValues[2] - repValues[1])).toBeLessThanOrEqual(2);
});

test('a fast lowering in which one hand was lost is not measured', () => {
  const { options } = FAST_BENCH_PRESS;
  const sequence = createExerciseSequence(options);
  const { startMs, endMs } = analyzeSequence(sequence, options).reps[FAULT_REP_INDEX];
  const tracked = editKeypoints(sequence, /Wrist/, () => ({ confidence: 0.9 }));
  const span = { fromMs: startMs, toMs: endMs };
  const lost = editKeypoints(tracked, /leftWrist/, () => ({ confidence: 0.2 }), span);
  expect(
    getMetricResult(analyzeSequence(lost, options), 'tempo').repValues[FAULT_REP_INDEX],
  ).toBeNull();
});

test('a split squat is measured on the front leg while the model exchanges the legs', () => {
  const setup = { profileId: 'bulgarian-split-squat', cameraAngle: 'side' };
  const sequence = createExerciseSequence(setup);
  const swapped = mapJoints(sequence, (joints, timeMs) =>
    createJoints((name) => {
      const isSwapped = timeMs % 700 < 200 && /Knee|Ankle|Toe/.test(name);
      return joints[isSwapped ? getOppositeName(name) : name];
    }),
  );
  const [expectedDeg] = getMetricResult(analyzeSequence(sequence, setup), 'depth').repValues;
  const { repValues } = getMetricResult(analyzeSequence(swapped, setup), 'depth');
  expect(repValues.filter((value) => Math.abs(value - expectedDeg) <= 1)).toHaveLength(5);
});
