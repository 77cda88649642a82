import { analyzeSet } from '@/useCases/filming/analyzeSet';
import { getSetDetails } from '@/useCases/filming/getSetDetails';
import { deleteSet, updateSet } from '@/useCases/log/sets';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { editKeypoints } from '../fixtures/sequenceEdits';
import { createTestServices } from '../support/createTestServices';
import { filmAnalyzedSet, filmSet } from '../support/setFixtures';

const MINUTE_MS = 60_000;
const createSquats = (trunkLeanDeg) =>
  createSquatSequence({
    repCount: 3,
    framesPerSecond: 15,
    faults: [0, 1, 2].map((repIndex) => ({ repIndex, trunkLeanDeg })),
  });
const UPRIGHT_SEQUENCE = createSquats(0);
const LEANING_SEQUENCE = createSquats(14);

let services;
beforeEach(() => {
  services = createTestServices();
});

function filmLater(sequence, { film = filmAnalyzedSet, delayMs = 3 * MINUTE_MS } = {}) {
  services.clock.advance(delayMs);
  return film(services, { sequence });
}

const getDetails = ({ id }) => getSetDetails(services, { setId: id });
const getTrunkState = async (set) =>
  (await getDetails(set)).set.metricSummaries.find(({ metric }) => metric === 'trunk').state;
const listOpenIssues = () => services.database.read(({ formIssues }) => formIssues.listOpen());

describe('a set whose every rep leans more than the session’s best set', () => {
  let uprightSet;
  let leaningSet;
  beforeEach(async () => {
    uprightSet = await filmLater(UPRIGHT_SEQUENCE);
    leaningSet = await filmLater(LEANING_SEQUENCE);
  });

  test('names that set as its reference', async () => {
    expect((await getDetails(leaningSet)).referenceSet).toMatchObject({
      set: { id: uprightSet.id },
      setNumber: 1,
    });
  });

  test('counts as flagged in its summary', async () => {
    expect(await getTrunkState(leaningSet)).toBe('flagged');
  });

  test('opens a form issue that no OK set has followed', async () => {
    expect(await listOpenIssues()).toMatchObject([
      { metric: 'trunk', lastFlaggedSetId: leaningSet.id, okSetCount: 0 },
    ]);
  });

  test('does not flag the earlier set', async () => {
    expect((await getDetails(uprightSet)).report.setComparison).toBeNull();
  });

  test('loses its flag and its form issue when the reference is deleted', async () => {
    await deleteSet(services, { setId: uprightSet.id });
    expect((await getDetails(leaningSet)).report.setComparison).toBeNull();
    expect(await listOpenIssues()).toEqual([]);
  });

  test('loses its flag when the reference is corrected to another exercise', async () => {
    const setup = { exerciseId: 'back-squat', cameraAngle: 'side' };
    await services.videoStorage.deleteVideo(uprightSet.videoFileName);
    await analyzeSet(services, { setId: uprightSet.id, setup });
    expect(await getTrunkState(leaningSet)).toBe('ok');
  });

  test('shows the reference’s new weight after an edit', async () => {
    const weight = { value: 72.5, unit: 'kg' };
    await updateSet(services, { setId: uprightSet.id, weight });
    expect((await getDetails(leaningSet)).referenceSet.set.weight).toEqual(weight);
  });

  test('is the previous set of the next one', async () => {
    const nextSet = await filmLater(UPRIGHT_SEQUENCE);
    expect((await getDetails(nextSet)).previousSet.set.id).toBe(leaningSet.id);
  });
});

test('a pending set is a reference', async () => {
  await filmLater(UPRIGHT_SEQUENCE, { film: filmSet });
  expect(await getTrunkState(await filmLater(LEANING_SEQUENCE))).toBe('flagged');
});

test('the next best set becomes the reference when the best is deleted', async () => {
  const sets = [await filmLater(UPRIGHT_SEQUENCE), await filmLater(UPRIGHT_SEQUENCE)];
  const leaningSet = await filmLater(LEANING_SEQUENCE);
  await deleteSet(services, { setId: sets[0].id });
  expect((await getDetails(leaningSet)).referenceSet.set.id).toBe(sets[1].id);
});

test('a set of an earlier session is no reference', async () => {
  await filmLater(UPRIGHT_SEQUENCE);
  const leaningSet = await filmLater(LEANING_SEQUENCE, { delayMs: 24 * 60 * MINUTE_MS });
  expect((await getDetails(leaningSet)).referenceSet).toBeNull();
});

test('a set from another position is neither the reference nor the previous set', async () => {
  await filmLater(editKeypoints(UPRIGHT_SEQUENCE, /./, ({ x, y }) => ({ x: x / 2, y: y / 2 })));
  expect(await getDetails(await filmLater(LEANING_SEQUENCE))).toMatchObject({
    referenceSet: null,
    previousSet: null,
  });
});

test('a set that is flagged against its reference adds one femur sample', async () => {
  await filmLater(UPRIGHT_SEQUENCE);
  await filmLater(LEANING_SEQUENCE);
  expect(await services.database.read(({ state }) => state.get('femurSamples'))).toHaveLength(2);
});
