import type { ReactNode } from 'react';

import type { Services } from '@/services/services';
import { DeletionActions } from '@/ui/controls/DeletionActions';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { useAction } from '../hooks/useAction';
import type { LeaveGuard } from './useLeaveGuard';

interface DiscardSheetProps {
  guard: LeaveGuard;
  title: string;
  message: string;
  /** Deletes what the unsaved changes have already stored. */
  discard?(services: Services): Promise<void>;
}

/** Confirms the navigation that guard has blocked, before unsaved changes are discarded. */
export function DiscardSheet({ guard, title, message, discard }: DiscardSheetProps): ReactNode {
  const discardAction = useAction(async (services, navigate: () => void) => {
    await discard?.(services);
    guard.leave(navigate);
  }, 'It could not be discarded. Try again.');
  const { blockedNavigation } = guard;
  if (!blockedNavigation) return null;
  return (
    <BottomSheet
      title={title}
      message={message}
      onClose={guard.cancelLeave}
      actions={
        <DeletionActions
          label="Discard"
          keepLabel="Keep editing"
          isPending={discardAction.isPending}
          onDelete={() => discardAction.run(blockedNavigation)}
          onKeep={guard.cancelLeave}
        />
      }
    />
  );
}
