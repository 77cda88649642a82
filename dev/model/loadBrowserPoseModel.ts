import { Asset } from 'expo-asset';

import poseModelAssetId from '@/assets/models/pose_landmark_full.tflite';
import type { PoseModel } from '@/pose/poseModel';
import { compilePoseModel } from './compilePoseModel';
import { loadBrowserRuntime } from './loadBrowserRuntime';

let modelPromise: Promise<PoseModel> | undefined;

export function loadBrowserPoseModel(): Promise<PoseModel> {
  modelPromise ??= loadBrowserRuntime().then(() =>
    compilePoseModel(Asset.fromModule(poseModelAssetId).uri),
  );
  return modelPromise;
}

/** Inference blocks the page, so this model first lets it draw and handle input. */
export async function loadYieldingPoseModel(): Promise<PoseModel> {
  const model = await loadBrowserPoseModel();
  return {
    async runInference(input) {
      await new Promise((resolve) => setTimeout(resolve));
      return model.runInference(input);
    },
  };
}
