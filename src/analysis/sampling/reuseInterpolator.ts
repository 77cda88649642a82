import { type FramePose, interpolateFramePose } from './framePose';
import { filterPose } from './medianFilter';

/** A frame that was taken as a sample, before filtering. */
export interface SampledFrame {
  pose: FramePose;
  isReused: boolean;
  isAfterGap: boolean;
}

export interface ReuseInterpolator {
  addFrame(frame: SampledFrame): void;
  /** Adds a frame that repeats the last added pose. */
  addReusedTime(timeMs: number): void;
  /** Passes on the frames that still wait for a later one. */
  flush(): void;
}

/**
 * Passes frames on in order, with each reused one on the line between the poses on either side of
 * it. Before a gap and at the end, it repeats the pose before it.
 */
export function createReuseInterpolator(onFrame: (frame: SampledFrame) => void): ReuseInterpolator {
  let start: FramePose | null = null;
  let reusedTimesMs: number[] = [];
  /** The frame after reusedTimesMs. It waits for one more, which shows whether it is an outlier. */
  let end: SampledFrame | null = null;

  /** nextPose was inferred on the frame after `end`, which the tracker does after an outlier. */
  function emitRun(nextPose: FramePose | null): void {
    if (!start) return;
    // The later median filter cannot remove an outlier that interpolation has spread over the run.
    const endPose = end && { ...end.pose, ...(nextPose && filterPose(start, end.pose, nextPose)) };
    for (const timeMs of reusedTimesMs) {
      const pose = endPose ? interpolateFramePose(start, endPose, timeMs) : { ...start, timeMs };
      onFrame({ pose, isReused: true, isAfterGap: false });
    }
    reusedTimesMs = [];
    if (end) emitFrame(end);
    end = null;
  }

  function emitFrame(frame: SampledFrame): void {
    onFrame(frame);
    start = frame.pose;
  }

  return {
    addFrame(frame) {
      if (reusedTimesMs.length > 0 && !end && !frame.isAfterGap) {
        end = frame;
        return;
      }
      emitRun(frame.isAfterGap ? null : frame.pose);
      emitFrame(frame);
    },
    addReusedTime(timeMs) {
      if (end) emitRun(null);
      reusedTimesMs.push(timeMs);
    },
    flush: () => emitRun(null),
  };
}
