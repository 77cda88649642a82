import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

import type { PixelFrame } from '@/pose/pixelFrame';

const RGBA_CHANNEL_COUNT = 4;

function toRgba({ data, channelCount, width, height }: PixelFrame): Uint8Array {
  if (channelCount === RGBA_CHANNEL_COUNT) return data;
  const rgba = new Uint8Array(width * height * RGBA_CHANNEL_COUNT).fill(255);
  for (let index = 0; index < data.length; index++) {
    rgba[index + Math.floor(index / channelCount)] = data[index] ?? 0;
  }
  return rgba;
}

/** The caller disposes the image. */
export function createFrameImage(frame: PixelFrame): SkImage {
  const { width, height } = frame;
  const info = { width, height, alphaType: AlphaType.Opaque, colorType: ColorType.RGBA_8888 };
  const data = Skia.Data.fromBytes(toRgba(frame));
  const image = Skia.Image.MakeImage(info, data, width * RGBA_CHANNEL_COUNT);
  data.dispose();
  if (!image)
    throw new Error(`Skia.Image.MakeImage returned null for width ${width} and height ${height}`);
  return image;
}
