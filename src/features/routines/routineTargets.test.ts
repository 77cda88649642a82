import { stepTarget, TARGET_SCALES } from './routineTargets';

const toRange = (value) => ({ min: value, max: value });

test.each([
  ['time', 55],
  ['time', 285],
  ['distance', 90],
  ['distance', 900],
])('a step down undoes a step up where the %s step changes at %d', (loggingMode, value) => {
  const scale = TARGET_SCALES[loggingMode];
  expect(stepTarget(scale, toRange(stepTarget(scale, toRange(value), 1)), -1)).toBe(value);
});

test('a step below one rep removes the target', () => {
  expect(stepTarget(TARGET_SCALES.weightReps, toRange(1), -1)).toBeNull();
});

test('the highest target of a range stays within the limit', () => {
  expect(stepTarget(TARGET_SCALES.weightReps, { min: 90, max: 100 }, 1)).toBe(90);
});
