import { toLocalDate } from '@/domain/localDate';
import { getSetDetails } from '@/useCases/filming/getSetDetails';
import { getSetEntryDefaults } from '@/useCases/log/getSetEntryDefaults';
import { getTrainingSummary } from '@/useCases/log/getTrainingSummary';
import { getActiveWorkout } from '@/useCases/log/getWorkout';
import { getWorkoutSummary } from '@/useCases/log/getWorkoutSummary';
import { getHistoryDay, getHistoryMonth } from '@/useCases/log/history';
import { addExercises } from '@/useCases/log/sessionExercises';
import { deleteSession, finishSession, startSession, updateSession } from '@/useCases/log/sessions';
import { deleteSet, saveSet } from '@/useCases/log/sets';
import { prepareLaunch } from '@/useCases/prepareLaunch';
import { listRecentExerciseIds } from '@/useCases/progress/exerciseHistory';
import { getStrengthSeries } from '@/useCases/progress/progress';
import { updateSettings } from '@/useCases/settings';
import { createLift } from '../fixtures/loggedSets';
import { createTestServices } from '../support/createTestServices';
import { readAllRows } from '../support/readAllRows';
import { filmSet, logSet, recordDraft } from '../support/setFixtures';
import { DAY_MS, listRows, logWorkout, MINUTE_MS } from '../support/workoutFixtures';

let services;
beforeEach(() => {
  services = createTestServices();
});

/** 10 January 2027 is a Sunday. */
const setClock = (day: number, hour: number, minute = 0) =>
  services.clock.setNow(new Date(2027, 0, day, hour, minute).getTime());
const advanceMinutes = (count: number) => services.clock.advance(count * MINUTE_MS);
const countSessions = async () => (await readAllRows(services)).sessions.length;
const getMinuteCount = async ({ sessionId }) =>
  (await getWorkoutSummary(services, { sessionId })).durationMs / MINUTE_MS;

describe('one workout counts once', () => {
  test('when a set and Finish are repeated within a minute', async () => {
    for (let index = 0; index < 3; index++) {
      await logSet(services);
      await finishSession(services);
    }
    expect((await getTrainingSummary(services)).week.sessionCount).toBe(1);
  });

  test('when Start follows Finish', async () => {
    const { sessionId } = await logSet(services);
    await finishSession(services);
    expect((await startSession(services)).id).toBe(sessionId);
  });

  test.each([
    [60, 1],
    [61, 2],
  ])('unless over 60 minutes pass: %d minutes give %d', async (minuteCount, expectedCount) => {
    await logSet(services);
    await finishSession(services);
    advanceMinutes(minuteCount);
    await logSet(services);
    expect(await countSessions()).toBe(expectedCount);
  });

  test('when History adds a set to today while a session is open across midnight', async () => {
    setClock(10, 23, 50);
    await logSet(services);
    setClock(11, 0, 10);
    await logSet(services, { date: '2027-01-11' });
    expect(await countSessions()).toBe(1);
  });
});

describe('a session', () => {
  test.each([
    [30, 30],
    [173, 0],
  ])('finished %d minutes after its only set lasts %d', async (idleCount, expectedCount) => {
    const set = await logSet(services);
    advanceMinutes(idleCount);
    await finishSession(services);
    expect(await getMinuteCount(set)).toBe(expectedCount);
  });

  test('started on Sunday with its first set on Monday counts for the new week', async () => {
    setClock(10, 22);
    await startSession(services);
    setClock(11, 0, 30);
    await logSet(services);
    expect((await getTrainingSummary(services)).trainedDates).toEqual(['2027-01-11']);
  });

  test('started before midnight with its first set after it starts on its own date', async () => {
    setClock(10, 23, 50);
    await startSession(services);
    setClock(11, 0, 5);
    const { sessionId, localDate } = await logSet(services);
    const { workout } = await getWorkoutSummary(services, { sessionId });
    expect(toLocalDate(workout.session.startedAtMs)).toBe(localDate);
  });

  test('ends at its last remaining set after a late one is deleted', async () => {
    await logSet(services);
    advanceMinutes(10);
    await logSet(services);
    advanceMinutes(100);
    const lateSet = await logSet(services);
    await finishSession(services);
    await deleteSet(services, { setId: lateSet.id });
    expect(await getMinuteCount(lateSet)).toBe(10);
  });

  test('of Sunday that is finished after midnight is summarised with its own week', async () => {
    setClock(10, 23, 50);
    const { sessionId } = await logSet(services);
    setClock(11, 0, 5);
    await finishSession(services);
    const { week } = await getWorkoutSummary(services, { sessionId });
    expect(week).toMatchObject({ weekStart: '2027-01-04', sessionCount: 1 });
  });

  test('that is rescheduled moves with its sets and its week', async () => {
    const sessionId = await logWorkout(services, { 'back-squat': [createLift(60, 5)] });
    const schedule = { startedAtMs: new Date(2027, 0, 5, 7).getTime(), durationMs: 50 * MINUTE_MS };
    await updateSession(services, { sessionId, schedule });
    expect(await getWorkoutSummary(services, { sessionId })).toMatchObject({
      durationMs: schedule.durationMs,
      week: { weekStart: '2027-01-04', sessionCount: 1 },
      workout: { exercises: [{ rows: [{ set: { localDate: '2027-01-05' } }] }] },
    });
  });

  test('that is deleted takes its sets, records and videos with it', async () => {
    const { sessionId } = await filmSet(services);
    await deleteSession(services, { sessionId });
    const { sessions, sets, records, keypoints } = await readAllRows(services);
    const videos = await services.videoStorage.listVideos();
    expect([sessions, sets, records, keypoints, videos].flat()).toEqual([]);
  });
});

describe('a recording that is saved late', () => {
  let draft;
  beforeEach(async () => {
    await logSet(services);
    advanceMinutes(3);
    draft = await recordDraft(services, { exerciseId: 'back-squat' });
    advanceMinutes(5);
    await logSet(services);
  });

  test('takes the set number of the time at which it was filmed', async () => {
    await saveSet(services, { draftId: draft.id, repCount: 5 });
    expect((await getSetDetails(services, { setId: draft.id })).setNumber).toBe(2);
  });

  test('has that number in Set Entry', async () => {
    const input = { exerciseId: 'back-squat', recordedAtMs: draft.startedAtMs };
    expect((await getSetEntryDefaults(services, input)).setNumber).toBe(2);
  });

  test('leaves the rest of the latest set running', async () => {
    const { restTimer } = (await getActiveWorkout(services)).session;
    await saveSet(services, { draftId: draft.id, repCount: 5 });
    expect((await getActiveWorkout(services)).session.restTimer).toEqual(restTimer);
  });
});

describe('a set logged with the clock a year ahead', () => {
  beforeEach(async () => {
    await logWorkout(services, { 'back-squat': [createLift(80, 1)], dips: [{ repCount: 5 }] });
    services.clock.advance(365 * DAY_MS);
    await logWorkout(services, { 'back-squat': [createLift(200, 1)] });
    setClock(20, 18);
  });

  test('does not prefill a session', async () => {
    await addExercises(services, { exerciseIds: ['back-squat'] });
    expect(await listRows(services)).toMatchObject([createLift(80, 1)]);
  });

  test('does not prefill Set Entry', async () => {
    const { previousSet } = await getSetEntryDefaults(services, { exerciseId: 'back-squat' });
    expect(previousSet.weight.value).toBe(80);
  });

  test('does not make its exercise the most recent', async () => {
    expect(await listRecentExerciseIds(services)).toEqual(['dips', 'back-squat']);
  });

  test('is not charted', async () => {
    const [{ points }] = await getStrengthSeries(services, {
      exerciseId: 'back-squat',
      monthCount: null,
    });
    expect(points.map(({ value }) => value)).toEqual([80]);
  });

  test('can be reached in History', async () => {
    expect((await getHistoryMonth(services, { month: '2027-01' })).lastDate).toBe('2028-01-14');
  });
});

test('a session dated tomorrow takes another set', async () => {
  setClock(14, 1);
  await logSet(services);
  await finishSession(services);
  setClock(13, 19);
  await logSet(services, { date: '2027-01-14' });
  expect((await getHistoryDay(services, { date: '2027-01-14' })).sets).toHaveLength(2);
});

describe('a clock that is set back', () => {
  test('shows no rest that has yet to start', async () => {
    await logSet(services);
    advanceMinutes(-60);
    expect((await getActiveWorkout(services)).session.restTimer).toBeNull();
  });

  test('leaves completed weeks their target when the target is changed meanwhile', async () => {
    await updateSettings(services, { weeklyTarget: 1 });
    for (const date of ['2026-12-29', '2027-01-05']) await logSet(services, { date });
    services.clock.advance(-365 * DAY_MS);
    await updateSettings(services, { weeklyTarget: 4 });
    setClock(13, 18);
    expect(await getTrainingSummary(services)).toMatchObject({
      streakWeekCount: 2,
      week: { weeklyTarget: 4 },
    });
  });

  test('applies a target that was chosen while it ran ahead', async () => {
    await updateSettings(services, { weeklyTarget: 2 });
    services.clock.advance(365 * DAY_MS);
    await updateSettings(services, { weeklyTarget: 5 });
    setClock(13, 18);
    await prepareLaunch(services);
    expect((await getTrainingSummary(services)).week.weeklyTarget).toBe(5);
  });
});
