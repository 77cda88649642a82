import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { createTestServices } from '@/test/support/createTestServices';
import { logSet, recordDraft } from '@/test/support/setFixtures';
import { getActiveWorkout } from '../log/getWorkout';
import { finishSession } from '../log/sessions';
import { saveSet } from '../log/sets';
import { prepareLaunch } from '../prepareLaunch';
import { analyzeSet } from './analyzeSet';
import { appendDraftKeypoints, createDraft, discardDraft, getDraftDetails } from './drafts';

const SETUP = { exerciseId: 'bodyweight-squat', cameraAngle: 'side' };
const VALUES = { weight: null, repCount: 5 };
const sequence = createSquatSequence();

let services;
beforeEach(() => {
  services = createTestServices();
});

/** Autosaves frames in chunks, then relaunches as after a crash. */
async function crashWhileRecording(frames, videoContent) {
  const draft = await createDraft(services, SETUP);
  services.videoStorage.writeVideo(draft.videoFileName, videoContent);
  for (let startIndex = 0; startIndex < frames.length; startIndex += 90) {
    const chunk = { ...sequence, frames: frames.slice(startIndex, startIndex + 90) };
    await appendDraftKeypoints(services, { draftId: draft.id, sequence: chunk });
  }
  services = services.relaunch();
  await prepareLaunch(services);
  return draft.id;
}

test('after a crash the autosaved reps are offered without the unplayable video', async () => {
  const draftId = await crashWhileRecording(sequence.frames, null);
  expect(await getDraftDetails(services, { draftId })).toMatchObject({
    draft: { isInterrupted: true },
    videoUri: null,
    detectedRepCount: 5,
  });
});

test('after a crash a playable video is kept', async () => {
  const draftId = await crashWhileRecording([], { durationMs: 4000 });
  const set = await saveSet(services, { draftId, ...VALUES });
  expect(set).toMatchObject({ status: 'pending', videoDurationMs: 4000 });
});

test('a set saved from autosaves alone can be analysed', async () => {
  const draftId = await crashWhileRecording(sequence.frames, null);
  const { id } = await saveSet(services, { draftId, ...VALUES });
  expect(await analyzeSet(services, { setId: id })).toEqual({ outcome: 'analysed' });
});

test('a draft with nothing usable becomes a logged set, and its file is deleted', async () => {
  const draftId = await crashWhileRecording([], null);
  expect((await saveSet(services, { draftId, ...VALUES })).status).toBe('logged');
  expect(await services.videoStorage.listVideos()).toEqual([]);
});

test('an autosave does not make screens refetch', async () => {
  const draft = await createDraft(services, SETUP);
  const listener = jest.fn();
  services.database.subscribe(listener);
  await appendDraftKeypoints(services, { draftId: draft.id, sequence });
  expect(listener).not.toHaveBeenCalled();
});

test('saving a draft twice gives one set with its video', async () => {
  const input = { draftId: (await recordDraft(services)).id, ...VALUES };
  const [first, second] = await Promise.all([saveSet(services, input), saveSet(services, input)]);
  expect(second).toEqual(first);
  expect((await getActiveWorkout(services)).loggedSetCount).toBe(1);
  expect(await services.videoStorage.listVideos()).toHaveLength(1);
});

test('discarding a draft that is already a set keeps the video', async () => {
  const { id: draftId } = await recordDraft(services);
  await saveSet(services, { draftId, ...VALUES });
  await discardDraft(services, { draftId });
  expect(await services.videoStorage.listVideos()).toHaveLength(1);
});

test('a draft saved days later belongs to the day it was recorded', async () => {
  const { id: draftId } = await recordDraft(services);
  services.clock.setNow(new Date(2027, 0, 19, 9).getTime());
  expect((await saveSet(services, { draftId, ...VALUES })).localDate).toBe('2027-01-13');
  expect(await getActiveWorkout(services)).toBeNull();
});

test('a draft saved after Finish joins the session that it was recorded in', async () => {
  const { sessionId } = await logSet(services);
  const { id: draftId } = await recordDraft(services);
  services.clock.advance(600_000);
  await finishSession(services);
  expect((await saveSet(services, { draftId, ...VALUES })).sessionId).toBe(sessionId);
});

describe('a draft saved after its session has timed out', () => {
  async function recordAfterLoggedSet(loggedAt) {
    services.clock.setNow(loggedAt.getTime());
    const { sessionId } = await logSet(services);
    services.clock.advance(600_000);
    return { sessionId, draftId: (await recordDraft(services)).id };
  }

  test('joins that session when it was recorded after midnight', async () => {
    const { sessionId, draftId } = await recordAfterLoggedSet(new Date(2027, 0, 13, 23, 55));
    services.clock.setNow(new Date(2027, 0, 15, 9).getTime());
    expect((await saveSet(services, { draftId, ...VALUES })).sessionId).toBe(sessionId);
  });

  test('joins that session rather than a later one of the same day', async () => {
    const { sessionId, draftId } = await recordAfterLoggedSet(new Date(2027, 0, 14, 7));
    services.clock.setNow(new Date(2027, 0, 14, 19).getTime());
    await logSet(services);
    expect((await saveSet(services, { draftId, ...VALUES })).sessionId).toBe(sessionId);
  });

  test('opens no second session when the recording is under 3 hours old', async () => {
    const { draftId } = await recordAfterLoggedSet(new Date(2027, 0, 14, 7));
    services.clock.setNow(new Date(2027, 0, 14, 10, 5).getTime());
    await saveSet(services, { draftId, ...VALUES });
    expect(await getActiveWorkout(services)).toBeNull();
  });
});
