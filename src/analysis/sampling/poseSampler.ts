import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { Size } from '@/math/size';
import { computeMedian, computeMedianOfThree } from '@/math/statistics';
import type { PoseFrame, PoseSequence } from '@/pose/poseSequence';
import { mapBodyParts, type BodyPoints, type SidedPose } from './bodyPose';
import { alignSides, createFramePose, type FramePose } from './framePose';
import { createGlitchDetector } from './glitchDetector';
import { computeBodyScale, createSignalReader } from './repSignal';

/** A median-filtered pose in frame pixels, with what segmentation reads from it. */
export interface Sample extends SidedPose {
  signal: number;
  /** Estimated trunk length in pixels. */
  scale: number;
  /** The pose before filtering, from which tracking noise is measured. */
  unfiltered: FramePose;
}

export interface PoseSampler {
  /** Calls onSample about 15 times per second of video, one sample behind the frames. */
  addFrame(frame: PoseFrame): void;
  /** Emits the last sample. */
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
 * Maximum gap to a neighbor in the median filter: two dropped frames. With a longer gap the filter
 * clips the turnaround.
 */
const MAX_NEIGHBOR_GAP_MS = 220;

export function createPoseSampler(
  profile: AnalysisProfile,
  size: Size,
  onSample: (sample: Sample) => void,
): PoseSampler {
  const readSignal = createSignalReader(profile);
  let previous: FramePose | null = null;
  let current: FramePose | null = null;
  const isGlitch = createGlitchDetector(profile);
  let dueMs = -Infinity;

  function emitSample(next: SidedPose | null): void {
    if (!current) return;
    const pose = previous && next ? filterPose(previous, current, next) : current;
    const { timeMs, left, right } = pose;
    const scale = computeBodyScale(pose);
    onSample({ timeMs, left, right, signal: readSignal(pose), scale, unfiltered: current });
  }

  function addFrame({ t, joints }: PoseFrame): void {
    if (!joints || t < dueMs - EARLY_MARGIN_MS) return;
    if (isGlitch(t, joints)) return;
    // Keeping to the schedule gives 15 samples a second from 20 or 24 frames too.
    const isOnSchedule = t > dueMs && t - dueMs < SAMPLE_INTERVAL_MS * 0.6;
    dueMs = (isOnSchedule ? dueMs : t) + SAMPLE_INTERVAL_MS;

    const next = createFramePose(t, joints, size);
    if (current) alignSides(next, current);
    emitSample(next);
    previous = current;
    current = next;
  }

  return { addFrame, flush: () => emitSample(null) };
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

function filterPose(previous: SidedPose, current: SidedPose, next: SidedPose): SidedPose {
  const gapMs = Math.max(current.timeMs - previous.timeMs, next.timeMs - current.timeMs);
  if (gapMs > MAX_NEIGHBOR_GAP_MS) return current;
  return {
    timeMs: current.timeMs,
    left: filterPoints(previous.left, current.left, next.left),
    right: filterPoints(previous.right, current.right, next.right),
  };
}

function filterPoints(previous: BodyPoints, current: BodyPoints, next: BodyPoints): BodyPoints {
  return mapBodyParts((bodyPart) => {
    const first = previous[bodyPart];
    const second = current[bodyPart];
    const third = next[bodyPart];
    return {
      x: computeMedianOfThree(first.x, second.x, third.x),
      y: computeMedianOfThree(first.y, second.y, third.y),
      confidence: (first.confidence + second.confidence + third.confidence) / 3,
    };
  });
}
