import { formatSessionTotals } from './formatSession';

test('formatSessionTotals omits the duration when durationMs is 0', () => {
  expect(formatSessionTotals(1, 0)).toBe('1 set');
});
