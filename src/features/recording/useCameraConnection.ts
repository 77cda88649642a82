import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { CameraFacing, CameraFailure, LiveFrame } from '@/services/camera';
import type { RecordingController } from './controller/RecordingController';
import { useIsAppVisible } from './useIsAppVisible';

interface CameraConnection {
  /** Changes on reconnect, to mount the camera view again. */
  viewKey: number;
  isFocused: boolean;
  isActive: boolean;
  isReady: boolean;
  /** The failure that prevents a camera preview, or null. */
  failure: Exclude<CameraFailure, 'modelUnavailable'> | null;
  canTrack: boolean;
  handleReady(): void;
  handleFrame(frame: LiveFrame): void;
  handleFailure(failure: CameraFailure): void;
  reconnect(): void;
}

/** Keeps the camera active only while its screen has focus and the app is in the foreground. */
export function useCameraConnection(
  controller: RecordingController,
  facing: CameraFacing,
): CameraConnection {
  const isFocused = useIsFocused();
  const isActive = useIsAppVisible() && isFocused;
  const [viewKey, setViewKey] = useState(0);
  const [failure, setFailure] = useState<CameraConnection['failure']>(null);
  const [canTrack, setCanTrack] = useState(true);

  // Any change of these starts a new camera session, which reports onReady again.
  const sessionKey = [viewKey, facing, isActive].join();
  const [session, setSession] = useState({ key: sessionKey, isReady: false });
  if (session.key !== sessionKey) setSession({ key: sessionKey, isReady: false });

  return {
    viewKey,
    isFocused,
    isActive,
    isReady: session.isReady && !failure,
    failure,
    canTrack,
    handleReady() {
      setSession((current) => ({ ...current, isReady: true }));
      setFailure(null);
      controller.resetFraming();
    },
    handleFrame(frame) {
      // Each new camera session tries the model again.
      if (!canTrack) setCanTrack(true);
      controller.handleFrame(frame);
    },
    handleFailure(newFailure) {
      if (newFailure === 'modelUnavailable') {
        setCanTrack(false);
        controller.handleTrackingFailure();
      } else {
        setFailure(newFailure);
        controller.stop('interrupted');
      }
    },
    reconnect() {
      setFailure(null);
      setViewKey(viewKey + 1);
    },
  };
}
