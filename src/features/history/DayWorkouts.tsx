import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '@/domain/localDate';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { formatLongDate } from '@/ui/format/formatDate';
import { Card } from '@/ui/layout/Card';
import { Column } from '@/ui/layout/Stack';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import type { HistoryDay } from '@/useCases/log/history';
import { WorkoutCard } from './WorkoutCard';

function EmptyDay({ date, today }: { date: LocalDate; today: LocalDate }): ReactNode {
  const isPast = date < today;
  return (
    <Card style={styles.emptyCard}>
      <Text preset="overline" role="heading" align="center">
        {formatLongDate(date, today)}
      </Text>
      <Text preset="title2" align="center">
        {isPast ? 'Rest day' : 'Nothing logged yet'}
      </Text>
      <Text color="textSecondary" align="center">
        {isPast ? 'Trained without your phone?' : 'Your workout will appear here.'}
      </Text>
      {date <= today && (
        <Button
          isSmall
          label="Add workout"
          icon={Plus}
          variant="tonal"
          onPress={() => router.push(`/exercises?purpose=log&date=${date}`)}
          style={styles.addButton}
        />
      )}
    </Card>
  );
}

export function DayWorkouts({ day, today }: { day: HistoryDay; today: LocalDate }): ReactNode {
  const { date, workouts, activeSessionId } = day;
  return (
    <Column gap={CARD_GAP} style={styles.day}>
      {workouts.length === 0 && <EmptyDay date={date} today={today} />}
      {workouts.map((workout, index) => (
        <WorkoutCard
          key={workout.session.id}
          workout={workout}
          activeSessionId={activeSessionId}
          // A set that is added to a day joins that day's last workout.
          canAddSet={index === workouts.length - 1}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { marginTop: SPACING.md },
  emptyCard: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xxl },
  addButton: { marginTop: SPACING.md },
});
