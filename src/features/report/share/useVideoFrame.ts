import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { createFrameImage } from '../comparison/createFrameImage';
import { CARD_PIXEL_RATIO, CARD_SIZE } from './cardCanvas';

/** A drag requests a frame only once it rests for this long, since each frame costs a seek. */
const DEBOUNCE_MS = 120;

interface VideoFrame {
  timeMs: number;
  /** Null when the frame could not be decoded. */
  image: SkImage | null;
}

/** Returns the last decoded frame, which lags behind timeMs. A null uri decodes nothing. */
export function useVideoFrame(uri: string | null, timeMs: number): VideoFrame | null {
  const { logger, videoDecoder } = useServices();
  const [frame, setFrame] = useState<VideoFrame | null>(null);

  useEffect(() => {
    if (uri === null) return;
    const controller = new AbortController();
    const { signal } = controller;
    const decodeFrame = async (): Promise<void> => {
      const { durationMs } = await videoDecoder.probeVideo(uri);
      const timesMs = [Math.min(Math.round(timeMs), durationMs - 1)];
      const maxSize = CARD_SIZE.height * CARD_PIXEL_RATIO;
      await videoDecoder.decodeFrames({ uri, timesMs, maxSize, signal }, async (pixels) => {
        if (!signal.aborted) setFrame({ timeMs, image: createFrameImage(pixels) });
      });
    };
    const handleError = (error: unknown): void => {
      if (signal.aborted) return;
      logger.logError('decodeCardFrame', error);
      setFrame({ timeMs, image: null });
    };
    const timer = setTimeout(() => void decodeFrame().catch(handleError), DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [logger, videoDecoder, uri, timeMs]);

  useEffect(() => () => frame?.image?.dispose(), [frame]);
  return frame;
}
