import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getExerciseDetails, listExercises } from '@/useCases/exercises/exercises';
import { getActiveWorkout } from '@/useCases/log/getWorkout';
import { listRoutines } from '@/useCases/routines/routines';
import { createTestServices } from '../support/createTestServices';
import { addCustomExercise, addRoutine } from '../support/exerciseFixtures';
import { pickExercise, pickExercises, searchLibrary } from '../support/exercisePicker';
import { pressControl, renderApp } from '../support/renderApp';
import { filmSet, logSet } from '../support/setFixtures';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const findTraining = () => screen.findByRole('heading', { name: 'Training' });

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens `path` over the Training tab. */
async function openRoute(path: string, services = createTestServices()) {
  await renderApp({ services });
  act(() => router.push(path));
  return services;
}

async function readActivePlans(services) {
  await findButton('Finish');
  return (await getActiveWorkout(services)).exercises;
}

const listIds = (plans) => plans.map(({ exerciseId }) => exerciseId);

describe('the library', () => {
  test('adds a superset to the session in the order of selection', async () => {
    const services = await openRoute('/exercises');
    await pickExercises(['Plank', 'Assisted pull-up'], { isSuperset: true });

    expect(await readActivePlans(services)).toMatchObject([
      { exerciseId: 'plank', supersetId: 'plank' },
      { exerciseId: 'assisted-pull-up', supersetId: 'plank' },
    ]);
  });

  test('renumbers the selection when an exercise leaves it', async () => {
    await renderApp({ path: '/exercises' });
    await pressControl('Add Push-up');
    await pressControl('Add Pull-up');
    await pressControl('Remove Push-up, number 1');

    expect(await findButton('Remove Pull-up, number 1')).toBeOnTheScreen();
  });

  test('offers a logged exercise as recent', async () => {
    const services = createTestServices();
    await logSet(services, { exerciseId: 'leg-press' });
    await renderApp({ path: '/exercises', services });

    expect(await findButton('Recent: Add Leg press')).toBeOnTheScreen();
  });

  test('combines its filters', async () => {
    await renderApp({ path: '/exercises' });
    await pressControl('Area: any');
    await pressControl('Glutes', 'radio');
    await pressControl('Equipment: any');
    await pressControl('Kettlebell', 'radio');

    expect(await screen.findByText('1 exercise')).toBeOnTheScreen();
    expect(await findButton('Add Kettlebell swing')).toBeOnTheScreen();
  });

  test('offers to clear a filter that hides every match', async () => {
    await renderApp({ path: '/exercises' });
    await pressControl('Form check', 'checkbox');
    await searchLibrary('burpee');
    await pressControl('Clear filters');

    expect(await findButton('Add Burpee')).toBeOnTheScreen();
  });

  test('creates an exercise from a search with no match, and adds it after the selection', async () => {
    const services = await openRoute('/exercises');
    await pressControl('Add Pull-up');
    await searchLibrary('safety bar squat');
    await pressControl('Create “safety bar squat”');
    await pressControl('Quads', 'radio');
    await pressControl('Barbell', 'radio');
    await pressControl('Analyse as Back squat', 'switch');
    await pressControl('Create and add');

    expect((await readActivePlans(services)).map(({ exercise }) => exercise)).toMatchObject([
      { id: 'pull-up' },
      { name: 'Safety bar squat', area: 'quads', equipment: 'barbell', profileId: 'back-squat' },
    ]);
  });
});

describe('a custom exercise', () => {
  async function openMenu(fields = {}) {
    const services = createTestServices();
    const { id: exerciseId } = await addCustomExercise(services, fields);
    await logSet(services, { exerciseId, weightKg: 70 });
    await openRoute(`/exercises/${exerciseId}`, services);
    await pressControl('Exercise options');
    return { services, exerciseId };
  }

  test('is not saved under a name that the library has', async () => {
    await renderApp({ path: '/exercise-editor' });
    await typeText('Name', 'pull up');
    await pressControl('Create');

    expect(await screen.findByText(/“Pull-up” is already in the library/)).toBeOnTheScreen();
  });

  test('can borrow any profile through the library', async () => {
    const services = await openRoute('/exercise-editor');
    await typeText('Name', 'Gironda');
    await pressControl(/^Analyse as…/);
    await pressControl('Pull-up');
    await pressControl('Create');
    await findButton('Film a set');

    expect((await listExercises(services)).at(-1)).toMatchObject({
      name: 'Gironda',
      profileId: 'pull-up',
    });
  });

  test('is renamed, with its logging mode locked by its sets', async () => {
    await openMenu();
    await pressControl('Rename or edit');
    await typeText('Name', 'SSB squat');
    expect(screen.queryByRole('radio', { name: 'Time' })).not.toBeOnTheScreen();
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'SSB squat' })).toBeOnTheScreen();
  });

  test('is archived and restored', async () => {
    await openMenu();
    await pressControl(/^Archive/);
    await pressControl('Restore');

    expect(await findButton('Log a set')).toBeOnTheScreen();
  });

  test('is merged after a question, and its page becomes that of the target', async () => {
    const { services } = await openMenu();
    await pressControl(/^Merge into/);
    await pickExercise('Front squat');
    await screen.findByText(/^1 set will move to Front squat/);
    await pressControl('Merge');

    expect(await screen.findByRole('heading', { name: 'Front squat' })).toBeOnTheScreen();
    expect(await getExerciseDetails(services, { exerciseId: 'front-squat' })).toMatchObject({
      setCount: 1,
    });
  });

  test('has a Framing Guide when it borrows a profile', async () => {
    const services = createTestServices();
    const { id } = await addCustomExercise(services, { profileId: 'barbell-bench-press' });
    await renderApp({ path: `/framing?exerciseId=${id}`, services });

    expect(await screen.findByText('Safety bar squat')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Foot end' })).toBeOnTheScreen();
  });
});

describe('the exercise page', () => {
  test('offers no filming for a log-only exercise', async () => {
    await renderApp({ path: '/exercises/plank' });

    expect(await screen.findByText('No sets yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Film a set' })).not.toBeOnTheScreen();
  });

  test('opens the workout of a record', async () => {
    const services = createTestServices();
    await logSet(services, { weightKg: 100, date: '2026-12-30' });
    await logSet(services, { weightKg: 90 });
    await openRoute('/exercises/back-squat', services);
    await pressControl('Records', 'radio');
    await pressControl('Heaviest');

    expect(await findButton('Wednesday 30 December 2026, trained')).toBeSelected();
  });

  test('lists earlier workouts on request', async () => {
    const services = createTestServices();
    for (let day = 10; day <= 20; day++) await logSet(services, { date: `2026-12-${day}` });
    await renderApp({ path: '/exercises/back-squat', services });
    await pressControl('History', 'radio');
    await pressControl('Show earlier workouts');

    expect(await findButton('Thursday 10 December 2026')).toBeOnTheScreen();
  });
});

test('the Framing Guide keeps the last angle after a set that was not filmed', async () => {
  const services = createTestServices();
  await filmSet(services, { cameraAngle: 'front' });
  services.clock.advance(60_000);
  await logSet(services, { exerciseId: 'bodyweight-squat' });
  await renderApp({ path: '/framing?exerciseId=bodyweight-squat', services });

  expect(await screen.findByRole('radio', { name: 'Front', checked: true })).toBeOnTheScreen();
});

describe('the routine editor', () => {
  async function openLegs() {
    const services = createTestServices();
    const { id } = await addRoutine(services, 'Legs', ['back-squat', 'leg-press', 'plank']);
    return openRoute(`/routine?routineId=${id}`, services);
  }

  async function saveAndReadPlans(services) {
    await pressControl('Save');
    await findTraining();
    return (await listRoutines(services))[0].routine.exercises;
  }

  test('creates a routine that Training then starts', async () => {
    const { services } = await renderApp();
    await pressControl('Plan a routine');
    await typeText('Routine name', 'Pull');
    await pressControl('Add exercise');
    await pickExercises(['Barbell row', 'Face pull']);
    await pressControl('Increase warm-ups');
    await pressControl('Increase reps');
    await pressControl('Save');
    await pressControl('Start Pull');

    const [row, facePull] = await readActivePlans(services);
    expect(row.rows.map(({ repCount }) => repCount)).toEqual([null, 8, 8, 8]);
    expect(facePull.exerciseId).toBe('face-pull');
  });

  test('selects an exercise from its page', async () => {
    await openLegs();
    await pressControl('Add exercise');
    await pickExercise('Lunge');
    await pressControl('Select');
    await pressControl('Add 1');

    expect(await findButton('Reorder Lunge')).toBeOnTheScreen();
  });

  test('moves an exercise by an accessibility action', async () => {
    const services = await openLegs();
    fireEvent(await findButton('Reorder Plank'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });

    expect(listIds(await saveAndReadPlans(services))).toEqual(['back-squat', 'plank', 'leg-press']);
  });

  test('links an exercise to the next', async () => {
    const services = await openLegs();
    await pressControl(/^Leg press/);
    await pressControl('Superset with the next exercise');

    const plans = await saveAndReadPlans(services);
    expect(plans.map(({ supersetId }) => supersetId)).toEqual([null, 'leg-press', 'leg-press']);
  });

  test('drops the rep target when a timed exercise replaces one', async () => {
    const services = await openLegs();
    await pressControl(/^Leg press/);
    await pressControl('Increase reps');
    await pressControl('Options for Leg press');
    await pressControl('Replace exercise');
    await pickExercise('Wall sit');

    const [, plan] = await saveAndReadPlans(services);
    expect(plan.exerciseId).toBe('wall-sit');
    expect(plan.sets.map(({ repCount }) => repCount)).toEqual([null, null, null]);
  });

  test('asks for a name', async () => {
    await openLegs();
    await typeText('Routine name', ' ');
    await pressControl('Save');

    expect(await screen.findByText('Give the routine a name.')).toBeOnTheScreen();
  });

  test('asks before it discards changes', async () => {
    await openLegs();
    await typeText('Routine name', 'Lower');
    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Routine name')).toHaveDisplayValue('Lower');
  });

  test('deletes the routine after a question', async () => {
    await openLegs();
    await pressControl('Delete routine');
    await pressControl('Delete');

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });
});

describe('Up next', () => {
  async function renderRoutines() {
    const services = createTestServices();
    await addRoutine(services, 'Push', ['barbell-bench-press']);
    services.clock.advance(1000);
    await addRoutine(services, 'Pull', ['pull-up']);
    await renderApp({ services });
    await findButton('Start Push');
    return services;
  }

  test('starts the routine chosen under Change', async () => {
    const services = await renderRoutines();
    await pressControl('Change workout');
    await pressControl(/^Pull/, 'radio');
    await pressControl('Start Pull');

    expect(listIds(await readActivePlans(services))).toEqual(['pull-up']);
  });

  test('opens the library for an empty workout', async () => {
    await renderRoutines();
    await pressControl('Change workout');
    await pressControl('Empty workout');

    expect(await screen.findByLabelText('Search exercises')).toBeOnTheScreen();
  });

  test('gives way to Resume during a session', async () => {
    await renderRoutines();
    await pressControl('Start Push');
    await pressControl('Minimise');
    await findButton('Resume session');

    await waitFor(() => expect(screen.queryByText('Up next')).not.toBeOnTheScreen());
  });

  test('repeats a past workout when there is no routine', async () => {
    const services = createTestServices();
    await logSet(services, { weightKg: 80, date: '2027-01-11' });
    await renderApp({ services });
    await pressControl('Start Legs');

    expect(await readActivePlans(services)).toMatchObject([
      { exerciseId: 'back-squat', rows: [{ weight: { value: 80 }, set: null }] },
    ]);
  });
});
