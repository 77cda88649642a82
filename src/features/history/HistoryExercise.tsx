import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { useSettings } from '@/components/hooks/useSettings';
import type { LocalDate } from '@/domain/localDate';
import { omitWarmUps } from '@/domain/log/setValues';
import { countFlags, type NumberedSet } from '@/domain/log/workoutSet';
import type { WorkoutExercise } from '@/domain/log/workoutView';
import { computeSum } from '@/math/statistics';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { Pressable } from '@/ui/controls/Pressable';
import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { formatCount } from '@/ui/format/formatCount';
import { formatSetList } from '@/ui/format/formatSet';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { HistorySetRow, needsAnalysis } from './HistorySetRow';

interface HistoryExerciseProps {
  entry: WorkoutExercise;
  isInitiallyExpanded: boolean;
  /** Null offers no Add set. */
  addSetDate: LocalDate | null;
  onDeleteSet(numberedSet: NumberedSet): void;
}

/** Expands to the exercise's sets. A set that needs an analysis is listed while collapsed too. */
export function HistoryExercise({
  entry: { exercise, rows, note, supersetId },
  isInitiallyExpanded,
  addSetDate,
  onDeleteSet,
}: HistoryExerciseProps): ReactNode {
  const { unit } = useSettings();
  const { colors, isLargeText } = useTheme();
  const isStacked = useBreakpoints().isNarrow || isLargeText;
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const countedRows = omitWarmUps(rows);
  const summary =
    countedRows.length > 0
      ? formatSetList(countedRows, exercise.loggingMode, unit)
      : formatCount(rows.length, 'warm-up');
  const flagCount = computeSum(rows.map(({ set }) => (set ? countFlags(set) : 0)));
  const badges = [
    rows.some(({ records }) => records.length > 0) && <StatusBadge key="record" status="record" />,
    flagCount > 0 && (
      <StatusBadge key="flags" status="flagged" label={formatCount(flagCount, 'flag')} />
    ),
  ].filter(Boolean);
  const details = [supersetId !== null && 'Superset', note].filter(Boolean).join(' · ');
  const visibleRows = rows.filter(({ set }) => isExpanded || (set && needsAnalysis(set)));
  return (
    <View>
      <Pressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <ExerciseThumbnail exercise={exercise} size={44} />
        <Column isFlexible>
          <Text preset="label">{exercise.name}</Text>
          <Text preset="caption">{summary}</Text>
          {isStacked && badges.length > 0 && (
            <Row canWrap style={styles.stackedBadges}>
              {badges}
            </Row>
          )}
        </Column>
        {!isStacked && badges.length > 0 && <Column align="flex-end">{badges}</Column>}
      </Pressable>
      {isExpanded && details !== '' && (
        <Text preset="caption" style={styles.details}>
          {details}
        </Text>
      )}
      {visibleRows.map(
        (row) =>
          row.set && (
            <HistorySetRow
              key={row.id}
              exercise={exercise}
              row={row}
              set={row.set}
              onDelete={onDeleteSet}
            />
          ),
      )}
      {isExpanded && (
        <Row
          canWrap
          justify="space-between"
          style={[styles.footer, { borderBottomColor: colors.divider }]}
        >
          <Text preset="caption">Swipe or hold a set to delete</Text>
          {addSetDate !== null && (
            <Button
              isSmall
              label="Add set"
              aria-label={`Add set to ${exercise.name}`}
              icon={Plus}
              variant="plain"
              onPress={() => router.push(`/set-entry?exerciseId=${exercise.id}&date=${addSetDate}`)}
              style={styles.addButton}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
  stackedBadges: { columnGap: SPACING.md },
  details: { marginVertical: SPACING.xs },
  footer: {
    minHeight: 44,
    marginTop: SPACING.xs,
    columnGap: SPACING.sm,
    marginBottom: 6,
    borderBottomWidth: 1,
  },
  addButton: { paddingHorizontal: 0 },
});
