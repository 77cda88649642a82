import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  addLocalDays,
  DAYS_PER_WEEK,
  getMonth,
  getWeekEnd,
  toDate,
  type LocalDate,
} from '@/domain/localDate';
import type { WeekProgress } from '@/domain/progress/streak';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { Pill } from '@/ui/feedback/Pill';
import { formatDayAndMonth, formatLongDate, WEEKDAY_INITIALS } from '@/ui/format/formatDate';
import { Row } from '@/ui/layout/Stack';
import type { ColorName } from '@/ui/theme/colors';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { HistoryMonth } from '@/useCases/log/history';

const MAX_CELL_SCALE = 1.2;
const MAX_DISC_SIZE = 40;
// The grid extends into the gutter, and its last column is narrow, to maximize the cell width.
const GRID_MARGIN = SPACING.sm;
const RESULT_WIDTH = 36;

interface DayCellProps {
  date: LocalDate;
  today: LocalDate;
  isTrained: boolean;
  isSelected: boolean;
  discSize: number;
  onPress(): void;
}

function getDayColors({ date, today, isTrained, isSelected }: DayCellProps): {
  fill?: ColorName;
  content: ColorName;
} {
  if (isSelected) return { fill: 'primary', content: 'onPrimary' };
  if (isTrained) return { fill: 'accentSurface', content: 'accent' };
  return { content: date === today ? 'textPrimary' : 'textSecondary' };
}

function DayCell(props: DayCellProps): ReactNode {
  const { date, today, isTrained, isSelected, discSize, onPress } = props;
  const { colors } = useTheme();
  const { fill, content } = getDayColors(props);
  const labelParts = [
    formatLongDate(date, today),
    date === today && 'today',
    isTrained && 'trained',
  ];
  return (
    <Pressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      isDisabled={date > today && !isTrained}
      onPress={onPress}
      style={styles.cell}
    >
      <Pill
        style={[
          styles.disc,
          { width: discSize, height: discSize, backgroundColor: fill && colors[fill] },
          date === today && !isSelected && { borderWidth: 1.5, borderColor: colors[content] },
        ]}
      >
        <Text preset="numeralS" color={content} maxFontScale={1} style={styles.dayNumber}>
          {toDate(date).getDate()}
        </Text>
        {isTrained && <View style={[styles.dot, { backgroundColor: colors[content] }]} />}
      </Pill>
    </Pressable>
  );
}

function WeekResult({ week }: { week: WeekProgress }): ReactNode {
  const { weekStart, sessionCount, weeklyTarget, isTargetMet } = week;
  return (
    <View
      accessible
      role="img"
      aria-label={`Week of ${formatDayAndMonth(weekStart)}: ${sessionCount} of ${weeklyTarget} sessions`}
      style={styles.result}
    >
      {isTargetMet ? (
        <Icon icon={Check} size={16} strokeWidth={2.5} color="accent" />
      ) : (
        <Text preset="caption" maxFontScale={MAX_CELL_SCALE}>
          {`${sessionCount}/${weeklyTarget}`}
        </Text>
      )}
    </View>
  );
}

interface MonthGridProps {
  history: HistoryMonth;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function MonthGrid({ history, selectedDate, onSelect }: MonthGridProps): ReactNode {
  const { month, today, weeks, trainedDates, firstDate } = history;
  const daysWidth = useWindowDimensions().width - 2 * GRID_MARGIN - RESULT_WIDTH;
  const discSize = Math.min(MAX_DISC_SIZE, Math.floor(daysWidth / DAYS_PER_WEEK) - 2);
  // A week that ends before firstDate or starts after today has no result.
  const hasResult = ({ weekStart }: WeekProgress): boolean =>
    weekStart <= today && getWeekEnd(weekStart) >= (firstDate ?? today);
  return (
    <View style={styles.grid}>
      <Row aria-hidden style={styles.titles}>
        {WEEKDAY_INITIALS.map((title, index) => (
          <Text key={index} preset="overline" align="center" maxFontScale={1} style={styles.title}>
            {title}
          </Text>
        ))}
        <Text preset="overline" align="center" maxFontScale={1} style={styles.resultTitle}>
          Week
        </Text>
      </Row>
      {weeks.map((week) => (
        <Row key={week.weekStart}>
          {WEEKDAY_INITIALS.map((_, index) => {
            const date = addLocalDays(week.weekStart, index);
            if (getMonth(date) !== month) return <View key={date} style={styles.cell} />;
            return (
              <DayCell
                key={date}
                date={date}
                today={today}
                isTrained={trainedDates.includes(date)}
                isSelected={date === selectedDate}
                discSize={discSize}
                onPress={() => onSelect(date)}
              />
            );
          })}
          {hasResult(week) ? <WeekResult week={week} /> : <View style={styles.result} />}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: GRID_MARGIN - GUTTER },
  titles: { height: 24 },
  title: { flex: 1 },
  cell: { flex: 1, height: MIN_TOUCH_SIZE + 3, alignItems: 'center', justifyContent: 'center' },
  result: { width: RESULT_WIDTH, alignItems: 'center' },
  resultTitle: { width: RESULT_WIDTH, letterSpacing: 0 },
  disc: { alignItems: 'center', justifyContent: 'center' },
  dayNumber: { fontSize: 18 },
  dot: { position: 'absolute', bottom: 3, width: 4, height: 4, borderRadius: 2 },
});
