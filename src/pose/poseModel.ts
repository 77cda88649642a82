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
