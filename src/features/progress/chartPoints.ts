import { format } from 'date-fns';

import { getMonth, getWeekStart, toDate, type LocalDate } from '@/domain/localDate';

export interface ChartPoint {
  setId: string;
  localDate: LocalDate;
  /** Null is a gap. */
  value: number | null;
  /** Null in a chart that has no tolerance. */
  tolerance: number | null;
  isFlagged: boolean;
}

export type MeasuredPoint = ChartPoint & { value: number };

export type Interval = 'day' | 'week' | 'month' | 'quarter' | 'year';

/** More markers than this would touch on a small phone. Ten years of quarters fit. */
export const MAX_POINT_COUNT = 42;

const INTERVAL_KEYS: [Interval, (date: LocalDate) => string][] = [
  ['day', (date) => date],
  ['week', getWeekStart],
  ['month', getMonth],
  ['quarter', (date) => format(toDate(date), 'yyyy-Q')],
  ['year', (date) => date.slice(0, 4)],
];

export function isMeasured(point: ChartPoint): point is MeasuredPoint {
  return point.value !== null;
}

/** A flag outranks a larger value under a wider tolerance, so that grouping never hides one. */
function selectHigherPoint(kept: ChartPoint, candidate: ChartPoint): ChartPoint {
  if (kept.isFlagged !== candidate.isFlagged) return kept.isFlagged ? kept : candidate;
  return (candidate.value ?? -Infinity) >= (kept.value ?? -Infinity) ? candidate : kept;
}

/** Keeps the highest point of each interval, using the shortest interval that fits the chart. */
export function groupPoints(points: readonly ChartPoint[]): {
  points: readonly ChartPoint[];
  interval: Interval | null;
} {
  let result: ReturnType<typeof groupPoints> = { points, interval: null };
  let dailyPoints = points;
  for (const [interval, getKey] of INTERVAL_KEYS) {
    if (result.points.length <= MAX_POINT_COUNT) break;
    const groups = new Map<string, ChartPoint>();
    for (const point of dailyPoints) {
      const key = getKey(point.localDate);
      groups.set(key, selectHigherPoint(groups.get(key) ?? point, point));
    }
    result = { points: [...groups.values()], interval };
    if (interval === 'day') dailyPoints = result.points;
  }
  return result;
}
