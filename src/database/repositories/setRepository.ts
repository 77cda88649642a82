import { Q } from '@nozbe/watermelondb';

import { compareSets, type WorkoutSet } from '@/domain/workoutSet';
import type { ExerciseId } from '@/exercises/identifiers';
import type { Reader } from '../reader';
import { setsTable } from '../tables';

const IS_ANALYZED = Q.where('status', 'analysed');
const NEWEST_FIRST = Q.sortBy('performedAtMs', Q.desc);
// Unlike "is not null", a range can use the index.
const HAS_VIDEO = Q.where('videoFileName', Q.gt(''));

async function listInOrder(reader: Reader, ...clauses: Q.Clause[]): Promise<WorkoutSet[]> {
  const sets = await reader.list(setsTable, ...clauses);
  return sets.sort(compareSets);
}

export async function getSet(reader: Reader, setId: string): Promise<WorkoutSet> {
  const set = await reader.find(setsTable, setId);
  if (!set) throw new Error(`No set has setId "${setId}".`);
  return set;
}

export function listSessionSets(reader: Reader, sessionIds: string[]): Promise<WorkoutSet[]> {
  return listInOrder(reader, Q.where('sessionId', Q.oneOf(sessionIds)));
}

export async function listSessionExerciseSets(
  reader: Reader,
  sessionId: string,
  exerciseId: ExerciseId,
): Promise<WorkoutSet[]> {
  // Filtered here because SQLite might otherwise scan the exercise's whole history.
  const sets = await listSessionSets(reader, [sessionId]);
  return sets.filter((set) => set.exerciseId === exerciseId);
}

export function listExerciseSets(
  reader: Reader,
  exerciseId: ExerciseId,
  sinceMs: number,
): Promise<WorkoutSet[]> {
  const isInPeriod = Q.where('performedAtMs', Q.gte(sinceMs));
  return listInOrder(reader, Q.where('exerciseId', exerciseId), isInPeriod);
}

export function listAnalyzedSets(reader: Reader, exerciseId: ExerciseId): Promise<WorkoutSet[]> {
  return listInOrder(reader, Q.where('exerciseId', exerciseId), IS_ANALYZED);
}

export function findLatestSet(reader: Reader, exerciseId: ExerciseId): Promise<WorkoutSet | null> {
  return reader.findFirst(setsTable, Q.where('exerciseId', exerciseId), NEWEST_FIRST);
}

export function findLatestAnalyzedSet(
  reader: Reader,
  exerciseId: ExerciseId,
): Promise<WorkoutSet | null> {
  return reader.findFirst(setsTable, Q.where('exerciseId', exerciseId), IS_ANALYZED, NEWEST_FIRST);
}

/** Returns the exercise's sets in its latest session up to untilMs, other than sessionId. */
export async function listLastTimeSets(
  reader: Reader,
  exerciseId: ExerciseId,
  { sessionId, untilMs = Number.MAX_SAFE_INTEGER }: { sessionId: string | null; untilMs?: number },
): Promise<WorkoutSet[]> {
  const latestSet = await reader.findFirst(
    setsTable,
    Q.where('exerciseId', exerciseId),
    Q.where('performedAtMs', Q.lte(untilMs)),
    Q.where('sessionId', Q.notEq(sessionId)),
    NEWEST_FIRST,
  );
  return latestSet ? listSessionExerciseSets(reader, latestSet.sessionId, exerciseId) : [];
}

export function listSetsWithVideo(reader: Reader): Promise<WorkoutSet[]> {
  return listInOrder(reader, HAS_VIDEO);
}

export function listSetIdsWithVideo(reader: Reader): Promise<string[]> {
  return reader.listIds(setsTable, HAS_VIDEO);
}
