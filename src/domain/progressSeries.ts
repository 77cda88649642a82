import type { MetricState, MetricUnit } from '@/analysis/setReport';
import { METRICS, type Metric } from '@/exercises/identifiers';
import type { LocalDate } from './localDate';
import type { SetValues } from './setEntry';
import { compareWeights } from './weight';
import type { WorkoutSet } from './workoutSet';

interface ChartPoint {
  setId: string;
  localDate: LocalDate;
  timeMs: number;
}

interface MetricPoint extends ChartPoint {
  state: MetricState;
  /** Is null when the metric was not measured in this set. */
  deviation: number | null;
  tolerance: number;
}

export interface MetricSeries {
  metric: Metric;
  unit: MetricUnit;
  points: MetricPoint[];
}

export type TopWeightPoint = ChartPoint & SetValues;

function toChartPoint({ id, localDate, performedAtMs }: WorkoutSet): ChartPoint {
  return { setId: id, localDate, timeMs: performedAtMs };
}

/** Returns a series for each metric that was measured in at least one of sets. */
export function computeMetricSeries(sets: WorkoutSet[]): MetricSeries[] {
  return METRICS.flatMap((metric) => {
    const points: MetricPoint[] = [];
    let unit: MetricUnit | null = null;
    for (const set of sets) {
      const summary = set.metricSummaries.find((candidate) => candidate.metric === metric);
      if (!summary) continue;
      const { state, tolerance } = summary;
      const deviation = state === 'ok' || state === 'flagged' ? summary.deviation : null;
      if (deviation !== null) unit = summary.unit;
      points.push({ ...toChartPoint(set), state, deviation, tolerance });
    }
    return unit === null ? [] : [{ metric, unit, points }];
  });
}

export function compareEffort(first: SetValues, second: SetValues): number {
  return (
    compareWeights(first.weight, second.weight) || (first.repCount ?? 0) - (second.repCount ?? 0)
  );
}

/** Returns each day's heaviest set, and among equals the one with the most reps. */
export function computeTopWeights(sets: WorkoutSet[]): TopWeightPoint[] {
  const topSets = new Map<LocalDate, WorkoutSet>();
  for (const set of sets) {
    const topSet = topSets.get(set.localDate);
    if (!topSet || compareEffort(set, topSet) > 0) topSets.set(set.localDate, set);
  }
  return [...topSets.values()].map((set) => ({
    ...toChartPoint(set),
    weight: set.weight,
    repCount: set.repCount,
  }));
}
