import { act, fireEvent, screen } from '@testing-library/react-native';

import { analyzeSet } from '@/useCases/filming/analyzeSet';
import { finishSession } from '@/useCases/log/sessions';
import { videoPlayers } from '../fakes/FakeExpoVideo';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createTestServices } from '../support/createTestServices';
import { findHeading, openSet } from '../support/openSet';
import { pressControl } from '../support/renderApp';

async function openReport(options: Parameters<typeof openSet>[0] = {}) {
  const openedSet = await openSet(options);
  await findHeading('Checks');
  return { ...openedSet, report: (await openedSet.getDetails()).report };
}

function listStringsOutsideText(node): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listStringsOutsideText);
  return node.type === 'Text' ? [] : listStringsOutsideText(node.children ?? []);
}

describe('a report', () => {
  test('of one rep compares nothing', async () => {
    await openReport({ sequence: createSquatSequence({ repCount: 1 }) });

    expect(await findHeading('One rep, nothing to compare yet')).toBeOnTheScreen();
    expect(screen.queryByText(/OK/)).toBeNull();
  });

  test('without a flag highlights nothing and never says "correct"', async () => {
    await openReport({ sequence: createSquatSequence({ repCount: 3 }) });

    expect(screen.getByRole('img', { name: /Nothing is highlighted/ })).toBeOnTheScreen();
    expect(screen.queryByText(/correct/i)).toBeNull();
  });

  test('compares the reps of a pressed metric', async () => {
    await openReport();

    await pressControl(/ OK/);
    await pressControl(/^Depth/);

    expect(screen.getByRole('img', { name: /^Depth, two reps/ })).toBeOnTheScreen();
  });

  test('seeks the video to the worst rep of a pressed metric', async () => {
    const { report } = await openReport();
    const trunk = report.metrics.find(({ metric }) => metric === 'trunk');

    await act(async () => fireEvent.press(screen.getByTestId('metric-trunk')));

    expect(videoPlayers[0].currentTime).toBe(trunk.repTimesMs[trunk.worstRepIndex] / 1000);
  });

  test('compares a pressed rep with the best one', async () => {
    await openReport();

    await pressControl(/^Rep 4,/);

    expect(screen.getByRole('img', { name: /best\. Rep 4,/ })).toBeOnTheScreen();
  });

  test('decodes a bounded number of frames to show both reps on video', async () => {
    const { services } = await openReport();

    await pressControl('Show both reps on video');

    await screen.findByRole('img', { name: /^On video/, busy: false });
    const frameCount = services.videoDecoder.requests.flatMap(({ timesMs }) => timesMs).length;
    expect(frameCount).toBe(42);
  });

  test('without its video has no string outside Text, which a phone would reject', async () => {
    const services = createTestServices();
    await openSet({
      services,
      prepareSet: (set) => services.videoStorage.deleteVideo(set.videoFileName),
    });
    await screen.findByText('Video file not found');

    expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
  });

  test('remains open when its video is deleted', async () => {
    const { services } = await openReport();

    await pressControl('More');
    await pressControl(/^Delete video only/);
    await pressControl('Delete video');

    expect(await screen.findByText('No video on this phone')).toBeOnTheScreen();
    expect(await services.videoStorage.listVideos()).toEqual([]);
    expect(screen.getByRole('heading', { name: 'Chest dropped on rep 3' })).toBeOnTheScreen();
  });

  test('closes when its set is deleted', async () => {
    const { getDetails } = await openReport();

    await pressControl('More');
    await pressControl('Delete this set');
    await pressControl('Delete set');

    await findHeading('Training');
    expect(await getDetails()).toBeNull();
  });

  test('of a finished session ends with Done instead of Next set', async () => {
    const services = createTestServices();
    const prepareSet = async ({ id }) => {
      await analyzeSet(services, { setId: id });
      await finishSession(services);
    };

    await openReport({ services, prepareSet, query: '' });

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

  test('seeks to the next rep', async () => {
    const { report } = await openReport();

    await pressControl('Next rep');

    expect(videoPlayers[0].currentTime).toBe(report.reps[1].startMs / 1000);
  });

  test('halves its playback rate without starting to play', async () => {
    await openReport();

    await pressControl('Speed: normal');

    expect(videoPlayers[0]).toMatchObject({ rate: 0.5, playing: false });
  });

  test('keeps currentTime on exit from full screen', async () => {
    await openReport();
    await pressControl('Full screen');
    act(() => videoPlayers[1].advanceTo(7));

    await pressControl('Exit full screen');

    expect(videoPlayers.map(({ currentTime }) => currentTime)).toEqual([7]);
  });

  test('releases its player when the screen closes during playback', async () => {
    await openReport();
    await pressControl('Play video');

    await pressControl('Close');

    await findHeading('Training');
    expect(videoPlayers).toEqual([]);
  });

  test('shows an error when the player fails', async () => {
    await openReport();

    act(() => videoPlayers[0].setStatus('error'));

    expect(screen.getByText('This video will not play')).toBeOnTheScreen();
  });
});
