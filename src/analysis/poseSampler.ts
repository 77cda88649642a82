import type { Exercise } from '../exercises/exercise';
import type { FrameSize, PoseFrame, PoseSequence } from '../pose/poseSequence';
import { mapBodyParts, type BodyPoints, type SidedPose } from './bodyPose';
import { alignSides, createFramePose } from './framePose';
import { getItem } from './lists';
import { computeBodyScale, computeSignal } from './repSignal';

/** A median-filtered pose in frame pixels, with what segmentation reads from it. */
export interface Sample extends SidedPose {
  signal: number;
  /** Estimated trunk length in pixels. */
  scale: number;
  /** The pose before filtering, from which tracking noise is measured. */
  unfiltered: SidedPose;
}

export interface PoseSampler {
  /** Calls onSample at most 22 times per second of video, one filter radius behind the frames. */
  addFrame(frame: PoseFrame): void;
  /** Emits the samples that were waiting for later frames. */
  flush(): void;
}

/** Each side of the median extends to the first frame this far away: 133 ms in all at 15 to 60 fps. */
const FILTER_RADIUS_MS = 55;

/** Faster frames feed the filter but add no samples, so that cost does not grow with frame rate. */
const MIN_SAMPLE_INTERVAL_MS = 45;

/** Frames further apart than this say nothing about each other. */
const MAX_FRAME_GAP_MS = 300;

/** Frames kept before the next one to filter; a filter radius at 120 fps. */
const HISTORY_LENGTH = 7;

export function createPoseSampler(
  exercise: Exercise,
  size: FrameSize,
  onSample: (sample: Sample) => void,
): PoseSampler {
  const poses: SidedPose[] = [];
  let centerIndex = 0;
  let lastSampleMs = -Infinity;
  let lastPose: SidedPose | null = null;

  function emitSamples(untilMs: number): void {
    for (; (poses[centerIndex]?.timeMs ?? Infinity) <= untilMs; centerIndex++) {
      const { timeMs } = getItem(poses, centerIndex);
      if (timeMs - lastSampleMs < MIN_SAMPLE_INTERVAL_MS) continue;
      lastSampleMs = timeMs;
      onSample(createSample(exercise, getFilterWindow(poses, centerIndex)));
    }
    for (; centerIndex > HISTORY_LENGTH; centerIndex--) poses.shift();
  }

  function flush(): void {
    emitSamples(lastPose?.timeMs ?? -Infinity);
    poses.length = 0;
    centerIndex = 0;
  }

  function addFrame({ t, joints }: PoseFrame): void {
    if (!joints || (lastPose && t <= lastPose.timeMs)) return;
    const pose = createFramePose(t, joints, size);
    if (lastPose) {
      if (t - lastPose.timeMs > MAX_FRAME_GAP_MS) flush();
      alignSides(pose, lastPose);
    }
    lastPose = pose;
    poses.push(pose);
    emitSamples(t - FILTER_RADIUS_MS);
  }

  return { addFrame, flush };
}

export function sampleSequence(sequence: PoseSequence, exercise: Exercise): Sample[] {
  const samples: Sample[] = [];
  const sampler = createPoseSampler(exercise, sequence, (sample) => samples.push(sample));
  sequence.frames.forEach(sampler.addFrame);
  sampler.flush();
  return samples;
}

/** The window is symmetric, so that the median does not shift a steady movement in time. */
function getFilterWindow(poses: readonly SidedPose[], centerIndex: number): SidedPose[] {
  const centerMs = getItem(poses, centerIndex).timeMs;
  const maxRadius = Math.min(centerIndex, poses.length - 1 - centerIndex);
  let radius = 0;
  while (
    radius < maxRadius &&
    getItem(poses, centerIndex + radius).timeMs - centerMs < FILTER_RADIUS_MS
  ) {
    radius++;
  }
  return poses.slice(centerIndex - radius, centerIndex + radius + 1);
}

function createSample(exercise: Exercise, window: readonly SidedPose[]): Sample {
  const unfiltered = getItem(window, window.length >> 1);
  const { timeMs } = unfiltered;
  const left = filterPoints(window.map((pose) => pose.left));
  const right = filterPoints(window.map((pose) => pose.right));
  const pose = { timeMs, left, right };
  const signal = computeSignal(exercise, pose);
  return { timeMs, left, right, signal, scale: computeBodyScale(pose), unfiltered };
}

function filterPoints(window: readonly BodyPoints[]): BodyPoints {
  const count = window.length;
  const middle = count >> 1;
  const xs: number[] = [];
  const ys: number[] = [];
  return mapBodyParts((bodyPart) => {
    let confidenceSum = 0;
    for (let index = 0; index < count; index++) {
      const point = window[index]![bodyPart];
      insertSorted(xs, index, point.x);
      insertSorted(ys, index, point.y);
      confidenceSum += point.confidence;
    }
    return { x: xs[middle]!, y: ys[middle]!, confidence: confidenceSum / count };
  });
}

/** One step of an insertion sort, which on Hermes beats Array.sort for a few values. */
function insertSorted(values: number[], sortedCount: number, value: number): void {
  let index = sortedCount;
  for (; index > 0 && values[index - 1]! > value; index--) values[index] = values[index - 1]!;
  values[index] = value;
}
