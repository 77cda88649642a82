import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { getOldRecordingDate } from '@/domain/draft';
import { addLocalDays, toDate, toLocalDate, type LocalDate } from '@/domain/localDate';
import {
  createSession,
  getFutureCutoffMs,
  getLastActivityMs,
  isInContinuationWindow,
  wasSessionActive,
  type Session,
} from '@/domain/log/session';
import { dropPlannedSets, updateSessionFields, type Workout } from '@/domain/log/workout';
import { fromWallClock } from '@/domain/timeZone';
import { loadWorkout } from './workoutStore';

export interface SetTiming {
  /** Is the day chosen in History. */
  date?: LocalDate;
  /** Is the time at which the recording ended. */
  recordedAtMs?: number;
}

interface SessionAssignment {
  /** Is null when the set needs a new session. */
  storedWorkout: Workout | null;
  /** Is the workout that the set joins, reopened if the set continues it. */
  workout: Workout;
  performedAtMs: number;
}

interface AssignmentContext {
  activeSession: Session | null;
  nowMs: number;
  /** Is the id for a new session. */
  newSessionId: string;
}

/** A session that has timed out may not have its end stored yet. */
function toEndedSession(session: Session): Session {
  return { ...session, endedAtMs: session.endedAtMs ?? session.lastSetAtMs };
}

/** Returns the ended session that a set at nowMs would continue. */
export async function findContinuedSession(
  { sessions }: ReadRepositories,
  nowMs: number,
): Promise<Session | null> {
  const [session] = await sessions.listLatest(1, getFutureCutoffMs(nowMs));
  return session && isInContinuationWindow(session, nowMs) ? session : null;
}

/** The planned sets that Finish dropped stay dropped. */
export function continueWorkout(workout: Workout): Workout {
  return updateSessionFields(dropPlannedSets(workout), { endedAtMs: null });
}

/** Returns the latest session of date, which is never the active session. */
async function findSessionOnDate(
  { sessions }: ReadRepositories,
  date: LocalDate,
): Promise<Session | null> {
  const session = (await sessions.listByDateRange(date, date)).at(-1);
  return session ? toEndedSession(session) : null;
}

/** Returns the session during or next to which a recording ended. */
async function findRecordingSession(
  { sessions }: ReadRepositories,
  recordedAtMs: number,
  { activeSession, nowMs }: AssignmentContext,
): Promise<Session | null> {
  if (activeSession && activeSession.startedAtMs <= recordedAtMs) return activeSession;
  const date = toLocalDate(recordedAtMs);
  const nearbySessions = await sessions.listByDateRange(
    addLocalDays(date, -1),
    addLocalDays(date, 1),
  );
  const endedSessions = nearbySessions.filter(({ id }) => id !== activeSession?.id);
  const session =
    endedSessions.findLast((candidate) => wasSessionActive(candidate, recordedAtMs, nowMs)) ??
    endedSessions.find((candidate) => isInContinuationWindow(candidate, recordedAtMs));
  if (session) return toEndedSession(session);
  const isOld = getOldRecordingDate(recordedAtMs, nowMs) !== undefined;
  return isOld ? null : activeSession;
}

async function findJoinedSession(
  repositories: ReadRepositories,
  { date, recordedAtMs }: SetTiming,
  context: AssignmentContext,
): Promise<Session | null> {
  const { activeSession, nowMs } = context;
  if (recordedAtMs !== undefined) return findRecordingSession(repositories, recordedAtMs, context);
  const isToday = date === undefined || date === toLocalDate(nowMs);
  if (activeSession && (isToday || activeSession.localDate === date)) return activeSession;
  const continuedSession = isToday ? await findContinuedSession(repositories, nowMs) : null;
  return continuedSession ?? (date === undefined ? null : findSessionOnDate(repositories, date));
}

/** Returns the first time from timeMs on that no set of workout has, so that order is kept. */
function findFreeTimeMs({ sets }: Workout, timeMs: number): number {
  let freeTimeMs = timeMs;
  for (const set of sets) if (set.performedAtMs === freeTimeMs) freeTimeMs++;
  return freeTimeMs;
}

/** Chooses the session and the time of a new set. It writes nothing. */
export async function assignSession(
  repositories: ReadRepositories,
  timing: SetTiming,
  context: AssignmentContext,
): Promise<SessionAssignment> {
  const { activeSession, nowMs, newSessionId } = context;
  const { date, recordedAtMs } = timing;
  const today = toLocalDate(nowMs);
  const isPastDate = date !== undefined && date !== today;
  const isLive = !isPastDate && getOldRecordingDate(recordedAtMs, nowMs) === undefined;
  const timeMs = recordedAtMs ?? (isPastDate ? fromWallClock(toDate(date)) : nowMs);

  const session = await findJoinedSession(repositories, timing, context);
  if (!session) {
    // After a flight west, an existing session can be dated tomorrow. A new one cannot.
    if (date !== undefined && date > today) {
      throw new Error(`date is ${date}; expected ${today} or earlier.`);
    }
    const endedAtMs = isLive && !activeSession ? null : timeMs;
    const workout = { session: { ...createSession(newSessionId, timeMs), endedAtMs }, sets: [] };
    return { storedWorkout: null, workout, performedAtMs: timeMs };
  }

  const storedWorkout = await loadWorkout(repositories, session);
  const { endedAtMs } = session;
  const isInWindow = isLive && isInContinuationWindow(session, nowMs);
  const isContinued =
    endedAtMs !== null &&
    !activeSession &&
    isInWindow &&
    date === undefined &&
    (recordedAtMs === undefined || recordedAtMs > endedAtMs);
  const workout = isContinued ? continueWorkout(storedWorkout) : storedWorkout;
  if (recordedAtMs !== undefined) {
    return { storedWorkout, workout, performedAtMs: findFreeTimeMs(workout, recordedAtMs) };
  }
  // A set added to an ended session has no time of its own, so it follows the last one.
  const nextTimeMs = session.lastSetAtMs === null ? nowMs : getLastActivityMs(session) + 1;
  const isOpen = workout.session.endedAtMs === null;
  return {
    storedWorkout,
    workout,
    performedAtMs: isOpen ? Math.max(nowMs, nextTimeMs) : nextTimeMs,
  };
}
