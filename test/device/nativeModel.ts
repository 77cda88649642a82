import { HEATMAP_SIZE, INPUT_LENGTH, LANDMARK_COUNT } from '@/pose/poseModel';

const OUTPUT_LENGTHS = [
  LANDMARK_COUNT * 5,
  1,
  HEATMAP_SIZE * HEATMAP_SIZE * LANDMARK_COUNT,
  LANDMARK_COUNT * 3,
];

/**
 * Follows HybridTfliteModel.cpp: one input tensor, copied on the call, and reused output buffers.
 * Every output value is the input's first value plus outputOffset, so it never finds a person.
 */
export function createMockInterpreter(delegates = [], outputOffset = 0) {
  const outputs = OUTPUT_LENGTHS.map((length) => new Float32Array(length));
  const inputTensor = new Float32Array(INPUT_LENGTH);
  const invoke = () => outputs.map((output) => output.fill(inputTensor[0] + outputOffset).buffer);
  return {
    delegates,
    runSync([buffer]) {
      inputTensor.set(new Float32Array(buffer));
      return invoke();
    },
    async run([buffer]) {
      inputTensor.set(new Float32Array(buffer));
      await new Promise((resolve) => setTimeout(resolve));
      return invoke();
    },
  };
}

export const fastTflite = {
  loadTensorflowModel: jest.fn(async (_, delegates) => createMockInterpreter(delegates)),
};

export const MODEL_URL = 'file:///mock/cache/model.tflite';

export const expoAsset = {
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: MODEL_URL }) }) },
};
