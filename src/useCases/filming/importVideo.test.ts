import fs from 'node:fs';

import { createTestServices } from '@/test/support/createTestServices';
import { saveSet } from '../log/sets';
import { getAllowance } from '../subscription/subscription';
import { listDrafts } from './drafts';
import { importVideo, pickVideoForImport } from './importVideo';

let services;
beforeEach(() => {
  services = createTestServices();
});

function pickVideo(content) {
  services.videoPicker.selectVideo(content);
  return pickVideoForImport(services);
}

async function importShortVideo(options) {
  const { video } = await pickVideo({ durationMs: 150 });
  return importVideo(services, { video, exerciseId: 'back-squat', ...options });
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
  const { draft } = await importShortVideo();
  const set = await saveSet(services, { draftId: draft.id, weight: null, repCount: 5 });
  expect(set.status).toBe('pending');
  expect(await services.videoStorage.getUri(set.videoFileName)).not.toBeNull();
  expect((await getAllowance(services)).usedCount).toBe(0);
});

test('a cancelled import stores nothing', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  expect(await importShortVideo(options)).toEqual({ outcome: 'cancelled' });
  await expectNothingStored();
});

test('an import whose write fails stores nothing', async () => {
  services.databaseFaults.failWrites();
  await expect(importShortVideo()).rejects.toBeDefined();
  await expectNothingStored();
});
