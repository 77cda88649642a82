import * as fc from 'fast-check';

import { compareMetric, computeReference, rankReps } from './ranking';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function createMetric(values, faultDirection = 'higher') {
  return { values, faultDirection, tolerance: 8 };
}

describe('computeReference', () => {
  test('is the median', () => {
    expect(computeReference(createMetric([30, 34, 31, 45, 29]))).toBe(31);
  });

  test('is the worse of the first two reps when both are better than the median', () => {
    expect(computeReference(createMetric([30, 32, 45, 46, 47]))).toBe(32);
  });

  test('is the better of two reps', () => {
    expect(computeReference(createMetric([40, 30]))).toBe(30);
  });

  test('is the first of two reps when the metric is two-sided', () => {
    expect(computeReference(createMetric([40, 30], 'either'))).toBe(40);
  });

  test('skips reps that were not measured', () => {
    expect(computeReference(createMetric([null, 40, 30, 35]))).toBe(35);
  });
});

describe('rankReps', () => {
  test('takes the earliest as best and the latest as worst in a tie', () => {
    expect(rankReps([createMetric([30, 30, 30])], 3)).toMatchObject({
      bestRepIndex: 0,
      worstRepIndex: 2,
    });
  });

  test('does not rank an unusually favorable rep as worst', () => {
    expect(rankReps([createMetric([0, -15, 3, 0, 0])], 5).worstRepIndex).toBe(2);
  });

  test('keeps an upright rep as the best when most reps lean', () => {
    expect(rankReps([createMetric([30, 31, 45, 45, 46])], 5).bestRepIndex).toBe(1);
  });

  test('weights each metric by its tolerance', () => {
    const metrics = [createMetric([0, 0, 9, 0]), { ...createMetric([0, 0, 0, 7]), tolerance: 5 }];
    expect(rankReps([...metrics], 4).worstRepIndex).toBe(3);
  });

  test('does not rank an unmeasured rep as best', () => {
    expect(rankReps([createMetric([null, 30, 33, 36])], 4).bestRepIndex).not.toBe(0);
  });

  test('has no worst rep in a set of one', () => {
    expect(rankReps([createMetric([30])], 1).worstRepIndex).toBeNull();
  });
});

test('compareMetric returns the worst rep of its own metric', () => {
  const metrics = [createMetric([30, 30, 50, 30, 30]), createMetric([0, 0, 0, 0, 15])];
  const { scores } = rankReps(metrics, 5);
  expect(metrics.map((metric) => compareMetric(metric, scores).worstRepIndex)).toEqual([2, 4]);
});

describe('for any values', () => {
  const values = fc.array(fc.integer({ min: -60, max: 60 }), { minLength: 2, maxLength: 12 });

  test('the best and the worst rep differ', () => {
    fc.assert(
      fc.property(values, (repValues) => {
        const { bestRepIndex, worstRepIndex } = rankReps(
          [createMetric(repValues)],
          repValues.length,
        );
        expect(worstRepIndex).not.toBe(bestRepIndex);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('adding a constant changes no rank', () => {
    fc.assert(
      fc.property(values, fc.integer({ min: -90, max: 90 }), (repValues, offset) => {
        const shifted = repValues.map((value) => value + offset);
        expect(rankReps([createMetric(shifted)], shifted.length)).toEqual(
          rankReps([createMetric(repValues)], repValues.length),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('negating the values and the fault direction changes no rank', () => {
    fc.assert(
      fc.property(values, (repValues) => {
        const negated = repValues.map((value) => -value);
        expect(rankReps([createMetric(negated, 'lower')], negated.length)).toEqual(
          rankReps([createMetric(repValues)], repValues.length),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
