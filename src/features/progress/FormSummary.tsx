import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { computeFlagLimit } from '@/domain/progress/progressSeries';
import type { Metric } from '@/exercises/identifiers';
import type { Exercise } from '@/exercises/library/exercise';
import { Chevron, ListRow } from '@/ui/controls/ListRow';
import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { formatCount } from '@/ui/format/formatCount';
import { ListCard } from '@/ui/layout/Card';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { FormSeries } from '@/useCases/progress/progress';
import { describeFlagLimit } from './flagLimitText';
import { countFlaggedSets, getSeriesName, hasLoads, listComparedSets } from './formSeries';

const MAX_TICK_COUNT = 16;

/** Draws one tick for each of the latest sets, taller where it is flagged. */
function FlagTicks({ sets }: { sets: ReturnType<typeof listComparedSets> }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row aria-hidden align="flex-end" gap={3}>
      {sets.slice(-MAX_TICK_COUNT).map(({ set, isFlagged }) => (
        <View
          key={set.id}
          style={[
            styles.tick,
            {
              height: isFlagged ? 22 : 14,
              backgroundColor: isFlagged ? colors.flagged : colors.accent,
            },
          ]}
        />
      ))}
    </Row>
  );
}

interface FormSummaryProps {
  exercise: Exercise;
  /** Starts with the most notable. */
  allSeries: readonly FormSeries[];
  onSelect(metric: Metric): void;
}

/** Renders nothing for an exercise that cannot be filmed and has no filmed set. */
export function FormSummary({ exercise, allSeries, onSelect }: FormSummaryProps): ReactNode {
  const { unit } = useSettings();
  const { isLargeText } = useTheme();
  const { isNarrow } = useBreakpoints();
  const [firstSeries] = allSeries;
  if (!firstSeries) {
    if (exercise.profileId === null) return null;
    return (
      <>
        <SectionHeader title="Form" style={styles.header} />
        <ListCard style={styles.card}>
          <ListRow
            title="Film a set to chart your form"
            subtitle="No analysed sets in this period"
            onPress={() => router.push(`/exercises/${exercise.id}`)}
          />
        </ListCard>
      </>
    );
  }
  const sets = listComparedSets(allSeries);
  const { loggingMode } = exercise;
  const context = { loggingMode, unit, isByWeight: hasLoads(exercise, sets) };
  const { lead, emphasis } = describeFlagLimit(computeFlagLimit(sets, unit), context);
  return (
    <>
      <SectionHeader
        title="Form"
        detail={formatCount(sets.length, 'filmed set')}
        style={styles.header}
      />
      <ListCard style={styles.card}>
        <ListRow
          title={lead + emphasis}
          subtitle="Across all checks"
          trailing={
            <Row gap={SPACING.sm}>
              {!isLargeText && !isNarrow && <FlagTicks sets={sets} />}
              <Chevron />
            </Row>
          }
          onPress={() => onSelect(firstSeries.metric)}
        />
        {allSeries
          .filter((series) => countFlaggedSets(series) > 0)
          .map((series) => {
            const label = `Flagged in ${formatCount(countFlaggedSets(series), 'set')}`;
            return (
              <ListRow
                key={series.metric}
                title={getSeriesName(series)}
                subtitle={isLargeText ? label : undefined}
                trailing={
                  <Row gap={SPACING.xs}>
                    {!isLargeText && <StatusBadge status="flagged" label={label} />}
                    <Chevron />
                  </Row>
                }
                onPress={() => onSelect(series.metric)}
              />
            );
          })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm },
  card: { marginBottom: CARD_GAP },
  tick: { width: 2, borderRadius: 1 },
});
