import { keepSustainedExcesses } from './checkpoints';

const THRESHOLDS = [5, 5, 5, 5];

test('keepSustainedExcesses keeps a large excess that fades over the next checkpoints', () => {
  expect(keepSustainedExcesses([10, 4, 2, 0], THRESHOLDS)).toEqual([10, 0, 0, 0]);
});

test('keepSustainedExcesses drops a large excess at a single checkpoint', () => {
  expect(keepSustainedExcesses([0, 10, 1, 0], THRESHOLDS)).toEqual([0, 0, 0, 0]);
});

test('keepSustainedExcesses drops a small excess whose neighbors are within tolerance', () => {
  expect(keepSustainedExcesses([6, 4, 2, 0], THRESHOLDS)).toEqual([0, 0, 0, 0]);
});
