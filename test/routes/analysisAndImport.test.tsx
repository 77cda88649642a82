import { Skia } from '@shopify/react-native-skia';
import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';

import { getAnalysisSetup } from '@/domain/filmingSetup';
import { toLocalDate } from '@/domain/localDate';
import { analyzeSet } from '@/useCases/filming/analyzeSet';
import { listDrafts } from '@/useCases/filming/drafts';
import { getAllowance } from '@/useCases/subscription/subscription';
import { videoPlayers } from '../fakes/FakeExpoVideo';
import { createExerciseSequence, createSquatSequence } from '../fixtures/demonstrationSequences';
import { createTestServices } from '../support/createTestServices';
import { addCustomExercise } from '../support/exerciseFixtures';
import { findHeading, LEANING_SEQUENCE, openSet } from '../support/openSet';
import { pressControl, renderApp } from '../support/renderApp';
import { selectSquatVideo } from '../support/selectSquatVideo';
import { chargeAnalyses, filmSet, logSet } from '../support/setFixtures';

const NO_PERSON_SEQUENCE = {
  ...LEANING_SEQUENCE,
  frames: LEANING_SEQUENCE.frames.slice(0, 30).map(({ t }) => ({ t, joints: null })),
};
const UNTRACKED_SEQUENCE = { ...LEANING_SEQUENCE, frames: [] };

describe('a set without a report', () => {
  test('can be watched without using an analysis', async () => {
    const { services } = await openSet({ query: '' });

    await pressControl('Play video');

    expect(videoPlayers[0].playing).toBe(true);
    expect((await getAllowance(services)).usedCount).toBe(0);
  });

  test('offers Pro at the limit and stays pending', async () => {
    const services = createTestServices();
    await chargeAnalyses(services, 6);

    const { getDetails } = await openSet({ services });

    await findHeading('Saved for later');
    expect(screen.getByRole('button', { name: 'See Pro' })).toBeOnTheScreen();
    expect((await getDetails()).set.status).toBe('pending');
  });

  test('is analysed from the angle that the lifter confirms', async () => {
    const { getDetails } = await openSet({
      sequence: createSquatSequence({ cameraAngle: 'front' }),
    });

    await pressControl('Yes, from the front');

    await findHeading('Checks');
    expect((await getDetails()).set.cameraAngle).toBe('front');
  });

  test('shows "No reps found" for a sequence without reps', async () => {
    await openSet({ sequence: createSquatSequence({ repCount: 0 }) });

    expect(await findHeading('No reps found')).toBeOnTheScreen();
  });

  test('names the occlusion when no metric is visible', async () => {
    const services = createTestServices();
    const setup = {
      exerciseId: 'seated-cable-row',
      profileId: 'seated-cable-row',
      cameraAngle: 'front',
    } as const;
    const set = await filmSet(services, {
      ...setup,
      sequence: createExerciseSequence({ ...getAnalysisSetup(setup), repCount: 2 }),
    });

    await renderApp({ path: `/report/${set.id}?analyze=1`, services });

    await findHeading('We couldn’t see this set');
    expect(screen.getByText(/weight stack/)).toBeOnTheScreen();
  });

  test('is retried from its video with a corrected exercise and angle', async () => {
    const { services, getDetails } = await openSet({ sequence: NO_PERSON_SEQUENCE });
    await findHeading('No person found');
    services.videoDecoder.requests = [];

    await pressControl('Retry analysis');
    await pressControl(/Change exercise/);
    await pressControl('Push-up');
    await pressControl('Front', 'radio');
    await pressControl('Analyse again');

    await waitFor(async () =>
      expect((await getDetails()).set).toMatchObject({
        exerciseId: 'push-up',
        cameraAngle: 'front',
      }),
    );
    await findHeading('No person found');
    expect(services.videoDecoder.requests).not.toEqual([]);
  });

  test('stays pending after "Analyse later"', async () => {
    const services = createTestServices();
    const { videoDecoder } = services;
    videoDecoder.decodeFrames = async ({ signal }, onFrame) => {
      await onFrame(videoDecoder.renderFrame(0));
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    };
    const { getDetails } = await openSet({ services, sequence: UNTRACKED_SEQUENCE });

    await pressControl('Analyse later');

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
  ])('shows "%s" when that fault stops the analysis', async (title, injectFault) => {
    const services = createTestServices();

    await openSet({
      services,
      sequence: UNTRACKED_SEQUENCE,
      prepareSet: async (set) => injectFault(services, set),
    });

    expect(await findHeading(title)).toBeOnTheScreen();
  });

  test('can be retried when its report could not be saved', async () => {
    const { services } = await openSet({ query: '' });
    services.databaseFaults.failWrites();
    await pressControl('Analyse');
    await findHeading('Report not saved');
    services.databaseFaults.allowWrites();

    await pressControl('Retry analysis');

    expect(await findHeading('Checks')).toBeOnTheScreen();
  });

  test('shows "This set is gone" for an unknown setId', async () => {
    await renderApp({ path: '/report/unknown' });

    expect(await findHeading('This set is gone')).toBeOnTheScreen();
  });

  test('shows "Logged without video" when it was not filmed', async () => {
    const services = createTestServices();
    const set = await logSet(services);

    await renderApp({ path: `/report/${set.id}`, services });

    expect(await findHeading('Logged without video')).toBeOnTheScreen();
  });
});

describe('importing a video', () => {
  async function pickVideo(content, { services = createTestServices(), query = '' } = {}) {
    services.videoPicker.selectVideo(content);
    await renderApp({ path: `/import${query}`, services });
    await pressControl('Choose a video');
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

  async function pickSquatVideo({
    services = createTestServices(),
    query = '?exerciseId=back-squat',
    createdAtMs = undefined,
  } = {}) {
    selectSquatVideo(services, Skia, createdAtMs);
    await renderApp({ path: `/import${query}`, services });
    await pressControl('Choose a video');
    return services;
  }

  test('offers a custom exercise that borrows a profile', async () => {
    const services = createTestServices();
    const { id } = await addCustomExercise(services, { profileId: 'back-squat' });
    await pickSquatVideo({ services, query: '' });
    await pressControl('Safety bar squat');
    await pressControl('Continue');
    await screen.findByRole('button', { name: 'Save for later' });

    expect(await listDrafts(services)).toMatchObject([{ exerciseId: id, profileId: 'back-squat' }]);
  });

  test('saves a draft with the confirmed angle', async () => {
    const services = await pickSquatVideo();

    await pressControl('Front', 'radio');
    await pressControl('Continue');
    await screen.findByRole('button', { name: 'Save for later' });

    expect(await listDrafts(services)).toMatchObject([
      { exerciseId: 'back-squat', cameraAngle: 'front' },
    ]);
  });

  test('takes the date that the lifter picks over that of the file', async () => {
    const services = await pickSquatVideo({ createdAtMs: new Date(2026, 11, 12, 12).getTime() });

    await pressControl(/The date of the video/);
    await pressControl(/\b10 December/);
    await pressControl('Continue');
    await screen.findByRole('button', { name: 'Save for later' });

    expect(toLocalDate((await listDrafts(services))[0].startedAtMs)).toBe('2026-12-10');
  });

  test('returns from the angle step to the choice of exercise', async () => {
    await pickSquatVideo();
    await findHeading(/^Filmed from/);

    await pressControl('Back');

    expect(await findHeading('Which exercise is it?')).toBeOnTheScreen();
  });

  test('of an empty room is refused before Set Entry', async () => {
    await pickVideo({ durationMs: 200 }, { query: '?exerciseId=back-squat' });

    expect(await findHeading('Nobody in this video')).toBeOnTheScreen();
  });

  test('tracks the same video again on Try again', async () => {
    const services = createTestServices();
    jest.spyOn(services, 'loadPoseModel').mockRejectedValueOnce(new Error('Out of memory'));
    await pickSquatVideo({ services });

    await pressControl('Try again');

    expect(await findHeading(/^Filmed from/)).toBeOnTheScreen();
  });

  test('deletes the copy that the picker made when the lifter closes it', async () => {
    const services = await pickVideo({ durationMs: 200 });
    await findHeading('Which exercise is it?');
    expect(fs.existsSync(services.videoPicker.temporaryPath)).toBe(true);

    await pressControl('Close');

    await waitFor(() => expect(fs.existsSync(services.videoPicker.temporaryPath)).toBe(false));
  });
});

describe('the paywall', () => {
  test('shows an example before the first report', async () => {
    await renderApp({ path: '/paywall' });

    expect(await screen.findByText('Example')).toBeOnTheScreen();
  });

  test('shows the finding of the latest report', async () => {
    const services = createTestServices();
    const set = await filmSet(services, { sequence: LEANING_SEQUENCE });
    await analyzeSet(services, { setId: set.id });

    await renderApp({ path: '/paywall', services });

    expect(await screen.findByText('Chest dropped on rep 3')).toBeOnTheScreen();
  });
});
