import { loadNodeSkia } from '@/dev/figure/loadNodeSkia';
import { BASE_PROFILES } from '@/exercises/profiles/catalog';
import { createDemonstrationScene } from '@/figure/demonstrationScene';
import { getStandingPose } from '@/figure/exercisePose';
import { fitCamera } from '@/figure/fitCamera';
import { projectToScreen } from '@/figure/projection';
import { isolateWorklet } from '@/test/support/isolateWorklet';
import { countOrangePixels, readCanvasPixels } from '@/test/support/readCanvasPixels';
import { drawDemonstration } from './drawDemonstration';
import { drawFigureContour } from './drawFigure';
import { getFigurePalette } from './figurePalette';
import { createFigureRenderer } from './figureRenderer';
import { recordPicture } from './recordPicture';

const SIZE = 128;
const BOX = { width: SIZE, height: SIZE, padding: 3 };
const PALETTE = getFigurePalette(true);
const ROTATIONS_DEG = [0, 90, 180, 270];
const FAULTS = BASE_PROFILES.flatMap(({ id, faults }) =>
  faults.map(({ label }, faultIndex) => ({ id, label, faultIndex })),
);

let renderer;

beforeAll(async () => {
  renderer = createFigureRenderer(await loadNodeSkia());
});

const readPixels = (draw) => readCanvasPixels(renderer.skia, SIZE, draw);

function drawPeak(scene, rotationDeg, draw = drawDemonstration) {
  const frame = { elapsedMs: scene.peakTimeMs, rotationDeg };
  return readPixels((canvas) => draw(canvas, renderer, scene, PALETTE, frame));
}

const getAlpha = (pixels, x, y) => pixels[4 * (Math.round(y) * SIZE + Math.round(x)) + 3];

describe('drawDemonstration', () => {
  test.each(FAULTS)('colors "$label" of $id from all four sides', ({ id, faultIndex }) => {
    const scene = createDemonstrationScene(id, faultIndex, BOX);

    const counts = ROTATIONS_DEG.map((rotationDeg) =>
      countOrangePixels(drawPeak(scene, rotationDeg - scene.camera.yawDeg)),
    );

    expect(Math.min(...counts)).toBeGreaterThan(12);
  });

  test('colors nothing in a clean rep', () => {
    const scene = createDemonstrationScene('back-squat', null, BOX);

    expect(countOrangePixels(drawPeak(scene, 0))).toBe(0);
  });

  test.each(BASE_PROFILES)('keeps $id inside its box as it rotates', ({ id }) => {
    const scene = createDemonstrationScene(id, 0, BOX);

    const edgeAlphas = ROTATIONS_DEG.flatMap((rotationDeg) => {
      const pixels = drawPeak(scene, rotationDeg);
      return Array.from({ length: SIZE }, (_, index) =>
        Math.max(
          getAlpha(pixels, index, 0),
          getAlpha(pixels, index, SIZE - 1),
          getAlpha(pixels, 0, index),
          getAlpha(pixels, SIZE - 1, index),
        ),
      );
    });

    expect(Math.max(...edgeAlphas)).toBeLessThan(16);
  });
});

function drawStandingContour(draw) {
  const pose = getStandingPose();
  const camera = fitCamera([pose], { yawDeg: 0, pitchDeg: 0 }, BOX);
  const style = { color: PALETTE.reference, contourWidth: 2 };
  const pixels = readPixels((canvas) => draw(canvas, renderer, pose, camera, style));
  return { pixels, waist: projectToScreen(camera, { x: 0, y: 1.15, z: 0 }) };
}

test('drawFigureContour is opaque at its edge and translucent inside', () => {
  const { pixels, waist } = drawStandingContour(drawFigureContour);

  const row = Array.from({ length: SIZE }, (_, x) => getAlpha(pixels, x, waist.y));

  expect(row.find((alpha) => alpha > 0)).toBe(255);
  expect(getAlpha(pixels, waist.x, waist.y)).toBeLessThan(100);
});

describe('in an isolated worklet context', () => {
  test.each(BASE_PROFILES)(
    'drawDemonstration paints the same pixels for each fault of $id',
    ({ id, faults }) => {
      const isolatedDraw = isolateWorklet(drawDemonstration);
      const scenes = faults.map((_, faultIndex) => createDemonstrationScene(id, faultIndex, BOX));

      const matches = scenes.map((scene) =>
        drawPeak(scene, 0, isolatedDraw).equals(drawPeak(scene, 0)),
      );

      expect(matches).toEqual([true, true, true]);
    },
  );

  test('drawFigureContour paints the same pixels', () => {
    const { pixels } = drawStandingContour(isolateWorklet(drawFigureContour));

    expect(pixels.equals(drawStandingContour(drawFigureContour).pixels)).toBe(true);
  });

  test('recordPicture records the drawing', () => {
    const picture = isolateWorklet(recordPicture)(renderer, BOX, (canvas) =>
      canvas.drawPaint(renderer.whitePaint),
    );

    const pixels = readPixels((canvas) => canvas.drawPicture(picture));

    expect(getAlpha(pixels, SIZE / 2, SIZE / 2)).toBe(255);
  });
});
