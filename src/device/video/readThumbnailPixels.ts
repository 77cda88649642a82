import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { VideoThumbnail } from 'expo-video';

import type { PixelFrame } from '@/pose/pixelFrame';

const JPEG_QUALITY = 0.95;

/** A thumbnail exposes no pixels, and expo-image-manipulator outputs only an encoded file. */
async function encodeThumbnail(thumbnail: VideoThumbnail): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(thumbnail);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

export async function readThumbnailPixels(
  thumbnail: VideoThumbnail,
  timestampMs: number,
): Promise<PixelFrame> {
  const encodedData = Skia.Data.fromBytes(await encodeThumbnail(thumbnail));
  const image = Skia.Image.MakeImageFromEncoded(encodedData);
  try {
    const size = { width: image?.width() ?? 0, height: image?.height() ?? 0 };
    const data = image?.readPixels(0, 0, {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    if (!data) throw new Error(`The frame at timestampMs=${timestampMs} has no readable pixels.`);
    return {
      ...size,
      timestampMs,
      channelCount: 4,
      data: new Uint8Array(data.buffer, data.byteOffset, data.byteLength),
    };
  } finally {
    image?.dispose();
    encodedData.dispose();
  }
}
