import { computeMetricSeries, computeTopWeights } from './progressSeries';

const createSet = (metric, state, deviation) => ({
  metricSummaries: [{ metric, state, deviation, unit: 'degree', tolerance: 8 }],
});

test('computeMetricSeries sets deviation to null for a metric that was not visible', () => {
  const sets = [createSet('trunk', 'flagged', 14), createSet('trunk', 'notVisible', 0)];
  const [series] = computeMetricSeries(sets);
  expect(series.points.map((point) => point.deviation)).toEqual([14, null]);
});

test('computeMetricSeries omits a metric that was never measured', () => {
  expect(computeMetricSeries([createSet('kneePath', 'notVisible', null)])).toEqual([]);
});

test('computeTopWeights compares weights across units', () => {
  const sets = [
    { id: 'pounds', localDate: '2027-01-11', weight: { value: 200, unit: 'lb' }, repCount: 5 },
    { id: 'kilograms', localDate: '2027-01-11', weight: { value: 100, unit: 'kg' }, repCount: 3 },
  ];
  expect(computeTopWeights(sets).map((point) => point.setId)).toEqual(['kilograms']);
});

test('computeTopWeights takes the most reps at bodyweight', () => {
  const sets = [8, 10, 7].map((repCount) => ({ localDate: '2027-01-11', weight: null, repCount }));
  expect(computeTopWeights(sets).map((point) => point.repCount)).toEqual([10]);
});
