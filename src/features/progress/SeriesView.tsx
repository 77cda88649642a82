import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/content/Text';
import { Chevron } from '@/ui/controls/ListRow';
import { Pressable } from '@/ui/controls/Pressable';
import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { formatCalendarDate } from '@/ui/format/formatDate';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useToday } from '@/components/hooks/useToday';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { Chart, CHART_HEIGHT } from './Chart';
import { ChartLegend } from './ChartLegend';
import { groupPoints, isMeasured } from './chartPoints';
import type { ChartSeries } from './chartSeries';
import { describeChange, describeSeries, formatPointValue, listChartNotes } from './describeSeries';
import { describeIssue, IssueProgress } from './IssueProgress';

const HEADLINE_HEIGHT = 84;

/** The headline shows the latest point, or the one that the lifter touches, and opens its set. */
export function SeriesView({ series }: { series: ChartSeries }): ReactNode {
  const today = useToday();
  const haptics = useHaptics();
  const { colors } = useTheme();
  const [selectedSetId, setSelectedSetId] = useState<string | null>(null);
  const { points, interval } = useMemo(() => groupPoints(series.points), [series]);
  const latestPoint = series.points.filter(isMeasured).at(-1);
  if (!latestPoint) {
    return (
      <Column align="center" justify="center" gap={2} style={styles.empty}>
        <Text preset="title2" align="center">
          No sets in this period
        </Text>
        <Text color="textSecondary" align="center">
          Choose a longer one below.
        </Text>
      </Column>
    );
  }

  const selectedPoint = points.find(({ setId }) => setId === selectedSetId);
  const point = selectedPoint ?? latestPoint;
  const isMetric = series.key !== 'topSet';
  const dateText = formatCalendarDate(point.localDate, today);
  const selectionText = isMeasured(point)
    ? dateText
    : `${dateText} · ${formatPointValue(series, point).toLowerCase()}`;

  function selectPoint(index: number): void {
    const setId = points[index]?.setId ?? null;
    if (setId !== selectedSetId) haptics.playSelection();
    setSelectedSetId(setId);
  }

  return (
    <>
      <Pressable
        accessibilityHint={isMetric ? 'Opens the report' : 'Opens the day in History'}
        onPress={() =>
          isMetric
            ? router.push(`/report/${point.setId}?metric=${series.key}`)
            : router.navigate(`/history?date=${point.localDate}`)
        }
        style={styles.headline}
      >
        <Row justify="space-between" gap={SPACING.xs}>
          <Text preset="overline">{series.heading}</Text>
          <Chevron />
        </Row>
        <Row align="flex-end" gap={SPACING.md}>
          <Text preset="numeralL" style={styles.value}>
            {point.value === null ? '–' : series.formatValue(point.value)}
            {point.value !== null && series.unitLabel !== null && (
              <Text preset="headline" color="textSecondary" maxFontScale={1.3}>
                {` ${series.unitLabel}`}
              </Text>
            )}
          </Text>
          <Column isFlexible style={styles.details}>
            {isMetric && isMeasured(point) && (
              <StatusBadge status={point.isFlagged ? 'flagged' : 'ok'} />
            )}
            <Text preset="caption">
              {selectedPoint ? selectionText : describeChange(series, latestPoint, today)}
            </Text>
          </Column>
        </Row>
      </Pressable>
      <Chart
        points={points}
        formatTick={series.formatValue}
        description={describeSeries(series, latestPoint, today)}
        valueText={`${formatPointValue(series, point)}${point.isFlagged ? ', flagged' : ''}, ${dateText}`}
        selectedIndex={selectedPoint ? points.indexOf(selectedPoint) : null}
        onSelect={selectPoint}
      />
      <ChartLegend hasTolerance={isMetric} notes={listChartNotes(series, points, interval)} />
      {series.issue && (
        <Row
          justify="space-between"
          gap={SPACING.md}
          style={[styles.issue, { borderTopColor: colors.divider }]}
        >
          <Text preset="caption">{describeIssue(series.issue, today)}</Text>
          <IssueProgress issue={series.issue} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { minHeight: HEADLINE_HEIGHT + CHART_HEIGHT },
  headline: { minHeight: HEADLINE_HEIGHT },
  details: { paddingBottom: 6 },
  value: { flexShrink: 0 },
  issue: { marginTop: SPACING.md, paddingTop: SPACING.md, borderTopWidth: 1 },
});
