import { readFileSync } from 'node:fs';

import { compileModel } from '@/dev/model/compilePoseModel';
import { INPUT_LENGTH } from '@/pose/poseModel';
import { loadNodePoseModel } from './loadNodePoseModel';
import { buildBundledModel, BUNDLED_MODEL_PATH, ORIGINAL_MODEL_PATH } from './modelFiles';
import { removeModelOutput } from './removeModelOutput';

const toBuffer = (values) => Buffer.from(values.buffer, values.byteOffset, values.byteLength);

test('the committed model equals the output of npm run model', () => {
  expect(readFileSync(BUNDLED_MODEL_PATH).equals(buildBundledModel())).toBe(true);
});

test('the bundled model returns the same bytes as the original for each remaining output', async () => {
  const input = Float32Array.from({ length: INPUT_LENGTH }, (_, index) => (index % 251) / 251);
  const outputs = await (await loadNodePoseModel()).runInference(input);
  const runOriginalModel = await compileModel(readFileSync(ORIGINAL_MODEL_PATH));
  const [landmarks, poseFlag, , heatmap, worldLandmarks] = await runOriginalModel(input);

  const differingNames = Object.entries({ landmarks, poseFlag, heatmap, worldLandmarks })
    .filter(([name, expected]) => !toBuffer(outputs[name]).equals(toBuffer(expected)))
    .map(([name]) => name);
  expect(differingNames).toEqual([]);
});

test('removeModelOutput rejects an unknown outputName', () => {
  expect(() => removeModelOutput(readFileSync(ORIGINAL_MODEL_PATH), 'mask')).toThrow(
    'model has no output named mask.',
  );
});
