import { useLocalSearchParams } from 'expo-router';

import { PROFILE_IDS, type CameraAngle, type ProfileId } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { getOfferedAngles } from '@/exercises/visibility';

/**
 * Returns null when the exerciseId parameter is absent or unknown. Link parameters are untrusted.
 */
export function useExerciseParam(): ProfileId | null {
  const { exerciseId } = useLocalSearchParams();
  return PROFILE_IDS.find((id) => id === exerciseId) ?? null;
}

/** Returns null unless the cameraAngle parameter is an angle that the exercise offers. */
export function useCameraAngleParam(exerciseId: ProfileId | null): CameraAngle | null {
  const { cameraAngle } = useLocalSearchParams();
  if (exerciseId === null) return null;
  return getOfferedAngles(getProfile(exerciseId)).find((angle) => angle === cameraAngle) ?? null;
}
