import { Skia } from '@shopify/react-native-skia';
import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';

import { deleteSetVideo } from '@/useCases/filming/storage';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createTestServices } from '../support/createTestServices';
import { openSet } from '../support/openSet';
import { pressControl } from '../support/renderApp';
import { logSet } from '../support/setFixtures';

const FONT_PATH = require.resolve('@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf');

// Jest's asset modules have no file, and Skia would fetch their placeholder URI.
beforeEach(() => {
  jest
    .spyOn(Skia.Data, 'fromURI')
    .mockImplementation(async () =>
      Skia.Data.fromBytes(new Uint8Array(fs.readFileSync(FONT_PATH))),
    );
});

async function openShareSheet(options = {}) {
  const result = await openSet(options);
  await pressControl('Share');
  await screen.findByRole('img', { name: /^Bodyweight squat, / });
  return result;
}

async function getSharedFile({ fileExchange }) {
  await waitFor(() => expect(fileExchange.sharedFiles).toHaveLength(1));
  await screen.findByRole('button', { name: 'Share card', disabled: false });
  return fileExchange.sharedFiles[0];
}

test('Share card shares a PNG of 1080 × 1350 pixels', async () => {
  const { services } = await openShareSheet();

  await pressControl('Share card');

  const png = fs.readFileSync((await getSharedFile(services)).path);
  expect([png.toString('ascii', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
    'PNG',
    1080,
    1350,
  ]);
});

test('the default card reads no frame of the video', async () => {
  const { services } = await openShareSheet();

  await pressControl('Share card');

  await getSharedFile(services);
  expect(services.videoDecoder.requests).toEqual([]);
});

test('Video frame decodes the turnaround of the best rep', async () => {
  const { services, getDetails } = await openShareSheet();

  await pressControl('Video frame', 'radio');

  await screen.findByRole('button', { name: 'Share card', disabled: false });
  const { report } = await getDetails();
  expect(services.videoDecoder.requests.map(({ timesMs }) => timesMs)).toEqual([
    [Math.round(report.reps[report.bestRepIndex].bottomMs)],
  ]);
});

test('the finding card of a flagged set names the rep and both values', async () => {
  await openShareSheet();

  await pressControl('Finding', 'radio');

  expect(
    screen.getByRole('img', { name: /^Bodyweight squat · .*on rep 3.*\d+°\s→\s\d+°/ }),
  ).toBeOnTheScreen();
});

test('a set without a flag offers no finding card', async () => {
  await openShareSheet({ sequence: createSquatSequence({ repCount: 3 }) });

  expect(screen.queryByRole('radio', { name: 'Finding' })).toBeNull();
});

test('a set that is heavier than every earlier one has the badge', async () => {
  const services = createTestServices();
  await logSet(services, { exerciseId: 'bodyweight-squat', weightKg: 5, date: '2027-01-04' });

  await openShareSheet({ services });

  expect(await screen.findByRole('img', { name: /, Heaviest, / })).toBeOnTheScreen();
});

test('Share original video shares the stored bytes', async () => {
  const { services, getDetails } = await openShareSheet();

  await pressControl('Share original video');

  const { path } = await getSharedFile(services);
  expect(fs.readFileSync(path)).toEqual(
    fs.readFileSync(new URL((await getDetails()).videoUri).pathname),
  );
});

test('a set whose video was deleted offers neither a frame nor the video', async () => {
  const services = createTestServices();

  await openShareSheet({
    services,
    prepareSet: (set) => deleteSetVideo(services, { setId: set.id }),
  });

  expect(screen.queryByText(/Video frame|Share original video/)).toBeNull();
});
