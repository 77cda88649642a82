import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { MAX_FRAME_SIZE } from '@/pose/pixelFrame';
import { useServices } from '@/services/ServicesContext';
import { createFrameImage } from './createFrameImage';

/** Decoded images, keyed by timestamp in milliseconds. */
export type FrameImages = Record<number, SkImage>;

export interface FrameRequest {
  uri: string;
  /** Batches of timestamps in decoding order. Each batch is displayed as soon as it is decoded. */
  batchesMs: readonly (readonly number[])[];
}

export interface DecodedFrames {
  images: SharedValue<FrameImages>;
  /** Fraction of the frames that are decoded, from 0 to 1. */
  progress: number;
  hasFailed: boolean;
}

/** Holds one request's frames at a time: for two reps, 42 images of at most 640 px, about 40 MB. */
export function useDecodedFrames(request: FrameRequest): DecodedFrames {
  const { logger, videoDecoder } = useServices();
  const images = useSharedValue<FrameImages>({});
  const [status, setStatus] = useState({ request, progress: 0, hasFailed: false });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const { uri, batchesMs } = request;
    const decoded: FrameImages = {};
    const totalCount = new Set(batchesMs.flat()).size;
    const reportProgress = (decodedCount: number): void =>
      setStatus({ request, progress: decodedCount / totalCount, hasFailed: false });

    async function decodeBatch(batchMs: readonly number[], durationMs: number): Promise<void> {
      const pendingMs = [...new Set(batchMs)].filter((timeMs) => !decoded[timeMs]);
      pendingMs.sort((first, second) => first - second);
      // The last keypoints of a recording can be stamped just after its last frame.
      const timesMs = pendingMs.map((timeMs) => Math.min(timeMs, durationMs - 1));
      const sampling = { uri, timesMs, maxSize: MAX_FRAME_SIZE, signal };
      await videoDecoder.decodeFrames(sampling, async (frame) => {
        const timeMs = pendingMs.shift();
        if (signal.aborted || timeMs === undefined) return;
        reportProgress(Object.keys(decoded).length);
        decoded[timeMs] = createFrameImage(frame);
      });
    }

    async function decodeBatches(): Promise<void> {
      const { durationMs } = await videoDecoder.probeVideo(uri);
      for (const batchMs of batchesMs) {
        if (!signal.aborted) await decodeBatch(batchMs, durationMs);
        if (!signal.aborted) images.set({ ...decoded });
      }
      if (!signal.aborted) reportProgress(totalCount);
    }
    decodeBatches().catch((error: unknown) => {
      if (signal.aborted) return;
      logger.logError('decodeComparisonFrames', error);
      setStatus({ request, progress: 0, hasFailed: true });
    });

    return () => {
      controller.abort();
      const staleImages = Object.values(decoded);
      images.set({});
      // Runs on the UI thread after images.set, so that no draw call still uses the images.
      scheduleOnUI(() => staleImages.forEach((image) => image.dispose()));
    };
  }, [logger, videoDecoder, request, images]);

  return status.request === request
    ? { ...status, images }
    : { images, progress: 0, hasFailed: false };
}
