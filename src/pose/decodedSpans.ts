import type { Size } from '@/math/size';
import type { PoseFrame } from './poseSequence';
import {
  computeBodySize,
  computeLineDistance,
  type InferredPose,
  MIN_VISIBLE_CONFIDENCE,
  MONITORED_KEYPOINT_NAMES,
} from './poseSteadiness';
import type { PoseTracker } from './poseTracker';

/**
 * How far a joint may lie from the line between the decoded poses on either side, in body sizes. The
 * error of interpolating from it to either of them is about a quarter of this, under 2 cm.
 */
const MAX_LINE_DISTANCE = 0.03;

/** A decoded time of a saved video, and the sample times after it that were not decoded. */
export interface DecodedSpan {
  /** A copy of the tracker after the decoded time, from which skippedTimesMs can be tracked later. */
  tracker: PoseTracker;
  /** True when the decoder gave no frame. */
  isDamaged: boolean;
  skippedTimesMs: number[];
}

function getPose({ tracker, isDamaged }: DecodedSpan): InferredPose | null {
  const { estimate, timestampMs } = tracker.state;
  return estimate && !isDamaged ? { estimate, timestampMs } : null;
}

/**
 * Judges the joints that are visible in all three poses. A shoulder must be among them: without one
 * the tracked trunk drifts, and the joints that remain do not show it.
 */
function isOnLine(poses: [InferredPose, InferredPose, InferredPose], frameSize: Size): boolean {
  const maxDistance = MAX_LINE_DISTANCE * computeBodySize(poses[1].estimate, frameSize);
  const visibleNames = MONITORED_KEYPOINT_NAMES.filter((name) =>
    poses.every(({ estimate }) => estimate.joints[name].confidence >= MIN_VISIBLE_CONFIDENCE),
  );
  return (
    visibleNames.some((name) => name.endsWith('Shoulder')) &&
    visibleNames.every((name) => computeLineDistance(poses, name, frameSize) <= maxDistance)
  );
}

/** Three frames without a body are steady too. */
function isSteady(previous: DecodedSpan, span: DecodedSpan, next: DecodedSpan): boolean {
  const spans = [previous, span, next];
  const [first, middle, last] = spans.map(getPose);
  if (first && middle && last) return isOnLine([first, middle, last], span.tracker.state.frameSize);
  return !first && !middle && !last && !spans.some(({ isDamaged }) => isDamaged);
}

/**
 * Returns the spans whose skipped times cannot be interpolated: those on either side of a sharp
 * turnaround, an outlier, a damaged frame, or a frame at which the lifter is found or lost.
 */
export function listUnsteadySpans(spans: DecodedSpan[]): DecodedSpan[] {
  const isUnsteady = spans.map((span, index) => {
    const [previous, next] = [spans[index - 1], spans[index + 1]];
    return previous && next && !isSteady(previous, span, next);
  });
  return spans.filter((_, index) => isUnsteady[index] || isUnsteady[index + 1]);
}

export function listSkippedTimes(spans: DecodedSpan[]): number[] {
  return spans.flatMap(({ skippedTimesMs }) => skippedTimesMs);
}

/** Sorts poseFrames by time, and adds a frame that reuses the pose at each of skippedTimesMs. */
export function mergeFrames(poseFrames: PoseFrame[], skippedTimesMs: number[]): PoseFrame[] {
  const entries = [...poseFrames, ...skippedTimesMs.map((t) => ({ t }))];
  const frames: PoseFrame[] = [];
  for (const entry of entries.sort((first, second) => first.t - second.t)) {
    const previous = frames.at(-1);
    // With fewer frames than sample times, the decoder returns the same frame more than once.
    if (entry.t !== previous?.t) frames.push({ joints: previous?.joints ?? null, ...entry });
  }
  return frames;
}
