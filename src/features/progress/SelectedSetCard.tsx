import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { listFlaggedRepIndices } from '@/analysis/repValues';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { useSetDetails } from '@/components/hooks/useSetQueries';
import { useToday } from '@/components/hooks/useToday';
import { SetLoad } from '@/components/SetLoad';
import type { MetricPoint } from '@/domain/progress/progressSeries';
import type { Exercise } from '@/exercises/library/exercise';
import { formatRepList } from '@/reportText/formatList';
import { formatValue } from '@/reportText/formatValue';
import { capitalizeText } from '@/reportText/richText';
import { ArrowText } from '@/ui/content/ArrowText';
import { Text } from '@/ui/content/Text';
import { Chevron } from '@/ui/controls/ListRow';
import { Pressable } from '@/ui/controls/Pressable';
import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { formatShortDate } from '@/ui/format/formatDate';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { FormSeries } from '@/useCases/progress/progress';

interface SelectedSetCardProps {
  exercise: Exercise;
  series: FormSeries;
  point: MetricPoint;
}

/** Shows the best and worst value of the selected set, and opens its report at that metric. */
export function SelectedSetCard({ exercise, series, point }: SelectedSetCardProps): ReactNode {
  const today = useToday();
  const { isLargeText } = useTheme();
  const { isNarrow } = useBreakpoints();
  const { set, bestValue, value, deviation, isFlagged } = point;
  const details = useSetDetails(set.id).data;
  const repIndices = details?.report ? listFlaggedRepIndices(details.report, series.metric) : [];
  const valueTexts = [bestValue, value].flatMap((part) =>
    part === null || value === null ? [] : formatValue(part, series.unit),
  );
  const comparedStatus = isFlagged ? 'flagged' : 'ok';
  return (
    <Pressable
      accessibilityHint="Opens the report"
      onPress={() => router.push(`/report/${set.id}?metric=${series.metric}`)}
    >
      <Card style={styles.card}>
        {!isNarrow && !isLargeText && <ExerciseThumbnail exercise={exercise} size={48} />}
        <Row isFlexible canWrap={isLargeText} style={styles.content}>
          <Column style={isLargeText ? styles.fullWidth : styles.set}>
            <SetLoad values={set} loggingMode={exercise.loggingMode} />
            <Text preset="caption">
              {formatShortDate(set.localDate, today)}
              {details && ` · set ${details.setNumber}`}
            </Text>
          </Column>
          <Column align={isLargeText ? 'flex-start' : 'flex-end'} style={styles.values}>
            {valueTexts.length > 0 && (
              <ArrowText preset="numeralS" arrowColor="textSecondary">
                {valueTexts.join(' → ')}
              </ArrowText>
            )}
            <StatusBadge
              status={deviation === null ? 'notVisible' : comparedStatus}
              label={
                deviation === null
                  ? 'Not measured'
                  : repIndices.length > 0
                    ? capitalizeText(formatRepList(repIndices))
                    : undefined
              }
            />
          </Column>
        </Row>
        <Chevron />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: CARD_GAP,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
  content: { columnGap: SPACING.sm, rowGap: SPACING.xs, marginRight: -SPACING.xs },
  set: { flex: 1 },
  fullWidth: { flexBasis: '100%' },
  values: { flexShrink: 1 },
});
