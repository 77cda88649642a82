import * as fc from 'fast-check';

import { createLift, createSessionSets, toLb } from '@/test/fixtures/loggedSets';
import { computeFlagLimit, computeMetricSeries, computeStrengthSeries } from './progressSeries';

const createFilmedSet = (state, worstValue, fields = {}) => ({
  ...fields,
  metricSummaries: [
    { metric: 'trunk', measurementId: 'trunkLean', state, worstValue, deviation: worstValue && 3 },
  ],
});

function computeDefaultSeries(sessions, loggingMode = 'weightReps') {
  const context = { loggingMode, unit: 'kg', recordEntries: [] };
  const [{ kind, points }] = computeStrengthSeries(createSessionSets(sessions), context);
  return [kind, points.map(({ value }) => value)];
}

describe('computeMetricSeries', () => {
  test('has no value for a set in which the metric was not visible', () => {
    const sets = [createFilmedSet('flagged', 43), createFilmedSet('notVisible', 20)];
    const [{ points }] = computeMetricSeries(sets);
    expect(points.map(({ value }) => value)).toEqual([43, null]);
  });

  test('omits a metric that was never compared', () => {
    expect(computeMetricSeries([createFilmedSet('notVisible', null)])).toEqual([]);
  });

  test('omits warm-ups', () => {
    expect(computeMetricSeries([createFilmedSet('ok', 30, { type: 'warmUp' })])).toEqual([]);
  });
});

describe('computeStrengthSeries', () => {
  test('takes each day’s best estimate across units', () => {
    const sessions = [[{ weight: toLb(200), repCount: 5 }, createLift(100, 3)]];
    expect(computeDefaultSeries(sessions)).toEqual(['estimatedMax', [110]]);
  });

  test('starts with the weight when the latest day has no set of up to 12 reps', () => {
    const sessions = [[createLift(10, 12)], [createLift(12, 15)]];
    expect(computeDefaultSeries(sessions)).toEqual(['weight', [10, 12]]);
  });

  test.each([0, 10])(
    'keeps the reps of a bodyweight exercise after a set with %d kg',
    (weightKg) => {
      const sessions = [[{ repCount: 8 }, { repCount: 10 }], [createLift(weightKg, 6)]];
      expect(computeDefaultSeries(sessions, 'bodyweight')).toEqual(['reps', [10, 6]]);
    },
  );

  test('takes the least assistance', () => {
    const sessions = [[createLift(30, 8), createLift(20, 5)]];
    expect(computeDefaultSeries(sessions, 'assisted')).toEqual(['weight', [20]]);
  });

  test('omits warm-ups', () => {
    const sessions = [[{ ...createLift(100, 1), type: 'warmUp' }, createLift(60, 1)]];
    expect(computeDefaultSeries(sessions)).toEqual(['estimatedMax', [60]]);
  });
});

test('computeFlagLimit names the heaviest weight with no flag at or below it', () => {
  const pointArbitrary = fc.record({
    set: fc.integer({ min: 1, max: 8 }).map((stepCount) => createLift(stepCount * 10, 5)),
    isFlagged: fc.boolean(),
  });
  const property = fc.property(fc.array(pointArbitrary, { minLength: 1 }), (points) => {
    const cleanWeights = points
      .map(({ set }) => set.weight.value)
      .filter((value) =>
        points.every(({ set, isFlagged }) => !isFlagged || set.weight.value > value),
      );
    const expected = cleanWeights.length > 0 ? Math.max(...cleanWeights) : null;
    expect(computeFlagLimit(points, 'kg').weightValue).toBe(expected);
  });
  fc.assert(property, { seed: 1 });
});
