import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '@/services/camera';
import { createErrorHandler } from '@/services/logger';
import { useServices } from '@/services/ServicesContext';

interface CameraPermissionState {
  /** Null until it is read and, the first time, until the system prompt is answered. */
  permission: CameraPermission | null;
  requestPermission(): Promise<void>;
}

/** Prompts once on mount, and reads the permission again on return from the system settings. */
export function useCameraPermission(): CameraPermissionState {
  const { camera, logger } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => {
    camera
      .getPermission()
      .then((current) => (current === 'undetermined' ? camera.requestPermission() : current))
      .then(setPermission, (error: unknown) => {
        logger.logError('requestCameraPermission', error);
        setPermission('denied');
      });
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      camera.getPermission().then(
        // The prompt itself causes this event, before its answer is known.
        (current) => setPermission((previous) => previous && current),
        createErrorHandler(logger, 'getCameraPermission'),
      );
    });
    return () => subscription.remove();
  }, [camera, logger]);

  return {
    permission,
    requestPermission: async () => setPermission(await camera.requestPermission()),
  };
}
