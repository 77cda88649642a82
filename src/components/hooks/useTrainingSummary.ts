import type { UseQueryResult } from '@tanstack/react-query';

import { getTrainingSummary, type TrainingSummary } from '@/useCases/log/getTrainingSummary';
import { useAppQuery } from './useAppQuery';

export function useTrainingSummary(): UseQueryResult<TrainingSummary> {
  return useAppQuery(['trainingSummary'], getTrainingSummary);
}
