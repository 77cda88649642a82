'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { getPoseAtPhase, interpolatePoses } from '@/figure/overlay/interpolatePoses';
import type { OverlayLayout } from '@/figure/overlay/overlayLayout';
import type { OverlayScene } from '@/figure/overlay/overlayScene';
import type { FigureCamera } from '@/figure/projection';
import { lerp } from '@/math/interpolation';
import { drawFigure, drawFigureContour } from '../figure/drawFigure';
import { drawFloorShadow } from '../figure/drawFloor';
import type { FigurePalette } from '../figure/figurePalette';
import type { FigureRenderer } from '../figure/figureRenderer';
import { drawAccents, drawMarks, type AnnotationStyle } from './drawAnnotation';

export interface OverlayDrawing {
  scene: OverlayScene;
  layout: OverlayLayout;
  palette: FigurePalette;
  style: AnnotationStyle;
}

/** Each value runs from 0 to 1. */
export interface OverlayMotion {
  phase: number;
  /** Zoom: 1 uses closeCamera with the annotation, and 0 uses wideCamera without it. */
  focus: number;
  /** Interpolation fraction from the reference's pose to the subject's own. */
  separation: number;
  /** Fraction of the annotation that is drawn. */
  sweep: number;
}

export const STILL_MOTION: OverlayMotion = { phase: 0, focus: 1, separation: 1, sweep: 1 };

const CONTOUR_WIDTH = 1.3;

function getCamera({ wideCamera, closeCamera }: OverlayLayout, focus: number): FigureCamera {
  return {
    ...closeCamera,
    originX: lerp(wideCamera.originX, closeCamera.originX, focus),
    originY: lerp(wideCamera.originY, closeCamera.originY, focus),
    pointsPerMeter: lerp(wideCamera.pointsPerMeter, closeCamera.pointsPerMeter, focus),
  };
}

export function drawOverlay(
  canvas: SkCanvas,
  renderer: FigureRenderer,
  { scene, layout, palette, style }: OverlayDrawing,
  { phase, focus, separation, sweep }: OverlayMotion,
): void {
  const { annotation, highlightedParts } = scene;
  const camera = getCamera(layout, focus);
  const reference = scene.referencePoses && getPoseAtPhase(scene.referencePoses, phase);
  const ownPose = getPoseAtPhase(scene.subjectPoses, phase);
  const subject =
    reference && separation < 1 ? interpolatePoses(reference, ownPose, separation) : ownPose;
  const opacity = focus * focus * Math.min(1, 2 * sweep);
  const context = { canvas, skia: renderer.skia, camera, style, opacity, sweep };

  canvas.save();
  if (scene.isMirrored) {
    canvas.translate(2 * camera.originX, 0);
    canvas.scale(-1, 1);
  }
  drawFloorShadow(canvas, renderer, subject, camera, palette);
  if (opacity > 0 && !annotation.isInFront) drawMarks(context, annotation);
  if (reference) {
    drawFigureContour(canvas, renderer, reference, camera, {
      color: palette.reference,
      contourWidth: CONTOUR_WIDTH,
      hasArms: scene.hasReferenceArms,
    });
  }
  drawFigure(canvas, renderer, subject, camera, { palette, highlightedParts });
  if (opacity > 0 && annotation.isInFront) drawMarks(context, annotation);
  if (opacity > 0) drawAccents(context, annotation);
  canvas.restore();
}
