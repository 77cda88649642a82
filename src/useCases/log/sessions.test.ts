import { SESSION_TIMEOUT_MS } from '@/domain/log/session';
import { createTestServices } from '@/test/support/createTestServices';
import { readAllRows } from '@/test/support/readAllRows';
import { filmSet, logSet } from '@/test/support/setFixtures';
import { getUpNext } from '../routines/getUpNext';
import { updateSettings } from '../settings';
import { getSetEntryDefaults } from './getSetEntryDefaults';
import { getTrainingSummary } from './getTrainingSummary';
import { getActiveWorkout } from './getWorkout';
import { getHistoryDay, getHistoryMonth } from './history';
import { extendRestTimer, finishSession, skipRestTimer, startSession } from './sessions';
import { deleteSet, updateSet } from './sets';

const MINUTE_MS = 60_000;

let services;
beforeEach(() => {
  services = createTestServices();
});

const listWeights = (sets) => sets.map((set) => set.weight.value);
const getRestMs = async () => {
  const { restTimer } = (await getActiveWorkout(services)).session;
  return restTimer && restTimer.endsAtMs - services.clock.getNowMs();
};

describe('a session', () => {
  test('is resumed by a second start', async () => {
    const [first, second] = await Promise.all([startSession(services), startSession(services)]);
    expect(second.id).toBe(first.id);
  });

  test('is discarded when it finishes with no set', async () => {
    await startSession(services);
    await finishSession(services);
    expect((await readAllRows(services)).sessions).toEqual([]);
  });

  test('stays active until 3 hours after its last set', async () => {
    await startSession(services);
    services.clock.advance(120 * MINUTE_MS);
    await logSet(services);
    services.clock.advance(SESSION_TIMEOUT_MS - 1);
    expect(await getActiveWorkout(services)).not.toBeNull();
    services.clock.advance(1);
    expect(await getActiveWorkout(services)).toBeNull();
  });

  test('that times out ends at its last set', async () => {
    await logSet(services);
    services.clock.advance(40 * MINUTE_MS);
    await logSet(services);
    services.clock.advance(SESSION_TIMEOUT_MS);
    await startSession(services);
    const { pastWorkouts } = await getUpNext(services);
    expect(pastWorkouts).toMatchObject([{ setCount: 2, durationMs: 40 * MINUTE_MS }]);
  });

  test('keeps its date after midnight', async () => {
    services.clock.setNow(new Date(2027, 0, 13, 23, 50).getTime());
    await logSet(services);
    services.clock.advance(20 * MINUTE_MS);
    expect((await logSet(services)).localDate).toBe('2027-01-13');
  });

  test('stays open when its only set is deleted, and no longer counts', async () => {
    await deleteSet(services, { setId: (await logSet(services)).id });
    expect(await getTrainingSummary(services)).toMatchObject({
      activeSession: { setCount: 0 },
      week: { sessionCount: 0 },
      trainedDates: [],
    });
  });
});

describe('the rest timer', () => {
  beforeEach(() => logSet(services));

  test('keeps its end time across a relaunch', async () => {
    services.clock.advance(30_000);
    services = services.relaunch();
    expect(await getRestMs()).toBe(60_000);
  });

  test('is extended from now once it has expired', async () => {
    services.clock.advance(5 * MINUTE_MS);
    await extendRestTimer(services, { extensionMs: 15_000 });
    expect(await getRestMs()).toBe(15_000);
  });

  test('can be skipped', async () => {
    await skipRestTimer(services);
    expect(await getRestMs()).toBeNull();
  });

  test('does not start when its duration is 0', async () => {
    await updateSettings(services, { restDurationSec: 0 });
    await logSet(services);
    expect(await getRestMs()).toBeNull();
  });
});

describe('a set', () => {
  test('keeps its video when it is edited', async () => {
    const set = await filmSet(services);
    await updateSet(services, { setId: set.id, weight: null, repCount: 9 });
    const { sets } = await getHistoryDay(services, { date: set.localDate });
    expect(sets[0].set).toMatchObject({ videoFileName: set.videoFileName, repCount: 9 });
  });

  test('is refused with reps out of range', async () => {
    await expect(logSet(services, { repCount: 1001 })).rejects.toThrow('repCount');
  });

  test('is refused on a future day', async () => {
    await expect(logSet(services, { date: '2027-01-14' })).rejects.toThrow('date is 2027-01-14');
  });

  test('added to a past day joins that day’s session and opens none', async () => {
    for (const weightKg of [50, 55, 60]) await logSet(services, { weightKg, date: '2027-01-11' });
    expect(await getTrainingSummary(services)).toMatchObject({
      activeSession: null,
      week: { sessionCount: 1 },
    });
    const { sets } = await getHistoryDay(services, { date: '2027-01-11' });
    expect(listWeights(sets.map(({ set }) => set))).toEqual([50, 55, 60]);
  });

  test('added to today from History does not reopen a session that timed out', async () => {
    await logSet(services);
    services.clock.advance(SESSION_TIMEOUT_MS);
    await logSet(services, { date: '2027-01-13' });
    expect(await getActiveWorkout(services)).toBeNull();
  });

  test('added to today from History joins the finished session', async () => {
    const { sessionId } = await logSet(services);
    await finishSession(services);
    expect((await logSet(services, { date: '2027-01-13' })).sessionId).toBe(sessionId);
  });
});

test('getSetEntryDefaults pairs the next set with the same set of the previous session', async () => {
  for (const weightKg of [70, 75, 77.5]) await logSet(services, { weightKg, date: '2027-01-11' });
  await logSet(services, { weightKg: 80 });
  expect(await getSetEntryDefaults(services, { exerciseId: 'back-squat' })).toMatchObject({
    setNumber: 2,
    previousSet: { weight: { value: 80 } },
    lastTimeSet: { weight: { value: 75 } },
  });
});

test('getHistoryMonth counts a week that spans two years', async () => {
  for (const date of ['2026-12-28', '2026-12-31', '2027-01-02']) await logSet(services, { date });
  const { weeks } = await getHistoryMonth(services, { month: '2027-01' });
  expect(weeks).toHaveLength(5);
  expect(weeks[0]).toMatchObject({ weekStart: '2026-12-28', sessionCount: 3, isTargetMet: true });
});

test('updateSettings refuses a weekly target out of range', async () => {
  await expect(updateSettings(services, { weeklyTarget: 8 })).rejects.toThrow('weeklyTarget');
});
