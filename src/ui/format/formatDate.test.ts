import { formatRelativeDate } from './formatDate';

test.each([
  ['2027-01-03', 'Today'],
  ['2027-01-02', 'Yesterday'],
  ['2026-12-28', 'Monday'],
  ['2026-12-27', '27 December 2026'],
])('formatRelativeDate formats %s as "%s" on Sunday 3 January 2027', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-03')).toBe(expected);
});
