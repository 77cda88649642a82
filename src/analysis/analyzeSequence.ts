import {
  METRICS,
  type CameraAngle,
  type AnalysisSetup,
  type Metric,
} from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { getMetricVisibility } from '@/exercises/visibility';
import { findMaximum } from '@/math/arrays';
import { computeMedian } from '@/math/statistics';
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
import { measureLift } from './measurement/measureLift';
import { measurePoseMetrics, type UnmeasuredMetric } from './measurement/measureSet';
import { createMeasuringContext } from './measurement/measuringContext';
import { sampleSequence } from './sampling/poseSampler';
import { detectReps, type RepDetection } from './segmentation/detectReps';
import {
  ANALYSIS_VERSION,
  type FailureReason,
  type MetricResult,
  type Rep,
  type SetReport,
} from './setReport';

export interface AnalysisOptions extends AnalysisSetup {
  /** The lifter's mean ratio, once getUsableFemurTibiaRatio gives one. */
  femurTibiaRatio?: number | null;
}

/**
 * Minimum number of samples with a person, about half a second. The tracker can report furniture as
 * a person for a few frames.
 */
const MIN_PERSON_SAMPLE_COUNT = 8;

/** A rep with less than this fraction of the set's typical travel is partial. */
const PARTIAL_TRAVEL_FRACTION = 0.6;

export function analyzeSequence(sequence: PoseSequence, options: AnalysisOptions): SetReport {
  const { cameraAngle, femurTibiaRatio = null } = options;
  const profile = getProfile(options.profileId);
  const samples = sampleSequence(sequence, profile);
  if (samples.length < MIN_PERSON_SAMPLE_COUNT) return createFailedReport('noPerson');

  const detection = detectReps(samples, profile);
  const { reps, unfinishedAttempt } = detection;
  const unfinishedAttemptMs = unfinishedAttempt?.start.timeMs ?? null;
  if (reps.length === 0) {
    const isBlocked = Boolean(profile.blockedAngles?.[cameraAngle]);
    return { ...createFailedReport(isBlocked ? 'noVisibleMetric' : 'noReps'), unfinishedAttemptMs };
  }

  const { metrics, scores, bestRepIndex, worstRepIndex } = compareReps(
    profile,
    cameraAngle,
    detection,
    femurTibiaRatio,
  );
  const hasMeasuredMetric = metrics.some((result) =>
    result.repValues.some((value) => value !== null),
  );
  return {
    analysisVersion: ANALYSIS_VERSION,
    status: hasMeasuredMetric ? 'analysed' : 'failed',
    failureReason: hasMeasuredMetric ? null : 'noVisibleMetric',
    reps: describeReps(profile, detection, scores),
    bestRepIndex,
    worstRepIndex,
    metrics,
    headlineMetric: selectHeadlineMetric(metrics, worstRepIndex),
    unfinishedAttemptMs,
    unconfirmedCue: null,
    setComparison: null,
    isApproximate: cameraAngle === 'oblique',
    femurTibiaSample: measureFemurTibiaSample(profile, cameraAngle, reps),
  };
}

function describeReps(profile: AnalysisProfile, { reps }: RepDetection, scores: number[]): Rep[] {
  const typicalTravel = computeMedian(reps.map((rep) => rep.amplitude));
  const lifts = reps.map((rep) => measureLift(profile, rep));
  const maxSpeed = Math.max(...lifts.map((lift) => lift?.speed ?? 0));
  return reps.map(({ start, turnaround, end, amplitude }, index) => {
    const lift = lifts[index] ?? null;
    return {
      index,
      startMs: start.timeMs,
      bottomMs: turnaround.timeMs,
      endMs: end.timeMs,
      score: scores[index] ?? 0,
      isPartial: amplitude < typicalTravel * PARTIAL_TRAVEL_FRACTION,
      liftingTimeMs: lift && Math.round(lift.durationMs),
      relativeSpeedPercent: lift && Math.round((100 * lift.speed) / maxSpeed),
    };
  });
}

function createFailedReport(failureReason: FailureReason): SetReport {
  return {
    analysisVersion: ANALYSIS_VERSION,
    status: 'failed',
    failureReason,
    reps: [],
    bestRepIndex: null,
    worstRepIndex: null,
    metrics: [],
    headlineMetric: null,
    unfinishedAttemptMs: null,
    unconfirmedCue: null,
    setComparison: null,
    isApproximate: false,
    femurTibiaSample: null,
  };
}

function compareReps(
  profile: AnalysisProfile,
  cameraAngle: CameraAngle,
  detection: RepDetection,
  femurTibiaRatio: number | null,
): Ranking & { metrics: MetricResult[] } {
  const { reps } = detection;
  const context = createMeasuringContext(profile, cameraAngle, reps);
  const poseMetrics = measurePoseMetrics(context, cameraAngle, reps, femurTibiaRatio);
  const measuredMetrics = poseMetrics.filter((poseMetric) => poseMetric.state === 'measured');
  const tempoMetric = measureTempoMetric(profile, detection);
  const ranking = rankReps(
    measuredMetrics.length > 0 ? measuredMetrics : [tempoMetric],
    reps.length,
  );

  const metrics = METRICS.map((metric) => {
    const visibility = getMetricVisibility(profile, metric, cameraAngle);
    if (visibility.state === 'notApplicable') return createEmptyResult(profile, metric);
    if (visibility.state === 'notVisible') {
      const { suggestedAngle } = visibility;
      return createNotVisibleResult(profile, metric, { reasonCode: 'cameraAngle', suggestedAngle });
    }
    const poseMetric = poseMetrics.find((candidate) => candidate.metric === metric);
    if (poseMetric?.state === 'measured')
      return createPoseResult(profile, poseMetric, ranking.scores);
    if (poseMetric) return createUnmeasuredResult(profile, cameraAngle, poseMetric);
    return metric === 'tempo'
      ? createTempoResult(profile, tempoMetric, ranking.scores)
      : createConsistencyResult(profile, detection, ranking.scores);
  });
  return { ...ranking, metrics };
}

/** From the side, plates are what usually hides a keypoint, and the recommended angle avoids them. */
function createUnmeasuredResult(
  profile: AnalysisProfile,
  cameraAngle: CameraAngle,
  { metric, hiddenBodyPart }: UnmeasuredMetric,
): MetricResult {
  const [bestAngle] = profile.recommendedAngles;
  const isBehindPlates =
    hiddenBodyPart !== null && profile.loadKind === 'barbell' && cameraAngle === 'side';
  const isShownFromBestAngle = getMetricVisibility(profile, metric, bestAngle).state === 'visible';
  const suggestedAngle = isBehindPlates && isShownFromBestAngle ? bestAngle : null;
  return createUntrackedResult(profile, metric, hiddenBodyPart, suggestedAngle);
}

/**
 * Selects among the flagged metrics by priority: pose metrics, then those of worstRepIndex, then
 * the largest deviation.
 */
function selectHeadlineMetric(
  metrics: readonly MetricResult[],
  worstRepIndex: number | null,
): Metric | null {
  const filterWithFallback = (
    results: MetricResult[],
    isPreferred: (result: MetricResult) => boolean,
  ): MetricResult[] => (results.some(isPreferred) ? results.filter(isPreferred) : results);
  const flaggedResults = metrics.filter((result) => result.state === 'flagged');
  const poseResults = filterWithFallback(
    flaggedResults,
    (result) => !['tempo', 'consistency'].includes(result.metric),
  );
  const candidates = filterWithFallback(
    poseResults,
    (result) => result.worstRepIndex === worstRepIndex,
  );
  return (
    findMaximum(candidates, (result) => (result.deviation ?? 0) / result.tolerance)?.metric ?? null
  );
}
