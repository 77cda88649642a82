import { text } from 'node:stream/consumers';

import { assertReadableFile } from './assertReadableFile';
import { createInputArguments, startFfmpegProcess } from './ffmpegProcess';
import { InputError } from './inputError';

/** PQ (HDR10) and HLG, which iPhones record by default. */
const HDR_TRANSFERS = ['smpte2084', 'arib-std-b67'];
/** ffprobe presents still images and text files as video streams. */
const NON_VIDEO_FORMAT = /^(image2|tty|\w+_pipe)$/;
const TRUNCATION_MESSAGE = /moov atom not found|partial file|ended prematurely/i;
/** ffprobe recognized nothing in the content, and took the format from the file name. */
const GUESSED_FORMAT_MESSAGE = /detected only with low score/;

interface ProbeOutput {
  format?: { format_name: string };
  streams?: { color_transfer?: string }[];
  packets?: { pts_time?: string; dts_time?: string; duration_time?: string; flags: string }[];
}

export interface VideoFile {
  filePath: string;
  durationMs: number;
  isHdr: boolean;
}

/** Uses the packets, because a container's header may lack the duration or include audio's. */
function computeDurationMs(packets: NonNullable<ProbeOutput['packets']>): number {
  let start = Infinity;
  let end = -Infinity;
  for (const packet of packets) {
    const time = Number(packet.pts_time ?? packet.dts_time);
    // A trimmed video keeps packets before its start, flagged D for discard.
    if (Number.isNaN(time) || packet.flags.includes('D')) continue;
    start = Math.min(start, time);
    end = Math.max(end, time + Number(packet.duration_time ?? 0));
  }
  return Math.max(0, Math.round(1000 * (end - start)));
}

/** Reads every packet without decoding it, so that a truncated file is refused before tracking. */
export async function probeVideoFile(filePath: string): Promise<VideoFile> {
  assertReadableFile(filePath);
  const { child, exitCode } = await startFfmpegProcess('ffprobe', [
    ...['-loglevel', 'warning', '-select_streams', 'V:0', '-of', 'json', '-show_entries'],
    'format=format_name:stream=color_transfer:packet=pts_time,dts_time,duration_time,flags',
    ...createInputArguments(filePath),
  ]);
  const [output, errors] = await Promise.all([text(child.stdout), text(child.stderr)]);
  if (TRUNCATION_MESSAGE.test(errors) && !GUESSED_FORMAT_MESSAGE.test(errors)) {
    throw new InputError(`${filePath} is truncated: the end of the video is missing.`);
  }
  const probe = (await exitCode) === 0 ? (JSON.parse(output) as ProbeOutput) : {};
  const stream = probe.streams?.[0];
  if (!stream || NON_VIDEO_FORMAT.test(probe.format?.format_name ?? '')) {
    throw new InputError(`${filePath} is not a video.`);
  }
  return {
    filePath,
    durationMs: computeDurationMs(probe.packets ?? []),
    isHdr: HDR_TRANSFERS.includes(stream.color_transfer ?? ''),
  };
}
