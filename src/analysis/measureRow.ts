import type { Exercise, RowDefinition } from '../exercises/exercise';
import type { CameraAngle } from '../exercises/identifiers';
import { getMeasurement, type BodyPart } from '../exercises/measurements';
import type { BodyPose, SidedPose } from './bodyPose';
import {
  computeSegmentLengths,
  createBodyView,
  resolvePose,
  type BodyView,
  type SegmentLengths,
} from './bodyView';
import { getPhaseSamples, type Cycle } from './cycle';
import { findMaximum, findMedianItem, getItem } from './lists';
import { POSE_READERS } from './poseReaders';
import type { Sample } from './poseSampler';
import { computeMean } from './statistics';

/** What all reps of a set are measured with. */
export interface MeasuringContext {
  exercise: Exercise;
  view: BodyView;
  lengths: SegmentLengths;
  /** The start of each rep that the context was made from. */
  starts: Sample[];
  getPose(pose: SidedPose): BodyPose;
}

/** A row's value in one rep. It is the value of a single pose, so that a drawing can equal it. */
export interface Reading {
  value: number;
  sample: Sample;
  origin: Sample | null;
}

export interface Confidence {
  /** The least confident of the keypoints that the row reads. */
  bodyPart: BodyPart;
  mean: number;
}

export function createMeasuringContext(
  exercise: Exercise,
  cameraAngle: CameraAngle,
  cycles: readonly Cycle[],
): MeasuringContext {
  const samples = cycles.flatMap((cycle) => cycle.samples);
  const view = createBodyView(exercise, cameraAngle, samples);
  const resolvedPoses = new WeakMap<SidedPose, BodyPose>();
  return {
    exercise,
    view,
    lengths: computeSegmentLengths(samples, view),
    starts: cycles.map((cycle) => cycle.start),
    getPose(pose) {
      let resolvedPose = resolvedPoses.get(pose);
      if (!resolvedPose) resolvedPoses.set(pose, (resolvedPose = resolvePose(pose, view)));
      return resolvedPose;
    },
  };
}

type ValueReader = (pose: SidedPose) => number;

function createValueReader(
  context: MeasuringContext,
  row: RowDefinition,
  cycle: Cycle,
): ValueReader {
  const { read } = POSE_READERS[row.measurementId];
  const start = context.getPose(cycle.start);
  return (pose) => read(context.getPose(pose), context.lengths, start);
}

/** Null when the row's phase was not filmed in this cycle. */
export function measureRow(
  context: MeasuringContext,
  row: RowDefinition,
  cycle: Cycle,
): Reading | null {
  const samples = getPhaseSamples(context.exercise, cycle, row.phase);
  if (samples.length === 0) return null;
  const reader = POSE_READERS[row.measurementId];
  const readValue = createValueReader(context, row, cycle);
  const isPosition = row.phase === 'start' || row.phase === 'turnaround';

  const readings = samples.map((sample) => ({ value: readValue(sample), sample }));
  const candidates = isPosition
    ? [findMedianItem(readings, (reading) => reading.value) ?? getItem(readings, 0)]
    : keepSustained(readings);

  const origin = {
    none: () => undefined,
    setStart: () => findMedianItem(context.starts, readValue),
    repStart: () => cycle.start,
    minimum: () => findMaximum(candidates, (reading) => -reading.value)?.sample,
  }[reader.origin ?? 'none']();
  const originValue = origin ? readValue(origin) : 0;
  const getChange = ({ value }: { value: number }): number =>
    reader.isUnsigned ? Math.abs(value - originValue) : value - originValue;

  const faultSign = row.faultDirection === 'lower' ? -1 : 1;
  const extreme = findMaximum(candidates, (reading) => faultSign * getChange(reading));
  return extreme
    ? { value: getChange(extreme), sample: extreme.sample, origin: origin ?? null }
    : null;
}

/** The median of each three neighbors, so that the extreme of a span is no single glitch. */
function keepSustained<Item extends { value: number }>(readings: readonly Item[]): Item[] {
  if (readings.length < 3) return [...readings];
  return readings.slice(2).map((third, index) => {
    const first = getItem(readings, index);
    const second = getItem(readings, index + 1);
    if ((first.value - second.value) * (second.value - third.value) >= 0) return second;
    return (second.value - first.value) * (first.value - third.value) >= 0 ? first : third;
  });
}

/** Mean confidence in `samples` of the weakest keypoint that the row reads. */
export function measureConfidence(
  context: MeasuringContext,
  row: RowDefinition,
  samples: readonly Sample[],
): Confidence {
  const { isTwoSided } = POSE_READERS[row.measurementId];
  const poses = samples.map(context.getPose);
  const confidences = getMeasurement(row.measurementId).bodyParts.map((bodyPart) => {
    const getMean = (side: 'left' | 'right' | 'center'): number =>
      computeMean(poses.map((pose) => pose[side][bodyPart].confidence)) || 0;
    const mean = isTwoSided ? Math.min(getMean('left'), getMean('right')) : getMean('center');
    return { bodyPart, mean };
  });
  return findMaximum(confidences, ({ mean }) => -mean) ?? getItem(confidences, 0);
}

/** How far the filter moved the row's value in each sample of the phase. */
export function measureJitter(
  context: MeasuringContext,
  row: RowDefinition,
  cycle: Cycle,
): number[] {
  const readValue = createValueReader(context, row, cycle);
  return getPhaseSamples(context.exercise, cycle, row.phase).map((sample) =>
    Math.abs(readValue(sample.unfiltered) - readValue(sample)),
  );
}
