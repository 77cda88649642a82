import { computeRegionOffset, interpolateRegion, type Region } from './region';
import type { TrackingPlan } from './trackingPlan';

const RANK_RISE_TIME_CONSTANT_MS = 500;
/** A body is smaller and less clear at the bottom of a rep, which must not start a search. */
const RANK_FALL_TIME_CONSTANT_MS = 4000;
/**
 * The model echoes part of the region that it is given, so a region that follows every estimate
 * wanders, and the keypoints with it. A supported trunk lets the region be averaged.
 */
const SUPPORTED_REGION_TIME_CONSTANT_MS = 700;
/** A body that is this far off, in region sizes, has really moved, and is followed at once. */
const CATCH_UP_OFFSET = 0.15;

/** Longer than a rep, so that the anchor stays where the set takes place. */
const ANCHOR_TIME_CONSTANT_MS = 4000;
/** Sideways distance from the anchor, in region sizes, that the hips seldom reach within a rep. */
const DEPARTURE_OFFSET = 0.13;
/** After this long away from the anchor, the body has changed its position for good. */
const DEPARTURE_TIMEOUT_MS = 3000;

interface RankedBody {
  region: Region;
  rank: number;
}

/** What is remembered of the tracked body between frames. */
export interface LifterTrack {
  /** Where the next frame is sampled. */
  region: Region;
  /** Moving average of the body's rank. */
  rank: number;
  startMs: number;
  seenAtMs: number;
  /** Where the body has been staying. A passer-by can take the track away, but not the anchor. */
  anchor: Region;
  anchorVisitedAtMs: number;
}

function computeAveragingWeight(elapsedMs: number, timeConstantMs: number): number {
  'worklet';
  return 1 - Math.exp(-elapsedMs / timeConstantMs);
}

export function startTrack({ region, rank }: RankedBody, timestampMs: number): LifterTrack {
  'worklet';
  return {
    region,
    rank,
    startMs: timestampMs,
    seenAtMs: timestampMs,
    anchor: region,
    anchorVisitedAtMs: timestampMs,
  };
}

export function isAtAnchor({ anchor }: LifterTrack, region: Region): boolean {
  'worklet';
  return Math.abs(region.centerX - anchor.centerX) <= DEPARTURE_OFFSET * anchor.size;
}

function updateAnchor(track: LifterTrack, region: Region, timestampMs: number): LifterTrack {
  'worklet';
  if (isAtAnchor(track, region)) {
    const weight = computeAveragingWeight(timestampMs - track.seenAtMs, ANCHOR_TIME_CONSTANT_MS);
    const anchor = interpolateRegion(track.anchor, region, weight);
    return { ...track, anchor, anchorVisitedAtMs: timestampMs };
  }
  if (timestampMs - track.anchorVisitedAtMs < DEPARTURE_TIMEOUT_MS) return track;
  return { ...track, anchor: region, anchorVisitedAtMs: timestampMs };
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
  const rankWeight = computeAveragingWeight(
    elapsedMs,
    body.rank > track.rank ? RANK_RISE_TIME_CONSTANT_MS : RANK_FALL_TIME_CONSTANT_MS,
  );
  return {
    ...updateAnchor(track, body.region, timestampMs),
    region: interpolateRegion(track.region, body.region, regionWeight),
    rank: track.rank + rankWeight * (body.rank - track.rank),
    seenAtMs: timestampMs,
  };
}
