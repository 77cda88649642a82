import type { Repositories } from '@/database/repositories/createRepositories';
import type { ImportRecord } from '@/domain/importRecord';
import type { Session } from '@/domain/log/session';
import { dropPlannedSets, settleWorkout } from '@/domain/log/workout';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import type { ExerciseId } from '@/exercises/library/exercise';
import type { Services } from '@/services/services';

const PAGE_SESSION_COUNT = 200;

/** Returns the imports that can be undone, newest first. */
export async function listImports({ database }: Services): Promise<ImportRecord[]> {
  return [...(await database.read(({ state }) => state.get('imports')))].reverse();
}

/** A session that still has sets, which were logged here or came with another import, stays. */
function trimSession(
  { sessions }: Repositories,
  session: Session,
  sets: WorkoutSet[],
  importId: string,
): void {
  const remainingSets = sets.filter((set) => set.importId !== importId);
  if (remainingSets.length === 0) return sessions.delete(session);
  const workout = { session, sets: remainingSets };
  const { exercises } = session.endedAtMs === null ? session : dropPlannedSets(workout).session;
  const { lastSetAtMs, endedAtMs } = settleWorkout(workout, sets).session;
  sessions.update(session, { exercises, lastSetAtMs, endedAtMs });
}

/** Returns the number of deleted sets of each exercise. */
async function deleteSets(
  repositories: Repositories,
  importId: string,
): Promise<Map<ExerciseId, number>> {
  const deletedCounts = new Map<ExerciseId, number>();
  const sessionIds = new Set<string>();
  for (const set of await repositories.sets.listByImport(importId)) {
    repositories.sets.delete(set);
    sessionIds.add(set.sessionId);
    deletedCounts.set(set.exerciseId, (deletedCounts.get(set.exerciseId) ?? 0) + 1);
  }
  const orderedIds = [...sessionIds];
  for (let offset = 0; offset < orderedIds.length; offset += PAGE_SESSION_COUNT) {
    const pageIds = orderedIds.slice(offset, offset + PAGE_SESSION_COUNT);
    const setsBySession = new Map<string, WorkoutSet[]>(pageIds.map((id) => [id, []]));
    for (const set of await repositories.sets.listBySessions(pageIds)) {
      setsBySession.get(set.sessionId)?.push(set);
    }
    for (const session of await repositories.sessions.listByIds(pageIds)) {
      trimSession(repositories, session, setsBySession.get(session.id) ?? [], importId);
    }
  }
  return deletedCounts;
}

/** Removes what the import added, edited since or not. An exercise that is in other use stays. */
export function undoImport(
  { database }: Services,
  { importId }: { importId: string },
): Promise<void> {
  return database.write(async (repositories) => {
    const { exercises, routines, sessions, sets, state } = repositories;
    const deletedCounts = await deleteSets(repositories, importId);
    const plannedIds = ((await sessions.findOpen())?.exercises ?? []).map(
      ({ exerciseId }) => exerciseId,
    );
    for (const routine of await routines.listAll()) {
      if (routine.importId === importId) routines.delete(routine.id);
      else plannedIds.push(...routine.exercises.map(({ exerciseId }) => exerciseId));
    }
    const remainingImports = (await state.get('imports')).filter(({ id }) => id !== importId);
    for (const { id, importId: ownerId } of await exercises.listCustom()) {
      // An exercise that outlived its own import goes with the last import that uses it.
      const isOwned =
        ownerId === importId ||
        (ownerId !== null &&
          deletedCounts.has(id) &&
          !remainingImports.some((record) => record.id === ownerId));
      if (!isOwned || plannedIds.includes(id)) continue;
      if ((await sets.countByExercise(id)) === (deletedCounts.get(id) ?? 0)) exercises.delete(id);
    }
    await state.save('imports', remainingImports);
  });
}
