import { analyzeSequence } from '@/analysis/analyzeSequence';
import { findAngleMismatch } from '@/analysis/cameraAngle';
import type { SetReport } from '@/analysis/setReport';
import { chargeAnalysis, readAllowance } from '@/database/repositories/allowanceRepository';
import { addSetToIssues } from '@/database/repositories/formIssueRepository';
import {
  readKeypoints,
  saveCueReference,
  saveKeypoints,
} from '@/database/repositories/keypointRepository';
import { readFemurRatio, readState, writeState } from '@/database/repositories/stateRepository';
import { reportsTable, setsTable } from '@/database/tables';
import type { Transaction } from '@/database/transaction';
import { isTrackingSparse } from '@/domain/trackingDensity';
import { summarizeReport, type WorkoutSet } from '@/domain/workoutSet';
import type { CameraAngle, FilmingSetup } from '@/exercises/identifiers';
import type { PoseSequence } from '@/pose/poseSequence';
import type { Services } from '@/services/services';
import { trackSavedVideo, type TrackingOptions } from './trackSavedVideo';
import { findVideoUri } from './videoFiles';

type KeypointFailure = 'cancelled' | 'videoMissing' | 'videoUnreadable' | 'modelUnavailable';

export type AnalysisResult =
  | { outcome: 'analysed' | 'failed' | 'limitReached' | 'setMissing' | KeypointFailure }
  | { outcome: 'wrongAngle'; detectedAngle: CameraAngle };

interface AnalyzeSetInput extends TrackingOptions {
  setId: string;
  /** Corrects the set's exercise or angle. */
  setup?: FilmingSetup;
  /** True after the lifter has answered a wrongAngle result. */
  isAngleConfirmed?: boolean;
}

interface Keypoints {
  sequence: PoseSequence;
  /** True when sequence was just decoded from the video and is not stored yet. */
  isNew: boolean;
}

async function obtainKeypoints(
  services: Services,
  set: WorkoutSet,
  stored: PoseSequence | null,
  input: AnalyzeSetInput & { setup: FilmingSetup },
): Promise<Keypoints | KeypointFailure> {
  const isUsable = stored !== null && !isTrackingSparse(stored, set.videoDurationMs ?? 0);
  const usable = isUsable ? { sequence: stored, isNew: false } : null;
  // The tracker's search depends on the exercise, so a correction is worth decoding again.
  const isRetry = set.status === 'failed' || set.exerciseId !== input.setup.exerciseId;
  if (usable && !isRetry) return usable;
  const uri = await findVideoUri(services, set.videoFileName);
  if (uri === null) return usable ?? 'videoMissing';
  const result = await trackSavedVideo(services, { ...input, uri });
  return result.outcome === 'tracked' ? { sequence: result.sequence, isNew: true } : result.outcome;
}

async function saveReport(
  transaction: Transaction,
  storedSet: WorkoutSet,
  report: SetReport,
): Promise<void> {
  const set = { ...storedSet, ...summarizeReport(report) };
  transaction.update(setsTable, set);
  await transaction.upsert(reportsTable, { id: set.id, report });
  if (set.status === 'analysed') await addSetToIssues(transaction, set);
  if (set.femurTibiaRatio !== null) {
    const samples = await readState(transaction, 'femurSamples');
    await writeState(transaction, 'femurSamples', [...samples, set.femurTibiaRatio]);
  }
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
  const { set, storedSequence, allowance, femurRatio } = await database.read(async (reader) => ({
    set: await reader.find(setsTable, input.setId),
    storedSequence: await readKeypoints(reader, input.setId),
    allowance: await readAllowance(reader, clock.getNowMs()),
    femurRatio: await readFemurRatio(reader),
  }));
  if (!set) return { outcome: 'setMissing' };
  if (set.status === 'analysed') return { outcome: 'analysed' };
  if (set.cameraAngle === null) return { outcome: 'videoMissing' };
  if (!allowance.canAnalyze) return { outcome: 'limitReached' };

  const { exerciseId = set.exerciseId, cameraAngle = set.cameraAngle } = input.setup ?? {};
  const setup = { exerciseId, cameraAngle };
  const keypoints = await obtainKeypoints(services, set, storedSequence, { ...input, setup });
  if (typeof keypoints === 'string') return { outcome: keypoints };
  const { sequence, isNew } = keypoints;
  const detectedAngle = input.isAngleConfirmed ? null : findAngleMismatch(sequence, setup);
  const analysis = detectedAngle
    ? { detectedAngle }
    : { report: analyzeSequence(sequence, { ...setup, femurTibiaRatio: femurRatio.mean }) };

  return database.write(async (transaction): Promise<AnalysisResult> => {
    // The set may have been deleted, edited or analysed by another call in the meantime.
    const currentSet = await transaction.find(setsTable, set.id);
    if (!currentSet) return { outcome: 'setMissing' };
    if (currentSet.status === 'analysed') return { outcome: 'analysed' };
    if (input.signal?.aborted) return { outcome: 'cancelled' };
    const isChargeable = analysis.report?.status === 'analysed';
    if (isChargeable && !(await chargeAnalysis(transaction, clock.getNowMs()))) {
      return { outcome: 'limitReached' };
    }
    if (isNew) await saveKeypoints(transaction, set.id, sequence);
    if (isNew || exerciseId !== set.exerciseId || cameraAngle !== set.cameraAngle) {
      await saveCueReference(transaction, set.id, sequence, setup);
    }
    if (analysis.report) {
      await saveReport(transaction, { ...currentSet, ...setup }, analysis.report);
      return { outcome: analysis.report.status };
    }
    // Pending again, so that the answer is analysed from these keypoints without a second decode.
    transaction.update(setsTable, {
      ...currentSet,
      ...setup,
      status: 'pending',
      failureReason: null,
    });
    transaction.delete(reportsTable, [set.id]);
    return { outcome: 'wrongAngle', detectedAngle: analysis.detectedAngle };
  });
}
