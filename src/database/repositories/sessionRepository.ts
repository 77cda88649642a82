import { Q } from '@nozbe/watermelondb';

import type { LocalDate } from '@/domain/localDate';
import type { Routine } from '@/domain/log/routine';
import {
  dropFutureRestTimer,
  getLastActivityMs,
  getSessionEndMs,
  isSessionActive,
  type Session,
} from '@/domain/log/session';
import type { LogChanges } from '../logChanges';
import { sessionsTable } from '../tables';
import type { Transaction } from '../transaction';

const HAS_SETS = Q.where('lastSetAtMs', Q.notEq(null));
const PAGE_SIZE = 50;

function isLoggedAfter(sinceMs: number): Q.Clause[] {
  return [Q.where('startedAtMs', Q.gt(sinceMs)), Q.where('importId', null), HAS_SETS];
}

export class SessionRepository {
  constructor(
    private readonly transaction: Transaction,
    private readonly changes: LogChanges,
  ) {}

  find(sessionId: string): Promise<Session | null> {
    return this.transaction.find(sessionsTable, sessionId);
  }

  findStoredIds(sessionIds: string[]): Promise<Set<string>> {
    return this.transaction.findStoredIds(sessionsTable, sessionIds);
  }

  /** Returns the session whose endedAtMs is null, even when it has timed out. */
  findOpen(): Promise<Session | null> {
    return this.transaction.findFirst(sessionsTable, Q.where('endedAtMs', null));
  }

  async findActive(nowMs: number): Promise<Session | null> {
    const session = await this.findOpen();
    return session && isSessionActive(session, nowMs) ? dropFutureRestTimer(session, nowMs) : null;
  }

  /** Returns the earliest session that has a set. */
  findEarliest(): Promise<Session | null> {
    return this.transaction.findFirst(sessionsTable, HAS_SETS, Q.sortBy('localDate'));
  }

  /** Returns the sessions with sets from firstDate to lastDate, oldest first. */
  async listByDateRange(firstDate: LocalDate, lastDate: LocalDate): Promise<Session[]> {
    const sessions = await this.transaction.list(
      sessionsTable,
      Q.where('localDate', Q.gte(firstDate)),
      Q.where('localDate', Q.lte(lastDate)),
      HAS_SETS,
    );
    return sessions.sort((first, second) => first.startedAtMs - second.startedAtMs);
  }

  /** Returns the dates from firstDate to lastDate that have a set. */
  async listTrainedDates(firstDate: LocalDate, lastDate: LocalDate): Promise<LocalDate[]> {
    const sessions = await this.listByDateRange(firstDate, lastDate);
    return [...new Set(sessions.map((session) => session.localDate))].sort();
  }

  /** Returns the sessions with sets that started up to untilMs, newest first. */
  listLatest(maxCount: number, untilMs = Number.MAX_SAFE_INTEGER): Promise<Session[]> {
    return this.queryLatest(maxCount, untilMs);
  }

  /** Returns the latest session up to untilMs that was started from routine or has its name. */
  async findLatestByRoutine(routine: Routine, untilMs: number): Promise<Session | null> {
    const [byId] = await this.queryLatest(1, untilMs, Q.where('routineId', routine.id));
    const [byName] = await this.queryLatest(1, untilMs, Q.where('name', routine.name));
    if (!byId || !byName) return byId ?? byName ?? null;
    return byName.routineId === null && byName.startedAtMs > byId.startedAtMs ? byName : byId;
  }

  listByIds(sessionIds: string[]): Promise<Session[]> {
    return this.transaction.listByIds(sessionsTable, sessionIds);
  }

  /** Returns the first session after sinceMs that has a set and was not imported. */
  findFirstLoggedAfter(sinceMs: number): Promise<Session | null> {
    return this.transaction.findFirst(
      sessionsTable,
      ...isLoggedAfter(sinceMs),
      Q.sortBy('startedAtMs'),
    );
  }

  countLoggedAfter(sinceMs: number): Promise<number> {
    return this.transaction.count(sessionsTable, ...isLoggedAfter(sinceMs));
  }

  /** Returns one page of the sessions with sets, oldest first. It is empty after the last page. */
  listPage(pageIndex: number): Promise<Session[]> {
    const order = [Q.sortBy('startedAtMs'), Q.sortBy('id')];
    const page = [Q.skip(pageIndex * PAGE_SIZE), Q.take(PAGE_SIZE)];
    return this.transaction.list(sessionsTable, HAS_SETS, ...order, ...page);
  }

  insert(session: Session): void {
    this.transaction.insert(sessionsTable, session);
    this.changes.recordSessionChange(null, session);
  }

  update(session: Session, fields: Partial<Omit<Session, 'id'>>): void {
    const updatedSession = { ...session, ...fields };
    this.transaction.update(sessionsTable, updatedSession);
    this.changes.recordSessionChange(session, updatedSession);
  }

  delete(session: Session): void {
    this.transaction.delete(sessionsTable, [session.id]);
    this.changes.recordSessionChange(session, null);
  }

  /** Ends session, or deletes it when it has no set. */
  end(session: Session, finishedAtMs: number): void {
    if (session.lastSetAtMs === null) return this.delete(session);
    const endedAtMs = getSessionEndMs(session.lastSetAtMs, finishedAtMs);
    const modifiedAtMs = Math.max(session.modifiedAtMs + 1, endedAtMs);
    this.update(session, { endedAtMs, restTimer: null, modifiedAtMs });
  }

  /** Ends the open session if it has timed out. Returns the active session. */
  async endIfTimedOut(nowMs: number): Promise<Session | null> {
    const session = await this.findOpen();
    if (!session || isSessionActive(session, nowMs)) return session;
    this.end(session, getLastActivityMs(session));
    return null;
  }

  private queryLatest(
    maxCount: number,
    untilMs: number,
    ...clauses: Q.Clause[]
  ): Promise<Session[]> {
    return this.transaction.list(
      sessionsTable,
      ...clauses,
      Q.where('startedAtMs', Q.lte(untilMs)),
      HAS_SETS,
      Q.sortBy('startedAtMs', Q.desc),
      Q.take(maxCount),
    );
  }
}
