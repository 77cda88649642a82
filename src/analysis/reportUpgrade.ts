import type { MetricResult, ReasonCode, Rep, SetReport } from './setReport';

type VersionOneRep = Pick<Rep, 'index' | 'startMs' | 'bottomMs' | 'endMs' | 'score'>;

/** Version 1 stored sentences. Only `text` and `note` hold information that the values lack. */
interface VersionOneMetricResult extends Pick<
  MetricResult,
  | 'metric'
  | 'measurementId'
  | 'state'
  | 'suggestedAngle'
  | 'phase'
  | 'unit'
  | 'bestValue'
  | 'worstValue'
  | 'bestRepIndex'
  | 'worstRepIndex'
  | 'tolerance'
  | 'deviation'
  | 'repValues'
  | 'repTimesMs'
  | 'repOriginTimesMs'
> {
  text: string;
  note: string | null;
}

export interface VersionOneReport extends Pick<
  SetReport,
  | 'status'
  | 'failureReason'
  | 'bestRepIndex'
  | 'worstRepIndex'
  | 'headlineMetric'
  | 'unfinishedAttemptMs'
  | 'isApproximate'
  | 'femurTibiaSample'
> {
  reps: VersionOneRep[];
  metrics: VersionOneMetricResult[];
}

type VersionTwoReport = Omit<SetReport, 'furtherResults'>;

export type StoredReport = SetReport | VersionTwoReport | VersionOneReport;

/** The start of each sentence that version 1 wrote for a metric without a comparison. */
const REASON_CODES_BY_PREFIX: [string, ReasonCode][] = [
  ['Not visible from this angle', 'cameraAngle'],
  ['Not visible: your', 'hiddenBodyPart'],
  ['Not visible', 'unsteadyTracking'],
  ['No complete lowering', 'noCompleteLowering'],
];

function upgradeMetricResult(result: VersionOneMetricResult): MetricResult {
  const { state, text, measurementId, worstRepIndex, tolerance } = result;
  const [, reasonCode = 'tooFewReps'] =
    REASON_CODES_BY_PREFIX.find(([prefix]) => text.startsWith(prefix)) ?? [];
  return {
    metric: result.metric,
    measurementId,
    state,
    reasonCode: state === 'notVisible' || state === 'notCompared' ? reasonCode : null,
    hiddenBodyPart: null,
    suggestedAngle: result.suggestedAngle,
    phase: result.phase,
    side: null,
    unit: result.unit,
    bestValue: result.bestValue,
    worstValue: result.worstValue,
    referenceValue: null,
    bestRepIndex: result.bestRepIndex,
    worstRepIndex,
    flaggedRepIndices: state === 'flagged' && worstRepIndex !== null ? [worstRepIndex] : [],
    tolerance,
    femurAllowance: 0,
    noiseAllowance: 0,
    deviation: result.deviation,
    exemption: result.note?.startsWith('A difference of up to') ? 'smallDifference' : null,
    repValues: result.repValues,
    repTimesMs: result.repTimesMs,
    repOriginTimesMs: result.repOriginTimesMs,
  };
}

/**
 * Returns a stored report in the current shape, with the values that its own analysis measured.
 * It is what the lifter sees until the set is recomputed, and for good when it cannot be.
 */
export function upgradeReport(report: StoredReport): SetReport {
  if ('analysisVersion' in report) return { furtherResults: [], ...report };
  return {
    ...report,
    analysisVersion: 1,
    reps: report.reps.map((rep) => ({
      ...rep,
      isPartial: false,
      liftingTimeMs: null,
      relativeSpeedPercent: null,
    })),
    metrics: report.metrics.map(upgradeMetricResult),
    furtherResults: [],
    unconfirmedCue: null,
    setComparison: null,
  };
}
