import { differenceInCalendarDays } from 'date-fns';

import { addLocalDays, DAYS_PER_WEEK, toDate, type LocalDate } from '@/domain/localDate';
import type { WeekTally } from '@/domain/progress/streak';

export const WEEKS_PER_ROW = 52;

const DAYS_PER_MONTH = 30.44;
const NUMBER_WORDS = [
  'Two',
  'Three',
  'Four',
  'Five',
  'Six',
  'Seven',
  'Eight',
  'Nine',
  'Ten',
  'Eleven',
];

export interface HistoryYear {
  /** Reads "2025" or "2024–25". */
  label: string;
  workoutCount: number;
  /** Holds WEEKS_PER_ROW items. Null is a week outside the history or without a session. */
  weeks: (WeekTally | null)[];
}

function countDays(firstDate: LocalDate, lastDate: LocalDate): number {
  return differenceInCalendarDays(toDate(lastDate), toDate(firstDate));
}

/** Splits ascending weeks into rows that end at the last week. A row without a session is left out. */
export function listHistoryYears(weeks: WeekTally[]): HistoryYear[] {
  const trainedWeeks = weeks.filter(({ sessionCount }) => sessionCount > 0);
  const lastWeek = trainedWeeks.at(-1)?.weekStart ?? '';
  const rows = new Map<number, (WeekTally | null)[]>();
  for (const week of trainedWeeks) {
    const age = countDays(week.weekStart, lastWeek) / DAYS_PER_WEEK;
    const rowAge = Math.floor(age / WEEKS_PER_ROW);
    const row = rows.get(rowAge) ?? Array<WeekTally | null>(WEEKS_PER_ROW).fill(null);
    row[WEEKS_PER_ROW - 1 - (age % WEEKS_PER_ROW)] = week;
    rows.set(rowAge, row);
  }
  return [...rows.values()].map((row) => {
    const rowWeeks = row.filter((week) => week !== null);
    // A week belongs to the year of its Thursday.
    const [first, last] = [rowWeeks[0]!, rowWeeks.at(-1)!].map(({ weekStart }) =>
      addLocalDays(weekStart, 3).slice(0, 4),
    );
    return {
      label: first === last ? first! : `${first}–${last!.slice(2)}`,
      workoutCount: rowWeeks.reduce((sum, { sessionCount }) => sum + sessionCount, 0),
      weeks: row,
    };
  });
}

/** Rounds to whole months, and then down to whole years unless only one month is missing. */
export function formatHistoryTitle(firstDate: LocalDate, lastDate: LocalDate): string {
  const monthCount = Math.round(countDays(firstDate, lastDate) / DAYS_PER_MONTH);
  const yearCount = Math.floor((monthCount + 1) / 12);
  if (monthCount < 2) return 'Your history is here';
  if (yearCount === 0) return `${NUMBER_WORDS[monthCount - 2]} months, all here`;
  if (yearCount === 1)
    return monthCount <= 12 ? 'A year, all here' : `${monthCount} months, all here`;
  return `${NUMBER_WORDS[yearCount - 2] ?? yearCount} years, all here`;
}
