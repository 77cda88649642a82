import type { DecodeRequest, VideoDecoder, VideoPicker } from '@/services/video';
import { getControls, waitWhile } from '../controls/previewControls';
import { pickBrowserFile } from '../fakes/pickBrowserFile';
import { readBlobChunk } from '../fakes/readBlobChunk';
import { PreviewVideoStorage } from './PreviewVideoStorage';
import { readVideoDurationMs, readVideoFrames } from './readVideoFile';

const readBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

/** Pauses a request that lies in the second half of the video. */
async function waitWhilePaused({ timesMs, signal }: DecodeRequest, file: Blob): Promise<void> {
  if (!getControls().isDecodingPaused) return;
  const isPastMiddle = (timesMs[0] ?? 0) >= (await readVideoDurationMs(file)) / 2;
  await waitWhile(() => isPastMiddle && getControls().isDecodingPaused && !signal?.aborted);
}

const videoDecoder: VideoDecoder = {
  async probeVideo(uri) {
    return { durationMs: await readVideoDurationMs(await readBlob(uri)) };
  },
  async decodeFrames(request, onFrame) {
    const file = await readBlob(request.uri);
    await waitWhilePaused(request, file);
    for await (const frame of readVideoFrames(file, request)) {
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
    return {
      uri,
      byteCount: file.size,
      readChunk: (offset, byteCount) => readBlobChunk(file, offset, byteCount),
      discard: async () => URL.revokeObjectURL(uri),
    };
  },
};

export function createPreviewVideoServices(): {
  videoStorage: PreviewVideoStorage;
  videoDecoder: VideoDecoder;
  videoPicker: VideoPicker;
} {
  return { videoStorage: new PreviewVideoStorage(), videoDecoder, videoPicker };
}
