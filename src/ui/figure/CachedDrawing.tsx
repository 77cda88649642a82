import type { SkCanvas } from '@shopify/react-native-skia';
import { useDeferredValue, type ReactElement } from 'react';
import { Image, PixelRatio, View } from 'react-native';

import type { Size } from '@/math/size';
import type { FigureRenderer } from './figureRenderer';
import { getFigureRenderer } from './getFigureRenderer';
import { rasterizeDrawing } from './rasterizeDrawing';

type DrawFunction = (canvas: SkCanvas, renderer: FigureRenderer) => void;

interface CachedDrawingProps extends Size {
  /** Identifies everything that draw depends on except the size, the theme included. */
  cacheKey: string;
  /** Draws the image, in points. */
  draw: DrawFunction;
  /** Recolors the image without drawing it again. */
  tintColor?: string;
  /** The label for screen readers. When it is undefined, the drawing is hidden from them. */
  accessibilityLabel?: string;
}

const MAX_CACHED_IMAGE_COUNT = 120;
/** Data URIs by image key, from the least to the most recently used. */
const imageUris = new Map<string, string>();

function drawImageUri(size: Size, draw: DrawFunction): string {
  const renderer = getFigureRenderer();
  const image = rasterizeDrawing(renderer.skia, size, PixelRatio.get(), (canvas) =>
    draw(canvas, renderer),
  );
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  return uri;
}

function getImageUri(imageKey: string, size: Size, draw: DrawFunction): string {
  const uri = imageUris.get(imageKey) ?? drawImageUri(size, draw);
  imageUris.delete(imageKey);
  imageUris.set(imageKey, uri);
  const [oldestKey] = imageUris.keys();
  if (oldestKey && imageUris.size > MAX_CACHED_IMAGE_COUNT) imageUris.delete(oldestKey);
  return uri;
}

/** A Skia drawing shown as a plain image, so that a list can hold dozens without a canvas for each. */
export function CachedDrawing({
  cacheKey,
  width,
  height,
  draw,
  tintColor,
  accessibilityLabel,
}: CachedDrawingProps): ReactElement {
  const imageKey = `${cacheKey}@${width}x${height}`;
  // A new image is drawn in React's interruptible background render, so the screen appears first.
  const deferredKey = useDeferredValue(imageKey, '');
  const isReady = width > 0 && height > 0 && (deferredKey === imageKey || imageUris.has(imageKey));
  const uri = isReady ? getImageUri(imageKey, { width, height }, draw) : imageUris.get(deferredKey);
  const isLabeled = accessibilityLabel !== undefined;

  return (
    <View
      accessible={isLabeled}
      role={isLabeled ? 'img' : undefined}
      aria-label={accessibilityLabel}
      aria-hidden={!isLabeled}
      style={{ width, height, pointerEvents: 'none' }}
    >
      {uri !== undefined && (
        <Image
          source={{ uri }}
          tintColor={tintColor}
          fadeDuration={0}
          resizeMode="contain"
          style={{ width, height }}
        />
      )}
    </View>
  );
}
