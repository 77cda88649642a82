import fs from 'node:fs';

import { loadNodeSkia } from '@/dev/figure/loadNodeSkia';
import { toLocalDate } from '@/domain/localDate';
import { createTestServices } from '@/test/support/createTestServices';
import { selectSquatVideo } from '@/test/support/selectSquatVideo';
import { getActiveWorkout } from '../log/getWorkout';
import { saveSet } from '../log/sets';
import { getAllowance } from '../subscription/subscription';
import { listDrafts } from './drafts';
import { pickVideoForImport, saveTrackedVideo, trackPickedVideo } from './importVideo';

let services;
beforeEach(() => {
  services = createTestServices();
});

function pickVideo(content) {
  services.videoPicker.selectVideo(content);
  return pickVideoForImport(services);
}

async function trackSquatVideo({ createdAtMs = undefined, ...options } = {}) {
  selectSquatVideo(services, await loadNodeSkia(), createdAtMs);
  const { video } = await pickVideoForImport(services);
  return trackPickedVideo(services, { video, exerciseId: 'bodyweight-squat', ...options });
}

async function importSquatSet({
  createdAtMs = undefined,
  date = toLocalDate(createdAtMs ?? services.clock.getNowMs()),
} = {}) {
  const { trackedVideo } = await trackSquatVideo({ createdAtMs });
  const draft = await saveTrackedVideo(services, trackedVideo, { cameraAngle: 'side', date });
  return saveSet(services, { draftId: draft.id, weight: null, repCount: 1 });
}

async function expectNothingStored() {
  expect(await listDrafts(services)).toEqual([]);
  expect(await services.videoStorage.listVideos()).toEqual([]);
}

test.each([
  ['unreadable', null, 20e9],
  ['tooLong', { durationMs: 302_000 }, 20e9],
  ['noSpace', { durationMs: 10_000 }, 50e6],
])('pickVideoForImport refuses with %s before decoding', async (outcome, content, freeBytes) => {
  services.videoStorage.freeBytes = freeBytes;
  expect(await pickVideo(content)).toMatchObject({ outcome });
  expect(services.videoDecoder.requests).toEqual([]);
  expect(fs.existsSync(services.videoPicker.temporaryPath)).toBe(false);
});

test('pickVideoForImport accepts a video of 5 minutes', async () => {
  expect((await pickVideo({ durationMs: 300_000 })).outcome).toBe('picked');
});

test('pickVideoForImport reports a dismissed picker', async () => {
  expect(await pickVideoForImport(services)).toEqual({ outcome: 'cancelled' });
});

test('an imported video becomes a pending set and is not charged', async () => {
  const set = await importSquatSet();
  expect(set.status).toBe('pending');
  expect(await services.videoStorage.getUri(set.videoFileName)).not.toBeNull();
  expect((await getAllowance(services)).usedCount).toBe(0);
});

test('a cancelled import stores nothing', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  expect(await trackSquatVideo(options)).toEqual({ outcome: 'cancelled' });
  await expectNothingStored();
});

test('an import whose write fails stores nothing', async () => {
  services.databaseFaults.failWrites();
  await expect(importSquatSet()).rejects.toBeDefined();
  await expectNothingStored();
});

test('trackPickedVideo refuses a video without a person', async () => {
  const { video } = await pickVideo({ durationMs: 150 });

  expect(await trackPickedVideo(services, { video, exerciseId: 'back-squat' })).toEqual({
    outcome: 'noPerson',
  });
});

test('trackPickedVideo refuses a video without a rep of the exercise', async () => {
  expect(await trackSquatVideo({ exerciseId: 'lat-pulldown' })).toEqual({ outcome: 'noReps' });
});

test('pickVideoForImport ignores a creation time in the future', async () => {
  const { video } = await pickVideo({ durationMs: 150, createdAtMs: Date.UTC(2031, 0, 1) });

  expect(video.createdAtMs).toBeNull();
});

describe('a video that was created in December', () => {
  const createdAtMs = Date.UTC(2026, 11, 12, 12);

  test('becomes a set of that day', async () => {
    expect((await importSquatSet({ createdAtMs })).localDate).toBe(toLocalDate(createdAtMs));
  });

  test('opens no session', async () => {
    await importSquatSet({ createdAtMs });

    expect(await getActiveWorkout(services)).toBeNull();
  });

  test('becomes a set of the day that the lifter chose instead', async () => {
    expect((await importSquatSet({ createdAtMs, date: '2026-11-30' })).localDate).toBe(
      '2026-11-30',
    );
  });
});
