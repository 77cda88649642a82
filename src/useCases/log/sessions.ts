import type { Repositories } from '@/database/repositories/createRepositories';
import {
  createSession,
  getFutureCutoffMs,
  hasTimedOut,
  MAX_SESSION_DURATION_MS,
  type RestTimer,
  type Session,
} from '@/domain/log/session';
import { nameSchema, noteSchema } from '@/domain/log/setValues';
import { rescheduleWorkout, updateSessionFields, type Workout } from '@/domain/log/workout';
import type { Services } from '@/services/services';
import { continueWorkout, findContinuedSession } from './assignSession';
import { appendExercises, planRepeat, planRoutine, type PrefilledExercise } from './planExercises';
import { changeWorkout, loadWorkout, saveWorkout } from './workoutStore';

export type WorkoutSource = { routineId: string } | { repeatSessionId: string };

interface OpenedWorkout {
  /** Is null when the session is new. */
  storedWorkout: Workout | null;
  workout: Workout;
}

/** Returns the active workout, or else the one that a set would continue, or else a new one. */
export async function openWorkout(
  { clock, database }: Services,
  repositories: Repositories,
): Promise<OpenedWorkout> {
  const nowMs = clock.getNowMs();
  const activeSession = await repositories.sessions.endIfTimedOut(nowMs);
  const session = activeSession ?? (await findContinuedSession(repositories, nowMs));
  if (!session) {
    const workout = { session: createSession(database.createId(), nowMs), sets: [] };
    return { storedWorkout: null, workout };
  }
  const storedWorkout = await loadWorkout(repositories, session);
  return { storedWorkout, workout: activeSession ? storedWorkout : continueWorkout(storedWorkout) };
}

async function planSource(
  repositories: Repositories,
  source: WorkoutSource,
  context: { sessionId: string; nowMs: number },
): Promise<Pick<Session, 'name' | 'routineId'> & { exercises: PrefilledExercise[] }> {
  if ('routineId' in source) {
    const routine = await repositories.routines.find(source.routineId);
    if (!routine) throw new Error('routineId names no stored routine.');
    const exercises = await planRoutine(repositories, routine, context);
    return { name: routine.name, routineId: routine.id, exercises };
  }
  const session = await repositories.sessions.find(source.repeatSessionId);
  if (!session) throw new Error('repeatSessionId names no stored session.');
  const exercises = await planRepeat(
    repositories,
    await loadWorkout(repositories, session),
    context,
  );
  return { name: session.name, routineId: session.routineId, exercises };
}

async function applySource(
  { clock, database }: Services,
  repositories: Repositories,
  workout: Workout,
  source: WorkoutSource,
): Promise<Workout> {
  const { session } = workout;
  const context = { sessionId: session.id, nowMs: clock.getNowMs() };
  const { name, routineId, exercises } = await planSource(repositories, source, context);
  return updateSessionFields(appendExercises(workout, exercises, database.createId), {
    name: session.name || name,
    routineId: session.routineId ?? routineId,
  });
}

/**
 * Returns the active session, after starting or continuing one when there is none. source plans
 * its sets, unless the session was already active and has an exercise.
 */
export function startSession(services: Services, source?: WorkoutSource): Promise<Session> {
  return services.database.write(async (repositories) => {
    const { storedWorkout, workout } = await openWorkout(services, repositories);
    const isEmpty = workout.sets.length === 0 && workout.session.exercises.length === 0;
    if (workout === storedWorkout && !(source && isEmpty)) return workout.session;
    const planned = source ? await applySource(services, repositories, workout, source) : workout;
    return saveWorkout(repositories, storedWorkout, planned, services.clock.getNowMs()).session;
  });
}

/**
 * Ends the active session and returns its id, or discards it and returns null when it has no
 * logged set. Its planned sets are kept for reopenSession, and shown nowhere.
 */
export function finishSession({ database, clock }: Services): Promise<string | null> {
  return database.write(async (repositories) => {
    const session = await repositories.sessions.findOpen();
    if (!session) return null;
    repositories.sessions.end(session, clock.getNowMs());
    return session.lastSetAtMs === null ? null : session.id;
  });
}

/** Undoes Finish. Rejects when another session is active or this one would have timed out. */
export function reopenSession(
  services: Services,
  { sessionId }: { sessionId: string },
): Promise<void> {
  return changeWorkout(services, sessionId, async (workout, repositories) => {
    const nowMs = services.clock.getNowMs();
    const activeSession = await repositories.sessions.endIfTimedOut(nowMs);
    if (activeSession?.id === sessionId) return workout;
    if (activeSession || hasTimedOut(workout.session, nowMs)) {
      throw new Error('sessionId cannot be reopened: it has timed out, or another is active.');
    }
    return updateSessionFields(workout, { endedAtMs: null });
  });
}

interface SessionSchedule {
  startedAtMs: number;
  durationMs: number;
}

function assertValidSchedule({ startedAtMs, durationMs }: SessionSchedule, nowMs: number): void {
  if (!(durationMs >= 0 && durationMs <= MAX_SESSION_DURATION_MS)) {
    throw new Error(`durationMs is ${durationMs}; expected 0 to ${MAX_SESSION_DURATION_MS}.`);
  }
  if (!(startedAtMs <= getFutureCutoffMs(nowMs))) {
    throw new Error('startedAtMs is in the future; expected a past time.');
  }
}

/** schedule moves the session and its sets, and ends it. */
export function updateSession(
  services: Services,
  input: { sessionId: string; name?: string; note?: string; schedule?: SessionSchedule },
): Promise<void> {
  return changeWorkout(services, input.sessionId, (workout) => {
    const { name = workout.session.name, note = workout.session.note, schedule } = input;
    if (schedule) assertValidSchedule(schedule, services.clock.getNowMs());
    return updateSessionFields(schedule ? rescheduleWorkout(workout, schedule) : workout, {
      name: nameSchema.assert(name.trim()),
      note: noteSchema.assert(note.trim()),
    });
  });
}

/** Deletes a session with its sets, their reports and their videos. No analysis is refunded. */
export function deleteSession(
  services: Services,
  { sessionId }: { sessionId: string },
): Promise<void> {
  return changeWorkout(services, sessionId, ({ session }) => ({
    session: { ...session, endedAtMs: session.startedAtMs },
    sets: [],
  }));
}

function changeRestTimer(
  { database, clock }: Services,
  getRestTimer: (restTimer: RestTimer, nowMs: number) => RestTimer | null,
): Promise<void> {
  return database.write(async (repositories) => {
    const nowMs = clock.getNowMs();
    const session = await repositories.sessions.findActive(nowMs);
    if (!session?.restTimer) return;
    repositories.sessions.update(session, { restTimer: getRestTimer(session.restTimer, nowMs) });
  });
}

/** An expired timer is extended from now. A negative extensionMs shortens it, at most to now. */
export function extendRestTimer(
  services: Services,
  { extensionMs }: { extensionMs: number },
): Promise<void> {
  return changeRestTimer(services, (restTimer, nowMs) => ({
    ...restTimer,
    endsAtMs: Math.max(nowMs, Math.max(restTimer.endsAtMs, nowMs) + extensionMs),
  }));
}

export function skipRestTimer(services: Services): Promise<void> {
  return changeRestTimer(services, () => null);
}
