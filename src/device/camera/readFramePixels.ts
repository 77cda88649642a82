import type { Frame, FrameConverter } from 'react-native-vision-camera';
import type { Resizer } from 'react-native-vision-camera-resizer';

import type { Size } from '@/math/size';
import { MAX_FRAME_SIZE, type PixelFrame } from '@/pose/pixelFrame';

export interface SizedResizer extends Size {
  resizer: Resizer;
}

export interface PixelReader {
  /** A resizer's output size is fixed. Emptied when one of them throws. */
  resizers: SizedResizer[];
  /** Works on the CPU, for any frame size. */
  converter: FrameConverter;
}

type Pixels = Omit<PixelFrame, 'timestampMs'>;

export function getScaledSize({ width, height }: Size): Size {
  'worklet';
  const scale = MAX_FRAME_SIZE / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

function resizeOnGpu(frame: Frame, { resizer, width, height }: SizedResizer): Pixels {
  'worklet';
  const gpuFrame = resizer.resize(frame);
  try {
    // The view is into GPU memory that dispose releases, and where random access is slow.
    const data = new Uint8Array(gpuFrame.getPixelBuffer(), 0, width * height * 3).slice();
    return { width, height, channelCount: 3, data };
  } finally {
    gpuFrame.dispose();
  }
}

function swapRedAndBlue(data: Uint8Array): void {
  'worklet';
  for (let offset = 0; offset < data.length; offset += 4) {
    const blue = data[offset]!;
    data[offset] = data[offset + 2]!;
    data[offset + 2] = blue;
  }
}

function resizeOnCpu(frame: Frame, converter: FrameConverter, size: Size): Pixels {
  'worklet';
  const images = [converter.convertFrameToImage(frame)];
  try {
    const smallImage = images[0]!.resize(size.width, size.height);
    images.push(smallImage);
    const { buffer, width, height, pixelFormat } = smallImage.toRawPixelData();
    const data = new Uint8Array(buffer);
    // Android gives RGBA; iOS gives BGRA.
    if (pixelFormat === 'BGRA') swapRedAndBlue(data);
    else if (pixelFormat !== 'RGBA') {
      throw new Error(`pixelFormat is ${pixelFormat}; expected RGBA or BGRA.`);
    }
    return { width, height, channelCount: 4, data };
  } finally {
    images.forEach((image) => image.dispose());
  }
}

/** frame must be upright. The result keeps its aspect ratio and outlives it. */
export function readFramePixels(
  reader: PixelReader,
  frame: Frame,
  onResizerError: (error: unknown) => void,
): Pixels {
  'worklet';
  const size = getScaledSize(frame);
  const resizer = reader.resizers.find(
    ({ width, height }) => width === size.width && height === size.height,
  );
  if (resizer) {
    try {
      return resizeOnGpu(frame, resizer);
    } catch (error) {
      // Some Vulkan drivers create the resizer and then cannot import the camera's buffers.
      reader.resizers = [];
      onResizerError(error);
    }
  }
  return resizeOnCpu(frame, reader.converter, size);
}
