import { Skia } from '@shopify/react-native-skia';
import { Paths } from 'expo-file-system';
import { EventEmitter } from 'node:events';
import { AppState } from 'react-native';

import { writeMockFile } from './mockFiles';

/** A portrait video of 2 s whose red channel is its time in hundredths of a second. */
export const nativeVideo = {
  finalStatus: 'readyToPlay',
  pictureDurationSec: 2,
  liveObjects: new Set(),
  playerCount: 0,
  /** Called at the start of each batch. */
  onBatch: () => {},
};

export function resetNativeVideo() {
  Object.assign(nativeVideo, {
    finalStatus: 'readyToPlay',
    pictureDurationSec: 2,
    playerCount: 0,
    onBatch: () => {},
  });
  nativeVideo.liveObjects.clear();
}

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => nativeVideo.liveObjects.delete(sharedObject) };
  nativeVideo.liveObjects.add(sharedObject);
  return sharedObject;
}

function encodeThumbnail({ width, height, requestedTime }) {
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().clear(Skia.Color(`rgb(${Math.round(requestedTime * 100)}, 0, 0)`));
  return surface.makeImageSnapshot().encodeToBytes();
}

/** Follows VideoModule.swift and VideoModule.kt: seconds, and no frame before the item has loaded. */
export const expoVideo = {
  createVideoPlayer() {
    nativeVideo.playerCount += 1;
    const events = new EventEmitter();
    const player = createSharedObject({
      status: 'loading',
      duration: 0,
      addListener(eventName, listener) {
        events.on(eventName, listener);
        return { remove: () => events.off(eventName, listener) };
      },
      async generateThumbnailsAsync(timesSec, { maxHeight }) {
        if (player.status !== 'readyToPlay') return [];
        nativeVideo.onBatch();
        // iOS takes the decoder from an app in the background.
        if (AppState.currentState === 'background') throw new Error('Operation Interrupted');
        if (timesSec.some((timeSec) => timeSec >= nativeVideo.pictureDurationSec)) {
          throw new Error('Failed to generate thumbnail');
        }
        const size = { width: (maxHeight * 9) / 16, height: maxHeight };
        return timesSec.map((requestedTime) => createSharedObject({ ...size, requestedTime }));
      },
    });
    setTimeout(() => {
      const status = nativeVideo.finalStatus;
      Object.assign(player, { status, duration: status === 'readyToPlay' ? 2 : 0 });
      const error = status === 'error' ? { message: 'Source error' } : undefined;
      events.emit('statusChange', { status, error });
    });
    return player;
  },
};

export const expoImageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(thumbnail) {
      const saveAsync = async () => ({
        uri: writeMockFile(Paths.cache, 'frame.jpg', encodeThumbnail(thumbnail)).uri,
      });
      return createSharedObject({ renderAsync: async () => createSharedObject({ saveAsync }) });
    },
  },
};
