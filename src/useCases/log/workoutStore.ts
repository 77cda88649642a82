import type { ReadRepositories, Repositories } from '@/database/repositories/createRepositories';
import { getFutureCutoffMs, type Session } from '@/domain/log/session';
import { pickSetFields } from '@/domain/log/setValues';
import { settleWorkout, type Workout } from '@/domain/log/workout';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import type { ExerciseId } from '@/exercises/library/exercise';
import type { Services } from '@/services/services';
import { deleteUnreferencedVideos } from '../filming/videoFiles';

export async function loadWorkout(
  repositories: ReadRepositories,
  session: Session,
): Promise<Workout> {
  return { session, sets: await repositories.sets.listBySessions([session.id]) };
}

/** Returns the exercise's sets in the last session other than sessionId, ignoring future ones. */
export function listLastSets(
  repositories: ReadRepositories,
  exerciseId: ExerciseId,
  { sessionId, nowMs }: { sessionId: string | null; nowMs: number },
): Promise<WorkoutSet[]> {
  const untilMs = getFutureCutoffMs(nowMs);
  return repositories.sets.listFromPreviousSession(exerciseId, { sessionId, untilMs });
}

/** The result increases even when the clock is set back, so that a restore sees the later edit. */
export function getModificationMs(row: { modifiedAtMs: number }, nowMs: number): number {
  return Math.max(nowMs, row.modifiedAtMs + 1);
}

/** A restore takes a set's date and time from its session, so a change of those is no edit of the set. */
function isSetEdited(before: WorkoutSet, after: WorkoutSet): boolean {
  const serialize = (set: WorkoutSet): string =>
    JSON.stringify([pickSetFields(set), set.exerciseId, set.position]);
  return serialize(before) !== serialize(after);
}

/**
 * Writes the rows that differ between before, which is null for a new session, and changed.
 * Deletes an ended session that has no set. Returns the workout with its times settled.
 */
export function saveWorkout(
  { sessions, sets }: Repositories,
  before: Workout | null,
  changed: Workout,
  nowMs: number,
): Workout {
  const storedSets = new Map(before?.sets.map((set) => [set.id, set]));
  const after = settleWorkout(changed, before?.sets ?? []);
  for (const set of after.sets) {
    const storedSet = storedSets.get(set.id);
    storedSets.delete(set.id);
    if (!storedSet) sets.insert(set);
    else if (storedSet !== set) {
      const modifiedAtMs = isSetEdited(storedSet, set)
        ? getModificationMs(storedSet, nowMs)
        : storedSet.modifiedAtMs;
      sets.update(storedSet, { ...set, modifiedAtMs });
    }
  }
  for (const set of storedSets.values()) sets.delete(set);
  if (!before) sessions.insert({ ...after.session, modifiedAtMs: nowMs });
  else if (after.sets.length === 0 && after.session.endedAtMs !== null) {
    sessions.delete(before.session);
  } else {
    const modifiedAtMs = getModificationMs(before.session, nowMs);
    sessions.update(before.session, { ...after.session, modifiedAtMs });
  }
  return after;
}

/**
 * Stores the result of getChanged in one write, and then deletes the videos of the sets that it
 * removed. target is a session's id, or a logged set of that session. Does nothing when the
 * session is gone, or when getChanged returns its argument.
 */
export async function changeWorkout(
  services: Services,
  target: string | { setId: string },
  getChanged: (workout: Workout, repositories: Repositories) => Workout | Promise<Workout>,
): Promise<void> {
  const removedSets = await services.database.write(async (repositories) => {
    const sessionId =
      typeof target === 'string' ? target : (await repositories.sets.find(target.setId))?.sessionId;
    const session = sessionId && (await repositories.sessions.find(sessionId));
    if (!session) return [];
    const before = await loadWorkout(repositories, session);
    const changed = await getChanged(before, repositories);
    if (changed === before) return [];
    const { sets } = saveWorkout(repositories, before, changed, services.clock.getNowMs());
    return before.sets.filter((set) => !sets.some(({ id }) => id === set.id));
  });
  const fileNames = removedSets.flatMap(({ videoFileName }) => videoFileName ?? []);
  await deleteUnreferencedVideos(services, fileNames);
}
