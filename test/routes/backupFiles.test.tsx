import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';

import { writeBackupFile } from '../support/backupFixtures';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';
import { logSet } from '../support/setFixtures';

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

test('the Backup screen states that videos are excluded', async () => {
  await renderApp({ path: '/backup', services: await createServicesWithSet() });

  expect(await screen.findByText(/Videos are not included/)).toBeOnTheScreen();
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

test('See your history shows the restored set', async () => {
  await pickBackup(createTestServices(), await writeBackupFile(await createServicesWithSet()));
  await pressControl('Restore 1 set');

  await pressControl('See your history');

  expect(await screen.findByRole('button', { name: /^Back squat, set 1/ })).toBeOnTheScreen();
});

test.each([
  ['Not a Formline backup', 'Date,Exercise,Weight,Reps,Notes\r\n'],
  ['Update Formline first', HEADER.replace('1', '2')],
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

test('Back from an unusable file returns to the Backup screen', async () => {
  await pickText(HEADER);
  await screen.findByText('This backup is damaged');

  await pressControl('Back');

  expect(await screen.findByText('Moving phones?')).toBeOnTheScreen();
});
