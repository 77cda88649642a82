import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getActiveWorkout } from '@/useCases/log/getWorkout';
import { addExercises } from '@/useCases/log/sessionExercises';
import { listRoutines } from '@/useCases/routines/routines';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createLift } from '../fixtures/loggedSets';
import { createTestServices } from '../support/createTestServices';
import { pickExercise } from '../support/exercisePicker';
import { pressControl, renderApp } from '../support/renderApp';
import { filmAnalyzedSet, filmSet, logSet } from '../support/setFixtures';
import { DAY_MS, logWorkout, MINUTE_MS } from '../support/workoutFixtures';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

const createLeaningSequence = () =>
  createSquatSequence({ repCount: 3, faults: [{ repIndex: 2, trunkLeanDeg: 20 }] });

let services;
beforeEach(() => {
  services = createTestServices();
});

describe('History', () => {
  /** Shows a workout of Wednesday 13 January, on the day after. */
  async function renderLegWorkout() {
    await logWorkout(services, {
      'back-squat': [
        { ...createLift(60, 8), type: 'warmUp' },
        createLift(100, 5),
        createLift(100, 4),
      ],
      'leg-extension': [createLift(50, 12)],
    });
    await renderApp({ path: '/history', services });
  }

  async function editWorkout(textsByLabel: Record<string, string>) {
    for (const name of ['More for Legs', /^Edit workout/]) await pressControl(name);
    for (const [label, text] of Object.entries(textsByLabel)) {
      fireEvent.changeText(await screen.findByLabelText(label), text);
    }
  }

  test('shows today for a date that does not exist', async () => {
    await renderApp({ path: '/history?date=2026-02-31' });

    expect(await findButton('Wednesday 13 January, today')).toBeSelected();
  });

  test('totals a workout without its warm-ups', async () => {
    await renderLegWorkout();

    expect(await screen.findByText('4 min · 3 sets · 1,500 kg')).toBeOnTheScreen();
  });

  test('lists an exercise’s sets when it is pressed', async () => {
    await renderLegWorkout();

    await pressControl(/100 kg × 5, 4/);

    expect(await findButton(/^Back squat, warm-up 1, 60 kg × 8/)).toBeOnTheScreen();
  });

  test('offers Analyse for a pending set of a collapsed exercise', async () => {
    await logSet(services);
    await filmSet(services);
    await renderApp({ path: '/history', services });

    expect(await findButton('Analyse')).toBeOnTheScreen();
  });

  test('starts a prefilled session from Repeat', async () => {
    await renderLegWorkout();

    await pressControl('Repeat');

    await findButton('Finish');
    expect(await getActiveWorkout(services)).toMatchObject({ plannedSetCount: 3 });
  });

  test('refuses Repeat while another workout is in progress', async () => {
    await logWorkout(services, { 'back-squat': [createLift(100, 5)] });
    await addExercises(services, { exerciseIds: ['dips'] });
    await renderApp({ path: '/history', services });

    await pressControl('Repeat');

    expect(await screen.findByText('A workout is in progress')).toBeOnTheScreen();
  });

  test('renames a workout', async () => {
    await renderLegWorkout();
    await editWorkout({ Name: 'Heavy legs' });

    await pressControl('Save changes');

    expect(await screen.findByRole('heading', { name: 'Heavy legs' })).toBeOnTheScreen();
  });

  test('follows a workout to the day that it is moved to', async () => {
    await renderLegWorkout();
    await editWorkout({ 'Length, min': '55' });

    await pressControl(/Change the day/);
    // The screen's own calendar, behind the sheet, has the same day.
    const listDays = () => screen.getAllByRole('button', { name: 'Tuesday 5 January' });
    await waitFor(() => expect(listDays()).toHaveLength(2));

    fireEvent.press(listDays()[1]);
    await pressControl('Save changes');

    expect(await findButton('Tuesday 5 January, trained')).toBeSelected();
    expect(await screen.findByText(/^55 min/)).toBeOnTheScreen();
  });

  test('refuses a start time that does not exist', async () => {
    await renderLegWorkout();
    await editWorkout({ 'Start hour': '25' });

    await pressControl('Save changes');

    expect(await screen.findByText('Enter a start time from 00:00 to 23:59.')).toBeOnTheScreen();
  });

  test('saves a workout as a routine', async () => {
    await renderLegWorkout();

    for (const name of ['More for Legs', 'Save as routine', 'Save routine'])
      await pressControl(name);

    await screen.findAllByText(/^Legs is saved/);
    expect(await listRoutines(services)).toMatchObject([{ setCount: 3 }]);
  });

  test('deletes a workout and stays on its day', async () => {
    await renderLegWorkout();

    for (const name of ['More for Legs', 'Delete this workout', 'Delete workout'])
      await pressControl(name);

    expect(await findButton('Wednesday 13 January')).toBeSelected();
  });

  test('marks a rest day as trained after Add workout', async () => {
    await logSet(services, { date: '2027-01-04' });
    await renderApp({ path: '/history?date=2027-01-05', services });

    await pressControl('Add workout');
    await pickExercise('Back squat');
    await pressControl('Save set');

    expect(await findButton('Tuesday 5 January, trained')).toBeOnTheScreen();
  });

  test('opens a workout that is dated tomorrow after a flight west', async () => {
    await logWorkout(services, { 'back-squat': [createLift(100, 5)] });
    services.clock.advance(-2 * DAY_MS);
    await renderApp({ path: '/history?date=2027-01-12', services });

    await pressControl('Wednesday 13 January, trained');

    expect(await findButton(/^Back squat, set 1/)).toBeOnTheScreen();
  });

  test('keeps a set whose deletion fails', async () => {
    await logSet(services);
    await renderApp({ path: '/history', services });
    fireEvent(await findButton(/^Back squat, set 1/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    services.databaseFaults.failWrites();
    await pressControl('Delete set');
    await screen.findAllByText(/The set could not be deleted/);
    await pressControl('Keep it');

    expect(await findButton(/^Back squat, set 1/)).toBeOnTheScreen();
  });
});

describe('Progress', () => {
  async function filmSquats(options: object[]) {
    for (const fields of options) {
      await filmAnalyzedSet(services, fields);
      services.clock.advance(MINUTE_MS);
    }
    await renderApp({ path: '/progress', services });
  }

  test('opens on the estimated 1RM and its change', async () => {
    await logSet(services, { weightKg: 95, date: '2026-11-10' });
    await logSet(services, { weightKg: 110 });
    await renderApp({ path: '/progress', services });

    const name = 'Estimated 1RM chart of 2 days. Latest 128 kg. Up from 111 kg in November';
    expect(await screen.findByLabelText(name)).toBeOnTheScreen();
  });

  test('opens the set of the point that VoiceOver steps to', async () => {
    await logSet(services, { weightKg: 60, date: '2027-01-11' });
    await logSet(services, { weightKg: 80 });
    await renderApp({ path: '/progress', services });
    const chart = await screen.findByRole('adjustable', { value: { text: /^93 kg/ } });

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    await pressControl('60 kg × 5 · Monday');

    expect(await findButton('Save changes')).toBeOnTheScreen();
  });

  test('offers all time when the period has no set', async () => {
    await logSet(services, { weightKg: 60, date: '2026-06-01' });
    await renderApp({ path: '/progress', services });

    await pressControl('Show all time');

    expect(await screen.findByLabelText(/^Estimated 1RM chart of 1 day/)).toBeOnTheScreen();
  });

  test('names the heaviest weight below the lightest flag', async () => {
    await filmSquats([
      { weightKg: 10 },
      { weightKg: 15 },
      { weightKg: 20, sequence: createLeaningSequence() },
    ]);

    await pressControl('Trunk angle', 'radio');

    expect(await screen.findByText('No flags up to +15 kg')).toBeOnTheScreen();
  });

  test('leaves a set whose metric was not visible out of the differences', async () => {
    await filmSquats([{ sequence: createLeaningSequence() }, { cameraAngle: 'front' }]);

    for (const name of ['Trunk angle', 'Difference']) await pressControl(name, 'radio');

    const name = /^Trunk angle chart of 1 set, 1 flagged. Latest (19|2\d)°/;
    expect(await screen.findByLabelText(name)).toBeOnTheScreen();
  });

  test('lists a check as resolved after three sets without its flag', async () => {
    await filmSquats([{ sequence: createLeaningSequence() }, {}, {}, {}]);

    expect(await screen.findByText('Bodyweight squat: trunk angle')).toBeOnTheScreen();
  });
});
