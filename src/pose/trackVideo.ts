import type { AnalysisSetup } from '@/exercises/identifiers';
import {
  type DecodeFrames,
  decodeMissingFrames,
  decodeMovingFrames,
  type FrameWindow,
  WINDOW_LENGTH,
} from './frameWindow';
import { MAX_FRAME_SIZE, type PixelFrame } from './pixelFrame';
import type { PoseModel } from './poseModel';
import type { PoseFrame, PoseSequence } from './poseSequence';
import { createPoseTracker, trackFrame, trackStillFrame } from './poseTracker';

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
  /**
   * Returns the frame at each of sampling.timesMs, or null where the video is damaged. It is called
   * many times, and never for a time more than WINDOW_LENGTH samples before the latest one.
   */
  decodeFrames(sampling: VideoSampling): Promise<(PixelFrame | null)[]>;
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

/**
 * Tracks a saved video, and decodes no frame between two that are alike. Unlike live tracking, a
 * search runs to its end on one frame.
 */
export async function trackVideo(options: TrackVideoOptions): Promise<PoseSequence> {
  const { setup, model, durationMs, onProgress } = options;
  const { timesMs, maxSize } = planVideoSampling(durationMs);
  const decodeFrames: DecodeFrames = (batchMs) =>
    options.decodeFrames({ timesMs: batchMs, maxSize });
  const tracker = createPoseTracker(setup);
  const sequence: PoseSequence = { width: 0, height: 0, frames: [] };
  const frames: FrameWindow = new Map();

  async function trackTime(timeMs: number): Promise<PoseFrame | null> {
    const stillFrame = frames.has(timeMs) ? null : trackStillFrame(tracker, timeMs);
    if (stillFrame) return stillFrame;
    await decodeMissingFrames(frames, [timeMs], decodeFrames);
    const frame = frames.get(timeMs);
    frames.delete(timeMs);
    // With fewer frames than sample times, the decoder returns the same frame more than once.
    if (!frame || frame.timestampMs <= (sequence.frames.at(-1)?.t ?? -Infinity)) return null;
    sequence.width = frame.width;
    sequence.height = frame.height;
    return trackFrame(tracker, frame, model, Infinity);
  }

  for (const [index, timeMs] of timesMs.entries()) {
    if (index % WINDOW_LENGTH === 0) {
      // The window ends on the first time of the next, so that its last interval has two ends.
      const windowTimesMs = timesMs.slice(index, index + WINDOW_LENGTH + 1);
      await decodeMovingFrames(frames, windowTimesMs, decodeFrames);
    }
    // The times that were not decoded are known to be like this frame, not like an earlier one.
    if (frames.has(timeMs) && !frames.has(timesMs[index + 1] ?? timeMs))
      tracker.reusablePose = null;
    const poseFrame = await trackTime(timeMs);
    if (poseFrame) sequence.frames.push(poseFrame);
    onProgress?.(timeMs / durationMs);
  }
  return sequence;
}
