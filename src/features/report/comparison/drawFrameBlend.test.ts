import { loadNodeSkia } from '@/dev/figure/loadNodeSkia';
import { isolateWorklet } from '@/test/support/isolateWorklet';
import { readCanvasPixels } from '@/test/support/readCanvasPixels';
import { drawFrameBlend } from './drawFrameBlend';

const SIZE = 40;
const FRAME = { x: 0, y: 0, width: SIZE, height: SIZE };
const CHAIN = [
  { x: 0.5, y: 0.5 },
  { x: 0.9, y: 0.5 },
];

const createLayer = (timesMs: number[], isDashed: boolean) => ({
  samples: timesMs.map((timeMs) => ({ timeMs, chains: [CHAIN], shift: { x: 0, y: 0 } })),
  color: '#00FF00',
  isDashed,
});
const BLEND = {
  layers: [createLayer([0, 100], true), createLayer([1000, 1100], false)],
  keyFrameBounds: FRAME,
  fullRepBounds: FRAME,
  keyStep: 0,
};

let skia;

beforeAll(async () => {
  skia = await loadNodeSkia();
});

/** Draws, in an isolated worklet context, frames that are each one shade of red. */
function drawBlend(redsByTime: Record<number, number>, step: number) {
  const info = { width: 1, height: 1, alphaType: 1, colorType: 4 };
  const images = Object.fromEntries(
    Object.entries(redsByTime).map(([timeMs, red]) => [
      timeMs,
      skia.Image.MakeImage(info, skia.Data.fromBytes(Uint8Array.of(red, 0, 0, 255)), 4),
    ]),
  );
  const pixels = readCanvasPixels(skia, SIZE, (canvas) =>
    isolateWorklet(drawFrameBlend)(canvas, skia, BLEND, images, { step, focus: 1 }),
  );
  return (x: number, y: number) => [...pixels.subarray(4 * (y * SIZE + x)).subarray(0, 3)];
}

test('drawFrameBlend blends the frames of both reps with equal weight', () => {
  const getColor = drawBlend({ 0: 0, 1000: 0, 100: 200, 1100: 100 }, 1);

  expect(getColor(0, 0)[0]).toBeCloseTo(150, -0.5);
});

test('drawFrameBlend draws keyStep when step is not decoded yet', () => {
  expect(drawBlend({ 0: 80, 1000: 80, 100: 200 }, 1)(0, 0)[0]).toBeCloseTo(80, -0.5);
});

test('drawFrameBlend draws the measured segment at its position in the frame', () => {
  expect(drawBlend({ 0: 0, 1000: 0 }, 0)(28, 20)).toEqual([0, 255, 0]);
});
