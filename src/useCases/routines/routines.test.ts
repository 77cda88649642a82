import { createLift } from '@/test/fixtures/loggedSets';
import { createTestServices } from '@/test/support/createTestServices';
import { DAY_MS, listRows, logNextSet, logWorkout } from '@/test/support/workoutFixtures';
import { finishSession, startSession } from '../log/sessions';
import { getUpNext } from './getUpNext';
import { listRoutines, saveRoutine, saveSessionAsRoutine } from './routines';

const LEGS = { 'back-squat': [createLift(100, 5), createLift(100, 4)] };
const PUSH = { 'barbell-bench-press': [createLift(70, 6)] };

let services;
beforeEach(() => {
  services = createTestServices();
});

async function createRoutine(name: string, setsByExercise) {
  const sessionId = await logWorkout(services, setsByExercise);
  return saveSessionAsRoutine(services, { sessionId, name });
}

async function completeRoutine({ id }, fields) {
  await startSession(services, { routineId: id });
  await logNextSet(services, fields);
  await finishSession(services);
  services.clock.advance(DAY_MS);
}

describe('a session from a routine', () => {
  test('is prefilled from the same set last time', async () => {
    const routine = await createRoutine('Legs', LEGS);
    await completeRoutine(routine, createLift(102.5, 6));
    await startSession(services, { routineId: routine.id });
    expect(await listRows(services)).toMatchObject([createLift(102.5, 6), createLift(102.5, 4)]);
  });

  test('takes the reps of a routine that was edited since last time', async () => {
    const routine = await createRoutine('Legs', LEGS);
    const [exercise] = routine.exercises;
    const sets = exercise.sets.map((set) => ({ ...set, repCount: 8 }));
    await saveRoutine(services, { ...routine, exercises: [{ ...exercise, sets }] });
    await startSession(services, { routineId: routine.id });
    expect(await listRows(services)).toMatchObject([createLift(100, 8), createLift(100, 8)]);
  });

  test('keeps its own reps when another routine did the exercise last', async () => {
    const heavy = await createRoutine('Heavy', LEGS);
    await createRoutine('Light', { 'back-squat': [createLift(70, 12)] });
    await startSession(services, { routineId: heavy.id });
    expect((await listRows(services))[0].repCount).toBe(5);
  });

  test('is not planned twice by a double tap', async () => {
    const source = { routineId: (await createRoutine('Legs', LEGS)).id };
    await Promise.all([startSession(services, source), startSession(services, source)]);
    expect(await listRows(services)).toHaveLength(2);
  });
});

describe('up next', () => {
  const getUpNextName = async () => (await getUpNext(services)).upNext?.name ?? null;

  test('is null in an empty log', async () => {
    expect(await getUpNextName()).toBeNull();
  });

  test('is the routine done longest ago', async () => {
    const legs = await createRoutine('Lower', LEGS);
    await createRoutine('Push', PUSH);
    await completeRoutine(legs);
    expect(await getUpNextName()).toBe('Push');
  });

  test('is, without routines, the distinct workout done longest ago', async () => {
    for (const workout of [LEGS, PUSH, LEGS]) await logWorkout(services, workout);
    expect(await getUpNextName()).toBe('Chest');
  });

  test('is not a workout from a month before the latest', async () => {
    await logWorkout(services, PUSH);
    services.clock.advance(30 * DAY_MS);
    await logWorkout(services, LEGS);
    expect(await getUpNextName()).toBe('Legs');
  });
});

test('saving a session over a routine replaces its exercises', async () => {
  const { id: routineId } = await createRoutine('Monday', LEGS);
  const sessionId = await logWorkout(services, PUSH);
  await saveSessionAsRoutine(services, { sessionId, name: 'Monday', routineId });
  expect(await listRoutines(services)).toMatchObject([
    { exercises: [{ id: 'barbell-bench-press' }] },
  ]);
});

test('a routine without a name is refused', async () => {
  await expect(saveRoutine(services, { name: ' ', exercises: [] })).rejects.toThrow('name');
});

test('a name with quotes and SQL stays text in queries', async () => {
  const name = `Rob's "legs"'); drop table sets; --`;
  await createRoutine(name, LEGS);
  expect(await listRoutines(services)).toMatchObject([
    { routine: { name }, lastDate: '2027-01-13' },
  ]);
});
