import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { cutRepShort } from '@/scripts/evaluate/degradedSets';
import { analyzeSet } from '@/useCases/filming/analyzeSet';
import { appendDraftKeypoints, createDraft, finishDraft } from '@/useCases/filming/drafts';
import { findOutdatedSetId } from '@/useCases/filming/recomputeReports';
import { deleteSetVideo } from '@/useCases/filming/storage';
import { finishSession } from '@/useCases/log/sessions';
import { saveSet } from '@/useCases/log/sets';
import { videoPlayers } from '../fakes/FakeExpoVideo';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createOppositeKneeSquats } from '../fixtures/repEdits';
import { editKeypoints, findRepSpan, slowLifts, trimSequence } from '../fixtures/sequenceEdits';
import { createTestServices } from '../support/createTestServices';
import { findHeading, openSet } from '../support/openSet';
import { pressControl, renderApp } from '../support/renderApp';
import { filmAnalyzedSet, filmOutdatedSet } from '../support/setFixtures';

const SIDE_SQUAT = { profileId: 'bodyweight-squat', cameraAngle: 'side' } as const;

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

const getLeadSentence = () => screen.getByTestId('lead-sentence');
const createSquats = (leanDegs: number[]) =>
  createSquatSequence({
    repCount: leanDegs.length,
    framesPerSecond: 15,
    faults: leanDegs.map((trunkLeanDeg, repIndex) => ({ repIndex, trunkLeanDeg })),
  });

describe('the answer of a report', () => {
  test('names every flagged rep, and gives the cue for the next set', async () => {
    await openReport({ sequence: createSquats([0, 0, 0, 14, 20]) });

    expect(await findHeading('Chest dropped on reps 4 and 5')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Rep \d, \d+°, flagged/ })).toHaveLength(2);
    expect(screen.getByText('Hold your position at the bottom')).toBeOnTheScreen();
  });

  test('has a sentence that follows the selected rep', async () => {
    await openReport({ sequence: createSquats([0, 0, 0, 14, 20]) });

    await pressControl(/^Rep 4,/);

    expect(getLeadSentence()).toHaveTextContent(
      /rep 4 leaned 14° further forward than rep \d, your best/,
    );
  });

  test('calls no rep the best or flagged when nothing is flagged', async () => {
    await openReport({ sequence: createSquats([0, 2, 1]) });

    expect(screen.queryByRole('button', { name: /^Rep .*(best|flagged)/ })).toBeNull();
    expect(screen.queryByText('Cue for your next set')).toBeNull();
  });

  test('says that a rep was ground out', async () => {
    await openReport({ sequence: slowLifts(createSquats([0, 0, 0]), SIDE_SQUAT, [1, 1, 2.5]) });

    expect(await findHeading('Rep 3 slowed, positions matched')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Speed of rep 3: [34]\d% of your fastest/)).toBeOnTheScreen();
  });

  test('shows a partial rep as flagged and partial', async () => {
    await openReport({ sequence: cutRepShort(createSquats([0, 0, 0, 0]), SIDE_SQUAT, 2, 0.4) });

    expect(screen.getByRole('button', { name: /^Rep 3, .*flagged, partial/ })).toBeOnTheScreen();
  });

  test('opens the video at an unmeasured rep when it is pressed', async () => {
    const squats = createSquats([0, 0, 0, 0]);
    const span = findRepSpan(squats, SIDE_SQUAT, 2);
    const sequence = editKeypoints(
      squats,
      /Shoulder|Ear|Knee|Toe/,
      () => ({ confidence: 0.1 }),
      span,
    );
    const { report } = await openReport({ sequence });
    await findHeading('The 3 measured reps matched');

    await pressControl(/^Rep 3, not measured/);

    expect(videoPlayers[0].currentTime).toBe(report.reps[2].startMs / 1000);
  });

  test('folds the unseen checks until they are pressed', async () => {
    await openReport();
    expect(screen.queryByText(/^Film from the front/)).toBeNull();

    await pressControl(/^2 not visible/);

    expect(screen.getByText('Film from the front to see knee path and symmetry')).toBeOnTheScreen();
  });
});

describe('the report of a later set', () => {
  async function openSecondReport(firstLeanDegs: number[], secondLeanDegs: number[]) {
    const services = createTestServices();
    await filmAnalyzedSet(services, { sequence: createSquats(firstLeanDegs), weightKg: 50 });
    services.clock.advance(180_000);
    await openReport({ services, sequence: createSquats(secondLeanDegs) });
  }

  test('says that the last cue worked, with the change of weight', async () => {
    await openSecondReport([0, 0, 20], [0, 0, 0]);

    expect(screen.getByText('“Hold your position” worked')).toBeOnTheScreen();
    expect(screen.getByText('Weight 50 kg → 60 kg')).toBeOnTheScreen();
  });

  test('gives a repeated cue once, as its outcome', async () => {
    await openSecondReport([0, 0, 20], [0, 0, 12]);

    expect(screen.getByText('Closer. Keep “Hold your position”')).toBeOnTheScreen();
    expect(screen.queryByText('Cue for your next set')).toBeNull();
  });

  test('leads with a fault that every rep shares, and names both weights', async () => {
    await openSecondReport([0, 0, 0], [14, 14, 14]);

    expect(await findHeading('Chest dropped vs your best set')).toBeOnTheScreen();
    expect(getLeadSentence()).toHaveTextContent(
      /at 60 kg leaned 14° further forward than set 1 at 50 kg/,
    );
    expect(await findHeading('Against your best set today')).toBeOnTheScreen();
  });
});

describe('the report of a recording', () => {
  async function openRecording(result) {
    const services = createTestServices();
    const sequence = createSquats([0, 0, 0]);
    const draft = await createDraft(services, {
      exerciseId: 'bodyweight-squat',
      cameraAngle: 'side',
    });
    // An unfinished draft, without a playable video, is what a crash leaves.
    await appendDraftKeypoints(services, {
      draftId: draft.id,
      sequence: trimSequence(sequence, 0, 8800),
    });
    if (result)
      await finishDraft(services, { draftId: draft.id, sequence, durationMs: 12_000, ...result });
    await saveSet(services, { draftId: draft.id, repCount: 3 });
    await renderApp({ path: `/report/${draft.id}?analyze=1`, services });
    await findHeading('Checks');
  }

  test('that crashed says that it was cut short, and blames no deletion or attempt', async () => {
    await openRecording(null);

    expect(screen.getByText('The recording was cut short')).toBeOnTheScreen();
    expect(screen.queryByText(/deleted|not finished/)).toBeNull();
  });

  test('says that its live cue could not be confirmed', async () => {
    await openRecording({
      isInterrupted: false,
      cue: { metric: 'trunk', timeMs: 5000, text: 'Chest up' },
    });

    expect(screen.getByText('The live cue could not be confirmed')).toBeOnTheScreen();
  });
});

describe('correcting the exercise of a report', () => {
  async function correctExercise(name: string) {
    const openedSet = await openReport();
    await deleteSetVideo(openedSet.services, { setId: (await openedSet.getDetails()).set.id });
    await pressControl('More');
    await pressControl(/^Change exercise or angle/);
    await pressControl(/Change exercise/);
    await pressControl(name);
    await pressControl('Analyse again');
  }

  test('shows the report of that exercise', async () => {
    await correctExercise('Back squat');

    expect(await screen.findByText('Chest up at the bottom')).toBeOnTheScreen();
  });

  test('keeps the report when that exercise gives none', async () => {
    await correctExercise('Lateral raise');

    await pressControl('Back to the report');

    expect(await findHeading('Chest dropped on rep 3')).toBeOnTheScreen();
  });
});

test('an outdated report is recomputed when it is opened', async () => {
  const services = createTestServices();
  const { id } = await filmOutdatedSet(services, createSquats([0, 0, 20]));

  await renderApp({ path: `/report/${id}`, services });

  expect(await findHeading('Chest dropped on rep 3')).toBeOnTheScreen();
});

test('outdated reports are recomputed one after another behind any screen', async () => {
  const services = createTestServices();
  await filmOutdatedSet(services, createSquats([0, 0, 20]));
  await filmOutdatedSet(services, createSquats([0, 0, 20]));

  await renderApp({ services });

  await waitFor(async () => expect(await findOutdatedSetId(services)).toBeNull());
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

describe('a report in which another knee caves in each of two reps', () => {
  const openKneeReport = () =>
    openReport({ sequence: createOppositeKneeSquats(), cameraAngle: 'front' });

  test('names both reps in its headline', async () => {
    await openKneeReport();

    expect(screen.getByRole('heading', { name: 'Knees caved on reps 3 and 5' })).toBeOnTheScreen();
  });

  test('shows the knee that a pressed rep is flagged for', async () => {
    await openKneeReport();

    await pressControl(/^Rep 3,/);

    expect(screen.getByText(/your right knee was .* further in on rep 3/)).toBeOnTheScreen();
  });

  test('has a row for each knee, which shows that knee', async () => {
    await openKneeReport();

    await pressControl(/Right knee position was flagged on rep 3/);

    expect(screen.getByRole('img', { name: /Rep 3, .*flagged/ })).toBeOnTheScreen();
  });
});
