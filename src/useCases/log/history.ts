import {
  findFirstSession,
  listSessions,
  listTrainedDates,
} from '@/database/repositories/sessionRepository';
import { listSessionSets } from '@/database/repositories/setRepository';
import { readState } from '@/database/repositories/stateRepository';
import { listWeeks } from '@/database/repositories/weekRepository';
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
  /** The earliest training day of any month. */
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
  return database.read(async (reader) => {
    const tallies = await listWeeks(reader, firstDay, lastDay);
    const targetHistory = await readState(reader, 'targetHistory');
    const weeks: WeekProgress[] = [];
    for (let week = firstDay; week < lastDay; week = addLocalDays(week, DAYS_PER_WEEK)) {
      weeks.push(getWeekProgress(week, tallies, targetHistory));
    }
    return {
      month,
      today: toLocalDate(clock.getNowMs()),
      trainedDates: await listTrainedDates(reader, firstDay, lastDay),
      weeks,
      firstDate: (await findFirstSession(reader))?.localDate ?? null,
    };
  });
}

export function getHistoryDay(
  { database }: Services,
  { date }: { date: LocalDate },
): Promise<HistoryDay> {
  return database.read(async (reader) => {
    const sessions = await listSessions(reader, date, date);
    const sessionIds = sessions.map(({ id }) => id);
    return {
      date,
      sets: numberSets(await listSessionSets(reader, sessionIds)),
      durationMs: sessions.reduce((sum, session) => sum + getSessionDurationMs(session), 0),
    };
  });
}
