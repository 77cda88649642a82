import type { Skia, SkPaint } from '@shopify/react-native-skia';

import { clamp } from '@/math/clamp';
import { smoothstep } from '@/math/interpolation';
import { createVector, computeDotProduct, normalizeVector, type Vector3 } from '@/math/vector';
import {
  ALPHA_TYPE_OPAQUE,
  COLOR_TYPE_RGBA,
  FILTER_MODE_LINEAR,
  MIPMAP_MODE_NONE,
  TILE_MODE_CLAMP,
} from './skiaEnums';

/** The headless build in Node declares its own, incompatible Recorder, which no drawing uses. */
export type SkiaApi = Omit<typeof Skia, 'Recorder'>;

/** The Skia objects that every drawing shares. A worklet can capture it. */
export interface FigureRenderer {
  skia: SkiaApi;
  /** A lit sphere, sampled by view-space normal. */
  solidPaint: SkPaint;
  /** A sphere that brightens toward its edge, sampled likewise. */
  rimPaint: SkPaint;
  whitePaint: SkPaint;
  /** A radial falloff over the unit circle, to be tinted by a color filter. */
  falloffPaint: SkPaint;
}

const MATCAP_SIZE = 96;
const KEY_LIGHT = normalizeVector(createVector(-0.42, 0.68, 0.6));
const SPECULAR_DIRECTION = normalizeVector(createVector(-0.26, 0.42, 0.87));
const BOUNCE_LIGHT = normalizeVector(createVector(0.45, -0.7, 0.55));

function getSolidLuminance(normal: Vector3, radius: number): number {
  const key = clamp((computeDotProduct(normal, KEY_LIGHT) + 0.3) / 1.3, 0, 1);
  const specular = Math.max(0, computeDotProduct(normal, SPECULAR_DIRECTION)) ** 22;
  const rim = smoothstep(0.72, 1, radius) * Math.max(0, normal.x) ** 1.5;
  const bounce = Math.max(0, computeDotProduct(normal, BOUNCE_LIGHT)) ** 2;
  return clamp(0.33 + 0.64 * key ** 1.2 + 0.09 * specular + 0.3 * rim + 0.11 * bounce, 0, 1);
}

function getRimLuminance(_normal: Vector3, radius: number): number {
  return 0.18 + 0.3 * smoothstep(0.6, 1, radius);
}

/** coolness shifts the shadows toward blue. */
function createMatcapPaint(
  skia: SkiaApi,
  getLuminance: (normal: Vector3, radius: number) => number,
  coolness: number,
): SkPaint {
  const halfSize = MATCAP_SIZE / 2;
  const pixels = new Uint8Array(MATCAP_SIZE * MATCAP_SIZE * 4).fill(255);
  for (let index = 0; index < MATCAP_SIZE * MATCAP_SIZE; index++) {
    const x = ((index % MATCAP_SIZE) + 0.5) / halfSize - 1;
    const y = (Math.floor(index / MATCAP_SIZE) + 0.5) / halfSize - 1;
    const radius = Math.min(1, Math.hypot(x, y));
    const normal = normalizeVector(createVector(x, y, Math.sqrt(1 - radius * radius)));
    const luminance = getLuminance(normal, radius);
    const shift = (1 - luminance) * coolness;
    pixels[4 * index] = 255 * luminance * (1 - 1.6 * shift);
    pixels[4 * index + 1] = 255 * luminance;
    pixels[4 * index + 2] = 255 * luminance * (1 + 0.7 * shift);
  }
  const image = skia.Image.MakeImage(
    {
      width: MATCAP_SIZE,
      height: MATCAP_SIZE,
      alphaType: ALPHA_TYPE_OPAQUE,
      colorType: COLOR_TYPE_RGBA,
    },
    skia.Data.fromBytes(pixels),
    MATCAP_SIZE * 4,
  );
  if (!image) throw new Error(`Skia could not create a ${MATCAP_SIZE} px matcap image`);
  const paint = skia.Paint();
  paint.setShader(
    image.makeShaderOptions(
      TILE_MODE_CLAMP,
      TILE_MODE_CLAMP,
      FILTER_MODE_LINEAR,
      MIPMAP_MODE_NONE,
      // Maps the image onto -1..1, the range of a normal.
      skia.Matrix([1 / halfSize, 0, -1, 0, 1 / halfSize, -1, 0, 0, 1]),
    ),
  );
  return paint;
}

function createFalloffPaint(skia: SkiaApi): SkPaint {
  const paint = skia.Paint();
  paint.setShader(
    skia.Shader.MakeRadialGradient(
      { x: 0, y: 0 },
      1,
      [1, 0.72, 0.3, 0.07, 0].map((alpha) => Float32Array.of(1, 1, 1, alpha)),
      [0, 0.3, 0.6, 0.85, 1],
      TILE_MODE_CLAMP,
    ),
  );
  return paint;
}

export function createFigureRenderer(skia: SkiaApi): FigureRenderer {
  const whitePaint = skia.Paint();
  whitePaint.setColor(skia.Color('white'));
  return {
    skia,
    solidPaint: createMatcapPaint(skia, getSolidLuminance, 0.1),
    rimPaint: createMatcapPaint(skia, getRimLuminance, 0),
    whitePaint,
    falloffPaint: createFalloffPaint(skia),
  };
}
