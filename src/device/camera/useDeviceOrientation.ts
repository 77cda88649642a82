import { useEffect, useState } from 'react';
import { type CameraOrientation, VisionCamera } from 'react-native-vision-camera';

import { deviceLogger } from '../deviceLogger';

/** The sensors have no hysteresis, so a phone that is held near 45° alternates between two values. */
export const ORIENTATION_SETTLE_MS = 400;

/**
 * Returns how the phone is held, whatever the system's rotation lock does to the interface. While
 * isFollowing is false, and while the phone lies flat, the last orientation stays.
 */
export function useDeviceOrientation(isFollowing: boolean): CameraOrientation {
  const [orientation, setOrientation] = useState<CameraOrientation>('up');

  useEffect(() => {
    if (!isFollowing) return undefined;
    const manager = VisionCamera.createOrientationManager('device');
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;
    try {
      manager.startOrientationUpdates((nextOrientation) => {
        clearTimeout(timer);
        if (isStopped) return;
        timer = setTimeout(() => setOrientation(nextOrientation), ORIENTATION_SETTLE_MS);
      });
    } catch (error) {
      // The iOS simulator has no accelerometer.
      deviceLogger.logError('startOrientationUpdates', error);
    }
    return () => {
      isStopped = true;
      clearTimeout(timer);
      manager.stopOrientationUpdates();
    };
  }, [isFollowing]);

  return orientation;
}
