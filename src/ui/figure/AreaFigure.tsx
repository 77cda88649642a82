import type { ReactElement } from 'react';

import type { BodyArea } from '@/exercises/library/exercise';
import type { Size } from '@/math/size';
import { useTheme } from '../theme/useTheme';
import { CachedDrawing } from './CachedDrawing';
import { drawAreaStill } from './drawAreaStill';
import { getAreaMaterials } from './figurePalette';

/** The figure in gray with `area` colored. Every exercise of an area shares one cached image. */
export function AreaFigure({ area, ...size }: { area: BodyArea } & Size): ReactElement {
  const { isDark } = useTheme();
  return (
    <CachedDrawing
      {...size}
      cacheKey={`area:${area}:${isDark}`}
      draw={(canvas, renderer) =>
        drawAreaStill(canvas, renderer, area, size, getAreaMaterials(isDark))
      }
    />
  );
}
