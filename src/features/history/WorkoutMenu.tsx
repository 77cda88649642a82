import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ComponentProps, type ReactNode } from 'react';

import { useAction } from '@/components/hooks/useAction';
import { useAppQuery } from '@/components/hooks/useAppQuery';
import { useToday } from '@/components/hooks/useToday';
import { useSaveRoutineSheet } from '@/components/SaveRoutineSheet';
import type { Routine } from '@/domain/log/routine';
import type { WorkoutView } from '@/domain/log/workoutView';
import { Icon } from '@/ui/content/Icon';
import { DeletionActions } from '@/ui/controls/DeletionActions';
import { ListRow } from '@/ui/controls/ListRow';
import { formatLongDate } from '@/ui/format/formatDate';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { DividedList } from '@/ui/layout/Card';
import { Column } from '@/ui/layout/Stack';
import { deleteSession } from '@/useCases/log/sessions';
import { getRoutine } from '@/useCases/routines/routines';

type SheetProps = ComponentProps<typeof BottomSheet>;

function describeDeletion({ exercises }: WorkoutView): string {
  const rows = exercises.flatMap((entry) => entry.rows);
  const isFilmed = rows.some(({ set }) => set?.status !== 'logged');
  const filmedText = isFilmed ? ', with their videos and reports' : '';
  return `Its sets are removed from this phone${filmedText}. This cannot be undone.`;
}

interface WorkoutMenuProps {
  workout: WorkoutView;
  canAddSet: boolean;
  editSheet: SheetProps;
  onClose(): void;
}

/** Is one BottomSheet with several pages, since iOS cannot swap two Modals in one render. */
function MenuPages({
  workout,
  routine,
  canAddSet,
  editSheet,
  onClose,
}: WorkoutMenuProps & { routine: Routine | null }): ReactNode {
  const { session, name } = workout;
  const today = useToday();
  const [page, setPage] = useState<'menu' | 'edit' | 'routine' | 'delete'>('menu');
  const routineSheet = useSaveRoutineSheet({ workout, routine, onClose });
  const deletion = useAction(async (services) => {
    await deleteSession(services, { sessionId: session.id });
    onClose();
  }, 'The workout could not be deleted. It is still in your log.');

  function addExercise(): void {
    onClose();
    router.push(`/exercises?purpose=log&date=${session.localDate}`);
  }

  const deleteSheet: SheetProps = {
    title: `Delete ${name}?`,
    message: describeDeletion(workout),
    onClose,
    actions: (
      <DeletionActions
        label="Delete workout"
        isPending={deletion.isPending}
        onDelete={deletion.run}
        onKeep={onClose}
      />
    ),
  };
  const menuSheet: SheetProps = {
    title: name,
    message: formatLongDate(session.localDate, today),
    onClose,
    children: (
      <Column>
        <DividedList>
          <ListRow
            title="Edit workout"
            subtitle="Name, date, time and note"
            leading={<Icon icon={Pencil} />}
            onPress={() => setPage('edit')}
          />
          {canAddSet && (
            <ListRow title="Add exercise" leading={<Icon icon={Plus} />} onPress={addExercise} />
          )}
          <ListRow
            title="Save as routine"
            leading={<Icon icon={BookmarkPlus} />}
            onPress={() => setPage('routine')}
          />
          <ListRow
            title="Delete this workout"
            titleColor="danger"
            leading={<Icon icon={Trash} color="danger" />}
            onPress={() => setPage('delete')}
          />
        </DividedList>
      </Column>
    ),
  };
  const sheets = { menu: menuSheet, edit: editSheet, routine: routineSheet, delete: deleteSheet };
  return <BottomSheet {...sheets[page]} />;
}

export function WorkoutMenu(props: WorkoutMenuProps): ReactNode {
  const { routineId } = props.workout.session;
  const query = useAppQuery(
    ['workoutRoutine', routineId],
    async (services) => (routineId === null ? null : getRoutine(services, { routineId })),
    { isPreviousDataKept: true },
  );
  return query.isPending ? null : <MenuPages {...props} routine={query.data ?? null} />;
}
