import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { useServices } from '@/services/ServicesContext';
import { useAppQuery } from './useAppQuery';

/** Returns the local date, and renders again when it changes at midnight or on foreground. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  const getToday = (): LocalDate => toLocalDate(clock.getNowMs());
  return useAppQuery(['today'], async () => getToday()).data ?? getToday();
}
