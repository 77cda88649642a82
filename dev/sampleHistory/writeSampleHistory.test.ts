import { SET_STATUSES } from '@/domain/log/workoutSet';
import { createTestServices } from '@/test/support/createTestServices';
import { readAllRows } from '@/test/support/readAllRows';
import { getTrainingSummary } from '@/useCases/log/getTrainingSummary';
import { getProgressOverview } from '@/useCases/progress/progress';
import { countSets } from '@/useCases/transfer/forEachSession';
import { writeSampleHistory } from './writeSampleHistory';

const services = createTestServices();
beforeAll(() => writeSampleHistory(services));

test('has sets of every status', async () => {
  const { sets } = await readAllRows(services);
  expect(new Set(sets.map((set) => set.status))).toEqual(new Set(SET_STATUSES));
});

test('gives the Training tab a streak, a focus and two free analyses', async () => {
  expect(await getTrainingSummary(services)).toMatchObject({
    streakWeekCount: 8,
    focus: { issue: { exerciseId: 'back-squat', metric: 'trunk' } },
    allowance: { isPro: false, remainingCount: 2 },
  });
});

test('resolves a form issue of each filmed exercise', async () => {
  const { resolvedIssues } = await getProgressOverview(services);
  expect(resolvedIssues.map((issue) => issue.id)).toEqual(
    expect.arrayContaining(['back-squat.depth', 'barbell-bench-press.symmetry', 'pull-up.tempo']),
  );
});

test('adds nothing when it is written again', async () => {
  const setCount = await countSets(services);
  await writeSampleHistory(services);
  expect(await countSets(services)).toBe(setCount);
});
