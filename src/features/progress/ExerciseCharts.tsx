import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import type { ProfileId } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { ChipSelector } from '@/ui/controls/Chip';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { Card } from '@/ui/layout/Card';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import type { ProgressSeries } from '@/useCases/progress/progress';
import { listChartSeries, type SeriesKey } from './chartSeries';
import { SeriesView } from './SeriesView';

const PERIODS = [
  { value: 1, label: 'Month' },
  { value: 3, label: 'Quarter' },
  { value: 12, label: 'Year' },
  { value: null, label: 'All' },
];

interface ExerciseChartsProps {
  exerciseId: ProfileId;
  progress: ProgressSeries;
  /** Length of the period in months, or null for the whole history. */
  monthCount: number | null;
  onChangePeriod(monthCount: number | null): void;
}

export function ExerciseCharts({
  exerciseId,
  progress,
  monthCount,
  onChangePeriod,
}: ExerciseChartsProps): ReactNode {
  const { unit } = useSettings();
  const [selectedKey, setSelectedKey] = useState<SeriesKey | null>(null);
  const allSeries = useMemo(
    () => listChartSeries(getProfile(exerciseId), progress, unit),
    [exerciseId, progress, unit],
  );
  const [topSetSeries, firstMetricSeries] = allSeries;
  const series =
    allSeries.find(({ key }) => key === selectedKey) ?? firstMetricSeries ?? topSetSeries;
  return (
    <>
      {firstMetricSeries && (
        <ChipSelector
          label="Chart"
          options={allSeries.map(({ key, name }) => ({ value: key, label: name }))}
          value={series.key}
          onChange={setSelectedKey}
          style={styles.chips}
        />
      )}
      <Card style={styles.card}>
        <SeriesView key={`${series.key}.${monthCount}`} series={series} />
        <SegmentedControl
          label="Period"
          options={PERIODS}
          value={monthCount}
          onChange={onChangePeriod}
          style={styles.periods}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginBottom: SPACING.md },
  card: { marginBottom: CARD_GAP, paddingBottom: SPACING.md },
  periods: { marginTop: SPACING.md, marginHorizontal: -SPACING.xs },
});
