import * as fc from 'fast-check';

import { computeSum } from '@/math/statistics';
import { BAR_OPTIONS, computePlateLoad, DEFAULT_PLATE_WEIGHTS, PLATE_OPTIONS } from './plates';

const KG_BARBELL = { barWeight: 20, plateWeights: DEFAULT_PLATE_WEIGHTS.kg };

const barbells = fc.constantFrom('kg', 'lb').chain((unit) =>
  fc.record({
    barWeight: fc.constantFrom(...BAR_OPTIONS[unit]),
    plateWeights: fc.shuffledSubarray(PLATE_OPTIONS[unit]),
  }),
);
const totalWeights = fc.integer({ min: 5500, max: 110_230 }).map((hundredths) => hundredths / 100);

test('82.5 kg is 25, 5 and 1.25 per side', () => {
  expect(computePlateLoad(82.5, KG_BARBELL)).toEqual({ plates: [25, 5, 1.25], loadedWeight: 82.5 });
});

test('225 lb is two 45s per side', () => {
  const barbell = { barWeight: 45, plateWeights: DEFAULT_PLATE_WEIGHTS.lb };
  expect(computePlateLoad(225, barbell).plates).toEqual([45, 45]);
});

test('the heaviest plate is skipped when it leaves a remainder that no plates make up', () => {
  expect(computePlateLoad(80, { barWeight: 20, plateWeights: [25, 15] }).plates).toEqual([15, 15]);
});

test('a weight between two loads gives the lighter load', () => {
  expect(computePlateLoad(61, KG_BARBELL)).toEqual({ plates: [20], loadedWeight: 60 });
});

test('a weight below the bar has no load', () => {
  expect(computePlateLoad(15, KG_BARBELL)).toBeNull();
});

test('the plates add up to loadedWeight, which never exceeds totalWeight', () => {
  const property = fc.property(totalWeights, barbells, (totalWeight, barbell) => {
    const { plates, loadedWeight } = computePlateLoad(totalWeight, barbell);
    expect(barbell.barWeight + 2 * computeSum(plates)).toBe(loadedWeight);
    expect(loadedWeight).toBeLessThanOrEqual(totalWeight);
  });
  fc.assert(property, { seed: 1 });
});

test('the plates are available ones, heaviest first', () => {
  const property = fc.property(totalWeights, barbells, (totalWeight, barbell) => {
    const { plates } = computePlateLoad(totalWeight, barbell);
    const availablePlates = plates.filter((plate) => barbell.plateWeights.includes(plate));
    expect(plates).toEqual(availablePlates.sort((a, b) => b - a));
  });
  fc.assert(property, { seed: 1 });
});

test('any weight that the plates can make is loaded exactly', () => {
  const counts = fc.array(fc.nat(3), { minLength: 12, maxLength: 12 });
  const property = fc.property(barbells, counts, (barbell, plateCounts) => {
    const sideWeight = computeSum(barbell.plateWeights.map((weight, i) => weight * plateCounts[i]));
    const totalWeight = barbell.barWeight + 2 * sideWeight;
    expect(computePlateLoad(totalWeight, barbell).loadedWeight).toBe(totalWeight);
  });
  fc.assert(property, { seed: 1 });
});
