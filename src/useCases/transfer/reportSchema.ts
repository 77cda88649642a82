import { type, type Type } from 'arktype';

import { upgradeReport, type VersionOneReport } from '@/analysis/reportUpgrade';
import { listResults } from '@/analysis/repValues';
import { EXEMPTIONS, REASON_CODES, REPORTED_PHASES, type SetReport } from '@/analysis/setReport';
import { CAMERA_ANGLES, METRICS } from '@/exercises/identifiers';
import { BODY_PARTS, MEASUREMENT_IDS } from '@/exercises/measurements';

const metricSchema = type.enumerated(...METRICS);
const repIndexSchema = type('number.integer >= 0').or('null');

const measurementIdSchema = type.enumerated(...MEASUREMENT_IDS);
const phaseSchema = type.enumerated(...REPORTED_PHASES);
const unitSchema = type("'degree' | 'percent' | 'second'");

// The base schemas hold the fields that every version has.
const baseMetricResultSchema = type({
  metric: metricSchema,
  measurementId: measurementIdSchema.or('null'),
  state: "'ok' | 'flagged' | 'notVisible' | 'notApplicable' | 'notCompared'",
  suggestedAngle: type.enumerated(...CAMERA_ANGLES, null),
  phase: phaseSchema,
  unit: unitSchema,
  bestValue: 'number | null',
  worstValue: 'number | null',
  bestRepIndex: repIndexSchema,
  worstRepIndex: repIndexSchema,
  tolerance: 'number',
  deviation: 'number | null',
  repValues: '(number | null)[]',
  repTimesMs: '(number | null)[]',
  repOriginTimesMs: '(number | null)[]',
});

const baseRepSchema = type({
  index: 'number',
  startMs: 'number',
  bottomMs: 'number',
  endMs: 'number',
  score: 'number',
});

/** The report screen opens on a measured metric, and indexes reps by each rep index. */
function canDisplayReport(report: SetReport): boolean {
  if (report.status === 'failed') return true;
  const results = listResults(report);
  const measuredMetrics = results.filter((result) =>
    result.repValues.some((value) => value !== null),
  );
  const repIndices = [report, ...results].flatMap((ranking) => [
    ranking.bestRepIndex ?? 0,
    ranking.worstRepIndex ?? 0,
  ]);
  repIndices.push(...results.flatMap((result) => result.flaggedRepIndices));
  return (
    measuredMetrics.length > 0 &&
    measuredMetrics.every((result) => result.measurementId !== null) &&
    repIndices.every((repIndex) => repIndex < report.reps.length)
  );
}

const baseReportSchema = type({
  status: "'analysed' | 'failed'",
  failureReason: "'noPerson' | 'noReps' | 'noVisibleMetric' | null",
  bestRepIndex: repIndexSchema,
  worstRepIndex: repIndexSchema,
  headlineMetric: metricSchema.or('null'),
  unfinishedAttemptMs: 'number | null',
  isApproximate: 'boolean',
  femurTibiaSample: 'number | null',
});

const versionOneReportSchema: Type<VersionOneReport> = baseReportSchema.merge({
  reps: baseRepSchema.array(),
  metrics: baseMetricResultSchema.merge({ text: 'string', note: 'string | null' }).array(),
});

const setComparisonSchema = type({
  referenceSetId: 'string',
  isSamePosition: 'boolean',
  metrics: type({
    metric: metricSchema,
    measurementId: measurementIdSchema,
    state: "'ok' | 'flagged'",
    phase: phaseSchema,
    side: "'left' | 'right' | null",
    exemption: type.enumerated(...EXEMPTIONS, null),
    unit: unitSchema,
    referenceValue: 'number',
    value: 'number',
    tolerance: 'number',
  }).array(),
});

const metricResultSchema = baseMetricResultSchema.merge({
  reasonCode: type.enumerated(...REASON_CODES, null),
  hiddenBodyPart: type.enumerated(...BODY_PARTS, null),
  side: "'left' | 'right' | null",
  referenceValue: 'number | null',
  flaggedRepIndices: type('number.integer >= 0').array(),
  femurAllowance: 'number',
  noiseAllowance: 'number',
  'minDifference?': 'number',
  exemption: type.enumerated(...EXEMPTIONS, null),
});

/** The annotation makes the compiler refuse a field of SetReport that is not validated here. */
const currentReportSchema: Type<SetReport> = baseReportSchema.merge({
  analysisVersion: 'number.integer >= 1',
  reps: baseRepSchema
    .merge({
      isPartial: 'boolean',
      liftingTimeMs: 'number | null',
      relativeSpeedPercent: 'number | null',
    })
    .array(),
  metrics: metricResultSchema.array(),
  furtherResults: metricResultSchema.array(),
  unconfirmedCue: type({ metric: metricSchema, timeMs: 'number' }).or('null'),
  setComparison: setComparisonSchema.or('null'),
});

export const reportSchema = currentReportSchema.narrow(canDisplayReport);

/** Accepts the report of any released version, and returns it in the current shape. */
export const storedReportSchema = type('object').pipe(
  (report) =>
    !('analysisVersion' in report) && versionOneReportSchema.allows(report)
      ? upgradeReport(report)
      : { furtherResults: [], ...report },
  reportSchema,
);
