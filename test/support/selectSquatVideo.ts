import { createDemonstrationSet } from '@/dev/figure/demonstrationSet';
import { createSceneRenderer } from '@/dev/figure/sceneRenderer';
import type { SkiaApi } from '@/ui/figure/figureRenderer';
import type { TestServices } from './createTestServices';

const SQUAT = createDemonstrationSet({
  profileId: 'bodyweight-squat',
  cameraAngle: 'side',
  repCount: 1,
  leadInMs: 400,
  leadOutMs: 400,
  repDurationMs: 1600,
});
const framesByTimeMs = new Map();

/** Makes the picker return a video of one squat from the side, for the real model to track. */
export function selectSquatVideo(services: TestServices, skia: SkiaApi, createdAtMs?: number) {
  const renderer = createSceneRenderer(skia, SQUAT);
  services.videoDecoder.renderFrame = (timeMs) => {
    if (!framesByTimeMs.has(timeMs)) {
      const frame = renderer.renderFrame(timeMs);
      framesByTimeMs.set(timeMs, { ...frame, data: frame.data.slice() });
    }
    return framesByTimeMs.get(timeMs);
  };
  services.videoPicker.selectVideo({ durationMs: SQUAT.durationMs, createdAtMs });
}
