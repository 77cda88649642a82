import { loadNodeSkia } from '@/dev/figure/loadNodeSkia';
import { BODY_AREAS } from '@/exercises/library/exercise';
import { readCanvasPixels } from '@/test/support/readCanvasPixels';
import { drawAreaStill } from './drawAreaStill';
import { getAreaMaterials } from './figurePalette';
import { createFigureRenderer } from './figureRenderer';

const SIZE = 64;

let renderer;

beforeAll(async () => {
  renderer = createFigureRenderer(await loadNodeSkia());
});

/** The row of each mint pixel. */
function listMintRows(area) {
  const pixels = readCanvasPixels(renderer.skia, SIZE, (canvas) =>
    drawAreaStill(canvas, renderer, area, { width: SIZE, height: SIZE }, getAreaMaterials(true)),
  );
  return Array.from({ length: SIZE * SIZE }, (_, index) => index)
    .filter(
      (index) => pixels[4 * index + 3] > 200 && pixels[4 * index + 1] > pixels[4 * index] + 50,
    )
    .map((index) => Math.floor(index / SIZE));
}

test.each(BODY_AREAS)('colors a visible patch for %s', (area) => {
  expect(listMintRows(area).length).toBeGreaterThan(40);
});

test('colors the glutes above the hamstrings', () => {
  expect(Math.min(...listMintRows('glutes'))).toBeLessThan(Math.min(...listMintRows('hamstrings')));
});
