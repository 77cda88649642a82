import { computeRegionOffset, interpolateRegion, type Region } from './region';
import type { TrackingPlan } from './trackingPlan';

/** One weak frame, such as an arm passing the face, should not change who is tracked. */
const RANK_TIME_CONSTANT_MS = 500;
/**
 * The model echoes part of the region that it is given, so a region that follows every estimate
 * wanders, and the keypoints with it. A supported trunk lets the region be averaged.
 */
const SUPPORTED_REGION_TIME_CONSTANT_MS = 700;
/** A body that is this far off, in region sizes, has really moved, and is followed at once. */
const CATCH_UP_OFFSET = 0.15;
/** Long enough to span a rep, so that the average marks where the set takes place. */
const ANCHOR_TIME_CONSTANT_MS = 3000;

interface RankedBody {
  region: Region;
  rank: number;
}

/** What is remembered of the tracked body between frames. */
export interface LifterTrack {
  /** Where the next frame is sampled. */
  region: Region;
  /** Moving average of region. */
  anchor: Region;
  /** Moving average of the body's rank. */
  rank: number;
  seenAtMs: number;
}

function computeAveragingWeight(elapsedMs: number, timeConstantMs: number): number {
  'worklet';
  return 1 - Math.exp(-elapsedMs / timeConstantMs);
}

export function startTrack({ region, rank }: RankedBody, timestampMs: number): LifterTrack {
  'worklet';
  return { region, anchor: region, rank, seenAtMs: timestampMs };
}

export function extendTrack(
  track: LifterTrack,
  body: RankedBody,
  timestampMs: number,
  plan: TrackingPlan,
): LifterTrack {
  'worklet';
  const elapsedMs = timestampMs - track.seenAtMs;
  const supportedWeight = Math.max(
    computeAveragingWeight(elapsedMs, SUPPORTED_REGION_TIME_CONSTANT_MS),
    Math.min(1, (computeRegionOffset(track.region, body.region) / CATCH_UP_OFFSET) ** 2),
  );
  const regionWeight = plan.isTrunkSupported ? supportedWeight : 1;
  const anchorWeight = computeAveragingWeight(elapsedMs, ANCHOR_TIME_CONSTANT_MS);
  const rankWeight = computeAveragingWeight(elapsedMs, RANK_TIME_CONSTANT_MS);
  return {
    region: interpolateRegion(track.region, body.region, regionWeight),
    anchor: interpolateRegion(track.anchor, body.region, anchorWeight),
    rank: track.rank + rankWeight * (body.rank - track.rank),
    seenAtMs: timestampMs,
  };
}
