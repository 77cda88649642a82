import { differenceInCalendarDays, format, isSameYear } from 'date-fns';

import { DAYS_PER_WEEK, toDate, type LocalDate } from '@/domain/localDate';

/** The narrow names of the weekdays, from Monday. */
export const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

/** Returns "1 February". */
export function formatDayAndMonth(date: LocalDate): string {
  return format(toDate(date), 'd MMMM');
}

/** Returns "Monday". */
export function formatWeekday(date: LocalDate): string {
  return format(toDate(date), 'EEEE');
}

/** Returns "25 January", with the year when it is not the year of today. */
export function formatCalendarDate(date: LocalDate, today: LocalDate): string {
  const isCurrentYear = isSameYear(toDate(date), toDate(today));
  return isCurrentYear ? formatDayAndMonth(date) : format(toDate(date), 'd MMMM yyyy');
}

/** Returns "Today", "25 Jan", or "25 Jan 2026" when it is not the year of today. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  return format(toDate(date), isSameYear(toDate(date), toDate(today)) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "Monday 25 January", with the year when it is not the year of today. */
export function formatLongDate(date: LocalDate, today: LocalDate): string {
  return `${formatWeekday(date)} ${formatCalendarDate(date, today)}`;
}

/** Returns "Today", "Yesterday", a weekday of the last six days, or the calendar date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = differenceInCalendarDays(toDate(today), toDate(date));
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount > 1 && dayCount < DAYS_PER_WEEK) return formatWeekday(date);
  return formatCalendarDate(date, today);
}
