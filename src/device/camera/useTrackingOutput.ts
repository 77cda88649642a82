import { useEffect, useEffectEvent, useState } from 'react';
import { type CameraFrameOutput, useFrameOutput } from 'react-native-vision-camera';

import type { AnalysisSetup } from '@/exercises/identifiers';
import { cacheResult } from '../cacheResult';
import { deviceLogger } from '../deviceLogger';
import { createFrameWorklet, dropFrame, type TrackedFrame } from './createFrameWorklet';
import { CAMERA_RESOLUTION, loadTrackingResources } from './loadTrackingResources';

/** Loads once per launch, because compiling for the accelerator blocks this thread, and delegates are never freed. */
const getTrackingResources = cacheResult(loadTrackingResources);

/** Without a listener, VisionCamera warns about each of the frames that are dropped by design. */
function ignoreDroppedFrame(): void {}

/** Returns a camera output that tracks the lifter on its own thread. */
export function useTrackingOutput(
  { profileId, cameraAngle }: AnalysisSetup,
  onTrackedFrame: (frame: TrackedFrame) => void,
  onModelFailure: () => void,
): CameraFrameOutput {
  const [frameWorklet, setFrameWorklet] = useState(() => dropFrame);
  const emitFrame = useEffectEvent(onTrackedFrame);
  const emitFailure = useEffectEvent(onModelFailure);

  useEffect(() => {
    let isCurrent = true;
    function onTrackingFailure(error: unknown): void {
      deviceLogger.logError('liveTracking', error);
      if (isCurrent) emitFailure();
    }
    getTrackingResources()
      .then((resources) => {
        if (!isCurrent) return;
        const worklet = createFrameWorklet({ profileId, cameraAngle }, resources, {
          onTrackedFrame: (frame) => isCurrent && emitFrame(frame),
          onResizerFailure: (message) => deviceLogger.logError('Resizer.resize', message),
          onTrackingFailure,
        });
        setFrameWorklet(() => worklet);
      })
      .catch(onTrackingFailure);
    return () => {
      isCurrent = false;
    };
  }, [profileId, cameraAngle]);

  return useFrameOutput({
    targetResolution: CAMERA_RESOLUTION,
    // This is the only format that both the resizer and the converter read on both platforms.
    pixelFormat: 'yuv',
    dropFramesWhileBusy: true,
    // The resizer and Android's converter rotate a 'left' or 'right' frame in the direction that
    // its orientation names, not against it, which turns a portrait picture upside down.
    enablePhysicalBufferRotation: true,
    onFrame: frameWorklet,
    onFrameDropped: ignoreDroppedFrame,
  });
}
