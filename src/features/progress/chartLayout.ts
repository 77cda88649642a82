import { format } from 'date-fns';

import { toDate } from '@/domain/localDate';
import { clamp } from '@/math/clamp';
import { lerp, smoothstep } from '@/math/interpolation';
import { isMeasured, type ChartPoint } from './chartPoints';

export const PLOT_TOP = 10;
export const PLOT_HEIGHT = 140;
/** Keeps the first and last markers inside the plot. */
const PLOT_INSET = 9;
const MAX_INTERVAL_COUNT = 3;
const TICK_STEPS = [1, 2, 5, 10, 20, 25, 50, 100, 200, 250, 500, 1000];
const TOLERANCE_HEADROOM = 1.2;
const LOAD_MARGIN = 0.03;
const MIN_LABEL_SPACING = 52;

export interface ChartLayout {
  width: number;
  /** Horizontal distance between neighboring points. */
  spacing: number;
  min: number;
  max: number;
  ticks: number[];
  getX(index: number): number;
  getY(value: number): number;
}

function listTicks(lowest: number, highest: number): number[] {
  const countIntervals = (step: number): number =>
    Math.max(1, Math.ceil(highest / step) - Math.floor(lowest / step));
  const step = TICK_STEPS.find((size) => countIntervals(size) <= MAX_INTERVAL_COUNT) ?? highest;
  const first = Math.floor(lowest / step) * step;
  return Array.from({ length: countIntervals(step) + 1 }, (_, index) => first + index * step);
}

/** Points are evenly spaced, because the sets of one session would coincide on a time axis. */
export function createChartLayout(points: readonly ChartPoint[], width: number): ChartLayout {
  const values = points.filter(isMeasured).map(({ value }) => value);
  const tolerances = points.map(({ tolerance }) => tolerance).filter((value) => value !== null);
  // The axis of a deviation includes zero and the tolerance; that of a weight spans its values.
  const ticks =
    tolerances.length > 0
      ? listTicks(
          Math.min(0, ...values),
          Math.max(...values, TOLERANCE_HEADROOM * Math.max(...tolerances)),
        )
      : listTicks(Math.min(...values) * (1 - LOAD_MARGIN), Math.max(...values) * (1 + LOAD_MARGIN));
  const min = Math.min(...ticks);
  const max = Math.max(...ticks);
  const isSingle = points.length === 1;
  const spacing = isSingle ? width : (width - 2 * PLOT_INSET) / (points.length - 1);
  return {
    width,
    spacing,
    min,
    max,
    ticks,
    getX: (index) => Math.round(isSingle ? width / 2 : PLOT_INSET + index * spacing),
    getY: (value) => PLOT_TOP + (PLOT_HEIGHT * (max - value)) / (max - min),
  };
}

export function findNearestIndex(layout: ChartLayout, pointCount: number, x: number): number {
  const index = Math.round((x - layout.getX(0)) / layout.spacing);
  return clamp(index, 0, pointCount - 1);
}

/** Returns one value per column from the first point to the last, eased without overshoot. */
export function sampleCurve(points: readonly ChartPoint[], layout: ChartLayout): number[] {
  // ChartMarks masks the line through a gap, so any value in range is valid there.
  const values = points.map(({ value }) => value ?? layout.min);
  return values.flatMap((value, index) => {
    const nextValue = values[index + 1];
    if (nextValue === undefined) return [value];
    const columnCount = layout.getX(index + 1) - layout.getX(index);
    return Array.from({ length: columnCount }, (_, column) => {
      const fraction = column / columnCount;
      return lerp(value, nextValue, (fraction + smoothstep(0, 1, fraction)) / 2);
    });
  });
}

/** Labels the first point of each day, month or year, whichever suits the span, where it fits. */
export function listDateLabels(
  points: readonly ChartPoint[],
  layout: ChartLayout,
): { x: number; text: string }[] {
  const countDistinct = (prefixLength: number): number =>
    new Set(points.map(({ localDate }) => localDate.slice(0, prefixLength))).size;
  const monthPattern = countDistinct('yyyy-MM'.length) > 2 ? 'MMM' : 'd MMM';
  const pattern = countDistinct('yyyy'.length) > 2 ? 'yyyy' : monthPattern;
  const texts = points.map(({ localDate }) => format(toDate(localDate), pattern));
  const labels: { x: number; text: string }[] = [];
  texts.forEach((text, index) => {
    const x = Math.max(0, layout.getX(index) - PLOT_INSET);
    const hasSpace = x - (labels.at(-1)?.x ?? -Infinity) >= MIN_LABEL_SPACING;
    if (text !== texts[index - 1] && hasSpace) labels.push({ x, text });
  });
  return labels;
}
