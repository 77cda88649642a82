import { useLocalSearchParams } from 'expo-router';

import type { CameraAngle, ProfileId } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { getOfferedAngles } from '@/exercises/visibility';

/** Returns null unless the cameraAngle parameter is an angle that the exercise offers. */
export function useCameraAngleParam(exerciseId: ProfileId | null): CameraAngle | null {
  const { cameraAngle } = useLocalSearchParams();
  if (exerciseId === null) return null;
  return getOfferedAngles(getProfile(exerciseId)).find((angle) => angle === cameraAngle) ?? null;
}
