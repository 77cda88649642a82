import { screen } from '@testing-library/react-native';
import fs from 'node:fs';

import { createTestServices } from '../support/createTestServices';
import { openSet } from '../support/openSet';
import { pressControl, renderApp } from '../support/renderApp';
import { logSet } from '../support/setFixtures';

const listOperations = ({ logger }) => logger.listEntries().map(({ operation }) => operation);

async function changeUnit(injectFault) {
  const { services } = await renderApp({ path: '/settings' });
  injectFault(services.databaseFaults);
  await pressControl('lb', 'radio');
  await screen.findByText(/That setting was not saved/);
  return services;
}

test('an empty error log shows its empty state', async () => {
  await renderApp({ path: '/settings' });
  await pressControl('Error log');
  expect(await screen.findByText('No errors recorded')).toBeOnTheScreen();
});

test('Share error log shares the entries', async () => {
  const services = createTestServices();
  services.logger.logError('saveSet', new RangeError());
  await renderApp({ path: '/error-log', services });
  await pressControl('Share error log');
  const [sharedFile] = services.fileExchange.sharedFiles;
  expect(fs.readFileSync(sharedFile.path, 'utf8')).toContain('saveSet\nRangeError');
});

test('a failed command is logged', async () => {
  const services = await changeUnit((faults) => faults.failWrites());
  expect(listOperations(services)).toEqual([expect.stringMatching(/^useAction: That setting/)]);
});

test('a failed query is logged by its name', async () => {
  const services = createTestServices();
  services.databaseFaults.canOpen = false;
  await renderApp({ services, isFirstRun: true });
  expect(listOperations(services)).toEqual(['query: launch']);
});

test('a command that fails on a full disk names storage as the cause', async () => {
  await changeUnit((faults) => faults.simulateFullDisk());
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
});

test('a command that fails for another cause does not mention storage', async () => {
  await changeUnit((faults) => faults.failWrites());
  expect(screen.queryByText(/space/)).toBeNull();
});

test('an analysis that fails on a full disk names storage as the cause', async () => {
  const { services } = await openSet({ query: '' });
  services.databaseFaults.simulateFullDisk();
  await pressControl('Analyse');
  expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
});

test('a backup that fails on a full disk offers to free space', async () => {
  const services = createTestServices();
  await logSet(services);
  services.fileExchange.shareFile = () => Promise.reject(new Error('ENOSPC'));
  await renderApp({ path: '/backup', services });
  await pressControl('Back up now');
  expect(await screen.findByRole('button', { name: 'Free up space' })).toBeOnTheScreen();
});
