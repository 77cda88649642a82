import { act, screen, waitFor } from '@testing-library/react-native';

import type { PoseSequence } from '@/pose/poseSequence';
import type { CameraServices } from './createCameraServices';
import { pressControl } from './renderApp';

/** Waits for the Camera screen and presses Record. */
export async function startRecording() {
  await screen.findByRole('button', { name: 'Record', disabled: false });
  await pressControl('Record');
  await screen.findByRole('button', { name: 'Stop', disabled: false });
}

/** Films sequence on the Camera screen, and resolves once Set Entry has replaced it. */
export async function filmThroughCamera({ camera }: CameraServices, sequence: PoseSequence) {
  await startRecording();
  await act(async () => camera.play(sequence));
  await pressControl('Stop');
  await waitFor(() => expect(camera.isActive).toBe(false));
}
