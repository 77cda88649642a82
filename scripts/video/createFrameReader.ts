import { MAX_LOOKBACK } from '@/pose/frameWindow';
import type { PixelFrame } from '@/pose/pixelFrame';
import { SAVED_VIDEO_FRAME_RATE } from '@/pose/trackVideo';

/** The half millisecond absorbs the rounding of both sample times and timestamps. */
function getSampleIndex(timeMs: number): number {
  return Math.floor(((timeMs + 0.5) * SAVED_VIDEO_FRAME_RATE) / 1000);
}

/**
 * Gives trackVideo access by time to a stream that only runs forward, by keeping one window of it.
 * A time without a frame of its own gets the latest frame before it.
 */
export function createFrameReader(
  stream: AsyncIterator<PixelFrame, void>,
): (timesMs: number[]) => Promise<(PixelFrame | null)[]> {
  const frames: PixelFrame[] = [];

  async function readFrame(timeMs: number): Promise<PixelFrame | null> {
    const sampleIndex = getSampleIndex(timeMs);
    while (frames.length === 0 || getSampleIndex(frames.at(-1)!.timestampMs) < sampleIndex) {
      const { done, value } = await stream.next();
      if (done) break;
      frames.push(value);
      if (frames.length > MAX_LOOKBACK + 2) frames.shift();
    }
    return frames.findLast((frame) => getSampleIndex(frame.timestampMs) <= sampleIndex) ?? null;
  }

  return async (timesMs) => {
    const requestedFrames = [];
    for (const timeMs of timesMs) requestedFrames.push(await readFrame(timeMs));
    return requestedFrames;
  };
}
