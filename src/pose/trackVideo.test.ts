import * as fc from 'fast-check';

import { loadNodePoseModel } from '@/scripts/model/loadNodePoseModel';
import { renderFrames } from '@/test/fixtures/renderedFrames';
import { planVideoSampling, trackVideo } from './trackVideo';

const SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
const BENCH_PRESS = { profileId: 'dumbbell-bench-press', cameraAngle: 'side' };
const PUSH_UP = { profileId: 'push-up', cameraAngle: 'side' };

const DURATION_MS = 2000;
const TIMES_MS = planVideoSampling(DURATION_MS).timesMs;

/** Tracks a video whose picture at each time is the figure at getFigureTimeMs(time). */
async function trackFigure(setup, getFigureTimeMs, options = {}) {
  const decodedTimesMs = [];
  const { frames } = await trackVideo({
    setup,
    model: await loadNodePoseModel(),
    durationMs: DURATION_MS,
    async decodeFrames({ timesMs }) {
      decodedTimesMs.push(...timesMs);
      const pictures = await renderFrames({ ...setup, leadInMs: 0 }, timesMs.map(getFigureTimeMs));
      return pictures.map((picture, index) => ({ ...picture, timestampMs: timesMs[index] }));
    },
    ...options,
  });
  return { frames, decodedTimesMs };
}

const trackStillFigure = (setup, options?) => trackFigure(setup, () => 0, options);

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
  const { frames } = await trackStillFigure(PUSH_UP, { durationMs: 100 });
  expect(frames[0].joints).not.toBeNull();
});

test('trackVideo skips a frame that the decoder repeats', async () => {
  const [frame] = await renderFrames(BENCH_PRESS, [0]);
  const decodeFrames = async ({ timesMs }) => timesMs.map(() => frame);
  const { frames } = await trackStillFigure(BENCH_PRESS, { durationMs: 250, decodeFrames });
  expect(frames.map(({ t }) => t)).toEqual([0]);
});

test('trackVideo leaves out a frame that cannot be decoded', async () => {
  const [frame] = await renderFrames(SQUAT, [0]);
  const decodeFrames = async ({ timesMs }) =>
    timesMs.map((timestampMs) => (timestampMs === 133 ? null : { ...frame, timestampMs }));
  const { frames } = await trackStillFigure(SQUAT, { durationMs: 250, decodeFrames });
  expect(frames.map(({ t }) => t)).toEqual([0, 67]);
});

test('trackVideo reports the tracked fraction after each time', async () => {
  const onProgress = jest.fn();
  await trackStillFigure(SQUAT, { durationMs: 134, onProgress });
  expect(onProgress.mock.calls).toEqual([[0], [0.5]]);
});

test('trackVideo gives a still lifter a pose at every time, from under half of the frames', async () => {
  const { frames, decodedTimesMs } = await trackStillFigure(SQUAT);
  expect(frames.filter(({ joints }) => joints).map(({ t }) => t)).toEqual(TIMES_MS);
  expect(decodedTimesMs.length).toBeLessThan(TIMES_MS.length / 2);
});

test('trackVideo decodes nearly every frame of very fast reps, and none twice', async () => {
  const { decodedTimesMs } = await trackFigure(SQUAT, (timeMs) => 4 * timeMs);
  expect(decodedTimesMs.length).toBeGreaterThan(0.8 * TIMES_MS.length);
  expect(new Set(decodedTimesMs).size).toBe(decodedTimesMs.length);
});
