import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { EffortKind } from '@/domain/progress/strength';
import type { Exercise } from '@/exercises/library/exercise';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { getStrengthSeries } from '@/useCases/progress/progress';
import {
  DEFAULT_MONTH_COUNT,
  OptionButton,
  PeriodButton,
  type PeriodProps,
} from './charts/OptionButton';
import { StrengthChart } from './charts/StrengthChart';
import { getSeriesTitle } from './charts/strengthText';
import { useAppQuery } from './hooks/useAppQuery';

const PLACEHOLDER_HEIGHT = 244;

interface StrengthCardProps {
  exercise: Exercise;
  /** Without it, the card keeps its own period. */
  period?: PeriodProps;
  style?: StyleProp<ViewStyle>;
}

/** Charts the best set of each day. Give it exercise.id as its key where the exercise can change. */
export function StrengthCard({ exercise, period, style }: StrengthCardProps): ReactNode {
  const [ownMonthCount, setOwnMonthCount] = useState<number | null>(DEFAULT_MONTH_COUNT);
  const periodProps = period ?? { monthCount: ownMonthCount, onChangePeriod: setOwnMonthCount };
  const { monthCount, onChangePeriod } = periodProps;
  const [selectedKind, setSelectedKind] = useState<EffortKind | null>(null);
  const query = useAppQuery(
    ['strengthSeries', exercise.id, monthCount],
    (services) => getStrengthSeries(services, { exerciseId: exercise.id, monthCount }),
    // A tab stays mounted, and reading years of sets after every save would slow the session.
    { isPreviousDataKept: true, isEnabled: useIsFocused() },
  );
  const allSeries = query.data ?? [];
  const series = allSeries.find(({ kind }) => kind === selectedKind) ?? allSeries[0];

  function renderPlaceholder(): ReactNode {
    if (query.isPending) return <ActivityIndicator aria-label="Loading" />;
    const [title, action] = query.isError
      ? ['The chart did not load', { label: 'Try again', onPress: () => void query.refetch() }]
      : monthCount === null
        ? ['Log a set to start your chart', null]
        : [
            'No sets in this period',
            { label: 'Show all time', onPress: () => onChangePeriod(null) },
          ];
    return (
      <>
        <Text preset="title2" align="center">
          {title}
        </Text>
        {action ? (
          <Button isSmall variant="tonal" {...action} />
        ) : (
          <Text color="textSecondary" align="center">
            Warm-ups are not charted.
          </Text>
        )}
      </>
    );
  }

  return (
    <Card style={[styles.card, style]}>
      <Row justify="space-between" gap={SPACING.sm} style={styles.header}>
        {series && allSeries.length > 1 ? (
          <OptionButton
            isOverline
            title="Chart"
            options={allSeries.map(({ kind }) => ({
              value: kind,
              label: getSeriesTitle(kind, exercise.loggingMode),
            }))}
            value={series.kind}
            onChange={setSelectedKind}
          />
        ) : (
          <Text preset="overline" maxFontScale={1.6}>
            {series ? getSeriesTitle(series.kind, exercise.loggingMode) : 'Strength'}
          </Text>
        )}
        <PeriodButton {...periodProps} />
      </Row>
      {series ? (
        <StrengthChart key={`${series.kind}.${monthCount}`} exercise={exercise} series={series} />
      ) : (
        <Column align="center" justify="center" gap={SPACING.md} style={styles.placeholder}>
          {renderPlaceholder()}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md },
  // The headline's line box overlaps the bottom of the buttons.
  header: { zIndex: 1 },
  placeholder: { minHeight: PLACEHOLDER_HEIGHT },
});
