import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useAction } from '@/components/hooks/useAction';
import type { Routine } from '@/domain/log/routine';
import { IconButton } from '@/ui/controls/Button';
import { DeletionActions } from '@/ui/controls/DeletionActions';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { deleteRoutine } from '@/useCases/routines/routines';

interface DeleteRoutineButtonProps {
  routine: Routine;
  onDeleted(): void;
}

export function DeleteRoutineButton({ routine, onDeleted }: DeleteRoutineButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  const deleteAction = useAction(async (services) => {
    await deleteRoutine(services, { routineId: routine.id });
    closeSheet();
    onDeleted();
  }, 'The routine could not be deleted. Try again.');
  return (
    <>
      <IconButton label="Delete routine" icon={Trash} onPress={() => setIsConfirming(true)} />
      <BottomSheet
        isVisible={isConfirming}
        title={`Delete ${routine.name}?`}
        message="The workouts that you did with it stay in your history."
        onClose={closeSheet}
        actions={
          <DeletionActions
            label="Delete"
            isPending={deleteAction.isPending}
            onDelete={deleteAction.run}
            onKeep={closeSheet}
          />
        }
      />
    </>
  );
}
