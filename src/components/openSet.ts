import { router } from 'expo-router';

import type { WorkoutSet } from '@/domain/log/workoutSet';

/** Opens a filmed set's report, and the form of a set that has none. */
export function openSet({ id, status }: WorkoutSet): void {
  router.push(status === 'logged' ? `/set-entry?setId=${id}` : `/report/${id}`);
}
