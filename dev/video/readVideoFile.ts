import { ALL_FORMATS, BlobSource, Input, VideoSampleSink, type InputVideoTrack } from 'mediabunny';

import type { PixelFrame } from '@/pose/pixelFrame';
import type { VideoSampling } from '@/pose/trackVideo';
import { createFrameContext, readCanvasFrame } from './canvasFrames';

/** A requested time is rounded to 1 ms, so it can fall just before the frame that it means. */
const ROUNDING_MARGIN_MS = 1;

async function openVideoTrack(file: Blob): Promise<{ track: InputVideoTrack; startSec: number }> {
  const input = new Input({ formats: ALL_FORMATS, source: new BlobSource(file) });
  const track = await input.getPrimaryVideoTrack();
  if (!track || !(await track.canDecode())) {
    throw new Error(`file of ${file.size} bytes has no video track that this browser can decode.`);
  }
  // An edit list gives the frames that it cuts a negative timestamp.
  return { track, startSec: Math.max(0, await track.getFirstTimestamp()) };
}

export async function readVideoDurationMs(file: Blob): Promise<number> {
  const { track, startSec } = await openVideoTrack(file);
  return Math.round(((await track.computeDuration()) - startSec) * 1000);
}

export async function* readVideoFrames(
  file: Blob,
  { timesMs, maxSize }: { timesMs: readonly number[] } & Pick<VideoSampling, 'maxSize'>,
): AsyncGenerator<PixelFrame> {
  const { track, startSec } = await openVideoTrack(file);
  const size = { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
  const context = createFrameContext(size, maxSize);
  const timesSec = timesMs.map((timeMs) => startSec + (timeMs + ROUNDING_MARGIN_MS) / 1000);

  for await (const sample of new VideoSampleSink(track).samplesAtTimestamps(timesSec)) {
    if (!sample) continue;
    const timestampMs = Math.max(0, Math.round((sample.timestamp - startSec) * 1000));
    sample.draw(context, 0, 0, context.canvas.width, context.canvas.height);
    sample.close();
    yield readCanvasFrame(context, timestampMs);
  }
}
