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
