import type { AnalysisSetup } from '@/exercises/identifiers';
import type { Size } from '@/math/size';
import { isSameBody, rankBody } from './compareBodies';
import type { PoseEstimate } from './decodePose';
import { extendTrack, isAtAnchor, type LifterTrack, startTrack } from './lifterTrack';
import type { PixelFrame } from './pixelFrame';
import type { PoseFrame } from './poseSequence';
import type { Region } from './region';
import { listSeedRegions, refineSearch, type Search, startSearch } from './search';
import { getTrackingPlan, type TrackingPlan } from './trackingPlan';

/** The pose flag alone accepts a third of empty scenes; their scores stay below this. */
const MIN_ACQUISITION_SCORE = 0.4;
/** Minimum score that continues a track. It is lower, to tolerate a brief partial occlusion. */
const MIN_TRACKING_SCORE = 0.3;

/** A body of this rank ends a search at once. */
const SEARCH_STOP_RANK = 0.9;
/** While the tracked body ranks below this, the foreground is searched for a better one. */
const MIN_STABLE_RANK = 0.75;
/** Factor by which another body must outrank the tracked one, so that noise causes no switch. */
const SWITCH_MARGIN = 1.2;
/** The same factor for a body at the anchor when the track has moved off the anchor. */
const ANCHOR_SWITCH_MARGIN = 0.6;

/** Time over which a lost track's rank decays to 0, after which any body may replace it. */
const LOSS_TIMEOUT_MS = 4000;
/**
 * Delay before a lost track starts a search; after a frame or two it usually resumes in its region.
 */
const LOST_SEARCH_DELAY_MS = 150;
const LOST_SEARCH_INTERVAL_MS = 500;
const OFF_ANCHOR_SEARCH_INTERVAL_MS = 250;
const LOW_RANK_SEARCH_INTERVAL_MS = 3000;

/**
 * Each frame takes one inference that follows the track, if there is one, and then up to
 * searchBudget inferences of the current search.
 */
export interface TrackerState {
  plan: TrackingPlan;
  frameSize: Size;
  track: LifterTrack | null;
  search: Search | null;
  searchStartMs: number;

  // The current frame.
  timestampMs: number;
  isTrackUpdatePending: boolean;
  searchBudget: number;
  /** The lifter, when seen on this frame. */
  estimate: PoseEstimate | null;
}

function createInitialState(plan: TrackingPlan, frameSize: Size): TrackerState {
  'worklet';
  return {
    plan,
    frameSize,
    track: null,
    search: null,
    searchStartMs: -Infinity,
    timestampMs: -Infinity,
    isTrackUpdatePending: false,
    searchBudget: 0,
    estimate: null,
  };
}

export function createTrackerState(setup: AnalysisSetup): TrackerState {
  return createInitialState(getTrackingPlan(setup), { width: 0, height: 0 });
}

/** Returns the rank of the tracked body, which decays linearly from lastDetectedMs. */
function rankTrack({ track, timestampMs }: TrackerState): number {
  'worklet';
  if (!track) return 0;
  return track.rank * (1 - (timestampMs - track.lastDetectedMs) / LOSS_TIMEOUT_MS);
}

/** Returns the seeds of the search that is due on this frame, if any. */
function listDueSeeds(state: TrackerState): Region[] {
  'worklet';
  const { track, plan, frameSize } = state;
  const elapsedMs = state.timestampMs - state.searchStartMs;
  if (!track || !state.estimate) {
    const isWithinSearchDelay =
      track && state.timestampMs - track.lastDetectedMs < LOST_SEARCH_DELAY_MS;
    if (isWithinSearchDelay || elapsedMs < LOST_SEARCH_INTERVAL_MS) return [];
    return [...(track ? [track.anchor] : []), ...listSeedRegions(plan, frameSize, 'wholeFrame')];
  }
  if (elapsedMs >= LOW_RANK_SEARCH_INTERVAL_MS && rankTrack(state) < MIN_STABLE_RANK) {
    return listSeedRegions(plan, frameSize, 'foreground');
  }
  const isOffAnchor = !isAtAnchor(track, track.region);
  return isOffAnchor && elapsedMs >= OFF_ANCHOR_SEARCH_INTERVAL_MS ? [track.anchor] : [];
}

function scheduleSearch(state: TrackerState): TrackerState {
  'worklet';
  const search = state.search ? null : startSearch(listDueSeeds(state));
  return search ? { ...state, search, searchStartMs: state.timestampMs } : state;
}

/** Begins a frame. Tracking starts over when the frame's size changes or time runs backward. */
export function startFrame(
  previous: TrackerState,
  { width, height, timestampMs }: Pick<PixelFrame, 'width' | 'height' | 'timestampMs'>,
  searchBudget: number,
): TrackerState {
  'worklet';
  const isSameStream =
    width === previous.frameSize.width &&
    height === previous.frameSize.height &&
    timestampMs >= previous.timestampMs;
  const base = isSameStream ? previous : createInitialState(previous.plan, { width, height });
  const isTrackUpdatePending = base.track !== null;
  const state = { ...base, timestampMs, isTrackUpdatePending, searchBudget, estimate: null };
  return isTrackUpdatePending ? state : scheduleSearch(state);
}

/** Returns the region of the frame's next inference, or null when the frame needs no more. */
export function getNextRegion(state: TrackerState): Region | null {
  'worklet';
  if (state.isTrackUpdatePending && state.track) return state.track.region;
  return state.search && state.searchBudget > 0 ? state.search.region : null;
}

function updateTrack(
  state: TrackerState,
  track: LifterTrack,
  estimate: PoseEstimate | null,
): TrackerState {
  'worklet';
  if (estimate && estimate.score >= MIN_TRACKING_SCORE) {
    const body = { region: estimate.region, rank: rankBody(estimate, state.plan, state.frameSize) };
    const extendedTrack = extendTrack(track, body, state.timestampMs, state.plan);
    return { ...state, track: extendedTrack, estimate };
  }
  return state.timestampMs - track.lastDetectedMs < LOSS_TIMEOUT_MS
    ? state
    : { ...state, track: null };
}

/** Returns the factor by which candidate's rank must exceed the track's. */
function getSwitchMargin(state: TrackerState, candidate: PoseEstimate): number {
  'worklet';
  const { track } = state;
  // A track that this search started is only its best result so far.
  if (!track || track.startMs >= state.searchStartMs) return 1;
  const hasLeftAnchor = !state.estimate || !isAtAnchor(track, track.region);
  return hasLeftAnchor && isAtAnchor(track, candidate.region)
    ? ANCHOR_SWITCH_MARGIN
    : SWITCH_MARGIN;
}

/**
 * Returns whether candidate is the tracked body, with a score below SWITCH_MARGIN times its score.
 */
function isRedundant(state: TrackerState, candidate: PoseEstimate): boolean {
  'worklet';
  return (
    state.estimate !== null &&
    isSameBody(candidate, state.estimate, state.frameSize) &&
    candidate.score < state.estimate.score * SWITCH_MARGIN
  );
}

function moveToNextSeed(state: TrackerState, search: Search): TrackerState {
  'worklet';
  const isSearchComplete = state.estimate !== null && rankTrack(state) >= SEARCH_STOP_RANK;
  return { ...state, search: isSearchComplete ? null : startSearch(search.remainingSeeds) };
}

function updateSearch(
  state: TrackerState,
  search: Search,
  candidate: PoseEstimate | null,
): TrackerState {
  'worklet';
  if (!candidate || isRedundant(state, candidate)) return moveToNextSeed(state, search);
  const refinedSearch = refineSearch(search, candidate);
  if (refinedSearch) return { ...state, search: refinedSearch };

  const rank = rankBody(candidate, state.plan, state.frameSize);
  const hasHigherRank =
    candidate.score >= MIN_ACQUISITION_SCORE &&
    rank > rankTrack(state) * getSwitchMargin(state, candidate);
  if (!hasHigherRank) return moveToNextSeed(state, search);
  const track = startTrack({ region: candidate.region, rank }, state.timestampMs);
  return moveToNextSeed({ ...state, track, estimate: candidate }, search);
}

/** Takes the result of an inference on getNextRegion(state); estimate is null for no body. */
export function updateTracker(state: TrackerState, estimate: PoseEstimate | null): TrackerState {
  'worklet';
  if (state.isTrackUpdatePending && state.track) {
    return scheduleSearch(
      updateTrack({ ...state, isTrackUpdatePending: false }, state.track, estimate),
    );
  }
  if (!state.search) return state;
  return updateSearch({ ...state, searchBudget: state.searchBudget - 1 }, state.search, estimate);
}

export function getPoseFrame({ timestampMs, estimate }: TrackerState): PoseFrame {
  'worklet';
  return { t: timestampMs, joints: estimate ? estimate.joints : null };
}
