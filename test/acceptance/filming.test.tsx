import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getLatestSet } from '@/useCases/log/getSetEntryDefaults';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createCameraServices } from '../support/createCameraServices';
import { filmThroughCamera } from '../support/filming';
import { pressControl, renderApp } from '../support/renderApp';

test('check 2: with the camera denied, Log without camera saves 60 kg for 8 reps', async () => {
  const services = createCameraServices();
  services.camera.permission = 'denied';
  await renderApp({ path: '/exercises/back-squat', services });
  await pressControl('Film a set');
  await pressControl('Open camera');
  expect(await screen.findByText(/needs the camera to film your set/)).toBeOnTheScreen();

  await pressControl('Log without camera');
  fireEvent.changeText(await screen.findByLabelText('Weight'), '60');
  fireEvent.changeText(screen.getByLabelText('Reps'), '8');
  await pressControl('Save set');

  await waitFor(async () =>
    expect(await getLatestSet(services, { exerciseId: 'back-squat' })).toMatchObject({
      weight: { value: 60, unit: 'kg' },
      repCount: 8,
      status: 'logged',
    }),
  );
});

test('check 9: a set with deviating reps gives exactly one voice cue and one haptic', async () => {
  const services = createCameraServices();
  await renderApp({ path: '/camera?exerciseId=bodyweight-squat&cameraAngle=side', services });
  const faults = [2, 4].map((repIndex) => ({ repIndex, trunkLeanDeg: 20 }));
  await filmThroughCamera(services, createSquatSequence({ faults }));

  expect(services.cueOutput.spokenTexts).toEqual(['Hold your position']);
  expect(services.cueOutput.hapticCount).toBe(1);
  expect(services.haptics).toMatchObject({ selectionCount: 0, successCount: 0 });
});
