import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import type { LocalDate } from '@/domain/localDate';
import type { Exercise } from '@/exercises/library/exercise';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { useMeasuredWidth } from '@/ui/hooks/useMeasuredWidth';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import { GUTTER, MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { WorkoutOption } from '@/useCases/routines/getUpNext';
import { formatOptionTotals, getRoutineId } from './workoutOptions';

const MIN_TILE_WIDTH = 56;
const MAX_TILE_HEIGHT = 58;
const TILE_GAP = 7;
const MAX_CAPTION_SCALE = 1.4;
/** A longer name needs the smaller title to leave room for Change. */
const MAX_LARGE_TITLE_LENGTH = 11;

function ExerciseTiles({ exercises }: { exercises: readonly Exercise[] }): ReactNode {
  const { colors, fontScale } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const [width, onLayout] = useMeasuredWidth(windowWidth - 2 * (GUTTER + SPACING.lg));
  const minWidth = MIN_TILE_WIDTH * Math.min(fontScale, MAX_CAPTION_SCALE);
  const maxCount = Math.max(2, Math.floor((width + TILE_GAP) / (minWidth + TILE_GAP)));
  const columnCount = exercises.length < maxCount ? Math.max(3, maxCount - 1) : maxCount;
  const tileWidth = Math.floor((width + TILE_GAP) / columnCount - TILE_GAP);
  const shown = exercises.length > maxCount ? exercises.slice(0, maxCount - 1) : exercises;
  const size = { width: tileWidth, height: Math.min(tileWidth, MAX_TILE_HEIGHT) };
  return (
    <Row gap={TILE_GAP} align="flex-start" onLayout={onLayout}>
      {shown.map((exercise) => (
        <Column key={exercise.id} gap={6} style={{ width: tileWidth }}>
          <ExerciseThumbnail exercise={exercise} size={size.width} height={size.height} />
          <Text
            preset="footnote"
            color="textSecondary"
            align="center"
            numberOfLines={2}
            maxFontScale={MAX_CAPTION_SCALE}
          >
            {exercise.name}
          </Text>
        </Column>
      ))}
      {shown.length < exercises.length && (
        <View style={[styles.moreTile, size, { backgroundColor: colors.surfaceRaised }]}>
          <Text preset="numeralS" color="textSecondary">
            {`+${exercises.length - shown.length}`}
          </Text>
        </View>
      )}
    </Row>
  );
}

interface UpNextCardProps {
  option: WorkoutOption;
  today: LocalDate;
  onChange(): void;
}

export function UpNextCard({ option, today, onChange }: UpNextCardProps): ReactNode {
  const { colors } = useTheme();
  const { name, exercises, lastDate } = option;
  const routineId = getRoutineId(option);
  const details = [formatOptionTotals(option), lastDate && formatRelativeDate(lastDate, today)];
  const openDetails = (): void =>
    routineId === null
      ? router.navigate({ pathname: '/history', params: { date: lastDate } })
      : router.push({ pathname: '/routine', params: { routineId } });
  return (
    <Card style={styles.card}>
      <Column>
        <Row gap={SPACING.sm} align="flex-start">
          <Column accessible isFlexible>
            <Text preset="overline" color="accent">
              Up next
            </Text>
            <Text preset={name.length > MAX_LARGE_TITLE_LENGTH ? 'title2' : 'title1'}>{name}</Text>
          </Column>
          <Pressable
            aria-label="Change workout"
            onPress={onChange}
            style={[styles.changeButton, { backgroundColor: colors.surfaceRaised }]}
          >
            <Text preset="labelStrong" maxFontScale={1.3}>
              Change
            </Text>
            <Icon icon={ChevronDown} size={17} />
          </Pressable>
        </Row>
        <Text preset="caption">{details.filter(Boolean).join(' · ')}</Text>
      </Column>
      <Pressable
        aria-label={exercises.map((exercise) => exercise.name).join(', ')}
        accessibilityHint={routineId === null ? 'Opens this workout' : 'Edits the routine'}
        onPress={openDetails}
      >
        <ExerciseTiles exercises={exercises} />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingBottom: 14 },
  changeButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADII.round,
  },
  moreTile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.thumbnail },
});
