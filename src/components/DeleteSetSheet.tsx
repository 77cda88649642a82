import type { ComponentProps, ReactNode } from 'react';

import type { WorkoutSet } from '@/domain/log/workoutSet';
import { DeletionActions } from '@/ui/controls/DeletionActions';
import { formatDayAndMonth } from '@/ui/format/formatDate';
import { formatSetName } from '@/ui/format/formatSet';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { deleteSet } from '@/useCases/log/sets';
import { useAction } from './hooks/useAction';
import { useExercise } from './hooks/useExercise';
import { SetSummary } from './SetSummary';

function describeDeletion({ status, videoFileName }: WorkoutSet): string {
  const hasVideo = videoFileName !== null;
  if (status === 'analysed') {
    const subject = hasVideo ? 'Its video and report are' : 'Its report is';
    return `${subject} removed from this phone, and the analysis is not refunded.`;
  }
  return hasVideo ? 'Its video is removed from this phone.' : 'It is removed from your log.';
}

interface DeleteSetSheetProps {
  set: WorkoutSet;
  setNumber: number;
  onClose(): void;
  /** Defaults to onClose. */
  onDeleted?(): void;
}

/** Returns the props for an open BottomSheet, since iOS cannot swap two Modals in one render. */
export function useDeleteSetSheet({
  set,
  setNumber,
  onClose,
  onDeleted = onClose,
}: DeleteSetSheetProps): ComponentProps<typeof BottomSheet> {
  const deletion = useAction(async (services) => {
    await deleteSet(services, { setId: set.id });
    onDeleted();
  }, 'The set could not be deleted. It is still in your log.');
  const exerciseName = useExercise(set.exerciseId).name;
  return {
    title: 'Delete this set?',
    message: `${describeDeletion(set)} This cannot be undone.`,
    onClose,
    children: (
      <SetSummary
        set={set}
        caption={`${exerciseName} · ${formatSetName({ type: set.type, setNumber }).toLowerCase()} · ${formatDayAndMonth(set.localDate)}`}
      />
    ),
    actions: (
      <DeletionActions
        label="Delete set"
        isPending={deletion.isPending}
        onDelete={deletion.run}
        onKeep={onClose}
      />
    ),
  };
}

export function DeleteSetSheet(props: DeleteSetSheetProps): ReactNode {
  return <BottomSheet {...useDeleteSetSheet(props)} />;
}
