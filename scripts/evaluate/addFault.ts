import { createMeasuringContext } from '@/analysis/measurement/measuringContext';
import { sampleSequence, type Sample } from '@/analysis/sampling/poseSampler';
import { getProgress, type Cycle } from '@/analysis/segmentation/cycle';
import { detectReps } from '@/analysis/segmentation/detectReps';
import type { AnalysisSetup } from '@/exercises/identifiers';
import { getMeasurement } from '@/exercises/measurements';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile, MetricDefinition } from '@/exercises/profiles/profile';
import { findTimeIndex, getItem } from '@/math/arrays';
import { clamp } from '@/math/clamp';
import type { PoseSequence } from '@/pose/poseSequence';
import { POSE_EDITS } from './poseEdits';
import { createJoints, mapJoints } from './sequenceTransforms';

const FAULT_TOLERANCES = 2;

/**
 * Fraction of the travel, next to the end at which the metric is read, over which the fault has its
 * full weight.
 */
const FULL_FAULT_FRACTION = 0.1;

export type FaultAdder = (
  definition: MetricDefinition,
  repIndices: readonly number[],
) => PoseSequence;

/** Moves real keypoints so that a metric changes by twice its default tolerance in the chosen reps. */
export function createFaultAdder(sequence: PoseSequence, setup: AnalysisSetup): FaultAdder {
  const profile = getProfile(setup.profileId);
  const samples = sampleSequence(sequence, profile);
  const { reps } = detectReps(samples, profile);
  const context = createMeasuringContext(profile, setup.cameraAngle, reps);
  const xFactor = sequence.width * context.view.xScale;

  return (definition, repIndices) => {
    const sign = definition.faultDirection === 'lower' ? -1 : 1;
    const fullAmount = sign * FAULT_TOLERANCES * getMeasurement(definition.measurementId).tolerance;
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
