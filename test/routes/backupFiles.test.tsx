import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';

import { listRoutines } from '@/useCases/routines/routines';
import { completeOnboarding, getSettings } from '@/useCases/settings';
import { countSets } from '@/useCases/transfer/forEachSession';
import { createHevyCsv, createStrongCsv } from '../fixtures/logExports';
import { writeBackupFile } from '../support/backupFixtures';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { importText, writeTextFile } from '../support/importFixtures';
import { readAllRows } from '../support/readAllRows';
import { pressControl, renderApp } from '../support/renderApp';
import { filmSet, logSet, recordDraft } from '../support/setFixtures';

const HEADER = '{"format":"formline-backup","version":1}\n';

async function createServicesWithSet() {
  const services = createTestServices();
  await logSet(services);
  return services;
}

async function pickBackup(services: TestServices, filePath: string) {
  services.fileExchange.selectFile(filePath);
  await renderApp({ path: '/backup', services });
  await pressControl(/^Restore a backup/);
}

async function pickText(text: string, services = createTestServices()) {
  const filePath = path.join(services.directory, 'backup.jsonl');
  fs.writeFileSync(filePath, text);
  await pickBackup(services, filePath);
}

test('the size of the videos is shown before a backup includes them', async () => {
  const services = createTestServices();
  const { videoFileName } = await filmSet(services);
  services.videoStorage.writeVideo(videoFileName, { durationMs: 1000, byteCount: 3e6 });
  await renderApp({ path: '/backup', services });

  await screen.findByText('1 video · 3 MB');
  await pressControl('Include videos', 'switch');
  await pressControl('Back up with videos');

  expect(await screen.findByText(/formline-backup-2027-01-13\.tar \(3 MB\)/)).toBeOnTheScreen();
});

test('the date of a backup is shown afterwards', async () => {
  await renderApp({ path: '/backup', services: await createServicesWithSet() });

  await pressControl('Back up now');
  await pressControl('Done');

  expect(await screen.findByText('Last backup: Today')).toBeOnTheScreen();
});

test('a backup that was not saved is cancelled, and is not the last backup', async () => {
  await renderApp({ path: '/backup', services: await createServicesWithSet() });

  await pressControl('Back up now');
  await pressControl('I didn’t save it');
  await screen.findByText('Backup cancelled');
  await pressControl('Done');

  expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
});

test('Export as CSV shares a header and one line per set', async () => {
  const { services } = await renderApp({
    path: '/backup',
    services: await createServicesWithSet(),
  });

  await pressControl(/^Export as CSV/);

  await waitFor(() => expect(services.fileExchange.sharedFiles).toHaveLength(1));
  const text = fs.readFileSync(services.fileExchange.sharedFiles[0].path, 'utf8');
  expect(text.trim().split('\r\n')).toHaveLength(2);
});

test('a backup of the current log has nothing to add', async () => {
  const services = await createServicesWithSet();

  await pickBackup(services, await writeBackupFile(services));

  expect(await screen.findByText('Nothing to add')).toBeOnTheScreen();
});

test('a restore is refused when 12 MB is free', async () => {
  const services = createTestServices();
  services.videoStorage.freeBytes = 12e6;

  await pickBackup(services, await writeBackupFile(await createServicesWithSet()));

  expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
});

test('Done after a restore opens History', async () => {
  await pickBackup(createTestServices(), await writeBackupFile(await createServicesWithSet()));
  await pressControl('Restore 1 set');

  await pressControl('Done');

  expect(await screen.findByRole('heading', { name: /^Jan\w* 2027/ })).toBeOnTheScreen();
});

test.each([
  ['Not an export or a backup', 'Name,Amount\r\n'],
  ['Update Formline first', HEADER.replace('1', '3')],
  ['This backup is damaged', HEADER],
  ['A record is too large', HEADER + 'x'.repeat(10_000_001)],
])('an unusable file shows "%s"', async (title, text) => {
  await pickText(text);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a failed file read shows "The file did not open"', async () => {
  const services = createTestServices();
  const { fileExchange } = services;
  const pickFile = fileExchange.pickFile.bind(fileExchange);
  fileExchange.pickFile = async () => ({
    ...(await pickFile()),
    readChunk: () => Promise.reject(new Error('readChunk failed.')),
  });

  await pickText(HEADER, services);

  expect(await screen.findByText('The file did not open')).toBeOnTheScreen();
});

test('Close on an unusable file returns to the Backup screen', async () => {
  await pickText(HEADER);
  await screen.findByText('This backup is damaged');

  await pressControl('Close');

  expect(await screen.findByText('Moving phones?')).toBeOnTheScreen();
});

describe('an export', () => {
  const TWO_WORKOUTS = createStrongCsv(
    { Weight: 185 },
    { Date: '2027-01-06 18:00:00' },
    { Reps: 0 },
  );

  async function pickExport(
    text: string,
    { services = createTestServices(), isFirstRun = false } = {},
  ) {
    services.fileExchange.selectFile(writeTextFile(services, text));
    await renderApp({ path: isFirstRun ? '/' : '/import-history', services, isFirstRun });
    await pressControl(isFirstRun ? /^Bring your history/ : 'Choose a file');
    return services;
  }

  test('without a unit cannot be imported until the lifter chooses one', async () => {
    await pickExport(TWO_WORKOUTS);

    expect(await screen.findByText(/^Back squat 185.×.5: kg.or.lb\?/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose kg or lb' })).toBeDisabled();
  });

  test('imported on Welcome completes the first run with its unit and the ticked routine', async () => {
    const services = await pickExport(TWO_WORKOUTS, { isFirstRun: true });

    await pressControl('185 lb, 84 kg', 'radio');
    await pressControl('Import 2 workouts');
    await screen.findByRole('checkbox', { name: /^Legs/, checked: true });
    await pressControl('Done');

    await screen.findByRole('heading', { name: 'Training' });
    expect(await getSettings(services)).toMatchObject({ unit: 'lb', isOnboarded: true });
    expect(await listRoutines(services)).toMatchObject([{ routine: { name: 'Legs' } }]);
  });

  test('keeps no routine that the lifter unticked', async () => {
    const services = await pickExport(createHevyCsv({}, { start_time: '6 Jan 2027, 18:00' }));

    await pressControl('Import 2 workouts');
    await pressControl(/^Legs/, 'checkbox');

    await screen.findByRole('checkbox', { checked: false });
    expect(await listRoutines(services)).toEqual([]);
  });

  test('lists a skipped line with its number and reason', async () => {
    await pickExport(TWO_WORKOUTS);

    await pressControl(/^1 line skipped/);

    expect(await screen.findByText('Line 4')).toBeOnTheScreen();
    expect(screen.getByText('No reps, time or distance')).toBeOnTheScreen();
  });

  test('is imported with a match that the lifter changed', async () => {
    const services = await pickExport(createHevyCsv({ exercise_title: 'Big lift' }));

    await pressControl(/^1 new exercise/);
    await pressControl(/^Big lift/);
    await pressControl('Choose exercise');
    fireEvent.changeText(await screen.findByLabelText('Search exercises'), 'leg press');
    await pressControl('Leg press');
    await pressControl('Done');
    await pressControl('Import 1 workout');

    await screen.findByText('Imported from Hevy');
    expect(await readAllRows(services)).toMatchObject({
      sets: [{ exerciseId: 'leg-press' }],
      exercises: [],
    });
  });

  test('that was imported before has nothing new', async () => {
    const services = createTestServices();
    await importText(services, TWO_WORKOUTS);

    await pickExport(TWO_WORKOUTS, { services });

    expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
  });

  test('that cannot be written can be imported again from its review', async () => {
    const services = await pickExport(createHevyCsv({}));
    services.databaseFaults.failWrites();
    await pressControl('Import 1 workout');
    await screen.findByText('The import did not finish');

    services.databaseFaults.allowWrites();
    await pressControl('Back to the review');
    await pressControl('Import 1 workout');

    expect(await screen.findByText('Imported from Hevy')).toBeOnTheScreen();
  });

  test('can be undone later from Settings', async () => {
    const services = createTestServices();
    await importText(services, TWO_WORKOUTS);
    await renderApp({ path: '/settings', services: services.relaunch() });

    await pressControl(/^Bring your history/);
    await pressControl('Undo import: Strong · Today');
    await pressControl('Remove imported sets');

    await waitFor(() => expect(screen.queryByText('Your imports')).not.toBeOnTheScreen());
    expect(await countSets(services)).toBe(0);
  });
});

test('a backup restored on Welcome completes the first run with its settings', async () => {
  const oldPhone = await createServicesWithSet();
  await completeOnboarding(oldPhone, { unit: 'lb', weeklyTarget: 5 });
  const { services } = await renderApp({ isFirstRun: true });
  services.fileExchange.selectFile(await writeBackupFile(oldPhone));

  await pressControl(/^Bring your history/);
  await pressControl('Restore 1 set');
  await pressControl('Done');

  await screen.findByRole('heading', { name: 'Training' });
  expect(await getSettings(services)).toMatchObject({ unit: 'lb', weeklyTarget: 5 });
});

test('the storage screen counts a recording that is not saved, as Settings does', async () => {
  const services = createTestServices();
  await filmSet(services);
  await recordDraft(services);

  await renderApp({ path: '/storage', services });

  expect(await screen.findByText('2 videos, 1 not saved yet')).toBeOnTheScreen();
});
