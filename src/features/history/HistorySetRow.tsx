import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { useExercise } from '@/components/hooks/useExercise';
import { useSettings } from '@/components/hooks/useSettings';
import { openSet } from '@/components/openSet';
import { SetLoad } from '@/components/SetLoad';
import { getSetBadge, SetStatusBadge } from '@/components/SetStatusBadge';
import type { NumberedSet } from '@/domain/workoutSet';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { Chevron } from '@/ui/controls/ListRow';
import { Pressable } from '@/ui/controls/Pressable';
import { getDeleteActionProps, SwipeToDelete } from '@/ui/controls/SwipeToDelete';
import { formatSet } from '@/ui/format/formatSet';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

export function HistorySetRow({
  set,
  setNumber,
  onDelete,
}: NumberedSet & { onDelete(): void }): ReactNode {
  const { unit } = useSettings();
  const { isLargeText } = useTheme();
  const exercise = useExercise(set.exerciseId);
  const { name } = exercise;
  const hasButton = set.status === 'pending' || set.status === 'failed';
  const isBadgeStacked = useBreakpoints().isNarrow || isLargeText;
  const badge = set.status === 'analysed' && <SetStatusBadge set={set} />;
  return (
    <SwipeToDelete onDelete={onDelete}>
      <Row canWrap={isLargeText} gap={SPACING.sm} style={styles.row}>
        <Pressable
          aria-label={`${name}, set ${setNumber}, ${formatSet(set, unit)}, ${getSetBadge(set).label}`}
          onPress={() => openSet(set)}
          style={[styles.summary, isLargeText && styles.fullWidth]}
          {...getDeleteActionProps(onDelete)}
        >
          <ExerciseThumbnail exercise={exercise} size={48} />
          <Column isFlexible>
            <SetLoad values={set} />
            <Text preset="caption">
              {`${name} · ${hasButton ? set.status : `set\u00A0${setNumber}`}`}
            </Text>
            {isBadgeStacked && badge}
          </Column>
          {!hasButton && (
            <Row gap={2}>
              {!isBadgeStacked && badge}
              <Chevron />
            </Row>
          )}
        </Pressable>
        {set.status === 'pending' && (
          <Button
            isSmall
            label="Analyse"
            onPress={() => router.push(`/report/${set.id}?analyze=1`)}
            style={isLargeText && styles.fullWidth}
          />
        )}
        {set.status === 'failed' && (
          <Button
            isSmall
            label="Retry"
            variant="tonal"
            onPress={() => openSet(set)}
            style={isLargeText && styles.fullWidth}
          />
        )}
      </Row>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  fullWidth: { flexBasis: '100%' },
});
