import type { CameraAngle, Metric } from '@/exercises/identifiers';
import { getMetricMeasurementId } from '@/exercises/labels';
import { getMeasurement, type BodyPart } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { MeasuredMetric } from '../measurement/measureSet';
import type { MetricResult } from '../setReport';
import {
  createFinding,
  formatMatchText,
  formatNote,
  formatNotVisibleText,
  formatSingleValueText,
  formatUntrackedReason,
  getPhaseLabel,
  joinFinding,
  joinNotes,
  NEAR_TYPICAL_NOTE,
} from './findingText';
import { roundValue } from './formatValue';
import { compareMetric, computeExcess } from './ranking';

/** A metric without values, which each other state starts from. */
export function createEmptyResult(profile: AnalysisProfile, metric: Metric): MetricResult {
  const measurementId = getMetricMeasurementId(profile, metric);
  const measurement = measurementId && getMeasurement(measurementId);
  return {
    metric,
    measurementId,
    state: 'notApplicable',
    reason: null,
    suggestedAngle: null,
    phase: 'set',
    unit: measurement?.unit ?? 'degree',
    bestValue: null,
    worstValue: null,
    bestRepIndex: null,
    worstRepIndex: null,
    tolerance: measurement?.tolerance ?? 0,
    deviation: null,
    repValues: [],
    repTimesMs: [],
    repOriginTimesMs: [],
    text: 'Does not apply to this exercise.',
    finding: null,
    note: null,
  };
}

export function createNotVisibleResult(
  profile: AnalysisProfile,
  metric: Metric,
  cause: { reason: string; suggestedAngle: CameraAngle | null; isDueToAngle: boolean },
): MetricResult {
  const { reason, suggestedAngle, isDueToAngle } = cause;
  return {
    ...createEmptyResult(profile, metric),
    state: 'notVisible',
    reason,
    suggestedAngle,
    text: formatNotVisibleText(reason, suggestedAngle, isDueToAngle),
  };
}

/** hiddenBodyPart is null when the keypoints were seen, but too unsteadily. */
export function createUntrackedResult(
  profile: AnalysisProfile,
  metric: Metric,
  hiddenBodyPart: BodyPart | null,
  suggestedAngle: CameraAngle | null = null,
): MetricResult {
  const reason = formatUntrackedReason(hiddenBodyPart);
  return createNotVisibleResult(profile, metric, { reason, suggestedAngle, isDueToAngle: false });
}

export function createPoseResult(
  profile: AnalysisProfile,
  measuredMetric: MeasuredMetric,
  scores: readonly number[],
): MetricResult {
  const { metric, measurementId, phase } = measuredMetric.definition;
  const comparison = compareMetric(measuredMetric, scores);
  const { liftedFraction, readings } = measuredMetric.reportedCheckpoint;
  const phaseLabel = getPhaseLabel(profile, phase, liftedFraction);
  const result: MetricResult = {
    ...createEmptyResult(profile, metric),
    phase: phaseLabel.name,
    tolerance: measuredMetric.tolerance,
    repValues: measuredMetric.values,
    repTimesMs: readings.map((reading) => reading?.pose.timeMs ?? null),
    repOriginTimesMs: readings.map((reading) => reading?.origin?.timeMs ?? null),
    note: formatNote(measuredMetric, measurementId),
  };
  if (!comparison) {
    const bestRepIndex = measuredMetric.values.findIndex((value) => value !== null);
    const bestValue = measuredMetric.values[bestRepIndex] ?? 0;
    const text = formatSingleValueText(measurementId, phaseLabel.wording, bestValue);
    return { ...result, state: 'notCompared', bestValue, bestRepIndex, text };
  }

  const { reference, ...pair } = comparison;
  const { bestValue, worstValue } = pair;
  const getExcess = (base: number): number =>
    computeExcess(worstValue, base, measuredMetric.faultDirection);
  const excess = Math.min(getExcess(bestValue), getExcess(roundValue(reference, result.unit)));
  if (excess <= measuredMetric.tolerance) {
    // Beyond what steady tracking would allow, the difference is either a fault or noise.
    const isUndecided = excess > measuredMetric.tolerance - measuredMetric.noiseWidening;
    if (isUndecided) return createUntrackedResult(profile, metric, null);
    const text = formatMatchText(measurementId, phaseLabel.wording);
    const note = joinNotes(
      getExcess(bestValue) > measuredMetric.tolerance ? NEAR_TYPICAL_NOTE : null,
      result.note,
    );
    return { ...result, ...pair, state: 'ok', deviation: Math.max(0, excess), text, note };
  }
  const finding = createFinding(measurementId, phaseLabel.wording, bestValue, worstValue);
  const deviation = getExcess(bestValue);
  return { ...result, ...pair, state: 'flagged', deviation, finding, text: joinFinding(finding) };
}
