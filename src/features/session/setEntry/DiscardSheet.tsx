import type { ReactNode } from 'react';

import { useAction } from '@/components/hooks/useAction';
import type { Services } from '@/services/services';
import { DeletionActions } from '@/ui/controls/DeletionActions';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import type { LeaveGuard } from './useLeaveGuard';

interface DiscardSheetProps {
  guard: LeaveGuard;
  title: string;
  message: string;
  /** Deletes what was stored for the unsaved set. */
  discard?(services: Services): Promise<void>;
}

/** The question that guard asks before unsaved work is lost. */
export function DiscardSheet({ guard, title, message, discard }: DiscardSheetProps): ReactNode {
  const discarding = useAction(async (services, navigate: () => void) => {
    await discard?.(services);
    guard.leave(navigate);
  }, 'It could not be discarded. Try again.');
  const { blockedNavigation } = guard;
  if (!blockedNavigation) return null;
  return (
    <BottomSheet
      title={title}
      message={message}
      onClose={guard.cancelLeaving}
      actions={
        <DeletionActions
          label="Discard"
          keepLabel="Keep editing"
          isPending={discarding.isPending}
          onDelete={() => discarding.run(blockedNavigation)}
          onKeep={guard.cancelLeaving}
        />
      }
    />
  );
}
