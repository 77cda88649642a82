import type { ReactNode } from 'react';

import { getHighlightedParts } from '@/figure/faults';
import { fitCamera } from '@/figure/fitCamera';
import {
  createRepComparison,
  getComparedRep,
  type MeasuredResult,
} from '@/figure/overlay/comparison';
import type { OverlaySource } from '@/figure/overlay/overlaySource';
import { getKeyStep } from '@/figure/overlay/phaseMap';
import { createRepPoser } from '@/figure/overlay/repPoser';
import type { FigureView } from '@/figure/projection';
import type { BodySegment, FigurePose } from '@/figure/skeleton';
import { getItem } from '@/math/arrays';
import type { Size } from '@/math/size';
import { CachedDrawing } from '@/ui/figure/CachedDrawing';
import { drawFigure } from '@/ui/figure/drawFigure';
import { useFigurePalette } from '@/ui/figure/useFigurePalette';
import { useTheme } from '@/ui/theme/useTheme';

interface ThumbnailPoser {
  view: FigureView;
  /** The best and the worst rep, which one camera for the whole strip has to fit. */
  extremePoses: FigurePose[];
  getPose(repIndex: number): FigurePose;
  getHighlight(repIndex: number): BodySegment[];
}

/** Poses each rep at the phase where the row's worst rep was measured. */
export function createThumbnailPoser(
  source: OverlaySource,
  result: MeasuredResult,
): ThumbnailPoser {
  const { report, exercise } = source;
  const { subject, reference, isFlagged } = createRepComparison(report, result);
  const keyStep = getKeyStep(source, subject);
  const poser = createRepPoser(source, result.measurementId);
  const getPose = (repIndex: number): FigurePose =>
    getItem(poser.listPoses(getComparedRep(report, result, repIndex), [keyStep], keyStep), 0);
  return {
    view: poser.view,
    extremePoses: [subject, reference ?? subject].map(({ rep }) => getPose(rep.index)),
    getPose,
    getHighlight: (repIndex) =>
      isFlagged && repIndex === subject.rep.index
        ? getHighlightedParts(exercise.id, result.metric)
        : [],
  };
}

interface RepThumbnailProps extends Size {
  /** Identifies the set and the row. */
  cacheKey: string;
  poser: ThumbnailPoser;
  repIndex: number;
}

export function RepThumbnail({ cacheKey, poser, repIndex, ...size }: RepThumbnailProps): ReactNode {
  const { isDark } = useTheme();
  const palette = useFigurePalette();
  return (
    <CachedDrawing
      {...size}
      cacheKey={`rep:${cacheKey}:${repIndex}:${isDark}`}
      draw={(canvas, renderer) => {
        const camera = fitCamera(poser.extremePoses, poser.view, { ...size, padding: 2 });
        const highlightedParts = poser.getHighlight(repIndex);
        drawFigure(canvas, renderer, poser.getPose(repIndex), camera, {
          palette,
          highlightedParts,
        });
      }}
    />
  );
}
