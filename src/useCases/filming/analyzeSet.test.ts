import { createDemonstrationSet } from '@/dev/figure/demonstrationSet';
import { loadNodeSkia } from '@/dev/figure/loadNodeSkia';
import { createSceneRenderer } from '@/dev/figure/sceneRenderer';
import { getAnalysisSetup } from '@/domain/filmingSetup';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { createTestServices } from '@/test/support/createTestServices';
import { chargeAnalyses, filmAnalyzedSet, filmSet } from '@/test/support/setFixtures';
import { getTrainingSummary } from '../log/getTrainingSummary';
import { finishSession } from '../log/sessions';
import { deleteSet } from '../log/sets';
import { getProgressOverview } from '../progress/progress';
import { getAllowance } from '../subscription/subscription';
import { analyzeSet } from './analyzeSet';
import { getCueReference } from './getCueReference';
import { getSetDetails, getSetKeypoints } from './getSetDetails';
import { deleteSetVideo } from './storage';

const SIDE_SQUAT = {
  exerciseId: 'bodyweight-squat',
  profileId: 'bodyweight-squat',
  cameraAngle: 'side',
};

/** Live tracking that processed frames at the given rate and found nobody. */
function createEmptySequence(framesPerSecond, durationMs = 200) {
  const frameCount = (durationMs / 1000) * framesPerSecond + 1;
  const frames = Array.from({ length: frameCount }, (_, index) => ({
    t: (index * 1000) / framesPerSecond,
    joints: null,
  }));
  return { width: 360, height: 640, frames };
}

let services;
beforeEach(() => {
  services = createTestServices();
});

const getAnalysisOutcome = async (set, options) =>
  (await analyzeSet(services, { setId: set.id, ...options })).outcome;
const getUsedCount = async () => (await getAllowance(services)).usedCount;
const getStoredSet = async ({ id }) => (await getSetDetails(services, { setId: id })).set;

test('analyses a pending set from its keypoints without decoding the video', async () => {
  const { id } = await filmAnalyzedSet(services);
  expect((await getSetDetails(services, { setId: id })).report.reps).toHaveLength(5);
  expect(services.videoDecoder.requests).toEqual([]);
});

test('analyses a pending set whose video was deleted', async () => {
  const set = await filmSet(services);
  await deleteSetVideo(services, { setId: set.id });
  expect(await getAnalysisOutcome(set)).toBe('analysed');
});

describe('the allowance', () => {
  test('is charged once for a double tap', async () => {
    const set = await filmSet(services);
    expect(await Promise.all([getAnalysisOutcome(set), getAnalysisOutcome(set)])).toEqual([
      'analysed',
      'analysed',
    ]);
    expect(await getUsedCount()).toBe(1);
  });

  test('grants its last analysis to only one of two sets', async () => {
    const sets = [await filmSet(services), await filmSet(services)];
    await chargeAnalyses(services, 5);
    expect(await Promise.all(sets.map((set) => getAnalysisOutcome(set)))).toEqual([
      'analysed',
      'limitReached',
    ]);
    expect((await getStoredSet(sets[1])).status).toBe('pending');
  });

  test('is charged in the month of the analysis', async () => {
    const set = await filmSet(services);
    await chargeAnalyses(services, 6);
    services.clock.setNow(new Date(2027, 1, 1).getTime());
    await getAnalysisOutcome(set);
    expect(await getUsedCount()).toBe(1);
  });

  test('is not charged for a failure', async () => {
    const set = await filmSet(services, { sequence: createEmptySequence(15) });
    expect(await getAnalysisOutcome(set)).toBe('failed');
    expect((await getStoredSet(set)).failureReason).toBe('noPerson');
    expect(await getUsedCount()).toBe(0);
  });

  test('is not refunded by a deletion', async () => {
    await deleteSet(services, { setId: (await filmAnalyzedSet(services)).id });
    expect(await getUsedCount()).toBe(1);
  });

  test('is not charged for a set that is deleted during its analysis', async () => {
    const set = await filmSet(services);
    const [outcome] = await Promise.all([
      getAnalysisOutcome(set),
      deleteSet(services, { setId: set.id }),
    ]);
    expect([outcome, await getUsedCount()]).toEqual(['setMissing', 0]);
  });
});

describe('a set filmed from another angle than the one picked', () => {
  let set;
  beforeEach(async () => {
    set = await filmSet(services, { sequence: createSquatSequence({ cameraAngle: 'front' }) });
  });

  test('returns wrongAngle before anything is charged', async () => {
    const result = await analyzeSet(services, { setId: set.id });
    expect(result).toEqual({ outcome: 'wrongAngle', detectedAngle: 'front' });
    expect(await getUsedCount()).toBe(0);
  });

  test('stores the corrected angle', async () => {
    await getAnalysisOutcome(set, {
      setup: { ...SIDE_SQUAT, cameraAngle: 'front' },
      isAngleConfirmed: true,
    });
    expect(await getStoredSet(set)).toMatchObject({ status: 'analysed', cameraAngle: 'front' });
  });
});

describe('decoding the video', () => {
  const filmSparseSet = () => filmSet(services, { sequence: createEmptySequence(5) });

  test('replaces sparse live tracking and finds the reps', async () => {
    const demonstration = createDemonstrationSet({
      ...getAnalysisSetup(SIDE_SQUAT),
      repCount: 1,
      leadInMs: 400,
      leadOutMs: 400,
      repDurationMs: 2000,
    });
    const renderer = createSceneRenderer(await loadNodeSkia(), demonstration);
    services.videoDecoder.renderFrame = (timeMs) => renderer.renderFrame(timeMs);
    const set = await filmSet(services, {
      sequence: createEmptySequence(5, demonstration.durationMs),
    });
    expect(await getAnalysisOutcome(set)).toBe('analysed');
    const { frames } = await getSetKeypoints(services, { setId: set.id });
    expect(frames.filter(({ joints }) => joints).length).toBeGreaterThan(30);
  });

  test('happens on a retry, under the corrected exercise', async () => {
    const set = await filmSet(services, { sequence: createEmptySequence(15) });
    await getAnalysisOutcome(set);
    await getAnalysisOutcome(set, { setup: { exerciseId: 'push-up', cameraAngle: 'side' } });
    expect(services.videoDecoder.requests).not.toEqual([]);
    expect(await getStoredSet(set)).toMatchObject({ exerciseId: 'push-up', status: 'failed' });
  });

  test('leaves the set pending when it is cancelled', async () => {
    const set = await filmSparseSet();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    expect(await getAnalysisOutcome(set, options)).toBe('cancelled');
    expect(await getStoredSet(set)).toEqual(set);
  });

  test('reports an unreadable video', async () => {
    const set = await filmSparseSet();
    services.videoStorage.writeVideo(set.videoFileName, null);
    expect(await getAnalysisOutcome(set)).toBe('videoUnreadable');
  });

  test('reports a model that does not load', async () => {
    const set = await filmSparseSet();
    services.loadPoseModel = () => Promise.reject(new Error('no model'));
    expect(await getAnalysisOutcome(set)).toBe('modelUnavailable');
  });

  test('reports a missing video when there are no keypoints either', async () => {
    const set = await filmSet(services, { sequence: { width: 360, height: 640, frames: [] } });
    await services.videoStorage.deleteVideo(set.videoFileName);
    expect(await getAnalysisOutcome(set)).toBe('videoMissing');
  });

  test('reports a missing video instead of analysing sparse keypoints', async () => {
    const set = await filmSet(services, { sequence: createSquatSequence({ framesPerSecond: 3 }) });
    await deleteSetVideo(services, { setId: set.id });
    expect(await getAnalysisOutcome(set)).toBe('videoMissing');
  });
});

test('the latest open flag becomes the focus', async () => {
  const sequence = createSquatSequence({ faults: [{ repIndex: 3, trunkLeanDeg: 20 }] });
  const { id } = await filmAnalyzedSet(services, { sequence });
  await filmAnalyzedSet(services);
  expect((await getTrainingSummary(services)).focus).toMatchObject({
    set: { id },
    issue: { metric: 'trunk', okSetCount: 1 },
  });
});

test('the femur ratio needs three samples, also after a deletion', async () => {
  const sets = [];
  for (let index = 0; index < 3; index++) sets.push(await filmAnalyzedSet(services));
  expect((await getProgressOverview(services)).femurRatio.mean).toBeCloseTo(0.44 / 0.43, 1);
  await deleteSet(services, { setId: sets[0].id });
  expect((await getProgressOverview(services)).femurRatio).toEqual({ sampleCount: 2, mean: null });
});

test('getCueReference uses this session’s pending sets of the same angle', async () => {
  await filmSet(services);
  await finishSession(services);
  services.clock.advance(2 * 60 * 60 * 1000);
  await filmSet(services);
  await filmSet(services, { cameraAngle: 'front' });
  expect((await getCueReference(services, SIDE_SQUAT)).references).toHaveLength(1);
});
