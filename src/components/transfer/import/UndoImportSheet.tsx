import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { useAction } from '@/components/hooks/useAction';
import type { ImportRecord } from '@/domain/importRecord';
import { SOURCE_LABELS } from '@/logImport/labels';
import { Button } from '@/ui/controls/Button';
import { useShowToast } from '@/ui/feedback/Toast';
import { formatCount } from '@/ui/format/formatCount';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { undoImport } from '@/useCases/logImport/undoImport';

interface UndoImportSheetProps {
  record: ImportRecord;
  onUndone(): void;
  onClose(): void;
}

export function UndoImportSheet({ record, onUndone, onClose }: UndoImportSheetProps): ReactNode {
  const showToast = useShowToast();
  const undo = useAction(async (services) => {
    await undoImport(services, { importId: record.id });
    showToast({ message: 'Import undone', tone: 'success' });
    onUndone();
  }, 'The import was not undone. Try again.');
  return (
    <BottomSheet
      title="Undo this import?"
      message={`This removes the ${formatCount(record.setCount, 'set')} that came from ${SOURCE_LABELS[record.source]}, edited since or not, and the routines made from them. Everything else stays.`}
      onClose={onClose}
      actions={
        <>
          <Button
            label="Remove imported sets"
            icon={Undo}
            variant="danger"
            isLoading={undo.isPending}
            onPress={undo.run}
          />
          <Button label="Keep them" variant="tonal" onPress={onClose} />
        </>
      }
    />
  );
}
