import { createHash } from 'node:crypto';

import { loadNodePoseModel } from '@/scripts/model/loadNodePoseModel';
import { computeMidpointError, renderFrames } from '@/test/fixtures/renderedFrames';
import { isolateWorklet } from '@/test/support/isolateWorklet';
import { createPoseTracker, trackFrame, trackFrameSync } from './poseTracker';

const SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
/** Maximum keypoint error, as a fraction of the frame's longer side. A thigh is about 0.15. */
const MAX_ERROR = 0.04;

const listTimesMs = (frameCount, intervalMs = 66) =>
  Array.from({ length: frameCount }, (_, index) => index * intervalMs);

/** Tracks frames live, and returns the joints of the last. */
async function trackLive(setup, frames, model?) {
  const tracker = createPoseTracker(setup);
  for (const frame of frames)
    await trackFrame(tracker, frame, model ?? (await loadNodePoseModel()));
  return tracker.state.estimate?.joints ?? null;
}

function expectOnFigure(joints, frame) {
  expect(joints).not.toBeNull();
  expect(computeMidpointError(joints, frame.expectedJoints, frame)).toBeLessThan(MAX_ERROR);
}

function mirrorFrame(frame) {
  const pixels = new Uint32Array(frame.data.slice().buffer);
  for (let row = 0; row < frame.height; row++) {
    pixels.subarray(row * frame.width, (row + 1) * frame.width).reverse();
  }
  return { ...frame, data: new Uint8Array(pixels.buffer) };
}

const createBlankFrame = (frame) => ({ ...frame, data: frame.data.map(() => 120) });

test.each([
  ['bodyweight-squat', 'front'],
  ['single-arm-row', 'side'],
  ['push-up', 'side'],
  ['dumbbell-bench-press', 'side'],
  ['seated-dumbbell-shoulder-press', 'front'],
  ['pull-up', 'front'],
])('finds the lifter of %s from the %s within a second', async (profileId, cameraAngle) => {
  const setup = { profileId, cameraAngle };
  const frames = await renderFrames(setup, listTimesMs(12));
  expectOnFigure(await trackLive(setup, frames), frames.at(-1));
});

test('tracks a squat to its lowest position', async () => {
  const frames = await renderFrames({ ...SQUAT, leadInMs: 0 }, listTimesMs(14, 100));
  expectOnFigure(await trackLive(SQUAT, frames), frames.at(-1));
});

test('a mirrored picture gives mirrored keypoints', async () => {
  const frames = await renderFrames(SQUAT, listTimesMs(5));
  const joints = await trackLive(SQUAT, frames.map(mirrorFrame));
  Object.values(joints).forEach((keypoint) => (keypoint.x = 1 - keypoint.x));
  expectOnFigure(joints, frames.at(-1));
});

test('a picture of half the resolution gives the same keypoints', async () => {
  const frames = await renderFrames({ ...SQUAT, width: 180, height: 320 }, listTimesMs(5));
  expectOnFigure(await trackLive(SQUAT, frames), frames.at(-1));
});

test('the near hip has a lower z than the far hip', async () => {
  const frames = await renderFrames(SQUAT, listTimesMs(5));
  const getDepthSign = ({ leftHip, rightHip }) => Math.sign(leftHip.z - rightHip.z);
  expect(getDepthSign(await trackLive(SQUAT, frames))).toBe(getDepthSign(frames[0].expectedJoints));
});

test('joints is null for a blank frame after a tracked one', async () => {
  const frames = await renderFrames(SQUAT, listTimesMs(6));
  expect(await trackLive(SQUAT, [...frames.slice(0, 5), createBlankFrame(frames[5])])).toBeNull();
});

test('trackFrameSync finds a rendered lifter with only its captured values', async () => {
  const frames = await renderFrames(SQUAT, listTimesMs(5));
  // LiteRT is asynchronous, so the real model's outputs are recorded first, keyed by their input.
  const hashInput = (input) => createHash('sha1').update(input).digest('hex');
  const model = await loadNodePoseModel();
  const outputsByInput = new Map();
  await trackLive(SQUAT, frames, {
    async runInference(input) {
      const outputs = await model.runInference(input);
      outputsByInput.set(hashInput(input), outputs);
      return outputs;
    },
  });

  const tracker = createPoseTracker(SQUAT);
  const trackOnWorkletRuntime = isolateWorklet((frame, runInference) => {
    'worklet';
    return trackFrameSync(tracker, frame, runInference);
  });
  const poseFrames = frames.map((frame) =>
    trackOnWorkletRuntime(frame, (input) => outputsByInput.get(hashInput(input))),
  );

  expectOnFigure(poseFrames.at(-1).joints, frames.at(-1));
});
