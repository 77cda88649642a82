import { analyzeSequence } from '@/analysis/analyzeSequence';
import { findAngleMismatch } from '@/analysis/cameraAngle';
import type { FailureReason, SetReport } from '@/analysis/setReport';
import type { ReadRepositories } from '@/database/repositories/createRepositories';
import { getAnalysisSetup, type FilmingSetup } from '@/domain/filmingSetup';
import { getPositionByTime } from '@/domain/log/setEdits';
import { summarizeReport, type WorkoutSet } from '@/domain/log/workoutSet';
import { isTrackingSparse } from '@/domain/trackingDensity';
import type { CameraAngle } from '@/exercises/identifiers';
import type { ExerciseId } from '@/exercises/library/exercise';
import type { PoseSequence } from '@/pose/poseSequence';
import type { Services } from '@/services/services';
import { getModificationMs, loadWorkout } from '../log/workoutStore';
import { readProfileId } from './drafts';
import { trackSavedVideo, type TrackingFailure, type TrackingOptions } from './trackSavedVideo';
import { findVideoUri } from './videoFiles';

type KeypointFailure = TrackingFailure | 'videoMissing';

export type AnalysisResult =
  | {
      outcome:
        'analysed' | 'failed' | 'limitReached' | 'setMissing' | 'analysisError' | KeypointFailure;
    }
  /** The corrected setup of an analysed set gave no report, so the set is unchanged. */
  | { outcome: 'notCorrected'; failureReason: FailureReason }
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
  // The tracker's search depends on the profile, so a corrected profileId requires a new decode.
  const isRetry = set.status === 'failed' || set.profileId !== input.setup.profileId;
  if (storedKeypoints && !isRetry) return storedKeypoints;
  const uri = await findVideoUri(services, set.videoFileName);
  if (uri === null) return storedKeypoints ?? 'videoMissing';
  const result = await trackSavedVideo(services, { ...input, uri });
  return result.outcome === 'tracked' ? { sequence: result.sequence, isNew: true } : result.outcome;
}

function hasSetup(set: WorkoutSet, setup: AnalyzeSetInput['setup']): boolean {
  return !setup || (setup.exerciseId === set.exerciseId && setup.cameraAngle === set.cameraAngle);
}

/** Returns the position of set in the table of exerciseId. */
async function readPosition(
  repositories: ReadRepositories,
  set: WorkoutSet,
  exerciseId: ExerciseId,
): Promise<number> {
  const session =
    exerciseId !== set.exerciseId && (await repositories.sessions.find(set.sessionId));
  if (!session) return set.position;
  return getPositionByTime(await loadWorkout(repositories, session), { ...set, exerciseId });
}

/**
 * Analyses a pending set, retries a failed one from its video, or corrects the setup of an analysed
 * one. The report, the status and the charge are one batch, and a set is charged once, when it
 * becomes analysed.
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
  if (set.status === 'analysed' && hasSetup(set, input.setup)) return { outcome: 'analysed' };
  if (set.profileId === null || set.cameraAngle === null) return { outcome: 'videoMissing' };
  if (set.status !== 'analysed' && !allowance.canAnalyze) return { outcome: 'limitReached' };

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
            // A cue that was given for another exercise or angle says nothing about this report.
            cue: hasSetup(set, setup) ? set.cue : null,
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
    const isCharged = currentSet.status === 'analysed';
    const isCorrection = !hasSetup(currentSet, input.setup);
    if (isCharged && !isCorrection) return { outcome: 'analysed' };
    if (input.signal?.aborted) return { outcome: 'cancelled' };
    if (isCharged) {
      if (!('report' in analysis)) return { outcome: 'wrongAngle', ...analysis };
      const { failureReason } = analysis.report;
      if (failureReason) return { outcome: 'notCorrected', failureReason };
    } else if ('report' in analysis && analysis.report.status === 'analysed') {
      const isAllowed = await repositories.allowance.chargeAnalysis(clock.getNowMs());
      if (!isAllowed) return { outcome: 'limitReached' };
    }

    if (isNew) await repositories.keypoints.save(set.id, sequence);
    await repositories.cueReferences.save(set.id, sequence, setup);
    const fields = {
      ...setup,
      ...(isCorrection && {
        cue: null,
        position: await readPosition(repositories, currentSet, exerciseId),
        modifiedAtMs: getModificationMs(currentSet, clock.getNowMs()),
      }),
    };
    if ('report' in analysis) {
      repositories.sets.update(currentSet, { ...fields, ...summarizeReport(analysis.report) });
      await repositories.reports.save(set.id, analysis.report);
      return { outcome: analysis.report.status };
    }
    // The status is reset so that the next call analyses these keypoints without a second decode.
    repositories.sets.update(currentSet, { ...fields, status: 'pending', failureReason: null });
    repositories.reports.delete(set.id);
    return { outcome: 'wrongAngle', ...analysis };
  });
}
