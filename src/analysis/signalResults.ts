import type { Exercise } from '../exercises/exercise';
import { getMeasurement } from '../exercises/measurements';
import type { Cycle } from './cycle';
import { formatValue, roundValue } from './formatValue';
import type { TimeSpan } from './lists';
import { createEmptyResult } from './metricResults';
import { compareRow, computeReference, type RankedRow } from './ranking';
import { createFinding, formatMatchText, formatSingleValueText, joinFinding } from './rowText';
import type { MetricResult } from './setReport';
import { computeMean, computeSampleStandardDeviation } from './statistics';

/** A difference in lowering time must also exceed this, since 25% of a quick rep is a few frames. */
const MIN_TEMPO_DIFFERENCE_TENTHS = 3;

const MIN_CONSISTENCY_REP_COUNT = 3;

export function createTempoRow(lowerings: readonly (TimeSpan | null)[]): RankedRow {
  const values = lowerings.map(
    (span) => span && Math.max(0.1, roundValue((span.toMs - span.fromMs) / 1000, 'second')),
  );
  const reference = computeReference({ values, faultDirection: 'either' });
  const tolerance = (reference * getMeasurement('eccentricDuration').tolerance) / 100;
  return { values, faultDirection: 'either', tolerance };
}

export function createTempoResult(
  exercise: Exercise,
  lowerings: readonly (TimeSpan | null)[],
  scores: readonly number[],
): MetricResult {
  const row = createTempoRow(lowerings);
  const result: MetricResult = {
    ...createEmptyResult(exercise, 'tempo'),
    phase: 'descent',
    repValues: [...row.values],
    repTimesMs: lowerings.map((span) => span && Math.round(span.toMs)),
    repOriginTimesMs: lowerings.map((span) => span && Math.round(span.fromMs)),
  };
  const comparison = compareRow(row, scores);
  if (!comparison) {
    const repIndex = row.values.findIndex((value) => value !== null);
    const value = row.values[repIndex] ?? null;
    return value === null
      ? { ...result, state: 'notCompared', text: 'No complete lowering was filmed.' }
      : {
          ...result,
          state: 'notCompared',
          bestValue: value,
          bestRepIndex: repIndex,
          text: formatSingleValueText('eccentricDuration', null, value),
        };
  }

  const { reference, ...pair } = comparison;
  const { bestValue, worstValue } = pair;
  const getPercent = (base: number): number =>
    Math.round((100 * Math.abs(worstValue - base)) / base);
  const isBeyond = (base: number): boolean =>
    getPercent(base) > result.tolerance &&
    Math.round(Math.abs(worstValue - base) * 10) > MIN_TEMPO_DIFFERENCE_TENTHS;
  if (!isBeyond(bestValue) || !isBeyond(reference)) {
    const deviation = Math.min(getPercent(bestValue), getPercent(reference), result.tolerance);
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
  reps: readonly Cycle[],
  bestRepIndex: number,
): MetricResult {
  const result = createEmptyResult(exercise, 'consistency');
  if (reps.length < MIN_CONSISTENCY_REP_COUNT) {
    return { ...result, state: 'notCompared', text: 'Needs three or more reps.' };
  }

  const meanAmplitude = computeMean(reps.map((rep) => rep.amplitude));
  const ranges = reps.map((rep) => (100 * rep.amplitude) / meanAmplitude);
  const variation = Math.round(computeSampleStandardDeviation(ranges));
  const repValues = ranges.map(Math.round);
  const pair = compareRow(
    { values: repValues, faultDirection: 'either', tolerance: result.tolerance },
    reps.map((_, repIndex) => (repIndex === bestRepIndex ? 0 : 1)),
  );
  const measured: MetricResult = {
    ...result,
    worstValue: variation,
    deviation: variation,
    bestRepIndex,
    worstRepIndex: pair?.worstRepIndex ?? null,
    repValues,
    repTimesMs: reps.map((rep) => rep.turnaround.timeMs),
    repOriginTimesMs: reps.map(() => null),
  };
  if (variation <= result.tolerance) {
    return { ...measured, state: 'ok', text: 'Your range of motion was similar on every rep.' };
  }
  const finding = {
    lead: 'Your range of motion ',
    emphasis: `varied by ${formatValue(variation, 'percent')}`,
    detail: ' from rep to rep',
  };
  return { ...measured, state: 'flagged', finding, text: joinFinding(finding) };
}
