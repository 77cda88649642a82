import type { AnalysisSetup } from '@/exercises/identifiers';
import { toDegrees, wrapRadians } from '@/math/angles';
import { type DecodedSpan, listSkippedTimes, listUnsteadySpans, mergeFrames } from './decodedSpans';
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
import { createPoseTracker, type PoseTracker, trackFrame } from './poseTracker';

/** At half this rate the peak trunk error grows from 2.5° to 6.4°; a higher one only costs time. */
export const SAVED_VIDEO_FRAME_RATE = 15;
/**
 * One inference corrects only part of the region's rotation, which under-reads a hinge by up to 7°
 * at half the frame rate. A frame that turns the region further than this is inferred again.
 */
const MAX_REGION_LAG_DEG = 1.5;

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
   * many times, and never for a time more than MAX_LOOKBACK samples before the latest one.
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

/** A decoded frame has cost more than an inference, so it never reuses a pose. */
function inferPose(
  tracker: PoseTracker,
  frame: PixelFrame,
  model: PoseModel,
  searchBudget: number,
): Promise<PoseFrame> {
  tracker.reusablePose = null;
  return trackFrame(tracker, frame, model, searchBudget);
}

/** Tracks a frame that follows skipped times, over which the tracker's region has not moved. */
async function inferPoseAfterSkip(
  tracker: PoseTracker,
  frame: PixelFrame,
  model: PoseModel,
): Promise<PoseFrame> {
  const region = tracker.state.track?.region;
  const poseFrame = await inferPose(tracker, frame, model, Infinity);
  const { estimate } = tracker.state;
  const rotation = region && estimate ? wrapRadians(estimate.region.rotation - region.rotation) : 0;
  const isRegionBehind = Math.abs(toDegrees(rotation)) > MAX_REGION_LAG_DEG;
  return isRegionBehind ? inferPose(tracker, frame, model, 0) : poseFrame;
}

/**
 * Tracks a saved video from as few frames as its movement needs, because a phone pays a seek and a
 * file for each. Unlike live tracking, a search runs to its end on one frame.
 */
export async function trackVideo(options: TrackVideoOptions): Promise<PoseSequence> {
  const { setup, model, durationMs, onProgress } = options;
  const { timesMs, maxSize } = planVideoSampling(durationMs);
  const decodeFrames: DecodeFrames = (batchMs) =>
    options.decodeFrames({ timesMs: batchMs, maxSize });
  const tracker = createPoseTracker(setup);
  // The arms of a seated or lying lifter are tracked so unsteadily that fewer readings flag falsely.
  const decodeWindow = tracker.state.plan.isTrunkSupported
    ? decodeMissingFrames
    : decodeMovingFrames;
  const frames: FrameWindow = new Map();
  const spans: DecodedSpan[] = [];
  const poseFrames: PoseFrame[] = [];

  function takeFrame(timeMs: number): PixelFrame | null | undefined {
    const frame = frames.get(timeMs);
    frames.delete(timeMs);
    return frame;
  }

  async function trackTime(timeMs: number): Promise<void> {
    const frame = takeFrame(timeMs);
    const skippedTimesMs = spans.at(-1)?.skippedTimesMs ?? [];
    if (frame === undefined) return void skippedTimesMs.push(timeMs);
    if (frame) {
      poseFrames.push(
        await (skippedTimesMs.length > 0
          ? inferPoseAfterSkip(tracker, frame, model)
          : inferPose(tracker, frame, model, Infinity)),
      );
    }
    spans.push({ tracker: { ...tracker }, isDamaged: !frame, skippedTimesMs: [] });
  }

  async function trackSkippedTimes(unsteadySpans: DecodedSpan[]): Promise<void> {
    await decodeMissingFrames(frames, listSkippedTimes(unsteadySpans), decodeFrames);
    for (const span of unsteadySpans) {
      const spanTracker = { ...span.tracker };
      for (const frame of span.skippedTimesMs.map(takeFrame)) {
        if (frame) poseFrames.push(await inferPose(spanTracker, frame, model, 0));
      }
      span.skippedTimesMs = [];
    }
  }

  for (let index = 0; index < timesMs.length; index += WINDOW_LENGTH) {
    // The last pose of the previous window had no successor to be judged by.
    const firstSpanIndex = Math.max(0, spans.length - 2);
    // The window ends on the first time of the next, so that its last interval has two ends.
    await decodeWindow(frames, timesMs.slice(index, index + WINDOW_LENGTH + 1), decodeFrames);
    for (const timeMs of timesMs.slice(index, index + WINDOW_LENGTH)) {
      await trackTime(timeMs);
      onProgress?.(timeMs / durationMs);
    }
    await trackSkippedTimes(listUnsteadySpans(spans.slice(firstSpanIndex)));
  }
  return { ...tracker.state.frameSize, frames: mergeFrames(poseFrames, listSkippedTimes(spans)) };
}
