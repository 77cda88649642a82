import type { UseQueryResult } from '@tanstack/react-query';

import type { WorkoutSet } from '../../domain/workoutSet';
import type { ExerciseId } from '../../exercises/identifiers';
import { useAppQuery } from '../../ui/hooks/useAppQuery';
import { getLatestSet } from '../../useCases/getSetEntryDefaults';

export function useLatestSet(exerciseId: ExerciseId): UseQueryResult<WorkoutSet | null> {
  return useAppQuery(['latestSet', exerciseId], (services) =>
    getLatestSet(services, { exerciseId }),
  );
}
