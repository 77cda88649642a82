import { getCalendars } from 'expo-localization';

import { toLocalDate } from '@/domain/localDate';
import { setTimeZone } from '@/domain/timeZone';
import { resetAppState, setAppState } from '@/test/device/nativeAppState';
import { silenceWarnings } from '@/test/device/platformTests';
import { followSystemTimeZone } from './followSystemTimeZone';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const TIME_MS = Date.UTC(2027, 0, 10, 11);

function returnToForeground(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
  setAppState('active');
}

beforeEach(() => {
  resetAppState();
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  followSystemTimeZone();
});
afterEach(() => setTimeZone(null));

test('the date follows the zone that the system has on a return to the foreground', () => {
  returnToForeground('Pacific/Auckland');
  expect(toLocalDate(TIME_MS)).toBe('2027-01-11');
});

test('the date follows a return to the zone of the launch', () => {
  returnToForeground('Pacific/Auckland');
  returnToForeground('Europe/London');
  expect(toLocalDate(TIME_MS)).toBe('2027-01-10');
});

test('an unknown zone keeps the last one', () => {
  silenceWarnings();
  returnToForeground('Pacific/Auckland');
  returnToForeground('Unknown/Zone');
  expect(toLocalDate(TIME_MS)).toBe('2027-01-11');
});
