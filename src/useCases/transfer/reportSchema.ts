import { type, type Type } from 'arktype';

import type { SetReport } from '@/analysis/setReport';
import { CAMERA_ANGLES, METRICS } from '@/exercises/identifiers';
import { getMetricMeasurementId } from '@/exercises/labels';
import { PROFILES } from '@/exercises/profiles/catalog';

const MEASUREMENT_IDS = new Set(
  PROFILES.flatMap((exercise) => METRICS.map((metric) => getMetricMeasurementId(exercise, metric))),
);

const metricSchema = type.enumerated(...METRICS);
const repIndexSchema = type('number.integer >= 0').or('null');

const metricResultSchema = type({
  metric: metricSchema,
  measurementId: type.enumerated(...MEASUREMENT_IDS, null),
  state: "'ok' | 'flagged' | 'notVisible' | 'notApplicable' | 'notCompared'",
  reason: 'string | null',
  suggestedAngle: type.enumerated(...CAMERA_ANGLES, null),
  phase: 'string',
  unit: "'degree' | 'percent' | 'second'",
  bestValue: 'number | null',
  worstValue: 'number | null',
  bestRepIndex: repIndexSchema,
  worstRepIndex: repIndexSchema,
  tolerance: 'number',
  deviation: 'number | null',
  repValues: '(number | null)[]',
  repTimesMs: '(number | null)[]',
  repOriginTimesMs: '(number | null)[]',
  text: 'string',
  finding: type({ lead: 'string', emphasis: 'string', detail: 'string' }).or('null'),
  note: 'string | null',
});

const repSchema = type({
  index: 'number',
  startMs: 'number',
  bottomMs: 'number',
  endMs: 'number',
  score: 'number',
});

/** The report screen opens on a measured metric, and indexes reps by each rep index. */
function canDisplayReport(report: SetReport): boolean {
  if (report.status === 'failed') return true;
  const measuredMetrics = report.metrics.filter((result) =>
    result.repValues.some((value) => value !== null),
  );
  const repIndices = [report, ...report.metrics].flatMap((ranking) => [
    ranking.bestRepIndex ?? 0,
    ranking.worstRepIndex ?? 0,
  ]);
  return (
    measuredMetrics.length > 0 &&
    measuredMetrics.every((result) => result.measurementId !== null) &&
    repIndices.every((repIndex) => repIndex < report.reps.length)
  );
}

/** The annotation makes the compiler refuse a field of SetReport that is not validated here. */
export const reportSchema: Type<SetReport> = type({
  status: "'analysed' | 'failed'",
  failureReason: "'noPerson' | 'noReps' | 'noVisibleMetric' | null",
  reps: repSchema.array(),
  bestRepIndex: repIndexSchema,
  worstRepIndex: repIndexSchema,
  metrics: metricResultSchema.array(),
  headlineMetric: metricSchema.or('null'),
  unfinishedAttemptMs: 'number | null',
  isApproximate: 'boolean',
  femurTibiaSample: 'number | null',
}).narrow(canDisplayReport);
