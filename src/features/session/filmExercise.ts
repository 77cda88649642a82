import { router } from 'expo-router';

import type { WorkoutExercise } from '@/domain/log/workoutView';
import type { CameraAngle } from '@/exercises/identifiers';

/** Returns the angle of the exercise's latest filmed set in this session. */
export function findCameraAngle({ rows }: WorkoutExercise): CameraAngle | null {
  return rows.findLast(({ set }) => set?.cameraAngle)?.set?.cameraAngle ?? null;
}

export function openFramingGuide({ exerciseId }: WorkoutExercise): void {
  router.push(`/framing?exerciseId=${exerciseId}`);
}

/** Opens the camera at the angle that findCameraAngle gives, or else the Framing Guide. */
export function filmExercise(entry: WorkoutExercise): void {
  const cameraAngle = findCameraAngle(entry);
  if (cameraAngle) router.push(`/camera?exerciseId=${entry.exerciseId}&cameraAngle=${cameraAngle}`);
  else openFramingGuide(entry);
}
