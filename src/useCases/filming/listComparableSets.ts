import { compareSets, findBestReference, isSamePosition } from '@/analysis/comparison/compareSets';
import type { SetSummary } from '@/analysis/comparison/setSummary';
import { ANALYSIS_VERSION } from '@/analysis/setReport';
import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { numberSets, type NumberedSet, type WorkoutSet } from '@/domain/log/workoutSet';
import type { Services } from '@/services/services';

export interface ComparableSet extends NumberedSet {
  isApproximate: boolean;
  /** Is true for the set that the report compares with, or else the session's best from its position. */
  isBest: boolean;
  /** Is true when the two sets share no pose metric, as from the side and the front. */
  isTimingOnly: boolean;
}

export interface ComparableSets extends NumberedSet {
  sameDaySets: ComparableSet[];
  /** Is ordered newest first. */
  otherDaySets: ComparableSet[];
  hasOlderSets: boolean;
}

export interface SummarizedSet {
  set: WorkoutSet;
  summary: SetSummary | null;
}

/** A phone is never set up the same way twice, so a comparison across sessions is approximate. */
export function isApproximatePair(first: SummarizedSet, second: SummarizedSet): boolean {
  if (first.set.sessionId !== second.set.sessionId || !first.summary || !second.summary)
    return true;
  return !isSamePosition(first.summary.position, second.summary.position);
}

/** Returns null for a summary of an earlier analysis version, whose values mean something else. */
export async function findCurrentSummary(
  { cueReferences }: ReadRepositories,
  setId: string,
): Promise<SetSummary | null> {
  const summary = await cueReferences.find(setId);
  return summary?.analysisVersion === ANALYSIS_VERSION ? summary : null;
}

function findBestSetId(current: SummarizedSet, others: SummarizedSet[]): string | undefined {
  if (!current.summary) return undefined;
  const sessionSets = others.filter(({ set }) => set.sessionId === current.set.sessionId);
  const summaries = [current, ...sessionSets].flatMap(({ summary }) => summary ?? []);
  const bestSummary = findBestReference(summaries, current.summary);
  return sessionSets.find(({ summary }) => summary !== null && summary === bestSummary)?.set.id;
}

/** Lists the analysed sets of setId's session, and the latest maxCount of other sessions. */
export function listComparableSets(
  { database }: Services,
  { setId, maxCount }: { setId: string; maxCount: number },
): Promise<ComparableSets | null> {
  return database.read(async (repositories) => {
    const { sets, reports } = repositories;
    const set = await sets.find(setId);
    if (set?.status !== 'analysed') return null;

    const latestSets = await sets.listAnalyzedInOtherSessions(set, maxCount + 1);
    const pageSets = latestSets.slice(0, maxCount);
    const sessionIds = new Set([set, ...pageSets].map(({ sessionId }) => sessionId));
    const numberedSets = numberSets(await sets.listBySessions([...sessionIds]));
    const setNumbers = new Map(numberedSets.map((entry) => [entry.set.id, entry.setNumber]));
    const sessionSets = numberedSets
      .map((entry) => entry.set)
      .filter(
        ({ sessionId, exerciseId }) => sessionId === set.sessionId && exerciseId === set.exerciseId,
      )
      .filter(
        ({ id, status, profileId }) =>
          id !== setId && status === 'analysed' && profileId === set.profileId,
      );

    const addSummary = async (target: WorkoutSet): Promise<SummarizedSet> => ({
      set: target,
      summary: await findCurrentSummary(repositories, target.id),
    });
    const current = await addSummary(set);
    const others = await Promise.all([...sessionSets, ...pageSets].map(addSummary));
    const bestSetId =
      (await reports.find(setId))?.setComparison?.referenceSetId ?? findBestSetId(current, others);
    const comparableSets = others.map((other) => ({
      set: other.set,
      setNumber: setNumbers.get(other.set.id) ?? 1,
      isApproximate: isApproximatePair(other, current),
      isBest: other.set.id === bestSetId,
      isTimingOnly:
        other.summary !== null &&
        current.summary !== null &&
        compareSets(other.summary, current.summary).metrics.length === 0,
    }));
    return {
      set,
      setNumber: setNumbers.get(setId) ?? 1,
      sameDaySets: comparableSets.filter((other) => other.set.localDate === set.localDate),
      otherDaySets: comparableSets.filter((other) => other.set.localDate !== set.localDate),
      hasOlderSets: latestSets.length > maxCount,
    };
  });
}
