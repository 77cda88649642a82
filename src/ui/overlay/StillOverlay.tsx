import type { ReactNode } from 'react';

import { layOutOverlay } from '@/figure/overlay/overlayLayout';
import type { OverlayScene } from '@/figure/overlay/overlayScene';
import type { Size } from '@/math/size';
import { CachedDrawing } from '../figure/CachedDrawing';
import { useFigurePalette } from '../figure/useFigurePalette';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import { drawOverlay, STILL_MOTION } from './drawOverlay';
import { createAnnotationStyle } from './overlayStyle';

const COMPACT_EDGE_WIDTH = 2.5;

interface StillOverlayProps extends Size {
  cacheKey: string;
  subjectColor: ColorName;
  /** Called only when the picture is not cached yet. */
  createScene(): OverlayScene;
}

/** Both reps and the band between them, without the scale and the numbers. */
export function StillOverlay({
  cacheKey,
  subjectColor,
  createScene,
  ...size
}: StillOverlayProps): ReactNode {
  const { colors, isDark } = useTheme();
  const palette = useFigurePalette();
  const style = { ...createAnnotationStyle(colors, subjectColor), edgeWidth: COMPACT_EDGE_WIDTH };
  return (
    <CachedDrawing
      {...size}
      cacheKey={`overlay:${cacheKey}:${isDark}`}
      draw={(canvas, renderer) => {
        const fullScene = createScene();
        const annotation = { ...fullScene.annotation, ticks: [], zeroLines: [], pivot: null };
        const scene = { ...fullScene, annotation };
        const layout = layOutOverlay(scene, size);
        drawOverlay(canvas, renderer, { scene, layout, palette, style }, STILL_MOTION);
      }}
    />
  );
}
