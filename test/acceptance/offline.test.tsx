import { fireEvent, screen } from '@testing-library/react-native';

import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createCameraServices } from '../support/createCameraServices';
import { filmThroughCamera } from '../support/filming';
import { pressControl, pressTab, renderApp } from '../support/renderApp';

// renderApp fails a test that makes any network call; here the store is unreachable as well.
function createOfflineServices() {
  const services = createCameraServices();
  services.billing.isReachable = false;
  return services;
}

test('check 11: first run, filming, the report, History, Progress and Settings work offline', async () => {
  const services = createOfflineServices();
  await renderApp({ services, isFirstRun: true });
  await pressControl('Continue');
  await pressControl('Start session');
  await pressControl('Bodyweight squat');
  await pressControl('Film a set');
  await pressControl('Open camera');
  await filmThroughCamera(
    services,
    createSquatSequence({ faults: [{ repIndex: 3, trunkLeanDeg: 20 }] }),
  );
  await pressControl('Save and analyse');
  expect(await screen.findByText('Checks')).toBeOnTheScreen();

  await pressControl('Close');
  await pressControl('Minimise');
  await pressTab('History');
  expect(await screen.findByText('1 flagged')).toBeOnTheScreen();

  await pressTab('Progress');
  expect(await screen.findByRole('radio', { name: 'Strength' })).toBeOnTheScreen();

  await pressTab('Settings');
  expect(await screen.findByText('5 of 6 analyses left')).toBeOnTheScreen();
});

test('check 11: logging without the camera works offline', async () => {
  await renderApp({ services: createOfflineServices(), path: '/exercises/back-squat' });

  await pressControl('Log without camera');
  fireEvent.changeText(await screen.findByLabelText('Weight'), '60');
  await pressControl('Save set');

  expect(await screen.findByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

test('check 11: offline, the Paywall shows no price and offers no purchase', async () => {
  await renderApp({ services: createOfflineServices(), path: '/paywall' });

  expect(await screen.findByText(/No price from the store/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
});
