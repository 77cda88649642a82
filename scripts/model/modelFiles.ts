import { readFileSync } from 'node:fs';
import path from 'node:path';

import { removeModelOutput } from './removeModelOutput';

const SEGMENTATION_OUTPUT_NAME = 'Identity_2';

export const ORIGINAL_MODEL_PATH = require.resolve('@mediapipe/pose/pose_landmark_full.tflite');
export const BUNDLED_MODEL_PATH = path.join(
  __dirname,
  '../../assets/models/pose_landmark_full.tflite',
);

/** Returns BlazePose without its segmentation mask, which the app never reads. */
export function buildBundledModel(): Uint8Array {
  return removeModelOutput(readFileSync(ORIGINAL_MODEL_PATH), SEGMENTATION_OUTPUT_NAME);
}
