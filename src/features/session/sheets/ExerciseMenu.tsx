import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flame from 'lucide-react-native/icons/flame';
import Link from 'lucide-react-native/icons/link-2';
import Unlink from 'lucide-react-native/icons/link-2-off';
import Replace from 'lucide-react-native/icons/repeat-2';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useExercisePicker } from '@/components/exercises/useExercisePicker';
import { useAction } from '@/components/hooks/useAction';
import { groupSupersets } from '@/domain/log/supersets';
import type { WorkoutExercise, WorkoutView } from '@/domain/log/workoutView';
import type { Services } from '@/services/services';
import { Icon, type Glyph } from '@/ui/content/Icon';
import { ListRow } from '@/ui/controls/ListRow';
import { DividedList } from '@/ui/layout/Card';
import { addPlannedSet } from '@/useCases/log/plannedSets';
import { linkSuperset, replaceExercise, unlinkSuperset } from '@/useCases/log/sessionExercises';
import { findCameraAngle, openFramingGuide } from '../filmExercise';
import type { ExercisePage } from './ExerciseSheet';

interface MenuItem {
  icon: Glyph;
  title: string;
  onPress(): void;
}

interface ExerciseMenuProps {
  workout: WorkoutView;
  entry: WorkoutExercise;
  onOpenPage(page: ExercisePage): void;
  onRemove(): void;
  onClose(): void;
}

export function ExerciseMenu({
  workout,
  entry,
  onOpenPage,
  onRemove,
  onClose,
}: ExerciseMenuProps): ReactNode {
  const pickExercises = useExercisePicker();
  const { exerciseId, exercise } = entry;
  const target = { sessionId: workout.session.id, exerciseId };
  const groups = groupSupersets(workout.exercises);
  const nextEntry = groups[groups.findIndex((group) => group.includes(entry)) + 1]?.[0];
  const editAction = useAction(
    (services, command: (services: Services) => Promise<unknown>) => command(services),
    'The workout could not be changed. Try again.',
  );

  const closeThen = (proceed: () => void) => (): void => {
    onClose();
    proceed();
  };
  const closeThenRun = (command: (services: Services) => Promise<unknown>): (() => void) =>
    closeThen(() => editAction.run(command));

  function pickReplacement(): void {
    pickExercises({
      title: `Replace ${exercise.name}`,
      excludedIds: workout.exercises.map((other) => other.exerciseId),
      onPick: ({ id }) =>
        editAction.run((services) => replaceExercise(services, { ...target, newExerciseId: id })),
    });
  }

  const items: (MenuItem | false)[] = [
    {
      icon: StickyNote,
      title: entry.note === '' ? 'Add note' : 'Edit note',
      onPress: () => onOpenPage('note'),
    },
    { icon: Timer, title: 'Rest time', onPress: () => onOpenPage('rest') },
    {
      icon: Flame,
      title: 'Add warm-up set',
      onPress: closeThenRun((services) => addPlannedSet(services, { ...target, type: 'warmUp' })),
    },
    nextEntry !== undefined && {
      icon: Link,
      title: `Superset with ${nextEntry.exercise.name}`,
      onPress: closeThenRun((services) => linkSuperset(services, target)),
    },
    entry.supersetId !== null && {
      icon: Unlink,
      title: 'Unlink superset',
      onPress: closeThenRun((services) => unlinkSuperset(services, target)),
    },
    groups.length > 1 && {
      icon: ArrowUpDown,
      title: 'Reorder exercises',
      onPress: () => onOpenPage('order'),
    },
    { icon: Replace, title: 'Replace exercise', onPress: closeThen(pickReplacement) },
    findCameraAngle(entry) !== null && {
      icon: Video,
      title: 'Film from another angle',
      onPress: closeThen(() => openFramingGuide(entry)),
    },
    {
      icon: ChartLine,
      title: exercise.profileId ? 'Technique and history' : 'History and records',
      onPress: closeThen(() => router.push(`/exercises/${exerciseId}`)),
    },
  ];
  return (
    <View>
      <DividedList>
        {items
          .filter((item) => item !== false)
          .map(({ icon, title, onPress }) => (
            <ListRow
              key={title}
              title={title}
              leading={<Icon icon={icon} />}
              trailing={null}
              onPress={onPress}
            />
          ))}
        <ListRow
          title="Remove exercise"
          titleColor="danger"
          leading={<Icon icon={Trash} color="danger" />}
          trailing={null}
          onPress={onRemove}
        />
      </DividedList>
    </View>
  );
}
