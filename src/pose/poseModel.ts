/** Side of the model's square input, in pixels. */
export const INPUT_SIZE = 256;
export const INPUT_LENGTH = INPUT_SIZE * INPUT_SIZE * 3;
export const HEATMAP_SIZE = 64;
export const LANDMARK_COUNT = 39;

/** Lengths of the bundled model's outputs, in its order. */
const OUTPUT_LENGTHS = [
  LANDMARK_COUNT * 5,
  1,
  HEATMAP_SIZE * HEATMAP_SIZE * LANDMARK_COUNT,
  LANDMARK_COUNT * 3,
].join();

export interface PoseModelOutputs {
  /** 39 rows of x, y, z in input pixels, then visibility and presence logits. */
  landmarks: Float32Array;
  /** One value in 0..1. */
  poseFlag: Float32Array;
  /** 64×64×39 logits. */
  heatmap: Float32Array;
  /** 39 rows of x, y, z in meters, with the origin at the hips. */
  worldLandmarks: Float32Array;
}

export interface PoseModel {
  /** input is 256×256 RGB in 0..1. The next call may overwrite the returned arrays. */
  runInference(input: Float32Array<ArrayBuffer>): Promise<PoseModelOutputs>;
}

/** Names the output list of the bundled model. */
export function toPoseModelOutputs(outputs: readonly Float32Array[]): PoseModelOutputs {
  'worklet';
  const [landmarks, poseFlag, heatmap, worldLandmarks] = outputs;
  const lengths = outputs.map((output) => output.length).join();
  if (!landmarks || !poseFlag || !heatmap || !worldLandmarks || lengths !== OUTPUT_LENGTHS) {
    throw new Error(`outputs have lengths [${lengths}]; expected [${OUTPUT_LENGTHS}].`);
  }
  return { landmarks, poseFlag, heatmap, worldLandmarks };
}
