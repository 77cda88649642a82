import initializeCanvasKit, { type CanvasKit } from 'canvaskit-wasm';
import { writeFileSync } from 'node:fs';

import { getPolarPoint } from '@/math/polarPoint';
import { LOGO_GEOMETRY } from '@/ui/content/logoGeometry';

const OUTPUT_DIRECTORY = 'assets/images';
const IMAGE_SIZE = 1024;

const { gridSize, center, pivot, ticks, needle, hub } = LOGO_GEOMETRY;

const DARK = { tickColor: '#7FE3C6', needleColor: '#F3F1EA' };
const LIGHT = { tickColor: '#006B57', needleColor: '#101514' };

interface Icon {
  tickColor: string;
  needleColor: string;
  backgroundColor?: string;
  /** Size of the logo, as a fraction of IMAGE_SIZE. */
  logoFraction: number;
}

// Android masks an adaptive icon to a circle of 61% of its side, and a splash image to 67%.
const ICONS: Record<string, Icon> = {
  icon: { ...DARK, backgroundColor: '#0B0F0E', logoFraction: 0.62 },
  adaptive_icon: { ...DARK, logoFraction: 0.41 },
  monochrome_icon: { tickColor: '#FFFFFF', needleColor: '#FFFFFF', logoFraction: 0.41 },
  notification_icon: { tickColor: '#FFFFFF', needleColor: '#FFFFFF', logoFraction: 0.92 },
  splash_dark: { ...DARK, logoFraction: 0.48 },
  splash_light: { ...LIGHT, logoFraction: 0.48 },
};

function getCoordinates(radius: number, angleDeg: number): [x: number, y: number] {
  const { x, y } = getPolarPoint(pivot, radius, angleDeg);
  return [x, y];
}

function renderIcon(canvasKit: CanvasKit, icon: Icon): Uint8Array {
  const surface = canvasKit.MakeSurface(IMAGE_SIZE, IMAGE_SIZE);
  if (!surface) throw new Error(`MakeSurface failed for size=${IMAGE_SIZE}.`);
  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.parseColorString(icon.backgroundColor ?? '#00000000'));
  const scale = (IMAGE_SIZE * icon.logoFraction) / gridSize;
  canvas.translate(IMAGE_SIZE / 2, IMAGE_SIZE / 2);
  canvas.scale(scale, scale);
  canvas.translate(-center.x, -center.y);

  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(canvasKit.StrokeCap.Round);
  paint.setColor(canvasKit.parseColorString(icon.tickColor));
  paint.setStrokeWidth(ticks.strokeWidth);
  for (const angleDeg of ticks.anglesDeg) {
    canvas.drawLine(
      ...getCoordinates(ticks.innerRadius, angleDeg),
      ...getCoordinates(ticks.outerRadius, angleDeg),
      paint,
    );
  }
  paint.setColor(canvasKit.parseColorString(icon.needleColor));
  paint.setStrokeWidth(needle.strokeWidth);
  canvas.drawLine(pivot.x, pivot.y, ...getCoordinates(needle.length, needle.angleDeg), paint);
  canvas.drawCircle(...getCoordinates(hub.offset, needle.angleDeg), hub.radius, paint);

  const bytes = surface.makeImageSnapshot().encodeToBytes();
  if (!bytes) throw new Error('encodeToBytes returned null; expected PNG bytes.');
  return bytes;
}

void initializeCanvasKit().then((canvasKit) => {
  for (const [name, icon] of Object.entries(ICONS)) {
    writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, renderIcon(canvasKit, icon));
  }
});
