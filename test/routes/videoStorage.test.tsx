import { screen } from '@testing-library/react-native';

import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';
import { filmSet } from '../support/setFixtures';

const TWO_MONTHS_MS = 60 * 24 * 60 * 60 * 1000;

/** Opens the Storage screen with one video from two months ago and two from today. */
async function renderStorage() {
  const services = createTestServices();
  await filmSet(services);
  services.clock.advance(TWO_MONTHS_MS);
  await filmSet(services);
  await filmSet(services);
  await renderApp({ path: '/storage', services });
  await screen.findByText('3 videos');
  return services;
}

async function deleteSelectedVideos() {
  await pressControl(/^Delete \d+ video/);
  await pressControl(/^Delete videos?$/);
}

test('deleting videos older than 1 month keeps the newer ones', async () => {
  await renderStorage();

  await deleteSelectedVideos();

  await screen.findByText('No video is older than 1 month');
  expect(screen.getByText('2 videos')).toBeOnTheScreen();
});

test('deleting videos of any age leaves none', async () => {
  const { videoStorage } = await renderStorage();
  await pressControl('Any age', 'radio');

  await deleteSelectedVideos();

  await screen.findByText('No videos to delete');
  expect(await videoStorage.listVideos()).toEqual([]);
});
