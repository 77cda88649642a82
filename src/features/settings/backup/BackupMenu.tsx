import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import type { TransferFlow } from '@/components/transfer/useTransferFlow';
import { formatBytes } from '@/domain/storage';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/ListRow';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { MessageView, TipList } from '@/ui/feedback/MessageView';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { StillFigure } from '@/ui/figure/StillFigure';
import { formatCount, selectPlural } from '@/ui/format/formatCount';
import { Card, ListCard } from '@/ui/layout/Card';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Row } from '@/ui/layout/Stack';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { listSetVideos, sumVideoUsage } from '@/useCases/filming/storage';
import { listRoutines } from '@/useCases/routines/routines';
import { countSets } from '@/useCases/transfer/forEachSession';
import { useLastBackupText } from './useLastBackupText';

const CONTENTS = [
  { icon: Check, text: 'Workouts, routines, exercises' },
  { icon: Check, text: 'Reports and tracked movement' },
  { icon: Check, text: 'Settings and weekly targets' },
];
const TRANSFER_STEPS = [
  { icon: Smartphone, text: 'Make a backup on that phone' },
  { icon: Share, text: 'Send the file to this one' },
  { icon: ArchiveRestore, text: 'Restore it here' },
];
const HEADER = <NavigationBar title="Backup and export" />;

function ContentsCard({
  setCount,
  children,
}: {
  setCount: number;
  children: ReactNode;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <Text preset="overline">{useLastBackupText() ?? ' '}</Text>
      <Row accessible canWrap align="baseline" gap={SPACING.sm}>
        <Text preset="numeralL">{setCount.toLocaleString('en-GB')}</Text>
        <Text color="textSecondary">{selectPlural(setCount, 'set')} on this phone</Text>
      </Row>
      <TipList tips={CONTENTS} />
      {children}
    </Card>
  );
}

function EmptyLogView({ flow }: { flow: TransferFlow }): ReactNode {
  return (
    <Screen
      header={HEADER}
      footer={<Button label="Restore a backup" icon={ArchiveRestore} onPress={flow.chooseFile} />}
    >
      <MessageView
        icon={ArchiveRestore}
        renderIllustration={(size) => <StillFigure {...size} floor="ring" padding={SPACING.md} />}
        title="Moving phones?"
        message="There is nothing to back up here yet. To bring your log from another phone:"
        tips={TRANSFER_STEPS}
      />
    </Screen>
  );
}

interface BackupMenuProps {
  flow: TransferFlow;
  hasVideos: boolean;
  onVideosChange(hasVideos: boolean): void;
}

export function BackupMenu({ flow, hasVideos, onVideosChange }: BackupMenuProps): ReactNode {
  const query = useAppQuery(['backupContents'], async (services) => ({
    setCount: await countSets(services),
    hasRoutines: (await listRoutines(services)).length > 0,
    videos: sumVideoUsage(await listSetVideos(services)),
  }));
  if (!query.data) return <QueryFallback query={query} header={HEADER} />;
  const { setCount, hasRoutines, videos } = query.data;
  if (setCount === 0 && !hasRoutines) return <EmptyLogView flow={flow} />;
  const isArchive = hasVideos && videos.videoCount > 0;

  return (
    <Screen
      header={HEADER}
      contentStyle={styles.content}
      footer={
        <Button
          label={isArchive ? 'Back up with videos' : 'Back up now'}
          icon={Share}
          onPress={() => flow.backUp({ hasVideos: isArchive })}
        />
      }
    >
      <Text preset="title1" role="heading" style={styles.title}>
        Keep your log safe
      </Text>
      <Text color="textSecondary" style={styles.introduction}>
        Formline keeps nothing in the cloud. Save a backup file, and restore it on your next phone.
      </Text>
      <ContentsCard setCount={setCount}>
        {videos.videoCount > 0 && (
          <SwitchRow
            title="Include videos"
            subtitle={`${formatCount(videos.videoCount, 'video')} · ${formatBytes(videos.byteCount)}`}
            isOn={hasVideos}
            onChange={onVideosChange}
          />
        )}
      </ContentsCard>
      <ListCard>
        <ListRow
          title="Restore a backup"
          subtitle="Brings new sets and later edits"
          leading={<Icon icon={ArchiveRestore} />}
          onPress={flow.chooseFile}
        />
        <ListRow
          title="Export as CSV"
          subtitle="One row a set, for a spreadsheet"
          leading={<Icon icon={Sheet} />}
          onPress={flow.exportCsv}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
  title: { marginTop: SPACING.md },
  introduction: { marginBottom: SPACING.sm },
  card: { gap: CARD_GAP },
});
