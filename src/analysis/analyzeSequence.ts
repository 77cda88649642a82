import { getExercise } from '@/exercises/catalog';
import type { Exercise } from '@/exercises/exercise';
import { METRICS, type CameraAngle, type FilmingSetup, type Metric } from '@/exercises/identifiers';
import { getMetricVisibility } from '@/exercises/visibility';
import { findMaximum } from '@/math/arrays';
import type { PoseSequence } from '@/pose/poseSequence';
import {
  createEmptyResult,
  createNotVisibleResult,
  createPoseResult,
  createUntrackedResult,
} from './comparison/metricResults';
import { rankReps, type Ranking } from './comparison/ranking';
import {
  createConsistencyResult,
  createTempoResult,
  measureTempoMetric,
} from './comparison/signalResults';
import { measureFemurTibiaSample } from './measurement/femurTibia';
import { measurePoseMetrics, type UnmeasuredMetric } from './measurement/measureSet';
import { createMeasuringContext } from './measurement/measuringContext';
import { sampleSequence } from './sampling/poseSampler';
import { detectReps, type RepDetection } from './segmentation/detectReps';
import type { FailureReason, MetricResult, SetReport } from './setReport';

export interface AnalysisOptions extends FilmingSetup {
  /** The lifter's mean ratio, once getUsableFemurTibiaRatio gives one. */
  femurTibiaRatio?: number | null;
}

/** About half a second. A tracker can mistake furniture for a person for a few frames. */
const MIN_PERSON_SAMPLE_COUNT = 8;

export function analyzeSequence(sequence: PoseSequence, options: AnalysisOptions): SetReport {
  const { cameraAngle, femurTibiaRatio = null } = options;
  const exercise = getExercise(options.exerciseId);
  const samples = sampleSequence(sequence, exercise);
  if (samples.length < MIN_PERSON_SAMPLE_COUNT) return createFailedReport('noPerson');

  const detection = detectReps(samples, exercise);
  const { reps, unfinishedAttempt } = detection;
  const unfinishedAttemptMs = unfinishedAttempt?.start.timeMs ?? null;
  if (reps.length === 0) {
    const isBlocked = Boolean(exercise.blockedAngles?.[cameraAngle]);
    return { ...createFailedReport(isBlocked ? 'noVisibleMetric' : 'noReps'), unfinishedAttemptMs };
  }

  const { metrics, scores, bestRepIndex, worstRepIndex } = compareReps(
    exercise,
    cameraAngle,
    detection,
    femurTibiaRatio,
  );
  const hasVisibleRow = metrics.some((row) => row.repValues.some((value) => value !== null));
  return {
    status: hasVisibleRow ? 'analysed' : 'failed',
    failureReason: hasVisibleRow ? null : 'noVisibleMetric',
    reps: reps.map(({ start, turnaround, end }, index) => ({
      index,
      startMs: start.timeMs,
      bottomMs: turnaround.timeMs,
      endMs: end.timeMs,
      score: scores[index] ?? 0,
    })),
    bestRepIndex,
    worstRepIndex,
    metrics,
    headlineMetric: selectHeadlineMetric(metrics, worstRepIndex),
    unfinishedAttemptMs,
    isApproximate: cameraAngle === 'oblique',
    femurTibiaSample: measureFemurTibiaSample(exercise, cameraAngle, reps),
  };
}

function createFailedReport(failureReason: FailureReason): SetReport {
  return {
    status: 'failed',
    failureReason,
    reps: [],
    bestRepIndex: null,
    worstRepIndex: null,
    metrics: [],
    headlineMetric: null,
    unfinishedAttemptMs: null,
    isApproximate: false,
    femurTibiaSample: null,
  };
}

function compareReps(
  exercise: Exercise,
  cameraAngle: CameraAngle,
  detection: RepDetection,
  femurTibiaRatio: number | null,
): Ranking & { metrics: MetricResult[] } {
  const { reps } = detection;
  const context = createMeasuringContext(exercise, cameraAngle, reps);
  const poseRows = measurePoseMetrics(context, cameraAngle, reps, femurTibiaRatio);
  const measuredRows = poseRows.filter((row) => row.state === 'measured');
  const tempoRow = measureTempoMetric(exercise, detection);
  const ranking = rankReps(measuredRows.length > 0 ? measuredRows : [tempoRow], reps.length);

  const metrics = METRICS.map((metric) => {
    const visibility = getMetricVisibility(exercise, metric, cameraAngle);
    if (visibility.state === 'notApplicable') return createEmptyResult(exercise, metric);
    if (visibility.state === 'notVisible') {
      return createNotVisibleResult(exercise, metric, { ...visibility, isDueToAngle: true });
    }
    const row = poseRows.find((candidate) => candidate.metric === metric);
    if (row?.state === 'measured') return createPoseResult(exercise, row, ranking.scores);
    if (row) return createUnmeasuredResult(exercise, cameraAngle, row);
    return metric === 'tempo'
      ? createTempoResult(exercise, tempoRow, ranking.scores)
      : createConsistencyResult(exercise, detection, ranking.scores);
  });
  return { ...ranking, metrics };
}

/** From the side, plates are what usually hides a keypoint, and the recommended angle avoids them. */
function createUnmeasuredResult(
  exercise: Exercise,
  cameraAngle: CameraAngle,
  { metric, hiddenBodyPart }: UnmeasuredMetric,
): MetricResult {
  const [bestAngle] = exercise.recommendedAngles;
  const isBehindPlates =
    hiddenBodyPart !== null && exercise.loadKind === 'barbell' && cameraAngle === 'side';
  const isShownFromBestAngle = getMetricVisibility(exercise, metric, bestAngle).state === 'visible';
  const suggestedAngle = isBehindPlates && isShownFromBestAngle ? bestAngle : null;
  return createUntrackedResult(exercise, metric, hiddenBodyPart, suggestedAngle);
}

/** A pose before tempo and consistency, then a row of the set's worst rep, then the largest. */
function selectHeadlineMetric(
  metrics: readonly MetricResult[],
  worstRepIndex: number | null,
): Metric | null {
  const prefer = (
    rows: MetricResult[],
    isPreferred: (row: MetricResult) => boolean,
  ): MetricResult[] => (rows.some(isPreferred) ? rows.filter(isPreferred) : rows);
  const flaggedRows = metrics.filter((row) => row.state === 'flagged');
  const poseRows = prefer(flaggedRows, (row) => !['tempo', 'consistency'].includes(row.metric));
  const candidates = prefer(poseRows, (row) => row.worstRepIndex === worstRepIndex);
  return findMaximum(candidates, (row) => (row.deviation ?? 0) / row.tolerance)?.metric ?? null;
}
