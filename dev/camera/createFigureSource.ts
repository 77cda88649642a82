import { Skia } from '@shopify/react-native-skia';

import { planVideoSampling } from '@/pose/trackVideo';
import { createSceneRenderer } from '../figure/sceneRenderer';
import { createFigureSet, type FigureSetOptions } from './createFigureSet';
import type { FrameSource } from './frameSource';

/** Duration of the empty scene; it exceeds the timeout that ends a hands-free set. */
const HANDS_FREE_LEAD_OUT_MS = 25_000;

/** Films the app's own figure. Each frame depends on its timestamp alone. */
export function createFigureSource(options: FigureSetOptions): FrameSource {
  const set = createFigureSet(options);
  const renderer = createSceneRenderer(Skia, set);
  const roomRenderer = createSceneRenderer(Skia, createFigureSet({ ...options, script: null }));
  const isInterrupted = options.script?.isInterrupted ?? false;
  const leadOutMs = options.isHandsFree && !isInterrupted ? HANDS_FREE_LEAD_OUT_MS : 0;
  const { timesMs } = planVideoSampling(set.durationMs + leadOutMs);
  return {
    isLive: false,
    minDurationMs: set.durationMs,
    isInterrupted,
    async *readFrames() {
      for (const timeMs of timesMs) {
        yield (timeMs < set.durationMs ? renderer : roomRenderer).renderFrame(timeMs);
      }
    },
    dispose() {
      renderer.dispose();
      roomRenderer.dispose();
    },
  };
}
