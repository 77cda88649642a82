import { Skia } from '@shopify/react-native-skia';
import { createHash } from 'node:crypto';

import { scheduleOnRN } from 'react-native-worklets';

import { createDemonstrationSet } from '@/dev/figure/demonstrationSet';
import { projectFrame } from '@/dev/figure/projectSet';
import { createSceneRenderer } from '@/dev/figure/sceneRenderer';
import { createPoseTracker, trackFrame } from '@/pose/poseTracker';
import { loadNodePoseModel } from '@/scripts/model/loadNodePoseModel';
import {
  createMockFrame,
  createMockResizer,
  createSolidPicture,
  mockConverter,
  undisposedObjects,
} from '@/test/device/nativeFrame';
import { createMockInterpreter } from '@/test/device/nativeModel';
import { flushPromises } from '@/test/device/platformTests';
import { isolateWorklet } from '@/test/support/isolateWorklet';
import { createFrameWorklet } from './createFrameWorklet';
import { getScaledSize } from './readFramePixels';

const SETUP = { profileId: 'bodyweight-squat', cameraAngle: 'side' };
const PORTRAIT = createSolidPicture(720, 1280);
const LANDSCAPE = createSolidPicture(1280, 720);
const SIZES = [PORTRAIT, LANDSCAPE].map(getScaledSize);
const FRAME_INTERVAL_MS = 100;

afterEach(() => expect(undisposedObjects.size).toBe(0));

const createFailingMock = (methodName) => ({
  [methodName]: jest.fn(() => {
    throw new Error(`${methodName} failed`);
  }),
});

/** Runs the compiled worklet with only its captured values; native objects are shared, as on the phone. */
async function runWorklet(
  frames,
  { interpreter = createMockInterpreter(), createResizer = createMockResizer } = {},
) {
  const listener = {
    onTrackedFrame: jest.fn(),
    onResizerFailure: jest.fn(),
    onTrackingFailure: jest.fn(),
  };
  const resizers = SIZES.map((size) => ({ ...size, resizer: createResizer(size) }));
  const pixelReader = { resizers, converter: mockConverter };
  const onFrame = isolateWorklet(
    createFrameWorklet(SETUP, { interpreter, pixelReader }, listener),
    [
      ...[interpreter, mockConverter, ...resizers.map(({ resizer }) => resizer)],
      ...[scheduleOnRN, ...Object.values(listener)],
    ],
  );
  frames.forEach((frame) => onFrame(frame));
  await flushPromises();
  return {
    trackedFrames: listener.onTrackedFrame.mock.calls.flat(),
    resizerFailures: listener.onResizerFailure.mock.calls.flat(),
    failures: listener.onTrackingFailure.mock.calls.flat(),
  };
}

const createFrames = (pictures, intervalMs = FRAME_INTERVAL_MS) =>
  pictures.map((picture, index) => createMockFrame(picture, index * intervalMs));

describe('a rendered lifter', () => {
  const set = createDemonstrationSet({ ...SETUP, ...SIZES[0], leadInMs: 0 });
  const timesMs = Array.from({ length: 8 }, (_, index) => index * FRAME_INTERVAL_MS);
  const hashInput = (buffer) => createHash('sha1').update(new Uint8Array(buffer)).digest('hex');
  const outputsByInput = new Map();
  let pictures;

  // LiteRT is asynchronous, so the real model runs first and runSync looks up its outputs. An
  // input that differs by one pixel has no cached output.
  const interpreter = { runSync: ([buffer]) => outputsByInput.get(hashInput(buffer)) };

  beforeAll(async () => {
    const model = await loadNodePoseModel();
    const renderer = createSceneRenderer(Skia, set);
    pictures = timesMs.map((timeMs) => renderer.renderFrame(timeMs));
    renderer.dispose();
    async function runInference(input) {
      const outputs = await model.runInference(input);
      const { landmarks, poseFlag, heatmap, worldLandmarks } = outputs;
      const buffers = [landmarks, poseFlag, heatmap, worldLandmarks].map(
        (output) => output.slice().buffer,
      );
      outputsByInput.set(hashInput(input.buffer), buffers);
      return outputs;
    }
    const tracker = createPoseTracker(SETUP);
    for (const picture of pictures) await trackFrame(tracker, picture, { runInference });
  });

  test.each([
    ['the resizer', createMockResizer],
    ['the converter when the resizer throws', () => createFailingMock('resize')],
  ])('is found through %s', async (_, createResizer) => {
    const { trackedFrames } = await runWorklet(createFrames(pictures), {
      interpreter,
      createResizer,
    });
    expect(trackedFrames).toHaveLength(timesMs.length);
    const { joints } = trackedFrames.at(-1).poseFrame;
    const expectedJoints = projectFrame(set, timesMs.at(-1)).joints;
    for (const name of ['rightShoulder', 'rightHip', 'rightKnee', 'rightAnkle']) {
      expect(joints[name].x).toBeCloseTo(expectedJoints[name].x, 1);
      expect(joints[name].y).toBeCloseTo(expectedJoints[name].y, 1);
    }
  });
});

test('every second frame at 30 fps is tracked, with its time in milliseconds', async () => {
  const { trackedFrames } = await runWorklet(createFrames(Array(5).fill(PORTRAIT), 1000 / 30));
  expect(trackedFrames.map(({ poseFrame }) => Math.round(poseFrame.t))).toEqual([0, 67, 133]);
});

test.each([
  ['landscape', LANDSCAPE],
  ['4:3', createSolidPicture(480, 640)],
])('a %s frame keeps its aspect ratio', async (_, picture) => {
  const { trackedFrames } = await runWorklet(createFrames([picture]));
  const { width, height } = trackedFrames[0].size;
  expect(width / height).toBeCloseTo(picture.width / picture.height);
});

test('a frame that is not upright is dropped', async () => {
  expect((await runWorklet([createMockFrame(PORTRAIT, 0, 'left')])).trackedFrames).toEqual([]);
});

test('a resizer that has thrown is not tried again', async () => {
  const resizer = createFailingMock('resize');
  await runWorklet(createFrames([PORTRAIT, PORTRAIT]), { createResizer: () => resizer });
  expect(resizer.resize).toHaveBeenCalledTimes(1);
});

test('a resizer that throws is reported once', async () => {
  const { resizerFailures } = await runWorklet(createFrames([PORTRAIT, PORTRAIT]), {
    createResizer: () => createFailingMock('resize'),
  });
  expect(resizerFailures).toEqual(['Error: resize failed']);
});

test('a model that fails on consecutive frames is reported once', async () => {
  const { failures } = await runWorklet(createFrames(Array(8).fill(PORTRAIT)), {
    interpreter: createFailingMock('runSync'),
  });
  expect(failures).toEqual(['Error: runSync failed']);
});

test('tracking continues after one failed inference', async () => {
  const interpreter = createMockInterpreter();
  jest.spyOn(interpreter, 'runSync').mockImplementationOnce(createFailingMock('runSync').runSync);
  const result = await runWorklet(createFrames([PORTRAIT, PORTRAIT]), { interpreter });
  expect(result).toMatchObject({ trackedFrames: [expect.anything()], failures: [] });
});
