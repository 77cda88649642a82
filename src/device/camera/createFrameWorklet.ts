import { Platform } from 'react-native';
import type { Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import type { AnalysisSetup } from '@/exercises/identifiers';
import type { Size } from '@/math/size';
import { toPoseModelOutputs } from '@/pose/poseModel';
import type { PoseFrame } from '@/pose/poseSequence';
import { createPoseTracker, type PoseTracker, trackFrameSync } from '@/pose/poseTracker';
import type { TrackingResources } from './loadTrackingResources';
import { readFramePixels } from './readFramePixels';

/** Frame.timestamp is in seconds on iOS and in nanoseconds on Android. */
const MS_PER_TIMESTAMP_UNIT = Platform.OS === 'ios' ? 1e3 : 1e-6;
/** Takes every second frame at 30 fps: the rate of saved-video analysis, at half the CPU load. */
const MIN_FRAME_INTERVAL_MS = 50;
/** Closing the camera can invalidate one buffer, so only consecutive failures are reported. */
const MAX_CONSECUTIVE_FAILURES = 5;

export interface TrackedFrame {
  size: Size;
  /** poseFrame.t is on the camera's clock, which has an arbitrary origin. */
  poseFrame: PoseFrame;
  /** Date.now() when the frame reached the worklet. */
  receivedAtMs: number;
}

interface TrackingListener {
  onTrackedFrame(frame: TrackedFrame): void;
  /** Called once, when the resizer throws and the CPU converter replaces it. */
  onResizerFailure(message: string): void;
  /** Called once; the worklet then drops every frame. */
  onTrackingFailure(message: string): void;
}

interface TrackingState extends TrackingResources {
  tracker: PoseTracker;
  lastTimestampMs: number;
  failureCount: number;
}

function trackCameraFrame(
  state: TrackingState,
  frame: Frame,
  onResizerFailure: TrackingListener['onResizerFailure'],
): TrackedFrame | null {
  'worklet';
  const receivedAtMs = Date.now();
  const timestampMs = frame.timestamp * MS_PER_TIMESTAMP_UNIT;
  const isTooSoon = Math.abs(timestampMs - state.lastTimestampMs) < MIN_FRAME_INTERVAL_MS;
  // Buffers are rotated by the camera; one from before a rotation took effect is not upright.
  if (isTooSoon || frame.orientation !== 'up') return null;
  state.lastTimestampMs = timestampMs;

  const pixels = readFramePixels(state.pixelReader, frame, (error) =>
    scheduleOnRN(onResizerFailure, String(error)),
  );
  const poseFrame = trackFrameSync(state.tracker, { ...pixels, timestampMs }, (input) =>
    toPoseModelOutputs(
      state.interpreter.runSync([input.buffer]).map((buffer) => new Float32Array(buffer)),
    ),
  );
  return { size: { width: pixels.width, height: pixels.height }, poseFrame, receivedAtMs };
}

/** Handles frames while no model is loaded, because an undisposed frame stalls the stream. */
export function dropFrame(frame: Frame): void {
  'worklet';
  frame.dispose();
}

/**
 * The worklet blocks the frame thread, so the camera drops the frames that arrive meanwhile; the
 * recording is a separate output. Its state is copied to the worklet runtime once and mutated
 * there, so a new worklet searches for the lifter again.
 */
export function createFrameWorklet(
  setup: AnalysisSetup,
  resources: TrackingResources,
  { onTrackedFrame, onResizerFailure, onTrackingFailure }: TrackingListener,
): (frame: Frame) => void {
  const state: TrackingState = {
    ...resources,
    tracker: createPoseTracker(setup),
    lastTimestampMs: -Infinity,
    failureCount: 0,
  };
  return (frame) => {
    'worklet';
    try {
      if (state.failureCount >= MAX_CONSECUTIVE_FAILURES) return;
      const trackedFrame = trackCameraFrame(state, frame, onResizerFailure);
      if (!trackedFrame) return;
      state.failureCount = 0;
      scheduleOnRN(onTrackedFrame, trackedFrame);
    } catch (error) {
      state.failureCount += 1;
      if (state.failureCount === MAX_CONSECUTIVE_FAILURES) {
        scheduleOnRN(onTrackingFailure, String(error));
      }
    } finally {
      frame.dispose();
    }
  };
}
