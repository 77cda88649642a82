import { METRICS, type Metric } from '@/exercises/identifiers';
import { getMetricVisibility } from '@/exercises/visibility';
import { getMetricAllowanceDeg } from '../measurement/femurTibia';
import type { MeasuredSet } from '../measurement/measureSet';
import type { MetricResult, SetReport } from '../setReport';
import { isExplainedByCamera } from './cameraMovement';
import { findOutliers, isVisible, prepareSeries } from './comparedSeries';
import { judgeConsistency } from './consistency';
import {
  createComparedResult,
  createConsistencyResult,
  createEmptyResult,
  createUntrackedResult,
} from './metricResults';
import { rankReps } from './ranking';
import { selectMetricSeries } from './selectSeries';

type WithinSetComparison = Pick<
  SetReport,
  'reps' | 'metrics' | 'furtherResults' | 'bestRepIndex' | 'worstRepIndex'
>;

/** Compares the reps of one set with each other. */
export function compareWithinSet(
  measuredSet: MeasuredSet,
  femurTibiaRatio: number | null,
): WithinSetComparison {
  const { context, cycles, poseSeries, tempo, lifts } = measuredSet;
  const { profile, cameraAngle } = context;
  const metricSeries = selectMetricSeries(
    [...poseSeries, tempo].map((series) => {
      const allowance = getMetricAllowanceDeg(profile, series.probe.measurementId, femurTibiaRatio);
      return prepareSeries(series, allowance);
    }),
  );
  const seriesList = metricSeries.map(([series]) => series);
  const travel = prepareSeries(measuredSet.consistency);
  // A rep whose travel was not measured may only look short.
  const partialRepIndices = cycles.flatMap((cycle, index) =>
    cycle.isPartial && isVisible(travel) && travel.values[index] !== null ? index : [],
  );
  const consistency = isVisible(travel) ? judgeConsistency(travel, partialRepIndices) : null;
  const inconsistentRepIndices = consistency?.flaggedRepIndices ?? [];

  const cameraMovedSeries = [...seriesList, travel].filter((series) => {
    if (series === travel && partialRepIndices.length > 0) return false;
    const repIndices = series === travel ? inconsistentRepIndices : findOutliers(series);
    return isVisible(series) && isExplainedByCamera(context, cycles, series, repIndices);
  });

  const furtherSeries = metricSeries
    .flatMap(([series, ...further]) => (cameraMovedSeries.includes(series) ? [] : further))
    .filter((series) => !isExplainedByCamera(context, cycles, series, findOutliers(series)));

  const maxSpeed = Math.max(...lifts.map((lift) => lift?.speed ?? 0));
  const relativeSpeedPercents = lifts.map(
    (lift) => lift && Math.round((100 * lift.speed) / maxSpeed),
  );
  const { scores, order, bestRepIndex, worstRepIndex } = rankReps({
    seriesList: seriesList.filter(
      (series) => isVisible(series) && !cameraMovedSeries.includes(series),
    ),
    furtherSeries,
    relativeSpeedPercents,
    inconsistentRepIndices,
  });

  const createResult = (metric: Metric): MetricResult => {
    const emptyResult = createEmptyResult(profile, metric);
    const visibility = getMetricVisibility(profile, metric, cameraAngle);
    if (visibility.state === 'notVisible') {
      const { suggestedAngle } = visibility;
      return { ...emptyResult, state: 'notVisible', reasonCode: 'cameraAngle', suggestedAngle };
    }
    const series = [...seriesList, travel].find(({ probe }) => probe.metric === metric);
    if (!series) return emptyResult;
    if (!isVisible(series)) return createUntrackedResult(profile, cameraAngle, series);
    if (cameraMovedSeries.includes(series)) {
      return { ...emptyResult, state: 'notVisible', reasonCode: 'cameraMovement' };
    }
    return series === travel
      ? createConsistencyResult(profile, travel, consistency, order)
      : createComparedResult(profile, series, order);
  };
  const reps = cycles.map(({ start, turnaround, end }, index) => {
    const lift = lifts[index] ?? null;
    return {
      index,
      startMs: start.timeMs,
      bottomMs: turnaround.timeMs,
      endMs: end.timeMs,
      score: scores[index] ?? 0,
      isPartial: partialRepIndices.includes(index),
      liftingTimeMs: lift && Math.round(lift.durationMs),
      relativeSpeedPercent: relativeSpeedPercents[index] ?? null,
    };
  });
  const results = METRICS.map((metric) =>
    selectResults(
      createResult(metric),
      furtherSeries
        .filter(({ probe }) => probe.metric === metric)
        .map((series) => createComparedResult(profile, series, order)),
    ),
  );
  return {
    reps,
    metrics: results.map(([result]) => result),
    furtherResults: results.flatMap(([, ...further]) => further),
    bestRepIndex,
    worstRepIndex,
  };
}

/** Of one metric's results, each that flags a rep which no earlier one does; else `result` alone. */
function selectResults(
  result: MetricResult,
  alternatives: readonly MetricResult[],
): [MetricResult, ...MetricResult[]] {
  const [first = result, ...further] = [result, ...alternatives].filter((candidate, index, all) => {
    const namedIndices = all.slice(0, index).flatMap((earlier) => earlier.flaggedRepIndices);
    return candidate.flaggedRepIndices.some((repIndex) => !namedIndices.includes(repIndex));
  });
  return [first, ...further];
}
