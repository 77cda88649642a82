import type { PoseSequence } from '@/pose/poseSequence';

/** Below this rate the turnaround of a quick rep can fall between two frames. */
const MIN_FRAMES_PER_SECOND = 10;
/** A longer gap between frames can omit a whole phase of a rep. */
const MAX_GAP_MS = 1000;
/** The recorder starts and stops at a small offset from the frame stream. */
const EDGE_TOLERANCE_MS = 1000;

/** Returns true when the phone processed too few frames. Frames with no person in them count. */
export function isTrackingSparse({ frames }: PoseSequence, durationMs: number): boolean {
  const firstMs = frames[0]?.t;
  const lastMs = frames.at(-1)?.t;
  if (firstMs === undefined || lastMs === undefined) return true;
  const edgeGapMs = Math.max(firstMs, durationMs - lastMs);
  const hasGap = frames.some(
    (frame, index) => frame.t - (frames[index - 1]?.t ?? frame.t) > MAX_GAP_MS,
  );
  const isRateLow = frames.length - 1 < ((lastMs - firstMs) / 1000) * MIN_FRAMES_PER_SECOND;
  return isRateLow || hasGap || edgeGapMs > MAX_GAP_MS + EDGE_TOLERANCE_MS;
}
