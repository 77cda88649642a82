import { isSamePosition } from '@/analysis/comparison/compareSets';
import { ANALYSIS_VERSION, type SetReport } from '@/analysis/setReport';
import type { ReadRepositories } from '@/database/repositories/createRepositories';
import {
  compareSetTimes,
  numberSets,
  type NumberedSet,
  type WorkoutSet,
} from '@/domain/log/workoutSet';
import type { PoseSequence } from '@/pose/poseSequence';
import type { Services } from '@/services/services';
import { reanalyzeSet } from './recomputeReports';
import { findVideoUri } from './videoFiles';

interface ReferenceSet extends NumberedSet {
  /** Holds its median lifting time and then this set's; null unless both were timed. */
  liftingTimesMs: [number, number] | null;
}

interface PreviousSet {
  set: WorkoutSet;
  report: SetReport;
}

export interface SetDetails extends NumberedSet {
  /** Is null unless the set is analysed or failed. */
  report: SetReport | null;
  /** Is null when the video was deleted or its file is missing. */
  videoUri: string | null;
  isInActiveSession: boolean;
  /** Is the set of report.setComparison. */
  referenceSet: ReferenceSet | null;
  /** Is the exercise's last analysed set before this one, when it has the same session and position. */
  previousSet: PreviousSet | null;
}

/** A damaged report of an analysed set is recomputed here, uncharged. */
async function readReport(
  repositories: ReadRepositories,
  set: WorkoutSet,
): Promise<SetReport | null> {
  const { id, status } = set;
  const storedReport = await repositories.reports.find(id);
  if (storedReport) return storedReport;
  const sequence = status === 'analysed' ? await repositories.keypoints.find(id) : null;
  return sequence && reanalyzeSet(set, sequence, (await repositories.state.getFemurRatio()).mean);
}

async function readReferenceSet(
  { cueReferences }: ReadRepositories,
  set: WorkoutSet,
  referenceSet: NumberedSet | undefined,
): Promise<ReferenceSet | null> {
  if (!referenceSet) return null;
  const referenceMs = (await cueReferences.find(referenceSet.set.id))?.liftingTimeMs;
  const currentMs = (await cueReferences.find(set.id))?.liftingTimeMs;
  return {
    ...referenceSet,
    liftingTimesMs: referenceMs && currentMs ? [referenceMs, currentMs] : null,
  };
}

async function readPreviousSet(
  { cueReferences, reports }: ReadRepositories,
  set: WorkoutSet,
  sessionSets: WorkoutSet[],
): Promise<PreviousSet | null> {
  const previousSet = sessionSets
    .filter(
      (other) =>
        other.status === 'analysed' && other.id !== set.id && compareSetTimes(other, set) < 0,
    )
    .sort(compareSetTimes)
    .at(-1);
  if (!previousSet) return null;
  const summaries = await cueReferences.listBySetIds([previousSet.id, set.id]);
  const [first, second] = summaries.filter(
    ({ analysisVersion }) => analysisVersion === ANALYSIS_VERSION,
  );
  if (!first || !second || !isSamePosition(first.position, second.position)) return null;
  const report = await reports.find(previousSet.id);
  return report && { set: previousSet, report };
}

export async function getSetDetails(
  services: Services,
  { setId }: { setId: string },
): Promise<SetDetails | null> {
  const details = await services.database.read(async (repositories) => {
    const set = await repositories.sets.find(setId);
    if (!set) return null;
    const sets = await repositories.sets.listBySessionExercise(set.sessionId, set.exerciseId);
    const activeSession = await repositories.sessions.findActive(services.clock.getNowMs());
    const numberedSets = numberSets(sets);
    const findNumberedSet = (id?: string): NumberedSet | undefined =>
      numberedSets.find((numbered) => numbered.set.id === id);
    const report = await readReport(repositories, set);
    const referenceSet = findNumberedSet(report?.setComparison?.referenceSetId);
    return {
      set,
      setNumber: findNumberedSet(setId)?.setNumber ?? 1,
      report,
      referenceSet: await readReferenceSet(repositories, set, referenceSet),
      previousSet: await readPreviousSet(repositories, set, sets),
      isInActiveSession: activeSession?.id === set.sessionId,
    };
  });
  if (!details) return null;
  return { ...details, videoUri: await findVideoUri(services, details.set.videoFileName) };
}

export function getSetKeypoints(
  { database }: Services,
  { setId }: { setId: string },
): Promise<PoseSequence | null> {
  return database.read(({ keypoints }) => keypoints.find(setId));
}
