'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { createColor, type Rgb } from '@/figure/mesh/shape';
import type { Annotation, Band, Line } from '@/figure/overlay/annotation';
import type { FigureCamera } from '@/figure/projection';
import { lerpVector, type Vector2, type Vector3 } from '@/math/vector';
import type { SkiaApi } from '../figure/figureRenderer';
import {
  BLEND_MODE_MODULATE,
  PAINT_STYLE_STROKE,
  POINT_MODE_LINES,
  STROKE_CAP_ROUND,
  VERTEX_MODE_TRIANGLES,
} from '../figure/skiaEnums';

export interface AnnotationStyle {
  scale: Rgb;
  reference: Rgb;
  subject: Rgb;
  pivotFill: Rgb;
  pivotRing: Rgb;
  /** Alpha of the band at its outer edge. */
  bandAlpha: number;
  edgeWidth: number;
}

export interface AnnotationContext {
  canvas: SkCanvas;
  skia: SkiaApi;
  camera: FigureCamera;
  style: AnnotationStyle;
  opacity: number;
  /** Fraction of the band that is drawn, from the reference's side. */
  sweep: number;
}

const REFERENCE_DASH = [4, 4];
const ZERO_DASH = [1, 5];
const PIVOT_RADIUS = 4.5;

function toScreen({ originX, originY, pointsPerMeter }: FigureCamera, point: Vector3): Vector2 {
  return { x: originX + point.x * pointsPerMeter, y: originY - point.y * pointsPerMeter };
}

function strokeLines(
  { canvas, skia, camera, opacity }: AnnotationContext,
  lines: readonly Line[],
  stroke: { color: Rgb; width: number; dash?: number[] },
): void {
  if (lines.length === 0) return;
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PAINT_STYLE_STROKE);
  paint.setStrokeCap(STROKE_CAP_ROUND);
  paint.setStrokeWidth(stroke.width);
  paint.setColor(createColor(stroke.color, 1, opacity));
  const dashEffect = stroke.dash && skia.PathEffect.MakeDash(stroke.dash);
  if (dashEffect) paint.setPathEffect(dashEffect);
  const points = lines.flat().map((point) => toScreen(camera, point));
  canvas.drawPoints(POINT_MODE_LINES, points, paint);
  paint.dispose();
  dashEffect?.dispose();
}

/** The first `fraction` of a polyline whose points are evenly spaced. */
function trimPolyline(points: readonly Vector3[], fraction: number): Vector3[] {
  const position = fraction * (points.length - 1);
  const end = lerpVector(points[Math.floor(position)]!, points[Math.ceil(position)]!, position % 1);
  return [...points.slice(0, Math.floor(position) + 1), end];
}

function fillBand(
  { canvas, skia, camera, style, opacity, sweep }: AnnotationContext,
  band: Band,
): void {
  const inner = trimPolyline(band.inner, sweep);
  const outer = trimPolyline(band.outer, sweep);
  const count = outer.length;
  const vertices = skia.MakeVertices(
    VERTEX_MODE_TRIANGLES,
    [...inner, ...outer].map((point) => toScreen(camera, point)),
    null,
    [...inner, ...outer].map((_, index) =>
      createColor(style.subject, 1, index < count ? 0 : style.bandAlpha * opacity),
    ),
    outer.slice(1).flatMap((_, index) => {
      const next = index + 1;
      return [index, next, count + index, next, count + next, count + index];
    }),
  );
  const paint = skia.Paint();
  paint.setColor(Float32Array.of(1, 1, 1, 1));
  canvas.drawVertices(vertices, BLEND_MODE_MODULATE, paint);
  paint.dispose();
  vertices.dispose();
}

/** The scale, the bands and the lines at both readings. */
export function drawMarks(context: AnnotationContext, annotation: Annotation): void {
  const { style } = context;
  strokeLines(context, annotation.ticks, { color: style.scale, width: 1 });
  strokeLines(context, annotation.zeroLines, { color: style.scale, width: 1, dash: ZERO_DASH });
  annotation.bands.forEach((band) => fillBand(context, band));
  const referenceStroke = { color: style.reference, width: 1.5, dash: REFERENCE_DASH };
  strokeLines(context, annotation.referenceLines, referenceStroke);
  strokeLines(context, annotation.subjectLines, { color: style.subject, width: 1.5 });
}

/** The bands' edges and the pivot, which are never hidden by the body. */
export function drawAccents(context: AnnotationContext, { bands, pivot }: Annotation): void {
  const { canvas, skia, camera, style, opacity, sweep } = context;
  const edges = bands.flatMap((band) => {
    const points = trimPolyline(band.outer, sweep);
    return points.slice(1).map((point, index): Line => [points[index]!, point]);
  });
  if (sweep > 0) strokeLines(context, edges, { color: style.subject, width: style.edgeWidth });
  if (!pivot) return;
  const { x, y } = toScreen(camera, pivot);
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(createColor(style.pivotRing, 1, opacity));
  canvas.drawCircle(x, y, PIVOT_RADIUS + 1, paint);
  paint.setColor(createColor(style.pivotFill, 1, opacity));
  canvas.drawCircle(x, y, PIVOT_RADIUS - 1, paint);
  paint.dispose();
}
