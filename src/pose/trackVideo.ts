import type { AnalysisSetup } from '@/exercises/identifiers';
import { MAX_FRAME_SIZE, type PixelFrame } from './pixelFrame';
import type { PoseModel } from './poseModel';
import type { PoseSequence } from './poseSequence';
import { createPoseTracker, trackFrame } from './poseTracker';

/** At half this rate the peak trunk error grows from 2.5° to 6.4°; a higher one only costs time. */
export const SAVED_VIDEO_FRAME_RATE = 15;

export interface VideoSampling {
  /** Sample times in ascending order, each below the video's duration. */
  timesMs: number[];
  /** Upper bound of the longer side, in pixels. */
  maxSize: number;
}

export interface TrackVideoOptions {
  setup: AnalysisSetup;
  model: PoseModel;
  durationMs: number;
  /** Awaits onFrame with the frame at each of sampling.timesMs, in order. */
  decodeFrames(
    sampling: VideoSampling,
    onFrame: (frame: PixelFrame) => Promise<void>,
  ): Promise<void>;
  /** Receives the tracked fraction of the video, in 0..1. */
  onProgress?(fraction: number): void;
}

export function planVideoSampling(durationMs: number): VideoSampling {
  const intervalMs = 1000 / SAVED_VIDEO_FRAME_RATE;
  // Rounding down keeps the last time clear of the end, where a phone's decoder has no frame.
  const length = Math.floor(durationMs / intervalMs);
  return {
    timesMs: Array.from({ length }, (_, index) => Math.round(index * intervalMs)),
    maxSize: MAX_FRAME_SIZE,
  };
}

/** Tracks a saved video. Unlike live tracking, a search runs to its end on one frame. */
export async function trackVideo(options: TrackVideoOptions): Promise<PoseSequence> {
  const { setup, model, durationMs, decodeFrames, onProgress } = options;
  const tracker = createPoseTracker(setup);
  const sequence: PoseSequence = { width: 0, height: 0, frames: [] };
  let previousTimestampMs = -Infinity;

  await decodeFrames(planVideoSampling(durationMs), async (frame) => {
    // With fewer frames than sample times, the decoder returns the same frame more than once.
    if (frame.timestampMs <= previousTimestampMs) return;
    previousTimestampMs = frame.timestampMs;
    sequence.width = frame.width;
    sequence.height = frame.height;
    sequence.frames.push(await trackFrame(tracker, frame, model, Infinity));
    onProgress?.(Math.min(1, frame.timestampMs / durationMs));
  });
  return sequence;
}
