import type { SetFields } from '@/domain/log/setValues';
import { getActiveWorkout } from '@/useCases/log/getWorkout';
import { logPlannedSet } from '@/useCases/log/plannedSets';
import { finishSession } from '@/useCases/log/sessions';
import { saveSet } from '@/useCases/log/sets';
import type { TestServices } from './createTestServices';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Logs a workout now, a minute a set, and moves the clock a day on. Returns the session's id. */
export async function logWorkout(
  services: TestServices,
  setsByExercise: Record<string, Partial<SetFields>[]>,
) {
  for (const [exerciseId, sets] of Object.entries(setsByExercise)) {
    for (const fields of sets) {
      await saveSet(services, { exerciseId, ...fields });
      services.clock.advance(MINUTE_MS);
    }
  }
  const sessionId = await finishSession(services);
  services.clock.advance(DAY_MS);
  return sessionId;
}

/** Returns the active workout's rows of one exercise, each with the ids that the use cases take. */
export async function listRows(services: TestServices, exerciseId = 'back-squat') {
  const { session, exercises } = await getActiveWorkout(services);
  const { rows } = exercises.find((exercise) => exercise.exerciseId === exerciseId);
  return rows.map((row) => ({ ...row, sessionId: session.id, setId: row.id }));
}

/** Logs the active workout's next set a minute later. Returns the id of its exercise. */
export async function logNextSet(services: TestServices, fields?: Partial<SetFields>) {
  const { session, exercises, nextSetId } = await getActiveWorkout(services);
  services.clock.advance(MINUTE_MS);
  await logPlannedSet(services, { sessionId: session.id, setId: nextSetId, fields });
  return exercises.find(({ rows }) => rows.some(({ id }) => id === nextSetId)).exerciseId;
}
