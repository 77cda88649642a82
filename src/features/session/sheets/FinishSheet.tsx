import type { ReactNode } from 'react';

import type { WorkoutView } from '@/domain/log/workoutView';
import { Button } from '@/ui/controls/Button';
import { formatCount } from '@/ui/format/formatCount';
import { BottomSheet } from '@/ui/layout/BottomSheet';

/** Includes warm-ups, unlike plannedSetCount. */
export function countUnloggedRows({ exercises }: WorkoutView): number {
  return exercises.flatMap(({ rows }) => rows).filter(({ set }) => set === null).length;
}

interface FinishSheetProps {
  workout: WorkoutView;
  onFinish(): void;
  onClose(): void;
}

export function FinishSheet({ workout, onFinish, onClose }: FinishSheetProps): ReactNode {
  const hasLoggedSet = workout.exercises.some(({ rows }) => rows.some(({ set }) => set !== null));
  const exerciseNames = workout.exercises
    .filter(({ rows }) => rows.some(({ set }) => set === null))
    .map(({ exercise }) => exercise.name);
  return (
    <BottomSheet
      title={
        hasLoggedSet
          ? `Finish without ${formatCount(countUnloggedRows(workout), 'set')}?`
          : 'Discard this workout?'
      }
      message={
        hasLoggedSet
          ? `Sets without a tick are not logged: ${exerciseNames.join(', ')}.`
          : 'No set has a tick, so there is nothing to keep.'
      }
      onClose={onClose}
      actions={
        <>
          <Button
            label={hasLoggedSet ? 'Finish anyway' : 'Discard workout'}
            variant={hasLoggedSet ? 'primary' : 'danger'}
            onPress={onFinish}
          />
          <Button label="Keep going" variant="tonal" onPress={onClose} />
        </>
      }
    />
  );
}
