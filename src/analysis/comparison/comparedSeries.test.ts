import { createSeries, TEMPO } from '@/test/fixtures/series';
import { computeReference, findOutliers, isVisible } from './comparedSeries';

describe('computeReference', () => {
  test('is the median', () => {
    expect(computeReference([30, 34, 31, 45, 29], 'higher')).toBe(31);
  });

  test('is the worse of the first two reps when both are better than the median', () => {
    expect(computeReference([30, 32, 45, 46, 47], 'higher')).toBe(32);
  });

  test('is the better of two reps', () => {
    expect(computeReference([40, 30], 'higher')).toBe(30);
  });

  test('is the first of two reps when the metric is two-sided', () => {
    expect(computeReference([40, 30], 'either')).toBe(40);
  });

  test('skips reps that were not measured', () => {
    expect(computeReference([null, 40, 30, 35], 'higher')).toBe(35);
  });
});

describe('an uncertain reading', () => {
  const createUncertainSeries = (uncertainty) =>
    createSeries([30, 40, 30], { uncertainties: [0, uncertainty, 0] });

  test('leaves the tolerance alone while three times its uncertainty is within it', () => {
    expect(createUncertainSeries(2.6).rule.tolerance).toBe(8);
  });

  test('must be beyond the default tolerance by more than the typical uncertainty', () => {
    expect(createSeries([30, 40, 30], { uncertainties: [2, 2, 2] }).rule.tolerance).toBe(10);
  });

  test('near the reference does not excuse a steady reading of a bad rep', () => {
    expect(findOutliers(createSeries([30, 31, 30, 40], { uncertainties: [0, 4, 0, 0] }))).toEqual([
      3,
    ]);
  });

  test('widens the tolerance to three times its uncertainty', () => {
    expect(createUncertainSeries(4).rule.tolerance).toBe(12);
  });

  test('is left out when it needs more than 1.5 tolerances', () => {
    expect(createUncertainSeries(4.1)).toMatchObject({
      values: [30, null, 30],
      rule: { tolerance: 8 },
    });
  });

  test('is left out although it looks steady, when the typical reading is too uncertain', () => {
    expect(createSeries([30, 30, 30], { uncertainties: [5, 1, 5] }).values).toEqual([
      null,
      null,
      null,
    ]);
  });

  test('of a quick lowering is judged against 0.3 s, and not against 25%', () => {
    const series = createSeries([0.4, 0.4, 0.4], { ...TEMPO, uncertainties: [0, 0.09, 0] });
    expect(series).toMatchObject({ values: [0.4, 0.4, 0.4], rule: { tolerance: 25 } });
  });
});

describe('a series with half of its reps', () => {
  test('is visible when the others were not filmed', () => {
    expect(isVisible(createSeries([30, null, 30, null]))).toBe(true);
  });

  test('is not visible when another was tracked badly', () => {
    expect(isVisible(createSeries([30, null, 30, 30], { uncertainties: [0, 0, 0, 9] }))).toBe(
      false,
    );
  });
});
