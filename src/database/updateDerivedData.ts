import type { LocalDate } from '@/domain/localDate';
import { compareSetTimes, listExerciseIds, type WorkoutSet } from '@/domain/log/workoutSet';
import { removeFemurSample } from '@/domain/progress/femurRatio';
import { replayFormIssues } from '@/domain/progress/formIssue';
import { getPreviousWeek, tallyWeeks } from '@/domain/progress/streak';
import type { ExerciseId } from '@/exercises/library/exercise';
import type { LogChanges } from './logChanges';
import type { Repositories } from './repositories/createRepositories';
import { updateRecords } from './updateRecords';
import { updateSetComparisons } from './updateSetComparisons';

const MIN_WEEK_START: LocalDate = '1970-01-05';

/** Recomputes the tallies from the first affected week on, since each run length uses the last. */
async function updateWeeks(
  { state, weeks }: Repositories,
  { sessionCountChanges, targetHistory: newTargetHistory }: LogChanges,
): Promise<void> {
  const fromWeek = newTargetHistory ? MIN_WEEK_START : [...sessionCountChanges.keys()].sort()[0];
  if (fromWeek === undefined) return;
  const targetHistory = newTargetHistory ?? (await state.get('targetHistory'));
  const previousWeek = getPreviousWeek(fromWeek);
  const storedTallies = await weeks.listByDateRange(previousWeek);
  const talliesByWeek = new Map(storedTallies.map((tally) => [tally.weekStart, tally]));
  const weekCounts = [...new Set([...talliesByWeek.keys(), ...sessionCountChanges.keys()])]
    .filter((weekStart) => weekStart >= fromWeek)
    .sort()
    .map((weekStart) => {
      const storedCount = talliesByWeek.get(weekStart)?.sessionCount ?? 0;
      return { weekStart, sessionCount: storedCount + (sessionCountChanges.get(weekStart) ?? 0) };
    });
  for (const tally of tallyWeeks(weekCounts, targetHistory, talliesByWeek.get(previousWeek))) {
    weeks.replace(talliesByWeek.get(tally.weekStart), tally);
  }
}

async function updateFormIssues(
  { formIssues, sets }: Repositories,
  changes: LogChanges,
  exerciseId: ExerciseId,
): Promise<void> {
  const isOfExercise = (set: WorkoutSet): boolean => set.exerciseId === exerciseId;
  const addedSets = changes.addedAnalyzedSets.filter(isOfExercise).sort(compareSetTimes);
  const removedSets = changes.removedAnalyzedSets.filter(isOfExercise);
  const storedIssues = await formIssues.listByExercise(exerciseId);
  const latestSetMs = (await sets.findLatestAnalyzed(exerciseId))?.performedAtMs;
  const isAppendOnly =
    latestSetMs !== undefined &&
    removedSets.length === 0 &&
    addedSets.every((set) => set.performedAtMs > latestSetMs);
  if (isAppendOnly) {
    // storedIssues is the replay of all earlier sets, so the history is not read again.
    formIssues.replace(storedIssues, replayFormIssues(addedSets, storedIssues));
    return;
  }
  // A staged write reads the sets that it has flushed, so addedSets may be among the stored sets.
  const changedIds = new Set([...addedSets, ...removedSets].map((set) => set.id));
  const storedSets = await sets.listAnalyzed(exerciseId);
  const analyzedSets = [...storedSets.filter((set) => !changedIds.has(set.id)), ...addedSets];
  formIssues.replace(storedIssues, replayFormIssues(analyzedSets.sort(compareSetTimes)));
}

function listFemurSamples(sets: WorkoutSet[]): number[] {
  return sets.map((set) => set.femurTibiaRatio).filter((sample) => sample !== null);
}

async function updateFemurSamples({ state }: Repositories, changes: LogChanges): Promise<void> {
  const addedSamples = listFemurSamples(changes.addedAnalyzedSets);
  const removedSamples = listFemurSamples(changes.removedAnalyzedSets);
  if (addedSamples.length === 0 && removedSamples.length === 0) return;
  const samples = [...(await state.get('femurSamples')), ...addedSamples];
  await state.save('femurSamples', removedSamples.reduce(removeFemurSample, samples));
}

/** Updates all data that is derived from the log. Every write calls it once, before its commit. */
export async function updateDerivedData(
  repositories: Repositories,
  changes: LogChanges,
): Promise<void> {
  await updateWeeks(repositories, changes);
  await updateSetComparisons(repositories, changes.filmedSets);
  const changedSets = [...changes.addedAnalyzedSets, ...changes.removedAnalyzedSets];
  for (const exerciseId of listExerciseIds(changedSets)) {
    await updateFormIssues(repositories, changes, exerciseId);
  }
  await updateFemurSamples(repositories, changes);
  await updateRecords(repositories, changes.changesByExercise);
}
