import type { ReactElement } from 'react';

import type { Size } from '@/math/size';
import { useTheme } from '../theme/useTheme';
import { CachedDrawing } from './CachedDrawing';
import { drawStill, type StillOptions } from './drawStill';
import { getFigurePalette } from './figurePalette';

interface StillFigureProps extends StillOptions, Size {
  padding?: number;
  accessibilityLabel?: string;
}

/** One pose of the figure, fitted to width × height. */
export function StillFigure({
  width,
  height,
  padding = 4,
  accessibilityLabel,
  ...options
}: StillFigureProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <CachedDrawing
      cacheKey={JSON.stringify(['still', options, padding, isDark])}
      width={width}
      height={height}
      accessibilityLabel={accessibilityLabel}
      draw={(canvas, renderer) =>
        drawStill(canvas, renderer, options, { width, height, padding }, getFigurePalette(isDark))
      }
    />
  );
}
