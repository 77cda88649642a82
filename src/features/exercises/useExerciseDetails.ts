import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { getExerciseDetails, type ExerciseDetails } from '@/useCases/exercises/exercises';

/** Reads the exercise of the exerciseId parameter. Its data is null when there is no such one. */
export function useExerciseDetails(): UseQueryResult<ExerciseDetails | null> {
  const exerciseId = String(useLocalSearchParams().exerciseId ?? '');
  return useAppQuery(['exerciseDetails', exerciseId], (services) =>
    getExerciseDetails(services, { exerciseId }),
  );
}
