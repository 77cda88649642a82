import { createInterface } from 'node:readline';

import type { PixelFrame } from '@/pose/pixelFrame';
import { SAVED_VIDEO_FRAME_RATE } from '@/pose/trackVideo';
import { createInputArguments, startFfmpegProcess } from './ffmpegProcess';
import { InputError } from './inputError';
import type { VideoFile } from './probeVideoFile';

const CHANNEL_COUNT = 3;
/** The line that the showinfo filter logs for each frame, before ffmpeg writes its pixels. */
const FRAME_LOG_LINE = /\] n: *\d+ .*pts_time:(\S+).* s:(\d+)x(\d+)/;

/** Maps HDR reference white (203 nits) to SDR white, and rolls off the highlights above it. */
const TONE_MAPPING_FILTERS = [
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709',
];

/** ffmpeg applies rotation metadata by itself, before these filters. */
function createFilterGraph(video: VideoFile, maxSize: number): string {
  // The half millisecond absorbs timestamps that a container has rounded down.
  const getSlot = (time: string): string => `floor((${time}+0.0005)*${SAVED_VIDEO_FRAME_RATE})`;
  const scale = `min(1,${maxSize}/max(iw*sar,ih))`;
  return [
    'setpts=PTS-STARTPTS',
    // Unlike the fps filter, select keeps each frame's own timestamp and never duplicates a frame.
    `select='isnan(prev_selected_t)+gt(${getSlot('t')},${getSlot('prev_selected_t')})'`,
    `scale=w='2*round(iw*sar*${scale}/2)':h='2*round(ih*${scale}/2)'`,
    ...(video.isHdr ? TONE_MAPPING_FILTERS : []),
    'format=rgb24',
    'showinfo=checksum=0',
  ].join(',');
}

/** Appends chunks to bytes until it holds byteCount or the stream ends. */
async function readAtLeast(
  chunks: AsyncIterator<Buffer>,
  bytes: Buffer,
  byteCount: number,
): Promise<Buffer> {
  const parts = [bytes];
  for (let length = bytes.length; length < byteCount;) {
    const chunk = await chunks.next();
    if (chunk.done) break;
    parts.push(chunk.value);
    length += chunk.value.length;
  }
  return Buffer.concat(parts);
}

/** Streams upright RGB frames at up to SAVED_VIDEO_FRAME_RATE. */
export async function* decodeVideoFile(
  video: VideoFile,
  maxSize: number,
): AsyncGenerator<PixelFrame, void> {
  const { child, exitCode } = await startFfmpegProcess('ffmpeg', [
    ...['-hide_banner', '-nostats', ...createInputArguments(video.filePath), '-map', '0:V:0'],
    ...['-vf', createFilterGraph(video, maxSize), '-fps_mode', 'passthrough'],
    ...['-flush_packets', '1', '-f', 'rawvideo', 'pipe:1'],
  ]);
  const chunks: AsyncIterator<Buffer> = child.stdout[Symbol.asyncIterator]();
  let pending: Buffer = Buffer.alloc(0);
  let lastLogLine = '';
  let hasFrame = false;
  try {
    for await (const line of createInterface({ input: child.stderr })) {
      const match = FRAME_LOG_LINE.exec(line);
      lastLogLine = line;
      if (!match) continue;
      const [time = 0, width = 0, height = 0] = match.slice(1).map(Number);
      const byteCount = width * height * CHANNEL_COUNT;
      pending = await readAtLeast(chunks, pending, byteCount);
      if (pending.length < byteCount) continue;
      const data = pending.subarray(0, byteCount);
      pending = pending.subarray(byteCount);
      hasFrame = true;
      const timestampMs = Math.round(1000 * time);
      yield { width, height, timestampMs, channelCount: CHANNEL_COUNT, data };
    }
    if ((await exitCode) !== 0 || !hasFrame) {
      throw new InputError(`ffmpeg cannot decode ${video.filePath}: ${lastLogLine}`);
    }
  } finally {
    child.kill('SIGKILL');
  }
}
