import * as fc from 'fast-check';

import { compareSetTimes } from '@/domain/log/workoutSet';
import { replayRecords } from '@/domain/progress/records';
import { getWorkoutSummary } from '@/useCases/log/getWorkoutSummary';
import { moveExerciseHistory } from '@/useCases/log/moveExerciseHistory';
import { addExercises } from '@/useCases/log/sessionExercises';
import { updateSession } from '@/useCases/log/sessions';
import { deleteSet, saveSet, updateSet } from '@/useCases/log/sets';
import { getExerciseHistory, getExerciseRecords } from '@/useCases/progress/exerciseHistory';
import { createLift, createSessionSets, toKg } from '../fixtures/loggedSets';
import { createTestServices } from '../support/createTestServices';
import { readAllRows } from '../support/readAllRows';
import { DAY_MS, listRows, logNextSet, logWorkout } from '../support/workoutFixtures';

const SQUAT = { exerciseId: 'back-squat' };

let services;
beforeEach(() => {
  services = createTestServices();
});

const logSquat = (weightKg: number) =>
  logWorkout(services, { 'back-squat': [createLift(weightKg, 5)] });
const getHeaviest = async () => (await getExerciseRecords(services, SQUAT)).bests.weight;
const listRecords = async (sessionId: string) =>
  (await getWorkoutSummary(services, { sessionId })).records;

test('a record is marked on its row as it is logged', async () => {
  await logSquat(100);
  await addExercises(services, { exerciseIds: ['back-squat'] });
  await logNextSet(services, { weight: toKg(102.5) });
  expect((await listRows(services))[0].records[0]).toMatchObject({
    kind: 'weight',
    previous: createLift(100, 5),
  });
});

test('correcting a mistyped weight gives a later workout its record', async () => {
  await logSquat(600);
  const sessionId = await logSquat(62.5);
  await updateSet(services, { setId: (await getHeaviest()).id, weight: toKg(60) });
  expect(await listRecords(sessionId)).toMatchObject([{ mark: { previous: createLift(60, 5) } }]);
});

test('deleting a record restores the one before', async () => {
  for (const weightKg of [100, 110]) await logSquat(weightKg);
  await deleteSet(services, { setId: (await getHeaviest()).id });
  expect(await getHeaviest()).toMatchObject(createLift(100, 5));
});

test('a heavier set on an earlier day takes a record away', async () => {
  await logSquat(100);
  const sessionId = await logSquat(105);
  await saveSet(services, { ...SQUAT, ...createLift(120, 5), date: '2027-01-05' });
  expect(await listRecords(sessionId)).toEqual([]);
});

test('a staged write gives the records of sets that it flushes out of order', async () => {
  const sets = createSessionSets([100, 120, 110].map((weightKg) => [createLift(weightKg, 5)]));
  await services.database.writeStaged(async (repositories, flushRows) => {
    for (const set of sets.toReversed()) {
      repositories.sets.insert(set);
      await flushRows();
    }
  });
  expect((await readAllRows(services)).records).toEqual(replayRecords(sets, 'weightReps'));
});

test('an exercise’s history lists its latest sessions first, and says that there are more', async () => {
  for (const weightKg of [100, 105, 110]) await logSquat(weightKg);
  expect(await getExerciseHistory(services, { ...SQUAT, sessionCount: 2 })).toMatchObject({
    sessions: [{ rows: [createLift(110, 5)] }, { rows: [createLift(105, 5)] }],
    hasMore: true,
  });
});

describe('after any additions, edits, deletions, moves and merges', () => {
  const EXERCISE_IDS = ['back-squat', 'leg-press'];
  const stepArbitrary = fc.record({
    action: fc.constantFrom('add', 'add', 'add', 'edit', 'warmUp', 'delete', 'move', 'merge'),
    exerciseId: fc.constantFrom(...EXERCISE_IDS),
    lift: fc.tuple(fc.integer({ min: 8, max: 12 }), fc.integer({ min: 3, max: 6 })),
    index: fc.nat(8),
  });

  async function applyStep(log, { action, exerciseId, lift, index }) {
    const values = createLift(lift[0] * 10, lift[1]);
    const sets = await log.database.read((repositories) =>
      repositories.sets.listByExercise(exerciseId),
    );
    const set = sets[index % sets.length];
    const nowMs = log.clock.getNowMs();
    if (!set || action === 'add') {
      return saveSet(log, { exerciseId, ...values, date: `2027-01-0${index + 1}` });
    }
    if (action === 'edit') return updateSet(log, { setId: set.id, ...values });
    if (action === 'warmUp') return updateSet(log, { setId: set.id, type: 'warmUp' });
    if (action === 'delete') return deleteSet(log, { setId: set.id });
    if (action === 'move') {
      const schedule = { startedAtMs: nowMs - index * DAY_MS, durationMs: 0 };
      return updateSession(log, { sessionId: set.sessionId, schedule });
    }
    const toId = EXERCISE_IDS.find((id) => id !== exerciseId);
    return log.database.write((repositories) =>
      moveExerciseHistory(repositories, { fromId: exerciseId, toId, nowMs }),
    );
  }

  test('the stored records and usage equal those computed from the sets', async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 15, maxLength: 25 }),
      async (steps) => {
        const log = createTestServices();
        for (const step of steps) await applyStep(log, step);
        const rows = await readAllRows(log);
        const setLists = EXERCISE_IDS.map((id) =>
          rows.sets.filter(({ exerciseId }) => exerciseId === id).sort(compareSetTimes),
        ).filter((sets) => sets.length > 0);
        expect(rows.records.sort(compareSetTimes)).toEqual(
          setLists.flatMap((sets) => replayRecords(sets, 'weightReps')).sort(compareSetTimes),
        );
        expect(rows.exercise_usage).toEqual(
          setLists.map((sets) => ({
            id: sets[0].exerciseId,
            lastSetAtMs: sets.at(-1).performedAtMs,
          })),
        );
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});
