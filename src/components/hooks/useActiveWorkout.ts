import type { UseQueryResult } from '@tanstack/react-query';

import type { WorkoutView } from '@/domain/log/workoutView';
import { getActiveWorkout } from '@/useCases/log/getWorkout';
import { useAppQuery } from './useAppQuery';

export const ACTIVE_WORKOUT_KEY = ['activeWorkout'];

export function useActiveWorkout(): UseQueryResult<WorkoutView | null> {
  return useAppQuery(ACTIVE_WORKOUT_KEY, getActiveWorkout);
}
