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
import { compareSetTimes, type NumberedSet } from '@/domain/log/workoutSet';
import type { WorkoutView } from '@/domain/log/workoutView';
import { getWeekProgress, type WeekProgress } from '@/domain/progress/streak';
import type { Services } from '@/services/services';
import { readWorkoutView } from './getWorkout';

export interface HistoryMonth {
  month: LocalMonth;
  today: LocalDate;
  /** Covers the whole of every week that touches the month. */
  trainedDates: LocalDate[];
  weeks: WeekProgress[];
  /** Is the earliest training day of any month. */
  firstDate: LocalDate | null;
  /** Is today, or the latest training day when that is later. */
  lastDate: LocalDate;
}

export interface HistoryDay {
  date: LocalDate;
  /** Holds the logged sets of each session, oldest session first. */
  workouts: WorkoutView[];
  /** Holds the same sets in recording order. */
  sets: NumberedSet[];
  /** Is null unless the active session, of any date, has an exercise. */
  activeSessionId: string | null;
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
    const today = toLocalDate(clock.getNowMs());
    const [latestSession] = await repositories.sessions.listLatest(1);
    return {
      month,
      today,
      lastDate: latestSession && latestSession.localDate > today ? latestSession.localDate : today,
      trainedDates: await repositories.sessions.listTrainedDates(firstDay, lastDay),
      weeks,
      firstDate: (await repositories.sessions.findEarliest())?.localDate ?? null,
    };
  });
}

export function getHistoryDay(
  { clock, database }: Services,
  { date }: { date: LocalDate },
): Promise<HistoryDay> {
  return database.read(async (repositories) => {
    const sessions = await repositories.sessions.listByDateRange(date, date);
    const nowMs = clock.getNowMs();
    const workouts = await Promise.all(
      sessions.map((session) => readWorkoutView(repositories, session, { isActive: false, nowMs })),
    );
    const rows = workouts.flatMap(({ exercises }) => exercises.flatMap((entry) => entry.rows));
    const activeSession = await repositories.sessions.findActive(nowMs);
    const isStarted =
      activeSession && (activeSession.exercises.length > 0 || activeSession.lastSetAtMs !== null);
    return {
      date,
      workouts,
      sets: rows
        .flatMap(({ set, setNumber }) => (set ? { set, setNumber } : []))
        .sort((first, second) => compareSetTimes(first.set, second.set)),
      activeSessionId: isStarted ? activeSession.id : null,
    };
  });
}
