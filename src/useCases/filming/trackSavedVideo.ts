import { decodeKeypoints, encodeKeypoints } from '@/database/keypointRecord';
import type { FilmingSetup } from '@/exercises/identifiers';
import type { PoseSequence } from '@/pose/poseSequence';
import { trackVideo } from '@/pose/trackVideo';
import type { Services } from '@/services/services';
import { probeDurationMs } from './videoFiles';

export interface TrackingOptions {
  /** fraction runs from 0 to 1 while a video is decoded. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

type TrackingResult =
  | { outcome: 'tracked'; sequence: PoseSequence }
  | { outcome: 'cancelled' | 'videoUnreadable' | 'modelUnavailable' };

/** Returns keypoints at stored precision, so that a report always matches its saved keypoints. */
export async function trackSavedVideo(
  services: Services,
  { uri, setup, onProgress, signal }: TrackingOptions & { uri: string; setup: FilmingSetup },
): Promise<TrackingResult> {
  const durationMs = await probeDurationMs(services, uri);
  if (durationMs === null) return { outcome: 'videoUnreadable' };
  const model = await services.loadPoseModel().catch(() => null);
  if (!model) return { outcome: 'modelUnavailable' };
  const sequence = await trackVideo({
    setup,
    model,
    durationMs,
    onProgress,
    decodeFrames: (sampling, onFrame) =>
      services.videoDecoder.decodeFrames({ ...sampling, uri, signal }, onFrame),
  }).catch(() => null);
  if (signal?.aborted) return { outcome: 'cancelled' };
  if (!sequence) return { outcome: 'videoUnreadable' };
  return { outcome: 'tracked', sequence: decodeKeypoints(encodeKeypoints(sequence)) };
}
