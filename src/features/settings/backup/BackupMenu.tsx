import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import Smartphone from 'lucide-react-native/icons/smartphone';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/ListRow';
import { MessageView, TipList } from '@/ui/feedback/MessageView';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { StillFigure } from '@/ui/figure/StillFigure';
import { selectPlural } from '@/ui/format/formatCount';
import { Card, ListCard } from '@/ui/layout/Card';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Row } from '@/ui/layout/Stack';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { countSets } from '@/useCases/transfer/forEachSession';
import type { BackupFlow } from './useBackupFlow';

const CONTENTS = [
  { icon: Check, text: 'Every session and set' },
  { icon: Check, text: 'Reports and tracked movement' },
  { icon: Check, text: 'Settings and weekly targets' },
];
const TRANSFER_STEPS = [
  { icon: Smartphone, text: 'Make a backup on that phone' },
  { icon: Share, text: 'Send the file to this one' },
  { icon: ArchiveRestore, text: 'Restore it here' },
];
const HEADER = <NavigationBar title="Backup and export" />;

function ContentsCard({ setCount }: { setCount: number }): ReactNode {
  return (
    <Card style={styles.card}>
      <Text preset="overline">In your backup</Text>
      <Row accessible canWrap align="baseline" gap={SPACING.sm}>
        <Text preset="numeralL">{setCount.toLocaleString('en-GB')}</Text>
        <Text color="textSecondary">{selectPlural(setCount, 'set')} on this phone</Text>
      </Row>
      <TipList tips={CONTENTS} />
      <Row gap={CARD_GAP}>
        <Icon icon={VideoOff} size={18} color="textSecondary" />
        <Text color="textSecondary">Videos are not included</Text>
      </Row>
    </Card>
  );
}

function EmptyLogView({ flow }: { flow: BackupFlow }): ReactNode {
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

export function BackupMenu({ flow }: { flow: BackupFlow }): ReactNode {
  const query = useAppQuery(['setCount'], countSets);
  if (query.data === undefined) return <QueryFallback query={query} header={HEADER} />;
  if (query.data === 0) return <EmptyLogView flow={flow} />;

  return (
    <Screen
      header={HEADER}
      contentStyle={styles.content}
      footer={<Button label="Back up now" icon={Share} onPress={flow.backUp} />}
    >
      <Text preset="title1" role="heading" style={styles.title}>
        Keep your log safe
      </Text>
      <Text color="textSecondary" style={styles.introduction}>
        Formline keeps nothing in the cloud. Save a backup file, and restore it on your next phone.
      </Text>
      <ContentsCard setCount={query.data} />
      <ListCard>
        <ListRow
          title="Restore a backup"
          subtitle="Adds the sets that this phone lacks"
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
