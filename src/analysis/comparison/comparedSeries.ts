import { METRICS } from '@/exercises/identifiers';
import { getMeasurement } from '@/exercises/measurements';
import type { FaultDirection } from '@/exercises/profiles/profile';
import { findLexicographicMaximum, findMaximum } from '@/math/arrays';
import { computeMedian } from '@/math/statistics';
import { getDefaultTolerance, type Series } from '../measurement/series';
import { computeDeviation, computeExcess, judgeValue, type FlagRule } from './flagRule';
import { roundValue } from './roundValue';

/** A series as the report shows it, with the rule that its reps are compared by. */
export interface ComparedSeries extends Series {
  /** One per rep, rounded as shown; null where the rep is not measured. */
  values: (number | null)[];
  /** Rounded as shown; NaN without values. */
  reference: number;
  rule: FlagRule;
  femurAllowance: number;
}

/** A difference of up to this many times a reading's uncertainty can be tracking alone. */
const UNCERTAINTY_FACTOR = 3;

/** Uncertainty widens a tolerance up to this factor. A reading that needs more is left out. */
const MAX_WIDENING = 1.5;

export function prepareSeries(series: Series, femurAllowance = 0): ComparedSeries {
  const { measurementId, faultDirection, side } = series.probe;
  const { unit } = getMeasurement(measurementId);
  const defaultTolerance = getDefaultTolerance(series.probe);
  const typicalValue = computeMedian(series.readings.flatMap((reading) => reading?.value ?? []));
  const minFlaggedDifference = Math.max(
    unit === 'second' ? (typicalValue * defaultTolerance) / 100 : defaultTolerance,
    series.minDifference ?? 0,
  );
  // A few samples can look steady by chance, so no reading is more certain than the typical one.
  const typicalUncertainty = computeMedian(
    series.readings.flatMap((reading) => reading?.uncertainty ?? []),
  );
  const widenings = series.readings.map((reading) =>
    reading
      ? (UNCERTAINTY_FACTOR * Math.max(reading.uncertainty, typicalUncertainty)) /
        minFlaggedDifference
      : Infinity,
  );
  const readings = series.readings.map((reading, index) =>
    (widenings[index] ?? Infinity) <= MAX_WIDENING ? reading : null,
  );
  const widening = Math.max(1, ...widenings.filter((_, index) => readings[index]));
  const values = readings.map((reading) => reading && roundValue(reading.value, unit));
  return {
    ...series,
    readings,
    hasRejectedReading:
      series.hasRejectedReading ||
      series.readings.some((reading, index) => reading !== readings[index]),
    values,
    reference: roundValue(computeReference(values, faultDirection), unit),
    rule: {
      measurementId,
      faultDirection,
      side,
      tolerance: Math.max(
        defaultTolerance + femurAllowance,
        Math.floor(defaultTolerance * widening),
      ),
      minDifference: (series.minDifference ?? 0) * widening,
    },
    femurAllowance,
  };
}

/** The median, unless the two opening reps were both better: then the set drifted away from them. */
export function computeReference(
  values: readonly (number | null)[],
  faultDirection: FaultDirection,
): number {
  const measured = values.filter((value) => value !== null);
  const [first = NaN, second] = measured;
  if (second === undefined) return first;
  const isFirstWorse = computeExcess(first, second, faultDirection) > 0;
  if (measured.length === 2) return faultDirection !== 'either' && isFirstWorse ? second : first;

  const median = computeMedian(measured);
  const worseInitialValue = isFirstWorse ? first : second;
  return computeExcess(worseInitialValue, median, faultDirection) < 0 ? worseInitialValue : median;
}

export function countValues({ values }: Pick<ComparedSeries, 'values'>): number {
  return values.filter((value) => value !== null).length;
}

/** Where tracking was bad in some reps, it is trusted in the others only when those are most. */
export function isVisible(series: ComparedSeries): boolean {
  return countValues(series) > (series.hasRejectedReading ? series.values.length / 2 : 0);
}

/** The reps that are flagged against every one of `bases`. */
export function findFlaggedReps({ rule, values }: ComparedSeries, bases: number[]): number[] {
  return values.flatMap((value, index) =>
    value !== null && judgeValue(rule, value, bases) === 'flagged' ? index : [],
  );
}

/** The series that each metric is reported by, for the metrics that have any. */
export function selectMetricSeries(seriesList: readonly ComparedSeries[]): ComparedSeries[] {
  return METRICS.flatMap(
    (metric) => selectSeries(seriesList.filter(({ probe }) => probe.metric === metric)) ?? [],
  );
}

/**
 * Of one metric's series, the one that the report shows: that with the most outlying reps, and then
 * the furthest one. Without any, of those that measured most reps, one of the metric's own
 * measurement that missed the most, and then the most extreme.
 */
function selectSeries(candidates: readonly ComparedSeries[]): ComparedSeries | undefined {
  // One point of the lift, such as its top, says too little about a measurement.
  const isMostlyVisible = ({ probe }: ComparedSeries): boolean => {
    const siblings = candidates.filter(
      (other) => other.probe.measurementId === probe.measurementId,
    );
    return siblings.filter(isVisible).length > siblings.length / 2;
  };
  const visible = candidates.filter((series) => isVisible(series) && isMostlyVisible(series));
  const getKeys = (series: ComparedSeries): number[] => {
    const { probe, rule, values, reference } = series;
    const deviations = findFlaggedReps(series, [reference]).map(
      (index) => computeDeviation(rule, values[index] ?? NaN, reference) / rule.tolerance,
    );
    return [
      deviations.length,
      Math.max(0, ...deviations),
      Number(countValues(series) > values.length / 2),
      Number(probe.measurementId === visible[0]?.probe.measurementId),
      -countValues(series),
      probe.faultDirection === 'lower' ? -reference : reference,
    ];
  };
  const selected = findLexicographicMaximum(visible, getKeys);
  if (!selected) return candidates.find((series) => !isVisible(series));
  return mergeCheckpoints(selected, visible) ?? selected;
}

/**
 * Reads each rep at its worst of the checkpoints that have an outlier, so that reps which go wrong
 * at different points of the lift are all named. Null unless that names the outliers of `selected`
 * and more, each of which is an outlier at a single checkpoint too.
 */
function mergeCheckpoints(
  selected: ComparedSeries,
  candidates: readonly ComparedSeries[],
): ComparedSeries | null {
  const findOutliers = (series: ComparedSeries): number[] =>
    findFlaggedReps(series, [series.reference]);
  const { measurementId, side, faultDirection } = selected.probe;
  const sources = candidates
    .filter(({ probe }) => probe.measurementId === measurementId && probe.side === side)
    .filter((series) => findOutliers(series).length > 0);
  // The latest checkpoint is past the bottom, so the report says "on the way up".
  const latest = findMaximum(sources, ({ probe }) => probe.liftedFraction);
  if (!latest) return null;

  const readings = selected.readings.map((_, index) => {
    const repReadings = sources.flatMap((series) => series.readings[index] ?? []);
    if (repReadings.length < sources.length) return null;
    const worstReading = findMaximum(repReadings, ({ value }) =>
      computeExcess(value, selected.reference, faultDirection),
    );
    return worstReading ?? null;
  });
  const merged = prepareSeries({ ...latest, readings }, selected.femurAllowance);
  const [selectedOutliers, mergedOutliers] = [findOutliers(selected), findOutliers(merged)];
  const sourceOutliers = sources.flatMap(findOutliers);
  const namesMoreReps =
    mergedOutliers.length > selectedOutliers.length &&
    selectedOutliers.every((index) => mergedOutliers.includes(index)) &&
    mergedOutliers.every((index) => sourceOutliers.includes(index));
  return namesMoreReps && isVisible(merged) ? merged : null;
}
