import { router } from 'expo-router';

import type { ProfileId } from '@/exercises/identifiers';

export function logWithoutCamera(exerciseId: ProfileId): void {
  router.replace({ pathname: '/set-entry', params: { exerciseId } });
}
