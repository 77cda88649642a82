import type { AnalysisSetup, Metric } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { findMaximum } from '@/math/arrays';
import type { PoseSequence } from '@/pose/poseSequence';
import { compareWithinSet } from './comparison/compareWithinSet';
import { measureFemurTibiaSample } from './measurement/femurTibia';
import { measureSet } from './measurement/measureSet';
import { sampleSequence } from './sampling/poseSampler';
import { detectReps } from './segmentation/detectReps';
import {
  ANALYSIS_VERSION,
  type Cue,
  type FailureReason,
  type MetricResult,
  type Rep,
  type SetReport,
} from './setReport';

export interface AnalysisOptions extends AnalysisSetup {
  /** The lifter's mean ratio, once getUsableFemurTibiaRatio gives one. */
  femurTibiaRatio?: number | null;
  /** The live cue that was given during the recording. */
  cue?: Pick<Cue, 'metric' | 'timeMs'> | null;
}

/**
 * Minimum number of samples with a person, about half a second. The tracker can report furniture as
 * a person for a few frames.
 */
const MIN_PERSON_SAMPLE_COUNT = 8;

/** A set without a flag is analysed only when one of these was measured in most reps. */
const FORM_METRICS: readonly Metric[] = ['depth', 'trunk', 'kneePath', 'symmetry'];

export function analyzeSequence(sequence: PoseSequence, options: AnalysisOptions): SetReport {
  const { cameraAngle, femurTibiaRatio = null, cue = null } = options;
  const profile = getProfile(options.profileId);
  const samples = sampleSequence(sequence, profile);
  if (samples.length < MIN_PERSON_SAMPLE_COUNT) return createFailedReport('noPerson');

  const { reps: cycles, unfinishedAttempt } = detectReps(samples, profile);
  const unfinishedAttemptMs = unfinishedAttempt?.start.timeMs ?? null;
  if (cycles.length === 0) {
    const isBlocked = Boolean(profile.blockedAngles?.[cameraAngle]);
    return { ...createFailedReport(isBlocked ? 'noVisibleMetric' : 'noReps'), unfinishedAttemptMs };
  }

  const measuredSet = measureSet(profile, cameraAngle, cycles);
  const { reps, metrics, furtherResults, bestRepIndex, worstRepIndex } = compareWithinSet(
    measuredSet,
    femurTibiaRatio,
  );
  const hasEvidence =
    metrics.some((result) => result.state === 'flagged') ||
    (measuredSet.isMovementTracked && metrics.some(isFormMeasured));
  return {
    analysisVersion: ANALYSIS_VERSION,
    status: hasEvidence ? 'analysed' : 'failed',
    failureReason: hasEvidence ? null : 'noVisibleMetric',
    reps,
    bestRepIndex,
    worstRepIndex,
    metrics,
    furtherResults,
    headlineMetric: selectHeadlineMetric(metrics, worstRepIndex),
    unfinishedAttemptMs,
    unconfirmedCue:
      cue && !isCueConfirmed(cue, reps, [...metrics, ...furtherResults])
        ? { metric: cue.metric, timeMs: cue.timeMs }
        : null,
    setComparison: null,
    isApproximate: cameraAngle === 'oblique',
    femurTibiaSample: measureFemurTibiaSample(profile, cameraAngle, cycles),
  };
}

function isFormMeasured({ metric, repValues }: MetricResult): boolean {
  const measuredCount = repValues.filter((value) => value !== null).length;
  return FORM_METRICS.includes(metric) && measuredCount > repValues.length / 2;
}

/** A cue belongs to the last rep that began before it. */
function isCueConfirmed(
  cue: Pick<Cue, 'metric' | 'timeMs'>,
  reps: readonly Rep[],
  metrics: readonly MetricResult[],
): boolean {
  const repIndex = reps.filter((rep) => rep.startMs < cue.timeMs).length - 1;
  return metrics.some(
    (result) => result.metric === cue.metric && result.flaggedRepIndices.includes(repIndex),
  );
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
    furtherResults: [],
    headlineMetric: null,
    unfinishedAttemptMs: null,
    unconfirmedCue: null,
    setComparison: null,
    isApproximate: false,
    femurTibiaSample: null,
  };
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
