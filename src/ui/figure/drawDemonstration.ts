'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import type { DemonstrationScene } from '@/figure/demonstrationScene';
import { getMotionPose } from '@/figure/motions/motion';
import { getRepMoment } from '@/figure/repTiming';
import { drawFigure } from './drawFigure';
import { drawFloorRing, drawFloorShadow } from './drawFloor';
import type { FigurePalette } from './figurePalette';
import type { FigureRenderer } from './figureRenderer';

/** One frame of scene, elapsedMs into its loop and turned by rotationDeg from its initial yaw. */
export function drawDemonstration(
  canvas: SkCanvas,
  renderer: FigureRenderer,
  scene: DemonstrationScene,
  palette: FigurePalette,
  { elapsedMs, rotationDeg }: { elapsedMs: number; rotationDeg: number },
): void {
  const { motion, timing, deviation, highlightedParts } = scene;
  const pose = getMotionPose(motion, getRepMoment(timing, elapsedMs), deviation);
  const camera = { ...scene.camera, yawDeg: scene.camera.yawDeg + rotationDeg };
  drawFloorRing(canvas, renderer, camera, palette, scene.floorRadius);
  drawFloorShadow(canvas, renderer, pose, camera, palette);
  drawFigure(canvas, renderer, pose, camera, { palette, highlightedParts });
}
