import { analyzeSet } from '@/useCases/filming/analyzeSet';
import { getSetDetails } from '@/useCases/filming/getSetDetails';
import { deleteSetVideo } from '@/useCases/filming/storage';
import { getTrainingSummary } from '@/useCases/log/getTrainingSummary';
import { getWorkoutSummary } from '@/useCases/log/getWorkoutSummary';
import { getHistoryDay } from '@/useCases/log/history';
import { finishSession, updateSession } from '@/useCases/log/sessions';
import { deleteSet, updateSet } from '@/useCases/log/sets';
import { getExerciseRecords } from '@/useCases/progress/exerciseHistory';
import { getRoutine, saveRoutine } from '@/useCases/routines/routines';
import { completeOnboarding, getSettings, updateSettings } from '@/useCases/settings';
import { getAllowance } from '@/useCases/subscription/subscription';
import { inspectFilePath, restoreBackupFile, writeBackupFile } from '../support/backupFixtures';
import { createTestServices } from '../support/createTestServices';
import { readAllRows } from '../support/readAllRows';
import { filmAnalyzedSet, filmSet, logSet } from '../support/setFixtures';

let oldPhone;
let newPhone;

beforeEach(async () => {
  oldPhone = createTestServices();
  newPhone = createTestServices();
  await completeOnboarding(oldPhone, { unit: 'kg', weeklyTarget: 1 });
  await completeOnboarding(newPhone, { unit: 'kg', weeklyTarget: 3 });
});

async function transferBackup(options = {}) {
  await restoreBackupFile(newPhone, await writeBackupFile(oldPhone), options);
}

const getSet = (services, { id }) => services.database.read(({ sets }) => sets.get(id));

async function changeWeight(services, set, value, delayMs = 60_000) {
  services.clock.advance(delayMs);
  await updateSet(services, { setId: set.id, weight: { value, unit: 'kg' } });
}

test('a restore preserves the streak after the new phone’s target was changed', async () => {
  for (const date of ['2026-12-29', '2027-01-05']) await logSet(oldPhone, { date });
  await updateSettings(newPhone, { weeklyTarget: 2 });
  await logSet(newPhone);
  await transferBackup();
  expect((await getTrainingSummary(newPhone)).streakWeekCount).toBe(2);
});

test('a phone with sets keeps its own target for the current week', async () => {
  await logSet(oldPhone, { date: '2027-01-05' });
  await logSet(newPhone);
  await transferBackup();
  expect((await getTrainingSummary(newPhone)).week.weeklyTarget).toBe(3);
});

test('a later backup extends a session that was restored unfinished', async () => {
  const { sessionId } = await logSet(oldPhone);
  await transferBackup();
  oldPhone.clock.advance(1_800_000);
  await logSet(oldPhone);
  await transferBackup();
  expect((await getWorkoutSummary(newPhone, { sessionId })).durationMs).toBe(1_800_000);
});

test('a set dated before 1970 is restored', async () => {
  const set = await logSet(oldPhone, { date: '1969-07-20' });
  await transferBackup();
  expect((await getHistoryDay(newPhone, { date: set.localDate })).sets).toMatchObject([{ set }]);
});

async function moveWorkout(services, { sessionId }) {
  services.clock.advance(120_000);
  const schedule = { startedAtMs: new Date(2027, 0, 5, 9).getTime(), durationMs: 3_600_000 };
  await updateSession(services, { sessionId, schedule });
}

describe('the corrected exercise of an analysed set', () => {
  let set;

  beforeEach(async () => {
    set = await filmAnalyzedSet(oldPhone);
    await deleteSetVideo(oldPhone, { setId: set.id });
    await finishSession(oldPhone);
    await transferBackup();
  });

  function correctExercise(services) {
    services.clock.advance(60_000);
    const setup = { exerciseId: 'back-squat', cameraAngle: 'side' };
    return analyzeSet(services, { setId: set.id, setup });
  }

  test('arrives with its report', async () => {
    await correctExercise(oldPhone);
    await transferBackup();
    expect(await getSet(newPhone, set)).toMatchObject({
      exerciseId: 'back-squat',
      profileId: 'back-squat',
    });
    expect((await readAllRows(newPhone)).reports).toEqual((await readAllRows(oldPhone)).reports);
  });

  test('is never combined with the other report when the other phone edits the weight later', async () => {
    await correctExercise(newPhone);
    await changeWeight(oldPhone, set, 20, 120_000);
    await transferBackup();
    const { exerciseId, profileId } = await getSet(newPhone, set);
    expect(profileId).toBe(exerciseId);
  });
});

describe('after a first restore', () => {
  let mistypedSet;
  let pendingSet;

  beforeEach(async () => {
    mistypedSet = await logSet(oldPhone, { weightKg: 600 });
    pendingSet = await filmSet(oldPhone);
    await finishSession(oldPhone);
    await transferBackup();
  });

  test('a corrected weight arrives, and the record follows it', async () => {
    await changeWeight(oldPhone, mistypedSet, 60);
    await transferBackup();
    const { bests } = await getExerciseRecords(newPhone, { exerciseId: 'back-squat' });
    expect([(await getSet(newPhone, mistypedSet)).weight.value, bests.weight.weight.value]).toEqual(
      [60, 60],
    );
  });

  test('a report arrives without using an analysis', async () => {
    const expectedAllowance = await getAllowance(newPhone);
    await analyzeSet(oldPhone, { setId: pendingSet.id });
    await transferBackup();
    expect((await getSetDetails(newPhone, { setId: pendingSet.id })).report.status).toBe(
      'analysed',
    );
    expect(await getAllowance(newPhone)).toEqual(expectedAllowance);
  });

  test('a later edit on this phone wins, and the report still arrives', async () => {
    await changeWeight(oldPhone, pendingSet, 20);
    await analyzeSet(oldPhone, { setId: pendingSet.id });
    await changeWeight(newPhone, pendingSet, 30, 120_000);
    await transferBackup();
    expect(await getSet(newPhone, pendingSet)).toMatchObject({
      weight: { value: 30 },
      status: 'analysed',
    });
  });

  test('a set analysed on this phone stays analysed', async () => {
    await analyzeSet(newPhone, { setId: pendingSet.id });
    await changeWeight(oldPhone, pendingSet, 20);
    await transferBackup();
    expect(await getSet(newPhone, pendingSet)).toMatchObject({
      weight: { value: 20 },
      status: 'analysed',
    });
  });

  test('the review counts what is added, updated and left alone', async () => {
    await changeWeight(oldPhone, mistypedSet, 60);
    await analyzeSet(oldPhone, { setId: pendingSet.id });
    await logSet(oldPhone, { date: '2027-01-05' });
    const { summary } = await inspectFilePath(newPhone, await writeBackupFile(oldPhone));
    expect(summary.counts).toMatchObject({
      sets: { added: 1, updated: 1, unchanged: 1 },
      reports: { added: 1, unchanged: 0 },
      workouts: { added: 1 },
    });
  });

  test('a renamed and moved workout arrives with its sets', async () => {
    const { sessionId } = mistypedSet;
    oldPhone.clock.advance(60_000);
    await updateSession(oldPhone, { sessionId, name: 'Legs' });
    await moveWorkout(oldPhone, mistypedSet);
    await transferBackup();
    const [expectedRows, rows] = [await readAllRows(oldPhone), await readAllRows(newPhone)];
    expect([rows.sessions, rows.weeks, rows.records]).toEqual([
      expectedRows.sessions,
      expectedRows.weeks,
      expectedRows.records,
    ]);
  });

  test('moving a workout does not revert a weight that was corrected on this phone', async () => {
    await changeWeight(newPhone, mistypedSet, 60);
    await moveWorkout(oldPhone, mistypedSet);
    await transferBackup();
    expect(await getSet(newPhone, mistypedSet)).toMatchObject({
      weight: { value: 60 },
      localDate: '2027-01-05',
    });
  });

  test.each([
    ['the other phone', () => oldPhone],
    ['this phone', () => newPhone],
  ])('a workout that %s moved takes along a set that it had deleted', async (_, getPhone) => {
    await deleteSet(getPhone(), { setId: pendingSet.id });
    await moveWorkout(getPhone(), mistypedSet);
    await transferBackup();
    const { durationMs } = await getWorkoutSummary(newPhone, { sessionId: mistypedSet.sessionId });
    expect(durationMs).toBe(3_600_000);
  });

  test('an edited routine arrives', async () => {
    const { id } = await saveRoutine(oldPhone, { name: 'Legs', exercises: [] });
    await transferBackup();
    oldPhone.clock.advance(60_000);
    await saveRoutine(oldPhone, { id, name: 'Legs A', exercises: [] });
    await transferBackup();
    expect(JSON.stringify(await getRoutine(newPhone, { routineId: id }))).toContain('Legs A');
  });

  test.each([
    [false, 'kg', 1],
    [true, 'lb', 4],
  ])(
    'isTakingSettings %s gives %s and a target of %d',
    async (isTakingSettings, unit, weeklyTarget) => {
      await updateSettings(oldPhone, { unit: 'lb', weeklyTarget: 4 });
      await transferBackup({ isTakingSettings });
      const { week } = await getTrainingSummary(newPhone);
      expect([(await getSettings(newPhone)).unit, week.weeklyTarget]).toEqual([unit, weeklyTarget]);
    },
  );
});
