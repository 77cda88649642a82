import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { addLocalDays, DAYS_PER_WEEK, toDate } from '@/domain/localDate';
import type { WeekTally } from '@/domain/progress/streak';
import { Text } from '@/ui/content/Text';
import { formatCount } from '@/ui/format/formatCount';
import { useMeasuredWidth } from '@/ui/hooks/useMeasuredWidth';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { listHistoryYears, WEEKS_PER_ROW, type HistoryYear } from './historyYears';

const ROW_HEIGHT = 32;
const MARGIN = 2;
/** The scale reaches at least this far, so that one session a week does not fill the row. */
const MIN_SCALE_COUNT = 4;
/** The ages, in weeks, of the ticks that have a month below them. */
const LABELED_AGES = [51, 38, 26, 13, 0];

function YearRow({ year, maxCount }: { year: HistoryYear; maxCount: number }): ReactNode {
  const { colors } = useTheme();
  const [width, onLayout] = useMeasuredWidth();
  let metPath = '';
  let lightPath = '';
  year.weeks.forEach((week, index) => {
    const x = MARGIN + (index * (width - 2 * MARGIN)) / (WEEKS_PER_ROW - 1);
    const length =
      Math.min(1, (week?.sessionCount ?? 0) / maxCount) * (ROW_HEIGHT - 2 * MARGIN) || 0.5;
    const tick = `M${x.toFixed(2)} ${ROW_HEIGHT - MARGIN}v${-length}`;
    if (week && week.runLength > 0) metPath += tick;
    else lightPath += tick;
  });
  return (
    <Column accessible style={styles.year}>
      <Row canWrap justify="space-between" style={styles.labels}>
        <Text preset="captionStrong">{year.label}</Text>
        <Text preset="caption">{formatCount(year.workoutCount, 'workout')}</Text>
      </Row>
      <View aria-hidden onLayout={onLayout} style={styles.ticks}>
        <Svg
          width={width}
          height={ROW_HEIGHT}
          strokeLinecap="round"
          style={StyleSheet.absoluteFill}
        >
          <Path d={lightPath} stroke={colors.outline} strokeWidth={1.5} />
          <Path d={metPath} stroke={colors.accent} strokeWidth={2.5} />
        </Svg>
      </View>
    </Column>
  );
}

/** Each tick is a week, and its height is the number of sessions. */
export function HistoryChart({ weeks }: { weeks: WeekTally[] }): ReactNode {
  const { colors } = useTheme();
  const years = listHistoryYears(weeks);
  const lastWeek = years.at(-1)?.weeks.at(-1)?.weekStart;
  if (!lastWeek) return null;
  const maxCount = Math.min(
    DAYS_PER_WEEK,
    weeks.reduce((max, week) => Math.max(max, week.sessionCount), MIN_SCALE_COUNT),
  );
  return (
    <Card style={styles.card}>
      {years.map((year, index) => (
        <YearRow key={index} year={year} maxCount={maxCount} />
      ))}
      <Row aria-hidden justify="space-between">
        {LABELED_AGES.map((age) => (
          <Text key={age} preset="footnote" color="textSecondary" maxFontScale={1.4}>
            {format(toDate(addLocalDays(lastWeek, 3 - age * DAYS_PER_WEEK)), 'MMM')}
          </Text>
        ))}
      </Row>
      <Row aria-hidden canWrap style={styles.labels}>
        <Row gap={6}>
          <View style={[styles.metKey, { backgroundColor: colors.accent }]} />
          <Text preset="caption">Target met</Text>
        </Row>
        <Row gap={6}>
          <View style={[styles.lightKey, { backgroundColor: colors.outline }]} />
          <Text preset="caption">Lighter week</Text>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  year: { marginBottom: SPACING.xs },
  labels: { columnGap: SPACING.lg },
  ticks: { height: ROW_HEIGHT },
  metKey: { width: 2.5, height: 14, borderRadius: 2 },
  lightKey: { width: 1.5, height: 7, borderRadius: 1 },
});
