import { getMeasurement, type BodyPart } from '@/exercises/measurements';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { TimeSpan } from '@/math/arrays';
import { computeMean, computeMedian, computeSampleStandardDeviation } from '@/math/statistics';
import { hasEnoughValues } from '../measurement/measureSet';
import { measureLowering } from '../measurement/measureTempo';
import { MIN_REP_CONFIDENCE, widenTolerance } from '../measurement/trackingQuality';
import { MIN_CONFIDENCE, type Side } from '../sampling/bodyPose';
import type { Sample } from '../sampling/poseSampler';
import { getSignalConfidence } from '../sampling/repSignal';
import { getBaseSample, type Cycle } from '../segmentation/cycle';
import type { RepDetection } from '../segmentation/detectReps';
import type { MetricResult } from '../setReport';
import { createEmptyResult, createUntrackedResult } from './metricResults';
import { compareMetric, computeReference, type RankedMetric } from './ranking';
import { roundValue } from './roundValue';

/** A difference in lowering time must also exceed this, since 25% of a quick rep is a few frames. */
const MIN_TEMPO_DIFFERENCE_TENTHS = 3;

const MIN_CONSISTENCY_REP_COUNT = 3;

/**
 * Minimum difference between ranges for a flag, in trunk lengths, since 15% of a short range is a
 * few pixels.
 */
const MIN_RANGE_DIFFERENCE = 0.2;

/** Tolerance, in percent, that each percent of the signal's noise over its amplitude requires. */
const TEMPO_TOLERANCE_PER_NOISE = 45;
const RANGE_TOLERANCE_PER_NOISE = 25;

/** Above this, a glitch has moved the rep's ends, and with them its time and its range. */
const MAX_REP_NOISE_PERCENT = 1;

/** The reps whose signal can be timed and measured. */
interface TrackedReps {
  /** One entry per rep; null where the signal is unusable. */
  reps: (Cycle | null)[];
  noisePercent: number;
  /** The signal's keypoint, when it was hidden at an end of some rep. */
  hiddenBodyPart: BodyPart | null;
}

export interface TempoMetric extends RankedMetric {
  lowerings: (TimeSpan | null)[];
  tracked: TrackedReps;
}

/**
 * Returns a flagged result only if at least one side is tracked in most reps, and every such side
 * is tracked in the worst rep. Otherwise returns notVisible.
 */
function createFlaggedResult(
  profile: AnalysisProfile,
  { reps }: TrackedReps,
  result: MetricResult,
  flaggedRepIndices: number[],
): MetricResult {
  const { bodyPart } = profile.signal;
  const isTracked = (rep: Cycle | null | undefined, side: Side): boolean =>
    !!rep && getEnds(rep).every((end) => end[side][bodyPart].confidence >= MIN_CONFIDENCE);
  const trackedSides = (['left', 'right'] as const).filter(
    (side) => reps.filter((rep) => isTracked(rep, side)).length > reps.length / 2,
  );
  const worstRep = reps[result.worstRepIndex ?? -1];
  return trackedSides.length > 0 && trackedSides.every((side) => isTracked(worstRep, side))
    ? { ...result, state: 'flagged', flaggedRepIndices }
    : createUntrackedResult(profile, result.metric, bodyPart);
}

function getEnds(rep: Cycle): Sample[] {
  return [getBaseSample(rep), rep.turnaround];
}

function findTrackedReps(
  profile: AnalysisProfile,
  { reps, noisePercents }: RepDetection,
): TrackedReps {
  const isSignalTracked = (rep: Cycle): boolean =>
    getEnds(rep).every((end) => getSignalConfidence(profile, end) >= MIN_REP_CONFIDENCE);
  return {
    reps: reps.map((rep, repIndex) => {
      const isNoiseWithinLimit = (noisePercents[repIndex] ?? 0) <= MAX_REP_NOISE_PERCENT;
      return isNoiseWithinLimit && isSignalTracked(rep) ? rep : null;
    }),
    noisePercent: computeMedian(noisePercents),
    hiddenBodyPart: reps.every(isSignalTracked) ? null : profile.signal.bodyPart,
  };
}

/** Null when the metric is not visible. */
function getTolerance(
  { reps, noisePercent }: TrackedReps,
  defaultTolerance: number,
  tolerancePerNoise: number,
): number | null {
  if (!hasEnoughValues(reps)) return null;
  return widenTolerance(defaultTolerance, noisePercent * tolerancePerNoise);
}

export function measureTempoMetric(profile: AnalysisProfile, detection: RepDetection): TempoMetric {
  const tracked = findTrackedReps(profile, detection);
  const lowerings = tracked.reps.map((rep) => rep && measureLowering(profile, rep));
  const values = lowerings.map(
    (span) => span && Math.max(0.1, roundValue((span.toMs - span.fromMs) / 1000, 'second')),
  );
  const reference = computeReference({ values, faultDirection: 'either' });
  return {
    values,
    faultDirection: 'either',
    tolerance: (reference * getMeasurement('eccentricDuration').tolerance) / 100,
    lowerings,
    tracked,
  };
}

export function createTempoResult(
  profile: AnalysisProfile,
  tempoMetric: TempoMetric,
  scores: readonly number[],
): MetricResult {
  const emptyResult = createEmptyResult(profile, 'tempo');
  const tolerance = getTolerance(
    tempoMetric.tracked,
    emptyResult.tolerance,
    TEMPO_TOLERANCE_PER_NOISE,
  );
  if (tolerance === null)
    return createUntrackedResult(profile, 'tempo', tempoMetric.tracked.hiddenBodyPart);

  const result: MetricResult = {
    ...emptyResult,
    phase: 'descent',
    tolerance,
    repValues: [...tempoMetric.values],
    repTimesMs: tempoMetric.lowerings.map((span) => span && Math.round(span.toMs)),
    repOriginTimesMs: tempoMetric.lowerings.map((span) => span && Math.round(span.fromMs)),
    noiseAllowance: tolerance - emptyResult.tolerance,
  };
  const comparison = compareMetric(tempoMetric, scores);
  if (!comparison) {
    const bestRepIndex = tempoMetric.values.findIndex((value) => value !== null);
    const bestValue = tempoMetric.values[bestRepIndex] ?? null;
    if (bestValue === null) {
      return { ...result, state: 'notCompared', reasonCode: 'noCompleteLowering' };
    }
    return { ...result, state: 'notCompared', reasonCode: 'tooFewReps', bestValue, bestRepIndex };
  }

  const { reference, ...pair } = comparison;
  const { bestValue, worstValue } = pair;
  const comparedResult = { ...result, ...pair, referenceValue: roundValue(reference, 'second') };
  const getPercent = (base: number, value = worstValue): number =>
    Math.round((100 * Math.abs(value - base)) / base);
  const exceedsTolerance = (base: number, value = worstValue): boolean =>
    getPercent(base, value) > tolerance &&
    Math.round(Math.abs(value - base) * 10) > MIN_TEMPO_DIFFERENCE_TENTHS;
  const isFlagged = (value: number | null): boolean =>
    value !== null && exceedsTolerance(bestValue, value) && exceedsTolerance(reference, value);
  if (!isFlagged(worstValue)) {
    const deviation = Math.min(getPercent(bestValue), getPercent(reference), tolerance);
    const cause = exceedsTolerance(bestValue) ? 'nearReference' : 'smallDifference';
    const exemption = getPercent(bestValue) > tolerance ? cause : null;
    return { ...comparedResult, state: 'ok', deviation, exemption };
  }
  return createFlaggedResult(
    profile,
    tempoMetric.tracked,
    { ...comparedResult, deviation: getPercent(bestValue) },
    tempoMetric.values.flatMap((value, index) => (isFlagged(value) ? index : [])),
  );
}

/** Each rep's value is its range as a percentage of the mean range. */
export function createConsistencyResult(
  profile: AnalysisProfile,
  detection: RepDetection,
  scores: readonly number[],
): MetricResult {
  const emptyResult = createEmptyResult(profile, 'consistency');
  const { reps } = detection;
  const tracked = findTrackedReps(profile, detection);
  const tolerance = getTolerance(tracked, emptyResult.tolerance, RANGE_TOLERANCE_PER_NOISE);
  if (tolerance === null)
    return createUntrackedResult(profile, 'consistency', tracked.hiddenBodyPart);

  const amplitudes = tracked.reps.map((rep) =>
    rep && !rep.isStartMissing && !rep.isTurnaroundMissing ? rep.amplitude : null,
  );
  const measured = amplitudes.filter((amplitude) => amplitude !== null);
  if (measured.length < MIN_CONSISTENCY_REP_COUNT) {
    return { ...emptyResult, state: 'notCompared', reasonCode: 'tooFewReps' };
  }

  const toPercent = (amplitude: number): number =>
    Math.round((100 * amplitude) / computeMean(measured));
  const variation = toPercent(computeSampleStandardDeviation(measured));
  const repValues = amplitudes.map((amplitude) =>
    amplitude === null ? null : toPercent(amplitude),
  );
  const pair = compareMetric({ values: repValues, faultDirection: 'either', tolerance }, scores);
  const result: MetricResult = {
    ...emptyResult,
    tolerance,
    worstValue: variation,
    deviation: variation,
    bestRepIndex: pair?.bestRepIndex ?? null,
    worstRepIndex: pair?.worstRepIndex ?? null,
    repValues,
    repTimesMs: reps.map((rep) => rep.turnaround.timeMs),
    repOriginTimesMs: reps.map(() => null),
    noiseAllowance: tolerance - emptyResult.tolerance,
  };
  if (variation <= tolerance) return { ...result, state: 'ok' };
  const scale = computeMedian(reps.map((rep) => rep.turnaround.scale));
  if (Math.max(...measured) - Math.min(...measured) <= scale * MIN_RANGE_DIFFERENCE) {
    return { ...result, state: 'ok', deviation: tolerance, exemption: 'smallDifference' };
  }
  return createFlaggedResult(profile, tracked, result, pair ? [pair.worstRepIndex] : []);
}
