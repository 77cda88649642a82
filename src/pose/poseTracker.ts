import type { AnalysisSetup } from '@/exercises/identifiers';
import { decodePose } from './decodePose';
import type { PixelFrame } from './pixelFrame';
import { INPUT_LENGTH, type PoseModel, type PoseModelOutputs } from './poseModel';
import { canReusePose, createReusablePose, type ReusablePose } from './poseReuse';
import type { PoseFrame } from './poseSequence';
import type { InferredPose } from './poseSteadiness';
import { sampleRegion } from './sampleRegion';
import {
  createTrackerState,
  getNextRegion,
  getPoseFrame,
  startFrame,
  type TrackerState,
  updateTracker,
} from './trackerState';

/** A live search is spread over frames, so that no frame takes more than two inferences. */
const LIVE_SEARCH_BUDGET = 1;

type ModelInput = Float32Array<ArrayBuffer>;

/** Plain data that one worklet can capture. The functions below mutate it. */
export interface PoseTracker {
  state: TrackerState;
  /** Allocated on the first frame, because capturing a typed array copies it. */
  input: ModelInput | null;
  /** The last three inferred poses, or as many as there are since the lifter was found. */
  recentPoses: InferredPose[];
  reusablePose: ReusablePose | null;
}

export function createPoseTracker(setup: AnalysisSetup): PoseTracker {
  return { state: createTrackerState(setup), input: null, recentPoses: [], reusablePose: null };
}

/** Begins frame, and answers the track's inference with the last pose where that may be reused. */
function beginFrame(tracker: PoseTracker, frame: PixelFrame, searchBudget: number): void {
  'worklet';
  const { reusablePose } = tracker;
  const state = startFrame(tracker.state, frame, searchBudget);
  const isReused = state.isTrackUpdatePending && reusablePose && canReusePose(reusablePose, frame);
  tracker.state = isReused ? updateTracker(state, reusablePose.estimate) : state;
}

function finishFrame(tracker: PoseTracker, frame: PixelFrame): PoseFrame {
  'worklet';
  const { estimate, timestampMs } = tracker.state;
  if (estimate !== tracker.reusablePose?.estimate) {
    tracker.recentPoses = estimate
      ? [...tracker.recentPoses.slice(-2), { estimate, timestampMs }]
      : [];
    tracker.reusablePose = createReusablePose(tracker.recentPoses, frame);
  }
  return getPoseFrame(tracker.state);
}

/** Returns the input of the frame's next inference, or null when the frame needs no more. */
function prepareInput(tracker: PoseTracker, frame: PixelFrame): ModelInput | null {
  'worklet';
  const region = getNextRegion(tracker.state);
  if (!region) return null;
  const input = tracker.input ?? new Float32Array(INPUT_LENGTH);
  tracker.input = input;
  sampleRegion(frame, region, input);
  return input;
}

function applyOutputs(tracker: PoseTracker, outputs: PoseModelOutputs): void {
  'worklet';
  const { state } = tracker;
  const region = getNextRegion(state);
  tracker.state = updateTracker(state, region && decodePose(outputs, region, state.frameSize));
}

/** Tracks one live frame on the phone's frame worklet, where the model is synchronous. */
export function trackFrameSync(
  tracker: PoseTracker,
  frame: PixelFrame,
  runInference: (input: ModelInput) => PoseModelOutputs,
): PoseFrame {
  'worklet';
  beginFrame(tracker, frame, LIVE_SEARCH_BUDGET);
  for (let input = prepareInput(tracker, frame); input; input = prepareInput(tracker, frame)) {
    applyOutputs(tracker, runInference(input));
  }
  return finishFrame(tracker, frame);
}

/**
 * Tracks one frame; await it before the next. searchBudget is the number of inferences that a search
 * for the lifter may spend on this frame.
 */
export async function trackFrame(
  tracker: PoseTracker,
  frame: PixelFrame,
  model: PoseModel,
  searchBudget = LIVE_SEARCH_BUDGET,
): Promise<PoseFrame> {
  beginFrame(tracker, frame, searchBudget);
  for (let input = prepareInput(tracker, frame); input; input = prepareInput(tracker, frame)) {
    applyOutputs(tracker, await model.runInference(input));
  }
  return finishFrame(tracker, frame);
}
