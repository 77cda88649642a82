import { fireEvent, screen } from '@testing-library/react-native';

import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createCameraServices } from '../support/createCameraServices';
import { filmThroughCamera } from '../support/filming';
import { press, pressTab, renderApp } from '../support/renderApp';

// renderApp fails a test that makes any network call; here the store is unreachable as well.
function createOfflineServices() {
  const services = createCameraServices();
  services.billing.isReachable = false;
  return services;
}

test('check 11: first run, filming, the report, History, Progress and Settings work offline', async () => {
  const services = createOfflineServices();
  await renderApp({ services, isFirstRun: true });
  await press('Continue');
  await press('Start session');
  await press('Bodyweight squat');
  await press('Film a set');
  await press('Open camera');
  await filmThroughCamera(
    services,
    createSquatSequence({ faults: [{ repIndex: 3, trunkLeanDeg: 20 }] }),
  );
  await press('Save and analyse');
  expect(await screen.findByText('Breakdown')).toBeOnTheScreen();

  await press('Close');
  await press('Minimise');
  await pressTab('History');
  expect(await screen.findByText(/Bodyweight squat · set 1/)).toBeOnTheScreen();

  await pressTab('Progress');
  expect(await screen.findByText('Worst rep against best')).toBeOnTheScreen();

  await pressTab('Settings');
  expect(await screen.findByText('5 of 6 analyses left')).toBeOnTheScreen();
});

test('check 11: logging without the camera works offline', async () => {
  await renderApp({ services: createOfflineServices(), path: '/exercises/back-squat' });

  await press('Log without camera');
  fireEvent.changeText(await screen.findByLabelText('Weight'), '60');
  await press('Save set');

  expect(await screen.findByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

test('check 11: offline, the Paywall shows no price and offers no purchase', async () => {
  await renderApp({ services: createOfflineServices(), path: '/paywall' });

  expect(await screen.findByText(/No price from the store/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
});
