import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { getSessionDurationMs, type Session } from '@/domain/session';
import { listExerciseIds } from '@/domain/workoutSet';
import type { ProfileId } from '@/exercises/identifiers';

export interface SessionSummary {
  session: Session;
  setCount: number;
  /** Exercises are in order of their first set. */
  exerciseIds: ProfileId[];
  /** Is 0 for a session that was added to a past day. */
  durationMs: number;
}

export async function summarizeSession(
  repositories: ReadRepositories,
  session: Session,
): Promise<SessionSummary> {
  const sets = await repositories.sets.listBySessions([session.id]);
  return {
    session,
    setCount: sets.length,
    exerciseIds: listExerciseIds(sets),
    durationMs: getSessionDurationMs(session),
  };
}
