import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { INPUT_LENGTH } from '@/pose/poseModel';
import { resetAppState, setAppState } from '@/test/device/nativeAppState';
import { createMockInterpreter, MODEL_URL } from '@/test/device/nativeModel';
import { silenceWarnings, testOn } from '@/test/device/platformTests';
import { cacheResult } from './cacheResult';
import { loadLiveInterpreter, loadPoseModel } from './loadModel';

jest.mock(
  'react-native-fast-tflite',
  () => jest.requireActual('@/test/device/nativeModel').fastTflite,
);
jest.mock('expo-asset', () => jest.requireActual('@/test/device/nativeModel').expoAsset);

beforeEach(() => {
  silenceWarnings();
  resetAppState();
  Paths.cache.list().forEach((entry) => entry.delete());
});

/** Ends the process without any event, and returns the delegates of the next launch. */
async function relaunch() {
  resetAppState();
  return (await loadLiveInterpreter()).delegates;
}

test("the live interpreter uses the platform's accelerator and a file URL", async () => {
  await loadLiveInterpreter();
  expect(loadTensorflowModel).toHaveBeenLastCalledWith({ url: MODEL_URL }, [
    Platform.OS === 'ios' ? 'core-ml' : 'android-gpu',
  ]);
});

test.each([
  ['does not load', () => Promise.reject(new Error('Failed to create TFLite interpreter!'))],
  ['does not run', async () => ({ run: () => Promise.reject(new Error('Wrong thread.')) })],
  ['returns NaN', async (_, delegates) => createMockInterpreter(delegates, NaN)],
])('the live interpreter uses the CPU when the accelerator %s', async (_, loadAccelerated) => {
  loadTensorflowModel.mockImplementationOnce(loadAccelerated);
  expect((await loadLiveInterpreter()).delegates).toEqual([]);
});

testOn('android', 'every launch after a crash in the foreground uses the CPU', async () => {
  await loadLiveInterpreter();
  expect(await relaunch()).toEqual([]);
  setAppState('background');
  expect(await relaunch()).toEqual([]);
});

testOn('android', 'a launch after an exit in the background keeps the GPU', async () => {
  await loadLiveInterpreter();
  setAppState('background');
  expect(await relaunch()).toEqual(['android-gpu']);
});

testOn('android', 'a crash after a return to the foreground is noticed', async () => {
  await loadLiveInterpreter();
  setAppState('background');
  setAppState('active');
  expect(await relaunch()).toEqual([]);
});

testOn('ios', 'a launch after a crash keeps Core ML', async () => {
  await loadLiveInterpreter();
  expect(await relaunch()).toEqual(['core-ml']);
});

test('overlapping inferences each get the outputs of their own input', async () => {
  const model = await loadPoseModel();
  const results = await Promise.all(
    [1, 2].map((value) => model.runInference(new Float32Array(INPUT_LENGTH).fill(value))),
  );
  expect(results.map(({ poseFlag }) => poseFlag[0])).toEqual([1, 2]);
});

test('a cached model loads once', async () => {
  const getModel = cacheResult(loadPoseModel);
  expect(await getModel()).toBe(await getModel());
});

test('a cached model loads again after a failure', async () => {
  const getModel = cacheResult(loadPoseModel);
  loadTensorflowModel.mockRejectedValueOnce(new Error('Out of memory.'));
  await expect(getModel()).rejects.toThrow('Out of memory.');
  await expect(getModel()).resolves.toBeDefined();
});
