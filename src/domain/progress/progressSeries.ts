import type { MetricUnit } from '@/analysis/setReport';
import { METRICS, type Metric } from '@/exercises/identifiers';
import type { LoggingMode } from '@/exercises/library/exercise';
import type { MeasurementId } from '@/exercises/measurements';
import type { LocalDate } from '../localDate';
import { omitWarmUps } from '../log/setValues';
import type { WorkoutSet } from '../log/workoutSet';
import { convertWeight, type WeightUnit } from '../weight';
import { RECORD_KINDS_BY_MODE, type RecordEntry } from './records';
import { measureEffort, type EffortKind } from './strength';

/** Fewer filmed sets than this say nothing about a weight. */
export const MIN_FLAG_LIMIT_SET_COUNT = 3;

interface StrengthPoint {
  set: WorkoutSet;
  value: number;
  isRecord: boolean;
}

export interface StrengthSeries {
  kind: EffortKind;
  /** Holds the best set of each day, oldest first. It is never empty. */
  points: StrengthPoint[];
}

/** Each list starts with the kind that is charted by default. */
const CHART_KINDS_BY_MODE: Record<LoggingMode, EffortKind[]> = {
  weightReps: ['estimatedMax', 'weight', 'volume', 'reps'],
  bodyweight: ['reps', 'weight'],
  assisted: ['weight', 'reps'],
  time: ['duration', 'reps'],
  distance: ['distance', 'duration'],
};

interface StrengthContext {
  loggingMode: LoggingMode;
  unit: WeightUnit;
  recordEntries: RecordEntry[];
}

function listDailyBests(
  sets: WorkoutSet[],
  kind: EffortKind,
  { loggingMode, unit, recordEntries }: StrengthContext,
): StrengthPoint[] {
  const direction = kind === 'weight' && loggingMode === 'assisted' ? -1 : 1;
  const recordDates = new Set(
    RECORD_KINDS_BY_MODE[loggingMode].includes(kind)
      ? recordEntries
          .filter(({ marks }) => marks.some((mark) => mark.kind === kind))
          .map(({ localDate }) => localDate)
      : [],
  );
  const pointsByDate = new Map<LocalDate, StrengthPoint>();
  for (const set of sets) {
    const value = measureEffort(kind, set, loggingMode, unit);
    const best = pointsByDate.get(set.localDate);
    if (value !== null && (!best || direction * (value - best.value) > 0)) {
      pointsByDate.set(set.localDate, { set, value, isRecord: recordDates.has(set.localDate) });
    }
  }
  return [...pointsByDate.keys()].sort().flatMap((date) => pointsByDate.get(date) ?? []);
}

/** Returns a series for each kind that sets have. Those that reach the latest day come first. */
export function computeStrengthSeries(
  sets: WorkoutSet[],
  context: StrengthContext,
): StrengthSeries[] {
  const countedSets = omitWarmUps(sets);
  const allSeries = CHART_KINDS_BY_MODE[context.loggingMode]
    .map((kind) => ({ kind, points: listDailyBests(countedSets, kind, context) }))
    .filter(({ points }) => points.length > 0);
  const isCurrent = ({ points }: StrengthSeries): boolean =>
    points.at(-1)?.set.localDate === countedSets.at(-1)?.localDate;
  return [...allSeries.filter(isCurrent), ...allSeries.filter((series) => !isCurrent(series))];
}

export interface MetricPoint {
  set: WorkoutSet;
  isFlagged: boolean;
  bestValue: number | null;
  /** Is the value of the set's worst rep. It and deviation are null when the metric was not compared. */
  value: number | null;
  deviation: number | null;
  tolerance: number;
}

export interface MetricSeries {
  metric: Metric;
  measurementId: MeasurementId | null;
  unit: MetricUnit;
  points: MetricPoint[];
}

function toMetricPoint(
  set: WorkoutSet,
  metric: Metric,
  measurementId: MeasurementId | null,
): MetricPoint[] {
  const summary = set.metricSummaries.find((candidate) => candidate.metric === metric);
  if (!summary) return [];
  const { state, bestValue, worstValue, deviation, tolerance } = summary;
  // A set that was filmed with another profile can hold another measurement for the same metric.
  const isCompared =
    (state === 'ok' || state === 'flagged') && summary.measurementId === measurementId;
  return [
    {
      set,
      isFlagged: isCompared && state === 'flagged',
      bestValue,
      value: isCompared ? worstValue : null,
      deviation: isCompared ? deviation : null,
      tolerance,
    },
  ];
}

/** Returns a series for each metric that was compared in at least one of sets. */
export function computeMetricSeries(sets: WorkoutSet[]): MetricSeries[] {
  const countedSets = omitWarmUps(sets);
  const summaries = countedSets.flatMap(({ metricSummaries }) => metricSummaries);
  return METRICS.flatMap((metric) => {
    const latest = summaries.findLast(
      (summary) =>
        summary.metric === metric &&
        summary.deviation !== null &&
        (summary.state === 'ok' || summary.state === 'flagged'),
    );
    if (!latest) return [];
    const { measurementId, unit } = latest;
    const points = countedSets.flatMap((set) => toMetricPoint(set, metric, measurementId));
    return [{ metric, measurementId, unit, points }];
  });
}

export interface FlagLimit {
  setCount: number;
  flaggedCount: number;
  /** Is the heaviest weight below the lightest flagged set, as shown; null when there is none. */
  weightValue: number | null;
  /** Is null when no set is flagged. */
  lightestFlagValue: number | null;
  /** Counts the sets that are heavier than weightValue. */
  heavierCount: number;
}

/** Bodyweight is 0. */
export function getWeightValue({ weight }: Pick<WorkoutSet, 'weight'>, unit: WeightUnit): number {
  return weight ? convertWeight(weight, unit) : 0;
}

export function computeFlagLimit(
  points: readonly Pick<MetricPoint, 'set' | 'isFlagged'>[],
  unit: WeightUnit,
): FlagLimit {
  const weightValues = points.map(({ set }) => getWeightValue(set, unit));
  const flaggedValues = weightValues.filter((_, index) => points[index]?.isFlagged);
  const lightestFlagValue = Math.min(...flaggedValues);
  const lighterValues = weightValues.filter((value) => value < lightestFlagValue);
  return {
    setCount: points.length,
    flaggedCount: flaggedValues.length,
    weightValue: lighterValues.length > 0 ? Math.max(...lighterValues) : null,
    lightestFlagValue: flaggedValues.length > 0 ? lightestFlagValue : null,
    heavierCount: points.length - lighterValues.length,
  };
}
