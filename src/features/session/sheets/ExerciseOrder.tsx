import type { ReactNode } from 'react';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { useAction } from '@/components/hooks/useAction';
import { groupSupersets } from '@/domain/log/supersets';
import type { WorkoutExercise, WorkoutView } from '@/domain/log/workoutView';
import { ListRow } from '@/ui/controls/ListRow';
import { ReorderableList } from '@/ui/controls/ReorderableList';
import { reorderExercises } from '@/useCases/log/sessionExercises';

function formatGroupName(group: WorkoutExercise[]): string {
  return group.map(({ exercise }) => exercise.name).join(' + ');
}

/** A superset moves as one item. */
export function ExerciseOrder({ workout }: { workout: WorkoutView }): ReactNode {
  const groups = groupSupersets(workout.exercises);
  const moveAction = useAction((services, fromIndex: number, toIndex: number) => {
    const movedGroups = [...groups];
    movedGroups.splice(toIndex, 0, ...movedGroups.splice(fromIndex, 1));
    const exerciseIds = movedGroups.flat().map(({ exerciseId }) => exerciseId);
    return reorderExercises(services, { sessionId: workout.session.id, exerciseIds });
  }, 'The order was not saved. Try again.');
  return (
    <ReorderableList
      items={groups}
      getKey={(group) => group.map(({ exerciseId }) => exerciseId).join()}
      getLabel={formatGroupName}
      onMove={moveAction.run}
      renderItem={(group, handle) => (
        <ListRow
          leading={group[0] && <ExerciseThumbnail exercise={group[0].exercise} size={36} />}
          title={formatGroupName(group)}
          subtitle={group.length > 1 ? 'Superset' : undefined}
          trailing={handle}
        />
      )}
    />
  );
}
