import { getMeasurement, type BodyPart, type PoseMeasurementId } from '@/exercises/measurements';
import type { PoseMetric } from '@/exercises/profiles/profile';
import { findMaximum, getItem } from '@/math/arrays';
import { clamp } from '@/math/clamp';
import { lerp } from '@/math/interpolation';
import { computeMean, computeWeightedMean } from '@/math/statistics';
import { computeDistance } from '@/math/vector';
import type { BodyPose } from '../sampling/bodyPose';
import { hasGap, type Sample } from '../sampling/poseSampler';
import type { Cycle } from '../segmentation/cycle';
import { selectWindow, type WindowSample } from './checkpoints';
import type { MeasuringContext } from './measuringContext';
import { POSE_READERS } from './poseReaders';
import {
  estimateNoise,
  estimatePeakNoise,
  estimateSparseNoise,
  fitLine,
  type Reading,
} from './reading';
import { getDefaultTolerance, type Probe } from './series';

export interface PoseProbe extends Probe {
  metric: PoseMetric;
  measurementId: PoseMeasurementId;
}

/** A reading with the evidence about the tracking of its keypoints. */
export interface PoseReading extends Reading {
  /** Mean confidence of each of the measurement's body parts. */
  confidences: number[];
  /** Distance between each two adjacent body parts of the measurement, in pixels. */
  segmentLengths: number[];
}

/** Samples on each side of one, over which the extreme of a whole rep is averaged. */
const EXTREME_RADIUS = 2;

/** Engines differ in the last bits of trigonometry, which must not decide between equal values. */
function removeFloatError(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

/** Null when the probe's part of the rep was not filmed without a gap. */
export function readPose(
  context: MeasuringContext,
  probe: PoseProbe,
  cycle: Cycle,
): PoseReading | null {
  const { read } = POSE_READERS[probe.measurementId];
  const start = context.getPose(cycle.start);
  const readValue = (pose: BodyPose): number =>
    removeFloatError(read(pose, context.lengths, start, probe.side));
  if (probe.phase === 'rep') return readExtent(context, probe, cycle, readValue);
  const window = selectWindow(context.profile, cycle, probe);
  if (!window) return null;
  const samples = window.samples.map(({ sample }) => sample);
  if (probe.phase === 'leadIn') {
    return readPeak(context, probe, [...cycle.leadInSamples, ...samples], readValue);
  }
  if (isHipLockout(probe)) return readPeak(context, probe, samples, readValue);
  const isLiftOff =
    probe.phase === 'earlyConcentric' && context.profile.firstPhase === 'concentric';
  return (isLiftOff ? readLiftOff : readWindow)(context, probe, window.samples, readValue);
}

/**
 * Hips that rise before the bar tip the trunk forward and back while the signal hardly moves. That
 * leaves the window's line, and must not be taken for noise.
 */
function readLiftOff(
  context: MeasuringContext,
  probe: PoseProbe,
  window: readonly WindowSample[],
  readValue: (pose: BodyPose) => number,
): PoseReading | null {
  const reading = readWindow(context, probe, window, readValue);
  const values = window.map(({ sample }) => readValue(context.getPose(sample)));
  const hasPeak = Math.max(...values) - getItem(values, 0) > getDefaultTolerance(probe);
  if (!reading || !hasPeak) return reading;
  return { ...reading, uncertainty: Math.min(reading.uncertainty, estimatePeakNoise(values)) };
}

/** The hips open their last 20° while the shoulders hardly rise, so no line in travel fits them. */
function isHipLockout({ measurementId, faultDirection }: PoseProbe): boolean {
  return measurementId === 'hipAngle' && faultDirection === 'lower';
}

/** The highest value of a movement out and back, such as the dip before a press. */
function readPeak(
  context: MeasuringContext,
  probe: PoseProbe,
  samples: readonly Sample[],
  readValue: (pose: BodyPose) => number,
): PoseReading | null {
  if (hasGap(samples)) return null;
  const values = samples.map((sample) => readValue(context.getPose(sample)));
  const peakIndex = values.indexOf(Math.max(...values));
  const window = samples
    .slice(Math.max(0, peakIndex - 1), peakIndex + 2)
    .map((sample) => ({ sample, offset: 0, weight: 1 }));
  const reading = readWindow(context, probe, window, readValue);
  return reading && { ...reading, uncertainty: estimatePeakNoise(values) };
}

/** Fits a line through the window's values. Their noise about it is the uncertainty. */
function readWindow(
  context: MeasuringContext,
  { measurementId }: PoseProbe,
  window: readonly WindowSample[],
  readValue: (pose: BodyPose) => number,
): PoseReading | null {
  const points = window.map(({ sample, offset, weight }) => {
    const pose = context.getPose(sample);
    return { pose, offset, weight, value: readValue(pose), isReused: sample.isReused };
  });
  const fit = fitLine(points);
  // A value is not finite when the segment that it is divided by has no length.
  if (!Number.isFinite(fit.value)) return null;

  const values = points.map((point) => point.value);
  const value = clamp(removeFloatError(fit.value), Math.min(...values), Math.max(...values));
  const average = (getTerm: (pose: BodyPose) => number): number =>
    computeWeightedMean(points, ({ pose }) => getTerm(pose));
  const { bodyParts } = getMeasurement(measurementId);
  // A reused pose is interpolated, so it would make the tracking look steadier than it was.
  const inferredPoints = points.filter(({ isReused }) => !isReused);
  const estimateUncertainty =
    inferredPoints.length < points.length ? estimateSparseNoise : estimateNoise;
  return {
    value,
    uncertainty: estimateUncertainty(inferredPoints, fit.slope),
    timeMs: findCrossingMs(points, value),
    originTimeMs: null,
    confidences: bodyParts.map((bodyPart) =>
      average((pose) => getConfidence(measurementId, pose, bodyPart)),
    ),
    segmentLengths: bodyParts
      .slice(1)
      .map((bodyPart, index) =>
        average(({ center }) =>
          computeDistance(center[getItem(bodyParts, index)], center[bodyPart]),
        ),
      ),
  };
}

function getConfidence(
  measurementId: PoseMeasurementId,
  { left, right, center }: BodyPose,
  bodyPart: BodyPart,
): number {
  return POSE_READERS[measurementId].isTwoSided
    ? Math.min(left[bodyPart].confidence, right[bodyPart].confidence)
    : center[bodyPart].confidence;
}

/** Of the times at which the points pass through `value`, the one nearest to offset 0. */
function findCrossingMs(
  points: readonly { pose: BodyPose; offset: number; value: number }[],
  value: number,
): number {
  const crossings = points.flatMap((point, index) => {
    const next = points[index + 1] ?? point;
    const fraction = value === point.value ? 0 : (value - point.value) / (next.value - point.value);
    if (fraction < 0 || fraction > 1) return [];
    return {
      distance: removeFloatError(Math.abs(lerp(point.offset, next.offset, fraction))),
      timeMs: lerp(point.pose.timeMs, next.pose.timeMs, fraction),
    };
  });
  return Math.round(findMaximum(crossings, ({ distance }) => -distance)?.timeMs ?? NaN);
}

/** How far the value rose during the rep, from its lowest or from 0 at the start. */
function readExtent(
  context: MeasuringContext,
  probe: PoseProbe,
  { samples, start, isTurnaroundMissing }: Cycle,
  readValue: (pose: BodyPose) => number,
): PoseReading | null {
  if (isTurnaroundMissing || hasGap(samples)) return null;
  const values = samples.map((sample) => readValue(context.getPose(sample)));
  const sliceAround = <Item>(items: readonly Item[], index: number): Item[] =>
    items.slice(Math.max(0, index - EXTREME_RADIUS), index + EXTREME_RADIUS + 1);
  const means = values.map((_, index) => computeMean(sliceAround(values, index)));
  const readAround = (index: number): PoseReading | null => {
    const window = sliceAround(samples, index).map((sample) => {
      return { sample, offset: sample.timeMs - (samples[index]?.timeMs ?? NaN), weight: 1 };
    });
    return readWindow(context, probe, window, readValue);
  };

  const highest = readAround(means.indexOf(Math.max(...means)));
  if (POSE_READERS[probe.measurementId].origin !== 'minimum') {
    return highest && { ...highest, originTimeMs: start.timeMs };
  }
  const lowest = readAround(means.indexOf(Math.min(...means)));
  if (!highest || !lowest) return null;
  return {
    ...highest,
    value: highest.value - lowest.value,
    uncertainty: Math.hypot(highest.uncertainty, lowest.uncertainty),
    originTimeMs: lowest.timeMs,
  };
}
