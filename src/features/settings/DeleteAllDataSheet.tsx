import type { ReactNode } from 'react';

import { useAction } from '@/components/hooks/useAction';
import { Text } from '@/ui/content/Text';
import { DeletionActions } from '@/ui/controls/DeletionActions';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { deleteAllData } from '@/useCases/deleteAllData';

export function DeleteAllDataSheet({ onClose }: { onClose(): void }): ReactNode {
  // The root stack returns to the first run, which also closes this sheet.
  const deletion = useAction(deleteAllData, 'Your data could not be deleted. Try again.');
  return (
    <BottomSheet
      title="Delete all data?"
      message="Every session, set, video, report and setting is removed from this phone. This cannot be undone."
      onClose={onClose}
      actions={
        <DeletionActions
          label="Delete everything"
          keepLabel="Keep my data"
          isPending={deletion.isPending}
          onDelete={deletion.run}
          onKeep={onClose}
        />
      }
    >
      <Text preset="caption">
        Pro is kept, and analyses that you have used this month are not given back.
      </Text>
    </BottomSheet>
  );
}
