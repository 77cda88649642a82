import type { ReadRepositories, Repositories } from '@/database/repositories/createRepositories';
import { getOldRecordingDate } from '@/domain/draft';
import { addLocalDays, toDate, toLocalDate, type LocalDate } from '@/domain/localDate';
import { createSession, wasSessionActive, type Session } from '@/domain/session';
import type { WorkoutSet } from '@/domain/workoutSet';
import type { Services } from '@/services/services';

interface SetTiming {
  /** Is the day chosen in History. */
  date?: LocalDate;
  /** Is the time at which the recording ended. */
  recordedAtMs?: number;
}

type SessionAssignment = Pick<WorkoutSet, 'sessionId' | 'localDate' | 'performedAtMs'>;

/** A session that has timed out may not have its end stored yet. */
function toEndedSession(session: Session): Session {
  return { ...session, endedAtMs: session.endedAtMs ?? session.lastSetAtMs };
}

/** Returns the session that a set on date joins, or with no date a set done now. */
export async function findSessionToJoin(
  repositories: ReadRepositories,
  activeSession: Session | null,
  date: LocalDate | undefined,
): Promise<Session | null> {
  if (date === undefined || activeSession?.localDate === date) return activeSession;
  const session = (await repositories.sessions.listByDateRange(date, date)).at(-1);
  return session ? toEndedSession(session) : null;
}

/** Returns the session that was active when a recording ended. */
async function findRecordingSession(
  repositories: ReadRepositories,
  activeSession: Session | null,
  { recordedAtMs, nowMs }: { recordedAtMs: number; nowMs: number },
): Promise<Session | null> {
  if (activeSession && activeSession.startedAtMs <= recordedAtMs) return activeSession;
  const date = toLocalDate(recordedAtMs);
  const sessions = await repositories.sessions.listByDateRange(addLocalDays(date, -1), date);
  const session = sessions.findLast((endedSession) =>
    wasSessionActive(endedSession, recordedAtMs, nowMs),
  );
  return session ? toEndedSession(session) : null;
}

/** Finds or creates the session of a new set, and updates its lastSetAtMs and restTimer. */
export async function assignSession(
  { database, clock }: Services,
  repositories: Repositories,
  { date: chosenDate, recordedAtMs }: SetTiming,
): Promise<SessionAssignment> {
  const nowMs = clock.getNowMs();
  const today = toLocalDate(nowMs);
  if (chosenDate !== undefined && chosenDate > today) {
    throw new Error(`date is ${chosenDate}; expected ${today} or earlier.`);
  }
  const oldRecordingDate = getOldRecordingDate(recordedAtMs, nowMs);
  const date = oldRecordingDate ?? chosenDate;
  const isLive = oldRecordingDate === undefined && (date === undefined || date === today);
  const timeMs = recordedAtMs ?? (isLive ? nowMs : toDate(date ?? today).getTime());

  const activeSession = await repositories.sessions.endIfTimedOut(nowMs);
  const recordingSession =
    recordedAtMs === undefined
      ? null
      : await findRecordingSession(repositories, activeSession, { recordedAtMs, nowMs });
  const joinedSession =
    recordingSession ?? (await findSessionToJoin(repositories, activeSession, date));
  const canOpenSession = isLive && activeSession === null;
  const session = joinedSession ?? {
    ...createSession(database.createId(), timeMs),
    endedAtMs: canOpenSession ? null : timeMs,
  };

  // A set added to an ended session has no time of its own, so it follows the last one.
  const nextTimeMs = (session.lastSetAtMs ?? session.startedAtMs - 1) + 1;
  const isOpen = session.endedAtMs === null;
  const performedAtMs = isOpen && isLive ? Math.max(timeMs, nextTimeMs) : nextTimeMs;
  const { restDurationSec } = await repositories.state.getSettings();
  const restTimer = { startedAtMs: timeMs, endsAtMs: timeMs + restDurationSec * 1000 };
  const fields = {
    lastSetAtMs: performedAtMs,
    restTimer: isOpen && restTimer.endsAtMs > nowMs ? restTimer : null,
  };
  if (joinedSession) repositories.sessions.update(joinedSession, fields);
  else repositories.sessions.insert({ ...session, ...fields });
  return { sessionId: session.id, localDate: session.localDate, performedAtMs };
}
