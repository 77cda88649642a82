import { replaceEqualDeep } from '@tanstack/react-query';

import { createLift, toKg } from '@/test/fixtures/loggedSets';
import { createTestServices } from '@/test/support/createTestServices';
import { readAllRows } from '@/test/support/readAllRows';
import { filmSet } from '@/test/support/setFixtures';
import { listRows, logNextSet, logWorkout } from '@/test/support/workoutFixtures';
import { getSetEntryDefaults } from './getSetEntryDefaults';
import { getTrainingSummary } from './getTrainingSummary';
import { getActiveWorkout } from './getWorkout';
import { getWorkoutSummary } from './getWorkoutSummary';
import { addPlannedSet, editSet, logPlannedSet, removeSet, unlogSet } from './plannedSets';
import {
  addExercises,
  linkSuperset,
  removeExercise,
  reorderExercises,
  replaceExercise,
  updateSessionExercise,
} from './sessionExercises';
import { finishSession, reopenSession, startSession } from './sessions';

const LAST_TIME = {
  'back-squat': [
    { ...createLift(60, 8), type: 'warmUp' },
    createLift(100, 5),
    createLift(100, 5),
    createLift(90, 5),
  ],
  'leg-extension': [createLift(50, 12), createLift(50, 12)],
  'lying-leg-curl': [createLift(40, 12), createLift(40, 10)],
};

let services;
let sessionId;
beforeEach(async () => {
  services = createTestServices();
  const repeatSessionId = await logWorkout(services, LAST_TIME);
  ({ id: sessionId } = await startSession(services, { repeatSessionId }));
});

const listWeights = async (exerciseId) =>
  (await listRows(services, exerciseId)).map(({ weight }) => weight?.value ?? null);
const listExerciseIds = async () =>
  (await getActiveWorkout(services)).exercises.map(({ exerciseId }) => exerciseId);

async function getRestSec() {
  const { restTimer } = (await getActiveWorkout(services)).session;
  return restTimer && (restTimer.endsAtMs - services.clock.getNowMs()) / 1000;
}

describe('a planned set', () => {
  test('has the values of the same set last time', async () => {
    expect(await listRows(services)).toMatchObject(LAST_TIME['back-squat']);
  });

  test('survives a relaunch', async () => {
    const rows = await listRows(services);
    expect(await listRows(services.relaunch())).toEqual(rows);
  });

  test('does not make its session count', async () => {
    expect((await getTrainingSummary(services)).week.sessionCount).toBe(1);
  });

  test('is blank the first time', async () => {
    await addExercises(services, { exerciseIds: ['deadlift'] });
    expect(await listWeights('deadlift')).toEqual([null, null, null]);
  });

  test('cannot be logged while a value is blank', async () => {
    await addExercises(services, { exerciseIds: ['deadlift'] });
    const [row] = await listRows(services, 'deadlift');
    await expect(logPlannedSet(services, { ...row, fields: { repCount: 5 } })).rejects.toThrow(
      'weightReps',
    );
  });

  test('is logged once by a double tap', async () => {
    const [row] = await listRows(services);
    await Promise.all([logPlannedSet(services, row), logPlannedSet(services, row)]);
    expect((await listRows(services)).filter(({ set }) => set)).toHaveLength(1);
  });

  test('is as it was after it is logged and unlogged', async () => {
    const rows = await listRows(services);
    await logPlannedSet(services, rows[1]);
    await unlogSet(services, rows[1]);
    expect(await listRows(services)).toEqual(rows);
  });

  test('is filled by a filmed set', async () => {
    await logNextSet(services);
    await filmSet(services, { exerciseId: 'back-squat', weightKg: 102.5 });
    expect((await listRows(services)).map(({ set }) => set?.status)).toEqual([
      'logged',
      'pending',
      undefined,
      undefined,
    ]);
  });

  test('prefills Set Entry', async () => {
    await logNextSet(services);
    expect(await getSetEntryDefaults(services, { exerciseId: 'back-squat' })).toMatchObject({
      setNumber: 1,
      plannedSet: createLift(100, 5),
    });
  });

  test('is added with the values of the set above', async () => {
    await addPlannedSet(services, { sessionId, exerciseId: 'back-squat' });
    expect(await listWeights()).toEqual([60, 100, 100, 90, 90]);
  });

  test('that is a warm-up is added before the working sets', async () => {
    await addPlannedSet(services, { sessionId, exerciseId: 'back-squat', type: 'warmUp' });
    expect(await listWeights()).toEqual([60, 60, 100, 100, 90]);
  });

  test('can be removed', async () => {
    await removeSet(services, (await listRows(services))[1]);
    expect(await listWeights()).toEqual([60, 100, 90]);
  });
});

test('logging a set changes the identity of its row only', async () => {
  await logNextSet(services);
  const before = await getActiveWorkout(services);
  await logNextSet(services);
  const after = replaceEqualDeep(before, await getActiveWorkout(services));
  const listAllRows = ({ exercises }) => exercises.flatMap(({ rows }) => rows);
  const changedRows = listAllRows(after).filter((row) => !listAllRows(before).includes(row));
  expect(changedRows.map(({ id }) => id)).toEqual([before.nextSetId]);
});

describe('an edit', () => {
  test('carries to later planned sets that had the same value', async () => {
    await editSet(services, { ...(await listRows(services))[1], fields: { weight: toKg(105) } });
    expect(await listWeights()).toEqual([60, 105, 105, 90]);
  });

  test('does not carry to a logged set', async () => {
    const rows = await listRows(services);
    await logPlannedSet(services, rows[2]);
    await editSet(services, { ...rows[1], fields: { weight: toKg(105) } });
    expect(await listWeights()).toEqual([60, 105, 100, 90]);
  });

  test('cannot leave a logged set without a result', async () => {
    await logNextSet(services);
    const [row] = await listRows(services);
    await expect(editSet(services, { ...row, fields: { repCount: null } })).rejects.toThrow(
      'repCount',
    );
  });
});

test('the next set follows the last logged one past a skipped warm-up', async () => {
  const rows = await listRows(services);
  await logPlannedSet(services, rows[1]);
  expect((await getActiveWorkout(services)).nextSetId).toBe(rows[2].id);
});

describe('the rest', () => {
  test('is that of the exercise', async () => {
    await updateSessionExercise(services, {
      sessionId,
      exerciseId: 'back-squat',
      restDurationSec: 180,
    });
    await logNextSet(services);
    expect(await getRestSec()).toBe(180);
  });

  test('does not start before a drop set', async () => {
    const rows = await listRows(services);
    await editSet(services, { ...rows[3], fields: { type: 'drop' } });
    await logPlannedSet(services, rows[2]);
    expect(await getRestSec()).toBeNull();
  });

  test.each([unlogSet, removeSet])('stops after %p of its set', async (undoSet) => {
    await logNextSet(services);
    await logNextSet(services);
    await undoSet(services, (await listRows(services))[1]);
    expect(await getRestSec()).toBeNull();
  });
});

describe('a superset', () => {
  beforeEach(async () => {
    await removeExercise(services, { sessionId, exerciseId: 'back-squat' });
    await linkSuperset(services, { sessionId, exerciseId: 'leg-extension' });
  });

  test('alternates its exercises and rests after each round', async () => {
    const steps = [];
    for (let index = 0; index < 4; index++)
      steps.push([await logNextSet(services), await getRestSec()]);
    expect(steps).toEqual([
      ['leg-extension', null],
      ['lying-leg-curl', 90],
      ['leg-extension', null],
      ['lying-leg-curl', 90],
    ]);
  });

  test('is dissolved when another exercise moves between its two', async () => {
    await addExercises(services, { exerciseIds: ['deadlift'] });
    const exerciseIds = ['leg-extension', 'deadlift', 'lying-leg-curl'];
    await reorderExercises(services, { sessionId, exerciseIds });
    const { exercises } = await getActiveWorkout(services);
    expect(exercises).toMatchObject(
      exerciseIds.map((exerciseId) => ({ exerciseId, supersetId: null })),
    );
  });
});

describe('replacing an exercise', () => {
  const replaceSquat = () =>
    replaceExercise(services, { sessionId, exerciseId: 'back-squat', newExerciseId: 'leg-press' });

  test('keeps its index', async () => {
    await replaceSquat();
    expect(await listExerciseIds()).toEqual(['leg-press', 'leg-extension', 'lying-leg-curl']);
  });

  test('leaves its logged sets with it, and moves the planned ones without their weights', async () => {
    await logNextSet(services);
    await replaceSquat();
    expect([await listWeights(), await listWeights('leg-press')]).toEqual([
      [60],
      [null, null, null],
    ]);
  });
});

test('adding an exercise that the session has adds one set to it', async () => {
  await addExercises(services, { exerciseIds: ['back-squat'] });
  expect(await listWeights()).toEqual([60, 100, 100, 90, 90]);
});

describe('Finish', () => {
  beforeEach(async () => {
    await logNextSet(services);
    await logNextSet(services);
  });

  test('stores no planned set as a set', async () => {
    await finishSession(services);
    const { sets } = await readAllRows(services);
    expect(sets.filter((set) => set.sessionId === sessionId)).toHaveLength(2);
  });

  test('totals the logged sets without warm-ups', async () => {
    await finishSession(services);
    expect(await getWorkoutSummary(services, { sessionId })).toMatchObject({
      setCount: 1,
      volume: 500,
    });
  });

  test('is undone by reopening, with the planned sets', async () => {
    const { exercises } = await getActiveWorkout(services);
    await finishSession(services);
    await reopenSession(services, { sessionId });
    expect((await getActiveWorkout(services)).exercises).toEqual(exercises);
  });
});
