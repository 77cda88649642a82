import * as fc from 'fast-check';

import { parseSetEntry } from '@/domain/setEntry';
import { stepRepCount, stepWeight } from './stepValues';

const BARBELL_KG = { loadKind: 'barbell', unit: 'kg' } as const;

test('stepWeight adds 2.5 kg for a barbell', () => {
  expect(stepWeight(80, 1, BARBELL_KG)).toBe(82.5);
});

test('stepWeight moves a converted weight to the adjacent multiple', () => {
  const scale = { loadKind: 'barbell', unit: 'lb' } as const;
  expect([stepWeight(176.4, -1, scale), stepWeight(176.4, 1, scale)]).toEqual([175, 180]);
});

test('stepWeight starts a barbell lift at the empty bar', () => {
  expect(stepWeight(null, 1, BARBELL_KG)).toBe(20);
});

test('stepWeight returns null below the first step', () => {
  expect(stepWeight(2.5, -1, BARBELL_KG)).toBeNull();
});

test('parseSetEntry accepts the stepped values for any stepCount', () => {
  const scales = fc.record({
    loadKind: fc.constantFrom('barbell', 'dumbbell', 'bodyweight', 'machine'),
    unit: fc.constantFrom('kg', 'lb'),
  });
  const weights = fc.option(fc.nat(100_000).map((hundredths) => hundredths / 100));
  const stepCounts = fc.integer({ min: -500, max: 500 });
  const property = fc.property(weights, stepCounts, scales, (value, stepCount, scale) => {
    const weightText = String(stepWeight(value, stepCount, scale) ?? '');
    const repCountText = String(stepRepCount(5, stepCount));
    expect(parseSetEntry({ weightText, repCountText, unit: scale.unit }).values).not.toBeNull();
  });
  fc.assert(property, { seed: 1 });
});
