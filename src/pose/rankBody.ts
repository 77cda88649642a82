import type { FrameSize } from './poseSequence';
import type { Region } from './region';
import type { SearchPlan } from './searchPlan';

/** A body whose region is at least this fraction of the frame's longer side is in the foreground. */
const FOREGROUND_SIZE = 0.6;
/** Share of the rank that a body loses at the frame's left or right edge. */
const EDGE_PENALTY = 0.6;
/** Share of the rank that a body loses when its tilt does not occur in the exercise. */
const POSTURE_PENALTY = 0.6;

/**
 * Returns how likely a body is to be the lifter, in 0..1. A lifter frames their own set, so they are
 * large, central and in the exercise's posture; a bystander or a spotter is seldom all three.
 */
export function rankBody(
  { region, score }: { region: Region; score: number },
  plan: SearchPlan,
  { width, height }: FrameSize,
): number {
  'worklet';
  const sizeFactor = Math.min(1, region.size / (FOREGROUND_SIZE * Math.max(width, height)));
  const edgeProximity = Math.min(1, Math.abs((2 * region.centerX) / width - 1));
  const tiltDeg = (Math.abs(region.rotation) * 180) / Math.PI;
  const isInPosture = tiltDeg >= plan.minTiltDeg && tiltDeg <= plan.maxTiltDeg;
  return (
    score *
    sizeFactor *
    (1 - EDGE_PENALTY * edgeProximity * edgeProximity) *
    (isInPosture ? 1 : 1 - POSTURE_PENALTY)
  );
}
