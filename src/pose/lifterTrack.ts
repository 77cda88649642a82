import { lerp } from '@/math/interpolation';
import { computeRegionOffset, interpolateRegion, type Region } from './region';
import type { TrackingPlan } from './trackingPlan';

const RANK_RISE_TIME_CONSTANT_MS = 500;
/**
 * Time constant of a falling rank. The rank drops at the bottom of a rep, which must not start a
 * search.
 */
const RANK_FALL_TIME_CONSTANT_MS = 4000;
/**
 * Time constant of the region when the trunk is supported. The model's output depends on its input
 * region, so without averaging the region and the keypoints drift.
 */
const SUPPORTED_REGION_TIME_CONSTANT_MS = 700;
/** Offset, in region sizes, at which the region is set to the estimate without averaging. */
const MAX_AVERAGED_OFFSET = 0.15;

/**
 * Time constant of the anchor. It exceeds a rep's duration, so that reps do not move the anchor.
 */
const ANCHOR_TIME_CONSTANT_MS = 4000;
/** Sideways distance from the anchor, in region sizes, that the hips seldom reach within a rep. */
const MAX_ANCHOR_OFFSET = 0.13;
/** Time away from the anchor after which the anchor is reset to the body's region. */
const ANCHOR_RESET_TIMEOUT_MS = 3000;

interface RankedBody {
  region: Region;
  rank: number;
}

/** The state of the tracked body between frames. */
export interface LifterTrack {
  /** The region that the next frame samples. */
  region: Region;
  /** Moving average of the body's rank. */
  rank: number;
  startMs: number;
  lastDetectedMs: number;
  /** Slow moving average of region. It does not move when the track switches to a passer-by. */
  anchor: Region;
  lastAtAnchorMs: number;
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
    lastDetectedMs: timestampMs,
    anchor: region,
    lastAtAnchorMs: timestampMs,
  };
}

export function isAtAnchor({ anchor }: LifterTrack, region: Region): boolean {
  'worklet';
  return Math.abs(region.centerX - anchor.centerX) <= MAX_ANCHOR_OFFSET * anchor.size;
}

function updateAnchor(track: LifterTrack, region: Region, timestampMs: number): LifterTrack {
  'worklet';
  if (isAtAnchor(track, region)) {
    const weight = computeAveragingWeight(
      timestampMs - track.lastDetectedMs,
      ANCHOR_TIME_CONSTANT_MS,
    );
    const anchor = interpolateRegion(track.anchor, region, weight);
    return { ...track, anchor, lastAtAnchorMs: timestampMs };
  }
  if (timestampMs - track.lastAtAnchorMs < ANCHOR_RESET_TIMEOUT_MS) return track;
  return { ...track, anchor: region, lastAtAnchorMs: timestampMs };
}

export function extendTrack(
  track: LifterTrack,
  body: RankedBody,
  timestampMs: number,
  plan: TrackingPlan,
): LifterTrack {
  'worklet';
  const elapsedMs = timestampMs - track.lastDetectedMs;
  const supportedWeight = Math.max(
    computeAveragingWeight(elapsedMs, SUPPORTED_REGION_TIME_CONSTANT_MS),
    Math.min(1, (computeRegionOffset(track.region, body.region) / MAX_AVERAGED_OFFSET) ** 2),
  );
  const regionWeight = plan.isTrunkSupported ? supportedWeight : 1;
  const rankWeight = computeAveragingWeight(
    elapsedMs,
    body.rank > track.rank ? RANK_RISE_TIME_CONSTANT_MS : RANK_FALL_TIME_CONSTANT_MS,
  );
  return {
    ...updateAnchor(track, body.region, timestampMs),
    region: interpolateRegion(track.region, body.region, regionWeight),
    rank: lerp(track.rank, body.rank, rankWeight),
    lastDetectedMs: timestampMs,
  };
}
