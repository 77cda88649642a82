import type { FrameSize } from './poseSequence';

/** An upright, unmirrored picture with tightly packed rows. */
export interface PixelFrame extends FrameSize {
  timestampMs: number;
  /** 3 for RGB, 4 for RGBA. */
  channelCount: 3 | 4;
  data: Uint8Array;
}
