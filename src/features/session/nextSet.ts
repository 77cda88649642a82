import { router } from 'expo-router';

import type { SessionExercise } from '@/useCases/log/getActiveSession';

export function logNextSet({ exerciseId }: SessionExercise): void {
  router.push(`/set-entry?exerciseId=${exerciseId}`);
}

export function openFramingGuide({ exerciseId }: SessionExercise): void {
  router.push(`/framing?exerciseId=${exerciseId}`);
}

/** Opens the camera at the angle of the exercise's latest filmed set, or else the Framing Guide. */
export function filmNextSet(entry: SessionExercise): void {
  const { exerciseId, cameraAngle } = entry;
  if (cameraAngle) router.push(`/camera?exerciseId=${exerciseId}&cameraAngle=${cameraAngle}`);
  else openFramingGuide(entry);
}
