import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { useToday } from '@/components/hooks/useToday';
import { getWeekStart, type LocalDate } from '@/domain/localDate';
import { Text } from '@/ui/content/Text';
import { TickGauge } from '@/ui/content/TickGauge';
import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { formatCount, selectPlural } from '@/ui/format/formatCount';
import { formatLongDate } from '@/ui/format/formatDate';
import { toMinuteCount } from '@/ui/format/formatSession';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { WorkoutSummary } from '@/useCases/log/getWorkoutSummary';

/** A longer name is set in smaller type, to stay beside the gauge. */
const MAX_LARGE_NAME_LENGTH = 12;

function describeWeek(
  { week, streakWeekCount, workout }: WorkoutSummary,
  today: LocalDate,
): string {
  const { sessionCount, weeklyTarget, isTargetMet } = week;
  const isCurrentWeek = getWeekStart(workout.session.localDate) === getWeekStart(today);
  if (isTargetMet) {
    return `${isCurrentWeek ? 'Target' : 'Last week’s target'} met · ${streakWeekCount} week streak`;
  }
  if (!isCurrentWeek) return 'This session counts for last week';
  return `${formatCount(weeklyTarget - sessionCount, 'more session')} to this week’s target`;
}

export function SummaryHeading({ summary }: { summary: WorkoutSummary }): ReactNode {
  const today = useToday();
  const { isNarrow } = useBreakpoints();
  const { workout, week } = summary;
  const weekText = describeWeek(summary, today);
  const isSmallTitle = isNarrow || workout.name.length > MAX_LARGE_NAME_LENGTH;
  return (
    <Row align="flex-end" gap={SPACING.md}>
      <Column isFlexible gap={SPACING.xs}>
        <Text preset="overline" maxFontScale={1.5}>
          {formatLongDate(workout.session.localDate, today)}
        </Text>
        <Text preset={isSmallTitle ? 'title2' : 'title1'} role="heading">
          {`${workout.name} complete`}
        </Text>
        {week.isTargetMet ? (
          <StatusBadge status="ok" label={weekText} />
        ) : (
          <Text preset="caption" maxFontScale={1.5}>
            {weekText}
          </Text>
        )}
      </Column>
      <View
        accessible
        role="img"
        aria-label={`${week.sessionCount} of ${formatCount(week.weeklyTarget, 'session')}`}
      >
        <TickGauge
          width={116}
          sectorCount={week.weeklyTarget}
          filledCount={Math.min(week.sessionCount, week.weeklyTarget)}
        />
        <Text preset="numeralM" align="center" maxFontScale={1} style={styles.reading}>
          {week.sessionCount}
          <Text preset="numeralS" color="textSecondary" maxFontScale={1}>
            /{week.weeklyTarget}
          </Text>
        </Text>
      </View>
    </Row>
  );
}

export function SummaryTotals({ summary }: { summary: WorkoutSummary }): ReactNode {
  const { colors } = useTheme();
  const { unit } = useSettings();
  const { setCount, repCount, volume } = summary;
  const minuteCount = Math.max(1, toMinuteCount(summary.durationMs));
  const totals: [value: number, caption: string][] = [
    [minuteCount, selectPlural(minuteCount, 'minute')],
    [setCount, selectPlural(setCount, 'set')],
  ];
  if (volume > 0) totals.push([Math.round(volume), `${unit} lifted`]);
  else if (repCount > 0) totals.push([repCount, selectPlural(repCount, 'rep')]);
  return (
    <Card style={styles.totals}>
      {totals.map(([value, caption], index) => (
        <Column
          key={caption}
          accessible
          align="center"
          style={[styles.total, index > 0 && { borderLeftWidth: 1, borderColor: colors.divider }]}
        >
          <Text preset="numeralM">{value.toLocaleString('en-GB')}</Text>
          <Text preset="caption" maxFontScale={1.5}>
            {caption}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: { position: 'absolute', left: 0, right: 0, bottom: -6 },
  totals: {
    flexDirection: 'row',
    marginTop: SPACING.xl,
    paddingHorizontal: 0,
    paddingVertical: 14,
  },
  total: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
