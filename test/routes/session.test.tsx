import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';

import { addExercises } from '@/useCases/log/sessionExercises';
import { completeOnboarding } from '@/useCases/settings';
import { testOn } from '../device/platformTests';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createCameraServices } from '../support/createCameraServices';
import { createTestServices } from '../support/createTestServices';
import { pickExercise } from '../support/exercisePicker';
import { filmThroughCamera } from '../support/filming';
import { pressControl, renderApp } from '../support/renderApp';
import { logLastTime, planSession } from '../support/sessionFixtures';
import {
  REST_DURATION_MS,
  chooseFromMenu,
  deleteRow,
  filmLeaningSet,
  findButton,
  listRows,
  logNextSet,
  openSession,
  pressTick,
  renderFirstSession,
  renderPlannedSession,
  typeKeys,
  waitForRemoval,
} from '../support/sessionScreen';
import { filmSet, logSet } from '../support/setFixtures';

describe('the table', () => {
  test('repeats an 11-set workout in 13 taps, start and finish included', async () => {
    const services = createTestServices();
    await logLastTime(services, ['back-squat', 'leg-press', 'deadlift']);
    await logLastTime(services, ['barbell-row'], 2);
    await renderApp({ services });

    await pressControl('Start Legs and back');
    for (let tapCount = 0; tapCount < 11; tapCount++) await logNextSet();
    await pressControl('Finish workout');

    await screen.findByText(/ complete$/);
    expect(screen.getByText('4,400')).toBeOnTheScreen();
  });

  test('renders only the logged row and the next one when a set is logged', async () => {
    await renderPlannedSession(['back-squat', 'leg-press']);
    await logNextSet();
    // React keeps an element's props object unless its component renders again.
    const listRowProps = () => screen.getAllByTestId('set-row').map(({ props }) => props.children);
    const previousProps = listRowProps();
    await logNextSet();

    const isRendered = listRowProps().map((props, index) => props !== previousProps[index]);
    expect(isRendered).toEqual([false, true, true, false, false, false]);
  });

  test('shows each set beside the same set of last time', async () => {
    await renderPlannedSession();

    expect(await findButton('Set 3, 80 kg × 5, last time 80 kg × 5, Planned')).toBeOnTheScreen();
  });

  test('takes a set back when its tick is tapped again', async () => {
    await renderPlannedSession();
    await logNextSet();
    await pressTick('Back squat, set 1');

    expect(await findButton(/^Set 1,.*Planned$/)).toBeOnTheScreen();
  });

  test('reports a set that could not be saved', async () => {
    const services = await renderPlannedSession();
    services.databaseFaults.failWrites();
    await pressControl(/^Log /);

    expect(await screen.findByText(/The set could not be saved/)).toBeOnTheScreen();
  });

  test('does not claim that nothing changed when a read fails after a save', async () => {
    const services = await renderPlannedSession();
    jest.spyOn(services.database, 'read').mockRejectedValue(new Error('read failed'));
    await pressControl(/^Log /);

    expect(await screen.findByText(/Everything you saved is still there/)).toBeOnTheScreen();
  });

  test('marks a record as it is logged', async () => {
    await renderPlannedSession();
    await pressControl(/^Weight of Back squat, set 1/);
    await pressControl('Plus 2.5');
    await pressTick('Back squat, set 1');

    expect(await findButton(/^Set 1, 82.5 kg × 5.*Record, Logged$/)).toBeOnTheScreen();
  });

  test('deletes a planned set without a question', async () => {
    await renderPlannedSession();
    await deleteRow(/^Set 3,/);

    await waitForRemoval(/^Set 3,/);
  });

  test('plans one set for a first run', async () => {
    await renderFirstSession('running');

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });

  test('adds a set with the values of the one above', async () => {
    await renderPlannedSession();
    await pressControl('Add set to Back squat');

    expect(await findButton('Set 4, 80 kg × 5, Planned')).toBeOnTheScreen();
  });
});

describe('an exercise', () => {
  test('in a superset alternates with the next, without a rest', async () => {
    await renderPlannedSession(['back-squat', 'leg-press']);
    await chooseFromMenu('Back squat', 'Superset with Leg press');
    await screen.findByText('Superset · 1 of 2');
    await logNextSet();
    expect(screen.queryByLabelText(/of rest left/)).toBeNull();
    await logNextSet();

    expect(screen.getByRole('checkbox', { name: 'Leg press, set 1' })).toBeChecked();
  });

  test('is replaced by one that is picked from the library', async () => {
    await renderPlannedSession();
    await chooseFromMenu('Back squat', 'Replace exercise');
    await pickExercise('Front squat');

    expect(await screen.findByRole('checkbox', { name: 'Front squat, set 3' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: /^Back squat/ })).toBeNull();
  });

  test('moves down the table', async () => {
    await renderPlannedSession(['back-squat', 'leg-press']);
    await chooseFromMenu('Back squat', 'Reorder exercises');
    fireEvent(await findButton('Reorder Back squat'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    await waitFor(() =>
      expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Leg press, set 1'),
    );
  });

  test('with logged sets is removed only after a question', async () => {
    await renderPlannedSession();
    await logNextSet();
    await chooseFromMenu('Back squat', 'Remove exercise');
    await screen.findByText(/This deletes its 1 logged set/);
    await pressControl('Remove');

    expect(await screen.findByText('Ready when you are')).toBeOnTheScreen();
  });

  test('keeps its note when the sheet is dismissed', async () => {
    await renderPlannedSession();
    await chooseFromMenu('Back squat', 'Add note');
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Safeties on 7');
    await pressControl('Dismiss');

    expect(await screen.findByText('Safeties on 7')).toBeOnTheScreen();
  });

  test('has its own rest time', async () => {
    await renderPlannedSession();
    await chooseFromMenu('Back squat', 'Rest time');
    await pressControl('Increase rest timer');
    await screen.findByText('1:45 rest');
    await pressControl('Done');
    await logNextSet();

    expect(await findButton('1:45 of rest left')).toBeOnTheScreen();
  });
});

describe('filming', () => {
  test('fills the next planned set, from the angle of the last filmed one', async () => {
    const services = createCameraServices();
    await planSession(services, ['bodyweight-squat']);
    await filmSet(services);
    services.clock.advance(REST_DURATION_MS);
    await openSession(services);
    await pressControl('Film set 2');
    await filmThroughCamera(services, createSquatSequence({ repCount: 3 }));
    await pressControl('Save for later');

    expect(await findButton(/^Set 2, \+80 kg × 3.*Pending$/)).toBeOnTheScreen();
    expect(await listRows(services)).toHaveLength(3);
  });

  test('shows the cue of a flagged set, which opens its report', async () => {
    const services = createTestServices();
    await filmLeaningSet(services);
    await openSession(services);
    await pressControl('Chest up at the bottom, from set 1');

    expect(await screen.findByText('Checks')).toBeOnTheScreen();
  });

  test('keeps the video of an unticked set until the lifter confirms', async () => {
    const services = createTestServices();
    await filmSet(services);
    await openSession(services);
    await pressTick('Bodyweight squat, set 1');
    await screen.findByText('Untick this filmed set?');

    expect(await services.videoStorage.listVideos()).toHaveLength(1);
  });
});

describe('the number pad', () => {
  test('opens in place of logging a first barbell set with no weight', async () => {
    await renderFirstSession('back-squat');
    await pressTick('Back squat, set 1');

    expect(await findButton('Weight of Back squat, set 1: blank')).toBeSelected();
  });

  test('carries typed values to the later sets', async () => {
    await renderFirstSession('back-squat');
    await pressControl('Enter set 1');
    await typeKeys('62.5');
    await pressControl('Next');
    await typeKeys('8');
    await logNextSet('Log');

    expect(await findButton('Set 3, 62.5 kg × 8, Planned')).toBeOnTheScreen();
  });

  test('does not carry the digits of an unfinished value', async () => {
    const services = createTestServices();
    for (const weightKg of [80, 10]) await logSet(services, { weightKg, date: '2027-01-11' });
    await addExercises(services, { exerciseIds: ['back-squat'] });
    await openSession(services);
    await pressControl(/^Weight of Back squat, set 1/);
    await typeKeys('100');
    await pressControl('Close number pad');
    await waitForRemoval('Close number pad');

    expect((await listRows(services)).map(({ weight }) => weight.value)).toEqual([100, 10]);
  });

  test.each([
    ['plank', ['130'], '1:30'],
    ['assisted-pull-up', ['20', '8'], '−20 kg × 8'],
    ['running', ['5.2', '2600'], '5.2 km in 26:00'],
    ['push-up', ['12'], '12 reps'],
  ])('logs a first set of %s', async (exerciseId, texts, expected) => {
    await renderFirstSession(exerciseId);
    await pressControl('Enter set 1');
    for (const [index, text] of texts.entries()) {
      if (index > 0) await pressControl('Next');
      await typeKeys(text);
    }
    await logNextSet('Log');

    expect(await findButton(`Set 1, ${expected}, Logged`)).toBeOnTheScreen();
  });

  test('stores the type and the RPE of a set', async () => {
    await renderPlannedSession();
    await pressControl(/^Set 1,/);
    await pressControl('Warm-up', 'radio');
    await findButton(/^Warm-up 1,/);
    await pressControl('RPE 7.5', 'radio');

    expect(await findButton(/^Warm-up 1, 80 kg × 5, RPE 7.5/)).toBeOnTheScreen();
  });

  test('stores a note on a set', async () => {
    await renderPlannedSession();
    await pressControl(/^Set 1,/);
    await pressControl('Note for this set');
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Belt on');
    await pressControl('Save note');

    expect(await screen.findByText('Belt on')).toBeOnTheScreen();
  });

  test('shows the plates for the bar that the lifter chooses', async () => {
    await renderPlannedSession();
    await pressControl(/^Set 1,/);
    await pressControl('25 + 5, per side · 20 kg bar');
    await pressControl('15', 'radio');

    expect(await findButton('25 + 5 + 2.5, per side · 15 kg bar')).toBeOnTheScreen();
  });

  test('keeps typed values when they cannot be saved', async () => {
    const services = await renderPlannedSession();
    await pressControl(/^Set 1,/);
    await typeKeys('90');
    services.databaseFaults.failWrites();
    await pressControl('Close number pad');
    await screen.findByText(/The set could not be saved/);

    expect(await findButton('Weight of Back squat, set 1: 90')).toBeSelected();
  });

  test('leaves a logged set as it was when its reps are cleared', async () => {
    await renderPlannedSession();
    await logNextSet();
    await pressControl(/^Reps of Back squat, set 1/);
    await pressControl('Backspace');
    await pressControl('Close number pad');

    expect(await findButton('Reps of Back squat, set 1: 5')).toBeOnTheScreen();
  });

  test('stores typed values when the session is left', async () => {
    const services = await renderPlannedSession();
    await pressControl(/^Set 1,/);
    await typeKeys('90');
    await act(async () => router.back());

    await waitFor(async () => expect((await listRows(services))[0].weight.value).toBe(90));
  });

  testOn('android', 'closes on Android Back, and the session stays', async () => {
    await renderPlannedSession();
    await pressControl(/^Set 1,/);
    await findButton('Close number pad');
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await findButton('Log 80 kg × 5')).toBeOnTheScreen();
  });

  test('does not lower 1102.3 lb on an increase', async () => {
    const services = createTestServices();
    await logSet(services, { weightKg: 500 });
    await completeOnboarding(services, { unit: 'lb', weeklyTarget: 3 });
    await openSession(services);
    await pressControl(/^Set 1,/);
    await pressControl('Plus 5');

    expect(await findButton('Weight of Back squat, set 1: 1102.3')).toBeOnTheScreen();
  });
});
