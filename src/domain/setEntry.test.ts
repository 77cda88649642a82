import * as fc from 'fast-check';

import { parseSetEntry } from './setEntry';
import { convertWeight, convertWeightExactly, formatWeightValue, WEIGHT_UNITS } from './weight';

const parseEntryText = (weightText, repCountText = '5') =>
  parseSetEntry({ weightText, repCountText, unit: 'kg' });

const unitArbitrary = fc.constantFrom(...WEIGHT_UNITS);
const weightArbitrary = fc.record({
  value: fc.integer({ min: 0, max: 100_000 }).map((hundredths) => hundredths / 100),
  unit: unitArbitrary,
});

test.each([
  ['62,5', 62.5],
  [' 62.5 ', 62.5],
  ['0', 0],
  ['1000', 1000],
  ['1.25', 1.25],
  [',5', 0.5],
  ['60.', 60],
])('parseSetEntry reads the weight %j as %d', (text, value) => {
  expect(parseEntryText(text).values).toEqual({ weight: { value, unit: 'kg' }, repCount: 5 });
});

test('parseSetEntry reads a blank weight as bodyweight', () => {
  expect(parseEntryText('  ').values).toEqual({ weight: null, repCount: 5 });
});

test.each(['-1', '1000.5', '1,000', '1e2', '0x10', '6 0', '60kg', '.', '1.2.3', 'Infinity'])(
  'parseSetEntry names the allowed range for the weight %j',
  (text) => {
    expect(parseEntryText(text)).toEqual({
      values: null,
      weightError: expect.stringContaining('0 to 1000 kg'),
      repCountError: null,
    });
  },
);

test.each(['', '0', '101', '2.5', '-3', 'five'])(
  'parseSetEntry names the allowed range for the reps %j',
  (text) => {
    expect(parseEntryText('60', text)).toEqual({
      values: null,
      weightError: null,
      repCountError: expect.stringContaining('1 to 100'),
    });
  },
);

test('convertWeight shows 100 kg as 220.5 lb', () => {
  expect(convertWeight({ value: 100, unit: 'kg' }, 'lb')).toBe(220.5);
});

test('a weight is unchanged after being saved again under any sequence of units', () => {
  fc.assert(
    fc.property(weightArbitrary, fc.array(unitArbitrary), (original, units) => {
      const saved = units.reduce((weight, unit) => {
        const input = { weightText: formatWeightValue(weight, unit), repCountText: '5', unit };
        return parseSetEntry(input, weight).values.weight;
      }, original);
      expect(saved).toEqual(original);
    }),
    { seed: 1 },
  );
});

test('a displayed weight is within 0.05 kg of the entered one', () => {
  fc.assert(
    fc.property(weightArbitrary, unitArbitrary, (weight, unit) => {
      const displayed = { value: convertWeight(weight, unit), unit };
      expect(
        Math.abs(convertWeightExactly(displayed, 'kg') - convertWeightExactly(weight, 'kg')),
      ).toBeLessThanOrEqual(0.0501);
    }),
    { seed: 2 },
  );
});
