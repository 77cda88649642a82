import { loadAndCompile, Tensor } from '@litertjs/core';

import { INPUT_SIZE, type PoseModel, toPoseModelOutputs } from '@/pose/poseModel';

const INPUT_SHAPE = [1, INPUT_SIZE, INPUT_SIZE, 3];

export type RunModel = (input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

/** source is the URL or the bytes of a BlazePose .tflite file. loadLiteRt must have resolved. */
export async function compileModel(source: string | Uint8Array): Promise<RunModel> {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  return async (input) => {
    // Tensors live in WebAssembly memory, which is not garbage-collected.
    const inputTensor = new Tensor(input, INPUT_SHAPE);
    const outputTensors = await model.run([inputTensor]).finally(() => inputTensor.delete());
    const outputs = outputTensors.map((tensor) => tensor.toTypedArray() as Float32Array);
    outputTensors.forEach((tensor) => tensor.delete());
    return outputs;
  };
}

/** source is the URL or the bytes of the bundled model. */
export async function compilePoseModel(source: string | Uint8Array): Promise<PoseModel> {
  const runModel = await compileModel(source);
  return { runInference: async (input) => toPoseModelOutputs(await runModel(input)) };
}
