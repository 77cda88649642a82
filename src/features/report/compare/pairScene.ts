import { measureComparableSeries, type ComparableSeries } from '@/analysis/comparison/setSummary';
import { isSameProbe, type Probe } from '@/analysis/measurement/series';
import type { Rep, SetReport } from '@/analysis/setReport';
import type { AnalysisSetup } from '@/exercises/identifiers';
import { getMeasurement } from '@/exercises/measurements';
import type { ComparedRep, MeasuredResult, RepComparison } from '@/figure/overlay/comparison';
import { createOverlayScene, type OverlayScene } from '@/figure/overlay/overlayScene';
import { createOverlaySource, type OverlaySource } from '@/figure/overlay/overlaySource';
import { createRepPoser } from '@/figure/overlay/repPoser';
import { findLexicographicMaximum, getItem } from '@/math/arrays';
import type { PoseSequence } from '@/pose/poseSequence';
import { listRepSeconds, type RowMeasure } from './differenceRows';

/** A set with its readings at every probe. Its report holds only one probe of each metric. */
export interface PairSource extends OverlaySource {
  measured: ComparableSeries | null;
}

export interface PairScene {
  /** subject is a rep of the current set, and reference one of the other set. */
  comparison: RepComparison & { reference: ComparedRep };
  /** Null when the two sets show different planes, so that neither has the other's angles. */
  overlay: OverlayScene | null;
}

export function createPairSource(
  sequence: PoseSequence,
  setup: AnalysisSetup,
  report: SetReport,
): PairSource {
  return {
    ...createOverlaySource(sequence, setup, report),
    measured: measureComparableSeries(sequence, setup),
  };
}

function createTurnaroundRep(rep: Rep, value: number | null): ComparedRep {
  return { rep, value, keyTimeMs: rep.bottomMs, originTimeMs: rep.startMs };
}

function readProbe({ measured }: PairSource, rep: Rep, probe: Probe): ComparedRep {
  const series = measured?.seriesList.find((candidate) => isSameProbe(candidate.probe, probe));
  // Reps are matched by time, because a report of an earlier version can number them differently.
  const index =
    measured?.reps.findIndex(
      ({ turnaround }) => turnaround.timeMs >= rep.startMs && turnaround.timeMs <= rep.endMs,
    ) ?? -1;
  const reading = series?.readings[index];
  if (!reading) return createTurnaroundRep(rep, null);
  return {
    rep,
    value: series.values[index] ?? null,
    keyTimeMs: reading.timeMs,
    originTimeMs: reading.originTimeMs ?? rep.startMs,
  };
}

/** Returns the set's best rep, or the lowest-scoring measured one when the best has no value. */
function selectBestRep(source: PairSource, measure: RowMeasure): ComparedRep {
  const { report } = source;
  const comparedReps = report.reps.map((rep) =>
    typeof measure === 'string'
      ? createTurnaroundRep(rep, listRepSeconds(report, measure)[rep.index] ?? null)
      : readProbe(source, rep, measure),
  );
  const getKeys = ({ rep, value }: ComparedRep): number[] => [
    Number(value !== null),
    Number(rep.index === report.bestRepIndex),
    -rep.score,
  ];
  return findLexicographicMaximum(comparedReps, getKeys) ?? getItem(comparedReps, 0);
}

/** Either timing is drawn on the tempo check's scale of seconds. */
function createResult({ metrics }: SetReport, measure: RowMeasure): MeasuredResult {
  const { metric, measurementId, side } =
    typeof measure === 'string'
      ? ({ metric: 'tempo', measurementId: 'eccentricDuration', side: null } as const)
      : measure;
  const index = metrics.findIndex((result) => result.metric === metric);
  return {
    ...getItem(metrics, index),
    measurementId,
    side,
    unit: getMeasurement(measurementId).unit,
  };
}

/** Poses the best rep of each set in step, with each rep's own value of `measure`. */
export function createPairScene(
  { reference, current }: Record<'reference' | 'current', PairSource>,
  measure: RowMeasure,
  isFlagged: boolean,
): PairScene {
  const result = createResult(current.report, measure);
  const comparison = {
    result,
    subject: selectBestRep(current, measure),
    reference: selectBestRep(reference, measure),
    isFlagged,
  };
  const hasSameView =
    createRepPoser(reference, result).view === createRepPoser(current, result).view;
  return {
    comparison,
    overlay: hasSameView ? createOverlayScene(current, comparison, false, reference) : null,
  };
}
