import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { StrengthSeries } from '@/domain/progress/progressSeries';
import type { Exercise } from '@/exercises/library/exercise';
import { getWeightQualifier } from '@/exercises/library/labels';
import { getItem } from '@/math/arrays';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Chevron } from '@/ui/controls/ListRow';
import { Pressable } from '@/ui/controls/Pressable';
import { formatCount } from '@/ui/format/formatCount';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { formatEffort } from '@/ui/format/formatRecord';
import { formatSetValues } from '@/ui/format/formatSet';
import { Row } from '@/ui/layout/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/theme/tokens';
import { useSettings } from '../hooks/useSettings';
import { useToday } from '../hooks/useToday';
import { openSet } from '../openSet';
import { Chart } from './Chart';
import { ChartLegend } from './ChartLegend';
import { groupPoints } from './chartPoints';
import { describeTrend, getSeriesTitle, type Trend } from './strengthText';

const PLOT_HEIGHT = 96;

function TrendLine({ trend, isGain }: { trend: Trend; isGain: boolean }): ReactNode {
  const color = isGain ? 'accent' : 'textSecondary';
  return (
    <Row gap={SPACING.xs}>
      {trend.direction !== 0 && (
        <Icon icon={trend.direction > 0 ? TrendingUp : TrendingDown} size={14} color={color} />
      )}
      <Text preset="captionStrong" color={color}>
        {trend.text}
      </Text>
    </Row>
  );
}

/** The headline shows the latest point, or the one that the lifter touches. */
export function StrengthChart({
  exercise,
  series,
}: {
  exercise: Exercise;
  series: StrengthSeries;
}): ReactNode {
  const { unit } = useSettings();
  const today = useToday();
  const [selectedSetId, setSelectedSetId] = useState<string | null>(null);
  const { kind } = series;
  const { loggingMode } = exercise;
  const gainDirection = kind === 'weight' && loggingMode === 'assisted' ? -1 : 1;
  const { points, interval } = useMemo(() => {
    const allPoints = series.points.map(({ set, value, isRecord }) => ({
      set,
      value,
      setId: set.id,
      localDate: set.localDate,
      marker: isRecord ? ('record' as const) : ('plain' as const),
    }));
    return groupPoints(allPoints, ({ value }) => gainDirection * value);
  }, [series, gainDirection]);

  const lastIndex = points.length - 1;
  const foundIndex = points.findIndex(({ setId }) => setId === selectedSetId);
  const selectedIndex = foundIndex < 0 ? lastIndex : foundIndex;
  const point = getItem(points, selectedIndex);
  const valueText = formatEffort(kind, point.value, unit);
  const [numeral, unitLabel] = valueText.split(' ');
  const isWeight = kind === 'weight' || kind === 'estimatedMax';
  const qualifier = isWeight && loggingMode === 'weightReps' ? getWeightQualifier(exercise) : null;
  const dateText = formatRelativeDate(point.localDate, today);
  const setText = `${formatSetValues(point.set, loggingMode, unit)} · ${dateText}`;
  const trend = describeTrend(series, unit, today);
  const latestText = formatEffort(kind, getItem(points, lastIndex).value, unit);
  const chartName = `${getSeriesTitle(kind, loggingMode)} chart of ${formatCount(series.points.length, 'day')}`;
  const note = interval ? `Shows the best of each ${interval}.` : null;

  return (
    <>
      <Text preset="numeralL" style={styles.value}>
        {numeral}
        <Text preset="headline" color="textSecondary" maxFontScale={1.3}>
          {['', unitLabel, qualifier].filter((part) => typeof part === 'string').join(' ')}
        </Text>
      </Text>
      {trend && selectedIndex === lastIndex ? (
        <TrendLine trend={trend} isGain={trend.direction === gainDirection} />
      ) : (
        <Text preset="caption">{trend ? dateText : 'One more training day starts the line.'}</Text>
      )}
      <Chart
        points={points}
        axis="date"
        plotHeight={PLOT_HEIGHT}
        formatTick={(value) =>
          kind === 'duration' || kind === 'distance'
            ? formatEffort(kind, value, unit)
            : value.toLocaleString('en-GB')
        }
        description={[chartName, `Latest ${latestText}`, trend?.text].filter(Boolean).join('. ')}
        valueText={`${valueText}${point.marker === 'record' ? ', record' : ''}, ${dateText}`}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedSetId(getItem(points, index).setId)}
      />
      <Row canWrap justify="space-between" style={styles.footer}>
        <Pressable
          accessibilityHint="Opens the set"
          onPress={() => openSet(point.set)}
          style={styles.set}
        >
          <Text preset="captionStrong">{setText}</Text>
          <Chevron />
        </Pressable>
        <ChartLegend
          keys={points.some(({ marker }) => marker === 'record') ? ['record'] : []}
          notes={note ? [note] : []}
          style={styles.legend}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  value: { marginTop: -SPACING.md },
  footer: { columnGap: SPACING.md, marginBottom: -SPACING.md },
  set: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  legend: { marginTop: 0, flexShrink: 1, paddingVertical: SPACING.sm },
});
