import type { TfliteModel } from 'react-native-fast-tflite';
import { CommonResolutions, HybridFrameConverter } from 'react-native-vision-camera';
import { createResizer } from 'react-native-vision-camera-resizer';

import type { Size } from '@/math/size';
import { deviceLogger } from '../deviceLogger';
import { loadLiveInterpreter } from '../loadModel';
import { getScaledSize, type PixelReader, type SizedResizer } from './readFramePixels';

/** The video and the tracked frames share this resolution, so that keypoints align with the video. */
export const CAMERA_RESOLUTION = CommonResolutions.HD_16_9;

export interface TrackingResources {
  interpreter: TfliteModel;
  pixelReader: PixelReader;
}

async function createSizedResizer(size: Size): Promise<SizedResizer> {
  const resizer = await createResizer({
    ...size,
    channelOrder: 'rgb',
    dataType: 'uint8',
    pixelLayout: 'interleaved',
    scaleMode: 'stretch',
  });
  return { ...size, resizer };
}

/** Returns a portrait and a landscape resizer, or none when the GPU does not support them. */
async function createResizers(): Promise<SizedResizer[]> {
  const { width, height } = getScaledSize(CAMERA_RESOLUTION);
  try {
    return [
      await createSizedResizer({ width, height }),
      await createSizedResizer({ width: height, height: width }),
    ];
  } catch (error) {
    deviceLogger.logError('createResizer', error);
    return [];
  }
}

export async function loadTrackingResources(): Promise<TrackingResources> {
  const [interpreter, resizers] = await Promise.all([loadLiveInterpreter(), createResizers()]);
  return { interpreter, pixelReader: { resizers, converter: HybridFrameConverter } };
}
