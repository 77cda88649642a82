import type { Metric } from '../exercises/identifiers';

export type MetricState = 'ok' | 'flagged' | 'notVisible' | 'notApplicable' | 'notCompared';
export type MetricUnit = 'degree' | 'percent' | 'second';
export type FailureReason = 'noPerson' | 'noReps' | 'noVisibleMetric';

export interface Rep {
  index: number;
  startMs: number;
  /** Time of the turnaround, which is the top of a concentric-first exercise. */
  bottomMs: number;
  endMs: number;
  score: number;
}

export interface MetricResult {
  metric: Metric;
  state: MetricState;
  /** Why the row is not visible; null in every other state. */
  reason: string | null;
  phase: string;
  unit: MetricUnit;
  bestValue: number | null;
  worstValue: number | null;
  worstRepIndex: number | null;
  tolerance: number;
  /** Distance of worstValue from bestValue in the unit of tolerance, for meters and charts. */
  deviation: number | null;
  /** One per rep; null where that rep could not be measured. */
  repValues: (number | null)[];
  /** When each of repValues was read. */
  repTimesMs: (number | null)[];
  text: string;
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
  worstRepIndex: number | null;
  metrics: MetricResult[];
}
