import { ANALYSIS_VERSION } from '@/analysis/setReport';
import { summarizeReport } from '@/domain/log/workoutSet';
import { getSetAnswer } from '@/reportText/setAnswer';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { editKeypoints } from '@/test/fixtures/sequenceEdits';
import { createTestServices } from '@/test/support/createTestServices';
import { chargeAnalyses, filmOutdatedSet } from '@/test/support/setFixtures';
import { deleteSet } from '../log/sets';
import { getAllowance } from '../subscription/subscription';
import { getSetDetails } from './getSetDetails';
import { findOutdatedSetId, recomputeReport } from './recomputeReports';

const LEANING_SEQUENCE = createSquatSequence({
  repCount: 3,
  faults: [{ repIndex: 2, trunkLeanDeg: 20 }],
});

let services;
beforeEach(() => {
  services = createTestServices();
});

async function recomputeSet({ id: setId }) {
  await recomputeReport(services, { setId });
  return getSetDetails(services, { setId });
}

const listOpenIssues = () => services.database.read(({ formIssues }) => formIssues.listOpen());

test('replaces the report and the set’s summaries', async () => {
  const { set, report } = await recomputeSet(await filmOutdatedSet(services, LEANING_SEQUENCE));
  expect(report).toMatchObject({ analysisVersion: ANALYSIS_VERSION, headlineMetric: 'trunk' });
  expect(set).toMatchObject(summarizeReport(report));
});

test('replaces the old report’s form issue with the new one’s', async () => {
  const set = await filmOutdatedSet(services, LEANING_SEQUENCE);
  expect(await listOpenIssues()).toMatchObject([{ metric: 'depth' }]);
  await recomputeSet(set);
  expect(await listOpenIssues()).toMatchObject([{ metric: 'trunk' }]);
});

test('is free, also when no analysis is left', async () => {
  const set = await filmOutdatedSet(services, LEANING_SEQUENCE);
  await chargeAnalyses(services, 6);
  expect((await recomputeSet(set)).report.analysisVersion).toBe(ANALYSIS_VERSION);
  expect((await getAllowance(services)).usedCount).toBe(6);
});

test('compares two outdated sets whichever is recomputed first', async () => {
  const faults = [0, 1, 2].map((repIndex) => ({ repIndex, trunkLeanDeg: 14 }));
  const uprightSet = await filmOutdatedSet(services, createSquatSequence({ repCount: 3 }));
  services.clock.advance(180_000);
  const leaningSet = await filmOutdatedSet(services, createSquatSequence({ repCount: 3, faults }));
  await recomputeSet(leaningSet);
  await recomputeSet(uprightSet);
  expect((await getSetDetails(services, { setId: leaningSet.id })).referenceSet.set.id).toBe(
    uprightSet.id,
  );
});

describe('the set stays analysed', () => {
  test('with its old report when it has no keypoints, and is not tried again', async () => {
    const set = await filmOutdatedSet(services, LEANING_SEQUENCE);
    await services.database.write(async ({ keypoints }) => keypoints.delete(set.id));
    expect(await recomputeSet(set)).toMatchObject({
      set: { status: 'analysed' },
      report: { analysisVersion: 1, headlineMetric: 'depth' },
    });
    expect(await findOutdatedSetId(services)).toBeNull();
  });

  test('with its old report when the new analysis finds no reps', async () => {
    const set = await filmOutdatedSet(services, createSquatSequence({ repCount: 0 }));
    expect(await recomputeSet(set)).toMatchObject({
      set: { status: 'analysed' },
      report: { analysisVersion: 1 },
    });
  });

  test('and no longer reassures when the new analysis sees too little', async () => {
    const sequence = editKeypoints(createSquatSequence({ repCount: 3 }), /Shoulder|Knee/, () => ({
      confidence: 0.4,
    }));
    const { set, report } = await recomputeSet(await filmOutdatedSet(services, sequence));
    expect(set).toMatchObject({ status: 'analysed', failureReason: null });
    expect(getSetAnswer(report, set).headline).toBe('Too little was seen to compare');
  });
});

test('a set that is deleted during the analysis is not stored again', async () => {
  const { id: setId } = await filmOutdatedSet(services, LEANING_SEQUENCE);
  await Promise.all([recomputeReport(services, { setId }), deleteSet(services, { setId })]);
  expect(await services.database.read(({ reports }) => reports.find(setId))).toBeNull();
});

describe('findOutdatedSetId', () => {
  let setIds;
  beforeEach(async () => {
    const firstSet = await filmOutdatedSet(services, LEANING_SEQUENCE);
    services.clock.advance(180_000);
    setIds = [firstSet.id, (await filmOutdatedSet(services, LEANING_SEQUENCE)).id];
  });

  test('returns the latest set that is left', async () => {
    expect(await findOutdatedSetId(services)).toBe(setIds[1]);
    await recomputeReport(services, { setId: setIds[1] });
    expect(await findOutdatedSetId(services)).toBe(setIds[0]);
  });

  test('prefers preferredSetId', async () => {
    expect(await findOutdatedSetId(services, { preferredSetId: setIds[0] })).toBe(setIds[0]);
  });
});
