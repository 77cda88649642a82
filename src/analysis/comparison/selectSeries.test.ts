import { createSeries, KNEES } from '@/test/fixtures/series';
import { selectMetricSeries } from './selectSeries';

const selectFirstSeries = (seriesList) => selectMetricSeries(seriesList)[0][0];

describe('selectMetricSeries selects', () => {
  test('the series that flags most reps, although another has a larger difference', () => {
    const seriesList = [createSeries([30, 30, 30, 30, 60]), createSeries([30, 30, 30, 45, 45])];
    expect(selectFirstSeries(seriesList)).toEqual(seriesList[1]);
  });

  test('the series with the furthest rep, although another flags more reps', () => {
    const seriesList = [
      createSeries([30, 30, 45, 45, 30, 30]),
      createSeries([30, 30, 30, 30, 30, 60], { side: 'left' }),
    ];
    expect(selectMetricSeries(seriesList)).toEqual([[seriesList[1], seriesList[0]]]);
  });

  test('the larger difference among series that flag as many reps', () => {
    const seriesList = [createSeries([30, 30, 45]), createSeries([20, 20, 45])];
    expect(selectFirstSeries(seriesList)).toEqual(seriesList[1]);
  });

  test('a caving knee over one that moved further but stayed wide', () => {
    const seriesList = [createSeries([-40, -40, -15], KNEES), createSeries([-9, -9, 0], KNEES)];
    expect(selectFirstSeries(seriesList)).toEqual(seriesList[1]);
  });

  test('without a flag, the series that missed a rep, so that the report names that rep', () => {
    const seriesList = [createSeries([40, 40, 40]), createSeries([30, null, 30])];
    expect(selectFirstSeries(seriesList)).toEqual(seriesList[1]);
  });

  test('without a flag, the point of the lift at which the typical rep is at its extreme', () => {
    const seriesList = [createSeries([30, 30, 30]), createSeries([40, 40, 40])];
    expect(selectFirstSeries(seriesList)).toEqual(seriesList[1]);
  });

  test('a series that is not visible, when only half of the checkpoints are', () => {
    const hidden = createSeries([30, 30, 30], { uncertainties: [9, 9, 9] });
    expect(selectFirstSeries([createSeries([30, 30, 30], { liftedFraction: 0.2 }), hidden])).toBe(
      hidden,
    );
  });

  test('without a flag, the metric’s own measurement', () => {
    const seriesList = [
      createSeries([0, 1, 1], { metric: 'symmetry', measurementId: 'wristTilt' }),
      createSeries([0, 4, 4], { metric: 'symmetry', measurementId: 'hipShift' }),
    ];
    expect(selectFirstSeries(seriesList)).toEqual(seriesList[0]);
  });
});

describe('reps that are outliers at different checkpoints', () => {
  const selectSeries = (bottomValues, laterValues, laterProbe = {}) =>
    selectFirstSeries([
      createSeries(bottomValues),
      createSeries(laterValues, { liftedFraction: 0.2, ...laterProbe }),
    ]);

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
