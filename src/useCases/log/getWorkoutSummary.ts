import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { getWeekStart } from '@/domain/localDate';
import type { Routine } from '@/domain/log/routine';
import { getSessionDurationMs, hasTimedOut } from '@/domain/log/session';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import { sumWorkoutTotals, type WorkoutTotals, type WorkoutView } from '@/domain/log/workoutView';
import { findHeadlineRecord, type RecordMark } from '@/domain/progress/records';
import {
  computeStreak,
  getPreviousWeek,
  getWeekProgress,
  type WeekProgress,
} from '@/domain/progress/streak';
import type { Exercise } from '@/exercises/library/exercise';
import type { Services } from '@/services/services';
import { readWorkoutView } from './getWorkout';

export interface WorkoutRecord {
  exercise: Exercise;
  set: WorkoutSet;
  /** Holds the record as it stood before this workout. */
  mark: RecordMark;
}

/** volume is in the unit of the settings. */
export interface WorkoutSummary extends WorkoutTotals {
  workout: WorkoutView;
  durationMs: number;
  /** Holds the most notable record of each exercise. */
  records: WorkoutRecord[];
  /** Is the week of the session, which may have ended since. */
  week: WeekProgress;
  streakWeekCount: number;
  canReopen: boolean;
  /** Is the routine that the session was started from. */
  routine: Routine | null;
}

async function listWorkoutRecords(
  repositories: ReadRepositories,
  { session, exercises }: WorkoutView,
): Promise<WorkoutRecord[]> {
  const entries = await repositories.records.listBySessions([session.id]);
  return exercises.flatMap(({ exercise, rows }) => {
    const record = findHeadlineRecord(
      entries.filter(({ exerciseId }) => exerciseId === exercise.id),
      exercise.loggingMode,
    );
    const set = rows.find(({ id }) => id === record?.setId)?.set;
    return record && set ? { exercise, set, mark: record.mark } : [];
  });
}

/** Summarises the logged sets of a session. Returns null when it is not stored. */
export function getWorkoutSummary(
  { clock, database }: Services,
  { sessionId }: { sessionId: string },
): Promise<WorkoutSummary | null> {
  return database.read(async (repositories) => {
    const nowMs = clock.getNowMs();
    const session = await repositories.sessions.find(sessionId);
    if (!session) return null;
    const workout = await readWorkoutView(repositories, session, { isActive: false, nowMs });
    const weekStart = getWeekStart(session.localDate);
    const weeks = await repositories.weeks.listByDateRange(getPreviousWeek(weekStart), weekStart);
    const activeSession = await repositories.sessions.findActive(nowMs);
    return {
      ...sumWorkoutTotals(workout, (await repositories.state.getSettings()).unit),
      workout,
      durationMs: getSessionDurationMs(session),
      records: await listWorkoutRecords(repositories, workout),
      week: getWeekProgress(weekStart, weeks, await repositories.state.get('targetHistory')),
      streakWeekCount: computeStreak(weeks, session.localDate),
      canReopen: activeSession === null && !hasTimedOut(session, nowMs),
      routine:
        session.routineId === null ? null : await repositories.routines.find(session.routineId),
    };
  });
}
