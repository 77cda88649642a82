import initializeCanvasKit, { type CanvasKit } from 'canvaskit-wasm';
import { writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'assets/images';
const IMAGE_SIZE = 1024;

// The mark is a gauge on a grid of 28 units; angles run clockwise from the top.
const MARK_SIZE = 28;
const MARK_CENTER = { x: 13.4, y: 14.6 };
const PIVOT = { x: 3, y: 25 };
const TICK_ANGLES_DEG = [0, 18, 36, 72, 90];
const NEEDLE_ANGLE_DEG = 54;

const DARK = { tickColor: '#7FE3C6', needleColor: '#F3F1EA' };
const LIGHT = { tickColor: '#006B57', needleColor: '#101514' };

interface Icon {
  tickColor: string;
  needleColor: string;
  backgroundColor?: string;
  /** The mark's share of the image's side. */
  markFraction: number;
}

// Android masks an adaptive icon to a circle of 61% of its side, and a splash image to 67%.
const ICONS: Record<string, Icon> = {
  icon: { ...DARK, backgroundColor: '#0B0F0E', markFraction: 0.62 },
  adaptive_icon: { ...DARK, markFraction: 0.41 },
  monochrome_icon: { tickColor: '#FFFFFF', needleColor: '#FFFFFF', markFraction: 0.41 },
  splash_dark: { ...DARK, markFraction: 0.48 },
  splash_light: { ...LIGHT, markFraction: 0.48 },
};

function getPolarPoint(radius: number, angleDeg: number): [number, number] {
  const angle = (angleDeg * Math.PI) / 180;
  return [PIVOT.x + radius * Math.sin(angle), PIVOT.y - radius * Math.cos(angle)];
}

function renderIcon(canvasKit: CanvasKit, icon: Icon): Uint8Array {
  const surface = canvasKit.MakeSurface(IMAGE_SIZE, IMAGE_SIZE);
  if (!surface) throw new Error(`MakeSurface failed for size=${IMAGE_SIZE}.`);
  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.parseColorString(icon.backgroundColor ?? '#00000000'));
  const scale = (IMAGE_SIZE * icon.markFraction) / MARK_SIZE;
  canvas.translate(IMAGE_SIZE / 2, IMAGE_SIZE / 2);
  canvas.scale(scale, scale);
  canvas.translate(-MARK_CENTER.x, -MARK_CENTER.y);

  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(canvasKit.StrokeCap.Round);
  paint.setColor(canvasKit.parseColorString(icon.tickColor));
  paint.setStrokeWidth(2.4);
  for (const angleDeg of TICK_ANGLES_DEG) {
    canvas.drawLine(...getPolarPoint(16, angleDeg), ...getPolarPoint(22, angleDeg), paint);
  }
  paint.setColor(canvasKit.parseColorString(icon.needleColor));
  paint.setStrokeWidth(3);
  canvas.drawLine(PIVOT.x, PIVOT.y, ...getPolarPoint(25, NEEDLE_ANGLE_DEG), paint);
  canvas.drawCircle(...getPolarPoint(0.64, NEEDLE_ANGLE_DEG), 3.2, paint);

  const bytes = surface.makeImageSnapshot().encodeToBytes();
  if (!bytes) throw new Error('encodeToBytes returned null.');
  return bytes;
}

void initializeCanvasKit().then((canvasKit) => {
  for (const [name, icon] of Object.entries(ICONS)) {
    writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, renderIcon(canvasKit, icon));
  }
});
