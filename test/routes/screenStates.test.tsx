import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { purchasePro } from '@/useCases/subscription/subscription';
import { createTestServices } from '../support/createTestServices';
import { takeConsoleErrors } from '../support/forbidConsoleErrors';
import { pressControl, pressTab, renderApp } from '../support/renderApp';

test.each([
  ['/history', 'Nothing logged yet'],
  ['/progress', 'Log a set to start your chart'],
  ['/session', 'No session is open'],
  ['/import', 'Already filmed it?'],
  ['/legal/terms', /No warranty/],
])('%s shows "%s" on a new phone', async (path, expectedText) => {
  await renderApp({ path });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('a database read', () => {
  async function openHistoryWithRead(read) {
    const { services } = await renderApp();
    await screen.findByText('No sessions yet');
    const readSpy = jest.spyOn(services.database, 'read').mockImplementation(read);
    await pressTab('History');
    return readSpy;
  }

  test('shows a progress indicator while it is pending', async () => {
    await openHistoryWithRead(() => new Promise(() => undefined));

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('is repeated by Try again after a failure', async () => {
    const readSpy = await openHistoryWithRead(() => Promise.reject(new Error('read failed.')));
    await screen.findByText('This did not load');
    readSpy.mockRestore();

    await pressControl('Try again');

    expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
  });
});

test('Try again on the error boundary renders the app again', async () => {
  const services = createTestServices();
  const displaySpy = jest.spyOn(services.display, 'setOrientationMode').mockImplementation(() => {
    throw new Error('setOrientationMode failed.');
  });
  await renderApp({ services });
  await screen.findByText('Something went wrong');
  displaySpy.mockRestore();
  expect(takeConsoleErrors()).toMatchObject([
    { message: expect.stringContaining('setOrientationMode failed.') },
  ]);

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
});

describe('a subscriber', () => {
  async function renderWithPro(path: string) {
    const services = createTestServices();
    await purchasePro(services);
    await renderApp({ path, services });
  }

  test('sees Pro on the Training tab', async () => {
    await renderWithPro('/');

    expect(await screen.findByRole('button', { name: 'Pro' })).toBeOnTheScreen();
  });

  test('sees "Pro restored" after Restore purchases', async () => {
    await renderWithPro('/settings');

    await pressControl('Restore purchases');

    expect(await screen.findByText('Pro restored')).toBeOnTheScreen();
  });
});

test('Restore on the Paywall reports that there is nothing to restore', async () => {
  await renderApp();
  await act(async () => router.push('/paywall'));

  await pressControl('Restore');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});
