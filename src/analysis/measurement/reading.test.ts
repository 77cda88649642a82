import { estimateNoise, estimatePeakNoise, estimateSparseNoise, fitLine } from './reading';

function createPoints(getValue) {
  return Array.from({ length: 11 }, (_, index) => {
    const offset = index / 10;
    return { offset, value: getValue(offset, index), weight: 1 };
  });
}

test('fitLine gives the value at offset 0, also where no point lies', () => {
  const points = createPoints((offset) => 40 - 10 * offset).slice(3);
  expect(fitLine(points)).toEqual({ value: expect.closeTo(40), slope: expect.closeTo(-10) });
});

test('fitLine gives the mean of points at one offset', () => {
  const points = [1, 3].map((value) => ({ offset: 0.1, value, weight: 1 }));
  expect(fitLine(points).value).toBe(2);
});

test('estimateNoise does not grow with the slope', () => {
  const [gentle, steep] = [1, 100].map((slope) =>
    estimateNoise(
      createPoints((offset, index) => slope * offset + (index % 2)),
      slope,
    ),
  );
  expect(steep).toBeCloseTo(gentle);
});

test('estimateNoise is smaller for a curve of 10 than for jitter of 2', () => {
  const curve = createPoints((offset) => 10 * offset ** 2);
  const jitter = createPoints((_, index) => 2 * (index % 2));
  expect(estimateNoise(curve, 10)).toBeLessThan(estimateNoise(jitter, 0) / 2);
});

test('estimateSparseNoise takes less of a sharp curve for noise', () => {
  const curve = createPoints((offset) => 100 * offset ** 2);
  expect(estimateSparseNoise(curve, 100)).toBeLessThan(estimateNoise(curve, 100) / 3);
});

test('estimateSparseNoise keeps all of an outlier', () => {
  const points = createPoints((_, index) => (index === 5 ? 10 : 0));
  expect(estimateSparseNoise(points, 0)).toBe(estimateNoise(points, 0));
});

test('estimatePeakNoise is half of the largest reversal on either side of the peak', () => {
  expect(estimatePeakNoise([0, 15, 30, 10, 14, 0])).toBe(2);
});
