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
