import { createSeries, KNEES, TEMPO } from '@/test/fixtures/series';
import { computeReference, isVisible, selectMetricSeries } from './comparedSeries';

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
    createSeries([30, 30, 30], { uncertainties: [0, uncertainty, 0] });

  test('leaves the tolerance alone while three times its uncertainty is within it', () => {
    expect(createUncertainSeries(2.6).rule.tolerance).toBe(8);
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

describe('selectMetricSeries selects', () => {
  test('the series that flags most reps, although another has a larger difference', () => {
    const seriesList = [createSeries([30, 30, 30, 30, 60]), createSeries([30, 30, 30, 45, 45])];
    expect(selectMetricSeries(seriesList)).toEqual([seriesList[1]]);
  });

  test('the larger difference among series that flag as many reps', () => {
    const seriesList = [createSeries([30, 30, 45]), createSeries([20, 20, 45])];
    expect(selectMetricSeries(seriesList)).toEqual([seriesList[1]]);
  });

  test('a caving knee over one that moved further but stayed wide', () => {
    const seriesList = [createSeries([-40, -40, -15], KNEES), createSeries([-9, -9, 0], KNEES)];
    expect(selectMetricSeries(seriesList)).toEqual([seriesList[1]]);
  });

  test('without a flag, the series that missed a rep, so that the report names that rep', () => {
    const seriesList = [createSeries([40, 40, 40]), createSeries([30, null, 30])];
    expect(selectMetricSeries(seriesList)).toEqual([seriesList[1]]);
  });

  test('without a flag, the point of the lift at which the typical rep is at its extreme', () => {
    const seriesList = [createSeries([30, 30, 30]), createSeries([40, 40, 40])];
    expect(selectMetricSeries(seriesList)).toEqual([seriesList[1]]);
  });

  test('without a flag, the metric’s own measurement', () => {
    const seriesList = [
      createSeries([0, 1, 1], { metric: 'symmetry', measurementId: 'wristTilt' }),
      createSeries([0, 4, 4], { metric: 'symmetry', measurementId: 'hipShift' }),
    ];
    expect(selectMetricSeries(seriesList)).toEqual([seriesList[0]]);
  });
});

describe('reps that are outliers at different checkpoints', () => {
  const selectSeries = (bottomValues, laterValues, laterProbe = {}) =>
    selectMetricSeries([
      createSeries(bottomValues),
      createSeries(laterValues, { liftedFraction: 0.2, ...laterProbe }),
    ])[0];

  test('are each read at their worst checkpoint', () => {
    expect(selectSeries([30, 31, 45, 30, 30], [29, 29, 33, 31, 42])).toMatchObject({
      values: [30, 31, 45, 31, 42],
      probe: { liftedFraction: 0.2 },
    });
  });

  test('keep one checkpoint when the values of the other would hide an outlier', () => {
    expect(selectSeries([50, 50, 62, 50, 50], [30, 30, 30, 30, 45]).values).toEqual([
      30, 30, 30, 30, 45,
    ]);
  });

  test('keep one checkpoint when an outlier was not measured at the other', () => {
    expect(selectSeries([30, 30, 45, 30, 30], [30, 30, null, 30, 42]).values).toEqual([
      30, 30, 45, 30, 30,
    ]);
  });

  test('keep one checkpoint when the other is of another side', () => {
    expect(
      selectSeries([30, 30, 45, 30, 30], [30, 30, 30, 30, 42], { side: 'left' }).values,
    ).toEqual([30, 30, 45, 30, 30]);
  });
});
