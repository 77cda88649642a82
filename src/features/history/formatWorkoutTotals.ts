import { getSessionDurationMs } from '@/domain/log/session';
import { sumWorkoutTotals, type WorkoutView } from '@/domain/log/workoutView';
import type { WeightUnit } from '@/domain/weight';
import { formatCount } from '@/ui/format/formatCount';
import { toMinuteCount } from '@/ui/format/formatSession';

/** Returns "54 min · 15 sets · 9,358 kg". A duration or volume of 0 is unknown, and is omitted. */
export function formatWorkoutTotals(
  workout: WorkoutView,
  { unit, isActive }: { unit: WeightUnit; isActive: boolean },
): string {
  const { setCount, volume } = sumWorkoutTotals(workout, unit);
  const minuteCount = toMinuteCount(getSessionDurationMs(workout.session));
  const parts = [
    isActive ? 'In progress' : minuteCount > 0 && `${minuteCount}\u00A0min`,
    setCount > 0 ? formatCount(setCount, 'set') : 'Warm-up only',
    volume > 0 && `${Math.round(volume).toLocaleString('en-GB')}\u00A0${unit}`,
  ];
  return parts.filter(Boolean).join(' · ');
}
