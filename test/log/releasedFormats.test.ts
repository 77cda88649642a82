import Sqlite from 'better-sqlite3';
import fs from 'node:fs';
import path from 'node:path';

import { listFlaggedRepIndices } from '@/analysis/repValues';
import { countReps } from '@/analysis/segmentation/detectReps';
import { decodeKeypoints } from '@/database/keypointRecord';
import { settingsSchema } from '@/domain/settings';
import { getSetDetails, getSetKeypoints } from '@/useCases/filming/getSetDetails';
import { getTrainingSummary } from '@/useCases/log/getTrainingSummary';
import { getHistoryDay } from '@/useCases/log/history';
import { prepareLaunch } from '@/useCases/prepareLaunch';
import { listRoutines } from '@/useCases/routines/routines';
import { getSettings } from '@/useCases/settings';
import { getAllowance } from '@/useCases/subscription/subscription';
import { reportSchema, storedReportSchema } from '@/useCases/transfer/reportSchema';
import { restoreBackupFile, writeBackupFile } from '../support/backupFixtures';
import { createTestServices } from '../support/createTestServices';
import { readAllRows } from '../support/readAllRows';
import { logSet } from '../support/setFixtures';

/*
 * Lifters hold data in these formats, so a fixture never changes: add one for each new version.
 * The database and the backup hold one logged set, and three squats of the app's own figure.
 * Version 2 adds a custom exercise, a routine, and two sets with its new fields.
 */
const FILMED_SET_ID = 'id3';

const getFixturePath = (fileName) => path.join(__dirname, '../fixtures/released', fileName);
const readFixture = (fileName) => fs.readFileSync(getFixturePath(fileName), 'utf8');

async function openDatabaseFixture(fileName) {
  const services = createTestServices();
  new Sqlite(services.databasePath).exec(readFixture(fileName)).close();
  await prepareLaunch(services);
  return services;
}

async function restoreBackupFixture(fileName) {
  const services = createTestServices();
  await restoreBackupFile(services, getFixturePath(fileName));
  return services;
}

async function moveToEmptyPhone(fileName) {
  const services = createTestServices();
  await restoreBackupFile(services, await writeBackupFile(await openDatabaseFixture(fileName)));
  return services;
}

const VERSION_2_FIXTURES = [
  ['database-v2.sql', 'opened', openDatabaseFixture],
  ['database-v2.sql', 'backed up and restored', moveToEmptyPhone],
  ['backup-v2.jsonl', 'restored', restoreBackupFixture],
] as const;

describe.each([
  ['database-v1.sql', 'opened', openDatabaseFixture],
  ['database-v1.sql', 'backed up and restored', moveToEmptyPhone],
  ['backup-v1.jsonl', 'restored', restoreBackupFixture],
  ...VERSION_2_FIXTURES,
])('%s, %s,', (fileName, _, loadFixture) => {
  let services;
  beforeEach(async () => {
    services = await loadFixture(fileName);
  });

  test('gives valid settings', async () => {
    expect(settingsSchema.assert(await getSettings(services))).toMatchObject({
      unit: 'lb',
      weeklyTarget: 1,
    });
  });

  test('gives the logged set', async () => {
    expect((await getHistoryDay(services, { date: '2027-01-05' })).sets).toMatchObject([
      { set: { exerciseId: 'dips', weight: { value: 22.5, unit: 'lb' }, repCount: 8 } },
    ]);
  });

  test('gives the streak and the open flag', async () => {
    expect(await getTrainingSummary(services)).toMatchObject({
      streakWeekCount: 2,
      focus: { set: { id: FILMED_SET_ID }, issue: { metric: 'trunk' } },
    });
  });

  test('gives a valid report', async () => {
    const { report } = await getSetDetails(services, { setId: FILMED_SET_ID });
    expect(reportSchema.assert(report)).toMatchObject({
      headlineMetric: 'trunk',
      worstRepIndex: 2,
    });
  });

  test('gives keypoints with three reps', async () => {
    const sequence = await getSetKeypoints(services, { setId: FILMED_SET_ID });
    expect(countReps(sequence, { profileId: 'bodyweight-squat', cameraAngle: 'side' })).toBe(3);
  });

  test('takes a new set', async () => {
    await logSet(services, { date: '2027-01-05' });
    expect((await getHistoryDay(services, { date: '2027-01-05' })).sets).toHaveLength(2);
  });
});

test('backup-v1.jsonl gives its sets the positions that the migration gives them', async () => {
  const listPositions = async (services) =>
    (await readAllRows(services)).sets.map(({ id, position }) => [id, position]);
  expect(await listPositions(await restoreBackupFixture('backup-v1.jsonl'))).toEqual(
    await listPositions(await openDatabaseFixture('database-v1.sql')),
  );
});

test('database-v1.sql gives Pro and the analyses used', async () => {
  const services = await openDatabaseFixture('database-v1.sql');
  expect(await getAllowance(services)).toMatchObject({ isPro: true, usedCount: 1 });
});

test('keypoints-v1.txt decodes to the recorded values', () => {
  expect(decodeKeypoints(readFixture('keypoints-v1.txt'))).toMatchObject({
    width: 360,
    height: 640,
    frames: [
      { t: 0 },
      { t: 67, joints: null },
      {
        t: 1667,
        joints: {
          leftKnee: { x: 0.4595, y: 0.63975, z: 0.124, confidence: 0.4 },
          rightToe: { x: 0.4735, y: 0.8155, z: -0.12, confidence: 0.9 },
        },
      },
    ],
  });
});

describe.each(VERSION_2_FIXTURES)('%s, %s,', (fileName, _, loadFixture) => {
  test('gives the type, RPE, note and duration of its sets', async () => {
    const services = await loadFixture(fileName);
    expect((await getHistoryDay(services, { date: '2027-01-06' })).sets).toMatchObject([
      { set: { type: 'failure', rpe: 9.5, note: 'Belt on' } },
      { set: { exerciseId: 'plank', durationSec: 45 } },
    ]);
  });

  test('gives the routine with its custom exercise', async () => {
    expect(await listRoutines(await loadFixture(fileName))).toMatchObject([
      { routine: { name: 'Legs' }, exercises: [{ name: 'Safety bar squat' }, { id: 'plank' }] },
    ]);
  });
});

test('a report of analysis version 3 keeps the flags of both knees', () => {
  const report = storedReportSchema.assert(JSON.parse(readFixture('report-v3.txt')));
  expect(listFlaggedRepIndices(report, 'kneePath')).toEqual([2, 4]);
});
