import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { getFutureCutoffMs, type Session } from '@/domain/log/session';
import { createWorkoutRows, type WorkoutRow } from '@/domain/log/workoutView';
import { summarizeRecords, type ExerciseRecords } from '@/domain/progress/records';
import type { ExerciseId } from '@/exercises/library/exercise';
import type { Services } from '@/services/services';

/** This many sessions fill the exercise page when it opens. */
export const INITIAL_SESSION_COUNT = 5;

export interface ExerciseHistory {
  /** Starts with the newest. Every row is logged. */
  sessions: { session: Session; rows: WorkoutRow[] }[];
  hasMore: boolean;
}

/** Returns every exercise that has a set, latest first. A set dated in the future is not the latest. */
export async function readRecentExerciseIds(
  repositories: ReadRepositories,
  nowMs: number,
): Promise<ExerciseId[]> {
  const untilMs = getFutureCutoffMs(nowMs);
  const usages = await Promise.all(
    (await repositories.exerciseUsage.listAll()).map(async ({ id, lastSetAtMs }) => {
      if (lastSetAtMs <= untilMs) return { id, lastSetAtMs };
      const set = await repositories.sets.findLatest(id, { untilMs });
      return { id, lastSetAtMs: set?.performedAtMs ?? 0 };
    }),
  );
  return usages.sort((first, second) => second.lastSetAtMs - first.lastSetAtMs).map(({ id }) => id);
}

export function listRecentExerciseIds({ clock, database }: Services): Promise<ExerciseId[]> {
  return database.read((repositories) => readRecentExerciseIds(repositories, clock.getNowMs()));
}

/** Returns the exercise's latest sessionCount sessions that are not dated in the future. */
export function getExerciseHistory(
  { clock, database }: Services,
  { exerciseId, sessionCount }: { exerciseId: ExerciseId; sessionCount: number },
): Promise<ExerciseHistory> {
  return database.read(async (repositories) => {
    const sessions: ExerciseHistory['sessions'] = [];
    let untilMs = getFutureCutoffMs(clock.getNowMs());
    for (;;) {
      const latestSet = await repositories.sets.findLatest(exerciseId, { untilMs });
      if (!latestSet || sessions.length === sessionCount) {
        return { sessions, hasMore: latestSet !== null };
      }
      const session = await repositories.sessions.find(latestSet.sessionId);
      const sets = await repositories.sets.listBySessionExercise(latestSet.sessionId, exerciseId);
      const recordEntries = await repositories.records.listBySessions([latestSet.sessionId]);
      if (session) sessions.push({ session, rows: createWorkoutRows(sets, recordEntries) });
      untilMs = Math.min(...sets.map(({ performedAtMs }) => performedAtMs)) - 1;
    }
  });
}

export function getExerciseRecords(
  { database }: Services,
  { exerciseId }: { exerciseId: ExerciseId },
): Promise<ExerciseRecords> {
  return database.read(async ({ exercises, records }) => {
    const { loggingMode } = await exercises.get(exerciseId);
    return summarizeRecords(await records.listStanding(exerciseId), loggingMode);
  });
}
