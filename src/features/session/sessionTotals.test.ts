import { computeVolume, findTopSet, isImprovement } from './sessionTotals';

const createSet = (value: number, repCount: number, unit = 'kg') => ({
  weight: { value, unit },
  repCount,
});

test('findTopSet compares weights across units', () => {
  expect(findTopSet([createSet(80, 5), createSet(135, 5, 'lb')])).toEqual(createSet(80, 5));
});

test('isImprovement is true for more reps at the same weight', () => {
  expect(isImprovement(createSet(80, 6), [createSet(80, 5)])).toBe(true);
});

test('isImprovement is false for an equal set', () => {
  expect(isImprovement(createSet(80, 5), [createSet(80, 5)])).toBe(false);
});

test('isImprovement is false for a first session', () => {
  expect(isImprovement(createSet(80, 5), [])).toBe(false);
});

test('computeVolume excludes bodyweight sets', () => {
  expect(computeVolume([createSet(80, 5), { weight: null, repCount: 12 }], 'kg')).toBe(400);
});
