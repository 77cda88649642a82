import type { UseQueryResult } from '@tanstack/react-query';

import type { Allowance } from '@/domain/allowance';
import { getAllowance } from '@/useCases/subscription/subscription';
import { useAppQuery } from './useAppQuery';

export function useAllowance(): UseQueryResult<Allowance> {
  return useAppQuery(['allowance'], getAllowance);
}
