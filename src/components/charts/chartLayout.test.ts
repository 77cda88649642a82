import * as fc from 'fast-check';

import { addLocalDays } from '@/domain/localDate';
import {
  createChartLayout,
  listDateLabels,
  PLOT_HEIGHT,
  PLOT_TOP,
  sampleCurve,
} from './chartLayout';
import { groupPoints, isMeasured, MAX_POINT_COUNT } from './chartPoints';

const WIDTH = 214;
const TOLERANCE = 8;

function createPoints(values: (number | null)[], intervalDayCount = 1) {
  return values.map((value, index) => ({
    setId: String(index),
    localDate: addLocalDays('2017-01-02', index * intervalDayCount),
    value,
    tolerance: value === null ? null : TOLERANCE,
    isFlagged: value !== null && value > TOLERANCE,
  }));
}

const chartPoints = fc
  .array(fc.option(fc.nat(300)), { minLength: 1, maxLength: MAX_POINT_COUNT })
  .map((values) => createPoints(values))
  .filter((points) => points.some(isMeasured));

test('groupPoints keeps every point of a short series', () => {
  const points = createPoints([3, null, 12]);
  expect(groupPoints(points)).toEqual({ points, interval: null });
});

test('groupPoints groups ten years of sets by quarter', () => {
  const { points, interval } = groupPoints(createPoints(Array(1800).fill(3), 2));
  expect([points.length, interval]).toEqual([40, 'quarter']);
});

test('groupPoints keeps a flagged set over a larger unflagged one', () => {
  const points = createPoints([9, ...Array(99).fill(3)]);
  points[1] = { ...points[1], value: 11, tolerance: 12 };
  expect(groupPoints(points).points[0]).toMatchObject({ value: 9, isFlagged: true });
});

test('groupPoints returns a null value for an interval with no measured set', () => {
  const points = createPoints([...Array(7).fill(null), ...Array(93).fill(3)]);
  expect(groupPoints(points).points[0].value).toBeNull();
});

test('createChartLayout puts every value and the tolerance inside the plot', () => {
  const property = fc.property(chartPoints, (points) => {
    const { getY } = createChartLayout(points, WIDTH);
    for (const value of [TOLERANCE, ...points.filter(isMeasured).map((point) => point.value)]) {
      expect(getY(value)).toBeGreaterThanOrEqual(PLOT_TOP);
      expect(getY(value)).toBeLessThanOrEqual(PLOT_TOP + PLOT_HEIGHT);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('createChartLayout extends the axis on both sides of a single weight', () => {
  const points = createPoints([80]).map((point) => ({ ...point, tolerance: null }));
  const { min, max } = createChartLayout(points, WIDTH);
  expect(min).toBeLessThan(80);
  expect(max).toBeGreaterThan(80);
});

test('sampleCurve passes through every measured point', () => {
  const property = fc.property(chartPoints, (points) => {
    const layout = createChartLayout(points, WIDTH);
    const samples = sampleCurve(points, layout);
    points.forEach(({ value }, index) => {
      if (value !== null) expect(samples[layout.getX(index) - layout.getX(0)]).toBe(value);
    });
  });
  fc.assert(property, { seed: 1 });
});

test('listDateLabels returns year labels for a series of several years', () => {
  const points = createPoints(Array(4).fill(3), 366);
  const labels = listDateLabels(points, createChartLayout(points, WIDTH));
  expect(labels.map(({ text }) => text)).toEqual(['2017', '2018', '2019', '2020']);
});
