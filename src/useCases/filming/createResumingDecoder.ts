import { isStorageFullError } from '@/domain/errorCategory';
import type { PixelFrame } from '@/pose/pixelFrame';
import type { TrackVideoOptions } from '@/pose/trackVideo';
import type { Services } from '@/services/services';
import type { DecodeRequest } from '@/services/video';

/** A video with more undecodable frames in a row than this is unreadable, not damaged in one spot. */
const MAX_CONSECUTIVE_FAILURES = 4;

/** Decoding cannot continue. cause is the decoder's last error, which has been logged. */
export class DecoderError extends Error {}

/**
 * Returns a decodeFrames for trackVideo. After a failed request it asks for each remaining frame
 * alone, since a phone fails a whole batch for one frame, and gives null for a frame that fails again.
 */
export function createResumingDecoder(
  { videoDecoder, logger }: Pick<Services, 'videoDecoder' | 'logger'>,
  source: Pick<DecodeRequest, 'uri' | 'signal'>,
): TrackVideoOptions['decodeFrames'] {
  let failureCount = 0;

  return async ({ timesMs, maxSize }) => {
    if (source.signal?.aborted) return [];
    const frames: (PixelFrame | null)[] = [];

    /** Appends to frames what the decoder delivers, and returns whether it succeeded. */
    async function requestFrames(requestedMs: number[]): Promise<boolean> {
      try {
        await videoDecoder.decodeFrames(
          { ...source, timesMs: requestedMs, maxSize },
          async (frame) => {
            frames.push(frame);
            failureCount = 0;
          },
        );
        return true;
      } catch (cause) {
        logger.logError('decodeFrames', cause);
        if (!isStorageFullError(cause) && ++failureCount <= MAX_CONSECUTIVE_FAILURES + 1)
          return false;
        throw new DecoderError(`decodeFrames failed at timeMs=${requestedMs[0]}.`, { cause });
      }
    }

    if (await requestFrames(timesMs)) return frames;
    for (const timeMs of timesMs.slice(frames.length)) {
      if (!(await requestFrames([timeMs]))) frames.push(null);
    }
    return frames;
  };
}
