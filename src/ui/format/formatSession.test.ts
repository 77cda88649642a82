import { formatSessionTitle, formatSessionTotals } from './formatSession';

test.each([
  [['back-squat', 'bulgarian-split-squat'], 'Legs'],
  [['push-up', 'lateral-raise'], 'Chest and shoulders'],
  [['push-up', 'lateral-raise', 'pull-up'], 'Upper body'],
  [['push-up', 'back-squat', 'pull-up'], 'Full body'],
])('formatSessionTitle formats %j as "%s"', (exerciseIds, expected) => {
  expect(formatSessionTitle(exerciseIds)).toBe(expected);
});

test('formatSessionTotals omits the duration when durationMs is 0', () => {
  expect(formatSessionTotals(1, 0)).toBe('1 set');
});
