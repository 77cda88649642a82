import * as fc from 'fast-check';

import { addLocalDays } from '@/domain/localDate';
import { createChartLayout, findNearestIndex, PLOT_TOP, sampleLine } from './chartLayout';
import { groupPoints, isMeasured, MAX_POINT_COUNT } from './chartPoints';

const OPTIONS = { axis: 'set', width: 214, height: 140, minStep: 1 };
const TOLERANCE = 8;

function createPoints(values: (number | null)[], intervalDayCount = 1) {
  return values.map((value, index) => ({
    setId: String(index),
    localDate: addLocalDays('2017-01-02', index * intervalDayCount),
    value,
    tolerance: value === null ? null : TOLERANCE,
    marker: value !== null && value > TOLERANCE ? 'flagged' : 'ok',
  }));
}

const createPointsArbitrary = (maxLength: number) =>
  fc
    .array(fc.option(fc.integer({ min: -90, max: 300 })), { minLength: 1, maxLength, size: 'max' })
    .map((values) => createPoints(values))
    .filter((points) => points.some(isMeasured));

test('groupPoints keeps every point of a short series', () => {
  const points = createPoints([3, null, 12]);
  expect(groupPoints(points)).toEqual({ points, interval: null });
});

test('groupPoints groups ten years of sets by quarter', () => {
  expect(groupPoints(createPoints(Array(1800).fill(3), 2)).interval).toBe('quarter');
});

test('groupPoints keeps a flagged set over a larger unflagged one', () => {
  const points = createPoints([3, 9, ...Array(99).fill(3)]);
  points[2] = { ...points[2], value: 11, tolerance: 12 };
  expect(groupPoints(points).points[1]).toMatchObject({ value: 9, marker: 'flagged' });
});

test('groupPoints returns a null value for an interval with no measured set', () => {
  const points = createPoints([...Array(7).fill(null), ...Array(93).fill(3)]);
  expect(groupPoints(points).points[0].value).toBeNull();
});

test('groupPoints keeps the first and last measured points, which the headline quotes', () => {
  const property = fc.property(createPointsArbitrary(200), (points) => {
    const plotted = groupPoints(points).points;
    expect(plotted.find(isMeasured)).toBe(points.find(isMeasured));
    expect(plotted.findLast(isMeasured)).toBe(points.findLast(isMeasured));
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('createChartLayout puts every value and the tolerance inside the plot', () => {
  const property = fc.property(createPointsArbitrary(MAX_POINT_COUNT), (points) => {
    const { getY } = createChartLayout(points, OPTIONS);
    const ys = [TOLERANCE, ...points.filter(isMeasured).map(({ value }) => value)].map(getY);
    expect(Math.min(...ys)).toBeGreaterThanOrEqual(PLOT_TOP);
    expect(Math.max(...ys)).toBeLessThanOrEqual(PLOT_TOP + OPTIONS.height);
  });
  fc.assert(property, { seed: 1 });
});

test('createChartLayout extends the axis on both sides of a single weight', () => {
  const points = createPoints([80]).map((point) => ({ ...point, tolerance: null }));
  const { min, max } = createChartLayout(points, OPTIONS);
  expect([min < 80, max > 80]).toEqual([true, true]);
});

test('createChartLayout spaces a date axis by days', () => {
  const [first, second, , , fifth] = createPoints([1, 2, 3, 4, 5]);
  const { xs } = createChartLayout([first, second, fifth], { ...OPTIONS, axis: 'date' });
  expect((xs[1] - xs[0]) / (xs[2] - xs[0])).toBeCloseTo(0.25, 1);
});

test('createChartLayout labels a series of several years by year', () => {
  const { labels } = createChartLayout(createPoints(Array(4).fill(3), 366), OPTIONS);
  expect(labels.map(({ text }) => text)).toEqual(['2017', '2018', '2019', '2020']);
});

test('sampleLine passes through every measured point', () => {
  const property = fc.property(createPointsArbitrary(MAX_POINT_COUNT), (points) => {
    const layout = createChartLayout(points, OPTIONS);
    const samples = sampleLine(points, layout);
    const sampledValues = points.map(({ value }, index) =>
      value === null ? null : samples[layout.xs[index] - layout.xs[0]],
    );
    expect(sampledValues).toEqual(points.map(({ value }) => value));
  });
  fc.assert(property, { seed: 1 });
});

test('findNearestIndex tells two sets of one weight apart by their value', () => {
  const points = createPoints([30, 45]).map((point) => ({ ...point, weightValue: 100 }));
  const layout = createChartLayout(points, { ...OPTIONS, axis: 'weight' });
  expect(findNearestIndex(points, layout, { x: layout.xs[0], y: layout.getY(44) })).toBe(1);
});
