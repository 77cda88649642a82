import { screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';

import { getAnalysisSetup } from '@/domain/filmingSetup';
import { toLocalDate } from '@/domain/localDate';
import { listDrafts } from '@/useCases/filming/drafts';
import { getHistoryDay } from '@/useCases/log/history';
import { getAllowance } from '@/useCases/subscription/subscription';
import { videoPlayers } from '../fakes/FakeExpoVideo';
import { createExerciseSequence, createSquatSequence } from '../fixtures/demonstrationSequences';
import { createTestServices } from '../support/createTestServices';
import { addCustomExercise } from '../support/exerciseFixtures';
import { findHeading, LEANING_SEQUENCE, openSet } from '../support/openSet';
import { pressControl, renderApp } from '../support/renderApp';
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

  test('offers a custom exercise that borrows a profile', async () => {
    const services = createTestServices();
    const { id } = await addCustomExercise(services, { profileId: 'back-squat' });
    await pickVideo({ durationMs: 200 }, { services });
    await pressControl('Safety bar squat');
    await screen.findByRole('radio', { name: 'Front' });

    expect(await listDrafts(services)).toMatchObject([{ exerciseId: id, profileId: 'back-squat' }]);
  });

  test('saves a set with the confirmed angle', async () => {
    const services = await pickVideo({ durationMs: 200 });
    await pressControl('Back squat');

    await pressControl('Front', 'radio');
    await pressControl('Continue');
    await pressControl('Increase weight');
    await pressControl('Increase reps');
    await pressControl('Save for later');

    await waitFor(async () => expect(await listDrafts(services)).toEqual([]));
    const { sets } = await getHistoryDay(services, {
      date: toLocalDate(services.clock.getNowMs()),
    });
    expect(sets[0].set).toMatchObject({ exerciseId: 'back-squat', cameraAngle: 'front' });
  });

  test('deletes the imported video when the lifter closes the angle step', async () => {
    const services = await pickVideo({ durationMs: 200 }, { query: '?exerciseId=back-squat' });
    await findHeading('Where was the camera?');
    expect(await services.videoStorage.listVideos()).toHaveLength(1);

    await pressControl('Close');

    await waitFor(async () => expect(await services.videoStorage.listVideos()).toEqual([]));
  });

  test('deletes the copy that the picker made when the lifter closes it', async () => {
    const services = await pickVideo({ durationMs: 200 });
    await findHeading('Which exercise is it?');
    expect(fs.existsSync(services.videoPicker.temporaryPath)).toBe(true);

    await pressControl('Close');

    await waitFor(() => expect(fs.existsSync(services.videoPicker.temporaryPath)).toBe(false));
  });
});
