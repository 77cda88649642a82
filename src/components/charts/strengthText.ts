import { format } from 'date-fns';

import { addLocalMonths, getMonth, toDate, type LocalDate } from '@/domain/localDate';
import type { StrengthSeries } from '@/domain/progress/progressSeries';
import type { EffortKind } from '@/domain/progress/strength';
import type { WeightUnit } from '@/domain/weight';
import type { LoggingMode } from '@/exercises/library/exercise';
import { formatCalendarDate } from '@/ui/format/formatDate';
import { formatEffort } from '@/ui/format/formatRecord';

const MONTHS_PER_YEAR = 12;

export function getSeriesTitle(kind: EffortKind, loggingMode: LoggingMode): string {
  const weightTitles: Partial<Record<LoggingMode, string>> = {
    assisted: 'Least assistance',
    bodyweight: 'Most added weight',
  };
  const titles: Record<EffortKind, string> = {
    estimatedMax: 'Estimated 1RM',
    weight: weightTitles[loggingMode] ?? 'Heaviest set',
    volume: 'Best set volume',
    reps: 'Most reps',
    duration: 'Longest time',
    distance: 'Longest distance',
  };
  return titles[kind];
}

/** Returns "on 4 January" within this month, and otherwise "in November" or "in March 2025". */
function formatPastDate(date: LocalDate, today: LocalDate): string {
  const month = getMonth(date);
  if (month === getMonth(today)) return `on ${formatCalendarDate(date, today)}`;
  const isRecent = month > addLocalMonths(getMonth(today), -MONTHS_PER_YEAR);
  return `in ${format(toDate(date), isRecent ? 'MMMM' : 'MMMM yyyy')}`;
}

export interface Trend {
  /** Is the sign of the last value less the first. */
  direction: number;
  text: string;
}

/** Compares the last point with the first: "Up from 111 kg in November". Null for one point. */
export function describeTrend(
  { kind, points }: StrengthSeries,
  unit: WeightUnit,
  today: LocalDate,
): Trend | null {
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last || first === last) return null;
  const firstText = formatEffort(kind, first.value, unit);
  const dateText = formatPastDate(first.set.localDate, today);
  if (firstText === formatEffort(kind, last.value, unit)) {
    return { direction: 0, text: `Same as ${dateText}` };
  }
  const direction = Math.sign(last.value - first.value);
  return { direction, text: `${direction > 0 ? 'Up' : 'Down'} from ${firstText} ${dateText}` };
}
