import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { AnalysisSetup } from '@/exercises/identifiers';
import type { PoseSequence } from '@/pose/poseSequence';
import { trackVideoFile } from '../video/trackVideoFile';

const ENCODER_ARGUMENTS = ['-an', '-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23'];

/** Tracks a copy of the video that looks the same and has different pixels. */
export async function trackReencodedVideo(
  videoPath: string,
  setup: AnalysisSetup,
): Promise<PoseSequence> {
  const directory = mkdtempSync(path.join(tmpdir(), 'formline-reencoded-'));
  const outputPath = path.join(directory, 'video.mp4');
  try {
    execFileSync('ffmpeg', ['-v', 'error', '-i', videoPath, ...ENCODER_ARGUMENTS, outputPath]);
    return await trackVideoFile(outputPath, setup);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
