import type { Size } from '@/math/size';
import type { PixelFrame } from '@/pose/pixelFrame';

/** Returns a canvas for a picture of sourceSize, with the even sides that H.264 requires. */
export function createFrameContext(
  sourceSize: Size,
  maxSize: number,
): OffscreenCanvasRenderingContext2D {
  const scale = Math.min(1, maxSize / Math.max(sourceSize.width, sourceSize.height));
  const scaleSide = (length: number): number => 2 * Math.floor(Math.round(length * scale) / 2);
  const canvas = new OffscreenCanvas(scaleSide(sourceSize.width), scaleSide(sourceSize.height));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`getContext("2d") is null for ${canvas.width}×${canvas.height}.`);
  context.imageSmoothingQuality = 'high';
  return context;
}

export function readCanvasFrame(
  context: OffscreenCanvasRenderingContext2D,
  timestampMs: number,
): PixelFrame {
  const { width, height } = context.canvas;
  const data = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
  return { width, height, timestampMs, channelCount: 4, data };
}

/** Resizes canvas to frame, which must be RGBA. */
export function drawCanvasFrame(canvas: HTMLCanvasElement, frame: PixelFrame): void {
  const { width, height, data } = frame;
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  const image = new ImageData(new Uint8ClampedArray(data), width, height);
  canvas.getContext('2d')?.putImageData(image, 0, 0);
}
