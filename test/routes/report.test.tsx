import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';

import { toLocalDate } from '../../src/domain/localDate';
import { analyzeSet } from '../../src/useCases/analyzeSet';
import { listDrafts } from '../../src/useCases/drafts';
import { getSetDetails } from '../../src/useCases/getSetDetails';
import { getHistoryDay } from '../../src/useCases/history';
import { finishSession } from '../../src/useCases/sessions';
import { getAllowance } from '../../src/useCases/subscription';
import { videoPlayers } from '../fakes/FakeExpoVideo';
import { createExerciseSequence, createSquatSequence } from '../fixtures/demonstrationSequences';
import { createTestServices } from '../support/createTestServices';
import { press, renderApp } from '../support/renderApp';
import { filmSet, logSet, spendAnalyses } from '../support/setFixtures';

const LEANING_SET = createSquatSequence({
  repCount: 4,
  faults: [{ repIndex: 2, trunkLeanDeg: 20 }],
});
const EMPTY_ROOM = {
  ...LEANING_SET,
  frames: LEANING_SET.frames.slice(0, 30).map(({ t }) => ({ t, joints: null })),
};
const UNTRACKED = { ...LEANING_SET, frames: [] };

const findHeading = (name: string | RegExp) => screen.findByRole('heading', { name });

async function openSet({
  sequence = LEANING_SET,
  services = createTestServices(),
  query = '?analyze=1',
  prepare = async (_set) => undefined as unknown,
} = {}) {
  const set = await filmSet(services, { sequence });
  await prepare(set);
  await renderApp({ path: `/report/${set.id}${query}`, services });
  return { services, getDetails: () => getSetDetails(services, { setId: set.id }) };
}

async function openReport(options: Parameters<typeof openSet>[0] = {}) {
  const opened = await openSet(options);
  await findHeading('Breakdown');
  return { ...opened, report: (await opened.getDetails()).report };
}

describe('a set without a report', () => {
  test('can be watched without using an analysis', async () => {
    const { services } = await openSet({ query: '' });

    await press('Play video');

    expect(videoPlayers[0].playing).toBe(true);
    expect((await getAllowance(services)).usedCount).toBe(0);
  });

  test('offers Pro at the limit and stays pending', async () => {
    const services = createTestServices();
    await spendAnalyses(services, 6);

    const { getDetails } = await openSet({ services });

    await findHeading('Saved for later');
    expect(screen.getByRole('button', { name: 'See Pro' })).toBeOnTheScreen();
    expect((await getDetails()).set.status).toBe('pending');
  });

  test('is analysed from the angle that the lifter confirms', async () => {
    const { getDetails } = await openSet({
      sequence: createSquatSequence({ cameraAngle: 'front' }),
    });

    await press('Yes, from the front');

    await findHeading('Breakdown');
    expect((await getDetails()).set.cameraAngle).toBe('front');
  });

  test('says that no reps were found', async () => {
    await openSet({ sequence: createSquatSequence({ repCount: 0 }) });

    expect(await findHeading('No reps found')).toBeOnTheScreen();
  });

  test('says what hid the movement when no row is visible', async () => {
    const services = createTestServices();
    const setup = { exerciseId: 'seated-cable-row', cameraAngle: 'front' } as const;
    const set = await filmSet(services, {
      ...setup,
      sequence: createExerciseSequence({ ...setup, repCount: 2 }),
    });

    await renderApp({ path: `/report/${set.id}?analyze=1`, services });

    await findHeading('Too little to measure');
    expect(screen.getByText(/weight stack/)).toBeOnTheScreen();
  });

  test('is retried from its video with a corrected exercise and angle', async () => {
    const { services, getDetails } = await openSet({ sequence: EMPTY_ROOM });
    await findHeading('No person found');
    services.videoDecoder.requests = [];

    await press('Retry analysis');
    await press(/Change exercise/);
    await press('Push-up');
    await press('Front', 'radio');
    await press('Analyse again');

    await waitFor(async () =>
      expect((await getDetails()).set).toMatchObject({
        exerciseId: 'push-up',
        cameraAngle: 'front',
      }),
    );
    await findHeading('No person found');
    expect(services.videoDecoder.requests).toHaveLength(1);
  });

  test('stays pending after "Analyse later"', async () => {
    const services = createTestServices();
    const { videoDecoder } = services;
    videoDecoder.decodeFrames = async ({ signal }, onFrame) => {
      await onFrame(videoDecoder.renderFrame(0));
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    };
    const { getDetails } = await openSet({ services, sequence: UNTRACKED });

    await press('Analyse later');

    await findHeading('Ready to analyse');
    expect((await getDetails()).set.status).toBe('pending');
  });

  test.each([
    ['Video not found', (services, set) => services.videoStorage.deleteVideo(set.videoFileName)],
    [
      'Video will not open',
      (services, set) => services.videoStorage.writeVideo(set.videoFileName, null),
    ],
    [
      'Analysis did not start',
      (services) => (services.loadPoseModel = () => Promise.reject(new Error('no model'))),
    ],
  ])('says "%s" when that stops the analysis', async (title, breakServices) => {
    const services = createTestServices();

    await openSet({
      services,
      sequence: UNTRACKED,
      prepare: async (set) => breakServices(services, set),
    });

    expect(await findHeading(title)).toBeOnTheScreen();
  });

  test('can be retried when its report could not be saved', async () => {
    const { services } = await openSet({ query: '' });
    services.databaseFaults.failWrites();
    await press('Analyse');
    await findHeading('Report not saved');
    services.databaseFaults.allowWrites();

    await press('Retry analysis');

    expect(await findHeading('Breakdown')).toBeOnTheScreen();
  });

  test('says so when it has been deleted', async () => {
    await renderApp({ path: '/report/unknown' });

    expect(await findHeading('This set is gone')).toBeOnTheScreen();
  });

  test('says so when it was only logged', async () => {
    const services = createTestServices();
    const set = await logSet(services);

    await renderApp({ path: `/report/${set.id}`, services });

    expect(await findHeading('Logged without video')).toBeOnTheScreen();
  });
});

describe('a report', () => {
  test('of one rep compares nothing', async () => {
    await openReport({ sequence: createSquatSequence({ repCount: 1 }) });

    expect(await findHeading('One rep, nothing to compare yet')).toBeOnTheScreen();
    expect(screen.queryByText('OK')).toBeNull();
  });

  test('without a flag highlights nothing and never says "correct"', async () => {
    await openReport({ sequence: createSquatSequence({ repCount: 3 }) });

    expect(screen.getByRole('img', { name: /Nothing is highlighted/ })).toBeOnTheScreen();
    expect(screen.queryByText(/correct/i)).toBeNull();
  });

  test('shows the reps of a tapped row and seeks the video to them', async () => {
    const { report } = await openReport();
    const depth = report.metrics.find(({ metric }) => metric === 'depth');

    await act(async () => fireEvent.press(screen.getByTestId('row-depth')));

    expect(screen.getByRole('img', { name: /^Depth, two reps/ })).toBeOnTheScreen();
    expect(videoPlayers[0].currentTime).toBe(depth.repTimesMs[depth.worstRepIndex] / 1000);
  });

  test('compares a tapped rep with the best one', async () => {
    await openReport();

    await press(/^Rep 4,/);

    expect(screen.getByRole('img', { name: /Selected: rep 4/ })).toBeOnTheScreen();
  });

  test('decodes a bounded number of frames to show both reps on video', async () => {
    const { services } = await openReport();

    await press('Show both reps on video');

    await screen.findByRole('img', { name: /^On video/, busy: false });
    const frameCount = services.videoDecoder.requests.flatMap(({ timesMs }) => timesMs).length;
    expect(frameCount).toBe(42);
  });

  test('stays when its video is deleted', async () => {
    const { services } = await openReport();

    await press('More');
    await press(/^Delete video only/);
    await press('Delete video');

    expect(await screen.findByText('No video on this phone')).toBeOnTheScreen();
    expect(await services.videoStorage.listVideos()).toEqual([]);
    expect(screen.getByRole('heading', { name: /trunk lean/ })).toBeOnTheScreen();
  });

  test('goes when its set is deleted', async () => {
    const { getDetails } = await openReport();

    await press('More');
    await press('Delete this set');
    await press('Delete set');

    await findHeading('Training');
    expect(await getDetails()).toBeNull();
  });

  test('of a finished session ends with Done instead of Next set', async () => {
    const services = createTestServices();
    const prepare = async ({ id }) => {
      await analyzeSet(services, { setId: id });
      await finishSession(services);
    };

    await openReport({ services, prepare, query: '' });

    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });
});

describe('the video of a report', () => {
  test('opens at the first rep without stopping other audio', async () => {
    const { report } = await openReport();

    expect(videoPlayers[0]).toMatchObject({
      currentTime: report.reps[0].startMs / 1000,
      playing: false,
      audioMixingMode: 'mixWithOthers',
    });
  });

  test('jumps to the next rep', async () => {
    const { report } = await openReport();

    await press('Next rep');

    expect(videoPlayers[0].currentTime).toBe(report.reps[1].startMs / 1000);
  });

  test('slows down without starting to play', async () => {
    await openReport();

    await press('Speed: normal');

    expect(videoPlayers[0]).toMatchObject({ rate: 0.5, playing: false });
  });

  test('continues in the card from where the full screen left off', async () => {
    await openReport();
    await press('Full screen');
    act(() => videoPlayers[1].advanceTo(7));

    await press('Exit full screen');

    expect(videoPlayers.map(({ currentTime }) => currentTime)).toEqual([7]);
  });

  test('is not driven after its release when the screen closes during playback', async () => {
    await openReport();
    await press('Play video');

    await press('Close');

    await findHeading('Training');
    expect(videoPlayers).toEqual([]);
  });

  test('says so when it will not play', async () => {
    await openReport();

    act(() => videoPlayers[0].setStatus('error'));

    expect(screen.getByText('This video will not play')).toBeOnTheScreen();
  });
});

describe('importing a video', () => {
  async function pickVideo(content, { services = createTestServices(), query = '' } = {}) {
    services.videoPicker.selectVideo(content);
    await renderApp({ path: `/import${query}`, services });
    await press('Choose a video');
    return services;
  }

  test.each([
    [null, 'That file will not open'],
    [{ durationMs: 372_000 }, 'That video is too long'],
  ])('of %j is refused before any frame is decoded', async (content, title) => {
    const services = await pickVideo(content);

    await findHeading(title);
    expect(services.videoDecoder.requests).toEqual([]);
  });

  test('leads to Set Entry with the confirmed angle', async () => {
    const services = await pickVideo({ durationMs: 200 });
    await press('Back squat');

    await press('Front', 'radio');
    await press('Continue');
    await press('Save for later');

    await waitFor(async () => expect(await listDrafts(services)).toEqual([]));
    const { sets } = await getHistoryDay(services, {
      date: toLocalDate(services.clock.getNowMs()),
    });
    expect(sets[0].set).toMatchObject({ exerciseId: 'back-squat', cameraAngle: 'front' });
  });

  test('leaves no file behind when the lifter closes it at the angle', async () => {
    const services = await pickVideo({ durationMs: 200 }, { query: '?exerciseId=back-squat' });
    await findHeading('Where was the camera?');

    await press('Close');

    await waitFor(async () => expect(await services.videoStorage.listVideos()).toEqual([]));
  });

  test('deletes the copy that the picker made when the lifter closes it', async () => {
    const services = await pickVideo({ durationMs: 200 });
    await findHeading('Which exercise is it?');

    await press('Close');

    await waitFor(() => expect(fs.existsSync(services.videoPicker.temporaryPath)).toBe(false));
  });
});
