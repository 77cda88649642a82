import { toDate, toLocalDate, type LocalDate } from '@/domain/localDate';
import type { WorkoutSet } from '@/domain/workoutSet';
import type { ProfileId } from '@/exercises/identifiers';
import type { Services } from '@/services/services';
import { findSessionToJoin } from './assignSession';

export interface SetEntryDefaults {
  /** Is the number that the new set will have, from 1. */
  setNumber: number;
  /** Is the set to prefill from: the last one in this session, or else lastTimeSet. */
  previousSet: WorkoutSet | null;
  /** Is the set with the same number in the previous session, or else that session's last. */
  lastTimeSet: WorkoutSet | null;
}

export function getSetEntryDefaults(
  { database, clock }: Services,
  { exerciseId, date }: { exerciseId: ProfileId; date?: LocalDate },
): Promise<SetEntryDefaults> {
  return database.read(async (repositories) => {
    const nowMs = clock.getNowMs();
    const session = await findSessionToJoin(
      repositories,
      await repositories.sessions.findActive(nowMs),
      date,
    );
    const sets = session
      ? await repositories.sets.listBySessionExercise(session.id, exerciseId)
      : [];
    const isPastDay = date !== undefined && date < toLocalDate(nowMs);
    const previousSessionSets = await repositories.sets.listFromPreviousSession(exerciseId, {
      sessionId: session?.id ?? null,
      untilMs: isPastDay ? toDate(date).getTime() : undefined,
    });
    const lastTimeSet = previousSessionSets[sets.length] ?? previousSessionSets.at(-1) ?? null;
    return { setNumber: sets.length + 1, previousSet: sets.at(-1) ?? lastTimeSet, lastTimeSet };
  });
}

export function getLatestSet(
  { database }: Services,
  { exerciseId }: { exerciseId: ProfileId },
): Promise<WorkoutSet | null> {
  return database.read(({ sets }) => sets.findLatest(exerciseId));
}
