import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { InputError } from './inputError';

export interface FfmpegProcess {
  child: ChildProcessByStdio<null, Readable, Readable>;
  /** Null when a signal ended the process. */
  exitCode: Promise<number | null>;
}

/** The protocol prefix keeps a name that starts with a dash or holds a colon a plain file name. */
export function createInputArguments(filePath: string): string[] {
  return ['-protocol_whitelist', 'file', '-i', `file:${path.resolve(filePath)}`];
}

export async function startFfmpegProcess(
  program: 'ffmpeg' | 'ffprobe',
  programArguments: string[],
): Promise<FfmpegProcess> {
  const child = spawn(program, programArguments, { stdio: ['ignore', 'pipe', 'pipe'] });
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve));
  try {
    await once(child, 'spawn');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new InputError(`${program} is not on PATH. Install ffmpeg to read video files.`);
  }
  return { child, exitCode };
}
