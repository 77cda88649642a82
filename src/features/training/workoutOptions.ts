import { formatSessionTotals } from '@/ui/format/formatSession';
import type { WorkoutOption } from '@/useCases/routines/getUpNext';

/** Null for a past workout. */
export function getRoutineId({ source }: WorkoutOption): string | null {
  return 'routineId' in source ? source.routineId : null;
}

export function getOptionId({ source }: WorkoutOption): string {
  return 'routineId' in source ? source.routineId : source.repeatSessionId;
}

/** Returns "15 sets · 55 min". */
export function formatOptionTotals({ setCount, durationMs }: WorkoutOption): string {
  return formatSessionTotals(setCount, durationMs ?? 0);
}
