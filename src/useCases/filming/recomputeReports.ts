import { analyzeSequence } from '@/analysis/analyzeSequence';
import { ANALYSIS_VERSION, type SetReport } from '@/analysis/setReport';
import { summarizeReport, type WorkoutSet } from '@/domain/log/workoutSet';
import type { PoseSequence } from '@/pose/poseSequence';
import type { Services } from '@/services/services';

function isOutdated(set: WorkoutSet | null): set is WorkoutSet {
  return set?.status === 'analysed' && (set.analysisVersion ?? 0) < ANALYSIS_VERSION;
}

/** Returns preferredSetId when its report is outdated, or else the latest set whose report is. */
export function findOutdatedSetId(
  { database }: Services,
  { preferredSetId }: { preferredSetId?: string } = {},
): Promise<string | null> {
  return database.read(async ({ sets }) => {
    const preferredSet = preferredSetId ? await sets.find(preferredSetId) : null;
    const set = isOutdated(preferredSet)
      ? preferredSet
      : await sets.findLatestOutdated(ANALYSIS_VERSION);
    return set?.id ?? null;
  });
}

/**
 * Analyses an analysed set again. It stays analysed: a result that would be a failure for a new
 * set is kept, with its failureReason, if it measured anything. Otherwise the result is null.
 */
export function reanalyzeSet(
  { profileId, cameraAngle, cue }: WorkoutSet,
  sequence: PoseSequence,
  femurTibiaRatio: number | null,
): SetReport | null {
  if (!profileId || !cameraAngle) return null;
  const report = analyzeSequence(sequence, { profileId, cameraAngle, femurTibiaRatio, cue });
  const hasValues = report.metrics.some(({ repValues }) =>
    repValues.some((value) => value !== null),
  );
  return hasValues ? { ...report, status: 'analysed' } : null;
}

/**
 * Replaces an outdated report, uncharged, in one batch. When the keypoints are missing or yield no
 * report, the old one stays, and the set is not tried again by this ANALYSIS_VERSION.
 */
export async function recomputeReport(
  services: Services,
  { setId }: { setId: string },
): Promise<void> {
  const { database, logger } = services;
  const { set, sequence, femurRatio } = await database.read(async ({ sets, keypoints, state }) => ({
    set: await sets.find(setId),
    sequence: await keypoints.find(setId),
    femurRatio: await state.getFemurRatio(),
  }));
  if (!isOutdated(set)) return;
  let report: SetReport | null = null;
  try {
    report = sequence && reanalyzeSet(set, sequence, femurRatio.mean);
  } catch (error) {
    logger.logError('reanalyzeSet', error);
  }

  await database.write(async ({ sets, reports, cueReferences }) => {
    // The set may have been deleted, or corrected and so analysed, in the meantime.
    const currentSet = await sets.find(setId);
    if (!isOutdated(currentSet)) return;
    const { profileId, cameraAngle } = currentSet;
    if (!report || !sequence || !profileId || !cameraAngle) {
      return sets.update(currentSet, { analysisVersion: ANALYSIS_VERSION });
    }
    sets.update(currentSet, summarizeReport(report));
    await reports.save(setId, report);
    await cueReferences.save(setId, sequence, { profileId, cameraAngle });
  });
}
