import type { UseQueryResult } from '@tanstack/react-query';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import type { WorkoutSet } from '@/domain/workoutSet';
import type { ProfileId } from '@/exercises/identifiers';
import { getLatestSet } from '@/useCases/log/getSetEntryDefaults';

export function useLatestSet(exerciseId: ProfileId): UseQueryResult<WorkoutSet | null> {
  return useAppQuery(['latestSet', exerciseId], (services) =>
    getLatestSet(services, { exerciseId }),
  );
}
