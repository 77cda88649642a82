import type { SetReport } from '@/analysis/setReport';
import type { AnalysisSetup, Metric } from '@/exercises/identifiers';
import type { PoseSequence } from '@/pose/poseSequence';

export const SOURCES = [
  'real footage',
  'stereo',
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
  setup: AnalysisSetup;
  sequence: PoseSequence;
  report: SetReport;
  /** The keypoints of the same video after re-encoding; absent for a clip without a video. */
  reencodedSequence?: PoseSequence;
  /** Other sets of the same lifter, against which this one must be flagged in expectedMetrics. */
  pairs?: { referenceSequence: PoseSequence; expectedMetrics: Metric[] }[];
}

/** One case of a measure. `description` is printed when isMiss is true. */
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

/** For a result that several measures share. */
export function cacheByClip<Result>(compute: (clip: Clip) => Result): (clip: Clip) => Result {
  const cache = new WeakMap<Clip, { result: Result }>();
  return (clip) => {
    const entry = cache.get(clip) ?? { result: compute(clip) };
    cache.set(clip, entry);
    return entry.result;
  };
}

/** Summarizes the hit rate, which must be at least minimumRate. */
export function summarizeHits(
  outcomes: readonly Outcome[],
  minimumRate: number,
): MeasureResult | null {
  return summarizeRate(outcomes, false, (rate) => rate >= minimumRate);
}

/** Summarizes the miss rate, which must not exceed maximumRate. */
export function summarizeMisses(
  outcomes: readonly Outcome[],
  maximumRate: number,
): MeasureResult | null {
  return summarizeRate(outcomes, true, (rate) => rate <= maximumRate);
}

function summarizeRate(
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
  return report.metrics
    .filter((result) => result.state === 'flagged')
    .map((result) => result.metric);
}
