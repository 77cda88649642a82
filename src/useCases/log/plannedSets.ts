import { filterSameGroup, findSameSet, toPlannedFields } from '@/domain/log/prefill';
import { isSessionActive } from '@/domain/log/session';
import {
  editSetEntry,
  insertLoggedSet,
  insertPlannedSet,
  removeSetEntry,
  revertToPlannedSet,
} from '@/domain/log/setEdits';
import {
  BLANK_SET_FIELDS,
  isLoggable,
  mergeSetFields,
  type SetFields,
  type SetType,
} from '@/domain/log/setValues';
import { findSetEntry, isLogged, listSetEntries } from '@/domain/log/workout';
import { createLoggedSet } from '@/domain/log/workoutSet';
import type { ExerciseId } from '@/exercises/library/exercise';
import type { Services } from '@/services/services';
import { startRestTimer } from './restTimer';
import { assertHasResult } from './sets';
import { changeWorkout, listLastSets } from './workoutStore';

interface RowReference {
  sessionId: string;
  /** Is the id of a planned or logged set. */
  setId: string;
}

/** Logs a planned set under the same id, and starts the rest. Does nothing when it is logged. */
export function logPlannedSet(
  services: Services,
  { sessionId, setId, fields = {} }: RowReference & { fields?: Partial<SetFields> },
): Promise<void> {
  return changeWorkout(services, sessionId, async (workout, repositories) => {
    const nowMs = services.clock.getNowMs();
    const { session } = workout;
    if (!isSessionActive(session, nowMs)) {
      throw new Error('sessionId names a session that has ended; expected the active session.');
    }
    const found = findSetEntry(workout, setId);
    if (!found || isLogged(found.entry)) return workout;
    const { exerciseId, entry } = found;
    const loggedFields = mergeSetFields(entry, fields);
    const { loggingMode } = await repositories.exercises.get(exerciseId);
    if (!isLoggable(loggedFields, loggingMode)) {
      throw new Error(`fields lacks a value that loggingMode "${loggingMode}" requires.`);
    }
    const set = createLoggedSet({
      ...loggedFields,
      id: setId,
      sessionId,
      exerciseId,
      localDate: session.localDate,
      performedAtMs: Math.max(nowMs, (session.lastSetAtMs ?? -Infinity) + 1),
      modifiedAtMs: nowMs,
    });
    const logged = insertLoggedSet(editSetEntry(workout, found, loggedFields), set, entry);
    return startRestTimer(repositories, logged, set, { startedAtMs: nowMs, nowMs });
  });
}

/** Makes a logged set planned again. A filmed set loses its video, keypoints and report. */
export function unlogSet(services: Services, { sessionId, setId }: RowReference): Promise<void> {
  return changeWorkout(services, sessionId, (workout) => {
    const set = workout.sets.find(({ id }) => id === setId);
    return set && workout.session.endedAtMs === null ? revertToPlannedSet(workout, set) : workout;
  });
}

/** Changes a planned or logged set. See editSetEntry for what carries to later sets. */
export function editSet(
  services: Services,
  { sessionId, setId, fields }: RowReference & { fields: Partial<SetFields> },
): Promise<void> {
  return changeWorkout(services, sessionId, (workout) => {
    const found = findSetEntry(workout, setId);
    if (!found) return workout;
    const editedFields = mergeSetFields(found.entry, fields);
    if (isLogged(found.entry)) assertHasResult(editedFields);
    return editSetEntry(workout, found, editedFields);
  });
}

/** Deletes a planned or logged set. */
export function removeSet(services: Services, { sessionId, setId }: RowReference): Promise<void> {
  return changeWorkout(services, sessionId, (workout) => removeSetEntry(workout, setId));
}

/** The new set has the values of the same set last time, or else those of the set above it. */
export function addPlannedSet(
  services: Services,
  input: { sessionId: string; exerciseId: ExerciseId; type?: SetType },
): Promise<void> {
  const { sessionId, exerciseId, type = 'working' } = input;
  return changeWorkout(services, sessionId, async (workout, repositories) => {
    const nowMs = services.clock.getNowMs();
    const lastSets = await listLastSets(repositories, exerciseId, { sessionId, nowMs });
    const entries = listSetEntries(workout, exerciseId);
    const source =
      findSameSet(lastSets, [...entries, { type }], entries.length) ??
      filterSameGroup(entries, { type }).at(-1) ??
      BLANK_SET_FIELDS;
    const id = services.database.createId();
    return insertPlannedSet(workout, exerciseId, { ...toPlannedFields(source), type, id });
  });
}
