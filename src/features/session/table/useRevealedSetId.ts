import { useState } from 'react';

import type { WorkoutView } from '@/domain/log/workoutView';

/**
 * Returns the row to keep in view: the edited one, the first of an added exercise, or the next set
 * once that changes. Closing the number pad without logging leaves the table where it is.
 */
export function useRevealedSetId(workout: WorkoutView, editedSetId: string | null): string | null {
  const [previous, setPrevious] = useState({ workout, setId: workout.nextSetId });
  if (editedSetId !== null) {
    if (editedSetId !== previous.setId) setPrevious({ ...previous, setId: editedSetId });
    return editedSetId;
  }
  if (previous.workout === workout) return previous.setId;
  const previousIds = previous.workout.exercises.map(({ exerciseId }) => exerciseId);
  const addedEntry = workout.exercises.find(({ exerciseId }) => !previousIds.includes(exerciseId));
  const hasNextChanged = workout.nextSetId !== previous.workout.nextSetId;
  const setId = addedEntry?.rows[0]?.id ?? (hasNextChanged ? workout.nextSetId : previous.setId);
  setPrevious({ workout, setId });
  return setId;
}
