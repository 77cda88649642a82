import type { FilmingSetup } from '../exercises/identifiers';
import type { PoseEstimate } from './decodePose';
import type { FrameSize, Joints } from './poseSequence';
import { rankBody } from './rankBody';
import { computeRegionOffset, computeSizeRatio, type Region } from './region';
import { getSearchPlan, listSeedRegions, type SearchPlan } from './searchPlan';

const MIN_ACQUISITION_SCORE = 0.4;
const MIN_FOLLOWING_SCORE = 0.25;
const CONFIDENT_RANK = 0.6;
const SWITCH_MARGIN = 1.2;
const MAX_REFINEMENT_COUNT = 2;
const LOSS_TIMEOUT_MS = 1500;
const MIN_SEARCH_INTERVAL_MS = 1000;
const MAX_SEARCH_INTERVAL_MS = 8000;

interface Lifter {
  region: Region;
  rank: number;
  seenAtMs: number;
}

interface Search {
  seedIndex: number;
  region: Region;
  refinementCount: number;
}

export interface TrackerState {
  plan: SearchPlan;
  frameSize: FrameSize;
  timestampMs: number;
  joints: Joints | null;
  lifter: Lifter | null;
  isFollowPending: boolean;
  search: Search | null;
  searchBudget: number;
  searchedAtMs: number;
  searchIntervalMs: number;
}

function createInitialState(plan: SearchPlan, frameSize: FrameSize): TrackerState {
  'worklet';
  return {
    plan,
    frameSize,
    timestampMs: -Infinity,
    joints: null,
    lifter: null,
    isFollowPending: false,
    search: null,
    searchBudget: 0,
    searchedAtMs: -Infinity,
    searchIntervalMs: MIN_SEARCH_INTERVAL_MS,
  };
}

export function createTrackerState(setup: FilmingSetup): TrackerState {
  return createInitialState(getSearchPlan(setup), { width: 0, height: 0 });
}

function moveToSeed(state: TrackerState, seedIndex: number): TrackerState {
  'worklet';
  const region = listSeedRegions(state.plan, state.frameSize)[seedIndex];
  return { ...state, search: region ? { seedIndex, region, refinementCount: 0 } : null };
}

function isConfident({ lifter, joints }: TrackerState): boolean {
  'worklet';
  return joints !== null && lifter !== null && lifter.rank >= CONFIDENT_RANK;
}

function scheduleSearch(state: TrackerState): TrackerState {
  'worklet';
  if (isConfident(state)) {
    return { ...state, search: null, searchIntervalMs: MIN_SEARCH_INTERVAL_MS };
  }
  const intervalMs = state.joints ? state.searchIntervalMs : MIN_SEARCH_INTERVAL_MS;
  if (state.search || state.timestampMs - state.searchedAtMs < intervalMs) return state;
  const searchIntervalMs = Math.min(2 * intervalMs, MAX_SEARCH_INTERVAL_MS);
  return moveToSeed({ ...state, searchedAtMs: state.timestampMs, searchIntervalMs }, 0);
}

export function startFrame(
  previous: TrackerState,
  { width, height, timestampMs }: FrameSize & { timestampMs: number },
  searchBudget: number,
): TrackerState {
  'worklet';
  const isSameStream =
    width === previous.frameSize.width &&
    height === previous.frameSize.height &&
    timestampMs >= previous.timestampMs;
  const base = isSameStream ? previous : createInitialState(previous.plan, { width, height });
  const lifter = base.lifter;
  const state = { ...base, timestampMs, searchBudget, joints: null, isFollowPending: !!lifter };
  return lifter ? state : scheduleSearch(state);
}

export function getNextRegion(state: TrackerState): Region | null {
  'worklet';
  if (state.isFollowPending && state.lifter) return state.lifter.region;
  return state.search && state.searchBudget > 0 ? state.search.region : null;
}

function adoptEstimate(state: TrackerState, estimate: PoseEstimate): TrackerState {
  'worklet';
  const rank = rankBody(estimate, state.plan, state.frameSize);
  const lifter = { region: estimate.region, rank, seenAtMs: state.timestampMs };
  return { ...state, joints: estimate.joints, lifter };
}

function isNear(first: Region, second: Region): boolean {
  'worklet';
  return computeRegionOffset(first, second) < 0.2 && computeSizeRatio(first, second) < 1.5;
}

function updateLifter(state: TrackerState, estimate: PoseEstimate | null): TrackerState {
  'worklet';
  const followed = { ...state, isFollowPending: false };
  if (estimate && estimate.score >= MIN_FOLLOWING_SCORE) {
    return scheduleSearch(adoptEstimate(followed, estimate));
  }
  const isRemembered = state.lifter && state.timestampMs - state.lifter.seenAtMs < LOSS_TIMEOUT_MS;
  return scheduleSearch(isRemembered ? followed : { ...followed, lifter: null });
}

function isBetterCandidate(state: TrackerState, estimate: PoseEstimate): boolean {
  'worklet';
  const { lifter } = state;
  if (estimate.score < MIN_ACQUISITION_SCORE) return false;
  if (!lifter || (!state.joints && isNear(estimate.region, lifter.region))) return true;
  return rankBody(estimate, state.plan, state.frameSize) > lifter.rank * SWITCH_MARGIN;
}

function updateSearch(
  previous: TrackerState,
  search: Search,
  estimate: PoseEstimate | null,
): TrackerState {
  'worklet';
  const state = { ...previous, searchBudget: previous.searchBudget - 1 };
  if (!estimate) return moveToSeed(state, search.seedIndex + 1);
  if (search.refinementCount < MAX_REFINEMENT_COUNT) {
    const refinementCount = search.refinementCount + 1;
    return { ...state, search: { ...search, region: estimate.region, refinementCount } };
  }
  const next = isBetterCandidate(state, estimate) ? adoptEstimate(state, estimate) : state;
  return isConfident(next) ? { ...next, search: null } : moveToSeed(next, search.seedIndex + 1);
}

export function updateTracker(state: TrackerState, estimate: PoseEstimate | null): TrackerState {
  'worklet';
  if (state.isFollowPending) return updateLifter(state, estimate);
  return state.search ? updateSearch(state, state.search, estimate) : state;
}
