import { screen } from '@testing-library/react-native';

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
