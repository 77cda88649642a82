import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link-2';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { useSettings } from '@/components/hooks/useSettings';
import type { RoutineExercise } from '@/domain/log/routine';
import type { Exercise } from '@/exercises/library/exercise';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { IconButton } from '@/ui/controls/Button';
import { Pressable } from '@/ui/controls/Pressable';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CARD_GAP, MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { PlanSteppers } from './PlanSteppers';
import { describeSets, formatSeconds } from './routineTargets';

const THUMBNAIL_SIZE = 44;

interface PlanCardProps {
  plan: RoutineExercise;
  exercise: Exercise;
  /** The drag handle. */
  handle: ReactNode;
  isLinkedToPrevious: boolean;
  isLinkedToNext: boolean;
  isExpanded: boolean;
  onToggle(): void;
  onChange(changes: Partial<RoutineExercise>): void;
  /** Undefined when there is no next exercise to link to. */
  onLink?(): void;
  onUnlink(): void;
  onOpenMenu(): void;
}

function SupersetHeader({
  exercise,
  onUnlink,
}: Pick<PlanCardProps, 'exercise' | 'onUnlink'>): ReactNode {
  return (
    <Row gap={6} style={styles.supersetHeader}>
      <Icon icon={Link} size={16} color="accent" />
      <Text preset="captionStrong" color="accent" style={styles.fill}>
        Superset
      </Text>
      <Pressable
        aria-label={`Unlink the superset of ${exercise.name}`}
        onPress={onUnlink}
        style={styles.unlink}
      >
        <Text preset="captionStrong" color="textSecondary">
          Unlink
        </Text>
      </Pressable>
    </Row>
  );
}

function RestLabel({ restSec }: { restSec: number }): ReactNode {
  if (restSec === 0)
    return (
      <Text preset="caption" maxFontScale={1.4}>
        No rest
      </Text>
    );
  return (
    <Row gap={SPACING.xs}>
      <Icon icon={Timer} size={15} color="textSecondary" />
      <Text preset="numeralS" aria-label={`Rest ${formatSeconds(restSec)}`} maxFontScale={1.2}>
        {formatSeconds(restSec)}
      </Text>
    </Row>
  );
}

/** One exercise of a routine. The exercises of a superset each draw their part of one card. */
export function PlanCard(props: PlanCardProps): ReactNode {
  const { plan, exercise, handle, isLinkedToPrevious, isLinkedToNext, isExpanded, onLink } = props;
  const { colors, isLargeText } = useTheme();
  const { isNarrow } = useBreakpoints();
  const settings = useSettings();
  const restSec = isLinkedToNext ? 0 : (plan.restDurationSec ?? settings.restDurationSec);
  const hasThumbnail = !isLargeText && !(isNarrow && isExpanded);
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        !isLinkedToPrevious && styles.cardStart,
        !isLinkedToNext && styles.cardEnd,
      ]}
    >
      {isLinkedToNext && !isLinkedToPrevious && <SupersetHeader {...props} />}
      <Row>
        {handle}
        <Pressable
          aria-expanded={isExpanded}
          onPress={props.onToggle}
          style={[styles.summary, !isExpanded && styles.collapsed]}
        >
          {hasThumbnail && <ExerciseThumbnail exercise={exercise} size={THUMBNAIL_SIZE} />}
          <Column isFlexible>
            <Text preset="label">{exercise.name}</Text>
            {!isExpanded && (
              <Text preset="caption">
                {describeSets(plan.sets, exercise.loggingMode, settings.unit)}
              </Text>
            )}
            {plan.note !== '' && (
              <Text preset="caption" numberOfLines={isExpanded ? 3 : 1}>
                {plan.note}
              </Text>
            )}
          </Column>
          {!isExpanded && <RestLabel restSec={restSec} />}
        </Pressable>
        {isExpanded && (
          <Row style={styles.buttons}>
            {onLink && !isLinkedToNext && (
              <IconButton label="Superset with the next exercise" icon={Link} onPress={onLink} />
            )}
            <IconButton
              label={`Options for ${exercise.name}`}
              icon={Ellipsis}
              variant="plain"
              onPress={props.onOpenMenu}
            />
          </Row>
        )}
      </Row>
      {isExpanded && (
        <PlanSteppers
          plan={plan}
          loggingMode={exercise.loggingMode}
          hasRest={!isLinkedToNext}
          onChange={props.onChange}
        />
      )}
      {isLinkedToNext && hasThumbnail && !isExpanded && (
        <View style={[styles.connector, { backgroundColor: colors.accent }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cardStart: {
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  cardEnd: {
    marginBottom: CARD_GAP,
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  supersetHeader: { paddingLeft: SPACING.lg, marginTop: -SPACING.xs },
  unlink: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  summary: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  collapsed: { paddingRight: SPACING.lg },
  buttons: { paddingHorizontal: SPACING.xs },
  connector: {
    width: 3,
    height: 12,
    marginVertical: -SPACING.xs,
    marginLeft: MIN_TOUCH_SIZE + THUMBNAIL_SIZE / 2 - 1.5,
    borderRadius: 2,
  },
});
