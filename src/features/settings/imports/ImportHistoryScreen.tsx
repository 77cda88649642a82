import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { useToday } from '@/components/hooks/useToday';
import { ExportGuide } from '@/components/transfer/ExportGuide';
import { UndoImportSheet } from '@/components/transfer/import/UndoImportSheet';
import { TransferSteps } from '@/components/transfer/TransferSteps';
import { useFlowBack } from '@/components/transfer/useFlowBack';
import { useTransferFlow } from '@/components/transfer/useTransferFlow';
import type { ImportRecord } from '@/domain/importRecord';
import { toLocalDate } from '@/domain/localDate';
import { formatBytes } from '@/domain/storage';
import { SOURCE_LABELS } from '@/logImport/labels';
import { MAX_LOG_FILE_BYTES } from '@/logImport/limits';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/ListRow';
import { formatCount } from '@/ui/format/formatCount';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { ListCard } from '@/ui/layout/Card';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { SPACING } from '@/ui/theme/tokens';
import { listImports } from '@/useCases/logImport/undoImport';

function PastImports(): ReactNode {
  const today = useToday();
  const imports = useAppQuery(['imports'], listImports).data ?? [];
  const [recordToUndo, setRecordToUndo] = useState<ImportRecord | null>(null);
  const closeSheet = (): void => setRecordToUndo(null);
  return (
    <>
      {imports.length > 0 && (
        <>
          <SectionHeader title="Your imports" />
          <ListCard>
            {imports.map((record) => {
              const title = `${SOURCE_LABELS[record.source]} · ${formatRelativeDate(toLocalDate(record.importedAtMs), today)}`;
              return (
                <ListRow
                  key={record.id}
                  title={title}
                  subtitle={`${formatCount(record.workoutCount, 'workout')} · ${formatCount(record.setCount, 'set')}`}
                  trailing={
                    <Button
                      isSmall
                      label="Undo"
                      aria-label={`Undo import: ${title}`}
                      variant="tonal"
                      onPress={() => setRecordToUndo(record)}
                    />
                  }
                />
              );
            })}
          </ListCard>
        </>
      )}
      {recordToUndo && (
        <UndoImportSheet record={recordToUndo} onUndone={closeSheet} onClose={closeSheet} />
      )}
    </>
  );
}

export function ImportHistoryScreen(): ReactNode {
  const flow = useTransferFlow();
  useFlowBack(flow);
  if (flow.step.name !== 'idle') return <TransferSteps flow={flow} />;
  return (
    <Screen
      header={<NavigationBar title="Bring your history" />}
      footer={<Button label="Choose a file" icon={Download} onPress={flow.chooseFile} />}
    >
      <Text preset="title1" role="heading" style={styles.title}>
        Keep every workout
      </Text>
      <Text color="textSecondary">
        Choose another app’s export or a Formline backup. You see what it adds before anything is
        saved, and a later export adds only what is new.
      </Text>
      <PastImports />
      <SectionHeader
        title="Where to get the file"
        detail={`CSV up to ${formatBytes(MAX_LOG_FILE_BYTES)}`}
      />
      <ExportGuide />
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.md, marginBottom: SPACING.sm } });
