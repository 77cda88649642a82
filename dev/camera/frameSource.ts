import type { PixelFrame } from '@/pose/pixelFrame';

/** The source of the preview camera's frames. */
export interface FrameSource {
  /** A live source moves before Record. Any other holds its first frame until then. */
  isLive: boolean;
  /** An earlier Stop takes effect at this video time, so that the report is always the same. */
  minDurationMs: number;
  /** The system ends the recording after the last frame. */
  isInterrupted: boolean;
  /** Yields RGBA frames, with timestamps from 0. */
  readFrames(): AsyncGenerator<PixelFrame>;
  dispose(): void;
}
