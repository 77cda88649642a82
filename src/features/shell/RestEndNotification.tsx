import { useEffect } from 'react';

import { useActiveWorkout } from '@/components/hooks/useActiveWorkout';
import { useNotificationPermission } from '@/components/hooks/useNotificationPermission';
import { useSettings } from '@/components/hooks/useSettings';
import { isLoggable } from '@/domain/log/setValues';
import { findWorkoutRow, type WorkoutView } from '@/domain/log/workoutView';
import type { WeightUnit } from '@/domain/weight';
import { useServices } from '@/services/ServicesContext';
import { formatSetValues } from '@/ui/format/formatSet';

function describeNextSet(workout: WorkoutView, unit: WeightUnit): string {
  const next = findWorkoutRow(workout, workout.nextSetId);
  if (!next) return 'Add a set, or finish your workout.';
  const { name, loggingMode } = next.exercise;
  if (!isLoggable(next.row, loggingMode)) return `Next: ${name}`;
  return `Next: ${name}, ${formatSetValues(next.row, loggingMode, unit)}`;
}

/** Renders nothing. Keeps the notification equal to the stored rest timer, whatever changes that. */
export function RestEndNotification(): null {
  const { clock, notifications } = useServices();
  const { isRestNotificationEnabled, unit } = useSettings();
  const hasPermission = useNotificationPermission().data;
  const workout = useActiveWorkout().data;
  const isEnabled = isRestNotificationEnabled && hasPermission;
  const isLoading = workout === undefined || isEnabled === undefined;
  const endsAtMs = isEnabled ? workout?.session.restTimer?.endsAtMs : undefined;
  const body = workout && endsAtMs !== undefined ? describeNextSet(workout, unit) : '';

  useEffect(() => {
    if (isLoading) return;
    const isPending = endsAtMs !== undefined && endsAtMs > clock.getNowMs();
    notifications.setRestNotification(
      isPending ? { deliverAtMs: endsAtMs, title: 'Rest is over', body } : null,
    );
  }, [clock, notifications, isLoading, endsAtMs, body]);

  return null;
}
