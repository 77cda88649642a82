import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeExercise } from '@/components/exercises/describeExercise';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { BODY_AREA_LABELS } from '@/exercises/library/labels';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { Column, Row } from '@/ui/layout/Stack';
import { RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { FORM_CHECK_LABEL, FormCheckBadge } from '../FormCheckBadge';
import { AddButton, type ExerciseItemProps } from './AddButton';

interface ExerciseRowProps extends ExerciseItemProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of the library. The rows of a virtualized list each draw their part of its card. */
export const ExerciseRow = memo(function ExerciseRow({
  isFirst,
  isLast,
  onPress,
  ...props
}: ExerciseRowProps): ReactNode {
  const { colors } = useTheme();
  const { exercise } = props;
  const { name, area, isArchived } = exercise;
  const hasBadge = exercise.profileId !== null && !isArchived;
  const description = isArchived ? 'Archived' : describeExercise(exercise);
  return (
    <View
      style={[{ backgroundColor: colors.surface }, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      <Row align="stretch">
        <Pressable
          aria-label={`${name}, ${description}${hasBadge ? `, ${FORM_CHECK_LABEL}` : ''}`}
          onPress={() => onPress(exercise)}
          style={styles.content}
        >
          <ExerciseThumbnail exercise={exercise} />
          <Column isFlexible gap={1}>
            <Text preset="label" color={isArchived ? 'textSecondary' : 'textPrimary'}>
              {name}
            </Text>
            <Row canWrap style={styles.details}>
              <Text preset="caption">{hasBadge ? BODY_AREA_LABELS[area] : description}</Text>
              {hasBadge && <FormCheckBadge />}
            </Row>
          </Column>
        </Pressable>
        <AddButton {...props} style={styles.addButton} />
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  first: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { height: 1, marginHorizontal: SPACING.lg },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  details: { columnGap: SPACING.sm },
  addButton: { width: 60 },
});
