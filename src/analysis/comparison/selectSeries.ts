import { METRICS } from '@/exercises/identifiers';
import { findLexicographicMaximum, findMaximum } from '@/math/arrays';
import {
  countValues,
  findOutliers,
  isVisible,
  prepareSeries,
  type ComparedSeries,
} from './comparedSeries';
import { computeDeviation, computeExcess } from './flagRule';

/** The series that a metric is reported by, and then its others that have an outlier. */
export type MetricSeries = [ComparedSeries, ...ComparedSeries[]];

/** One entry for each metric that has any series. */
export function selectMetricSeries(seriesList: readonly ComparedSeries[]): MetricSeries[] {
  return METRICS.flatMap((metric): MetricSeries[] => {
    const candidates = seriesList.filter(({ probe }) => probe.metric === metric);
    const visible = listVisibleSeries(candidates);
    const [outlying, ...further] = sortOutlyingSeries(visible).map(
      (series) => mergeCheckpoints(series, visible) ?? series,
    );
    const selected =
      outlying ?? selectTypicalSeries(visible) ?? candidates.find((series) => !isVisible(series));
    return selected ? [[selected, ...further]] : [];
  });
}

/** One point of the lift, such as its top, says too little about a measurement. */
function listVisibleSeries(candidates: readonly ComparedSeries[]): ComparedSeries[] {
  return candidates.filter(isVisible).filter(({ probe }) => {
    const siblings = candidates.filter(
      (other) => other.probe.measurementId === probe.measurementId,
    );
    return siblings.filter(isVisible).length > siblings.length / 2;
  });
}

/** The series with outliers, by whether they have the metric's furthest rep, and then by count. */
function sortOutlyingSeries(candidates: readonly ComparedSeries[]): ComparedSeries[] {
  const entries = candidates.flatMap((series) => {
    const { rule, values, reference } = series;
    const measureDeviation = (index: number): number =>
      computeDeviation(rule, values[index] ?? NaN, reference) / rule.tolerance;
    const outliers = findOutliers(series);
    const furthestIndex = findMaximum(outliers, measureDeviation);
    if (furthestIndex === undefined) return [];
    return { series, outliers, furthestIndex, deviation: measureDeviation(furthestIndex) };
  });
  const furthestIndex = findMaximum(entries, ({ deviation }) => deviation)?.furthestIndex ?? -1;
  return entries
    .sort(
      (first, second) =>
        Number(second.outliers.includes(furthestIndex)) -
          Number(first.outliers.includes(furthestIndex)) ||
        second.outliers.length - first.outliers.length ||
        second.deviation - first.deviation,
    )
    .map(({ series }) => series);
}

/**
 * For a metric without an outlier. Of the series that measured most reps, it is one of the metric's
 * own measurement that missed the most, so that every unmeasured rep is named, and then the most
 * extreme.
 */
function selectTypicalSeries(candidates: readonly ComparedSeries[]): ComparedSeries | undefined {
  return findLexicographicMaximum(candidates, (series) => [
    Number(countValues(series) > series.values.length / 2),
    Number(series.probe.measurementId === candidates[0]?.probe.measurementId),
    -countValues(series),
    series.probe.faultDirection === 'lower' ? -series.reference : series.reference,
  ]);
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
