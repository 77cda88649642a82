import type { Size } from '@/math/size';

/** An upright, unmirrored picture with tightly packed rows. */
export interface PixelFrame extends Size {
  timestampMs: number;
  /** 3 for RGB, 4 for RGBA. */
  channelCount: 3 | 4;
  data: Uint8Array;
}

/** Longer side, in pixels, that frames are scaled down to before tracking. */
export const MAX_FRAME_SIZE = 512;
