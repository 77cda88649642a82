import fs from 'node:fs';
import path from 'node:path';

import { writeLongHistory } from '@/scripts/benchmark/writeLongHistory';
import { analyzeSet } from '@/useCases/filming/analyzeSet';
import { getHistoryDay } from '@/useCases/log/history';
import { finishSession } from '@/useCases/log/sessions';
import { deleteSet, saveSet } from '@/useCases/log/sets';
import { prepareLaunch } from '@/useCases/prepareLaunch';
import { completeOnboarding, getSettings, updateSettings } from '@/useCases/settings';
import { getAllowance, purchasePro } from '@/useCases/subscription/subscription';
import { countSets } from '@/useCases/transfer/forEachSession';
import { inspectFile } from '@/useCases/transfer/inspectFile';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import {
  getProblem,
  inspectFilePath,
  restoreBackupFile,
  writeBackupFile,
} from '../support/backupFixtures';
import { createTestServices } from '../support/createTestServices';
import { readAllRows } from '../support/readAllRows';
import { chargeAnalyses, filmAnalyzedSet, filmSet, logSet } from '../support/setFixtures';

const oldPhone = createTestServices();
let backupPath;
let pendingSet;
let newPhone;

beforeAll(async () => {
  await completeOnboarding(oldPhone, { unit: 'lb', weeklyTarget: 1 });
  await purchasePro(oldPhone);
  await saveSet(oldPhone, {
    exerciseId: 'dips',
    date: '2027-01-05',
    weight: { value: 22.5, unit: 'lb' },
    repCount: 8,
  });
  await updateSettings(oldPhone, { weeklyTarget: 2 });
  const sequence = createSquatSequence({
    faults: [{ repIndex: 3, trunkLeanDeg: 20, thighAngleDeg: 25 }],
  });
  await filmAnalyzedSet(oldPhone, { sequence, weightKg: null });
  const failedSet = await filmSet(oldPhone, { sequence: createSquatSequence({ repCount: 0 }) });
  await analyzeSet(oldPhone, { setId: failedSet.id });
  pendingSet = await filmSet(oldPhone, { cameraAngle: 'oblique' });
  const cue = { metric: 'trunk', timeMs: 4000, text: 'Chest up' };
  await oldPhone.database.write(async ({ sets }) =>
    sets.update(pendingSet, { cue, isRecordingCutShort: true }),
  );
  await finishSession(oldPhone);
  backupPath = await writeBackupFile(oldPhone);
});

beforeEach(() => {
  newPhone = createTestServices();
});

function writeChangedBackup(change) {
  const filePath = path.join(newPhone.directory, 'changed.jsonl');
  fs.writeFileSync(filePath, change(fs.readFileSync(backupPath, 'utf8')));
  return filePath;
}

describe('a restored phone', () => {
  beforeEach(async () => {
    await completeOnboarding(newPhone, { unit: 'kg', weeklyTarget: 3 });
    await restoreBackupFile(newPhone, backupPath);
  });

  test.each([
    'sessions',
    'keypoints',
    'reports',
    'weeks',
    'form_issues',
    'records',
    'cue_references',
  ])('has the same %s', async (tableName) => {
    const expectedRows = (await readAllRows(oldPhone))[tableName];
    expect(expectedRows).not.toEqual([]);
    expect((await readAllRows(newPhone))[tableName]).toEqual(expectedRows);
  });

  test('has the same sets, without videos', async () => {
    const { sets } = await readAllRows(oldPhone);
    expect((await readAllRows(newPhone)).sets).toEqual(
      sets.map((set) => ({ ...set, videoFileName: null })),
    );
  });

  test('has the same settings, target history and femur samples', async () => {
    const expectedRows = (await readAllRows(oldPhone)).app_state.filter(
      ({ id }) => id !== 'entitlement',
    );
    expect((await readAllRows(newPhone)).app_state).toEqual(expectedRows);
  });

  test('can analyse a pending set', async () => {
    expect(await analyzeSet(newPhone, { setId: pendingSet.id })).toEqual({ outcome: 'analysed' });
  });

  test('is unchanged by restoring again', async () => {
    const expectedRows = await readAllRows(newPhone);
    await restoreBackupFile(newPhone, backupPath);
    expect(await readAllRows(newPhone)).toEqual(expectedRows);
  });

  test('regains only a set that was deleted since', async () => {
    const expectedRows = await readAllRows(newPhone);
    await deleteSet(newPhone, { setId: pendingSet.id });
    expect((await inspectFilePath(newPhone, backupPath)).summary).toMatchObject({
      counts: { sets: { added: 1, updated: 0, unchanged: 3 }, workouts: { added: 0 } },
    });
    await restoreBackupFile(newPhone, backupPath);
    expect((await readAllRows(newPhone)).sets).toEqual(expectedRows.sets);
  });
});

const RESAVINGS = {
  'CRLF line ends': (text) => text.replaceAll('\n', '\r\n'),
  'CR line ends': (text) => text.replaceAll('\n', '\r'),
  'a byte order mark': (text) => `\uFEFF${text}`,
  'blank lines': (text) => `\n${text.replaceAll('\n', '\n \n\n')}`,
  'no last newline': (text) => text.trimEnd(),
  'spaces after colons': (text) => text.replaceAll('":', '": '),
  'a number in another notation': (text) => text.replace('22.5', '2.25e1'),
};

describe.each([
  [1, () => path.join(__dirname, '../fixtures/released/backup-v1.jsonl')],
  [2, () => backupPath],
])('a version %d backup', (_version, getPath) => {
  const writeCopy = (change) =>
    writeChangedBackup(() => change(fs.readFileSync(getPath(), 'utf8')));

  test.each(Object.entries(RESAVINGS))('restores the same rows with %s', async (_name, change) => {
    const otherPhone = createTestServices();
    await restoreBackupFile(otherPhone, getPath());
    await restoreBackupFile(newPhone, writeCopy(change));
    expect(await readAllRows(newPhone)).toEqual(await readAllRows(otherPhone));
  });

  test('is refused with CRLF line ends and a changed value', async () => {
    const filePath = writeCopy((text) => RESAVINGS['CRLF line ends'](text).replace('22.5', '25'));
    expect(await getProblem(restoreBackupFile(newPhone, filePath))).toEqual({ cause: 'damaged' });
  });
});

test('a restore neither grants Pro nor resets the allowance', async () => {
  await chargeAnalyses(newPhone, 6);
  await restoreBackupFile(newPhone, backupPath);
  expect(await getAllowance(newPhone)).toMatchObject({ isPro: false, remainingCount: 0 });
});

test('a phone with sets keeps them and its settings', async () => {
  await logSet(newPhone);
  await restoreBackupFile(newPhone, backupPath);
  expect([await countSets(newPhone), (await getSettings(newPhone)).unit]).toEqual([5, 'kg']);
});

test('a set restored into its emptied session survives finishing that session', async () => {
  const set = await logSet(newPhone);
  const filePath = await writeBackupFile(newPhone);
  await deleteSet(newPhone, { setId: set.id });
  await restoreBackupFile(newPhone, filePath);
  await finishSession(newPhone);
  expect((await getHistoryDay(newPhone, { date: set.localDate })).sets).toMatchObject([{ set }]);
});

test('inspectFile says what would be added and adds nothing', async () => {
  expect((await inspectFilePath(newPhone, backupPath)).summary).toMatchObject({
    counts: { sets: { added: 4 }, workouts: { added: 2 }, reports: { added: 1 } },
    isLogEmpty: true,
  });
  expect(await countSets(newPhone)).toBe(0);
});

test.each([
  ['an empty file', 'emptyFile', () => ''],
  ['another app’s file', 'unknownFormat', () => 'Date,Exercise\r\n'.repeat(10)],
  ['a later version', 'newer', (text) => text.replace('"version":2', '"version":3')],
  ['a file cut inside a record', 'damaged', (text) => text.slice(0, -500)],
  ['a file cut between records', 'damaged', (text) => text.replace(/[^\n]*\n$/, '')],
  [
    'a file without one of its sets',
    'damaged',
    (text) => text.replace(/\{"type":"set",[^\n]*\n/, ''),
  ],
  ['a changed digit', 'damaged', (text) => text.replace('22.5', '32.5')],
  ['a value out of range', 'damaged', (text) => text.replace('"repCount":8', '"repCount":8000')],
  ['two backups in one file', 'damaged', (text) => text + text],
  ['a record over 10 MB', 'recordTooLarge', (text) => text.replace('dips', 'x'.repeat(10_000_001))],
])('inspectFile refuses %s as %s', async (_description, cause, change) => {
  expect(await getProblem(inspectFilePath(newPhone, writeChangedBackup(change)))).toEqual({
    cause,
  });
});

test('inspectFile refuses a backup that exceeds the free space', async () => {
  newPhone.videoStorage.freeBytes = 5e6;
  expect(await getProblem(inspectFilePath(newPhone, backupPath))).toMatchObject({
    cause: 'noSpace',
    freeBytes: 5e6,
  });
});

test('inspectFile reports a file that cannot be read', async () => {
  const file = { byteCount: 100, readChunk: () => Promise.reject(new Error('offline')) };
  expect(await getProblem(inspectFile(newPhone, file))).toEqual({ cause: 'unreadable' });
});

describe('a restore of several pages adds nothing', () => {
  let longBackupPath;
  let expectedRows;

  beforeAll(async () => {
    const services = createTestServices();
    await writeLongHistory(services.database, { setCount: 440, today: '2027-01-13' });
    longBackupPath = await writeBackupFile(services);
  });

  beforeEach(async () => {
    await logSet(newPhone);
    expectedRows = await readAllRows(newPhone);
  });

  test('when the file is damaged at its end', async () => {
    const filePath = writeChangedBackup(() => fs.readFileSync(longBackupPath).subarray(0, -5));
    expect(await getProblem(restoreBackupFile(newPhone, filePath))).toEqual({ cause: 'damaged' });
    expect(await readAllRows(newPhone)).toEqual(expectedRows);
  });

  test('when it is cancelled', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    expect(await getProblem(restoreBackupFile(newPhone, longBackupPath, options))).toEqual({
      cause: 'cancelled',
    });
    expect(await readAllRows(newPhone)).toEqual(expectedRows);
  });

  test.each([0, 1, 2, 3, 4])('when the app stops after %d batches', async (batchCount) => {
    newPhone.databaseFaults.failWrites(batchCount);
    await expect(restoreBackupFile(newPhone, longBackupPath)).rejects.toBeDefined();
    expect(await countSets(newPhone)).toBe(1);
    expect(await countSets(newPhone.relaunch())).toBe(1);

    newPhone.databaseFaults.allowWrites();
    const relaunchedPhone = newPhone.relaunch();
    await prepareLaunch(relaunchedPhone);
    expect(await readAllRows(relaunchedPhone)).toEqual(expectedRows);
  });
});
