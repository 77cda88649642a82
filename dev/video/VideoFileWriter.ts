import {
  BufferTarget,
  getFirstEncodableVideoCodec,
  Mp4OutputFormat,
  Output,
  QUALITY_HIGH,
  VideoSample,
  VideoSampleSource,
} from 'mediabunny';

import type { PixelFrame } from '@/pose/pixelFrame';
import { SAVED_VIDEO_FRAME_RATE } from '@/pose/trackVideo';

export const FRAME_INTERVAL_MS = 1000 / SAVED_VIDEO_FRAME_RATE;

/** Frequent key frames keep the report's seeks quick. */
const KEY_FRAME_INTERVAL_SEC = 1;

/** Encodes frames by their own timestamps; MediaRecorder would stamp them by the wall clock. */
export class VideoFileWriter {
  durationMs = 0;

  private constructor(
    private readonly output: Output<Mp4OutputFormat, BufferTarget>,
    private readonly source: VideoSampleSource,
  ) {}

  static async open(): Promise<VideoFileWriter> {
    // Chromium builds without proprietary codecs have no H.264.
    const codec = await getFirstEncodableVideoCodec(['avc', 'vp9']);
    if (!codec) throw new Error('The browser encodes neither avc nor vp9.');
    const source = new VideoSampleSource({
      codec,
      quality: QUALITY_HIGH,
      keyFrameInterval: KEY_FRAME_INTERVAL_SEC,
    });
    const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    output.addVideoTrack(source);
    await output.start();
    return new VideoFileWriter(output, source);
  }

  /** frame must be RGBA. */
  async addFrame({ data, width, height, timestampMs }: PixelFrame): Promise<void> {
    const sample = new VideoSample(data, {
      format: 'RGBX',
      codedWidth: width,
      codedHeight: height,
      timestamp: timestampMs / 1000,
      duration: FRAME_INTERVAL_MS / 1000,
    });
    await this.source.add(sample).finally(() => sample.close());
    this.durationMs = Math.round(timestampMs + FRAME_INTERVAL_MS);
  }

  async finish(): Promise<Blob> {
    await this.output.finalize();
    return new Blob([this.output.target.buffer ?? ''], { type: 'video/mp4' });
  }
}
