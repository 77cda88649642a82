import fs from 'node:fs';
import { parse } from 'papaparse';

import { createStrongExport } from '@/scripts/benchmark/createStrongExport';
import { mergeExercise } from '@/useCases/exercises/exercises';
import { getTrainingSummary } from '@/useCases/log/getTrainingSummary';
import { getHistoryMonth } from '@/useCases/log/history';
import { finishSession, updateSession } from '@/useCases/log/sessions';
import { saveSet, updateSet } from '@/useCases/log/sets';
import { importLog } from '@/useCases/logImport/importLog';
import { completeImport } from '@/useCases/logImport/importOutcome';
import { listImports, undoImport } from '@/useCases/logImport/undoImport';
import { prepareLaunch } from '@/useCases/prepareLaunch';
import { getExerciseRecords } from '@/useCases/progress/exerciseHistory';
import { getStrengthSeries } from '@/useCases/progress/progress';
import { completeOnboarding } from '@/useCases/settings';
import { countSets } from '@/useCases/transfer/forEachSession';
import { shareCsv } from '@/useCases/transfer/shareCsv';
import { createHevyCsv, createStrongCsv } from '../fixtures/logExports';
import { getProblem, restoreBackupFile, writeBackupFile } from '../support/backupFixtures';
import { createTestServices } from '../support/createTestServices';
import { importText, reviewText } from '../support/importFixtures';
import { readAllRows } from '../support/readAllRows';
import { filmAnalyzedSet, logSet } from '../support/setFixtures';

const LONG_EXPORT = createStrongExport({ setCount: 1000, lastDate: new Date(2027, 0, 10) });
const RICH_EXPORT = createHevyCsv(
  {
    set_type: 'warmup',
    weight_kg: 40,
    description: '=1+1\nsecond line',
    exercise_notes: '\'-ish, "deep"',
  },
  { rpe: 8.5, superset_id: 0 },
  { exercise_title: '@Zercher Hop', superset_id: 0, set_type: 'failure', weight_kg: '', reps: 150 },
  { exercise_title: 'Pull Up (Assisted)', weight_kg: 20 },
  { exercise_title: 'Plank', weight_kg: '', reps: '', duration_seconds: 75 },
  { exercise_title: 'Running', weight_kg: '', reps: '', distance_km: 5.39, duration_seconds: 1800 },
  { title: '+Legs', start_time: '6 Jan 2027, 07:15', end_time: '6 Jan 2027, 08:00' },
);

let phone;

beforeEach(async () => {
  phone = createTestServices();
  await completeOnboarding(phone, { unit: 'kg', weeklyTarget: 2 });
});

const listSets = async (services = phone) =>
  (await readAllRows(services)).sets.sort(
    (first, second) =>
      first.localDate.localeCompare(second.localDate) || first.position - second.position,
  );
const listWeights = async () => (await listSets()).map(({ weight }) => weight.value);

async function importWithRoutines(text) {
  const result = await importText(phone, text);
  return { ...result, ...(await completeImport(phone, result)) };
}

test('a review saves nothing', async () => {
  const expectedRows = await readAllRows(phone);
  await reviewText(phone, RICH_EXPORT);
  expect(await readAllRows(phone)).toEqual(expectedRows);
});

test('importLog refuses a file whose unit is not answered', async () => {
  await expect(importText(phone, createStrongCsv({}), { answers: {} })).rejects.toThrow(
    'weightUnit',
  );
});

describe('after an import and a restart', () => {
  const dates = ['2026-12-21', '2026-12-28', '2026-12-31', '2027-01-04', '2027-01-10'];

  beforeEach(async () => {
    const lines = dates.map((date, index) => ({
      Date: `${date} 23:30:00`,
      Weight: 200 + 5 * index,
    }));
    const faults = [
      { ...lines[0], Reps: 877777 },
      { ...lines[0], 'Set Order': 'W', Weight: 400 },
    ];
    await importText(phone, createStrongCsv(...lines, ...faults), {
      answers: { weightUnit: 'lb' },
    });
    phone = phone.relaunch();
    await prepareLaunch(phone);
  });

  test('the calendar has its days, also for a workout that ends after midnight', async () => {
    expect((await getHistoryMonth(phone, { month: '2027-01' })).trainedDates).toEqual(
      dates.slice(1),
    );
  });

  test('the streak counts the weeks on target', async () => {
    expect((await getTrainingSummary(phone)).streakWeekCount).toBe(2);
  });

  test('the chart has the top working weight of each day', async () => {
    const seriesList = await getStrengthSeries(phone, {
      exerciseId: 'back-squat',
      monthCount: null,
    });
    const { points } = seriesList.find(({ kind }) => kind === 'weight');
    expect(points.map(({ set }) => [set.localDate, set.weight.value])).toEqual(
      dates.map((date, index) => [date, 200 + 5 * index]),
    );
  });

  test('the records hold neither a warm-up nor a mistyped set', async () => {
    const { bests, repBests } = await getExerciseRecords(phone, { exerciseId: 'back-squat' });
    expect([bests.weight, bests.volume, ...repBests]).toMatchObject(
      Array(3).fill({ weight: { value: 220, unit: 'lb' }, repCount: 5 }),
    );
  });
});

describe('matching', () => {
  const listExerciseIds = async () => (await listSets()).map(({ exerciseId }) => exerciseId);

  test('an assisted pull-up is not a pull-up, and an unknown name is a custom exercise', async () => {
    const names = ['Pull Up', 'Pull Up (Assisted)', 'Pull Up Hop'];
    const { matches } = await reviewText(
      phone,
      createStrongCsv(...names.map((name) => ({ 'Exercise Name': name }))),
    );
    expect(matches.map(({ exercise, isNew }) => (isNew ? exercise.name : exercise.id))).toEqual([
      'pull-up',
      'assisted-pull-up',
      'Pull Up Hop',
    ]);
  });

  test.each([
    ['time', { Weight: 0, Reps: 0, Seconds: 30 }],
    ['distance', { Weight: 0, Reps: 0, Distance: 2 }],
    ['bodyweight', { Weight: 0 }],
    ['weightReps', {}],
  ])('a custom exercise is logged as %s for %j', async (loggingMode, line) => {
    const { matches } = await reviewText(
      phone,
      createStrongCsv({ ...line, 'Exercise Name': 'Odd lift' }),
    );
    expect(matches[0].exercise.loggingMode).toBe(loggingMode);
  });

  test('a changed match is used, and remembered for a later export', async () => {
    await importText(phone, createStrongCsv({}), {
      changedMatches: { 'squat barbell': 'leg-press' },
    });
    await importText(phone, createStrongCsv({}, { Date: '2027-01-06 18:00:00' }));
    expect(await listExerciseIds()).toEqual(['leg-press', 'leg-press']);
  });

  test('a merged exercise is not created again by a later export', async () => {
    const csv = createHevyCsv({ exercise_title: 'Zercher Hop' });
    await importText(phone, csv);
    const [{ exerciseId: fromId }] = await listSets();
    await mergeExercise(phone, { fromId, toId: 'back-squat' });
    expect((await reviewText(phone, csv)).matches).toMatchObject([
      { exercise: { id: 'back-squat' }, isNew: false },
    ]);
  });

  test('two names of one exercise become one exercise of the workout', async () => {
    await importText(phone, createStrongCsv({}, { 'Exercise Name': 'Back Squat', Weight: 90 }));
    expect([(await readAllRows(phone)).sessions[0].exercises.length, await listWeights()]).toEqual([
      1,
      [100, 90],
    ]);
  });
});

describe('a second import', () => {
  const firstLines = [{}, { Weight: 105 }];

  beforeEach(() => importText(phone, createStrongCsv(...firstLines)));

  test.each(
    Object.entries({
      'the same file': createStrongCsv(...firstLines),
      'an edited weight': createStrongCsv({}, { Weight: 50 }),
      'a renamed workout': createStrongCsv(...firstLines).replaceAll('Legs', 'Lower'),
      'a renamed exercise': createStrongCsv(...firstLines).replaceAll(
        'Squat (Barbell)',
        'My squat',
      ),
      'an edited start time': createStrongCsv(...firstLines).replaceAll('18:00', '09:30'),
      'a copy without seconds': createStrongCsv(...firstLines).replaceAll('18:00:00', '18:00'),
      'the other unit': createHevyCsv({ weight_kg: 220.46 }, { weight_kg: 231.49 }).replace(
        'weight_kg',
        'weight_lbs',
      ),
      'another app without times':
        'Date,Exercise,Category,Weight (kgs),Reps\n2027-01-04,Barbell Squat,Legs,100,5\n2027-01-04,Barbell Squat,Legs,105,5',
    }),
  )('adds nothing from %s', async (_name, text) => {
    const expectedRows = await readAllRows(phone);
    await importText(phone, text);
    expect(await readAllRows(phone)).toEqual(expectedRows);
  });

  test('adds only the later workout', async () => {
    const { record } = await importText(
      phone,
      createStrongCsv(...firstLines, { Date: '2027-01-06 18:00:00' }),
    );
    expect([record.workoutCount, await countSets(phone)]).toEqual([1, 3]);
  });

  test('adds a second workout of the same day, even with the same sets', async () => {
    const morningLines = firstLines.map((line) => ({ ...line, Date: '2027-01-04 07:00:00' }));
    await importText(phone, createStrongCsv(...morningLines, ...firstLines));
    expect(await countSets(phone)).toBe(4);
  });

  test('adds a set that was inserted into a workout, at its position', async () => {
    await importText(phone, createStrongCsv({ Weight: 60, 'Set Order': 'W' }, ...firstLines));
    expect(await listWeights()).toEqual([60, 100, 105]);
  });

  test('keeps a weight and a date that were edited here', async () => {
    const [{ id, sessionId }] = await listSets();
    await updateSet(phone, { setId: id, weight: { value: 10, unit: 'kg' } });
    await updateSession(phone, {
      sessionId,
      schedule: {
        startedAtMs: new Date(2026, 5, 1).getTime(),
        durationMs: 60_000,
      },
    });
    await importText(phone, createStrongCsv(...firstLines));
    expect(await listWeights()).toEqual([10, 105]);
  });
});

describe('an import adds nothing', () => {
  let review;
  let expectedRows;

  beforeEach(async () => {
    await logSet(phone);
    review = await reviewText(phone, LONG_EXPORT);
    expectedRows = await readAllRows(phone);
  });

  test('when it is cancelled', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    expect(await getProblem(importLog(phone, review, options))).toEqual({ cause: 'cancelled' });
    expect(await readAllRows(phone)).toEqual(expectedRows);
  });

  test.each([0, 1, 2, 3, 4])('when the app stops after %d batches', async (batchCount) => {
    phone.databaseFaults.failWrites(batchCount);
    await expect(importLog(phone, review)).rejects.toBeDefined();
    expect(await countSets(phone.relaunch())).toBe(1);

    phone.databaseFaults.allowWrites();
    const relaunchedPhone = phone.relaunch();
    await prepareLaunch(relaunchedPhone);
    expect(await readAllRows(relaunchedPhone)).toEqual(expectedRows);
  });
});

test('repeated names are offered as routines, and default names are not', async () => {
  const names = ['Push', 'push', 'Evening Workout', 'Evening Workout', 'Once'];
  const lines = names.map((name, index) => ({
    'Workout Name': name,
    Date: `2027-01-0${index + 1} 18:00:00`,
    Reps: index + 1,
  }));
  expect((await importWithRoutines(createStrongCsv(...lines))).routineOffers).toMatchObject([
    {
      workoutCount: 2,
      routine: { name: 'push', exercises: [{ exerciseId: 'back-squat', sets: [{ repCount: 2 }] }] },
    },
  ]);
});

describe('undoImport', () => {
  const pickLogRows = ({ sessions, sets, exercises, routines, records }) => ({
    sessions,
    sets,
    exercises,
    routines,
    records,
  });

  test('returns the log to what it was, after a restart', async () => {
    await logSet(phone, { date: '2026-12-30' });
    await importText(phone, RICH_EXPORT.replaceAll('2027', '2025'));
    const expectedRows = pickLogRows(await readAllRows(phone));
    const { record } = await importWithRoutines(LONG_EXPORT);
    phone = phone.relaunch();
    await undoImport(phone, { importId: record.id });
    expect(pickLogRows(await readAllRows(phone))).toEqual(expectedRows);
    expect([
      (await getTrainingSummary(phone)).streakWeekCount,
      (await listImports(phone)).length,
    ]).toEqual([0, 1]);
  });

  test('removes only the sets that a later export added to a workout', async () => {
    await importText(phone, createStrongCsv({}));
    const expectedRows = pickLogRows(await readAllRows(phone));
    const { record } = await importText(
      phone,
      createStrongCsv({}, { 'Exercise Name': 'Odd lift', Notes: 'New' }),
    );
    await undoImport(phone, { importId: record.id });
    expect(pickLogRows(await readAllRows(phone))).toEqual(expectedRows);
  });

  test('keeps a set that was logged in an imported workout, with its exercise', async () => {
    const { record } = await importText(phone, createStrongCsv({ 'Exercise Name': 'Odd lift' }));
    const [{ exerciseId, localDate }] = await listSets();
    const { id, sessionId } = await logSet(phone, { exerciseId, date: localDate });
    await undoImport(phone, { importId: record.id });
    expect(await readAllRows(phone)).toMatchObject({
      sets: [{ id }],
      sessions: [{ id: sessionId }],
      exercises: [{ id: exerciseId }],
    });
  });
});

test('a backup of an imported history restores row for row on an empty phone', async () => {
  await importText(phone, RICH_EXPORT.replaceAll('2027', '2025'));
  await importWithRoutines(LONG_EXPORT);
  const backupPath = await writeBackupFile(phone);
  const newPhone = createTestServices();
  await completeOnboarding(newPhone, { unit: 'lb', weeklyTarget: 5 });
  await restoreBackupFile(newPhone, backupPath);
  const expectedRows = await readAllRows(phone);
  expect([expectedRows.routines.length, expectedRows.exercises.length]).toEqual([3, 3]);
  expect(await readAllRows(newPhone)).toEqual(expectedRows);
});

describe('the CSV', () => {
  async function exportCsv(services) {
    await shareCsv(services);
    return fs.readFileSync(services.fileExchange.sharedFiles.at(-1).path, 'utf8');
  }

  test('starts with a byte order mark and the ten columns of version 1', async () => {
    await filmAnalyzedSet(phone, { weightKg: 22.5 });
    const text = await exportCsv(phone);
    expect(text).toMatch(
      /^\uFEFFDate,Session,Exercise,Set,Weight,Unit,Reps,Status,Camera angle,Flagged rows,.*\r\n/,
    );
    expect(text).toContain('\r\n2027-01-13,1,Bodyweight squat,1,22.5,kg,5,Analysed,Side,,');
  });

  test('has no cell that a spreadsheet would evaluate', async () => {
    await importText(phone, RICH_EXPORT);
    const cells = parse(await exportCsv(phone)).data.flat();
    expect(cells).toEqual(
      expect.arrayContaining(["'=1+1\nsecond line", "'@Zercher Hop", "'+Legs"]),
    );
    expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
  });

  test('comes back unchanged through the importer', async () => {
    await importText(phone, RICH_EXPORT);
    await saveSet(phone, {
      exerciseId: 'dips',
      repCount: 8,
      weight: { value: 22.5, unit: 'lb' },
      note: '-\\n @ home',
    });
    await finishSession(phone);
    const text = await exportCsv(phone);
    const newPhone = createTestServices();
    await importText(newPhone, text, { answers: {} });
    expect(await exportCsv(newPhone)).toBe(text);
  });

  test('adds nothing to the phone that made it', async () => {
    await importText(phone, RICH_EXPORT);
    await logSet(phone);
    await finishSession(phone);
    expect((await reviewText(phone, await exportCsv(phone))).newSetCount).toBe(0);
  });
});
