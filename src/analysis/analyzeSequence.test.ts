import { METRICS } from '@/exercises/identifiers';
import { getFlaggedMetrics } from '@/scripts/evaluate/clip';
import { mapJoints } from '@/scripts/evaluate/sequenceTransforms';
import {
  createExerciseSequence,
  createSquatSequence,
} from '@/test/fixtures/demonstrationSequences';
import { getMetricResult } from '@/test/fixtures/reportMetrics';
import { createTimedSet } from '@/test/fixtures/repSets';
import { createRest, editKeypoints, trimSequence } from '@/test/fixtures/sequenceEdits';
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

test('consistency is not compared in two reps', () => {
  expect(getMetricResult(analyzeSquats({ repCount: 2 }), 'consistency').state).toBe('notCompared');
});

test('tempo says that no lowering was filmed when the only lift never comes down', () => {
  const { setup, sequence, reps } = createTimedSet('half-deadlift', { repCount: 1 });
  const lift = trimSequence(sequence, 0, reps[0].turnaroundMs + 100);
  expect(getMetricResult(analyzeSequence(lift, setup), 'tempo').reasonCode).toBe(
    'noCompleteLowering',
  );
});

describe('a live cue', () => {
  const faults = [{ repIndex: 3, trunkLeanDeg: 20 }];
  const { reps } = analyzeSquats({ faults });

  test.each([
    ['trunk', 3, false],
    ['trunk', 2, true],
    ['depth', 3, true],
  ])('on %s in the rep at index %d is unconfirmed: %p', (metric, repIndex, isUnconfirmed) => {
    const cue = { metric, timeMs: reps[repIndex].bottomMs };
    expect(analyzeSquats({ faults }, { cue }).unconfirmedCue).toEqual(isUnconfirmed ? cue : null);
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

  test('a person who is reported for a third of a second gives noPerson', () => {
    const glimpse = mapJoints(squats, (joints, timeMs) => (timeMs < 330 ? joints : null));
    expect(analyzeSequence(glimpse, SIDE_SQUAT).failureReason).toBe('noPerson');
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

  test('a bench press in which only the feet are seen gives noVisibleMetric', () => {
    const setup = { profileId: 'barbell-bench-press', cameraAngle: 'foot' };
    const hidden = editKeypoints(createExerciseSequence(setup), /Elbow|Wrist/, () => ({
      confidence: 0.3,
    }));
    const report = analyzeSequence(hidden, setup);
    expect(report.failureReason).toBe('noVisibleMetric');
    expect(getMetricResult(report, 'depth').suggestedAngle).toBe('oblique');
  });

  test('a set in which only tempo and consistency are seen gives noVisibleMetric', () => {
    const setup = { profileId: 'half-deadlift', cameraAngle: 'front' };
    expect(analyzeSequence(createExerciseSequence(setup), setup).failureReason).toBe(
      'noVisibleMetric',
    );
  });

  test('a set in which only tempo is seen is analysed when that is flagged', () => {
    const setup = { profileId: 'half-deadlift', cameraAngle: 'front' };
    const faults = [{ repIndex: 2, deviation: { tempo: 100 } }];
    expect(analyzeSequence(createExerciseSequence({ ...setup, faults }), setup).status).toBe(
      'analysed',
    );
  });

  test('a steady trunk gives noVisibleMetric when the moving hands are hidden', () => {
    const setup = { profileId: 'lat-pulldown', cameraAngle: 'side' };
    const hidden = editKeypoints(createExerciseSequence(setup), /Wrist/, () => ({
      confidence: 0.4,
    }));
    expect(analyzeSequence(hidden, setup).failureReason).toBe('noVisibleMetric');
  });

  test('a cable row from the front gives noVisibleMetric', () => {
    const setup = { profileId: 'seated-cable-row', cameraAngle: 'front' };
    expect(analyzeSequence(createExerciseSequence(setup), setup).failureReason).toBe(
      'noVisibleMetric',
    );
  });
});
