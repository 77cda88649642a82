import { format } from 'date-fns';

import { getMonth, getWeekStart, toDate, type LocalDate } from '@/domain/localDate';

export interface ChartPoint {
  setId: string;
  localDate: LocalDate;
  /** The plotted value, or null for a gap in the line. */
  value: number | null;
  /** Null in a chart that has no tolerance. */
  tolerance: number | null;
  isFlagged: boolean;
}

export type MeasuredPoint = ChartPoint & { value: number };

export type Interval = 'day' | 'week' | 'month' | 'quarter' | 'year';

/** Maximum number of markers that do not overlap in a narrow window. Fits ten years of quarters. */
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

/** A flagged point takes precedence over a larger unflagged one, so that grouping keeps flags. */
function selectHigherPoint(currentMaximum: ChartPoint, candidate: ChartPoint): ChartPoint {
  if (currentMaximum.isFlagged !== candidate.isFlagged)
    return currentMaximum.isFlagged ? currentMaximum : candidate;
  return (candidate.value ?? -Infinity) >= (currentMaximum.value ?? -Infinity)
    ? candidate
    : currentMaximum;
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
