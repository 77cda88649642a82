import type { DecodeRequest, VideoDecoder, VideoPicker } from '@/services/video';
import { getControls, waitWhile } from '../controls/previewControls';
import { pickBrowserFile } from '../fakes/pickBrowserFile';
import { PreviewVideoStorage } from './PreviewVideoStorage';
import { readVideoDurationMs, readVideoFrames } from './readVideoFile';

const readBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

async function waitWhilePaused(
  { timesMs, signal }: DecodeRequest,
  timestampMs: number,
): Promise<void> {
  const isPastMiddle = timestampMs > (timesMs[timesMs.length >> 1] ?? 0);
  await waitWhile(() => isPastMiddle && getControls().isDecodingPaused && !signal?.aborted);
}

const videoDecoder: VideoDecoder = {
  async probeVideo(uri) {
    return { durationMs: await readVideoDurationMs(await readBlob(uri)) };
  },
  async decodeFrames(request, onFrame) {
    for await (const frame of readVideoFrames(await readBlob(request.uri), request)) {
      // Inference blocks the page, so each frame first lets it draw and handle input.
      await new Promise((resolve) => setTimeout(resolve));
      await waitWhilePaused(request, frame.timestampMs);
      if (request.signal?.aborted) return;
      await onFrame(frame);
    }
  },
};

const videoPicker: VideoPicker = {
  async pickVideo() {
    const file = await pickBrowserFile('video/*');
    if (!file) return null;
    const uri = URL.createObjectURL(file);
    return { uri, byteCount: file.size, discard: async () => URL.revokeObjectURL(uri) };
  },
};

export function createPreviewVideoServices(): {
  videoStorage: PreviewVideoStorage;
  videoDecoder: VideoDecoder;
  videoPicker: VideoPicker;
} {
  return { videoStorage: new PreviewVideoStorage(), videoDecoder, videoPicker };
}
