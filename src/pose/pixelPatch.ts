import type { PixelFrame } from './pixelFrame';

/** Samples per side of a patch. */
export const PATCH_SIDE = 8;
/** Change of a sample, in 8-bit levels, that sensor noise and compression cause. */
const NOISE_LEVEL = 1;
/** Added to the contrast, so that noise on a plain wall is not read as movement. */
const MIN_CONTRAST = 3;

export interface PatchLayout {
  centerX: number;
  centerY: number;
  /** Distance between samples. All three values are in frame pixels. */
  spacing: number;
}

/** A small, sparsely sampled square of a frame, against which later frames are compared. */
export interface PixelPatch extends PatchLayout {
  levels: number[];
  /** Mean difference between neighboring samples, plus MIN_CONTRAST. */
  contrast: number;
}

/** Each sample is the mean green level of 2×2 pixels. Samples outside the frame repeat its edge. */
function readLevels(frame: PixelFrame, { centerX, centerY, spacing }: PatchLayout): number[] {
  'worklet';
  const { width, height, channelCount, data } = frame;
  const rowLength = width * channelCount;
  const listOffsets = (center: number, limit: number, stride: number): number[] =>
    Array.from({ length: PATCH_SIDE }, (_, index) => {
      const position = Math.round(center + (index - (PATCH_SIDE - 1) / 2) * spacing);
      return Math.max(0, Math.min(limit - 2, position)) * stride;
    });
  const columnOffsets = listOffsets(centerX, width, channelCount);
  const rowOffsets = listOffsets(centerY, height, rowLength);

  const levels: number[] = [];
  for (let row = 0; row < PATCH_SIDE; row++) {
    for (let column = 0; column < PATCH_SIDE; column++) {
      const upper = rowOffsets[row]! + columnOffsets[column]! + 1;
      const lower = upper + rowLength;
      const sum =
        data[upper]! + data[upper + channelCount]! + data[lower]! + data[lower + channelCount]!;
      levels.push(sum / 4);
    }
  }
  return levels;
}

export function samplePatch(frame: PixelFrame, layout: PatchLayout): PixelPatch {
  'worklet';
  const levels = readLevels(frame, layout);
  let differenceSum = 0;
  for (let row = 0; row < PATCH_SIDE - 1; row++) {
    for (let column = 0; column < PATCH_SIDE - 1; column++) {
      const index = row * PATCH_SIDE + column;
      differenceSum +=
        Math.abs(levels[index + 1]! - levels[index]!) +
        Math.abs(levels[index + PATCH_SIDE]! - levels[index]!);
    }
  }
  const contrast = differenceSum / (2 * (PATCH_SIDE - 1) ** 2) + MIN_CONTRAST;
  return { ...layout, levels, contrast };
}

/**
 * Returns roughly how far the content of patch has moved in frame, in sample spacings, up to about 1.
 * The change is divided by the contrast, so that dark clothes in a dark gym hide no movement.
 */
export function measurePatchShift(patch: PixelPatch, frame: PixelFrame): number {
  'worklet';
  const levels = readLevels(frame, patch);
  let changeSum = 0;
  for (let index = 0; index < levels.length; index++) {
    const change = Math.abs(levels[index]! - patch.levels[index]!);
    if (change > NOISE_LEVEL) changeSum += change - NOISE_LEVEL;
  }
  return changeSum / levels.length / patch.contrast;
}
