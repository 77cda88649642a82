import { createSteadinessFilter } from './steadinessFilter';

function isUnsteadyAfter(getRateX: (index: number) => number) {
  const filterRate = createSteadinessFilter();
  return Array.from({ length: 20 }, (_, index) =>
    filterRate({ x: getRateX(index), y: 0, z: 0 }),
  ).at(-1);
}

test('the tremor of a hand is unsteady', () => {
  expect(isUnsteadyAfter((index) => 0.04 * Math.sin(2 * index))).toBe(true);
});

test('sensor noise around a constant bias is steady', () => {
  expect(isUnsteadyAfter((index) => 0.05 + 0.003 * Math.sin(2 * index))).toBe(false);
});

test('one knock is steady', () => {
  expect(isUnsteadyAfter((index) => (index === 17 ? 1 : 0))).toBe(false);
});
