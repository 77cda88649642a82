import { analyzeSequence } from '@/analysis/analyzeSequence';
import { loadNodeSkia } from '@/dev/figure/loadNodeSkia';
import { createRepComparison, selectResult } from '@/figure/overlay/comparison';
import { layOutOverlay } from '@/figure/overlay/overlayLayout';
import { createOverlayScene } from '@/figure/overlay/overlayScene';
import { createOverlaySource } from '@/figure/overlay/overlaySource';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { isolateWorklet } from '@/test/support/isolateWorklet';
import { countOrangePixels, readCanvasPixels } from '@/test/support/readCanvasPixels';
import { getFigurePalette } from '../figure/figurePalette';
import { createFigureRenderer } from '../figure/figureRenderer';
import { DARK_COLORS } from '../theme/colors';
import { drawOverlay, STILL_MOTION } from './drawOverlay';
import { createAnnotationStyle, getSubjectColor } from './overlayStyle';

const SIZE = 160;
const SETUP = { profileId: 'back-squat', cameraAngle: 'side' } as const;

let renderer;

beforeAll(async () => {
  renderer = createFigureRenderer(await loadNodeSkia());
});

function drawSquats(trunkLeanDeg: number, motion = {}, draw = drawOverlay) {
  const sequence = createSquatSequence({
    ...SETUP,
    repCount: 3,
    faults: [{ repIndex: 2, trunkLeanDeg }],
  });
  const report = analyzeSequence(sequence, SETUP);
  const comparison = createRepComparison(report, selectResult(report));
  const scene = createOverlayScene(createOverlaySource(sequence, SETUP, report), comparison);
  const drawing = {
    scene,
    layout: layOutOverlay(scene, { width: SIZE, height: SIZE }),
    palette: getFigurePalette(true),
    style: createAnnotationStyle(DARK_COLORS, getSubjectColor(comparison)),
  };
  return readCanvasPixels(renderer.skia, SIZE, (canvas) =>
    draw(canvas, renderer, drawing, { ...STILL_MOTION, phase: 0.5, ...motion }),
  );
}

test('a flagged rep is painted orange', () => {
  expect(countOrangePixels(drawSquats(20))).toBeGreaterThan(200);
});

test('a difference within the tolerance paints nothing orange', () => {
  expect(countOrangePixels(drawSquats(4))).toBe(0);
});

test('drawOverlay paints the same pixels in an isolated worklet context', () => {
  const motion = { phase: 0.52, focus: 0.9, separation: 0.5, sweep: 0.5 };

  const pixels = drawSquats(20, motion, isolateWorklet(drawOverlay));

  expect(pixels.equals(drawSquats(20, motion))).toBe(true);
});
