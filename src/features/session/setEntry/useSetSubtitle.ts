import type { LocalDate } from '@/domain/localDate';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { useToday } from '@/components/hooks/useToday';

/** Returns "Set 2", or "Set 2 · Yesterday" for a set that has a date of its own. */
export function useSetSubtitle(setNumber: number, date: LocalDate | undefined): string {
  const today = useToday();
  return date ? `Set ${setNumber} · ${formatRelativeDate(date, today)}` : `Set ${setNumber}`;
}
