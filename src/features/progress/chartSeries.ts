import type { FormIssue } from '@/domain/formIssue';
import type { TopWeightPoint } from '@/domain/progressSeries';
import { convertWeight, type WeightUnit } from '@/domain/weight';
import type { Metric } from '@/exercises/identifiers';
import { getMetricTitle, LOAD_QUALIFIERS } from '@/exercises/labels';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { formatValue } from '@/reportText/formatValue';
import type { ProgressSeries } from '@/useCases/progress/progress';
import type { ChartPoint } from './chartPoints';

export type SeriesKey = Metric | 'topSet';

export interface ChartSeries {
  key: SeriesKey;
  name: string;
  /** Describes the plotted quantity. */
  heading: string;
  points: ChartPoint[];
  formatValue(value: number): string;
  /** A word that follows the formatted value. */
  unitLabel: string | null;
  issue: FormIssue | null;
}

/** Plots the weight, or repCount when no point of topWeights has a weight. */
function createTopSetSeries(
  exercise: AnalysisProfile,
  topWeights: readonly TopWeightPoint[],
  unit: WeightUnit,
): ChartSeries {
  const hasWeight = topWeights.some(({ weight }) => weight !== null);
  const qualifier = LOAD_QUALIFIERS[exercise.loadKind];
  const weightHeading = qualifier ? `Heaviest set · ${qualifier}` : 'Heaviest set of the day';
  return {
    key: 'topSet',
    name: hasWeight ? 'Top weight' : 'Most reps',
    heading: hasWeight ? weightHeading : 'Longest set of the day',
    points: topWeights.map(({ setId, localDate, weight, repCount }) => ({
      setId,
      localDate,
      value: hasWeight ? weight && convertWeight(weight, unit) : repCount,
      tolerance: null,
      isFlagged: false,
    })),
    formatValue: String,
    unitLabel: hasWeight ? unit : 'reps',
    issue: null,
  };
}

function createMetricSeries(
  exercise: AnalysisProfile,
  { metric, unit, points, issue }: ProgressSeries['metrics'][number],
): ChartSeries {
  // Tempo is measured in seconds and compared as a percentage.
  const deviationUnit = unit === 'degree' ? 'degree' : 'percent';
  return {
    key: metric,
    name: getMetricTitle(exercise, metric),
    heading: metric === 'consistency' ? 'Variation between reps' : 'Worst rep against best',
    points: points.map(({ setId, localDate, deviation, tolerance, state }) => ({
      setId,
      localDate,
      value: deviation,
      tolerance: deviation === null ? null : tolerance,
      isFlagged: state === 'flagged',
    })),
    formatValue: (value) => formatValue(value, deviationUnit),
    unitLabel: null,
    issue,
  };
}

function rankIssue({ issue }: ChartSeries): number {
  if (!issue) return 2;
  return issue.resolvedAtMs === null ? 0 : 1;
}

/** Returns the top-set series, then the metrics with an open issue, a resolved issue and none. */
export function listChartSeries(
  exercise: AnalysisProfile,
  { metrics, topWeights }: ProgressSeries,
  unit: WeightUnit,
): [ChartSeries, ...ChartSeries[]] {
  const metricSeries = metrics
    .map((series) => createMetricSeries(exercise, series))
    .sort((a, b) => rankIssue(a) - rankIssue(b));
  return [createTopSetSeries(exercise, topWeights, unit), ...metricSeries];
}
