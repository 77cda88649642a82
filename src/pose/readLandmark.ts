import { HEATMAP_SIZE, INPUT_SIZE, LANDMARK_COUNT, type PoseModelOutputs } from './poseModel';
import type { Region } from './region';

const LANDMARK_STRIDE = 5;
const VISIBILITY_OFFSET = 3;
const PIXELS_PER_CELL = INPUT_SIZE / HEATMAP_SIZE;

// The window and the threshold are those of MediaPipe's RefineLandmarksFromHeatmap.
const WINDOW_RADIUS = 3;
const MIN_REFINEMENT_PEAK = 0.5;

export interface Landmark {
  /** Horizontal position. x and y are in frame pixels. */
  x: number;
  y: number;
  visibility: number;
  /** Highest heatmap value near the landmark: how well the picture supports its position. */
  peak: number;
}

function computeSigmoid(logit: number): number {
  'worklet';
  return 1 / (1 + Math.exp(-logit));
}

/** Moves (x, y), in input pixels, to the weighted mean of the heatmap around it. */
function refinePosition(
  heatmap: Float32Array,
  landmarkIndex: number,
  x: number,
  y: number,
): { x: number; y: number; peak: number } {
  'worklet';
  const centerColumn = Math.floor(x / PIXELS_PER_CELL);
  const centerRow = Math.floor(y / PIXELS_PER_CELL);
  const firstColumn = Math.max(0, centerColumn - WINDOW_RADIUS);
  const lastColumn = Math.min(HEATMAP_SIZE - 1, centerColumn + WINDOW_RADIUS);
  const lastRow = Math.min(HEATMAP_SIZE - 1, centerRow + WINDOW_RADIUS);

  let weightSum = 0;
  let columnSum = 0;
  let rowSum = 0;
  let peak = 0;
  for (let row = Math.max(0, centerRow - WINDOW_RADIUS); row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const cell = row * HEATMAP_SIZE + column;
      const weight = computeSigmoid(heatmap[cell * LANDMARK_COUNT + landmarkIndex]!);
      weightSum += weight;
      columnSum += weight * column;
      rowSum += weight * row;
      if (weight > peak) peak = weight;
    }
  }
  if (peak < MIN_REFINEMENT_PEAK) return { x, y, peak };
  const scale = PIXELS_PER_CELL / weightSum;
  return { x: columnSum * scale, y: rowSum * scale, peak };
}

/** Reads one landmark from the outputs of an inference on region. */
export function readLandmark(
  outputs: PoseModelOutputs,
  region: Region,
  landmarkIndex: number,
): Landmark {
  'worklet';
  const { landmarks, heatmap } = outputs;
  const start = landmarkIndex * LANDMARK_STRIDE;
  const refined = refinePosition(heatmap, landmarkIndex, landmarks[start]!, landmarks[start + 1]!);
  const offsetX = (refined.x / INPUT_SIZE - 0.5) * region.size;
  const offsetY = (refined.y / INPUT_SIZE - 0.5) * region.size;
  const cosine = Math.cos(region.rotation);
  const sine = Math.sin(region.rotation);
  return {
    x: region.centerX + offsetX * cosine - offsetY * sine,
    y: region.centerY + offsetX * sine + offsetY * cosine,
    visibility: computeSigmoid(landmarks[start + VISIBILITY_OFFSET]!),
    peak: refined.peak,
  };
}
