import * as fc from 'fast-check';

import { parseSetEntry, VALUE_NAMES_BY_MODE } from '@/domain/log/setEntry';
import { BLANK_SET_VALUES } from '@/domain/log/setValues';
import { EQUIPMENT_TYPES, LOGGING_MODES } from '@/exercises/library/exercise';
import { stepValueText } from './stepValues';

function stepWeight(weightKg, stepCount, { unit = 'kg', ...exercise } = {}) {
  const weight = weightKg === null ? null : { value: weightKg, unit: 'kg' };
  return stepValueText('weight', { ...BLANK_SET_VALUES, weight }, stepCount, {
    exercise: { equipment: 'barbell', loggingMode: 'weightReps', ...exercise },
    unit,
  });
}

test('a step adds 2.5 kg to a barbell', () => {
  expect(stepWeight(61, 1)).toBe('63.5');
});

test('a converted weight moves to the adjacent multiple of the step', () => {
  const options = { unit: 'lb' };
  expect([stepWeight(80, -1, options), stepWeight(80, 1, options)]).toEqual(['175', '180']);
});

test('a blank barbell weight starts at the empty bar', () => {
  expect(stepWeight(null, 1)).toBe('20');
});

test('an increase leaves 1102.3 lb as it is', () => {
  expect(stepWeight(500, 1, { unit: 'lb' })).toBe('1102.3');
});

test('added weight steps down to blank', () => {
  expect(stepWeight(2.5, -1, { loggingMode: 'bodyweight' })).toBe('');
});

test('assistance steps down to 0', () => {
  expect(stepWeight(2.5, -1, { loggingMode: 'assisted' })).toBe('0');
});

test('parseSetEntry accepts the text after any stepCount', () => {
  const contexts = fc.record({
    exercise: fc.record({
      equipment: fc.constantFrom(...EQUIPMENT_TYPES),
      loggingMode: fc.constantFrom(...LOGGING_MODES),
    }),
    unit: fc.constantFrom('kg', 'lb'),
  });
  const weightValues = fc.nat(100_000).map((hundredths) => hundredths / 100);
  const setValues = fc.record({
    weight: fc.option(fc.record({ value: weightValues, unit: fc.constantFrom('kg', 'lb') })),
    repCount: fc.option(fc.integer({ min: 1, max: 100 })),
    durationSec: fc.option(fc.integer({ min: 1, max: 86_400 })),
    distanceM: fc.option(fc.integer({ min: 1, max: 1_000_000 })),
  });
  const stepCounts = fc.integer({ min: -500, max: 500 });
  const property = fc.property(setValues, stepCounts, contexts, (values, stepCount, context) => {
    for (const name of VALUE_NAMES_BY_MODE[context.exercise.loggingMode]) {
      const text = stepValueText(name, values, stepCount, context);
      expect(parseSetEntry({ [name]: text }, values, context).errors).toEqual({});
    }
  });
  fc.assert(property, { seed: 1 });
});
