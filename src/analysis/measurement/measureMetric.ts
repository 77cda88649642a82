import type { Phase, MetricDefinition } from '@/exercises/profiles/profile';
import { findMaximum, findMiddleItems, getItem } from '@/math/arrays';
import { lerp } from '@/math/interpolation';
import { computeMedianOfThree } from '@/math/statistics';
import type { BodyPose, SidedPose } from '../sampling/bodyPose';
import { interpolatePose } from '../sampling/geometry';
import { getLiftedFraction, getPhaseSamples, type Cycle } from '../segmentation/cycle';
import type { MeasuringContext } from './measuringContext';
import { POSE_READERS } from './poseReaders';

/** A metric's value in a single pose, so that a drawing of that pose can equal it. */
export interface Reading {
  value: number;
  pose: BodyPose;
  /** The pose that `value` is a change from. */
  origin: BodyPose | null;
}

/**
 * The fractions of the lift at which reps are compared. Comparing at equal fractions finds a fault that
 * the extreme of the whole phase would hide, such as knees that cave only at the bottom.
 */
const LIFT_CHECKPOINTS: Partial<Record<Phase, readonly number[]>> = {
  earlyConcentric: [0, 0.15, 0.3, 0.45],
  concentric: [0, 0.15, 0.3, 0.45, 0.6, 0.75, 0.9],
};

/** A phase outside the lift has one checkpoint, with fraction 0. */
export function getCheckpoints(phase: Phase): readonly number[] {
  return LIFT_CHECKPOINTS[phase] ?? [0];
}

export function createValueReader(
  context: MeasuringContext,
  definition: MetricDefinition,
  cycle: Cycle,
): (pose: BodyPose) => number {
  const { read } = POSE_READERS[definition.measurementId];
  const start = context.getPose(cycle.start);
  return (pose) => read(pose, context.lengths, start);
}

/** The reading at one of getCheckpoints(definition.phase); null when the cycle does not reach it. */
export function measureCheckpoint(
  context: MeasuringContext,
  definition: MetricDefinition,
  cycle: Cycle,
  liftedFraction: number,
): Reading | null {
  const { profile } = context;
  const readValue = createValueReader(context, definition, cycle);
  const toReading = (pose: BodyPose): Reading => ({ value: readValue(pose), pose, origin: null });
  const readSamples = (samples: readonly SidedPose[]): Reading[] =>
    samples.map((sample) => toReading(context.getPose(sample)));

  if (definition.phase === 'rep') return measureExtent(definition, readSamples(cycle.samples));
  if (liftedFraction > 0) {
    const pose = findLiftedPose(context, cycle, liftedFraction);
    return pose && toReading(pose);
  }
  const liftStart = profile.firstPhase === 'concentric' ? 'start' : 'turnaround';
  const position = definition.phase in LIFT_CHECKPOINTS ? liftStart : definition.phase;
  const readings = readSamples(getPhaseSamples(profile, cycle, position));
  return findMiddleItems(readings, (reading) => reading.value)[0] ?? null;
}

/** Interpolated, since a fast lift covers a fifth of its range between two samples. */
function findLiftedPose(
  context: MeasuringContext,
  cycle: Cycle,
  liftedFraction: number,
): BodyPose | null {
  const samples = getPhaseSamples(context.profile, cycle, 'concentric');
  const fractions = samples.map((sample) => getLiftedFraction(context.profile, cycle, sample));
  const index = fractions.findIndex((fraction) => fraction >= liftedFraction);
  if (index < 1) return null;
  const [before, after] = [getItem(samples, index - 1), getItem(samples, index)];
  const [fromFraction, toFraction] = [getItem(fractions, index - 1), getItem(fractions, index)];
  const interpolationFraction = (liftedFraction - fromFraction) / (toFraction - fromFraction);
  const timeMs = Math.round(lerp(before.timeMs, after.timeMs, interpolationFraction));
  return interpolatePose(context.getPose(before), context.getPose(after), timeMs);
}

/** How far the value moved during the rep, from its start or from its lowest. */
function measureExtent(definition: MetricDefinition, readings: readonly Reading[]): Reading | null {
  const filteredReadings = applyMedianFilter(readings);
  const highest = findMaximum(filteredReadings, (reading) => reading.value);
  const origin =
    POSE_READERS[definition.measurementId].origin === 'minimum'
      ? findMaximum(filteredReadings, (reading) => -reading.value)
      : readings[0];
  if (!highest || !origin) return null;
  return { value: highest.value - origin.value, pose: highest.pose, origin: origin.pose };
}

/** Applies a median filter of width 3, so that a single outlier cannot be the extreme. */
function applyMedianFilter(readings: readonly Reading[]): Reading[] {
  return readings.slice(2).map((third, index) => {
    const first = getItem(readings, index);
    const second = getItem(readings, index + 1);
    const median = computeMedianOfThree(first.value, second.value, third.value);
    return [second, first].find((reading) => reading.value === median) ?? third;
  });
}
