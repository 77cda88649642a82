import type { ExerciseId } from '@/exercises/library/exercise';
import { toLocalDate, type LocalDate } from '../localDate';
import type { SetFields } from './setValues';

const MS_PER_MINUTE = 60 * 1000;

export const SESSION_TIMEOUT_MS = 180 * MS_PER_MINUTE;
/** A set within this time of a session's last set continues that session. */
const CONTINUATION_WINDOW_MS = 60 * MS_PER_MINUTE;
/** A longer time before the first set or after the last is not part of the session. */
export const MAX_IDLE_MARGIN_MS = 30 * MS_PER_MINUTE;
export const MAX_SESSION_DURATION_MS = 12 * 60 * MS_PER_MINUTE;

export interface RestTimer {
  /** Is the set that started the rest. */
  setId: string;
  startedAtMs: number;
  endsAtMs: number;
}

/** Describes one exercise of a session or routine. Each lists an exercise at most once. */
export interface ExercisePlan {
  exerciseId: ExerciseId;
  note: string;
  /** Null means the restDurationSec setting. */
  restDurationSec: number | null;
  /** Is shared by the adjacent exercises of one superset. */
  supersetId: string | null;
}

/** A planned set is stored in its session and never in the sets table, so no query counts it. */
export interface PlannedSet extends SetFields {
  id: string;
  /** Orders the planned and logged sets of one exercise. */
  position: number;
}

export interface SessionExercise extends ExercisePlan {
  plannedSets: PlannedSet[];
}

export interface Session {
  id: string;
  /** Is empty when the session has no name. */
  name: string;
  note: string;
  routineId: string | null;
  /** May omit an exercise that has logged sets; listSessionExercises adds it. */
  exercises: SessionExercise[];
  /** Is stored with the first set, so that a change of time zone never moves a session. */
  localDate: LocalDate;
  startedAtMs: number;
  /** Is null while the session has no logged set. */
  lastSetAtMs: number | null;
  endedAtMs: number | null;
  restTimer: RestTimer | null;
  modifiedAtMs: number;
  importId: string | null;
}

export function createSession(id: string, startedAtMs: number): Session {
  return {
    id,
    name: '',
    note: '',
    routineId: null,
    exercises: [],
    localDate: toLocalDate(startedAtMs),
    startedAtMs,
    lastSetAtMs: null,
    endedAtMs: null,
    restTimer: null,
    modifiedAtMs: startedAtMs,
    importId: null,
  };
}

export function createExercisePlan(exerciseId: ExerciseId): ExercisePlan {
  return { exerciseId, note: '', restDurationSec: null, supersetId: null };
}

export function pickExercisePlan(plan: ExercisePlan): ExercisePlan {
  const { exerciseId, note, restDurationSec, supersetId } = plan;
  return { exerciseId, note, restDurationSec, supersetId };
}

export function getLastActivityMs(session: Session): number {
  return session.lastSetAtMs ?? session.startedAtMs;
}

/** The difference is absolute so that a clock set back cannot keep a session open. */
export function hasTimedOut(session: Session, nowMs: number): boolean {
  return Math.abs(nowMs - getLastActivityMs(session)) >= SESSION_TIMEOUT_MS;
}

export function isSessionActive(session: Session, nowMs: number): boolean {
  return session.endedAtMs === null && !hasTimedOut(session, nowMs);
}

/** Returns the time after which a set was logged with a wrong clock, and is never the latest. */
export function getFutureCutoffMs(nowMs: number): number {
  return nowMs + SESSION_TIMEOUT_MS;
}

/** Returns whether timeMs lies in session or within CONTINUATION_WINDOW_MS of its sets. */
export function isInContinuationWindow(session: Session, timeMs: number): boolean {
  return (
    timeMs >= session.startedAtMs - CONTINUATION_WINDOW_MS &&
    timeMs <= getLastActivityMs(session) + CONTINUATION_WINDOW_MS
  );
}

/** session must be inactive at nowMs. If it timed out, it was active beyond its endedAtMs. */
export function wasSessionActive(session: Session, timeMs: number, nowMs: number): boolean {
  const lastActivityMs = getLastActivityMs(session);
  const endedAtMs = session.endedAtMs ?? lastActivityMs;
  const timeoutAtMs = lastActivityMs + SESSION_TIMEOUT_MS;
  const isEndedByTimeout = endedAtMs <= lastActivityMs && timeoutAtMs <= nowMs;
  return session.startedAtMs <= timeMs && timeMs <= (isEndedByTimeout ? timeoutAtMs : endedAtMs);
}

/** Returns finishedAtMs when it is within MAX_IDLE_MARGIN_MS after lastSetAtMs, or else lastSetAtMs. */
export function getSessionEndMs(lastSetAtMs: number, finishedAtMs: number): number {
  const idleMs = finishedAtMs - lastSetAtMs;
  return idleMs >= 0 && idleMs <= MAX_IDLE_MARGIN_MS ? finishedAtMs : lastSetAtMs;
}

/**
 * Returns startedAtMs when it is within MAX_IDLE_MARGIN_MS before firstSetAtMs and on its date, or
 * else firstSetAtMs. The CSV and the edit form combine the start's time with the session's date.
 */
export function getSessionStartMs(firstSetAtMs: number, startedAtMs: number): number {
  const idleMs = firstSetAtMs - startedAtMs;
  const isSameDate = toLocalDate(startedAtMs) === toLocalDate(firstSetAtMs);
  return isSameDate && idleMs >= 0 && idleMs <= MAX_IDLE_MARGIN_MS ? startedAtMs : firstSetAtMs;
}

export function getSessionDurationMs(session: Session): number {
  return Math.max(0, (session.endedAtMs ?? getLastActivityMs(session)) - session.startedAtMs);
}

/** Drops a rest timer that starts over a minute after nowMs, which a clock set back leaves. */
export function dropFutureRestTimer(session: Session, nowMs: number): Session {
  const isFuture = session.restTimer && session.restTimer.startedAtMs > nowMs + MS_PER_MINUTE;
  return isFuture ? { ...session, restTimer: null } : session;
}
