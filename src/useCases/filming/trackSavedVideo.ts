import { decodeKeypoints, encodeKeypoints } from '@/database/keypointRecord';
import { isStorageFullError } from '@/domain/errorCategory';
import { getAnalysisSetup, type FilmingSetup } from '@/domain/filmingSetup';
import type { PoseSequence } from '@/pose/poseSequence';
import { trackVideo } from '@/pose/trackVideo';
import { createErrorHandler } from '@/services/logger';
import type { Services } from '@/services/services';
import { createResumingDecoder, DecoderError } from './createResumingDecoder';
import { probeDurationMs } from './videoFiles';

export interface TrackingOptions {
  /** fraction runs from 0 to 1 while a video is decoded. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export type TrackingFailure =
  'cancelled' | 'videoUnreadable' | 'modelUnavailable' | 'trackingError' | 'storageFull';

type TrackingResult = { outcome: 'tracked'; sequence: PoseSequence } | { outcome: TrackingFailure };

/** Returns keypoints at stored precision, so that a report always matches its saved keypoints. */
export async function trackSavedVideo(
  services: Services,
  { uri, setup, onProgress, signal }: TrackingOptions & { uri: string; setup: FilmingSetup },
): Promise<TrackingResult> {
  const durationMs = await probeDurationMs(services, uri);
  if (durationMs === null) return { outcome: 'videoUnreadable' };
  const model = await services
    .loadPoseModel()
    .catch(createErrorHandler(services.logger, 'loadPoseModel'));
  if (!model) return { outcome: 'modelUnavailable' };
  // The first window is decoded before any of it is tracked, which can take seconds.
  onProgress?.(0);
  try {
    const sequence = await trackVideo({
      setup: getAnalysisSetup(setup),
      model,
      durationMs,
      decodeFrames: createResumingDecoder(services, { uri, signal }),
      onProgress(fraction) {
        if (signal?.aborted) throw new Error('signal was aborted.');
        onProgress?.(fraction);
      },
    });
    // The last request can be aborted after the last onProgress, and then lacks frames.
    if (signal?.aborted) return { outcome: 'cancelled' };
    return { outcome: 'tracked', sequence: decodeKeypoints(encodeKeypoints(sequence)) };
  } catch (error) {
    if (signal?.aborted) return { outcome: 'cancelled' };
    if (error instanceof DecoderError) {
      // The phone's decoder writes each frame to a temporary file.
      return { outcome: isStorageFullError(error.cause) ? 'storageFull' : 'videoUnreadable' };
    }
    services.logger.logError('trackVideo', error);
    return { outcome: 'trackingError' };
  }
}
