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

interface ThumbnailPoseSource {
  view: FigureView;
  /** Poses of the best and the worst rep, to which the strip's shared camera is fitted. */
  extremePoses: FigurePose[];
  getPose(repIndex: number): FigurePose;
  getHighlight(repIndex: number): BodySegment[];
}

/** Poses each rep at the phase where the metric's worst rep was measured. */
export function createThumbnailPoseSource(
  source: OverlaySource,
  result: MeasuredResult,
): ThumbnailPoseSource {
  const { report, profile } = source;
  const { subject, reference, isFlagged } = createRepComparison(report, result);
  const keyStep = getKeyStep(source, subject);
  const repPoser = createRepPoser(source, result.measurementId);
  const getPose = (repIndex: number): FigurePose =>
    getItem(repPoser.listPoses(getComparedRep(report, result, repIndex), [keyStep], keyStep), 0);
  return {
    view: repPoser.view,
    extremePoses: [subject, reference ?? subject].map(({ rep }) => getPose(rep.index)),
    getPose,
    getHighlight: (repIndex) =>
      isFlagged && repIndex === subject.rep.index
        ? getHighlightedParts(profile.id, result.metric)
        : [],
  };
}

interface RepThumbnailProps extends Size {
  /** Identifies the set and the metric. */
  cacheKey: string;
  poseSource: ThumbnailPoseSource;
  repIndex: number;
}

export function RepThumbnail({
  cacheKey,
  poseSource,
  repIndex,
  ...size
}: RepThumbnailProps): ReactNode {
  const { isDark } = useTheme();
  const palette = useFigurePalette();
  return (
    <CachedDrawing
      {...size}
      cacheKey={`rep:${cacheKey}:${repIndex}:${isDark}`}
      draw={(canvas, renderer) => {
        const camera = fitCamera(poseSource.extremePoses, poseSource.view, { ...size, padding: 2 });
        const highlightedParts = poseSource.getHighlight(repIndex);
        drawFigure(canvas, renderer, poseSource.getPose(repIndex), camera, {
          palette,
          highlightedParts,
        });
      }}
    />
  );
}
