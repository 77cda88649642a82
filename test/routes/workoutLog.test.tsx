import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getActiveSession } from '@/useCases/log/getActiveSession';
import { finishSession } from '@/useCases/log/sessions';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createCameraServices } from '../support/createCameraServices';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { advanceTimers, installFakeTimers } from '../support/fakeTimers';
import { pressControl, renderApp } from '../support/renderApp';
import { filmAnalyzedSet, filmSet, logSet } from '../support/setFixtures';

const REST_DURATION_MS = 90_000;

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

const createLeaningSequence = () =>
  createSquatSequence({ repCount: 3, faults: [{ repIndex: 2, trunkLeanDeg: 20 }] });

async function renderSession(services: TestServices = createTestServices()) {
  await logSet(services, { weightKg: 80, repCount: 5 });
  await renderApp({ path: '/session', services });
  await findButton('Finish');
  return services;
}

describe('the Training tab', () => {
  test('opens the Exercise Picker over a new session', async () => {
    await renderApp();
    await pressControl('Start session');
    await pressControl('Close');

    expect(await screen.findByText('Ready when you are')).toBeOnTheScreen();
  });

  test('opens the report of the latest open flag from the focus card', async () => {
    const services = createTestServices();
    await filmAnalyzedSet(services, { sequence: createLeaningSequence() });
    await renderApp({ services });
    await pressControl(/Focus for today/);

    expect(await screen.findByText('Checks')).toBeOnTheScreen();
  });

  test('opens the day of a recent session in History', async () => {
    const services = createTestServices();
    await logSet(services, { date: '2026-12-30' });
    await renderApp({ services });
    await pressControl(/^Legs/);

    expect(await findButton('Wednesday 30 December 2026, trained')).toBeSelected();
  });

  test('starts a new week at midnight', async () => {
    installFakeTimers();
    const services = createTestServices({}, { nowMs: new Date(2027, 0, 17, 23, 59, 58).getTime() });
    await logSet(services);
    await renderApp({ services });
    await screen.findByLabelText('1 of 3 sessions this week');
    services.clock.advance(2000);
    await advanceTimers(2000);

    expect(await screen.findByLabelText('0 of 3 sessions this week')).toBeOnTheScreen();
  });
});

describe('the session', () => {
  test('shows each set beside the same set of last time', async () => {
    const services = createTestServices();
    await logSet(services, { weightKg: 77.5, repCount: 4, date: '2027-01-11' });
    await renderSession(services);

    expect(await findButton('Set 1, 80 kg × 5, last time 77.5 kg × 4, Logged')).toBeOnTheScreen();
  });

  test('repeats the previous set once on a double tap', async () => {
    const services = await renderSession();
    const repeatButton = await findButton('Repeat 80 kg × 5');
    fireEvent.press(repeatButton);
    fireEvent.press(repeatButton);
    await findButton('Set 2, 80 kg × 5, Logged');

    expect((await getActiveSession(services))?.setCount).toBe(2);
  });

  test('reports a repeat that could not be saved', async () => {
    const services = await renderSession();
    services.databaseFaults.failWrites();
    await pressControl(/^Repeat/);

    expect(await screen.findByText(/The set could not be saved/)).toBeOnTheScreen();
  });

  test('offers the next set of the exercise that the lifter selects', async () => {
    const services = createTestServices();
    await logSet(services, { exerciseId: 'push-up', weightKg: null, repCount: 12 });
    await renderSession(services);
    await pressControl('Push-up');

    expect(await findButton('Repeat 12 reps')).toBeOnTheScreen();
  });

  test('films the next set from the same angle in one tap', async () => {
    const services = createCameraServices();
    await filmSet(services, { cameraAngle: 'front' });
    await renderApp({ path: '/session', services });
    await pressControl('Film set 2');

    expect(await screen.findByText(/Bodyweight squat · Front/)).toBeOnTheScreen();
  });

  test('deletes a logged set from its form', async () => {
    await renderSession();
    await pressControl(/^Set 1/);
    await pressControl('Delete');
    await pressControl('Delete set');

    expect(await screen.findByText('Ready when you are')).toBeOnTheScreen();
  });

  test('closes its exercise menu on a tap outside', async () => {
    await renderSession();
    await pressControl(/^More for/);
    await screen.findByText('Log another set');
    await pressControl('Dismiss');

    await waitFor(() => expect(screen.queryByText('Log another set')).not.toBeOnTheScreen());
  });

  test('ends with its totals on Finish', async () => {
    const services = await renderSession();
    await pressControl('Finish');

    expect(await screen.findByText('400')).toBeOnTheScreen();
    expect(await getActiveSession(services)).toBeNull();
  });

  test('stays open when Finish cannot be saved', async () => {
    const services = await renderSession();
    services.databaseFaults.failWrites();
    await pressControl('Finish');
    await screen.findByText(/The session could not be finished/);

    expect(await findButton(/^Set 1/)).toBeOnTheScreen();
  });
});

describe('the rest timer', () => {
  test('counts the time that the app was not running', async () => {
    const services = createTestServices();
    await logSet(services);
    services.clock.advance(50_000);
    await renderApp({ path: '/session', services: services.relaunch() });

    expect(await screen.findByLabelText('0:40 of rest left')).toBeOnTheScreen();
  });

  test('counts the time spent on another screen', async () => {
    const services = await renderSession();
    await pressControl('Add exercise');
    services.clock.advance(50_000);
    await pressControl('Close');

    expect(await screen.findByLabelText('0:40 of rest left')).toBeOnTheScreen();
  });

  test('is extended by 15 seconds', async () => {
    await renderSession();
    await pressControl('Add 15 seconds of rest');

    expect(await screen.findByLabelText('1:45 of rest left')).toBeOnTheScreen();
  });

  test('disappears on Skip', async () => {
    await renderSession();
    await screen.findByRole('timer');
    await pressControl('Skip rest');

    await waitFor(() => expect(screen.queryByRole('timer')).not.toBeOnTheScreen());
  });
});

describe('the end of a rest', () => {
  /** Long enough for any haptic, or a repeat of it, to play. */
  const OBSERVATION_DURATION_MS = 5000;

  beforeEach(installFakeTimers);

  test('plays one haptic', async () => {
    const services = await renderSession();
    services.clock.advance(REST_DURATION_MS);
    await advanceTimers(OBSERVATION_DURATION_MS);

    expect(services.haptics.successCount).toBe(1);
  });

  test('plays no haptic when it passed in the background', async () => {
    const services = await renderSession();
    services.clock.advance(2 * REST_DURATION_MS);
    await advanceTimers(OBSERVATION_DURATION_MS);

    expect(services.haptics.successCount).toBe(0);
  });

  test('plays no haptic on the camera', async () => {
    const services = await renderSession(createCameraServices());
    await act(async () => router.push('/camera?exerciseId=back-squat&cameraAngle=side'));
    await findButton('Record');
    services.clock.advance(REST_DURATION_MS);
    await advanceTimers(OBSERVATION_DURATION_MS);

    expect(services.haptics.successCount).toBe(0);
  });
});

describe('History', () => {
  test('shows today for a date that does not exist', async () => {
    await renderApp({ path: '/history?date=2026-02-31' });

    expect(await findButton('Wednesday 13 January, today')).toBeSelected();
  });

  test('keeps a set whose deletion fails', async () => {
    const services = createTestServices();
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
  test('excludes a set whose metric was not visible from the chart values', async () => {
    const services = createTestServices();
    await filmAnalyzedSet(services, { sequence: createLeaningSequence() });
    await filmAnalyzedSet(services, { cameraAngle: 'front' });
    await renderApp({ path: '/progress', services });

    const name = /^Trunk angle chart of 1 set, 1 flagged. Latest (19|2\d)°/;
    expect(await screen.findByLabelText(name)).toBeOnTheScreen();
    expect(screen.getByText('Gaps could not be measured.')).toBeOnTheScreen();
  });

  test('lets VoiceOver step the chart to the previous set', async () => {
    const services = createTestServices();
    await logSet(services, { weightKg: 60, date: '2027-01-11' });
    await logSet(services, { weightKg: 80 });
    await renderApp({ path: '/progress', services });
    const chart = await screen.findByRole('adjustable', { value: { text: /^80 kg/ } });

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ text: /^60 kg/ });
  });

  test('includes older sets under a longer period', async () => {
    const services = createTestServices();
    await logSet(services, { weightKg: 60, date: '2026-06-01' });
    await logSet(services, { weightKg: 80 });
    await finishSession(services);
    await renderApp({ path: '/progress', services });
    await pressControl('Year', 'radio');

    expect(await screen.findByText('from 60 kg in June')).toBeOnTheScreen();
  });

  test('lists a metric as resolved after three unflagged sets', async () => {
    const services = createTestServices();
    await filmAnalyzedSet(services, { sequence: createLeaningSequence() });
    for (let index = 0; index < 3; index++) await filmAnalyzedSet(services);
    await renderApp({ path: '/progress', services });

    expect(await screen.findByText('Bodyweight squat trunk angle')).toBeOnTheScreen();
  });
});
