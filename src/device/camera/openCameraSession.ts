import {
  type CameraOutputConfiguration,
  type CameraSession,
  type Constraint,
  getDefaultCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraFacing, CameraViewProps } from '@/services/camera';
import { createErrorHandler } from '@/services/logger';
import { deviceLogger } from '../deviceLogger';

/** Stabilization crops and shifts the video but not the tracked frames, and delays them on iOS. */
const CONSTRAINTS: Constraint[] = [
  { fps: 30 },
  { videoStabilizationMode: 'off' },
  { previewStabilizationMode: 'off' },
];

interface CameraSessionOptions extends Pick<CameraViewProps, 'onReady' | 'onFailure'> {
  facing: CameraFacing;
  /** Ordered by descending priority for the sensor's resolution. */
  outputs: CameraOutputConfiguration[];
}

interface OpenedSession {
  /** Resolves when the session has started, or has reported why it cannot. */
  startPromise: Promise<void>;
  close(): void;
}

/** VisionCamera's Camera component is not used because it takes one mirrorMode for all outputs. */
export function openCameraSession(options: CameraSessionOptions): OpenedSession {
  const { facing, outputs, onReady, onFailure } = options;
  let session: CameraSession | null = null;
  let subscriptions: { remove(): void }[] = [];
  let isClosed = false;

  function reportError(error: unknown): void {
    if (isClosed) return;
    deviceLogger.logError(`CameraSession(facing=${facing})`, error);
    onFailure('cameraUnavailable');
  }

  async function startSession(): Promise<void> {
    const [device, createdSession] = await Promise.all([
      getDefaultCameraDevice(facing),
      VisionCamera.createCameraSession(false),
    ]);
    if (isClosed) return;
    if (!device) return onFailure('noCamera');
    session = createdSession;
    subscriptions = [
      session.addOnStartedListener(onReady),
      session.addOnErrorListener(reportError),
      // Both platforms resume automatically when a call or another app releases the camera.
      session.addOnInterruptionStartedListener((reason) => {
        if (reason !== 'video-device-not-available-in-background') onFailure('cameraUnavailable');
      }),
      session.addOnInterruptionEndedListener(onReady),
    ];
    const constraints = [
      ...CONSTRAINTS,
      ...outputs.map(({ output }) => ({ resolutionBias: output })),
    ];
    await session.configure([{ input: device, outputs, constraints }]);
    if (!isClosed) await session.start();
  }

  function close(): void {
    isClosed = true;
    subscriptions.forEach((subscription) => subscription.remove());
    // Both are queued now, ahead of the next session's configure, which reuses the outputs.
    session?.stop().catch(createErrorHandler(deviceLogger, 'CameraSession.stop'));
    session?.configure([]).catch(createErrorHandler(deviceLogger, 'CameraSession.configure([])'));
  }

  return { startPromise: startSession().catch(reportError), close };
}
