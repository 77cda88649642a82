import { METRICS } from '@/exercises/identifiers';
import { getFlaggedMetrics } from '@/scripts/evaluate/clip';
import { mapJoints } from '@/scripts/evaluate/sequenceTransforms';
import {
  createExerciseSequence,
  createSquatSequence,
} from '@/test/fixtures/demonstrationSequences';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import { createRest, editKeypoints, getStartJoints } from '@/test/fixtures/sequenceEdits';
import { analyzeSequence } from './analyzeSequence';

const SIDE_SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' };

function analyzeSquats(options = {}, analysisOptions = {}) {
  const setup = { ...SIDE_SQUAT, ...options };
  return analyzeSequence(createSquatSequence(setup), { ...setup, ...analysisOptions });
}

describe('a set with one leaning rep', () => {
  const report = analyzeSquats({ faults: [{ repIndex: 3, trunkLeanDeg: 20 }] });
  const trunk = getMetricResult(report, 'trunk');

  test('has the eight metrics in display order', () => {
    expect(report.metrics.map((result) => result.metric)).toEqual(METRICS);
  });

  test('has that rep as its worst', () => {
    expect(report.worstRepIndex).toBe(3);
  });

  test('opens with the trunk', () => {
    expect(report.headlineMetric).toBe('trunk');
  });

  test('measures the added lean within 2°', () => {
    expect(Math.abs(trunk.deviation - 20)).toBeLessThanOrEqual(2);
  });

  test('gives the difference of the two rounded angles as the deviation', () => {
    expect(trunk.deviation).toBe(trunk.worstValue - trunk.bestValue);
  });

  test('says why knee path is not visible', () => {
    expect(getMetricResult(report, 'kneePath')).toMatchObject({
      reasonCode: 'cameraAngle',
      suggestedAngle: 'front',
    });
  });

  test('survives JSON', () => {
    expect(JSON.parse(JSON.stringify(report))).toEqual(report);
  });
});

describe('flags', () => {
  test('a leaning rep and a shallow rep each flag their own metric', () => {
    const report = analyzeSquats({
      faults: [
        { repIndex: 1, trunkLeanDeg: 16 },
        { repIndex: 3, thighAngleDeg: 20 },
      ],
    });
    expect(getMetricResult(report, 'trunk')).toMatchObject({ state: 'flagged', worstRepIndex: 1 });
    expect(getMetricResult(report, 'depth')).toMatchObject({ state: 'flagged', worstRepIndex: 3 });
  });

  test('a lean in the last 60% of the reps is flagged against an upright rep', () => {
    const faults = [2, 3, 4].map((repIndex) => ({ repIndex, trunkLeanDeg: 16 }));
    const trunk = getMetricResult(analyzeSquats({ faults }), 'trunk');
    expect(trunk.state).toBe('flagged');
    expect(trunk.bestRepIndex).toBeLessThan(2);
  });

  test('a tilt in the last 60% of the reps sets worstRepIndex to one of them', () => {
    const faults = [2, 3, 4].map((repIndex) => ({ repIndex, shoulderTiltDeg: 12 }));
    const symmetry = getMetricResult(analyzeSquats({ cameraAngle: 'front', faults }), 'symmetry');
    expect(symmetry.state).toBe('flagged');
    expect(symmetry.worstRepIndex).toBeGreaterThanOrEqual(2);
  });

  test('a deeper rep does not flag depth', () => {
    const report = analyzeSquats({ faults: [{ repIndex: 2, thighAngleDeg: -15 }] });
    expect(getMetricResult(report, 'depth').state).toBe('ok');
  });

  test.each([0.6, 1.5])(
    'a stance %d times as wide for one rep does not flag knee path',
    (factor) => {
      const setup = { ...SIDE_SQUAT, cameraAngle: 'front' };
      const squats = createSquatSequence(setup);
      const { startMs, endMs } = analyzeSequence(squats, setup).reps[2];
      const { leftAnkle, rightAnkle } = getStartJoints(squats);
      const shift = (Math.abs(leftAnkle.x - rightAnkle.x) * (factor - 1)) / 2;
      // In a narrower stance the knees follow the feet; in a wider one they need not.
      const pattern = factor < 1 ? /Knee|Ankle/ : /Ankle/;
      const edit = ({ x }) => ({ x: x + shift * Math.sign(x - 0.5) });
      const edited = editKeypoints(squats, pattern, edit, { fromMs: startMs, toMs: endMs });
      expect(getMetricResult(analyzeSequence(edited, setup), 'kneePath').state).toBe('ok');
    },
  );

  test('a difference within the tolerance flags nothing', () => {
    const report = analyzeSquats({ faults: [{ repIndex: 2, trunkLeanDeg: 6 }] });
    expect(getFlaggedMetrics(report)).toEqual([]);
  });

  test('a lowering that takes half as long flags tempo', () => {
    const report = analyzeSquats({ faults: [{ repIndex: 2, loweringTimePercent: -50 }] });
    expect(getMetricResult(report, 'tempo').flaggedRepIndices).toEqual([2]);
  });

  test('a difference in lowering time of 0.3 s or less is not flagged, with its exemption', () => {
    const faults = [{ repIndex: 2, loweringTimePercent: 50 }];
    expect(getMetricResult(analyzeSquats({ repDurationMs: 1400, faults }), 'tempo')).toMatchObject({
      state: 'ok',
      exemption: 'smallDifference',
    });
  });

  test('two half reps flag consistency', () => {
    const faults = [3, 4].map((repIndex) => ({ repIndex, thighAngleDeg: 25 }));
    expect(getMetricResult(analyzeSquats({ faults }), 'consistency').state).toBe('flagged');
  });
});

describe('the femur allowance', () => {
  const faults = [{ repIndex: 2, trunkLeanDeg: 11 }];

  test('widens the tolerance of a squat’s trunk metric, and says so', () => {
    expect(
      getMetricResult(analyzeSquats({ faults }, { femurTibiaRatio: 1.25 }), 'trunk'),
    ).toMatchObject({
      state: 'ok',
      tolerance: 13,
      femurAllowance: 5,
    });
  });

  test('does not apply to a deadlift', () => {
    const setup = { profileId: 'half-deadlift', cameraAngle: 'side' };
    const report = analyzeSequence(createExerciseSequence(setup), {
      ...setup,
      femurTibiaRatio: 1.25,
    });
    expect(getMetricResult(report, 'trunk').tolerance).toBe(8);
  });

  test('is sampled from a side squat', () => {
    expect(analyzeSquats().femurTibiaSample).toBeCloseTo(0.44 / 0.43, 1);
  });

  test('is not sampled from the front', () => {
    expect(analyzeSquats({ cameraAngle: 'front' }).femurTibiaSample).toBeNull();
  });
});

describe('a set of one rep', () => {
  const report = analyzeSquats({ repCount: 1 });

  test('shows its values without a comparison', () => {
    expect(getMetricResult(report, 'trunk')).toMatchObject({
      state: 'notCompared',
      bestValue: expect.any(Number),
      worstValue: null,
    });
  });

  test('has no metric that is OK', () => {
    expect(report.metrics.filter((result) => result.state === 'ok')).toEqual([]);
  });
});

describe('failures', () => {
  const squats = createSquatSequence();

  test('frames without a person give noPerson', () => {
    const report = analyzeSequence(
      mapJoints(squats, () => null),
      SIDE_SQUAT,
    );
    expect(report).toMatchObject({ status: 'failed', failureReason: 'noPerson' });
  });

  test('a sequence without frames gives noPerson', () => {
    expect(analyzeSequence({ ...squats, frames: [] }, SIDE_SQUAT).failureReason).toBe('noPerson');
  });

  test('a person who stands still gives noReps', () => {
    expect(analyzeSequence(createRest(squats, 8000), SIDE_SQUAT).failureReason).toBe('noReps');
  });

  test('reps whose keypoints are all hidden give noVisibleMetric', () => {
    const hidden = editKeypoints(squats, /./, () => ({ confidence: 0.2 }));
    expect(analyzeSequence(hidden, SIDE_SQUAT).failureReason).toBe('noVisibleMetric');
  });

  test('a cable row from the front gives noVisibleMetric', () => {
    const setup = { profileId: 'seated-cable-row', cameraAngle: 'front' };
    expect(analyzeSequence(createExerciseSequence(setup), setup).failureReason).toBe(
      'noVisibleMetric',
    );
  });
});
