import { addDays, addMonths, lightFormat, startOfISOWeek } from 'date-fns';

import { fromWallClock, toWallClock } from './timeZone';

/** The format is YYYY-MM-DD, so lexical order equals chronological order. */
export type LocalDate = string;
/** The format is YYYY-MM. */
export type LocalMonth = string;

export const DAYS_PER_WEEK = 7;

const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const NOON_HOUR = 12;

/** The inverse of toDate. */
export function fromDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the calendar day of timeMs in the phone's current time zone. */
export function toLocalDate(timeMs: number): LocalDate {
  return fromDate(toWallClock(timeMs));
}

/** Returns local noon, because daylight saving skips or repeats midnight in some time zones. */
export function toDate(date: LocalDate): Date {
  const year = Number(date.slice(0, 4));
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return new Date(year, monthIndex, Number(date.slice(8, 10)), NOON_HOUR);
}

/** Returns the time of noon on date in the phone's current time zone. */
export function getNoonMs(date: LocalDate): number {
  return fromWallClock(toDate(date));
}

export function isLocalDate(text: string): boolean {
  return LOCAL_DATE_PATTERN.test(text) && fromDate(toDate(text)) === text;
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDate(addDays(toDate(date), dayCount));
}

/** Returns the Monday of the week that contains date. */
export function getWeekStart(date: LocalDate): LocalDate {
  return fromDate(startOfISOWeek(toDate(date)));
}

/** Returns the Sunday of the week that contains date. */
export function getWeekEnd(date: LocalDate): LocalDate {
  return addLocalDays(getWeekStart(date), DAYS_PER_WEEK - 1);
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function getFirstDay(month: LocalMonth): LocalDate {
  return `${month}-01`;
}

export function addLocalMonths(month: LocalMonth, monthCount: number): LocalMonth {
  return getMonth(fromDate(addMonths(toDate(getFirstDay(month)), monthCount)));
}
