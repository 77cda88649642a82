import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import {
  loadTensorflowModel,
  type TensorflowModelDelegate,
  type TfliteModel,
} from 'react-native-fast-tflite';

import modelAssetId from '@/assets/models/pose_landmark_full.tflite';
import { createTaskQueue } from '@/concurrency/createTaskQueue';
import {
  INPUT_LENGTH,
  type PoseModel,
  type PoseModelOutputs,
  toPoseModelOutputs,
} from '@/pose/poseModel';
import { deviceLogger } from './deviceLogger';
import { hasGpuCrashed, watchForGpuCrash } from './gpuCrashMarker';

const ACCELERATOR: TensorflowModelDelegate = Platform.OS === 'ios' ? 'core-ml' : 'android-gpu';

async function loadInterpreter(delegates: TensorflowModelDelegate[]): Promise<TfliteModel> {
  // fast-tflite cannot open an Android resource name; expo-asset copies the bundled file to a URL.
  const { localUri } = await Asset.fromModule(modelAssetId).downloadAsync();
  if (localUri === null) throw new Error('The pose model asset has localUri=null.');
  return loadTensorflowModel({ url: localUri }, delegates);
}

async function runInterpreter(
  interpreter: TfliteModel,
  input: Float32Array<ArrayBuffer>,
): Promise<PoseModelOutputs> {
  const buffers = await interpreter.run([input.buffer]);
  // The next run overwrites these buffers from another thread.
  return toPoseModelOutputs(buffers.map((buffer) => new Float32Array(buffer).slice()));
}

async function loadAcceleratedInterpreter(): Promise<TfliteModel> {
  if (ACCELERATOR === 'android-gpu') {
    if (hasGpuCrashed()) throw new Error(`An earlier launch crashed with delegate=${ACCELERATOR}.`);
    watchForGpuCrash();
  }
  const interpreter = await loadInterpreter([ACCELERATOR]);
  // A delegate can load and still fail: Android's OpenGL backend fails on every thread but the one
  // that created it, and half precision can overflow. run uses another thread, as the camera will.
  const { landmarks } = await runInterpreter(interpreter, new Float32Array(INPUT_LENGTH));
  if (!landmarks.every(Number.isFinite)) {
    throw new Error(`delegate=${ACCELERATOR} returned non-finite landmarks.`);
  }
  return interpreter;
}

/** Loads the interpreter for the camera's frame thread. */
export function loadLiveInterpreter(): Promise<TfliteModel> {
  return loadAcceleratedInterpreter().catch((error: unknown) => {
    deviceLogger.logError(`loadInterpreter(delegate=${ACCELERATOR})`, error);
    return loadInterpreter([]);
  });
}

/**
 * Loads the model for saved videos. An interpreter is not thread-safe, so this one is not the
 * camera's; it runs on the CPU because it is also the fallback when live tracking has failed.
 */
export async function loadPoseModel(): Promise<PoseModel> {
  const interpreter = await loadInterpreter([]);
  const enqueueTask = createTaskQueue();
  return { runInference: (input) => enqueueTask(() => runInterpreter(interpreter, input)) };
}
