import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DeleteSetSheet } from '@/components/DeleteSetSheet';
import type { LocalDate } from '@/domain/localDate';
import type { NumberedSet } from '@/domain/workoutSet';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { formatLongDate } from '@/ui/format/formatDate';
import { formatSessionTotals } from '@/ui/format/formatSession';
import { Card, ListCard } from '@/ui/layout/Card';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import type { HistoryDay } from '@/useCases/log/history';
import { HistorySetRow } from './HistorySetRow';

export function DaySets({ day, today }: { day: HistoryDay; today: LocalDate }): ReactNode {
  const { date, sets, durationMs } = day;
  const [setToDelete, setSetToDelete] = useState<NumberedSet | null>(null);
  const addSet = {
    label: 'Add a set',
    icon: Plus,
    isSmall: true,
    onPress: () => router.push(`/exercises?purpose=log&date=${date}`),
  };

  function requestDeletion(entry: NumberedSet): void {
    // Otherwise deleting the last set of the default day would switch to another day.
    router.setParams({ date });
    setSetToDelete(entry);
  }

  const isEmpty = sets.length === 0;
  return (
    <>
      <SectionHeader
        title={formatLongDate(date, today)}
        detail={isEmpty ? undefined : formatSessionTotals(sets.length, durationMs)}
        style={styles.header}
      />
      {isEmpty ? (
        <Card style={styles.emptyCard}>
          <Text preset="title2" align="center">
            {date === today ? 'Nothing logged yet' : 'Rest day'}
          </Text>
          <Text color="textSecondary" align="center" style={styles.emptyMessage}>
            {date === today ? 'Today’s sets will appear here.' : 'Trained without your phone?'}
          </Text>
          <Button {...addSet} variant="tonal" />
        </Card>
      ) : (
        <>
          <ListCard>
            {sets.map((entry) => (
              <HistorySetRow
                key={entry.set.id}
                {...entry}
                onDelete={() => requestDeletion(entry)}
              />
            ))}
          </ListCard>
          <Button {...addSet} variant="surface" style={styles.addButton} />
          <Text preset="caption" align="center" style={styles.hint}>
            Swipe left or hold a set to delete it.
          </Text>
        </>
      )}
      {setToDelete && <DeleteSetSheet {...setToDelete} onClose={() => setSetToDelete(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.lg },
  emptyCard: { alignItems: 'center', paddingVertical: SPACING.xxl },
  emptyMessage: { marginTop: 2, marginBottom: SPACING.lg },
  addButton: { minHeight: 52, marginTop: CARD_GAP },
  hint: { marginTop: SPACING.md },
});
