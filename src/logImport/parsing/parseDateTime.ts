import { isExists } from 'date-fns';

import { fromWallClock } from '@/domain/timeZone';
import type { DateOrder } from '../sourceLog';
import { parseMonthName } from './monthNames';

export interface DateTime {
  timeMs: number;
  /** When it is false, timeMs is local noon. */
  hasTime: boolean;
}

interface CalendarDate {
  year: number;
  month: number;
  day: number;
}

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const NOON_SEC = 12 * 3600;
const DAY_SEC = 24 * 3600;
/** The serial number of 1 January 1970 in a spreadsheet. */
const UNIX_EPOCH_SERIAL = 25_569;

const SERIAL = /^(\d{5})(?:[.,](\d+))?$/;
const TIME_SUFFIX =
  /(?:T|,? (?:at |a |à |às |um )?)(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(Z|UTC|[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)[ .-]+(?:de )?([^\d\s.,-]+)[ .,-]+(?:de )?(\d{4}|\d\d)(?: г\.)?$/;
const NAME_THEN_DAY = /^([^\d\s.,-]+)[ .]+(\d\d?),? (\d{4})$/;

function createDate(year = '', month: string | number | null = '', day = ''): CalendarDate {
  return { year: Number(year.padStart(4, '20')), month: Number(month), day: Number(day) };
}

function parseSerialDate(dayText = ''): CalendarDate {
  const date = new Date((Number(dayText) - UNIX_EPOCH_SERIAL) * DAY_SEC * 1000);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

function parseCalendarDate(text: string, order: DateOrder): CalendarDate | null {
  const serial = SERIAL.exec(text);
  if (serial) return parseSerialDate(serial[1]);
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return createDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return order === 'dayFirst' ? createDate(year, second, first) : createDate(year, first, second);
  }
  const dayFirst = DAY_THEN_NAME.exec(text);
  if (dayFirst) return createDate(dayFirst[3], parseMonthName(dayFirst[2] ?? ''), dayFirst[1]);
  const nameFirst = NAME_THEN_DAY.exec(text);
  return nameFirst && createDate(nameFirst[3], parseMonthName(nameFirst[1] ?? ''), nameFirst[2]);
}

function isValidDate({ year, month, day }: CalendarDate): boolean {
  return year >= MIN_YEAR && year <= MAX_YEAR && isExists(year, month - 1, day);
}

function toLocalTimeMs({ year, month, day }: CalendarDate, secondOfDay: number): number {
  return fromWallClock(new Date(year, month - 1, day, 0, 0, secondOfDay));
}

function parseSecondOfDay([, hourText, minute, second, period]: RegExpExecArray): number | null {
  const clockHour = Number(hourText);
  if (clockHour > (period ? 12 : 23) || Number(minute) > 59 || Number(second) > 59) return null;
  const hour = period ? (clockHour % 12) + (period.toLowerCase() === 'p' ? 12 : 0) : clockHour;
  return hour * 3600 + Number(minute) * 60 + Number(second ?? 0);
}

function parseOffsetSec(zone: string): number {
  if (!/^[+-]/.test(zone)) return 0;
  const offsetSec = Number(zone.slice(1, 3)) * 3600 + Number(zone.slice(-2)) * 60;
  return zone.startsWith('-') ? -offsetSec : offsetSec;
}

/** A time without a zone is in the phone's zone. order applies only to a date like 01/02/2024. */
export function parseDateTime(sourceText: string, order: DateOrder): DateTime | null {
  const text = sourceText.normalize('NFKC').replace(/\s+/g, ' ').trim();
  const time = TIME_SUFFIX.exec(text);
  const date = parseCalendarDate(text.slice(0, time?.index), order);
  if (!date || !isValidDate(date)) return null;
  if (!time) {
    // The fraction of a serial number is its time of day.
    const serialSec = Math.round(Number(`0.${SERIAL.exec(text)?.[2] ?? 0}`) * DAY_SEC);
    return { timeMs: toLocalTimeMs(date, serialSec || NOON_SEC), hasTime: serialSec > 0 };
  }
  const secondOfDay = parseSecondOfDay(time);
  if (secondOfDay === null) return null;
  const zone = time[5];
  const timeMs = zone
    ? Date.UTC(date.year, date.month - 1, date.day, 0, 0, secondOfDay - parseOffsetSec(zone))
    : toLocalTimeMs(date, secondOfDay);
  return { timeMs, hasTime: true };
}
