import { findMaximum } from '@/math/arrays';
import { computeMean, computeSampleStandardDeviation } from '@/math/statistics';
import type { ComparedSeries } from './comparedSeries';
import { judgeValue, type Verdict } from './flagRule';

export interface Consistency {
  /** Coefficient of variation of the reps' travel, in percent. */
  variation: number;
  verdict: Verdict;
  flaggedRepIndices: number[];
  /** The flagged rep, else any rep, whose travel is furthest from the typical one. */
  worstRepIndex: number;
}

const MIN_REP_COUNT = 3;

/**
 * A partial rep is flagged whatever the variation, since one short rep hardly moves that of a long
 * set. Null with too few measured reps and no partial one.
 */
export function judgeConsistency(
  { values, reference, rule }: ComparedSeries,
  partialRepIndices: readonly number[],
): Consistency | null {
  const measured = values.flatMap((value, index) => (value === null ? [] : { value, index }));
  const partialReps = measured.filter(({ index }) => partialRepIndices.includes(index));
  if (measured.length < (partialReps.length > 0 ? 2 : MIN_REP_COUNT)) return null;

  const travels = measured.map(({ value }) => value);
  const variation = Math.round(
    (100 * computeSampleStandardDeviation(travels)) / computeMean(travels),
  );
  const verdict = partialReps.length > 0 ? 'flagged' : judgeValue(rule, variation, [0]);
  const findFurthest = (reps: typeof measured): number =>
    findMaximum([...reps].reverse(), ({ value }) => Math.abs(value - reference))?.index ?? 0;
  if (partialReps.length > 0) {
    const flaggedRepIndices = partialReps.map(({ index }) => index);
    return { variation, verdict, flaggedRepIndices, worstRepIndex: findFurthest(partialReps) };
  }

  const worstRepIndex = findFurthest(measured);
  const flaggedRepIndices = measured
    .filter(
      ({ value, index }) =>
        verdict === 'flagged' &&
        (index === worstRepIndex || judgeValue(rule, value, [reference]) === 'flagged'),
    )
    .map(({ index }) => index);
  return { variation, verdict, flaggedRepIndices, worstRepIndex };
}
