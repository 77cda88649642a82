import * as fc from 'fast-check';

import { findMissingValue, formatClockDigits, formatValueText, parseSetEntry } from './setEntry';
import { BLANK_SET_VALUES } from './setValues';

const createContext = (loggingMode = 'weightReps', unit = 'kg', equipment = 'other') => ({
  exercise: { loggingMode, equipment },
  unit,
});

const parse = (texts, context = createContext(), original = BLANK_SET_VALUES) =>
  parseSetEntry(texts, original, context);

test.each([
  ['82.5', 82.5],
  ['82,5', 82.5],
  [' 80 ', 80],
  ['.5', 0.5],
  ['80.', 80],
  ['0', 0],
  ['1000', 1000],
  ['٨٢٫٥', 82.5],
  ['۸۲', 82],
  ['８２．５', 82.5],
])('the weight "%s" is %d', (weight, value) => {
  expect(parse({ weight }).values.weight).toEqual({ value, unit: 'kg' });
});

test.each(['1000.5', '-5', '1,000', '1e2', '8 0', '.', 'abc', '80kg'])(
  'the weight "%s" is refused with its range',
  (weight) => {
    expect(parse({ weight }).errors).toEqual({ weight: 'Enter 0 to 1000 kg.' });
  },
);

test.each([
  ['1', 1],
  [' 100 ', 100],
  ['١٢', 12],
  ['１２', 12],
])('the repCount "%s" is %d', (repCount, value) => {
  expect(parse({ repCount }).values.repCount).toBe(value);
});

test.each(['0', '101', '5.5', '-1', 'x'])('the repCount "%s" is refused', (repCount) => {
  expect(parse({ repCount }).errors).toEqual({ repCount: 'Enter a whole number from 1 to 100.' });
});

test('blank text clears a value without an error', () => {
  const original = { ...BLANK_SET_VALUES, repCount: 5 };
  expect(parse({ repCount: '' }, createContext(), original)).toEqual({
    values: BLANK_SET_VALUES,
    errors: {},
  });
});

test('text that shows the original weight keeps its unit', () => {
  const original = { ...BLANK_SET_VALUES, weight: { value: 500, unit: 'kg' } };
  const { values } = parse({ weight: '1102.3' }, createContext('weightReps', 'lb'), original);
  expect(values.weight).toEqual(original.weight);
});

test.each([
  ['9', '0:09'],
  ['130', '1:30'],
  ['0:095', '0:95'],
  ['12345', '1:23:45'],
  ['0:0', ''],
])('formatClockDigits("%s") is "%s"', (text, expected) => {
  expect(formatClockDigits(text)).toBe(expected);
});

test('a time of 0:90 is 90 seconds', () => {
  expect(parse({ durationSec: '0:90' }, createContext('time')).values.durationSec).toBe(90);
});

test('the text of any duration parses to that duration', () => {
  const context = createContext('time');
  const property = fc.property(fc.integer({ min: 1, max: 86_400 }), (durationSec) => {
    const text = formatValueText('durationSec', { ...BLANK_SET_VALUES, durationSec }, context);
    expect(parse({ durationSec: text }, context).values.durationSec).toBe(durationSec);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['kg', 'other', 5000],
  ['lb', 'other', 8046.72],
  ['lb', 'dumbbell', 5],
])('a distance of 5 with unit %s and equipment %s is %d m', (unit, equipment, distanceM) => {
  const { values } = parse({ distanceM: '5' }, createContext('distance', unit, equipment));
  expect(values.distanceM).toBeCloseTo(distanceM);
});

test.each([
  ['weightReps', 'weight'],
  ['assisted', 'weight'],
  ['bodyweight', 'repCount'],
  ['time', 'durationSec'],
  ['distance', 'distanceM'],
])('a blank %s set first needs its %s', (loggingMode, name) => {
  expect(findMissingValue(BLANK_SET_VALUES, loggingMode)).toBe(name);
});
