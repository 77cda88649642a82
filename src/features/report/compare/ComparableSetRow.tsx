import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { useSettings } from '@/components/hooks/useSettings';
import { useToday } from '@/components/hooks/useToday';
import { SetLoad } from '@/components/SetLoad';
import { getSetBadge } from '@/components/SetStatusBadge';
import { CAMERA_ANGLE_LABELS } from '@/exercises/labels';
import type { Exercise } from '@/exercises/library/exercise';
import { Text } from '@/ui/content/Text';
import { Chevron } from '@/ui/controls/ListRow';
import { Pressable } from '@/ui/controls/Pressable';
import { StatusBadge, type StatusBadgeProps } from '@/ui/feedback/StatusBadge';
import { formatCalendarDate } from '@/ui/format/formatDate';
import { formatSetValues } from '@/ui/format/formatSet';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import type { ComparableSet } from '@/useCases/filming/listComparableSets';
import { useStageLayout } from '../comparison/useStageLayout';
import { formatSetNumber } from './pairNames';

interface ComparableSetRowProps {
  entry: ComparableSet;
  exercise: Exercise;
  hasDate: boolean;
  /** True when the section's heading does not say that this set is approximate. */
  hasApproximateLabel: boolean;
  onPress(): void;
}

function getBadge(
  { set, isBest, isTimingOnly }: ComparableSet,
  isToday: boolean,
): Required<StatusBadgeProps> {
  if (isBest) return { status: 'best', label: isToday ? 'Best today' : 'Best that day' };
  return isTimingOnly ? { status: 'timing', label: 'Timing only' } : getSetBadge(set);
}

export function ComparableSetRow({
  entry,
  exercise,
  hasDate,
  hasApproximateLabel,
  onPress,
}: ComparableSetRowProps): ReactNode {
  const { set } = entry;
  const today = useToday();
  const { unit } = useSettings();
  const { isWide } = useStageLayout();
  const badge = getBadge(entry, set.localDate === today);
  const caption = [
    hasDate && formatCalendarDate(set.localDate, today),
    formatSetNumber(entry),
    set.cameraAngle && CAMERA_ANGLE_LABELS[set.cameraAngle],
    hasApproximateLabel && 'Approximate',
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Pressable
      aria-label={`${formatSetValues(set, exercise.loggingMode, unit)}, ${caption}, ${badge.label}`}
      onPress={onPress}
      style={styles.row}
    >
      {isWide && <ExerciseThumbnail exercise={exercise} size={52} />}
      <Column isFlexible>
        <Row canWrap justify="space-between" style={styles.firstLine}>
          <SetLoad values={set} loggingMode={exercise.loggingMode} />
          <StatusBadge {...badge} />
        </Row>
        <Text preset="caption">{caption}</Text>
      </Column>
      <Chevron />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  firstLine: { columnGap: SPACING.sm },
});
