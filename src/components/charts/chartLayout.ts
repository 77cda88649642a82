import {
  differenceInCalendarDays,
  eachMonthOfInterval,
  eachYearOfInterval,
  format,
} from 'date-fns';

import { toDate } from '@/domain/localDate';
import { findMaximum, getItem } from '@/math/arrays';
import { lerp } from '@/math/interpolation';
import { isMeasured, type ChartPoint } from './chartPoints';

export const PLOT_TOP = 12;
/** Keeps the first and last markers inside the plot. */
const PLOT_INSET = 12;
const MAX_INTERVAL_COUNT = 3;
const MAX_WEIGHT_INTERVAL_COUNT = 5;
const STEP_MANTISSAS = [1, 2, 5];
const TOLERANCE_HEADROOM = 1.2;
const VALUE_MARGIN = 0.02;
const MIN_LABEL_SPACING = 52;
/** A shorter span of dates is labelled by day, and a longer one by month. */
const MIN_MONTH_LABEL_DAYS = 50;
const MIN_YEAR_LABEL_DAYS = 540;

/** `set` spaces points evenly, because the sets of one session would coincide on a date axis. */
export type ChartAxis = 'set' | 'date' | 'weight';

export interface ChartOptions {
  axis: ChartAxis;
  width: number;
  height: number;
  /** The finest step that formatTick can show. */
  minStep: number;
}

interface AxisLabel {
  x: number;
  text: string;
}

export interface ChartLayout extends ChartOptions {
  min: number;
  max: number;
  ticks: number[];
  /** Holds the x of each point, in whole points. */
  xs: number[];
  labels: AxisLabel[];
  /** Maps an index, a day count or a weight, as axis says. */
  getX(position: number): number;
  getY(value: number): number;
}

/** Returns round values that span lowest to highest in at most maxCount intervals. */
function listTicks(lowest: number, highest: number, minStep: number, maxCount: number): number[] {
  for (let magnitude = minStep; ; magnitude *= 10) {
    for (const step of STEP_MANTISSAS.map((mantissa) => mantissa * magnitude)) {
      const firstIndex = Math.floor(lowest / step);
      const count = Math.max(1, Math.ceil(highest / step) - firstIndex);
      if (count > maxCount) continue;
      return Array.from({ length: count + 1 }, (_, index) => (firstIndex + index) * step);
    }
  }
}

/** The axis of a deviation includes zero and the tolerance; any other spans its values. */
function getValueRange(points: readonly ChartPoint[]): [number, number] {
  const values = points.filter(isMeasured).map(({ value }) => value);
  const tolerances = points.flatMap(({ tolerance }) => tolerance ?? []);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  if (tolerances.length > 0) {
    return [Math.min(0, lowest), Math.max(highest, TOLERANCE_HEADROOM * Math.max(...tolerances))];
  }
  const margin = lowest === highest ? Math.abs(lowest) * VALUE_MARGIN : 0;
  return [lowest - margin, highest + margin];
}

function listPositions(points: readonly ChartPoint[], axis: ChartAxis): number[] {
  const firstDate = toDate(getItem(points, 0).localDate);
  return points.map(({ localDate, weightValue = 0 }, index) => {
    if (axis === 'date') return differenceInCalendarDays(toDate(localDate), firstDate);
    return axis === 'weight' ? weightValue : index;
  });
}

function listDateLabels(
  points: readonly ChartPoint[],
  { axis, xs, getX }: Pick<ChartLayout, 'axis' | 'xs' | 'getX'>,
): AxisLabel[] {
  const start = toDate(getItem(points, 0).localDate);
  const end = toDate(getItem(points, points.length - 1).localDate);
  const dayCount = differenceInCalendarDays(end, start);
  const longPattern = dayCount < MIN_YEAR_LABEL_DAYS ? 'MMM' : 'yyyy';
  const pattern = dayCount < MIN_MONTH_LABEL_DAYS ? 'd MMM' : longPattern;
  if (axis === 'set' || pattern === 'd MMM') {
    return points
      .map(({ localDate }, index) => ({
        x: getItem(xs, index),
        text: format(toDate(localDate), pattern),
      }))
      .filter(({ text }, index, labels) => text !== labels[index - 1]?.text);
  }
  const listStarts = pattern === 'MMM' ? eachMonthOfInterval : eachYearOfInterval;
  return listStarts({ start, end }).map((date) => ({
    x: getX(Math.max(0, differenceInCalendarDays(date, start))),
    text: format(date, pattern),
  }));
}

function thinLabels(labels: AxisLabel[]): AxisLabel[] {
  const spacedLabels: AxisLabel[] = [];
  for (const label of labels) {
    if (label.x - (spacedLabels.at(-1)?.x ?? -Infinity) >= MIN_LABEL_SPACING)
      spacedLabels.push(label);
  }
  return spacedLabels;
}

/** points has a measured point and, unless axis is weight, is in date order. */
export function createChartLayout(
  points: readonly ChartPoint[],
  options: ChartOptions,
): ChartLayout {
  const { axis, width, height, minStep } = options;
  const ticks = listTicks(...getValueRange(points), minStep, MAX_INTERVAL_COUNT);
  const [min, max] = [getItem(ticks, 0), getItem(ticks, ticks.length - 1)];
  const positions = listPositions(points, axis);
  const [first, last] = [Math.min(...positions), Math.max(...positions)];
  const getX = (position: number): number =>
    Math.round(
      first === last
        ? width / 2
        : lerp(PLOT_INSET, width - PLOT_INSET, (position - first) / (last - first)),
    );
  const xs = positions.map(getX);
  const roundWeights = listTicks(first, last, 1, MAX_WEIGHT_INTERVAL_COUNT).filter(
    (weightValue) => weightValue >= first && weightValue <= last,
  );
  const labels =
    axis === 'weight'
      ? (roundWeights.length > 1 ? roundWeights : [...new Set([first, last])]).map((value) => ({
          x: getX(value),
          text: String(value),
        }))
      : thinLabels(listDateLabels(points, { axis, xs, getX }));
  const getY = (value: number): number => PLOT_TOP + (height * (max - value)) / (max - min);
  return { ...options, min, max, ticks, xs, labels, getX, getY };
}

/** On a weight axis several points share an x, so y counts too. */
export function findNearestIndex(
  points: readonly ChartPoint[],
  { axis, xs, getY }: ChartLayout,
  touch: { x: number; y: number },
): number {
  const getDistance = ({ value }: ChartPoint, index: number): number =>
    Math.hypot(
      getItem(xs, index) - touch.x,
      axis === 'weight' && value !== null ? getY(value) - touch.y : 0,
    );
  const distances = points.map((point, index) => ({ index, distance: getDistance(point, index) }));
  return findMaximum(distances, ({ distance }) => -distance)?.index ?? 0;
}

/** Returns one value per column from the first point to the last. */
export function sampleLine(points: readonly ChartPoint[], { min, xs }: ChartLayout): number[] {
  // ChartMarks masks the line through a gap, so any value in range is valid there.
  const values = points.map(({ value }) => value ?? min);
  return values.flatMap((value, index) => {
    const nextValue = values[index + 1];
    if (nextValue === undefined) return [value];
    const columnCount = getItem(xs, index + 1) - getItem(xs, index);
    return Array.from({ length: columnCount }, (_, column) =>
      lerp(value, nextValue, column / columnCount),
    );
  });
}
