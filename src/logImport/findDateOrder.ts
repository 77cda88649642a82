import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { LogFileError } from './logFileError';
import { parseDateTime } from './parsing/parseDateTime';
import type { DateOrder, SourceWorkout } from './sourceLog';

export interface DateQuestion {
  text: string;
  dayFirstDate: LocalDate;
  monthFirstDate: LocalDate;
}

/** Returns the order that the file's dates prove, or a date whose two readings differ. */
export function findDateOrder(workouts: SourceWorkout[]): DateOrder | DateQuestion {
  let dayFirstText: string | undefined;
  let monthFirstText: string | undefined;
  let question: DateQuestion | undefined;
  for (const { startText: text } of workouts) {
    const dayFirst = parseDateTime(text, 'dayFirst');
    const monthFirst = parseDateTime(text, 'monthFirst');
    if (dayFirst && !monthFirst) dayFirstText ??= text;
    if (monthFirst && !dayFirst) monthFirstText ??= text;
    if (!dayFirst || !monthFirst || dayFirst.timeMs === monthFirst.timeMs) continue;
    question ??= {
      text,
      dayFirstDate: toLocalDate(dayFirst.timeMs),
      monthFirstDate: toLocalDate(monthFirst.timeMs),
    };
  }
  if (dayFirstText && monthFirstText) {
    throw new LogFileError(
      { cause: 'mixedDateOrder', dayFirstText, monthFirstText },
      `The dates are in two orders: "${dayFirstText}" has the day first, and "${monthFirstText}" the month.`,
    );
  }
  return monthFirstText ? 'monthFirst' : dayFirstText ? 'dayFirst' : (question ?? 'dayFirst');
}
