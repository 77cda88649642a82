import type { SkCanvas } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/ui/figure/figureRenderer';

/** Returns the RGBA pixels of a square, transparent canvas after draw. */
export function readCanvasPixels(skia: SkiaApi, size: number, draw: (canvas: SkCanvas) => void) {
  const surface = skia.Surface.Make(size, size);
  const canvas = surface.getCanvas();
  canvas.clear(skia.Color('transparent'));
  draw(canvas);
  const pixels = canvas.readPixels(0, 0, surface.makeImageSnapshot().getImageInfo());
  surface.dispose();
  return Buffer.from(pixels);
}

export function countOrangePixels(pixels: Buffer) {
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    if (pixels[offset] > pixels[offset + 2] + 40) pixelCount++;
  }
  return pixelCount;
}
