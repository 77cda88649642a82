import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { Size } from '@/math/size';
import { computeMedian } from '@/math/statistics';
import { MAX_REUSE_DURATION_MS } from '@/pose/poseReuse';
import { isPoseReused, type PoseFrame, type PoseSequence } from '@/pose/poseSequence';
import type { SidedPose } from './bodyPose';
import { createRollEstimator } from './cameraRoll';
import { createFramePose, type FramePose } from './framePose';
import { createGlitchDetector } from './glitchDetector';
import { filterPose } from './medianFilter';
import { computeBodyScale, createSignalReader } from './repSignal';
import { createReuseInterpolator, type SampledFrame } from './reuseInterpolator';
import { createSideAligner } from './sideAligner';

/** A median-filtered pose in frame pixels, with what segmentation reads from it. */
export interface Sample extends SidedPose {
  signal: number;
  /** Estimated trunk length in pixels. */
  scale: number;
  /** The pose before filtering, from which tracking noise is measured. */
  unfiltered: FramePose;
  /** How far the median filter moved the signal, in pixels. */
  signalNoise: number;
  /** The camera's roll as estimated up to this sample; null until the lifter has stood in view. */
  rollDeg: number | null;
  /** Whether the tracker ran no inference, so that the pose is interpolated and has no noise. */
  isReused: boolean;
  /** Whether tracking was lost between the previous sample and this one. */
  isAfterGap: boolean;
  /** Whether the sample borders on a gap, or stands in for one. No value is read from it. */
  isBesideGap: boolean;
}

export interface PoseSampler {
  /**
   * Calls onSample about 15 times per second of video, one sample behind the frames. Reused
   * frames add their number and one more to that delay, since they are interpolated.
   */
  addFrame(frame: PoseFrame): void;
  /** Emits the remaining samples. */
  flush(): void;
}

/**
 * The interval at which saved videos are tracked. Faster streams are downsampled to it, which
 * bounds the cost.
 */
const SAMPLE_INTERVAL_MS = 1000 / 15;

/** A frame this much ahead of its time is still taken, since timestamps jitter. */
const EARLY_MARGIN_MS = 8;

/**
 * A longer time without a pose is a gap: more than two dropped samples, which can hold a turnaround.
 * In a stream that is slower than the samples, it is GAP_FRAME_COUNT of its frames.
 */
const MAX_INTERVAL_MS = 220;
const GAP_FRAME_COUNT = 2.5;

export function createPoseSampler(
  profile: AnalysisProfile,
  size: Size,
  onSample: (sample: Sample) => void,
): PoseSampler {
  const readSignal = createSignalReader(profile);
  const readUnfilteredSignal = createSignalReader(profile);
  const estimateRollDeg = createRollEstimator(profile);
  const alignSides = createSideAligner();
  const isGlitch = createGlitchDetector(profile);
  let previous: SampledFrame | null = null;
  let current: SampledFrame | null = null;
  let lastInferredMs = -Infinity;
  let lastSampledFrame: PoseFrame | undefined;
  let lastFrame: PoseFrame | undefined;
  let frameIntervalMs = Infinity;
  let dueMs = -Infinity;

  function emitSample(next: SampledFrame | null): void {
    if (!current) return;
    const { pose: unfiltered, isReused, isAfterGap } = current;
    const isBesideGap = isAfterGap || Boolean(next?.isAfterGap);
    const pose =
      previous && next && !isBesideGap
        ? filterPose(previous.pose, unfiltered, next.pose)
        : unfiltered;
    const rollDeg = estimateRollDeg(pose);
    const signal = readSignal(pose, rollDeg ?? 0);
    onSample({
      timeMs: pose.timeMs,
      left: pose.left,
      right: pose.right,
      signal,
      scale: computeBodyScale(pose),
      unfiltered,
      signalNoise: Math.abs(readUnfilteredSignal(unfiltered, rollDeg ?? 0) - signal),
      rollDeg,
      isReused,
      isAfterGap,
      isBesideGap,
    });
  }

  const interpolator = createReuseInterpolator((next) => {
    emitSample(next);
    previous = current;
    current = next;
  });

  function addFrame(frame: PoseFrame): void {
    const { t, joints } = frame;
    if (lastFrame) frameIntervalMs = Math.min(frameIntervalMs, t - lastFrame.t);
    if (!isPoseReused(lastFrame, frame)) lastInferredMs = t;
    lastFrame = frame;
    if (!joints || t < dueMs - EARLY_MARGIN_MS || isGlitch(t, joints)) return;
    // Keeping to the schedule gives 15 samples a second from 20 or 24 frames too.
    const isOnSchedule = t > dueMs && t - dueMs < SAMPLE_INTERVAL_MS * 0.6;
    dueMs = (isOnSchedule ? dueMs : t) + SAMPLE_INTERVAL_MS;

    const maxIntervalMs = Math.max(MAX_INTERVAL_MS, frameIntervalMs * GAP_FRAME_COUNT);
    const isAfterGap = lastSampledFrame !== undefined && t - lastSampledFrame.t > maxIntervalMs;
    const isReused = isPoseReused(lastSampledFrame, frame);
    lastSampledFrame = frame;
    // A longer run is a rest of exact keypoints, which are sampled as they are.
    if (isReused && !isAfterGap && t - lastInferredMs <= MAX_REUSE_DURATION_MS) {
      interpolator.addReusedTime(t);
      return;
    }
    // The schedule can pass over an inferred frame and take its copy, which is not of this time.
    const pose = createFramePose(isReused ? t : lastInferredMs, joints, size);
    alignSides(pose);
    interpolator.addFrame({ pose, isReused, isAfterGap });
  }

  function flush(): void {
    interpolator.flush();
    emitSample(null);
  }

  return { addFrame, flush };
}

/** Whether a gap lies among the samples or borders on them. */
export function hasGap(samples: readonly Sample[]): boolean {
  return samples.some((sample) => sample.isBesideGap);
}

export function sampleSequence(sequence: PoseSequence, profile: AnalysisProfile): Sample[] {
  const samples: Sample[] = [];
  const sampler = createPoseSampler(profile, sequence, (sample) => samples.push(sample));
  sequence.frames.forEach(sampler.addFrame);
  sampler.flush();
  return samples;
}

export function computeMedianYawDeg(samples: readonly Sample[]): number {
  return computeMedian(samples.map((sample) => sample.unfiltered.yawDeg));
}
