import { compareSetTimes } from '@/domain/log/workoutSet';
import { replayRecords, type RecordEntry } from '@/domain/progress/records';
import type { ExerciseId } from '@/exercises/library/exercise';
import type { ExerciseChanges } from './logChanges';
import type { Repositories } from './repositories/createRepositories';

interface RecordChanges {
  storedEntries: RecordEntry[];
  entries: RecordEntry[];
}

async function computeRecordChanges(
  { exercises, records, sets }: Repositories,
  exerciseId: ExerciseId,
  changes: ExerciseChanges,
): Promise<RecordChanges> {
  const loggingMode = changes.loggingMode ?? (await exercises.get(exerciseId)).loggingMode;
  const addedSets = [...changes.addedSets.values()].sort(compareSetTimes);
  const removedIds = [...changes.removedSetIds];
  const standingEntries = await records.listStanding(exerciseId);
  const latestEntryMs = standingEntries.at(-1)?.performedAtMs ?? -Infinity;
  // A set without an entry never affected another, so only the standing entries matter here.
  const isAppendOnly =
    !changes.isReplayNeeded &&
    addedSets.every((set) => set.performedAtMs > latestEntryMs) &&
    (removedIds.length === 0 || (await records.findStoredIds(removedIds)).size === 0);
  if (isAppendOnly) {
    const entries = replayRecords(addedSets, loggingMode, standingEntries);
    return { storedEntries: standingEntries, entries };
  }
  const storedSets = await sets.listByExercise(exerciseId);
  const remainingSets = storedSets.filter(({ id }) => !changes.removedSetIds.has(id));
  return {
    storedEntries: await records.listByExercise(exerciseId),
    entries: replayRecords([...remainingSets, ...addedSets].sort(compareSetTimes), loggingMode),
  };
}

function omitEqualEntries(entries: RecordEntry[], others: RecordEntry[]): RecordEntry[] {
  const serialize = (entry: RecordEntry): string => JSON.stringify(Object.entries(entry).sort());
  const otherTexts = new Set(others.map(serialize));
  return entries.filter((entry) => !otherTexts.has(serialize(entry)));
}

async function updateUsage(
  { exerciseUsage, sets }: Repositories,
  exerciseId: ExerciseId,
  { addedSets, removedSetIds }: ExerciseChanges,
): Promise<void> {
  const storedSet = await sets.findLatest(exerciseId, { excludedIds: [...removedSetIds] });
  const latestSet = [...addedSets.values(), ...(storedSet ? [storedSet] : [])].sort(
    compareSetTimes,
  );
  await exerciseUsage.save(exerciseId, latestSet.at(-1)?.performedAtMs ?? null);
}

/** Updates the records and the usage of each exercise whose sets changed. */
export async function updateRecords(
  repositories: Repositories,
  changesByExercise: Map<ExerciseId, ExerciseChanges>,
): Promise<void> {
  const oldEntries: RecordEntry[][] = [];
  const newEntries: RecordEntry[][] = [];
  for (const [exerciseId, changes] of changesByExercise) {
    const { storedEntries, entries } = await computeRecordChanges(
      repositories,
      exerciseId,
      changes,
    );
    oldEntries.push(omitEqualEntries(storedEntries, entries));
    newEntries.push(omitEqualEntries(entries, storedEntries));
    await updateUsage(repositories, exerciseId, changes);
  }
  // One call covers every exercise, since a set that moves to another exercise keeps its id.
  repositories.records.replace(oldEntries.flat(), newEntries.flat());
}
