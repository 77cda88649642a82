import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Button } from './Button';

interface DeletionActionsProps {
  label: string;
  keepLabel?: string;
  isPending: boolean;
  onDelete(): void;
  onKeep(): void;
}

/** Renders the confirm and cancel buttons of a BottomSheet that confirms a deletion. */
export function DeletionActions({
  label,
  keepLabel = 'Keep it',
  isPending,
  onDelete,
  onKeep,
}: DeletionActionsProps): ReactNode {
  return (
    <>
      <Button
        label={label}
        icon={Trash}
        variant="danger"
        isLoading={isPending}
        onPress={onDelete}
      />
      <Button label={keepLabel} variant="tonal" onPress={onKeep} />
    </>
  );
}
