import * as fc from 'fast-check';

import { createVector, getLength, subtractVectors, Z_AXIS } from '@/math/vector';
import { solveTwoBone } from './kinematics';

const ORIGIN = createVector(0, 0, 0);

test('solveTwoBone keeps both lengths for a target at any distance', () => {
  const coordinate = fc.double({ min: -1, max: 1, noNaN: true });
  const target = fc.record({
    x: coordinate,
    y: fc.double({ min: 0.01, max: 1, noNaN: true }),
    z: coordinate,
  });
  fc.assert(
    fc.property(target, (point) => {
      const { middle, end } = solveTwoBone(ORIGIN, point, 0.3, 0.26, Z_AXIS);

      expect(getLength(middle)).toBeCloseTo(0.3);
      expect(getLength(subtractVectors(end, middle))).toBeCloseTo(0.26);
    }),
    { seed: 1 },
  );
});

test('solveTwoBone ends on a target within reach', () => {
  const target = createVector(0.1, -0.4, 0.1);

  const { end } = solveTwoBone(ORIGIN, target, 0.3, 0.26, Z_AXIS);

  expect(getLength(subtractVectors(end, target))).toBeCloseTo(0, 6);
});

test('solveTwoBone bends toward the pole', () => {
  const { middle } = solveTwoBone(ORIGIN, createVector(0, -0.4, 0), 0.3, 0.26, Z_AXIS);

  expect(middle.z).toBeGreaterThan(0.1);
});
