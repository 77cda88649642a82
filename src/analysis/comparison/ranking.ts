import { findMaximum } from '@/math/arrays';
import { computeSum } from '@/math/statistics';
import {
  computeReference,
  findFlaggedReps,
  findOutliers,
  type ComparedSeries,
} from './comparedSeries';
import { computeDeviation } from './flagRule';

export interface Ranking {
  scores: number[];
  /** Every rep, from the best onward. */
  order: number[];
  bestRepIndex: number;
  worstRepIndex: number | null;
}

export interface RankingInput {
  /** The visible series of each pose metric, and of tempo. */
  seriesList: readonly ComparedSeries[];
  /** The other series of those metrics that have an outlier. They can flag a rep, but do not score. */
  furtherSeries?: readonly ComparedSeries[];
  /** One per rep; null where the lift was not timed. */
  relativeSpeedPercents: readonly (number | null)[];
  /** The reps that consistency flags, which do not depend on the best rep. */
  inconsistentRepIndices: readonly number[];
}

/** One series' best and worst rep, and every rep that is beyond both the best and the reference. */
export interface RepComparison {
  bestRepIndex: number;
  worstRepIndex: number;
  bestValue: number;
  worstValue: number;
  flaggedRepIndices: number[];
}

/** Score of an unmeasured value, in tolerances, so that missing data does not make a rep the best. */
const UNMEASURED_SCORE = 1;

/** A rep lifted below this percentage of the set's fastest speed was a grind. */
const MIN_BEST_SPEED_PERCENT = 70;

/** Each rep's summed distance from the references, in tolerances. */
export function computeScores(
  seriesList: readonly ComparedSeries[],
  repCount: number,
  isFaultOnly = false,
): number[] {
  const poseSeries = seriesList.filter(({ probe }) => probe.metric !== 'tempo');
  const scoredSeries = poseSeries.length > 0 ? poseSeries : seriesList;
  // Unrounded, so that the two middle reps of an even set tie.
  const references = scoredSeries.map(({ values, rule }) =>
    computeReference(values, rule.faultDirection),
  );
  return Array.from({ length: repCount }, (_, repIndex) => {
    const terms = scoredSeries.map(({ values, rule }, seriesIndex) => {
      const value = values[repIndex] ?? null;
      if (value === null) return isFaultOnly ? 0 : UNMEASURED_SCORE;
      const deviation = computeDeviation(rule, value, references[seriesIndex] ?? value);
      return (isFaultOnly ? Math.max(0, deviation) : Math.abs(deviation)) / rule.tolerance;
    });
    // Rounding makes equal sums tie whatever the order of their terms.
    return Math.round(computeSum(terms) * 1000) / 1000;
  });
}

export function rankReps(input: RankingInput): Ranking {
  const { seriesList, furtherSeries = [], relativeSpeedPercents, inconsistentRepIndices } = input;
  const repCount = relativeSpeedPercents.length;
  const scores = computeScores(seriesList, repCount);
  const isGrind = (index: number): boolean =>
    (relativeSpeedPercents[index] ?? 100) < MIN_BEST_SPEED_PERCENT;
  const candidates = scores
    .map((score, index) => ({ score, index }))
    .sort(
      (first, second) =>
        Number(isGrind(first.index)) - Number(isGrind(second.index)) ||
        first.score - second.score ||
        first.index - second.index,
    )
    .map(({ index }) => index);
  const moveToFront = (index: number): number[] => [
    index,
    ...candidates.filter((other) => other !== index),
  ];
  const isFlaggedAsBest = (index: number): boolean =>
    inconsistentRepIndices.includes(index) ||
    [...seriesList, ...furtherSeries].some((series) =>
      compareReps(series, moveToFront(index))?.flaggedRepIndices.includes(index),
    );
  const bestRepIndex = candidates.find((index) => !isFlaggedAsBest(index)) ?? candidates[0] ?? 0;

  const faultScores = computeScores(seriesList, repCount, true);
  const latestFirst = [...scores.keys()].filter((index) => index !== bestRepIndex).reverse();
  const worstRepIndex = findMaximum(latestFirst, (index) => faultScores[index] ?? 0) ?? null;
  return { scores, order: moveToFront(bestRepIndex), bestRepIndex, worstRepIndex };
}

/**
 * The series' best rep is the first in `order` that it measured and that is not itself beyond the
 * reference, so that any rep can be flagged. Null with fewer than two measured reps.
 */
export function compareReps(
  series: ComparedSeries,
  order: readonly number[],
): RepComparison | null {
  const { rule, values, reference } = series;
  const measured = order.flatMap((index) => {
    const value = values[index] ?? null;
    return value === null ? [] : { index, value };
  });
  const outlierIndices = findOutliers(series);
  const typicalReps = measured.filter(({ index }) => !outlierIndices.includes(index));
  // The order ignores tempo, so the first rep's own time must not excuse an outlying one.
  const showsOutliers = ({ value }: { value: number }): boolean =>
    series.probe.metric !== 'tempo' ||
    findFlaggedReps(series, [value, reference]).length === outlierIndices.length;
  const best = typicalReps.find(showsOutliers) ?? typicalReps[0] ?? measured[0];
  if (!best) return null;

  const flaggedRepIndices = findFlaggedReps(series, [best.value, reference]);
  const latestFirst = measured
    .filter(({ index }) =>
      flaggedRepIndices.length > 0 ? flaggedRepIndices.includes(index) : index !== best.index,
    )
    .sort((first, second) => second.index - first.index);
  const worst = findMaximum(latestFirst, ({ value }) => computeDeviation(rule, value, reference));
  if (!worst) return null;
  return {
    bestRepIndex: best.index,
    worstRepIndex: worst.index,
    bestValue: best.value,
    worstValue: worst.value,
    flaggedRepIndices,
  };
}
