import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {
  getBackupReminder,
  getLastBackup,
  postponeBackupReminder,
} from '@/useCases/transfer/backupStatus';
import { countSets } from '@/useCases/transfer/forEachSession';
import { shareBackup } from '@/useCases/transfer/shareBackup';
import { createStrongCsv } from '../fixtures/logExports';
import {
  getProblem,
  inspectFilePath,
  restoreBackupFile,
  writeBackupFile,
} from '../support/backupFixtures';
import { createTestServices } from '../support/createTestServices';
import { importText } from '../support/importFixtures';
import { readAllRows } from '../support/readAllRows';
import { filmSet, logSet } from '../support/setFixtures';

const DAY_MS = 86_400_000;
const VIDEO_BYTES = 5_000_001;

describe('a backup with videos', () => {
  const oldPhone = createTestServices();
  let fileNames;
  let archivePath;
  let newPhone;

  const readVideo = ({ directory }, fileName) =>
    fs.readFileSync(path.join(directory, 'videos', fileName));

  beforeAll(async () => {
    fileNames = [(await filmSet(oldPhone)).videoFileName, (await filmSet(oldPhone)).videoFileName];
    oldPhone.videoStorage.writeVideo(fileNames[0], { durationMs: 1000, byteCount: VIDEO_BYTES });
    archivePath = await writeBackupFile(oldPhone, { hasVideos: true });
  });

  beforeEach(() => {
    newPhone = createTestServices();
  });

  test('is written in chunks that are smaller than a video', () => {
    expect(oldPhone.fileExchange.sharedFiles[0].maxChunkBytes).toBeLessThan(VIDEO_BYTES / 2);
  });

  test('restores each video with its set', async () => {
    await restoreBackupFile(newPhone, archivePath);
    expect((await readAllRows(newPhone)).sets).toEqual((await readAllRows(oldPhone)).sets);
    expect(
      fileNames.map((name) => readVideo(newPhone, name).equals(readVideo(oldPhone, name))),
    ).toEqual([true, true]);
  });

  test('restores after the system’s tar has unpacked it and packed it again', async () => {
    const directory = fs.mkdtempSync(path.join(newPhone.directory, 'unpacked-'));
    const repackedPath = path.join(newPhone.directory, 'repacked.tar');
    execFileSync('tar', ['-xmf', archivePath, '-C', directory]);
    execFileSync('tar', ['-cf', repackedPath, '-C', directory, '.']);
    await restoreBackupFile(newPhone, repackedPath);
    expect(readVideo(newPhone, fileNames[0]).equals(readVideo(oldPhone, fileNames[0]))).toBe(true);
  });

  test('adds the videos to sets that were restored without them', async () => {
    await restoreBackupFile(newPhone, await writeBackupFile(oldPhone));
    const { summary } = await inspectFilePath(newPhone, archivePath);
    await restoreBackupFile(newPhone, archivePath);
    expect(summary.counts).toMatchObject({ videos: { added: 2 }, sets: { unchanged: 2 } });
    expect((await readAllRows(newPhone)).sets).toEqual((await readAllRows(oldPhone)).sets);
  });

  test.each([1100, 3_000_000])('is refused without its last %d bytes', async (byteCount) => {
    const filePath = path.join(newPhone.directory, 'cut.tar');
    fs.writeFileSync(filePath, fs.readFileSync(archivePath).subarray(0, -byteCount));
    expect(await getProblem(inspectFilePath(newPhone, filePath))).toEqual({ cause: 'damaged' });
  });

  test('leaves no set and no video when it is cancelled after the last video', async () => {
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.999 && controller.abort();
    const problem = await getProblem(
      restoreBackupFile(newPhone, archivePath, { signal: controller.signal, onProgress }),
    );
    expect([problem, await countSets(newPhone), await newPhone.videoStorage.listVideos()]).toEqual([
      { cause: 'cancelled' },
      0,
      [],
    ]);
  });

  test('is not restored when the videos exceed the free space', async () => {
    newPhone.videoStorage.freeBytes = 24e6;
    expect(await getProblem(inspectFilePath(newPhone, archivePath))).toMatchObject({
      cause: 'noSpace',
    });
  });

  test('is not written when its copy exceeds the free space', async () => {
    await filmSet(newPhone);
    newPhone.videoStorage.freeBytes = 1e6;
    expect(await getProblem(shareBackup(newPhone, { hasVideos: true }))).toMatchObject({
      cause: 'noSpace',
    });
  });
});

describe('the backup reminder', () => {
  let phone;

  beforeEach(async () => {
    phone = createTestServices();
    await logSet(phone);
  });

  test.each([
    [29, null],
    [31, { sinceDate: '2027-01-13', workoutCount: 1 }],
  ])('%d days after the first workout is %j', async (dayCount, expectedReminder) => {
    phone.clock.advance(dayCount * DAY_MS);
    expect(await getBackupReminder(phone)).toEqual(expectedReminder);
  });

  test('is absent when nothing was logged after the last backup', async () => {
    phone.clock.advance(DAY_MS);
    await shareBackup(phone);
    phone.clock.advance(90 * DAY_MS);
    expect(await getBackupReminder(phone)).toBeNull();
  });

  test('is absent for imported workouts', async () => {
    await importText(phone, createStrongCsv({ Date: '2020-01-04 18:00:00' }));
    expect(await getBackupReminder(phone)).toBeNull();
  });

  test('returns a month after it was put off', async () => {
    phone.clock.advance(31 * DAY_MS);
    await postponeBackupReminder(phone);
    const postponedReminder = await getBackupReminder(phone);
    phone.clock.advance(31 * DAY_MS);
    expect([postponedReminder, await getBackupReminder(phone)]).toMatchObject([
      null,
      { workoutCount: 1 },
    ]);
  });

  test('a cancelled backup is not the last backup', async () => {
    expect(await getProblem(shareBackup(phone, { signal: AbortSignal.abort() }))).toEqual({
      cause: 'cancelled',
    });
    expect(await getLastBackup(phone)).toBeNull();
  });
});
