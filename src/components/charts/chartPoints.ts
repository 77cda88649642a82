import { format } from 'date-fns';

import { getMonth, getWeekStart, toDate, type LocalDate } from '@/domain/localDate';

/** A plain point has no marker unless it is selected. */
export type MarkerKind = 'ok' | 'flagged' | 'record' | 'plain';

export interface ChartPoint {
  setId: string;
  localDate: LocalDate;
  /** The plotted value, or null for a gap in the line. */
  value: number | null;
  marker: MarkerKind;
  /** Given in a chart that draws the tolerance. */
  tolerance?: number | null;
  /** Given in a chart whose horizontal axis is the weight. */
  weightValue?: number;
}

export type Interval = 'day' | 'week' | 'month' | 'quarter' | 'year';

/** Maximum number of markers that do not overlap in a narrow window. Fits ten years of quarters. */
export const MAX_POINT_COUNT = 43;

const INTERVAL_KEYS: [Interval, (date: LocalDate) => string][] = [
  ['day', (date) => date],
  ['week', getWeekStart],
  ['month', getMonth],
  ['quarter', (date) => format(toDate(date), 'yyyy-Q')],
  ['year', (date) => date.slice(0, 4)],
];

export function isMeasured<Point extends ChartPoint>(
  point: Point,
): point is Point & { value: number } {
  return point.value !== null;
}

/**
 * Keeps one point of each interval, using the shortest interval that fits the chart: a flagged one
 * before any other, and then the highest getRank. The first and the last measured point always
 * stay, because the headline quotes them.
 */
export function groupPoints<Point extends ChartPoint>(
  points: readonly Point[],
  getRank: (point: Point) => number | null = ({ value }) => value,
): { points: readonly Point[]; interval: Interval | null } {
  const isPreferred = (candidate: Point, selected: Point): boolean =>
    (candidate.marker === 'flagged') === (selected.marker === 'flagged')
      ? (getRank(candidate) ?? -Infinity) > (getRank(selected) ?? -Infinity)
      : candidate.marker === 'flagged';
  const endPoints = [points.find(isMeasured), points.findLast(isMeasured)];
  let result: { points: readonly Point[]; interval: Interval | null } = { points, interval: null };
  for (const [interval, getKey] of INTERVAL_KEYS) {
    if (result.points.length <= MAX_POINT_COUNT) break;
    const groups = new Map<string, Point>();
    for (const point of points) {
      const key = getKey(point.localDate);
      const selected = groups.get(key);
      if (!selected || isPreferred(point, selected)) groups.set(key, point);
    }
    const selectedPoints = new Set([...groups.values(), ...endPoints]);
    result = { points: points.filter((point) => selectedPoints.has(point)), interval };
  }
  return result;
}
