import type { CameraAngle, Metric } from '@/exercises/identifiers';
import { getMetricMeasurementId } from '@/exercises/labels';
import { getMeasurement, type BodyPart } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { MeasuredMetric } from '../measurement/measureSet';
import type { MetricResult } from '../setReport';
import { compareMetric, computeExcess } from './ranking';
import { getReportedPhase } from './reportedPhase';
import { roundValue } from './roundValue';

/** A metric without values, which each other state starts from. */
export function createEmptyResult(profile: AnalysisProfile, metric: Metric): MetricResult {
  const measurementId = getMetricMeasurementId(profile, metric);
  const measurement = measurementId && getMeasurement(measurementId);
  return {
    metric,
    measurementId,
    state: 'notApplicable',
    reasonCode: null,
    hiddenBodyPart: null,
    suggestedAngle: null,
    phase: 'set',
    side: null,
    unit: measurement?.unit ?? 'degree',
    bestValue: null,
    worstValue: null,
    referenceValue: null,
    bestRepIndex: null,
    worstRepIndex: null,
    flaggedRepIndices: [],
    tolerance: measurement?.tolerance ?? 0,
    femurAllowance: 0,
    noiseAllowance: 0,
    deviation: null,
    exemption: null,
    repValues: [],
    repTimesMs: [],
    repOriginTimesMs: [],
  };
}

export function createNotVisibleResult(
  profile: AnalysisProfile,
  metric: Metric,
  cause: Pick<MetricResult, 'reasonCode' | 'suggestedAngle'>,
): MetricResult {
  return { ...createEmptyResult(profile, metric), state: 'notVisible', ...cause };
}

/** hiddenBodyPart is null when the keypoints were seen, but too unsteadily. */
export function createUntrackedResult(
  profile: AnalysisProfile,
  metric: Metric,
  hiddenBodyPart: BodyPart | null,
  suggestedAngle: CameraAngle | null = null,
): MetricResult {
  const reasonCode = hiddenBodyPart ? 'hiddenBodyPart' : 'unsteadyTracking';
  return {
    ...createNotVisibleResult(profile, metric, { reasonCode, suggestedAngle }),
    hiddenBodyPart,
  };
}

export function createPoseResult(
  profile: AnalysisProfile,
  measuredMetric: MeasuredMetric,
  scores: readonly number[],
): MetricResult {
  const { metric, phase } = measuredMetric.definition;
  const comparison = compareMetric(measuredMetric, scores);
  const { liftedFraction, readings } = measuredMetric.reportedCheckpoint;
  const result: MetricResult = {
    ...createEmptyResult(profile, metric),
    phase: getReportedPhase(profile, phase, liftedFraction),
    tolerance: measuredMetric.tolerance,
    repValues: measuredMetric.values,
    repTimesMs: readings.map((reading) => reading?.pose.timeMs ?? null),
    repOriginTimesMs: readings.map((reading) => reading?.origin?.timeMs ?? null),
    femurAllowance: measuredMetric.allowanceDeg,
    noiseAllowance: measuredMetric.noiseWidening,
  };
  if (!comparison) {
    const bestRepIndex = measuredMetric.values.findIndex((value) => value !== null);
    const bestValue = measuredMetric.values[bestRepIndex] ?? 0;
    return { ...result, state: 'notCompared', reasonCode: 'tooFewReps', bestValue, bestRepIndex };
  }

  const { reference, ...pair } = comparison;
  const { bestValue, worstValue } = pair;
  const { tolerance, faultDirection } = measuredMetric;
  const referenceValue = roundValue(reference, result.unit);
  const getExcess = (value: number): number =>
    Math.min(
      ...[bestValue, referenceValue].map((base) => computeExcess(value, base, faultDirection)),
    );
  const comparedResult = { ...result, ...pair, referenceValue };
  const excess = getExcess(worstValue);
  const deviation = computeExcess(worstValue, bestValue, faultDirection);
  if (excess <= tolerance) {
    // Beyond what steady tracking would allow, the difference is either a fault or noise.
    const isUndecided = excess > tolerance - measuredMetric.noiseWidening;
    if (isUndecided) return createUntrackedResult(profile, metric, null);
    const exemption = deviation > tolerance ? 'nearReference' : null;
    return { ...comparedResult, state: 'ok', deviation: Math.max(0, excess), exemption };
  }
  const flaggedRepIndices = measuredMetric.values.flatMap((value, index) =>
    value !== null && getExcess(value) > tolerance ? index : [],
  );
  return { ...comparedResult, state: 'flagged', deviation, flaggedRepIndices };
}
