import type { CameraAngle, Metric } from '@/exercises/identifiers';
import type { MeasurementId, MeasurementUnit } from '@/exercises/measurements';

export type MetricState = 'ok' | 'flagged' | 'notVisible' | 'notApplicable' | 'notCompared';
export type MetricUnit = MeasurementUnit;
export type FailureReason = 'noPerson' | 'noReps' | 'noVisibleMetric';

export interface Rep {
  index: number;
  startMs: number;
  /** Time of the turnaround, which is the top of a concentric-first exercise. */
  bottomMs: number;
  endMs: number;
  score: number;
}

/** A sentence in three parts that join without separators, so that a screen can color `emphasis`. */
export interface Finding {
  /** "At the bottom, trunk lean was " */
  lead: string;
  /** "14° further forward" */
  emphasis: string;
  /** " (31° → 45°)" */
  detail: string;
}

export interface MetricResult {
  metric: Metric;
  /** Null when the metric does not apply. */
  measurementId: MeasurementId | null;
  state: MetricState;
  /** Why the metric is not visible; null in every other state. */
  reason: string | null;
  /** An angle that would show a metric that is not visible. */
  suggestedAngle: CameraAngle | null;
  /** Where in the rep worstValue was read: bottom, top, end, ascent, descent, rep or set. */
  phase: string;
  /** Unit of the values. The tolerance and deviation of a `second` metric are percentages. */
  unit: MetricUnit;
  bestValue: number | null;
  /** Consistency has only this value: the variation of the whole set. */
  worstValue: number | null;
  /** The set's best rep, unless this metric could not be measured in it. */
  bestRepIndex: number | null;
  worstRepIndex: number | null;
  tolerance: number;
  /** Distance of worstValue from bestValue in the unit of tolerance, for meters and charts. */
  deviation: number | null;
  /** One per rep; null where that rep could not be measured. */
  repValues: (number | null)[];
  /** When each of repValues was read. */
  repTimesMs: (number | null)[];
  /** For a value that is a change between two poses, the time of the first; otherwise null. */
  repOriginTimesMs: (number | null)[];
  text: string;
  /** `text` in parts; null unless the metric is flagged. */
  finding: Finding | null;
  /** Further sentences, such as why the tolerance is wider than the default. */
  note: string | null;
}

export interface Cue {
  metric: Metric;
  timeMs: number;
  text: string;
}

export interface SetReport {
  status: 'analysed' | 'failed';
  failureReason: FailureReason | null;
  reps: Rep[];
  bestRepIndex: number | null;
  /** Null with fewer than two reps. */
  worstRepIndex: number | null;
  /** All eight metrics in display order; empty after noPerson or noReps. */
  metrics: MetricResult[];
  /** The flagged metric that opens the report; null when no metric is flagged. */
  headlineMetric: Metric | null;
  /** Start of an attempt that never returned. It is not in `reps`. */
  unfinishedAttemptMs: number | null;
  /** True from 45°, where horizontal distances are corrected for the camera's estimated yaw. */
  isApproximate: boolean;
  /** Null unless this is a two-legged squat from the side with both leg segments in view. */
  femurTibiaSample: number | null;
}
