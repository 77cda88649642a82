import { screen } from '@testing-library/react-native';

import { countSets } from '@/useCases/transfer/forEachSession';
import { writeBackupFile } from '../support/backupFixtures';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';
import { filmSet, logSet } from '../support/setFixtures';

async function reviewBackupOfOneSet() {
  const oldPhone = createTestServices();
  await logSet(oldPhone);
  const { services } = await renderApp({ path: '/backup' });
  services.fileExchange.selectFile(await writeBackupFile(oldPhone));
  await pressControl('Restore a backup');
  await screen.findByText('Ready to restore');
  return services;
}

test('confirming a backup restores it and deletes the picker’s copy', async () => {
  const services = await reviewBackupOfOneSet();
  await pressControl('Restore 1 set');
  await screen.findByText('Backup restored');
  expect([await countSets(services), services.fileExchange.discardCount]).toEqual([1, 1]);
});

test('going back from the review adds nothing and deletes the picker’s copy', async () => {
  const services = await reviewBackupOfOneSet();
  await pressControl('Back');
  await screen.findByText('Moving phones?');
  expect([await countSets(services), services.fileExchange.discardCount]).toEqual([0, 1]);
});

test('a restore that cannot be written says that the log has not changed', async () => {
  const services = await reviewBackupOfOneSet();
  services.databaseFaults.failWrites();
  await pressControl('Restore 1 set');
  expect(await screen.findByText(/could not save the sets.*has not changed/)).toBeOnTheScreen();
});

test('a backup that cannot be shared says so', async () => {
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
  expect([await countSets(services), await services.videoStorage.listVideos()]).toEqual([1, []]);
});
