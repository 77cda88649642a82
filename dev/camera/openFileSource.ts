import { planVideoSampling } from '../../src/pose/trackVideo';
import { readVideoDurationMs, readVideoFrames } from '../video/readVideoFile';
import type { FrameSource } from './frameSource';

export async function openFileSource(file: File | null): Promise<FrameSource> {
  if (!file) throw new Error('cameraSource is "file", but sourceFile is null.');
  const sampling = planVideoSampling(await readVideoDurationMs(file));
  return {
    isLive: false,
    minDurationMs: 0,
    isInterrupted: false,
    readFrames: () => readVideoFrames(file, sampling),
    dispose: () => undefined,
  };
}
