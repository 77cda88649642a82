import * as fc from 'fast-check';

import { INPUT_LENGTH, INPUT_SIZE } from './poseModel';
import { sampleRegion } from './sampleRegion';

const WIDTH = 200;
const HEIGHT = 120;

/** Red is the pixel's column, green its row, and blue is 255. */
function createCoordinateFrame(channelCount) {
  const data = new Uint8Array(WIDTH * HEIGHT * channelCount);
  for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel++) {
    data.set([pixel % WIDTH, Math.floor(pixel / WIDTH), 255], pixel * channelCount);
  }
  return { width: WIDTH, height: HEIGHT, timestampMs: 0, channelCount, data };
}

function sampleCoordinates(region, channelCount = 3, input = new Float32Array(INPUT_LENGTH)) {
  sampleRegion(createCoordinateFrame(channelCount), region, input);
  return input;
}

function readPixel(input, column, row) {
  const start = (row * INPUT_SIZE + column) * 3;
  return [...input.subarray(start, start + 3)].map((value) => Math.round(value * 255));
}

const CENTER_REGION = { centerX: 100, centerY: 60, size: 100, rotation: 0 };

test('an unrotated region starts at its top left pixel', () => {
  expect(readPixel(sampleCoordinates(CENTER_REGION), 0, 0)).toEqual([50, 10, 255]);
});

test('a region rotated a quarter turn clockwise starts at its top right pixel', () => {
  const input = sampleCoordinates({ ...CENTER_REGION, rotation: Math.PI / 2 });
  expect(readPixel(input, 0, 0)).toEqual([149, 10, 255]);
});

test('RGBA gives the same input as RGB', () => {
  const rgbInput = sampleCoordinates(CENTER_REGION, 3);
  const rgbaInput = sampleCoordinates(CENTER_REGION, 4);
  expect(rgbaInput.every((value, index) => value === rgbInput[index])).toBe(true);
});

test('padding is black even when input held another frame', () => {
  const usedInput = new Float32Array(INPUT_LENGTH).fill(1);
  const input = sampleCoordinates({ ...CENTER_REGION, size: 400 }, 3, usedInput);
  expect(readPixel(input, 0, 0)).toEqual([0, 0, 0]);
});

test('every input pixel is the frame pixel under it, or black outside the frame', () => {
  const regions = fc.record({
    centerX: fc.integer({ min: -100, max: 300 }),
    centerY: fc.integer({ min: -100, max: 220 }),
    size: fc.integer({ min: 1, max: 600 }),
    rotation: fc.integer({ min: -12, max: 12 }).map((step) => (step * Math.PI) / 12),
  });
  const isOnPixelEdge = (value) => Math.abs(value - Math.round(value)) < 1e-5;
  fc.assert(
    fc.property(regions, fc.nat(INPUT_SIZE - 1), (region, row) => {
      const input = sampleCoordinates(region);
      const [cosine, sine] = [Math.cos(region.rotation), Math.sin(region.rotation)];
      const toOffset = (index) => ((index + 0.5) / INPUT_SIZE - 0.5) * region.size;
      for (let column = 0; column < INPUT_SIZE; column++) {
        const x = region.centerX + toOffset(column) * cosine - toOffset(row) * sine;
        const y = region.centerY + toOffset(column) * sine + toOffset(row) * cosine;
        if (isOnPixelEdge(x) || isOnPixelEdge(y)) continue;
        const isInside = x > 0 && x < WIDTH && y > 0 && y < HEIGHT;
        const expected = isInside ? [Math.floor(x), Math.floor(y), 255] : [0, 0, 0];
        expect(readPixel(input, column, row)).toEqual(expected);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});
