'worklet';

import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { buildFigureMesh } from '@/figure/mesh/buildFigureMesh';
import { WHITE, type Materials, type Rgb, type Shape } from '@/figure/mesh/shape';
import type { FigureCamera } from '@/figure/projection';
import type { BodySegment, FigurePose } from '@/figure/skeleton';
import type { FigureRenderer } from './figureRenderer';
import { BLEND_MODE_MODULATE, VERTEX_MODE_TRIANGLES } from './skiaEnums';

interface SolidStyle {
  palette: Materials;
  highlightedParts?: readonly BodySegment[];
}

interface ContourStyle {
  color: Rgb;
  /** Width of the contour in points, inside the silhouette. */
  contourWidth: number;
  opacity?: number;
  hasArms?: boolean;
}

const WHITE_MATERIALS: Materials = {
  body: WHITE,
  shirt: WHITE,
  shorts: WHITE,
  shoe: WHITE,
  highlight: WHITE,
  plate: WHITE,
  frame: WHITE,
  steel: WHITE,
  depthDarkening: 0,
};

/** Draws shapes, which are in view-space meters, through camera. */
export function drawShapes(
  canvas: SkCanvas,
  renderer: FigureRenderer,
  shapes: Shape[],
  camera: FigureCamera,
  paint: SkPaint,
): void {
  canvas.save();
  canvas.translate(camera.originX, camera.originY);
  canvas.scale(camera.pointsPerMeter, -camera.pointsPerMeter);
  shapes.forEach(({ positions, normals, colors, indices }) => {
    // Skia reads an empty index list as "every three vertices are a triangle".
    if (indices.length === 0) return;
    const vertices = renderer.skia.MakeVertices(
      VERTEX_MODE_TRIANGLES,
      positions,
      normals,
      colors,
      indices,
    );
    canvas.drawVertices(vertices, BLEND_MODE_MODULATE, paint);
    vertices.dispose();
  });
  canvas.restore();
}

export function drawFigure(
  canvas: SkCanvas,
  renderer: FigureRenderer,
  pose: FigurePose,
  camera: FigureCamera,
  { palette, highlightedParts }: SolidStyle,
): void {
  const shapes = buildFigureMesh(pose, camera, { materials: palette, highlightedParts });
  drawShapes(canvas, renderer, shapes, camera, renderer.solidPaint);
}

function insetShape(shape: Shape, distance: number): Shape {
  return {
    ...shape,
    positions: shape.positions.map(({ x, y }, index) => {
      const normal = shape.normals[index]!;
      return { x: x - normal.x * distance, y: y - normal.y * distance };
    }),
  };
}

/**
 * Draws the body translucent, with a solid contour. The silhouette is painted white and an inset
 * body gray over it, in a layer that turns luminance into alpha: far cheaper than an erode filter.
 */
export function drawFigureContour(
  canvas: SkCanvas,
  renderer: FigureRenderer,
  pose: FigurePose,
  camera: FigureCamera,
  { color, contourWidth, opacity, hasArms }: ContourStyle,
): void {
  const shapes = buildFigureMesh({ ...pose, equipment: [] }, camera, {
    materials: WHITE_MATERIALS,
    hasArms,
  });
  // prettier-ignore
  const luminanceToAlpha = renderer.skia.ColorFilter.MakeMatrix([
    0, 0, 0, 0, color.red,
    0, 0, 0, 0, color.green,
    0, 0, 0, 0, color.blue,
    opacity ?? 1, 0, 0, 0, 0,
  ]);
  const layerPaint = renderer.skia.Paint();
  layerPaint.setColorFilter(luminanceToAlpha);
  canvas.saveLayer(layerPaint);
  drawShapes(canvas, renderer, shapes, camera, renderer.whitePaint);
  const inset = contourWidth / camera.pointsPerMeter;
  const insetShapes = shapes.map((shape) => insetShape(shape, inset));
  drawShapes(canvas, renderer, insetShapes, camera, renderer.rimPaint);
  canvas.restore();
  layerPaint.dispose();
  luminanceToAlpha.dispose();
}
