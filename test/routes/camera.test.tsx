import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, type AppStateStatus } from 'react-native';

import { createDraft, listDrafts } from '@/useCases/filming/drafts';
import { getSettings } from '@/useCases/settings';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createCameraServices } from '../support/createCameraServices';
import { advanceTimers, installFakeTimers } from '../support/fakeTimers';
import { startRecording } from '../support/filming';
import { pressControl, renderApp } from '../support/renderApp';

const SETUP = { exerciseId: 'bodyweight-squat', cameraAngle: 'side' } as const;
const CAMERA_PATH = `/camera?${new URLSearchParams(SETUP)}`;

const createStandingSequence = () => createSquatSequence({ repCount: 0 });
const findSetEntry = () => screen.findByRole('button', { name: 'Save and analyse' });

async function openCamera(services = createCameraServices()) {
  await renderApp({ path: CAMERA_PATH, services });
  return services;
}

async function openReadyCamera() {
  const services = await openCamera();
  await screen.findByRole('button', { name: 'Record', disabled: false });
  return services;
}

let appStateListeners: Set<(state: AppStateStatus) => void>;
beforeEach(() => {
  const listeners = (appStateListeners = new Set());
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
});

async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

describe('camera permission', () => {
  test('is requested when the screen first opens', async () => {
    const services = createCameraServices();
    services.camera.permission = 'undetermined';
    await openCamera(services);
    await screen.findByRole('button', { name: 'Record', disabled: false });
    expect(services.camera.permission).toBe('granted');
  });

  test('is read again on return from the system settings', async () => {
    const services = createCameraServices();
    services.camera.permission = 'denied';
    await openCamera(services);
    await pressControl('Open system settings');
    expect(services.camera.settingsOpenCount).toBe(1);
    services.camera.permission = 'granted';
    await setAppState('active');
    expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
  });
});

describe('before recording', () => {
  test('names the body part that is out of frame', async () => {
    const { camera } = await openReadyCamera();
    const sequence = createStandingSequence();
    for (const { joints } of sequence.frames) {
      Object.values(joints!).forEach((keypoint) => (keypoint.y += 0.2));
    }
    act(() => camera.play(sequence));
    expect(screen.getByText('Your feet are out of frame')).toBeOnTheScreen();
  });

  test('asks a lifter who faces the camera to turn for a side view', async () => {
    const { camera } = await openReadyCamera();

    await act(async () =>
      camera.play(createSquatSequence({ repCount: 0, leadInMs: 2000, cameraAngle: 'front' })),
    );

    expect(screen.getByText('Turn 90°')).toBeOnTheScreen();
  });

  test('warns of a phone that shakes', async () => {
    const { camera, motionSensor } = await openReadyCamera();
    await act(async () => camera.play(createStandingSequence()));

    await act(async () => motionSensor.emitTremor(0.05));

    expect(screen.getByText('Unsteady')).toBeOnTheScreen();
  });

  test('hides the text for 4 seconds after a tap', async () => {
    installFakeTimers();
    const { camera } = await openReadyCamera();
    act(() => camera.play(createStandingSequence()));
    await pressControl('Hide text');
    expect(screen.queryByText('Body fully in frame')).toBeNull();
    await advanceTimers(4000);
    expect(screen.getByText('Body fully in frame')).toBeOnTheScreen();
  });

  test('stores the choice of the front camera', async () => {
    const services = await openReadyCamera();
    await pressControl('Use the front camera');
    await waitFor(() => expect(services.camera.facing).toBe('front'));
    expect((await getSettings(services)).cameraFacing).toBe('front');
  });

  test('offers Record again once a busy camera is free', async () => {
    const { camera } = await openReadyCamera();
    act(() => camera.fail('cameraUnavailable'));
    expect(screen.getByText('The camera is busy')).toBeOnTheScreen();
    act(() => camera.listeners?.onReady());
    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });

  test('warns below 500 MB, and still records', async () => {
    const services = createCameraServices();
    services.videoStorage.freeBytes = 420e6;
    await openCamera(services);
    expect(await screen.findByText('420 MB free')).toBeOnTheScreen();
    await pressControl('Film anyway');
    await startRecording();
    expect(services.camera.isRecording).toBe(true);
  });

  test('refuses Record when free space has fallen below 100 MB', async () => {
    const services = await openReadyCamera();
    services.videoStorage.freeBytes = 84e6;
    await pressControl('Record');
    expect(await screen.findByText('Not enough space to film')).toBeOnTheScreen();
    expect(await listDrafts(services)).toEqual([]);
  });

  test('releases the camera and the display when another screen covers it', async () => {
    const { camera, display } = await openReadyCamera();
    expect(display).toMatchObject({ isKeptAwake: true, orientationMode: 'any' });
    await act(async () => router.push('/exercises'));
    expect(camera.isActive).toBe(false);
    expect(display).toMatchObject({ isKeptAwake: false, orientationMode: 'portrait' });
  });
});

describe('while recording', () => {
  test('shows the number of reps so far', async () => {
    const { camera } = await openReadyCamera();
    await startRecording();

    await act(async () => camera.play(createSquatSequence({ repCount: 3 })));

    expect(screen.getByLabelText('3 reps')).toBeOnTheScreen();
  });

  test('locks the orientation', async () => {
    const { display } = await openCamera();
    await startRecording();
    expect(display.orientationMode).toBe('current');
  });

  test('records a video although the model did not load', async () => {
    const { camera } = await openReadyCamera();
    act(() => camera.fail('modelUnavailable'));
    await startRecording();
    await pressControl('Stop');
    expect(await findSetEntry()).toBeOnTheScreen();
  });

  test('asks before Back leaves, and keeps recording', async () => {
    const { camera } = await openCamera();
    await startRecording();
    await act(async () => router.back());
    await pressControl('Keep recording');
    expect(camera.isRecording).toBe(true);
  });

  test('deletes the draft and its video on Discard', async () => {
    const services = await openCamera();
    await startRecording();
    expect(await services.videoStorage.listVideos()).toHaveLength(1);
    await act(async () => router.back());
    await pressControl('Discard recording');
    await waitFor(async () => expect(await services.videoStorage.listVideos()).toEqual([]));
    expect(await listDrafts(services)).toEqual([]);
    expect(services.camera.isActive).toBe(false);
  });

  test('opens Set Entry with the recorded reps when the app goes to the background', async () => {
    const services = await openCamera();
    await startRecording();
    act(() => services.camera.play(createSquatSequence({ repCount: 2 })));
    await setAppState('background');
    await findSetEntry();
    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('2');
  });

  test('offers to try again when the last write fails', async () => {
    const { camera, databaseFaults } = await openCamera();
    await startRecording();
    databaseFaults.failWrites();
    await act(async () => camera.play(createSquatSequence({ repCount: 2 })));
    await pressControl('Stop');
    await screen.findByText('Your set is not saved yet');
    databaseFaults.allowWrites();
    await pressControl('Try again');
    await findSetEntry();
    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('2');
  });

  test('opens Set Entry automatically after a hands-free set', async () => {
    const { camera } = await openReadyCamera();
    await pressControl('Hands-free', 'radio');
    await screen.findByRole('radio', { name: 'Hands-free', checked: true });
    await startRecording();
    await act(async () => camera.play(createSquatSequence({ leadInMs: 7000, leadOutMs: 20_000 })));
    expect(await findSetEntry()).toBeOnTheScreen();
  });
});

describe('a draft left by a crash', () => {
  async function openTrainingWithDraft() {
    const services = createCameraServices();
    await createDraft(services, SETUP);
    await renderApp({ services });
    return services;
  }

  test('opens in Set Entry from the Training tab', async () => {
    await openTrainingWithDraft();
    await pressControl('Review');
    expect(await screen.findByRole('button', { name: 'Save set' })).toBeOnTheScreen();
  });

  test('is deleted once Discard is confirmed', async () => {
    const services = await openTrainingWithDraft();
    await screen.findByText('Interrupted recording');
    await pressControl('Discard');
    await pressControl('Discard recording');
    await waitFor(() => expect(screen.queryByText('Interrupted recording')).not.toBeOnTheScreen());
    expect(await listDrafts(services)).toEqual([]);
  });
});
