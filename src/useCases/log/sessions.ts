import { createSession, type RestTimer, type Session } from '@/domain/session';
import type { Services } from '@/services/services';

/** Returns the active session, after creating it when there is none. */
export function startSession({ database, clock }: Services): Promise<Session> {
  return database.write(async (repositories) => {
    const nowMs = clock.getNowMs();
    const activeSession = await repositories.sessions.endIfTimedOut(nowMs);
    if (activeSession) return activeSession;
    const session = createSession(database.createId(), nowMs);
    repositories.sessions.insert(session);
    return session;
  });
}

/** Ends the active session, or discards it when it has no set. */
export function finishSession({ database, clock }: Services): Promise<void> {
  return database.write(async (repositories) => {
    const nowMs = clock.getNowMs();
    const session = await repositories.sessions.endIfTimedOut(nowMs);
    if (session) repositories.sessions.end(session, nowMs);
  });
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

/** An expired timer is extended from now. */
export function extendRestTimer(
  services: Services,
  { extensionMs }: { extensionMs: number },
): Promise<void> {
  return changeRestTimer(services, ({ startedAtMs, endsAtMs }, nowMs) => ({
    startedAtMs,
    endsAtMs: Math.max(nowMs, Math.max(endsAtMs, nowMs) + extensionMs),
  }));
}

export function skipRestTimer(services: Services): Promise<void> {
  return changeRestTimer(services, () => null);
}
