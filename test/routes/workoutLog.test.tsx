import { fireEvent, screen } from '@testing-library/react-native';

import { finishSession } from '@/useCases/log/sessions';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createTestServices } from '../support/createTestServices';
import { advanceTimers, installFakeTimers } from '../support/fakeTimers';
import { pressControl, renderApp } from '../support/renderApp';
import { filmAnalyzedSet, logSet } from '../support/setFixtures';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

const createLeaningSequence = () =>
  createSquatSequence({ repCount: 3, faults: [{ repIndex: 2, trunkLeanDeg: 20 }] });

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

  test('opens the day of the workout that is up next in History', async () => {
    const services = createTestServices();
    await logSet(services, { date: '2026-12-30' });
    await renderApp({ services });
    await pressControl('Back squat');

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
