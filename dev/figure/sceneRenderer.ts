import type { SkCanvas } from '@shopify/react-native-skia';

import { buildFigureParts, flattenParts } from '@/figure/mesh/buildFigureMesh';
import type { PixelFrame } from '@/pose/pixelFrame';
import { drawShapes } from '@/ui/figure/drawFigure';
import { drawFloorShadow } from '@/ui/figure/drawFloor';
import { getFigurePalette, parseColor, type FigurePalette } from '@/ui/figure/figurePalette';
import { createFigureRenderer, type SkiaApi } from '@/ui/figure/figureRenderer';
import { ALPHA_TYPE_OPAQUE, COLOR_TYPE_RGBA, TILE_MODE_CLAMP } from '@/ui/figure/skiaEnums';
import type { DemonstrationSet } from './demonstrationSet';
import { buildFace } from './face';

interface SceneRenderer {
  /** Returns RGBA in a new buffer. */
  renderFrame(timestampMs: number): PixelFrame;
  dispose(): void;
}

/** The pose model was trained on people, and follows skin and clothes better than the app's pale figure. */
const LIFTER_PALETTE: FigurePalette = {
  ...getFigurePalette(false),
  body: parseColor('#F0B48E'),
  shirt: parseColor('#3C78B4'),
  shorts: parseColor('#30363C'),
  shoe: parseColor('#F5F5F2'),
  plate: parseColor('#3A4042'),
  frame: parseColor('#5A6466'),
  shadowAlpha: 0.35,
};

/** The wall meets the floor this far above the lifter's feet, in meters. */
const WALL_BASE_HEIGHT = 0.3;

function drawRoom(canvas: SkCanvas, skia: SkiaApi, set: DemonstrationSet): void {
  const { width, height, camera } = set;
  const wallBase = (camera.originY - WALL_BASE_HEIGHT * camera.pointsPerMeter) / height;
  const stops: [position: number, color: string][] = [
    [0, '#8D9492'],
    [wallBase - 0.004, '#B9BCB4'],
    [wallBase + 0.004, '#6F716C'],
    [1, '#4B4D4B'],
  ];
  const shader = skia.Shader.MakeLinearGradient(
    { x: 0, y: 0 },
    { x: 0, y: height },
    stops.map(([, color]) => skia.Color(color)),
    stops.map(([position]) => position),
    TILE_MODE_CLAMP,
  );
  const paint = skia.Paint();
  paint.setShader(shader);
  canvas.drawRect(skia.XYWHRect(0, 0, width, height), paint);
  paint.dispose();
  shader.dispose();
}

/** Films set in a plain room. */
export function createSceneRenderer(skia: SkiaApi, set: DemonstrationSet): SceneRenderer {
  const { width, height, camera } = set;
  const renderer = createFigureRenderer(skia);
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia could not allocate a ${width}×${height} surface`);
  const canvas = surface.getCanvas();
  drawRoom(canvas, skia, set);
  const room = surface.makeImageSnapshot();
  const imageInfo = { width, height, alphaType: ALPHA_TYPE_OPAQUE, colorType: COLOR_TYPE_RGBA };

  return {
    renderFrame(timestampMs) {
      const pose = set.getPose(timestampMs);
      canvas.drawImage(room, 0, 0);
      drawFloorShadow(canvas, renderer, pose, camera, LIFTER_PALETTE);
      const parts = buildFigureParts(pose, camera, { materials: LIFTER_PALETTE });
      const head = parts.find((part) => part.joints.some(({ id }) => id === 'cranium'));
      head?.shapes.push(...buildFace(pose.joints, camera, LIFTER_PALETTE.body));
      drawShapes(canvas, renderer, flattenParts(parts), camera, renderer.solidPaint);
      const data = canvas.readPixels(0, 0, imageInfo);
      if (!data) throw new Error('readPixels returned null; expected RGBA bytes');
      return { width, height, timestampMs, channelCount: 4, data: new Uint8Array(data.buffer) };
    },
    dispose() {
      room.dispose();
      surface.dispose();
    },
  };
}
