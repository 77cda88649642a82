import { getMeasurement, type BodyPart } from '@/exercises/measurements';
import type { MetricDefinition } from '@/exercises/profiles/profile';
import { findMaximum, findMiddleItems, getItem } from '@/math/arrays';
import { computeMean, computeMedian } from '@/math/statistics';
import { computeDistance } from '@/math/vector';
import { MIN_CONFIDENCE, type BodyPose } from '../sampling/bodyPose';
import { computeBodyScale } from '../sampling/repSignal';
import { getPhaseSamples, type Cycle } from '../segmentation/cycle';
import { createValueReader } from './measureMetric';
import type { MeasuringContext } from './measuringContext';
import { POSE_READERS } from './poseReaders';

export interface Confidence {
  /** The least confident of the keypoints that the metric reads. */
  bodyPart: BodyPart;
  mean: number;
}

/** In a metric whose keypoints are tracked on average, one rep below this is still left out. */
export const MIN_REP_CONFIDENCE = 0.4;

/** Tracking noise widens a tolerance up to this factor; beyond it the metric is not visible. */
const MAX_NOISE_WIDENING = 1.5;

/** A bone keeps its length, so one that differs this much from the other reps was misplaced. */
const MAX_LENGTH_RATIO = 1.3;

/** The tolerance that `noiseTolerance` requires, or null when that is too wide to be of use. */
export function widenTolerance(defaultTolerance: number, noiseTolerance: number): number | null {
  const tolerance = Math.max(defaultTolerance, Math.round(noiseTolerance));
  return tolerance <= defaultTolerance * MAX_NOISE_WIDENING ? tolerance : null;
}

export function measureConfidence(
  definition: MetricDefinition,
  poses: readonly BodyPose[],
): Confidence {
  const { isTwoSided } = POSE_READERS[definition.measurementId];
  const confidences = getMeasurement(definition.measurementId).bodyParts.map((bodyPart) => {
    const getMean = (side: 'left' | 'right' | 'center'): number =>
      computeMean(poses.map((pose) => pose[side][bodyPart].confidence)) || 0;
    const mean = isTwoSided ? Math.min(getMean('left'), getMean('right')) : getMean('center');
    return { bodyPart, mean };
  });
  return findMaximum(confidences, ({ mean }) => -mean) ?? getItem(confidences, 0);
}

export function getPhasePoses(
  context: MeasuringContext,
  definition: MetricDefinition,
  cycle: Cycle,
): BodyPose[] {
  return getPhaseSamples(context.profile, cycle, definition.phase).map(context.getPose);
}

/** Samples around a position, since a single one says little about noise. */
const JITTER_RADIUS_MS = 200;

/** How far the median filter moved the metric's value in the metric's phase, on average. */
export function measureJitter(
  context: MeasuringContext,
  definition: MetricDefinition,
  cycle: Cycle,
): number {
  const phaseSamples = getPhaseSamples(context.profile, cycle, definition.phase);
  const fromMs = (phaseSamples[0]?.timeMs ?? Infinity) - JITTER_RADIUS_MS;
  const toMs = (phaseSamples[phaseSamples.length - 1]?.timeMs ?? -Infinity) + JITTER_RADIUS_MS;
  const readValue = createValueReader(context, definition, cycle);
  const changes = cycle.samples
    .filter(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs)
    .map((sample) =>
      Math.abs(readValue(context.getPose(sample.unfiltered)) - readValue(context.getPose(sample))),
    );
  return computeMean(changes) || 0;
}

/** The lengths that no fault of the metric changes: the trunk, and the segments of a sagittal metric. */
function measureBoneLengths(definition: MetricDefinition, pose: BodyPose): number[] {
  const { center } = pose;
  const { plane, bodyParts } = getMeasurement(definition.measurementId);
  if (plane !== 'sagittal') return [computeBodyScale(pose)];
  const segmentLengths = bodyParts
    .slice(1)
    .map((bodyPart, index) => computeDistance(center[getItem(bodyParts, index)], center[bodyPart]));
  // A plate can hide the shoulders from a metric that does not need them.
  const isTrunkTracked = center.shoulder.confidence >= MIN_CONFIDENCE;
  return [
    ...segmentLengths,
    ...(isTrunkTracked ? [computeDistance(center.hip, center.shoulder)] : []),
  ];
}

export function computeTypicalBoneLengths(
  definition: MetricDefinition,
  poses: readonly BodyPose[],
): number[] {
  const lengthsByPose = poses.map((pose) => measureBoneLengths(definition, pose));
  return (findMiddleItems(lengthsByPose, (lengths) => lengths.length)[0] ?? []).map((_, index) =>
    computeMedian(lengthsByPose.flatMap((lengths) => lengths[index] ?? [])),
  );
}

export function isValidPose(
  definition: MetricDefinition,
  pose: BodyPose,
  typicalBoneLengths: readonly number[],
): boolean {
  return (
    measureConfidence(definition, [pose]).mean >= MIN_REP_CONFIDENCE &&
    measureBoneLengths(definition, pose).every((length, index) => {
      const ratio = length / (typicalBoneLengths[index] ?? length);
      return Math.max(ratio, 1 / ratio) <= MAX_LENGTH_RATIO;
    })
  );
}
