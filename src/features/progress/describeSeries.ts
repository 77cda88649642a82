import { format } from 'date-fns';

import { getMonth, toDate, type LocalDate } from '@/domain/localDate';
import { formatCount } from '@/ui/format/formatCount';
import { formatCalendarDate } from '@/ui/format/formatDate';
import { isMeasured, type ChartPoint, type Interval, type MeasuredPoint } from './chartPoints';
import type { ChartSeries } from './chartSeries';

const isTopSet = ({ key }: ChartSeries): boolean => key === 'topSet';

export function formatPointValue(series: ChartSeries, { value }: ChartPoint): string {
  if (value === null) return isTopSet(series) ? 'Bodyweight' : 'Not measured';
  return [series.formatValue(value), series.unitLabel].filter(Boolean).join(' ');
}

/** Returns "from 19° in November", or the date when the series has one measured point. */
export function describeChange(
  series: ChartSeries,
  latest: MeasuredPoint,
  today: LocalDate,
): string {
  const first = series.points.find(isMeasured) ?? latest;
  const dateText = formatCalendarDate(first.localDate, today);
  if (first === latest) return dateText;
  const valueText = formatPointValue(series, first);
  if (getMonth(first.localDate) === getMonth(today)) return `from ${valueText} on ${dateText}`;
  const previousYearMonth = `${Number(today.slice(0, 4)) - 1}${today.slice(4, 7)}`;
  const pattern = getMonth(first.localDate) > previousYearMonth ? 'MMMM' : 'MMMM yyyy';
  return `from ${valueText} in ${format(toDate(first.localDate), pattern)}`;
}

/** The text alternative of a chart. */
export function describeSeries(
  series: ChartSeries,
  latest: MeasuredPoint,
  today: LocalDate,
): string {
  const measuredPoints = series.points.filter(isMeasured);
  const flagCount = measuredPoints.filter(({ isFlagged }) => isFlagged).length;
  const extent = isTopSet(series)
    ? formatCount(measuredPoints.length, 'day')
    : `${formatCount(measuredPoints.length, 'set')}, ${flagCount} flagged`;
  const change = describeChange(series, latest, today);
  return `${series.name} chart of ${extent}. Latest ${formatPointValue(series, latest)}, ${change}.`;
}

export function listChartNotes(
  series: ChartSeries,
  points: readonly ChartPoint[],
  interval: Interval | null,
): string[] {
  const notes: string[] = [];
  if (points.length === 1)
    notes.push(`One more ${isTopSet(series) ? 'training day' : 'analysed set'} starts the line.`);
  if (interval)
    notes.push(`Shows the ${isTopSet(series) ? 'top' : 'worst'} set of each ${interval}.`);
  if (!points.every(isMeasured)) {
    notes.push(isTopSet(series) ? 'Gaps are bodyweight days.' : 'Gaps could not be measured.');
  }
  return notes;
}
