import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  getOrientationAsync,
  lockAsync,
  lockPlatformAsync,
  OrientationLock,
} from 'expo-screen-orientation';
import { PixelRatio } from 'react-native';

import { createTaskQueue } from '@/concurrency/createTaskQueue';
import { createErrorHandler } from '@/services/logger';
import type { Display } from '@/services/system';
import { deviceLogger } from './deviceLogger';

const KEEP_AWAKE_TAG = 'filming';
/** ActivityInfo.SCREEN_ORIENTATION_LOCKED. */
const ANDROID_LOCKED_ORIENTATION = 14;

const ORIENTATION_LOCKERS = {
  portrait: () => lockAsync(OrientationLock.PORTRAIT_UP),
  // ALL includes upside down, which iOS rejects on a phone with a notch.
  any: () => lockAsync(OrientationLock.DEFAULT),
  // OrientationLock's left and right do not match Orientation's on both platforms.
  current: async () =>
    lockPlatformAsync({
      screenOrientationArrayIOS: [await getOrientationAsync()],
      screenOrientationConstantAndroid: ANDROID_LOCKED_ORIENTATION,
    }),
};

export function createDisplay(): Display {
  // 'current' takes two native calls, and must not complete after a later mode.
  const enqueueTask = createTaskQueue();
  let wakeLockCount = 0;
  return {
    getFontScale: () => PixelRatio.getFontScale(),
    setOrientationMode(mode) {
      enqueueTask(ORIENTATION_LOCKERS[mode]).catch(
        createErrorHandler(deviceLogger, `setOrientationMode(${mode})`),
      );
    },
    setKeepAwake(isKeptAwake) {
      // The camera and the analysis that follows it overlap, and the first to end must not end both.
      wakeLockCount = Math.max(0, wakeLockCount + (isKeptAwake ? 1 : -1));
      const update = wakeLockCount > 0 ? activateKeepAwakeAsync : deactivateKeepAwake;
      update(KEEP_AWAKE_TAG).catch(
        createErrorHandler(deviceLogger, `setKeepAwake(${isKeptAwake})`),
      );
    },
  };
}
