import type { SetReport } from '@/analysis/setReport';
import type { FilmingSetup, Metric } from '@/exercises/identifiers';
import type { PoseSequence } from '@/pose/poseSequence';

export const SOURCES = [
  'real footage',
  'motion capture',
  'rendered video',
  'figure keypoints',
] as const;
export type Source = (typeof SOURCES)[number];

/** True sagittal angles at the bottom of a rep. */
export interface ReferenceRep {
  bottomMs: number;
  trunkLeanDeg: number;
  thighAngleDeg: number;
}

interface Labels {
  repCount: number;
  repCountTolerance: number;
  isCameraMoving: boolean;
  isUniform: boolean;
  /** Rep numbers start at 1. */
  faults: { metric: Metric; repNumbers: number[] }[];
  referenceReps?: ReferenceRep[];
}

export interface Clip extends Labels {
  name: string;
  source: Source;
  setup: FilmingSetup;
  sequence: PoseSequence;
  report: SetReport;
}

/** One case of a measure. `description` says what went wrong when it is a miss. */
export interface Outcome {
  isMiss: boolean;
  description: string;
}

export interface MeasureResult {
  figure: string;
  isMet: boolean;
  misses: string[];
}

export interface Measure {
  title: string;
  target: string;
  /** Null when `clips` hold no case of this measure. */
  evaluate(clips: readonly Clip[]): MeasureResult | null;
}

/** The share of outcomes that are no miss, which must reach minimumRate. */
export function summarizeHits(
  outcomes: readonly Outcome[],
  minimumRate: number,
): MeasureResult | null {
  return summarize(outcomes, false, (rate) => rate >= minimumRate);
}

/** The share of outcomes that are a miss, which must not exceed maximumRate. */
export function summarizeMisses(
  outcomes: readonly Outcome[],
  maximumRate: number,
): MeasureResult | null {
  return summarize(outcomes, true, (rate) => rate <= maximumRate);
}

function summarize(
  outcomes: readonly Outcome[],
  isMissCounted: boolean,
  isRateMet: (rate: number) => boolean,
): MeasureResult | null {
  if (outcomes.length === 0) return null;
  const count = outcomes.filter((outcome) => outcome.isMiss === isMissCounted).length;
  const rate = count / outcomes.length;
  return {
    figure: `${count}/${outcomes.length} (${Math.round(rate * 100)}%)`,
    isMet: isRateMet(rate),
    misses: outcomes.filter((outcome) => outcome.isMiss).map((outcome) => outcome.description),
  };
}

export function getFlaggedMetrics(report: SetReport): Metric[] {
  return report.metrics.filter((row) => row.state === 'flagged').map((row) => row.metric);
}
