import type { MetricDefinition } from '@/exercises/exercise';
import { getMeasurement, type BodyPart } from '@/exercises/measurements';
import { findMaximum, findMiddleItems, getItem } from '@/math/arrays';
import { computeMean, computeMedian } from '@/math/statistics';
import { MIN_CONFIDENCE, type BodyPose } from '../sampling/bodyPose';
import { computeDistance } from '../sampling/geometry';
import { computeBodyScale } from '../sampling/repSignal';
import { getPhaseSamples, type Cycle } from '../segmentation/cycle';
import { createValueReader } from './measureMetric';
import type { MeasuringContext } from './measuringContext';
import { POSE_READERS } from './poseReaders';

export interface Confidence {
  /** The least confident of the keypoints that the row reads. */
  bodyPart: BodyPart;
  mean: number;
}

/** In a row whose keypoints are tracked on average, one rep below this is still left out. */
export const MIN_REP_CONFIDENCE = 0.4;

/** Tracking noise widens a tolerance up to this factor; beyond it the row is not visible. */
const MAX_NOISE_WIDENING = 1.5;

/** A bone keeps its length, so one that differs this much from the other reps was misplaced. */
const MAX_LENGTH_RATIO = 1.3;

/** The tolerance that `noiseTolerance` requires, or null when that is too wide to be of use. */
export function widenTolerance(defaultTolerance: number, noiseTolerance: number): number | null {
  const tolerance = Math.max(defaultTolerance, Math.round(noiseTolerance));
  return tolerance <= defaultTolerance * MAX_NOISE_WIDENING ? tolerance : null;
}

export function measureConfidence(row: MetricDefinition, poses: readonly BodyPose[]): Confidence {
  const { isTwoSided } = POSE_READERS[row.measurementId];
  const confidences = getMeasurement(row.measurementId).bodyParts.map((bodyPart) => {
    const getMean = (side: 'left' | 'right' | 'center'): number =>
      computeMean(poses.map((pose) => pose[side][bodyPart].confidence)) || 0;
    const mean = isTwoSided ? Math.min(getMean('left'), getMean('right')) : getMean('center');
    return { bodyPart, mean };
  });
  return findMaximum(confidences, ({ mean }) => -mean) ?? getItem(confidences, 0);
}

export function getPhasePoses(
  context: MeasuringContext,
  row: MetricDefinition,
  cycle: Cycle,
): BodyPose[] {
  return getPhaseSamples(context.exercise, cycle, row.phase).map(context.getPose);
}

/** Samples around a position, since a single one says little about noise. */
const JITTER_RADIUS_MS = 200;

/** How far the median filter moved the row's value in the row's phase, on average. */
export function measureJitter(
  context: MeasuringContext,
  row: MetricDefinition,
  cycle: Cycle,
): number {
  const phaseSamples = getPhaseSamples(context.exercise, cycle, row.phase);
  const fromMs = (phaseSamples[0]?.timeMs ?? Infinity) - JITTER_RADIUS_MS;
  const toMs = (phaseSamples[phaseSamples.length - 1]?.timeMs ?? -Infinity) + JITTER_RADIUS_MS;
  const readValue = createValueReader(context, row, cycle);
  const changes = cycle.samples
    .filter(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs)
    .map((sample) =>
      Math.abs(readValue(context.getPose(sample.unfiltered)) - readValue(context.getPose(sample))),
    );
  return computeMean(changes) || 0;
}

/** The lengths that no fault of the row changes: the trunk, and the segments of a sagittal row. */
function measureBoneLengths(row: MetricDefinition, pose: BodyPose): number[] {
  const { center } = pose;
  const { plane, bodyParts } = getMeasurement(row.measurementId);
  if (plane !== 'sagittal') return [computeBodyScale(pose)];
  const segmentLengths = bodyParts
    .slice(1)
    .map((bodyPart, index) => computeDistance(center[getItem(bodyParts, index)], center[bodyPart]));
  // A plate can hide the shoulders from a row that does not need them.
  const isTrunkSeen = center.shoulder.confidence >= MIN_CONFIDENCE;
  return [
    ...segmentLengths,
    ...(isTrunkSeen ? [computeDistance(center.hip, center.shoulder)] : []),
  ];
}

export function computeTypicalBoneLengths(
  row: MetricDefinition,
  poses: readonly BodyPose[],
): number[] {
  const lengthsByPose = poses.map((pose) => measureBoneLengths(row, pose));
  return (findMiddleItems(lengthsByPose, (lengths) => lengths.length)[0] ?? []).map((_, index) =>
    computeMedian(lengthsByPose.flatMap((lengths) => lengths[index] ?? [])),
  );
}

export function isTrustedPose(
  row: MetricDefinition,
  pose: BodyPose,
  typicalBoneLengths: readonly number[],
): boolean {
  return (
    measureConfidence(row, [pose]).mean >= MIN_REP_CONFIDENCE &&
    measureBoneLengths(row, pose).every((length, index) => {
      const ratio = length / (typicalBoneLengths[index] ?? length);
      return Math.max(ratio, 1 / ratio) <= MAX_LENGTH_RATIO;
    })
  );
}
