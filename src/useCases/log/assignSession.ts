import type { Reader } from '@/database/reader';
import { expireSession, listSessions } from '@/database/repositories/sessionRepository';
import { readState } from '@/database/repositories/stateRepository';
import { changeSessionCount } from '@/database/repositories/weekRepository';
import { sessionsTable } from '@/database/tables';
import type { Transaction } from '@/database/transaction';
import { addLocalDays, toDate, toLocalDate, type LocalDate } from '@/domain/localDate';
import {
  createSession,
  SESSION_TIMEOUT_MS,
  wasSessionActive,
  type Session,
} from '@/domain/session';
import type { WorkoutSet } from '@/domain/workoutSet';
import type { Services } from '@/services/services';

interface SetTiming {
  /** A day chosen in History. */
  date?: LocalDate;
  /** When the recording ended. */
  recordedAtMs?: number;
}

type SessionAssignment = Pick<WorkoutSet, 'sessionId' | 'localDate' | 'performedAtMs'>;

/** A session that has timed out may not have its end stored yet. */
function toEndedSession(session: Session): Session {
  return { ...session, endedAtMs: session.endedAtMs ?? session.lastSetAtMs };
}

/** Returns the session that a set on date joins, or with no date a set done now. */
export async function findSessionToJoin(
  reader: Reader,
  activeSession: Session | null,
  date: LocalDate | undefined,
): Promise<Session | null> {
  if (date === undefined || activeSession?.localDate === date) return activeSession;
  const session = (await listSessions(reader, date, date)).at(-1);
  return session ? toEndedSession(session) : null;
}

/** Returns the session that was active when a recording ended. */
async function findRecordingSession(
  reader: Reader,
  activeSession: Session | null,
  { recordedAtMs, nowMs }: { recordedAtMs: number; nowMs: number },
): Promise<Session | null> {
  if (activeSession && activeSession.startedAtMs <= recordedAtMs) return activeSession;
  const date = toLocalDate(recordedAtMs);
  const sessions = await listSessions(reader, addLocalDays(date, -1), date);
  const session = sessions.findLast((ended) => wasSessionActive(ended, recordedAtMs, nowMs));
  return session ? toEndedSession(session) : null;
}

/** Finds or creates the session of a new set, and updates that session and its week. */
export async function assignSession(
  { database, clock }: Services,
  transaction: Transaction,
  { date: chosenDate, recordedAtMs }: SetTiming,
): Promise<SessionAssignment> {
  const nowMs = clock.getNowMs();
  const today = toLocalDate(nowMs);
  if (chosenDate !== undefined && chosenDate > today) {
    throw new Error(`date is ${chosenDate}; expected ${today} or earlier.`);
  }
  const isOldRecording = recordedAtMs !== undefined && nowMs - recordedAtMs >= SESSION_TIMEOUT_MS;
  const date = isOldRecording ? toLocalDate(recordedAtMs) : chosenDate;
  const isLive = !isOldRecording && (date === undefined || date === today);
  const timeMs = recordedAtMs ?? (isLive ? nowMs : toDate(date ?? today).getTime());

  const activeSession = await expireSession(transaction, nowMs);
  const recordingSession =
    recordedAtMs === undefined
      ? null
      : await findRecordingSession(transaction, activeSession, { recordedAtMs, nowMs });
  const joinedSession =
    recordingSession ?? (await findSessionToJoin(transaction, activeSession, date));
  const canOpenSession = isLive && activeSession === null;
  const session = joinedSession ?? {
    ...createSession(database.createId(), timeMs),
    endedAtMs: canOpenSession ? null : timeMs,
  };

  // A set added to an ended session has no time of its own, so it follows the last one.
  const nextTimeMs = (session.lastSetAtMs ?? session.startedAtMs - 1) + 1;
  const isOpen = session.endedAtMs === null;
  const performedAtMs = isOpen && isLive ? Math.max(timeMs, nextTimeMs) : nextTimeMs;
  const { restDurationSec } = await readState(transaction, 'settings');
  const restTimer = { startedAtMs: timeMs, endsAtMs: timeMs + restDurationSec * 1000 };
  await transaction.upsert(sessionsTable, {
    ...session,
    lastSetAtMs: performedAtMs,
    restTimer: isOpen && restTimer.endsAtMs > nowMs ? restTimer : null,
  });
  if (session.lastSetAtMs === null) await changeSessionCount(transaction, session.localDate, 1);
  return { sessionId: session.id, localDate: session.localDate, performedAtMs };
}
