import { lightFormat } from 'date-fns';
import * as fc from 'fast-check';

import { addLocalDays, getNoonMs, getWeekStart, isLocalDate, toLocalDate } from './localDate';
import { fromWallClock, setTimeZone, toWallClock } from './timeZone';

const TIME_ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'America/Santiago',
];

afterEach(() => setTimeZone(null));

test.each([
  ['Asia/Tokyo', '2027-01-11 00:30:15.250'],
  ['Asia/Kathmandu', '2027-01-10 21:15:15.250'],
  ['America/Los_Angeles', '2027-01-10 07:30:15.250'],
])('the wall clock in %s shows %s', (timeZone, expectedText) => {
  setTimeZone(timeZone);
  const wallClock = toWallClock(Date.UTC(2027, 0, 10, 15, 30, 15, 250));
  expect(lightFormat(wallClock, 'yyyy-MM-dd HH:mm:ss.SSS')).toBe(expectedText);
});

test('fromWallClock uses the offset after a daylight saving change', () => {
  setTimeZone('America/Los_Angeles');
  expect(fromWallClock(new Date(2027, 2, 14, 4))).toBe(Date.UTC(2027, 2, 14, 11));
});

test.each(TIME_ZONES)('calendar arithmetic is the same in %s', (timeZone) => {
  setTimeZone(timeZone);
  expect([
    addLocalDays('2027-01-31', 1),
    getWeekStart('2027-01-10'),
    isLocalDate('2027-01-10'),
  ]).toEqual(['2027-02-01', '2027-01-04', true]);
});

test.each(TIME_ZONES)('noon of any date in %s lies on that date', (timeZone) => {
  setTimeZone(timeZone);
  fc.assert(
    fc.property(fc.nat(3650), (dayCount) => {
      const date = addLocalDays('2020-01-01', dayCount);
      return toLocalDate(getNoonMs(date)) === date;
    }),
    { seed: 1 },
  );
});
