import type { CameraAngle, Metric } from '@/exercises/identifiers';
import { getMetricMeasurementId } from '@/exercises/labels';
import { getMeasurement } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { getMetricVisibility } from '@/exercises/visibility';
import { clamp } from '@/math/clamp';
import { getDefaultTolerance } from '../measurement/series';
import type { MetricResult } from '../setReport';
import type { ComparedSeries } from './comparedSeries';
import type { Consistency } from './consistency';
import { computeDeviation, judgeValue } from './flagRule';
import { compareReps } from './ranking';
import { getReportedPhase } from './reportedPhase';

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

export function createUntrackedResult(
  profile: AnalysisProfile,
  cameraAngle: CameraAngle,
  { probe: { metric }, hiddenBodyPart, hasRejectedReading }: ComparedSeries,
): MetricResult {
  if (!hasRejectedReading && (metric === 'tempo' || metric === 'consistency')) {
    const reasonCode = metric === 'tempo' ? 'noCompleteLowering' : 'tooFewReps';
    return { ...createEmptyResult(profile, metric), state: 'notCompared', reasonCode };
  }
  const [bestAngle] = profile.recommendedAngles;
  // An angle is recommended because plates, knees or the bench hide less from it.
  const isBestAngleBetter =
    hiddenBodyPart !== null &&
    cameraAngle !== bestAngle &&
    (profile.isLying || (profile.loadKind === 'barbell' && cameraAngle === 'side')) &&
    getMetricVisibility(profile, metric, bestAngle).state === 'visible';
  return {
    ...createEmptyResult(profile, metric),
    state: 'notVisible',
    reasonCode: hiddenBodyPart ? 'hiddenBodyPart' : 'unsteadyTracking',
    hiddenBodyPart,
    suggestedAngle: isBestAngleBetter ? bestAngle : null,
  };
}

/** A series' values without a comparison. */
function createMeasuredResult(profile: AnalysisProfile, series: ComparedSeries): MetricResult {
  const { probe, readings, rule, femurAllowance } = series;
  return {
    ...createEmptyResult(profile, probe.metric),
    measurementId: probe.measurementId,
    state: 'notCompared',
    reasonCode: 'tooFewReps',
    phase: getReportedPhase(profile, probe),
    side: probe.side,
    unit: getMeasurement(probe.measurementId).unit,
    tolerance: rule.tolerance,
    femurAllowance,
    noiseAllowance: rule.tolerance - getDefaultTolerance(probe) - femurAllowance,
    ...(probe.metric === 'tempo' && {
      minDifference: Math.floor((rule.minDifference ?? 0) * 10) / 10,
    }),
    repValues: series.values,
    repTimesMs: readings.map((reading) => reading?.timeMs ?? null),
    repOriginTimesMs: readings.map((reading) => reading?.originTimeMs ?? null),
  };
}

/** For a pose metric or tempo. `order` lists the reps from the best onward. */
export function createComparedResult(
  profile: AnalysisProfile,
  series: ComparedSeries,
  order: readonly number[],
): MetricResult {
  const { rule, values, reference } = series;
  const result = createMeasuredResult(profile, series);
  const comparison = compareReps(series, order);
  if (!comparison) {
    const bestRepIndex = values.findIndex((value) => value !== null);
    return { ...result, bestRepIndex, bestValue: values[bestRepIndex] ?? null };
  }

  const { bestValue, worstValue } = comparison;
  const comparedResult = { ...result, ...comparison, reasonCode: null, referenceValue: reference };
  const deviation = computeDeviation(rule, worstValue, bestValue);
  const verdict = judgeValue(rule, worstValue, [bestValue, reference]);
  if (verdict === 'flagged') return { ...comparedResult, state: 'flagged', deviation };
  const bestRepVerdict = judgeValue(rule, worstValue, [bestValue]);
  const cause = bestRepVerdict === 'flagged' ? verdict : bestRepVerdict;
  const exemption = cause === 'matched' ? 'nearReference' : cause;
  return {
    ...comparedResult,
    state: 'ok',
    deviation: clamp(
      Math.min(deviation, computeDeviation(rule, worstValue, reference)),
      0,
      rule.tolerance,
    ),
    exemption: deviation > rule.tolerance ? exemption : null,
  };
}

export function createConsistencyResult(
  profile: AnalysisProfile,
  series: ComparedSeries,
  consistency: Consistency | null,
  order: readonly number[],
): MetricResult {
  if (!consistency) {
    const emptyResult = createEmptyResult(profile, 'consistency');
    return { ...emptyResult, state: 'notCompared', reasonCode: 'tooFewReps' };
  }
  const { variation, verdict, flaggedRepIndices, worstRepIndex } = consistency;
  const isBestCandidate = (index: number): boolean =>
    series.values[index] !== null && index !== worstRepIndex && !flaggedRepIndices.includes(index);
  return {
    ...createMeasuredResult(profile, series),
    state: verdict === 'flagged' ? 'flagged' : 'ok',
    reasonCode: null,
    exemption: verdict === 'flagged' || verdict === 'matched' ? null : verdict,
    worstValue: variation,
    referenceValue: series.reference,
    deviation: verdict === 'flagged' ? variation : Math.min(variation, series.rule.tolerance),
    bestRepIndex: order.find(isBestCandidate) ?? null,
    worstRepIndex,
    flaggedRepIndices,
  };
}
