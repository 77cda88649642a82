import type { CameraAngle, Metric } from '@/exercises/identifiers';
import type { BodyPart, MeasurementId, MeasurementUnit } from '@/exercises/measurements';

/** Increase it when a release changes any result: older reports are then recomputed. */
export const ANALYSIS_VERSION = 3;

export type MetricState = 'ok' | 'flagged' | 'notVisible' | 'notApplicable' | 'notCompared';
export type MetricUnit = MeasurementUnit;
export type FailureReason = 'noPerson' | 'noReps' | 'noVisibleMetric';

/** Where in the rep a value was read. */
export const REPORTED_PHASES = ['bottom', 'top', 'end', 'ascent', 'descent', 'rep', 'set'] as const;

/** Why a metric is notVisible (the first four) or notCompared (the others). */
export const REASON_CODES = [
  'cameraAngle',
  'hiddenBodyPart',
  'unsteadyTracking',
  'cameraMovement',
  'tooFewReps',
  'noCompleteLowering',
] as const;

/** Why a metric is ok although a rep is beyond the best one by more than the tolerance. */
export const EXEMPTIONS = [
  /** The rep is within the tolerance of referenceValue. */
  'nearReference',
  /** The difference is under the metric's absolute minimum, such as 0.3 s. */
  'smallDifference',
  'kneesOutsideFeet',
] as const;

export type ReportedPhase = (typeof REPORTED_PHASES)[number];
export type ReasonCode = (typeof REASON_CODES)[number];
export type Exemption = (typeof EXEMPTIONS)[number];

export interface Rep {
  index: number;
  startMs: number;
  /** Time of the turnaround, which is the top of a concentric-first exercise. */
  bottomMs: number;
  endMs: number;
  score: number;
  /** True with under 60% of the set's typical travel. */
  isPartial: boolean;
  /** Duration of the middle 80% of the lifting phase; null where it was not measured. */
  liftingTimeMs: number | null;
  /** Mean speed over liftingTimeMs, as a whole percentage of the set's fastest rep. */
  relativeSpeedPercent: number | null;
}

export interface MetricResult {
  metric: Metric;
  /** Null when the metric does not apply. */
  measurementId: MeasurementId | null;
  state: MetricState;
  /** Null unless state is notVisible or notCompared. */
  reasonCode: ReasonCode | null;
  /** Null unless reasonCode is hiddenBodyPart. */
  hiddenBodyPart: BodyPart | null;
  /** An angle that would show a metric that is not visible. */
  suggestedAngle: CameraAngle | null;
  phase: ReportedPhase;
  /** The lifter's side that repValues describe; null for both sides, or when it is unknown. */
  side: 'left' | 'right' | null;
  /** Unit of the values. The tolerance and deviation of a `second` metric are percentages. */
  unit: MetricUnit;
  /** repValues[bestRepIndex]. Null for consistency. */
  bestValue: number | null;
  /** repValues[worstRepIndex]. For consistency, the variation of the whole set. */
  worstValue: number | null;
  /** The set's typical value, which a flagged rep is also beyond. Null unless reps were compared. */
  referenceValue: number | null;
  /** The set's best rep, unless this metric could not be measured in it. */
  bestRepIndex: number | null;
  worstRepIndex: number | null;
  /** Ascending. Contains worstRepIndex when state is flagged, and is empty otherwise. */
  flaggedRepIndices: number[];
  /** The tolerance used: the default plus femurAllowance and noiseAllowance. */
  tolerance: number;
  femurAllowance: number;
  noiseAllowance: number;
  /** Tempo only: a difference of up to this many seconds is within the tolerance too. */
  minDifference?: number;
  /** Distance of worstValue from bestValue in the unit of tolerance, for meters and charts. */
  deviation: number | null;
  /** Null unless state is ok. */
  exemption: Exemption | null;
  /**
   * One per rep, rounded as shown; null where that rep could not be measured. For consistency, each
   * rep's travel as a percentage of the set's typical travel.
   */
  repValues: (number | null)[];
  /** When each of repValues was read. */
  repTimesMs: (number | null)[];
  /** For a value that is a change between two poses, the time of the first; otherwise null. */
  repOriginTimesMs: (number | null)[];
}

export interface Cue {
  metric: Metric;
  timeMs: number;
  text: string;
}

/** One metric that both sets measured, read at the same point of the lift. */
export interface SetMetricComparison {
  metric: Metric;
  measurementId: MeasurementId;
  /** Never flagged unless the sets have the same position. */
  state: 'ok' | 'flagged';
  phase: ReportedPhase;
  side: MetricResult['side'];
  /** Why the metric is ok although `value` is beyond referenceValue by more than the tolerance. */
  exemption: Exemption | null;
  unit: MetricUnit;
  /** The reference set's median, rounded as shown. */
  referenceValue: number;
  /** This set's median, rounded as shown. */
  value: number;
  tolerance: number;
}

export interface SetComparison {
  isSamePosition: boolean;
  metrics: SetMetricComparison[];
}

export interface SetReport {
  analysisVersion: number;
  status: 'analysed' | 'failed';
  /** Also set in an analysed report that was recomputed, and would now have failed. */
  failureReason: FailureReason | null;
  reps: Rep[];
  bestRepIndex: number | null;
  /** Null with fewer than two reps. */
  worstRepIndex: number | null;
  /** All eight metrics in display order; empty after noPerson or noReps. */
  metrics: MetricResult[];
  /**
   * Flagged results of another side, measurement or point of the lift, such as the other knee. Each
   * flags a rep that its metric's entry in `metrics` does not.
   */
  furtherResults: MetricResult[];
  /** The flagged metric that opens the report; null when no metric is flagged. */
  headlineMetric: Metric | null;
  /** Start of an attempt that never returned. It is not in `reps`. */
  unfinishedAttemptMs: number | null;
  /** The live cue of this recording, when its rep is not flagged in its metric. */
  unconfirmedCue: Pick<Cue, 'metric' | 'timeMs'> | null;
  /** The comparison with the session's best earlier set. The analysis of one set leaves it null. */
  setComparison: (SetComparison & { referenceSetId: string }) | null;
  /** True from 45°, where horizontal distances are corrected for the camera's estimated yaw. */
  isApproximate: boolean;
  /** Null unless this is a two-legged squat from the side with both leg segments in view. */
  femurTibiaSample: number | null;
}
