import type { ReadRepositories } from '@/database/repositories/createRepositories';
import type { LocalDate } from '@/domain/localDate';
import { getFutureCutoffMs } from '@/domain/log/session';
import type { Exercise } from '@/exercises/library/exercise';
import type { Services } from '@/services/services';
import type { WorkoutSource } from '../log/sessions';
import { summarizeSession, type SessionSummary } from '../log/sessionSummary';
import { summarizeRoutines, type RoutineSummary } from './routines';

const PAST_SESSION_COUNT = 8;
/** A workout from longer than this before the latest one has left the lifter's rotation. */
const ROTATION_MS = 14 * 24 * 60 * 60 * 1000;

export interface WorkoutOption {
  source: WorkoutSource;
  name: string;
  exercises: Exercise[];
  setCount: number;
  /** Is null when the workout was never done, or its duration is unknown. */
  durationMs: number | null;
  lastDate: LocalDate | null;
}

export interface UpNext {
  /** Is the routine done longest ago or, without routines, such a past workout. */
  upNext: WorkoutOption | null;
  /** Starts with the routine done longest ago. */
  routines: WorkoutOption[];
  /** Holds the latest of each distinct recent workout, newest first. */
  pastWorkouts: WorkoutOption[];
}

/** A duration under a minute is that of a workout that was added to a past day. */
function toKnownDuration(durationMs: number | null): number | null {
  return durationMs !== null && durationMs >= 60_000 ? durationMs : null;
}

function toRoutineOption(summary: RoutineSummary): WorkoutOption {
  const { routine, exercises, setCount, lastDate } = summary;
  const durationMs = toKnownDuration(summary.lastDurationMs);
  const source = { routineId: routine.id };
  return { source, name: routine.name, exercises, setCount, durationMs, lastDate };
}

function toRepeatOption(summary: SessionSummary): WorkoutOption {
  const { session, name, exercises, setCount } = summary;
  const durationMs = toKnownDuration(summary.durationMs);
  const source = { repeatSessionId: session.id };
  return { source, name, exercises, setCount, durationMs, lastDate: session.localDate };
}

/** Names do not decide, since apps give names such as "Evening Workout" to different workouts. */
function isSameWorkout(first: SessionSummary, second: SessionSummary): boolean {
  const sharedCount = first.exercises.filter(({ id }) =>
    second.exercises.some((exercise) => exercise.id === id),
  ).length;
  return sharedCount * 2 > Math.min(first.exercises.length, second.exercises.length);
}

async function listDistinctSessions(
  repositories: ReadRepositories,
  nowMs: number,
): Promise<SessionSummary[]> {
  const activeSession = await repositories.sessions.findActive(nowMs);
  const untilMs = getFutureCutoffMs(nowMs);
  const summaries: SessionSummary[] = [];
  for (const session of await repositories.sessions.listLatest(PAST_SESSION_COUNT, untilMs)) {
    if (session.id === activeSession?.id) continue;
    const summary = await summarizeSession(repositories, session);
    if (!summaries.some((later) => isSameWorkout(later, summary))) summaries.push(summary);
  }
  return summaries;
}

export function getUpNext({ clock, database }: Services): Promise<UpNext> {
  return database.read(async (repositories) => {
    const nowMs = clock.getNowMs();
    const routines = (await summarizeRoutines(repositories, nowMs))
      .sort(
        (first, second) =>
          (first.lastDoneAtMs ?? 0) - (second.lastDoneAtMs ?? 0) ||
          first.routine.modifiedAtMs - second.routine.modifiedAtMs,
      )
      .map(toRoutineOption);
    const sessions = await listDistinctSessions(repositories, nowMs);
    const rotationStartMs = (sessions[0]?.session.startedAtMs ?? 0) - ROTATION_MS;
    const dueSession = sessions.findLast(({ session }) => session.startedAtMs >= rotationStartMs);
    return {
      upNext: routines[0] ?? (dueSession ? toRepeatOption(dueSession) : null),
      routines,
      pastWorkouts: sessions.map(toRepeatOption),
    };
  });
}
