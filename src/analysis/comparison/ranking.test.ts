import * as fc from 'fast-check';

import { compareMetric, computeReference, rankReps } from './ranking';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function createRow(values, faultDirection = 'higher') {
  return { values, faultDirection, tolerance: 8 };
}

describe('computeReference', () => {
  test('is the median', () => {
    expect(computeReference(createRow([30, 34, 31, 45, 29]))).toBe(31);
  });

  test('is the worse opening rep when both are better than the median', () => {
    expect(computeReference(createRow([30, 32, 45, 46, 47]))).toBe(32);
  });

  test('is the better of two reps', () => {
    expect(computeReference(createRow([40, 30]))).toBe(30);
  });

  test('is the first of two reps when the row is two-sided', () => {
    expect(computeReference(createRow([40, 30], 'either'))).toBe(40);
  });

  test('skips reps that were not measured', () => {
    expect(computeReference(createRow([null, 40, 30, 35]))).toBe(35);
  });
});

describe('rankReps', () => {
  test('takes the earliest as best and the latest as worst in a tie', () => {
    expect(rankReps([createRow([30, 30, 30])], 3)).toMatchObject({
      bestRepIndex: 0,
      worstRepIndex: 2,
    });
  });

  test('does not call an unusually favorable rep the worst', () => {
    expect(rankReps([createRow([0, -15, 3, 0, 0])], 5).worstRepIndex).toBe(2);
  });

  test('keeps an upright rep as the best when most reps lean', () => {
    expect(rankReps([createRow([30, 31, 45, 45, 46])], 5).bestRepIndex).toBe(1);
  });

  test('weighs each row by its tolerance', () => {
    const rows = [createRow([0, 0, 9, 0]), { ...createRow([0, 0, 0, 7]), tolerance: 5 }];
    expect(rankReps([...rows], 4).worstRepIndex).toBe(3);
  });

  test('does not call a rep the best for being unmeasured', () => {
    expect(rankReps([createRow([null, 30, 33, 36])], 4).bestRepIndex).not.toBe(0);
  });

  test('has no worst rep in a set of one', () => {
    expect(rankReps([createRow([30])], 1).worstRepIndex).toBeNull();
  });
});

test('compareMetric quotes the worst rep of its own row', () => {
  const rows = [createRow([30, 30, 50, 30, 30]), createRow([0, 0, 0, 0, 15])];
  const { scores } = rankReps(rows, 5);
  expect(rows.map((row) => compareMetric(row, scores).worstRepIndex)).toEqual([2, 4]);
});

describe('for any values', () => {
  const values = fc.array(fc.integer({ min: -60, max: 60 }), { minLength: 2, maxLength: 12 });

  test('the best and the worst rep differ', () => {
    fc.assert(
      fc.property(values, (repValues) => {
        const { bestRepIndex, worstRepIndex } = rankReps([createRow(repValues)], repValues.length);
        expect(worstRepIndex).not.toBe(bestRepIndex);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('adding a constant changes no rank', () => {
    fc.assert(
      fc.property(values, fc.integer({ min: -90, max: 90 }), (repValues, offset) => {
        const shifted = repValues.map((value) => value + offset);
        expect(rankReps([createRow(shifted)], shifted.length)).toEqual(
          rankReps([createRow(repValues)], repValues.length),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('negating the values and the fault direction changes no rank', () => {
    fc.assert(
      fc.property(values, (repValues) => {
        const negated = repValues.map((value) => -value);
        expect(rankReps([createRow(negated, 'lower')], negated.length)).toEqual(
          rankReps([createRow(repValues)], repValues.length),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
