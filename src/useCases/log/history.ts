import {
  addLocalDays,
  addLocalMonths,
  DAYS_PER_WEEK,
  getFirstDay,
  getWeekEnd,
  getWeekStart,
  toLocalDate,
  type LocalDate,
  type LocalMonth,
} from '@/domain/localDate';
import { getSessionDurationMs } from '@/domain/session';
import { getWeekProgress, type WeekProgress } from '@/domain/streak';
import { numberSets, type NumberedSet } from '@/domain/workoutSet';
import type { Services } from '@/services/services';

export interface HistoryMonth {
  month: LocalMonth;
  today: LocalDate;
  /** Covers the whole of every week that touches the month. */
  trainedDates: LocalDate[];
  weeks: WeekProgress[];
  /** Is the earliest training day of any month. */
  firstDate: LocalDate | null;
}

export interface HistoryDay {
  date: LocalDate;
  sets: NumberedSet[];
  durationMs: number;
}

export function getHistoryMonth(
  { database, clock }: Services,
  { month }: { month: LocalMonth },
): Promise<HistoryMonth> {
  const firstDay = getWeekStart(getFirstDay(month));
  const lastDay = getWeekEnd(addLocalDays(getFirstDay(addLocalMonths(month, 1)), -1));
  return database.read(async (repositories) => {
    const tallies = await repositories.weeks.listByDateRange(firstDay, lastDay);
    const targetHistory = await repositories.state.get('targetHistory');
    const weeks: WeekProgress[] = [];
    for (let week = firstDay; week < lastDay; week = addLocalDays(week, DAYS_PER_WEEK)) {
      weeks.push(getWeekProgress(week, tallies, targetHistory));
    }
    return {
      month,
      today: toLocalDate(clock.getNowMs()),
      trainedDates: await repositories.sessions.listTrainedDates(firstDay, lastDay),
      weeks,
      firstDate: (await repositories.sessions.findEarliest())?.localDate ?? null,
    };
  });
}

export function getHistoryDay(
  { database }: Services,
  { date }: { date: LocalDate },
): Promise<HistoryDay> {
  return database.read(async (repositories) => {
    const sessions = await repositories.sessions.listByDateRange(date, date);
    const sessionIds = sessions.map(({ id }) => id);
    return {
      date,
      sets: numberSets(await repositories.sets.listBySessions(sessionIds)),
      durationMs: sessions.reduce((sum, session) => sum + getSessionDurationMs(session), 0),
    };
  });
}
