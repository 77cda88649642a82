/** @jest-environment ./test/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';

import { addLocalDays, getWeekStart, toLocalDate } from '@/domain/localDate';
import { getTrainingSummary } from '@/useCases/log/getTrainingSummary';
import { finishSession } from '@/useCases/log/sessions';
import { deleteSet } from '@/useCases/log/sets';
import { completeOnboarding, updateSettings } from '@/useCases/settings';
import { getAllowance } from '@/useCases/subscription/subscription';
import { createTestServices } from '../support/createTestServices';
import { chargeAnalyses, logSet } from '../support/setFixtures';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

// Santiago and Havana skip midnight, Lord Howe shifts by 30 minutes, the last two are 25 h apart.
const timeZoneArbitrary = fc.constantFrom(
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

// The reference counts days since 1970 from Intl's calendar date, and shares no code with the app.
const getDayNumber = (timeMs, timeZone) =>
  Date.parse(new Date(timeMs).toLocaleDateString('sv', { timeZone })) / DAY_MS;
const formatDayNumber = (dayNumber) => new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
const getWeekNumber = (dayNumber) => Math.floor((dayNumber + 3) / 7);

function computeExpectedStreak(sessionDays, targets, today) {
  const isTargetMet = (week) =>
    sessionDays.filter((day) => getWeekNumber(day) === week).length >=
    (targets.findLast((change) => change.week <= week) ?? targets[0]).weeklyTarget;
  const currentWeek = getWeekNumber(today);
  let completedCount = 0;
  while (isTargetMet(currentWeek - 1 - completedCount)) completedCount++;
  return completedCount + (isTargetMet(currentWeek) ? 1 : 0);
}

test('local dates and week starts match the calendar in every time zone', () => {
  const timeArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
  fc.assert(
    fc.property(
      timeZoneArbitrary,
      fc.noBias(timeArbitrary),
      fc.integer({ min: -400, max: 400 }),
      (timeZone, timeMs, dayCount) => {
        setTimeZone(timeZone);
        const dayNumber = getDayNumber(timeMs, timeZone);
        const date = toLocalDate(timeMs);
        expect(date).toBe(formatDayNumber(dayNumber));
        expect(addLocalDays(date, dayCount)).toBe(formatDayNumber(dayNumber + dayCount));
        expect(getWeekStart(date)).toBe(formatDayNumber(getWeekNumber(dayNumber) * 7 - 3));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('the streak matches a recount after any training, travel, deletion and target change', async () => {
  // Just before clock changes in spring and autumn, and before the end of a year of 53 weeks.
  const startArbitrary = fc.constantFrom(
    Date.UTC(2027, 2, 6),
    Date.UTC(2027, 7, 28),
    Date.UTC(2027, 9, 23),
    Date.UTC(2026, 11, 12),
  );
  const eventArbitrary = fc.record({
    gapHours: fc.integer({ min: 4, max: 70 }),
    action: fc.constantFrom(
      'train',
      'train',
      'train',
      'train',
      'addPastSet',
      'delete',
      'travel',
      'changeTarget',
    ),
    timeZone: timeZoneArbitrary,
    weeklyTarget: fc.integer({ min: 1, max: 3 }),
    index: fc.nat(20),
  });
  const eventsArbitrary = fc.array(eventArbitrary, { minLength: 25, maxLength: 25 });
  let longestStreak = 0;

  await fc.assert(
    fc.asyncProperty(
      startArbitrary,
      timeZoneArbitrary,
      eventsArbitrary,
      async (nowMs, homeZone, events) => {
        let timeZone = homeZone;
        setTimeZone(timeZone);
        const services = createTestServices({}, { nowMs });
        await completeOnboarding(services, { unit: 'kg', weeklyTarget: 1 });
        let targets = [{ week: -Infinity, weeklyTarget: 1 }];
        const sessions = [];
        for (const event of events) {
          services.clock.advance(event.gapHours * HOUR_MS);
          if (event.action === 'travel') setTimeZone((timeZone = event.timeZone));
          const today = getDayNumber(services.clock.getNowMs(), timeZone);
          const pastDay = today - 1 - event.index;
          if (event.action === 'train') {
            sessions.push({ day: today, set: await logSet(services) });
            await finishSession(services);
          } else if (
            event.action === 'addPastSet' &&
            sessions.every(({ day }) => day !== pastDay)
          ) {
            sessions.push({
              day: pastDay,
              set: await logSet(services, { date: formatDayNumber(pastDay) }),
            });
          } else if (event.action === 'delete' && sessions.length > 0) {
            const [{ set }] = sessions.splice(event.index % sessions.length, 1);
            await deleteSet(services, { setId: set.id });
          } else if (event.action === 'changeTarget') {
            await updateSettings(services, { weeklyTarget: event.weeklyTarget });
            targets = [
              ...targets,
              { week: getWeekNumber(today), weeklyTarget: event.weeklyTarget },
            ];
          }
          const expectedStreak = computeExpectedStreak(
            sessions.map(({ day }) => day),
            targets,
            today,
          );
          expect((await getTrainingSummary(services)).streakWeekCount).toBe(expectedStreak);
          longestStreak = Math.max(longestStreak, expectedStreak);
        }
      },
    ),
    { seed: 1, numRuns: 20 },
  );
  expect(longestStreak).toBeGreaterThanOrEqual(4);
});

test('the allowance resets at local midnight on the first of the month', async () => {
  await fc.assert(
    fc.asyncProperty(timeZoneArbitrary, fc.nat(23), async (timeZone, monthIndex) => {
      setTimeZone(timeZone);
      const services = createTestServices(
        {},
        { nowMs: new Date(2027, monthIndex, 1).getTime() - 1 },
      );
      await chargeAnalyses(services, 1);
      expect((await getAllowance(services)).remainingCount).toBe(5);
      services.clock.advance(1);
      expect((await getAllowance(services)).remainingCount).toBe(6);
    }),
    { seed: 1, numRuns: 10 },
  );
});
