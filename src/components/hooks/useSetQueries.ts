import type { UseQueryResult } from '@tanstack/react-query';

import type { WorkoutSet } from '@/domain/log/workoutSet';
import type { PoseSequence } from '@/pose/poseSequence';
import { getSetDetails, getSetKeypoints, type SetDetails } from '@/useCases/filming/getSetDetails';
import { useAppQuery } from './useAppQuery';

export function useSetDetails(setId: string): UseQueryResult<SetDetails | null> {
  return useAppQuery(['setDetails', setId], (services) => getSetDetails(services, { setId }));
}

/** Keypoints are costly to decode, and change only when an analysis tracks the video again. */
export function useSetKeypoints(set: WorkoutSet): UseQueryResult<PoseSequence | null> {
  return useAppQuery(
    ['setKeypoints', set.id, set.status, set.exerciseId, set.cameraAngle],
    (services) => getSetKeypoints(services, { setId: set.id }),
    { isStatic: true },
  );
}
