import { decodeKeypoints, encodeKeypoints } from '@/database/keypointRecord';
import { loadNodePoseModel } from '@/scripts/model/loadNodePoseModel';
import { createInferredPose } from '@/test/fixtures/inferredPose';
import { computeMidpointError, renderFrames } from '@/test/fixtures/renderedFrames';
import { canReusePose, createReusablePose } from './poseReuse';
import { isPoseReused } from './poseSequence';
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

  const createPose = (options?) =>
    createReusablePose(
      [-2, -1, 0].map((frameIndex) => createInferredPose(frameIndex * INTERVAL_MS)),
      createFrame(options),
    );

  test('a still pose is reused for three frames and no longer', () => {
    const results = [1, 2, 3, 4].map((frameIndex) =>
      canReusePose(createPose(), createFrame({ frameIndex })),
    );
    expect(results).toEqual([true, true, true, false]);
  });

  test('a slow movement adds up until the model runs', () => {
    const results = [2, 3].map((frameIndex) =>
      canReusePose(createPose(), createFrame({ frameIndex, shiftPx: frameIndex * 0.4 })),
    );
    expect(results).toEqual([true, false]);
  });

  test.each([100, 30])(
    'a movement at contrast %i runs the model every second frame',
    (contrast) => {
      const results = [1, 2].map((frameIndex) =>
        canReusePose(createPose({ contrast }), createFrame({ frameIndex, shiftPx: 5, contrast })),
      );
      expect(results).toEqual([true, false]);
    },
  );

  test('sensor noise on a plain wall does not run the model', () => {
    const picture = { contrast: 0, noise: 4 };
    expect(canReusePose(createPose(picture), createFrame({ ...picture, frameIndex: 2 }))).toBe(
      true,
    );
  });

  test('a pose that only one other confirms is not reusable', () => {
    const poses = [createInferredPose(-INTERVAL_MS), createInferredPose(0)];
    expect(createReusablePose(poses, createFrame())).toBeNull();
  });

  test('an outlier is not reusable', () => {
    const outlier = createInferredPose(0, { leftKnee: { x: 0.6 } });
    const poses = [createInferredPose(-2 * INTERVAL_MS), createInferredPose(-INTERVAL_MS), outlier];
    expect(createReusablePose(poses, createFrame())).toBeNull();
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

  test('a steady descent reuses poses, but never two in a row', async () => {
    const setup = { ...SQUAT, cameraAngle: 'front' };
    const { frames } = await trackFigure(setup, { speed: 1, frameCount: 16 });
    const descent = listReuse(frames).slice(7).map(Number).join('');
    expect(descent).toContain('1');
    expect(descent).not.toContain('11');
  });
});
