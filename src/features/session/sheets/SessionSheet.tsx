import type { ReactNode } from 'react';

import { DeleteSetSheet } from '@/components/DeleteSetSheet';
import { useAction } from '@/components/hooks/useAction';
import { PlateSheet } from '@/components/PlateSheet';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import { findWorkoutRow, type WorkoutView } from '@/domain/log/workoutView';
import { DeletionActions } from '@/ui/controls/DeletionActions';
import { formatSetName } from '@/ui/format/formatSet';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { editSet, unlogSet } from '@/useCases/log/plannedSets';
import { ExerciseSheet, type ExercisePage } from './ExerciseSheet';
import { FinishSheet } from './FinishSheet';
import { NoteSheet } from './NoteSheet';

export type SheetRequest =
  | { kind: 'finish' }
  | { kind: 'exercise'; exerciseId: string; page: ExercisePage }
  | { kind: 'deleteSet' | 'unlogSet' | 'plates' | 'setNote'; setId: string };

function UnlogSheet({ set, onClose }: { set: WorkoutSet; onClose(): void }): ReactNode {
  const unlogAction = useAction(async (services) => {
    await unlogSet(services, { sessionId: set.sessionId, setId: set.id });
    onClose();
  }, 'The set could not be changed. It is still in your log.');
  const refundText = set.status === 'analysed' ? ', and the analysis is not refunded' : '';
  return (
    <BottomSheet
      title="Untick this filmed set?"
      message={`Its recording is removed from this phone${refundText}. The set stays in the table, to do again.`}
      onClose={onClose}
      actions={
        <DeletionActions
          label="Remove recording"
          isPending={unlogAction.isPending}
          onDelete={unlogAction.run}
          onKeep={onClose}
        />
      }
    />
  );
}

interface SessionSheetProps {
  request: SheetRequest;
  workout: WorkoutView;
  onClose(): void;
  onFinish(): void;
}

export function SessionSheet({
  request,
  workout,
  onClose,
  onFinish,
}: SessionSheetProps): ReactNode {
  if (request.kind === 'finish') {
    return <FinishSheet workout={workout} onFinish={onFinish} onClose={onClose} />;
  }
  if (request.kind === 'exercise') {
    const entry = workout.exercises.find(({ exerciseId }) => exerciseId === request.exerciseId);
    return (
      entry && (
        <ExerciseSheet workout={workout} entry={entry} firstPage={request.page} onClose={onClose} />
      )
    );
  }
  const found = findWorkoutRow(workout, request.setId);
  if (!found) return null;
  const { exercise, row } = found;
  switch (request.kind) {
    case 'plates':
      return <PlateSheet exercise={exercise} onClose={onClose} />;
    case 'setNote':
      return (
        <NoteSheet
          title={`${exercise.name} · ${formatSetName(row).toLowerCase()}`}
          placeholder="How did this set go?"
          storedNote={row.note}
          save={(services, note) =>
            editSet(services, { sessionId: workout.session.id, setId: row.id, fields: { note } })
          }
          onClose={onClose}
        />
      );
    case 'deleteSet':
      return (
        row.set && <DeleteSetSheet set={row.set} setNumber={row.setNumber} onClose={onClose} />
      );
    case 'unlogSet':
      return row.set && <UnlogSheet set={row.set} onClose={onClose} />;
  }
}
