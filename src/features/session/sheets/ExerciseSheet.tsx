import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import { useSettings } from '@/components/hooks/useSettings';
import { RestDurationRow } from '@/components/RestDurationRow';
import { RestNotificationSetting } from '@/components/RestNotificationSetting';
import type { WorkoutExercise, WorkoutView } from '@/domain/log/workoutView';
import { Button } from '@/ui/controls/Button';
import { DeletionActions } from '@/ui/controls/DeletionActions';
import { formatCount } from '@/ui/format/formatCount';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { DividedList } from '@/ui/layout/Card';
import { removeExercise, updateSessionExercise } from '@/useCases/log/sessionExercises';
import { ExerciseMenu } from './ExerciseMenu';
import { ExerciseOrder } from './ExerciseOrder';
import { useNoteSheet } from './NoteSheet';

export type ExercisePage = 'menu' | 'note' | 'rest' | 'order' | 'remove';

interface ExerciseProps {
  workout: WorkoutView;
  entry: WorkoutExercise;
}

function RestOptions({ workout, entry }: ExerciseProps): ReactNode {
  const settings = useSettings();
  // A superset rests after each round, for as long as its last exercise says.
  const { exerciseId, restDurationSec } =
    workout.exercises.findLast(
      ({ supersetId }) => supersetId !== null && supersetId === entry.supersetId,
    ) ?? entry;
  const restAction = useAction(
    (services, durationSec: number) =>
      updateSessionExercise(services, {
        sessionId: workout.session.id,
        exerciseId,
        restDurationSec: durationSec,
      }),
    'The rest time was not saved. Try again.',
  );
  return (
    <View>
      <DividedList>
        <RestDurationRow
          subtitle={entry.supersetId ? 'After each round of the superset' : 'From the next set on'}
          durationSec={restDurationSec ?? settings.restDurationSec}
          onChange={restAction.run}
        />
        <RestNotificationSetting />
      </DividedList>
    </View>
  );
}

interface ExerciseSheetProps extends ExerciseProps {
  firstPage: ExercisePage;
  onClose(): void;
}

/** Its pages share one BottomSheet, since iOS cannot swap two Modals in one render. */
export function ExerciseSheet({
  workout,
  entry,
  firstPage,
  onClose,
}: ExerciseSheetProps): ReactNode {
  const [page, setPage] = useState(firstPage);
  const { name } = entry.exercise;
  const target = { sessionId: workout.session.id, exerciseId: entry.exerciseId };
  const loggedRows = entry.rows.filter(({ set }) => set !== null);
  const hasRecording = loggedRows.some(({ set }) => set?.status !== 'logged');
  const removeAction = useAction(async (services) => {
    await removeExercise(services, target);
    onClose();
  }, 'The exercise could not be removed. Try again.');
  const noteSheet = useNoteSheet({
    title: name,
    placeholder: 'Seat height, grip, safeties…',
    storedNote: entry.note,
    save: (services, note) => updateSessionExercise(services, { ...target, note }),
    onClose,
  });
  const doneButton = <Button label="Done" onPress={onClose} />;

  const pages: Record<ExercisePage, Partial<ComponentProps<typeof BottomSheet>>> = {
    menu: {
      children: (
        <ExerciseMenu
          workout={workout}
          entry={entry}
          onOpenPage={setPage}
          onRemove={loggedRows.length > 0 ? () => setPage('remove') : removeAction.run}
          onClose={onClose}
        />
      ),
    },
    note: noteSheet,
    rest: { children: <RestOptions workout={workout} entry={entry} />, actions: doneButton },
    order: { title: 'Reorder', children: <ExerciseOrder workout={workout} />, actions: doneButton },
    remove: {
      title: `Remove ${name}?`,
      message: `This deletes its ${formatCount(loggedRows.length, 'logged set')} from this workout${hasRecording ? ', with the recordings and reports' : ''}. It cannot be undone.`,
      actions: (
        <DeletionActions
          label="Remove"
          isPending={removeAction.isPending}
          onDelete={removeAction.run}
          onKeep={onClose}
        />
      ),
    },
  };
  return <BottomSheet title={name} onClose={onClose} {...pages[page]} />;
}
