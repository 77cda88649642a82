import { computeReference } from '@/analysis/comparison/comparedSeries';
import { judgeValue } from '@/analysis/comparison/flagRule';
import { createMeasuringContext } from '@/analysis/measurement/measuringContext';
import { POSE_READERS } from '@/analysis/measurement/poseReaders';
import { sampleSequence, type Sample } from '@/analysis/sampling/poseSampler';
import { getProgress, type Cycle } from '@/analysis/segmentation/cycle';
import { detectReps } from '@/analysis/segmentation/detectReps';
import type { MetricResult } from '@/analysis/setReport';
import type { AnalysisSetup } from '@/exercises/identifiers';
import { getMeasurement, type PoseMeasurementId } from '@/exercises/measurements';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile, MetricDefinition } from '@/exercises/profiles/profile';
import { findTimeIndex, getItem } from '@/math/arrays';
import { clamp } from '@/math/clamp';
import type { PoseSequence } from '@/pose/poseSequence';
import { POSE_EDITS } from './poseEdits';
import { createJoints, mapJoints } from './sequenceTransforms';

/** The values at which a body can still be doing the exercise. Others have no limit. */
const POSSIBLE_RANGES: Partial<Record<PoseMeasurementId, readonly [number, number]>> = {
  thighAngle: [-60, 65],
  trunkLean: [-70, 100],
  hipAngle: [135, 200],
  armElevation: [-70, 45],
  shoulderExtension: [-30, 70],
  pullDistance: [-50, 70],
  // The knees touch.
  kneeNarrowing: [-60, 30],
};

/**
 * Fraction of the travel, next to the end at which the metric is read, over which the fault has its
 * full weight.
 */
const FULL_FAULT_FRACTION = 0.1;

export type FaultAdder = (
  definition: MetricDefinition,
  repIndices: readonly number[],
  /** In default tolerances. */
  size: number,
) => PoseSequence;

function getFaultAmount({ measurementId, faultDirection }: MetricDefinition, size: number): number {
  return (faultDirection === 'lower' ? -1 : 1) * size * getMeasurement(measurementId).tolerance;
}

/**
 * Whether a fault of `size` tolerances, added to the unchanged set's value, gives a possible pose
 * that is beyond the reference and the best rep by more than the default tolerance.
 */
export function isFaultByRules(
  definition: MetricDefinition,
  { repValues, bestValue, bestRepIndex }: MetricResult,
  repIndex: number,
  size: number,
): boolean {
  const { measurementId, faultDirection } = definition;
  const cleanValue = repValues[repIndex] ?? null;
  if (cleanValue === null) return false;
  // A tilt is reported without its sign, so the added one may go against it.
  const isUnsigned = POSE_READERS[measurementId].origin === 'typicalRep';
  const value = (isUnsigned ? -cleanValue : cleanValue) + getFaultAmount(definition, size);
  const [min, max] = POSSIBLE_RANGES[measurementId] ?? [-Infinity, Infinity];
  if (value < min || value > max) return false;

  const values = repValues.map((other, index) => (index === repIndex ? value : other));
  const bases = [computeReference(values, faultDirection)];
  if (bestValue !== null && bestRepIndex !== repIndex) bases.push(bestValue);
  const { tolerance } = getMeasurement(measurementId);
  return judgeValue({ measurementId, faultDirection, tolerance }, value, bases) === 'flagged';
}

/** Moves real keypoints so that a metric changes by `size` tolerances in the chosen reps. */
export function createFaultAdder(sequence: PoseSequence, setup: AnalysisSetup): FaultAdder {
  const profile = getProfile(setup.profileId);
  const samples = sampleSequence(sequence, profile);
  const { reps } = detectReps(samples, profile);
  const context = createMeasuringContext(profile, setup.cameraAngle, reps);
  const xFactor = sequence.width * context.view.xScale;

  return (definition, repIndices, size) => {
    const fullAmount = getFaultAmount(definition, size);
    return mapJoints(sequence, (joints, timeMs) => {
      const sample = getItem(samples, Math.min(findTimeIndex(samples, timeMs), samples.length - 1));
      const weight = Math.max(
        ...repIndices.map((repIndex) =>
          getFaultWeight(profile, definition, reps, repIndex, sample),
        ),
      );
      if (weight === 0) return joints;

      const points = createJoints((name) => {
        const keypoint = joints[name];
        return { ...keypoint, x: keypoint.x * xFactor, y: -keypoint.y * sequence.height };
      });
      POSE_EDITS[definition.measurementId]?.(points, fullAmount * weight, context);
      return createJoints((name) => {
        const point = points[name];
        return { ...point, x: point.x / xFactor, y: -point.y / sequence.height };
      });
    });
  };
}

/** Blends the fault in toward the end of the movement at which the metric is read. */
function getFaultWeight(
  profile: AnalysisProfile,
  { phase }: MetricDefinition,
  reps: readonly Cycle[],
  repIndex: number,
  sample: Sample,
): number {
  const rep = getItem(reps, repIndex);
  const isReadAtStart =
    phase === 'start' || (phase === 'earlyConcentric' && profile.firstPhase === 'concentric');
  const fromMs = isReadAtStart ? (reps[repIndex - 1]?.turnaround.timeMs ?? 0) : rep.start.timeMs;
  const toMs = (isReadAtStart ? rep.turnaround : rep.end).timeMs;
  if (sample.timeMs < fromMs || sample.timeMs > toMs) return 0;
  const progress = getProgress(rep, sample);
  return clamp((isReadAtStart ? 1 - progress : progress) / (1 - FULL_FAULT_FRACTION), 0, 1);
}
