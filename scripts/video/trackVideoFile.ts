import type { AnalysisSetup } from '@/exercises/identifiers';
import { MAX_FRAME_SIZE } from '@/pose/pixelFrame';
import type { PoseSequence } from '@/pose/poseSequence';
import { trackVideo } from '@/pose/trackVideo';
import { loadNodePoseModel } from '../model/loadNodePoseModel';
import { createFrameReader } from './createFrameReader';
import { decodeVideoFile } from './decodeVideoFile';
import { probeVideoFile } from './probeVideoFile';

interface TrackingListener {
  onProgress?(fraction: number): void;
  /** Called for each request to the decoder, with its number of frames. */
  onDecodeRequest?(frameCount: number): void;
  onInference?(): void;
}

/** Throws InputError when filePath is not a readable video or ffmpeg is missing. */
export async function trackVideoFile(
  filePath: string,
  setup: AnalysisSetup,
  { onProgress, onDecodeRequest, onInference }: TrackingListener = {},
): Promise<PoseSequence> {
  const video = await probeVideoFile(filePath);
  const model = await loadNodePoseModel();
  const stream = decodeVideoFile(video, MAX_FRAME_SIZE);
  const readFrames = createFrameReader(stream);
  try {
    return await trackVideo({
      setup,
      model: {
        runInference(input) {
          onInference?.();
          return model.runInference(input);
        },
      },
      durationMs: video.durationMs,
      decodeFrames({ timesMs }) {
        onDecodeRequest?.(timesMs.length);
        return readFrames(timesMs);
      },
      onProgress,
    });
  } finally {
    await stream.return();
  }
}
