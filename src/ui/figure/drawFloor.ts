'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { createColor, createUnitCircle, type Rgb } from '@/figure/mesh/shape';
import { createViewTransform, projectToScreen, type FigureCamera } from '@/figure/projection';
import { SIDES, type FigurePose } from '@/figure/skeleton';
import { sinDeg } from '@/math/angles';
import { smoothstep } from '@/math/interpolation';
import { createVector, getMidpoint, lerpVector, type Vector2, type Vector3 } from '@/math/vector';
import type { FigurePalette } from './figurePalette';
import type { FigureRenderer } from './figureRenderer';
import {
  BLEND_MODE_MODULATE,
  PAINT_STYLE_STROKE,
  POINT_MODE_LINES,
  STROKE_CAP_ROUND,
} from './skiaEnums';

const BLACK = { red: 0, green: 0, blue: 0 };
/** A level view would flatten a shadow to a line. */
const MIN_SHADOW_ASPECT_RATIO = 0.14;
const RING_DIRECTIONS = createUnitCircle(72);
const MAJOR_TICK_INTERVAL = 9;

const BODY_SHADOW_RADIUS = 0.5;

function drawFloorDisc(
  canvas: SkCanvas,
  renderer: FigureRenderer,
  camera: FigureCamera,
  disc: { center: Vector3; radius: number; color: Rgb; alpha: number },
): void {
  if (disc.alpha <= 0) return;
  const { x, y } = projectToScreen(camera, createVector(disc.center.x, 0, disc.center.z));
  const radius = disc.radius * camera.pointsPerMeter;
  const tint = renderer.skia.ColorFilter.MakeBlend(
    createColor(disc.color, 1, disc.alpha),
    BLEND_MODE_MODULATE,
  );
  const paint = renderer.falloffPaint.copy();
  paint.setColorFilter(tint);
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(radius, radius * Math.max(MIN_SHADOW_ASPECT_RATIO, sinDeg(camera.pitchDeg)));
  canvas.drawCircle(0, 0, 1, paint);
  canvas.restore();
  paint.dispose();
  tint.dispose();
}

export function drawFloorShadow(
  canvas: SkCanvas,
  renderer: FigureRenderer,
  { joints }: FigurePose,
  camera: FigureCamera,
  palette: Pick<FigurePalette, 'shadowAlpha'>,
): void {
  drawFloorDisc(canvas, renderer, camera, {
    center: getMidpoint(
      getMidpoint(joints.leftHip, joints.rightHip),
      getMidpoint(joints.leftShoulder, joints.rightShoulder),
    ),
    radius: BODY_SHADOW_RADIUS,
    color: BLACK,
    alpha: palette.shadowAlpha * 0.7,
  });
  SIDES.forEach((side) => {
    const toe = joints[`${side}Toe`];
    drawFloorDisc(canvas, renderer, camera, {
      center: lerpVector(joints[`${side}Ankle`], toe, 0.4),
      radius: 0.22,
      color: BLACK,
      alpha: palette.shadowAlpha * (1 - smoothstep(0.03, 0.25, toe.y)),
    });
  });
}

/** A dial on the floor around the origin, which turns with the figure. */
export function drawFloorRing(
  canvas: SkCanvas,
  renderer: FigureRenderer,
  camera: FigureCamera,
  palette: FigurePalette,
  radiusMeters: number,
): void {
  drawFloorDisc(canvas, renderer, camera, {
    center: createVector(0, 0, 0),
    radius: radiusMeters * 1.1,
    color: palette.floor,
    alpha: palette.floorGlowAlpha,
  });
  const toView = createViewTransform(camera);
  const radius = radiusMeters * camera.pointsPerMeter;
  const majorTicks: Vector2[] = [];
  const minorTicks: Vector2[] = [];
  RING_DIRECTIONS.forEach((direction, index) => {
    const { x, y } = toView(createVector(direction.x, 0, direction.y));
    const isMajor = index % MAJOR_TICK_INTERVAL === 0;
    const innerRadius = radius * (isMajor ? 0.88 : 0.95);
    (isMajor ? majorTicks : minorTicks).push(
      { x: camera.originX + x * innerRadius, y: camera.originY - y * innerRadius },
      { x: camera.originX + x * radius, y: camera.originY - y * radius },
    );
  });
  const paint = renderer.skia.Paint();
  paint.setAntiAlias(true);
  paint.setStyle(PAINT_STYLE_STROKE);
  paint.setStrokeCap(STROKE_CAP_ROUND);
  paint.setStrokeWidth(1);
  paint.setColor(createColor(palette.floor, 1, 0.22));
  canvas.drawPoints(POINT_MODE_LINES, minorTicks, paint);
  paint.setColor(createColor(palette.floor, 1, 0.45));
  canvas.drawPoints(POINT_MODE_LINES, majorTicks, paint);
  paint.dispose();
}
