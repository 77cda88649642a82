import { analyzeSequence } from '@/analysis/analyzeSequence';
import type { SetReport } from '@/analysis/setReport';
import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { compareSets, numberSets, type NumberedSet, type WorkoutSet } from '@/domain/workoutSet';
import type { PoseSequence } from '@/pose/poseSequence';
import type { Services } from '@/services/services';
import { findVideoUri } from './videoFiles';

interface ReportedSet extends NumberedSet {
  report: SetReport;
}

export interface SetDetails extends NumberedSet {
  /** Is null unless the set is analysed or failed. */
  report: SetReport | null;
  /** Is null when the video was deleted or its file is missing. */
  videoUri: string | null;
  isInActiveSession: boolean;
  /** Is the set of report.setComparison. */
  referenceSet: ReportedSet | null;
  /** Is the exercise's last analysed set before this one, when it has the same session and position. */
  previousSet: ReportedSet | null;
}

/** An analysed set cannot be analysed again, so a damaged report is recomputed here, uncharged. */
async function readReport(
  repositories: ReadRepositories,
  set: WorkoutSet,
): Promise<SetReport | null> {
  const { id, status, profileId, cameraAngle } = set;
  const storedReport = await repositories.reports.find(id);
  if (storedReport) return storedReport;
  const sequence = status === 'analysed' ? await repositories.keypoints.find(id) : null;
  if (!sequence || !profileId || !cameraAngle) return null;
  const { mean: femurTibiaRatio } = await repositories.state.getFemurRatio();
  const report = analyzeSequence(sequence, { profileId, cameraAngle, femurTibiaRatio });
  return report.status === 'analysed' ? report : null;
}

async function attachReport(
  { reports }: ReadRepositories,
  numberedSet: NumberedSet | undefined,
): Promise<ReportedSet | null> {
  const report = numberedSet && (await reports.find(numberedSet.set.id));
  return report ? { ...numberedSet, report } : null;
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
    const numberedSets = numberSets(sets.sort(compareSets));
    const report = await readReport(repositories, set);
    const previousSet = numberedSets
      .filter(
        (other) =>
          other.set.status === 'analysed' &&
          other.set.id !== setId &&
          compareSets(other.set, set) < 0,
      )
      .at(-1);
    return {
      set,
      referenceSet: await attachReport(
        repositories,
        numberedSets.find((other) => other.set.id === report?.setComparison?.referenceSetId),
      ),
      previousSet:
        previousSet?.set.cameraAngle === set.cameraAngle
          ? await attachReport(repositories, previousSet)
          : null,
      setNumber: numberedSets.find((numbered) => numbered.set.id === setId)?.setNumber ?? 1,
      report,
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
