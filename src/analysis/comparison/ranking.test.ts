import * as fc from 'fast-check';

import { createSeries, KNEES, TEMPO } from '@/test/fixtures/series';
import { compareReps, rankReps } from './ranking';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function rank(seriesList, input = {}) {
  return rankReps({
    seriesList,
    relativeSpeedPercents: seriesList[0].values.map(() => 100),
    inconsistentRepIndices: [],
    ...input,
  });
}

describe('rankReps', () => {
  test('takes the earliest as best and the latest as worst in a tie', () => {
    expect(rank([createSeries([30, 30, 30])])).toMatchObject({ bestRepIndex: 0, worstRepIndex: 2 });
  });

  test('does not rank an unusually favorable rep as worst', () => {
    expect(rank([createSeries([0, -15, 3, 0, 0])]).worstRepIndex).toBe(2);
  });

  test('keeps an upright rep as the best when most reps lean', () => {
    expect(rank([createSeries([30, 31, 45, 45, 46])]).bestRepIndex).toBe(1);
  });

  test('weights each metric by its tolerance', () => {
    const seriesList = [createSeries([0, 0, 9, 0]), createSeries([0, 0, 0, 7], KNEES)];
    expect(rank(seriesList).worstRepIndex).toBe(3);
  });

  test('does not rank an unmeasured rep as best', () => {
    expect(rank([createSeries([null, 30, 33, 36])]).bestRepIndex).not.toBe(0);
  });

  test('has no worst rep in a set of one', () => {
    expect(rank([createSeries([30])]).worstRepIndex).toBeNull();
  });

  test('scores by tempo when nothing else is visible', () => {
    expect(rank([createSeries([0.9, 1, 1.2], TEMPO)]).bestRepIndex).toBe(1);
  });

  test.each([
    [69, 1],
    [70, 0],
  ])('with rep 1 lifted at %d%% of the fastest speed, the best is index %d', (speed, expected) => {
    const relativeSpeedPercents = [speed, 100, 100];
    expect(rank([createSeries([31, 30, 33])], { relativeSpeedPercents }).bestRepIndex).toBe(
      expected,
    );
  });

  test('takes a grinding rep as best before a flagged one', () => {
    const relativeSpeedPercents = [50, 50, 100];
    expect(rank([createSeries([30, 30, 50])], { relativeSpeedPercents }).bestRepIndex).toBe(0);
  });

  test('does not take a rep whose tempo is flagged as best', () => {
    const seriesList = [createSeries([30, 30, 30, 30]), createSeries([1.2, 0.7, 0.7, 0.6], TEMPO)];
    expect(rank(seriesList).bestRepIndex).toBe(1);
  });

  test('does not take a partial rep as best', () => {
    expect(rank([createSeries([30, 30, 30])], { inconsistentRepIndices: [0] }).bestRepIndex).toBe(
      1,
    );
  });
});

describe('compareReps', () => {
  test('returns the worst rep of its own series', () => {
    const seriesList = [createSeries([30, 30, 50, 30, 30]), createSeries([0, 0, 0, 0, 15])];
    const { order } = rank(seriesList);
    expect(seriesList.map((series) => compareReps(series, order).worstRepIndex)).toEqual([2, 4]);
  });

  test('names every rep that is beyond the tolerance', () => {
    const series = createSeries([-12, -12, -15, 14, 12, -12, -9, -6, -18, 16], KNEES);
    expect(compareReps(series, rank([series]).order).flaggedRepIndices).toEqual([3, 4, 9]);
  });

  test('does not flag a rep that is beyond the reference but not the best rep', () => {
    expect(compareReps(createSeries([30, 30, 34, 40]), [2, 0, 1, 3]).flaggedRepIndices).toEqual([]);
  });

  test('does not flag a rep that is beyond the best rep but not the reference', () => {
    expect(compareReps(createSeries([33, 27, 33, 40]), [1, 0, 2, 3]).flaggedRepIndices).toEqual([]);
  });

  test('flags a lowering beyond the median although the first rep of the order is slow too', () => {
    expect(compareReps(createSeries([1.2, 0.9, 0.7, 0.7], TEMPO), [1, 2, 3, 0])).toMatchObject({
      bestRepIndex: 2,
      flaggedRepIndices: [0],
    });
  });

  test('flags the first rep of the order when that is the odd one', () => {
    expect(compareReps(createSeries([1.2, 0.7, 0.7, 0.6], TEMPO), [0, 1, 2, 3])).toMatchObject({
      bestRepIndex: 1,
      flaggedRepIndices: [0],
    });
  });
});

describe('for any values', () => {
  const value = fc.integer({ min: -60, max: 60 });
  const values = fc.array(value, { minLength: 2, maxLength: 12 });

  test('the best and the worst rep differ', () => {
    fc.assert(
      fc.property(values, (repValues) => {
        const { bestRepIndex, worstRepIndex } = rank([createSeries(repValues)]);
        expect(worstRepIndex).not.toBe(bestRepIndex);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the best rep is not flagged while some rep is not', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(value, value), { minLength: 2 }), (reps) => {
        const seriesList = [0, 1].map((index) => createSeries(reps.map((rep) => rep[index])));
        const { order, bestRepIndex } = rank(seriesList);
        const flagged = new Set(
          seriesList.flatMap((series) => compareReps(series, order).flaggedRepIndices),
        );
        expect(!flagged.has(bestRepIndex) || flagged.size === reps.length).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('adding a constant changes no rank', () => {
    fc.assert(
      fc.property(values, fc.integer({ min: -90, max: 90 }), (repValues, offset) => {
        const shifted = repValues.map((repValue) => repValue + offset);
        expect(rank([createSeries(shifted)])).toEqual(rank([createSeries(repValues)]));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('negating the values and the fault direction changes no rank', () => {
    fc.assert(
      fc.property(values, (repValues) => {
        const negated = createSeries(
          repValues.map((repValue) => -repValue),
          { faultDirection: 'lower' },
        );
        expect(rank([negated])).toEqual(rank([createSeries(repValues)]));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
