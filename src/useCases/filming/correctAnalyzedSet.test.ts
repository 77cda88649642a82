import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { createTestServices } from '@/test/support/createTestServices';
import { chargeAnalyses, filmAnalyzedSet, logSet } from '@/test/support/setFixtures';
import { listRows, MINUTE_MS } from '@/test/support/workoutFixtures';
import { getAllowance } from '../subscription/subscription';
import { analyzeSet } from './analyzeSet';
import { getSetDetails } from './getSetDetails';
import { deleteSetVideo } from './storage';

const SEQUENCE = createSquatSequence({ repCount: 3, faults: [{ repIndex: 2, trunkLeanDeg: 20 }] });

let services;
let setId;
beforeEach(async () => {
  services = createTestServices();
  setId = (await filmAnalyzedSet(services, { sequence: SEQUENCE })).id;
  await deleteSetVideo(services, { setId });
});

const correctSet = (exerciseId, cameraAngle = 'side') =>
  analyzeSet(services, { setId, setup: { exerciseId, cameraAngle } });

test('moves the set and its form issue to the corrected exercise', async () => {
  await correctSet('back-squat');
  expect((await getSetDetails(services, { setId })).set).toMatchObject({
    exerciseId: 'back-squat',
    profileId: 'back-squat',
    status: 'analysed',
  });
  expect(await services.database.read(({ formIssues }) => formIssues.listOpen())).toMatchObject([
    { exerciseId: 'back-squat' },
  ]);
});

test('numbers the set after the earlier sets of the corrected exercise', async () => {
  services.clock.advance(MINUTE_MS);
  await logSet(services);
  await logSet(services);
  await logSet(services);
  services.clock.advance(MINUTE_MS);
  setId = (await filmAnalyzedSet(services, { sequence: SEQUENCE })).id;
  await deleteSetVideo(services, { setId });
  await correctSet('back-squat');
  expect((await listRows(services)).findIndex(({ id }) => id === setId)).toBe(3);
});

test('uses no analysis', async () => {
  await correctSet('back-squat');
  expect((await getAllowance(services)).usedCount).toBe(1);
});

test('works when no analysis is left', async () => {
  await chargeAnalyses(services, 5);
  expect(await correctSet('back-squat')).toEqual({ outcome: 'analysed' });
});

test('counts as an edit, so that a restore does not undo it', async () => {
  const { set } = await getSetDetails(services, { setId });
  await correctSet('back-squat');
  expect((await getSetDetails(services, { setId })).set.modifiedAtMs).toBeGreaterThan(
    set.modifiedAtMs,
  );
});

test.each([
  ['notCorrected', 'lateral-raise', 'side'],
  ['wrongAngle', 'back-squat', 'front'],
])('leaves the set and its report unchanged after %s', async (outcome, exerciseId, cameraAngle) => {
  const details = await getSetDetails(services, { setId });
  expect(await correctSet(exerciseId, cameraAngle)).toMatchObject({ outcome });
  expect(await getSetDetails(services, { setId })).toEqual(details);
});
