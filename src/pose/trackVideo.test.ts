import * as fc from 'fast-check';

import { loadNodePoseModel } from '@/scripts/model/loadNodePoseModel';
import { renderFrames } from '@/test/fixtures/renderedFrames';
import { planVideoSampling, trackVideo } from './trackVideo';

const PUSH_UP = { profileId: 'push-up', cameraAngle: 'side' };

async function trackFramesAt(timesMs, onProgress?) {
  const frames = await renderFrames(PUSH_UP, timesMs);
  return trackVideo({
    setup: PUSH_UP,
    model: await loadNodePoseModel(),
    durationMs: 200,
    async decodeFrames(_, onFrame) {
      for (const frame of frames) await onFrame(frame);
    },
    onProgress,
  });
}

test('planVideoSampling samples 15 frames per second from time 0', () => {
  expect(planVideoSampling(270).timesMs).toEqual([0, 67, 133, 200]);
});

test('planVideoSampling never samples at or past durationMs', () => {
  fc.assert(
    fc.property(fc.nat(20_000), (durationMs) =>
      planVideoSampling(durationMs).timesMs.every((timeMs) => timeMs < durationMs),
    ),
    { seed: 1 },
  );
});

test('trackVideo finds a lying lifter on the first frame', async () => {
  const { frames } = await trackFramesAt([0]);
  expect(frames[0].joints).not.toBeNull();
});

test('trackVideo skips a frame that the decoder repeats', async () => {
  const { frames } = await trackFramesAt([0, 0, 100]);
  expect(frames.map(({ t }) => t)).toEqual([0, 100]);
});

test('trackVideo reports the tracked fraction after each frame', async () => {
  const onProgress = jest.fn();
  await trackFramesAt([0, 100], onProgress);
  expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
});
