import { useToday } from '@/components/hooks/useToday';
import type { LocalDate } from '@/domain/localDate';
import { isWarmUp, type SetType } from '@/domain/log/setValues';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { formatSetName } from '@/ui/format/formatSet';
import type { SetEntryDefaults } from '@/useCases/log/getSetEntryDefaults';
import { SET_TYPE_LABELS } from '../valueLabels';

/** Returns "Set 2", or "Set 2 · Yesterday" for a set that has a date of its own. */
export function useSetSubtitle(
  { setNumber, plannedSet }: SetEntryDefaults,
  type: SetType,
  date: LocalDate | undefined,
): string {
  const today = useToday();
  // Warm-ups are numbered separately, so setNumber no longer holds after a change to or from one.
  const isNumberValid = isWarmUp({ type }) === (plannedSet !== null && isWarmUp(plannedSet));
  const name = isNumberValid ? formatSetName({ type, setNumber }) : `${SET_TYPE_LABELS[type]} set`;
  return date ? `${name} · ${formatRelativeDate(date, today)}` : name;
}
