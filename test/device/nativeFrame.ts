import { Platform } from 'react-native';

import type { PixelFrame } from '@/pose/pixelFrame';

const isIos = Platform.OS === 'ios';

/** Frames, GPU frames and images that have not been disposed. */
export const undisposedObjects = new Set();

function createDisposable(members) {
  const disposable = { ...members, dispose: () => undisposedObjects.delete(disposable) };
  undisposedObjects.add(disposable);
  return disposable;
}

function resamplePicture(picture: PixelFrame, { width, height }, channelOrder: number[]) {
  const data = new Uint8Array(width * height * channelOrder.length);
  let offset = 0;
  for (let y = 0; y < height; y += 1) {
    const rowStart = Math.floor((y * picture.height) / height) * picture.width;
    for (let x = 0; x < width; x += 1) {
      const pixelIndex = rowStart + Math.floor((x * picture.width) / width);
      for (const channel of channelOrder) data[offset++] = picture.data[pixelIndex * 4 + channel];
    }
  }
  return data.buffer;
}

export function createSolidPicture(width, height, color = [0, 0, 0, 255]) {
  return { width, height, data: Buffer.alloc(width * height * 4, Uint8Array.from(color)) };
}

/** Follows HybridFrame.swift and HybridFrame.kt. picture is RGBA. */
export function createMockFrame(picture, timestampMs, orientation = 'up') {
  const timestamp = isIos ? timestampMs / 1e3 : timestampMs * 1e6;
  const { width, height } = picture;
  return createDisposable({ picture, width, height, timestamp, orientation });
}

/** Like the native resizers, it has one output buffer, which the previous GPU frame must release. */
export function createMockResizer(size) {
  let lastGpuFrame = null;
  return {
    resize(frame) {
      if (undisposedObjects.has(lastGpuFrame))
        throw new Error('Previous GPUFrame is still active.');
      const buffer = resamplePicture(frame.picture, size, [0, 1, 2]);
      lastGpuFrame = createDisposable({ getPixelBuffer: () => buffer });
      return lastGpuFrame;
    },
  };
}

export const mockConverter = {
  convertFrameToImage: ({ picture }) =>
    createDisposable({
      resize: (width, height) =>
        createDisposable({
          toRawPixelData: () => ({
            width,
            height,
            pixelFormat: isIos ? 'BGRA' : 'RGBA',
            buffer: resamplePicture(
              picture,
              { width, height },
              isIos ? [2, 1, 0, 3] : [0, 1, 2, 3],
            ),
          }),
        }),
    }),
};
