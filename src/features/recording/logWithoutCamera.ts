import { router } from 'expo-router';

import type { ExerciseId } from '@/exercises/library/exercise';

export function logWithoutCamera(exerciseId: ExerciseId): void {
  router.replace({ pathname: '/set-entry', params: { exerciseId } });
}
