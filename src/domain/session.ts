import { toLocalDate, type LocalDate } from './localDate';

export const SESSION_TIMEOUT_MS = 3 * 60 * 60 * 1000;

export interface RestTimer {
  startedAtMs: number;
  endsAtMs: number;
}

export interface Session {
  id: string;
  /** Is fixed at the start, so that a change of time zone never moves a session. */
  localDate: LocalDate;
  startedAtMs: number;
  /** Is null while the session has no set. */
  lastSetAtMs: number | null;
  endedAtMs: number | null;
  restTimer: RestTimer | null;
}

export function createSession(id: string, startedAtMs: number): Session {
  const localDate = toLocalDate(startedAtMs);
  return { id, localDate, startedAtMs, lastSetAtMs: null, endedAtMs: null, restTimer: null };
}

export function getLastActivityMs(session: Session): number {
  return session.lastSetAtMs ?? session.startedAtMs;
}

/** idleMs is an absolute value so that a clock set back cannot keep a session open. */
export function isSessionActive(session: Session, nowMs: number): boolean {
  const idleMs = Math.abs(nowMs - getLastActivityMs(session));
  return session.endedAtMs === null && idleMs < SESSION_TIMEOUT_MS;
}

/** session must be inactive at nowMs. If it timed out, it was active beyond its endedAtMs. */
export function wasSessionActive(session: Session, timeMs: number, nowMs: number): boolean {
  const lastActivityMs = getLastActivityMs(session);
  const endedAtMs = session.endedAtMs ?? lastActivityMs;
  const timeoutAtMs = lastActivityMs + SESSION_TIMEOUT_MS;
  const hasTimedOut = endedAtMs <= lastActivityMs && timeoutAtMs <= nowMs;
  return session.startedAtMs <= timeMs && timeMs <= (hasTimedOut ? timeoutAtMs : endedAtMs);
}

export function getSessionDurationMs(session: Session): number {
  return Math.max(0, (session.endedAtMs ?? getLastActivityMs(session)) - session.startedAtMs);
}
