import { getDropIndex } from './getDropIndex';

const HEIGHTS = [60, 200, 60, 60];

test.each([
  ['stays before the middle of the next row', 0, 99, 0],
  ['passes a row at its middle', 0, 101, 1],
  ['passes rows of different heights', 0, 231, 2],
  ['moves up', 3, -161, 1],
  ['stops at the last row', 1, 5000, 3],
  ['stops at the first row', 2, -5000, 0],
])('a dragged row %s', (_, fromIndex, translationY, expectedIndex) => {
  expect(getDropIndex(HEIGHTS, fromIndex, translationY)).toBe(expectedIndex);
});
