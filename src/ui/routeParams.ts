import { useLocalSearchParams } from 'expo-router';

import { getExercise } from '@/exercises/catalog';
import { EXERCISE_IDS, type CameraAngle, type ExerciseId } from '@/exercises/identifiers';
import { getOfferedAngles } from '@/exercises/visibility';

/**
 * Returns null when the exerciseId parameter is absent or unknown. Link parameters are untrusted.
 */
export function useExerciseParam(): ExerciseId | null {
  const { exerciseId } = useLocalSearchParams();
  return EXERCISE_IDS.find((id) => id === exerciseId) ?? null;
}

/** Returns null unless the cameraAngle parameter is an angle that the exercise offers. */
export function useCameraAngleParam(exerciseId: ExerciseId | null): CameraAngle | null {
  const { cameraAngle } = useLocalSearchParams();
  if (exerciseId === null) return null;
  return getOfferedAngles(getExercise(exerciseId)).find((angle) => angle === cameraAngle) ?? null;
}
