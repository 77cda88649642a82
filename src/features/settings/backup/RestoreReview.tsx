import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '@/components/hooks/useToday';
import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/ListRow';
import { MessageView, TipList, type Tip } from '@/ui/feedback/MessageView';
import { StillFigure } from '@/ui/figure/StillFigure';
import { formatCount, selectPlural } from '@/ui/format/formatCount';
import { formatCalendarDate } from '@/ui/format/formatDate';
import { ListCard } from '@/ui/layout/Card';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { navigateBack } from '@/ui/navigation';
import { SPACING } from '@/ui/theme/tokens';
import type { BackupSummary } from '@/useCases/transfer/inspectBackup';
import type { BackupFlow } from './useBackupFlow';

function describeContents({ createdAtMs, dateRange }: BackupSummary, today: LocalDate): string {
  const creationText = `Made on ${formatCalendarDate(toLocalDate(createdAtMs), today)}.`;
  if (!dateRange) return `${creationText} It holds settings and no sets.`;
  const first = formatCalendarDate(dateRange.first, today);
  const last = formatCalendarDate(dateRange.last, today);
  return `${creationText} It adds your training from ${first === last ? first : `${first} to ${last}`}.`;
}

function listNotes({ existingSetCount, isRestoringSettings }: BackupSummary): Tip[] {
  const existingText = `${formatCount(existingSetCount, 'set')} already here ${selectPlural(existingSetCount, 'is', 'are')} skipped`;
  return [
    ...(existingSetCount > 0 ? [{ icon: CheckCheck, text: existingText }] : []),
    {
      icon: SlidersHorizontal,
      text: isRestoringSettings
        ? 'Your settings are restored too'
        : 'This phone keeps its settings',
    },
    { icon: VideoOff, text: 'Reports come without their videos' },
    { icon: Lock, text: 'Pro and free analyses are unchanged' },
  ];
}

function CountRow({ title, count }: { title: string; count: number }): ReactNode {
  const trailing = (
    <Text preset="numeralM" color={count > 0 ? 'accent' : 'textSecondary'}>
      {count > 0 ? `+${count.toLocaleString('en-GB')}` : '0'}
    </Text>
  );
  return <ListRow title={title} trailing={trailing} />;
}

export function RestoreReview({
  summary,
  flow,
}: {
  summary: BackupSummary;
  flow: BackupFlow;
}): ReactNode {
  const today = useToday();
  const header = <NavigationBar title="Restore a backup" onLeadingPress={flow.returnToMenu} />;
  if (summary.newSetCount === 0 && !summary.isRestoringSettings) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={flow.returnToMenu} />}>
        <MessageView
          icon={CheckCheck}
          iconColor="accent"
          title="Nothing to add"
          message="Every set in this backup is already on this phone."
        />
      </Screen>
    );
  }

  const label = summary.newSetCount > 0 ? formatCount(summary.newSetCount, 'set') : 'settings';
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={`Restore ${label}`}
          icon={ArchiveRestore}
          onPress={() => flow.restore(summary)}
        />
      }
    >
      <Text preset="title1" role="heading" style={styles.title}>
        Ready to restore
      </Text>
      <Text color="textSecondary">{describeContents(summary, today)}</Text>
      <ListCard style={styles.counts}>
        <CountRow title="Sets" count={summary.newSetCount} />
        <CountRow title="Sessions" count={summary.newSessionCount} />
        <CountRow title="Reports" count={summary.newReportCount} />
      </ListCard>
      <TipList tips={listNotes(summary)} />
    </Screen>
  );
}

export function RestoredView({ summary: { newSetCount } }: { summary: BackupSummary }): ReactNode {
  return (
    <Screen
      header={<NavigationBar title="Restore a backup" leading="close" />}
      footer={
        <>
          <Button label="See your history" onPress={() => router.dismissTo('/history')} />
          <Button label="Done" variant="tonal" onPress={navigateBack} />
        </>
      }
    >
      <MessageView
        icon={CircleCheck}
        renderIllustration={(size) => (
          <StillFigure {...size} profileId="back-squat" padding={SPACING.md} />
        )}
        iconColor="accent"
        title="Backup restored"
        message={
          newSetCount > 0
            ? `${formatCount(newSetCount, 'set')} ${selectPlural(newSetCount, 'is', 'are')} back in your log. Your streak and progress are up to date.`
            : 'Your settings are back.'
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.md, marginBottom: SPACING.sm },
  counts: { marginVertical: SPACING.xl },
});
