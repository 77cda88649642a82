import { formatHistoryTitle, listHistoryYears } from './historyYears';

const createWeek = (weekStart, sessionCount) => ({ weekStart, sessionCount, runLength: 0 });

test.each([
  ['2027-01-04', 'Your history is here'],
  ['2026-07-10', 'Six months, all here'],
  ['2026-01-20', 'A year, all here'],
  ['2025-07-10', '18 months, all here'],
  ['2024-05-10', 'Two years, all here'],
  ['2024-01-28', 'Three years, all here'],
])('formatHistoryTitle from %s to 11 January 2027 is "%s"', (firstDate, title) => {
  expect(formatHistoryTitle(firstDate, '2027-01-11')).toBe(title);
});

test('listHistoryYears ends its rows at the last week, and omits a year without a session', () => {
  const weeks = [
    createWeek('2020-03-02', 1),
    createWeek('2026-06-01', 2),
    createWeek('2027-01-04', 3),
  ];
  expect(
    listHistoryYears(weeks).map(({ label, workoutCount, weeks: row }) => [
      label,
      workoutCount,
      row.at(-1),
    ]),
  ).toEqual([
    ['2020', 1, null],
    ['2026–27', 5, weeks[2]],
  ]);
});
