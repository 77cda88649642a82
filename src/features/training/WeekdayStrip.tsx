import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { addLocalDays, type LocalDate } from '@/domain/localDate';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pill } from '@/ui/feedback/Pill';
import { formatWeekday, WEEKDAY_INITIALS } from '@/ui/format/formatDate';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface WeekdayStripProps {
  weekStart: LocalDate;
  today: LocalDate;
  trainedDates: readonly LocalDate[];
}

export function WeekdayStrip({ weekStart, today, trainedDates }: WeekdayStripProps): ReactNode {
  const { colors } = useTheme();
  const trainedDays = trainedDates.map(formatWeekday).join(', ');
  return (
    <Row
      accessible
      role="img"
      aria-label={trainedDays ? `Trained on ${trainedDays}` : 'No training days yet this week'}
      justify="space-between"
      gap={SPACING.xs}
      style={styles.strip}
    >
      {WEEKDAY_INITIALS.map((initial, index) => {
        const date = addLocalDays(weekStart, index);
        const isTrained = trainedDates.includes(date);
        const untrainedColor = date === today ? 'textPrimary' : 'textSecondary';
        const color = isTrained ? 'accent' : untrainedColor;
        return (
          <Pill
            key={date}
            style={[
              styles.day,
              isTrained && { backgroundColor: colors.accentSurface },
              date === today && { borderWidth: 1.5, borderColor: colors[color] },
            ]}
          >
            {isTrained && <Icon icon={Check} size={12} strokeWidth={3} color="accent" />}
            <Text preset="captionStrong" color={color} maxFontScale={1.3}>
              {initial}
            </Text>
          </Pill>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: SPACING.xl },
  day: {
    flex: 1,
    maxWidth: 44,
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
