import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getActiveWorkout } from '@/useCases/log/getWorkout';
import { saveSet } from '@/useCases/log/sets';
import { listRoutines } from '@/useCases/routines/routines';
import { completeOnboarding, updateSettings } from '@/useCases/settings';
import { createCameraServices } from '../support/createCameraServices';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { advanceTimers, installFakeTimers } from '../support/fakeTimers';
import { pressControl } from '../support/renderApp';
import { logLastTime } from '../support/sessionFixtures';
import {
  REST_DURATION_MS,
  deleteRow,
  filmLeaningSet,
  findButton,
  logNextSet,
  openSession,
  pressTick,
  renderPlannedSession,
  waitForRemoval,
} from '../support/sessionScreen';
import { logSet } from '../support/setFixtures';

describe('the rest timer', () => {
  async function renderRest(services = createTestServices()) {
    await renderPlannedSession(undefined, services);
    await logNextSet();
    return services;
  }

  test('counts the time that the app was not running', async () => {
    const services = createTestServices();
    await logSet(services);
    services.clock.advance(50_000);
    await openSession(services.relaunch());

    expect(await findButton('0:40 of rest left')).toBeOnTheScreen();
  });

  test('counts the time spent on another screen', async () => {
    const services = await renderRest();
    await act(async () => router.push('/storage'));
    services.clock.advance(50_000);
    await act(async () => router.back());

    expect(await findButton('0:40 of rest left')).toBeOnTheScreen();
  });

  test.each([
    ['Add 15 seconds of rest', '1:45'],
    ['Take 15 seconds off the rest', '1:15'],
  ])('follows "%s"', async (name, countdown) => {
    await renderRest();
    await pressControl(name);

    expect(await findButton(`${countdown} of rest left`)).toBeOnTheScreen();
  });

  test('stops when its set is deleted', async () => {
    await renderRest();
    await findButton(/of rest left/);
    await deleteRow(/^Set 1,/);
    await pressControl('Delete set');

    await waitForRemoval(/of rest left/);
  });

  describe('at its end', () => {
    /** Long enough for any haptic, or a repeat of it, to play. */
    const OBSERVATION_DURATION_MS = 5000;

    async function renderLoggedSet(services: TestServices = createTestServices()) {
      installFakeTimers();
      await logSet(services);
      return openSession(services);
    }

    async function countHapticsAfter(services: TestServices, elapsedMs: number) {
      services.clock.advance(elapsedMs);
      await advanceTimers(OBSERVATION_DURATION_MS);
      return services.haptics.successCount;
    }

    test('plays one haptic', async () => {
      expect(await countHapticsAfter(await renderLoggedSet(), REST_DURATION_MS)).toBe(1);
    });

    test('plays no haptic when the end passed in the background', async () => {
      expect(await countHapticsAfter(await renderLoggedSet(), 2 * REST_DURATION_MS)).toBe(0);
    });

    test('plays no haptic on the camera', async () => {
      const services = await renderLoggedSet(createCameraServices());
      await act(async () => router.push('/camera?exerciseId=back-squat&cameraAngle=side'));
      await findButton('Record');

      expect(await countHapticsAfter(services, REST_DURATION_MS)).toBe(0);
    });
  });

  describe('its notification', () => {
    const getDelayMs = ({ notifications, clock }: TestServices) =>
      notifications.restNotification &&
      notifications.restNotification.deliverAtMs - clock.getNowMs();

    async function renderScheduledRest() {
      const services = createTestServices();
      services.notifications.isGranted = true;
      await updateSettings(services, { isRestNotificationEnabled: true });
      await renderRest(services);
      await waitFor(() => expect(getDelayMs(services)).toBe(REST_DURATION_MS));
      return services;
    }

    async function switchOn() {
      await pressControl(/of rest left/);
      await pressControl('Notify when rest ends', 'switch');
    }

    test('asks for no permission until it is switched on', async () => {
      const { notifications } = await renderRest();

      expect(notifications).toMatchObject({ requestCount: 0, restNotification: null });
    });

    test('names the next set of the rest during which it is switched on', async () => {
      const { notifications } = await renderRest();
      await switchOn();

      await waitFor(() =>
        expect(notifications.restNotification?.body).toBe('Next: Back squat, 80 kg × 5'),
      );
    });

    test('offers the system settings after a refusal', async () => {
      const { notifications } = await renderRest();
      notifications.willGrant = false;
      await switchOn();
      await pressControl(/^Allow notifications/);

      expect(notifications).toMatchObject({ systemSettingsOpenCount: 1, restNotification: null });
    });

    test('offers the exact alarm settings where the system needs them', async () => {
      const services = createTestServices();
      services.notifications.openExactAlarmSettings = jest.fn(async () => {});
      await renderRest(services);
      await switchOn();
      await pressControl(/^Get it on time/);

      expect(services.notifications.openExactAlarmSettings).toHaveBeenCalled();
    });

    test('moves with the timer', async () => {
      const services = await renderScheduledRest();
      await pressControl('Add 15 seconds of rest');

      await waitFor(() => expect(getDelayMs(services)).toBe(REST_DURATION_MS + 15_000));
    });

    test.each([
      ['the rest is skipped', () => pressControl('Skip rest')],
      ['its set is unticked', () => pressTick('Back squat, set 1')],
      ['its set is deleted', () => deleteRow(/^Set 1,/).then(() => pressControl('Delete set'))],
      ['the session ends', () => pressControl('Finish').then(() => pressControl('Finish anyway'))],
    ])('is cancelled when %s', async (_title, change) => {
      const services = await renderScheduledRest();
      await change();

      await waitFor(() => expect(getDelayMs(services)).toBeNull());
    });
  });
});

describe('Finish', () => {
  async function renderSummary(services: TestServices = createTestServices()) {
    await logSet(services, { weightKg: 85, repCount: 5 });
    await openSession(services);
    await pressControl('Finish');
    await screen.findByText('Legs complete');
    return services;
  }

  test('counts only the ticked sets, after one question', async () => {
    await renderPlannedSession();
    await logNextSet();
    await pressControl('Finish');
    await screen.findByText('Finish without 2 sets?');
    await pressControl('Finish anyway');

    expect(await screen.findByText('400')).toBeOnTheScreen();
  });

  test('discards a workout with no ticked set', async () => {
    const services = await renderPlannedSession();
    await pressControl('Finish');
    await pressControl('Discard workout');
    await waitForRemoval('Finish');

    expect(await getActiveWorkout(services)).toBeNull();
  });

  test('is undone by Reopen, which restores the unticked sets', async () => {
    await renderPlannedSession();
    await logNextSet();
    await pressControl('Finish');
    await pressControl('Finish anyway');
    await pressControl('Reopen');

    expect(await findButton(/^Set 3,.*Planned$/)).toBeOnTheScreen();
  });

  test('leaves the session open when it cannot be saved', async () => {
    const services = createTestServices();
    await logSet(services);
    await openSession(services);
    services.databaseFaults.failWrites();
    await pressControl('Finish');
    await screen.findByText(/The session could not be finished/);

    expect(await findButton(/^Set 1,/)).toBeOnTheScreen();
  });

  test('shows a record with its gain', async () => {
    const services = createTestServices();
    await logLastTime(services, ['back-squat']);
    await renderSummary(services);

    expect(screen.getByText('+5 kg')).toBeOnTheScreen();
  });

  test('shows no record for 187.4 lb after 85 kg', async () => {
    const services = createTestServices();
    await logSet(services, { weightKg: 85, date: '2027-01-11' });
    await completeOnboarding(services, { unit: 'lb', weeklyTarget: 3 });
    const weight = { value: 187.4, unit: 'lb' };
    await saveSet(services, { exerciseId: 'back-squat', weight, repCount: 5 });
    await openSession(services);
    await pressControl('Finish');
    await screen.findByText('187.4 lb × 5');

    expect(screen.queryByText(/record/)).toBeNull();
  });

  test('shows the week of a Sunday session that ends after midnight', async () => {
    const services = createTestServices({}, { nowMs: new Date(2027, 0, 17, 23, 50).getTime() });
    await completeOnboarding(services, { unit: 'kg', weeklyTarget: 1 });
    await logSet(services);
    services.clock.advance(20 * 60_000);
    await renderSummary(services);

    expect(screen.getByText('Last week’s target met · 1 week streak')).toBeOnTheScreen();
  });

  test('gives the cue for next time with the finding of its set', async () => {
    const services = createTestServices();
    await filmLeaningSet(services);
    await renderSummary(services);

    expect(await screen.findByText('Chest up at the bottom')).toBeOnTheScreen();
    expect(await findButton(/^Set 1: Trunk angle \d+°\s→\s\d+°$/)).toBeOnTheScreen();
  });

  test('stores a note on the workout', async () => {
    await renderSummary();
    await pressControl('Add note');
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Slept badly');
    await pressControl('Save note');

    expect(await screen.findByText('Slept badly')).toBeOnTheScreen();
  });

  test('saves the workout as a routine, and then offers to update that', async () => {
    const services = await renderSummary();
    await pressControl('Save as routine');
    fireEvent.changeText(await screen.findByLabelText('Routine name'), 'Legs A');
    await pressControl('Save routine');
    await screen.findByText('Legs A complete');
    await pressControl('Save as routine');
    await pressControl('Update Legs A');
    await waitForRemoval('Update Legs A');

    expect(await listRoutines(services)).toMatchObject([{ routine: { name: 'Legs A' } }]);
  });
});
