import { compareSets, findBestReference } from '@/analysis/comparison/compareSets';
import type { SetSummary } from '@/analysis/comparison/setSummary';
import { ANALYSIS_VERSION, type SetReport } from '@/analysis/setReport';
import { compareSetTimes, summarizeReport, type WorkoutSet } from '@/domain/log/workoutSet';
import type { FilmedSetChanges, SessionExerciseKey } from './filmedSetChanges';
import type { Repositories } from './repositories/createRepositories';

interface SummarizedSet {
  set: WorkoutSet;
  summary: SetSummary | null;
}

/** Returns the pending and analysed sets as they will be after this write, in recording order. */
async function listSummarizedSets(
  { sets, cueReferences }: Repositories,
  changes: FilmedSetChanges,
  { sessionId, exerciseId }: SessionExerciseKey,
): Promise<SummarizedSet[]> {
  const storedSets = await sets.listBySessionExercise(sessionId, exerciseId);
  const filmedSets = [
    ...storedSets.filter(({ id }) => !changes.sets.has(id)),
    ...changes.sets.values(),
  ]
    .filter((set) => set !== null)
    .filter((set) => set.sessionId === sessionId && set.exerciseId === exerciseId)
    .filter(({ status }) => status === 'pending' || status === 'analysed')
    .sort(compareSetTimes);
  return Promise.all(
    filmedSets.map(async (set) => {
      const savedSummary = changes.summaries.get(set.id);
      return {
        set,
        summary: savedSummary === undefined ? await cueReferences.find(set.id) : savedSummary,
      };
    }),
  );
}

function computeSetComparison(
  { summary }: SummarizedSet,
  earlierSets: SummarizedSet[],
  storedComparison: SetReport['setComparison'],
  femurTibiaRatio: number | null,
): SetReport['setComparison'] {
  // Without a current summary, as during a restore, a comparison lasts as long as its reference.
  if (summary?.analysisVersion !== ANALYSIS_VERSION) {
    const hasReference = earlierSets.some(({ set }) => set.id === storedComparison?.referenceSetId);
    return hasReference ? storedComparison : null;
  }
  const references = earlierSets.flatMap((earlierSet) => earlierSet.summary ?? []);
  const reference = findBestReference(references, summary);
  const referenceSet = earlierSets.find((earlierSet) => earlierSet.summary === reference)?.set;
  if (!reference || !referenceSet) return null;
  const comparison = compareSets(reference, summary, femurTibiaRatio);
  return comparison.metrics.length > 0 ? { ...comparison, referenceSetId: referenceSet.id } : null;
}

/**
 * Compares each analysed set with the best earlier set of its session, wherever a filmed set was
 * added, analysed, moved or deleted. It can change metricSummaries, so it runs before the form issues.
 */
export async function updateSetComparisons(
  repositories: Repositories,
  changes: FilmedSetChanges,
): Promise<void> {
  const { reports, sets, state } = repositories;
  for (const key of [...changes.sessionExercises.values()]) {
    const summarizedSets = await listSummarizedSets(repositories, changes, key);
    const { mean: femurTibiaRatio } = await state.getFemurRatio();
    for (const [index, summarizedSet] of summarizedSets.entries()) {
      const { set } = summarizedSet;
      const report =
        set.status === 'analysed' && (changes.reports.get(set.id) ?? (await reports.find(set.id)));
      if (!report) continue;
      const earlierSets = summarizedSets.slice(0, index);
      const setComparison = computeSetComparison(
        summarizedSet,
        earlierSets,
        report.setComparison,
        femurTibiaRatio,
      );
      if (JSON.stringify(setComparison) === JSON.stringify(report.setComparison)) continue;
      const updatedReport = { ...report, setComparison };
      reports.update(set.id, updatedReport);
      sets.update(set, { metricSummaries: summarizeReport(updatedReport).metricSummaries });
    }
  }
}
