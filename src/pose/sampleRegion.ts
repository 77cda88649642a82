import type { PixelFrame } from './pixelFrame';
import { INPUT_SIZE } from './poseModel';
import type { Region } from './region';

/** Keeps a rounding error at the frame's edge from reading the next row. */
const EDGE_MARGIN = 1e-6;

/** Returns the range of columns in which start + column × step lies within 0..limit. */
function clipColumns(start: number, step: number, limit: number): [number, number] {
  'worklet';
  const low = EDGE_MARGIN - start;
  const high = limit - EDGE_MARGIN - start;
  if (step === 0) return low <= 0 && high >= 0 ? [0, INPUT_SIZE] : [0, 0];
  const first = Math.ceil(Math.min(low / step, high / step));
  const last = Math.floor(Math.max(low / step, high / step));
  return [Math.max(0, first), Math.min(INPUT_SIZE, last + 1)];
}

/**
 * Fills input with region as the model expects it: RGB in 0..1, black outside the frame.
 * This is the hottest loop on the phone, so it takes the nearest pixel and clips each row once.
 */
export function sampleRegion(frame: PixelFrame, region: Region, input: Float32Array): void {
  'worklet';
  const { width, height, channelCount, data } = frame;
  const stepX = (Math.cos(region.rotation) * region.size) / INPUT_SIZE;
  const stepY = (Math.sin(region.rotation) * region.size) / INPUT_SIZE;
  const halfSpan = (INPUT_SIZE - 1) / 2;

  input.fill(0);
  for (let row = 0; row < INPUT_SIZE; row++) {
    const rowX = region.centerX - halfSpan * stepX - (row - halfSpan) * stepY;
    const rowY = region.centerY - halfSpan * stepY + (row - halfSpan) * stepX;
    const [firstInX, endInX] = clipColumns(rowX, stepX, width);
    const [firstInY, endInY] = clipColumns(rowY, stepY, height);
    const firstColumn = Math.max(firstInX, firstInY);
    const endIndex = (row * INPUT_SIZE + Math.min(endInX, endInY)) * 3;

    let x = rowX + firstColumn * stepX;
    let y = rowY + firstColumn * stepY;
    for (let index = (row * INPUT_SIZE + firstColumn) * 3; index < endIndex; index += 3) {
      const source = ((y | 0) * width + (x | 0)) * channelCount;
      input[index] = data[source]! / 255;
      input[index + 1] = data[source + 1]! / 255;
      input[index + 2] = data[source + 2]! / 255;
      x += stepX;
      y += stepY;
    }
  }
}
