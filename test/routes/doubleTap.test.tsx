import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getActiveWorkout } from '@/useCases/log/getWorkout';
import { writeBackupFile } from '../support/backupFixtures';
import { createCameraServices } from '../support/createCameraServices';
import { createTestServices } from '../support/createTestServices';
import { pressControl, renderApp } from '../support/renderApp';
import { planSession } from '../support/sessionFixtures';
import { logSet } from '../support/setFixtures';

const NEW_SET_PATH = '/set-entry?exerciseId=back-squat';
const TAP_DURATION_MS = 60;
/** The offset of a double tap's second tap from its first. */
const SECOND_TAP = { intervalMs: 150, offsetY: 6 };

const findButton = (name: string | RegExp) =>
  screen.findByRole('button', { name, disabled: false });

let touch = { pageX: 200, pageY: 400, timestamp: 0 };

/** Taps a button intervalMs after the previous tap's release, and offsetY points below it. */
async function tapButton(name: string | RegExp, { intervalMs = 1000, offsetY = 0 } = {}) {
  const button = await findButton(name);
  const touchDown = {
    ...touch,
    pageY: touch.pageY + offsetY,
    timestamp: touch.timestamp + intervalMs,
  };
  touch = { ...touchDown, timestamp: touchDown.timestamp + TAP_DURATION_MS };
  await act(async () => {
    fireEvent(button, 'touchStart', { nativeEvent: touchDown });
    fireEvent.press(button, { nativeEvent: touch });
  });
}

async function renderWithOneSet(path: string) {
  const services = createTestServices();
  await logSet(services, { weightKg: 80, repCount: 5 });
  await renderApp({ path, services });
  return services;
}

async function renderAfterLogTap() {
  const services = createTestServices();
  await planSession(services);
  await renderApp({ path: '/session', services });
  await tapButton(/^Log 80/);
  await findButton(/^Set 1,.*Logged$/);
  return services;
}

describe('the second tap of a double tap', () => {
  test('does not cancel a restore', async () => {
    const sourceServices = createTestServices();
    await logSet(sourceServices);
    const { services } = await renderApp({ path: '/backup' });
    services.fileExchange.selectFile(await writeBackupFile(sourceServices));
    const file = (await services.fileExchange.pickFile())!;
    const pickedFile = { ...file };
    services.fileExchange.pickFile = async () => pickedFile;
    await pressControl('Restore a backup');
    await findButton('Restore 1 set');
    let resumeRead = () => {};
    const readGate = new Promise<void>((resolve) => (resumeRead = resolve));
    pickedFile.readChunk = (...range) => readGate.then(() => file.readChunk(...range));

    await tapButton('Restore 1 set');
    await tapButton('Cancel', SECOND_TAP);
    resumeRead();

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });

  test('does not answer the question that follows a backup', async () => {
    const { fileExchange } = await renderWithOneSet('/backup');
    await tapButton('Back up now');
    await waitFor(() => expect(fileExchange.sharedFiles).toHaveLength(1));
    await tapButton('I didn’t save it', SECOND_TAP);
    await pressControl('Done');

    expect(await screen.findByText('Last backup: Today')).toBeOnTheScreen();
  });

  test('does not open the number pad on a row that has moved under it', async () => {
    await renderAfterLogTap();
    await tapButton(/^Set 2,/, SECOND_TAP);

    expect(screen.queryByLabelText('Number pad')).toBeNull();
  });

  test('does not log a second set after the first is stored', async () => {
    const services = await renderAfterLogTap();
    await tapButton(/^Log 80/, SECOND_TAP);

    expect((await getActiveWorkout(services))?.loggedSetCount).toBe(1);
  });

  test('does not dismiss the sheet that the first tap opened', async () => {
    await renderWithOneSet('/session');
    await tapButton(/^More for/);
    await findButton('Dismiss');
    jest.useFakeTimers();
    await tapButton('Dismiss', SECOND_TAP);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    jest.useRealTimers();

    expect(screen.getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
  });

  test('does not stop the recording that the first tap started', async () => {
    const services = createCameraServices();
    await renderApp({ path: '/camera?exerciseId=bodyweight-squat&cameraAngle=side', services });
    await tapButton('Record');
    await tapButton('Stop', SECOND_TAP);

    expect(services.camera.isRecording).toBe(true);
  });
});

describe('a deliberate tap is accepted', () => {
  test('at the same point after the double-tap timeout', async () => {
    await renderAfterLogTap();
    await tapButton(/^Log 80/, { intervalMs: 301 });

    expect(await findButton(/^Set 2,.*Logged$/)).toBeOnTheScreen();
  });

  test('on the next row within the double-tap timeout', async () => {
    await renderAfterLogTap();
    await tapButton(/^Log 80/, { ...SECOND_TAP, offsetY: 46 });

    expect(await findButton(/^Set 2,.*Logged$/)).toBeOnTheScreen();
  });

  test('on a stepper at any rate', async () => {
    await renderWithOneSet(NEW_SET_PATH);
    await tapButton('Increase reps');
    await tapButton('Increase reps', SECOND_TAP);
    await tapButton('Increase reps', SECOND_TAP);

    expect(screen.getByLabelText('Reps', { exact: true })).toHaveDisplayValue('8');
  });

  test('on adjacent keys of the number pad at any rate', async () => {
    await renderAfterLogTap();
    await tapButton(/^Set 2,/);
    await tapButton('6');
    await tapButton('9', { ...SECOND_TAP, offsetY: 20 });

    expect(await findButton('Weight of Back squat, set 2: 69')).toBeOnTheScreen();
  });

  test('immediately after a failed action', async () => {
    const services = await renderWithOneSet(NEW_SET_PATH);
    services.databaseFaults.failWrites();
    await tapButton('Save set');
    await screen.findByText(/The set could not be saved/);
    services.databaseFaults.allowWrites();
    await tapButton('Save set', SECOND_TAP);

    expect(await findButton(/^Set 2,/)).toBeOnTheScreen();
  });

  test('from a screen reader, whose event has no position', async () => {
    await renderAfterLogTap();
    const logButton = await findButton(/^Log 80/);
    await act(async () => fireEvent.press(logButton, { nativeEvent: {} }));

    expect(await findButton(/^Set 2,.*Logged$/)).toBeOnTheScreen();
  });
});
