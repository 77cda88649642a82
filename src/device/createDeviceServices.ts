import { createErrorHandler } from '@/services/logger';
import type { Services } from '@/services/services';
import { cacheResult } from './cacheResult';
import { cameraService } from './camera/cameraService';
import { createBillingService } from './createBillingService';
import { createCueOutput } from './createCueOutput';
import { createDeviceDatabase } from './createDeviceDatabase';
import { createDisplay } from './createDisplay';
import { createNotifications } from './createNotifications';
import { deviceLogger } from './deviceLogger';
import { fileExchange } from './fileExchange';
import { deleteTemporaryFiles } from './files';
import { followSystemTimeZone } from './followSystemTimeZone';
import { haptics } from './haptics';
import { loadPoseModel } from './loadModel';
import { logUncaughtErrors } from './logUncaughtErrors';
import { motionSensor } from './motionSensor';
import { videoDecoder } from './video/videoDecoder';
import { videoPicker } from './video/videoPicker';
import { videoStorage } from './video/videoStorage';

/** Call once per launch. */
export function createDeviceServices(): Services {
  logUncaughtErrors(deviceLogger);
  followSystemTimeZone();
  deleteTemporaryFiles().catch(createErrorHandler(deviceLogger, 'deleteTemporaryFiles'));
  return {
    billing: createBillingService(),
    camera: cameraService,
    clock: { getNowMs: () => Date.now() },
    cueOutput: createCueOutput(),
    database: createDeviceDatabase(),
    display: createDisplay(),
    fileExchange,
    haptics,
    loadPoseModel: cacheResult(loadPoseModel),
    logger: deviceLogger,
    motionSensor,
    notifications: createNotifications(),
    videoDecoder,
    videoPicker,
    videoStorage,
  };
}
