import fs from 'node:fs';

import { writeBackupFile } from '@/test/support/backupFixtures';
import { createTestServices } from '@/test/support/createTestServices';
import { filmSet } from '@/test/support/setFixtures';
import { deleteAllData } from './deleteAllData';
import { prepareLaunch } from './prepareLaunch';

let services;
let emptyByteCount;
let keypointText;

const readDatabaseFile = () => fs.readFileSync(services.databasePath, 'latin1');

beforeEach(async () => {
  services = createTestServices();
  await services.database.open();
  emptyByteCount = readDatabaseFile().length;
  const { id } = await filmSet(services);
  const record = await services.database.read(({ keypoints }) => keypoints.findRecord(id));
  keypointText = record.slice(-60);
  expect(readDatabaseFile()).toContain(keypointText);
});

test('deleteAllData shrinks the file to that of a first run', async () => {
  await deleteAllData(services);
  expect(readDatabaseFile().length).toBe(emptyByteCount);
});

test('deleteAllData leaves no keypoints in the file', async () => {
  await deleteAllData(services);
  expect(readDatabaseFile()).not.toContain(keypointText);
});

test('the next launch erases the keypoints when the app stopped after deleting the rows', async () => {
  await services.database.write(({ trainingData }) => trainingData.deleteAll());
  await prepareLaunch(services.relaunch());
  expect(readDatabaseFile()).not.toContain(keypointText);
});

test('deleteAllData deletes the copy of the last backup', async () => {
  const backupPath = await writeBackupFile(services);
  await deleteAllData(services);
  expect(fs.existsSync(backupPath)).toBe(false);
});

test('the database takes writes after it was compacted', async () => {
  await deleteAllData(services);
  await filmSet(services);
  expect(await services.relaunch().database.read(({ sets }) => sets.countAll())).toBe(1);
});
