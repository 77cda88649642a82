import { analyzeSequence } from '@/analysis/analyzeSequence';
import { findAngleMismatch } from '@/analysis/cameraAngle';
import type { SetReport } from '@/analysis/setReport';
import { getAnalysisSetup, type FilmingSetup } from '@/domain/filmingSetup';
import { isTrackingSparse } from '@/domain/trackingDensity';
import { summarizeReport, type WorkoutSet } from '@/domain/workoutSet';
import type { CameraAngle } from '@/exercises/identifiers';
import type { PoseSequence } from '@/pose/poseSequence';
import type { Services } from '@/services/services';
import { readProfileId } from './drafts';
import { trackSavedVideo, type TrackingFailure, type TrackingOptions } from './trackSavedVideo';
import { findVideoUri } from './videoFiles';

type KeypointFailure = TrackingFailure | 'videoMissing';

export type AnalysisResult =
  | {
      outcome:
        'analysed' | 'failed' | 'limitReached' | 'setMissing' | 'analysisError' | KeypointFailure;
    }
  | { outcome: 'wrongAngle'; detectedAngle: CameraAngle };

interface AnalyzeSetInput extends TrackingOptions {
  setId: string;
  /** Corrects the set's exercise or angle. */
  setup?: Omit<FilmingSetup, 'profileId'>;
  /** Is true after the lifter has answered a wrongAngle result. */
  isAngleConfirmed?: boolean;
}

interface Keypoints {
  sequence: PoseSequence;
  /** Is true when sequence was just decoded from the video and is not stored yet. */
  isNew: boolean;
}

async function loadKeypoints(
  services: Services,
  set: WorkoutSet,
  storedSequence: PoseSequence | null,
  input: AnalyzeSetInput & { setup: FilmingSetup },
): Promise<Keypoints | KeypointFailure> {
  const isUsable =
    storedSequence !== null && !isTrackingSparse(storedSequence, set.videoDurationMs ?? 0);
  const storedKeypoints = isUsable ? { sequence: storedSequence, isNew: false } : null;
  // The tracker's search depends on the exercise, so a corrected exerciseId requires a new decode.
  const isRetry = set.status === 'failed' || set.exerciseId !== input.setup.exerciseId;
  if (storedKeypoints && !isRetry) return storedKeypoints;
  const uri = await findVideoUri(services, set.videoFileName);
  if (uri === null) return storedKeypoints ?? 'videoMissing';
  const result = await trackSavedVideo(services, { ...input, uri });
  return result.outcome === 'tracked' ? { sequence: result.sequence, isNew: true } : result.outcome;
}

/**
 * Analyses a pending set, or retries a failed one from its video. The report, the status and the
 * charge are one batch, and only the outcome analysed is charged.
 */
export async function analyzeSet(
  services: Services,
  input: AnalyzeSetInput,
): Promise<AnalysisResult> {
  const { database, clock } = services;
  const { set, storedSequence, allowance, femurRatio } = await database.read(
    async (repositories) => ({
      set: await repositories.sets.find(input.setId),
      storedSequence: await repositories.keypoints.find(input.setId),
      allowance: await repositories.allowance.get(clock.getNowMs()),
      femurRatio: await repositories.state.getFemurRatio(),
    }),
  );
  if (!set) return { outcome: 'setMissing' };
  if (set.status === 'analysed') return { outcome: 'analysed' };
  if (set.profileId === null || set.cameraAngle === null) return { outcome: 'videoMissing' };
  if (!allowance.canAnalyze) return { outcome: 'limitReached' };

  const { exerciseId = set.exerciseId, cameraAngle = set.cameraAngle } = input.setup ?? {};
  const profileId =
    exerciseId === set.exerciseId
      ? set.profileId
      : await database.read((repositories) => readProfileId(repositories, exerciseId));
  const setup = { exerciseId, profileId, cameraAngle };
  const keypoints = await loadKeypoints(services, set, storedSequence, { ...input, setup });
  if (typeof keypoints === 'string') return { outcome: keypoints };
  const { sequence, isNew } = keypoints;
  let analysis: { report: SetReport } | { detectedAngle: CameraAngle };
  try {
    const detectedAngle = input.isAngleConfirmed
      ? null
      : findAngleMismatch(sequence, getAnalysisSetup(setup));
    analysis = detectedAngle
      ? { detectedAngle }
      : {
          report: analyzeSequence(sequence, {
            ...getAnalysisSetup(setup),
            femurTibiaRatio: femurRatio.mean,
          }),
        };
  } catch (error) {
    services.logger.logError('analyzeSequence', error);
    return { outcome: 'analysisError' };
  }

  return database.write(async (repositories): Promise<AnalysisResult> => {
    // The set may have been deleted, edited or analysed by another call in the meantime.
    const currentSet = await repositories.sets.find(set.id);
    if (!currentSet) return { outcome: 'setMissing' };
    if (currentSet.status === 'analysed') return { outcome: 'analysed' };
    if (input.signal?.aborted) return { outcome: 'cancelled' };
    const isChargeable = 'report' in analysis && analysis.report.status === 'analysed';
    if (isChargeable && !(await repositories.allowance.chargeAnalysis(clock.getNowMs()))) {
      return { outcome: 'limitReached' };
    }
    if (isNew) await repositories.keypoints.save(set.id, sequence);
    if (isNew || exerciseId !== set.exerciseId || cameraAngle !== set.cameraAngle) {
      await repositories.cueReferences.save(set.id, sequence, setup);
    }
    if ('report' in analysis) {
      repositories.sets.update(currentSet, { ...setup, ...summarizeReport(analysis.report) });
      await repositories.reports.save(set.id, analysis.report);
      return { outcome: analysis.report.status };
    }
    // The status is reset so that the next call analyses these keypoints without a second decode.
    repositories.sets.update(currentSet, { ...setup, status: 'pending', failureReason: null });
    repositories.reports.delete(set.id);
    return { outcome: 'wrongAngle', detectedAngle: analysis.detectedAngle };
  });
}
