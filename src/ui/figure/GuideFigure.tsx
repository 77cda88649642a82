import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import type { AnalysisSetup } from '@/exercises/identifiers';
import { getExercisePose, sampleRepPoses } from '@/figure/exercisePose';
import { fitCamera } from '@/figure/fitCamera';
import { WHITE } from '@/figure/mesh/shape';
import { getCameraView } from '@/figure/views';
import type { Size } from '@/math/size';
import { CachedDrawing } from './CachedDrawing';
import { drawFigureContour } from './drawFigure';

import type { FigureRenderer } from './figureRenderer';

interface GuideFigureProps extends AnalysisSetup, Size {
  color: string;
}

const CONTOUR_WIDTH = 2.4;

/** The outline of the start position, at the size and position that keep the whole rep in the box. */
export function GuideFigure({
  profileId,
  cameraAngle,
  width,
  height,
  color,
}: GuideFigureProps): ReactElement {
  function drawGuide(canvas: SkCanvas, renderer: FigureRenderer): void {
    const bodies = sampleRepPoses(profileId).map((pose) => ({ ...pose, equipment: [] }));
    const view = getCameraView(profileId, cameraAngle);
    const camera = fitCamera(bodies, view, { width, height, padding: CONTOUR_WIDTH });
    const pose = getExercisePose(profileId, { progress: 0, isLifting: false });
    drawFigureContour(canvas, renderer, pose, camera, {
      color: WHITE,
      contourWidth: CONTOUR_WIDTH,
    });
  }

  return (
    <CachedDrawing
      cacheKey={JSON.stringify(['guide', profileId, cameraAngle])}
      tintColor={color}
      width={width}
      height={height}
      draw={drawGuide}
    />
  );
}
