import { MAX_FRAME_SIZE } from '@/pose/pixelFrame';
import { createFrameContext, readCanvasFrame } from '../video/canvasFrames';
import { FRAME_INTERVAL_MS } from '../video/VideoFileWriter';
import type { FrameSource } from './frameSource';
import { waitUntilTime } from './waitUntilTime';

export async function openWebcamSource(): Promise<FrameSource> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: true });
  const video = Object.assign(document.createElement('video'), { srcObject: stream, muted: true });
  await video.play();
  const size = { width: video.videoWidth, height: video.videoHeight };
  const context = createFrameContext(size, MAX_FRAME_SIZE);
  return {
    isLive: true,
    minDurationMs: 0,
    isInterrupted: false,
    async *readFrames() {
      const startedAtMs = Date.now();
      for (let timestampMs = 0; ; timestampMs = Date.now() - startedAtMs) {
        context.drawImage(video, 0, 0, context.canvas.width, context.canvas.height);
        yield readCanvasFrame(context, timestampMs);
        await waitUntilTime(startedAtMs + timestampMs + FRAME_INTERVAL_MS);
      }
    },
    dispose: () => stream.getTracks().forEach((track) => track.stop()),
  };
}
