import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chart } from '@/components/charts/Chart';
import { ChartLegend } from '@/components/charts/ChartLegend';
import {
  groupPoints,
  isMeasured,
  type ChartPoint,
  type Interval,
} from '@/components/charts/chartPoints';
import { PeriodButton, type PeriodProps } from '@/components/charts/OptionButton';
import { useSettings } from '@/components/hooks/useSettings';
import { useToday } from '@/components/hooks/useToday';
import {
  computeFlagLimit,
  getWeightValue,
  MIN_FLAG_LIMIT_SET_COUNT,
  type FlagLimit,
  type MetricPoint,
} from '@/domain/progress/progressSeries';
import type { WeightUnit } from '@/domain/weight';
import type { Exercise } from '@/exercises/library/exercise';
import { getItem } from '@/math/arrays';
import { formatValue } from '@/reportText/formatValue';
import { getBasisSuffix, getMeasurementName } from '@/reportText/wording';
import { Text } from '@/ui/content/Text';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { formatCount } from '@/ui/format/formatCount';
import { formatCalendarDate } from '@/ui/format/formatDate';
import { Card } from '@/ui/layout/Card';
import { Row } from '@/ui/layout/Stack';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { FormSeries } from '@/useCases/progress/progress';
import { describeFlagLimit } from './flagLimitText';
import { getSeriesName, hasLoads, listComparedPoints } from './formSeries';
import { describeIssue, IssueProgress } from './IssueProgress';
import { SelectedSetCard } from './SelectedSetCard';

const PLOT_HEIGHT = 150;
const SECOND_STEP = 0.1;

/** The first two plot the worst rep's value, and the third its distance from the best rep. */
type CheckView = 'weight' | 'date' | 'deviation';
type CheckPoint = ChartPoint & { source: MetricPoint };

const VIEWS: { value: CheckView; label: string }[] = [
  { value: 'weight', label: 'By weight' },
  { value: 'date', label: 'By date' },
  { value: 'deviation', label: 'Difference' },
];

function listChartPoints(
  series: FormSeries,
  view: CheckView,
  unit: WeightUnit,
): { points: readonly CheckPoint[]; interval: Interval | null } {
  const points = series.points.map((source): CheckPoint => ({
    source,
    setId: source.set.id,
    localDate: source.set.localDate,
    value: view === 'deviation' ? source.deviation : source.value,
    marker: source.isFlagged ? 'flagged' : 'ok',
    weightValue: getWeightValue(source.set, unit),
    tolerance: view === 'deviation' && source.deviation !== null ? source.tolerance : null,
  }));
  if (view === 'weight') return { points: points.filter(isMeasured), interval: null };
  return groupPoints(points, ({ source }) => source.deviation);
}

/** Lists the views that have a value to plot. A set from a damaged report has only its deviation. */
function listViews(exercise: Exercise, series: FormSeries): typeof VIEWS {
  const valuePoints = series.points.filter(({ value }) => value !== null);
  return VIEWS.filter(({ value: view }) => {
    if (view === 'weight') return hasLoads(exercise, valuePoints);
    return view === 'deviation' || valuePoints.length > 0;
  });
}

/** The zone ends halfway to the lightest flag. */
function getZoneEndValue({ setCount, weightValue, lightestFlagValue }: FlagLimit): number | null {
  if (setCount < MIN_FLAG_LIMIT_SET_COUNT || weightValue === null) return null;
  return (weightValue + (lightestFlagValue ?? Infinity)) / 2;
}

function getHeading({ metric, measurementId }: FormSeries, view: CheckView): string {
  if (metric === 'consistency') return 'Variation between reps';
  if (view === 'deviation' || measurementId === null) return 'Worst rep against best';
  return `Worst rep’s ${getMeasurementName(measurementId)}`;
}

interface CheckChartProps {
  exercise: Exercise;
  series: FormSeries;
  period: PeriodProps;
}

export function CheckChart({ exercise, series, period }: CheckChartProps): ReactNode {
  const { unit } = useSettings();
  const today = useToday();
  const { colors } = useTheme();
  const views = listViews(exercise, series);
  const [selectedView, setSelectedView] = useState<CheckView | null>(null);
  const view = (views.find(({ value }) => value === selectedView) ?? getItem(views, 0)).value;
  const [selectedSetId, setSelectedSetId] = useState<string | null>(null);
  const { points, interval } = useMemo(
    () => listChartPoints(series, view, unit),
    [series, view, unit],
  );

  const latestIndex = points.findLastIndex(isMeasured);
  const foundIndex = points.findIndex(({ setId }) => setId === selectedSetId);
  const selectedIndex = foundIndex < 0 ? latestIndex : foundIndex;
  const point = getItem(points, selectedIndex);
  // Tempo is measured in seconds and compared as a percentage.
  const valueUnit = view === 'deviation' && series.unit === 'second' ? 'percent' : series.unit;
  const formatPoint = ({ value }: ChartPoint): string =>
    value === null ? 'Not measured' : formatValue(value, valueUnit);
  const comparedPoints = listComparedPoints(series);
  const limit = computeFlagLimit(comparedPoints, unit);
  const { loggingMode } = exercise;
  const isByWeight = hasLoads(exercise, comparedPoints);
  const { lead, emphasis, detail } = describeFlagLimit(limit, { loggingMode, unit, isByWeight });
  const basis = series.measurementId ? getBasisSuffix(series.measurementId).trim() : '';
  const notes = [
    view !== 'deviation' && 'Approximate across days.',
    basis !== '' && `Percentages are ${basis}.`,
    interval && `Shows the worst set of each ${interval}.`,
    !points.every(isMeasured) && 'Gaps could not be measured.',
  ];

  return (
    <>
      <Card style={styles.card}>
        <Row justify="space-between" gap={SPACING.sm} style={styles.heading}>
          <Text preset="overline" maxFontScale={1.6}>
            {getHeading(series, view)}
          </Text>
          <PeriodButton {...period} />
        </Row>
        <Text preset="title2" role="heading">
          {lead}
          <Text preset="title2" color="accent">
            {emphasis}
          </Text>
        </Text>
        <Text color="textSecondary">{detail}</Text>
        <Chart
          points={points}
          axis={view === 'weight' ? 'weight' : 'set'}
          plotHeight={PLOT_HEIGHT}
          formatTick={(value) => formatValue(value, valueUnit)}
          minStep={valueUnit === 'second' ? SECOND_STEP : 1}
          axisUnit={view === 'weight' ? unit : undefined}
          zoneEndValue={view === 'weight' ? getZoneEndValue(limit) : null}
          description={`${getSeriesName(series)} chart of ${formatCount(limit.setCount, 'set')}, ${limit.flaggedCount} flagged. Latest ${formatPoint(getItem(points, latestIndex))}.`}
          valueText={`${formatPoint(point)}${point.marker === 'flagged' ? ', flagged' : ''}, ${formatCalendarDate(point.localDate, today)}`}
          selectedIndex={selectedIndex}
          onSelect={(index) => setSelectedSetId(getItem(points, index).setId)}
        />
        <ChartLegend
          keys={view === 'deviation' ? ['ok', 'flagged', 'tolerance'] : ['ok', 'flagged']}
          notes={notes.filter((note) => typeof note === 'string')}
        />
        {views.length > 1 && (
          <SegmentedControl
            label="View"
            options={views}
            value={view}
            onChange={setSelectedView}
            style={styles.views}
          />
        )}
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
      </Card>
      <SelectedSetCard exercise={exercise} series={series} point={point.source} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.xs },
  card: { marginBottom: CARD_GAP, paddingVertical: SPACING.md },
  views: { marginTop: SPACING.md, marginHorizontal: -SPACING.xs },
  issue: { marginTop: SPACING.md, paddingTop: SPACING.md, borderTopWidth: 1 },
});
