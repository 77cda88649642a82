import { Platform } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { INPUT_LENGTH } from '@/pose/poseModel';
import { createMockInterpreter, MODEL_URL } from '@/test/device/nativeModel';
import { silenceWarnings } from '@/test/device/platformTests';
import { cacheResult } from './cacheResult';
import { loadLiveInterpreter, loadPoseModel } from './loadModel';

jest.mock(
  'react-native-fast-tflite',
  () => jest.requireActual('@/test/device/nativeModel').fastTflite,
);
jest.mock('expo-asset', () => jest.requireActual('@/test/device/nativeModel').expoAsset);

beforeEach(silenceWarnings);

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
