import type { AnalysisSetup } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import type { Size } from '@/math/size';
import { computeMean, computeMedian } from '@/math/statistics';
import type { PoseSequence } from '@/pose/poseSequence';
import { createMeasuringContext, type MeasuringContext } from '../measurement/measuringContext';
import { measurePoseSeries } from '../measurement/poseSeries';
import type { Probe } from '../measurement/series';
import { measureSignalSeries } from '../measurement/signalSeries';
import { getMidpoint } from '../sampling/geometry';
import { computeMedianYawDeg, sampleSequence } from '../sampling/poseSampler';
import type { Cycle } from '../segmentation/cycle';
import { detectReps } from '../segmentation/detectReps';
import { ANALYSIS_VERSION } from '../setReport';
import { isVisible, prepareSeries, type ComparedSeries } from './comparedSeries';
import { computeScores } from './ranking';
import { selectMetricSeries } from './selectSeries';

/** Where a set was filmed from. Distances are in frame heights. */
export interface FilmingPosition extends AnalysisSetup {
  hipX: number;
  hipY: number;
  trunkLength: number;
  yawDeg: number;
  /** Differs between the two sides of a one-sided exercise, which are never compared. */
  facingSign: number;
}

/** One visible series of a set. Tilts and shifts count from the set's start position. */
export interface SeriesSummary {
  probe: Probe;
  median: number;
  /** What the live cue of a later set compares with. */
  reference: number;
  /** Widened by uncertainty, and without the femur allowance. */
  tolerance: number;
}

/** A finished set, reduced to what comparing it with another needs. It is stored as JSON. */
export interface SetSummary {
  analysisVersion: number;
  position: FilmingPosition;
  repCount: number;
  meanScore: number;
  /** Median travel of the signal, in frame heights. */
  amplitude: number;
  /** Median duration of the middle 80% of the lifts; null when none was timed. */
  liftingTimeMs: number | null;
  series: SeriesSummary[];
}

export interface ComparableSeries {
  reps: Cycle[];
  context: MeasuringContext;
  seriesList: ComparedSeries[];
}

/** Returns the readings that a SetSummary holds the medians of; null when the set has no rep. */
export function measureComparableSeries(
  sequence: PoseSequence,
  setup: AnalysisSetup,
): ComparableSeries | null {
  const profile = getProfile(setup.profileId);
  const { reps } = detectReps(sampleSequence(sequence, profile), profile);
  if (reps.length === 0) return null;

  const context = createMeasuringContext(profile, setup.cameraAngle, reps);
  const seriesList = measurePoseSeries(context, reps, 'otherSets')
    .map((series) => prepareSeries(series))
    .filter(isVisible);
  return { reps, context, seriesList };
}

/** Null when the set has no rep, or no visible pose metric. */
export function summarizeSet(sequence: PoseSequence, setup: AnalysisSetup): SetSummary | null {
  const measured = measureComparableSeries(sequence, setup);
  if (!measured || measured.seriesList.length === 0) return null;
  const { reps, context, seriesList } = measured;
  const { lifts } = measureSignalSeries(context.profile, reps);
  const scoredSeries = selectMetricSeries(seriesList).map(([series]) => series);
  return {
    analysisVersion: ANALYSIS_VERSION,
    position: measureFilmingPosition(context, reps, sequence),
    repCount: reps.length,
    meanScore: computeMean(computeScores(scoredSeries, reps.length)),
    amplitude: computeMedian(reps.map((rep) => rep.amplitude)) / sequence.height,
    liftingTimeMs:
      Math.round(computeMedian(lifts.flatMap((lift) => lift?.durationMs ?? []))) || null,
    series: seriesList.map(({ probe, values, reference, rule }) => ({
      probe,
      median: computeMedian(values.filter((value) => value !== null)),
      reference,
      tolerance: rule.tolerance,
    })),
  };
}

export function measureFilmingPosition(
  { profile, cameraAngle, view, starts }: MeasuringContext,
  cycles: readonly Cycle[],
  size: Size,
): FilmingPosition {
  const hips = starts.map((start) => getMidpoint(start, 'hip'));
  return {
    profileId: profile.id,
    cameraAngle,
    hipX: computeMedian(hips.map(({ x }) => x)) / size.height,
    hipY: computeMedian(hips.map(({ y }) => y)) / size.height,
    trunkLength: computeMedian(starts.map(({ scale }) => scale)) / size.height,
    yawDeg: computeMedianYawDeg(cycles.flatMap((cycle) => cycle.samples)),
    facingSign: Math.sign(view.xScale),
  };
}
