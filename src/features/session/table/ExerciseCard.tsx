import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link-2';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { useAction } from '@/components/hooks/useAction';
import { useSettings } from '@/components/hooks/useSettings';
import type { WorkoutExercise } from '@/domain/log/workoutView';
import { getWeightQualifier } from '@/exercises/library/labels';
import { Icon, type Glyph } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { IconButton } from '@/ui/controls/Button';
import { Pressable } from '@/ui/controls/Pressable';
import { formatClockDuration } from '@/ui/format/formatDuration';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { addPlannedSet } from '@/useCases/log/plannedSets';
import { SetTableHeader } from './SetTableHeader';

function Caption({ icon, text }: { icon: Glyph; text: string }): ReactNode {
  return (
    <Row gap={5}>
      <Icon icon={icon} size={13} color="textSecondary" />
      <Text preset="caption" maxFontScale={1.6} numberOfLines={3}>
        {text}
      </Text>
    </Row>
  );
}

interface ExerciseCardProps {
  sessionId: string;
  entry: WorkoutExercise;
  /** Holds entry and any exercises that are in a superset with it. */
  group: WorkoutExercise[];
  onFilm(): void;
  onOpenMenu(): void;
  /** The SetRows. */
  children: ReactNode;
}

export function ExerciseCard({
  sessionId,
  entry,
  group,
  onFilm,
  onOpenMenu,
  children,
}: ExerciseCardProps): ReactNode {
  const settings = useSettings();
  const { isLargeText } = useTheme();
  const hasThumbnail = !useBreakpoints().isNarrow && !isLargeText;
  const { exercise, note } = entry;
  const addAction = useAction(
    (services) => addPlannedSet(services, { sessionId, exerciseId: exercise.id }),
    'The set could not be added. Try again.',
  );
  const index = group.indexOf(entry);
  const restDurationSec = entry.restDurationSec ?? settings.restDurationSec;
  const isRested = index === group.length - 1 && restDurationSec > 0;
  const restText = isRested ? `${formatClockDuration(restDurationSec * 1000)} rest` : 'No rest';
  const qualifier = exercise.loggingMode === 'bodyweight' ? null : getWeightQualifier(exercise);
  return (
    <Card style={styles.card}>
      {group.length > 1 && (
        <Row gap={5} style={styles.superset}>
          <Icon icon={Link} size={14} color="accent" />
          <Text preset="captionStrong" color="accent" maxFontScale={1.6}>
            {`Superset · ${index + 1} of ${group.length}`}
          </Text>
        </Row>
      )}
      <Row style={styles.heading}>
        <Row isFlexible gap={SPACING.md}>
          {hasThumbnail && <ExerciseThumbnail exercise={exercise} size={44} />}
          <Column isFlexible>
            <Text preset="headline" role="heading" maxFontScale={1.6}>
              {exercise.name}
            </Text>
            <Caption icon={Timer} text={qualifier ? `${restText} · ${qualifier}` : restText} />
            {note !== '' && <Caption icon={StickyNote} text={note} />}
          </Column>
        </Row>
        {exercise.profileId !== null && (
          <IconButton label={`Film ${exercise.name}`} icon={Video} onPress={onFilm} />
        )}
        <IconButton
          label={`More for ${exercise.name}`}
          icon={Ellipsis}
          variant="plain"
          onPress={onOpenMenu}
        />
      </Row>
      {entry.rows.length > 0 && <SetTableHeader exercise={exercise} />}
      {children}
      <Pressable
        aria-label={`Add set to ${exercise.name}`}
        onPress={addAction.run}
        style={styles.addButton}
      >
        <Icon icon={Plus} size={16} color="textSecondary" />
        <Text preset="label" color="textSecondary" maxFontScale={1.6}>
          Add set
        </Text>
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The highlight of a row reaches into the card's usual padding.
  card: { paddingTop: 14, paddingBottom: 2, paddingHorizontal: SPACING.sm },
  superset: { paddingLeft: SPACING.sm, marginBottom: SPACING.sm },
  heading: { paddingLeft: SPACING.sm },
  addButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
