import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

import { useExercisePicker } from '@/components/exercises/useExercisePicker';
import { useAction } from '@/components/hooks/useAction';
import { canMerge } from '@/domain/exerciseFields';
import type { Exercise } from '@/exercises/library/exercise';
import { getWeightQualifier } from '@/exercises/library/labels';
import { Icon } from '@/ui/content/Icon';
import { Button, IconButton } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/ListRow';
import { useShowToast } from '@/ui/feedback/Toast';
import { formatCount } from '@/ui/format/formatCount';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { DividedList } from '@/ui/layout/Card';
import { Column } from '@/ui/layout/Stack';
import {
  mergeExercise,
  setExerciseArchived,
  type ExerciseDetails,
} from '@/useCases/exercises/exercises';

const ANALYZE_VIDEO_LABEL = 'Analyse a video from your library';

function describeMerge({ exercise, setCount }: ExerciseDetails, target: Exercise): string {
  const isModeChanged = exercise.loggingMode !== target.loggingMode && setCount > 0;
  return [
    setCount > 0 && `${formatCount(setCount, 'set')} will move to ${target.name}.`,
    isModeChanged && `Their weights will count as ${getWeightQualifier(target)}.`,
    `Routines will use ${target.name}, and ${exercise.name} will be deleted. This cannot be undone.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface MergeSheetProps {
  details: ExerciseDetails;
  target: Exercise;
  onClose(): void;
}

function MergeSheet({ details, target, onClose }: MergeSheetProps): ReactNode {
  const showToast = useShowToast();
  const mergeAction = useAction(async (services) => {
    await mergeExercise(services, { fromId: details.exercise.id, toId: target.id });
    router.setParams({ exerciseId: target.id });
    showToast({ message: `Merged into ${target.name}`, tone: 'success' });
  }, 'The exercises could not be merged. Try again.');
  return (
    <BottomSheet
      title={`Merge into ${target.name}?`}
      message={describeMerge(details, target)}
      onClose={onClose}
      actions={
        <>
          <Button
            label="Merge"
            icon={Merge}
            isLoading={mergeAction.isPending}
            onPress={mergeAction.run}
          />
          <Button label="Keep both" variant="tonal" onPress={onClose} />
        </>
      }
    />
  );
}

/** The trailing button of an exercise's page, with the sheets that it opens. */
export function ExerciseMenu({ details }: { details: ExerciseDetails }): ReactNode {
  const { exercise, isCustom } = details;
  const params = { exerciseId: exercise.id };
  const [isOpen, setIsOpen] = useState(false);
  const [mergeTarget, setMergeTarget] = useState<Exercise | null>(null);
  const pickExercises = useExercisePicker();
  const archiveAction = useAction(
    (services) => setExerciseArchived(services, { ...params, isArchived: true }),
    'The exercise could not be archived. Try again.',
  );
  const importVideo = (): void => router.navigate({ pathname: '/import', params });
  const closeAndRun = (run: () => unknown) => (): void => {
    setIsOpen(false);
    run();
  };
  const pickMergeTarget = (): void =>
    pickExercises({
      title: 'Merge into',
      isOffered: (target) => canMerge(exercise, target),
      onPick: setMergeTarget,
    });

  if (!isCustom) {
    if (exercise.profileId === null) return null;
    return <IconButton label={ANALYZE_VIDEO_LABEL} icon={Images} onPress={importVideo} />;
  }
  return (
    <>
      <IconButton label="Exercise options" icon={Ellipsis} onPress={() => setIsOpen(true)} />
      <BottomSheet isVisible={isOpen} title={exercise.name} onClose={() => setIsOpen(false)}>
        <Column>
          <DividedList>
            <ListRow
              leading={<Icon icon={Pencil} />}
              title="Rename or edit"
              onPress={closeAndRun(() => router.push({ pathname: '/exercise-editor', params }))}
            />
            {exercise.profileId !== null && !exercise.isArchived && (
              <ListRow
                leading={<Icon icon={Images} />}
                title={ANALYZE_VIDEO_LABEL}
                onPress={closeAndRun(importVideo)}
              />
            )}
            <ListRow
              leading={<Icon icon={Merge} />}
              title="Merge into another exercise"
              subtitle="When it has two names"
              onPress={closeAndRun(pickMergeTarget)}
            />
            {!exercise.isArchived && (
              <ListRow
                leading={<Icon icon={Archive} />}
                title="Archive"
                subtitle="Stop offering it, and keep its history"
                trailing={null}
                onPress={closeAndRun(archiveAction.run)}
              />
            )}
          </DividedList>
        </Column>
      </BottomSheet>
      {mergeTarget && (
        <MergeSheet details={details} target={mergeTarget} onClose={() => setMergeTarget(null)} />
      )}
    </>
  );
}
