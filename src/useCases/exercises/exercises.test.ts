import { MAX_NOTE_LENGTH } from '@/domain/log/setValues';
import { restoreBackupFile, writeBackupFile } from '@/test/support/backupFixtures';
import { createTestServices } from '@/test/support/createTestServices';
import {
  addCustomExercise,
  addRoutine,
  CUSTOM_EXERCISE_FIELDS,
} from '@/test/support/exerciseFixtures';
import { logSet } from '@/test/support/setFixtures';
import { listRows } from '@/test/support/workoutFixtures';
import { getActiveWorkout } from '../log/getWorkout';
import { addPlannedSet, editSet } from '../log/plannedSets';
import { addExercises, updateSessionExercise } from '../log/sessionExercises';
import { getExerciseRecords } from '../progress/exerciseHistory';
import { listRoutines, saveRoutine } from '../routines/routines';
import {
  getExerciseDetails,
  listExercises,
  mergeExercise,
  setExerciseArchived,
  updateExercise,
} from './exercises';

let services;

beforeEach(() => {
  services = createTestServices();
});

function changeFields(exerciseId, changes) {
  return updateExercise(services, {
    exerciseId,
    fields: { ...CUSTOM_EXERCISE_FIELDS, ...changes },
  });
}

async function addLoggedExercise(fields, weightKg = 60) {
  const { id: exerciseId } = await addCustomExercise(services, fields);
  await logSet(services, { exerciseId, weightKg });
  return exerciseId;
}

describe('createExercise', () => {
  test('adds to the library of the next launch', async () => {
    const exercise = await addCustomExercise(services);
    expect(await listExercises(services.relaunch())).toContainEqual(exercise);
  });

  test('trims the name and keeps the rest of it as text', async () => {
    const { id } = await addCustomExercise(services, { name: `  '); DROP  TABLE sets; 100% ` });
    const { exercise } = await getExerciseDetails(services, { exerciseId: id });
    expect(exercise.name).toBe(`'); DROP TABLE sets; 100%`);
  });

  test.each(['back  SQUAT', 'Pull up'])(
    'rejects %j, the name of a built-in exercise',
    async (name) => {
      await expect(addCustomExercise(services, { name })).rejects.toThrow('another exercise');
    },
  );

  test.each([' ', 'x'.repeat(81)])('rejects a name of the wrong length', async (name) => {
    await expect(addCustomExercise(services, { name })).rejects.toThrow('name must be');
  });

  test('gives a timed exercise no profile', async () => {
    const fields = { loggingMode: 'time', profileId: 'back-squat' };
    expect(await addCustomExercise(services, fields)).toMatchObject({ profileId: null });
  });
});

describe('updateExercise', () => {
  test('keeps the sets of a renamed exercise', async () => {
    const exerciseId = await addLoggedExercise();
    await changeFields(exerciseId, { name: 'SSB squat' });
    expect(await getExerciseDetails(services, { exerciseId })).toMatchObject({
      exercise: { name: 'SSB squat' },
      setCount: 1,
    });
  });

  test('changes the logging mode before the first set', async () => {
    const { id: exerciseId } = await addCustomExercise(services);
    await changeFields(exerciseId, { loggingMode: 'time' });
    const { exercise } = await getExerciseDetails(services, { exerciseId });
    expect(exercise.loggingMode).toBe('time');
  });

  test('clears the planned values of the open session with the logging mode', async () => {
    const { id: exerciseId } = await addCustomExercise(services);
    await addExercises(services, { exerciseIds: [exerciseId] });
    const { session, nextSetId } = await getActiveWorkout(services);
    await editSet(services, { sessionId: session.id, setId: nextSetId, fields: { repCount: 8 } });

    await changeFields(exerciseId, { loggingMode: 'time' });

    expect((await listRows(services, exerciseId))[0].repCount).toBeNull();
  });

  test('clears the targets of a routine with the logging mode', async () => {
    const { id: exerciseId } = await addCustomExercise(services);
    const routine = await addRoutine(services, 'Legs', [exerciseId]);
    const sets = [{ ...routine.exercises[0].sets[0], repCount: 8 }];
    await saveRoutine(services, { ...routine, exercises: [{ ...routine.exercises[0], sets }] });

    await changeFields(exerciseId, { loggingMode: 'time' });

    expect((await listRoutines(services))[0].routine.exercises[0].sets[0].repCount).toBeNull();
  });

  test('rejects another logging mode after the first set', async () => {
    const exerciseId = await addLoggedExercise();
    await expect(changeFields(exerciseId, { loggingMode: 'time' })).rejects.toThrow('has sets');
  });

  test('rejects a built-in exercise', async () => {
    await expect(changeFields('back-squat', {})).rejects.toThrow('custom exercise');
  });
});

test('an archived exercise keeps its sets', async () => {
  const exerciseId = await addLoggedExercise();
  await setExerciseArchived(services, { exerciseId, isArchived: true });
  expect(await getExerciseDetails(services, { exerciseId })).toMatchObject({
    exercise: { isArchived: true },
    setCount: 1,
  });
});

describe('mergeExercise', () => {
  test('gives the target the records of both', async () => {
    await logSet(services, { weightKg: 80 });
    const fromId = await addLoggedExercise({}, 100);
    await mergeExercise(services, { fromId, toId: 'back-squat' });
    const { bests } = await getExerciseRecords(services, { exerciseId: 'back-squat' });
    expect(bests.weight.weight.value).toBe(100);
  });

  test.each([
    ['source', (fromId) => [fromId, fromId, 'back-squat', 'back-squat']],
    ['target', (fromId) => ['back-squat', 'back-squat', fromId, fromId]],
  ])('keeps the set order of a workout that starts with the %s', async (_, listExerciseIds) => {
    const { id: fromId } = await addCustomExercise(services);
    for (const [index, exerciseId] of listExerciseIds(fromId).entries()) {
      await logSet(services, { exerciseId, repCount: index + 1 });
    }
    await mergeExercise(services, { fromId, toId: 'back-squat' });
    expect((await listRows(services)).map(({ repCount }) => repCount)).toEqual([1, 2, 3, 4]);
  });

  test('keeps a planned set after the logged sets of its exercise', async () => {
    await logSet(services, { repCount: 1 });
    await logSet(services, { repCount: 2 });
    const { id: fromId } = await addCustomExercise(services);
    const { sessionId } = await logSet(services, { exerciseId: fromId, repCount: 3 });
    await addPlannedSet(services, { sessionId, exerciseId: fromId });
    await mergeExercise(services, { fromId, toId: 'back-squat' });
    expect((await listRows(services)).findIndex(({ set }) => !set)).toBe(3);
  });

  test('joins two notes of the maximum length into one that a backup can restore', async () => {
    const fromId = await addLoggedExercise();
    const { sessionId } = await logSet(services);
    const note = 'x'.repeat(MAX_NOTE_LENGTH);
    for (const exerciseId of [fromId, 'back-squat']) {
      await updateSessionExercise(services, { sessionId, exerciseId, note });
    }
    await mergeExercise(services, { fromId, toId: 'back-squat' });
    const filePath = await writeBackupFile(services);
    await expect(restoreBackupFile(createTestServices(), filePath)).resolves.toBeUndefined();
  });

  test('deletes the source', async () => {
    const fromId = await addLoggedExercise();
    await mergeExercise(services, { fromId, toId: 'back-squat' });
    expect(await getExerciseDetails(services, { exerciseId: fromId })).toBeNull();
  });

  test('replaces the source in routines', async () => {
    const { id: fromId } = await addCustomExercise(services);
    await addRoutine(services, 'Legs', [fromId, 'leg-press']);
    await mergeExercise(services, { fromId, toId: 'back-squat' });
    const [{ exercises }] = await listRoutines(services);
    expect(exercises.map(({ id }) => id)).toEqual(['back-squat', 'leg-press']);
  });

  test.each([
    ['assisted', 'pull-up'],
    ['weightReps', 'plank'],
  ])('rejects %s sets for %s, which would misread them', async (loggingMode, toId) => {
    const fromId = await addLoggedExercise({ loggingMode });
    await expect(mergeExercise(services, { fromId, toId })).rejects.toThrow('toId must be');
  });
});
