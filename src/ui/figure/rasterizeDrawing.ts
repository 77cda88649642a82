import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/math/size';
import type { SkiaApi } from './figureRenderer';
import { FILTER_MODE_LINEAR, MIPMAP_MODE_NONE } from './skiaEnums';

/** Larger pictures are on dense screens, where aliasing does not show, and would be slow to draw twice the size. */
const MAX_SUPERSAMPLED_PIXEL_COUNT = 260_000;

function drawToImage(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  // A CPU surface: a browser allows only about 16 WebGL contexts.
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Skia could not allocate a ${size.width}×${size.height} surface`);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/** Runs draw, which works in points, into an image of size × pixelRatio. The caller disposes it. */
export function rasterizeDrawing(
  skia: SkiaApi,
  size: Size,
  pixelRatio: number,
  draw: (canvas: SkCanvas) => void,
  isAlwaysSupersampled = false,
): SkImage {
  const width = Math.max(1, Math.round(size.width * pixelRatio));
  const height = Math.max(1, Math.round(size.height * pixelRatio));
  const drawScaled = (factor: number): SkImage =>
    drawToImage(skia, { width: width * factor, height: height * factor }, (canvas) => {
      canvas.scale(pixelRatio * factor, pixelRatio * factor);
      draw(canvas);
    });
  if (!isAlwaysSupersampled && width * height > MAX_SUPERSAMPLED_PIXEL_COUNT) return drawScaled(1);

  // drawVertices has no antialiasing, so the picture is drawn at twice the size and averaged down.
  const supersampled = drawScaled(2);
  const image = drawToImage(skia, { width, height }, (canvas) => {
    canvas.scale(0.5, 0.5);
    canvas.drawImageOptions(supersampled, 0, 0, FILTER_MODE_LINEAR, MIPMAP_MODE_NONE);
  });
  supersampled.dispose();
  return image;
}
