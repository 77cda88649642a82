import { createReport } from '@/test/fixtures/reportBuilder';
import { listFacts } from './facts';

const getFact = (options) => listFacts(createReport(options))[0];

test.each([
  [-6, 'Below parallel'],
  [-5, 'About parallel'],
  [5, 'About parallel'],
  [6, 'Above parallel'],
])('a thigh angle of %d° is "%s"', (value, expectedText) => {
  expect(getFact({ values: { depth: [value] } }).text).toBe(expectedText);
});

test('a fact counts the most common position and names the other reps', () => {
  expect(getFact({ values: { depth: [8, -9, -9, -7, -8] } })).toMatchObject({
    text: 'Below parallel on 4 of 5',
    detail: 'Above parallel on rep 1.',
  });
});

test('a fact counts only the measured reps', () => {
  expect(getFact({ values: { kneePath: [9, null, 8] } }).text).toBe(
    'Knees inside your feet on 2 of 2 measured',
  );
});

test('hips that sag in a push-up are below the line', () => {
  const setup = { profileId: 'push-up', cameraAngle: 'side' };
  expect(getFact({ setup, values: { trunk: [12, 13] } }).text).toBe(
    'Hips below your body’s line on 2 of 2',
  );
});

test('a measurement without a landmark gives no fact', () => {
  expect(getFact({ values: { trunk: [30, 30] } })).toBeUndefined();
});
