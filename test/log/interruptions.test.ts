import { deleteAllData } from '@/useCases/deleteAllData';
import { analyzeSet } from '@/useCases/filming/analyzeSet';
import {
  appendDraftKeypoints,
  createDraft,
  discardDraft,
  finishDraft,
  listDrafts,
} from '@/useCases/filming/drafts';
import { deleteSet, saveSet } from '@/useCases/log/sets';
import { prepareLaunch } from '@/useCases/prepareLaunch';
import { getAllowance } from '@/useCases/subscription/subscription';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createTestServices } from '../support/createTestServices';
import { readAllRows } from '../support/readAllRows';
import { filmAnalyzedSet, logSet, recordDraft } from '../support/setFixtures';

const SETUP = { exerciseId: 'bodyweight-squat', cameraAngle: 'side' };
const VALUES = { weight: null, repCount: 3 };
const sequence = createSquatSequence({
  repCount: 3,
  framesPerSecond: 15,
  faults: [{ repIndex: 2, trunkLeanDeg: 20 }],
});

/**
 * Returns services whose writes and file deletions all fail after the first stepCount, which
 * leaves the same state on disk as a crash or a full disk at that point.
 */
function interruptAfter(services, stepCount) {
  const { database, databaseFaults, videoStorage } = services;
  let remainingCount = stepCount;
  const writeOrFail = (...parameters) => {
    if (remainingCount-- <= 0) databaseFaults.failWrites();
    return database.write(...parameters);
  };
  const deleteVideo = async (fileName) => {
    if (remainingCount-- <= 0) throw new Error('ENOSPC');
    await videoStorage.deleteVideo(fileName);
  };
  return {
    ...services,
    database: { ...database, write: writeOrFail },
    videoStorage: Object.assign(Object.create(videoStorage), { deleteVideo }),
    wasInterrupted: () => remainingCount < 0,
  };
}

async function relaunchApp(services) {
  services.databaseFaults.allowWrites();
  const relaunched = services.relaunch();
  await prepareLaunch(relaunched);
  return relaunched;
}

async function expectConsistentState(services) {
  const rows = await readAllRows(services);
  const listIds = (list) => list.map(({ id }) => id).sort();
  const owners = [...rows.sets, ...rows.drafts];
  const videos = await services.videoStorage.listVideos();
  expect(videos.map(({ fileName }) => fileName).sort()).toEqual(
    owners.flatMap(({ videoFileName }) => videoFileName ?? []).sort(),
  );
  const analyzedSets = rows.sets.filter(({ status }) => status === 'analysed');
  expect(listIds(rows.reports)).toEqual(listIds(analyzedSets));
  expect(listIds(owners)).toEqual(expect.arrayContaining(listIds(rows.keypoints)));
  expect(listIds(rows.drafts)).toEqual(
    expect.arrayContaining(rows.draft_chunks.map((row) => row.draftId)),
  );
  expect(listIds(analyzedSets)).toEqual(
    expect.arrayContaining(rows.form_issues.map((row) => row.lastFlaggedSetId)),
  );
  const sessionIds = [...new Set(rows.sets.map(({ sessionId }) => sessionId))].sort();
  expect(listIds(rows.sessions.filter(({ lastSetAtMs }) => lastSetAtMs !== null))).toEqual(
    sessionIds,
  );
  expect(rows.weeks.reduce((sum, week) => sum + week.sessionCount, 0)).toBe(sessionIds.length);
}

/** Runs the scenario on a new phone once per step, interrupts it at that step, then relaunches. */
async function interruptAtEachStep({ prepare, run, verify }) {
  for (let stepCount = 0; ; stepCount++) {
    const services = createTestServices();
    const state = await prepare(services);
    const interruptedServices = interruptAfter(services, stepCount);
    await run(interruptedServices, state).catch((error) => {
      if (!interruptedServices.wasInterrupted()) throw error;
    });
    const relaunched = await relaunchApp(services);
    await expectConsistentState(relaunched);
    await verify(relaunched, state);
    if (!interruptedServices.wasInterrupted()) return stepCount;
  }
}

test('filming, saving and analysing lose no saved set and charge once', async () => {
  const stepCount = await interruptAtEachStep({
    prepare: async (services) => ({ savedIds: [(await logSet(services)).id], hasKeypoints: false }),
    async run(services, state) {
      const { id: draftId, videoFileName } = await createDraft(services, SETUP);
      services.videoStorage.writeVideo(videoFileName, null);
      await appendDraftKeypoints(services, { draftId, sequence });
      state.hasKeypoints = true;
      const durationMs = sequence.frames.at(-1).t;
      services.videoStorage.writeVideo(videoFileName, { durationMs });
      await finishDraft(services, { draftId, sequence, durationMs, isInterrupted: false });
      state.savedIds.push((await saveSet(services, { draftId, ...VALUES })).id);
      await analyzeSet(services, { setId: draftId });
    },
    async verify(services, { savedIds, hasKeypoints }) {
      expect((await readAllRows(services)).sets.map(({ id }) => id)).toEqual(savedIds.sort());
      for (const { id } of await listDrafts(services))
        await saveSet(services, { draftId: id, ...VALUES });
      for (const { id } of (await readAllRows(services)).sets)
        await analyzeSet(services, { setId: id });
      expect((await getAllowance(services)).usedCount).toBe(hasKeypoints ? 1 : 0);
      await expectConsistentState(services);
    },
  });
  expect(stepCount).toBe(5);
});

test('deleting a set leaves all of it or none of it', async () => {
  const stepCount = await interruptAtEachStep({
    async prepare(services) {
      const { id } = await filmAnalyzedSet(services, { sequence });
      return { id, rows: await readAllRows(services) };
    },
    run: (services, { id }) => deleteSet(services, { setId: id }),
    async verify(services, state) {
      const rows = await readAllRows(services);
      if (rows.sets.length > 0) expect(rows).toEqual(state.rows);
      else expect(rows).toMatchObject({ keypoints: [], cue_references: [], form_issues: [] });
    },
  });
  expect(stepCount).toBe(2);
});

test('discarding a recording orphans no video', async () => {
  const stepCount = await interruptAtEachStep({
    prepare: (services) => recordDraft(services, { sequence }),
    run: (services, draft) => discardDraft(services, { draftId: draft.id }),
    async verify(services) {
      const { drafts, keypoints } = await readAllRows(services);
      expect(keypoints).toHaveLength(drafts.length);
    },
  });
  expect(stepCount).toBe(2);
});

test('deleting all data removes everything or nothing, and refunds nothing', async () => {
  const stepCount = await interruptAtEachStep({
    async prepare(services) {
      for (let index = 0; index < 2; index++) await filmAnalyzedSet(services, { sequence });
    },
    run: deleteAllData,
    async verify(services) {
      expect([0, 2]).toContain((await readAllRows(services)).sets.length);
      expect((await getAllowance(services)).usedCount).toBe(2);
    },
  });
  expect(stepCount).toBe(3);
});

test('a save that fails on a full disk succeeds later without a relaunch', async () => {
  const services = createTestServices();
  const input = { draftId: (await recordDraft(services, { sequence })).id, ...VALUES };
  services.databaseFaults.failWrites();
  await expect(saveSet(services, input)).rejects.toBeDefined();
  services.databaseFaults.allowWrites();
  expect((await saveSet(services, input)).status).toBe('pending');
  await expectConsistentState(services);
});

test('the app launches on a full disk with a session to expire', async () => {
  const services = createTestServices();
  await logSet(services);
  services.clock.advance(86_400_000);
  services.databaseFaults.failWrites();
  await expect(prepareLaunch(services.relaunch())).resolves.toBeUndefined();
});

test('no video is deleted when the database cannot be opened', async () => {
  const services = createTestServices();
  await recordDraft(services, { sequence });
  services.databaseFaults.canOpen = false;
  await expect(prepareLaunch(services.relaunch())).rejects.toThrow();
  expect(await services.videoStorage.listVideos()).toHaveLength(1);
});
