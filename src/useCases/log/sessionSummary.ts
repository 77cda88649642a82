import type { Reader } from '@/database/reader';
import { listSessionSets } from '@/database/repositories/setRepository';
import { getSessionDurationMs, type Session } from '@/domain/session';
import { listExerciseIds } from '@/domain/workoutSet';
import type { ExerciseId } from '@/exercises/identifiers';

export interface SessionSummary {
  session: Session;
  setCount: number;
  /** In order of their first set. */
  exerciseIds: ExerciseId[];
  /** 0 for a session that was added to a past day. */
  durationMs: number;
}

export async function summarizeSession(reader: Reader, session: Session): Promise<SessionSummary> {
  const sets = await listSessionSets(reader, [session.id]);
  return {
    session,
    setCount: sets.length,
    exerciseIds: listExerciseIds(sets),
    durationMs: getSessionDurationMs(session),
  };
}
