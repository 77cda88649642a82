import type { AnalysisSetup, Metric } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { findMaximum } from '@/math/arrays';
import type { Size } from '@/math/size';
import { computeMean, computeMedian } from '@/math/statistics';
import type { PoseSequence } from '@/pose/poseSequence';
import { computeReference, rankReps } from '../comparison/ranking';
import type { SegmentLengths } from '../measurement/bodyView';
import {
  hasEnoughValues,
  measurePoseMetrics,
  type MeasuredMetric,
} from '../measurement/measureSet';
import {
  createMeasuringContext,
  type Calibration,
  type MeasuringContext,
} from '../measurement/measuringContext';
import { POSE_READERS } from '../measurement/poseReaders';
import { computeTypicalBoneLengths } from '../measurement/trackingQuality';
import { getMidpoint } from '../sampling/geometry';
import { sampleSequence } from '../sampling/poseSampler';
import { detectReps } from '../segmentation/detectReps';

/** What the live cue compares one metric with. */
export interface CueTarget {
  metric: Metric;
  /** One per checkpoint of the metric; null where too few reps were measured. */
  checkpoints: ({ value: number; boneLengths: number[] } | null)[];
  /** Widened by tracking noise, and without the femur allowance. */
  tolerance: number;
  /** How many reps the values come from. */
  repCount: number;
}

/** Where a set was filmed from. Distances are in frame heights. */
export interface FilmingPosition {
  hipX: number;
  hipY: number;
  trunkLength: number;
  /** Differs between the two sides of a one-sided exercise, which are never compared. */
  facingSign: number;
}

/** A finished set, reduced to what a later set's live cue needs. Distances are in frame heights. */
export interface CueReference extends Calibration {
  meanScore: number;
  position: FilmingPosition;
  amplitude: number;
  targets: CueTarget[];
}

const MIN_REFERENCE_REP_COUNT = 3;

/**
 * Maximum shift of the filming position, in trunk lengths. Beyond it, perspective alone changes the
 * angles.
 */
const MAX_POSITION_SHIFT = 0.1;

/** Null when the set has too few reps, or no measured metric, to be a reference. */
export function summarizeCueReference(
  sequence: PoseSequence,
  { profileId, cameraAngle }: AnalysisSetup,
): CueReference | null {
  const profile = getProfile(profileId);
  const { reps } = detectReps(sampleSequence(sequence, profile), profile);
  if (reps.length < MIN_REFERENCE_REP_COUNT) return null;

  const context = createMeasuringContext(profile, cameraAngle, reps);
  const measuredMetrics = measurePoseMetrics(context, cameraAngle, reps, null).filter(
    (measuredMetric) => measuredMetric.state === 'measured',
  );
  if (measuredMetrics.length === 0) return null;
  return {
    meanScore: computeMean(rankReps(measuredMetrics, reps.length).scores),
    position: getFilmingPosition(context, sequence),
    amplitude: computeMean(reps.map((rep) => rep.amplitude)) / sequence.height,
    yawDeg: context.yawDeg,
    lengths: scaleLengths(context.lengths, 1 / sequence.height),
    targets: measuredMetrics.map((measuredMetric) => createCueTarget(measuredMetric, sequence)),
  };
}

export function createCueTarget(measuredMetric: MeasuredMetric, size: Size): CueTarget {
  const isUnsigned = POSE_READERS[measuredMetric.definition.measurementId].origin === 'typicalRep';
  const checkpoints = measuredMetric.checkpoints.map(({ readings }) => {
    if (!hasEnoughValues(readings)) return null;
    const measured = readings.filter((reading) => reading !== null);
    const values = measured.map((reading) => reading.value);
    const poses = measured.map((reading) => reading.pose);
    return {
      // For two reps the report uses the better value as its reference; the cue uses their mean.
      value:
        values.length === 2
          ? computeMean(values)
          : computeReference({
              values,
              faultDirection: isUnsigned ? 'either' : measuredMetric.faultDirection,
            }),
      boneLengths: computeTypicalBoneLengths(measuredMetric.definition, poses).map(
        (length) => length / size.height,
      ),
    };
  });
  const repCount = Math.max(
    ...measuredMetric.checkpoints.map(({ readings }) => readings.filter(Boolean).length),
  );
  return {
    metric: measuredMetric.metric,
    checkpoints,
    tolerance: measuredMetric.tolerance,
    repCount,
  };
}

export function scaleLengths(lengths: SegmentLengths, factor: number): SegmentLengths {
  return {
    trunk: lengths.trunk * factor,
    thigh: lengths.thigh * factor,
    shin: lengths.shin * factor,
    upperArm: lengths.upperArm * factor,
    arm: lengths.arm * factor,
    stanceWidth: lengths.stanceWidth * factor,
  };
}

export function getFilmingPosition(context: MeasuringContext, size: Size): FilmingPosition {
  const hips = context.starts.map((start) => getMidpoint(start, 'hip'));
  const hipX = computeMedian(hips.map((hip) => hip.x));
  const hipY = computeMedian(hips.map((hip) => hip.y));
  const scale = computeMedian(context.starts.map((start) => start.scale));
  return {
    hipX: hipX / size.height,
    hipY: hipY / size.height,
    trunkLength: scale / size.height,
    facingSign: Math.sign(context.view.xScale),
  };
}

/** The set with the lowest mean rep score among those filmed from `position`. */
export function selectCueReference(
  references: readonly CueReference[],
  position: FilmingPosition,
): CueReference | null {
  const candidates = references.filter(({ position: other }) => {
    const maxShift = other.trunkLength * MAX_POSITION_SHIFT;
    return (
      other.facingSign === position.facingSign &&
      Math.hypot(other.hipX - position.hipX, other.hipY - position.hipY) <= maxShift &&
      Math.abs(other.trunkLength - position.trunkLength) <= maxShift
    );
  });
  return findMaximum(candidates, (reference) => -reference.meanScore) ?? null;
}
