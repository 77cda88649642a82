import type { AnalysisSetup } from '@/exercises/identifiers';
import type { PoseSequence } from '@/pose/poseSequence';
import { trackVideo } from '@/pose/trackVideo';
import { loadNodePoseModel } from '../model/loadNodePoseModel';
import { decodeVideoFile } from './decodeVideoFile';
import { probeVideoFile } from './probeVideoFile';

/** Throws InputError when filePath is not a readable video or ffmpeg is missing. */
export async function trackVideoFile(
  filePath: string,
  setup: AnalysisSetup,
  onProgress?: (fraction: number) => void,
): Promise<PoseSequence> {
  const video = await probeVideoFile(filePath);
  return trackVideo({
    setup,
    model: await loadNodePoseModel(),
    durationMs: video.durationMs,
    decodeFrames: ({ maxSize }, onFrame) => decodeVideoFile(video, maxSize, onFrame),
    onProgress,
  });
}
