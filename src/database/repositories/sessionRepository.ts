import { Q } from '@nozbe/watermelondb';

import type { LocalDate } from '@/domain/localDate';
import { getLastActivityMs, isSessionActive, type Session } from '@/domain/session';
import type { Reader } from '../reader';
import { sessionsTable } from '../tables';
import type { Transaction } from '../transaction';

const HAS_SETS = Q.where('lastSetAtMs', Q.notEq(null));

/** Returns the session that has not been ended, even when it has timed out. */
export function findOpenSession(reader: Reader): Promise<Session | null> {
  return reader.findFirst(sessionsTable, Q.where('endedAtMs', null));
}

export async function findActiveSession(reader: Reader, nowMs: number): Promise<Session | null> {
  const session = await findOpenSession(reader);
  return session && isSessionActive(session, nowMs) ? session : null;
}

/** Ends session, or deletes it when it has no set. */
export function endSession(transaction: Transaction, session: Session, endedAtMs: number): void {
  if (session.lastSetAtMs === null) transaction.delete(sessionsTable, [session.id]);
  else transaction.update(sessionsTable, { ...session, endedAtMs, restTimer: null });
}

/** Ends a session that has timed out. Returns the active session. */
export async function expireSession(
  transaction: Transaction,
  nowMs: number,
): Promise<Session | null> {
  const session = await findOpenSession(transaction);
  if (!session || isSessionActive(session, nowMs)) return session;
  endSession(transaction, session, getLastActivityMs(session));
  return null;
}

/** Returns the sessions with sets from firstDate to lastDate, oldest first. */
export async function listSessions(
  reader: Reader,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<Session[]> {
  const sessions = await reader.list(
    sessionsTable,
    Q.where('localDate', Q.gte(firstDate)),
    Q.where('localDate', Q.lte(lastDate)),
    HAS_SETS,
  );
  return sessions.sort((first, second) => first.startedAtMs - second.startedAtMs);
}

/** Returns the dates from firstDate to lastDate that have a set. */
export async function listTrainedDates(
  reader: Reader,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<LocalDate[]> {
  const sessions = await listSessions(reader, firstDate, lastDate);
  return [...new Set(sessions.map((session) => session.localDate))].sort();
}

/** Returns the sessions with sets, newest first. */
export function listLatestSessions(reader: Reader, maxCount: number): Promise<Session[]> {
  return reader.list(sessionsTable, HAS_SETS, Q.sortBy('startedAtMs', Q.desc), Q.take(maxCount));
}

export function findFirstSession(reader: Reader): Promise<Session | null> {
  return reader.findFirst(sessionsTable, HAS_SETS, Q.sortBy('localDate'));
}

/** Awaits onPage for all sessions with sets, oldest first, without holding them all in memory. */
export async function forEachSessionPage(
  reader: Reader,
  onPage: (sessions: Session[]) => Promise<void>,
): Promise<void> {
  const pageSize = 50;
  const order = [Q.sortBy('startedAtMs'), Q.sortBy('id')];
  for (let offset = 0; ; offset += pageSize) {
    const page = [Q.skip(offset), Q.take(pageSize)];
    const sessions = await reader.list(sessionsTable, HAS_SETS, ...order, ...page);
    if (sessions.length === 0) return;
    await onPage(sessions);
  }
}
