import { computeReference, prepareSeries } from '@/analysis/comparison/comparedSeries';
import { judgeValue } from '@/analysis/comparison/flagRule';
import { createMeasuringContext } from '@/analysis/measurement/measuringContext';
import { POSE_READERS } from '@/analysis/measurement/poseReaders';
import { createPoseSeries } from '@/analysis/measurement/poseSeries';
import { readPose } from '@/analysis/measurement/readPose';
import { sampleSequence, type Sample } from '@/analysis/sampling/poseSampler';
import { getProgress, hasReturned, type Cycle } from '@/analysis/segmentation/cycle';
import { detectReps } from '@/analysis/segmentation/detectReps';
import type { Rep } from '@/analysis/setReport';
import type { AnalysisSetup } from '@/exercises/identifiers';
import { getMeasurement, type PoseMeasurementId } from '@/exercises/measurements';
import { getProfile } from '@/exercises/profiles/catalog';
import type { AnalysisProfile, MetricDefinition } from '@/exercises/profiles/profile';
import type { VisibleMetric } from '@/exercises/visibility';
import { findTimeIndex, getItem } from '@/math/arrays';
import { clamp } from '@/math/clamp';
import type { PoseSequence } from '@/pose/poseSequence';
import type { Clip } from './clip';
import { POSE_EDITS } from './poseEdits';
import { createJoints, editTrackedFrames } from './sequenceTransforms';

/** The values at which a body can still be doing the exercise. Others have no limit. */
const POSSIBLE_RANGES: Partial<Record<PoseMeasurementId, readonly [number, number]>> = {
  thighAngle: [-60, 65],
  trunkLean: [-70, 100],
  hipAngle: [135, 200],
  kneeBend: [-10, 80],
  armElevation: [-70, 45],
  shoulderExtension: [-30, 70],
  pullDistance: [-50, 70],
  // The hands stay clear of where the lift starts.
  pressHeight: [35, 110],
  curlAngle: [20, 135],
  // The knees touch.
  kneeNarrowing: [-60, 30],
};

/** The hip angle at the bottom of a hinge, where POSSIBLE_RANGES has that at lockout. */
const BOTTOM_HIP_ANGLE_RANGE = [40, 135] as const;

/**
 * Fraction of the travel, next to the end at which the metric is read, over which the fault has its
 * full weight.
 */
const FULL_FAULT_FRACTION = 0.1;

/** A tenth of a rep's travel is about 4 cm, by which a lifter who stands still also sways. */
const MIN_REMAINING_TRAVEL_FRACTION = 0.1;

export type FaultAdder = (
  definition: MetricDefinition,
  repIndices: readonly number[],
  /** In default tolerances. */
  size: number,
) => PoseSequence;

function getFaultAmount({ measurementId, faultDirection }: MetricDefinition, size: number): number {
  return (faultDirection === 'lower' ? -1 : 1) * size * getMeasurement(measurementId).tolerance;
}

function isAddedAtStart({ firstPhase }: AnalysisProfile, { phase }: MetricDefinition): boolean {
  const isEarlyLift = phase === 'earlyConcentric' && firstPhase === 'concentric';
  return phase === 'leadIn' || phase === 'start' || isEarlyLift;
}

/**
 * Returns whether a fault of `size` tolerances, added to the unchanged value of a rep where the
 * fault is full, is a possible pose that is beyond the reference and the best rep by more than the
 * default tolerance.
 */
export function createFaultJudge(
  { sequence, setup, report }: Pick<Clip, 'sequence' | 'setup' | 'report'>,
  definition: VisibleMetric,
): (repIndex: number, size: number) => boolean {
  const profile = getProfile(setup.profileId);
  const { reps } = detectReps(sampleSequence(sequence, profile), profile);
  const context = createMeasuringContext(profile, setup.cameraAngle, reps);
  const phase = isAddedAtStart(profile, definition) ? 'start' : 'turnaround';
  const probe = { ...definition, phase, liftedFraction: 0, side: null } as const;
  const readings = reps.map((rep) => readPose(context, probe, rep));
  const { values: cleanValues } = prepareSeries(
    createPoseSeries(context, probe, readings, 'ownReps'),
  );
  const { measurementId, faultDirection } = definition;
  const rule = {
    measurementId,
    faultDirection,
    side: null,
    tolerance: getMeasurement(measurementId).tolerance,
  };
  const isBottomOfHinge = measurementId === 'hipAngle' && faultDirection === 'higher';
  const [min, max] = isBottomOfHinge
    ? BOTTOM_HIP_ANGLE_RANGE
    : (POSSIBLE_RANGES[measurementId] ?? [-Infinity, Infinity]);
  // A tilt is read without its sign, so the added one may go against it.
  const sign = POSE_READERS[measurementId].origin === 'typicalRep' ? -1 : 1;

  return (repIndex, size) => {
    const value = sign * (cleanValues[repIndex] ?? NaN) + getFaultAmount(definition, size);
    const values = cleanValues.map((other, index) => (index === repIndex ? value : other));
    const bestValue = report.bestRepIndex === repIndex ? null : values[report.bestRepIndex ?? -1];
    const reference = computeReference(values, faultDirection);
    return (
      value >= min &&
      value <= max &&
      judgeValue(rule, value, [reference, bestValue ?? reference]) === 'flagged'
    );
  };
}

/**
 * Whether the rep still moves in `edited`. A large depth fault can hold the moving keypoint at its
 * start or take it beyond, such as hips that are higher at the bottom of a lunge than standing.
 */
export function hasMovement(
  { sequence, setup }: Pick<Clip, 'sequence' | 'setup'>,
  edited: PoseSequence,
  { startMs, bottomMs }: Rep,
): boolean {
  const measureTravel = (poses: PoseSequence): number => {
    const samples = sampleSequence(poses, getProfile(setup.profileId));
    return findSample(samples, bottomMs).signal - findSample(samples, startMs).signal;
  };
  return measureTravel(edited) >= measureTravel(sequence) * MIN_REMAINING_TRAVEL_FRACTION;
}

function findSample(samples: readonly Sample[], timeMs: number): Sample {
  return getItem(samples, Math.min(findTimeIndex(samples, timeMs), samples.length - 1));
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
    return editTrackedFrames(sequence, (frame) => {
      const { t, joints } = frame;
      const sample = findSample(samples, t);
      const weight = Math.max(
        ...repIndices.map((repIndex) =>
          getFaultWeight(profile, definition, reps, repIndex, sample),
        ),
      );
      if (!joints || weight === 0) return frame;

      const points = createJoints((name) => {
        const keypoint = joints[name];
        return { ...keypoint, x: keypoint.x * xFactor, y: -keypoint.y * sequence.height };
      });
      POSE_EDITS[definition.measurementId]?.(points, fullAmount * weight, context);
      const editedJoints = createJoints((name) => {
        const point = points[name];
        return { ...point, x: point.x / xFactor, y: -point.y / sequence.height };
      });
      return { t, joints: editedJoints };
    });
  };
}

/** Blends the fault in toward the end of the movement at which the metric is read. */
function getFaultWeight(
  profile: AnalysisProfile,
  definition: MetricDefinition,
  reps: readonly Cycle[],
  repIndex: number,
  sample: Sample,
): number {
  const rep = getItem(reps, repIndex);
  const isReadAtStart = isAddedAtStart(profile, definition);
  const fromMs = isReadAtStart ? (reps[repIndex - 1]?.turnaround.timeMs ?? 0) : rep.start.timeMs;
  // A last lift that never comes down keeps its fault to the end of the recording.
  const endMs = hasReturned(rep) || reps[repIndex + 1] ? rep.end.timeMs : Infinity;
  const toMs = isReadAtStart ? rep.turnaround.timeMs : endMs;
  if (sample.timeMs < fromMs || sample.timeMs > toMs) return 0;
  const progress = getProgress(rep, sample);
  return clamp((isReadAtStart ? 1 - progress : progress) / (1 - FULL_FAULT_FRACTION), 0, 1);
}
