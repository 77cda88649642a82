import { readFileSync } from 'node:fs';

import { compilePoseModel } from '@/dev/model/compilePoseModel';
import type { PoseModel } from '@/pose/poseModel';
import { loadNodeRuntime } from './loadNodeRuntime';
import { BUNDLED_MODEL_PATH } from './modelFiles';

let modelPromise: Promise<PoseModel> | undefined;

export function loadNodePoseModel(): Promise<PoseModel> {
  modelPromise ??= loadNodeRuntime().then(() => compilePoseModel(readFileSync(BUNDLED_MODEL_PATH)));
  return modelPromise;
}
