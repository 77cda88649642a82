import type { SkCanvas } from '@shopify/react-native-skia';

import type { BodyArea } from '@/exercises/library/exercise';
import { createAreaScene, type AreaScene } from '@/figure/areaScene';
import { buildFigureMesh } from '@/figure/mesh/buildFigureMesh';
import type { Materials } from '@/figure/mesh/shape';
import { projectToScreen, type FigureCamera } from '@/figure/projection';
import type { BodySegment } from '@/figure/skeleton';
import type { Size } from '@/math/size';
import { drawShapes } from './drawFigure';
import type { FigureRenderer, SkiaApi } from './figureRenderer';
import {
  BLEND_MODE_DESTINATION_OUT,
  BLEND_MODE_SOURCE_IN,
  BLUR_STYLE_NORMAL,
  PAINT_STYLE_STROKE,
  STROKE_CAP_ROUND,
  TILE_MODE_CLAMP,
} from './skiaEnums';

/** The standard deviation of the blur at a patch's edge, in meters. */
const PATCH_BLUR = 0.02;
/** The fraction of the picture's height over which the figure fades toward its cut edge. */
const FADE_FRACTION = 0.2;

function drawPatchMask(
  canvas: SkCanvas,
  skia: SkiaApi,
  scene: AreaScene,
  camera: FigureCamera,
): void {
  const paint = skia.Paint();
  paint.setStyle(PAINT_STYLE_STROKE);
  paint.setStrokeCap(STROKE_CAP_ROUND);
  paint.setMaskFilter(
    skia.MaskFilter.MakeBlur(BLUR_STYLE_NORMAL, PATCH_BLUR * camera.pointsPerMeter, true),
  );
  for (const capsule of scene.capsules) {
    const start = projectToScreen(camera, capsule.start);
    const end = projectToScreen(camera, capsule.end);
    paint.setStrokeWidth(2 * capsule.radius * camera.pointsPerMeter);
    canvas.drawLine(start.x, start.y, end.x, end.y, paint);
  }
  paint.dispose();
}

/** Erases the picture fully at edgeY and not at all at innerY. */
function fadeEdge(canvas: SkCanvas, skia: SkiaApi, edgeY: number, innerY: number): void {
  const paint = skia.Paint();
  paint.setBlendMode(BLEND_MODE_DESTINATION_OUT);
  paint.setShader(
    skia.Shader.MakeLinearGradient(
      { x: 0, y: edgeY },
      { x: 0, y: innerY },
      [Float32Array.of(0, 0, 0, 1), Float32Array.of(0, 0, 0, 0)],
      null,
      TILE_MODE_CLAMP,
    ),
  );
  canvas.drawPaint(paint);
  paint.dispose();
}

/** Draws the figure, cropped to the height of `size`, with `area` in the highlight color. */
export function drawAreaStill(
  canvas: SkCanvas,
  renderer: FigureRenderer,
  area: BodyArea,
  { width, height }: Size,
  materials: Materials,
): void {
  const { skia } = renderer;
  const scene = createAreaScene(area);
  const [bottom, top] = scene.crop;
  const pointsPerMeter = height / (top - bottom);
  const { view, isLowerBody } = scene;
  const camera = { ...view, originX: width / 2, originY: top * pointsPerMeter, pointsPerMeter };
  // The toes point to one side, which moves the middle of a staggered stance.
  if (isLowerBody) camera.originX -= 0.07 * pointsPerMeter;
  const drawBody = (highlightedParts: readonly BodySegment[]): void => {
    const options = { materials, highlightedParts, hasArms: !isLowerBody };
    const shapes = buildFigureMesh(scene.pose, camera, options);
    drawShapes(canvas, renderer, shapes, camera, renderer.solidPaint);
  };

  canvas.saveLayer();
  drawBody([]);

  // A second, highlighted body shows through the patches.
  const maskedPaint = skia.Paint();
  maskedPaint.setBlendMode(BLEND_MODE_SOURCE_IN);
  canvas.saveLayer();
  drawPatchMask(canvas, skia, scene, camera);
  canvas.saveLayer(maskedPaint);
  drawBody(scene.parts);
  canvas.restore();
  canvas.restore();
  maskedPaint.dispose();

  if (isLowerBody) fadeEdge(canvas, skia, 0, height * FADE_FRACTION);
  if (bottom > 0) fadeEdge(canvas, skia, height, height * (1 - FADE_FRACTION));
  canvas.restore();
}
