import type { Exercise } from '../exercises/exercise';
import { getMeasurement } from '../exercises/measurements';
import { getBaseSample } from './cycle';
import type { RepDetection } from './detectReps';
import { formatValue, roundValue } from './formatValue';
import { sliceSpan, type TimeSpan } from './lists';
import { hasEnoughValues } from './measureSet';
import { measureLowering } from './measureTempo';
import { createEmptyResult, createUntrackedResult } from './metricResults';
import type { Sample } from './poseSampler';
import { compareRow, computeReference, type RankedRow } from './ranking';
import { getSignalConfidence } from './repSignal';
import {
  createFinding,
  formatMatchText,
  formatNoiseNote,
  formatSingleValueText,
  joinFinding,
} from './rowText';
import type { MetricResult } from './setReport';
import { computeMean, computeMedian, computeSampleStandardDeviation } from './statistics';
import { MIN_REP_CONFIDENCE, widenTolerance } from './trackingQuality';

/** A difference in lowering time must also exceed this, since 25% of a quick rep is a few frames. */
const MIN_TEMPO_DIFFERENCE_TENTHS = 3;

const MIN_CONSISTENCY_REP_COUNT = 3;

/** Tolerance, in percent, that each percent of the signal's noise over its amplitude requires. */
const TEMPO_TOLERANCE_PER_NOISE = 45;
const RANGE_TOLERANCE_PER_NOISE = 25;

/** Above this, a glitch has moved the rep's ends, and with them its time and its range. */
const MAX_REP_NOISE_PERCENT = 1;

export interface TempoRow extends RankedRow {
  lowerings: (TimeSpan | null)[];
  /** False when too few of the filmed lowerings could be timed. */
  isMeasured: boolean;
  noisePercent: number;
}

function isSteadySignal({ reps, noisePercents }: RepDetection, repIndex: number): boolean {
  return !reps[repIndex]?.isMistracked && (noisePercents[repIndex] ?? 0) <= MAX_REP_NOISE_PERCENT;
}

function isSignalTracked(exercise: Exercise, samples: readonly Sample[]): boolean {
  const confidences = samples.map((sample) => getSignalConfidence(exercise, sample));
  return !(computeMean(confidences) < MIN_REP_CONFIDENCE);
}

export function measureTempoRow(exercise: Exercise, detection: RepDetection): TempoRow {
  const { reps } = detection;
  const spans = reps.map((rep) => measureLowering(exercise, rep));
  const lowerings = reps.map((rep, repIndex) => {
    const span = spans[repIndex];
    if (!span || !isSteadySignal(detection, repIndex)) return null;
    return isSignalTracked(exercise, sliceSpan(rep.samples, span)) ? span : null;
  });
  const values = lowerings.map(
    (span) => span && Math.max(0.1, roundValue((span.toMs - span.fromMs) / 1000, 'second')),
  );
  const reference = computeReference({ values, faultDirection: 'either' });
  return {
    values,
    faultDirection: 'either',
    tolerance: (reference * getMeasurement('eccentricDuration').tolerance) / 100,
    lowerings,
    isMeasured: hasEnoughValues(lowerings.filter((_, repIndex) => spans[repIndex])),
    noisePercent: computeMedian(detection.noisePercents),
  };
}

export function createTempoResult(
  exercise: Exercise,
  row: TempoRow,
  scores: readonly number[],
): MetricResult {
  const empty = createEmptyResult(exercise, 'tempo');
  const tolerance = widenTolerance(empty.tolerance, row.noisePercent * TEMPO_TOLERANCE_PER_NOISE);
  if (tolerance === null || !row.isMeasured) return createUntrackedResult(exercise, 'tempo', null);

  const result: MetricResult = {
    ...empty,
    phase: 'descent',
    tolerance,
    repValues: [...row.values],
    repTimesMs: row.lowerings.map((span) => span && Math.round(span.toMs)),
    repOriginTimesMs: row.lowerings.map((span) => span && Math.round(span.fromMs)),
    note: formatNoiseNote(tolerance - empty.tolerance, 'percent'),
  };
  const comparison = compareRow(row, scores);
  if (!comparison) {
    const bestRepIndex = row.values.findIndex((value) => value !== null);
    const bestValue = row.values[bestRepIndex] ?? null;
    if (bestValue === null) {
      return { ...result, state: 'notCompared', text: 'No complete lowering was filmed.' };
    }
    const text = formatSingleValueText('eccentricDuration', null, bestValue);
    return { ...result, state: 'notCompared', bestValue, bestRepIndex, text };
  }

  const { reference, ...pair } = comparison;
  const { bestValue, worstValue } = pair;
  const getPercent = (base: number): number =>
    Math.round((100 * Math.abs(worstValue - base)) / base);
  const isBeyond = (base: number): boolean =>
    getPercent(base) > tolerance &&
    Math.round(Math.abs(worstValue - base) * 10) > MIN_TEMPO_DIFFERENCE_TENTHS;
  if (!isBeyond(bestValue) || !isBeyond(reference)) {
    const deviation = Math.min(getPercent(bestValue), getPercent(reference), tolerance);
    const text = formatMatchText('eccentricDuration', null);
    return { ...result, ...pair, state: 'ok', deviation, text };
  }
  const finding = createFinding('eccentricDuration', null, bestValue, worstValue);
  const deviation = getPercent(bestValue);
  return { ...result, ...pair, state: 'flagged', deviation, finding, text: joinFinding(finding) };
}

/** Each rep's value is its range as a percentage of the mean range. */
export function createConsistencyResult(
  exercise: Exercise,
  detection: RepDetection,
  scores: readonly number[],
): MetricResult {
  const { reps, noisePercents } = detection;
  const empty = createEmptyResult(exercise, 'consistency');
  if (reps.length < MIN_CONSISTENCY_REP_COUNT) {
    return { ...empty, state: 'notCompared', text: 'Needs three or more reps.' };
  }
  const amplitudes = reps.map((rep, repIndex) =>
    isSteadySignal(detection, repIndex) &&
    [getBaseSample(rep), rep.turnaround].every((end) => isSignalTracked(exercise, [end]))
      ? rep.amplitude
      : null,
  );
  const measured = amplitudes.filter((amplitude) => amplitude !== null);
  const noiseTolerance = computeMedian(noisePercents) * RANGE_TOLERANCE_PER_NOISE;
  const tolerance = widenTolerance(empty.tolerance, noiseTolerance);
  const hasEnoughReps = measured.length >= MIN_CONSISTENCY_REP_COUNT && hasEnoughValues(amplitudes);
  if (tolerance === null || !hasEnoughReps)
    return createUntrackedResult(exercise, 'consistency', null);

  const toPercent = (amplitude: number): number =>
    Math.round((100 * amplitude) / computeMean(measured));
  const variation = toPercent(computeSampleStandardDeviation(measured));
  const repValues = amplitudes.map((amplitude) =>
    amplitude === null ? null : toPercent(amplitude),
  );
  const pair = compareRow({ values: repValues, faultDirection: 'either', tolerance }, scores);
  const result: MetricResult = {
    ...empty,
    tolerance,
    worstValue: variation,
    deviation: variation,
    bestRepIndex: pair?.bestRepIndex ?? null,
    worstRepIndex: pair?.worstRepIndex ?? null,
    repValues,
    repTimesMs: reps.map((rep) => rep.turnaround.timeMs),
    repOriginTimesMs: reps.map(() => null),
    note: formatNoiseNote(tolerance - empty.tolerance, 'percent'),
  };
  if (variation <= tolerance) {
    return { ...result, state: 'ok', text: 'Your range of motion was similar on every rep.' };
  }
  const finding = {
    lead: 'Your range of motion ',
    emphasis: `varied by ${formatValue(variation, 'percent')}`,
    detail: ' from rep to rep',
  };
  return { ...result, state: 'flagged', finding, text: joinFinding(finding) };
}
