import * as fc from 'fast-check';

import { loadNodePoseModel } from '@/scripts/model/loadNodePoseModel';
import { renderFrames } from '@/test/fixtures/renderedFrames';
import { MAX_LOOKBACK } from './frameWindow';
import { planVideoSampling, trackVideo } from './trackVideo';

const SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
const BENCH_PRESS = { profileId: 'dumbbell-bench-press', cameraAngle: 'side' };
const PUSH_UP = { profileId: 'push-up', cameraAngle: 'side' };
const HINGE = { profileId: 'romanian-deadlift', cameraAngle: 'side' };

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

test('trackVideo decodes about half of the frames of a slow rep', async () => {
  const { decodedTimesMs } = await trackFigure(SQUAT, (timeMs) => timeMs / 2);
  expect(decodedTimesMs.length).toBeLessThan(0.6 * TIMES_MS.length);
});

test('trackVideo decodes every frame of a lying press', async () => {
  const { decodedTimesMs } = await trackStillFigure(BENCH_PRESS, { durationMs: 400 });
  expect(decodedTimesMs).toEqual(planVideoSampling(400).timesMs);
});

test('trackVideo infers the frames of a turning trunk twice', async () => {
  const model = await loadNodePoseModel();
  async function countFurtherInferences(getFigureTimeMs) {
    const runInference = jest.fn((input) => model.runInference(input));
    const { decodedTimesMs } = await trackFigure(HINGE, getFigureTimeMs, {
      model: { runInference },
    });
    return runInference.mock.calls.length - decodedTimesMs.length;
  }
  const searchInferenceCount = await countFurtherInferences(() => 0);
  expect(await countFurtherInferences((timeMs) => timeMs)).toBeGreaterThan(
    searchInferenceCount + 4,
  );
});

test('trackVideo requests no time more than MAX_LOOKBACK samples before the latest', async () => {
  const [frame] = await renderFrames(SQUAT, [0]);
  const { timesMs: allTimesMs } = planVideoSampling(7000);
  const indices = [];
  // A damaged frame at the start of the second window makes the end of the first unsteady.
  const decodeFrames = async ({ timesMs }) => {
    indices.push(...timesMs.map((timeMs) => allTimesMs.indexOf(timeMs)));
    return timesMs.map((timestampMs) => (timestampMs === 3200 ? null : { ...frame, timestampMs }));
  };
  await trackStillFigure(SQUAT, { durationMs: 7000, decodeFrames });
  const lookbacks = indices.map((index, count) => Math.max(...indices.slice(0, count)) - index);
  expect(Math.max(...lookbacks)).toBeLessThanOrEqual(MAX_LOOKBACK);
});
