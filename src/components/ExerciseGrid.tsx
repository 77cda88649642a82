import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BUILT_IN_EXERCISES } from '@/exercises/library/builtInExercises';
import { getBodyRegion, isFilmable, type FilmableExercise } from '@/exercises/library/exercise';
import { BODY_AREA_LABELS } from '@/exercises/library/labels';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { StillFigure } from '@/ui/figure/StillFigure';
import { formatCount } from '@/ui/format/formatCount';
import { useMeasuredWidth } from '@/ui/hooks/useMeasuredWidth';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Row } from '@/ui/layout/Stack';
import { CARD_GAP, GUTTER, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { useExercises } from './hooks/useExercise';

const MIN_TILE_WIDTH = 100;
const FIGURE_SIZE = 98;

interface ExerciseGridProps {
  onSelect(exercise: FilmableExercise): void;
}

/** Every exercise that can be filmed, by body region, for a screen that cannot open the library. */
export function ExerciseGrid({ onSelect }: ExerciseGridProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const [width, onLayout] = useMeasuredWidth(useWindowDimensions().width - 2 * GUTTER);
  const columnCount = isLargeText || width < 3 * MIN_TILE_WIDTH + 2 * CARD_GAP ? 2 : 3;
  const tileWidth = Math.floor((width - CARD_GAP * (columnCount - 1)) / columnCount);

  const allExercises = useExercises().data ?? BUILT_IN_EXERCISES;
  const filmable = allExercises.filter(isFilmable).filter(({ isArchived }) => !isArchived);
  const regions = [...new Set(filmable.map(({ area }) => getBodyRegion(area)))];

  return regions.map((region) => {
    const exercises = filmable.filter(({ area }) => getBodyRegion(area) === region);
    return (
      <View key={region} onLayout={onLayout}>
        <SectionHeader
          title={BODY_AREA_LABELS[region]}
          detail={formatCount(exercises.length, 'exercise')}
          style={styles.header}
        />
        <Row canWrap gap={CARD_GAP} align="stretch">
          {exercises.map((exercise) => (
            <Pressable
              key={exercise.id}
              aria-label={exercise.name}
              onPress={() => onSelect(exercise)}
              style={[styles.tile, { width: tileWidth, backgroundColor: colors.surface }]}
            >
              <StillFigure
                profileId={exercise.profileId}
                width={FIGURE_SIZE}
                height={FIGURE_SIZE}
                floor="none"
              />
              <Text preset="captionStrong" align="center" style={styles.name}>
                {exercise.name}
              </Text>
            </Pressable>
          ))}
        </Row>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xl },
  tile: {
    minHeight: 152,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: CARD_GAP,
    paddingHorizontal: 3,
    borderRadius: RADII.tile,
  },
  name: { letterSpacing: -0.3 },
});
