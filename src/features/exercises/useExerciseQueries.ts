import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import type { Exercise } from '@/exercises/library/exercise';
import {
  getExerciseDetails,
  listExercises,
  type ExerciseDetails,
} from '@/useCases/exercises/exercises';

export function useExercises(): UseQueryResult<Exercise[]> {
  return useAppQuery(['exercises'], listExercises);
}

/** Reads the exercise of the exerciseId parameter. Its data is null when there is no such one. */
export function useExerciseDetails(): UseQueryResult<ExerciseDetails | null> {
  const exerciseId = String(useLocalSearchParams().exerciseId ?? '');
  return useAppQuery(['exerciseDetails', exerciseId], (services) =>
    getExerciseDetails(services, { exerciseId }),
  );
}
