import { decodeKeypoints, encodeKeypoints } from '@/database/keypointRecord';
import { loadNodePoseModel } from '@/scripts/model/loadNodePoseModel';
import { computeMidpointError, renderFrames } from '@/test/fixtures/renderedFrames';
import { canReusePose, createReusablePose } from './poseReuse';
import { isPoseReused, KEYPOINT_NAMES } from './poseSequence';
import { createPoseTracker, trackFrame } from './poseTracker';

const SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
const INTERVAL_MS = 1000 / 15;
const SIZE = 200;

describe('on a textured picture', () => {
  function createFrame({ frameIndex = 0, shiftPx = 0, contrast = 100, noise = 0 } = {}) {
    const data = new Uint8Array(SIZE * SIZE * 3).map((_, index) => {
      const x = (Math.floor(index / 3) % SIZE) - shiftPx;
      const y = Math.floor(index / 3 / SIZE);
      const pseudoRandom = (Math.imul(index + frameIndex, 2654435761) >>> 24) / 128 - 1;
      return 128 + contrast * Math.sin(x / 4) * Math.cos(y / 9) + noise * pseudoRandom;
    });
    return {
      width: SIZE,
      height: SIZE,
      channelCount: 3,
      data,
      timestampMs: frameIndex * INTERVAL_MS,
    };
  }

  function createEstimate(overrides = {}) {
    const keypoint = { x: 0.5, y: 0.5, z: 0, confidence: 1 };
    const joints = Object.fromEntries(
      KEYPOINT_NAMES.map((name) => [name, { ...keypoint, ...overrides[name] }]),
    );
    return { joints, region: { size: 140 }, score: 1 };
  }

  const createPose = (options?) =>
    createReusablePose(createEstimate(), createEstimate(), createFrame(options));

  test('a still pose is reused for three frames and no longer', () => {
    const results = [1, 2, 3, 4].map((frameIndex) =>
      canReusePose(createPose(), createFrame({ frameIndex })),
    );
    expect(results).toEqual([true, true, true, false]);
  });

  test('a slow movement adds up until the model runs', () => {
    const results = [1, 2].map((frameIndex) =>
      canReusePose(createPose(), createFrame({ frameIndex, shiftPx: frameIndex })),
    );
    expect(results).toEqual([true, false]);
  });

  test.each([100, 30])('a movement at contrast %i runs the model', (contrast) => {
    const frame = createFrame({ frameIndex: 1, shiftPx: 5, contrast });
    expect(canReusePose(createPose({ contrast }), frame)).toBe(false);
  });

  test('sensor noise on a plain wall does not run the model', () => {
    const picture = { contrast: 0, noise: 4 };
    expect(canReusePose(createPose(picture), createFrame({ ...picture, frameIndex: 1 }))).toBe(
      true,
    );
  });

  test('a pose in which one visible joint jumped is not reusable', () => {
    const estimate = createEstimate({ leftKnee: { x: 0.6 } });
    expect(createReusablePose(estimate, createEstimate(), createFrame())).toBeNull();
  });

  test('the jump of a hidden joint does not prevent reuse', () => {
    const estimate = createEstimate({ leftKnee: { x: 0.6, confidence: 0.2 } });
    expect(createReusablePose(estimate, createEstimate(), createFrame())).not.toBeNull();
  });
});

describe('with the model', () => {
  /** Tracks the figure live, at the given multiple of its own speed. */
  async function trackFigure(setup, { speed, frameCount }) {
    const timesMs = Array.from({ length: frameCount }, (_, index) =>
      Math.round(index * INTERVAL_MS),
    );
    const pictures = await renderFrames(
      { ...setup, leadInMs: 0 },
      timesMs.map((timeMs) => timeMs * speed),
    );
    const tracker = createPoseTracker(setup);
    const model = await loadNodePoseModel();
    const frames = [];
    for (const [index, picture] of pictures.entries()) {
      frames.push(await trackFrame(tracker, { ...picture, timestampMs: timesMs[index] }, model));
    }
    return { frames, pictures };
  }

  const listReuse = (frames) =>
    frames.map((frame, index) => isPoseReused(frames[index - 1], frame));

  test('three of four frames of a pause reuse the pose', async () => {
    const { frames } = await trackFigure(SQUAT, { speed: 0, frameCount: 16 });
    expect(listReuse(frames).slice(-8).filter(Boolean)).toHaveLength(6);
  });

  test('stored keypoints still show which poses were reused', async () => {
    const { frames } = await trackFigure(SQUAT, { speed: 0.5, frameCount: 12 });
    const storedSequence = decodeKeypoints(encodeKeypoints({ width: 360, height: 640, frames }));
    expect(listReuse(frames)).toContain(true);
    expect(listReuse(storedSequence.frames)).toEqual(listReuse(frames));
  });

  test('a grind at a quarter of the speed stays on the figure', async () => {
    const { frames, pictures } = await trackFigure(SQUAT, { speed: 0.25, frameCount: 60 });
    const errors = frames.slice(5).map(({ joints }, index) => {
      const picture = pictures[index + 5];
      return computeMidpointError(joints, picture.expectedJoints, picture);
    });
    expect(Math.max(...errors)).toBeLessThan(0.04);
  });

  test('a lying press reuses no pose', async () => {
    const setup = { profileId: 'dumbbell-bench-press', cameraAngle: 'side' };
    const { frames } = await trackFigure(setup, { speed: 0.1, frameCount: 12 });
    expect(frames.at(-1).joints).not.toBeNull();
    expect(listReuse(frames)).not.toContain(true);
  });
});
