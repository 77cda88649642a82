import { fireEvent, screen } from '@testing-library/react-native';

import { countSets } from '@/useCases/transfer/forEachSession';
import { writeBackupFile } from '../support/backupFixtures';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';
import { filmSet, logSet } from '../support/setFixtures';

async function reviewBackupOfOneSet() {
  const sourceServices = createTestServices();
  await logSet(sourceServices);
  const { services } = await renderApp({ path: '/backup' });
  services.fileExchange.selectFile(await writeBackupFile(sourceServices));
  await pressControl('Restore a backup');
  await screen.findByText('Ready to restore');
  return services;
}

test('confirming a backup restores it', async () => {
  const services = await reviewBackupOfOneSet();
  await pressControl('Restore 1 set');
  await screen.findByText('Backup restored');
  expect(await countSets(services)).toBe(1);
});

test('going back from the review adds no set', async () => {
  const services = await reviewBackupOfOneSet();
  await pressControl('Close');
  await screen.findByText('Moving phones?');
  expect(await countSets(services)).toBe(0);
});

test.each([
  ['Restore 1 set', 'Backup restored'],
  ['Close', 'Moving phones?'],
])('pressing %s on the review deletes the picker’s copy', async (name, expectedText) => {
  const services = await reviewBackupOfOneSet();
  await pressControl(name);
  await screen.findByText(expectedText);
  expect(services.fileExchange.discardCount).toBe(1);
});

test('a restore that cannot be written says that the log has not changed', async () => {
  const services = await reviewBackupOfOneSet();
  services.databaseFaults.failWrites();
  await pressControl('Restore 1 set');
  expect(await screen.findByText(/could not save the sets.*has not changed/)).toBeOnTheScreen();
});

test('a cancelled restore says so, and adds no set', async () => {
  const services = await reviewBackupOfOneSet();
  let resumeDatabase;
  void services.database.read(() => new Promise((resolve) => (resumeDatabase = resolve)));
  // pressControl would wait for the restore to end.
  fireEvent.press(screen.getByRole('button', { name: 'Restore 1 set' }));
  await pressControl('Cancel');
  resumeDatabase();
  await screen.findByText('Restore cancelled');
  expect(await countSets(services)).toBe(0);
});

test('a backup that cannot be shared shows an error', async () => {
  const services = createTestServices();
  await logSet(services);
  services.fileExchange.shareFile = () =>
    Promise.reject(new Error('No activity handles the intent.'));
  await renderApp({ path: '/backup', services });
  await pressControl('Back up now');
  expect(await screen.findByText('The file was not made')).toBeOnTheScreen();
});

test('deleting a video on the storage screen keeps its set', async () => {
  const services = createTestServices();
  await filmSet(services);
  await renderApp({ path: '/storage', services });
  await pressControl(/^Delete video:/);
  await pressControl('Delete video');
  await screen.findByText('No videos to delete');
  expect(await services.videoStorage.listVideos()).toEqual([]);
  expect(await countSets(services)).toBe(1);
});
