import { filterConfirmedExcesses } from './checkpoints';

const THRESHOLDS = [5, 5, 5, 5];

test('filterConfirmedExcesses keeps a large excess that fades over the next checkpoints', () => {
  expect(filterConfirmedExcesses([10, 4, 2, 0], THRESHOLDS)).toEqual([10, 0, 0, 0]);
});

test('filterConfirmedExcesses drops a large excess at a single checkpoint', () => {
  expect(filterConfirmedExcesses([0, 10, 1, 0], THRESHOLDS)).toEqual([0, 0, 0, 0]);
});

test('filterConfirmedExcesses drops a small excess whose neighbors are within tolerance', () => {
  expect(filterConfirmedExcesses([6, 4, 2, 0], THRESHOLDS)).toEqual([0, 0, 0, 0]);
});
