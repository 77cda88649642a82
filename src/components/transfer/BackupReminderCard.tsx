import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/ui/controls/Button';
import { NoticeRow } from '@/ui/feedback/NoticeRow';
import { formatCount, selectPlural } from '@/ui/format/formatCount';
import { formatCalendarDate } from '@/ui/format/formatDate';
import { Card } from '@/ui/layout/Card';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { getBackupReminder, postponeBackupReminder } from '@/useCases/transfer/backupStatus';
import { useAction } from '../hooks/useAction';
import { useAppQuery } from '../hooks/useAppQuery';
import { useToday } from '../hooks/useToday';

/** Renders nothing until a month of training is in no backup. */
export function BackupReminderCard({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const today = useToday();
  const reminder = useAppQuery(['backupReminder'], getBackupReminder).data;
  const postponement = useAction(
    postponeBackupReminder,
    'The reminder was not put off. Try again.',
  );
  if (!reminder) return null;
  const { workoutCount, sinceDate } = reminder;
  return (
    <Card style={[styles.card, style]}>
      <NoticeRow
        icon={ShieldCheck}
        iconColor="accent"
        title="Keep your log safe"
        message={`${formatCount(workoutCount, 'workout')} since ${formatCalendarDate(sinceDate, today)} ${selectPlural(workoutCount, 'is', 'are')} only on this phone.`}
      />
      <Row canWrap justify="flex-end" gap={SPACING.sm}>
        <Button isSmall label="Not now" variant="plain" onPress={postponement.run} />
        <Button
          isSmall
          label="Back up"
          variant="tonal"
          onPress={() => router.navigate('/backup')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
