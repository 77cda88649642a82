import { act, screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';

import { getSettings, updateSettings } from '@/useCases/settings';
import { getAllowance, purchasePro } from '@/useCases/subscription/subscription';
import { createTestServices } from '../support/createTestServices';
import { takeConsoleErrors } from '../support/forbidConsoleErrors';
import { pressControl, renderApp } from '../support/renderApp';
import { filmSet } from '../support/setFixtures';

describe('Settings', () => {
  test.each([
    ['lb', 'radio', { unit: 'lb' }],
    ['Increase weekly target', 'button', { weeklyTarget: 4 }],
    ['Decrease rest timer', 'button', { restDurationSec: 75 }],
    ['Voice cue', 'switch', { isVoiceCueEnabled: false, isHapticsEnabled: true }],
    ['Haptics', 'switch', { isVoiceCueEnabled: true, isHapticsEnabled: false }],
  ])('pressing %s stores the setting', async (name, role, expectedSettings) => {
    const { services } = await renderApp({ path: '/settings' });

    await pressControl(name, role);

    await waitFor(async () => expect(await getSettings(services)).toMatchObject(expectedSettings));
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'with isHapticsEnabled %s, a control plays %i haptic',
    async (isHapticsEnabled, expectedCount) => {
      const services = createTestServices();
      await updateSettings(services, { isHapticsEnabled });
      await renderApp({ services, path: '/settings' });

      await pressControl('lb', 'radio');
      await screen.findByRole('radio', { name: 'lb', checked: true });

      expect(services.haptics.selectionCount).toBe(expectedCount);
    },
  );

  test('a failed write is reported and leaves the setting unchanged', async () => {
    const { services } = await renderApp({ path: '/settings' });
    services.databaseFaults.failWrites();

    await pressControl('lb', 'radio');

    expect(await screen.findByText(/That setting was not saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'kg' })).toBeChecked();
  });

  test('Delete all data removes the videos and returns to the first run', async () => {
    const services = createTestServices();
    await filmSet(services);
    await renderApp({ services, path: '/settings' });

    await pressControl('Delete all data');
    await pressControl('Delete everything');

    expect(await screen.findByText('A training aid, not medical advice.')).toBeOnTheScreen();
    await waitFor(async () => expect(await services.videoStorage.listVideos()).toEqual([]));
  });

  test('Restore purchases says when there is nothing to restore', async () => {
    await renderApp({ path: '/settings' });

    await pressControl('Restore purchases');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('Paywall', () => {
  test('shows the price that the store supplies', async () => {
    const services = createTestServices();
    services.billing.localizedPrice = '5,49 €';
    await renderApp({ services, path: '/paywall' });

    expect(await screen.findByText('Subscribe for 5,49 € a month')).toBeOnTheScreen();
  });

  test.each([
    ['purchased', 'Welcome to Pro', true],
    ['alreadyOwned', 'You already have Pro', true],
    ['cancelled', 'Cancelled', false],
    ['refused', 'The store declined the purchase', false],
    ['deferred', 'Waiting for approval', false],
    ['unreachable', 'The store did not answer', false],
  ] as const)('the outcome %s shows "%s", with isPro %s', async (outcome, title, isPro) => {
    const services = createTestServices();
    services.billing.purchaseOutcome = outcome;
    await renderApp({ services, path: '/paywall' });

    await pressControl(/^Subscribe for/);

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
    expect(await getAllowance(services)).toMatchObject({ isPro });
  });
});

describe('subscription', () => {
  async function renderSubscribed(path, changeState = (_services) => {}) {
    const services = createTestServices();
    await purchasePro(services);
    changeState(services);
    return renderApp({ services, path });
  }

  test.each([
    ['automatic', 'Renews on 13 February'],
    ['cancelled', 'Ends on 13 February'],
    ['paymentFailed', 'Payment needed by 13 February'],
  ])('with the renewal %s, Settings says "%s"', async (renewal, expectedText) => {
    await renderSubscribed('/settings', ({ billing }) => (billing.entitlement.renewal = renewal));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    [false, 'Pro lasts until 16 February'],
    [true, 'Pro ended on 13 February'],
  ])(
    'past the expiry with isReachable %s, the paywall says "%s"',
    async (isReachable, expectedText) => {
      await renderSubscribed('/paywall', ({ billing, clock }) => {
        billing.isReachable = isReachable;
        clock.setNow(new Date(2027, 1, 14, 20).getTime());
      });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  test.each(['/settings', '/paywall'])(
    'Manage subscription on %s opens the store',
    async (path) => {
      const { services } = await renderSubscribed(path);

      await pressControl('Manage subscription');

      await waitFor(() => expect(services.billing.managementOpenCount).toBe(1));
    },
  );

  test('a pending purchase shows on the paywall until it is approved', async () => {
    const services = createTestServices();
    services.billing.purchaseOutcome = 'deferred';
    await purchasePro(services);
    await renderApp({ services, path: '/paywall' });
    await screen.findByText('Waiting for approval');

    act(() => services.billing.approvePurchase());

    expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  });
});

describe('launch', () => {
  test('a renewal that the store confirms keeps Pro past the stored expiry', async () => {
    const services = createTestServices();
    await purchasePro(services);
    services.clock.setNow(new Date(2027, 1, 25).getTime());
    services.billing.entitlement.expiresAtMs = new Date(2027, 2, 13).getTime();

    await renderApp({ services, path: '/settings' });

    expect(await screen.findByText('Formline Pro')).toBeOnTheScreen();
  });

  test('a database that does not open shows an error and is left unchanged', async () => {
    const services = createTestServices();
    const corruptContent = 'not a database'.repeat(100);
    fs.writeFileSync(services.databasePath, corruptContent);

    await renderApp({ services, isFirstRun: true });

    expect(screen.getByText('Your log will not open')).toBeOnTheScreen();
    expect(fs.readFileSync(services.databasePath, 'utf8')).toBe(corruptContent);
  });

  test('Try again opens a database that has become readable', async () => {
    const services = createTestServices();
    fs.writeFileSync(services.databasePath, 'not a database'.repeat(100));
    await renderApp({ services, isFirstRun: true });
    fs.rmSync(services.databasePath);

    await pressControl('Try again');

    expect(await screen.findByText('A training aid, not medical advice.')).toBeOnTheScreen();
  });

  test('a screen that throws shows the error boundary', async () => {
    const services = createTestServices();
    services.display.setOrientationMode = () => {
      throw new Error('setOrientationMode failed.');
    };

    await renderApp({ services });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(takeConsoleErrors()).toMatchObject([
      { message: expect.stringContaining('setOrientationMode failed.') },
    ]);
  });
});
