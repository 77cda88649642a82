import { fireEvent, screen } from '@testing-library/react-native';

import { writeSampleHistory } from '@/dev/sampleHistory/writeSampleHistory';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';

const THURSDAY_EVENING_MS = new Date(2027, 0, 28, 18).getTime();

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

async function renderSampleHistory(path: string) {
  const services = createTestServices({}, { nowMs: THURSDAY_EVENING_MS });
  await writeSampleHistory(services);
  await renderApp({ path, services });
}

test('History offers Retry for a failed analysis', async () => {
  await renderSampleHistory('/history');

  await pressControl('Saturday 23 January, trained');

  expect(await findButton('Retry')).toBeOnTheScreen();
});

test('adding a set to a rest day marks the day as trained', async () => {
  await renderSampleHistory('/history?date=2026-12-15');
  await screen.findByText('Rest day');

  for (const name of ['Add a set', 'Push-up', 'Save set']) await pressControl(name);

  expect(await findButton('Tuesday 15 December 2026, trained')).toBeOnTheScreen();
});

test('Progress lists the metrics that are still flagged', async () => {
  await renderSampleHistory('/progress');

  await pressControl(/^Rows resolved/);

  expect(await screen.findByText('Still open')).toBeOnTheScreen();
});

test('the session suggests the other exercises of the previous session', async () => {
  await renderSampleHistory('/');

  for (const name of ['Log a set', 'Bulgarian split squat', 'Save set']) await pressControl(name);

  expect(await screen.findByText('Also last time')).toBeOnTheScreen();
});

test('Training lists a finished session under Today', async () => {
  await renderSampleHistory('/');

  for (const name of ['Log a set', 'Push-up', 'Save set', 'Finish', 'Done']) {
    await pressControl(name);
  }

  expect(await screen.findByText(/^Today · 1 set/)).toBeOnTheScreen();
});

test('Increase weight adds 2.5 kg', async () => {
  await renderApp({ path: '/set-entry?exerciseId=back-squat' });
  fireEvent.changeText(await screen.findByLabelText('Weight'), '100');

  await pressControl('Increase weight');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('102.5');
});
