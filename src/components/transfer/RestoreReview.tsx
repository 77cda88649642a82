import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { toLocalDate } from '@/domain/localDate';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { MessageView, TipList, type Tip } from '@/ui/feedback/MessageView';
import { StillFigure } from '@/ui/figure/StillFigure';
import { formatCount } from '@/ui/format/formatCount';
import { formatCalendarDate } from '@/ui/format/formatDate';
import { ListCard } from '@/ui/layout/Card';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { BACKUP_PARTS, sumOutcome, type BackupSummary } from '@/useCases/transfer/inspectBackup';
import { useSettings } from '../hooks/useSettings';
import { useToday } from '../hooks/useToday';
import { MergeTable, PART_NOUNS } from './MergeTable';
import { TASK_TITLES, type RestoreReviewStep } from './transferStep';
import type { TransferFlow } from './useTransferFlow';

function listNotes({ counts, isLogEmpty }: BackupSummary): Tip[] {
  const hasNoVideos =
    counts.reports.added > 0 && counts.videos.added + counts.videos.unchanged === 0;
  return [
    ...(isLogEmpty ? [] : [{ icon: History, text: 'The later edit wins. Nothing is deleted' }]),
    ...(hasNoVideos ? [{ icon: VideoOff, text: 'This backup has no videos' }] : []),
    { icon: Lock, text: 'Pro and free analyses are unchanged' },
  ];
}

function getRestoreLabel(summary: BackupSummary): string {
  const { added, updated } = summary.counts.sets;
  if (added + updated > 0) return `Restore ${formatCount(added + updated, 'set')}`;
  return sumOutcome(summary, 'added') + sumOutcome(summary, 'updated') > 0
    ? 'Restore'
    : 'Restore settings';
}

export function RestoreReview({
  step,
  flow,
}: {
  step: RestoreReviewStep;
  flow: TransferFlow;
}): ReactNode {
  const { summary } = step;
  const { isOnboarded } = useSettings();
  const [isTakingSettings, setIsTakingSettings] = useState(summary.isLogEmpty || !isOnboarded);
  const madeText = `made on ${formatCalendarDate(toLocalDate(summary.createdAtMs), useToday())}`;
  const hasChanges = sumOutcome(summary, 'added') + sumOutcome(summary, 'updated') > 0;
  const header = (
    <NavigationBar title={TASK_TITLES.restore} leading="close" onLeadingPress={flow.close} />
  );

  if (!hasChanges && !summary.hasOtherSettings) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={flow.close} />}>
        <MessageView
          icon={CheckCheck}
          iconColor="accent"
          title="Nothing to add"
          message={`This phone already has everything in the backup ${madeText}.`}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={
        <Button
          label={getRestoreLabel(summary)}
          isDisabled={!hasChanges && !isTakingSettings}
          onPress={() => flow.restore(step, isTakingSettings)}
        />
      }
    >
      <Text preset="title1" role="heading" style={styles.title}>
        {hasChanges ? 'Ready to restore' : 'Only the settings differ'}
      </Text>
      <Text color="textSecondary">This backup was {madeText}.</Text>
      <MergeTable counts={summary.counts} />
      {summary.hasOtherSettings && isOnboarded && (
        <ListCard>
          <SwitchRow
            title="Use the backup’s settings"
            subtitle="Unit, weekly target, rest and cues"
            isOn={isTakingSettings}
            onChange={setIsTakingSettings}
          />
        </ListCard>
      )}
      <TipList tips={listNotes(summary)} />
    </Screen>
  );
}

function describeOutcome({ counts }: BackupSummary, outcome: 'added' | 'updated'): string {
  const texts = BACKUP_PARTS.filter((part) => counts[part][outcome] > 0).map((part) =>
    formatCount(counts[part][outcome], PART_NOUNS[part]).replace(' ', '\u00a0'),
  );
  const list = texts.length > 1 ? `${texts.slice(0, -1).join(', ')} and ${texts.at(-1)}` : texts[0];
  return list ? `${outcome === 'added' ? 'Added' : 'Updated'} ${list}.` : '';
}

export function RestoredView({
  summary,
  onDone,
}: {
  summary: BackupSummary;
  onDone(): void;
}): ReactNode {
  const message =
    `${describeOutcome(summary, 'added')} ${describeOutcome(summary, 'updated')}`.trim();
  return (
    <Screen
      header={<NavigationBar title={TASK_TITLES.restore} leading="close" onLeadingPress={onDone} />}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <MessageView
        icon={CircleCheck}
        renderIllustration={(size) => (
          <StillFigure {...size} profileId="back-squat" padding={SPACING.md} />
        )}
        iconColor="accent"
        title="Backup restored"
        message={message || 'Your settings are back.'}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
  title: { marginTop: SPACING.md },
});
