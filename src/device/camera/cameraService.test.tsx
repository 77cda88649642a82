import { act, render } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { createRef } from 'react';
import { Dimensions } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { VisionCamera } from 'react-native-vision-camera';
import { createResizer } from 'react-native-vision-camera-resizer';

import { nativeCamera, resetNativeCamera } from '@/test/device/nativeCamera';
import { createMockFrame, createSolidPicture, undisposedObjects } from '@/test/device/nativeFrame';
import { flushPromises, silenceWarnings, testOn } from '@/test/device/platformTests';
import { cameraService } from './cameraService';
import { loadTrackingResources } from './loadTrackingResources';
import { getScaledSize } from './readFramePixels';
import { ORIENTATION_SETTLE_MS } from './useDeviceOrientation';

jest.mock(
  'react-native-vision-camera',
  () => jest.requireActual('@/test/device/nativeCamera').visionCamera,
);
jest.mock(
  'react-native-vision-camera-resizer',
  () => jest.requireActual('@/test/device/nativeCamera').cameraResizer,
);
jest.mock(
  'react-native-fast-tflite',
  () => jest.requireActual('@/test/device/nativeModel').fastTflite,
);
jest.mock('expo-asset', () => jest.requireActual('@/test/device/nativeModel').expoAsset);

const PICTURE = createSolidPicture(720, 1280);

beforeEach(() => {
  resetNativeCamera();
  Paths.cache.list().forEach((entry) => entry.delete());
  silenceWarnings();
});

const runAndSettle = (action = () => {}) =>
  act(async () => {
    await action();
    await flushPromises();
    await flushPromises();
  });

const deliverFrame = () =>
  runAndSettle(() => nativeCamera.frameOptions.onFrame(createMockFrame(PICTURE, 9000)));

const getOutputs = (getValue) =>
  Object.fromEntries(
    nativeCamera.connections[0].outputs.map((entry) => [entry.output.name, getValue(entry)]),
  );

async function renderCamera(initialProps = {}) {
  const listeners = { onReady: jest.fn(), onFrame: jest.fn(), onFailure: jest.fn() };
  const ref = createRef();
  const createView = (props) => (
    <cameraService.View
      ref={ref}
      setup={{ profileId: 'bodyweight-squat', cameraAngle: 'side' }}
      facing="back"
      isActive
      {...listeners}
      {...props}
    />
  );
  const { rerender, unmount } = render(createView(initialProps));
  await runAndSettle();
  async function update(props) {
    rerender(createView(props));
    await runAndSettle();
  }
  return { ...listeners, ref, unmount, update };
}

// This test runs first because a loaded model is cached for the rest of the file.
test('the camera still records when the model does not load', async () => {
  const error = new Error('Failed to create TFLite model from data!');
  loadTensorflowModel.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  const { ref, onFailure } = await renderCamera();
  await deliverFrame();
  expect(onFailure.mock.calls).toEqual([['modelUnavailable']]);
  expect(undisposedObjects.size).toBe(0);
  await runAndSettle(() => ref.current.startRecording('set.mp4', jest.fn()));
  expect(nativeCamera.recorder).not.toBeNull();
});

test('tracking loads without a resizer on a phone that cannot create one', async () => {
  createResizer.mockRejectedValueOnce(new Error('Vulkan is not supported.'));
  expect((await loadTrackingResources()).pixelReader.resizers).toEqual([]);
});

test('the camera is ready once its session has started', async () => {
  expect((await renderCamera()).onReady).toHaveBeenCalledTimes(1);
});

test('a camera frame arrives as a live frame', async () => {
  const { onFrame } = await renderCamera();
  await deliverFrame();
  expect(onFrame.mock.calls).toEqual([
    [{ size: getScaledSize(PICTURE), poseFrame: { t: 0, joints: null }, isRecorded: false }],
  ]);
});

test('only the preview of the front camera is mirrored', async () => {
  await renderCamera({ facing: 'front' });
  expect(nativeCamera.connections[0].input.position).toBe('front');
  expect(getOutputs(({ mirrorMode }) => mirrorMode)).toEqual({
    video: 'off',
    frame: 'off',
    preview: 'auto',
  });
});

describe('orientation', () => {
  const setWindowSize = (width, height) =>
    runAndSettle(() => Dimensions.set({ window: { ...Dimensions.get('window'), width, height } }));
  const getOrientations = () => getOutputs(({ output }) => output.outputOrientation);
  const startRecording = (ref, onFinished = jest.fn()) =>
    runAndSettle(() => ref.current.startRecording('set.mp4', onFinished));

  /** The phone passes through orientations, and stays in the last. */
  async function turnPhone(...orientations) {
    jest.useFakeTimers();
    orientations.forEach((orientation) => nativeCamera.emit('deviceOrientation', orientation));
    act(() => jest.advanceTimersByTime(ORIENTATION_SETTLE_MS));
    jest.useRealTimers();
    await runAndSettle();
  }

  beforeEach(() => setWindowSize(390, 844));

  test('the video and the frames follow the phone under a rotation lock', async () => {
    await renderCamera();
    await turnPhone('left');
    expect(getOrientations()).toEqual({ video: 'left', frame: 'left' });
  });

  test('a brief tilt keeps the session', async () => {
    await renderCamera();
    const { connections } = nativeCamera;
    await turnPhone('left', 'up');
    expect(nativeCamera.connections).toBe(connections);
  });

  testOn('android', 'a turn to portrait binds the frame output again', async () => {
    await renderCamera();
    await turnPhone('right');
    expect(getOutputs(({ output }) => output.boundOrientation).frame).toBe('right');
    await turnPhone('up');
    expect(getOutputs(({ output }) => output.boundOrientation).frame).toBe('up');
  });

  test('is frozen during a recording', async () => {
    const { ref } = await renderCamera();
    await turnPhone('left');
    await startRecording(ref);
    await turnPhone('up');
    expect(getOrientations()).toEqual({ video: 'left', frame: 'left' });
  });

  test('is followed again after a recording', async () => {
    const { ref } = await renderCamera();
    await startRecording(ref);
    await runAndSettle(() => ref.current.stopRecording());
    await turnPhone('left');
    expect(getOrientations()).toEqual({ video: 'left', frame: 'left' });
  });

  test('a rotation of the phone and the interface does not end a recording', async () => {
    const { ref } = await renderCamera();
    const onFinished = jest.fn();
    await startRecording(ref, onFinished);
    await turnPhone('left');
    await setWindowSize(844, 390);
    expect(onFinished).not.toHaveBeenCalled();
  });

  testOn('ios', 'a rotation of the interface replaces an idle session', async () => {
    await renderCamera();
    const [previousConnection] = nativeCamera.connections;
    await setWindowSize(844, 390);
    await runAndSettle();
    expect(nativeCamera.isRunning).toBe(true);
    expect(nativeCamera.connections[0]).not.toBe(previousConnection);
  });
});

test('the session leaves the audio session alone', async () => {
  await renderCamera();
  expect(nativeCamera.sessionConfiguration).toBeUndefined();
});

test('a render with new callbacks keeps the session and the tracker', async () => {
  const { update } = await renderCamera();
  const { connections, frameOptions } = nativeCamera;
  await update({ onFrame: jest.fn(), onReady: jest.fn(), onFailure: jest.fn() });
  expect(nativeCamera.connections).toBe(connections);
  expect(nativeCamera.frameOptions.onFrame).toBe(frameOptions.onFrame);
});

test('an inactive view releases the camera', async () => {
  await (await renderCamera()).update({ isActive: false });
  expect(nativeCamera).toMatchObject({ isRunning: false, connections: [] });
});

test('unmounting interrupts the recording', async () => {
  const { ref, unmount } = await renderCamera();
  const onFinished = jest.fn();
  await runAndSettle(() => ref.current.startRecording('set.mp4', onFinished));
  unmount();
  await flushPromises();
  expect(onFinished).toHaveBeenCalledWith(expect.objectContaining({ isInterrupted: true }));
});

test('a phone without that camera fails with noCamera', async () => {
  nativeCamera.hasDevice = false;
  expect((await renderCamera()).onFailure.mock.calls).toEqual([['noCamera']]);
});

test.each([
  ['error', new Error('Camera disabled.'), [['cameraUnavailable']]],
  ['interruptionStarted', 'video-device-in-use-by-another-client', [['cameraUnavailable']]],
  ['interruptionStarted', 'video-device-not-available-in-background', []],
])('the session event %s with %s reports %j', async (eventName, value, expectedFailures) => {
  const { onFailure } = await renderCamera();
  nativeCamera.emit(eventName, value);
  expect(onFailure.mock.calls).toEqual(expectedFailures);
});

test('the camera is ready again when an interruption ends', async () => {
  const { onReady } = await renderCamera();
  nativeCamera.emit('interruptionEnded');
  expect(onReady).toHaveBeenCalledTimes(2);
});

test('requestPermission returns denied after a refusal that leaves the status not-determined', async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  expect(await cameraService.requestPermission()).toBe('denied');
});

test('getPermission returns denied for the status restricted', async () => {
  VisionCamera.cameraPermissionStatus = 'restricted';
  expect(await cameraService.getPermission()).toBe('denied');
});
