import type { Allowance } from '../../../domain/allowance';
import { useAppQuery } from '../../../ui/hooks/useAppQuery';
import { getAllowance } from '../../../useCases/subscription';

export function useAllowance(): Allowance | undefined {
  return useAppQuery(['allowance'], getAllowance).data;
}
