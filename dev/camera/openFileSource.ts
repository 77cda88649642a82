import { planVideoSampling } from '@/pose/trackVideo';
import { readVideoDurationMs, readVideoFrames } from '../video/readVideoFile';
import type { FrameSource } from './frameSource';

export async function openFileSource(file: File | null): Promise<FrameSource> {
  if (!file) throw new Error('cameraSource is "file", but sourceFile is null.');
  // file belongs to the workbench's window, so it fails this window's instanceof Blob.
  const blob = new Blob([file]);
  const sampling = planVideoSampling(await readVideoDurationMs(blob));
  return {
    isLive: false,
    minDurationMs: 0,
    isInterrupted: false,
    readFrames: () => readVideoFrames(blob, sampling),
    dispose: () => undefined,
  };
}
